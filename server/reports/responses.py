from collections.abc import AsyncIterator, Callable, Iterator
from tempfile import TemporaryFile
from typing import IO

from asgiref.sync import sync_to_async
from django.db import connection
from django.http import FileResponse

from reports.spreadsheets.workbook import XLSX_MIME


class DownloadResponse(FileResponse):
    """Sends a file or an iterator of bytes. Under ASGI, Django's own classes buffer all of it."""

    block_size = 256 * 1024

    def __init__(self, content: IO[bytes] | Iterator[bytes], file_name: str, mime: str) -> None:
        super().__init__(content, content_type=mime)
        self["Content-Disposition"] = f'attachment; filename="{file_name}"'
        self["Cache-Control"] = "no-store"
        # The content is compressed already. GZipMiddleware skips a response with this header.
        self["Content-Encoding"] = "identity"

    async def __aiter__(self) -> AsyncIterator[bytes]:
        chunks = iter(self)
        while (chunk := await sync_to_async(_read_chunk)(chunks)) is not None:
            yield chunk


def _read_chunk(chunks: Iterator[bytes]) -> bytes | None:
    try:
        return next(chunks, None)
    finally:
        # A slow download must not hold one of the pool's connections.
        connection.close()


def build_spreadsheet_response(
    write_report: Callable[[IO[bytes]], None], file_name: str
) -> DownloadResponse:
    file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    write_report(file)
    file.seek(0)
    return DownloadResponse(file, file_name, XLSX_MIME)
