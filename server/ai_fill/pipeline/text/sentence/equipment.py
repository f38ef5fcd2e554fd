"""Recognizes equipment whose name is also the name of a part: "bomba do Heitor, capacitor"."""

from dataclasses import replace
from itertools import product, takewhile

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

# Of three signs: a make, an owner, and absence from the catalog.
MIN_EVIDENCE_COUNT = 2
MAX_VERB_DISTANCE = 2

_REQUEST_TAGS = (Tag.ACTION, Tag.ADD, Tag.NEED, Tag.REMOVE, Tag.CHANGE)


def complete_asset_labels(utterance: Utterance, spans: list[Span]) -> list[Span]:
    """Join an asset and the next word when one label has both, as "North gate" does."""
    completed: list[Span] = []
    for span in spans:
        if (
            completed
            and completed[-1].kind is Kind.ASSET
            and span.is_word
            and not span.boundary
            and _share_label(utterance, completed[-1], span)
        ):
            completed[-1] = replace(completed[-1], end=span.end)
        else:
            completed.append(span)
    return completed


def _share_label(utterance: Utterance, asset: Span, word: Span) -> bool:
    pairs = product(utterance.asset_lattice[asset.start], utterance.asset_lattice[word.start])
    return word.is_trade_noun and any(
        utterance.index.assets.find_records(first.terms + second.terms)
        for first, second in pairs
        if second.end == word.end
    )


def recognize_equipment(utterance: Utterance, spans: list[Span]) -> list[Span]:
    """Turn the first noun into the asset when the rest of the sentence is a job done on it."""
    index = next((index for index, span in enumerate(spans) if span.is_trade_noun), None)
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


def _is_requested(spans: list[Span], index: int, last_index: int) -> bool:
    previous = find_first(scan_backward(spans, index), (Tag.ARTICLE,))
    later = (span for span in scan_forward(spans, last_index) if span.kind is not Kind.CUSTOMER)
    following = find_first(later, (Tag.OF, Tag.PRICE_MARKER))
    is_priced = following.kind is Kind.AMOUNT and not (
        following.is_count and find_first(later, (Tag.OF,)).is_trade_noun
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
        span.is_trade_noun or span.is_cue(Tag.SYMPTOM) for span in spans[last_index + 1 :]
    ) and not following.is_cue(Tag.COORDINATOR)
    is_modifier = utterance.lexicon.is_head_final and following.is_cue(*NOUN_TAGS)
    if not is_modifier and _is_owned(utterance, spans, noun):
        return noun.match is None or (has_job and (has_owner or has_brand))
    others = (*spans[:index], *spans[last_index + 1 :])
    if not has_job or any(span.kind is Kind.ASSET for span in others):
        return False
    if len(noun.indexes) == 1 and Tag.PART_OR_DEVICE in utterance.tokens[noun.start].tags:
        is_brought = utterance.tokens.has_recent(noun.start, MAX_VERB_DISTANCE, (Tag.BRING,))
        return (
            has_brand + (has_owner or is_brought) + (noun.match is None or noun.match.is_loose)
            >= MIN_EVIDENCE_COUNT
        )
    return has_brand and has_owner and (noun.match is None or utterance.line_of_work == "equipment")


def _is_owned(utterance: Utterance, spans: list[Span], noun: Span) -> bool:
    """Tell whether `noun` heads the label of an asset of the named or the current customer."""
    index = utterance.index
    owners = [entry.customer for span in spans for entry in span.customers] or filter(
        None, [index.get_customer(utterance.draft.customer_id)]
    )
    assets = filter(None, (index.get_asset(asset.id) for owner in owners for asset in owner.assets))
    first_terms = {edge.terms[0] for edge in utterance.asset_lattice[noun.start]}
    heads = (
        term
        for entry in assets
        for term in (
            *entry.terms[:1],
            *(entry.terms[-1:] if utterance.lexicon.is_head_final and noun.is_word else ()),
        )
    )
    return not first_terms.isdisjoint(heads)
