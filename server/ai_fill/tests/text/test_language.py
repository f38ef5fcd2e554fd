from decimal import Decimal

import pytest

from ai_fill.pipeline.text.language.lexicon import load_lexicon
from ai_fill.pipeline.text.language.phonetics import encode_sound
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tokens import Boundary

PORTUGUESE = load_lexicon("pt-BR")


@pytest.mark.parametrize("text", ["1.543,00", "1543", "1,543.00", "1.543"])
def test_reads_either_convention_of_separators(text):
    assert read_tokens(text, PORTUGUESE)[0].value == 1543


@pytest.mark.parametrize(
    ("locale", "text", "expected"),
    [
        ("pt-BR", "dois mil trezentos e quarenta e cinco", ["2345"]),
        ("pt-BR", "trezentos e 50", ["350"]),
        ("pt-BR", "dois e meio", ["2.5"]),
        ("pt-BR", "três oitavos", ["0.375"]),
        ("pt-BR", "por oitenta e duas lâmpadas", ["80", "2"]),
        ("pt-BR", "vinte e quatro tomadas", ["24"]),
        ("en", "twelve hundred", ["1200"]),
        ("en", "one twenty and two fifty", ["1", "20", "2", "50"]),
    ],
)
def test_joins_only_the_words_of_one_number(locale, text, expected):
    tokens = read_tokens(text, load_lexicon(locale))
    assert [token.value for token in tokens if token.is_number] == list(map(Decimal, expected))


def test_splits_a_code_into_attached_tokens():
    tokens = read_tokens("5W-30", PORTUGUESE)
    assert [(token.term, token.is_attached) for token in tokens] == [
        ("5", False),
        ("w", True),
        ("30", True),
    ]


def test_period_after_an_abbreviation_is_no_boundary():
    boundaries = [token.boundary for token in read_tokens("Dr. Raul. Pneu", PORTUGUESE)]
    assert boundaries[1:] == [Boundary.NONE, Boundary.SENTENCE]


@pytest.mark.parametrize(
    ("first", "second"),
    [("faróis", "farol"), ("alinhei", "alinhamento"), ("troquei", "troca"), ("molinha", "mola")],
)
def test_inflected_forms_share_a_term(first, second):
    assert read_tokens(first, PORTUGUESE)[0].term == read_tokens(second, PORTUGUESE)[0].term


@pytest.mark.parametrize(
    ("locale", "first", "second"),
    [("pt-BR", "wagner", "vagner"), ("pt-BR", "split", "esplite"), ("en", "sensor", "censor")],
)
def test_homophones_share_a_sound(locale, first, second):
    assert encode_sound(first, locale) == encode_sound(second, locale)
