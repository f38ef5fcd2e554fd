from concurrent.futures import ThreadPoolExecutor
from random import Random

import pytest

from benchmarks.fill.image_drawing import draw_page, draw_plate, draw_vehicle
from benchmarks.fill.image_effects import EFFECTS


def get_plate(result):
    (set_asset,) = result.operations
    return set_asset.plate


@pytest.mark.parametrize(
    ("lines", "band_text"),
    [
        (["PWR-7036"], None),
        (["RTB4F27"], "BRASIL"),
        (["OIO0I10"], "BRASIL"),
        (["GHX", "2E91"], "BRASIL"),
        (["GHX", "2491"], None),
        (["AB 123 CD"], "REPUBLICA ARGENTINA"),
    ],
)
def test_reads_each_kind_of_plate(fill_photo, lines, band_text):
    result = fill_photo(draw_vehicle(draw_plate(*lines, band_text=band_text)))
    assert get_plate(result) == "".join(filter(str.isalnum, "".join(lines)))


@pytest.mark.parametrize("text", ["7ABD123", "BD51 SMR", "AB 12345", "XKT 482"])
def test_reads_a_foreign_plate_as_written(fill_photo, text):
    result = fill_photo(draw_vehicle(draw_plate(text)), locale="en")
    assert get_plate(result) == text.replace(" ", "")


@pytest.mark.parametrize("plate_width", [90, 1560])
def test_reads_a_plate_at_any_distance(fill_photo, plate_width):
    photo = draw_vehicle(draw_plate("RTB4F27", band_text="BRASIL"), plate_width)
    assert get_plate(fill_photo(photo)) == "RTB4F27"


@pytest.mark.parametrize("effect_name", EFFECTS)
def test_reads_a_degraded_photo(fill_photo, effect_name):
    photo = draw_vehicle(draw_plate("RTB4I27", band_text="BRASIL"))
    assert get_plate(fill_photo(EFFECTS[effect_name](photo, Random(1)))) == "RTB4I27"


def test_blue_paint_is_not_a_mercosul_band(fill_photo):
    photo = draw_vehicle(draw_plate("PWR 7136"), color="#1d3f8f")
    assert get_plate(fill_photo(photo)) == "PWR7136"


def test_takes_the_largest_of_two_plates(fill_photo):
    photo = draw_vehicle(draw_plate("PWR-7036"))
    photo.paste(draw_plate("KLM-8452").resize((240, 78)), (20, 20))
    assert get_plate(fill_photo(photo)) == "PWR7036"


def test_ignores_a_price_list_behind_the_vehicle(fill_photo):
    photo = draw_vehicle(draw_plate("PWR-7036"))
    photo.paste(draw_page(["Troca de óleo\t99,00", "Alinhamento\t60,00"]))
    assert get_plate(fill_photo(photo)) == "PWR7036"


def test_badges_and_a_dealer_sticker_create_no_customer(fill_photo):
    photo = draw_page(["RENAULT SANDERO", "Bruno", "PWR-7036"])
    assert get_plate(fill_photo(photo)) == "PWR7036"


def test_a_converted_plate_brings_its_vehicle_and_customer(fill_photo):
    result = fill_photo(draw_vehicle(draw_plate("KLM8E52", band_text="BRASIL")))
    customer, asset = result.operations
    assert (customer.customer_id, asset.asset_id, asset.plate) == ("ana", "civic", "KLM8E52")


def test_threads_share_one_reader(fill_photo):
    numbers = [f"PWR703{digit}" for digit in range(4)]
    photos = [draw_vehicle(draw_plate(number)) for number in numbers]
    with ThreadPoolExecutor(len(photos)) as executor:
        assert list(map(get_plate, executor.map(fill_photo, photos))) == numbers
