import pytest

from ai_fill.pipeline.context import AssetAlias, CatalogItem
from ai_fill.tests.text.shops import GARAGE, NEW_GARAGE, NEW_OFICINA, OFICINA, PHONE_SHOP, Shop


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (
            OFICINA,
            "troca de óleo filtro de óleo filtro de ar",
            {"Troca de óleo", "Filtro de óleo", "Filtro de ar"},
        ),
        (OFICINA, "trocar o óleo e limpar o radiador", {"Troca de óleo", "Limpeza de radiador"}),
        (OFICINA, "é só alinhar", {"Geometria"}),
        (OFICINA, "mola dianteira e traseira", {"Mola diant.", "Mola tras."}),
        (OFICINA, "filtro de óleo e de ar", {"Filtro de óleo", "Filtro de ar"}),
        (OFICINA, "troca de óleo e filtro", {"Troca de óleo", "Filtro de óleo"}),
        (OFICINA, "jeometria e filtro de olho", {"Geometria", "Filtro de óleo"}),
        (OFICINA, "Bomba de. Combustível.", {"Bomba de combustível"}),
        (OFICINA, "troca de óleo sem filtro de óleo", {"Troca de óleo"}),
        (OFICINA, "geometria, o filtro de ar tá bom", {"Geometria"}),
        (OFICINA, "mola traseira não quer dizer dianteira", {"Mola diant."}),
        (GARAGE, "front and rear springs", {"Front spring", "Rear spring"}),
        (GARAGE, "oil cange and a lineman", {"Oil change", "Alignment"}),
        (GARAGE, "alignment, no oil change", {"Alignment"}),
        (GARAGE, "alignment and a fuel pump, actually scratch the pump", {"Alignment"}),
    ],
)
def test_matches_catalog_items(shop, text, expected):
    assert {item.catalog_item_id for item in shop.fill(text).list_operations("addItem")} == expected


def test_chooses_the_best_segmentation_of_overlapping_names():
    shop = Shop(
        "en", "equipment", {"deck": 1, "deck belt": 2, "belt": 3, "belt guard": 4, "guard": 5}
    )
    assert set(shop.fill("deck belt belt guard deck").lines) == {"deck belt", "belt guard", "deck"}


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (OFICINA, "bomba de óleo 280", {"Bomba de óleo": (1, 280)}),
        (OFICINA, "radiador 480", {"Radiador": (1, 480)}),
        (OFICINA, "pneu aro 13 por 250", {"Pneu aro 13": (1, 250)}),
        (GARAGE, "water pump 200", {"Water pump": (1, 200)}),
    ],
)
def test_sharing_a_word_with_a_catalog_item_is_no_match(shop, text, expected):
    assert shop.fill(text).lines == expected


def test_equally_good_matches_are_candidates_without_a_price():
    item = OFICINA.fill("duas molas").get_operation("addItem")
    assert set(item.candidate_ids) == {"Mola diant.", "Mola tras."}
    assert (item.catalog_item_id, item.qty, item.price_source, item.source_text) == (
        None,
        2,
        "missing",
        "molas",
    )


def test_alias_names_its_item():
    index = OFICINA.index.with_overrides(
        [CatalogItem("x", "part", "Bieleta", 6000, aliases=("ossinho",))], []
    )
    assert OFICINA.fill("dois ossinhos", index=index).lines == {"Bieleta": (2, 60)}


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [("voyage da nair mola", "Mola tras."), ("duster do otávio mola", None)],
)
def test_asset_alias_applies_only_to_its_model(text, expected_id):
    item = CatalogItem(
        "Mola tras.", "part", "Mola tras.", 19000, asset_aliases=(AssetAlias("mola", "VW Voyage"),)
    )
    fill = OFICINA.fill(text, index=OFICINA.index.with_overrides([item], []))
    assert fill.get_operation("addItem").catalog_item_id == expected_id


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("iphone da iara trocar a tela", {"Tela iPhone 15": (1, 1400)}),
        ("iphone quinze pro do caio tela", {"Tela iPhone 15 Pro": (1, 1900)}),
        ("samsung a14 do caio tela", {"Display Galaxy A14": (1, 260)}),
        ("iphone 13 do caio tela", {"Tela iPhone 13": (1, 0)}),
    ],
)
def test_part_is_priced_only_for_its_model(text, expected):
    assert PHONE_SHOP.fill(text).lines == expected


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (
            NEW_OFICINA,
            "junta do cárter sessenta mão de obra cem",
            {"Junta do cárter": (1, 60), "Mão de obra": (1, 100)},
        ),
        (NEW_OFICINA, "limpar o carburador 90", {"Limpeza do carburador": (1, 90)}),
        (NEW_OFICINA, "gol da rita, rebimboca 35", {"Rebimboca": (1, 35)}),
        (NEW_GARAGE, "oil change tire rotation", {"Oil change": (1, 0), "Tire rotation": (1, 0)}),
        (NEW_GARAGE, "two lower ball joints at 65 each", {"Lower ball joints": (2, 65)}),
    ],
)
def test_names_new_items_with_an_empty_catalog(shop, text, expected):
    assert shop.fill(text).lines == expected
