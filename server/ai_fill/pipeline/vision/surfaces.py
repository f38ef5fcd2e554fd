"""Examines the surface around text, to tell a plate from a sheet of paper from a distant sign."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import product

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
STRIPE_PERCENTILE = 85
DARK_NOISE_LEVEL = 10

FRAME_LINE_HEIGHT = 32
MIN_EDGE_CONTRAST = 0.2
MIN_EDGE_COVERAGE = 0.9
MIN_EDGE_COUNT = 3

THUMBNAIL_SIDE = 128
INK_FILTER_SIZE = 7
SEED_OFFSETS = (-0.45, 0, 0.45)
MAX_SEED_COLOR_DIFFERENCE = 20
MAX_SURFACE_GRADIENT = (4, 4, 4)


def get_band_box(box: TextBox) -> TextBox:
    """Return the area of the country band of a Mercosul plate whose first line is `box`."""
    return replace(box.translate(0, -BAND_OFFSET * box.height), height=BAND_HEIGHT * box.height)


def has_blue_band(image: Pixels, box: TextBox) -> bool:
    """Tell whether a stripe above `box` is bluer than the plate and than the paint under it."""
    characters = crop_box(image, box, SAMPLE_SIZE)
    brightness = characters.sum(axis=2)
    background = np.median(_measure_blueness(characters)[brightness >= np.median(brightness)])

    def measure_stripe(offset: float) -> float:
        strip = crop_box(image, box.translate(0, offset * box.height), SAMPLE_SIZE)
        return float(np.percentile(np.median(_measure_blueness(strip), axis=1), STRIPE_PERCENTILE))

    reference = max(float(background), measure_stripe(1), MIN_BACKGROUND_BLUENESS)
    return measure_stripe(-BAND_OFFSET) - reference >= MIN_BAND_BLUENESS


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
    surfaces = np.asarray(cv2.medianBlur(thumbnail, INK_FILTER_SIZE), np.uint8)
    mask = np.zeros((THUMBNAIL_SIDE + 2, THUMBNAIL_SIDE + 2), np.uint8)
    for seed in (seed for box in boxes for seed in _iterate_seeds(image, box, surfaces)):
        cv2.floodFill(
            surfaces,
            mask,
            seedPoint=seed,
            newVal=(0, 0, 0),
            loDiff=MAX_SURFACE_GRADIENT,
            upDiff=MAX_SURFACE_GRADIENT,
            flags=cv2.FLOODFILL_MASK_ONLY,
        )
    return float(mask[1:-1, 1:-1].mean())


def _iterate_seeds(image: Pixels, box: TextBox, surfaces: Pixels) -> Iterator[tuple[int, int]]:
    """Yield points of the thumbnail `surfaces` that lie in `box` and have its background color."""
    background = np.median(crop_box(image, box, SAMPLE_SIZE)[[0, -1]], axis=(0, 1))
    for along, below in product(SEED_OFFSETS, repeat=2):
        point = box.translate(along * box.width, below * box.height)
        position = np.array([point.x / image.shape[1], point.y / image.shape[0]]) * THUMBNAIL_SIDE
        x, y = position.clip(0, THUMBNAIL_SIDE - 1).astype(int).tolist()
        if np.abs(surfaces[y, x] - background).max() <= MAX_SEED_COLOR_DIFFERENCE:
            yield x, y


def _measure_blueness(image: Pixels) -> NDArray[np.float64]:
    red, blue = image[..., 0].astype(np.float64), image[..., 2].astype(np.float64)
    return (blue - red) / (blue + red + DARK_NOISE_LEVEL)
