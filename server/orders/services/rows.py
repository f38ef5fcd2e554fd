"""An order's child rows. Each is a record of its own, so two people's additions both survive."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar
from uuid import UUID

from attachments.models import Attachment
from attachments.tasks import queue_attachment_file_deletion
from catalog.models import CatalogItem
from finance.models import Payment
from orders.models import AiFill, ChecklistEntry, Order, OrderItem
from workspaces.errors import PermissionRequiredError, RecordNotFoundError
from workspaces.models import Permission
from workspaces.writes import Patch, Write, apply_patch, is_new

Row = TypeVar("Row", OrderItem, ChecklistEntry, Attachment, AiFill, Payment)

# A change to one of these changes the quote that the customer sees.
QUOTED_ITEM_FIELDS = {"type", "name", "qty", "unit", "unit_price_cents"}


@dataclass
class RowChange(Generic[Row]):
    row: Row
    changed_fields: set[str] = field(default_factory=set)


def patch_rows(
    write: Write, order: Order, model: type[Row], patches: Sequence[Patch]
) -> list[RowChange[Row]]:
    """Applies `patches` in memory. The patch of a row that someone removed is dropped."""
    row_ids = [patch["id"] for patch in patches if "id" in patch]
    existing_rows = write.load_existing(model, row_ids)
    deleted_ids = write.list_deleted_ids(model, list(set(row_ids) - set(existing_rows)))
    changes: dict[UUID, RowChange[Row]] = {}
    for patch in patches:
        if patch.get("id") in deleted_ids:
            continue
        if patch.get("id") in existing_rows:
            row = existing_rows[patch["id"]]
        else:
            row = write.build(model, patch)
            row.order = order
        if row.order_id != order.id:
            raise RecordNotFoundError(model, row.id)
        change = changes.setdefault(row.id, RowChange(row))
        change.changed_fields |= apply_patch(change.row, patch)
    return list(changes.values())


def write_rows(write: Write, order: Order, model: type[Row], patches: Sequence[Patch]) -> None:
    write.save_all([change.row for change in patch_rows(write, order, model, patches)])


def remove_rows(write: Write, order: Order, model: type[Row], row_ids: Sequence[UUID]) -> int:
    return write.delete(write.query(model).filter(order=order, id__in=row_ids)) if row_ids else 0


def write_attachments(
    write: Write, order: Order, patches: Sequence[Patch], removed_ids: Sequence[UUID]
) -> None:
    attachments = [change.row for change in patch_rows(write, order, Attachment, patches)]
    for attachment in attachments:
        if attachment.uploaded:
            # These describe the stored content, which a patch cannot change.
            attachment.refresh_from_db(fields=["mime", "size"])
    write.save_all(attachments)
    if removed_ids:
        queue_attachment_file_deletion(order.attachments.filter(id__in=removed_ids))
        remove_rows(write, order, Attachment, removed_ids)


def write_items(
    write: Write, order: Order, patches: Sequence[Patch], removed_ids: Sequence[UUID]
) -> bool:
    """Saves and removes order lines, and returns whether the quote changed."""
    changes = patch_rows(write, order, OrderItem, patches)
    catalog = write.query(CatalogItem).in_bulk(
        {change.row.catalog_item_id for change in changes} - {None}
    )
    for change in changes:
        item, catalog_item = change.row, catalog.get(change.row.catalog_item_id)
        if not write.actor.has_permission(Permission.PRICE_EDITS):
            _restrict_price(change, catalog_item)
        item.catalog_item = catalog_item
        item.price_missing = item.price_missing and item.unit_price_cents == 0
    is_quote_changed = any(
        is_new(change.row) or change.changed_fields & QUOTED_ITEM_FIELDS for change in changes
    )
    write.save_all([change.row for change in changes])
    removed_count = remove_rows(write, order, OrderItem, removed_ids)
    return is_quote_changed or removed_count > 0


def _restrict_price(change: RowChange[OrderItem], catalog_item: CatalogItem | None) -> None:
    """Allows the catalog's price, or no price on a new line."""
    item = change.row
    if not is_new(item) and "unit_price_cents" not in change.changed_fields:
        return
    if catalog_item and catalog_item.price_cents == item.unit_price_cents:
        return
    is_catalog_item_deleted = item.catalog_item_id and catalog_item is None
    if is_new(item) and (item.unit_price_cents == 0 or is_catalog_item_deleted):
        item.unit_price_cents, item.price_missing = 0, True
    else:
        raise PermissionRequiredError(Permission.PRICE_EDITS.value)
