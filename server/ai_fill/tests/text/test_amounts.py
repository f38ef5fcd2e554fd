import pytest

from ai_fill.tests.text.shops import GARAGE, NEW_OFICINA, OFICINA


@pytest.mark.parametrize(
    ("shop", "text", "expected"),
    [
        (OFICINA, "três litros e meio de zero w vinte", (3.5, 58)),
        (OFICINA, "4x pneu aro 15", (4, 410)),
        (OFICINA, "um par de molas traseiras", (2, 190)),
        (OFICINA, "quarenta e cinco minutos de mão de obra", (0.75, 150)),
        (OFICINA, "geometria por cem conto", (1, 100)),
        (OFICINA, "filtro de ar a trinta e nove e noventa", (1, 39.9)),
        (OFICINA, "duas molas dianteiras, as duas por 380", (2, 190)),
        (OFICINA, "geometria amanhã às 8h", (1, 95)),
        (OFICINA, "geometria, tá com 90 mil km", (1, 95)),
        (NEW_OFICINA, "dez parafusos a dois e cinquenta", (10, 2.5)),
        (NEW_OFICINA, "bateria de 60 amperes 450", (1, 450)),
        (GARAGE, "alignment one twenty", (1, 120)),
        (GARAGE, "wiper blade nineteen ninety nine", (1, 19.99)),
        (GARAGE, "four two fifteen sixty sixteen tires", (4, 135)),
        (GARAGE, "an hour and a half of labor at ninety an hour", (1.5, 90)),
    ],
)
def test_reads_quantity_and_unit_price(shop, text, expected):
    assert list(shop.fill(text).lines.values()) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("geometria", (9500, "catalog")),
        ("geometria 80", (8000, "user_input")),
        ("geometria de graça", (0, "user_input")),
        ("catalisador", (0, "missing")),
        ("Geometria 95,00?", (9500, "catalog")),
        ("Geometria 120,00?", (0, "missing")),
        ("Buzina 120,00?", (0, "missing")),
    ],
)
def test_states_where_the_price_came_from(text, expected):
    item = OFICINA.fill(text).get_operation("addItem")
    assert (item.unit_price_cents, item.price_source) == expected


def test_reads_a_written_note_without_its_numbering_date_or_total():
    fill = NEW_OFICINA.fill("12/03/2026\n1. Buzina 45,00\n2. Mão de obra - 80\nTotal 125,00")
    assert fill.lines == {"Buzina": (1, 45), "Mão de obra": (1, 80)}


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("dá quinze de desconto", 1500),
        ("tira vinte reais", 2000),
        ("desconto de 7,5%", 1238),
        ("fecha tudo por 150", 1500),
        ("tira o desconto", 0),
    ],
)
def test_sets_the_discount(text, expected_cents):
    draft = OFICINA.build_draft({"Geometria": 1, "Troca de óleo": 1}, discount_cents=500)
    fill = OFICINA.fill(text, draft)
    assert fill.get_operation("setDiscount").discount_cents == expected_cents
    assert fill.lines == {"Geometria": (1, 95), "Troca de óleo": (1, 70)}


def test_timestamps_of_pasted_messages_reach_neither_lines_nor_notes():
    fill = NEW_OFICINA.fill("[08/01 09:12] Rita: meu Gol\n[08/01 09:13] Rita: troca de óleo")
    assert fill.lines == {"Troca de óleo": (1, 0)}
    assert fill.list_operations("appendNote") == []
