from typing import Any

from rest_framework import serializers

from accounts.models import MAX_NAME_LENGTH
from accounts.serializers import LowercaseEmailField
from workspaces.models import Permission


class PermissionsSerializer(serializers.Serializer[Any]):
    permissions = serializers.ListField(
        child=serializers.ChoiceField(Permission.choices),
        max_length=len(Permission),
        required=False,
    )


class InvitationSerializer(PermissionsSerializer):
    email = LowercaseEmailField()
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class MemberAccessSerializer(PermissionsSerializer):
    active = serializers.BooleanField(required=False)
