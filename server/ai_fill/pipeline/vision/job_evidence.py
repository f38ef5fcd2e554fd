"""Tells a written request from signs, menus and other text that the parser can also read."""

import re
from statistics import fmean

from ai_fill.pipeline.operations import (
    AddItem,
    FillResult,
    Operation,
    RemoveItem,
    SetAsset,
    SetCustomer,
    UpdateItem,
)
from ai_fill.pipeline.text.language.morphology import fold_text
from ai_fill.pipeline.text.language.tags import NAME_TAGS, NOUN_TAGS, Tag
from ai_fill.pipeline.vision.decoding import Pixels
from ai_fill.pipeline.vision.document import Document
from ai_fill.pipeline.vision.surfaces import measure_surface_fraction
from ai_fill.pipeline.vision.vocabulary import Vocabulary

MIN_SURFACE_FRACTION = 0.08
# The width of the longest line, as a fraction of the photo's short side.
MIN_LINE_FRACTION = 0.12

MIN_EVIDENCE_SCORE = 2
# Less than other evidence, because every vehicle and device shows its make.
MODEL_NAME_EVIDENCE = 0.5
# A longer text needs more evidence, because it has a name or a trade word by chance.
MAX_SHORT_TEXT_WORD_COUNT = 15
MIN_ITEM_TEXT_FRACTION = 0.5
MIN_KNOWN_WORD_FRACTION = 0.5
ASSET_TAGS = frozenset({Tag.MAKE, Tag.MODEL, Tag.AMBIGUOUS_MODEL, Tag.DEVICE, Tag.GENERIC_DEVICE})
FIELD_KEY = re.compile(r"^\w+(?= ?:| [A-Z]{3}-?\d)", re.MULTILINE)
FIELD_TAGS = frozenset({Tag.CUSTOMER_LABEL, Tag.PLATE_LABEL, Tag.SERIAL_LABEL})


def is_photo_subject(document: Document, image: Pixels) -> bool:
    """Tell whether the text is what was photographed, as opposed to a part of the scenery."""
    line_width = max((box.width for box in document.boxes), default=0)
    return (
        line_width >= MIN_LINE_FRACTION * min(image.shape[:2])
        and measure_surface_fraction(image, document.boxes) >= MIN_SURFACE_FRACTION
    )


def describes_job(result: FillResult, vocabulary: Vocabulary, *, may_show_vehicle: bool) -> bool:
    """Tell whether `result` has enough independent evidence of a job for the length of its text.

    With `may_show_vehicle` the asset is no evidence, because it may come from a plate and badges.
    """
    operations = [
        operation
        for operation in result.operations
        if not (may_show_vehicle and _comes_from_vehicle(operation))
    ]
    text = result.transcript
    key_tags = vocabulary.collect_tags(" ".join(FIELD_KEY.findall(text)))
    item_text_length = sum(
        len(operation.source_text)
        for operation in result.operations
        if isinstance(operation, AddItem) and _is_trade_item(operation, vocabulary)
    )
    score = (
        sum(_score_evidence(operation, vocabulary) for operation in operations)
        + len(FIELD_TAGS & key_tags)
        + (item_text_length >= MIN_ITEM_TEXT_FRACTION * len(text))
    )
    required_score = MIN_EVIDENCE_SCORE + (len(text.split()) > MAX_SHORT_TEXT_WORD_COUNT)
    return bool(result.operations) and score >= required_score


def _comes_from_vehicle(operation: Operation) -> bool:
    if isinstance(operation, SetCustomer):
        # The owner of a known plate is not named in the text.
        return set(fold_text(operation.name).split()).isdisjoint(
            fold_text(operation.source_text).split()
        )
    return isinstance(operation, SetAsset)


def _score_evidence(operation: Operation, vocabulary: Vocabulary) -> float:
    tags = vocabulary.collect_tags(operation.source_text)
    match operation:
        case AddItem() if _is_trade_item(operation, vocabulary):
            names_work_on_part = {Tag.ACTION, Tag.PART} <= tags
            return 1 + (operation.price_source == "user_input" or names_work_on_part)
        case AddItem():
            return 0 if operation.price_source == "user_input" else -1
        case SetCustomer(customer_id=None, candidate_ids=()):
            return int(not NAME_TAGS.isdisjoint(tags))
        case SetCustomer():
            return 1 + (operation.customer_id is not None and not operation.is_partial_match)
        case SetAsset(asset_id=None, plate=None, serial=None):
            return MODEL_NAME_EVIDENCE if ASSET_TAGS & tags else 0
        case SetAsset(asset_id=None):
            return 1
        case SetAsset() | RemoveItem() | UpdateItem():
            return MIN_EVIDENCE_SCORE
        case _:
            return int(Tag.SYMPTOM in tags)


def _is_trade_item(item: AddItem, vocabulary: Vocabulary) -> bool:
    if item.catalog_item_id or item.candidate_ids:
        return True
    known_fraction = fmean(vocabulary.has_words(word) for word in item.name.split() or [""])
    is_plausible = known_fraction > MIN_KNOWN_WORD_FRACTION or item.price_source == "user_input"
    return is_plausible and not NOUN_TAGS.isdisjoint(vocabulary.collect_tags(item.name))
