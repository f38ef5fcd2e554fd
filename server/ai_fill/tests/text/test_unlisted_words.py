"""The names and models here are invented, so that no word list can have them."""

import pytest

from ai_fill.pipeline.context import Asset, Customer
from ai_fill.tests.text.shops import GARAGE, NEW_GARAGE, NEW_OFICINA, Shop


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (NEW_GARAGE, "joe's vornak tarsa battery 190", ("Joe", "Vornak Tarsa")),
        (NEW_GARAGE, "vornak tarsa for joe, battery 190", ("Joe", "Vornak Tarsa")),
        (NEW_GARAGE, "civic for quillon, battery 190", ("Quillon", "Civic")),
        (NEW_OFICINA, "vornak do zildomar, bateria 190", ("Zildomar", "Vornak")),
        (Shop("en", "equipment"), "joe's vornak mower, battery 190", ("Joe", "Vornak Mower")),
        (Shop("pt-BR", "equipment"), "bomba vornak da rita, selo 190", ("Rita", "Bomba Vornak")),
    ],
)
def test_finds_an_unlisted_customer_and_asset(shop, text, expected):
    fill = shop.fill(text)
    assert (
        fill.get_operation("setCustomer").name,
        fill.get_operation("setAsset").label,
    ) == expected
    assert list(fill.lines.values()) == [(1, 190)]


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (NEW_GARAGE, "two and a half hours at 85 an hour", {"Labor": (2.5, 85)}),
        (GARAGE, "it took three hours", {"Labor (hr)": (3, 140)}),
        (GARAGE, "it took three hours to get home", {}),
        (NEW_OFICINA, "três horas a 80", {"Mão de obra": (3, 80)}),
        (NEW_OFICINA, "4 litros de 5W30 a 42", {"5W30": (4, 42)}),
        (NEW_GARAGE, "Joe's Civic, floor plate $40", {"Floor plate": (1, 40)}),
        (NEW_GARAGE, "Joe sent over 50 dollars", {}),
    ],
)
def test_amount_implies_its_item(shop, text, expected):
    assert shop.fill(text).lines == expected


def test_part_in_the_label_of_an_asset_is_no_item():
    customers = (Customer("joe", "Joe", assets=(Asset("north", "North gate"),)),)
    fill = Shop("en", "equipment", customers=customers).fill("Joe, north gate, photocell 24")
    assert fill.get_operation("setAsset").asset_id == "north"
    assert fill.lines == {"Photocell": (1, 24)}


def test_make_and_code_of_an_accessory_fit_any_car():
    shop = Shop("pt-BR", "automotive", {"Rádio Pioneer S218": 400})
    assert shop.fill("Gol da Rita, um rádio").lines == {"Rádio Pioneer S218": (1, 400)}
