"""Turns a mention's amounts into a quantity and a unit price."""

import math
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from ai_fill.pipeline.text.language.numbers import HALF
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.language.tokens import format_number
from ai_fill.pipeline.text.sentence.mentions import Mention
from ai_fill.pipeline.text.sentence.units import is_sold_by
from ai_fill.pipeline.text.spans.span import Amount, AmountRole
from ai_fill.pipeline.text.utterance import Utterance

# A bare number after an item is its quantity when it is this small, or far below its price.
MAX_BARE_QUANTITY = 8
MAX_RELATIVE_QUANTITY = 24
MIN_PRICE_RATIO = Decimal("0.4")
BARE_PRICE_RATIOS = (0.2, 20)

_STATEMENT_TAGS = frozenset({Tag.COPULA, Tag.RECIPIENT, Tag.CHANGE})


@dataclass(frozen=True)
class SpokenValues:
    """None stands for a value that was not said, or that is doubtful."""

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
    readings = [convert_to_cents(value / divisor) for value in price.readings]
    if known_price_cents > 0:
        is_stated = price.role is AmountRole.MONEY or not _STATEMENT_TAGS.isdisjoint(
            mention.cues_after
        )
        return SpokenValues(
            count, _choose_nearest_price(readings, known_price_cents, is_stated=is_stated)
        )
    return SpokenValues(count, _choose_typical_price(utterance, mention, readings))


def _choose_typical_price(utterance: Utterance, mention: Mention, readings: list[int]) -> int:
    """Read "twenty two fifty" as 2,250 for a transmission, and "two fifty" as 2.50 for a bolt."""
    tags = utterance.tokens[mention.span.end - 1].tags
    if Tag.MAJOR_JOB in tags:
        return max(readings)
    unit_tags = mention.quantity.unit_tags if mention.quantity else frozenset()
    return min(readings) if Tag.LOW_PRICED in tags | unit_tags else readings[0]


def _choose_nearest_price(readings: list[int], known_cents: int, *, is_stated: bool) -> int | None:
    """Return None for a bare number so far from `known_cents` that it is more likely a size."""
    cents = min(readings, key=lambda reading: abs(math.log((reading or 1) / known_cents)))
    lowest_ratio, highest_ratio = BARE_PRICE_RATIOS
    return (
        cents
        if is_stated or not cents or lowest_ratio < cents / known_cents < highest_ratio
        else None
    )


def convert_to_cents(value: Decimal) -> int:
    return round_half_up(value * 100)


def round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def _is_quantity(
    utterance: Utterance, mention: Mention, amount: Amount, known_price_cents: int
) -> bool:
    is_bare = amount.role is AmountRole.UNKNOWN and not (amount.alternative or amount.is_doubtful)
    if not is_bare or not amount.value or amount.value % HALF:
        return False
    is_plural = utterance.is_plural(mention.span.start, mention.span.end)
    is_far_below_price = amount.value * 100 < known_price_cents * MIN_PRICE_RATIO
    if amount.value <= MAX_BARE_QUANTITY:
        return is_plural or is_far_below_price or not known_price_cents
    return amount.value <= MAX_RELATIVE_QUANTITY and is_plural and is_far_below_price


def _convert_quantity(utterance: Utterance, mention: Mention, quantity: Amount) -> Decimal:
    """Count a pair as two, unless the item is sold by the pair or by the set."""
    value = quantity.value
    if Tag.PAIR in quantity.unit_tags:
        entries = mention.span.match.likely_entries if mention.span.match else []
        if not any(is_sold_by(utterance, entry, quantity) for entry in entries):
            value *= 2
    return Decimal(format_number(value))
