import json

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

DEFAULT_CONTEXT = {"locale": "en", "lineOfWork": "automotive"}


@pytest.fixture
def create_guest_client():
    def create_client(**request_defaults):
        client = APIClient(**request_defaults)
        token = client.post("/auth/guest").json()["token"]
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
        return client

    return create_client


@pytest.fixture
def post_fill(create_guest_client):
    """Posts a capture, as a guest by default. Other keyword arguments are keys of `context`."""

    def post(client=None, *, text=None, audio=None, image=None, **context):
        fields = {"context": json.dumps(DEFAULT_CONTEXT | context)}
        if text is not None:
            fields["text"] = text
        if audio is not None:
            fields["audio"] = SimpleUploadedFile("recording", audio)
        if image is not None:
            fields["image"] = SimpleUploadedFile("photo", image)
        return (client or create_guest_client()).post("/ai/fill", fields, format="multipart")

    return post


@pytest.fixture
def oil_change():
    return {"id": "s1", "type": "service", "name": "Oil change", "priceCents": 12000, "unit": "un"}
