"""Finds the header of a file, and gives access to its rows by field."""

import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from openpyxl.cell.cell import ERROR_CODES

from imports.columns import Columns, Field, ImportKind, match_columns
from imports.errors import FileError, RowError, RowErrorCode
from imports.sheets import MAX_COLUMN_COUNT, Sheet, list_sheets

MAX_ROW_COUNT = 20_000
# Excel's own limit, which also bounds the time spent on blank rows.
MAX_ROW_NUMBER = 1_048_576
HEADER_SEARCH_ROW_COUNT = 30
EMPTY_VALUES = {"-", "--", "–", "—", "n/a", "n/d", "null"}
FORMULA_ERRORS = {*ERROR_CODES, "#N/D", "#VALOR!", "#NOME?", "#NÚM!", "#NULO!"}
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
IDENTIFIER_FIELDS = (Field.PHONE, Field.TAX_ID, Field.SERIAL)
# An identifier in a cell with a number format: "11987654321.0" or "11,987,654,321".
FORMATTED_INTEGER_PATTERN = re.compile(r"(\d{8,}|\d{1,3}(?:[.,]\d{3}){3,})(?:[.,]00?)?")
TOTAL_PATTERN = re.compile(r"(sub|grand )?tota(l|is|ls)( geral| de \w+)?[:\s\d]*", re.IGNORECASE)


def format_cell(cell: object) -> str:
    if cell is None:
        return ""
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    text = INVISIBLE_PATTERN.sub("", str(cell)).strip()
    return "" if text.lower() in EMPTY_VALUES else text


@dataclass(frozen=True)
class Row:
    # As a spreadsheet numbers it, from 1.
    number: int
    # The non-blank cells of each field, in order of precedence.
    texts: dict[Field, list[str]]
    # The fields whose first cell is an XLSX number, which has no regional notation.
    numeric_fields: set[Field]
    # Cells past the last header, which an unquoted delimiter produces.
    extra_text: str

    def get_text(self, field: Field) -> str:
        texts = self.texts.get(field)
        return " ".join(texts[0].split()) if texts else ""

    def join_texts(self, field: Field, separator: str) -> str:
        return separator.join(self.texts.get(field, ()))

    def validate_cells(self) -> None:
        if self.extra_text:
            raise RowError(RowErrorCode.EXTRA_CELLS, self.extra_text)
        if not any(map(str.isalnum, self.get_text(Field.NAME))):
            raise RowError(RowErrorCode.MISSING_NAME)
        for texts in self.texts.values():
            if errors := FORMULA_ERRORS.intersection(texts):
                raise RowError(RowErrorCode.FORMULA_ERROR, min(errors))


@dataclass(frozen=True)
class Header:
    row_number: int
    titles: list[str]
    columns: Columns
    sheet: Sheet


@dataclass(frozen=True)
class Table:
    header: Header
    rows: list[Row]


def read_table(content: bytes, kind: str) -> Table:
    header = _find_header(list_sheets(content), kind)
    rows = list(islice(_read_rows(header), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise _build_row_limit_error()
    if not rows:
        raise FileError("import_no_rows", "`file` has no rows below its header.")
    return Table(header, rows)


def _build_row_limit_error() -> FileError:
    return FileError("import_too_many_rows", f"`file` exceeds the limit of {MAX_ROW_COUNT} rows.")


def _find_header(sheets: list[Sheet], kind: str) -> Header:
    """The header is the row that names the most fields, over every sheet or delimiter."""
    headers: dict[str, list[Header]] = {each_kind: [] for each_kind in ImportKind}
    for sheet in sheets:
        for row_number, titles in enumerate(_read_first_rows(sheet), start=1):
            for each_kind, candidates in headers.items():
                if columns := match_columns(titles, each_kind):
                    candidates.append(Header(row_number, titles, columns, sheet))

    # A name column alone fits both kinds.
    evident_kinds = [
        each_kind
        for each_kind, candidates in headers.items()
        if any(Field.NAME in header.columns and len(header.columns) > 1 for header in candidates)
    ]
    if evident_kinds and kind not in evident_kinds:
        raise FileError("import_wrong_kind", f"`file` has the columns of `{evident_kinds[0]}`.")
    header = max(headers[kind], key=_score_header, default=None)
    if header is None or Field.NAME not in header.columns:
        message = f"The first {HEADER_SEARCH_ROW_COUNT} rows have no `Nome` or `Name` header."
        raise FileError("import_missing_header", message)
    return header


def _score_header(header: Header) -> tuple[int, bool, int]:
    return len(header.columns), Field.NAME in header.columns, len(header.titles)


def _read_first_rows(sheet: Sheet) -> Iterator[list[str]]:
    # A wrong delimiter can unbalance quotes. An error of the chosen sheet recurs in `_read_rows`.
    with suppress(FileError):
        for cells in islice(sheet.read_rows(), HEADER_SEARCH_ROW_COUNT):
            yield [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]


def _read_rows(header: Header) -> Iterator[Row]:
    """Skips blank rows, totals, and the header that a report repeats on each page."""
    header_texts = _build_row(header, header.row_number, header.titles).texts
    for row_number, cells in enumerate(header.sheet.read_rows(), start=1):
        if row_number > MAX_ROW_NUMBER:
            raise _build_row_limit_error()
        if row_number <= header.row_number or not any(cells):
            continue
        row = _build_row(header, row_number, cells)
        is_total = TOTAL_PATTERN.fullmatch(row.get_text(Field.NAME))
        if row.texts and row.texts != header_texts and not is_total:
            yield row


def _remove_number_format(text: str) -> str:
    match = FORMATTED_INTEGER_PATTERN.fullmatch(text)
    return re.sub(r"\D", "", match[1]) if match else text


def _build_row(header: Header, row_number: int, cells: Sequence[object]) -> Row:
    texts: dict[Field, list[str]] = {}
    numeric_fields = set()
    for field, indexes in header.columns.items():
        for index in indexes:
            if index < len(cells) and (text := format_cell(cells[index])):
                if field not in texts and type(cells[index]) in (int, float):
                    numeric_fields.add(field)
                if field in IDENTIFIER_FIELDS:
                    text = _remove_number_format(text)
                texts.setdefault(field, []).append(text)
    extra_cells = cells[len(header.titles) : MAX_COLUMN_COUNT]
    return Row(row_number, texts, numeric_fields, " ".join(map(format_cell, extra_cells)).strip())
