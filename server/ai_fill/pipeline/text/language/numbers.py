"""Joins number words into number tokens.

Only grammatical cardinals are joined. "One twenty" stays two tokens, because it may be a price,
a code or a quantity and a size; later stages choose.
"""

from dataclasses import replace
from decimal import Decimal

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.phonetics import encode_sound
from ai_fill.pipeline.text.language.tags import NOUN_TAGS, TRADE_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import (
    FRACTION_PRECISION,
    Boundary,
    Token,
    Tokens,
    format_number,
    rewrite_token,
)

THOUSAND = 1000
HUNDRED = 100
TEN = 10
# Prices seldom end in these digits, and quantities often are one of them.
LIKELY_COUNTS = (1, 2, 3, 4, 6)
# A bare number up to the first is usually a count; one above the second hardly ever is.
MAX_COUNT = 12
MAX_LIKELY_COUNT = 36
MAX_CODE_LENGTH = 3
MAX_LIKELY_MEASURE = 60
NUMBER_CONJUNCTIONS = ("e", "and")
DECIMAL_POINTS = ("ponto", "virgula", "point")
HALF = Decimal("0.5")

Reading = tuple[int, Decimal]


def join_number_words(tokens: Tokens, lexicon: Lexicon) -> Tokens:
    return _join_decimals(_join_cardinals(_repair_number_words(tokens, lexicon), lexicon))


def _repair_number_words(tokens: Tokens, lexicon: Lexicon) -> Tokens:
    """Repair a number word that is split ("quatro centos") or misspelled ("sinco")."""
    repaired = Tokens()
    for index, token in enumerate(tokens):
        previous = repaired.get(len(repaired) - 1)
        if (
            token.is_unknown
            and not token.boundary
            and previous.text + token.text in lexicon.numbers
            and repaired
        ):
            token = replace(
                rewrite_token(repaired.pop(), previous.text + token.text, lexicon), end=token.end
            )
        elif token.text in lexicon.number_homophones and [
            word.text for word in tokens[index + 1 : index + 4]
        ] == ["and", "a", "half"]:
            token = merge_number_tokens([token], lexicon.number_homophones[token.text])
        elif _may_be_misspelled_number(token, lexicon):
            word = lexicon.number_words_by_sound.get(encode_sound(token.text, lexicon.locale))
            token = rewrite_token(token, word, lexicon) if word else token
        repaired.append(token)
    return repaired


def _may_be_misspelled_number(token: Token, lexicon: Lexicon) -> bool:
    # Too many English words sound like a number.
    is_listed = token.text in lexicon.numbers or token.text in lexicon.number_homophones
    return (
        lexicon.locale != "en"
        and token.is_unknown
        and not is_listed
        and len(token.text) > MAX_CODE_LENGTH
    )


def _join_cardinals(tokens: Tokens, lexicon: Lexicon) -> Tokens:
    joined = Tokens()
    index = 0
    while index < len(tokens):
        readings = _read_cardinal(tokens, index, lexicon)
        if not readings or _opens_listed_name(tokens, index, lexicon):
            joined.append(tokens[index])
            index += 1
            continue
        if len(readings) > 1 and _ends_with_count(tokens, index, readings):
            readings.pop()
        end, value = _apply_denominator(tokens, readings[-1], lexicon)
        joined.append(merge_number_tokens(tokens[index:end], value))
        index = end
    return joined


def _opens_listed_name(tokens: Tokens, index: int, lexicon: Lexicon) -> bool:
    """Detect a number word that is no number: "Grand Marquis", "meia sola"."""
    first, second = tokens[index], tokens.get_continuation(index + 1)
    tags = lexicon.get_tags((first.text, second.text), (first.term, second.term))
    return not tags.isdisjoint((Tag.MODEL, Tag.PART))


def _join_decimals(tokens: Tokens) -> Tokens:
    """Join "two point five", "two and a half" and "dois e meio"."""
    joined = Tokens()
    index = 0
    while index < len(tokens):
        token, end = tokens[index], index + 1
        if (whole := token.value) is not None and token.term.isdigit():
            decimals = tokens.get_continuation(index + 2)
            if tokens.get_continuation(end).text in DECIMAL_POINTS and decimals.term.isdigit():
                end = index + 3
                token = merge_number_tokens(
                    tokens[index:end], Decimal(f"{token.term}.{decimals.term}")
                )
            elif half_end := find_half_end(tokens, end):
                end = half_end
                token = merge_number_tokens(tokens[index:end], whole + HALF)
        joined.append(token)
        index = end
    return joined


def find_half_end(tokens: Tokens, start: int) -> int | None:
    """Return the end of "and a half" at `start`, unless it opens "e meia hora"."""
    if tokens.get_continuation(start).text not in NUMBER_CONJUNCTIONS:
        return None
    has_article = tokens.get(start + 1).text == "a"
    half = tokens.get_continuation(start + 1 + has_article)
    following = tokens.get_continuation(start + 2 + has_article)
    opens_quantity = not has_article and (half.text == "half" or Tag.UNIT in following.tags)
    return start + 2 + has_article if half.value == HALF and not opens_quantity else None


def read_digit_groups(tokens: Tokens, start: int) -> Reading | None:
    """Read hundreds spoken in groups: "four ten" is 410 and "two oh five" is 205."""
    first, second = tokens.get(start), tokens.get_continuation(start + 1)
    if not first.is_spoken_number or not is_integer_between(first, 1, 99):
        return None
    if second.is_spoken_number and is_integer_between(second, 10, 99):
        return start + 2, Decimal(first.term + second.term)
    third = tokens.get_continuation(start + 2)
    if second.text in ("oh", "zero") and is_integer_between(third, 1, 9):
        return start + 3, Decimal(f"{first.term}0{third.term}")
    return None


