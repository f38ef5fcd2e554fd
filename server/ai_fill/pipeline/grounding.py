"""A workspace's records in the two forms that a fill searches: match index and phrase sets."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache

from ai_fill.pipeline.context import Asset, CatalogItem, Customer, Locale
from ai_fill.pipeline.speech.bias_phrases import build_record_phrase_sets
from ai_fill.pipeline.speech.phrase_set import PhraseSet
from ai_fill.pipeline.text.index import MatchIndex, build_match_index


@dataclass(frozen=True)
class Grounding:
    locale: Locale
    index: MatchIndex
    # Lazy, because only recordings for a recognizer that can be biased need them.
    get_phrase_sets: Callable[[], list[PhraseSet]]
    catalog_count: int
    customer_count: int

    def with_overrides(
        self, catalog: Sequence[CatalogItem], customers: Sequence[Customer]
    ) -> "Grounding":
        """Returns a grounding in which these records are added, or replace those of equal id."""
        if not catalog and not customers:
            return self
        return Grounding(
            self.locale,
            self.index.with_overrides(catalog, customers),
            lambda: self.get_phrase_sets() + build_record_phrase_sets(catalog, customers),
            self.catalog_count + len(catalog),
            self.customer_count + len(customers),
        )


def build_grounding(
    catalog: Sequence[CatalogItem],
    customers: Sequence[Customer],
    locale: Locale,
    unowned_assets: Sequence[Asset] = (),
) -> Grounding:
    return Grounding(
        locale,
        build_match_index(catalog, customers, locale, unowned_assets),
        cache(lambda: build_record_phrase_sets(catalog, customers)),
        len(catalog),
        len(customers),
    )
