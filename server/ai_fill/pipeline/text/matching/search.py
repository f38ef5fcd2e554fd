"""Finds stretches of tokens whose terms all belong to one record, in any order."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import cache
from typing import Generic

from ai_fill.pipeline.text.language.tokens import Tokens
from ai_fill.pipeline.text.matching.lattice import LETTER_GAIN, Lattice
from ai_fill.pipeline.text.matching.term_index import RecordT, TermIndex

BEAM_WIDTH = 6
MAX_SKIPPED_TOKENS = 3
SKIP_PENALTY = 0.02


@dataclass(frozen=True, slots=True)
class Path(Generic[RecordT]):
    start: int
    end: int
    terms: tuple[str, ...]
    records: list[RecordT]
    gain: float = 0
    is_supported: bool = False
    skipped_indexes: tuple[int, ...] = ()


def find_paths(
    tokens: Tokens, lattice: Lattice, index: TermIndex[RecordT], can_skip: Callable[[int], bool]
) -> Iterator[Path[RecordT]]:
    """Run a beam search from every token. `can_skip` accepts token indexes inside a name."""
    find_records = cache(index.find_records)

    def extend_path(path: Path[RecordT]) -> Iterator[Path[RecordT]]:
        for position in _list_next_positions(tokens, path, can_skip):
            skipped = range(path.end, position)
            for edge in lattice[position]:
                terms = path.terms + edge.terms
                is_new = not set(edge.terms).issubset(path.terms) or tokens[position].is_attached
                if is_new and (records := find_records(frozenset(terms))):
                    yield Path(
                        path.start,
                        edge.end,
                        terms,
                        records,
                        path.gain + edge.gain - SKIP_PENALTY * len(skipped),
                        path.is_supported or (not edge.needs_support and edge.gain > LETTER_GAIN),
                        (*path.skipped_indexes, *skipped),
                    )

    for start in range(len(tokens)):
        beam: list[Path[RecordT]] = [Path(start, start, (), [])]
        while beam:
            extended = (longer for path in beam for longer in extend_path(path))
            beam = [path for path in extended if len(path.terms) <= 2 * len(set(path.terms))]
            beam = sorted(beam, key=lambda path: -path.gain)[:BEAM_WIDTH]
            yield from (path for path in beam if path.is_supported)


def _list_next_positions(
    tokens: Tokens, path: Path[RecordT], can_skip: Callable[[int], bool]
) -> Iterator[int]:
    if not path.terms:
        yield path.start
        return
    for position in range(path.end, path.end + MAX_SKIPPED_TOKENS + 1):
        if tokens.get(position).boundary:
            return
        yield position
        if not can_skip(position):
            return
