"""Writes XLSX row by row, so memory use does not grow with the number of rows."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from enum import Enum, auto
from tempfile import TemporaryDirectory
from typing import IO, Any

from babel.numbers import get_currency_symbol
from django.db.models import QuerySet
from django.db.models.expressions import Combinable
from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from reports.spreadsheets.texts import load_texts
from workspaces.models import Workspace

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#0F172A"}
FILTER_BUTTON_WIDTH = 4
FETCH_ROW_COUNT = 2000


class CellType(Enum):
    TEXT = auto()
    LONG_TEXT = auto()
    # A code or a boolean, written as its translation.
    CHOICE = auto()
    LIST = auto()
    NUMBER = auto()
    MONEY = auto()
    DATE = auto()
    DATETIME = auto()


DEFAULT_COLUMN_WIDTH = 17
COLUMN_WIDTHS = {CellType.LONG_TEXT: 34, CellType.LIST: 60, CellType.NUMBER: 9}


@dataclass(frozen=True)
class Column:
    # The key of the heading in the texts.
    name: str
    source: str | Combinable
    cell_type: CellType = CellType.TEXT


@dataclass(frozen=True)
class Table:
    # The key of the sheet's title in the texts.
    name: str
    records: QuerySet[Any, Any]
    columns: Sequence[Column]


class WorkbookWriter:
    def __init__(self, workbook: Workbook, workspace: Workspace, locale: str) -> None:
        self.texts = load_texts(locale)
        self._workbook = workbook
        self._time_zone = workspace.tzinfo
        symbol = get_currency_symbol(workspace.currency, locale.replace("-", "_"))
        number_formats = {
            CellType.MONEY: f'"{symbol}" #,##0.00',
            CellType.DATE: self.texts["formats"]["date"],
            CellType.DATETIME: self.texts["formats"]["datetime"],
        }
        self._formats = {
            cell_type: workbook.add_format({"num_format": number_format})
            for cell_type, number_format in number_formats.items()
        }
        # "@" keeps a cell text even when someone edits it.
        self._text_format = workbook.add_format({"num_format": "@"})
        self._header_format = workbook.add_format(HEADER_FORMAT)

    def write_table(self, table: Table) -> None:
        sheet = self._workbook.add_worksheet(self.texts["sheets"][table.name])
        for index, column in enumerate(table.columns):
            heading = self.texts["columns"][column.name]
            width = COLUMN_WIDTHS.get(column.cell_type, DEFAULT_COLUMN_WIDTH)
            sheet.set_column(index, index, max(width, len(heading) + FILTER_BUTTON_WIDTH))
            sheet.write_string(0, index, heading, self._header_format)

        rows = table.records.values_list(*(column.source for column in table.columns))
        row_index = 0
        for row_index, values in enumerate(rows.iterator(FETCH_ROW_COUNT), start=1):
            for index, value in enumerate(values):
                self._write_cell(sheet, row_index, index, value, table.columns[index].cell_type)
        sheet.freeze_panes(1, 0)
        sheet.autofilter(0, 0, row_index, len(table.columns) - 1)

    def write_sections(
        self, name: str, sections: dict[str, list[tuple[str, Any, CellType]]]
    ) -> None:
        """Writes a sheet of `(label, value, cell_type)` rows, under each section's heading."""
        sheet = self._workbook.add_worksheet(self.texts["sheets"][name])
        sheet.set_column(0, 1, COLUMN_WIDTHS[CellType.LONG_TEXT])
        row_index = 0
        for heading, rows in sections.items():
            sheet.write_string(row_index, 0, heading, self._header_format)
            sheet.write_blank(row_index, 1, None, self._header_format)
            for label, value, cell_type in rows:
                row_index += 1
                self._write_cell(sheet, row_index, 0, label, CellType.TEXT)
                self._write_cell(sheet, row_index, 1, value, cell_type)
            row_index += 2

    def _write_cell(
        self, sheet: Worksheet, row_index: int, column_index: int, value: Any, cell_type: CellType
    ) -> None:
        if value is None or value == "":
            return
        cell = (row_index, column_index)
        match cell_type:
            case CellType.MONEY:
                sheet.write_number(*cell, value / 100, self._formats[cell_type])
            case CellType.NUMBER:
                sheet.write_number(*cell, value)
            case CellType.DATETIME:
                local_time = value.astimezone(self._time_zone).replace(tzinfo=None, microsecond=0)
                sheet.write_datetime(*cell, local_time, self._formats[cell_type])
            case CellType.DATE:
                sheet.write_datetime(*cell, value, self._formats[cell_type])
            case CellType.CHOICE:
                sheet.write_string(*cell, self.texts["choices"][str(value).lower()])
            case CellType.LIST:
                self._write_text(sheet, cell, "; ".join(value))
            case _:
                self._write_text(sheet, cell, value)

    def _write_text(self, sheet: Worksheet, cell: tuple[int, int], text: str) -> None:
        """Unlike `Worksheet.write`, this never makes a formula or a link of a user's text."""
        # XlsxWriter takes a string in these tags for its own rich text, and does not escape it.
        if text.startswith("<r>") and text.endswith("</r>"):
            text += " "
        sheet.write_string(*cell, text, self._text_format)


@contextmanager
def open_workbook(file: IO[bytes], workspace: Workspace, locale: str) -> Iterator[WorkbookWriter]:
    with (
        TemporaryDirectory() as directory,
        Workbook(file, {"constant_memory": True, "tmpdir": directory}) as workbook,
    ):
        yield WorkbookWriter(workbook, workspace, locale)
