import pytest

from dev.invoices.server import get_local_server
from invoices.tests.support import InvoiceApi, ObservedSefin, create_service_order


@pytest.fixture(autouse=True)
def sefin(tmp_path, monkeypatch):
    fake = ObservedSefin(tmp_path / "sefin")
    monkeypatch.setattr(get_local_server(), "handler", fake.handle_request)
    return fake


@pytest.fixture
def unconfigured_api(owner_client, django_capture_on_commit_callbacks):
    return InvoiceApi(owner_client, django_capture_on_commit_callbacks)


@pytest.fixture
def api(unconfigured_api):
    assert unconfigured_api.upload_certificate().status_code == 200
    assert unconfigured_api.save_issuer().status_code == 200
    return unconfigured_api


@pytest.fixture
def order(workspace):
    return create_service_order(workspace)
