"""The guest token, which opens `POST /ai/fill` and nothing else."""

from datetime import timedelta

from django.contrib.auth.models import AnonymousUser
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token


class GuestToken(Token):
    token_type = "guest"
    lifetime = timedelta(days=30)


class GuestAuthentication(BaseAuthentication):
    """Accepts a guest token, and leaves any other credential to the next authentication class."""

    def authenticate(self, request: Request) -> tuple[AnonymousUser, GuestToken] | None:
        scheme, _, encoded_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        try:
            return AnonymousUser(), GuestToken(encoded_token)  # type: ignore[arg-type]
        except TokenError:
            return None

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"
