"""Attaches each amount to an item, as its quantity or its price."""

from collections.abc import Collection
from dataclasses import dataclass, replace

from ai_fill.pipeline.text.language.tags import LINK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.matching.lattice import MAX_COUNT
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    collect_cues,
    find_first,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.sentence.units import accepts_unit
from ai_fill.pipeline.text.spans.span import Amount, AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_PLURAL_COUNT = 500
MAX_SINGULAR_COUNT = 9
MAX_WORDS_FROM_ITEM = 8

_QUANTITY_LEAD_TAGS = (Tag.OF, Tag.FILLER, Tag.MORE, Tag.FEWER, Tag.MODIFIER, Tag.CONTAINER)
_PRICE_LEAD_TAGS = LINK_TAGS | {Tag.REPLACEMENT_LINK, Tag.EACH, Tag.LINE_TOTAL}
_EDIT_TAGS = frozenset(
    {
        Tag.CHANGE,
        Tag.COPULA,
        Tag.MORE,
        Tag.ADD,
        Tag.PRICE_MARKER,
        Tag.SELF_CORRECTION,
        Tag.QUANTITY_LABEL,
        Tag.EACH,
        Tag.RETRACTED,
        Tag.FEWER,
    }
)


@dataclass(frozen=True, kw_only=True)
class _AmountContext:
    span: Span
    amount: Amount
    # The words next to the amount, and the tags of all the words up to the next non-word.
    word_before: Span
    word_after: Span
    cues_before: frozenset[Tag]
    previous: Mention | None
    # The item that the amount can count ("2 litros de óleo") or price ("80 for the tow").
    counted: Mention | None
    priced: Mention | None

    @property
    def is_marked_as_price(self) -> bool:
        return self.word_before.is_cue(Tag.PRICE_MARKER, Tag.EACH) or self.word_after.is_cue(
            Tag.EACH
        )

    @property
    def is_previous_waiting(self) -> bool:
        """Tell whether the previous item has no price and nothing separates it from the amount."""
        is_separated = self.span.boundary or self.word_before.is_cue(
            Tag.CONJUNCTION, Tag.WITH, Tag.MORE, Tag.ADD, Tag.NEED
        )
        return self.previous is not None and self.previous.price is None and not is_separated


def attach_amounts(
    utterance: Utterance, spans: list[Span], mentions: Mentions, reserved: Collection[Span]
) -> None:
    """Set the amounts of `mentions`. An edit that names no item adds a mention for it."""
    for index, span in enumerate(spans):
        if span.kind is not Kind.AMOUNT or span.amount is None or span in reserved:
            continue
        context = _read_context(spans, index, span.amount, mentions)
        if span.amount.role is AmountRole.PERCENT or _is_order_total(context):
            continue
        if context.counted and _is_leading_quantity(utterance, context, context.counted):
            _set_quantity(context.counted, context)
        elif context.priced and _is_leading_price(context):
            _set_price(context.priced, context)
        elif context.previous:
            _attach_trailing_amount(utterance, context, context.previous)
        elif (
            not mentions
            and utterance.draft.items
            and (context.cues_before | context.word_after.tags) & _EDIT_TAGS
            and not any(other.is_unknown_word for other in spans)
        ):
            mentions[span] = Mention(span, context.cues_before)
            _attach_trailing_amount(utterance, context, mentions[span])


def _read_context(
    spans: list[Span], index: int, amount: Amount, mentions: Mentions
) -> _AmountContext:
    def find_item(skipping: Collection[Tag]) -> Mention | None:
        later = (
            span for span in scan_forward(spans, index) if span.kind not in (Kind.SIZE, Kind.ASSET)
        )
        return mentions.get(find_first(later, skipping))

    word_after = find_first(scan_forward(spans, index), (Tag.FILLER,))
    lead_tags = (
        (*_QUANTITY_LEAD_TAGS, Tag.ARTICLE)
        if word_after.is_cue(Tag.OF, Tag.MORE)
        else _QUANTITY_LEAD_TAGS
    )
    return _AmountContext(
        span=spans[index],
        amount=amount,
        word_before=find_first(scan_backward(spans, index), (Tag.FILLER,)),
        word_after=word_after,
        cues_before=collect_cues(scan_backward(spans, index, Boundary.PHRASE)),
        previous=_find_previous(spans, index, mentions),
        counted=find_item(lead_tags),
        priced=find_item(_PRICE_LEAD_TAGS),
    )


