"""Rate limits on an atomic counter. DRF's throttles admit extra requests under concurrency."""

import ipaddress
import time

from django.core.cache import cache
from rest_framework.exceptions import Throttled

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def count_request(key: str, *, limit: int, window_seconds: int) -> None:
    """Raises `Throttled` (429) beyond `limit` calls in the window that the first call opened."""
    now = int(time.time())
    window_start = cache.get_or_set(f"rate_window:{key}", now, window_seconds) or now
    counter_key = f"rate_count:{key}:{window_start}"
    # The counter outlives its window, so it cannot expire between `add` and `incr`.
    cache.add(counter_key, 0, 2 * window_seconds)
    if cache.incr(counter_key) > limit:
        raise Throttled(wait=max(1, window_start + window_seconds - now))


def get_subscriber_network(client_address: str) -> str:
    """Maps an IPv6 address to its network, in which one subscriber can take any address."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
