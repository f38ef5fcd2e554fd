import pytest

from ai_fill.pipeline.vision.labels import read_label
from benchmarks.fill.image_drawing import draw_page

IMEI = "490154203237518"


@pytest.fixture
def read_text(build_document, vocabulary):
    return lambda text: read_label(build_document(text), vocabulary)


@pytest.mark.parametrize(
    "key",
    [
        "S/N: ",
        "SN:",
        "Serial No. ",
        "Serial Number\n",
        "Nº de Série ",
        "NºSÉRIE",
        "(S) Serial No. ",
        "Service Tag (S/N): ",
        "Série/Serial: ",
    ],
)
def test_finds_the_serial_number(read_text, key):
    assert read_text(f"{key}R58N34ABC9").serial == "R58N34ABC9"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("SAMSUNG\nModelo: SM-A546E 5V 2A", "Samsung SM-A546E"),
        ("LG\nMODEL NO. 43UN7300 S/N 904KC1234", "LG 43UN7300"),
        ("Nome do Modelo iPhone 13\nNº do Modelo MLPF3BZ/A\nCapacidade 128 GB", "iPhone 13"),
        ("Marca: Frioforte\nMod. FX-200", "Frioforte FX-200"),
        ("Sobre o telefone\nGalaxy S21\nNúmero de série R58N34ABC9", "Galaxy S21"),
        ("Dell\nModel: P98G Type: P98G001\nS/N: 12345AB", "Dell P98G"),
    ],
)
def test_finds_the_brand_and_model(read_text, text, expected):
    assert read_text(text).name == expected


def test_reads_values_under_a_row_of_keys(read_text):
    label = read_text("MODELO Nº DE SÉRIE\nCRM44AB JH1234567")
    assert (label.name, label.serial) == ("CRM44AB", "JH1234567")


@pytest.mark.parametrize(
    "text",
    [
        f"IMEI1:{IMEI}",
        f"IMEI 1 {IMEI}",
        "IMEI (slot 1)\n49 015420 323751 8",
        "lMEI 49O1542O3237518",
        f"IMEI 490154203237513~{IMEI}",
    ],
)
def test_finds_the_imei(read_text, text):
    assert read_text(text).imei == IMEI


def test_drops_an_imei_with_a_wrong_check_digit(read_text):
    assert read_text("IMEI 490154203237513\nS/N R58N34ABC9").imei is None


def test_matches_a_known_serial_across_look_alikes(read_text):
    assert read_text("7HB9OGIU4N").known_serial == "7HB90G1U4N"


def test_a_label_adds_no_items_for_the_parts_that_it_names(fill_photo):
    rows = [
        "Consul",
        "Modelo CBN12CB",
        "Compressor 220 V 60 Hz",
        "Carga de gás 650 g",
        "Série JHK1234",
    ]
    (asset,) = fill_photo(draw_page(rows)).operations
    assert (asset.label, asset.serial, asset.plate) == ("Consul CBN12CB", "JHK1234", None)


def test_the_serial_goes_to_a_note_when_there_is_an_imei(fill_photo):
    page = draw_page(["Serial Number\tF2LX94KPN7", f"IMEI\t{IMEI}"], is_dark=True)
    asset, note = fill_photo(page).operations
    assert (asset.serial, note.text) == (IMEI, "S/N F2LX94KPN7")


def test_a_known_serial_brings_its_owner(fill_photo):
    customer, asset = fill_photo(draw_page(["DELL", "S/N: 7HB90G1U4N"])).operations
    assert (customer.customer_id, asset.asset_id) == ("rui", "laptop")
