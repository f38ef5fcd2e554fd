import re
import threading
from types import SimpleNamespace

import pytest
from django.core.wsgi import get_wsgi_application
from rest_framework.test import APIClient
from werkzeug.serving import make_server

from accounts.oauth import compute_code_challenge
from dev.sign_in.provider import Authorization, issue_code


@pytest.fixture
def client(db):
    return APIClient()


@pytest.fixture
def request_code(client, mailoutbox, django_capture_on_commit_callbacks):
    """Returns a function that requests a sign-in code and reads it from the mail."""

    def request_and_read_code(email="ana@example.com"):
        with django_capture_on_commit_callbacks(execute=True):
            assert client.post("/auth/email/request", {"email": email}).status_code == 200
        return re.search(r"\d{6}", mailoutbox[-1].body).group()

    return request_and_read_code


@pytest.fixture
def sign_in(client, request_code):
    def sign_in_by_email(email="ana@example.com", **body):
        body |= {"email": email, "code": request_code(email)}
        return client.post("/auth/email/verify", body).json()

    return sign_in_by_email


@pytest.fixture
def local_provider(settings):
    """Serves the local OAuth provider on a loopback port."""
    server = make_server("127.0.0.1", 0, get_wsgi_application())
    settings.ROOT_URLCONF = "dev.urls"
    settings.PUBLIC_URL = f"http://127.0.0.1:{server.port}"
    thread = threading.Thread(target=server.serve_forever, args=[0.01])
    thread.start()

    def stop_server():
        server.shutdown()
        thread.join()

    yield SimpleNamespace(stop=stop_server)
    stop_server()


@pytest.fixture
def sign_in_natively(client, local_provider, settings):
    """Returns a function that signs in as Apple's sheet on iOS does, with no redirect."""

    def sign_in_with_apple_sheet():
        code_verifier = "v" * 43
        body = {"provider": "apple", "codeChallenge": compute_code_challenge(code_verifier)}
        attempt = client.post("/auth/oauth/start", body).json()
        code = issue_code(
            Authorization(
                "apple", settings.APPLE_NATIVE_CLIENT_ID, "ana@example.com", attempt["nonce"]
            )
        )
        body = {"state": attempt["state"], "code": code, "codeVerifier": code_verifier}
        return client.post("/auth/oauth", body | {"name": "Ana Souza"}).json()

    return sign_in_with_apple_sheet
