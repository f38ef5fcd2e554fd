from django.conf import settings
from rest_framework.request import Request
from rest_framework.views import APIView

from ai_fill.authentication import GuestToken
from core.throttles import NetworkThrottle


class GuestFillThrottle(NetworkThrottle):
    """Counts guests' fills by client network, since anyone can get a new token."""

    scope = "guest_fill"

    def get_rate(self) -> str:
        return str(settings.AI_FILL_GUEST_THROTTLE_RATE)

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        if not isinstance(request.auth, GuestToken):
            return None
        return super().get_cache_key(request, view)
