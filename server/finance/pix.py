"""The static Pix BR Code: the text behind a QR code and "Pix Copia e Cola"."""

import re
import unicodedata
from binascii import crc_hqx

PAYLOAD_FORMAT = "01"
PIX_IDENTIFIER = "br.gov.bcb.pix"
UNSPECIFIED_CATEGORY = "0000"
BRL_NUMERIC_CODE = "986"
NO_TXID = "***"
CRC_FIELD_HEADER = "6304"
CRC_INITIAL_VALUE = 0xFFFF

MAX_NAME_LENGTH = 25
MAX_CITY_LENGTH = 15
# Both fields are mandatory, although the payer sees the name that is registered for the key.
DEFAULT_NAME = "Recebedor"
DEFAULT_CITY = "Brasil"


def build_br_code(
    *,
    key: str,
    merchant_name: str,
    merchant_city: str,
    amount_cents: int | None,
    txid: str | None,
) -> str:
    """`key` is normalized by `workspaces.pix_keys`. With no amount, the payer types one."""
    fields = {
        "00": PAYLOAD_FORMAT,
        "26": _encode_fields({"00": PIX_IDENTIFIER, "01": key}),
        "52": UNSPECIFIED_CATEGORY,
        "53": BRL_NUMERIC_CODE,
        "54": f"{amount_cents // 100}.{amount_cents % 100:02}" if amount_cents else "",
        "58": "BR",
        "59": _reduce_to_ascii(merchant_name, MAX_NAME_LENGTH) or DEFAULT_NAME,
        "60": _reduce_to_ascii(merchant_city, MAX_CITY_LENGTH) or DEFAULT_CITY,
        "62": _encode_fields({"05": txid or NO_TXID}),
    }
    payload = _encode_fields(fields) + CRC_FIELD_HEADER
    return f"{payload}{crc_hqx(payload.encode(), CRC_INITIAL_VALUE):04X}"


def _encode_fields(fields: dict[str, str]) -> str:
    return "".join(f"{tag}{len(value):02}{value}" for tag, value in fields.items() if value)


def _reduce_to_ascii(text: str, max_length: int) -> str:
    """Keeps ASCII letters, digits and single spaces: some banks reject any other character."""
    words = re.sub(r"[^A-Za-z0-9\s]", "", unicodedata.normalize("NFKD", text)).split()
    return " ".join(words)[:max_length].rstrip()
