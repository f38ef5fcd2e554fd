"""Proposes phones, plates and serials, written or spelled aloud."""

import re
from collections.abc import Iterator

import phonenumbers

from ai_fill.pipeline.context import Locale
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, FUNCTION_TAGS, NAME_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary, Token, Tokens
from ai_fill.pipeline.text.matching.models import BRAZILIAN_PLATE
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

TOKEN_SCORE = 0.7
FORMAT_BONUS = 1.0
PLATE_FORMAT_BONUS = 2.5
LABEL_BONUS = 2.0
KNOWN_RECORD_BONUS = 3.0
MAX_CHARACTERS = 20
MAX_LETTER_GROUP = 4
MAX_WORDS_AFTER_LABEL = 3
MAX_PLATE_LENGTH = 8
MIN_SERIAL_LENGTH = 5
MIN_SPOKEN_PHONE_TOKENS = 6
PHONE_SUFFIX_LENGTH = 4
IMEI_LENGTH = 15

_REGIONS: dict[Locale, str] = {"pt-BR": "BR", "en": "US"}
_PHONE_PATTERNS: dict[Locale, str] = {
    "pt-BR": r"(55)?0?[1-9]{2}(9\d{8}|[2-5]\d{7})",
    "en": r"1?[2-9]\d{9}",
}
_LOCAL_PHONE_PATTERNS: dict[Locale, str] = {"pt-BR": r"9?\d{8}", "en": r"\d{7}"}
_ANY_PLATE = re.compile(r"(?=.*\d)(?=.*[A-Z])[A-Z\d]{5,8}")
_AMOUNT_SUFFIX_TAGS = (Tag.CURRENCY, Tag.PERCENT)


def find_identifier_spans(utterance: Utterance) -> Iterator[Span]:
    tokens = utterance.tokens
    for start, token in enumerate(tokens):
        if token.is_attached and tokens[start - 1].text != "+":
            continue
        for end, characters in _read_characters(utterance, start):
            following = tokens.get_continuation(end)
            is_amount = following.has_any(_AMOUNT_SUFFIX_TAGS) and following.text != "$"
            can_be_identifier = len(characters) >= MIN_SERIAL_LENGTH and (
                not characters.isalpha() or len(characters) <= MAX_PLATE_LENGTH
            )
            if can_be_identifier and not following.is_attached and not is_amount:
                yield from _propose_phone(utterance, start, end, characters)
                yield from _propose_plate(utterance, start, end, characters)
                yield from _propose_serial(utterance, start, end, characters)


def _read_characters(utterance: Utterance, start: int) -> Iterator[tuple[int, str]]:
    """Yield each end index with the characters that the tokens from `start` spell."""
    characters, repeat_count = "", 1
    for index in range(start, min(start + MAX_CHARACTERS, len(utterance.tokens))):
        token = utterance.tokens[index]
        if index > start and token.boundary > Boundary.PHRASE:
            return
        if token.text in utterance.lexicon.repeats:
            repeat_count = utterance.lexicon.repeats[token.text]
            continue
        spelled = _spell_token(utterance, index)
        characters += spelled.upper() * repeat_count
        if not spelled or len(characters) > MAX_CHARACTERS:
            return
        repeat_count = 1
        yield index + 1, characters


def _spell_token(utterance: Utterance, index: int) -> str:
    """Return the characters that the token at `index` adds to an identifier, if any."""
    tokens, token = utterance.tokens, utterance.tokens[index]
    is_written_code = token.is_attached or tokens.get(index + 1).is_attached
    if token.text in utterance.lexicon.spelled_characters and not is_written_code:
        return utterance.lexicon.spelled_characters[token.text]
    if token.text in utterance.lexicon.number_homophones and tokens.get(index - 1).is_spoken_number:
        return str(utterance.lexicon.number_homophones[token.text])
    characters = token.term if token.is_spoken_number else token.text
    if not token.is_number:  # "303.555.0119"
        characters = characters.replace(".", "")
    is_spelled = (
        is_written_code
        or token.is_letter
        or characters.isdigit()
        or _is_letter_group(utterance, index)
    )
    return characters if is_spelled and characters.isascii() and characters.isalnum() else ""


def _is_letter_group(utterance: Utterance, index: int) -> bool:
    token = utterance.tokens[index]
    follows_label = Tag.PLATE_LABEL in utterance.tokens.get(index - 1).tags and not token.has_any(
        FUNCTION_TAGS
    )
    is_code = token.is_unknown or follows_label or utterance.get_text(index, index + 1).isupper()
    return is_code and len(token.text) <= MAX_LETTER_GROUP


def _find_label(tokens: Tokens, start: int, label: Tag) -> int | None:
    """Return the index of the label that introduces the identifier at `start`."""
    found = None
    for index in range(start - 1, start - 2 - MAX_WORDS_AFTER_LABEL, -1):
        token = tokens.get(index)
        if label in token.tags or (
            label is Tag.SERIAL_LABEL and token.text + tokens.get(index + 1).text == "sn"
        ):
            found = index
        elif found is not None or not token.has_any(
            FUNCTION_TAGS | {Tag.PHONE_LABEL, Tag.SIZE_LABEL}
        ):
            break
    return found


