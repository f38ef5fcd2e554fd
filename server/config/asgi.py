from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

# Loads the apps, so it precedes every import of a model.
django_application = get_asgi_application()

from sync.consumers import LiveConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": django_application,
        "websocket": URLRouter([path("live", LiveConsumer.as_asgi())]),
    }
)
