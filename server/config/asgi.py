import gc
from importlib import import_module
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path

# Loads the apps, so it precedes every import of a model.
django_application = get_asgi_application()

from ai_fill.model_registry import load_models  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402
from public_api.assistants.server import create_mcp_application  # noqa: E402
from public_api.paths import MCP_PATH  # noqa: E402
from public_api.v1.docs import create_static_application  # noqa: E402
from sync.consumers import LiveConsumer  # noqa: E402

# Here, so that a server loads the speech and OCR models once and a management command never does.
load_models()
# Django would import the views during the first request, on the event loop.
import_module(settings.ROOT_URLCONF)

mcp_application = create_mcp_application()
static_application = create_static_application()

# A full collection pauses every request while it visits the objects that start-up created.
gc.freeze()


async def route_http_request(scope: Any, receive: Any, send: Any) -> None:
    if scope["path"] == MCP_PATH:
        await mcp_application(scope, receive, send)
    elif scope["path"].startswith(settings.STATIC_URL):
        await static_application(scope, receive, send)
    else:
        await django_application(scope, receive, send)


application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(route_http_request),
        "websocket": URLRouter([path("live", LiveConsumer.as_asgi())]),
        # Starts the MCP transport's task group. Django has no lifespan.
        "lifespan": mcp_application,
    }
)
