import json
import re
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from django.utils import timezone

from billing.stores.app_store import create_api_client
from billing.tasks import queue_reconciliations
from billing.tests import fake_google_play
from billing.tests.fake_app_store import APP_ID, FakeAppStore, export_private_key


@pytest.fixture(autouse=True)
def start_on_free_plan(set_plan):
    set_plan("free")


@pytest.fixture
def app_store(httpserver, settings, monkeypatch, tmp_path, workspace):
    store = FakeAppStore(workspace.id)
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(store.chain[-1])
    settings.APP_STORE_KEY_ID = "KEY"
    settings.APP_STORE_ISSUER_ID = "issuer"
    settings.APP_STORE_PRIVATE_KEY = export_private_key(store.api_key)
    settings.APP_STORE_APP_ID = APP_ID
    settings.APP_STORE_ROOT_CERTIFICATE_PATHS = [root_path]
    settings.APP_STORE_CHECKS_REVOCATION = False

    def create_local_client(environment):
        client = create_api_client(environment)
        # Apple's library has no public option for its host.
        assert client._base_url.endswith(".apple.com")
        client._base_url = httpserver.url_for(f"/{environment.value}")
        return client

    monkeypatch.setattr("billing.stores.app_store.create_api_client", create_local_client)
    httpserver.expect_request(re.compile(r"/\w+/inApps/")).respond_with_handler(
        store.handle_request
    )
    return store


@pytest.fixture
def google_play(httpserver, settings, tmp_path, workspace):
    store = fake_google_play.FakeGooglePlay(workspace.id)
    key = fake_google_play.SIGNING_KEY
    account = {
        "client_email": "server@ditofeito.example",
        "private_key": export_private_key(key),
        "token_uri": httpserver.url_for("/token"),
    }
    account_path = tmp_path / "service-account.json"
    account_path.write_text(json.dumps(account))
    settings.PUBLIC_URL = fake_google_play.PUBLIC_URL
    settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH = str(account_path)
    settings.GOOGLE_PLAY_API_URL = httpserver.url_for("").rstrip("/")
    settings.GOOGLE_PLAY_PUSH_CERTIFICATES_URL = httpserver.url_for("/certs")
    settings.GOOGLE_PLAY_PUSH_EMAIL = fake_google_play.PUSH_EMAIL

    public_key = key.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    httpserver.expect_request("/certs").respond_with_json({"push": public_key.decode()})
    httpserver.expect_request("/token").respond_with_handler(fake_google_play.issue_access_token)
    purchases_pattern = re.compile(fake_google_play.PURCHASES_PATH)
    httpserver.expect_request(purchases_pattern).respond_with_handler(store.handle_request)
    return store


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def post_purchase(owner_client):
    return lambda store, token, client=owner_client: client.post(
        "/billing/purchases", {"store": store.name, "token": token}
    )


@pytest.fixture
def get_plan(workspace):
    def get_stored_plan(target=workspace):
        target.refresh_from_db()
        return target.plan

    return get_stored_plan


@pytest.fixture
def reconcile_after(monkeypatch):
    """Returns a function that advances Django's clock and runs the periodic job."""

    def advance_and_reconcile(**duration):
        read_clock = timezone.now
        monkeypatch.setattr(timezone, "now", lambda: read_clock() + timedelta(**duration))
        queue_reconciliations()

    return advance_and_reconcile
