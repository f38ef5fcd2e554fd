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
from ai_fill.pipeline.vision.label_fields import (
    count_specifications,
    find_brand,
    find_model,
    find_serial,
    list_titles,
    pair_columns,
)
from ai_fill.pipeline.vision.vocabulary import Vocabulary
from ai_fill.pipeline.vision.words import Word, join_words

IMEI = re.compile(r"(?<![\dA-Za-z])(?=(\d\d(?:[ /-]?\d){13})(?!\d))")
IMEI_KEY = re.compile(r"\b[I1l]ME[I1l]", re.IGNORECASE)
WHOLE_WORD = re.compile(r"(?<!\S)[^\W\d]{2,}\b(?!-)")
PRICE = re.compile(r"\$ ?\d|\d[.,]00$", re.MULTILINE)
CUSTOMER_TAGS = frozenset({Tag.CUSTOMER_LABEL, Tag.TITLE, Tag.FIRST_NAME})
REQUEST_TAGS = frozenset({Tag.ACTION, Tag.SERVICE, Tag.SYMPTOM, Tag.CUSTOMER_LABEL})

MIN_SPECIFICATION_COUNT = 2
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
    text = pair_columns(document.text)
    model = find_model(text)
    label = DeviceLabel(
        name=_build_name(text, model, vocabulary),
        imei=_find_imei(document.rows) if IMEI_KEY.search(text) else None,
        serial=find_serial(text),
        known_serial=_find_known_serial(document.rows, vocabulary.index),
    )
    has_model = model and (count_specifications(text) or label.name != model)
    return label if label.imei or label.serial or label.known_serial or has_model else None


def is_written_request(text: str, vocabulary: Vocabulary) -> bool:
    """Tell a request that quotes a serial number from a label, whose text also names parts."""
    if PRICE.search(text):
        return True
    if REQUEST_TAGS.isdisjoint(vocabulary.collect_tags(text)):
        return False
    first_words = "\n".join(title.split()[0] for title in list_titles(text))
    names_customer = not CUSTOMER_TAGS.isdisjoint(vocabulary.collect_tags(first_words))
    return names_customer or count_specifications(text) < MIN_SPECIFICATION_COUNT


def _build_name(text: str, model: str | None, vocabulary: Vocabulary) -> str | None:
    titles = (title for title in list_titles(text) if _names_model(title, vocabulary))
    model = model or next(titles, None)
    makes = (word for word in WHOLE_WORD.findall(text) if Tag.MAKE in vocabulary.collect_tags(word))
    brand = find_brand(text) or next(makes, None)
    if brand is None or brand.casefold() in (model or "").casefold().split():
        return model
    # Logos are in capitals. Short names such as LG and JBL are initials.
    brand = brand.capitalize() if len(brand) > MAX_INITIALS_LENGTH else brand
    return f"{brand} {model}" if model else brand


def _names_model(title: str, vocabulary: Vocabulary) -> bool:
    tags = vocabulary.collect_tags(title)
    return Tag.MODEL in tags or (Tag.MAKE in tags and any(map(str.isdigit, title)))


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
