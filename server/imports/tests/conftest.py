import pytest
from django.core.files.uploadedfile import SimpleUploadedFile


@pytest.fixture
def post_import(owner_client):
    def post_file(kind, content, client=owner_client, **fields):
        file = SimpleUploadedFile("file", content.encode() if isinstance(content, str) else content)
        return client.post("/imports", {"kind": kind, "file": file, **fields}, "multipart").json()

    return post_file
