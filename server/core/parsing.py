from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer


def parse_body(request: Request, serializer_class: type[Serializer[Any]]) -> Any:
    """Returns the validated body of `request`, or raises ValidationError."""
    return _validate_data(request.data, serializer_class)


def parse_query(request: Request, serializer_class: type[Serializer[Any]]) -> Any:
    """Returns the validated query parameters of `request`, or raises ValidationError."""
    return _validate_data(request.query_params, serializer_class)


def _validate_data(data: Any, serializer_class: type[Serializer[Any]]) -> Any:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
