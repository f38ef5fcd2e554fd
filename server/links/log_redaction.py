import logging
import re

LINK_PATH_PATTERN = re.compile(r"/l/[\w-]+")


class RedactingFormatter(logging.Formatter):
    """Removes link tokens from the formatted record, its traceback included."""

    def format(self, record: logging.LogRecord) -> str:
        return LINK_PATH_PATTERN.sub("/l/[token]", super().format(record))
