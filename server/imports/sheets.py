"""Reads a CSV or XLSX file as lazy sequences of rows."""

import csv
import io
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from imports.errors import FileError

MEGABYTE = 1024 * 1024
MAX_FILE_MEGABYTES = 10
MAX_UNCOMPRESSED_MEGABYTES = 60
MAX_COLUMN_COUNT = 100
ZIP_SIGNATURE = b"PK\x03\x04"
DELIMITERS = ";,\t|"


@dataclass(frozen=True)
class Sheet:
    read_rows: Callable[[], Iterator[Sequence[object]]]
    # Set when the workbook has several sheets.
    name: str | None = None


def list_sheets(content: bytes) -> list[Sheet]:
    """Returns a workbook's visible sheets, or a text file as read with each delimiter."""
    _check_size(len(content), MAX_FILE_MEGABYTES)
    if content.startswith(ZIP_SIGNATURE):
        return _list_workbook_sheets(content)
    if b"\0" in content:
        raise FileError("import_unsupported_format", "`file` must be XLSX, or CSV in UTF-8.")
    text = _decode_text(content)
    return [Sheet(partial(_read_text_rows, text, delimiter)) for delimiter in DELIMITERS]


def _check_size(byte_count: int, max_megabytes: int) -> None:
    if byte_count > max_megabytes * MEGABYTE:
        message = f"The content of `file` exceeds the limit of {max_megabytes} MB."
        raise FileError("import_file_too_large", message)


def _decode_text(content: bytes) -> str:
    """Excel's two CSV formats are UTF-8 and Windows-1252."""
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        return content.decode("cp1252", errors="replace")


def _read_text_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # An unclosed quote absorbs every later line, the appended NUL included.
    lines = io.StringIO(f"{text}\n\0", newline=None)
    row_number = 0
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True):
            if row == ["\0"]:
                return
            if row and row[-1].endswith("\0"):
                break
            row_number += 1
            yield row
    except csv.Error as error:
        raise _build_quote_error(row_number + 1) from error
    raise _build_quote_error(row_number + 1)


def _build_quote_error(row_number: int) -> FileError:
    message = f"Row {row_number} has an unclosed quote or an oversized cell."
    return FileError("import_unclosed_quote", message, row=row_number)


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    # openpyxl has no common exception: damage surfaces as zip, XML, key, type or value errors.
    try:
        yield
    except Exception as error:
        raise FileError("import_unsupported_format", "`file` is not a valid XLSX file.") from error


def _list_workbook_sheets(content: bytes) -> list[Sheet]:
    with _convert_workbook_errors(), ZipFile(io.BytesIO(content)) as archive:
        uncompressed_size = sum(entry.file_size for entry in archive.infolist())
    _check_size(uncompressed_size, MAX_UNCOMPRESSED_MEGABYTES)
    with _convert_workbook_errors():
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)

    worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [
        Sheet(partial(_read_worksheet_rows, sheet), sheet.title if len(worksheets) > 1 else None)
        for sheet in worksheets
    ]


def _read_worksheet_rows(worksheet: Any) -> Iterator[Sequence[object]]:
    # Some exporters declare wrong dimensions, which would truncate the rows.
    worksheet.reset_dimensions()
    with _convert_workbook_errors():
        yield from worksheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