def _find_previous(spans: list[Span], index: int, mentions: Mentions) -> Mention | None:
    word_count = 0
    for span in scan_backward(spans, index, Boundary.LINE):
        if span in mentions:
            return mentions[span]
        if span.is_cue(Tag.COORDINATOR) and _opens_other_subject(spans, spans.index(span)):
            break
        word_count += not span.is_cue(Tag.FILLER)
        if word_count > MAX_WORDS_FROM_ITEM + 4:
            break
    return None


def _opens_other_subject(spans: list[Span], index: int) -> bool:
    """Detect "e a corrida deu 30", whose amount is not the previous item's."""
    later = scan_forward(spans, index)
    article, noun = find_first(later), find_first(later)
    return article.is_cue(Tag.ARTICLE) and noun.is_word and noun.tags <= {Tag.COMMON, Tag.UNIT}


def _is_order_total(context: _AmountContext) -> bool:
    """Detect "Total 440,00" and "sinal de 100", which belong to no item."""
    if Tag.ORDER_TOTAL not in context.cues_before:
        return False
    previous = context.previous
    is_line_total = (
        Tag.LINE_TOTAL in context.cues_before
        and previous
        and previous.quantity
        and not previous.price
    )
    return not is_line_total or Tag.ORDER_TOTAL not in previous.cues_after if previous else True


def _is_leading_quantity(utterance: Utterance, context: _AmountContext, mention: Mention) -> bool:
    amount = context.amount
    if amount.role is AmountRole.QUANTITY:
        # In "óleo 4 litros filtro" the unit belongs to the item before it.
        previous = context.previous
        is_trailing = (
            previous is not None
            and context.is_previous_waiting
            and previous.quantity is None
            and not context.word_after.is_cue(Tag.OF)
            and bool(amount.unit)
            and accepts_unit(utterance, previous.span, amount, strictly=True)
        )
        return not is_trailing and accepts_unit(utterance, mention.span, amount, is_leading=True)
    if amount.role is AmountRole.MONEY or amount.alternative or not amount.value:
        return False
    is_plural = any(
        token.is_plural for token in utterance.tokens[mention.span.start : mention.span.end]
    )
    if context.is_marked_as_price and not (
        context.previous and context.previous.intent is Intent.REMOVE
    ):
        return is_plural and amount.value <= MAX_SINGULAR_COUNT
    if context.is_previous_waiting:
        return amount.value <= (MAX_COUNT if is_plural else MAX_SINGULAR_COUNT)
    is_price_of = context.word_after.is_cue(Tag.OF) and amount.value > MAX_COUNT
    return amount.value <= (MAX_PLURAL_COUNT if is_plural else MAX_COUNT) and not is_price_of


def _is_leading_price(context: _AmountContext) -> bool:
    if context.amount.role is AmountRole.QUANTITY or (context.priced and context.priced.price):
        return False
    previous = context.previous
    if previous is None or previous.intent is not Intent.INCLUDE:
        return context.amount.role is AmountRole.MONEY or context.word_after.is_word
    is_linked = context.word_after.is_cue(
        Tag.OF, Tag.LOCATIVE, Tag.REPLACEMENT_LINK
    ) and not context.word_after.is_cue(Tag.WITH)
    if previous.price is not None:
        return not context.word_before.is_cue(Tag.RECIPIENT) and (
            is_linked or previous.price.value > MAX_COUNT
        )
    if context.span.boundary:
        return True
    is_known_price = previous.span.match is not None and not context.is_marked_as_price
    return is_linked and (is_known_price or not context.is_previous_waiting)


