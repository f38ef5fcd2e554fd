import json
from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser

from core.errors import ApplicationError

MAX_BODY_MEGABYTES = 16
MAX_BODY_BYTES = MAX_BODY_MEGABYTES * 1024 * 1024


class SyncParser(BaseParser):
    """Parses JSON with its own size limit: a full batch can exceed Django's default."""

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            message = f"The body exceeds the limit of {MAX_BODY_MEGABYTES} MB."
            raise ApplicationError("body_too_large", message, status_code=413)
        try:
            # An AI fill's snapshot is stored as the phone wrote it.
            return underscoreize(json.loads(body), ignore_fields=["snapshot_before"])
        except (RecursionError, ValueError) as error:
            raise ParseError(f"Invalid JSON: {error}") from error
