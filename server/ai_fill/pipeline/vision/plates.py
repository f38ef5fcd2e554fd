"""Finds the largest licence plate among the text boxes of a photo."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

import numpy as np
from rapidfuzz import fuzz

from ai_fill.pipeline.text.index import MatchIndex, normalize_identifier
from ai_fill.pipeline.vision.geometry import TextBox
from ai_fill.pipeline.vision.plate_grammar import (
    SIGN_WORD,
    decode_identifiers,
    is_foreign_plate,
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
PLATE_CROP_VARIANTS = (CROP_VARIANTS[0], CropVariant(0, -0.08, 1.1), CropVariant(0.45, 0, 1.0))
SINGLE_BOX_LENGTHS = range(5, 11)
LETTER_GROUP_LENGTHS = range(2, 5)
DIGIT_GROUP_LENGTHS = range(3, 7)

MIN_SCORE = 0.06
CERTAIN_SCORE = 0.3
MIN_FOREIGN_PROBABILITY = 0.5
# How much more probable a plate of the workspace is than an unknown plate that looks the same.
KNOWN_PLATE_WEIGHT = 100
MIN_BAND_SIMILARITY = 70
OLD_PLATE_SEPARATOR = re.compile(r"\w{2} ?[-:.] ?\w{4}\W*$")

# Limits for two boxes of one plate or one paragraph. Distances are in line heights.
MIN_HEIGHT_RATIO = 0.6
MAX_GROUP_DISTANCE = 1.5
MAX_GROUP_GAP = 1.0
MAX_GROUP_MISALIGNMENT = 0.7
MAX_NEIGHBOR_DISTANCE = 4


@dataclass(frozen=True, slots=True)
class Plate:
    number: str
    boxes: tuple[TextBox, ...]
    # False when another detection scale may give a better reading.
    is_certain: bool
    score: float
    has_band: bool
    has_frame: bool

    def overlaps_box(self, box: TextBox) -> bool:
        return any(
            own.get_gap(box) < 0 and abs(own.get_offset(box)[1]) < own.height / 2
            for own in self.boxes
        )


def find_plate(scanner: PhotoScanner, boxes: Sequence[TextBox], index: MatchIndex) -> Plate | None:
    """Return the first plate in `boxes`, which are sorted by descending height."""
    candidates = _select_candidates(boxes)
    refinement_count = 0
    for box in candidates:
        groups = _list_groups(scanner, box, candidates)
        # A square box may hold both lines of a motorcycle's plate.
        is_fragment = box.aspect_ratio < MAX_SQUARE_ASPECT_RATIO or PLATE_FRAGMENT.fullmatch(
            scanner.read_text(box)
        )
        is_refinable = groups == [(box,)] or (is_fragment and not groups)
        if is_refinable and refinement_count < MAX_REFINEMENT_COUNT:
            refinement_count += 1
            parts = _select_candidates(scanner.refine_box(box))
            groups[:0] = [
                group for part in parts[:2] for group in _list_groups(scanner, part, parts)
            ]
        plates = []
        for plate in filter(None, (_read_plate(scanner, group, index) for group in groups)):
            if plate.is_certain:
                return plate
            plates.append(plate)
        if plates:
            return max(plates, key=lambda plate: plate.score)
    return None


def count_neighbor_lines(plate: Plate, boxes: Sequence[TextBox]) -> int:
    """Count the lines near `plate` with text of its size, as a form or a label has."""
    first = plate.boxes[0]
    return sum(
        max(abs(first.get_offset(box)[1]), first.get_gap(box))
        <= MAX_NEIGHBOR_DISTANCE * first.height
        for box in boxes
        if not plate.overlaps_box(box)
        and box.aspect_ratio >= 2
        and _have_similar_height(first, box)
    )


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
    has_separator = OLD_PLATE_SEPARATOR.search(text) is not None
    has_band = not has_separator and _has_mercosul_band(scanner, boxes[0])
    if SIGN_WORD.match(text) and not text.startswith("BR") and not has_band:
        return None
    identifiers = decode_identifiers(
        np.concatenate([scanner.recognize_box(box, variant) for box in boxes])
        for variant in PLATE_CROP_VARIANTS
    )
    is_framed = any(has_frame(scanner.image, box) for box in boxes)
    number, score = _choose_number(score_brazilian_plates(identifiers, has_band=has_band), index)
    expects_brazilian = index.locale == "pt-BR" or has_band or has_separator
    if score < MIN_SCORE or not expects_brazilian:
        literal_number, probability = _choose_number(identifiers, index)
        is_plate = is_framed or index.find_asset_by_plate(literal_number)
        if is_plate and is_foreign_plate(text) and probability >= MIN_FOREIGN_PROBABILITY:
            return Plate(literal_number, boxes, not expects_brazilian, 0, has_band, is_framed)
    if score < MIN_SCORE:
        return None
    return Plate(number, boxes, score >= CERTAIN_SCORE, score, has_band, is_framed)


def _choose_number(scores: dict[str, float], index: MatchIndex) -> tuple[str, float]:
    weighted_scores = (
        (number, score * KNOWN_PLATE_WEIGHT if index.find_asset_by_plate(number) else score)
        for number, score in scores.items()
    )
    return max(weighted_scores, key=lambda entry: entry[1], default=("", 0))


def _has_mercosul_band(scanner: PhotoScanner, box: TextBox) -> bool:
    if has_blue_band(scanner.image, box):
        return True
    band_box = get_band_box(box)
    text = scanner.read_text(replace(band_box, width=min(box.width, 2 * box.height)))
    return fuzz.ratio(normalize_identifier(text), "BRASIL") >= MIN_BAND_SIMILARITY
