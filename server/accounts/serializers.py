import re
from typing import Any

from django.conf import settings
from rest_framework import serializers

from accounts.email_codes import CODE_LENGTH
from accounts.models import MAX_NAME_LENGTH, OAuthProvider
from core.model_serializers import FlatModelSerializer
from sync.serializers.records import MemberSerializer, WorkspaceSerializer
from workspaces.models import LineOfWork, Locale, Role, Workspace

MAX_EMAIL_LENGTH = 254
MAX_TOKEN_LENGTH = 4096


class LowercaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class NewWorkspaceSerializer(FlatModelSerializer):
    class Meta:
        model = Workspace
        fields = ["name", "line_of_work", "locale", "currency", "time_zone"]


class EmailCodeSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    locale = serializers.ChoiceField(Locale.choices, default=Locale.PT_BR.value)


class EmailCodeSentSerializer(serializers.Serializer[Any]):
    resend_after_seconds = serializers.IntegerField()


class SignInSerializer(serializers.Serializer[Any]):
    workspace = NewWorkspaceSerializer(
        required=False, help_text="The profile of the workspace that a new user gets."
    )


class EmailSignInSerializer(SignInSerializer):
    email = LowercaseEmailField()
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class OAuthSignInSerializer(SignInSerializer):
    state = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    code = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    code_verifier = serializers.RegexField(r"^[A-Za-z0-9._~-]{43,128}$")
    name = serializers.CharField(
        required=False, allow_blank=True, help_text="The name from native Apple sign-in."
    )


class OAuthStartSerializer(serializers.Serializer[Any]):
    provider = serializers.ChoiceField(OAuthProvider.choices)
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$")
    return_url = serializers.CharField(
        required=False, max_length=200, help_text="Omitted for native Apple sign-in."
    )

    def validate_return_url(self, url: str) -> str:
        if not re.fullmatch(settings.OAUTH_RETURN_URL_PATTERN, url):
            raise serializers.ValidationError("This is not the app's sign-in URL.")
        return url

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        if attrs["provider"] != OAuthProvider.APPLE and "return_url" not in attrs:
            raise serializers.ValidationError({"return_url": "This provider requires it."})
        return attrs


class OAuthAttemptSerializer(serializers.Serializer[Any]):
    state = serializers.CharField()
    nonce = serializers.CharField()
    authorization_url = serializers.CharField(allow_blank=True, help_text="Empty when native.")


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class SessionSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user_id = serializers.UUIDField()
    email = serializers.CharField()
    workspace = WorkspaceSerializer()
    member = MemberSerializer()


class MembershipSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField(source="id")
    role = serializers.ChoiceField(Role.choices)
    workspace_id = serializers.UUIDField()
    workspace_name = serializers.CharField(source="workspace.name", allow_blank=True)
    line_of_work = serializers.ChoiceField(LineOfWork.choices, source="workspace.line_of_work")
    owner_name = serializers.CharField()
    has_data = serializers.BooleanField()


class AccountSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(source="user.name")
    email = serializers.CharField(source="user.email")
    memberships = MembershipSerializer(many=True)
    invitations = MembershipSerializer(many=True)


class SignInResultSerializer(serializers.Serializer[Any]):
    session = SessionSerializer(
        allow_null=True, help_text="Null when the user has only invitations to answer."
    )
    account_token = serializers.CharField(help_text="A Bearer token for the /account routes.")
    account = AccountSerializer()


class AccountNameSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class WorkspaceSelectionSerializer(serializers.Serializer[Any]):
    workspace_id = serializers.UUIDField()
