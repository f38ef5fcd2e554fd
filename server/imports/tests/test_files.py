import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

CLEAN_CSV = "name,type,price\nTroca de óleo,service,1543.50\nVela,part,39.90\n"
EXCEL_CSV = (
    "Tabela de preços;;\r\n;;\r\nDescrição;Tipo;Preço de venda (R$)\r\n"
    "Troca de óleo;Serviço; R$ 1.543,50 \r\n;;\r\nVela;Peça;39,9\r\nTotal;;1.583,40\r\n"
)
WORKBOOK_ROWS = [
    ["Oficina do Zé"],
    [],
    [None, "Nome", "Tipo", "Valor"],
    [None, "Troca de óleo", "Mão de obra", 1543.5],
    [None, "Vela", "Produto", 39.899],
]


def build_workbook(**sheets):
    workbook = Workbook(write_only=True)
    for name, rows in sheets.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    workbook.save(output := io.BytesIO())
    return output.getvalue()


def build_archive(byte_count):
    with ZipFile(output := io.BytesIO(), "w", ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", b" " * byte_count)
    return output.getvalue()


EQUIVALENT_FILES = {
    "clean": CLEAN_CSV,
    "byte order mark": CLEAN_CSV.encode("utf-8-sig"),
    "Windows-1252": EXCEL_CSV.encode("cp1252"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "carriage returns": CLEAN_CSV.replace("\n", "\r"),
    "separator hint": f"sep=;\n{EXCEL_CSV}",
    "repeated header": CLEAN_CSV.replace("Vela", "name,type,price\nVela"),
    "workbook": build_workbook(Capa=[["2027"]], Tabela=WORKBOOK_ROWS),
}
REFUSED_FILES = {
    "empty": (b"", "import_missing_header"),
    "no header": ("Vela;39,90", "import_missing_header"),
    "no name column": ("Tipo;Preço\nServiço;10\nPeça;20", "import_missing_header"),
    "header only": ("Nome;Preço\n", "import_no_rows"),
    "customers": ("Nome;Telefone\nAna;11987654321", "import_wrong_kind"),
    "unclosed quote": ('Nome;Preço\n"Vela;1\nCabo;2', "import_unclosed_quote"),
    "xls": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0", "import_unsupported_format"),
    "other archive": (build_archive(10), "import_unsupported_format"),
    "truncated workbook": (build_workbook(A=WORKBOOK_ROWS)[:900], "import_unsupported_format"),
    "row limit": ("Nome\n" + "Vela\n" * 20_001, "import_too_many_rows"),
    "size limit": (b"a" * (10 * 2**20 + 1), "import_file_too_large"),
    "uncompressed size limit": (build_archive(61 * 2**20), "import_file_too_large"),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_saved_forms_give_the_same_catalog(post_import, workspace, name):
    report = post_import("catalog", EQUIVALENT_FILES[name])

    assert report["rowErrors"] == []
    assert set(workspace.catalog_items.values_list("name", "type", "price_cents")) == {
        ("Troca de óleo", "service", 154350),
        ("Vela", "part", 3990),
    }


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_refusal_names_the_cause(post_import, name):
    content, expected_code = REFUSED_FILES[name]

    assert post_import("catalog", content)["code"] == expected_code


def test_preview_saves_nothing_and_equals_the_import(post_import, workspace):
    preview = post_import("catalog", CLEAN_CSV, dryRun=True)

    assert not workspace.catalog_items.exists()
    assert preview == post_import("catalog", CLEAN_CSV)


def test_report_lists_ignored_columns(post_import):
    report = post_import("catalog", "Nome;Custo\nVela;10")

    assert report["columns"][1] == {"title": "Custo", "field": None}


def test_error_has_the_spreadsheet_row_number(post_import):
    report = post_import("catalog", 'Tabela\n\nNome;Preço\n"Vela\nNGK";10\nCabo;caro')

    assert report["rowErrors"] == [{"row": 5, "code": "invalid_price", "value": "caro"}]
