"""Keyset paging on `(created_at, id)`, newest first.

DRF's CursorPagination keys on one column and skips ties by a bounded offset, so it cannot page
through an import, whose rows share their `created_at`.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers

from public_api.models import ApiKey
from public_api.search import search_records
from public_api.v1.validation import InstantField, SerializerClass
from workspaces.models import WorkspaceRecord


def encode_cursor(record: WorkspaceRecord) -> str:
    return urlsafe_base64_encode(f"{record.created_at.isoformat()} {record.id}".encode())


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        created_at, record_id = urlsafe_base64_decode(cursor).decode().split()
        return InstantField().to_internal_value(created_at), UUID(record_id)
    except (ValueError, serializers.ValidationError) as error:
        raise serializers.ValidationError("Expected the `nextCursor` of a page.") from error


def build_page(
    api_key: ApiKey,
    records: QuerySet[Any],
    serializer_class: SerializerClass,
    *,
    limit: int,
    cursor: tuple[datetime, UUID] | None = None,
    search: str = "",
    **lookups: Any,
) -> dict[str, Any]:
    """The keyword parameters are the validated data of a `PageFilter`."""
    records = search_records(api_key.workspace, records.filter(**lookups), search)
    if cursor:
        created_at, record_id = cursor
        records = records.filter(
            Q(created_at__lt=created_at) | Q(id__lt=record_id), created_at__lte=created_at
        )
    page = list(records.order_by("-created_at", "-id")[: limit + 1])
    return {
        "results": serializer_class(page[:limit], many=True, context={"api_key": api_key}).data,
        "next_cursor": encode_cursor(page[limit - 1]) if len(page) > limit else None,
    }
