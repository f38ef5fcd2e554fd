"""Calls to Apple and Google, through django-allauth's clients."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from allauth.socialaccount.adapter import DefaultSocialAccountAdapter, get_adapter
from allauth.socialaccount.models import SocialApp, SocialLogin
from allauth.socialaccount.providers.oauth2.client import OAuth2Client, OAuth2Error
from allauth.socialaccount.providers.oauth2.provider import OAuth2Provider
from django.conf import settings
from django.core.exceptions import ValidationError
from django.urls import reverse
from requests import RequestException

from accounts.models import OAuthAttempt, OAuthProvider
from core.errors import ApplicationError

logger = logging.getLogger(__name__)

APPLE_REVOCATION_URL = "https://appleid.apple.com/auth/revoke"
SCOPES: dict[str, list[str]] = {
    OAuthProvider.APPLE: ["name", "email"],
    OAuthProvider.GOOGLE: ["openid", "profile", "email"],
}


class OAuthRefusedError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__("oauth_refused", message)


class ProviderAdapter(DefaultSocialAccountAdapter):  # type: ignore[misc]
    """The SOCIALACCOUNT_ADAPTER, which decides how the server and the browser reach a provider."""

    def get_authorization_endpoint(self, provider: OAuth2Provider) -> str:
        return str(provider.oauth2_adapter_class.authorize_url)


def get_provider(attempt: OAuthAttempt) -> OAuth2Provider:
    client_id = settings.APPLE_NATIVE_CLIENT_ID if attempt.is_native else None
    try:
        return get_adapter().get_provider(None, attempt.provider, client_id)
    except SocialApp.DoesNotExist as error:
        message = f"The server has no credentials for the `{attempt.provider}` provider."
        raise ApplicationError("provider_not_configured", message, status_code=409) from error


def build_authorization_url(attempt: OAuthAttempt) -> str:
    provider = get_provider(attempt)
    parameters = {"response_type": "code", "state": attempt.state, "nonce": attempt.nonce}
    # Apple documents no PKCE, so its challenge is checked only by this server.
    if attempt.provider == OAuthProvider.GOOGLE:
        parameters |= {
            "code_challenge": attempt.code_challenge,
            "code_challenge_method": "S256",
            "prompt": "select_account",
        }
    url = get_adapter().get_authorization_endpoint(provider)
    client = _create_client(provider, _get_callback_url(attempt))
    return str(client.get_redirect_url(url, SCOPES[attempt.provider], parameters))


def exchange_code(attempt: OAuthAttempt, code: str, code_verifier: str) -> tuple[SocialLogin, str]:
    """Returns the identity and the provider's refresh token, which may be empty.

    allauth checks the identity token's signature, issuer, audience and expiry, but not its nonce.
    """
    provider = get_provider(attempt)
    client = _create_client(provider, _get_callback_url(attempt))
    uses_pkce = attempt.provider == OAuthProvider.GOOGLE
    with _convert_provider_errors(attempt.provider):
        tokens = client.get_access_token(code, code_verifier if uses_pkce else None)
        login = provider.verify_token(None, tokens)
    if login.account.extra_data.get("nonce") != attempt.nonce:
        raise OAuthRefusedError("The identity token's `nonce` belongs to another sign-in.")
    return login, tokens.get("refresh_token", "")


def revoke_apple_token(client_id: str, refresh_token: str) -> None:
    client = _create_client(get_adapter().get_provider(None, OAuthProvider.APPLE, client_id))
    form = {
        "client_id": client_id,
        "client_secret": client.generate_client_secret(),
        "token": refresh_token,
        "token_type_hint": "refresh_token",
    }
    with get_adapter().get_requests_session() as session:
        session.post(APPLE_REVOCATION_URL, form).raise_for_status()


def _get_callback_url(attempt: OAuthAttempt) -> str:
    return "" if attempt.is_native else f"{settings.PUBLIC_URL}{reverse('oauth-callback')}"


def _create_client(provider: OAuth2Provider, callback_url: str = "") -> OAuth2Client:
    adapter_class = provider.oauth2_adapter_class
    return adapter_class.client_class(
        request=None,
        consumer_key=provider.app.client_id,
        consumer_secret=provider.app.secret,
        access_token_method=adapter_class.access_token_method,
        access_token_url=adapter_class.access_token_url,
        callback_url=callback_url,
    )


@contextmanager
def _convert_provider_errors(provider_name: str) -> Iterator[None]:
    try:
        yield
    except (OAuth2Error, RequestException, ValidationError) as error:
        logger.warning("Code exchange with %s failed.", provider_name, exc_info=True)
        # allauth wraps a failed download of the signing keys in a ValidationError.
        if isinstance(error, RequestException) or isinstance(error.__cause__, RequestException):
            message = f"The `{provider_name}` provider is unreachable."
            raise ApplicationError("provider_unreachable", message, status_code=424) from error
        raise OAuthRefusedError("`code` gave no valid identity token.") from error
