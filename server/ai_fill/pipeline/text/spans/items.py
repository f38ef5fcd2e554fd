"""Proposes mentions of catalog items and draft lines."""

from collections.abc import Iterator
from functools import partial
from itertools import pairwise

from ai_fill.pipeline.context import DraftItem
from ai_fill.pipeline.text.language.numbers import MAX_LIKELY_COUNT, is_integer_between
from ai_fill.pipeline.text.language.tags import (
    FUNCTION_TAGS,
    LINK_TAGS,
    NAME_TAGS,
    NOUN_TAGS,
    TRADE_TAGS,
    WORK_TAGS,
    Tag,
)
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.entries import NOUN_WEIGHT, ItemEntry
from ai_fill.pipeline.text.matching.item_match import ItemMatch
from ai_fill.pipeline.text.matching.search import Path, find_paths
from ai_fill.pipeline.text.spans.span import Amount, AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

COVERAGE_BONUS = 0.8
# Exceeds what a second match gains in coverage, so one long name beats two short ones.
SPAN_PENALTY = 0.85
HEAD_BONUS = 0.02
INVERSION_PENALTY = 0.15
REPLACEMENT_WINDOW = 8
MIN_LONE_WORD_GAIN = 0.79
MIN_CODE_TERMS = 2

_SKIPPABLE_TAGS = LINK_TAGS | {Tag.SIZE_LABEL, Tag.SIZE_LINK, Tag.SIZE_UNIT}


def find_item_spans(utterance: Utterance) -> Iterator[Span]:
    tokens = utterance.tokens
    for path in find_paths(
        tokens, utterance.item_lattice, utterance.items, partial(_can_skip, tokens)
    ):
        if not _has_valid_ends(utterance, path) or _contains_price(tokens, path):
            continue
        match = ItemMatch(path.terms, path.records)
        words = [tokens[i] for i in range(path.start, path.end) if i not in path.skipped_indexes]
        is_vague_guess = (
            len(path.terms) == 1 and not match.is_complete and path.gain < MIN_LONE_WORD_GAIN
        )
        if _identifies_item(match, words) and not is_vague_guess:
            tags = frozenset(tag for word in words for tag in word.tags) & {
                *TRADE_TAGS,
                Tag.VERB,
                Tag.LABOR,
                Tag.GENERIC_ACTION,
                Tag.INSTALLATION,
                Tag.MODEL_SPECIFIC_PART,
            }
            score = path.gain + max(_score_entry(match, entry) for entry in match.entries)
            yield Span(
                Kind.ITEM,
                path.start,
                path.end,
                score,
                tags,
                amount=_find_count(tokens, path),
                match=match,
            )


def _can_skip(tokens: Tokens, index: int) -> bool:
    return tokens[index].has_any(_SKIPPABLE_TAGS) or _is_inner_count(tokens, index)


def _is_inner_count(tokens: Tokens, index: int) -> bool:
    """Detect a count between an action and its object: "instalar três ventiladores"."""
    action_index = index - 1 - tokens.get(index - 1).has_any(LINK_TAGS)
    return (
        is_integer_between(tokens[index], 1, MAX_LIKELY_COUNT)
        and tokens.get(action_index).has_any(WORK_TAGS)
        and (
            tokens.get(index + 1).is_plural
            or tokens[index].value == 1
            or action_index < index - 1
            or Tag.VERB in tokens.get(action_index).tags
        )
        and not tokens.get(index + 1).has_any((Tag.SIZE_UNIT, Tag.UNIT))
    )


def _find_count(tokens: Tokens, path: Path[ItemEntry]) -> Amount | None:
    values = (tokens[index].value for index in path.skipped_indexes)
    return next((Amount(value, AmountRole.QUANTITY) for value in values if value), None)


