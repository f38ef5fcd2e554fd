"""The request bodies. The `Api` prefix keeps their schema names apart from those of `/sync`."""

from typing import Any

from rest_framework import serializers

from catalog.models import CatalogItem
from core.model_serializers import FlatModelSerializer
from customers.models import Asset, Customer
from finance.models import Payment
from orders.models import Order, OrderItem, OrderStatus
from orders.transitions import TRANSITIONS
from public_api.v1.validation import InstantField, StrictSerializer
from schedule.models import Appointment

MAX_ITEM_COUNT = 500


class InputSerializer(StrictSerializer, FlatModelSerializer):
    pass


class ApiCustomerInput(InputSerializer):
    class Meta:
        model = Customer
        fields = ["name", "phone", "email", "tax_id", "address", "notes"]


class ApiAssetInput(InputSerializer):
    class Meta:
        model = Asset
        fields = ["customer_id", "kind", "label", "plate", "serial"]
        extra_kwargs = {
            "kind": {"required": False, "help_text": "Defaults to that of the line of work."}
        }

    def validate(self, asset: dict[str, Any]) -> dict[str, Any]:
        if not self.partial and not any(map(asset.get, ["label", "plate", "serial"])):
            raise serializers.ValidationError("A new asset needs `label`, `plate` or `serial`.")
        return asset


class ApiCatalogItemInput(InputSerializer):
    class Meta:
        model = CatalogItem
        fields = ["type", "name", "price_cents", "unit"]


class ApiOrderItemInput(InputSerializer):
    """A new line takes its absent fields, the price included, from its catalog item."""

    id = serializers.UUIDField(required=False, help_text="The line to change. Omit it to add one.")

    class Meta:
        model = OrderItem
        fields = ["id", "catalog_item_id", "type", "name", "qty", "unit", "unit_price_cents"]
        extra_kwargs = {"name": {"required": False}}

    def validate(self, item: dict[str, Any]) -> dict[str, Any]:
        if not any(map(item.get, ["id", "catalog_item_id", "name"])):
            raise serializers.ValidationError("A new line needs `catalogItemId` or `name`.")
        return item


ORDER_FIELDS = [
    "customer_id",
    "asset_id",
    "assignee_id",
    "stage_id",
    "discount_cents",
    "customer_notes",
    "internal_notes",
    "items",
]


class ApiOrderInput(InputSerializer):
    items = serializers.ListField(
        child=ApiOrderItemInput(),
        required=False,
        max_length=MAX_ITEM_COUNT,
        help_text="The lines to add or change. The order's other lines are kept.",
    )
    removed_item_ids = serializers.ListField(
        child=serializers.UUIDField(), required=False, max_length=MAX_ITEM_COUNT
    )
    base_status = serializers.ChoiceField(
        OrderStatus.choices,
        required=False,
        help_text="After approval, a change of lines or discount resets the order to `quote`. "
        "Send the order's current status to confirm that.",
    )

    class Meta:
        model = Order
        fields = [*ORDER_FIELDS, "removed_item_ids", "base_status"]


class ApiStatusInput(StrictSerializer):
    """One step of quote, approved, in_progress, completed; or cancelled for an open order."""

    status = serializers.ChoiceField([str(status) for status in TRANSITIONS])


class ApiAppointmentInput(InputSerializer):
    start = InstantField()
    end = InstantField()

    class Meta:
        model = Appointment
        fields = [
            "order_id",
            "customer_id",
            "member_id",
            "title",
            "notes",
            "start",
            "end",
            "reminder_minutes",
        ]


class ApiPaymentInput(InputSerializer):
    paid_at = InstantField(required=False, help_text="Defaults to now, and is never later.")

    class Meta:
        model = Payment
        fields = ["order_id", "amount_cents", "method", "paid_at"]
