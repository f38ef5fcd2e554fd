"""Size limits of a fill request. The decoders enforce audio duration and pixel count."""

from core.body_limit import MAX_FILE_BYTES
from core.errors import ApplicationError

MEGABYTE = 1024 * 1024
MAX_CONTEXT_BYTES = 5 * MEGABYTE
MAX_TEXT_LENGTH = 5000


def check_text_length(text: str) -> None:
    if len(text) > MAX_TEXT_LENGTH:
        message = f"`text` is longer than the limit of {MAX_TEXT_LENGTH:,} characters."
        raise ApplicationError("text_too_long", message, status_code=413)


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        message = f"The file is larger than the limit of {MAX_FILE_BYTES // MEGABYTE} MB."
        raise ApplicationError("file_too_large", message, status_code=413)


def build_context_too_large_error() -> ApplicationError:
    message = f"`context` is larger than the limit of {MAX_CONTEXT_BYTES // MEGABYTE} MB."
    return ApplicationError("context_too_large", message, status_code=413)
