"""Tells the items that are requested from nouns that are merely said."""

from dataclasses import replace

from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, LINK_TAGS, NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.complaints import has_later_request, is_in_complaint
from ai_fill.pipeline.text.sentence.navigation import (
    collect_cues,
    find_first,
    get_next,
    scan_backward,
    scan_forward,
    skip_parties,
)
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MIN_BARE_PRICE = 7

_REQUEST_TAGS = (Tag.ADD, Tag.REMOVE, Tag.CHANGE, Tag.NEED)
_DETERMINER_TAGS = (Tag.ARTICLE, Tag.FILLER, Tag.ADVERB, Tag.OF)
_PRICE_LEAD_TAGS = LINK_TAGS | {Tag.COPULA, Tag.PRICE_MARKER}


def demote_unrequested_items(utterance: Utterance, spans: list[Span]) -> list[Span]:
    """Turn the phrases that request nothing back into words, which end up in the notes."""
    return [
        replace(span, kind=Kind.WORD, tags=span.tags & {Tag.PART, Tag.MODIFIER}, match=None)
        if span.kind is Kind.ITEM and not _is_requested(utterance, spans, index)
        else span
        for index, span in enumerate(spans)
    ]


def _is_requested(utterance: Utterance, spans: list[Span], index: int) -> bool:
    span = spans[index]
    if _is_priced(spans, index):
        return True
    previous = find_first(scan_backward(spans, index), _DETERMINER_TAGS)
    if _is_past_work(spans, index) and not previous.is_cue(*_REQUEST_TAGS):
        return False
    if span.match is None and not span.has_any(NOUN_TAGS):
        return _is_unlisted_request(utterance, spans, index)
    if _is_bare_verb_or_heading(utterance, span):
        return Tag.SERVICE in span.tags
    is_counted = (
        previous.kind is Kind.AMOUNT
        and Tag.INDEFINITE not in previous.tags
        and not get_next(spans, index).is_cue(Tag.SYMPTOM)
    )
    if span.has_any(WORK_TAGS) or is_counted or previous.is_cue(*_REQUEST_TAGS):
        return True
    if is_in_complaint(utterance, spans, index):
        return has_later_request(spans, index)
    is_well_matched = span.match is not None and not span.match.is_loose
    return is_well_matched or not _is_incidental(utterance, spans, index)


def _is_priced(spans: list[Span], index: int) -> bool:
    cues = collect_cues(skip_parties(scan_forward(spans, index, Boundary.PHRASE)))
    if cues & {Tag.PRICE_PENDING, Tag.FREE}:
        return True
    later = skip_parties(scan_forward(spans, index, Boundary.PHRASE))
    following = find_first(later, _PRICE_LEAD_TAGS)
    amount = following.amount if following.kind is Kind.AMOUNT else None
    is_discount = (
        find_first(later, (Tag.OF,)).is_cue(Tag.DISCOUNT)
        and find_first(later, (Tag.OF,)).kind is not Kind.AMOUNT
    )
    if amount is None or is_discount:
        return False
    is_bare_price = amount.role is AmountRole.UNKNOWN and amount.value >= MIN_BARE_PRICE
    return is_bare_price or amount.role is AmountRole.MONEY


def _is_past_work(spans: list[Span], index: int) -> bool:
    following = find_first(scan_forward(spans, index), FUNCTION_TAGS)
    return following.is_cue(Tag.HISTORY) or Tag.HISTORY in collect_cues(scan_backward(spans, index))


def _is_unlisted_request(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Accept unlisted words after a count, after a command or at the end of a list of items."""
    span = spans[index]
    earlier = scan_backward(spans, index)
    previous = find_first(earlier, _DETERMINER_TAGS)
    if previous.amount and Tag.INDEFINITE not in previous.tags:
        is_measured = previous.amount.role in (AmountRole.QUANTITY, AmountRole.MONEY) and spans[
            index - 1
        ].is_cue(Tag.OF)
        return (is_measured or utterance.is_plural(span.start, span.end)) and not find_first(
            earlier
        ).is_cue(Tag.SYMPTOM)
    command = find_first(earlier) if previous.amount else previous
    is_applicable = command.is_cue(Tag.ADD, Tag.NEED) or bool(utterance.draft.items)
    is_commanded = (
        is_applicable
        and command.is_cue(*_REQUEST_TAGS)
        and not utterance.tokens[span.start].may_be_verb
    )
    return is_commanded or _is_in_item_list(utterance, spans, index)


def _is_in_item_list(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Detect "... 70 and a <unlisted words>" and "Gol da Rita, <unlisted words> e rolamento"."""
    earlier, later = scan_backward(spans, index, Boundary.PHRASE), scan_forward(spans, index)
    previous, following = find_first(earlier), find_first(later, (Tag.ADVERB,))
    has_article = Tag.INDEFINITE in previous.tags
    previous = find_first(earlier) if has_article else previous
    if previous.is_cue(Tag.COORDINATOR, Tag.MORE):
        sibling = find_first(earlier)
        if has_article:
            return sibling.kind in (Kind.ITEM, Kind.AMOUNT) and not following.is_cue(
                Tag.SYMPTOM, Tag.COMMON, Tag.LOCATIVE
            )
        is_copula = utterance.get_text(previous.start, previous.end).lower() == "é"
        return (
            (sibling.is_price or _is_new_listed_item(sibling))
            and index == len(spans) - 1
            and not is_copula
        )
    sibling = find_first(span for span in later if Tag.INDEFINITE not in span.tags)
    return (
        previous.kind in (Kind.CUSTOMER, Kind.ASSET)
        and following.is_cue(Tag.COORDINATOR)
        and _is_new_listed_item(sibling)
    )


def _is_new_listed_item(span: Span) -> bool:
    return span.kind is Kind.ITEM and span.match is None and not span.is_unlisted


def _is_bare_verb_or_heading(utterance: Utterance, span: Span) -> bool:
    """Detect "pode arrumar?" and the label in "Repair: battery"."""
    if span.end > span.start + 1 or not span.has_any(WORK_TAGS):
        return False
    if utterance.text.startswith(":", utterance.tokens[span.start].end):
        return not (span.match and span.match.is_complete)
    return span.match is None and Tag.VERB in span.tags


def _is_incidental(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Detect a noun that only says where ("na roda da frente") or how ("turn the key")."""
    span = spans[index]
    earlier = scan_backward(spans, index)
    previous, governor = find_first(earlier), find_first(earlier)
    if _is_described(spans, index):
        return True
    if previous.tags == {Tag.ARTICLE} and governor.tags == {Tag.COMMON}:
        return utterance.lexicon.locale == "en" and span.end == span.start + 1
    if previous.is_cue(Tag.ARTICLE):
        previous, governor = governor, find_first(earlier)
    if governor.kind is Kind.AMOUNT or Tag.ADD in collect_cues(scan_backward(spans, index)):
        return False
    if previous.is_cue(Tag.OF) and span.match:
        return not governor.is_cue(Tag.ARTICLE, Tag.OF, Tag.JOB, Tag.INSTEAD_OF, Tag.EXCLUDE)
    return previous.is_cue(Tag.LOCATIVE)


def _is_described(spans: list[Span], index: int) -> bool:
    """Detect the subject of "the toilet is running"."""
    later = scan_forward(spans, index)
    verb, predicate = find_first(later), find_first(later, (Tag.ADVERB,))
    is_copula = verb.is_cue(Tag.COPULA) and not verb.is_cue(Tag.COORDINATOR)
    return is_copula and predicate.is_word and predicate.tags <= {Tag.COMMON}
