"""Canonical forms of identifiers. The app mirrors them: see test-vectors/identifiers.json."""

import re

import phonenumbers
from stdnum.br import cnpj, cpf


def parse_phone(text: str, region: str = "BR") -> str | None:
    """Returns `text` in E.164, or None when it is not a valid number dialled from `region`."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_phone(text: str | None, region: str = "BR") -> str | None:
    """Returns E.164 for a valid number. Other text is kept as typed, so nothing is lost."""
    text = (text or "").strip()
    return parse_phone(text, region) or text or None


def normalize_email(text: str | None) -> str | None:
    return (text or "").strip().lower() or None


def _keep_alphanumeric(text: str | None) -> str | None:
    return re.sub(r"[^A-Z0-9]", "", (text or "").upper()) or None


def normalize_plate(text: str | None) -> str | None:
    return _keep_alphanumeric(text)


def normalize_tax_id(text: str | None) -> str | None:
    return _keep_alphanumeric(text)


def is_valid_tax_id(text: str) -> bool:
    """Checks a CPF or a CNPJ, the alphanumeric CNPJ included."""
    tax_id = normalize_tax_id(text) or ""
    # A single repeated digit has correct check digits, and is never issued.
    return len(set(tax_id)) > 1 and (cpf.is_valid(tax_id) or cnpj.is_valid(tax_id))
