import pytest

from ai_fill.pipeline.context import Draft
from ai_fill.tests.text.shops import GARAGE, NEW_GARAGE, NEW_OFICINA, OFICINA, PHONE_SHOP, Shop


def get_ids(fill):
    customer, asset = fill.get_operation("setCustomer"), fill.get_operation("setAsset")
    return customer and (customer.customer_id or "new"), asset and (asset.asset_id or "new")


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (GARAGE, "Ana's Civic, oil change", ("ana", "civic")),
        (GARAGE, "Unanticivic, oil cange", ("ana", "civic")),
        (GARAGE, "plate four x y z double eight two alignment", ("wade", "tahoe")),
        (OFICINA, "duster do otávio geometria", ("otavio-1", "duster")),
        (OFICINA, "spin cinza do otávio geometria", ("otavio-2", "gray")),
        (OFICINA, "voiage da nair geometria", ("nair", "voyage")),
        (OFICINA, "placa agá jota cá quatro oito dois um geometria", ("nair", "voyage")),
        (OFICINA, "geometria no voyage", (None, "new")),
        (OFICINA, "geometria pra nair", ("nair", None)),
        (OFICINA, "nair rangel geometria", ("new", None)),
        (OFICINA, "nair telefone 31 98888 7777 geometria", ("new", None)),
        (PHONE_SHOP, "iphone 16 da iara película", ("iara", "new")),
        (PHONE_SHOP, "serial F2LX9981 película", ("iara", "phone")),
    ],
)
def test_resolves_customer_and_asset(shop, text, expected):
    assert get_ids(shop.fill(text)) == expected


def test_proposes_a_new_customer_and_asset_beside_a_catalog_item():
    fill = Shop("en", "automotive", {"Oil change": 120}).fill("Ana's Civic, oil change")
    assert fill.get_operation("setCustomer").name == "Ana"
    assert fill.get_operation("setAsset").label == "Civic"
    assert fill.lines == {"Oil change": (1, 120)}


def test_shared_first_name_is_a_tie():
    customer = OFICINA.fill("geometria pro otávio").get_operation("setCustomer")
    assert set(customer.candidate_ids) == {"otavio-1", "otavio-2"}


def test_two_assets_of_one_model_are_a_tie():
    asset = OFICINA.fill("spin do otávio geometria").get_operation("setAsset")
    assert set(asset.candidate_ids) == {"white", "gray"}


@pytest.mark.parametrize(("name", "expected"), [("nair", True), ("nair fontes", False)])
def test_flags_a_match_on_part_of_the_name(name, expected):
    assert (
        OFICINA.fill(f"geometria pra {name}").get_operation("setCustomer").is_partial_match
        is expected
    )


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (
            NEW_OFICINA,
            "cliente zuleica da silva onze nove oito sete meia cinco quatro três dois um buzina 40",
            ("Zuleica da Silva", "+5511987654321"),
        ),
        (NEW_OFICINA, "palio do jurubeba buzina 40", ("Jurubeba", None)),
        (NEW_OFICINA, "Padaria Trigo Fino, buzina 40", ("Padaria Trigo Fino", None)),
        (
            NEW_GARAGE,
            "Customer: Tess Okoro\nPhone: (617) 555-0133\nHorn 40",
            ("Tess Okoro", "+16175550133"),
        ),
    ],
)
def test_reads_a_new_customer(shop, text, expected):
    customer = shop.fill(text).get_operation("setCustomer")
    assert (customer.name, customer.phone) == expected


def test_reads_a_new_asset_with_its_plate():
    asset = NEW_OFICINA.fill("agá bê vinte placa qrs-1e23 buzina 40").get_operation("setAsset")
    assert (asset.label, asset.plate) == ("HB 20", "QRS1E23")


def test_equipment_named_like_a_part_is_the_asset():
    fill = Shop("pt-BR", "equipment").fill("bomba dancor do raul capacitor 45")
    assert fill.get_operation("setAsset").label == "Bomba Dancor"
    assert fill.lines == {"Capacitor": (1, 45)}


def test_equipment_inside_a_service_name_is_no_asset():
    assert get_ids(Shop("pt-BR", "equipment").fill("limpeza de geladeira 90")) == (None, None)


def test_correction_changes_the_customer():
    fill = OFICINA.fill("não é a nair é o otávio rangel", Draft(customer_id="nair"))
    assert get_ids(fill) == ("otavio-1", None)
