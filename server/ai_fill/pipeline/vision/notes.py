"""Prepares a written request for the parser, and tells it from signs, menus and other text."""

import re
from collections import defaultdict
from collections.abc import Sequence

from ai_fill.pipeline.context import Draft
from ai_fill.pipeline.operations import (
    AddItem,
    AppendNote,
    FillResult,
    Operation,
    SetAsset,
    SetCustomer,
)
from ai_fill.pipeline.text.index import normalize_identifier
from ai_fill.pipeline.text.language.tags import NOUN_TAGS, Tag
from ai_fill.pipeline.vision.amounts import repair_amounts
from ai_fill.pipeline.vision.decoding import Pixels
from ai_fill.pipeline.vision.document import Document
from ai_fill.pipeline.vision.plate_grammar import (
    MIN_PLATE_SCORE,
    choose_plate,
    score_brazilian_plates,
)
from ai_fill.pipeline.vision.surfaces import measure_surface_fraction
from ai_fill.pipeline.vision.vocabulary import Vocabulary
from ai_fill.pipeline.vision.words import Word

MIN_SURFACE_FRACTION = 0.1
# The width of the longest line, as a fraction of the photo's short side.
MIN_LINE_FRACTION = 0.12
MIN_WEAK_EVIDENCE_COUNT = 2
PLATE_WORD = re.compile(r"(?=.*\d)\S{7,9}")
FIELD_KEY = re.compile(r"^\w+(?= ?:| [A-Z]{3}-?\d)", re.MULTILINE)
FIELD_TAGS = frozenset({Tag.CUSTOMER_LABEL, Tag.PLATE_LABEL, Tag.SERIAL_LABEL})


def format_note(document: Document, vocabulary: Vocabulary) -> str:
    """Return the text of `document` with its plates and amounts repaired."""
    return repair_amounts([_repair_plates(row, vocabulary) for row in document.rows])


def is_photo_subject(document: Document, image: Pixels) -> bool:
    """Tell whether the text is what was photographed, as opposed to a part of the scenery."""
    line_width = max((box.width for box in document.boxes), default=0)
    return (
        line_width >= MIN_LINE_FRACTION * min(image.shape[:2])
        and measure_surface_fraction(image, document.boxes) >= MIN_SURFACE_FRACTION
    )


def describes_job(result: FillResult, draft: Draft, vocabulary: Vocabulary) -> bool:
    """Tell whether `result` has evidence of a job. A name or a price alone is no evidence."""
    if any(_is_job_evidence(operation, draft, vocabulary) for operation in result.operations):
        return True
    return (
        _count_weak_evidence(result.operations, result.transcript, vocabulary)
        >= MIN_WEAK_EVIDENCE_COUNT
    )


def _repair_plates(row: Sequence[Word], vocabulary: Vocabulary) -> list[Word]:
    """Apply the plate grammar to a word that follows "placa" or resembles a known plate."""
    words = list(row)
    for word_index, word in enumerate(row):
        if not PLATE_WORD.fullmatch(word.text):
            continue
        identifiers: dict[str, float] = defaultdict(float)
        for text, probability in word.alternatives.items():
            identifiers[normalize_identifier(text)] += probability
        scores = score_brazilian_plates(identifiers, has_band=False)
        number, score = choose_plate(scores, vocabulary.index)
        previous_text = row[word_index - 1].text if word_index else ""
        has_label = Tag.PLATE_LABEL in vocabulary.collect_tags(previous_text)
        is_expected = has_label and vocabulary.index.locale == "pt-BR"
        if score >= MIN_PLATE_SCORE and (
            is_expected or vocabulary.index.find_asset_by_plate(number)
        ):
            words[word_index] = Word({number: 1.0})
    return words


def _is_job_evidence(operation: Operation, draft: Draft, vocabulary: Vocabulary) -> bool:
    match operation:
        case AddItem():
            is_trade_item = not NOUN_TAGS.isdisjoint(vocabulary.collect_tags(operation.name))
            return bool(operation.catalog_item_id or operation.candidate_ids or is_trade_item)
        case SetCustomer():
            return operation.customer_id is not None and not operation.is_partial_match
        case SetAsset():
            return operation.asset_id is not None
        case AppendNote():
            return False
        case _:
            return bool(draft.items)


def _count_weak_evidence(operations: Sequence[Operation], text: str, vocabulary: Vocabulary) -> int:
    kinds = {
        operation.op
        for operation in operations
        if not isinstance(operation, AppendNote) or operation.visibility == "customer"
    }
    if kinds.isdisjoint({"setCustomer", "setAsset"}):
        return 0
    keys = " ".join(FIELD_KEY.findall(text))
    return len(kinds) + len(FIELD_TAGS & vocabulary.collect_tags(keys))
