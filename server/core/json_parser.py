import json
from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class CamelCaseJsonParser(JSONParser):
    """Unlike the camel-case package's parser, answers 400 to deep nesting and lone surrogates."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = json.load(stream)
            # A lone surrogate can be neither stored nor quoted in an error message.
            json.dumps(data, ensure_ascii=False).encode()
            return underscoreize(data)
        except (RecursionError, ValueError) as error:
            raise ParseError(f"Invalid JSON: {error}") from error
