"""Attaches each amount to an item, as its quantity or its price."""

from collections.abc import Collection
from dataclasses import replace

from ai_fill.pipeline.text.language.numbers import MAX_COUNT, MAX_LIKELY_COUNT
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.amount_context import AmountContext, read_amount_context
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.sentence.navigation import NO_SPAN
from ai_fill.pipeline.text.sentence.units import can_be_measured_in, is_measured_in
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

HOURS_PER_DAY = 24
MAX_PRICE_REDUCTION = 4
MAX_QUANTITY = 2000
MAX_PLURAL_COUNT = 500
MAX_SINGULAR_COUNT = 9
MAX_CONTESTED_COUNT = 4

_EDIT_TAGS = frozenset(
    {
        Tag.CHANGE,
        Tag.COUNTING_VERB,
        Tag.COPULA,
        Tag.MORE,
        Tag.FEWER,
        Tag.ADD,
        Tag.PRICE_MARKER,
        Tag.EACH,
        Tag.QUANTITY_LABEL,
        Tag.SELF_CORRECTION,
        Tag.RETRACTED,
    }
)


def attach_amounts(
    utterance: Utterance, spans: list[Span], mentions: Mentions, reserved: Collection[Span]
) -> None:
    """Set the amounts of `mentions`. An edit that names no item adds a mention for it."""
    for index, span in enumerate(spans):
        if span.kind is not Kind.AMOUNT or span.amount is None or span in reserved:
            continue
        context = read_amount_context(spans, index, span.amount, mentions)
        if _belongs_to_no_item(context):
            continue
        if context.counted and _is_leading_quantity(utterance, context, context.counted):
            _set_quantity(context.counted, context)
        elif context.priced and not context.priced.price and _is_leading_price(context):
            _set_price(context.priced, context)
        elif context.previous:
            _attach_trailing_amount(utterance, context, context.previous)
        elif not mentions and _is_unnamed_edit(utterance, spans, context):
            mentions[span] = Mention(span, context.cues_before)
            _attach_trailing_amount(utterance, context, mentions[span])


def _belongs_to_no_item(context: AmountContext) -> bool:
    """Detect a percentage, a mileage, "Total 440,00" and "sinal de 100"."""
    amount, previous = context.amount, context.previous
    if amount.role is AmountRole.PERCENT:
        return True
    if amount.role is AmountRole.QUANTITY:
        return amount.value > MAX_QUANTITY
    if Tag.ORDER_TOTAL not in context.cues_before:
        return False
    # "Dois pneus, total 600" is the total of one line.
    awaits_total = (
        previous
        and previous.quantity
        and not previous.price
        and Tag.LINE_TOTAL in previous.cues_after
    )
    return not awaits_total


def _is_unnamed_edit(utterance: Utterance, spans: list[Span], context: AmountContext) -> bool:
    has_cue = not _EDIT_TAGS.isdisjoint(context.cues_before | context.word_after.tags)
    return (
        has_cue
        and bool(utterance.draft.items)
        and not any(span.is_unknown_word or span.is_cue(Tag.PART) for span in spans)
    )


def _is_leading_quantity(utterance: Utterance, context: AmountContext, mention: Mention) -> bool:
    amount = context.amount
    if amount.role is AmountRole.QUANTITY:
        return not _measures_previous_item(utterance, context)
    if amount.role is AmountRole.MONEY or amount.alternative or not amount.value:
        return False
    is_plural = utterance.is_plural(mention.span.start, mention.span.end)
    # In "troca X por dois Y", "por" marks no price.
    if context.is_marked_as_price and not mention.replaces:
        return is_plural and amount.value <= MAX_SINGULAR_COUNT
    if context.is_previous_waiting:
        if is_plural and _is_far_below_catalog_price(context):
            return True
        needs_price = context.previous and context.previous.span.match is None
        max_singular_count = MAX_CONTESTED_COUNT if needs_price else MAX_SINGULAR_COUNT
        return amount.value <= (MAX_COUNT if is_plural else max_singular_count)
    can_be_many = is_plural and not context.word_after.is_cue(Tag.OF)
    return amount.value <= (MAX_PLURAL_COUNT if can_be_many else MAX_COUNT)


def _is_far_below_catalog_price(context: AmountContext) -> bool:
    match = context.previous.span.match if context.previous else None
    prices = [entry.price_cents for entry in match.likely_entries] if match else [0]
    return context.amount.value * 100 * MAX_PRICE_REDUCTION < min(prices)


def _measures_previous_item(utterance: Utterance, context: AmountContext) -> bool:
    """In "óleo 4 litros filtro" the quantity belongs to the item before it."""
    previous = context.previous
    if (
        previous is None
        or previous.quantity
        or not context.is_previous_waiting
        or context.word_after.is_cue(Tag.OF)
    ):
        return False
    return bool(context.amount.unit) and is_measured_in(utterance, previous.span, context.amount)


