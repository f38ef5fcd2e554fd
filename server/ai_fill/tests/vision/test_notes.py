import pytest
from PIL import Image

from ai_fill.pipeline.operations import AddItem
from ai_fill.pipeline.vision.notes import format_note
from benchmarks.fill.image_drawing import draw_page, draw_street
from benchmarks.fill.image_effects import rotate_image

ROWS = ["Ana Souza", "Placa KLM8452", "Alinhamento\t85,00", "2x Pastilha de freio\t140,00"]


def list_items(result):
    items = (operation for operation in result.operations if isinstance(operation, AddItem))
    return [(item.catalog_item_id, item.qty, item.unit_price_cents) for item in items]


@pytest.mark.parametrize("degrees", [0, 12, -30, 90, 180, 265])
def test_reads_rows_in_order_at_any_angle(fill_photo, degrees):
    result = fill_photo(rotate_image(draw_page(ROWS), degrees))
    assert result.transcript == "\n".join(ROWS).replace("\t", " ")


def test_fills_items_with_the_prices_of_their_column(fill_photo):
    assert list_items(fill_photo(draw_page(ROWS))) == [("alignment", 1, 8500), ("pads", 2, 14000)]


def test_reads_small_text_on_a_large_sheet(fill_photo):
    page = draw_page(ROWS)
    sheet = Image.new("RGB", (2100, 2970), page.getpixel((0, 0)))
    sheet.paste(page)
    assert list_items(fill_photo(sheet)) == [("alignment", 1, 8500), ("pads", 2, 14000)]


def test_a_plate_on_its_own_row_does_not_hide_the_request(fill_photo):
    assert list_items(fill_photo(draw_page(["RTB4F27", "Alinhamento"]))) == [("alignment", 1, 9000)]


def test_a_serial_number_does_not_hide_the_request(fill_photo):
    result = fill_photo(draw_page(["S/N 7HB90G1U4N", "Troca de tela R$ 450"]))
    assert list_items(result) == [(None, 1, 45000)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Placa PWR7O3G", "Placa PWR7036"),
        ("Civic IKLM8452", "Civic KLM8452"),
        ("Filtro W0E7100", "Filtro W0E7100"),
    ],
)
def test_repairs_only_a_labeled_or_known_plate(build_document, vocabulary, text, expected):
    assert format_note(build_document(text), vocabulary) == expected


@pytest.mark.parametrize("text", ["Troca de\nóleo", "Pastilha\nde freio"])
def test_joins_a_phrase_that_wraps(build_document, vocabulary, text):
    assert format_note(build_document(text), vocabulary) == text.replace("\n", " ")


def test_repairs_the_digit_of_a_quantity(build_document, vocabulary):
    assert format_note(build_document("Zx Vela"), vocabulary) == "2x Vela"


def test_ratings_do_not_make_a_request_a_label(fill_photo):
    rows = ["Dona Lúcia", "Split 12000 BTU 220V", "Série 4455AB78", "Limpeza"]
    assert list_items(fill_photo(draw_page(rows))) == [(None, 1, 0)]


@pytest.mark.parametrize("size", [(640, 480), (1, 1), (4000, 1), (2, 3000)])
def test_a_photo_without_text_is_unrecognized(fill_photo, size):
    result = fill_photo(Image.linear_gradient("L").resize(size))
    assert (result.outcome, result.operations) == ("unrecognized_input", ())


def test_street_signs_are_unrecognized(fill_photo):
    result = fill_photo(draw_street(["ALINHAMENTO", "Pizza R$ 39,90", "ISO 9001", "VAGA 112"]))
    assert (result.outcome, result.operations) == ("unrecognized_input", ())


def test_a_page_without_a_job_gives_only_its_transcript(fill_photo):
    result = fill_photo(draw_page(["Pizza\t39,90", "Pudim\t12,00"]))
    assert (result.transcript, result.operations) == ("Pizza 39,90\nPudim 12,00", ())
