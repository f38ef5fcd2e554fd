from collections.abc import Sequence
from typing import Any
from uuid import UUID

from customers.models import Asset, Customer
from customers.services import write_asset, write_customer
from finance.expiry import expire_unpayable_requests
from orders.models import AiFill, ChecklistEntry, Order, Stage
from orders.services.history import write_history
from orders.services.numbers import allocate_order_number
from orders.services.rows import remove_rows, write_attachments, write_items, write_rows
from orders.services.status import start_revision
from orders.services.totals import recalculate_total
from workspaces.actors import Actor
from workspaces.errors import RecordNotFoundError
from workspaces.models import Permission
from workspaces.plans import Feature
from workspaces.writes import Patch, Write, apply_patch, begin_write, is_new


def save_order(
    *,
    actor: Actor,
    patch: Patch,
    base_status: str | None = None,
    customer: Patch | None = None,
    asset: Patch | None = None,
    items: Sequence[Patch] = (),
    removed_item_ids: Sequence[UUID] = (),
    checklist_entries: Sequence[Patch] = (),
    removed_checklist_entry_ids: Sequence[UUID] = (),
    attachments: Sequence[Patch] = (),
    removed_attachment_ids: Sequence[UUID] = (),
    ai_fills: Sequence[Patch] = (),
    history: Patch | None = None,
) -> Order:
    """Applies one Save of the editor atomically. The monthly limit never refuses it.

    `patch` creates an order when it has no `id`, or a new `id` together with `created_at`.
    A `customer` or `asset` with no `id` is created and linked to the order.
    """
    with begin_write(actor) as write:
        order = _get_or_build_order(write, patch, history or {})
        is_created = is_new(order)
        links = _write_customer_and_asset(write, customer, asset)
        changed_fields = apply_patch(order, {**patch, **links})
        if "discount_cents" in changed_fields:
            actor.require_permission(Permission.PRICE_EDITS)
        _resolve_references(write, order, changed_fields)

        # Foreign keys are checked at commit, so the rows may precede a new order.
        are_items_changed = write_items(write, order, items, removed_item_ids)
        write_rows(write, order, ChecklistEntry, checklist_entries)
        remove_rows(write, order, ChecklistEntry, removed_checklist_entry_ids)
        write_attachments(write, order, attachments, removed_attachment_ids)
        write_rows(write, order, AiFill, ai_fills)

        if is_created:
            recalculate_total(order)
            write_history(write, order, history or {})
        elif are_items_changed or "discount_cents" in changed_fields:
            start_revision(write, order, base_status)
            recalculate_total(order)
            expire_unpayable_requests(write, order)
        write.save(order)
        return order


def _get_or_build_order(write: Write, patch: Patch, history: Patch) -> Order:
    order = write.get_or_build(Order, patch)
    if is_new(order):
        # An edit that follows a rejected create must not leave a partial order.
        if "id" in patch and "created_at" not in patch:
            raise RecordNotFoundError(Order, order.id)
        order.number = allocate_order_number(write, history.get("number"))
        order.counted_month = write.workspace.format_month(order.created_at)
    return order


def _write_customer_and_asset(write: Write, customer: Patch | None, asset: Patch | None) -> Patch:
    """Returns the order fields that link the records whose ids were generated here."""
    links: dict[str, Any] = {}
    if customer:
        customer_id = write_customer(write, customer).id
        if "id" not in customer:
            links["customer_id"] = customer_id
    if asset:
        asset_id = write_asset(write, {**links, **asset}).id
        if "id" not in asset:
            links["asset_id"] = asset_id
    return links


def _resolve_references(write: Write, order: Order, changed_fields: set[str]) -> None:
    """Checks the changed foreign keys. A stage or assignee that is gone becomes null."""
    if "customer_id" in changed_fields:
        write.check_reference(Customer, order.customer_id)
    if "asset_id" in changed_fields:
        write.check_reference(Asset, order.asset_id)
    if "assignee_id" in changed_fields:
        order.assignee = write.find_active_member(order.assignee_id)
    if "stage_id" in changed_fields and order.stage_id:
        order.stage = _resolve_stage(write, order)


def _resolve_stage(write: Write, order: Order) -> Stage | None:
    # An order created offline before a downgrade is kept, without its stage.
    if is_new(order) and not write.workspace.has_feature(Feature.STAGES):
        return None
    write.require_feature(Feature.STAGES)
    return write.find(Stage, order.stage_id)
