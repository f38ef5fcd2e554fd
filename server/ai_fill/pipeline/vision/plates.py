"""Finds the largest licence plate among the text boxes of a photo."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

import numpy as np
from rapidfuzz import fuzz

from ai_fill.pipeline.text.index import MatchIndex, normalize_identifier
from ai_fill.pipeline.vision.geometry import TextBox
from ai_fill.pipeline.vision.plate_grammar import (
    MIN_PLATE_SCORE,
    add_foreign_plates,
    choose_plate,
    decode_identifiers,
    is_foreign_plate,
    is_sign_text,
    score_brazilian_plates,
)
from ai_fill.pipeline.vision.scanner import CROP_VARIANTS, CropVariant, PhotoScanner
from ai_fill.pipeline.vision.surfaces import get_band_box, has_blue_band, has_frame

MAX_CANDIDATE_COUNT = 12
MAX_REFINEMENT_COUNT = 3
MIN_ASPECT_RATIO = 0.7
MAX_SQUARE_ASPECT_RATIO = 1.6
MAX_ASPECT_RATIO = 8
PLATE_FRAGMENT = re.compile(r"(?=.*\d)[A-Z\d -]{3,6}")
# The wide margin recovers a first or last character that the detector left out.
PLATE_CROP_VARIANTS = (CropVariant(0.45, 0, 1.0), CROP_VARIANTS[0], CropVariant(0, -0.08, 1.1))
SINGLE_BOX_LENGTHS = range(5, 11)
LETTER_GROUP_LENGTHS = range(2, 5)
DIGIT_GROUP_LENGTHS = range(3, 7)

CERTAIN_SCORE = 0.3
MIN_BAND_SIMILARITY = 70
OLD_PLATE_SEPARATOR = re.compile(r"\w{2} ?[-:.] ?\w{4}\W*$")

# Limits for two boxes of one plate or one paragraph. Distances are in line heights.
MIN_HEIGHT_RATIO = 0.6
MAX_GROUP_DISTANCE = 1.5
MAX_GROUP_GAP = 1.0
MAX_GROUP_MISALIGNMENT = 0.7
MAX_NEIGHBOR_DISTANCE = 4


@dataclass(frozen=True, slots=True, kw_only=True)
class Plate:
    number: str
    score: float
    boxes: tuple[TextBox, ...]
    has_band: bool
    has_frame: bool
    # True when the text has the hyphen of an old Brazilian plate.
    has_separator: bool

    @property
    def is_certain(self) -> bool:
        return self.score >= CERTAIN_SCORE

    def overlaps_box(self, box: TextBox) -> bool:
        return any(
            own.get_gap(box) < 0 and abs(own.get_offset(box)[1]) < max(own.height, box.height) / 2
            for own in self.boxes
        )

    def count_neighbor_lines(self, boxes: Sequence[TextBox]) -> int:
        """Count the lines near the plate with text of its size, as a form or a label has."""
        first = self.boxes[0]
        lines = (box for box in boxes if box.aspect_ratio > MAX_SQUARE_ASPECT_RATIO)
        distances = (
            max(abs(first.get_offset(box)[1]), first.get_gap(box))
            for box in lines
            if _have_similar_height(first, box) and not self.overlaps_box(box)
        )
        return sum(distance <= MAX_NEIGHBOR_DISTANCE * first.height for distance in distances)


def find_plate(scanner: PhotoScanner, boxes: Sequence[TextBox], index: MatchIndex) -> Plate | None:
    """Return the first plate in `boxes`, which are sorted by descending height."""
    for groups in _iterate_candidate_groups(scanner, _select_candidates(boxes), index):
        plates = []
        for plate in filter(None, (_read_plate(scanner, group, index) for group in groups)):
            if plate.is_certain:
                return plate
            plates.append(plate)
        if plates:
            return max(plates, key=lambda plate: plate.score)
    return None


def _iterate_candidate_groups(
    scanner: PhotoScanner, candidates: Sequence[TextBox], index: MatchIndex
) -> Iterator[list[tuple[TextBox, ...]]]:
    """Yield, for each of `candidates`, the groups of boxes to read it from, best first."""
    refinement_count = 0
    for box in candidates:
        if _is_sign(scanner.read_text(box), index):
            continue
        groups = _list_groups(scanner, box, candidates)
        needs_refinement = groups == [(box,)] if groups else _may_be_fragment(scanner, box)
        if needs_refinement and refinement_count < MAX_REFINEMENT_COUNT:
            refinement_count += 1
            parts = _select_candidates(scanner.refine_box(box))
            lines = [part for part in parts if _have_similar_height(part, parts[0])]
            groups[:0] = [group for line in lines for group in _list_groups(scanner, line, lines)]
        yield groups


def _may_be_fragment(scanner: PhotoScanner, box: TextBox) -> bool:
    """Tell whether `box` may hold part of a plate, or both lines of a motorcycle's."""
    is_square = box.aspect_ratio <= MAX_SQUARE_ASPECT_RATIO
    return is_square or PLATE_FRAGMENT.fullmatch(scanner.read_text(box)) is not None


