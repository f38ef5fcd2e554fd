"""Repairs the amounts of a note, and marks those that the parser must not trust with "?"."""

import re
from collections import defaultdict
from collections.abc import Sequence

from ai_fill.pipeline.vision.words import Word

MIN_AMOUNT_PROBABILITY = 0.9

# Letters that have the shape of a digit, and letters that only resemble one.
CERTAIN_DIGITS = str.maketrans("OoIl|", "00111")
PROBABLE_DIGITS = str.maketrans("CcDQUaiJ!/ZzASsGbTBgq", "000000111122455667899")
ZERO_CENTS = re.compile(r"(?<=[.,])[0OoCcDQUuae]{2}$")

AMOUNT = re.compile(r"(?P<units>0|[1-9]\d{0,2}(?:[.,]\d{3})+|[1-9]\d{0,5})(?:[.,](?P<cents>\d\d))?")
# Splits "óleo....R$120,00." into a prefix, a currency symbol, the digits and a suffix.
AMOUNT_PARTS = re.compile(
    r"(?P<prefix>.*(?:\.{2,}|[=_]|[^\W\d]{3}[-:])|[-:]?)\s?"
    r"(?P<currency>[Rr]?\$|R[Ss](?=\s?\d))?\s?(?P<digits>.+?)(?P<suffix>[.,;)]?)"
)
CURRENCY = re.compile(r"(?:[Rr]?\$|\bR[Ss])$")
CENTS = re.compile(r"\w[.,] ?\w\w$")
# A whole amount with no currency symbol. Other letters would make it a model (S10) or a size (4l).
BARE_AMOUNT = re.compile(r"(?!(?:19[5-9]|20[0-4])\d)[1-9Il|][\dOo ]{1,3}|[1-9]\d{2,3}00")
SPLIT_CENTS = re.compile(r"(?<=\d)(\??)(?: ([.,]) ?|([.,]) )(\d\d)(\??)$")


def format_note(rows: Sequence[Sequence[Word]]) -> str:
    """Return the text of `rows` with its amounts repaired."""
    has_cents = any(_has_cents(row[-1].text) for row in rows)
    return "\n".join(_format_row(row, has_cents) for row in rows)


def _format_row(row: Sequence[Word], note_has_cents: bool) -> str:
    texts: list[str] = []
    for word in row:
        follows_currency = bool(texts and CURRENCY.search(texts[-1]))
        if _is_amount(word.text, follows_currency, is_last=word is row[-1]):
            if follows_currency:
                texts[-1] = re.sub(r"R[Ss]$", "R$", texts[-1])
            texts.append(_format_amount(word, note_has_cents))
        else:
            texts.append(word.text)
    return SPLIT_CENTS.sub(r"\2\3\4\1\5", " ".join(texts)).replace("??", "?")


def _has_cents(text: str) -> bool:
    return bool(CENTS.search(text)) and any(map(str.isdigit, text))


def _is_amount(text: str, follows_currency: bool, *, is_last: bool) -> bool:
    parts = AMOUNT_PARTS.fullmatch(text)
    if parts is None or CURRENCY.search(text):
        return False
    digits = parts["digits"]
    if follows_currency or parts["currency"] or _has_cents(digits):
        return True
    return is_last and bool(BARE_AMOUNT.fullmatch(digits)) and any(map(str.isdigit, digits))


def _format_amount(word: Word, note_has_cents: bool) -> str:
    probability_by_cents: dict[int, float] = defaultdict(float)
    text_by_cents: dict[int, tuple[str, str]] = {}
    for text, probability in word.alternatives.items():
        parts = AMOUNT_PARTS.fullmatch(text)
        if parts is None:
            continue
        digits = ZERO_CENTS.sub("00", parts["digits"].replace(" ", "")).translate(CERTAIN_DIGITS)
        amount = AMOUNT.fullmatch(digits.translate(PROBABLE_DIGITS))
        if amount is None:
            continue
        cents = int(re.sub(r"\D", "", amount["units"]) + (amount["cents"] or "00"))
        # Among amounts with cents, "12000" is probably 120,00 with an unread comma.
        lacks_separator = note_has_cents and re.fullmatch(r"\d{2,}00", amount[0])
        is_certain = amount[0] == digits and not lacks_separator
        probability_by_cents[cents] += probability if is_certain else probability / 2
        currency = (parts["currency"] or "").upper().replace("S", "$")
        text_by_cents.setdefault(cents, (parts["prefix"] + currency + amount[0], parts["suffix"]))

    if not probability_by_cents:
        return re.sub(r"\d+(?:[.,]\d+)*", r"\g<0>?", word.text)
    cents = max(probability_by_cents, key=probability_by_cents.__getitem__)
    text, suffix = text_by_cents[cents]
    return text + (suffix if probability_by_cents[cents] >= MIN_AMOUNT_PROBABILITY else "?")
