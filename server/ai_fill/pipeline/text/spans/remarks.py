"""Proposes numbers that are neither prices nor quantities: sizes, dates, addresses, passcodes."""

import re
from bisect import bisect_left
from collections.abc import Iterator

from ai_fill.pipeline.text.language.numbers import is_integer_between, read_digit_groups
from ai_fill.pipeline.text.language.reader import list_readings
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NOUN_TAGS, TRADE_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary, Token, Tokens
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

SIZE_TOKEN_SCORE = 0.31
TIRE_TOKEN_SCORE = 0.5
TIRE_WIDTHS = range(80, 340, 5)
TIRE_PROFILES = range(30, 105, 5)
TIRE_RIMS = range(12, 23)
LABELED_NUMBER_SCORE = 1.0
PATTERN_TOKEN_SCORE = 2.0
MAX_SIZE_TOKENS = 8
MAX_ADDRESS_TOKENS = 6
MAX_WORDS_BEFORE_PASSCODE = 4
MAX_SPOKEN_PASSCODE_DIGITS = 6
MIN_PASSCODE_DIGITS = 4

_REMARK_PATTERN = re.compile(
    r"""
    (?P<timestamp>\[[\d/,\ ]{1,14}:\d\d[\d/:,\ ]{0,14}(?:[ap]m)?\])  # of a pasted chat message
    | \b\d{1,2}:\d\d(?::\d\d)?\b                               # time
    | (?<![\d/-])(?:\d\d?/\d\d?/\d{2,4}|[0-3]\d/(?:0\d|1[0-2]))(?![\d/])  # date
    | \b\d{2,3}\.\d{3}\.\d{3}(?:/\d{4})?-\d\d\b                # CPF or CNPJ
    | \b[\w.]{1,64}@\w+\.[\w.]+ | \bhttps?://\S+               # email or web address
    | \b\d{1,5}\ (?:\w+\ ){1,2}(?:st|street|ave|avenue|rd|blvd|ln)\b  # street address
    """,
    re.VERBOSE | re.IGNORECASE,
)
_AMOUNT_SUFFIX_TAGS = frozenset({Tag.CURRENCY, Tag.UNIT, Tag.PERCENT})


def find_size_spans(utterance: Utterance) -> Iterator[Span]:
    tokens = utterance.tokens
    for start, first in enumerate(tokens):
        if tire_end := _find_tire_size_end(tokens, start):
            yield Span(Kind.SIZE, start, tire_end, TIRE_TOKEN_SCORE * (tire_end - start))
        if first.has_any(FUNCTION_TAGS) and not tokens.get(start + 1).is_attached:
            continue
        end = start + 1
        while end - start < MAX_SIZE_TOKENS and _continues_size(tokens, end):
            end += 1
            if any(token.is_number for token in tokens[start:end]):
                yield Span(Kind.SIZE, start, end, SIZE_TOKEN_SCORE * (end - start))


def find_remark_spans(utterance: Utterance) -> Iterator[Span]:
    tokens = utterance.tokens
    offsets = [token.start for token in tokens]
    for match in _REMARK_PATTERN.finditer(utterance.text):
        start, end = bisect_left(offsets, match.start()), bisect_left(offsets, match.end())
        if start < end and match["timestamp"]:
            yield _build_filler(start, end)
        elif start < end:
            yield _build_remark(start, end)
    yield from _find_list_numbers(tokens)
    for start, token in enumerate(tokens):
        if _is_labeled_number(tokens, start):
            yield Span(Kind.REMARK, start, start + 2, LABELED_NUMBER_SCORE)
        if Tag.ADDRESS_LABEL in token.tags:
            yield _build_remark(start, _find_address_end(tokens, start + 1))
        for label_end, tags in list_readings(tokens, start, utterance.lexicon):
            if Tag.PASSCODE_LABEL in tags and (code_end := _find_passcode_end(tokens, label_end)):
                yield _build_remark(start, code_end, Tag.PASSCODE_LABEL)


def _build_remark(start: int, end: int, *tags: Tag) -> Span:
    return Span(Kind.REMARK, start, end, PATTERN_TOKEN_SCORE * (end - start), frozenset(tags))


def _build_filler(start: int, end: int) -> Span:
    return Span(Kind.WORD, start, end, PATTERN_TOKEN_SCORE * (end - start), frozenset({Tag.FILLER}))


def _find_tire_size_end(tokens: Tokens, start: int) -> int | None:
    """Read a width, a profile and a rim with nothing between them: "one ninety five 65 15"."""
    end, width = read_digit_groups(tokens, start) or (start + 1, tokens[start].value)
    if width not in TIRE_WIDTHS or tokens.get_continuation(end).value not in TIRE_PROFILES:
        return None
    end += 1 + (Tag.SIZE_LABEL in tokens.get(end + 1).tags)
    return end + 1 if tokens.get_continuation(end).value in TIRE_RIMS else None