def _select_candidates(boxes: Sequence[TextBox]) -> list[TextBox]:
    candidates = [box for box in boxes if MIN_ASPECT_RATIO <= box.aspect_ratio <= MAX_ASPECT_RATIO]
    return candidates[:MAX_CANDIDATE_COUNT]


def _list_groups(
    scanner: PhotoScanner, first: TextBox, boxes: Sequence[TextBox]
) -> list[tuple[TextBox, ...]]:
    """Return `first`, alone or with its next box, when the text is about as long as a plate."""

    def count_characters(box: TextBox) -> int:
        return len(normalize_identifier(scanner.read_text(box)))

    if count_characters(first) in SINGLE_BOX_LENGTHS:
        return [(first,)] if re.search(r"\d", scanner.read_text(first)) else []
    if count_characters(first) not in LETTER_GROUP_LENGTHS:
        return []
    return [
        (first, box)
        for box in boxes
        if _is_next_group(first, box) and count_characters(box) in DIGIT_GROUP_LENGTHS
    ]


def _have_similar_height(first: TextBox, second: TextBox) -> bool:
    return MIN_HEIGHT_RATIO <= first.height / second.height <= 1 / MIN_HEIGHT_RATIO


def _is_next_group(first: TextBox, second: TextBox) -> bool:
    along, below = (distance / first.height for distance in first.get_offset(second))
    gap = first.get_gap(second) / first.height
    is_below = abs(along) <= MAX_GROUP_MISALIGNMENT and 0 < below <= MAX_GROUP_DISTANCE
    is_beside = abs(below) <= MAX_GROUP_MISALIGNMENT and along > 0 and abs(gap) <= MAX_GROUP_GAP
    return _have_similar_height(first, second) and (is_below or is_beside)


def _read_plate(
    scanner: PhotoScanner, boxes: tuple[TextBox, ...], index: MatchIndex
) -> Plate | None:
    text = " ".join(map(scanner.read_text, boxes))
    if _is_sign(text, index):
        return None
    has_separator = OLD_PLATE_SEPARATOR.search(text) is not None
    has_band = not has_separator and _has_mercosul_band(scanner, boxes[0])
    is_framed = any(has_frame(scanner.image, box) for box in boxes)
    identifiers = decode_identifiers(
        np.concatenate([scanner.recognize_box(box, variant) for box in boxes])
        for variant in PLATE_CROP_VARIANTS
    )
    scores = score_brazilian_plates(identifiers, has_band=has_band)
    if is_foreign_plate(text) and (is_framed or index.find_asset_by_plate(text)):
        expects_brazilian = index.locale == "pt-BR" or has_band or has_separator
        scores = add_foreign_plates(scores, identifiers, expects_brazilian=expects_brazilian)
    number, score = choose_plate(scores, index)
    if score < MIN_PLATE_SCORE:
        return None
    return Plate(
        number=number,
        score=score,
        boxes=boxes,
        has_band=has_band,
        has_frame=is_framed,
        has_separator=has_separator,
    )


def _is_sign(text: str, index: MatchIndex) -> bool:
    return is_sign_text(text) and not index.find_asset_by_plate(text)


def _has_mercosul_band(scanner: PhotoScanner, box: TextBox) -> bool:
    if has_blue_band(scanner.image, box):
        return True
    band_box = get_band_box(box)
    text = scanner.read_text(replace(band_box, width=min(box.width, 2 * box.height)))
    return fuzz.ratio(normalize_identifier(text), "BRASIL") >= MIN_BAND_SIMILARITY
