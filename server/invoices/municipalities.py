"""IBGE's municipalities, from the table that the DANFSe library prints their names with.

The library is slow to load, so it is imported on first use.
"""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from threading import Lock

MAX_RESULT_COUNT = 10
# A code is two digits for the state and five for the municipality.
CODES_PER_STATE = 100_000

# Each keystroke is a request, and `cache` alone would let each of the first ones build the index.
_index_lock = Lock()


@dataclass(frozen=True)
class Municipality:
    code: str
    name: str
    state: str


def find_municipality(code: str) -> Municipality | None:
    from brazilfiscalreport.danfse.danfse import municipio_ibge

    name, state = municipio_ibge(code)
    return Municipality(code, name, state) if name else None


def search_municipalities(query: str) -> list[Municipality]:
    """Matches an IBGE code, or a name with an optional state, whatever its case and accents."""
    key = _build_search_key(query)
    if municipality := find_municipality(key):
        return [municipality]
    with _index_lock:
        index = _build_search_index()
    matches = [entry for entry in index if key and key in entry[0]]
    matches.sort(key=lambda entry: (not entry[0].startswith(key), len(entry[0]), entry[0]))
    return [municipality for _, municipality in matches[:MAX_RESULT_COUNT]]


def _build_search_key(text: str) -> str:
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text).lower())


@cache
def _build_search_index() -> list[tuple[str, Municipality]]:
    """The library offers only a look-up by code, so each state's codes are enumerated once."""
    from brazilfiscalreport.danfse.danfse import municipio_ibge, uf_from_ibge_code

    index = []
    for prefix in range(10, 100):
        if not uf_from_ibge_code(str(prefix)):
            continue
        for code in map(str, range(prefix * CODES_PER_STATE, (prefix + 1) * CODES_PER_STATE)):
            name, state = municipio_ibge(code)
            if name:
                index.append((_build_search_key(name + state), Municipality(code, name, state)))
    return index
