from django.db import models

from core.errors import ApplicationError


class FileError(ApplicationError):
    """Refuses the whole file. The app puts `details` in the translated message."""

    def __init__(self, code: str, message: str, **details: int) -> None:
        super().__init__(code, message, fields=details)


class RowErrorCode(models.TextChoices):
    MISSING_NAME = "missing_name"
    TOO_LONG = "too_long"
    EXTRA_CELLS = "extra_cells"
    FORMULA_ERROR = "formula_error"
    SCIENTIFIC_NOTATION = "scientific_notation"
    INVALID_PHONE = "invalid_phone"
    INVALID_EMAIL = "invalid_email"
    INVALID_TAX_ID = "invalid_tax_id"
    INVALID_PRICE = "invalid_price"
    AMBIGUOUS_PRICE = "ambiguous_price"
    INVALID_TYPE = "invalid_type"
    CONFLICTING_ITEM = "conflicting_item"
    CONFLICTING_OWNER = "conflicting_owner"


class RowError(Exception):
    """Leaves one row out of the import."""

    def __init__(self, code: RowErrorCode, value: str = "") -> None:
        super().__init__(f"{code}: {value!r}")
        self.code = code
        self.value = value
