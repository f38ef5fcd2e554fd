from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

# Loads the apps, so it precedes every import of a model.
django_application = get_asgi_application()

from ai_fill.model_registry import load_models  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402
from sync.consumers import LiveConsumer  # noqa: E402

# Here, so that a server loads the speech and OCR models once and a management command never does.
load_models()

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": URLRouter([path("live", LiveConsumer.as_asgi())]),
    }
)
