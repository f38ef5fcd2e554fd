"""Customers and assets are only soft-deleted: an order still queued on a phone may name them."""

from uuid import UUID

from core.identifiers import normalize_email, normalize_phone, normalize_plate, normalize_tax_id
from customers.models import Asset, AssetKind, Customer
from workspaces.actors import Actor
from workspaces.models import LineOfWork, Permission
from workspaces.writes import Patch, Write, apply_patch, begin_write

ASSET_KINDS: dict[str, AssetKind] = {
    LineOfWork.AUTOMOTIVE: AssetKind.VEHICLE,
    LineOfWork.ELECTRONICS: AssetKind.DEVICE,
    LineOfWork.EQUIPMENT: AssetKind.EQUIPMENT,
}


def save_customer(*, actor: Actor, patch: Patch) -> Customer:
    with begin_write(actor) as write:
        return write_customer(write, patch)


def write_customer(write: Write, patch: Patch) -> Customer:
    customer = write.get_or_build(Customer, patch)
    apply_patch(customer, patch)
    customer.phone = normalize_phone(customer.phone, write.workspace.phone_region)
    customer.email = normalize_email(customer.email)
    customer.tax_id = normalize_tax_id(customer.tax_id)
    write.save(customer)
    return customer


def save_asset(*, actor: Actor, patch: Patch) -> Asset:
    with begin_write(actor) as write:
        return write_asset(write, patch)


def write_asset(write: Write, patch: Patch) -> Asset:
    asset = write.get_or_build(Asset, patch)
    write.check_reference(Customer, patch.get("customer_id"))
    apply_patch(asset, patch)
    asset.kind = asset.kind or ASSET_KINDS[write.workspace.line_of_work]
    asset.plate = normalize_plate(asset.plate)
    asset.serial = asset.serial or None
    write.save(asset)
    return asset


def delete_customer(*, actor: Actor, record_id: UUID) -> None:
    _soft_delete_record(actor, Customer, record_id)


def delete_asset(*, actor: Actor, record_id: UUID) -> None:
    _soft_delete_record(actor, Asset, record_id)


def _soft_delete_record(actor: Actor, model: type[Customer | Asset], record_id: UUID) -> None:
    actor.require_permission(Permission.DELETING)
    with begin_write(actor) as write:
        write.check_reference(model, record_id)
        records = write.query(model).filter(id=record_id, deleted_at=None)
        write.update(records, deleted_at=write.time)
