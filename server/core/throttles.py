"""DRF throttles on the counter of `core.rate_limits`. A subclass sets `scope` and its rate."""

from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from core.rate_limits import count_request, get_subscriber_network


class CountingThrottle(SimpleRateThrottle):
    # Parsed from the rate by SimpleRateThrottle.
    num_requests: int
    duration: int

    def allow_request(self, request: Request, view: APIView) -> bool:
        if key := self.get_cache_key(request, view):
            count_request(key, limit=self.num_requests, window_seconds=self.duration)
        return True


class NetworkThrottle(CountingThrottle):
    """Counts by the client's IPv4 address or IPv6 network."""

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        return f"{self.scope}:{get_subscriber_network(self.get_ident(request))}"


class UserThrottle(CountingThrottle):
    """Counts by user, for a view that requires one."""

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        return f"{self.scope}:{request.user.pk}"
