"""Session tokens. A token names a member, and so one user in one workspace."""

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import User
from workspaces.actors import Actor
from workspaces.models import Member

MEMBER_ID_CLAIM = "member_id"
USER_ID_CLAIM = "user_id"


def get_token_member(token: Token) -> Member:
    """Returns the active member of a verified token, with its user and workspace, in one query."""
    if MEMBER_ID_CLAIM not in token or USER_ID_CLAIM not in token:
        raise AuthenticationFailed("The token names no member.", "token_not_valid")
    try:
        return Member.objects.select_related("user", "workspace").get(
            id=token[MEMBER_ID_CLAIM], user_id=token[USER_ID_CLAIM], active=True
        )
    except Member.DoesNotExist as error:
        raise AuthenticationFailed("The member was removed.", "member_removed") from error


def authenticate_access_token(encoded_token: str | bytes) -> Member:
    try:
        token = AccessToken(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise AuthenticationFailed(str(error), "token_not_valid") from error
    return get_token_member(token)


class BearerAuthentication(JWTAuthentication):
    def get_encoded_token(self, request: Request) -> bytes | None:
        header = self.get_header(request)
        return self.get_raw_token(header) if header else None


class MemberAuthentication(BearerAuthentication):
    """Sets `request.user`, and `request.auth` to the member."""

    def authenticate(self, request: Request) -> tuple[User | None, Member] | None:  # type: ignore[override]
        encoded_token = self.get_encoded_token(request)
        if encoded_token is None:
            return None
        member = authenticate_access_token(encoded_token)
        return member.user, member


class MemberAuthenticationScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "workspaces.authentication.MemberAuthentication"
    name = "memberToken"


def get_member(request: Request) -> Member:
    if not isinstance(request.auth, Member):
        raise NotAuthenticated
    return request.auth


def get_actor(request: Request) -> Actor:
    return Actor.for_member(get_member(request))
