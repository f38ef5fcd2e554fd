import re
from dataclasses import dataclass

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from core.identifiers import (
    is_valid_tax_id,
    normalize_email,
    normalize_phone,
    normalize_plate,
    normalize_tax_id,
)
from customers.models import Asset, Customer
from imports.columns import Field
from imports.errors import RowError, RowErrorCode
from imports.report import check_lengths
from imports.tables import IDENTIFIER_FIELDS, Row

MIN_PHONE_DIGIT_COUNT = 8
TAX_ID_LENGTHS = (11, 14)
MAX_DROPPED_ZERO_COUNT = 3
PHONE_SEPARATOR_PATTERN = re.compile(r"[/;,|\n]| ou | or ")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)


@dataclass(frozen=True)
class CustomerValues:
    name: str
    phone: str | None
    email: str | None
    tax_id: str | None
    address: str
    notes: str


@dataclass(frozen=True)
class AssetValues:
    label: str
    plate: str | None
    serial: str | None


CustomerEntry = tuple[CustomerValues, AssetValues]


def parse_customer_row(row: Row, phone_region: str) -> CustomerEntry:
    _check_notation(row)
    phone, other_contacts = _split_phones(row.join_texts(Field.PHONE, "/"))
    customer = CustomerValues(
        name=f"{row.get_text(Field.NAME)} {row.get_text(Field.SURNAME)}".strip(),
        phone=normalize_phone(phone, phone_region) if phone else None,
        email=_parse_email(row.get_text(Field.EMAIL)),
        tax_id=_parse_tax_id(row.get_text(Field.TAX_ID)),
        address=row.join_texts(Field.ADDRESS, ", "),
        notes="\n".join([*row.texts.get(Field.NOTES, ()), *other_contacts]),
    )
    asset = AssetValues(
        label=row.join_texts(Field.ASSET, " "),
        plate=normalize_plate(row.get_text(Field.PLATE)),
        serial=row.get_text(Field.SERIAL) or None,
    )
    check_lengths(Customer, vars(customer))
    check_lengths(Asset, vars(asset))
    return customer, asset


def _check_notation(row: Row) -> None:
    """Excel writes a long number to CSV as 5,51199E+12, which has lost digits."""
    for field in IDENTIFIER_FIELDS:
        for text in row.texts.get(field, ()):
            if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
                raise RowError(RowErrorCode.SCIENTIFIC_NOTATION, text)


def _split_phones(text: str) -> tuple[str | None, list[str]]:
    """Returns the first phone number in `text`, and the other parts, which go to the notes."""
    parts = [part.strip() for part in PHONE_SEPARATOR_PATTERN.split(text) if part.strip()]
    for part in parts:
        if sum(map(str.isdigit, part)) >= MIN_PHONE_DIGIT_COUNT:
            return part, [other_part for other_part in parts if other_part != part]
    if any(map(str.isdigit, text)):
        raise RowError(RowErrorCode.INVALID_PHONE, text)
    return None, parts


def _parse_email(text: str) -> str | None:
    if text:
        try:
            validate_email(text)
        except ValidationError as error:
            raise RowError(RowErrorCode.INVALID_EMAIL, text) from error
    return normalize_email(text)


def _parse_tax_id(text: str) -> str | None:
    tax_id = normalize_tax_id(text)
    if tax_id is None:
        return None
    # A numeric cell drops leading zeros.
    for length in TAX_ID_LENGTHS:
        padded = tax_id.zfill(length)
        if 0 <= length - len(tax_id) <= MAX_DROPPED_ZERO_COUNT and is_valid_tax_id(padded):
            return padded
    raise RowError(RowErrorCode.INVALID_TAX_ID, text)
