"""Proposes mentions of catalog items and draft lines."""

from collections import defaultdict
from collections.abc import Iterator
from functools import partial
from itertools import pairwise
from typing import NamedTuple

from ai_fill.pipeline.text.language.numbers import MAX_LIKELY_COUNT, is_integer_between
from ai_fill.pipeline.text.language.tags import (
    ITEM_TAGS,
    LINK_TAGS,
    NAME_TAGS,
    NOUN_TAGS,
    SIZE_TAGS,
    TRADE_TAGS,
    WORK_TAGS,
    Tag,
)
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.entries import NOUN_WEIGHT, ItemEntry
from ai_fill.pipeline.text.matching.item_match import ItemMatch, merge_matches
from ai_fill.pipeline.text.matching.search import Path, find_paths
from ai_fill.pipeline.text.spans.item_bounds import has_valid_bounds
from ai_fill.pipeline.text.spans.span import Amount, AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

COVERAGE_BONUS = 0.8
# Exceeds what a second match gains in coverage, so one long name beats two short ones.
SPAN_PENALTY = 0.85
# The "para" of "para-lama" counts as a word, although it is spelled as a preposition.
PREFIX_BONUS = 0.95
HEAD_BONUS = 0.02
INVERSION_PENALTY = 0.15
MAX_ALTERNATIVE_GAIN_GAP = 0.25
MIN_LONE_WORD_GAIN = 0.79
MIN_CODE_TERMS = 2

_SKIPPABLE_TAGS = LINK_TAGS | SIZE_TAGS


class _ScoredPath(NamedTuple):
    score: float
    path: Path[ItemEntry]
    match: ItemMatch


def find_item_spans(utterance: Utterance) -> Iterator[Span]:
    tokens = utterance.tokens
    paths_by_range: dict[tuple[int, int], list[_ScoredPath]] = defaultdict(list)
    for path in find_paths(
        tokens, utterance.item_lattice, utterance.items, partial(_can_skip, tokens)
    ):
        match = ItemMatch(path.terms, path.records)
        if (
            has_valid_bounds(utterance, path)
            and _has_valid_word_order(tokens, path, match)
            and _identifies_item(match, _list_words(tokens, path), path.gain)
        ):
            has_prefix = (
                Tag.RECIPIENT in tokens[path.start].tags and tokens[path.start].term in path.terms
            )
            score = (
                PREFIX_BONUS * has_prefix
                + path.gain
                + max(_score_entry(match, entry) for entry in match.entries)
            )
            paths_by_range[path.start, path.end].append(_ScoredPath(score, path, match))
    for scored_paths in paths_by_range.values():
        yield _build_span(tokens, sorted(scored_paths, key=lambda scored: -scored.score))


def _build_span(tokens: Tokens, ranked: list[_ScoredPath]) -> Span:
    score, path, _ = ranked[0]
    match = merge_matches(
        [
            alternative.match
            for alternative in ranked
            if alternative.path.gain >= path.gain - MAX_ALTERNATIVE_GAIN_GAP
            and (alternative.path is path or not alternative.path.is_inexact)
        ]
    )
    tags = frozenset(tag for word in _list_words(tokens, path) for tag in word.tags) & ITEM_TAGS
    return Span(
        Kind.ITEM, path.start, path.end, score, tags, amount=_find_count(tokens, path), match=match
    )


def _list_words(tokens: Tokens, path: Path[ItemEntry]) -> list[Token]:
    return [
        tokens[index] for index in range(path.start, path.end) if index not in path.skipped_indexes
    ]


def _can_skip(tokens: Tokens, index: int) -> bool:
    if Tag.REPLACEMENT_LINK in tokens[index].tags and Tag.ARTICLE in tokens.get(index + 1).tags:
        return False
    return tokens[index].has_any(_SKIPPABLE_TAGS) or _is_inner_count(tokens, index)


def _is_inner_count(tokens: Tokens, index: int) -> bool:
    """Detect a count between an action and its object: "instalar três ventiladores"."""
    number, following = tokens[index], tokens.get(index + 1)
    has_link = tokens.get(index - 1).has_any(LINK_TAGS)
    action = tokens.get(index - 1 - has_link)
    if not action.has_any(WORK_TAGS) or following.has_any((Tag.SIZE_UNIT, Tag.UNIT)):
        return False
    can_be_price = not (has_link or following.is_plural or Tag.VERB in action.tags)
    return is_integer_between(number, 1, 1 if can_be_price else MAX_LIKELY_COUNT)


def _find_count(tokens: Tokens, path: Path[ItemEntry]) -> Amount | None:
    values = (tokens[index].value for index in path.skipped_indexes)
    return next((Amount(value, AmountRole.QUANTITY) for value in values if value), None)


def _identifies_item(match: ItemMatch, words: list[Token], gain: float) -> bool:
    """Reject matches of words that many things share, such as "front" or "motor"."""
    if match.is_complete:
        return True
    if len(match.terms) == 1 and gain < MIN_LONE_WORD_GAIN:
        return False
    if all(
        Tag.COMMON in word.tags and (Tag.VERB in word.tags or not word.has_any(NOUN_TAGS))
        for word in words
    ):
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
        # A line on the order can be named by any of its nouns: "o gás é 300".
        return match.is_on_draft
    is_distinctive = words[0].tags <= NAME_TAGS or words[0].has_any(WORK_TAGS) or len(words) > 1
    return is_distinctive and (bool(nouns) or (words[0].is_unknown and not words[0].is_letter))


def _is_code(terms: tuple[str, ...], words: list[Token]) -> bool:
    """Tell a code that names a product ("5W30", "R22") from a plain size ("20 watts")."""
    number_count = sum(term[0].isdigit() for term in terms)
    return number_count >= MIN_CODE_TERMS or (
        number_count == 1 and any(word.is_letter for word in words)
    )


def _score_entry(match: ItemMatch, entry: ItemEntry) -> float:
    return (
        COVERAGE_BONUS * match.measure_coverage(entry)
        + HEAD_BONUS * match.covers_head(entry)
        - INVERSION_PENALTY * _is_inverted(match, entry)
        - SPAN_PENALTY
    )


def _is_inverted(match: ItemMatch, entry: ItemEntry) -> bool:
    order = list(entry.terms)
    positions = [order.index(term) for term in match.terms if entry.terms[term]]
    return any(first > second for first, second in pairwise(positions))


def _has_valid_word_order(tokens: Tokens, path: Path[ItemEntry], match: ItemMatch) -> bool:
    """Require the name's own word order across punctuation, or to end with an everyday word."""
    has_punctuation = any(token.boundary for token in tokens[path.start + 1 : path.end])
    last = tokens[path.end - 1]
    ends_with_common_word = (
        Tag.COMMON in last.tags and not last.has_any(TRADE_TAGS) and not last.is_number
    )
    if not has_punctuation and not (
        ends_with_common_word and match.has_head and not match.is_complete
    ):
        return True
    return any(
        match.covers_head(entry) and not _is_inverted(match, entry) for entry in match.entries
    )
