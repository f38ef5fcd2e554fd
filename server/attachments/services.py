"""Uploads. Files are stored before the workspace is locked: the storage may be remote."""

from uuid import UUID

from attachments.images import PNG_MIME, choose_mime, create_thumbnail, decode_image, encode_image
from attachments.models import Attachment
from attachments.storage import FileKind, get_file_name, write_file
from attachments.tasks import queue_attachment_file_deletion, queue_file_deletion
from core.database import release_database_connection
from core.errors import ApplicationError
from workspaces.actors import Actor
from workspaces.errors import RecordNotFoundError
from workspaces.models import Workspace
from workspaces.writes import Patch, apply_patch, begin_write

PHOTO_MAX_SIDE = 2000
THUMBNAIL_MAX_SIDE = 480
LOGO_MAX_SIDE = 512


def upload_attachment(*, actor: Actor, attachment_id: UUID, content: bytes) -> Attachment:
    """Stores the content of a saved attachment. A repeated upload changes nothing."""
    attachment = Attachment.objects.filter(workspace=actor.workspace_id, id=attachment_id).first()
    if attachment is None:
        raise RecordNotFoundError(Attachment, attachment_id)
    if attachment.uploaded:
        return attachment
    release_database_connection()
    patch = _store_content(attachment, content)
    try:
        with begin_write(actor) as write:
            attachment = write.get(Attachment, attachment_id)
            apply_patch(attachment, {**patch, "uploaded": True})
            write.save(attachment)
            return attachment
    except RecordNotFoundError:
        # The attachment was removed while its content was being stored.
        queue_attachment_file_deletion([attachment])
        raise


def upload_logo(*, actor: Actor, logo_id: UUID, content: bytes) -> None:
    actor.require_owner()
    if Workspace.objects.filter(id=actor.workspace_id, logo_id=logo_id).exists():
        return
    release_database_connection()
    image = decode_image(content, LOGO_MAX_SIDE)
    if image is None:
        raise ApplicationError("unreadable_image", "A logo must be a JPEG, PNG, WebP or HEIC file.")
    write_file(actor.workspace_id, FileKind.LOGO, logo_id, encode_image(image, PNG_MIME))
    _set_logo(actor, logo_id)


def remove_logo(*, actor: Actor) -> None:
    actor.require_owner()
    _set_logo(actor, None)


def _set_logo(actor: Actor, logo_id: UUID | None) -> None:
    with begin_write(actor) as write:
        workspace = write.workspace
        if workspace.logo_id and workspace.logo_id != logo_id:
            queue_file_deletion([get_file_name(workspace.id, FileKind.LOGO, workspace.logo_id)])
        workspace.logo_id = logo_id
        write.save(workspace)


def _store_content(attachment: Attachment, content: bytes) -> Patch:
    """Writes the attachment's files and returns the fields that describe them."""
    image = decode_image(content, PHOTO_MAX_SIDE)
    mime = attachment.mime
    if image:
        mime = choose_mime(image)
        content = encode_image(image, mime)
        thumbnail = encode_image(create_thumbnail(image, THUMBNAIL_MAX_SIDE), mime)
        write_file(attachment.workspace_id, FileKind.THUMBNAIL, attachment.id, thumbnail)
    write_file(attachment.workspace_id, FileKind.ATTACHMENT, attachment.id, content)
    return {"mime": mime, "size": len(content), "is_image": image is not None}
