"""The fields that a phone may write. A patch has its record's `id` and only the changed fields."""

import json
from typing import Any

from rest_framework import serializers

from attachments.models import Attachment
from catalog.models import CatalogItem, ChecklistTemplate
from contracts.models import Contract
from core.model_serializers import FlatModelSerializer
from customers.models import Asset, Customer
from finance.models import Payment
from orders.models import (
    MAX_ORDER_NUMBER,
    AiFill,
    ChecklistEntry,
    Order,
    OrderEvent,
    OrderItem,
    Stage,
)
from schedule.models import Appointment
from workspaces.models import Workspace

# `created_at` is read only when the patch creates its record.
IDENTITY_FIELDS = ["id", "created_at"]
ORDER_PROGRESS_FIELDS = [
    "number",
    "status",
    "revision",
    "sent_at",
    "approved_at",
    "started_at",
    "completed_at",
    "cancelled_at",
    "signature_path",
    "signer_name",
    "signed_at",
]


class PatchSerializer(FlatModelSerializer):
    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for name, field in fields.items():
            field.required = name == "id"
        return fields


class WorkspacePatchSerializer(PatchSerializer):
    class Meta:
        model = Workspace
        fields = [
            "name",
            "line_of_work",
            "locale",
            "currency",
            "time_zone",
            "tax_id",
            "phone",
            "email",
            "address",
            "city",
            "pix_key",
            "pix_key_type",
            "quote_validity_days",
            "payment_terms",
            "warranty_days",
            "warranty_text",
        ]


class CustomerPatchSerializer(PatchSerializer):
    class Meta:
        model = Customer
        fields = [*IDENTITY_FIELDS, "name", "phone", "email", "tax_id", "address", "notes"]


class AssetPatchSerializer(PatchSerializer):
    class Meta:
        model = Asset
        fields = [*IDENTITY_FIELDS, "customer_id", "kind", "label", "plate", "serial"]


class CatalogAssetAliasSerializer(serializers.Serializer[Any]):
    phrase = serializers.CharField(max_length=500)
    asset_label = serializers.CharField(max_length=200, allow_blank=True)


class CatalogItemPatchSerializer(PatchSerializer):
    asset_aliases = CatalogAssetAliasSerializer(many=True)

    class Meta:
        model = CatalogItem
        fields = [
            *IDENTITY_FIELDS,
            "type",
            "name",
            "price_cents",
            "unit",
            "aliases",
            "asset_aliases",
        ]


class ChecklistTemplatePatchSerializer(PatchSerializer):
    class Meta:
        model = ChecklistTemplate
        fields = [*IDENTITY_FIELDS, "name", "items"]


class StagePatchSerializer(PatchSerializer):
    class Meta:
        model = Stage
        fields = [*IDENTITY_FIELDS, "name", "position"]


class ContractPatchSerializer(PatchSerializer):
    class Meta:
        model = Contract
        fields = [
            *IDENTITY_FIELDS,
            "customer_id",
            "title",
            "start_date",
            "end_date",
            "recurrence",
            "value_cents",
        ]


class AppointmentPatchSerializer(PatchSerializer):
    class Meta:
        model = Appointment
        fields = [
            *IDENTITY_FIELDS,
            "order_id",
            "customer_id",
            "member_id",
            "title",
            "notes",
            "start",
            "end",
            "reminder_minutes",
        ]


class OrderPatchSerializer(PatchSerializer):
    class Meta:
        model = Order
        fields = [
            *IDENTITY_FIELDS,
            "customer_id",
            "asset_id",
            "assignee_id",
            "stage_id",
            "discount_cents",
            "customer_notes",
            "internal_notes",
        ]


class OrderItemPatchSerializer(PatchSerializer):
    class Meta:
        model = OrderItem
        fields = [
            *IDENTITY_FIELDS,
            "catalog_item_id",
            "type",
            "name",
            "qty",
            "unit",
            "unit_price_cents",
            "price_missing",
            "ai_filled",
            "position",
        ]


class ChecklistEntryPatchSerializer(PatchSerializer):
    class Meta:
        model = ChecklistEntry
        fields = [*IDENTITY_FIELDS, "item", "state", "note", "position"]


class AttachmentPatchSerializer(PatchSerializer):
    class Meta:
        model = Attachment
        fields = [*IDENTITY_FIELDS, "name", "mime", "size", "internal"]


class AiFillPatchSerializer(PatchSerializer):
    class Meta:
        model = AiFill
        fields = [*IDENTITY_FIELDS, "source", "snapshot_before", "fields_filled"]

    def validate_snapshot_before(self, snapshot: object) -> object:
        """Refuses what a jsonb column cannot hold."""
        try:
            encoded = json.dumps(snapshot, ensure_ascii=False, allow_nan=False).encode()
        except ValueError as error:
            raise serializers.ValidationError("Expected finite numbers and UTF-8 text.") from error
        if rb"\u0000" in encoded.replace(rb"\\", b""):
            raise serializers.ValidationError("Null characters are not allowed.")
        return snapshot


class OrderEventPatchSerializer(PatchSerializer):
    class Meta:
        model = OrderEvent
        fields = [*IDENTITY_FIELDS, "type", "amount_cents", "comment"]


class PaymentPatchSerializer(PatchSerializer):
    class Meta:
        model = Payment
        fields = [*IDENTITY_FIELDS, "amount_cents", "method", "paid_at", "voided_at"]


class OrderHistorySerializer(PatchSerializer):
    """What happened to a guest's order before its upload. Read only when the order is new."""

    events = OrderEventPatchSerializer(many=True)
    payments = PaymentPatchSerializer(many=True)

    class Meta:
        model = Order
        fields = [*ORDER_PROGRESS_FIELDS, "events", "payments"]
        extra_kwargs = {"number": {"max_value": MAX_ORDER_NUMBER}}
