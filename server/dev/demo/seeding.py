"""Creates the demo shop of shop.json through the real services."""

import json
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from typing import Any
from uuid import uuid4

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from catalog.models import CatalogItem
from catalog.services import save_catalog_item
from customers.models import Asset
from customers.services import save_asset, save_customer
from finance.services import record_payment
from orders.models import Order
from orders.services.actions import mark_order_sent
from orders.services.customer_actions import rate_order
from orders.services.save import save_order
from orders.services.stages import save_stage
from orders.services.status import transition_order
from schedule.services import save_appointment
from workspaces.actors import Actor
from workspaces.models import Member
from workspaces.plans import Feature
from workspaces.services import create_workspace

Entry = dict[str, Any]

SHOP_PATH = Path(__file__).with_name("shop.json")
STATUS_PATHS = {
    "quote": [],
    "approved": ["approved"],
    "in_progress": ["approved", "in_progress"],
    "completed": ["approved", "in_progress", "completed"],
    "cancelled": ["cancelled"],
}


def load_shop(locale: str) -> Entry:
    """Reads shop.json, replacing each object of translations with its text in `locale`."""
    shop: Entry = json.loads(
        SHOP_PATH.read_bytes(), object_hook=lambda value: value.get(locale, value)
    )
    return shop


def create_demo_workspace(*, email: str, locale: str, plan: str) -> Member:
    return create_workspace(
        user=User.objects.create(email=email, name="Paulo Ribeiro"),
        name=load_shop(locale)["name"],
        locale=locale,
        plan=plan,
        tax_id="11222333000181",
        phone="+551130000000",
        address="Av. das Oficinas, 1200",
        city="São Paulo",
        pix_key="pix@avenida.example",
        pix_key_type="email",
    )


def add_demo_technician(*, owner: Member, permissions: list[str]) -> Member:
    user = User.objects.create(email=f"technician.{owner.email}", name="Diego Alves")
    return Member.objects.create(
        workspace=owner.workspace,
        user=user,
        name=user.name,
        email=user.email,
        permissions=permissions,
    )


@transaction.atomic
def add_demo_records(*, owner: Member) -> None:
    actor = Actor.for_member(owner)
    shop = load_shop(owner.workspace.locale)
    catalog = {
        key: save_catalog_item(actor=actor, patch=item) for key, item in shop["catalog"].items()
    }
    assets = [_add_customer_with_asset(actor, entry) for entry in shop["customers"]]
    orders = [
        _add_order(actor, entry, assets[entry["customer_index"]], catalog)
        for entry in shop["orders"]
    ]
    for entry in shop["appointments"]:
        _add_appointment(owner, entry, orders[entry["order_index"]])
    if owner.workspace.has_feature(Feature.STAGES):
        _add_stages(actor, shop, orders)


def _add_customer_with_asset(actor: Actor, entry: Entry) -> Asset:
    customer = save_customer(actor=actor, patch={"name": entry["name"], "phone": entry["phone"]})
    patch = {
        "customer_id": customer.id,
        "kind": "vehicle",
        "label": entry["asset_label"],
        "plate": entry["plate"],
    }
    return save_asset(actor=actor, patch=patch)


def _add_order(actor: Actor, entry: Entry, asset: Asset, catalog: dict[str, CatalogItem]) -> Order:
    created_at = timezone.now() - timedelta(days=entry["age_days"])
    actor = replace(actor, acted_at=created_at)
    patch = {
        "created_at": created_at,
        "customer_id": asset.customer_id,
        "asset_id": asset.id,
        "customer_notes": entry.get("customer_notes", ""),
    }
    items = [
        _build_line(catalog[key], quantity, position)
        for position, (key, quantity) in enumerate(entry["items"].items())
    ]
    order = save_order(actor=actor, patch=patch, items=items)

    if entry.get("is_sent") or entry["status"] != "quote":
        mark_order_sent(actor=actor, order_id=order.id)
    for status in STATUS_PATHS[entry["status"]]:
        transition_order(actor=actor, order_id=order.id, status=status)
    if "paid_cents" in entry:
        record_payment(
            actor=actor,
            order_id=order.id,
            payment_id=uuid4(),
            amount_cents=entry["paid_cents"],
            method=entry.get("method", "pix"),
            paid_at=created_at,
        )
    if "rating" in entry:
        customer_actor = replace(Actor.for_customer(actor.workspace_id), acted_at=created_at)
        rate_order(actor=customer_actor, order_id=order.id, rating=entry["rating"])
    return order


def _build_line(item: CatalogItem, quantity: int, position: int) -> Entry:
    return {
        "catalog_item_id": item.id,
        "type": item.type,
        "name": item.name,
        "qty": Decimal(quantity),
        "unit": item.unit,
        "unit_price_cents": item.price_cents,
        "position": position,
    }


def _add_appointment(owner: Member, entry: Entry, order: Order) -> None:
    day = timezone.localtime(timezone=owner.workspace.tzinfo) + timedelta(days=entry["day_offset"])
    start = day.replace(hour=entry["hour"], minute=0, second=0, microsecond=0)
    patch = {
        "order_id": order.id,
        "customer_id": order.customer_id,
        "member_id": owner.id,
        "start": start,
        "end": start + timedelta(minutes=entry["duration_minutes"]),
    }
    save_appointment(actor=Actor.for_member(owner), patch=patch)


def _add_stages(actor: Actor, shop: Entry, orders: list[Order]) -> None:
    stages = [
        save_stage(actor=actor, patch={"name": name, "position": position})
        for position, name in enumerate(shop["stages"])
    ]
    for order, entry in zip(orders, shop["orders"], strict=True):
        if "stage_index" in entry:
            save_order(
                actor=actor, patch={"id": order.id, "stage_id": stages[entry["stage_index"]].id}
            )
