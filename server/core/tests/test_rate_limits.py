import time

from rest_framework.exceptions import Throttled

from core.rate_limits import count_request
from tests.concurrency import run_concurrently


def is_request_admitted():
    try:
        count_request("client", limit=3, window_seconds=60)
    except Throttled:
        return False
    return True


def test_concurrent_requests_do_not_exceed_the_limit():
    assert sum(run_concurrently([is_request_admitted] * 12)) == 3


def test_count_restarts_after_the_window(monkeypatch):
    while is_request_admitted():
        pass
    later = time.time() + 61
    monkeypatch.setattr(time, "time", lambda: later)

    assert is_request_admitted()


def test_limit_holds_while_redis_is_down(settings, tmp_path):
    backend = "django.core.cache.backends.redis.RedisCache"
    settings.CACHES = {"default": {"BACKEND": backend, "LOCATION": f"unix://{tmp_path}/missing"}}

    assert [is_request_admitted() for _ in range(4)] == [True, True, True, False]
