"""Tells items from parts that a complaint merely names: "barulho no freio"."""

from dataclasses import replace

from ai_fill.pipeline.text.language.morphology import has_verb_ending
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, LINK_TAGS, NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.matching.lattice import MAX_COUNT
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    collect_cues,
    find_first,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

_PRICE_LEAD_TAGS = LINK_TAGS | {Tag.COPULA, Tag.PRICE_MARKER}
_REQUEST_TAGS = (Tag.ADD, Tag.REMOVE, Tag.CHANGE, Tag.NEED)
_PARTY_KINDS = (Kind.ASSET, Kind.CUSTOMER)


def demote_non_items(utterance: Utterance, spans: list[Span]) -> list[Span]:
    """Turn the phrases that request nothing back into words, which end up in the notes."""
    return [
        replace(span, kind=Kind.WORD, tags=span.tags & {Tag.PART, Tag.MODIFIER}, match=None)
        if span.kind is Kind.ITEM and not _is_requested(utterance, spans, index)
        else span
        for index, span in enumerate(spans)
    ]


def _is_requested(utterance: Utterance, spans: list[Span], index: int) -> bool:
    span = spans[index]
    previous = find_first(
        scan_backward(spans, index), (Tag.ARTICLE, Tag.FILLER, Tag.ADVERB, Tag.OF)
    )
    is_counted = previous.kind is Kind.AMOUNT and Tag.INDEFINITE not in previous.tags
    if Tag.HISTORY in collect_cues(scan_backward(spans, index)) | find_first(
        scan_forward(spans, index), FUNCTION_TAGS
    ).tags and not previous.is_cue(*_REQUEST_TAGS):
        return _is_priced(spans, index)
    if span.match is None and not span.has_any(NOUN_TAGS):
        is_plural = any(token.is_plural for token in utterance.tokens[span.start : span.end])
        is_measured = previous.amount is not None and (
            is_plural
            or (previous.amount.role is not AmountRole.UNKNOWN and spans[index - 1].is_cue(Tag.OF))
        )
        is_introduced = (
            previous.is_cue(*_REQUEST_TAGS)
            or (
                Tag.INDEFINITE in previous.tags
                and index > 1
                and spans[index - 2].is_cue(*_REQUEST_TAGS)
            )
            or _ends_item_list(spans, index)
        )
        return (
            _is_priced(spans, index)
            or (is_counted and is_measured)
            or (is_introduced and not _is_verb(utterance, span))
        )
    is_heading = utterance.text.startswith(
        ":", utterance.tokens[span.end - 1].end
    ) and span.has_any(WORK_TAGS)
    if (
        span.end == span.start + 1
        and not (span.match and (span.match.is_complete or not is_heading))
        and (is_heading or Tag.VERB in span.tags)
    ):
        return _is_priced(spans, index) or Tag.SERVICE in span.tags
    if (
        span.has_any(WORK_TAGS)
        or is_counted
        or previous.is_cue(*_REQUEST_TAGS)
        or _is_priced(spans, index)
    ):
        return True
    if _is_in_complaint(utterance, spans, index):
        return _has_later_request(spans, index)
    if span.match and span.match.is_loose and spans[index - 1].is_cue(Tag.OF, Tag.LOCATIVE):
        return any(
            other.kind is Kind.AMOUNT or other.is_cue(Tag.ARTICLE, Tag.OF, Tag.JOB)
            for other in spans[max(index - 2, 0) : index - 1]
        )
    is_verb_object = (
        previous.tags == {Tag.COMMON}
        and spans[index - 1].tags == {Tag.ARTICLE}
        and span.end == span.start + 1
    )
    if (
        (span.match is None or (span.match.is_loose and Tag.PART in span.tags))
        and is_verb_object
        and utterance.lexicon.locale == "en"
    ):
        return False
    # A part that only says where: "dois pneus na roda da frente".
    return (
        span.match is not None
        or not previous.is_cue(Tag.LOCATIVE)
        or Tag.ADD in collect_cues(scan_backward(spans, index))
        or (
            index > 1
            and any(other.kind is Kind.AMOUNT for other in spans[max(index - 3, 0) : index])
        )
    )


