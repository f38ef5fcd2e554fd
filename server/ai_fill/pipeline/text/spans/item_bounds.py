"""Rejects matches that take in a neighboring word: a preposition, a quantity or a price."""

from ai_fill.pipeline.text.language.numbers import MAX_LIKELY_COUNT, is_integer_between
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, SIZE_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.entries import ItemEntry
from ai_fill.pipeline.text.matching.search import Path
from ai_fill.pipeline.text.utterance import Utterance


def has_valid_bounds(utterance: Utterance, path: Path[ItemEntry]) -> bool:
    tokens = utterance.tokens
    return not (
        _starts_with_function_word(tokens, path)
        or _ends_with_function_word(tokens, path)
        or _ends_inside_code(tokens, path)
        or _starts_with_count(utterance, path)
        or _contains_price(tokens, path)
    )


def _starts_with_function_word(tokens: Tokens, path: Path[ItemEntry]) -> bool:
    first, second = tokens[path.start], tokens.get(path.start + 1)
    is_spelled_letter = (
        second.is_number
        and len(path.terms[0]) == 1
        and not first.is_letter
        and first.term not in path.terms
        and Tag.SIZE_LINK not in first.tags
    )
    is_code = is_spelled_letter or (first.is_letter and (second.is_attached or second.is_letter))
    is_prefix = (
        len(path.terms) > 1 and Tag.RECIPIENT in first.tags and _opens_name(path)
    )  # "Para-lama"
    return (
        first.has_any(FUNCTION_TAGS)
        and not is_prefix
        and not is_code
        and not _is_syllable(first, path)
    )


def _is_syllable(word: Token, path: Path[ItemEntry]) -> bool:
    """Tell whether `word` is part of a misheard word, as "a" is in "a lineman"."""
    word_count = path.end - path.start - len(path.skipped_indexes)
    return word.term not in path.terms and len(path.terms) < word_count


def _ends_with_function_word(tokens: Tokens, path: Path[ItemEntry]) -> bool:
    previous, last = tokens.get(path.end - 2), tokens[path.end - 1]
    continues_code = previous.is_number or previous.is_letter or Tag.SIZE_LABEL in previous.tags
    is_code = last.is_attached or (last.is_letter and continues_code)
    return (
        last.has_any(FUNCTION_TAGS | {Tag.SIZE_LINK})
        and not is_code
        and not _is_syllable(last, path)
    )


def _ends_inside_code(tokens: Tokens, path: Path[ItemEntry]) -> bool:
    last, following = tokens[path.end - 1], tokens.get(path.end)
    if Tag.SIZE_LABEL in last.tags and following.is_number:
        return True
    is_suffix = following.has_any((Tag.SIZE_UNIT, Tag.POSSESSIVE))
    return following.is_attached and last.is_number != following.is_number and not is_suffix


def _starts_with_count(utterance: Utterance, path: Path[ItemEntry]) -> bool:
    tokens = utterance.tokens
    first, second = tokens[path.start], tokens.get(path.start + 1)
    if first.is_number and not second.is_attached and path.terms.count(first.term) > 1:
        return True
    if not first.is_number or second.is_number or second.is_letter or second.has_any(SIZE_TAGS):
        return False
    if _opens_name(path):
        return False
    is_count = is_integer_between(first, 1, MAX_LIKELY_COUNT) and tokens[path.end - 1].is_plural
    return is_count or not utterance.lexicon.is_head_final


def _contains_price(tokens: Tokens, path: Path[ItemEntry]) -> bool:
    """Detect a price that equals a size in the name: "tomada a 20" for "Tomada 20A"."""
    return any(
        Tag.PRICE_MARKER in tokens[index].tags
        and tokens[index + 1].is_number
        and not tokens[index + 1].is_attached
        and not tokens[index - 1].is_number
        and index + 2 == path.end
        for index in range(path.start + 1, path.end - 1)
    )


def _opens_name(path: Path[ItemEntry]) -> bool:
    return any(next(iter(entry.terms)) == path.terms[0] for entry in path.records)
