from dataclasses import asdict
from decimal import Decimal
from typing import Annotated, Any

from django.core.files.uploadedfile import UploadedFile
from drf_spectacular.utils import extend_schema_field
from pydantic import Field
from rest_framework import serializers

from ai_fill import limits
from ai_fill.context_schema import Context, Schema, parse_context
from ai_fill.pipeline.operations import FillResult, Operation, Outcome
from core.errors import ApplicationError

CAPTURE_FIELD_NAMES = ("audio", "image", "text")


class GuestTokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()


class CaptureFileField(serializers.FileField):
    """An uploaded recording or photo, within the file size limit, as bytes."""

    def __init__(self, **options: Any) -> None:
        super().__init__(allow_empty_file=True, **options)

    def run_validation(self, data: Any = serializers.empty) -> bytes:
        file = super().run_validation(data)
        if file.size == 0:
            raise ApplicationError("empty_file", f"`{self.field_name}` is an empty file.")
        limits.check_file_size(file.size)
        return bytes(file.read())


@extend_schema_field(Context)  # type: ignore[arg-type]
class ContextField(serializers.Field[Context, Any, Any, Any]):
    """JSON in a multipart field. A client that appends a Blob sends it as a file part."""

    def to_internal_value(self, data: Any) -> Context:
        context_json = data.read() if isinstance(data, UploadedFile) else data.encode()
        if len(context_json) > limits.MAX_CONTEXT_BYTES:
            raise limits.build_context_too_large_error()
        return parse_context(context_json)


class FillSerializer(serializers.Serializer[Any]):
    """Exactly one of `audio`, `image` and `text`."""

    audio = CaptureFileField(required=False)
    image = CaptureFileField(required=False)
    text = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=limits.MAX_TEXT_LENGTH,
        validators=[limits.check_text_length],
    )
    context = ContextField()  # type: ignore[assignment]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if sum(name in attrs for name in CAPTURE_FIELD_NAMES) != 1:
            raise ApplicationError(
                "invalid_capture", "Send exactly one of `audio`, `image` and `text`."
            )
        return attrs


class Response(Schema):
    """The operations to apply to the draft, in order. Only the outcome `parsed` has any."""

    outcome: Outcome
    transcript: str
    operations: list[Annotated[Operation, Field(discriminator="op")]]


def serialize_fill_result(result: FillResult) -> dict[str, Any]:
    return asdict(result, dict_factory=_format_decimals)


def _format_decimals(fields: list[tuple[str, Any]]) -> dict[str, Any]:
    return {
        name: f"{value.normalize():f}" if isinstance(value, Decimal) else value
        for name, value in fields
    }
