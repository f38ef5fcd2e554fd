"""Matches words to indexed terms by sound, also across word boundaries."""

from collections.abc import Iterable, Iterator

from ai_fill.pipeline.context import Locale
from ai_fill.pipeline.text.language.morphology import stem_noun
from ai_fill.pipeline.text.language.phonetics import compare_word_to_term
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NAME_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.edge import MAX_ALTERNATIVES, Edge
from ai_fill.pipeline.text.matching.term_index import RecordT, TermIndex

PHONETIC_FACTOR = 0.9
JOINED_WORD_GAIN = 0.5
GUESSED_WORD_GAIN = 0.2
MIN_SIMILARITY = 0.82
MIN_NAME_VARIANT_SIMILARITY = 0.93
MIN_JOINED_SIMILARITY = 0.84
MIN_LISTED_JOINED_SIMILARITY = 0.94
MIN_SUPPORTED_JOINED_SIMILARITY = 0.79
MIN_SUPPORTED_SIMILARITY = 0.72
MIN_JOINED_LENGTH = 5
MIN_INEXACT_JOINED_LENGTH = 7
MAX_JOINED_WORDS = 3
MIN_GUESS_LENGTH = 3


def list_phonetic_edges(
    tokens: Tokens, start: int, index: TermIndex[RecordT], *, is_stemmed: bool = True
) -> Iterator[Edge]:
    token = tokens[start]
    spellings = dict.fromkeys((token.term, token.text) if is_stemmed else (token.text,))
    if not token.is_number and not token.has_any(FUNCTION_TAGS):
        threshold = MIN_SUPPORTED_SIMILARITY if token.tags <= NAME_TAGS else MIN_SIMILARITY
        is_indexed = any(map(index.has_term, spellings))
        for spelling in spellings:
            for similarity, term in index.find_similar_terms(spelling)[:MAX_ALTERNATIVES]:
                if similarity >= threshold and term not in spellings:
                    is_surname = (
                        Tag.SURNAME in token.tags
                        and tokens.get_preceding(start).has_any(NAME_TAGS)
                        and is_stemmed
                    )
                    is_certain = (
                        not is_indexed
                        and not is_surname
                        and _is_misspelling(token, similarity, is_stemmed)
                    )
                    yield Edge(start + 1, (term,), similarity * PHONETIC_FACTOR, not is_certain)
    yield from _list_joined_edges(tokens, start, index)


def _is_misspelling(token: Token, similarity: float, is_stemmed: bool) -> bool:
    """A word of the language stands for itself, unless it is a homophone."""
    if token.is_unknown or (is_stemmed and token.tags == {Tag.SURNAME}):
        return similarity >= (MIN_SIMILARITY if len(token.text) > MIN_GUESS_LENGTH else 1)
    if not is_stemmed and Tag.FIRST_NAME in token.tags:
        return similarity >= MIN_NAME_VARIANT_SIMILARITY
    is_other_class = token.has_any(NAME_TAGS) if is_stemmed else Tag.COMMON in token.tags
    return similarity == 1 and not is_other_class


def _list_joined_edges(tokens: Tokens, start: int, index: TermIndex[RecordT]) -> Iterator[Edge]:
    """Match one word that a recognizer wrote as several: "a lineman" for "alignment"."""
    for end in range(start + 2, start + MAX_JOINED_WORDS + 1):
        words = tokens[start:end]
        joined = "".join(word.text for word in words)
        if tokens.get(end - 1).boundary or not joined.isalpha() or words[-1].is_number:
            return
        if len(joined) < MIN_JOINED_LENGTH or Tag.GREETING in words[0].tags:
            continue
        threshold = (
            MIN_JOINED_SIMILARITY
            if any(word.tags <= NAME_TAGS for word in words)
            else MIN_LISTED_JOINED_SIMILARITY
        )
        threshold = (
            threshold
            if len(joined) >= MIN_INEXACT_JOINED_LENGTH and Tag.OF_THE not in words[-1].tags
            else 1
        )
        matches = (
            match
            for spelling in {joined, stem_noun(joined, index.locale)}
            for match in index.find_similar_terms(spelling)
        )
        for similarity, term in sorted(matches)[-1:]:
            if similarity >= MIN_SUPPORTED_JOINED_SIMILARITY and _improves_on_parts(
                words, term, similarity, index
            ):
                gain = similarity * PHONETIC_FACTOR + JOINED_WORD_GAIN * (len(words) - 1)
                yield Edge(end, (term,), gain, needs_support=similarity < threshold)


def _improves_on_parts(
    words: list[Token], term: str, similarity: float, index: TermIndex[RecordT]
) -> bool:
    parts = ("".join(word.text for word in part) for part in (words[1:], words[:-1]))
    return all(word.term != term for word in words) and not any(
        other_term == term and other_similarity >= similarity
        for part in parts
        for other_similarity, other_term in index.find_similar_terms(part)
    )


def guess_edges(tokens: Tokens, start: int, terms: Iterable[str], locale: Locale) -> list[Edge]:
    """Match unknown words loosely against a few expected terms, such as the rest of a name."""
    ranges = [range(start, start + length) for length in range(1, MAX_JOINED_WORDS + 1)]
    ranges = [
        indexes for indexes in ranges if any(tokens.get(index).is_unknown for index in indexes)
    ]
    return [edge for _, edge in guess_term(tokens, ranges, terms, locale)]


def guess_term(
    tokens: Tokens,
    ranges: list[range],
    terms: Iterable[str],
    locale: Locale,
    min_similarity: float = MIN_SUPPORTED_SIMILARITY,
) -> list[tuple[int, Edge]]:
    """Return the start and the edge of the range that sounds most like one of `terms`, if any."""
    ranges = [indexes for indexes in ranges if _is_word_run(tokens, indexes)]
    if not ranges:
        return []
    said_terms = {
        spelling
        for indexes in ranges
        for index in indexes
        for spelling in (tokens[index].term, tokens[index].text)
    }
    expected = {
        term for term in terms if len(term) >= MIN_GUESS_LENGTH and term.isalpha()
    } - said_terms
    guesses = [
        (compare_word_to_term(spelling, term, locale), -indexes.stop, indexes.start, term)
        for indexes in ranges
        for spelling in _list_spellings(tokens[indexes.start : indexes.stop])
        for term in expected
    ]
    similarity, negated_end, start, term = max(guesses, default=(0, 0, 0, ""))
    if similarity < min_similarity:
        return []
    gain = similarity * PHONETIC_FACTOR + GUESSED_WORD_GAIN * (-negated_end - start - 1)
    return [(start, Edge(-negated_end, (term,), gain, needs_support=True))]


def _is_word_run(tokens: Tokens, indexes: range) -> bool:
    words = [tokens.get(indexes.start), *map(tokens.get_continuation, indexes[1:])]
    return all(word.text.isalpha() and not word.is_number for word in words)


def _list_spellings(words: list[Token]) -> set[str]:
    stem = "".join(word.text for word in words[:-1])
    return {stem + words[-1].text, stem + words[-1].term}
