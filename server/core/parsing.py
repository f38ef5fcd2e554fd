from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer


def parse_body(request: Request, serializer_class: type[Serializer[Any]]) -> Any:
    """Returns the validated body of `request`, or raises ValidationError."""
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
