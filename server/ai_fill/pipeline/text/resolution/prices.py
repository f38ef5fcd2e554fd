"""Turns a mention's amounts into a quantity and a unit price."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.language.tokens import format_number
from ai_fill.pipeline.text.sentence.mentions import Mention
from ai_fill.pipeline.text.sentence.units import is_sold_by
from ai_fill.pipeline.text.spans.span import Amount, AmountRole
from ai_fill.pipeline.text.utterance import Utterance

# A bare number after an item is its quantity when it is this small, or far below its price.
MAX_BARE_QUANTITY = 8
MAX_RELATIVE_QUANTITY = 24
MAX_BARE_PRICE_RATIO = 5
MIN_PRICE_RATIO = Decimal("0.4")


@dataclass(frozen=True)
class SpokenValues:
    """None stands for a value that was not said, or that OCR doubted."""

    quantity: Decimal | None
    unit_price_cents: int | None


def read_spoken_values(
    utterance: Utterance, mention: Mention, known_price_cents: int, known_quantity: Decimal
) -> SpokenValues:
    quantity, price = mention.quantity, mention.price
    if price and quantity is None and _is_quantity(utterance, mention, price, known_price_cents):
        quantity, price = price, None
    count = _convert_quantity(utterance, mention, quantity) if quantity else None
    if price is None or price.is_doubtful:
        return SpokenValues(count, 0 if mention.is_free else None)
    divisor = (count or known_quantity or 1) if mention.is_line_total else 1
    readings = [
        convert_to_cents(value / divisor)
        for value in (price.value, price.alternative)
        if value is not None
    ]
    if known_price_cents > 0:
        readings.sort(
            key=lambda cents: max(cents, known_price_cents) / max(min(cents, known_price_cents), 1)
        )
        # A bare number this far from the known price is more likely a size or a mishearing.
        is_plausible = (
            1 / MAX_BARE_PRICE_RATIO < readings[0] / known_price_cents < MAX_BARE_PRICE_RATIO * 4
        )
        if price.role is AmountRole.UNKNOWN and readings[0] and not is_plausible:
            return SpokenValues(count, None)
    elif Tag.MAJOR_JOB in utterance.tokens[mention.span.end - 1].tags:
        readings.sort(reverse=True)  # "Transmission, twenty two fifty"
    return SpokenValues(count, readings[0])


def convert_to_cents(value: Decimal) -> int:
    return round_half_up(value * 100)


def round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def _is_quantity(
    utterance: Utterance, mention: Mention, amount: Amount, known_price_cents: int
) -> bool:
    if (
        amount.role is not AmountRole.UNKNOWN
        or amount.alternative
        or amount.is_doubtful
        or not amount.value
        or amount.value * 2 % 1
    ):
        return False
    is_plural = utterance.is_plural(mention.span.start, mention.span.end)
    if amount.value > (
        MAX_RELATIVE_QUANTITY if is_plural and known_price_cents else MAX_BARE_QUANTITY
    ):
        return False
    return (
        not known_price_cents
        or amount.value * 100 < known_price_cents * MIN_PRICE_RATIO
        or (is_plural and amount.value <= MAX_BARE_QUANTITY)
    )


def _convert_quantity(utterance: Utterance, mention: Mention, quantity: Amount) -> Decimal:
    """Count a pair as two, unless the item is sold by the pair or by the set."""
    value = quantity.value
    if Tag.PAIR in quantity.unit_tags:
        entries = mention.span.match.likely_entries if mention.span.match else []
        if not any(is_sold_by(utterance, entry, quantity) for entry in entries):
            value *= 2
    return Decimal(format_number(value))
