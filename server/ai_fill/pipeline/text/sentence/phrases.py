"""Groups spans into noun phrases. Each phrase becomes one item, known or new."""

from dataclasses import replace

from ai_fill.pipeline.text.language.tags import ITEM_TAGS, NOUN_TAGS, Tag
from ai_fill.pipeline.text.sentence.grounding import find_phrase_match
from ai_fill.pipeline.text.sentence.navigation import (
    find_first,
    get_next,
    get_previous,
    scan_forward,
)
from ai_fill.pipeline.text.sentence.phrase_grammar import (
    Continuation,
    continues_phrase,
    is_device,
    is_unlisted_noun,
    opens_phrase,
)
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_PHRASE_SPANS = 8
MAX_LINKS = 3


def group_phrases(utterance: Utterance, spans: list[Span]) -> list[Span]:
    grouped = []
    start = 0
    while start < len(spans):
        end = start + 1
        if opens_phrase(
            utterance, get_previous(spans, start), spans[start], get_next(spans, start)
        ):
            end = _find_phrase_end(utterance, spans, start)
        group = spans[start:end]
        grouped.extend(
            [_build_item(utterance, group)] if _has_item_noun(utterance, group) else group
        )
        start = end
    return grouped


def _find_phrase_end(utterance: Utterance, spans: list[Span], start: int) -> int:
    end = start + 1
    while end - start < MAX_PHRASE_SPANS:
        if size_end := _find_bare_size_end(utterance, spans, start, end):
            return size_end
        index = end
        while index < min(end + MAX_LINKS, len(spans)) and _is_link(spans[index]):
            index += 1
        if index == len(spans) or any(span.boundary for span in spans[end : index + 1]):
            break
        continuation = Continuation(
            phrase=_drop_links(spans[start:end]),
            links=spans[end:index],
            span=spans[index],
            following=get_next(spans, index),
        )
        if not continues_phrase(utterance, continuation):
            break
        end = index + 1
    return end


def _find_bare_size_end(
    utterance: Utterance, spans: list[Span], start: int, end: int
) -> int | None:
    """Find a new part's size that could pass for its price: "disjuntor de 20", "tubo 1/2"."""
    number = find_first(scan_forward(spans, end - 1), (Tag.OF,))
    if not number.has_role(AmountRole.UNKNOWN) or any(span.match for span in spans[start:end]):
        return None
    number_index = spans.index(number)
    is_fraction = "/" in utterance.tokens[number.start].text
    is_linked = (
        Tag.SIZED_PART in spans[start].tags
        and number_index > end
        and not get_next(spans, number_index).is_trade_noun
        and Tag.INDEFINITE not in number.tags
    )
    return number_index + 1 if is_fraction or is_linked else None


def _is_link(span: Span) -> bool:
    is_bare_count = span.is_count and span.has_role(AmountRole.UNKNOWN)
    return is_bare_count or span.is_cue(Tag.OF, Tag.LOCATIVE, Tag.RECIPIENT, Tag.ARTICLE)


def _drop_links(spans: list[Span]) -> list[Span]:
    return [spans[0], *(span for span in spans[1:] if not _is_link(span))]


def _has_item_noun(utterance: Utterance, group: list[Span]) -> bool:
    return any(is_device(span) or span.is_cue(Tag.SERVICE) for span in group[1:]) or any(
        span.kind is Kind.ITEM
        or is_unlisted_noun(utterance, span)
        or (span.is_cue(*NOUN_TAGS) and not span.is_cue(Tag.GENERIC_ACTION, Tag.CONTAINER))
        for span in group
    )


def _build_item(utterance: Utterance, group: list[Span]) -> Span:
    phrase = _drop_links(group)
    counts = (
        replace(span.amount, role=AmountRole.QUANTITY)
        for span in group
        if span.amount and (span is not group[-1] or span.kind is Kind.ITEM)
    )
    return Span(
        Kind.ITEM,
        group[0].start,
        group[-1].end,
        tags=frozenset(tag for span in phrase for tag in span.tags) & ITEM_TAGS,
        boundary=group[0].boundary,
        amount=next(counts, None),
        match=find_phrase_match(utterance, phrase),
    )
