from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from attachments.models import MEDIA_PATH_PREFIX, THUMBNAIL_PATH_SUFFIX
from attachments.responses import build_attachment_response, build_logo_response
from attachments.serializers import LOGO_PURPOSE, MediaSerializer, MediaUploadSerializer
from attachments.services import upload_attachment, upload_logo
from core.body_limit import MAX_FILE_BYTES, MAX_FILE_MEGABYTES
from core.errors import ApplicationError
from core.negotiation import IgnoreAcceptHeader
from core.parsing import parse_body
from core.serializers import ErrorSerializer, declare_errors
from workspaces.authentication import MemberAuthentication, get_actor, get_member
from workspaces.permissions import IsMember


class MediaUploadView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsMember]
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        request=MediaUploadSerializer,
        responses={200: MediaSerializer} | declare_errors(400, 401, 403, 404, 413, 415),
    )
    def post(self, request: Request) -> Response:
        """Stores a photo, a file or the workspace's logo. Idempotent on `attachmentId`."""
        upload = parse_body(request, MediaUploadSerializer)
        if upload["file"].size > MAX_FILE_BYTES:
            message = f"`file` exceeds the limit of {MAX_FILE_MEGABYTES} MB."
            raise ApplicationError("file_too_large", message, status_code=413)

        actor, media_id, content = (
            get_actor(request),
            upload["attachment_id"],
            upload["file"].read(),
        )
        url = f"{MEDIA_PATH_PREFIX}{media_id}"
        if upload.get("purpose") == LOGO_PURPOSE:
            upload_logo(actor=actor, logo_id=media_id, content=content)
            return Response({"url": url, "thumbnail_url": None})
        attachment = upload_attachment(actor=actor, attachment_id=media_id, content=content)
        thumbnail_url = url + THUMBNAIL_PATH_SUFFIX if attachment.is_image else None
        return Response({"url": url, "thumbnail_url": thumbnail_url})


class MediaFileView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsMember]
    content_negotiation_class = IgnoreAcceptHeader

    @extend_schema(
        responses={(200, "*/*"): OpenApiTypes.BINARY, 401: ErrorSerializer, 404: ErrorSerializer}
    )
    def get(self, request: Request, id: UUID, thumbnail: bool = False) -> HttpResponse:
        """Returns an attachment or the logo of the member's workspace."""
        workspace = get_member(request).workspace
        if id == workspace.logo_id:
            return build_logo_response(workspace)
        attachment = get_object_or_404(workspace.attachments, id=id)
        return build_attachment_response(attachment, thumbnail=thumbnail)
