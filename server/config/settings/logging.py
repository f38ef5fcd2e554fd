"""Every logger, uvicorn's included, writes through one handler that redacts link tokens."""

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "links.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        name: {"handlers": [], "propagate": True}
        for name in ["django", "django.server", "uvicorn", "uvicorn.access", "uvicorn.error"]
    },
}
