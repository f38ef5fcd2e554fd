"""Reads records in their JSON form.

PostgreSQL formats each value, so a first sync builds no model instance, UUID or datetime.
The record serializers name the fields and describe them in the OpenAPI schema.
"""

from functools import cache
from typing import Any

from django.db import models
from django.db.models import Case, F, Func, Q, TextField, Value, When
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast, Concat
from djangorestframework_camel_case.util import camelize

from attachments.models import MEDIA_PATH_PREFIX, THUMBNAIL_PATH_SUFFIX
from catalog.models import CatalogItem
from orders.models import PAYMENT_EVENT_TYPES, Order, OrderEvent, get_link_url_prefix
from sync.collections import Collection
from workspaces.models import Member, Permission

# The form of JavaScript's toISOString(), so the phone can order times as strings.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def list_records(collection: Collection, member: Member, condition: Q) -> list[dict[str, Any]]:
    """Returns the records that match `condition`, as far as `member` may see them."""
    columns = dict(_build_columns(collection, get_link_url_prefix()))
    in_workspace = Q((collection.workspace_column, member.workspace_id))
    records = collection.model.objects.filter(in_workspace, condition).order_by()
    if not member.has_permission(Permission.FINANCE):
        if collection.model is Order:
            columns["paidCents"] = Value(None, models.IntegerField())
        if collection.model is OrderEvent:
            records = records.exclude(type__in=PAYMENT_EVENT_TYPES)
    rows = [dict(zip(columns, row, strict=True)) for row in records.values_list(*columns.values())]
    if collection.model is CatalogItem:
        for row in rows:
            row["assetAliases"] = camelize(row["assetAliases"])
    return rows


@cache
def _build_columns(collection: Collection, link_url_prefix: str) -> dict[str, Combinable | str]:
    computed_columns = {
        "link_url": Concat(Value(link_url_prefix), "link_token"),
        "logo_url": _build_media_path(Q(logo_id__isnull=False), "logo_id"),
        "url": _build_media_path(Q(uploaded=True), "id"),
        "thumbnail_url": _build_media_path(Q(is_image=True), "id", THUMBNAIL_PATH_SUFFIX),
    }
    names = camelize({name: name for name in collection.serializer().fields})
    return {
        json_name: computed_columns.get(name) or _format_column(collection.model, name)
        for json_name, name in names.items()
    }


def _build_media_path(condition: Q, id_column: str, suffix: str = "") -> Case:
    path = Concat(Value(MEDIA_PATH_PREFIX), id_column, Value(suffix), output_field=TextField())
    return Case(When(condition, then=path))


def _format_column(model: type[models.Model], name: str) -> Combinable | str:
    match model._meta.get_field(name):
        case models.UUIDField() | models.ForeignKey():
            return Cast(name, TextField())
        case models.DateTimeField():
            return _format_time(name, TIMESTAMP_FORMAT)
        case models.DateField():
            return _format_time(name, "YYYY-MM-DD")
        case models.DecimalField():
            return Cast(Func(F(name), function="trim_scale"), TextField())
        case _:
            return name


def _format_time(name: str, time_format: str) -> Func:
    return Func(F(name), Value(time_format), function="to_char", output_field=TextField())
