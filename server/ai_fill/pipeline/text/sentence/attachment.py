"""Attaches each amount to an item, as its quantity or its price."""

from collections.abc import Collection
from dataclasses import replace

from ai_fill.pipeline.text.language.numbers import MAX_COUNT, MAX_LIKELY_COUNT
from ai_fill.pipeline.text.language.tags import WORK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.amount_context import AmountContext, read_amount_context
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.sentence.navigation import NO_SPAN
from ai_fill.pipeline.text.sentence.units import can_be_measured_in, is_measured_in
from ai_fill.pipeline.text.spans.span import Amount, AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

HOURS_PER_DAY = 24
MAX_PRICE_REDUCTION = 4
MAX_QUANTITY = 2000
MAX_PLURAL_COUNT = 500
MAX_SINGULAR_COUNT = 9
MAX_AMBIGUOUS_COUNT = 4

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
        context = read_amount_context(utterance, spans, index, span.amount, mentions)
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
    _mark_small_prices(utterance, mentions)


def _belongs_to_no_item(context: AmountContext) -> bool:
    """Detect a percentage, a past price, a mileage, "Total 440,00" and "sinal de 100"."""
    amount, previous = context.amount, context.previous
    if amount.role is AmountRole.PERCENT or (
        Tag.HISTORY in context.cues_before and context.span.is_price and not context.span.boundary
    ):
        return True
    if amount.role is AmountRole.QUANTITY:
        return amount.value > MAX_QUANTITY
    if Tag.ORDER_TOTAL not in context.cues_before:
        return False
    # "Dois pneus, total 600" is the total of one line.
    lacks_line_total = (
        previous
        and previous.quantity
        and not previous.price
        and Tag.LINE_TOTAL in previous.cues_after
    )
    return not lacks_line_total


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
        is_duration = (
            Tag.PART in mention.span.tags
            and not mention.span.has_any(WORK_TAGS)
            and not can_be_measured_in(utterance, mention.span, amount)
        )
        return not is_duration and not _measures_previous_item(utterance, context)
    if amount.role is AmountRole.MONEY or amount.alternative or not amount.value:
        return False
    is_plural = utterance.is_plural(mention.span.start, mention.span.end)
    # In "troca X por dois Y", "por" marks no price.
    if context.is_marked_as_price and not mention.replaces:
        return is_plural and amount.value <= MAX_SINGULAR_COUNT
    if context.follows_unpriced_item:
        if is_plural and _is_far_below_catalog_price(context):
            return True
        needs_price = context.previous and context.previous.span.match is None
        max_singular_count = MAX_AMBIGUOUS_COUNT if needs_price else MAX_SINGULAR_COUNT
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
        or not context.follows_unpriced_item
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
        # "De 560 pra 520", "entre 200 e 250"
        is_second_value = (
            context.word_before.is_cue(Tag.RECIPIENT, Tag.RANGE) or Tag.RANGE in previous.cues_after
        )
        return not is_second_value and (is_linked or previous.price.value > MAX_COUNT)
    if context.span.boundary:
        return True
    has_known_price = previous.span.match is not None and not context.is_marked_as_price
    return is_linked and (has_known_price or not context.follows_unpriced_item)


def _attach_trailing_amount(utterance: Utterance, context: AmountContext, mention: Mention) -> None:
    if context.amount.role is not AmountRole.MONEY and _is_in_remark(utterance, context, mention):
        return
    if _is_trailing_quantity(context, mention):
        if can_be_measured_in(utterance, mention.span, context.amount):
            _set_quantity(mention, context)
    elif mention.price:
        _attach_second_price(context, mention, mention.price)
    elif not _restates_quantity(context, mention):
        _set_price(mention, context)


def _restates_quantity(context: AmountContext, mention: Mention) -> bool:
    """Detect "duas bandejas, dos dois lados" and "two struts, both sides"."""
    counts_word = context.word_after.is_cue(Tag.MODIFIER) and not context.is_marked_as_price
    return mention.quantity is not None and context.span.is_count and counts_word


def _attach_second_price(context: AmountContext, mention: Mention, earlier: Amount) -> None:
    """Replace the `earlier` price of `mention`, keep it, or mark it as doubtful."""
    is_bare = earlier.role is AmountRole.UNKNOWN
    is_price = context.is_marked_as_price or (
        is_bare and not context.cues_before and context.word_before.kind is not Kind.CUSTOMER
    )
    if Tag.RANGE in context.cues_before | mention.cues_after:  # "140 or 150"
        mention.price = replace(earlier, is_doubtful=True)
    elif (
        is_price
        and is_bare
        and earlier.value <= (MAX_LIKELY_COUNT if context.is_marked_as_price else MAX_COUNT)
    ):  # "Pneu 4 350"
        mention.quantity = mention.quantity or earlier
        _set_price(mention, context)
    elif context.cues_before & {Tag.CHANGE, Tag.GRANT}:  # "450, mas faço por 400"
        _set_price(mention, context)
    elif is_price or context.word_before.is_cue(Tag.RECIPIENT):
        if context.is_in_other_clause:
            mention.price = replace(earlier, is_doubtful=True)
        else:  # "De 560 pra 520". The first number goes to the notes, as it may be a size.
            mention.amount_spans.pop()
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
    """Detect a number that belongs to other words: "tem um barulho", "it shakes at 60"."""
    if Tag.INDEFINITE in context.span.tags:
        ends_phrase = context.word_after.is_cue(Tag.ADVERB, Tag.CONJUNCTION, Tag.MORE, Tag.FEWER)
        return context.word_after is not NO_SPAN and not ends_phrase
    is_speed = (
        Tag.SYMPTOM in context.cues_before
        and context.word_before.is_cue(Tag.LOCATIVE, Tag.ARTICLE)
        and not context.word_after.is_cue(Tag.EACH)
    )
    if is_speed or _is_time_of_day(context):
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


def _is_time_of_day(context: AmountContext) -> bool:
    """Detect "amanhã umas 10" and "he picks up at 5"."""
    follows_verb = (
        context.word_before.is_cue(Tag.LOCATIVE)
        and context.is_in_other_clause
        and context.span.is_count
        and not context.word_after.is_cue(Tag.EACH)
    )
    return context.amount.value <= HOURS_PER_DAY and (
        Tag.SCHEDULE in context.cues_before or follows_verb
    )


def _mark_small_prices(utterance: Utterance, mentions: Mentions) -> None:
    """In a list of prices, the number after a singular new item is one too: "kit 28, plug 6"."""
    prices = {mention: mention.price for mention in mentions.values() if mention.price}
    if all(price.value <= MAX_COUNT for price in prices.values()):
        return
    for mention, price in prices.items():
        span = mention.span
        if (
            MAX_AMBIGUOUS_COUNT < price.value <= MAX_COUNT
            and span.match is None
            and not utterance.is_plural(span.start, span.end)
        ):
            mention.price = replace(price, role=AmountRole.MONEY)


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
