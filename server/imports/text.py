import re
import unicodedata

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
# A plus sign and a fraction distinguish items: "S20+" from "S20", "1/2" from "1.2".
TOKEN_PATTERN = re.compile(r"[^\W_]+|\+|(?<=\d)/(?=\d)")


def build_key(text: str) -> str:
    """Returns `text` without case, accents, punctuation or repeated spaces."""
    unaccented = COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return " ".join(TOKEN_PATTERN.findall(unaccented.casefold()))
