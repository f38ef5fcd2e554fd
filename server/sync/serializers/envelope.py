"""The request and the response of `POST /sync`."""

from typing import Any
from uuid import UUID

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field, inline_serializer
from rest_framework import serializers

from core.serializers import ErrorSerializer
from sync.collections import COLLECTIONS
from sync.models import MutationStatus
from sync.mutation_types import MUTATION_SERIALIZERS

MAX_MUTATIONS_PER_REQUEST = 50
MAX_SAFE_INTEGER = 2**53 - 1


class SyncCursorSerializer(serializers.Serializer[Any]):
    restore_epoch = serializers.IntegerField(min_value=0, max_value=MAX_SAFE_INTEGER)
    permissions_epoch = serializers.CharField(allow_blank=True, max_length=200)
    version = serializers.IntegerField(min_value=0, max_value=MAX_SAFE_INTEGER)
    id = serializers.UUIDField(allow_null=True, help_text="Null once `version` is fully pulled.")


@extend_schema_field(PolymorphicProxySerializer("Mutation", dict(MUTATION_SERIALIZERS), "type"))
class MutationField(serializers.Field[Any, Any, Any, Any]):
    """Checks only `mutationId`. The rest is validated later, so a bad mutation fails alone."""

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        try:
            return {**data, "mutation_id": UUID(data["mutation_id"])}
        except (AttributeError, KeyError, TypeError, ValueError) as error:
            message = "Expected an object whose `mutationId` is a UUID."
            raise serializers.ValidationError(message) from error


class SyncSerializer(serializers.Serializer[Any]):
    cursor = SyncCursorSerializer(allow_null=True)
    mutations = serializers.ListField(child=MutationField(), max_length=MAX_MUTATIONS_PER_REQUEST)


class MutationResultSerializer(serializers.Serializer[Any]):
    mutation_id = serializers.UUIDField()
    status = serializers.ChoiceField(MutationStatus.choices)
    error = ErrorSerializer(allow_null=True)


class TombstoneSerializer(serializers.Serializer[Any]):
    collection = serializers.ChoiceField([collection.name for collection in COLLECTIONS])
    id = serializers.UUIDField()


class EpochChangeSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(["permissions", "restore"])
    backup_version = serializers.IntegerField(allow_null=True)


class SyncResponseSerializer(serializers.Serializer[Any]):
    results = MutationResultSerializer(many=True)
    changes = inline_serializer(
        "Changes", {collection.name: collection.serializer(many=True) for collection in COLLECTIONS}
    )
    tombstones = TombstoneSerializer(many=True)
    cursor = SyncCursorSerializer()
    has_more = serializers.BooleanField()
    epoch_change = EpochChangeSerializer(allow_null=True)
