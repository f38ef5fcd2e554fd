"""Rate limits on an atomic counter. DRF's throttles admit extra requests under concurrency."""

import ipaddress
import logging
import time

from django.core.cache import BaseCache, cache
from django.core.cache.backends.locmem import LocMemCache
from redis import RedisError
from rest_framework.exceptions import Throttled

logger = logging.getLogger(__name__)

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

_process_cache = LocMemCache("rate_limits", {"OPTIONS": {"MAX_ENTRIES": 100_000}})


def count_request(key: str, *, limit: int, window_seconds: int) -> None:
    """Raises `Throttled` (429) beyond `limit` calls in the window that the first call opened.

    While Redis is down, each process counts its own requests.
    """
    try:
        _count_in_cache(cache, key, limit, window_seconds)
    except RedisError as error:
        logger.warning("Counting requests in this process: Redis is unavailable: %s", error)
        _count_in_cache(_process_cache, key, limit, window_seconds)


def _count_in_cache(counters: BaseCache, key: str, limit: int, window_seconds: int) -> None:
    now = int(time.time())
    window_start = counters.get_or_set(f"rate_window:{key}", now, window_seconds) or now
    counter_key = f"rate_count:{key}:{window_start}"
    # The counter outlives its window, so it cannot expire between `add` and `incr`.
    counters.add(counter_key, 0, 2 * window_seconds)
    if counters.incr(counter_key) > limit:
        raise Throttled(wait=max(1, window_start + window_seconds - now))


def get_subscriber_network(client_address: str) -> str:
    """Maps an IPv6 address to its network, in which one subscriber can take any address."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
