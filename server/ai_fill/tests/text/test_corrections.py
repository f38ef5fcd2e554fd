from decimal import Decimal

import pytest

from ai_fill.pipeline.context import Draft, DraftItem
from ai_fill.tests.text.shops import GARAGE, NEW_GARAGE, OFICINA

DRAFT = OFICINA.build_draft({"Geometria": 1, "Óleo 0W20 (litro)": 4, "Mola diant.": 2})
LINES = {"Geometria": (1, 95), "Óleo 0W20 (litro)": (4, 58), "Mola diant.": (2, 210)}


@pytest.mark.parametrize(
    ("text", "changes"),
    [
        ("a geometria é oitenta", {"Geometria": (1, 80)}),
        ("aumenta dez reais na geometria", {"Geometria": (1, 105)}),
        ("geometria 80 não 85", {"Geometria": (1, 85)}),
        ("são quatro molas", {"Mola diant.": (4, 210)}),
        ("tira uma mola", {"Mola diant.": (1, 210)}),
        ("mais um litro", {"Óleo 0W20 (litro)": (5, 58)}),
        ("a mola é a traseira", {"Mola diant.": None, "Mola tras.": (2, 190)}),
        ("e duas molas traseiras", {"Mola tras.": (2, 190)}),
        ("apaga o último", {"Mola diant.": None}),
        ("ele não quer mais a geometria", {"Geometria": None}),
        ("deixa só a geometria", {"Óleo 0W20 (litro)": None, "Mola diant.": None}),
        ("troca a mola dianteira pela traseira", {"Mola diant.": None, "Mola tras.": (2, 190)}),
        (
            "tira a geometria e o óleo é 55 e põe um filtro de ar",
            {"Geometria": None, "Óleo 0W20 (litro)": (4, 55), "Filtro de ar": (1, 41)},
        ),
    ],
)
def test_applies_a_correction(text, changes):
    expected = {name: values for name, values in {**LINES, **changes}.items() if values}
    assert OFICINA.fill(text, DRAFT).lines == expected


@pytest.mark.parametrize("shop", [GARAGE, NEW_GARAGE])
def test_prices_a_line_that_has_no_catalog_item(shop):
    draft = Draft(items=(DraftItem("line", "alignment", Decimal(1), 0),))
    assert shop.fill("alignment is 100", draft).lines == {"alignment": (1, 100)}


@pytest.mark.parametrize("text", ["tira o filtro de ar", "muda a buzina pra 50", "o tapete é 90"])
def test_correction_of_an_absent_line_changes_nothing(text):
    result = OFICINA.fill(text, DRAFT).result
    assert (result.outcome, result.operations) == ("item_not_found", ())


def test_priced_item_on_an_empty_draft_is_an_addition():
    assert OFICINA.fill("o tapete é 90").lines == {"Tapete": (1, 90)}


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("apaga tudo", []),
        ("começa de novo, filtro de ar", ["Filtro de ar"]),
        ("tira tudo menos a geometria", ["Geometria"]),
        ("não apaga tudo", list(LINES)),
        ("apaga tudo do celular", list(LINES)),
    ],
)
def test_clears_the_order(text, expected_names):
    assert list(OFICINA.fill(text, DRAFT).lines) == expected_names
