"""Chooses the name that is the customer's, and the records that it may stand for."""

from ai_fill.pipeline.context import Customer
from ai_fill.pipeline.text.language.tags import CORRECTION_TAGS, LINK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.matching.item_match import prefer_matching
from ai_fill.pipeline.text.resolution.misheard_names import find_misheard_customers
from ai_fill.pipeline.text.sentence.navigation import (
    find_first,
    get_previous,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

LABEL_WEIGHT = 3.0
KNOWN_WEIGHT = 1.5
OWNER_WEIGHT = 1.5
THIRD_PARTY_PENALTY = 4.0


def find_customer_span(utterance: Utterance, spans: list[Span]) -> Span | None:
    scores = {
        span: _score_name(utterance, spans, index)
        for index, span in enumerate(spans)
        if span.kind is Kind.CUSTOMER
    }
    names = [span for span, score in scores.items() if score > 0]
    # A correction names the current customer only to replace them.
    names = prefer_matching(
        names, lambda span: [entry.id for entry in span.customers] != [utterance.draft.customer_id]
    )
    return max(names, key=scores.__getitem__, default=None)


def list_customer_candidates(
    utterance: Utterance, spans: list[Span], name_span: Span | None, phone: str | None
) -> list[Customer]:
    """Return the customers that were named. An empty list with a name means a new customer."""
    if phone and (owner := utterance.index.find_customer_by_phone(phone)):
        return [owner]
    if any(span.is_cue(Tag.NEW_CUSTOMER) for span in spans):
        return []
    if name_span is None or not name_span.customers:
        return [] if phone else find_misheard_customers(utterance, spans, name_span)
    entries = list(name_span.customers)
    for other in spans:
        # A second mention can narrow the first: "o Carlos, o Lima".
        entries = prefer_matching(entries, other.customers.__contains__)
    customers = [entry.customer for entry in entries if not (phone and entry.customer.phone)]
    is_correction = any(span.is_cue(*CORRECTION_TAGS) for span in spans)
    return prefer_matching(
        customers, lambda customer: (customer.id == utterance.draft.customer_id) != is_correction
    )


def _score_name(utterance: Utterance, spans: list[Span], index: int) -> float:
    span = spans[index]
    previous = find_first(scan_backward(spans, index, Boundary.PHRASE), LINK_TAGS)
    following = find_first(scan_forward(spans, index, Boundary.PHRASE), LINK_TAGS)
    is_owner = any(
        other.kind in (Kind.ASSET, Kind.PHONE, Kind.PLATE) for other in (previous, following)
    )
    is_greeted = get_previous(spans, index).is_cue(Tag.GREETING) and not is_owner
    is_third_party = is_greeted or (
        previous.is_cue(Tag.THIRD_PARTY) and sum(other.kind is Kind.CUSTOMER for other in spans) > 1
    )
    return (
        span.score
        + LABEL_WEIGHT * bool(span.tags)
        + KNOWN_WEIGHT * bool(span.customers)
        + OWNER_WEIGHT * is_owner
        - THIRD_PARTY_PENALTY * is_third_party
    )
