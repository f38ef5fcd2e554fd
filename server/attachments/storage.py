"""Names of stored files. They derive from ids, never from a user's file name."""

from contextlib import suppress
from enum import StrEnum
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage


class FileKind(StrEnum):
    ATTACHMENT = "attachments"
    THUMBNAIL = "thumbnails"
    LOGO = "logos"


def get_directory(workspace_id: UUID, kind: FileKind) -> str:
    return f"workspaces/{workspace_id}/{kind}"


def get_file_name(workspace_id: UUID, kind: FileKind, record_id: UUID) -> str:
    return f"{get_directory(workspace_id, kind)}/{record_id}"


def write_file(workspace_id: UUID, kind: FileKind, record_id: UUID, content: bytes) -> None:
    default_storage.save(get_file_name(workspace_id, kind, record_id), ContentFile(content))


def read_file(workspace_id: UUID, kind: FileKind, record_id: UUID) -> bytes:
    """Raises FileNotFoundError when the storage has no such file."""
    with default_storage.open(get_file_name(workspace_id, kind, record_id)) as file:
        return bytes(file.read())


def delete_workspace_media(workspace_id: UUID) -> None:
    for kind in FileKind:
        directory = get_directory(workspace_id, kind)
        with suppress(FileNotFoundError):
            _, file_names = default_storage.listdir(directory)
            for file_name in file_names:
                default_storage.delete(f"{directory}/{file_name}")
