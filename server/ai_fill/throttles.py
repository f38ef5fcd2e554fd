from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from ai_fill.authentication import GuestToken
from core.rate_limits import get_subscriber_network


class GuestFillThrottle(SimpleRateThrottle):
    """Counts guests' fills by client address, since anyone can get a new token."""

    def get_rate(self) -> str:
        return str(settings.AI_FILL_GUEST_THROTTLE_RATE)

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        if not isinstance(request.auth, GuestToken):
            return None
        return f"throttle_guest_fill_{get_subscriber_network(self.get_ident(request))}"
