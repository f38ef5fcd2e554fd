"""Finds the fields of a rating label in its text, by their Portuguese and English keys."""

import re

NUMBER_WORD = r"(?:n[uú]mero|number|n[or]?)(?![a-z\d])[º°.]*"
SERIAL_KEY = (
    rf"(?:{NUMBER_WORD} ?(?:de ?)?)?(?:serial|s[eé]rie|ser\.)(?: ?{NUMBER_WORD})?"
    r"|s ?[/.]? ?n|n ?/ ?s|service tag|chassi|vin"
)
MODEL_KEY = (
    rf"(?:modelo?(?: ?/ ?modelo?)?|mod|m/n)(?: ?(?:{NUMBER_WORD}(?![º°. ]*(?:de )?s[eé]rie)|code))?"
)
MODEL_NAME_KEY = r"model name|nome do modelo"
PRODUCT_NAME_KEY = r"product name|nome do produto"
BRAND_KEY = r"marca|brand"
MAX_NAME_WORD_COUNT = 5


def _compile_field(key: str, value: str) -> re.Pattern[str]:
    """Match `value` after `key`, on the same row or on the next one."""
    # OCR often drops the space after a key. "série" starts no other word, so it needs none.
    key_end = r"(?:(?<=série)|(?![^\W\d]))"
    return re.compile(rf"\b(?:{key}){key_end}[ .:#=)-]*\n?(?P<value>{value})", re.IGNORECASE)


SERIAL = _compile_field(SERIAL_KEY, r"(?=[\w/-]*\d)[a-z\d][a-z\d/-]{4,29}\b")
BRAND = _compile_field(BRAND_KEY, r"(?!registrada)\w+")
# From the name that people know to the manufacturer's code. A value ends before the next "key:".
MODEL_FIELDS = [
    _compile_field(key, r"\w[^\n:]*(?!\S)") for key in (PRODUCT_NAME_KEY, MODEL_NAME_KEY, MODEL_KEY)
]
SPECIFICATION = re.compile(
    r"(?<![\w-])\d[\d.,/-]* ?(?:V|Vac|Vdc|Hz|k?W|m?A|mAh|Wh|BTU|BTUs|[GT]B|kg|rpm|psi|MPa)\b"
    r"|\b(?:made in|fabricado|ind[uú]stria|anatel|fcc|input|tens[aã]o|pot[eê]ncia|vers[aã]o"
    r"|version|capacidade|capacity|voltage)\b",
    re.IGNORECASE,
)
OTHER_FIELD = re.compile(
    rf"\b(?:{SERIAL_KEY}|imei|p/n|emc)\b|{SPECIFICATION.pattern}", re.IGNORECASE
)
COLUMN_HEADING = re.compile(
    rf"(?P<key>{SERIAL_KEY}|{MODEL_KEY}|{BRAND_KEY})[.:]*(?!\S)|\S+", re.IGNORECASE
)


def pair_columns(text: str) -> str:
    """Rewrite each row of keys that has its values in the next row as one row for each key."""
    rows = text.splitlines()
    for row_index, row in enumerate(rows[:-1]):
        headings = list(COLUMN_HEADING.finditer(row))
        values = rows[row_index + 1].split()
        has_several_keys = sum(bool(heading["key"]) for heading in headings) > 1
        if has_several_keys and len(values) >= len(headings) and not re.search(r"\d", row):
            pairs = zip(headings, values, strict=False)
            rows[row_index] = "\n".join(f"{heading[0]} {value}" for heading, value in pairs)
    return "\n".join(rows)


def find_serial(text: str) -> str | None:
    return field["value"].upper() if (field := SERIAL.search(text)) else None


def find_brand(text: str) -> str | None:
    return field["value"] if (field := BRAND.search(text)) else None


def find_model(text: str) -> str | None:
    values = (field["value"] for pattern in MODEL_FIELDS for field in pattern.finditer(text))
    words = OTHER_FIELD.split(next(values, ""))[0].split()
    return " ".join(words[:MAX_NAME_WORD_COUNT]).rstrip(".,;") or None


def list_titles(text: str) -> list[str]:
    """Return the short rows that hold no field."""
    rows = (row for row in text.splitlines() if len(row.split()) <= MAX_NAME_WORD_COUNT)
    return [row for row in rows if not OTHER_FIELD.search(row)]


def count_specifications(text: str) -> int:
    """Count the ratings and legal notices, which labels have and written requests do not."""
    return len(SPECIFICATION.findall(text))
