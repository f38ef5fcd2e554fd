"""Compares the terms that were said with the entries that contain them."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import TypeVar

from ai_fill.pipeline.context import DraftItem
from ai_fill.pipeline.text.matching.entries import DETAIL_WEIGHT, ItemEntry

T = TypeVar("T")


@dataclass(frozen=True)
class ItemMatch:
    terms: tuple[str, ...]
    # The entries that have all the terms of a reading. Never empty.
    entries: Sequence[ItemEntry]
    # Other readings of the same words, for catalogs that mix "tela" and "display".
    alternatives: tuple[tuple[str, ...], ...] = ()

    @property
    def readings(self) -> tuple[tuple[str, ...], ...]:
        return (self.terms, *self.alternatives)

    @cached_property
    def said_terms(self) -> frozenset[str]:
        return frozenset(term for terms in self.readings for term in terms)

    @property
    def has_head(self) -> bool:
        return any(map(self.covers_head, self.entries))

    @property
    def is_loose(self) -> bool:
        """Tell whether one word other than the head matched: "HDMI" for "Porta HDMI"."""
        return len(self.terms) == 1 and not self.has_head

    @property
    def is_complete(self) -> bool:
        return any(map(self.covers_name, self.entries))

    @property
    def is_on_draft(self) -> bool:
        return any(isinstance(entry.source, DraftItem) for entry in self.entries)

    @property
    def likely_entries(self) -> list[ItemEntry]:
        return prefer_matching(prefer_matching(self.entries, self.covers_head), self.covers_name)

    def covers_head(self, entry: ItemEntry) -> bool:
        return entry.head.term in self.said_terms

    def covers_name(self, entry: ItemEntry) -> bool:
        return all(
            weight <= DETAIL_WEIGHT or term in self.said_terms
            for term, weight in entry.terms.items()
        )

    def measure_coverage(self, entry: ItemEntry) -> float:
        covered = sum(weight for term, weight in entry.terms.items() if term in self.said_terms)
        return covered / sum(entry.terms.values())

    def shares_head(self, other: "ItemMatch") -> bool:
        heads = {entry.head.term for entry in self.likely_entries}
        return any(entry.head.term in heads for entry in other.likely_entries)


def merge_matches(matches: Sequence[ItemMatch]) -> ItemMatch:
    """Join matches of the same words. The first one is the main reading."""
    readings = tuple(dict.fromkeys(terms for match in matches for terms in match.readings))
    entries = dict.fromkeys(entry for match in matches for entry in match.entries)
    return ItemMatch(readings[0], list(entries), readings[1:])


def prefer_matching(candidates: Sequence[T], predicate: Callable[[T], object]) -> list[T]:
    """Return the candidates that satisfy `predicate`, or all of them when none does."""
    return [candidate for candidate in candidates if predicate(candidate)] or list(candidates)


def select_best(candidates: Iterable[T], score: Callable[[T], float]) -> list[T]:
    """Return every candidate that has the highest score."""
    scored = [(score(candidate), candidate) for candidate in candidates]
    best_score = max((value for value, _ in scored), default=0)
    return [candidate for value, candidate in scored if value == best_score]
