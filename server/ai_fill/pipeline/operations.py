"""The output of a fill: operations that the app applies to its draft, in order."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from ai_fill.pipeline.context import ItemType

Outcome = Literal["parsed", "item_not_found", "unrecognized_input"]
PriceSource = Literal["catalog", "user_input", "missing"]
NoteVisibility = Literal["customer", "internal"]


@dataclass(frozen=True, kw_only=True)
class SetCustomer:
    op: Literal["setCustomer"] = "setCustomer"
    customer_id: str | None
    name: str
    phone: str | None = None
    candidate_ids: tuple[str, ...] = ()
    # True when only part of the name, such as the first name, identified the customer.
    is_partial_match: bool = False
    source_text: str


@dataclass(frozen=True, kw_only=True)
class SetAsset:
    op: Literal["setAsset"] = "setAsset"
    asset_id: str | None
    label: str | None
    plate: str | None = None
    serial: str | None = None
    candidate_ids: tuple[str, ...] = ()
    source_text: str


@dataclass(frozen=True, kw_only=True)
class AddItem:
    op: Literal["addItem"] = "addItem"
    catalog_item_id: str | None
    type: ItemType
    name: str
    qty: Decimal
    unit_price_cents: int
    price_source: PriceSource
    candidate_ids: tuple[str, ...] = ()
    # The words for the quantity and the price. `source_text` has only those for the item.
    amount_texts: tuple[str, ...] = ()
    source_text: str


@dataclass(frozen=True, kw_only=True)
class UpdateItem:
    op: Literal["updateItem"] = "updateItem"
    item_id: str
    qty: Decimal | None = None
    unit_price_cents: int | None = None
    amount_texts: tuple[str, ...] = ()
    source_text: str


@dataclass(frozen=True, kw_only=True)
class RemoveItem:
    op: Literal["removeItem"] = "removeItem"
    item_id: str
    source_text: str


@dataclass(frozen=True, kw_only=True)
class SetDiscount:
    op: Literal["setDiscount"] = "setDiscount"
    discount_cents: int
    source_text: str


@dataclass(frozen=True, kw_only=True)
class AppendNote:
    op: Literal["appendNote"] = "appendNote"
    text: str
    visibility: NoteVisibility
    source_text: str


Operation = SetCustomer | SetAsset | AddItem | UpdateItem | RemoveItem | SetDiscount | AppendNote


@dataclass(frozen=True, kw_only=True)
class FillResult:
    outcome: Outcome
    transcript: str
    operations: tuple[Operation, ...] = ()
