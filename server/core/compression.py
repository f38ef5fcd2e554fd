from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.middleware.gzip import GZipMiddleware


class TextGZipMiddleware(GZipMiddleware):
    """Compresses text alone: gzip costs CPU time on a photo or a PDF and saves nothing."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        mime = response.headers.get("Content-Type", "").partition(";")[0]
        is_text = mime.startswith("text/") or mime.endswith(("json", "xml"))
        return super().process_response(request, response) if is_text else response
