"""The OpenAPI description of the operations in `resources`."""

from collections.abc import Callable
from typing import Any, TypeVar

from drf_spectacular.utils import (
    OpenApiExample,
    OpenApiParameter,
    extend_schema,
    extend_schema_serializer,
    extend_schema_view,
)
from rest_framework import serializers

from core.serializers import ErrorSerializer, declare_errors
from public_api.v1.resources import IDEMPOTENCY_HEADER, Resource
from public_api.v1.validation import SerializerClass

ResourceClass = TypeVar("ResourceClass", bound=type[Resource])
Handler = TypeVar("Handler", bound=Callable[..., Any])

ACCESS_ERRORS = declare_errors(401, 403, 429)
RECORD_ERRORS = ACCESS_ERRORS | {404: ErrorSerializer}
WRITE_ERRORS = RECORD_ERRORS | declare_errors(400, 409, 415)
IDEMPOTENCY_PARAMETER = OpenApiParameter(
    IDEMPOTENCY_HEADER,
    location=OpenApiParameter.HEADER,
    description="A unique value. A repeat within 24 hours gets the first response again.",
)


def describe_write(
    summary: str,
    request: SerializerClass | None,
    response: SerializerClass,
    *,
    status: int = 200,
    example: dict[str, Any] | None = None,
) -> Callable[[Handler], Handler]:
    return extend_schema(
        summary=summary,
        request=request,
        parameters=[IDEMPOTENCY_PARAMETER],
        responses={status: response} | WRITE_ERRORS,
        examples=[OpenApiExample("Example", example, request_only=True)] if example else None,
    )


def describe_resource(
    tag: str, noun: str, example: dict[str, Any]
) -> Callable[[ResourceClass], ResourceClass]:
    """`noun` names one record, with its article. `example` is the body of a create."""

    def decorate_resource(resource: ResourceClass) -> ResourceClass:
        request, response = resource.input_class, resource.output_class
        page = _build_page_serializer(response)
        operations: dict[str, Any] = {
            "list": extend_schema(
                summary=f"List {tag.lower()}",
                parameters=[resource.filter_class],
                responses={200: page, 400: ErrorSerializer} | ACCESS_ERRORS,
            ),
            "retrieve": extend_schema(
                summary=f"Get {noun}", responses={200: response} | RECORD_ERRORS
            ),
            "create": describe_write(
                f"Create {noun}", request, response, status=201, example=example
            ),
            "partial_update": describe_write(f"Change {noun}", request, response),
            "destroy": extend_schema(
                summary=f"Delete {noun}", responses={204: None} | RECORD_ERRORS
            ),
        }
        defined = {name: schema for name, schema in operations.items() if hasattr(resource, name)}
        return extend_schema(tags=[tag])(extend_schema_view(**defined)(resource))

    return decorate_resource


def _build_page_serializer(record_serializer: SerializerClass) -> SerializerClass:
    @extend_schema_serializer(many=False, component_name=f"{record_serializer.__name__}Page")
    class PageSerializer(serializers.Serializer[Any]):
        results = record_serializer(many=True)
        next_cursor = serializers.CharField(allow_null=True, help_text="Null on the last page.")

    return PageSerializer
