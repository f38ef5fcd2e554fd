"""Recognizes equipment whose name is also the name of a part: "bomba do Heitor, capacitor"."""

from dataclasses import replace
from itertools import takewhile

from ai_fill.pipeline.text.language.tags import NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.sentence.navigation import (
    find_first,
    get_next,
    get_previous,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

_REQUEST_TAGS = (Tag.ACTION, Tag.ADD, Tag.NEED, Tag.REMOVE, Tag.CHANGE)


def recognize_equipment(utterance: Utterance, spans: list[Span]) -> list[Span]:
    """Turn the first noun into the asset when the rest of the sentence is a job done on it."""
    index = next((index for index, span in enumerate(spans) if _is_noun(span)), None)
    if index is None or utterance.line_of_work == "automotive" or spans[index].has_any(WORK_TAGS):
        return spans
    brand = list(
        takewhile(
            lambda span: span.kind is Kind.ASSET or span.is_unknown_word, scan_forward(spans, index)
        )
    )
    last_index = index + len(brand)
    if _is_requested(spans, index, last_index) or not _is_equipment(
        utterance, spans, index, last_index
    ):
        return spans
    tags = frozenset({Tag.DEVICE, *(tag for span in brand for tag in span.tags)})
    asset = replace(spans[index], kind=Kind.ASSET, end=spans[last_index].end, tags=tags, match=None)
    return [*spans[:index], asset, *spans[last_index + 1 :]]


def _is_noun(span: Span) -> bool:
    return span.kind is Kind.ITEM or span.is_cue(*NOUN_TAGS)


def _is_requested(spans: list[Span], index: int, last_index: int) -> bool:
    previous = find_first(scan_backward(spans, index), (Tag.ARTICLE,))
    later = (span for span in scan_forward(spans, last_index) if span.kind is not Kind.CUSTOMER)
    following = find_first(later, (Tag.OF, Tag.PRICE_MARKER))
    is_priced = following.kind is Kind.AMOUNT and not (
        following.is_count and _is_noun(find_first(later, (Tag.OF,)))
    )
    is_counted = previous.kind is Kind.AMOUNT and Tag.INDEFINITE not in previous.tags
    return (
        is_priced
        or is_counted
        or previous.is_cue(*_REQUEST_TAGS)
        or following.is_cue(Tag.RECIPIENT, Tag.PRICE_PENDING)
    )


def _is_equipment(utterance: Utterance, spans: list[Span], index: int, last_index: int) -> bool:
    noun, has_brand = spans[index], last_index > index
    following = get_next(spans, last_index)
    has_owner = get_previous(spans, index).is_cue(Tag.POSSESSIVE) or (
        following.is_cue(Tag.OF)
        and find_first(scan_forward(spans, last_index), (Tag.OF, Tag.TITLE)).kind is Kind.CUSTOMER
    )
    has_job = any(
        _is_noun(span) or span.is_cue(Tag.SYMPTOM) for span in spans[last_index + 1 :]
    ) and not following.is_cue(Tag.COORDINATOR)
    if _is_owned(utterance, spans, noun):
        return noun.match is None or (has_job and (has_owner or has_brand))
    others = (*spans[:index], *spans[last_index + 1 :])
    if (utterance.line_of_work != "equipment" and (noun.match or not has_owner)) or any(
        span.kind is Kind.ASSET for span in others
    ):
        return False
    has_customer = any(span.kind is Kind.CUSTOMER for span in others)
    return has_job and has_brand and (has_owner or (has_customer and noun.match is None))


def _is_owned(utterance: Utterance, spans: list[Span], noun: Span) -> bool:
    """Tell whether `noun` opens the label of an asset of the named or the current customer."""
    index = utterance.index
    owners = [entry.customer for span in spans for entry in span.customers] or filter(
        None, [index.get_customer(utterance.draft.customer_id)]
    )
    assets = filter(None, (index.get_asset(asset.id) for owner in owners for asset in owner.assets))
    first_terms = {edge.terms[0] for edge in utterance.asset_lattice[noun.start]}
    return any(owned.terms[:1] == (term,) for owned in assets for term in first_terms)
