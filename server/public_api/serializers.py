"""The owner's routes for API keys."""

from typing import Any

from rest_framework import serializers

from public_api.models import ApiKey
from public_api.v1.outputs import OutputSerializer


class ApiKeySerializer(OutputSerializer):
    class Meta:
        model = ApiKey
        fields = ["id", "label", "access", "suffix", "created_at", "last_used_at"]


class NewApiKeySerializer(serializers.ModelSerializer[ApiKey]):
    class Meta:
        model = ApiKey
        fields = ["label", "access"]


class CreatedApiKeySerializer(serializers.Serializer[Any]):
    key = ApiKeySerializer()
    secret = serializers.CharField(help_text="Returned only once.")
    mcp_url = serializers.CharField()


class ApiKeyListSerializer(serializers.Serializer[Any]):
    keys = ApiKeySerializer(many=True)
    docs_url = serializers.CharField()
    mcp_url = serializers.CharField()
