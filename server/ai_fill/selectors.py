"""Reads a workspace's catalog and customers as the pipeline's records."""

from collections import defaultdict

from django.db.models import Q

from ai_fill.pipeline import context
from catalog.models import CatalogItem
from customers.models import Asset, Customer
from workspaces.models import Workspace


def list_catalog_records(
    workspace: Workspace, *, after_version: int = 0
) -> list[context.CatalogItem]:
    rows = workspace.catalog_items.filter(version__gt=after_version).values_list(
        "id", "type", "name", "price_cents", "unit", "aliases", "asset_aliases"
    )
    return [
        context.CatalogItem(
            str(item_id),
            "part" if item_type == "part" else "service",
            name,
            price_cents,
            unit,
            tuple(aliases),
            tuple(
                context.AssetAlias(each["phrase"], each["asset_label"]) for each in asset_aliases
            ),
        )
        for item_id, item_type, name, price_cents, unit, aliases, asset_aliases in rows
    ]


def list_customer_records(
    workspace: Workspace, *, after_version: int = 0
) -> list[context.Customer]:
    """Returns the customers that changed, or whose assets changed, each with all its assets."""
    customers = workspace.customers.filter(deleted_at=None)
    if after_version:
        changed_ids = {
            *workspace.customers.filter(version__gt=after_version).values_list("id", flat=True),
            *workspace.assets.filter(version__gt=after_version).values_list("customer", flat=True),
        }
        customers = customers.filter(id__in=changed_ids)

    assets = workspace.assets.filter(deleted_at=None, customer__in=customers)
    assets_by_owner_id = defaultdict(list)
    for owner_id, asset_id, label, plate, serial in assets.values_list(
        "customer", "id", "label", "plate", "serial"
    ):
        assets_by_owner_id[owner_id].append(context.Asset(str(asset_id), label, plate, serial))
    return [
        context.Customer(str(customer_id), name, phone, tuple(assets_by_owner_id[customer_id]))
        for customer_id, name, phone in customers.values_list("id", "name", "phone")
    ]


def list_unowned_asset_records(workspace: Workspace) -> list[context.Asset]:
    rows = workspace.assets.filter(deleted_at=None, customer=None).values_list(
        "id", "label", "plate", "serial"
    )
    return [
        context.Asset(str(asset_id), label, plate, serial)
        for asset_id, label, plate, serial in rows
    ]


def has_removed_records(workspace: Workspace, *, after_version: int) -> bool:
    is_recent = Q(version__gt=after_version)
    is_deleted = Q(deleted_at__isnull=False)
    model_names = [model.__name__ for model in (CatalogItem, Customer, Asset)]
    return (
        workspace.tombstones.filter(is_recent, model_name__in=model_names).exists()
        or workspace.customers.filter(is_recent, is_deleted).exists()
        or workspace.assets.filter(is_recent, is_deleted | Q(customer=None)).exists()
    )
