"""Turns the operations of a fill into a saved order, as the editor does on a phone."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import QuerySet
from rest_framework import serializers

from ai_fill.pipeline.operations import (
    AddItem,
    AppendNote,
    Operation,
    SetAsset,
    SetCustomer,
    SetDiscount,
)
from ai_fill.services import fill_from_workspace_text
from core.errors import ApplicationError
from orders.models import Order
from orders.services.save import save_order
from public_api import selectors
from public_api.models import ApiKey
from public_api.search import search_records
from public_api.services import build_catalog_line
from public_api.v1 import outputs
from public_api.v1.validation import SerializerClass
from workspaces.models import Workspace, WorkspaceRecord

Record = TypeVar("Record", bound=WorkspaceRecord)

CANDIDATE_SERIALIZERS: dict[str, SerializerClass] = {
    "customer": outputs.ApiCustomer,
    "asset": outputs.ApiAsset,
    "item": outputs.ApiCatalogItem,
}


class AmbiguousTextError(Exception):
    def __init__(self, matches: list[dict[str, Any]]) -> None:
        super().__init__(f"`text` has {len(matches)} ambiguous matches.")
        self.matches = matches


@dataclass
class OrderDraft:
    workspace: Workspace
    chosen_ids: Sequence[UUID]
    patch: dict[str, Any] = field(default_factory=dict)
    new_customer: dict[str, Any] | None = None
    new_asset: dict[str, Any] | None = None
    items: list[dict[str, Any]] = field(default_factory=list)
    ambiguous_matches: list[dict[str, Any]] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)
    used_ids: set[UUID] = field(default_factory=set)

    def apply_operation(self, operation: Operation) -> None:
        match operation:
            case SetCustomer():
                self._set_customer(operation)
            case SetAsset():
                self._set_asset(operation)
            case AddItem():
                self._add_item(operation)
            case SetDiscount():
                self.patch["discount_cents"] = operation.discount_cents
            case AppendNote():
                name = f"{operation.visibility}_notes"
                self.patch[name] = f"{self.patch.get(name, '')}\n{operation.text}".strip()

    def _set_customer(self, operation: SetCustomer) -> None:
        record_ids = _list_record_ids(operation.customer_id, operation.candidate_ids)
        customers = selectors.list_customers(self.workspace).filter(id__in=record_ids)
        if not customers:
            self.new_customer = {"name": operation.name, "phone": operation.phone}
            self.warnings.append(f'"{operation.name}" was created as a new customer.')
        elif customer := self._choose_record("customer", operation.source_text, customers):
            self.patch["customer_id"] = customer.id
            if operation.is_partial_match and customer.id not in self.chosen_ids:
                self.warnings.append(f'"{operation.source_text}" was read as {customer.name}.')

    def _set_asset(self, operation: SetAsset) -> None:
        assets = self._list_asset_candidates(operation)
        if not assets:
            self.new_asset = {
                "label": operation.label or "",
                "plate": operation.plate,
                "serial": operation.serial,
            }
            if "customer_id" in self.patch:
                self.new_asset["customer_id"] = self.patch["customer_id"]
        elif asset := self._choose_record("asset", operation.source_text, assets):
            self.patch["asset_id"] = asset.id
            if not self.new_customer:
                self.patch.setdefault("customer_id", asset.customer_id)

    def _list_asset_candidates(self, operation: SetAsset) -> QuerySet[Any]:
        """The fill did not know a customer who was chosen since, so their assets come first."""
        assets = selectors.list_assets(self.workspace)
        candidates = assets.filter(
            id__in=_list_record_ids(operation.asset_id, operation.candidate_ids)
        )
        customer_id = self.patch.get("customer_id")
        if customer_id not in self.chosen_ids:
            return candidates
        if candidates or operation.plate or operation.serial or not operation.label:
            return candidates.filter(customer=customer_id) or candidates
        return search_records(self.workspace, assets.filter(customer=customer_id), operation.label)

    def _add_item(self, operation: AddItem) -> None:
        record_ids = _list_record_ids(operation.catalog_item_id, operation.candidate_ids)
        candidates = selectors.list_catalog_items(self.workspace).filter(id__in=record_ids)
        item: dict[str, Any] = {"type": operation.type, "name": operation.name}
        if catalog_item := self._choose_record("item", operation.source_text, candidates):
            item = build_catalog_line(catalog_item)
        # Only a choice among candidates brings a price that the fill did not decide.
        if not (catalog_item and operation.candidate_ids) or operation.price_source == "user_input":
            item["unit_price_cents"] = operation.unit_price_cents
        if not item["unit_price_cents"] and operation.price_source != "user_input":
            item["price_missing"] = True
            self.warnings.append(f'"{item["name"]}" has no price. Set it in the app.')
        self.items.append(
            item | {"qty": operation.qty, "position": len(self.items), "ai_filled": True}
        )

    def _choose_record(
        self, kind: str, source_text: str, candidates: QuerySet[Record]
    ) -> Record | None:
        """Returns the only candidate or the chosen one. Reports any other tie, and returns None."""
        records = {record.id: record for record in candidates}
        if len(records) <= 1:
            return next(iter(records.values()), None)
        if chosen_ids := [record_id for record_id in self.chosen_ids if record_id in records]:
            # Two matches may share their candidates, and then take the chosen ids in order.
            record_id = min(chosen_ids, key=lambda chosen_id: chosen_id in self.used_ids)
            self.used_ids.add(record_id)
            return records[record_id]
        serialized = CANDIDATE_SERIALIZERS[kind](candidates, many=True).data
        self.ambiguous_matches.append(
            {"kind": kind, "source_text": source_text, "candidates": serialized}
        )
        return None


def create_order_from_text(
    *, api_key: ApiKey, text: str, chosen_ids: Sequence[UUID]
) -> tuple[Order, list[str]]:
    """Returns the order and the warnings for the user. Raises AmbiguousTextError for a tie."""
    text = serializers.CharField().run_validation(text)
    fill = fill_from_workspace_text(workspace=api_key.workspace, text=text)
    if all(isinstance(operation, AppendNote) for operation in fill.operations):
        raise ApplicationError(
            "unrecognized_input", "`text` names no customer, vehicle, device, service or part."
        )
    draft = OrderDraft(api_key.workspace, chosen_ids)
    # The asset depends on the customer.
    for operation in sorted(fill.operations, key=lambda each: not isinstance(each, SetCustomer)):
        draft.apply_operation(operation)
    if draft.ambiguous_matches:
        raise AmbiguousTextError(draft.ambiguous_matches)
    order = save_order(
        actor=api_key.actor,
        patch=draft.patch,
        customer=draft.new_customer,
        asset=draft.new_asset,
        items=draft.items,
    )
    return order, draft.warnings


def _list_record_ids(matched_id: str | None, candidate_ids: Sequence[str]) -> Sequence[str]:
    return [matched_id] if matched_id else candidate_ids
