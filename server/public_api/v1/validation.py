from collections.abc import Mapping
from contextlib import suppress
from datetime import datetime
from typing import Any

from django.utils import timezone
from djangorestframework_camel_case.util import camelize
from rest_framework import serializers

from workspaces.models import Workspace

MIN_YEAR, MAX_YEAR = 1950, 2199

SerializerClass = type[serializers.Serializer[Any]]


class StrictSerializer(serializers.Serializer[Any]):
    def to_internal_value(self, data: Any) -> Any:
        """Refuses unknown fields, so a misspelled field or filter is not silently ignored."""
        if isinstance(data, Mapping) and (unknown_names := data.keys() - self.fields.keys()):
            errors = {name: ["Unknown field."] for name in unknown_names}
            raise serializers.ValidationError(camelize(errors))
        return super().to_internal_value(data)


class InstantField(serializers.DateTimeField):
    """A time that can be converted to every time zone without overflow."""

    def to_internal_value(self, value: Any) -> datetime:
        with suppress(OverflowError):
            instant = super().to_internal_value(value)
            if MIN_YEAR <= instant.year <= MAX_YEAR:
                return instant
        raise serializers.ValidationError(f"Expected a year from {MIN_YEAR} to {MAX_YEAR}.")


def validate_input(
    workspace: Workspace, serializer_class: SerializerClass, data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Reads a time that has no UTC offset in the workspace's time zone."""
    serializer = serializer_class(data=data, partial=partial)
    with timezone.override(workspace.tzinfo):
        serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
