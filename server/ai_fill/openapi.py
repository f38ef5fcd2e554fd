"""Describes the fill's pydantic schemas and guest token to drf-spectacular."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension, OpenApiSerializerExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent
from drf_spectacular.utils import Direction
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaValue
from pydantic_core import core_schema

COMPONENT_PREFIX = "Fill"


class OpenApi30Generator(GenerateJsonSchema):
    """Writes the OpenAPI 3.0 dialect, which has neither `const` nor a null type."""

    def nullable_schema(self, schema: core_schema.NullableSchema) -> JsonSchemaValue:
        return {**self.generate_inner(schema["schema"]), "nullable": True}

    def literal_schema(self, schema: core_schema.LiteralSchema) -> JsonSchemaValue:
        return {"type": "string", "enum": list(schema["expected"])}

    def decimal_schema(self, schema: core_schema.DecimalSchema) -> JsonSchemaValue:
        return {"type": "string", "format": "decimal", "pattern": r"^\d+(\.\d+)?$"}

    def default_schema(self, schema: core_schema.WithDefaultSchema) -> JsonSchemaValue:
        # openapi-typescript makes a property that has a default required.
        return self.generate_inner(schema["schema"])

    def field_title_should_be_set(self, schema: Any) -> bool:
        return False


class SchemaExtension(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    target_class = "ai_fill.context_schema.Schema"
    match_subclasses = True
    priority = 1

    def get_name(self, auto_schema: AutoSchema, direction: Direction) -> str:
        return f"{COMPONENT_PREFIX}{self.target.__name__}"

    def map_serializer(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        schema: dict[str, Any] = self.target.model_json_schema(
            ref_template=f"#/components/schemas/{COMPONENT_PREFIX}{{model}}",
            schema_generator=OpenApi30Generator,
            mode="validation" if direction == "request" else "serialization",
        )
        for model_name, model_schema in schema.pop("$defs").items():
            name = f"{COMPONENT_PREFIX}{model_name}"
            auto_schema.registry.register_on_missing(
                ResolvedComponent(name, ResolvedComponent.SCHEMA, model_schema, name)  # type: ignore[no-untyped-call]
            )
        return schema


class GuestAuthenticationExtension(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = "ai_fill.authentication.GuestAuthentication"
    name = "guestToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer", "description": "From `POST /auth/guest`."}
