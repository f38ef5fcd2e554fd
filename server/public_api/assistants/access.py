from mcp.server.auth.middleware.auth_context import get_access_token
from mcp.server.auth.provider import AccessToken
from mcp.server.mcpserver.exceptions import ToolError
from pydantic import InstanceOf

from public_api.models import ApiKey


class ApiKeyToken(AccessToken):
    api_key: InstanceOf[ApiKey]


def get_api_key() -> ApiKey:
    """Returns the key of the HTTP request that carries the current tool call."""
    token = get_access_token()
    if not isinstance(token, ApiKeyToken):
        raise ToolError("The request has no API key.")
    return token.api_key
