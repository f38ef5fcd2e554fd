import pytest
from hypothesis import given
from hypothesis import strategies as st

from core.money import MAX_CENTS
from imports.prices import parse_price
from tests.factories import CatalogItemFactory


@given(st.integers(0, MAX_CENTS), st.sampled_from([",.", ".,", " ,"]), st.sampled_from(["", "R$ "]))
def test_formatted_price_parses_to_its_cents(cents, separators, symbol):
    text = f"{cents // 100:,}.{cents % 100:02}".translate(str.maketrans(",.", separators))

    assert parse_price(symbol + text, {","}) == cents


def test_thousands_group_needs_no_decimals():
    assert parse_price("R$ 1.543", {","}) == 154300


def test_existing_item_takes_the_new_price_and_version(post_import, workspace):
    CatalogItemFactory(workspace=workspace, name="Troca de óleo", aliases=["óleo"])

    post_import("catalog", "Nome;Preço\nTROCA DE OLEO;135,00")

    workspace.refresh_from_db()
    assert list(
        workspace.catalog_items.values_list("name", "aliases", "price_cents", "version")
    ) == [("Troca de óleo", ["óleo"], 13500, workspace.sync_version)]


def test_blank_price_keeps_the_existing_price(post_import, workspace):
    CatalogItemFactory(workspace=workspace, name="Vela", price_cents=3990)

    assert post_import("catalog", "Nome;Preço\nVela;")["unchangedCount"] == 1


def test_similar_names_are_separate_items(post_import):
    report = post_import("catalog", "Nome\nTela S20\nTela S20+\nTubo 1/2\nTubo 1.2")

    assert report["createdCount"] == 4


def test_name_header_gives_the_default_type(post_import, workspace):
    post_import("catalog", "Peça;Valor\nVela;10")

    assert workspace.catalog_items.get().type == "part"


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        (";10;", "missing_name"),
        ("Cabo;-5;", "invalid_price"),
        ("Cabo;999999999999;", "invalid_price"),
        ("Cabo;5,899;", "ambiguous_price"),
        ("Cabo;#REF!;", "formula_error"),
        ("Cabo;10;Outro", "invalid_type"),
        ("Cabo;10;Peça;50", "extra_cells"),
        ("vela;11,00;", "conflicting_item"),
        pytest.param("a" * 501, "too_long", id="long name"),
    ],
)
def test_invalid_row_is_left_out(post_import, workspace, row, expected_code):
    report = post_import("catalog", f"Nome;Preço;Tipo\nVela;10,50;\n{row}")

    assert [error["code"] for error in report["rowErrors"]] == [expected_code]
    assert workspace.catalog_items.get().price_cents == 1050


def test_import_needs_the_price_permission(post_import, create_client, restricted_technician):
    error = post_import("catalog", "Nome\nVela", create_client(restricted_technician))

    assert error["code"] == "permission_denied"
