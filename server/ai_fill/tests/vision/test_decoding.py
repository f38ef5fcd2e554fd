import struct
import zlib

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from ai_fill.pipeline.errors import CaptureError
from ai_fill.pipeline.vision.decoding import ACCEPTED_FORMATS, decode_image
from benchmarks.fill.image_effects import encode_image

STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def draw_corner_mark(mode="RGB", background="white", mark="black"):
    image = Image.new(mode, (128, 64), background)
    image.paste(mark, (0, 0, 32, 32))
    return image


def assert_decodes_to(data, expected):
    np.testing.assert_allclose(decode_image(data).astype(int), np.asarray(expected), atol=24)


def get_error_code(data):
    with pytest.raises(CaptureError) as error:
        decode_image(data)
    return error.value.code


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_applies_the_exif_orientation_once(image_format, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored = draw_corner_mark().transpose(STORED_TRANSPOSITIONS[orientation])
    assert_decodes_to(encode_image(stored, image_format, exif=exif.tobytes()), draw_corner_mark())


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("L", "JPEG"), ("CMYK", "JPEG"), ("P", "PNG"), ("1", "PNG"), ("LA", "PNG")],
)
def test_converts_other_modes_to_rgb(mode, image_format):
    data = encode_image(draw_corner_mark().convert(mode), image_format)
    assert_decodes_to(data, draw_corner_mark())


def test_reads_the_first_picture_of_a_multi_picture_jpeg():
    gain_map = Image.new("RGB", (32, 16))
    data = encode_image(draw_corner_mark(), "MPO", save_all=True, append_images=[gain_map])
    assert_decodes_to(data, draw_corner_mark())


def test_scales_16_bit_gray():
    data = encode_image(Image.new("I;16", (8, 8), 0x4000), "PNG")
    assert_decodes_to(data, Image.new("RGB", (8, 8), "#404040"))


@pytest.mark.parametrize(("ink", "background"), [("black", "white"), ("white", "black")])
def test_gives_transparent_images_a_contrasting_background(ink, background):
    data = encode_image(draw_corner_mark("RGBA", (0, 0, 0, 0), ink), "PNG")
    assert_decodes_to(data, draw_corner_mark("RGB", background, ink))


def test_reduces_a_12_megapixel_photo():
    assert decode_image(encode_image(Image.new("RGB", (4032, 3024)))).shape == (1512, 2016, 3)


def test_refuses_an_empty_file():
    assert get_error_code(b"") == "empty_file"


@pytest.mark.parametrize(
    "data", [b"%PDF-1.7 text", encode_image(draw_corner_mark(), "TIFF")], ids=["pdf", "tiff"]
)
def test_refuses_other_file_types(data):
    assert get_error_code(data) == "unsupported_image"


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_refuses_a_truncated_file(image_format):
    data = encode_image(Image.effect_noise((256, 256), 60).convert("RGB"), image_format)
    assert get_error_code(data[: len(data) // 2]) == "unreadable_image"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side", [8100, 10_000, 60_000])
def test_refuses_too_many_pixels_from_the_header_alone(side):
    data = bytearray(encode_image(draw_corner_mark(), "PNG"))
    data[16:24] = struct.pack(">II", side, side)
    data[29:33] = struct.pack(">I", zlib.crc32(data[12:29]))
    assert get_error_code(bytes(data)) == "image_too_large"


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
@given(changes=st.dictionaries(st.integers(0, 999), st.integers(0, 255), min_size=1, max_size=6))
def test_a_corrupt_file_decodes_or_raises_capture_error(image_format, changes):
    data = bytearray(encode_image(draw_corner_mark(), image_format))
    for offset, value in changes.items():
        data[offset % len(data)] = value
    try:
        pixels = decode_image(bytes(data))
    except CaptureError:
        return
    assert pixels.shape[2] == 3
