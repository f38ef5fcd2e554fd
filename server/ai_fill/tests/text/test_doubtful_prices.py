import pytest

from ai_fill.tests.text.shops import GARAGE, NEW_GARAGE, NEW_OFICINA, OFICINA, Shop


@pytest.mark.parametrize(
    ("shop", "text"),
    [
        (GARAGE, "fuel pump for hundred twenty"),
        (GARAGE, "fuel pump 280 or 290"),
        (NEW_GARAGE, "starter between 200 and 250"),
        (NEW_OFICINA, "coxim entre 200 e 250"),
        (NEW_OFICINA, "farol 450 ele achou por 300"),
    ],
)
def test_two_possible_prices_ask_for_the_price(shop, text):
    item = shop.fill(text).get_operation("addItem")
    assert (item.unit_price_cents, item.price_source) == (0, "missing")


@pytest.mark.parametrize("text", ["fuel pump to hundred ten", "fuel pump for to hundred ten"])
def test_homophone_before_hundred_is_its_multiplier(text):
    assert GARAGE.fill(text).lines == {"Fuel pump": (1, 210)}


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (GARAGE, "alignment, last time I charged 60", {"Alignment": (1, 90)}),
        (GARAGE, "alignment, it pulls left at 65", {"Alignment": (1, 90)}),
        (GARAGE, "alignment plus a bell for 40", {"Alignment": (1, 90), "Bell": (1, 40)}),
        (OFICINA, "geometria, da outra vez cobrei 80", {"Geometria": (1, 95)}),
        (NEW_OFICINA, "dois fusíveis de 20", {"Fusíveis de 20": (2, 0)}),
        (NEW_OFICINA, "3 metros de tubo 1/2", {"Tubo 1/2": (3, 0)}),
    ],
)
def test_number_about_something_else_is_not_the_price(shop, text, expected):
    assert shop.fill(text).lines == expected


def test_low_priced_part_takes_the_reading_with_cents():
    assert NEW_GARAGE.fill("six lug nuts at three fifty each").lines == {"Lug nuts": (6, 3.5)}


def test_material_does_not_overwrite_the_price_of_its_service():
    shop = Shop("pt-BR", "automotive", {"Troca de óleo": 0})
    fill = shop.fill("troca de óleo 120 e 4 litros de óleo a 42")
    assert fill.lines == {"Troca de óleo": (1, 120), "Óleo": (4, 42)}


def test_total_after_several_items_is_the_total_of_the_order():
    fill = GARAGE.fill("oil change and an alignment, 200 total")
    assert fill.lines == {"Oil change": (1, 120), "Alignment": (1, 90)}
    assert fill.get_operation("setDiscount").discount_cents == 1000


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [("ten percent off the alignment", 900), ("half off the alignment", 4500), ("10% off", 2100)],
)
def test_percentage_is_taken_from_the_line_that_is_named(text, expected_cents):
    draft = GARAGE.build_draft({"Alignment": 1, "Oil change": 1})
    assert GARAGE.fill(text, draft).get_operation("setDiscount").discount_cents == expected_cents
