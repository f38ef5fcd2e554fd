import pytest

from ai_fill.pipeline.context import CatalogItem, Customer
from ai_fill.tests.text.shops import OFICINA, PHONE_SHOP, Shop


@pytest.mark.parametrize("plate", ["HJK4821", "hjk-4821", "HJK4I21"])
def test_finds_a_plate_in_its_old_and_mercosul_forms(plate):
    owned = OFICINA.index.find_asset_by_plate(plate)
    assert (owned.asset.id, owned.owner.id) == ("voyage", "nair")


def test_finds_a_serial_without_case_or_separators():
    assert PHONE_SHOP.index.find_asset_by_serial("f2lx9981").asset.id == "phone"


def test_override_replaces_the_item_with_its_id():
    index = OFICINA.index.with_overrides(
        [CatalogItem("Geometria", "service", "Cambagem", 5000)], []
    )
    assert OFICINA.fill("cambagem", index=index).lines == {"Cambagem": (1, 50)}
    assert OFICINA.fill("geometria", index=index).get_operation("addItem").catalog_item_id is None


def test_override_leaves_the_base_index_unchanged():
    index = OFICINA.index.with_overrides([], [Customer("nair", "Nair Fontes")])
    assert index.find_asset_by_plate("HJK4821") is None
    assert OFICINA.index.find_asset_by_plate("HJK4821") is not None


def test_finds_the_part_of_one_model_among_hundreds():
    shop = Shop(
        "pt-BR", "electronics", {f"Tela Galaxy A{number}": number for number in range(10, 400)}
    )
    assert shop.fill("Galaxy A377 da Rita, trocar a tela").lines == {"Tela Galaxy A377": (1, 377)}


@pytest.mark.parametrize("name", ["", "???", "de", "(", "12"])
def test_accepts_names_without_content_words(name):
    shop = Shop("pt-BR", "automotive", {name: 10, "Buzina": 45}, [Customer("id", name)])
    assert shop.fill("buzina").lines == {"Buzina": (1, 45)}
