import pytest
from hypothesis import given
from hypothesis import strategies as st

from ai_fill.pipeline.vision.amounts import repair_amounts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Filtro 8o", "Filtro 80"),
        ("Filtro I2C,CC", "Filtro 120,00"),
        ("Filtro RS l5O", "Filtro R$ 150"),
        ("Filtro R8 45,00", "Filtro R$ 45,00"),
        ("Filtro....R$1O5,5O", "Filtro....R$105,50"),
        ("Filtro 120, 00", "Filtro 120,00"),
        ("Filtro 80,00~8o.00", "Filtro 80,00"),
    ],
)
def test_repairs_certain_look_alikes(build_document, text, expected):
    assert repair_amounts(build_document(text).rows) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Filtro 80,00~30,00", "Filtro 80,00?"),
        ("Filtro R$ 1S0", "Filtro R$ 150?"),
        ("Filtro 1#0,00", "Filtro 1?#0,00?"),
        ("Filtro 45,00\nVela 12000", "Filtro 45,00\nVela 12000?"),
    ],
)
def test_marks_doubtful_amounts(build_document, text, expected):
    assert repair_amounts(build_document(text).rows) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Chevrolet S10",
        "Hyundai i30",
        "Óleo 5W30 4l",
        "Audi R8 2018",
        "Motor 1.6L",
        "Tel 11 98765-4321",
        "Data 08.01.27",
        "Labor $90/hr",
    ],
)
def test_keeps_other_text_with_digits(build_document, text):
    assert repair_amounts(build_document(text).rows) == text


@given(
    cents=st.integers(1, 99_999_99),
    separators=st.sampled_from([",.", ".,"]),
    currency=st.sampled_from(["", "$", "R$", "R$ "]),
)
def test_keeps_every_clearly_read_amount(build_document, cents, separators, currency):
    text = f"Filtro {currency}{cents / 100:,.2f}".translate(str.maketrans(",.", separators))
    assert repair_amounts(build_document(text).rows) == text