def _has_valid_ends(utterance: Utterance, path: Path[ItemEntry]) -> bool:
    tokens = utterance.tokens
    first, second, last = tokens[path.start], tokens.get(path.start + 1), tokens[path.end - 1]
    if first.has_any(FUNCTION_TAGS) and not (
        first.is_letter and (second.is_attached or second.is_letter)
    ):
        # A function word can also be the first syllable of a misheard name: "a lineman".
        return first.term not in path.terms and len(path.terms) < path.end - path.start - len(
            path.skipped_indexes
        )
    if last.has_any(FUNCTION_TAGS) and not last.is_attached:
        before_last = tokens.get(path.end - 2)
        if not (
            last.is_letter
            and (
                before_last.is_number or before_last.is_letter or Tag.SIZE_LABEL in before_last.tags
            )
        ):
            return False
    if (
        tokens.get(path.end).is_attached
        and last.is_number != tokens[path.end].is_number
        and not tokens[path.end].has_any((Tag.SIZE_UNIT, Tag.POSSESSIVE))
    ):
        return False
    return not _starts_with_count(utterance, path) and not _starts_replacement(utterance, path)


def _starts_with_count(utterance: Utterance, path: Path[ItemEntry]) -> bool:
    tokens = utterance.tokens
    first, second = tokens[path.start], tokens.get(path.start + 1)
    if first.is_number and not second.is_attached and path.terms.count(first.term) > 1:
        return True
    if (
        not first.is_number
        or second.is_number
        or second.is_letter
        or second.has_any(_SKIPPABLE_TAGS - LINK_TAGS)
    ):
        return False
    if any(next(iter(entry.terms)) == path.terms[0] for entry in path.records):
        return False
    is_count = is_integer_between(first, 1, MAX_LIKELY_COUNT) and tokens[path.end - 1].is_plural
    return is_count or not utterance.lexicon.is_head_final


def _starts_replacement(utterance: Utterance, path: Path[ItemEntry]) -> bool:
    """In "troca o óleo mineral pelo sintético", the verb is not part of "Troca de óleo"."""
    tokens = utterance.tokens
    is_command = (
        Tag.GENERIC_ACTION in tokens[path.start].tags
        and Tag.ARTICLE in tokens.get(path.start + 1).tags
    )
    following = tokens[path.end : path.end + REPLACEMENT_WINDOW]
    return (
        is_command
        and bool(utterance.draft.items)
        and Tag.VERB not in tokens[path.start].tags
        and any(Tag.REPLACEMENT_LINK in token.tags for token in following)
    )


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


def _identifies_item(match: ItemMatch, words: list[Token]) -> bool:
    """Reject matches of words that many things share, such as "front" or "motor"."""
    if match.is_complete:
        return True
    if all(Tag.COMMON in word.tags and not word.has_any(NOUN_TAGS) for word in words):
        return len(words) > 1 and match.has_head
    if match.has_head:
        return not all(word.is_number for word in words)
    nouns = {
        term for entry in match.entries for term in match.terms if entry.terms[term] == NOUN_WEIGHT
    }
    if len(match.terms) >= MIN_CODE_TERMS:
        return (
            bool(nouns)
            or any(Tag.PART in word.tags for word in words)
            or _is_code(match.terms, words)
        )
    if words[0].has_any((Tag.PART, Tag.DEVICE)):
        # A service on the order can be named by its object: "tira o gás".
        return any(
            isinstance(entry.source, DraftItem) and entry.head.has_any(WORK_TAGS)
            for entry in match.entries
        )
    is_distinctive = words[0].tags <= NAME_TAGS or words[0].has_any(WORK_TAGS) or len(words) > 1
    return bool(nouns) and is_distinctive


def _is_code(terms: tuple[str, ...], words: list[Token]) -> bool:
    """Tell a code that names a product ("5W30", "R22") from a plain size ("20 watts")."""
    number_count = sum(term[0].isdigit() for term in terms)
    return number_count >= MIN_CODE_TERMS or (
        number_count == 1 and any(word.is_letter for word in words)
    )


def _score_entry(match: ItemMatch, entry: ItemEntry) -> float:
    order = list(entry.terms)
    positions = [order.index(term) for term in match.terms if entry.terms[term]]
    is_inverted = any(first > second for first, second in pairwise(positions))
    return (
        COVERAGE_BONUS * match.measure_coverage(entry)
        + HEAD_BONUS * match.covers_head(entry)
        - INVERSION_PENALTY * is_inverted
        - SPAN_PENALTY
    )
