"""Reads a device's rating label or "about" screen."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice, product

from stdnum import imei

from ai_fill.pipeline.text.index import MatchIndex, normalize_identifier
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.vision.amounts import CERTAIN_DIGITS
from ai_fill.pipeline.vision.document import Document
from ai_fill.pipeline.vision.vocabulary import Vocabulary
from ai_fill.pipeline.vision.words import Word, join_words


def _compile_field(key: str, value: str) -> re.Pattern[str]:
    """Match `value` after `key`, on the same row or on the next one."""
    return re.compile(rf"(?i:\b(?:{key})(?![^\W\d])[ .:#=)-]*\n?)(?P<value>{value})")


NUMBER_WORD = r"(?:n[uú]mero|number|n[or]?[º°]?)\b[º°.]*"
SERIAL_KEY = (
    rf"s ?[/.] ?n|sn|n ?/ ?s|(?:serial|s[eé]rie|ser\.)(?: ?{NUMBER_WORD})?|service tag|chassi|vin"
)
SERIAL = _compile_field(
    rf"(?:{SERIAL_KEY})(?: ?\(s/n\))?", r"(?=[\w/-]*\d)[A-Za-z\d][A-Za-z\d/-]{4,29}\b"
)
IMEI = re.compile(r"(?<![\dA-Za-z])(?=(\d\d(?:[ /-]?\d){13})(?!\d))")
IMEI_KEY = re.compile(r"\b[I1l]ME[I1l]", re.IGNORECASE)
NAME_VALUE = r"\w[^\n:]*(?![^\s])"
MODEL_NAME = _compile_field(r"model name|product name|nome do (?:modelo|produto)", NAME_VALUE)
MODEL = _compile_field(
    rf"(?:modelo?(?: ?/ ?modelo?)?|mod|m/n)(?: ?(?:{NUMBER_WORD}|code))?", NAME_VALUE
)
BRAND = _compile_field("marca|brand", r"\w+")
SPECIFICATION = re.compile(
    r"\b\d[\d.,/-]* ?(?:V|Vac|Vdc|Hz|k?W|m?A|mAh|Wh|BTU|BTUs|[GT]B|kg|rpm|psi|MPa)\b"
    r"|\b(?:made in|fabricado|ind[uú]stria|anatel|fcc|input|tens[aã]o|pot[eê]ncia|vers[aã]o"
    r"|version|capacidade|capacity|voltage)\b",
    re.IGNORECASE,
)
NEXT_FIELD = re.compile(
    rf" (?:(?:{NUMBER_WORD} (?:de )?)?(?:{SERIAL_KEY}|imei|p/n)\b|{SPECIFICATION.pattern})",
    re.IGNORECASE,
)
PRICE = re.compile(r"\$ ?\d|\d[.,]00$", re.MULTILINE)
REQUEST_TAGS = frozenset({Tag.ACTION, Tag.SERVICE, Tag.SYMPTOM, Tag.CUSTOMER_LABEL})

MIN_SPECIFICATION_COUNT = 2
MAX_MODEL_WORD_COUNT = 5
MAX_INITIALS_LENGTH = 3
MIN_KNOWN_SERIAL_LENGTH = 6
MIN_ALTERNATIVE_PROBABILITY = 0.01
# Many typefaces draw each of these pairs alike.
LOOK_ALIKES = {"O": "O0", "0": "0O", "I": "I1", "1": "1I"}
MAX_LOOK_ALIKE_COUNT = 256


@dataclass(frozen=True, slots=True)
class DeviceLabel:
    # The brand and the model.
    name: str | None
    imei: str | None
    serial: str | None
    # A serial number or IMEI on the label that belongs to an asset of the workspace.
    known_serial: str | None


def read_label(document: Document, vocabulary: Vocabulary) -> DeviceLabel | None:
    """Return the device that `document` identifies, or None when it identifies none."""
    text = document.text
    serial = SERIAL.search(text)
    model = _find_model(text)
    label = DeviceLabel(
        name=_build_name(document, model, vocabulary),
        imei=_find_imei(document.rows) if IMEI_KEY.search(text) else None,
        serial=serial["value"].upper() if serial else None,
        known_serial=_find_known_serial(document.rows, vocabulary.index),
    )
    has_model = model and (SPECIFICATION.search(text) or label.name != model)
    return label if label.imei or label.serial or label.known_serial or has_model else None


def is_written_request(text: str, vocabulary: Vocabulary) -> bool:
    """Tell a request that quotes a serial number from a label, whose text also names parts."""
    if PRICE.search(text):
        return True
    has_specifications = len(SPECIFICATION.findall(text)) >= MIN_SPECIFICATION_COUNT
    return not has_specifications and not REQUEST_TAGS.isdisjoint(vocabulary.collect_tags(text))


def _find_model(text: str) -> str | None:
    field = MODEL_NAME.search(text) or MODEL.search(text)
    value = NEXT_FIELD.split(f" {field['value']}")[0] if field else ""
    return " ".join(value.split()[:MAX_MODEL_WORD_COUNT]).rstrip(".,;") or None


def _build_name(document: Document, model: str | None, vocabulary: Vocabulary) -> str | None:
    text = document.text
    if model is None:
        rows = (row for row in text.splitlines() if len(row.split()) <= MAX_MODEL_WORD_COUNT)
        titles = (row for row in rows if not NEXT_FIELD.search(f" {row}"))
        model = next((row for row in titles if Tag.MODEL in vocabulary.collect_tags(row)), None)
    words = re.findall(r"(?<!\S)[^\W\d]{2,}\b(?!-)", text)
    makes = (word for word in words if Tag.MAKE in vocabulary.collect_tags(word))
    brand = field["value"] if (field := BRAND.search(text)) else next(makes, None)
    if brand is None or brand.casefold() in (model or "").casefold().split():
        return model
    # Logos are in capitals. Short names such as LG and JBL are initials.
    brand = brand.capitalize() if len(brand) > MAX_INITIALS_LENGTH else brand
    return f"{brand} {model}" if model else brand


def _iterate_row_texts(row: Sequence[Word]) -> Iterator[str]:
    """Yield the text of `row`, then its variants with one word replaced by an alternative."""
    yield join_words(row)
    for word in row:
        for text, probability in list(word.alternatives.items())[1:]:
            if probability >= MIN_ALTERNATIVE_PROBABILITY:
                yield " ".join(text if other is word else other.text for other in row)


def _iterate_imeis(rows: Sequence[Sequence[Word]]) -> Iterator[str]:
    for row in rows:
        for text in _iterate_row_texts(row):
            digits = IMEI_KEY.sub(" ", text).translate(CERTAIN_DIGITS)
            yield from filter(imei.is_valid, map(normalize_identifier, IMEI.findall(digits)))


def _find_imei(rows: Sequence[Sequence[Word]]) -> str | None:
    return next(_iterate_imeis(rows), None)


def _find_known_serial(rows: Sequence[Sequence[Word]], index: MatchIndex) -> str | None:
    tokens = (
        normalize_identifier(token)
        for row in rows
        for text in _iterate_row_texts(row)
        for token in re.split(r"[\s:#]", text)
    )
    for token in dict.fromkeys(chain(_iterate_imeis(rows), tokens)):
        if len(token) < MIN_KNOWN_SERIAL_LENGTH or token.isalpha():
            continue
        spellings = product(*(LOOK_ALIKES.get(character, character) for character in token))
        for serial in map("".join, islice(spellings, MAX_LOOK_ALIKE_COUNT)):
            if index.find_asset_by_serial(serial):
                return serial
    return None
