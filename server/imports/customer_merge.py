"""Matches rows to customers and assets in memory. A match only fills blank fields."""

from collections import defaultdict
from uuid import UUID

from customers.models import Asset, Customer
from customers.services import ASSET_KINDS
from imports.customer_rows import AssetValues, CustomerEntry, CustomerValues
from imports.errors import RowError, RowErrorCode
from imports.report import Change, Outcome
from imports.text import build_key
from workspaces.models import Workspace

# Keeps the merge linear when thousands of rows share a name. Identifiers are indexed in full.
MAX_CANDIDATE_COUNT = 50


class CustomerMerge:
    def __init__(self, workspace: Workspace) -> None:
        self.workspace = workspace
        self.changed_customers: dict[UUID, Customer] = {}
        self.changed_assets: dict[UUID, Asset] = {}
        self._customers_by_tax_id: dict[str, Customer] = {}
        self._customers_by_contact: dict[tuple[str, str | None], Customer] = {}
        self._customers_by_name: dict[str, list[Customer]] = defaultdict(list)
        self._assets_by_identifier: dict[str | None, Asset] = {}
        self._assets_by_label: dict[tuple[UUID | None, str], list[Asset]] = defaultdict(list)
        for customer in workspace.customers.filter(deleted_at=None).order_by("created_at"):
            self._index_customer(customer)
        for asset in workspace.assets.filter(deleted_at=None, customer__deleted_at=None):
            self._index_asset(asset)

    def merge_entry(self, entry: CustomerEntry) -> Change | None:
        values, asset_values = entry
        existing = self._find_customer(values)
        customer = existing or Customer(workspace_id=self.workspace.id)
        # The asset is first because it can refuse the row.
        is_asset_changed = self._merge_asset(customer, asset_values)
        if _fill_blank_fields(customer, vars(values)):
            self.changed_customers[customer.id] = customer
            self._index_customer(customer)
        elif not is_asset_changed:
            return None
        outcome = Outcome.UPDATED if existing else Outcome.CREATED
        return Change(
            outcome, customer.name, customer.phone, asset_values.label, asset_values.plate
        )

    def _find_customer(self, values: CustomerValues) -> Customer | None:
        if values.tax_id in self._customers_by_tax_id:
            return self._customers_by_tax_id[values.tax_id]
        name_key = build_key(values.name)
        candidates = [
            self._customers_by_contact.get((name_key, values.phone)),
            self._customers_by_contact.get((name_key, values.email)),
            *self._customers_by_name[name_key][:MAX_CANDIDATE_COUNT],
        ]
        return next((each for each in candidates if each and not _has_conflict(each, values)), None)

    def _index_customer(self, customer: Customer) -> None:
        name_key = build_key(customer.name)
        self._customers_by_name[name_key].append(customer)
        if customer.tax_id:
            self._customers_by_tax_id.setdefault(customer.tax_id, customer)
        for contact in filter(None, (customer.phone, customer.email)):
            self._customers_by_contact.setdefault((name_key, contact), customer)

    def _merge_asset(self, customer: Customer, values: AssetValues) -> bool:
        if not (values.label or values.plate or values.serial):
            return False
        asset = self._find_asset(customer, values) or Asset(
            workspace_id=self.workspace.id, kind=ASSET_KINDS[self.workspace.line_of_work]
        )
        if asset.customer_id not in (None, customer.id):
            raise RowError(RowErrorCode.CONFLICTING_OWNER, values.plate or values.serial or "")
        if not _fill_blank_fields(asset, {**vars(values), "customer_id": customer.id}):
            return False
        self.changed_assets[asset.id] = asset
        self._index_asset(asset)
        return True

    def _find_asset(self, customer: Customer, values: AssetValues) -> Asset | None:
        for identifier in (values.plate, values.serial):
            if asset := self._assets_by_identifier.get(identifier):
                return asset
        candidates = self._assets_by_label[customer.id, build_key(values.label)]
        for asset in candidates[:MAX_CANDIDATE_COUNT]:
            has_other_plate = _are_different(asset.plate, values.plate)
            if not has_other_plate and not _are_different(asset.serial, values.serial):
                return asset
        return None

    def _index_asset(self, asset: Asset) -> None:
        self._assets_by_label[asset.customer_id, build_key(asset.label)].append(asset)
        for identifier in filter(None, (asset.plate, asset.serial)):
            self._assets_by_identifier.setdefault(identifier, asset)


def _are_different(first: str | None, second: str | None) -> bool:
    return bool(first and second and first != second)


def _has_conflict(customer: Customer, values: CustomerValues) -> bool:
    """Tells two people of one name apart. The email decides only when a phone is missing."""
    if _are_different(customer.tax_id, values.tax_id):
        return True
    if customer.phone and values.phone:
        return customer.phone != values.phone
    return _are_different(customer.email, values.email)


def _fill_blank_fields(record: Customer | Asset, values: dict[str, object]) -> bool:
    """Returns whether any field changed."""
    names = [name for name, value in values.items() if value and not getattr(record, name)]
    for name in names:
        setattr(record, name, values[name])
    return bool(names)
