"""Repairs stutters, and words that a recognizer misspelled or ran together."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache
from typing import Protocol

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.morphology import has_verb_ending
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, FUNCTION_TAGS, TRADE_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.lattice import MIN_SIMILARITY
from ai_fill.pipeline.text.matching.term_index import MAX_FUZZY_LENGTH, TermIndex

REPAIRABLE_TAGS = TRADE_TAGS | BRAND_TAGS | {Tag.DEVICE, Tag.DISCOUNT}
MIN_REPAIRED_LENGTH = 4
MIN_LEXICON_SIMILARITY = 0.9
MIN_INEXACT_LENGTH = 7
MIN_PART_LENGTH = 3
MIN_DISTINCTIVE_LENGTH = 5


class Vocabulary(Protocol):
    def has_term(self, term: str) -> bool: ...

    def find_similar_terms(self, word: str) -> list[tuple[float, str]]: ...


@dataclass(frozen=True, slots=True)
class _ListedWord:
    id: str
    terms: tuple[str]


def repair_tokens(tokens: Tokens, vocabularies: Sequence[Vocabulary], lexicon: Lexicon) -> Tokens:
    repaired = Tokens()
    for index, token in enumerate(tokens):
        if _is_stutter(token, tokens.get_preceding(index), lexicon):
            continue
        is_repairable = (
            token.is_unknown and MIN_REPAIRED_LENGTH <= len(token.text) <= MAX_FUZZY_LENGTH
        )
        if (
            is_repairable
            and token.text not in lexicon.listed_words
            and not _sounds_indexed(token, vocabularies)
        ):
            repaired.extend(
                _respell_word(token, lexicon) or _split_word(token, vocabularies, lexicon)
            )
        else:
            repaired.append(token)
    return repaired


@cache
def build_spelling_index(lexicon: Lexicon) -> TermIndex[_ListedWord]:
    phrases = lexicon.list_phrases(REPAIRABLE_TAGS)
    words = [_ListedWord(phrase[0], (phrase[0],)) for phrase in phrases if len(phrase) == 1]
    return TermIndex[_ListedWord](lexicon.locale).with_records(words)


def _is_stutter(token: Token, previous: Token, lexicon: Lexicon) -> bool:
    is_character = token.is_number or token.is_letter or token.text in lexicon.spelled_characters
    return (
        token.text == previous.text
        and token.has_any(FUNCTION_TAGS | {Tag.ACTION})
        and not is_character
    )


def _sounds_indexed(token: Token, vocabularies: Sequence[Vocabulary]) -> bool:
    return any(
        vocabulary.has_term(word)
        or any(
            similarity >= MIN_SIMILARITY for similarity, _ in vocabulary.find_similar_terms(word)
        )
        for vocabulary in vocabularies
        for word in {token.text, token.term}
    )


def _respell_word(token: Token, lexicon: Lexicon) -> list[Token]:
    is_exact = len(token.text) < MIN_INEXACT_LENGTH or has_verb_ending(token.text, lexicon.locale)
    for spelling in (token.text, token.term):
        for similarity, word in build_spelling_index(lexicon).find_similar_terms(spelling)[:1]:
            if similarity >= (1 if is_exact else MIN_LEXICON_SIMILARITY):
                return [_rewrite_token(token, word, lexicon)]
    return []


def _split_word(token: Token, vocabularies: Sequence[Vocabulary], lexicon: Lexicon) -> list[Token]:
    """Split into two indexed words ("oilchange"), or before a model ("anascivic")."""

    def is_indexed(part: Token) -> bool:
        return any(vocabulary.has_term(part.term) for vocabulary in vocabularies)

    for offset in range(MIN_PART_LENGTH, len(token.text) - MIN_PART_LENGTH + 1):
        first = _rewrite_token(token, token.text[:offset], lexicon)
        second = _rewrite_token(token, token.text[offset:], lexicon)
        is_model = Tag.MODEL in second.tags and len(second.text) >= MIN_DISTINCTIVE_LENGTH
        if is_model or (is_indexed(first) and is_indexed(second)):
            middle = token.start + offset
            return [
                replace(first, end=middle),
                Token(
                    text=second.text,
                    term=second.term,
                    tags=second.tags,
                    start=middle,
                    end=token.end,
                ),
            ]
    return [token]


def _rewrite_token(token: Token, word: str, lexicon: Lexicon) -> Token:
    term = lexicon.stem_word(word)
    return replace(token, text=word, term=term, tags=lexicon.get_tags((word,), (term,)))
