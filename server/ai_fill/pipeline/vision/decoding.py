"""Decodes an uploaded photo to upright RGB pixels of a bounded size."""

from io import BytesIO

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from ai_fill.pipeline.errors import CaptureError
from ai_fill.pipeline.timing import measure_stage

Pixels = NDArray[np.uint8]

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_MEGAPIXELS = 64
# Sensors sold as 64 megapixels write up to 9280 x 6944 pixels, which is 64.4 million.
MAX_PIXEL_COUNT = 64_500_000
# A photo is reduced by the largest integer factor that leaves this many pixels on its long side.
MIN_DECODED_SIDE = 1500
MID_GRAY = 128

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


@measure_stage("decode")
def decode_image(data: bytes) -> Pixels:
    """Return `data` as an array of shape (height, width, 3), or raise `CaptureError`."""
    if not data:
        raise CaptureError("empty_file", "The image file is empty.")
    try:
        with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            return _load_pixels(image)
    except Image.DecompressionBombError as error:
        message = f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels."
        raise CaptureError("image_too_large", message) from error
    except UnidentifiedImageError as error:
        message = "The file is not a JPEG, HEIC, PNG or WebP image."
        raise CaptureError("unsupported_image", message) from error
    except (OSError, EOFError, RuntimeError, SyntaxError, ValueError) as error:
        raise CaptureError("unreadable_image", "The image file is truncated or corrupt.") from error


def _load_pixels(image: Image.Image) -> Pixels:
    factor = _get_reduction_factor(image)
    # The JPEG decoder skips the frequencies that a smaller size does not need.
    image.draft("RGB", (max(1, image.width // factor), max(1, image.height // factor)))
    image = _normalize_mode(image).reduce(_get_reduction_factor(image))
    ImageOps.exif_transpose(image, in_place=True)
    return np.asarray(_remove_transparency(image) if image.mode == "RGBA" else image)


def _get_reduction_factor(image: Image.Image) -> int:
    return max(1, max(image.size) // MIN_DECODED_SIDE)


def _normalize_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit values at 255 instead of scaling them.
        image = image.point(lambda value: value / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def _remove_transparency(image: Image.Image) -> Image.Image:
    """Composite `image` on white, or on black when all of its opaque pixels are light."""
    histogram = image.convert("L").histogram(mask=image.getchannel("A"))
    background = Image.new("RGB", image.size, "white" if any(histogram[:MID_GRAY]) else "black")
    background.paste(image, mask=image)
    return background
