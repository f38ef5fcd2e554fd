"""Matches rows to catalog items in memory. A match takes the file's price and unit."""

from collections import defaultdict
from uuid import UUID

from catalog.models import CatalogItem, ItemType
from imports.catalog_rows import CatalogEntry
from imports.errors import RowError, RowErrorCode
from imports.report import Change, Outcome
from imports.text import build_key
from workspaces.models import Workspace


class CatalogMerge:
    def __init__(self, workspace: Workspace, default_type: ItemType) -> None:
        self.workspace = workspace
        self.default_type = default_type
        self.changed_items: list[CatalogItem] = []
        self._merged_ids: set[UUID] = set()
        self._items_by_name: dict[str, dict[str, CatalogItem]] = defaultdict(dict)
        for item in workspace.catalog_items.order_by("created_at"):
            self._items_by_name[build_key(item.name)].setdefault(item.type, item)

    def merge_entry(self, entry: CatalogEntry) -> Change | None:
        items_by_type = self._items_by_name[build_key(entry.name)]
        item_type = entry.type or next(iter(items_by_type), self.default_type)
        existing = items_by_type.get(item_type)
        item = items_by_type[item_type] = existing or CatalogItem(
            workspace_id=self.workspace.id, name=entry.name, type=item_type
        )
        is_repeated = item.id in self._merged_ids
        self._merged_ids.add(item.id)

        previous_price_cents = item.price_cents
        values = (entry.price_cents or item.price_cents, entry.unit or item.unit)
        if existing and values == (item.price_cents, item.unit):
            return None
        if is_repeated:
            raise RowError(RowErrorCode.CONFLICTING_ITEM, entry.name)
        item.price_cents, item.unit = values
        self.changed_items.append(item)
        return Change(
            Outcome.UPDATED if existing else Outcome.CREATED,
            item.name,
            item_type=item.type,
            price_cents=item.price_cents,
            previous_price_cents=previous_price_cents if existing else None,
        )
