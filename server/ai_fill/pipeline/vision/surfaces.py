"""Examines the surface around text, to tell a plate from a sheet of paper from a distant sign."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np
from numpy.typing import NDArray

from ai_fill.pipeline.vision.decoding import Pixels
from ai_fill.pipeline.vision.geometry import TextBox, crop_box, resize_image

SAMPLE_SIZE = (64, 16)

# Distances in line heights.
BAND_OFFSET = 0.6
BAND_HEIGHT = 0.5
FRAME_MARGIN = 0.9
# The detector's box includes a margin, in which the frame may already lie.
FRAME_INSET = 0.1

# Blueness is (blue - red) / (blue + red), which does not depend on exposure.
MIN_BAND_BLUENESS = 0.14
# Keeps a gray strip from counting as blue beside a yellowed plate.
MIN_BACKGROUND_BLUENESS = -0.03
MIN_BAND_COVERAGE = 0.5
MIN_BAND_ROW_COUNT = 6
DARK_NOISE_LEVEL = 10

FRAME_LINE_HEIGHT = 32
MIN_EDGE_CONTRAST = 0.3
MIN_EDGE_COVERAGE = 0.9
MIN_EDGE_COUNT = 3

THUMBNAIL_SIDE = 128
INK_FILTER_SIZE = 7
MAX_SURFACE_GRADIENT = (4, 4, 4)


def get_band_box(box: TextBox) -> TextBox:
    """Return the area of the country band of a Mercosul plate whose first line is `box`."""
    return replace(box.translate(0, -BAND_OFFSET * box.height), height=BAND_HEIGHT * box.height)


def has_blue_band(image: Pixels, box: TextBox) -> bool:
    """Tell whether the strip above `box` is bluer than the background of its characters."""
    characters = crop_box(image, box, SAMPLE_SIZE)
    brightness = characters.sum(axis=2)
    background = float(
        np.median(_measure_blueness(characters)[brightness >= np.median(brightness)])
    )
    threshold = max(background, MIN_BACKGROUND_BLUENESS) + MIN_BAND_BLUENESS

    def has_blue_stripe(strip: TextBox) -> bool:
        is_blue = _measure_blueness(crop_box(image, strip, SAMPLE_SIZE)) >= threshold
        return bool((is_blue.mean(axis=1) >= MIN_BAND_COVERAGE).sum() >= MIN_BAND_ROW_COUNT)

    band_box = get_band_box(box)
    if has_blue_stripe(band_box):
        return True
    # Further up, blue is the vehicle's paint when the area under the plate is blue too.
    return has_blue_stripe(band_box.translate(0, -band_box.height / 2)) and not has_blue_stripe(
        replace(box.translate(0, box.height), height=band_box.height)
    )


def has_frame(image: Pixels, box: TextBox) -> bool:
    """Tell whether the background of `box` ends close to it, as that of a plate does."""
    outer_box = box.pad(FRAME_MARGIN, FRAME_MARGIN)
    scale = FRAME_LINE_HEIGHT / box.height
    size = round(outer_box.width * scale), round(outer_box.height * scale)
    gray = crop_box(image, outer_box, size).mean(axis=2)
    margin = round((FRAME_MARGIN + FRAME_INSET) * FRAME_LINE_HEIGHT)
    inner = slice(margin, -margin)
    darkest, background, lightest = np.percentile(gray[inner, inner], [5, 60, 95])
    is_edge = np.abs(gray - background) > MIN_EDGE_CONTRAST * (lightest - darkest)
    sides = (
        is_edge[:margin, inner],
        is_edge[-margin:, inner],
        is_edge[inner, :margin].T,
        is_edge[inner, -margin:].T,
    )
    edge_count = sum(bool(side.any(axis=0).mean() >= MIN_EDGE_COVERAGE) for side in sides)
    return edge_count >= MIN_EDGE_COUNT


def measure_surface_fraction(image: Pixels, boxes: Sequence[TextBox]) -> float:
    """Return the fraction of `image` that the smooth surfaces under `boxes` cover."""
    thumbnail = resize_image(image, (THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    surfaces = cv2.medianBlur(thumbnail, INK_FILTER_SIZE)
    mask = np.zeros((THUMBNAIL_SIDE + 2, THUMBNAIL_SIDE + 2), np.uint8)
    for box in boxes:
        center = np.array([box.x / image.shape[1], box.y / image.shape[0]]) * THUMBNAIL_SIDE
        cv2.floodFill(
            surfaces,
            mask,
            seedPoint=center.clip(0, THUMBNAIL_SIDE - 1).astype(int).tolist(),
            newVal=(0, 0, 0),
            loDiff=MAX_SURFACE_GRADIENT,
            upDiff=MAX_SURFACE_GRADIENT,
            flags=cv2.FLOODFILL_MASK_ONLY,
        )
    return float(mask[1:-1, 1:-1].mean())


def _measure_blueness(image: Pixels) -> NDArray[np.float64]:
    red, blue = image[..., 0].astype(np.float64), image[..., 2].astype(np.float64)
    return (blue - red) / (blue + red + DARK_NOISE_LEVEL)
