"""Compares the terms that were said with the entries that contain them."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from ai_fill.pipeline.text.matching.entries import DETAIL_WEIGHT, ItemEntry

T = TypeVar("T")


@dataclass(frozen=True, slots=True)
class ItemMatch:
    terms: tuple[str, ...]
    # The entries that have all of `terms`. Never empty.
    entries: Sequence[ItemEntry]

    @property
    def has_head(self) -> bool:
        return any(map(self.covers_head, self.entries))

    @property
    def is_complete(self) -> bool:
        return any(map(self.covers_name, self.entries))

    @property
    def likely_entries(self) -> list[ItemEntry]:
        return prefer_matching(prefer_matching(self.entries, self.covers_head), self.covers_name)

    def covers_head(self, entry: ItemEntry) -> bool:
        return entry.head.term in self.terms

    def covers_name(self, entry: ItemEntry) -> bool:
        return all(
            weight <= DETAIL_WEIGHT or term in self.terms for term, weight in entry.terms.items()
        )

    def measure_coverage(self, entry: ItemEntry) -> float:
        covered = sum(weight for term, weight in entry.terms.items() if term in self.terms)
        return covered / sum(entry.terms.values())

    def shares_head(self, other: "ItemMatch") -> bool:
        heads = {entry.head.term for entry in self.likely_entries}
        return any(entry.head.term in heads for entry in other.likely_entries)


def prefer_matching(candidates: Sequence[T], predicate: Callable[[T], object]) -> list[T]:
    """Return the candidates that satisfy `predicate`, or all of them when none does."""
    return [candidate for candidate in candidates if predicate(candidate)] or list(candidates)


def select_best(candidates: Iterable[T], score: Callable[[T], float]) -> list[T]:
    """Return every candidate that has the highest score."""
    scored = [(score(candidate), candidate) for candidate in candidates]
    best_score = max((value for value, _ in scored), default=0)
    return [candidate for value, candidate in scored if value == best_score]
