"""Adapts an integration's input to the domain services.

Those serve phones that were offline, so they drop a reference to a record that is gone. An
integration is online, and gets an error for it.
"""

from collections.abc import Callable, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from catalog.models import CatalogItem
from orders.models import Order
from orders.services.save import save_order
from public_api import selectors
from schedule.models import Appointment
from schedule.services import save_appointment
from workspaces.actors import Actor
from workspaces.errors import InvalidFieldsError
from workspaces.models import Workspace
from workspaces.writes import Patch, lock_workspace

REFERENCE_SELECTORS: dict[str, Callable[[Workspace], QuerySet[Any]]] = {
    "asset_id": selectors.list_assets,
    "assignee_id": selectors.list_members,
    "customer_id": selectors.list_customers,
    "member_id": selectors.list_members,
    "order_id": selectors.list_orders,
    "stage_id": selectors.list_stages,
}


def check_references(workspace: Workspace, patch: Patch) -> None:
    for field_name, list_records in REFERENCE_SELECTORS.items():
        record_id = patch.get(field_name)
        if record_id and not list_records(workspace).filter(id=record_id).exists():
            raise _build_reference_error(field_name, record_id)


@transaction.atomic
def save_order_with_items(*, actor: Actor, patch: Patch) -> Order:
    """Besides order fields, `patch` may have `items`, `removed_item_ids` and `base_status`."""
    workspace = lock_workspace(actor.workspace_id)
    fields = dict(patch)
    items, removed_ids = fields.pop("items", []), fields.pop("removed_item_ids", [])
    base_status = fields.pop("base_status", None)
    stored_items = workspace.order_items.filter(order=fields.get("id"))
    positions = dict(stored_items.values_list("id", "position"))
    _check_known_ids("items", [item["id"] for item in items if "id" in item], positions)
    _check_known_ids("removed_item_ids", removed_ids, positions)
    return save_order(
        actor=actor,
        patch=fields,
        base_status=base_status,
        items=_complete_items(workspace, items, max(positions.values(), default=-1) + 1),
        removed_item_ids=removed_ids,
    )


def save_linked_appointment(*, actor: Actor, patch: Patch) -> Appointment:
    """An appointment for an order is also for that order's customer, unless `patch` names one."""
    if order_id := patch.get("order_id"):
        orders = Order.objects.filter(workspace=actor.workspace_id, id=order_id)
        patch = {"customer_id": orders.values_list("customer_id", flat=True).first(), **patch}
    return save_appointment(actor=actor, patch=patch)


def build_catalog_line(catalog_item: CatalogItem) -> dict[str, Any]:
    return {
        "catalog_item_id": catalog_item.id,
        "type": catalog_item.type,
        "name": catalog_item.name,
        "unit": catalog_item.unit,
        "unit_price_cents": catalog_item.price_cents,
    }


def _complete_items(
    workspace: Workspace, items: Sequence[Patch], first_position: int
) -> list[Patch]:
    """Gives each new line its position, and its catalog item's values for the absent fields."""
    catalog_ids = [item["catalog_item_id"] for item in items if item.get("catalog_item_id")]
    catalog = workspace.catalog_items.in_bulk(catalog_ids)
    _check_known_ids("items", catalog_ids, catalog)
    completed_items: list[Patch] = []
    for position, item in enumerate(items, first_position):
        defaults: dict[str, Any] = {}
        if "id" not in item:
            defaults = {"position": position, "price_missing": True}
            if catalog_id := item.get("catalog_item_id"):
                defaults |= build_catalog_line(catalog[catalog_id])
        if "unit_price_cents" in item:
            defaults["price_missing"] = False
        completed_items.append({**defaults, **item})
    return completed_items


def _check_known_ids(field_name: str, record_ids: Sequence[UUID], known: dict[UUID, Any]) -> None:
    for record_id in record_ids:
        if record_id not in known:
            raise _build_reference_error(field_name, record_id)


def _build_reference_error(field_name: str, record_id: UUID) -> InvalidFieldsError:
    return InvalidFieldsError({field_name: [f"No record has the id {record_id}."]})
