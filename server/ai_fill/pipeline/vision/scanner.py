"""Finds and reads the text of one photo, at any scale and in any orientation."""

import heapq
import math
import statistics
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace

from ai_fill.pipeline.vision.ctc import Character, Probabilities, decode_greedy
from ai_fill.pipeline.vision.decoding import Pixels
from ai_fill.pipeline.vision.geometry import TextBox, average_angles, crop_box
from ai_fill.pipeline.vision.ocr import TextReader

# A detection size is the square root of the pixel count that the detector receives. The detector
# misses characters that are very large or very small at that size.
DEFAULT_DETECTION_SIZE = 416
MIN_DETECTION_SIZE = 176
MAX_DETECTION_SIZE = 960
DETECTION_SIZES = (DEFAULT_DETECTION_SIZE, MIN_DETECTION_SIZE, MAX_DETECTION_SIZE)
MAX_DETECTION_SIDE = 2048
MAX_DETECTION_SCALE = 2.0
# Line heights in the detector's pixels.
MIN_LINE_HEIGHT = 17
TARGET_LINE_HEIGHT = 26
MAX_BOX_COUNT = 200
REFINEMENT_SIZE = 208
REFINEMENT_MARGINS = (0.8, 0.45)

ORIENTATION_SAMPLE_COUNT = 3
# The angle of a box with a smaller aspect ratio does not show the direction of its text.
MIN_DIRECTED_ASPECT_RATIO = 1.5
# Legible characters for each line height of width, above which no other direction is tried.
MIN_LEGIBLE_DENSITY = 1.3
TURNED_TEXT_WEIGHT = 0.8
LEGIBLE_CONFIDENCE = 0.9


@dataclass(frozen=True, slots=True)
class CropVariant:
    """Margins, as fractions of the box height, and the horizontal stretch of a crop."""

    horizontal_margin: float
    vertical_margin: float
    stretch: float


# The recognizer makes different errors on each variant, so combining them removes some errors.
CROP_VARIANTS = (
    CropVariant(0.1, 0.08, 1.33),
    CropVariant(0.1, -0.1, 1.16),
    CropVariant(0.1, -0.15, 0.8),
)


class PhotoScanner:
    """Caches the models' results for one photo. Each request has its own instance."""

    def __init__(self, image: Pixels, reader: TextReader) -> None:
        self.image = image
        self._reader = reader
        self._boxes_by_scale: dict[float, list[TextBox]] = {}
        self._probabilities_by_crop: dict[tuple[TextBox, CropVariant], Probabilities] = {}

    def iterate_scales(self) -> Iterator[float]:
        """Yield the distinct detection scales, the one that suits most photos first."""
        return iter(dict.fromkeys(map(self._get_scale, DETECTION_SIZES)))

    def find_boxes(self, scale: float) -> list[TextBox]:
        """Return the text boxes at `scale`, turned to the direction of the text, tallest first."""
        if scale not in self._boxes_by_scale:
            boxes = self._reader.detect_boxes(self.image, scale)
            self._boxes_by_scale[scale] = _orient_boxes(boxes, self._find_text_angle(boxes))
        return self._boxes_by_scale[scale]

    def find_document_boxes(self, scale: float) -> list[TextBox]:
        """Like `find_boxes`, but enlarges the photo when its lines are too small at `scale`."""
        boxes = self.find_boxes(scale)
        line_height = statistics.median_low(box.height for box in boxes) if boxes else math.inf
        if line_height * scale >= MIN_LINE_HEIGHT:
            return boxes
        max_scale = self._get_scale(MAX_DETECTION_SIZE)
        return self.find_boxes(min(TARGET_LINE_HEIGHT / line_height, max_scale))

    def refine_box(self, box: TextBox) -> list[TextBox]:
        """Detect again in an enlarged crop around `box`, which tightens it and splits its lines."""
        region = box.pad(*REFINEMENT_MARGINS)
        scale = REFINEMENT_SIZE / math.sqrt(region.width * region.height)
        crop = crop_box(
            self.image, region, (round(region.width * scale), round(region.height * scale))
        )
        corner = region.translate(-region.width / 2, -region.height / 2)
        boxes = [
            replace(
                corner.translate(found.x / scale, found.y / scale),
                width=found.width / scale,
                height=found.height / scale,
                angle=region.angle + found.angle,
            )
            for found in self._reader.detect_boxes(crop, 1)
        ]
        is_directed = box.aspect_ratio >= MIN_DIRECTED_ASPECT_RATIO
        return _orient_boxes(boxes, box.angle if is_directed else self._find_text_angle(boxes))

    def recognize_box(self, box: TextBox, variant: CropVariant = CROP_VARIANTS[0]) -> Probabilities:
        if (box, variant) not in self._probabilities_by_crop:
            padded_box = box.pad(variant.horizontal_margin, variant.vertical_margin)
            self._probabilities_by_crop[box, variant] = self._reader.recognize_box(
                self.image, padded_box, variant.stretch
            )
        return self._probabilities_by_crop[box, variant]

    def read_characters(self, box: TextBox) -> list[Character]:
        return decode_greedy(self.recognize_box(box))

    def read_text(self, box: TextBox) -> str:
        return "".join(character.text for character in self.read_characters(box)).strip()

    def count_legible_characters(self, box: TextBox) -> int:
        return sum(
            character.text.isalnum() and character.confidence >= LEGIBLE_CONFIDENCE
            for character in self.read_characters(box)
        )

    def _get_scale(self, detection_size: int) -> float:
        height: int = self.image.shape[0]
        width: int = self.image.shape[1]
        scale = detection_size / math.sqrt(height * width)
        return min(scale, MAX_DETECTION_SIDE / max(height, width), MAX_DETECTION_SCALE)

    def _find_text_angle(self, boxes: Sequence[TextBox]) -> float:
        """Return the direction in which the longest of `boxes` are most legible."""
        lengthwise = (
            box if box.aspect_ratio >= 1 else box.align(box.angle + math.pi / 2) for box in boxes
        )
        directed = (box for box in lengthwise if box.aspect_ratio >= MIN_DIRECTED_ASPECT_RATIO)
        samples = heapq.nlargest(ORIENTATION_SAMPLE_COUNT, directed, key=lambda box: box.width)

        def count_legible(angle: float) -> int:
            aligned = (box.align(angle) for box in samples)
            return sum(
                self.count_legible_characters(box) for box in aligned if box.aspect_ratio > 1
            )

        upright_count = count_legible(0)
        if upright_count >= MIN_LEGIBLE_DENSITY * sum(box.aspect_ratio for box in samples):
            return 0
        angle = max(
            (box.angle + turn for box in samples for turn in (0, math.pi)), key=count_legible
        )
        return angle if TURNED_TEXT_WEIGHT * count_legible(angle) > upright_count + 1 else 0


def _orient_boxes(boxes: Iterable[TextBox], angle: float) -> list[TextBox]:
    """Turn `boxes` to about `angle`, and sort them by descending height."""
    aligned = [box.align(angle) for box in boxes]
    directed = [box for box in aligned if box.aspect_ratio >= MIN_DIRECTED_ASPECT_RATIO]
    skew = average_angles([(1, angle), *((box.width**2, box.angle) for box in directed)])
    oriented = (
        box if box.aspect_ratio >= MIN_DIRECTED_ASPECT_RATIO else replace(box, angle=skew)
        for box in aligned
    )
    return heapq.nlargest(MAX_BOX_COUNT, oriented, key=lambda box: box.height)
