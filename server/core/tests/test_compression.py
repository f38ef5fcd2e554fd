import pytest
from django.http import HttpResponse

from core.compression import TextGZipMiddleware


@pytest.mark.parametrize(
    ("mime", "expected_encoding"),
    [
        ("application/json", "gzip"),
        ("text/html; charset=utf-8", "gzip"),
        ("image/jpeg", None),
        ("application/pdf", None),
    ],
)
def test_only_text_is_compressed(rf, mime, expected_encoding):
    middleware = TextGZipMiddleware(lambda request: HttpResponse(b"a" * 1000, content_type=mime))

    response = middleware(rf.get("/", headers={"Accept-Encoding": "gzip"}))

    assert response.get("Content-Encoding") == expected_encoding
