"""HTTP responses for stored files. The caller decides who may see the file."""

from uuid import UUID

from django.http import Http404, HttpResponse
from django.utils.http import content_disposition_header

from attachments.images import JPEG_MIME, PNG_MIME
from attachments.models import Attachment
from attachments.storage import FileKind, read_file
from core.database import release_database_connection
from workspaces.models import Workspace

# Any other declared type, HTML and SVG among them, is served as opaque bytes.
SAFE_MIMES = {JPEG_MIME, PNG_MIME, "application/pdf"}
OPAQUE_MIME = "application/octet-stream"

FILE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


def build_attachment_response(attachment: Attachment, *, thumbnail: bool = False) -> HttpResponse:
    """Shows an image inline; any other file is a download. Raises Http404 before the upload."""
    if not attachment.uploaded:
        raise Http404
    kind = FileKind.THUMBNAIL if thumbnail else FileKind.ATTACHMENT
    mime = attachment.mime if attachment.mime in SAFE_MIMES else OPAQUE_MIME
    response = _build_file_response(attachment.workspace_id, kind, attachment.id, mime)
    file_name = " ".join(attachment.name.split())
    disposition = content_disposition_header(not attachment.is_image, file_name)
    response["Content-Disposition"] = disposition or "inline"
    return response


def build_logo_response(workspace: Workspace) -> HttpResponse:
    if workspace.logo_id is None:
        raise Http404
    return _build_file_response(workspace.id, FileKind.LOGO, workspace.logo_id, PNG_MIME)


def _build_file_response(
    workspace_id: UUID, kind: FileKind, record_id: UUID, mime: str
) -> HttpResponse:
    release_database_connection()
    try:
        content = read_file(workspace_id, kind, record_id)
    except FileNotFoundError as error:
        raise Http404 from error
    return HttpResponse(content, content_type=mime, headers=FILE_HEADERS)
