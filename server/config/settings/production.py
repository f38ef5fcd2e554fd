"""Production settings, for processes behind a proxy that terminates TLS."""

import sys

from config.env import env
from config.required_variables import find_environment_error

# Precedes the base settings, which would stop at the first missing variable with a traceback.
if _environment_error := find_environment_error():
    sys.exit(f"{_environment_error} See docs/settings.md.")

from config.settings.base import *

DEBUG = False
SECRET_KEY = env.str("SECRET_KEY")
FIELD_ENCRYPTION_KEY = env.str("FIELD_ENCRYPTION_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [env.url("PUBLIC_URL").hostname, *env.list("ALLOWED_HOSTS", default=[])]
# With 0, every client would have the proxy's address, and all would share one rate limit.
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)

DATABASES["default"]["OPTIONS"].setdefault("connect_timeout", 5)
DATABASES["default"]["OPTIONS"]["pool"] |= {
    # Below the app's 15-second timeout, so that no thread waits for a phone that has given up.
    "timeout": 10,
    # The pool's delay between attempts doubles until this passes, and then starts over.
    "reconnect_timeout": 3,
}

REDIS_URL = env.str("REDIS_URL")
_REDIS_TIMEOUT_SECONDS = 1
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {
            "socket_connect_timeout": _REDIS_TIMEOUT_SECONDS,
            "socket_timeout": _REDIS_TIMEOUT_SECONDS,
        },
    },
}
_CHANNEL_LAYER_HOST = {
    "address": REDIS_URL,
    # With a timeout, redis-py on Python 3.11 can lose a cancellation: the consumer of a closed
    # socket then never ends, and blocks the server's shutdown. TCP keepalive detects a dead peer.
    "socket_timeout": None,
    # After a restart all phones subscribe at once, and redis-py refuses any beyond this number.
    "max_connections": 1000,
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [_CHANNEL_LAYER_HOST]},
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    # A request that queues a task does not wait for the broker to return.
    "max_retries": 0,
    "socket_connect_timeout": _REDIS_TIMEOUT_SECONDS,
    "socket_timeout": 5,
    # When the tasks of a killed worker are delivered again. Above the longest retry delay, 600 s.
    "visibility_timeout": 15 * 60,
}
# A worker does wait, for as long as it takes.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

vars().update(env.email("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

SECURE_SSL_REDIRECT = True
# A health probe reaches the process directly, without TLS.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
