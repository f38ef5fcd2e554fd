"""Rotated text boxes and the crops that they define."""

import cmath
import math
from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Self

import cv2
import numpy as np

from ai_fill.pipeline.vision.decoding import Pixels


@dataclass(frozen=True, slots=True)
class TextBox:
    """A rectangle centered on (`x`, `y`) whose text runs at `angle` radians, clockwise."""

    x: float
    y: float
    width: float
    height: float
    angle: float = 0.0

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    def get_offset(self, other: "TextBox") -> tuple[float, float]:
        """Return the distance to the center of `other`, along this box's text and below it."""
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        delta_x, delta_y = other.x - self.x, other.y - self.y
        return delta_x * cosine + delta_y * sine, delta_y * cosine - delta_x * sine

    def get_gap(self, other: "TextBox") -> float:
        """Return the space between the boxes along this box's text, negative for an overlap."""
        return abs(self.get_offset(other)[0]) - (self.width + other.width) / 2

    def translate(self, along: float, below: float) -> Self:
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        return replace(
            self, x=self.x + along * cosine - below * sine, y=self.y + along * sine + below * cosine
        )

    def pad(self, horizontal: float, vertical: float) -> Self:
        """Add margins to each side, as fractions of `height`."""
        return replace(
            self,
            width=self.width + 2 * horizontal * self.height,
            height=self.height * (1 + 2 * vertical),
        )

    def extend(self, other: "TextBox") -> Self:
        """Lengthen this box along its text to cover `other`."""
        along, _ = self.get_offset(other)
        start = min(-self.width / 2, along - other.width / 2)
        end = max(self.width / 2, along + other.width / 2)
        return replace(self.translate((start + end) / 2, 0), width=end - start)

    def align(self, angle: float) -> Self:
        """Return the same rectangle with the one of its four directions nearest to `angle`."""
        quarter_turn_count = round((angle - self.angle) / (math.pi / 2))
        box = replace(self, angle=self.angle + quarter_turn_count * math.pi / 2)
        return replace(box, width=box.height, height=box.width) if quarter_turn_count % 2 else box


def average_angles(weighted_angles: Iterable[tuple[float, float]]) -> float:
    """Return the circular mean of (weight, angle) pairs, or 0 when there are none."""
    return cmath.phase(sum(cmath.rect(weight, angle) for weight, angle in weighted_angles))


def crop_box(image: Pixels, box: TextBox, size: tuple[int, int]) -> Pixels:
    """Return the content of `box`, upright and resized to `size` (width, height)."""
    width, height = max(1, round(box.width)), max(1, round(box.height))
    origin = box.translate(-(width - 1) / 2, -(height - 1) / 2)
    cosine, sine = math.cos(box.angle), math.sin(box.angle)
    crop = cv2.warpAffine(
        image,
        np.array([[cosine, -sine, origin.x], [sine, cosine, origin.y]]),
        (width, height),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return resize_image(np.asarray(crop, np.uint8), size)


def resize_image(image: Pixels, size: tuple[int, int]) -> Pixels:
    interpolation = cv2.INTER_AREA if size[1] < image.shape[0] else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, size, interpolation=interpolation), np.uint8)
