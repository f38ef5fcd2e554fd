import json
from typing import Any

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
# Above the largest valid request: a file together with a fill's context.
MAX_REQUEST_MEGABYTES = 32
MAX_REQUEST_BYTES = MAX_REQUEST_MEGABYTES * 1024 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized request early: Django spools a whole body before any view runs."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        if int(dict(scope["headers"]).get(b"content-length", 0)) > MAX_REQUEST_BYTES:
            await _send_refusal(send)
            return
        received_bytes = 0

        async def receive_within_limit() -> Any:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= MAX_REQUEST_BYTES:
                return message
            await _send_refusal(send)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def _send_refusal(send: Any) -> None:
    message = (
        f"The limits are {MAX_FILE_MEGABYTES} MB a file and {MAX_REQUEST_MEGABYTES} MB a request."
    )
    body = json.dumps({"code": "file_too_large", "message": message}).encode()
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
