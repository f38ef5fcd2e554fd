class CaptureError(Exception):
    """A capture that cannot be processed. `code` is the API error code that names the cause."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