def _ends_item_list(spans: list[Span], index: int) -> bool:
    """Detect "... 70 and a <unlisted words>" at the end of a clause."""
    earlier = scan_backward(spans, index)
    article, conjunction, previous = find_first(earlier), find_first(earlier), find_first(earlier)
    is_coordinated = Tag.INDEFINITE in article.tags and conjunction.is_cue(
        Tag.COORDINATOR, Tag.MORE
    )
    following = find_first(scan_forward(spans, index), (Tag.ADVERB,))
    return (
        is_coordinated
        and previous.kind in (Kind.ITEM, Kind.AMOUNT)
        and not following.is_cue(Tag.SYMPTOM, Tag.COMMON, Tag.LOCATIVE)
    )


def _is_verb(utterance: Utterance, span: Span) -> bool:
    return has_verb_ending(utterance.tokens[span.start].text, utterance.lexicon.locale)


def _is_priced(spans: list[Span], index: int) -> bool:
    if collect_cues(scan_forward(spans, index, Boundary.PHRASE), _PARTY_KINDS) & {
        Tag.PRICE_PENDING,
        Tag.FREE,
    }:
        return True
    later = (
        span
        for span in scan_forward(spans, index, Boundary.PHRASE)
        if span.kind not in _PARTY_KINDS
    )
    following = find_first(later, _PRICE_LEAD_TAGS)
    if (
        following.kind is not Kind.AMOUNT
        or following.amount is None
        or find_first(later, (Tag.OF,)).is_cue(Tag.DISCOUNT)
    ):
        return False
    amount = following.amount
    return amount.role is AmountRole.MONEY or (
        amount.role is AmountRole.UNKNOWN and amount.value > MAX_COUNT / 2
    )


def _is_in_complaint(utterance: Utterance, spans: list[Span], index: int) -> bool:
    later = (
        span
        for span in scan_forward(spans, index)
        if span.kind not in _PARTY_KINDS and Tag.INDEFINITE not in span.tags
    )
    predicate = find_first(
        later, (Tag.COPULA, Tag.ADVERB, Tag.OF, Tag.WITH, Tag.PRONOUN, Tag.AUXILIARY, Tag.FILLER)
    )
    if predicate.is_cue(Tag.SYMPTOM):
        return True
    previous = find_first(scan_backward(spans, index), (Tag.ARTICLE,))
    if previous.is_cue(Tag.SYMPTOM):
        # An English adjective precedes its noun; a Portuguese verb takes an article: "quebrou a tela".
        if utterance.lexicon.is_head_final:
            subject = find_first(scan_backward(spans, index - 1), (Tag.ADVERB,))
            return (
                previous.end - previous.start == 1
                and previous.end == spans[index].start
                and (subject is NO_SPAN or subject.is_cue(Tag.ARTICLE, Tag.WITH))
                and not utterance.tokens[previous.start].text.endswith(("ing", "s"))
            )
        return previous.end < spans[index].start
    earlier = find_first(scan_backward(spans, index), LINK_TAGS | {Tag.AUXILIARY})
    return previous.is_cue(Tag.LOCATIVE, Tag.OF) and earlier.is_cue(Tag.SYMPTOM)


def _has_later_request(spans: list[Span], index: int) -> bool:
    """Detect "tela quebrada, trocar" and "cracked screen, 120"."""
    for position, span in enumerate(scan_forward(spans, index, Boundary.SENTENCE), index + 1):
        following = find_first(scan_forward(spans, position), LINK_TAGS)
        if span.kind is Kind.ITEM:
            return False
        if span.is_cue(Tag.GENERIC_ACTION) or (
            span.amount and span.amount.role is AmountRole.MONEY
        ):
            return following.kind is not Kind.ITEM
    return False
