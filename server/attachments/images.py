"""Decodes uploaded images and encodes them again, upright and with no metadata."""

from io import BytesIO
from math import ceil

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from core.errors import ApplicationError

register_heif_opener()

INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF")
MAX_MEGAPIXELS = 64
JPEG_QUALITY = 85
JPEG_MIME = "image/jpeg"
PNG_MIME = "image/png"


def decode_image(content: bytes, max_side: int) -> Image.Image | None:
    """Returns upright RGB or RGBA pixels within `max_side`, or None when `content` is no image."""
    try:
        with Image.open(BytesIO(content), formats=INPUT_FORMATS) as image:
            # Rounded down, as camera makers count: a "64 MP" sensor has 9248 x 6944 pixels.
            if image.width * image.height // 1_000_000 > MAX_MEGAPIXELS:
                raise Image.DecompressionBombError
            return _normalize_image(image, max_side)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        message = f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels."
        raise ApplicationError("image_too_large", message, status_code=413) from error
    except (EOFError, OSError, RuntimeError, SyntaxError, ValueError) as error:
        raise ApplicationError("unreadable_image", "The image is truncated or corrupt.") from error


def _normalize_image(source: Image.Image, max_side: int) -> Image.Image:
    # A JPEG decodes faster straight to a reduced size.
    scale = min(1, max_side / max(source.size))
    source.draft(None, (ceil(source.width * scale), ceil(source.height * scale)))
    image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    image.thumbnail((max_side, max_side))
    ImageOps.exif_transpose(image, in_place=True)
    color_profile = image.info.get("icc_profile") if source.mode == image.mode else None
    image.info = {"icc_profile": color_profile}
    return image


def create_thumbnail(image: Image.Image, max_side: int) -> Image.Image:
    thumbnail = image.copy()
    thumbnail.thumbnail((max_side, max_side))
    return thumbnail


def choose_mime(image: Image.Image) -> str:
    return PNG_MIME if image.mode == "RGBA" else JPEG_MIME


def encode_image(image: Image.Image, mime: str) -> bytes:
    output = BytesIO()
    image_format = "PNG" if mime == PNG_MIME else "JPEG"
    image.save(output, image_format, quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return output.getvalue()
