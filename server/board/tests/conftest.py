import pytest
from django.test import Client


@pytest.fixture
def code(owner_client):
    return owner_client.post("/board/code").json()["code"]


@pytest.fixture
def tv_client(code):
    client = Client()
    assert client.post("/board", {"code": code}).status_code == 303
    return client
