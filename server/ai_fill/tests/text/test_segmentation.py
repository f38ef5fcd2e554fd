import pytest

from ai_fill.pipeline.context import Draft
from ai_fill.pipeline.text.spans.segmentation import segment_utterance
from ai_fill.pipeline.text.utterance import read_utterance
from ai_fill.tests.text.shops import OFICINA


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "voyage da nair dois pneus aro 15 por 400",
            [
                ("ASSET", "voyage"),
                ("CUSTOMER", "nair"),
                ("AMOUNT", "dois"),
                ("ITEM", "pneus aro 15"),
                ("AMOUNT", "400"),
            ],
        ),
        (
            "Gol QWE-1234 60 amperes",
            [("ASSET", "Gol"), ("PLATE", "QWE-1234"), ("SIZE", "60 amperes")],
        ),
        ("tel 31 98888-7777 dia 12", [("PHONE", "tel 31 98888-7777"), ("REMARK", "dia 12")]),
    ],
)
def test_gives_each_number_to_its_best_reading(text, expected):
    utterance = read_utterance(text, OFICINA.index, Draft(), "automotive")
    spans = [span for span in segment_utterance(utterance) if not span.is_word]
    assert [
        (span.kind.name, utterance.get_text(span.start, span.end)) for span in spans
    ] == expected
