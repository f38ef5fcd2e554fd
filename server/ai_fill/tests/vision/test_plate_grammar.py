import pytest
from hypothesis import given
from hypothesis import strategies as st

from ai_fill.pipeline.vision.plate_grammar import choose_plate, score_brazilian_plates


@pytest.fixture(scope="module")
def choose_number(vocabulary):
    return lambda identifiers, has_band=False: choose_plate(
        score_brazilian_plates(identifiers, has_band=has_band), vocabulary.index
    )[0]


@given(st.from_regex(r"[A-Z]{3}[0-9][A-Z0-9][0-9]{2}", fullmatch=True))
def test_keeps_a_valid_plate(choose_number, plate):
    assert choose_number({plate: 1}) == plate


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0U1I2O4", "OUI1204"),
        ("N2X65B1", "NZX6581"),
        ("BRRTB4F27", "RTB4F27"),
        ("RTBBR4F27", "RTB4F27"),
    ],
)
def test_repairs_characters_by_position(choose_number, text, expected):
    assert choose_number({text: 1}) == expected


def test_the_band_makes_the_fifth_character_a_letter(choose_number):
    assert choose_number({"RTB4127": 1}, has_band=True) == "RTB4I27"


def test_a_known_plate_decides_a_doubtful_character(choose_number):
    assert choose_number({"KLN8452": 0.9, "KLM8452": 0.1}) == "KLM8452"


def test_a_known_plate_does_not_replace_a_clearly_different_one(choose_number):
    assert choose_number({"KLN8452": 0.997, "KLM8452": 0.003}) == "KLN8452"
