"""A model serializer that takes types and limits from the model, and never queries the database.

A foreign key is listed as `<name>_id` and is a plain UUID: services resolve it inside the actor's
workspace, and enforce uniqueness under the workspace lock.
"""

from typing import Any

from rest_framework import serializers
from rest_framework.validators import UniqueValidator


class FlatModelSerializer(serializers.ModelSerializer[Any]):
    def build_field(self, field_name: str, info: Any, model_class: Any, nested_depth: int) -> Any:
        relation = info.forward_relations.get(field_name.removesuffix("_id"))
        if relation:
            is_nullable = relation.model_field.null
            return serializers.UUIDField, {"allow_null": is_nullable, "required": not is_nullable}

        field_class, options = super().build_field(field_name, info, model_class, nested_depth)
        options["validators"] = [
            validator
            for validator in options.get("validators", [])
            if not isinstance(validator, UniqueValidator)
        ]
        if field_class is serializers.DecimalField:
            options["normalize_output"] = True
        if field_class is serializers.ChoiceField:
            options["allow_blank"] = False
        return field_class, options

    def get_validators(self) -> list[Any]:
        return []
