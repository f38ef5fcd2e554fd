"""An inverted index from terms to records, with look-up by sound and by abbreviation.

Every look-up is a dictionary access, so its cost does not grow with the number of records.
"""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Generic, Protocol, TypeVar

from ai_fill.pipeline.context import Locale
from ai_fill.pipeline.text.language.phonetics import (
    compare_word_to_term,
    encode_coarsely,
    encode_sound,
    list_pronunciations,
)

MIN_SOUND_LENGTH = 3
MIN_FUZZY_LENGTH = 4
MAX_FUZZY_LENGTH = 24
ABBREVIATION_LENGTHS = range(3, 8)
MAX_RECORDS = 24


class Record(Protocol):
    @property
    def id(self) -> str: ...

    @property
    def terms(self) -> Collection[str]: ...


RecordT = TypeVar("RecordT", bound=Record)


class _Layer(Generic[RecordT]):
    def __init__(self, records: Iterable[RecordT], locale: Locale) -> None:
        # Shortest first: a truncated result keeps the records that a query covers best.
        self.records = sorted(records, key=lambda record: len(record.terms))
        postings: dict[str, set[int]] = defaultdict(set)
        for position, record in enumerate(self.records):
            for term in record.terms:
                postings[term].add(position)
        self.postings = dict(postings)
        self.terms_by_sound: dict[str, list[str]] = {}
        self.terms_by_prefix: dict[str, list[str]] = {}
        for term in filter(str.isalpha, postings):
            for key in {
                key
                for sound in list_pronunciations(term, locale)
                for key in _list_sound_keys(sound)
            }:
                self.terms_by_sound.setdefault(key, []).append(term)
            for prefix in {term[:length] for length in ABBREVIATION_LENGTHS} - {term}:
                self.terms_by_prefix.setdefault(prefix, []).append(term)

    def find_records(self, terms: Collection[str]) -> Iterator[RecordT]:
        if not terms or any(term not in self.postings for term in terms):
            return iter(())
        smallest, *others = sorted((self.postings[term] for term in terms), key=len)
        return (self.records[position] for position in sorted(smallest.intersection(*others)))


@dataclass(frozen=True)
class TermIndex(Generic[RecordT]):
    locale: Locale
    # Newest first, each with the ids that newer layers override.
    layers: tuple[tuple[_Layer[RecordT], frozenset[str]], ...] = ()

    def with_records(self, records: Sequence[RecordT]) -> "TermIndex[RecordT]":
        """Return an index in which `records` replace those with the same ids."""
        if not records:
            return self
        ids = {record.id for record in records}
        older = tuple((layer, hidden_ids | ids) for layer, hidden_ids in self.layers)
        return TermIndex(self.locale, ((_Layer(records, self.locale), frozenset()), *older))

    def has_term(self, term: str) -> bool:
        return any(term in layer.postings for layer, _ in self.layers)

    def find_records(self, terms: Collection[str]) -> list[RecordT]:
        """Return the shortest records that have all of `terms`, at most MAX_RECORDS a layer."""
        records: list[RecordT] = []
        for layer, hidden_ids in self.layers:
            visible = (
                record for record in layer.find_records(terms) if record.id not in hidden_ids
            )
            records.extend(islice(visible, MAX_RECORDS))
        return records

    def find_completions(self, prefix: str) -> list[str]:
        return sorted(
            {term for layer, _ in self.layers for term in layer.terms_by_prefix.get(prefix, ())}
        )

    def find_similar_terms(self, word: str) -> list[tuple[float, str]]:
        """Return (similarity, term) pairs, best first. Homophones have similarity 1."""
        sound = encode_sound(word, self.locale)
        terms = {
            term
            for key in _list_sound_keys(sound)
            for layer, _ in self.layers
            for term in layer.terms_by_sound.get(key, ())
        }
        pairs = ((compare_word_to_term(word, term, self.locale), term) for term in terms)
        return sorted(pairs, reverse=True)


def _list_sound_keys(sound: str) -> set[str]:
    """Return keys that two sounds share when they differ by one edit, or only in vowels."""
    if not MIN_SOUND_LENGTH <= len(sound) <= MAX_FUZZY_LENGTH:
        return set()
    if len(sound) < MIN_FUZZY_LENGTH:
        return {sound}
    keys = {sound, *_list_deletions(sound)}
    consonants = encode_coarsely(sound).replace("a", "").upper()
    if len(consonants) >= MIN_SOUND_LENGTH:
        keys.add(consonants)
    if len(consonants) > MIN_FUZZY_LENGTH:
        keys.update(_list_deletions(consonants))
    return keys


def _list_deletions(text: str) -> list[str]:
    return [text[:index] + text[index + 1 :] for index in range(len(text))]
