import pytest

from ai_fill.tests.text.shops import GARAGE, NEW_GARAGE, NEW_OFICINA, OFICINA, Shop

BENCH = Shop("pt-BR", "electronics", {"Botão power": 80, "Botão de volume": 70, "SSD 256GB": 200})


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        pytest.param(BENCH, "botão pauer", {"Botão power": (1, 80)}, id="loanword"),
        pytest.param(BENCH, "um esse esse dê", {"SSD 256GB": (1, 200)}, id="spelled acronym"),
        pytest.param(OFICINA, "cata lisador 900", {"Catalisador": (1, 900)}, id="split word"),
        pytest.param(GARAGE, "fuelpump", {"Fuel pump": (1, 310)}, id="joined words"),
        pytest.param(GARAGE, "add to wiper blades", {"Wiper blade": (2, 21)}, id="count homophone"),
        pytest.param(GARAGE, "three ours of labor", {"Labor (hr)": (3, 140)}, id="unit homophone"),
    ],
)
def test_matches_misheard_words(shop, text, expected):
    assert shop.fill(text).lines == expected


@pytest.mark.parametrize(
    ("shop", "text", "expected_cents"),
    [
        (NEW_OFICINA, "buzina sem reais", 10000),
        (NEW_OFICINA, "buzina trinta e sinco", 3500),
        (NEW_OFICINA, "buzina sete centos", 70000),
        (NEW_GARAGE, "muffler to hundred fifty five dollars", 25500),
        (NEW_GARAGE, "muffler 60 five dollars", 6500),
    ],
)
def test_reads_a_misheard_price(shop, text, expected_cents):
    assert shop.fill(text).get_operation("addItem").unit_price_cents == expected_cents


def test_owner_identifies_a_garbled_model():
    assert GARAGE.fill("wade's taco alignment").get_operation("setAsset").asset_id == "tahoe"
