"""Repairs the amounts of a note, and marks those that the parser must not trust with "?"."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import product

from ai_fill.pipeline.vision.words import Word, join_words

MIN_AMOUNT_PROBABILITY = 0.9
UNCERTAIN_REPAIR_WEIGHT = 0.5

# Letters that have the shape of a digit, and letters that only resemble one.
CERTAIN_DIGITS = str.maketrans("OoIl|", "00111")
PROBABLE_DIGITS = str.maketrans("CcDQUaiJ!/ZzASsGbTBgq", "000000111122455667899")
ZERO_CENTS = re.compile(r"(?<=[.,])[0OoCcDQUuae]{2}$")

AMOUNT = re.compile(r"(?P<units>0|[1-9]\d{0,2}(?:[.,]\d{3})+|[1-9]\d{0,5})(?:[.,](?P<cents>\d\d))?")
# Splits "óleo....R$120,00." into a prefix, a currency symbol, the digits and a suffix.
AMOUNT_PARTS = re.compile(
    r"(?P<prefix>.*(?:\.{2,}|[=_]|[^\W\d]{2}(?<!\bR[Ss])[ :-]+)|[-:]?)\s?"
    r"(?P<currency>[Rr]?\$|R[Ss](?=\s?\d))?\s?(?P<digits>.+?)"
    r"(?P<suffix>(?:/[a-z]+| ?reais| ?cada| ?each)?[.,;)]?)"
)
CURRENCY = re.compile(r"(?:[Rr]?\$|\bR[Ss])$")
CENTS = re.compile(r"\w[.,] ?[\dOoCcDQU]{2}$")
# A whole amount with no currency symbol. Other letters would make it a model (S10) or a size (4l).
BARE_AMOUNT = re.compile(r"(?!(?:19[5-9]|20[0-4])\d)[1-9Il|][\dOo ]{1,3}|[1-9]\d{2,3}00")
MISREAD_CURRENCY = re.compile(r"\bR[Ss58#]$")
SPLIT_CENTS = re.compile(r"\d(?: [.,]|[.,] )[\dOo][0Oo]$")
DATE = re.compile(r"\d\.\d\d?\.\d\d$")
WHOLE_HUNDREDS = re.compile(r"\d{2,}00")
NUMBER = re.compile(r"\d+(?:[.,]\d+)*")


@dataclass(frozen=True, slots=True, kw_only=True)
class _Amount:
    cents: int
    text: str
    suffix: str
    is_certain: bool


def repair_amounts(rows: Sequence[Sequence[Word]]) -> str:
    """Return the text of `rows` with its amounts repaired or marked."""
    has_cents = any(_has_cents(row[-1].text) for row in rows)
    return "\n".join(_format_row(_join_split_cents(row), has_cents) for row in rows)


def _join_split_cents(row: Sequence[Word]) -> Sequence[Word]:
    """Join the last two words of `row` when they are one amount, as in "120, 00"."""
    if not SPLIT_CENTS.search(join_words(row[-2:])) or " " in row[-1].text:
        return row
    pairs = product(*(word.alternatives.items() for word in row[-2:]))
    return [*row[:-2], Word({units[0] + cents[0]: units[1] * cents[1] for units, cents in pairs})]


def _format_row(row: Sequence[Word], note_has_cents: bool) -> str:
    texts: list[str] = []
    for word in row:
        follows_currency = bool(texts and CURRENCY.search(texts[-1]))
        is_amount = _is_amount(word.text, follows_currency, is_last=word is row[-1])
        if is_amount and texts:
            texts[-1] = MISREAD_CURRENCY.sub("R$", texts[-1])
        texts.append(_format_amount(word, note_has_cents) if is_amount else word.text)
    return " ".join(texts)


def _has_cents(text: str) -> bool:
    return bool(CENTS.search(text) and NUMBER.search(text) and not DATE.search(text))


def _is_amount(text: str, follows_currency: bool, *, is_last: bool) -> bool:
    parts = AMOUNT_PARTS.fullmatch(text)
    if parts is None or CURRENCY.search(text):
        return False
    digits = parts["digits"]
    if follows_currency or parts["currency"] or _has_cents(digits):
        return True
    return is_last and bool(BARE_AMOUNT.fullmatch(digits)) and any(map(str.isdigit, digits))


def _format_amount(word: Word, note_has_cents: bool) -> str:
    """Return the value with the most probability over the alternatives of `word`."""
    probability_by_cents: dict[int, float] = defaultdict(float)
    amount_by_cents: dict[int, _Amount] = {}
    for text, probability in word.alternatives.items():
        if amount := _parse_amount(text, note_has_cents):
            weight = 1 if amount.is_certain else UNCERTAIN_REPAIR_WEIGHT
            probability_by_cents[amount.cents] += weight * probability
            amount_by_cents.setdefault(amount.cents, amount)
    if not amount_by_cents:
        return NUMBER.sub(r"\g<0>?", word.text)
    amount = amount_by_cents[max(probability_by_cents, key=probability_by_cents.__getitem__)]
    is_trusted = probability_by_cents[amount.cents] >= MIN_AMOUNT_PROBABILITY
    return amount.text + (amount.suffix if is_trusted else "?")


def _parse_amount(text: str, note_has_cents: bool) -> _Amount | None:
    parts = AMOUNT_PARTS.fullmatch(text)
    if parts is None:
        return None
    digits = parts["digits"].replace(" ", "").translate(CERTAIN_DIGITS)
    if zero_cents := ZERO_CENTS.search(digits):
        # The cents show what this writer's zero is read as.
        digits = digits.translate(str.maketrans(zero_cents[0], "00"))
    number = AMOUNT.fullmatch(digits.translate(PROBABLE_DIGITS))
    if number is None:
        return None
    # Among amounts with cents, "12000" is probably 120,00 with an unread comma.
    lacks_separator = note_has_cents and WHOLE_HUNDREDS.fullmatch(digits)
    currency = MISREAD_CURRENCY.sub("R$", parts["currency"] or "")
    return _Amount(
        cents=int(re.sub(r"\D", "", number["units"]) + (number["cents"] or "00")),
        text=parts["prefix"] + currency + number[0],
        suffix=parts["suffix"],
        is_certain=number[0] == digits and not lacks_separator,
    )
