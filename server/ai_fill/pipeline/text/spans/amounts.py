"""Proposes prices, quantities, percentages and bare numbers."""

from collections.abc import Iterator
from dataclasses import replace
from decimal import Decimal

from ai_fill.pipeline.text.language.numbers import (
    HALF,
    NUMBER_CONJUNCTIONS,
    find_half_end,
    is_integer_between,
    read_digit_groups,
)
from ai_fill.pipeline.text.language.reader import find_phrases
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.language.tokens import FRACTION_PRECISION, Tokens
from ai_fill.pipeline.text.spans.span import Amount, AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

ROLE_SCORES = {
    AmountRole.UNKNOWN: 0.3,
    AmountRole.QUANTITY: 1.2,
    AmountRole.MONEY: 1.6,
    AmountRole.PERCENT: 2.0,
}
EXTRA_TOKEN_SCORE = 0.45
MAX_BARE_AMOUNT = 30_000
MAX_AMOUNT = 10_000_000
TYPICAL_CENTS = (50, 90, 95, 99)
MINUTES_PER_HOUR = 60
GRAMS_PER_KILOGRAM = 1000
MIN_GRAMS_BY_WEIGHT = 50
DOZEN = 12

Reading = tuple[int, Amount]


def find_amount_spans(utterance: Utterance) -> Iterator[Span]:
    for start, token in enumerate(utterance.tokens):
        for end, amount in _read_amounts(utterance, start):
            if amount.value < (
                MAX_BARE_AMOUNT if amount.role is AmountRole.UNKNOWN else MAX_AMOUNT
            ):
                score = ROLE_SCORES[amount.role] + EXTRA_TOKEN_SCORE * (end - start - 1)
                tags = token.tags & {Tag.INDEFINITE} if end == start + 1 else frozenset()
                yield Span(Kind.AMOUNT, start, end, score, tags, amount=amount)


def _read_amounts(utterance: Utterance, start: int) -> Iterator[Reading]:
    tokens = utterance.tokens
    token, following = tokens[start], tokens.get(start + 1)
    if token.text == "$":
        for end, amount in _read_numbers(utterance, start + 1):
            yield end, replace(amount, role=AmountRole.MONEY)
    elif following.value and _is_multiplier_prefix(tokens, start):
        yield start + 2, Amount(following.value, AmountRole.QUANTITY)
    elif token.is_number:
        for reading in _read_numbers(utterance, start):
            yield reading
            yield from _read_suffix(utterance, *reading)
    elif (
        Tag.INDEFINITE in token.tags and Tag.CURRENCY in following.tags and following.text != "$"
    ):  # "A dollar ten"
        cents = tokens.get_continuation(start + 2)
        yield start + 2, Amount(Decimal(1), AmountRole.MONEY)
        if cents.value and is_integer_between(cents, 10, 99):
            yield start + 3, Amount(1 + cents.value / 100, AmountRole.MONEY)
    elif Tag.INDEFINITE in token.tags and not _follows_price(tokens, start):
        yield from _read_unit(tokens, start + 1, Decimal(1))
    elif Tag.PAIR in token.tags and Tag.OF in following.tags:
        yield from _read_unit(tokens, start, Decimal(1))


def _is_multiplier_prefix(tokens: Tokens, index: int) -> bool:
    """Tell the "x" of "filtro x2" from that of "16 x 25"."""
    is_prefix = tokens[index + 1].is_attached and not tokens[index].is_attached
    return tokens[index].text == "x" and (is_prefix or not tokens.get_preceding(index).is_number)


def _follows_price(tokens: Tokens, index: int) -> bool:
    previous = tokens.get_preceding(index)
    is_quantity = tokens.get(index + 2).has_any((Tag.OF, Tag.LABOR)) or find_half_end(
        tokens, index + 2
    )
    return (previous.is_number or Tag.CURRENCY in previous.tags) and not is_quantity


def _read_numbers(utterance: Utterance, start: int) -> Iterator[Reading]:
    tokens = utterance.tokens
    token = tokens.get(start)
    if token.value is None:
        return
    role = AmountRole.MONEY if token.has_cents else AmountRole.UNKNOWN
    yield start + 1, Amount(token.value, role, is_doubtful=token.is_doubtful)
    if not token.term.isdigit():
        return
    if utterance.lexicon.locale == "en":
        yield from _read_english_groups(tokens, start)
    else:
        yield from _read_portuguese_groups(tokens, start, token.value)


def _read_english_groups(tokens: Tokens, start: int) -> Iterator[Reading]:
    """Read "one twenty" (120), "nineteen ninety nine" (19.99) and "one ten fifty" (110.50)."""
    groups = read_digit_groups(tokens, start)
    if groups is None or tokens.get_continuation(groups[0]).has_any(
        (Tag.SIZE_UNIT, Tag.SIZE_LINK, Tag.PERCENT, Tag.UNIT, Tag.MINUTE)
    ):
        return
    end, hundreds = groups
    if is_integer_between(tokens[start], 1, 9):
        yield end, Amount(hundreds, alternative=hundreds / 100)
    elif not _precedes_discount(tokens, end):
        yield end, Amount(hundreds / 100, alternative=hundreds)
    if (cents := tokens.get_continuation(end).value) in TYPICAL_CENTS and cents:
        yield end + 1, Amount(hundreds + cents / 100)


