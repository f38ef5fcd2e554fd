"""Sends the real clients' requests to the local provider instead of Apple and Google."""

from typing import Any

from allauth.socialaccount.providers.oauth2.provider import OAuth2Provider
from django.conf import settings
from requests import PreparedRequest, Response, Session
from requests.adapters import HTTPAdapter

from accounts.providers import ProviderAdapter

LOCAL_PATHS = {
    "https://appleid.apple.com/auth/keys": "apple/keys",
    "https://appleid.apple.com/auth/revoke": "apple/revoke",
    "https://appleid.apple.com/auth/token": "apple/token",
    "https://oauth2.googleapis.com/token": "google/token",
    "https://www.googleapis.com/oauth2/v1/certs": "google/keys",
}


def build_local_url(path: str) -> str:
    return f"{settings.PUBLIC_URL}/dev/oauth/{path}"


class LocalTransport(HTTPAdapter):
    def send(self, request: PreparedRequest, *args: Any, **kwargs: Any) -> Response:
        request.url = build_local_url(LOCAL_PATHS[str(request.url)])
        return super().send(request, *args, **kwargs)


class LocalProviderAdapter(ProviderAdapter):
    def get_authorization_endpoint(self, provider: OAuth2Provider) -> str:
        return build_local_url(f"{provider.id}/authorize")

    def get_requests_session(self) -> Session:
        session: Session = super().get_requests_session()
        # The local provider is on this machine, so the environment's proxy does not apply.
        session.trust_env = False
        session.mount("https://", LocalTransport())
        return session