def _continues_size(tokens: Tokens, index: int) -> bool:
    previous, token = tokens[index - 1], tokens.get_continuation(index)
    if Tag.CURRENCY in previous.tags or token.has_any((Tag.CURRENCY, Tag.PERCENT, Tag.POSSESSIVE)):
        return False
    if token.is_attached:
        return not previous.has_any(NOUN_TAGS) and not token.has_any(NOUN_TAGS)
    if token.is_number:
        is_linked = (
            Tag.SIZE_LINK in previous.tags
            and Tag.PRICE_MARKER not in previous.tags
            and tokens.get(index - 2).is_number
        )
        is_spelled = _is_code_letter(previous) and not previous.is_attached
        return is_linked or is_spelled or Tag.SIZE_LABEL in previous.tags
    is_infix = token.has_any((Tag.SIZE_LINK, Tag.SIZE_LABEL)) and tokens.get(index + 1).is_number
    is_suffix = Tag.SIZE_UNIT in token.tags or _is_code_letter(token)
    return previous.is_number and (is_suffix or (is_infix and Tag.PRICE_MARKER not in token.tags))


def _is_code_letter(token: Token) -> bool:
    return token.is_letter and (Tag.SIZE_UNIT in token.tags or not token.has_any(FUNCTION_TAGS))


def _find_list_numbers(tokens: Tokens) -> Iterator[Span]:
    """Find the "1." and "2)" that number the lines of a list."""
    expected = 1
    for index, token in enumerate(tokens):
        is_line_start = token.boundary is Boundary.LINE and not token.is_spoken_number
        if is_line_start and token.value == expected and tokens.get(index + 1).boundary:
            expected += 1
            yield _build_filler(index, index + 1)


def _is_labeled_number(tokens: Tokens, start: int) -> bool:
    first, second = tokens[start], tokens.get(start + 1)
    if first.is_number:
        return Tag.REMARK_UNIT in second.tags and not second.boundary
    if (
        Tag.REMARK_LABEL not in first.tags
        or not second.is_number
        or second.boundary > Boundary.PHRASE
    ):
        return False
    following = tokens.get_continuation(start + 2)
    if Tag.ARTICLE in first.tags and (following.is_unknown or following.has_any(TRADE_TAGS)):
        return False
    is_location = tokens.get(start - 1).has_any((Tag.OF, Tag.LOCATIVE, Tag.ARTICLE))
    return not following.has_any(_AMOUNT_SUFFIX_TAGS) and not (
        is_location and Tag.ABBREVIATION not in first.tags and Tag.REMARK_UNIT not in first.tags
    )


def _find_address_end(tokens: Tokens, start: int) -> int:
    """Return the end of a street's name and number."""
    for index in range(start, start + MAX_ADDRESS_TOKENS):
        token = tokens.get(index)
        if token.is_number and index > start and token.boundary <= Boundary.PHRASE:
            return index + 1
        if token.has_any(NOUN_TAGS) or not token.text or (token.boundary and index > start):
            return index
    return start


def _find_passcode_end(tokens: Tokens, label_end: int) -> int | None:
    if Tag.PART in tokens[label_end - 1].tags and not _starts_digits(tokens, label_end):
        return None
    for start in range(label_end, label_end + MAX_WORDS_BEFORE_PASSCODE):
        token = tokens.get(start)
        if token.boundary > Boundary.PHRASE or (token.has_any(NOUN_TAGS) and start == label_end):
            return None
        is_introduced = (
            token.boundary
            or Tag.COPULA in tokens[start - 1].tags
            or not tokens.get_continuation(start + 1).is_number
            or tokens[start + 1].is_attached
        )
        if (token.is_unknown and is_introduced) or _starts_digits(tokens, start):
            return _find_code_end(tokens, start)
    return None


def _starts_digits(tokens: Tokens, start: int) -> bool:
    """Tell a code from the price in "remoção de senha 80"."""
    start += Tag.COPULA in tokens.get(start).tags
    code = tokens[start : _find_code_end(tokens, start)] if tokens.get(start).is_number else []
    return (
        sum(len(token.term if token.is_spoken_number else token.text) for token in code)
        >= MIN_PASSCODE_DIGITS
    )


def _find_code_end(tokens: Tokens, start: int) -> int:
    start += Tag.COPULA in tokens.get(start).tags
    end, digit_count = start + 1, len(tokens[start].term)
    while True:
        token = tokens.get_continuation(end)
        is_same_group = (
            len(token.term) == len(tokens[start].term) or digit_count < MIN_PASSCODE_DIGITS
        )
        is_digit = is_integer_between(token, 0, 99) and is_same_group
        if not (token.is_attached or (is_digit and digit_count < MAX_SPOKEN_PASSCODE_DIGITS)):
            return end
        end, digit_count = end + 1, digit_count + len(token.term)
