import ipaddress

from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from ai_fill.authentication import GuestToken

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class GuestFillThrottle(SimpleRateThrottle):
    """Counts guests' fills by client address, since anyone can get a new token."""

    def get_rate(self) -> str:
        return str(settings.AI_FILL_GUEST_THROTTLE_RATE)

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        if not isinstance(request.auth, GuestToken):
            return None
        return f"throttle_guest_fill_{_get_subscriber_network(self.get_ident(request))}"


def _get_subscriber_network(client_address: str) -> str:
    """Maps an IPv6 address to its network, in which one subscriber can take any address."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
