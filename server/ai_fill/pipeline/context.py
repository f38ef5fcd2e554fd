"""The input that grounds a fill: the workspace's records and the draft in the editor."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

Locale = Literal["pt-BR", "en"]
LineOfWork = Literal["automotive", "electronics", "equipment"]
ItemType = Literal["service", "part"]


@dataclass(frozen=True, slots=True)
class AssetAlias:
    """A phrase that names a catalog item only for assets of the model in `asset_label`."""

    phrase: str
    asset_label: str


@dataclass(frozen=True, slots=True)
class CatalogItem:
    id: str
    type: ItemType
    name: str
    price_cents: int
    unit: str = "un"
    aliases: tuple[str, ...] = ()
    asset_aliases: tuple[AssetAlias, ...] = ()


@dataclass(frozen=True, slots=True)
class Asset:
    id: str
    label: str
    plate: str | None = None
    serial: str | None = None


@dataclass(frozen=True, slots=True)
class Customer:
    id: str
    name: str
    phone: str | None = None
    assets: tuple[Asset, ...] = ()


@dataclass(frozen=True, slots=True)
class DraftItem:
    id: str
    name: str
    qty: Decimal
    unit_price_cents: int
    catalog_item_id: str | None = None


@dataclass(frozen=True, slots=True)
class Draft:
    customer_id: str | None = None
    asset_id: str | None = None
    # The label of an asset that has no record in `customers`, such as a new one with no owner.
    asset_label: str | None = None
    discount_cents: int = 0
    items: tuple[DraftItem, ...] = ()