def _read_portuguese_groups(tokens: Tokens, start: int, whole: Decimal) -> Iterator[Reading]:
    """Read "oitenta e nove e noventa" (89.90) and "dois e quinhentos" (2,500)."""
    has_conjunction = tokens.get_continuation(start + 1).text in NUMBER_CONJUNCTIONS
    end = start + 2 + has_conjunction
    part = tokens.get_continuation(end - 1)
    if part.value is None or _counts_next_word(tokens, end) or _precedes_discount(tokens, end):
        return
    is_digit = is_integer_between(tokens[start], 1, 9)
    if is_integer_between(part, 10, 99) and (
        has_conjunction or (part.is_spoken_number and part.value in TYPICAL_CENTS and not is_digit)
    ):
        alternative = whole * 100 + part.value if is_digit else None
        yield end, Amount(whole + part.value / 100, alternative=alternative)
    elif (
        has_conjunction
        and is_digit
        and part.is_spoken_number
        and is_integer_between(part, 100, 999)
    ):
        yield end, Amount(whole * 1000 + part.value)


def _counts_next_word(tokens: Tokens, index: int) -> bool:
    word = tokens.get_continuation(index)
    if (
        word.has_any((Tag.UNIT, Tag.SIZE_UNIT, Tag.PERCENT, Tag.MINUTE))
        or tokens.get(index + 1).text == "cento"
    ):
        return True
    return word.is_plural and Tag.PART in word.tags and tokens[index - 1].value not in TYPICAL_CENTS


def _precedes_discount(tokens: Tokens, index: int) -> bool:
    while tokens.get_continuation(index).has_any((Tag.OF, Tag.CURRENCY)):
        index += 1
    has_own_amount = any(token.is_number for token in tokens[index + 1 : index + 3])
    return Tag.DISCOUNT in tokens.get_continuation(index).tags and not has_own_amount


def _read_suffix(utterance: Utterance, end: int, amount: Amount) -> Iterator[Reading]:
    tokens = utterance.tokens
    suffix, following = tokens.get_continuation(end), tokens.get_continuation(end + 1)
    if Tag.CURRENCY in suffix.tags and not (suffix.text == "$" and following.is_number):
        yield end + 1, replace(amount, role=AmountRole.MONEY)
        yield from _read_cents(tokens, end + 1, amount.value)
    elif Tag.CENTS in suffix.tags and Tag.CURRENCY not in tokens.get(end - 3).tags:
        yield (
            end + 1,
            Amount(amount.value if amount.value % 1 else amount.value / 100, AmountRole.MONEY),
        )
    elif Tag.PERCENT in suffix.tags:
        yield end + 1, Amount(amount.value, AmountRole.PERCENT)
    elif suffix.text == "x" and not (following.is_number and following.is_attached):
        yield end + 1, Amount(amount.value, AmountRole.QUANTITY)
    elif suffix.text:
        yield from _read_unit(tokens, end, amount.value)
        for phrase_end, tags in find_phrases(tokens, end, utterance.lexicon):
            if Tag.PERCENT in tags:
                yield phrase_end, Amount(amount.value, AmountRole.PERCENT)


def _read_cents(tokens: Tokens, start: int, whole: Decimal) -> Iterator[Reading]:
    has_conjunction = tokens.get_continuation(start).text in NUMBER_CONJUNCTIONS
    end = start + has_conjunction + 1
    cents = tokens.get_continuation(end - 1)
    if cents.value is None or not is_integer_between(cents, 1, 99):
        return
    amount = Amount(whole + cents.value / 100, AmountRole.MONEY)
    if Tag.CENTS in tokens.get_continuation(end).tags:
        yield end + 1, amount
    elif (
        cents.value in TYPICAL_CENTS
        and not _counts_next_word(tokens, end)
        and not _precedes_discount(tokens, end)
    ):
        yield end, amount


def _read_unit(tokens: Tokens, start: int, value: Decimal) -> Iterator[Reading]:
    while value < 1 and tokens.get_continuation(start).has_any((Tag.OF, Tag.INDEFINITE)):
        start += 1
    unit, end = tokens.get_continuation(start), start + 1
    if Tag.MINUTE in unit.tags:
        yield (
            end,
            Amount(_convert_minutes(value), AmountRole.QUANTITY, unit_tags=frozenset({Tag.HOUR})),
        )
    if (
        Tag.GRAM in unit.tags
        and Tag.OF in tokens.get_continuation(end).tags
        and value >= MIN_GRAMS_BY_WEIGHT
    ):
        yield end, Amount(value / GRAMS_PER_KILOGRAM, AmountRole.QUANTITY, unit="kg")
    is_code = unit.is_letter and not unit.is_attached and tokens.get_continuation(end).is_number
    if Tag.UNIT not in unit.tags or is_code:
        return
    if half_end := find_half_end(tokens, end):
        value, end = value + HALF, half_end
    elif Tag.HOUR in unit.tags and (minutes := _read_minutes(tokens, end)):
        value, end = value + minutes[1], minutes[0]
    value *= DOZEN if Tag.DOZEN in unit.tags else 1
    yield end, Amount(value, AmountRole.QUANTITY, unit=unit.term, unit_tags=unit.tags)


def _read_minutes(tokens: Tokens, start: int) -> tuple[int, Decimal] | None:
    """Read the minutes of "1h30" or "uma hora e quinze minutos", as hours."""
    index = start + (tokens.get_continuation(start).text in NUMBER_CONJUNCTIONS)
    minutes = tokens.get_continuation(index)
    has_unit = Tag.MINUTE in tokens.get_continuation(index + 1).tags
    if minutes.value is None or not (has_unit or minutes.is_attached):
        return None
    return index + 1 + has_unit, _convert_minutes(minutes.value)


def _convert_minutes(minutes: Decimal) -> Decimal:
    return (minutes / MINUTES_PER_HOUR).quantize(FRACTION_PRECISION)
