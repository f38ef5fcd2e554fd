from typing import Any

from rest_framework import serializers


class ErrorSerializer(serializers.Serializer[Any]):
    """The body of every error response."""

    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(required=False)  # type: ignore[assignment]


def declare_errors(*status_codes: int) -> dict[int, type[ErrorSerializer]]:
    """Returns the error entries of `extend_schema(responses=...)`."""
    return dict.fromkeys(status_codes, ErrorSerializer)
