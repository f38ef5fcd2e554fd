"""The `context` field of `POST /ai/fill`. It is validated by pydantic because it can be 5 MB."""

import hashlib
from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from ai_fill.pipeline import context
from core.errors import ApplicationError
from core.money import MAX_CENTS

MAX_REPORTED_ERROR_COUNT = 10

Text = Annotated[str, Field(max_length=500)]
Cents = Annotated[int, Field(ge=0, le=MAX_CENTS)]
Quantity = Annotated[Decimal, Field(ge=0, le=10**9, decimal_places=6)]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        coerce_numbers_to_str=True,
        json_schema_serialization_defaults_required=True,
    )


class AssetAlias(Schema):
    phrase: Text
    asset_label: Text


class CatalogItem(Schema):
    id: Text
    type: context.ItemType = "service"
    name: Text
    price_cents: Cents | None = None
    unit: Text | None = None
    aliases: tuple[Text, ...] | None = None
    asset_aliases: tuple[AssetAlias, ...] | None = None

    def to_record(self) -> context.CatalogItem:
        return context.CatalogItem(
            id=self.id,
            type=self.type,
            name=self.name,
            price_cents=self.price_cents or 0,
            unit=self.unit or "un",
            aliases=self.aliases or (),
            asset_aliases=tuple(
                context.AssetAlias(alias.phrase, alias.asset_label)
                for alias in self.asset_aliases or ()
            ),
        )


class Asset(Schema):
    id: Text
    label: Text | None = None
    plate: Text | None = None
    serial: Text | None = None

    def to_record(self) -> context.Asset:
        return context.Asset(self.id, self.label or "", self.plate, self.serial)


class Customer(Schema):
    id: Text
    name: Text
    phone: Text | None = None
    assets: tuple[Asset, ...] | None = None

    def to_record(self) -> context.Customer:
        assets = tuple(asset.to_record() for asset in self.assets or ())
        return context.Customer(self.id, self.name, self.phone, assets)


class DraftItem(Schema):
    id: Text
    catalog_item_id: Text | None = None
    name: Text
    qty: Quantity = Decimal(1)
    unit_price_cents: Cents = 0

    def to_record(self) -> context.DraftItem:
        return context.DraftItem(**dict(self))


class Draft(Schema):
    customer_id: Text | None = None
    asset_id: Text | None = None
    asset_label: Text | None = None
    discount_cents: Cents = 0
    items: tuple[DraftItem, ...] = Field(default=(), max_length=1000)

    def to_record(self) -> context.Draft:
        items = tuple(item.to_record() for item in self.items)
        return context.Draft(
            self.customer_id, self.asset_id, self.asset_label, self.discount_cents, items
        )


class Context(Schema):
    """A guest sends all records. A member sends only unsynced ones, which override by id."""

    locale: context.Locale
    line_of_work: context.LineOfWork = "automotive"
    draft: Draft = Field(default_factory=Draft)
    catalog: tuple[CatalogItem, ...] = Field(default=(), fail_fast=True)
    customers: tuple[Customer, ...] = Field(default=(), fail_fast=True)

    def to_records(self) -> tuple[list[context.CatalogItem], list[context.Customer]]:
        return (
            [item.to_record() for item in self.catalog],
            [customer.to_record() for customer in self.customers],
        )

    def compute_records_digest(self) -> bytes:
        records_json = self.model_dump_json(include={"catalog", "customers"})
        return hashlib.sha256(records_json.encode()).digest()


def parse_context(context_json: bytes) -> Context:
    try:
        return Context.model_validate_json(context_json)
    except ValidationError as error:
        fields = {
            ".".join(map(str, ("context", *each["loc"]))): [each["msg"]]
            for each in error.errors(include_input=False)[:MAX_REPORTED_ERROR_COUNT]
        }
        path, messages = next(iter(fields.items()))
        raise ApplicationError(
            "invalid_context", f"`{path}` is invalid: {messages[0]}.", fields=fields
        ) from error
