"""Authentication of a user, whatever the workspace, for the routes under /account."""

from datetime import timedelta

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from workspaces.authentication import USER_ID_CLAIM, BearerAuthentication


class AccountToken(Token):
    """Issued at sign-in, so that a user with no workspace yet can answer an invitation."""

    token_type = "account"
    lifetime = timedelta(minutes=30)


class AccountTokenAuthentication(BearerAuthentication):
    """Leaves a token of any other type to the next authentication class."""

    def authenticate(self, request: Request) -> tuple[User, Token] | None:  # type: ignore[override]
        encoded_token = self.get_encoded_token(request)
        if encoded_token is None:
            return None
        try:
            token = AccountToken(encoded_token)  # type: ignore[arg-type]
        except TokenError:
            return None
        user = User.objects.filter(id=token[USER_ID_CLAIM]).first()
        if user is None:
            raise AuthenticationFailed("The token's user was deleted.", "token_not_valid")
        return user, token


class AccountTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.AccountTokenAuthentication"
    name = "accountToken"


def get_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
