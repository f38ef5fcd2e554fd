"""Provider sign-in: the app starts an attempt, gets a code, and posts it with its PKCE verifier."""

import hashlib
from datetime import timedelta

from allauth.socialaccount.models import SocialAccount, SocialLogin
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.http import urlsafe_base64_encode

from accounts.models import AppleGrant, OAuthAttempt, OAuthProvider, User
from accounts.providers import OAuthRefusedError, exchange_code, get_provider
from accounts.services import get_or_create_user
from core.encryption import encrypt_secret
from core.errors import ApplicationError

ATTEMPT_LIFETIME = timedelta(minutes=15)
# An expired attempt is kept for a while, so that the callback can still return to the app.
ATTEMPT_RETENTION = timedelta(days=1)


class AttemptExpiredError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("oauth_expired", "`state` is unknown, used or expired.")


def start_attempt(*, provider: str, code_challenge: str, return_url: str = "") -> OAuthAttempt:
    """Without `return_url`, the attempt is a native Apple sign-in."""
    attempt = OAuthAttempt(provider=provider, code_challenge=code_challenge, return_url=return_url)
    # Refuses an unconfigured provider before the user is asked for consent.
    get_provider(attempt)
    attempt.save(force_insert=True)
    return attempt


def record_callback(*, state: str, user_name: str) -> OAuthAttempt:
    OAuthAttempt.objects.filter(state=state).update(user_name=user_name)
    return _get_attempt(state)


def complete_attempt(*, state: str, code: str, code_verifier: str, name: str = "") -> User:
    attempt = _consume_attempt(state, code_verifier)
    login, refresh_token = exchange_code(attempt, code, code_verifier)
    name = name or attempt.user_name or login.account.extra_data.get("name", "")
    with transaction.atomic():
        user = _resolve_user(login, name)
        if attempt.provider == OAuthProvider.APPLE and refresh_token:
            AppleGrant.objects.update_or_create(
                user=user,
                client_id=login.provider.app.client_id,
                defaults={"encrypted_refresh_token": encrypt_secret(refresh_token.encode())},
            )
    return user


def delete_expired_attempts() -> None:
    OAuthAttempt.objects.filter(created_at__lt=timezone.now() - ATTEMPT_RETENTION).delete()


def compute_code_challenge(code_verifier: str) -> str:
    """The S256 method of RFC 7636."""
    return urlsafe_base64_encode(hashlib.sha256(code_verifier.encode()).digest())


def _get_attempt(state: str) -> OAuthAttempt:
    try:
        return OAuthAttempt.objects.get(state=state)
    except OAuthAttempt.DoesNotExist as error:
        raise AttemptExpiredError from error


def _consume_attempt(state: str, code_verifier: str) -> OAuthAttempt:
    attempt = _get_attempt(state)
    if not constant_time_compare(compute_code_challenge(code_verifier), attempt.code_challenge):
        raise OAuthRefusedError("`codeVerifier` does not match the attempt's `codeChallenge`.")
    # Of two simultaneous calls, only one deletes the row.
    deleted_count, _ = OAuthAttempt.objects.filter(state=state).delete()
    if not deleted_count or timezone.now() > attempt.created_at + ATTEMPT_LIFETIME:
        raise AttemptExpiredError
    return attempt


def _resolve_user(login: SocialLogin, name: str) -> User:
    """Identifies the user by the provider's subject, or else by a verified email address."""
    identity = {"provider": login.account.provider, "uid": login.account.uid}
    if account := SocialAccount.objects.filter(**identity).first():
        return User.objects.get(id=account.user_id)

    verified_emails = [address.email for address in login.email_addresses if address.verified]
    if not verified_emails:
        raise ApplicationError("email_not_verified", "The identity token has no verified `email`.")
    user = get_or_create_user(email=verified_emails[0].lower(), name=name)
    SocialAccount.objects.get_or_create(**identity, defaults={"user": user})
    return user
