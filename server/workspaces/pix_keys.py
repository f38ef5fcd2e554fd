import re
from uuid import UUID

from core.identifiers import is_valid_tax_id, normalize_tax_id, parse_phone
from workspaces.errors import InvalidFieldsError
from workspaces.models import PixKeyType

TAX_ID_LENGTHS: dict[str, int] = {PixKeyType.CPF: 11, PixKeyType.CNPJ: 14}
EMAIL_PATTERN = re.compile(r"[a-z0-9.!#$&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+")


def normalize_pix_key(text: str, key_type: str | None) -> str:
    """Returns the key as a BR Code carries it. A mistyped key is refused: no bank would pay it."""
    if not key_type:
        raise InvalidFieldsError({"pix_key_type": ["This field is required with a Pix key."]})
    key = _parse_key(text.strip(), key_type)
    if key is None:
        raise InvalidFieldsError({"pix_key": [f"Expected a Pix key of type `{key_type}`."]})
    return key


def _parse_key(text: str, key_type: str) -> str | None:
    if key_type in TAX_ID_LENGTHS:
        tax_id = normalize_tax_id(text) or ""
        is_valid = len(tax_id) == TAX_ID_LENGTHS[key_type] and is_valid_tax_id(tax_id)
        return tax_id if is_valid else None
    if key_type == PixKeyType.PHONE:
        return parse_phone(text)
    if key_type == PixKeyType.EMAIL:
        return text.lower() if EMAIL_PATTERN.fullmatch(text.lower()) else None
    try:
        return str(UUID(text))
    except ValueError:
        return None
