"""The searchable form of a workspace's catalog and customers."""

import re
from collections import ChainMap
from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cache
from itertools import pairwise

from ai_fill.pipeline.context import Asset, CatalogItem, Customer, Locale
from ai_fill.pipeline.text.language.lexicon import Lexicon, load_lexicon
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.matching.entries import (
    AssetEntry,
    CustomerEntry,
    ItemEntry,
    build_catalog_entries,
    build_customer_entry,
)
from ai_fill.pipeline.text.matching.term_index import TermIndex

_MERCOSUL_LETTERS = "ABCDEFGHIJ"


@dataclass(frozen=True, eq=False)
class MatchIndex:
    """Never modified after construction, so threads can share it."""

    lexicon: Lexicon
    items: TermIndex[ItemEntry]
    customers: TermIndex[CustomerEntry]
    assets: TermIndex[AssetEntry]
    _items_by_id: ChainMap[str, CatalogItem] = field(default_factory=ChainMap)
    _customers_by_id: ChainMap[str, Customer] = field(default_factory=ChainMap)
    _customers_by_phone: ChainMap[str, Customer] = field(default_factory=ChainMap)
    _assets_by_key: ChainMap[tuple[str, str], AssetEntry] = field(default_factory=ChainMap)

    @property
    def locale(self) -> Locale:
        return self.lexicon.locale

    def with_overrides(
        self,
        catalog: Sequence[CatalogItem],
        customers: Sequence[Customer],
        unowned_assets: Sequence[Asset] = (),
    ) -> "MatchIndex":
        """Return an index in which these records replace those with the same ids."""
        entries = [entry for item in catalog for entry in build_catalog_entries(item, self.lexicon)]
        assets = _build_asset_entries(customers, unowned_assets, self.lexicon)
        return MatchIndex(
            self.lexicon,
            self.items.with_records(entries),
            self.customers.with_records(
                [build_customer_entry(customer, self.lexicon) for customer in customers]
            ),
            self.assets.with_records(assets),
            self._items_by_id.new_child({item.id: item for item in catalog}),
            self._customers_by_id.new_child({customer.id: customer for customer in customers}),
            self._customers_by_phone.new_child(
                {customer.phone: customer for customer in customers if customer.phone}
            ),
            self._assets_by_key.new_child(
                {key: entry for entry in assets for key in _list_asset_keys(entry)}
            ),
        )

    def get_catalog_item(self, item_id: str | None) -> CatalogItem | None:
        return self._items_by_id.get(item_id) if item_id else None

    def get_customer(self, customer_id: str | None) -> Customer | None:
        return self._customers_by_id.get(customer_id) if customer_id else None

    def get_asset(self, asset_id: str | None) -> AssetEntry | None:
        return self._find_asset("id", asset_id or "")

    def find_customer_by_phone(self, phone: str) -> Customer | None:
        customer = self._customers_by_phone.get(phone)
        return customer if customer and self.is_current(customer) else None

    def find_asset_by_plate(self, plate: str) -> AssetEntry | None:
        """Look up `plate`. An old Brazilian plate and its Mercosul form are the same plate."""
        return self._find_asset("plate", convert_plate_to_mercosul(plate))

    def find_asset_by_serial(self, serial: str) -> AssetEntry | None:
        return self._find_asset("serial", normalize_identifier(serial))

    def is_current(self, customer: Customer) -> bool:
        """Return False for a record that an override has replaced."""
        return self._customers_by_id[customer.id] is customer

    def _find_asset(self, key_name: str, value: str) -> AssetEntry | None:
        entry = self._assets_by_key.get((key_name, value))
        if entry is None or self._assets_by_key.get(("id", entry.id)) is not entry:
            return None
        return entry if entry.owner is None or self.is_current(entry.owner) else None


def build_match_index(
    catalog: Sequence[CatalogItem],
    customers: Sequence[Customer],
    locale: Locale,
    unowned_assets: Sequence[Asset] = (),
) -> MatchIndex:
    empty = MatchIndex(
        load_lexicon(locale), TermIndex(locale), TermIndex(locale), TermIndex(locale)
    )
    return empty.with_overrides(catalog, customers, unowned_assets)


def normalize_identifier(identifier: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", identifier.upper())


def convert_plate_to_mercosul(plate: str) -> str:
    """Convert ABC-1234 to ABC1C34. Other plates are only normalized."""
    plate = normalize_identifier(plate)
    if re.fullmatch(r"[A-Z]{3}\d{4}", plate):
        return plate[:4] + _MERCOSUL_LETTERS[int(plate[4])] + plate[5:]
    return plate


def _build_asset_entries(
    customers: Sequence[Customer], unowned_assets: Sequence[Asset], lexicon: Lexicon
) -> list[AssetEntry]:
    @cache
    def read_terms(label: str) -> tuple[str, ...]:
        tokens = read_tokens(label, lexicon)
        # "CR-V" is also found as "CRV", and "Gold Wing" as "Goldwing".
        joined = (
            first.text + second.text
            for first, second in pairwise(tokens)
            if second.is_attached
            or (first.is_code_letter and second.is_unknown)
            or (first.text, second.text) in lexicon.model_phrases
        )
        return (*(token.name_term for token in tokens), *filter(str.isalpha, joined))

    owned = (
        AssetEntry(asset, customer, read_terms(asset.label))
        for customer in customers
        for asset in customer.assets
    )
    # A later entry takes over a plate or serial that two assets share.
    return [*(AssetEntry(asset, None, read_terms(asset.label)) for asset in unowned_assets), *owned]


def _list_asset_keys(entry: AssetEntry) -> list[tuple[str, str]]:
    keys = {
        "id": entry.id,
        "plate": convert_plate_to_mercosul(entry.asset.plate or ""),
        "serial": normalize_identifier(entry.asset.serial or ""),
    }
    return [(name, value) for name, value in keys.items() if value]
