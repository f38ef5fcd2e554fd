"""The records that phones pull: the fields of each patch, and those that the server sets."""

from typing import Any

from rest_framework import serializers

from attachments.models import Attachment
from catalog.models import CatalogItem, ChecklistTemplate
from contracts.models import Contract
from core.model_serializers import FlatModelSerializer
from customers.models import Asset, Customer
from finance.models import Payment, PaymentRequest
from invoices.models import Invoice
from orders.models import MAX_ORDER_NUMBER, ChecklistEntry, Order, OrderEvent, OrderItem, Stage
from schedule.models import Appointment
from sync.serializers import patches
from sync.serializers.patches import IDENTITY_FIELDS, ORDER_PROGRESS_FIELDS
from workspaces.models import Member, Workspace


class RecordSerializer(FlatModelSerializer):
    def get_field_names(self, declared_fields: Any, info: Any) -> list[str]:
        return [*super().get_field_names(declared_fields, info), "version"]

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields


class WorkspaceSerializer(RecordSerializer):
    logo_url = serializers.CharField(allow_null=True, help_text="A path on the API server.")

    class Meta:
        model = Workspace
        fields = [
            *IDENTITY_FIELDS,
            *patches.WorkspacePatchSerializer.Meta.fields,
            "plan",
            "billing_period",
            "plan_expires_at",
            "logo_url",
        ]


class MemberSerializer(RecordSerializer):
    email = serializers.CharField(allow_blank=True)

    class Meta:
        model = Member
        fields = [*IDENTITY_FIELDS, "user_id", "name", "email", "role", "permissions", "active"]


class CustomerSerializer(RecordSerializer):
    class Meta:
        model = Customer
        fields = [*patches.CustomerPatchSerializer.Meta.fields, "deleted_at"]


class AssetSerializer(RecordSerializer):
    class Meta:
        model = Asset
        fields = [*patches.AssetPatchSerializer.Meta.fields, "deleted_at"]


class CatalogItemSerializer(RecordSerializer):
    asset_aliases = patches.CatalogAssetAliasSerializer(many=True)

    class Meta:
        model = CatalogItem
        fields = patches.CatalogItemPatchSerializer.Meta.fields


class ChecklistTemplateSerializer(RecordSerializer):
    class Meta:
        model = ChecklistTemplate
        fields = patches.ChecklistTemplatePatchSerializer.Meta.fields


class StageSerializer(RecordSerializer):
    class Meta:
        model = Stage
        fields = patches.StagePatchSerializer.Meta.fields


class ContractSerializer(RecordSerializer):
    class Meta:
        model = Contract
        fields = [*patches.ContractPatchSerializer.Meta.fields, "last_period"]


class OrderSerializer(RecordSerializer):
    paid_cents = serializers.IntegerField(
        allow_null=True, help_text="Null for a member without the finance permission."
    )
    link_url = serializers.CharField()

    class Meta:
        model = Order
        fields = [
            *patches.OrderPatchSerializer.Meta.fields,
            *ORDER_PROGRESS_FIELDS,
            "total_cents",
            "paid_cents",
            "link_token",
            "link_url",
            "counted_month",
            "rejected_at",
            "rejection_comment",
            "rating",
            "rating_comment",
            "contract_id",
            "contract_period",
            "updated_at",
        ]
        extra_kwargs = {"number": {"max_value": MAX_ORDER_NUMBER}}


class OrderItemSerializer(RecordSerializer):
    class Meta:
        model = OrderItem
        fields = [*patches.OrderItemPatchSerializer.Meta.fields, "order_id"]


class OrderEventSerializer(RecordSerializer):
    class Meta:
        model = OrderEvent
        fields = [
            *patches.OrderEventPatchSerializer.Meta.fields,
            "order_id",
            "position",
            "mutation_id",
            "actor_type",
            "actor_member_id",
            "rating",
        ]


class ChecklistEntrySerializer(RecordSerializer):
    class Meta:
        model = ChecklistEntry
        fields = [*patches.ChecklistEntryPatchSerializer.Meta.fields, "order_id"]


class AttachmentSerializer(RecordSerializer):
    url = serializers.CharField(allow_null=True, help_text="A path on the API server.")
    thumbnail_url = serializers.CharField(allow_null=True, help_text="A path on the API server.")

    class Meta:
        model = Attachment
        fields = [
            *patches.AttachmentPatchSerializer.Meta.fields,
            "order_id",
            "uploaded",
            "url",
            "thumbnail_url",
        ]


class AppointmentSerializer(RecordSerializer):
    class Meta:
        model = Appointment
        fields = patches.AppointmentPatchSerializer.Meta.fields


class PaymentRequestSerializer(RecordSerializer):
    class Meta:
        model = PaymentRequest
        fields = [
            *IDENTITY_FIELDS,
            "order_id",
            "amount_cents",
            "provider_ref",
            "status",
            "reported_paid_at",
        ]


class PaymentSerializer(RecordSerializer):
    class Meta:
        model = Payment
        fields = [
            *patches.PaymentPatchSerializer.Meta.fields,
            "order_id",
            "received_by_id",
            "payment_request_id",
        ]


class InvoiceSerializer(RecordSerializer):
    class Meta:
        model = Invoice
        fields = [
            *IDENTITY_FIELDS,
            "order_id",
            "status",
            "number",
            "pdf_url",
            "error_msg",
            "amount_cents",
            "environment",
            "issued_at",
            "is_cancelling",
        ]
