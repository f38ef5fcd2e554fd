from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from public_api.keys import authorize_call, find_api_key
from public_api.models import ApiKey
from workspaces.plans import Feature


class ApiKeyAuthentication(TokenAuthentication):
    """Sets `request.auth` to the key. A key has no user."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[None, ApiKey]:
        api_key = find_api_key(key)
        if api_key is None:
            raise AuthenticationFailed("The API key is unknown or revoked.", "invalid_api_key")
        return None, api_key


class ApiKeyScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = ApiKeyAuthentication
    name = "apiKey"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "description": "A key from the app's Settings."}


class HasApiAccess(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        if not isinstance(request.auth, ApiKey):
            return False
        is_write = request.method not in SAFE_METHODS
        authorize_call(request.auth, feature=Feature.API, is_write=is_write)
        return True