def _build_span(
    kind: Kind, label_index: int | None, start: int, end: int, identifier: str, bonus: float
) -> Span:
    score = TOKEN_SCORE * (end - start) + bonus
    if label_index is None:
        return Span(kind, start, end, score, identifier=identifier)
    return Span(kind, label_index, end, score + LABEL_BONUS, identifier=identifier)


def _propose_phone(utterance: Utterance, start: int, end: int, digits: str) -> Iterator[Span]:
    if not digits.isdigit():
        return
    tokens, locale = utterance.tokens, utterance.lexicon.locale
    is_international = tokens.get(start - 1).text == "+" and tokens[start].is_attached
    label_index = _find_label(tokens, start, Tag.PHONE_LABEL)
    if label_index is None and not _is_grouped_as_phone(tokens[start:end], tokens.get(start - 1)):
        return
    if is_international or re.fullmatch(_PHONE_PATTERNS[locale], digits):
        if phone := _format_phone("+" * is_international + digits, locale):
            yield _build_span(Kind.PHONE, label_index, start, end, phone, FORMAT_BONUS)
    elif re.fullmatch(_LOCAL_PHONE_PATTERNS[locale], digits) and (
        label_index is not None or tokens[end - 1].is_attached
    ):
        # Without its area code the number cannot be dialed, so it goes to the notes.
        yield _build_span(Kind.REMARK, label_index, start, end, digits, 0)


def _is_grouped_as_phone(groups: list[Token], previous: Token) -> bool:
    if not groups[-1].is_spoken_number and len(groups[-1].text) >= PHONE_SUFFIX_LENGTH:
        return True
    return len(groups) > MIN_SPOKEN_PHONE_TOKENS or previous.has_any(NAME_TAGS)


def _format_phone(digits: str, locale: Locale) -> str | None:
    try:
        number = phonenumbers.parse(digits, _REGIONS[locale])
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_possible_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _propose_plate(utterance: Utterance, start: int, end: int, plate: str) -> Iterator[Span]:
    tokens = utterance.tokens
    label_index = _find_label(tokens, start, Tag.PLATE_LABEL)
    if utterance.index.find_asset_by_plate(plate):
        yield _build_span(Kind.PLATE, label_index, start, end, plate, KNOWN_RECORD_BONUS)
    elif BRAZILIAN_PLATE.fullmatch(plate):
        is_one_word = all(token.is_attached for token in tokens[start + 1 : end])
        is_uppercase = utterance.get_text(start, start + 1).isupper() and tokens[start].is_unknown
        is_unambiguous = (is_one_word or is_uppercase or plate[4].isalpha()) and not tokens[
            start
        ].has_any(BRAND_TAGS)
        if label_index is not None or (is_unambiguous and utterance.line_of_work == "automotive"):
            yield _build_span(Kind.PLATE, label_index, start, end, plate, PLATE_FORMAT_BONUS)
    elif (
        label_index is not None
        and _ANY_PLATE.fullmatch(plate)
        and utterance.lexicon.locale == "en"
        and not _ends_with_next_phrase(tokens, start, end)
    ):
        yield _build_span(Kind.PLATE, label_index, start, end, plate, 0)


def _ends_with_next_phrase(tokens: Tokens, start: int, end: int) -> bool:
    """Detect an article or a count after the identifier: "7ABC123 two tires"."""
    last = tokens[end - 1]
    if last.is_attached or end == start + 1:
        return False
    is_written = (
        any(token.is_attached for token in tokens[start:end])
        or len(tokens[start].text) >= IMEI_LENGTH
    )
    is_count = (
        last.is_number
        and tokens.get_continuation(end).is_plural
        and tokens[end].has_any((Tag.PART, Tag.UNIT))
    )
    return is_written or is_count or bool(last.boundary) or last.has_any(FUNCTION_TAGS)


def _propose_serial(utterance: Utterance, start: int, end: int, serial: str) -> Iterator[Span]:
    tokens = utterance.tokens
    label_index = _find_label(tokens, start, Tag.SERIAL_LABEL)
    is_imei = end == start + 1 and len(serial) == IMEI_LENGTH and serial.isdigit()
    if utterance.index.find_asset_by_serial(serial):
        yield _build_span(Kind.SERIAL, label_index, start, end, serial, KNOWN_RECORD_BONUS)
    elif is_imei or (label_index is not None and not serial.isalpha()):
        is_copula = Tag.COPULA in tokens[start].tags and not tokens.get(start + 1).is_attached
        has_pause = any(token.boundary for token in tokens[start + 1 : end])
        if not (is_copula or has_pause or _ends_with_next_phrase(tokens, start, end)):
            yield _build_span(Kind.SERIAL, label_index, start, end, serial, 0)
