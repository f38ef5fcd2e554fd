"""The owner manages API keys. Listing and revoking work on every plan."""

from uuid import UUID

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.parsing import parse_body
from public_api.keys import create_api_key, revoke_api_key
from public_api.paths import DOCS_PATH, MCP_PATH
from public_api.serializers import (
    ApiKeyListSerializer,
    CreatedApiKeySerializer,
    NewApiKeySerializer,
)
from team.views import CHANGE_ERRORS, OWNER_ERRORS, OwnerView
from workspaces.authentication import get_actor, get_member


class ApiKeysView(OwnerView):
    @extend_schema(responses={200: ApiKeyListSerializer} | OWNER_ERRORS)
    def get(self, request: Request) -> Response:
        """Lists the keys, with the addresses that accept them."""
        body = {
            "keys": get_member(request).workspace.api_keys.all(),
            "docs_url": settings.PUBLIC_URL + DOCS_PATH,
            "mcp_url": settings.PUBLIC_URL + MCP_PATH,
        }
        return Response(ApiKeyListSerializer(body).data)

    @extend_schema(
        request=NewApiKeySerializer, responses={201: CreatedApiKeySerializer} | CHANGE_ERRORS
    )
    def post(self, request: Request) -> Response:
        """Creates a key, on the Business plan."""
        fields = parse_body(request, NewApiKeySerializer)
        api_key, secret = create_api_key(actor=get_actor(request), **fields)
        body = {"key": api_key, "secret": secret, "mcp_url": settings.PUBLIC_URL + MCP_PATH}
        return Response(
            CreatedApiKeySerializer(body).data, status=201, headers={"Cache-Control": "no-store"}
        )


class ApiKeyView(OwnerView):
    @extend_schema(responses={204: None} | OWNER_ERRORS)
    def delete(self, request: Request, key_id: UUID) -> Response:
        """Revokes a key. Its next request is refused."""
        revoke_api_key(actor=get_actor(request), key_id=key_id)
        return Response(status=204)