def _attach_trailing_amount(
    utterance: Utterance, context: _AmountContext, mention: Mention
) -> None:
    amount = context.amount
    is_bare = amount.role is AmountRole.UNKNOWN and not context.is_marked_as_price
    if amount.role is not AmountRole.MONEY and _is_in_remark(utterance, context, mention):
        return
    is_count = is_bare and (
        Tag.QUANTITY_LABEL in context.cues_before
        or (
            amount.value <= MAX_COUNT
            and (_read_sign(context) != 0 or Tag.COUNTING_VERB in context.cues_before)
        )
    )
    if amount.role is AmountRole.QUANTITY or is_count:
        if accepts_unit(utterance, mention.span, amount):
            _set_quantity(mention, context)
    elif mention.price is None or context.cues_before & {Tag.RECIPIENT, Tag.CHANGE}:
        _set_price(mention, context)
    elif (
        mention.quantity is None
        and mention.price.role is AmountRole.UNKNOWN
        and mention.price.value <= MAX_COUNT * (3 if context.is_marked_as_price else 1)
    ):
        mention.quantity = mention.price
        _set_price(mention, context)
    elif is_bare and mention.quantity is None and amount.value <= MAX_COUNT:
        _set_quantity(mention, context)
    elif context.is_marked_as_price or (
        mention.price.role is AmountRole.UNKNOWN and not context.cues_before
    ):
        # The earlier number was a size: "bateria de sessenta, quatrocentos".
        _set_price(mention, context)


def _is_in_remark(utterance: Utterance, context: _AmountContext, mention: Mention) -> bool:
    """Detect a number that belongs to other words: "tem um barulho", "chego umas 5"."""
    if Tag.INDEFINITE in context.span.tags:
        return context.word_after is not NO_SPAN and not context.word_after.is_cue(
            Tag.ADVERB, Tag.CONJUNCTION, Tag.MORE, Tag.FEWER
        )
    if context.is_marked_as_price or context.cues_before & {
        Tag.PRICE_MARKER,
        Tag.CHANGE,
        Tag.QUANTITY_LABEL,
    }:
        return False
    between = utterance.tokens[mention.span.end : context.span.start + 1]
    is_other_sentence = any(token.boundary >= Boundary.SENTENCE for token in between[:-1])
    return (
        is_other_sentence
        and context.word_before.is_word
        and context.amount.role is AmountRole.UNKNOWN
        and not context.word_before.is_cue(Tag.COPULA, Tag.PRONOUN)
    )


def _read_sign(context: _AmountContext) -> int:
    neighbors = context.word_before.tags | context.word_after.tags
    if Tag.FEWER in neighbors:
        return -1
    is_more = context.word_before.is_cue(Tag.MORE, Tag.ANOTHER) or (
        context.word_after.is_cue(Tag.MORE) and not context.word_after.is_cue(Tag.ADD)
    )
    return int(is_more)


def _set_quantity(mention: Mention, context: _AmountContext) -> None:
    mention.quantity = context.amount
    mention.quantity_sign = _read_sign(context)
    mention.amount_spans.append(context.span)


def _set_price(mention: Mention, context: _AmountContext) -> None:
    cues = context.cues_before | context.word_after.tags
    mention.is_line_total = Tag.LINE_TOTAL in cues and Tag.EACH not in cues
    if not context.cues_before & {Tag.RECIPIENT, Tag.COPULA, Tag.PRICE_MARKER}:
        verbs = context.cues_before | mention.cues_before
        is_surcharge = (
            context.word_before.is_cue(Tag.MORE)
            and context.word_after.is_cue(Tag.LOCATIVE, Tag.RECIPIENT)
            and not context.word_after.is_cue(Tag.PRICE_MARKER)
        )
        mention.price_sign = (Tag.RAISE in verbs or is_surcharge) - (Tag.LOWER in verbs)
    is_money = context.is_marked_as_price or mention.price_sign
    mention.price = replace(context.amount, role=AmountRole.MONEY) if is_money else context.amount
    mention.amount_spans.append(context.span)
