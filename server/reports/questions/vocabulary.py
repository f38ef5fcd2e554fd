"""Translates a question's words into terms that are the same in every language."""

import re
import tomllib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from itertools import product
from pathlib import Path

from rapidfuzz import process
from rapidfuzz.distance import OSA
from text_to_num import alpha2digit

from ai_fill.pipeline.context import Locale
from ai_fill.pipeline.text.language.lexicon import load_lexicon
from ai_fill.pipeline.text.language.morphology import conjugate_verb, fold_text
from ai_fill.pipeline.text.language.tags import NAME_TAGS

WORDS_DIRECTORY = Path(__file__).with_name("words")
MIN_CORRECTABLE_LENGTH = 5

WORD_PATTERN = re.compile(r"\d+(?:[/.-]\d+)+|[^\W_]+")
CLITIC_PATTERN = re.compile(r"['’](?:s|ve|re|d|m|ll)\b|['’]")
NUMBER_PATTERN = re.compile(r"([0-9][0-9/.-]*)(st|nd|rd|th|o)?")
SPLIT_YEAR_PATTERN = re.compile(r"\b20 ([23]\d)\b")


@dataclass(frozen=True)
class Phrase:
    """The words from `start` up to `end`. `terms` is None when the vocabulary lacks the word."""

    start: int
    end: int
    terms: tuple[str, ...] | None


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(CLITIC_PATTERN.sub("", fold_text(text)))


def is_common_name(word: str, locale: Locale) -> bool:
    return not NAME_TAGS.isdisjoint(load_lexicon(locale).get_word_tags(word))


def is_everyday_word(word: str, locale: Locale) -> bool:
    return word in load_lexicon(locale).function_words


class Vocabulary:
    def __init__(self, locale: Locale) -> None:
        data = tomllib.loads((WORDS_DIRECTORY / f"{locale}.toml").read_text(encoding="utf-8"))
        self.locale = locale
        self.is_day_first: bool = data["is_day_first"]
        self.speech_phrases: list[str] = data["speech_phrases"]
        self.name_homographs = frozenset(data["name_homographs"].split())
        self.time_prepositions = frozenset(data["time_prepositions"].split())
        self.nicknames = {key: names.split() for key, names in data["nicknames"].items()}
        self._terms_by_phrase: dict[tuple[str, ...], tuple[str, ...]] = {
            (form,): ()
            for verb in data["neutral_verbs"].split()
            for form in conjugate_verb(verb, locale)
        }
        self._terms_by_phrase |= {
            tuple(filter(None, words)): tuple(terms.split())
            for terms, patterns in data["terms"].items()
            for pattern in patterns.split()
            for words in product(*(choices.split("|") for choices in pattern.split("_")))
        }
        self._max_phrase_length = max(map(len, self._terms_by_phrase))
        self._words = sorted({word for phrase in self._terms_by_phrase for word in phrase})

    def split_question(self, text: str) -> list[str]:
        with_digits = alpha2digit(text, self.locale.partition("-")[0], threshold=10)
        return split_words(SPLIT_YEAR_PATTERN.sub(r"20\1", with_digits))

    def scan_phrases(self, words: Sequence[str]) -> list[Phrase]:
        """Covers `words` from the left, each time with the longest phrase that matches."""
        phrases = []
        start = 0
        while start < len(words):
            phrases.append(self._match_phrase(words, start))
            start = phrases[-1].end
        return phrases

    def correct_spelling(self, word: str) -> str:
        """Returns the listed word that is one edit from `word`, unless their meanings differ."""
        is_spelled_right = is_common_name(word, self.locale) or is_everyday_word(word, self.locale)
        if is_spelled_right or len(word) < MIN_CORRECTABLE_LENGTH:
            return word
        matches = process.extract(word, self._words, scorer=OSA.distance, score_cutoff=1)
        neighbors = [neighbor for neighbor, _, _ in matches if neighbor[0] == word[0]]
        meanings = {self._terms_by_phrase.get((neighbor,)) for neighbor in neighbors}
        return neighbors[0] if len(meanings) == 1 else word

    def _match_phrase(self, words: Sequence[str], start: int) -> Phrase:
        for end in range(min(start + self._max_phrase_length, len(words)), start, -1):
            terms = self._terms_by_phrase.get(tuple(words[start:end]))
            if terms is not None:
                return Phrase(start, end, terms)
        number = NUMBER_PATTERN.fullmatch(words[start])
        if number is None:
            return Phrase(start, start + 1, None)
        return Phrase(start, start + 1, ("ordinal", number[1]) if number[2] else (number[1],))


@cache
def load_vocabulary(locale: Locale) -> Vocabulary:
    return Vocabulary(locale)
