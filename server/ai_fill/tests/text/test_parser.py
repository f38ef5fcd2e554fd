import pytest

from ai_fill.pipeline.context import Draft
from ai_fill.pipeline.text.parser import parse_hypotheses
from ai_fill.tests.text.shops import GARAGE, OFICINA, PHONE_SHOP


@pytest.mark.parametrize(
    ("shop", "text"),
    [
        (OFICINA, ""),
        (OFICINA, "oi joão tudo bem"),
        (OFICINA, "pega a chave de fenda pra mim"),
        (OFICINA, "o almoço deu 45 reais"),
        (GARAGE, "NO PARKING\nVisitors only"),
        (GARAGE, "one five two three six"),
    ],
)
def test_text_without_a_job_is_unrecognized(shop, text):
    result = shop.fill(text).result
    assert (result.outcome, result.transcript, result.operations) == (
        "unrecognized_input",
        text,
        (),
    )


def test_part_in_a_complaint_is_a_note_and_no_item():
    fill = OFICINA.fill("barulho na mola traseira, geometria")
    note = fill.get_operation("appendNote")
    assert set(fill.lines) == {"Geometria"}
    assert (note.text, note.visibility) == ("Barulho na mola traseira", "customer")


@pytest.mark.parametrize(
    "passcode", ["senha 4071", "senha é girassol", "senha girassol", "senha quatro zero sete um"]
)
def test_passcode_stays_out_of_the_customer_note(passcode):
    fill = PHONE_SHOP.fill(f"iphone da iara película, não carrega {passcode}")
    notes = {note.visibility: note.text for note in fill.list_operations("appendNote")}
    assert notes == {"customer": "Não carrega", "internal": passcode.capitalize()}
    assert fill.lines == {"Película": (1, 20)}


@pytest.mark.parametrize(
    ("hypotheses", "expected"),
    [
        ([("for all pomp", -1.0), ("fuel pump", -1.5)], "fuel pump"),
        ([("muffler 200", -1.0), ("fuel pump 200", -9.0)], "muffler 200"),
        ([], ""),
    ],
)
def test_weighs_recognizer_score_against_grounding(hypotheses, expected):
    result = parse_hypotheses(
        hypotheses, index=GARAGE.index, draft=Draft(), line_of_work="automotive"
    )
    assert result.transcript == expected
