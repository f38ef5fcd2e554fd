import pytest
from rest_framework.test import APIClient

from public_api.keys import create_api_key
from tests.assistant import Assistant, serve_mcp


@pytest.fixture
def create_secret(actor):
    return lambda access="read_write": create_api_key(actor=actor, label="ERP", access=access)[1]


@pytest.fixture
def create_api_client():
    return lambda secret: APIClient(HTTP_AUTHORIZATION=f"Bearer {secret}")


@pytest.fixture
def api_client(create_api_client, create_secret):
    return create_api_client(create_secret())


@pytest.fixture(scope="module")
def mcp_url():
    with serve_mcp() as url:
        yield url


@pytest.fixture
def assistant(mcp_url, create_secret):
    return Assistant(mcp_url, create_secret())
