"""Reads all the text of a photo as rows of words."""

import re
import statistics
from collections.abc import Sequence
from dataclasses import dataclass

from ai_fill.pipeline.vision.geometry import TextBox
from ai_fill.pipeline.vision.layout import group_rows, merge_overlapping_boxes
from ai_fill.pipeline.vision.scanner import CROP_VARIANTS, PhotoScanner
from ai_fill.pipeline.vision.vocabulary import Vocabulary
from ai_fill.pipeline.vision.words import Word, decode_words, join_words

# A box with a lower mean confidence is a texture or a drawing.
MIN_MEAN_CONFIDENCE = 0.55
# A box whose characters all reach this confidence is read from one crop.
CERTAIN_CONFIDENCE = 0.97
# Bounds the time for a dense page. It is a sum of aspect ratios, about 1,000 characters.
MAX_LENGTH_FOR_VARIANTS = 500
AMOUNT_ONLY = re.compile(r"\W*(R?\$)?\s*\w?\d[\w.,]*\W*")


@dataclass(frozen=True, slots=True)
class Document:
    rows: list[list[Word]]
    boxes: list[TextBox]

    @property
    def text(self) -> str:
        return "\n".join(map(join_words, self.rows))


def read_document(
    scanner: PhotoScanner, boxes: Sequence[TextBox], vocabulary: Vocabulary
) -> Document:
    is_dense = sum(box.aspect_ratio for box in boxes) > MAX_LENGTH_FOR_VARIANTS
    words_by_box = {}
    for box in merge_overlapping_boxes(boxes):
        confidences = [character.confidence for character in scanner.read_characters(box)]
        if not confidences or statistics.fmean(confidences) < MIN_MEAN_CONFIDENCE:
            continue
        is_certain = min(confidences) >= CERTAIN_CONFIDENCE
        variants = CROP_VARIANTS[:1] if is_certain or is_dense else CROP_VARIANTS
        readings = [scanner.recognize_box(box, variant) for variant in variants]
        if words := decode_words(readings, vocabulary):
            words_by_box[box] = words

    amount_boxes = {
        box for box, words in words_by_box.items() if AMOUNT_ONLY.fullmatch(join_words(words))
    }
    rows = group_rows(list(words_by_box), amount_boxes)
    return Document(
        rows=[[word for box in row for word in words_by_box[box]] for row in rows],
        boxes=list(words_by_box),
    )