def _is_leading_price(context: AmountContext) -> bool:
    previous = context.previous
    if context.amount.role is AmountRole.QUANTITY:
        return False
    if previous is None or previous.intent is not Intent.INCLUDE:
        return context.amount.role is AmountRole.MONEY or context.word_after.is_word
    is_linked = context.word_after.is_cue(Tag.OF, Tag.LOCATIVE, Tag.REPLACEMENT_LINK)
    if previous.price is not None:
        is_new_value = context.word_before.is_cue(Tag.RECIPIENT)  # "De 560 pra 520"
        return not is_new_value and (is_linked or previous.price.value > MAX_COUNT)
    if context.span.boundary:
        return True
    has_known_price = previous.span.match is not None and not context.is_marked_as_price
    return is_linked and (has_known_price or not context.is_previous_waiting)


def _attach_trailing_amount(utterance: Utterance, context: AmountContext, mention: Mention) -> None:
    if context.amount.role is not AmountRole.MONEY and _is_in_remark(utterance, context, mention):
        return
    if _is_trailing_quantity(context, mention):
        if can_be_measured_in(utterance, mention.span, context.amount):
            _set_quantity(mention, context)
    elif mention.price is None or context.cues_before & {Tag.RECIPIENT, Tag.CHANGE}:
        _set_price(mention, context)
    elif context.is_marked_as_price or (
        mention.price.role is AmountRole.UNKNOWN and not context.cues_before
    ):
        # The earlier number was a count ("pneu 4 350") or a size ("bateria de 60, 400").
        max_count = MAX_LIKELY_COUNT if context.is_marked_as_price else MAX_COUNT
        if mention.price.role is AmountRole.UNKNOWN and mention.price.value <= max_count:
            mention.quantity = mention.quantity or mention.price
        _set_price(mention, context)


def _is_trailing_quantity(context: AmountContext, mention: Mention) -> bool:
    if context.amount.role is not AmountRole.UNKNOWN or context.is_marked_as_price:
        return context.amount.role is AmountRole.QUANTITY
    if Tag.QUANTITY_LABEL in context.cues_before:
        return True
    has_price = mention.price and (
        mention.price.role is AmountRole.MONEY or mention.price.value > MAX_COUNT
    )
    follows_price = has_price and not mention.quantity and Tag.RECIPIENT not in context.cues_before
    has_cue = context.quantity_sign or Tag.COUNTING_VERB in context.cues_before
    return context.span.is_count and bool(has_cue or follows_price)


def _is_in_remark(utterance: Utterance, context: AmountContext, mention: Mention) -> bool:
    """Detect a number that belongs to other words: "tem um barulho", "Chego umas 5"."""
    if Tag.INDEFINITE in context.span.tags:
        ends_phrase = context.word_after.is_cue(Tag.ADVERB, Tag.CONJUNCTION, Tag.MORE, Tag.FEWER)
        return context.word_after is not NO_SPAN and not ends_phrase
    if Tag.SCHEDULE in context.cues_before and context.amount.value <= HOURS_PER_DAY:
        return True
    has_cue = context.is_marked_as_price or context.cues_before & {
        Tag.PRICE_MARKER,
        Tag.CHANGE,
        Tag.QUANTITY_LABEL,
    }
    if has_cue or context.amount.role is not AmountRole.UNKNOWN:
        return False
    if (
        utterance.tokens.get_preceding(context.span.start).is_code_letter
        and context.word_before.is_word
        and not utterance.draft.items
    ):
        return True  # The number of a spelled code: "pê dez".
    between = utterance.tokens[mention.span.end : context.span.start]
    is_other_sentence = any(token.boundary >= Boundary.SENTENCE for token in between)
    refers_back = not context.word_before.is_word or context.word_before.is_cue(
        Tag.COPULA, Tag.PRONOUN
    )
    return is_other_sentence and not refers_back


def _set_quantity(mention: Mention, context: AmountContext) -> None:
    mention.quantity = context.amount
    mention.quantity_sign = context.quantity_sign
    mention.amount_spans.append(context.span)


def _set_price(mention: Mention, context: AmountContext) -> None:
    cues = context.cues_before | context.word_after.tags
    mention.is_line_total = Tag.LINE_TOTAL in cues and Tag.EACH not in cues
    mention.price_sign = _read_price_sign(mention, context)
    is_money = context.is_marked_as_price or mention.price_sign
    mention.price = replace(context.amount, role=AmountRole.MONEY) if is_money else context.amount
    mention.amount_spans.append(context.span)


def _read_price_sign(mention: Mention, context: AmountContext) -> int:
    """Tell "aumenta vinte" and "mais vinte no filtro" from "aumenta pra vinte"."""
    if context.cues_before & {Tag.RECIPIENT, Tag.COPULA, Tag.PRICE_MARKER}:
        return 0
    verbs = context.cues_before | mention.cues_before
    after = context.word_after
    names_target = after.is_cue(Tag.LOCATIVE, Tag.RECIPIENT) and not after.is_cue(Tag.PRICE_MARKER)
    is_surcharge = context.word_before.is_cue(Tag.MORE) and names_target
    return (Tag.RAISE in verbs or is_surcharge) - (Tag.LOWER in verbs)
