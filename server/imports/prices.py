import re
from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

from core.money import MAX_CENTS
from imports.errors import RowError, RowErrorCode

CURRENCY_PATTERN = re.compile(r"R\$|US\$|[$€£\s]|BRL|USD|EUR|reais", re.IGNORECASE)
# Thousands groups share one separator, and the decimal separator is the other one.
AMOUNT_PATTERNS = [
    re.compile(r"([1-9]\d{0,2}(?:\.\d{3}){1,4})(?:,(\d*))?"),
    re.compile(r"([1-9]\d{0,2}(?:,\d{3}){1,4})(?:\.(\d*))?"),
    re.compile(r"(?=.?\d)(\d{0,15})(?:[.,](\d*))?"),
]
DECIMAL_SEPARATOR_PATTERN = re.compile(r"([.,])\d{1,2}\D*$")
SINGLE_GROUP_PATTERN = re.compile(r"[1-9]\d{0,2}([.,])\d{3}")


def find_decimal_separators(texts: Iterable[str]) -> set[str]:
    return {match[1] for text in texts if (match := DECIMAL_SEPARATOR_PATTERN.search(text))}


def parse_price(text: str, decimal_separators: set[str]) -> int:
    """Returns cents. "1.543" is 1543 unless the file uses "." for decimals: then it is refused."""
    amount = CURRENCY_PATTERN.sub("", text)
    if (match := SINGLE_GROUP_PATTERN.fullmatch(amount)) and match[1] in decimal_separators:
        raise RowError(RowErrorCode.AMBIGUOUS_PRICE, text)
    for pattern in AMOUNT_PATTERNS:
        if match := pattern.fullmatch(amount):
            integer_part = re.sub(r"\D", "", match[1])
            return convert_to_cents(Decimal(f"0{integer_part}.{match[2] or 0}"))
    raise RowError(RowErrorCode.INVALID_PRICE, text)


def convert_to_cents(amount: Decimal) -> int:
    if not amount.is_finite() or not 0 <= amount * 100 <= MAX_CENTS:
        raise RowError(RowErrorCode.INVALID_PRICE, str(amount))
    return int((amount * 100).to_integral_value(ROUND_HALF_UP))
