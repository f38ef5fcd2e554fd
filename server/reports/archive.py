"""The full export: a ZIP archive that is sent while it is being written."""

import json
import mimetypes
from collections.abc import Iterable, Iterator
from functools import partial
from io import RawIOBase
from itertools import islice, pairwise
from pathlib import PurePosixPath
from tempfile import TemporaryFile
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from django.db.models import F, Q, QuerySet
from django.utils import timezone
from django.utils.text import slugify

from attachments.models import Attachment
from attachments.storage import FileKind, read_file
from invoices.selectors import list_fiscal_documents
from reports.snapshots import read_snapshot
from reports.spreadsheets.texts import load_texts
from reports.spreadsheets.workbook import open_workbook
from reports.spreadsheets.workspace_tables import list_workspace_tables
from sync.collections import COLLECTIONS, Collection
from sync.rows import list_records
from workspaces.models import Member, Workspace

ZIP_MIME = "application/zip"
RECORDS_SUFFIX = ".jsonl"
BATCH_SIZE = 2000
CHUNK_BYTES = 256 * 1024
MAX_STEM_LENGTH = 60

# A path in the archive, and the chunks of its content.
Entry = tuple[str, Iterable[bytes]]


class _ChunkBuffer(RawIOBase):
    """An unseekable stream, to which ZipFile writes each byte once."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: Any) -> int:
        self._content += data
        return len(data)

    def pop_content(self) -> bytes:
        content, self._content = bytes(self._content), bytearray()
        return content


def generate_archive(*, owner: Member, locale: str, includes_files: bool) -> Iterator[bytes]:
    """Yields the archive's bytes. No transaction or cursor stays open between two chunks."""
    buffer = _ChunkBuffer()
    modified_at = timezone.localtime(timezone=owner.workspace.tzinfo).timetuple()[:6]
    with ZipFile(buffer, "w") as archive:
        for path, chunks in _list_entries(owner, locale, includes_files):
            info = ZipInfo(path, modified_at)
            # Photos and XLSX are compressed already.
            info.compress_type = ZIP_DEFLATED if path.endswith(RECORDS_SUFFIX) else ZIP_STORED
            with archive.open(info, "w") as entry:
                for chunk in chunks:
                    entry.write(chunk)
                    yield buffer.pop_content()
    yield buffer.pop_content()


def _list_entries(owner: Member, locale: str, includes_files: bool) -> Iterator[Entry]:
    for collection in COLLECTIONS:
        yield f"json/{collection.name}{RECORDS_SUFFIX}", _generate_json_lines(collection, owner)
    yield load_texts(locale)["files"]["workbook"], _generate_workbook(owner.workspace, locale)
    for file_name, xml in list_fiscal_documents(owner.workspace):
        yield f"nfse/{file_name}", [xml.encode()]
    if includes_files:
        yield from _list_file_entries(owner.workspace, locale)


def _list_batch_filters(records: QuerySet[Any]) -> Iterator[Q]:
    """Splits `records` into id ranges of BATCH_SIZE records."""
    ids = records.order_by("id").values_list("id", flat=True).iterator()
    bounds = list(islice(ids, BATCH_SIZE, None, BATCH_SIZE))
    for start, end in pairwise([None, *bounds, None]):
        yield (Q(id__gte=start) if start else Q()) & (Q(id__lt=end) if end else Q())


def _generate_json_lines(collection: Collection, owner: Member) -> Iterator[bytes]:
    records = collection.model.objects.filter(Q((collection.workspace_column, owner.workspace_id)))
    for batch_filter in _list_batch_filters(records):
        batch = list_records(collection, owner, batch_filter)
        yield "".join(json.dumps(record, ensure_ascii=False) + "\n" for record in batch).encode()


def _generate_workbook(workspace: Workspace, locale: str) -> Iterator[bytes]:
    with TemporaryFile() as file:
        with open_workbook(file, workspace, locale) as writer, read_snapshot():
            for table in list_workspace_tables(workspace):
                writer.write_table(table)
        file.seek(0)
        yield from iter(partial(file.read, CHUNK_BYTES), b"")


def _list_file_entries(workspace: Workspace, locale: str) -> Iterator[Entry]:
    """A file that the storage lacks, such as one still on a phone, is named in a text file."""
    texts = load_texts(locale)["files"]
    missing_paths = []
    for path, kind, file_id in _list_stored_files(workspace, texts):
        try:
            yield path, [read_file(workspace.id, kind, file_id)]
        except FileNotFoundError:
            missing_paths.append(path)
    if missing_paths:
        yield texts["missing"], ["\n".join(missing_paths).encode()]


def _list_stored_files(
    workspace: Workspace, texts: dict[str, str]
) -> Iterator[tuple[str, FileKind, UUID]]:
    if workspace.logo_id:
        yield "logo.png", FileKind.LOGO, workspace.logo_id
    attachments = workspace.attachments.annotate(order_number=F("order__number"))
    for batch_filter in _list_batch_filters(workspace.attachments.all()):
        for attachment in attachments.filter(batch_filter):
            directory = f"{texts['attachments']}/{texts['order']} {attachment.order_number}"
            yield f"{directory}/{_build_file_name(attachment)}", FileKind.ATTACHMENT, attachment.id


def _build_file_name(attachment: Attachment) -> str:
    """Returns a unique name that is safe to extract on any system."""
    name = PurePosixPath(attachment.name)
    extension = mimetypes.guess_extension(attachment.mime) or ""
    if name.suffix and not attachment.is_image:
        extension = f".{slugify(name.suffix)}"
    stem = slugify(f"{name.stem[:MAX_STEM_LENGTH]} {attachment.id.hex[:8]}")
    return stem + extension
