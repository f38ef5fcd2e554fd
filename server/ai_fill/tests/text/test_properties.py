import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from num2words import num2words

from ai_fill.pipeline.context import Draft
from ai_fill.pipeline.text.language.lexicon import load_lexicon
from ai_fill.pipeline.text.language.morphology import fold_text
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.tests.text.shops import GARAGE, NEW_OFICINA, OFICINA

SEEDED = settings(derandomize=True, deadline=None, max_examples=200, database=None)
NUMBERS = ["0", "1", "2", "15", "120", "39,90", "1/2", "%", "R$", "x", "99999999999", "mil", "half"]


def build_word_salad(shop, extra_words=()):
    """Draw text in which every class of word is equally likely, so that rare cues meet."""
    lexicon = shop.index.lexicon
    classes = [[" ".join(phrase) for phrase in lexicon.list_phrases({tag})] for tag in Tag]
    word = st.one_of([st.sampled_from(words) for words in classes if words])
    special = st.sampled_from([*shop.catalog, ",", ".", "\n", *extra_words])
    return st.lists(
        st.booleans().flatmap(lambda is_word: word if is_word else special), max_size=14
    ).map(" ".join)


SALADS = {shop: build_word_salad(shop, NUMBERS) for shop in (OFICINA, GARAGE, NEW_OFICINA)}


@pytest.mark.parametrize("shop", SALADS)
@SEEDED
@given(data=st.data())
def test_any_text_gives_valid_operations(shop, data):
    text = data.draw(st.one_of(SALADS[shop], st.text()))
    draft = data.draw(
        st.sampled_from([Draft(), shop.build_draft(dict.fromkeys(list(shop.catalog)[:4], 2))])
    )
    fill = shop.fill(text, draft)
    assert bool(fill.result.operations) == (fill.result.outcome == "parsed")
    assert all(quantity > 0 and price >= 0 for quantity, price in fill.lines.values())


@SEEDED
@given(text=SALADS[OFICINA])
def test_price_comes_only_from_the_catalog_or_the_words(text):
    lexicon = OFICINA.index.lexicon
    can_state_price = any(
        token.is_number or token.text in lexicon.number_homophones
        for token in read_tokens(text, lexicon)
    )
    for item in OFICINA.fill(text).list_operations("addItem"):
        if item.price_source == "catalog":
            assert item.unit_price_cents == OFICINA.catalog[item.catalog_item_id].price_cents
        elif item.unit_price_cents:
            assert item.price_source == "user_input"
            assert can_state_price


@pytest.mark.parametrize("locale", ["pt-BR", "en"])
@SEEDED
@given(number=st.integers(0, 999_999))
def test_number_words_round_trip(locale, number):
    text = num2words(number, lang=locale.replace("-", "_")).replace(",", "")
    assert [token.value for token in read_tokens(text, load_lexicon(locale))] == [number]


@SEEDED
@given(cents=st.integers(1_000, 999_999))
def test_spoken_price_round_trips(cents):
    price = num2words(cents / 100, lang="pt_BR", to="currency")
    assert NEW_OFICINA.fill(f"buzina {price}").lines == {"Buzina": (1, cents / 100)}


@SEEDED
@given(
    phrases=st.lists(
        st.sampled_from(
            [
                "Troca de óleo",
                "Geometria por 80",
                "2 molas traseiras",
                "Bomba de combustível",
                "4 litros de 15W40",
                "Filtro de ar",
            ]
        ),
        min_size=1,
        unique=True,
    ),
    separator=st.sampled_from([" ", ". ", "\n", " e "]),
    rewrite=st.sampled_from([str.upper, str.lower, fold_text]),
)
def test_case_accents_and_punctuation_do_not_change_the_order(phrases, separator, rewrite):
    parts = ["Duster do Otávio", *phrases]
    fill = OFICINA.fill(rewrite(separator.join(parts)))
    assert len(fill.lines) == len(phrases)
    assert fill.lines == OFICINA.fill(", ".join(parts)).lines
    assert fill.get_operation("setCustomer").customer_id == "otavio-1"
