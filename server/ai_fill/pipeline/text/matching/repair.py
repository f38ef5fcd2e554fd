"""Repairs stutters, and words that a recognizer misspelled or ran together."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from functools import cache
from typing import Protocol

from rapidfuzz.distance import Indel

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.reader import tag_brand_phrases
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, FUNCTION_TAGS, TRADE_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary, Token, Tokens, rewrite_token
from ai_fill.pipeline.text.matching.homophones import replace_homophones
from ai_fill.pipeline.text.matching.phonetic_edges import MIN_SIMILARITY
from ai_fill.pipeline.text.matching.spelling import join_spelled_letters
from ai_fill.pipeline.text.matching.term_index import MAX_FUZZY_LENGTH, TermIndex

REPAIRABLE_TAGS = TRADE_TAGS | BRAND_TAGS | {Tag.DEVICE, Tag.DISCOUNT, Tag.SIZE_UNIT}
MIN_REPAIRED_LENGTH = 4
MIN_SPELLING_SIMILARITY = 0.6
MIN_PART_LENGTH = 2
MIN_DISTINCTIVE_LENGTH = 5


class Vocabulary(Protocol):
    def has_term(self, term: str) -> bool: ...

    def find_records(self, terms: Collection[str]) -> Sequence[object]: ...

    def find_similar_terms(self, word: str) -> list[tuple[float, str]]: ...


@dataclass(frozen=True, slots=True)
class _ListedWord:
    id: str
    terms: tuple[str]


def repair_tokens(tokens: Tokens, vocabularies: Sequence[Vocabulary], lexicon: Lexicon) -> Tokens:
    def is_acronym(letters: str) -> bool:
        is_listed = letters in lexicon.listed_words or lexicon.get_word_tags(letters)
        return bool(is_listed) or any(vocabulary.has_term(letters) for vocabulary in vocabularies)

    tokens = _join_split_words(join_spelled_letters(tokens, is_acronym, lexicon), lexicon)
    repaired = Tokens()
    for index, token in enumerate(tokens):
        previous = tokens.get_preceding(index)
        if _is_unlisted_word(token, previous, lexicon) and not _sounds_indexed(token, vocabularies):
            repaired.extend(
                _respell_word(token, lexicon) or _split_word(token, vocabularies, lexicon)
            )
        elif not _is_repeated_word(token, previous, lexicon):
            repaired.append(token)
    return replace_homophones(tag_brand_phrases(repaired, lexicon), lexicon)


def _is_unlisted_word(token: Token, previous: Token, lexicon: Lexicon) -> bool:
    is_listed = (
        not token.is_unknown
        or token.text in lexicon.listed_words
        or token.text in lexicon.unit_homophones
    )
    is_in_name = (
        token.is_capitalized and previous.is_capitalized and not previous.has_any(TRADE_TAGS)
    )
    return MIN_REPAIRED_LENGTH <= len(token.text) <= MAX_FUZZY_LENGTH and not (
        is_listed or is_in_name
    )


@cache
def build_spelling_index(lexicon: Lexicon) -> TermIndex[_ListedWord]:
    phrases = lexicon.list_phrases(REPAIRABLE_TAGS)
    words = [
        _ListedWord(word, (word,))
        for word in (*(phrase[0] for phrase in phrases if len(phrase) == 1), *lexicon.action_nouns)
    ]
    return TermIndex[_ListedWord](lexicon.locale).with_records(words)


def _join_split_words(tokens: Tokens, lexicon: Lexicon) -> Tokens:
    """Join the halves of a listed word: "des conto"."""
    joined = Tokens()
    for token in tokens:
        previous = joined.get(len(joined) - 1)
        word = previous.text + token.text
        has_fragment = (previous.is_unknown or token.is_unknown) and Tag.OF not in token.tags
        is_candidate = (
            has_fragment
            and not token.boundary
            and word.isalpha()
            and min(len(previous.text), len(token.text)) > 1
        )
        if (
            is_candidate
            and len(word) > MIN_DISTINCTIVE_LENGTH
            and (homophone := _find_listed_homophone(word, lexicon))
        ):
            joined[-1] = replace(rewrite_token(previous, homophone, lexicon), end=token.end)
        else:
            joined.append(token)
    return joined


def _is_repeated_word(token: Token, previous: Token, lexicon: Lexicon) -> bool:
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
    """Respell only as a homophone: a word that is merely similar is usually another word."""
    for spelling in (token.text, token.term):
        word = _find_listed_homophone(spelling, lexicon)
        # A Portuguese past tense sounds like a noun: "ralou", "ralo".
        if word and (word in lexicon.action_nouns or not token.text.endswith("ou")):
            return [rewrite_token(token, word, lexicon)]
    return []


def _find_listed_homophone(spelling: str, lexicon: Lexicon) -> str | None:
    matches = build_spelling_index(lexicon).find_similar_terms(spelling)
    return next(
        (
            word
            for similarity, word in matches
            if similarity == 1
            and Indel.normalized_similarity(spelling, word) >= MIN_SPELLING_SIMILARITY
        ),
        None,
    )


def _split_word(token: Token, vocabularies: Sequence[Vocabulary], lexicon: Lexicon) -> list[Token]:
    for offset in range(MIN_PART_LENGTH, len(token.text) - MIN_PART_LENGTH + 1):
        first = rewrite_token(token, token.text[:offset], lexicon)
        second = rewrite_token(token, token.text[offset:], lexicon)
        if _is_word_pair(first, second, vocabularies):
            middle = min(token.start + offset, token.end)
            second = replace(
                second,
                start=middle,
                boundary=Boundary.NONE,
                is_attached=False,
                is_capitalized=False,
            )
            return [replace(first, end=middle), second]
    return [token]


def _is_word_pair(first: Token, second: Token, vocabularies: Sequence[Vocabulary]) -> bool:
    """Accept two words of one name ("oilchange", "dioleo"), or anything before a model."""
    if Tag.MODEL in second.tags and len(second.text) >= MIN_DISTINCTIVE_LENGTH:
        is_owned = any(vocabulary.has_term(second.text) for vocabulary in vocabularies)
        return len(first.text) > MIN_PART_LENGTH and (is_owned or first.text.endswith("s"))
    words = [second] if Tag.OF in first.tags else [first, second]
    if any(word.has_any(FUNCTION_TAGS) for word in words):
        return False
    return any(
        vocabulary.find_records([word.term for word in words]) for vocabulary in vocabularies
    )
