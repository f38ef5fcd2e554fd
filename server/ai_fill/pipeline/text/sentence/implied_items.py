"""Finds the item of an amount that has none: hours of labor, a bare code, or everyday words."""

from dataclasses import replace
from itertools import takewhile

from ai_fill.pipeline.text.language.morphology import has_verb_ending
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.matching.item_match import ItemMatch, merge_matches
from ai_fill.pipeline.text.sentence.navigation import (
    collect_cues,
    find_first,
    get_next,
    get_previous,
    scan_backward,
    scan_forward,
    skip_parties,
)
from ai_fill.pipeline.text.sentence.units import can_be_measured_in
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

NAME_LENGTHS = range(2, 5)

_LABOR_TAGS = frozenset({Tag.SERVICE, Tag.LABOR, Tag.HOUR})
# A word with no other tags than these can be part of an item's name: "kick plate".
_NAME_WORD_TAGS = frozenset(
    {
        Tag.COMMON,
        Tag.MODIFIER,
        Tag.CONTAINER,
        Tag.SYMPTOM,
        Tag.AMBIGUOUS_MODEL,
        Tag.MODEL_VARIANT,
        Tag.GENERIC_DEVICE,
        Tag.PART_OR_DEVICE,
        Tag.PLATE_LABEL,
        Tag.ASSET_LABEL,
        Tag.DESCRIPTOR,
        Tag.OF,
    }
)


def infer_implied_items(utterance: Utterance, spans: list[Span]) -> list[Span]:
    spans = list(spans)
    for index, span in enumerate(spans):
        if _is_labor_time(utterance, spans, index):
            spans[index] = replace(
                span, kind=Kind.ITEM, tags=_LABOR_TAGS, match=_match_labor(utterance)
            )
        elif _is_counted_code(spans, index):
            spans[index] = replace(span, kind=Kind.ITEM, tags=frozenset({Tag.PART}))
        elif match := _match_counted_make(utterance, spans, index):
            spans[index] = replace(span, kind=Kind.ITEM, tags=frozenset(), match=match)
    if not any(
        span.kind in (Kind.CUSTOMER, Kind.ASSET, Kind.PLATE)
        or (span.kind is Kind.ITEM and not span.is_unlisted)
        for span in spans
    ):
        return spans
    for price in [span for span in spans if span.is_price]:
        if words := _find_priced_words(utterance, spans, spans.index(price)):
            start = spans.index(words[0])
            spans[start : start + len(words)] = [
                replace(words[0], kind=Kind.ITEM, end=words[-1].end, tags=frozenset())
            ]
    return spans


def _is_labor_time(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Detect "two hours at 85" and "foram três horas" where no item is measured in those hours."""
    amount = spans[index].amount
    if spans[index].kind is not Kind.AMOUNT or amount is None or Tag.HOUR not in amount.unit_tags:
        return False
    counted = find_first(scan_forward(spans, index), (Tag.OF, Tag.FILLER, Tag.MORE, Tag.MODIFIER))
    previous = find_first(
        span for span in scan_backward(spans, index, Boundary.PHRASE) if not span.is_word
    )
    if counted.kind is Kind.ITEM or (
        previous.kind is Kind.ITEM and can_be_measured_in(utterance, previous, amount)
    ):
        return False
    cues_after = collect_cues(scan_forward(spans, index, Boundary.PHRASE))
    later = skip_parties(scan_forward(spans, index, Boundary.PHRASE))
    has_price = find_first(later, FUNCTION_TAGS | {Tag.PRICE_MARKER, Tag.COMMON}).is_price
    has_rate = has_price and (Tag.PRICE_MARKER in cues_after or find_first(later).is_cue(Tag.EACH))
    is_spent = find_first(scan_backward(spans, index), (Tag.ARTICLE, Tag.PRONOUN)).is_cue(
        Tag.COUNTING_VERB
    )
    # "It took three hours to get home" is about something else.
    return has_rate or (is_spent and not get_next(spans, index).is_cue(Tag.LOCATIVE, Tag.RECIPIENT))


def _match_labor(utterance: Utterance) -> ItemMatch | None:
    lexicon = utterance.lexicon
    readings = (tuple(map(lexicon.stem_word, words)) for words in lexicon.labor_phrases)
    matches = [
        ItemMatch(terms, entries)
        for terms in readings
        if (entries := utterance.items.find_records(terms))
    ]
    return merge_matches(matches) if matches else None


def _is_counted_code(spans: list[Span], index: int) -> bool:
    """Detect a product that is named by its code alone: "4 litros de 5W30", "2x 205/55R16"."""
    if spans[index].kind is not Kind.SIZE or get_next(spans, index).kind is Kind.ITEM:
        return False
    return find_first(scan_backward(spans, index), (Tag.OF,)).has_role(
        AmountRole.QUANTITY
    ) and not get_next(spans, index).is_cue(Tag.OF)


def _match_counted_make(utterance: Utterance, spans: list[Span], index: int) -> ItemMatch | None:
    """Match a catalog item that is named by its make, after the asset: "no Gol vai um Pioneer"."""
    span = spans[index]
    if (
        span.tags != {Tag.MAKE}
        or not get_previous(spans, index).is_count
        or not any(Tag.MODEL in other.tags for other in spans[:index])
    ):
        return None
    terms = (utterance.tokens[span.start].term,)
    entries = utterance.items.find_records(terms)
    return ItemMatch(terms, entries) if entries else None


def _find_priced_words(utterance: Utterance, spans: list[Span], price_index: int) -> list[Span]:
    """Return the words before the price at `price_index`, when no earlier item can take it."""
    last = find_first(
        skip_parties(scan_backward(spans, price_index, Boundary.PHRASE)),
        (Tag.PRICE_MARKER, Tag.RECIPIENT, Tag.FILLER),
    )
    if not _is_name_word(last):
        return []
    words = [last, *takewhile(_is_name_word, scan_backward(spans, spans.index(last)))][::-1]
    first_index = spans.index(words[0])
    earlier = (
        span
        for span in scan_backward(spans, first_index, Boundary.SENTENCE)
        if span.kind is Kind.ITEM or span.is_price
    )
    has_verb = any(
        has_verb_ending(utterance.tokens[word.start].text, utterance.lexicon.locale)
        for word in words
        if word is words[0] or word.is_cue(Tag.COMMON)
    )
    is_clause = (
        has_verb
        or all(word.tags == {Tag.COMMON} for word in words)
        or words[0].is_cue(Tag.SYMPTOM, Tag.OF)
        or get_previous(spans, first_index).is_cue(Tag.PRONOUN, Tag.NO, Tag.AUXILIARY)
    )
    is_name = len(words) in NAME_LENGTHS and not is_clause and not last.is_cue(Tag.OF)
    return words if is_name and find_first(earlier).kind is not Kind.ITEM else []


def _is_name_word(span: Span) -> bool:
    return span.is_unlisted or (span.is_word and span.tags <= _NAME_WORD_TAGS)
