"""Finds the discount: an amount, a percentage, a target total, or its removal."""

from dataclasses import dataclass, replace
from decimal import Decimal

from ai_fill.pipeline.text.language.numbers import HALF
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, LINK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    find_first,
    get_next,
    get_previous,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import Amount, AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MIN_BARE_DISCOUNT = 5

_CLEARING_TAGS = (Tag.REMOVE, Tag.EXCLUDE, Tag.EXCLUDE_NEXT, Tag.NO, Tag.WAIVE)
_NEUTRAL_TAGS = FUNCTION_TAGS | {
    Tag.COMMON,
    Tag.ADVERB,
    Tag.PRICE_MARKER,
    Tag.CHANGE,
    Tag.LINE_TOTAL,
    Tag.CUSTOMER_LABEL,
}


@dataclass(frozen=True)
class Discount:
    amount: Amount
    # The cue and the amount.
    spans: tuple[Span, ...]
    is_target_total: bool = False
    # The one item that a percentage is taken from: "10% off the labor".
    item: Span | None = None


def find_discount(utterance: Utterance, spans: list[Span]) -> Discount | None:
    """Return the last discount in `spans`."""
    discount = None
    for index, span in enumerate(spans):
        if span.is_cue(Tag.DISCOUNT):
            discount = _read_discount(utterance, spans, index) or discount
        elif span.is_cue(Tag.TARGET_TOTAL) or _totals_several_items(utterance, spans, index):
            target = _read_target_total(utterance, spans, index)
            if target and not (discount and target.spans[1] in discount.spans):
                discount = target
        elif span.is_cue(Tag.REMOVE):
            discount = _read_deduction(spans, index) or discount
        elif span.amount and span.amount.role is AmountRole.PERCENT:
            verb = find_first(scan_backward(spans, index), (Tag.ARTICLE, Tag.FILLER, Tag.PRONOUN))
            discount = Discount(span.amount, (verb, span)) if verb.is_cue(Tag.GRANT) else discount
    return discount and replace(discount, item=_find_discounted_item(spans, discount))


def _find_discounted_item(spans: list[Span], discount: Discount) -> Span | None:
    index = max(map(spans.index, discount.spans))
    link, item = (
        get_next(spans, index),
        find_first(scan_forward(spans, index), (Tag.LOCATIVE, Tag.OF_THE, Tag.ARTICLE)),
    )
    return (
        item
        if item.kind is Kind.ITEM
        and (
            link.is_cue(Tag.LOCATIVE, Tag.OF_THE)
            or (link.is_word and spans[index].is_cue(Tag.TAKE_PARTICLE))
        )
        else None
    )


def _totals_several_items(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Tell "a belt and an alignment, 275 total" from "two belts, 80 total"."""
    if not (
        spans[index].tags >= {Tag.LINE_TOTAL, Tag.ORDER_TOTAL}
        and get_previous(spans, index).is_price
    ) or _get_money(_find_following(spans, index)):
        return False
    _, last, *others = (
        *(span for span in scan_backward(spans, index, Boundary.SENTENCE) if not span.is_word),
        NO_SPAN,
    )
    return (
        last.kind is Kind.ITEM
        and not utterance.is_plural(last.start, last.end)
        and not get_previous(spans, spans.index(last)).is_cue(Tag.OF)
        and not others[0].is_count
        and any(span.match for span in others)
    )


def _get_money(span: Span) -> Amount | None:
    is_money = (
        span.kind is Kind.AMOUNT and span.amount and span.amount.role is not AmountRole.QUANTITY
    )
    return span.amount if is_money and Tag.INDEFINITE not in span.tags else None


def _find_following(spans: list[Span], index: int) -> Span:
    later = (
        span
        for span in scan_forward(spans, index, Boundary.PHRASE)
        if span.kind is not Kind.CUSTOMER
    )
    following = find_first(later, _NEUTRAL_TAGS)
    # "De 20 pra 30" names the old value first.
    if find_first(later).is_cue(Tag.RECIPIENT) and _get_money(new_value := find_first(later)):
        return new_value
    return following


def _read_discount(utterance: Utterance, spans: list[Span], index: int) -> Discount | None:
    cue = spans[index]
    is_particle = utterance.tokens[cue.start].text == "off"
    preceding = find_first(
        scan_backward(spans, index),
        (
            Tag.OF,
            Tag.FILLER,
            *((Tag.COMMON,) if utterance.lexicon.is_head_final and not is_particle else ()),
        ),
    )
    following = NO_SPAN if is_particle else _find_following(spans, index)
    if preceding.amount == Amount(HALF):  # "Half off"
        return Discount(Amount(HALF * 100, AmountRole.PERCENT), (cue, preceding))
    is_linked = spans[index - 1].is_cue(Tag.OF) or bool(
        preceding.amount and preceding.amount.role is AmountRole.PERCENT
    )
    for span in (preceding, following) if is_linked else (following, preceding):
        if amount := _get_money(span):
            return Discount(amount, (cue, span))
    neighbors = (*list(scan_backward(spans, index))[:3], *list(scan_forward(spans, index))[:2])
    if not is_particle and any(span.is_cue(*_CLEARING_TAGS, Tag.DISCOUNT) for span in neighbors):
        return Discount(Amount(Decimal(0)), (cue,))
    return None


def _read_target_total(utterance: Utterance, spans: list[Span], index: int) -> Discount | None:
    cue = spans[index]
    items = [span for span in spans[:index] if span.kind is Kind.ITEM]
    names_order = any(
        token.has_any((Tag.LINE_TOTAL, Tag.WHOLE))
        for token in utterance.tokens[cue.start : cue.end]
    )
    # With one item, "fechei em 280" is that item's price.
    if (
        len(items) == 1
        and not (names_order and utterance.draft.items)
        and not any(_get_money(span) for span in spans[spans.index(items[0]) : index])
    ):
        return None
    for span in (
        _find_following(spans, index),
        find_first(scan_backward(spans, index), LINK_TAGS | {Tag.COMMON}),
    ):
        amount = _get_money(span)
        if amount and amount.role is not AmountRole.PERCENT:
            return Discount(amount, (cue, span), is_target_total=True)
    return None


def _read_deduction(spans: list[Span], index: int) -> Discount | None:
    """Read "tira vinte reais" and "knock off ten percent"."""
    later = scan_forward(spans, index)
    span = find_first(later, (Tag.ARTICLE, Tag.FILLER, Tag.MORE, Tag.ANOTHER))
    amount = _get_money(span)
    if amount is None:
        return None
    is_count = amount.value < MIN_BARE_DISCOUNT or find_first(later, LINK_TAGS).kind is Kind.ITEM
    return (
        None
        if amount.role is AmountRole.UNKNOWN and is_count
        else Discount(amount, (spans[index], span))
    )
