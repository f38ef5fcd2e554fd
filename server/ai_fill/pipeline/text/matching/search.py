"""Finds stretches of tokens whose terms all belong to one record, in any order."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import cache
from typing import Generic

from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.language.tokens import Boundary, Tokens
from ai_fill.pipeline.text.matching.edge import Lattice
from ai_fill.pipeline.text.matching.lattice import LETTER_GAIN
from ai_fill.pipeline.text.matching.phonetic_edges import guess_edges
from ai_fill.pipeline.text.matching.term_index import RecordT, TermIndex

BEAM_WIDTH = 6
MAX_SKIPPED_TOKENS = 3
SKIP_PENALTY = 0.02
PUNCTUATION_PENALTY = 0.5


@dataclass(frozen=True, slots=True)
class Path(Generic[RecordT]):
    start: int
    end: int
    terms: tuple[str, ...]
    records: list[RecordT]
    gain: float = 0
    skipped_indexes: tuple[int, ...] = ()
    # Whether some edge is certain, and whether some edge is not.
    is_supported: bool = False
    is_inexact: bool = False


def find_paths(
    tokens: Tokens, lattice: Lattice, index: TermIndex[RecordT], can_skip: Callable[[int], bool]
) -> Iterator[Path[RecordT]]:
    """Run a beam search from every token. `can_skip` accepts token indexes inside a name."""
    find_records = cache(index.find_records)

    def extend_path(path: Path[RecordT]) -> Iterator[Path[RecordT]]:
        for position, penalty in _list_next_positions(tokens, path, can_skip):
            unsaid_terms = (
                term for record in path.records for term in record.terms if term not in path.terms
            )
            for edge in (
                *lattice[position],
                *guess_edges(tokens, position, unsaid_terms, index.locale),
            ):
                terms = path.terms + edge.terms
                if _adds_term(path, edge.terms) and (records := find_records(frozenset(terms))):
                    yield Path(
                        path.start,
                        edge.end,
                        terms,
                        records,
                        gain=path.gain + edge.gain - penalty,
                        skipped_indexes=(*path.skipped_indexes, *range(path.end, position)),
                        is_supported=path.is_supported
                        or (not edge.needs_support and edge.gain > LETTER_GAIN),
                        is_inexact=path.is_inexact or edge.needs_support,
                    )

    for start in range(len(tokens)):
        beam: list[Path[RecordT]] = [Path(start, start, (), [])] if lattice[start] else []
        while beam:
            extended = sorted(
                (longer for path in beam for longer in extend_path(path)),
                key=lambda path: (path.is_supported, path.gain),
            )
            distinct = {(path.end, path.terms): path for path in extended}.values()
            beam = sorted(distinct, key=lambda path: -path.gain)[:BEAM_WIDTH]
            yield from (path for path in beam if path.is_supported)


def _adds_term(path: Path[RecordT], terms: tuple[str, ...]) -> bool:
    """Only a number or a letter can occur twice in a name: "90/90-18", "16x25x1"."""
    can_repeat = terms[0][0].isdigit() or len(terms[0]) == 1
    return any(path.terms.count(term) <= can_repeat for term in terms)


def _list_next_positions(
    tokens: Tokens, path: Path[RecordT], can_skip: Callable[[int], bool]
) -> Iterator[tuple[int, float]]:
    """Yield each token index at which `path` can continue, with the penalty for reaching it."""
    if not path.terms:
        yield path.start, 0
        return
    penalty = 0.0
    for position in range(path.end, path.end + MAX_SKIPPED_TOKENS + 1):
        if tokens.get(position).boundary:
            if not _is_stray_punctuation(tokens, position):
                return
            penalty += PUNCTUATION_PENALTY
        yield position, penalty
        if not can_skip(position):
            return
        penalty += SKIP_PENALTY


def _is_stray_punctuation(tokens: Tokens, position: int) -> bool:
    """Tell whether a recognizer may have put the punctuation at a pause inside a name."""
    previous, token = tokens[position - 1], tokens.get(position)
    is_list = any(
        previous.has_any(tags) and token.has_any(tags)
        for tags in ((Tag.PART,), (Tag.ACTION, Tag.SERVICE))
    )
    return token.boundary is not Boundary.LINE and not token.is_number and not is_list
