from core.errors import ApplicationError


class InvalidPurchaseError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__("purchase_invalid", message)


class StoreUnavailableError(ApplicationError):
    """The store gave no answer about the purchase, so the same call may succeed later."""

    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message, status_code=503)
