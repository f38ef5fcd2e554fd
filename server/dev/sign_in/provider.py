"""A local OpenID provider with the documented checks and claims of Apple and Google."""

import hashlib
import secrets
import time
from dataclasses import dataclass, field
from typing import Any

import jwt
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from django.conf import settings
from django.core.cache import cache
from django.http import QueryDict

from accounts.oauth import compute_code_challenge
from dev.sign_in.keys import sign_identity_token

ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
LIFETIME_SECONDS = 300


class ProviderError(Exception):
    """Its argument is an OAuth error code."""


@dataclass(frozen=True)
class Authorization:
    provider: str
    client_id: str
    email: str
    nonce: str
    name: str = ""
    redirect_uri: str | None = None
    code_challenge: str | None = None
    # Lets a test obtain an identity token with other claims than the correct ones.
    claim_overrides: dict[str, Any] = field(default_factory=dict)


def issue_code(authorization: Authorization) -> str:
    code = secrets.token_urlsafe()
    cache.set(f"oauth_code:{code}", authorization, LIFETIME_SECONDS)
    return code


def redeem_code(provider: str, form: QueryDict) -> dict[str, Any]:
    _authenticate_client(provider, form)
    cache_key = f"oauth_code:{form.get('code')}"
    authorization = cache.get(cache_key)
    if not cache.delete(cache_key) or not _matches_token_request(authorization, form):
        raise ProviderError("invalid_grant")

    refresh_token = secrets.token_urlsafe()
    cache.set(f"oauth_refresh_token:{refresh_token}", authorization.client_id, None)
    return {
        "access_token": secrets.token_urlsafe(),
        "expires_in": LIFETIME_SECONDS,
        "id_token": sign_identity_token(_build_claims(authorization)),
        "refresh_token": refresh_token,
        "token_type": "Bearer",
    }


def revoke_refresh_token(form: QueryDict) -> None:
    _authenticate_client("apple", form)
    cache_key = f"oauth_refresh_token:{form.get('token')}"
    if cache.get(cache_key) == form["client_id"]:
        cache.delete(cache_key)


def is_refresh_token_valid(refresh_token: str) -> bool:
    return f"oauth_refresh_token:{refresh_token}" in cache


def _matches_token_request(authorization: Authorization | None, form: QueryDict) -> bool:
    verifier = form.get("code_verifier")
    return (
        authorization is not None
        and authorization.client_id == form.get("client_id")
        and authorization.redirect_uri == form.get("redirect_uri")
        and authorization.code_challenge == (verifier and compute_code_challenge(verifier))
    )


def _authenticate_client(provider: str, form: QueryDict) -> None:
    apps: Any = settings.SOCIALACCOUNT_PROVIDERS[provider]["APPS"]
    app = next(app for app in apps if app["client_id"] == form["client_id"])
    client_secret = form.get("client_secret", "")
    if provider == "google":
        if client_secret != app["secret"]:
            raise ProviderError("invalid_client")
        return

    key: Any = load_pem_private_key(app["settings"]["certificate_key"].encode(), None).public_key()
    try:
        jwt.decode(
            client_secret,
            key,
            ["ES256"],
            audience=ISSUERS["apple"],
            issuer=app["key"],
            subject=app["client_id"],
        )
    except jwt.PyJWTError as error:
        raise ProviderError("invalid_client") from error


def _build_claims(authorization: Authorization) -> dict[str, Any]:
    issued_at = int(time.time())
    claims = {
        "iss": ISSUERS[authorization.provider],
        "aud": authorization.client_id,
        "sub": hashlib.sha256(authorization.email.encode()).hexdigest(),
        "iat": issued_at,
        "exp": issued_at + LIFETIME_SECONDS,
        "nonce": authorization.nonce,
        "email": authorization.email,
        "email_verified": True,
    }
    if authorization.provider == "google":
        claims["name"] = authorization.name
    return claims | authorization.claim_overrides
