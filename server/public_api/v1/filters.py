"""The query parameters of each list. A field's `source` is its ORM lookup."""

from datetime import datetime
from typing import Any
from uuid import UUID

from djangorestframework_camel_case.util import camelize
from rest_framework import serializers

from catalog.models import ItemType
from finance.models import PaymentMethod
from orders.models import MAX_ORDER_NUMBER, OrderStatus
from public_api.v1.pagination import decode_cursor
from public_api.v1.validation import InstantField, StrictSerializer

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_SEARCH_LENGTH = 100
MAX_SEARCH_WORD_COUNT = 8


class PageFilter(StrictSerializer):
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )
    cursor = serializers.CharField(help_text="The `nextCursor` of the previous page.")
    created_from = InstantField(source="created_at__gte")
    created_before = InstantField(source="created_at__lt")
    updated_from = InstantField(source="updated_at__gte", help_text="For polling changes.")

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return dict(camelize(fields))

    def validate_cursor(self, cursor: str) -> tuple[datetime, UUID]:
        return decode_cursor(cursor)


class SearchFilter(PageFilter):
    search = serializers.CharField(
        max_length=MAX_SEARCH_LENGTH,
        allow_blank=True,
        help_text="Every word must match. Ignores case, accents and punctuation.",
    )

    def validate_search(self, text: str) -> str:
        if len(text.split()) > MAX_SEARCH_WORD_COUNT:
            raise serializers.ValidationError(f"Expected at most {MAX_SEARCH_WORD_COUNT} words.")
        return text


class OrderFilter(SearchFilter):
    number = serializers.IntegerField(min_value=1, max_value=MAX_ORDER_NUMBER)
    status = serializers.ChoiceField(OrderStatus.choices)
    customer_id = serializers.UUIDField(source="customer")
    asset_id = serializers.UUIDField(source="asset")
    assignee_id = serializers.UUIDField(source="assignee")
    stage_id = serializers.UUIDField(source="stage")


class AssetFilter(SearchFilter):
    customer_id = serializers.UUIDField(source="customer")


class CatalogFilter(SearchFilter):
    type = serializers.ChoiceField(ItemType.choices)


class AppointmentFilter(PageFilter):
    start_from = InstantField(source="start__gte")
    start_before = InstantField(source="start__lt")
    order_id = serializers.UUIDField(source="order")
    customer_id = serializers.UUIDField(source="customer")
    member_id = serializers.UUIDField(source="member")


class PaymentFilter(PageFilter):
    paid_from = InstantField(source="paid_at__gte")
    paid_before = InstantField(source="paid_at__lt")
    order_id = serializers.UUIDField(source="order")
    method = serializers.ChoiceField(PaymentMethod.choices)
    active = serializers.BooleanField(
        source="voided_at__isnull", help_text="`true` leaves out voided payments."
    )