def is_integer_between(token: Token, minimum: int, maximum: int) -> bool:
    return token.value is not None and token.term.isdigit() and minimum <= token.value <= maximum


def _read_cardinal(tokens: Tokens, start: int, lexicon: Lexicon) -> list[Reading]:
    """Return the end index and the value after each word of the cardinal at `start`."""
    value = _get_value(tokens[start], lexicon)
    readings = [] if value is None else [(start + 1, value)]
    while readings and (longer := _extend_cardinal(tokens, start, readings[-1], lexicon)):
        readings.append(longer)
    return readings


def _get_value(token: Token, lexicon: Lexicon) -> Decimal | None:
    return token.value if token.is_number else lexicon.numbers.get(token.text)


def _extend_cardinal(
    tokens: Tokens, start: int, reading: Reading, lexicon: Lexicon
) -> Reading | None:
    end, value = reading
    has_conjunction = tokens.get_continuation(end).text in NUMBER_CONJUNCTIONS
    index = end + has_conjunction
    word = tokens.get(index)
    addend = _get_value(word, lexicon)
    follows_thousands = value % THOUSAND == 0 and not has_conjunction
    # Written Portuguese puts a comma after the thousands: "mil, cento e um".
    allows_comma = follows_thousands and tokens.get(index + 1).text in NUMBER_CONJUNCTIONS
    if not addend or word.boundary > (Boundary.PHRASE if allows_comma else Boundary.NONE):
        return None
    # "Revisão dos dez mil quinhentos reais" is a mileage and a price.
    if follows_thousands and value > THOUSAND and Tag.OF in tokens.get(start - 1).tags:
        return None
    has_digits = word.is_number or tokens[end - 1].is_number
    if has_digits and not _continues_mixed_number(tokens, start, index, addend):
        return None
    total = _combine_values(value, addend, has_conjunction, lexicon)
    return None if total is None else (index + 1, total)


def _continues_mixed_number(tokens: Tokens, start: int, index: int, addend: Decimal) -> bool:
    """A recognizer can write half of a number in digits: "12 mil", "trezentos e 50"."""
    if tokens[start].is_number == tokens[index].is_number:
        # "600 and 50 dollars" is one price, unless more follows: "... 50 dollars off".
        ends_clause = (
            Tag.CURRENCY in tokens.get(index + 1).tags
            and not tokens.get_continuation(index + 2).text
        )
        return ends_clause and tokens[index - 1].text in NUMBER_CONJUNCTIONS
    if tokens[index - 1].text not in NUMBER_CONJUNCTIONS and addend >= TEN:
        return tokens[start].is_number and (addend == THOUSAND or tokens[index].text == "hundred")
    following = tokens.get_continuation(index + 1)
    return addend >= TEN or not (following.is_unknown or following.has_any(TRADE_TAGS))


def _combine_values(
    value: Decimal, addend: Decimal, has_conjunction: bool, lexicon: Lexicon
) -> Decimal | None:
    is_english = lexicon.locale == "en"
    group = value % THOUSAND
    if addend == THOUSAND:
        return value * THOUSAND if 0 < value < THOUSAND and not has_conjunction else None
    if addend == HUNDRED and is_english:
        is_multiplier = 0 < group < HUNDRED and not has_conjunction
        return value - group + group * HUNDRED if is_multiplier else None
    magnitude = next((size for size in (THOUSAND, HUNDRED, TEN) if value % size == 0), 0)
    if value <= TEN or not 1 <= addend < magnitude:
        return None
    # Tens and units take a conjunction in Portuguese ("vinte e dois") and none in English.
    if magnitude == TEN and has_conjunction == is_english:
        return None
    return value + addend


def _ends_with_count(tokens: Tokens, start: int, readings: list[Reading]) -> bool:
    """Detect a price that runs into the next item's quantity: "por oitenta e duas lâmpadas"."""
    (head_end, head), (end, value) = readings[-2:]
    count, following = value - head, tokens.get_continuation(end)
    is_marked = tokens.get(start - 1).has_any((Tag.PRICE_MARKER, Tag.OF))
    is_code = tokens.get(start - 1).is_code_letter
    if following.has_any((Tag.CURRENCY, Tag.SIZE_UNIT, Tag.REMARK_UNIT, Tag.MINUTE, Tag.CENTS)):
        return False
    if Tag.UNIT in following.tags:
        is_singular = count == 1 and not following.is_plural
        previous = tokens.get_preceding(start)
        can_be_price = is_marked or not previous.has_any((Tag.COMMON, Tag.ADD, Tag.WITH))
        return (
            count < head and can_be_price and (head >= MAX_LIKELY_MEASURE or is_code or is_singular)
        )
    is_noun = following.is_unknown or following.has_any(TRADE_TAGS)
    if count not in LIKELY_COUNTS or not is_noun:
        return False
    if count == 1:
        return end - head_end > 1 and following.has_any(NOUN_TAGS) and not is_code
    is_plural = following.is_plural or tokens.get_continuation(end + 1).is_plural
    return is_plural and (is_marked or is_code or value > MAX_LIKELY_COUNT)


def _apply_denominator(tokens: Tokens, reading: Reading, lexicon: Lexicon) -> Reading:
    end, value = reading
    denominator = lexicon.denominators.get(tokens.get_continuation(end).text)
    if denominator and 1 <= value < denominator:
        return end + 1, (value / denominator).quantize(FRACTION_PRECISION)
    return reading


def merge_number_tokens(words: list[Token], value: Decimal) -> Token:
    return replace(
        words[0],
        text=" ".join(word.text for word in words),
        term=format_number(value),
        end=words[-1].end,
        tags=words[0].tags if len(words) == 1 else frozenset(),
        value=value,
        is_plural=False,
    )
