import json

import pytest
from channels.testing import HttpCommunicator
from django.core.asgi import get_asgi_application

from core.body_limit import MAX_REQUEST_BYTES, BodyLimitMiddleware

OVERSIZE = MAX_REQUEST_BYTES + 1


@pytest.mark.parametrize(
    ("body_size", "headers"),
    [(0, [(b"content-length", str(OVERSIZE).encode())]), (OVERSIZE, [])],
    ids=["declared", "chunked"],
)
async def test_oversized_request_is_refused(body_size, headers):
    application = BodyLimitMiddleware(get_asgi_application())
    communicator = HttpCommunicator(application, "POST", "/media", bytes(body_size), headers)

    response = await communicator.get_response(timeout=10)

    assert (response["status"], json.loads(response["body"])["code"]) == (413, "file_too_large")
