from collections.abc import Iterable

from celery import shared_task
from django.core.files.storage import default_storage

from attachments.models import Attachment
from attachments.storage import FileKind, get_file_name
from core.task_queue import queue_task


@shared_task(autoretry_for=(Exception,), retry_backoff=60, max_retries=5)
def delete_files(file_names: list[str]) -> None:
    for file_name in file_names:
        default_storage.delete(file_name)


def queue_file_deletion(file_names: list[str]) -> None:
    """Deletes the files after the transaction commits."""
    if file_names:
        queue_task(delete_files, file_names)


def queue_attachment_file_deletion(attachments: Iterable[Attachment]) -> None:
    queue_file_deletion(
        [
            get_file_name(attachment.workspace_id, kind, attachment.id)
            for attachment in attachments
            for kind in (FileKind.ATTACHMENT, FileKind.THUMBNAIL)
        ]
    )
