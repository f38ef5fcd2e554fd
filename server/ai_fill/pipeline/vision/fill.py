"""Fills a draft from a photo of a plate, a device's label or a written request."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from ai_fill.pipeline.context import Draft, LineOfWork
from ai_fill.pipeline.operations import FillResult
from ai_fill.pipeline.text.index import MatchIndex
from ai_fill.pipeline.text.parser import parse_text
from ai_fill.pipeline.timing import measure_stage
from ai_fill.pipeline.vision.assets import build_label_operations, build_plate_operations
from ai_fill.pipeline.vision.decoding import decode_image
from ai_fill.pipeline.vision.document import Document, read_document
from ai_fill.pipeline.vision.geometry import TextBox
from ai_fill.pipeline.vision.job_evidence import describes_job, is_photo_subject
from ai_fill.pipeline.vision.labels import is_written_request, read_label
from ai_fill.pipeline.vision.notes import format_note
from ai_fill.pipeline.vision.ocr import TextReader
from ai_fill.pipeline.vision.plates import Plate, find_plate
from ai_fill.pipeline.vision.scanner import PhotoScanner
from ai_fill.pipeline.vision.vocabulary import Vocabulary

# A framed plate number among this many lines of its size may be a field of a form.
MIN_FORM_LINE_COUNT = 2
# A photo with this much text as its subject is a page, so other scales would find no plate.
MIN_PAGE_LENGTH = 60
MAX_PLATE_TRANSCRIPT_BOX_COUNT = 6
MIN_LEGIBLE_CHARACTER_COUNT = 3


def fill_from_image(
    data: bytes, *, reader: TextReader, index: MatchIndex, draft: Draft, line_of_work: LineOfWork
) -> FillResult:
    """Return the operations for the photo in `data`. Raises `CaptureError` for a bad file."""
    scanner = PhotoScanner(decode_image(data), reader)
    return _PhotoFill(scanner, index, Vocabulary(index), draft, line_of_work).fill_draft()


@dataclass(frozen=True)
class _Attempt:
    result: FillResult
    score: float
    # False when another detection scale may give a better result.
    is_final: bool


@dataclass(frozen=True)
class _PhotoFill:
    scanner: PhotoScanner
    index: MatchIndex
    vocabulary: Vocabulary
    draft: Draft
    line_of_work: LineOfWork

    def fill_draft(self) -> FillResult:
        """Try each detection scale until one gives a final answer."""
        attempts = []
        for scale in self.scanner.iterate_scales():
            attempts.append(self._try_scale(scale))
            if attempts[-1].is_final:
                break
        return max(attempts, key=lambda each: (each.score, len(each.result.transcript))).result

    def _try_scale(self, scale: float) -> _Attempt:
        boxes = self.scanner.find_boxes(scale)
        plate = self._find_plate(boxes)
        neighbor_count = plate.count_neighbor_lines(boxes) if plate else 0
        if plate and (plate.has_band or plate.has_frame) and neighbor_count < MIN_FORM_LINE_COUNT:
            return self._fill_from_plate(plate, boxes)

        document = read_document(
            self.scanner, self.scanner.find_document_boxes(scale), self.vocabulary
        )
        is_subject = is_photo_subject(document, self.scanner.image)
        may_show_vehicle = bool(
            plate and (plate.has_band or plate.has_frame or plate.has_separator)
        )
        result = self._fill_from_label(document)
        if is_subject and (result is None or is_written_request(document.text, self.vocabulary)):
            result = self._fill_from_note(document, may_show_vehicle) or result
        if result:
            return _Attempt(result, score=math.inf, is_final=True)

        is_page = is_subject and len(document.text) >= MIN_PAGE_LENGTH
        if plate and (may_show_vehicle or (neighbor_count == 0 and not is_page)):
            return self._fill_from_plate(plate, boxes)
        result = FillResult(outcome="unrecognized_input", transcript=document.text)
        return _Attempt(result, score=0, is_final=is_page)

    def _find_plate(self, boxes: Sequence[TextBox]) -> Plate | None:
        plate = find_plate(self.scanner, boxes, self.index)
        if plate is None or self.line_of_work == "automotive":
            return plate
        # In other lines of work, a bare code is more often a part number than a plate.
        is_known = self.index.find_asset_by_plate(plate.number)
        return plate if plate.has_band or plate.has_separator or is_known else None

    def _fill_from_plate(self, plate: Plate, boxes: Sequence[TextBox]) -> _Attempt:
        other_texts = (
            self.scanner.read_text(box)
            for box in boxes[:MAX_PLATE_TRANSCRIPT_BOX_COUNT]
            if not plate.overlaps_box(box)
            and self.scanner.count_legible_characters(box) >= MIN_LEGIBLE_CHARACTER_COUNT
        )
        result = FillResult(
            outcome="parsed",
            transcript="\n".join([plate.number, *other_texts]),
            operations=build_plate_operations(plate.number, self.index),
        )
        return _Attempt(result, score=plate.score, is_final=plate.is_certain)

    def _fill_from_label(self, document: Document) -> FillResult | None:
        label = read_label(document, self.vocabulary)
        if label is None:
            return None
        operations = build_label_operations(label, self.index)
        return FillResult(outcome="parsed", transcript=document.text, operations=operations)

    @measure_stage("parse")
    def _fill_from_note(self, document: Document, may_show_vehicle: bool) -> FillResult | None:
        text = format_note(document, self.vocabulary)
        result = parse_text(
            text, index=self.index, draft=self.draft, line_of_work=self.line_of_work
        )
        is_job = describes_job(result, self.vocabulary, may_show_vehicle=may_show_vehicle)
        return result if is_job else None
