"""Money is an integer number of cents. The app mirrors these rules: see test-vectors/."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

from django.core.validators import MaxValueValidator, MinValueValidator

# An amount in thousandths of a cent stays below 2^53, so JavaScript computes it exactly.
MAX_CENTS = 99_999_999_999

CENTS_VALIDATORS = [MaxValueValidator(MAX_CENTS)]
POSITIVE_CENTS_VALIDATORS = [MinValueValidator(1), MaxValueValidator(MAX_CENTS)]


def calculate_line_total(qty: Decimal, unit_price_cents: int) -> int:
    return int((qty * unit_price_cents).to_integral_value(ROUND_HALF_UP))


def calculate_subtotal(lines: Iterable[tuple[Decimal, int]]) -> int:
    """Sums `(qty, unit_price_cents)` pairs, each rounded to a cent first."""
    return sum(calculate_line_total(qty, unit_price_cents) for qty, unit_price_cents in lines)


def calculate_total(subtotal_cents: int, discount_cents: int) -> int:
    return max(0, subtotal_cents - discount_cents)
