"""The owner manages the board's code. Reading and revoking it work on every plan."""

from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from board.models import BoardAccess
from board.services import replace_board_code, revoke_board_code
from team.views import OWNER_ERRORS, OwnerView
from workspaces.authentication import get_actor


class BoardCodeSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(help_text="The address to open on the TV.")
    code = serializers.CharField(allow_null=True, help_text="Null while the board is off.")
    is_connected = serializers.BooleanField(help_text="Whether a TV is polling the board.")


def build_code_response(access: BoardAccess | None) -> Response:
    body = {
        "url": f"{settings.PUBLIC_URL}/tv",
        "code": access.code if access else None,
        "is_connected": access is not None and access.is_connected,
    }
    return Response(BoardCodeSerializer(body).data)


class BoardCodeView(OwnerView):
    @extend_schema(responses={200: BoardCodeSerializer} | OWNER_ERRORS)
    def get(self, request: Request) -> Response:
        workspace_id = get_actor(request).workspace_id
        return build_code_response(BoardAccess.objects.filter(workspace=workspace_id).first())

    @extend_schema(request=None, responses={200: BoardCodeSerializer} | OWNER_ERRORS)
    def post(self, request: Request) -> Response:
        """Creates or replaces the code, on the Pro plan or a higher one."""
        return build_code_response(replace_board_code(actor=get_actor(request)))

    @extend_schema(responses={200: BoardCodeSerializer} | OWNER_ERRORS)
    def delete(self, request: Request) -> Response:
        """Turns the board off. Every TV is disconnected at its next poll."""
        revoke_board_code(actor=get_actor(request))
        return build_code_response(None)
