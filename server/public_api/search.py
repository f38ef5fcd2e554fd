"""Text search that ignores case, accents and punctuation. Every word must match some field."""

import unicodedata
from collections.abc import Callable
from typing import Any

from django.db.models import CharField, Func, Q, QuerySet
from django.db.models.lookups import IRegex

from catalog.models import CatalogItem
from customers.models import Asset, Customer
from orders.models import Order
from workspaces.models import Workspace

# What may stand between two letters of a word: combining accents and punctuation.
IGNORED_CHARACTERS_PATTERN = r"[\u0300-\u036f[:punct:]]*"


class Decompose(Func):
    """Separates letters from their accents."""

    template = "NORMALIZE(%(expressions)s, NFD)"
    output_field = CharField()


def _match_fields(term: str, *field_names: str) -> Q:
    pattern = IGNORED_CHARACTERS_PATTERN.join(term)
    condition = Q()
    for field_name in field_names:
        condition |= Q(IRegex(Decompose(field_name), pattern))
    return condition


def _match_name(workspace: Workspace, term: str) -> Q:
    return _match_fields(term, "name")


def _match_asset(workspace: Workspace, term: str) -> Q:
    return _match_fields(term, "label", "plate", "serial")


def _match_customer(workspace: Workspace, term: str) -> Q:
    assets = workspace.assets.filter(_match_asset(workspace, term), deleted_at=None)
    has_matching_asset = Q(id__in=assets.values("customer_id"))
    return _match_fields(term, "name", "phone", "email", "tax_id") | has_matching_asset


def _match_order(workspace: Workspace, term: str) -> Q:
    items = workspace.order_items.filter(_match_name(workspace, term))
    condition = (
        Q(customer__in=workspace.customers.filter(_match_fields(term, "name", "phone")))
        | Q(asset__in=workspace.assets.filter(_match_asset(workspace, term)))
        | Q(id__in=items.values("order_id"))
    )
    return condition | Q(number=int(term)) if term.isdecimal() else condition


MATCHERS: dict[type, Callable[[Workspace, str], Q]] = {
    Asset: _match_asset,
    CatalogItem: _match_name,
    Customer: _match_customer,
    Order: _match_order,
}


def search_records(workspace: Workspace, records: QuerySet[Any], text: str) -> QuerySet[Any]:
    for word in unicodedata.normalize("NFD", text).split():
        if term := "".join(filter(str.isalnum, word)):
            records = records.filter(MATCHERS[records.model](workspace, term))
    return records
