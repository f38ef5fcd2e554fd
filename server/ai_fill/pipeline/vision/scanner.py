"""Finds and reads the text of one photo, at any scale and in any orientation."""

import math
import statistics
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from ai_fill.pipeline.vision.ctc import Character, Probabilities, decode_greedy
from ai_fill.pipeline.vision.decoding import Pixels
from ai_fill.pipeline.vision.geometry import TextBox, average_angles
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

ORIENTATION_SAMPLE_COUNT = 3
# The angle of a box with a smaller aspect ratio does not show the direction of its text.
MIN_DIRECTED_ASPECT_RATIO = 1.5
UPSIDE_DOWN_WEIGHT = 0.8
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
            boxes = self._orient_boxes(self._reader.detect_boxes(self.image, scale))
            boxes.sort(key=lambda box: box.height, reverse=True)
            self._boxes_by_scale[scale] = boxes[:MAX_BOX_COUNT]
        return self._boxes_by_scale[scale]

    def find_document_boxes(self, scale: float) -> list[TextBox]:
        """Like `find_boxes`, but enlarges the photo when its lines are too small at `scale`."""
        boxes = self.find_boxes(scale)
        line_height = statistics.median_low(box.height for box in boxes) if boxes else math.inf
        if line_height * scale >= MIN_LINE_HEIGHT:
            return boxes
        max_scale = self._get_scale(MAX_DETECTION_SIZE)
        return self.find_boxes(min(TARGET_LINE_HEIGHT / line_height, max_scale))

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

    def _orient_boxes(self, boxes: Sequence[TextBox]) -> list[TextBox]:
        lengthwise = (
            box if box.aspect_ratio >= 1 else box.align(box.angle + math.pi / 2) for box in boxes
        )
        directed = [box for box in lengthwise if box.aspect_ratio >= MIN_DIRECTED_ASPECT_RATIO]
        directed.sort(key=lambda box: box.width, reverse=True)
        samples = map(self._choose_direction, directed[:ORIENTATION_SAMPLE_COUNT])
        # The constant pair keeps a photo upright when none of its samples is legible.
        angle = average_angles(
            [(2, 0), *((self.count_legible_characters(box) ** 2, box.angle) for box in samples)]
        )
        aligned = (box.align(angle) for box in boxes)
        return [
            box if box.aspect_ratio >= MIN_DIRECTED_ASPECT_RATIO else replace(box, angle=angle)
            for box in aligned
        ]

    def _choose_direction(self, box: TextBox) -> TextBox:
        """Return `box` or its half turn, whichever is more legible."""
        legible_count = self.count_legible_characters(box)
        character_count = sum(map(str.isalnum, self.read_text(box)))
        if legible_count >= max(UPSIDE_DOWN_WEIGHT * character_count, box.aspect_ratio):
            return box
        turned_box = box.align(box.angle + math.pi)
        is_turned = UPSIDE_DOWN_WEIGHT * self.count_legible_characters(turned_box) > legible_count
        return turned_box if is_turned else box
