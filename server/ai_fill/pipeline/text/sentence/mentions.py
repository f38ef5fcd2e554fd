"""A mention gathers what the sentence says about one item."""

from dataclasses import dataclass, field
from enum import Enum, auto

from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, LINK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.navigation import (
    collect_cues,
    find_first,
    get_next,
    get_previous,
    scan_backward,
    scan_forward,
    skip_parties,
)
from ai_fill.pipeline.text.spans.span import Amount, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance


class Intent(Enum):
    INCLUDE = auto()
    # "Sem filtro": no error when the item is not on the order.
    EXCLUDE = auto()
    # "Tira o filtro": the item must be on the order.
    REMOVE = auto()


@dataclass(eq=False)
class Mention:
    """An item or a line reference. Later stages set its intent and amounts."""

    span: Span
    # The tags of the words that lead up to the item, and of those that follow it.
    cues_before: frozenset[Tag] = frozenset()
    cues_after: frozenset[Tag] = frozenset()
    is_free: bool = False
    intent: Intent = Intent.INCLUDE
    replaces: "Mention | None" = None
    quantity: Amount | None = None
    # The sign of a relative quantity: 1 for "two more", -1 for "two fewer", otherwise 0.
    quantity_sign: int = 0
    # A price, or a bare number that the item's known price may reveal as a quantity.
    price: Amount | None = None
    # The sign of a relative price: 1 for "aumenta vinte", -1 for "baixa vinte", otherwise 0.
    price_sign: int = 0
    is_line_total: bool = False
    amount_spans: list[Span] = field(default_factory=list)


def list_amount_texts(utterance: Utterance, mention: Mention) -> tuple[str, ...]:
    return tuple(utterance.get_text(span.start, span.end) for span in mention.amount_spans)


Mentions = dict[Span, Mention]


def build_mentions(utterance: Utterance, spans: list[Span]) -> Mentions:
    return {
        span: Mention(
            span,
            cues_before=collect_cues(scan_backward(spans, index), (Kind.AMOUNT,)),
            cues_after=collect_cues(skip_parties(scan_forward(spans, index, Boundary.PHRASE))),
            is_free=_is_free(spans, index),
            quantity=span.amount,
        )
        for index, span in enumerate(spans)
        if span.kind is Kind.ITEM or (span.is_cue(Tag.LINE_REFERENCE) and utterance.draft.items)
    }


def _is_free(spans: list[Span], index: int) -> bool:
    """Detect "waive the fee" and "película de brinde"."""
    if find_first(scan_backward(spans, index), (*LINK_TAGS, Tag.PRONOUN)).is_cue(Tag.WAIVE):
        return True
    following = find_first(
        skip_parties(scan_forward(spans, index, Boundary.PHRASE)),
        FUNCTION_TAGS | {Tag.COMMON, Tag.ADD},
    )
    is_first = not any(span.kind is Kind.ITEM for span in scan_backward(spans, index))
    previous = find_first(scan_backward(spans, index), (Tag.ARTICLE,))
    is_adjective = previous.is_cue(Tag.FREE) and (
        is_first or get_previous(spans, index - 1).is_cue(Tag.ARTICLE, Tag.COORDINATOR)
    )
    precedes_item = (
        following.is_cue(Tag.FREE)
        and get_next(spans, spans.index(following)).kind is Kind.ITEM
        and get_next(spans, index).is_cue(Tag.COORDINATOR, Tag.WITH)
    )
    return is_adjective or (following.is_cue(Tag.FREE) and not precedes_item)
