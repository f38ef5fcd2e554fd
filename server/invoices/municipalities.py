"""IBGE's municipalities, from the table that the DANFSe library prints their names with."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache

from brazilfiscalreport.danfse.danfse import municipio_ibge, uf_from_ibge_code

MAX_RESULT_COUNT = 10
# A code is two digits for the state and five for the municipality.
CODES_PER_STATE = 100_000


@dataclass(frozen=True)
class Municipality:
    code: str
    name: str
    state: str


def find_municipality(code: str) -> Municipality | None:
    name, state = municipio_ibge(code)
    return Municipality(code, name, state) if name else None


def search_municipalities(query: str) -> list[Municipality]:
    """Matches an IBGE code, or a name with an optional state, whatever its case and accents."""
    key = _build_search_key(query)
    if municipality := find_municipality(key):
        return [municipality]
    matches = [entry for entry in _build_search_index() if key and key in entry[0]]
    matches.sort(key=lambda entry: (not entry[0].startswith(key), len(entry[0]), entry[0]))
    return [municipality for _, municipality in matches[:MAX_RESULT_COUNT]]


def _build_search_key(text: str) -> str:
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text).lower())


@cache
def _build_search_index() -> list[tuple[str, Municipality]]:
    """The library offers only a look-up by code, so each state's codes are enumerated once."""
    states = [state for state in range(10, 100) if uf_from_ibge_code(str(state))]
    return [
        (_build_search_key(municipality.name + municipality.state), municipality)
        for state in states
        for code in range(state * CODES_PER_STATE, (state + 1) * CODES_PER_STATE)
        if (municipality := find_municipality(str(code)))
    ]
