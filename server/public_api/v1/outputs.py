"""The public representation of each record. Removing or renaming a field breaks integrations."""

from typing import Any

from rest_framework import serializers

from catalog.models import CatalogItem
from core.model_serializers import FlatModelSerializer
from customers.models import Asset, Customer
from finance.models import Payment
from orders.models import Order, OrderItem
from public_api import selectors
from public_api.v1 import inputs
from schedule.models import Appointment
from workspaces.models import LineOfWork, Locale, Workspace

TIMESTAMP_FIELDS = ["created_at", "updated_at"]


class OutputSerializer(FlatModelSerializer):
    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields


class ApiAsset(OutputSerializer):
    """A vehicle, a device or a piece of equipment."""

    class Meta:
        model = Asset
        fields = ["id", *inputs.ApiAssetInput.Meta.fields, *TIMESTAMP_FIELDS]


class ApiCustomer(OutputSerializer):
    assets = ApiAsset(many=True)

    class Meta:
        model = Customer
        fields = ["id", *inputs.ApiCustomerInput.Meta.fields, "assets", *TIMESTAMP_FIELDS]


class ApiCustomerSummary(OutputSerializer):
    class Meta:
        model = Customer
        fields = ["name", "phone"]


class ApiAssetSummary(OutputSerializer):
    class Meta:
        model = Asset
        fields = ["label", "plate", "serial"]


class ApiCatalogItem(OutputSerializer):
    class Meta:
        model = CatalogItem
        fields = ["id", *inputs.ApiCatalogItemInput.Meta.fields, *TIMESTAMP_FIELDS]


class ApiOrderItem(OutputSerializer):
    total_cents = serializers.IntegerField()

    class Meta:
        model = OrderItem
        fields = [*inputs.ApiOrderItemInput.Meta.fields, "price_missing", "total_cents"]


class ApiOrder(OutputSerializer):
    customer = ApiCustomerSummary(allow_null=True)
    asset = ApiAssetSummary(allow_null=True)
    items = ApiOrderItem(many=True)
    balance_cents = serializers.IntegerField(help_text="Total minus paid.")
    owed_cents = serializers.IntegerField(help_text="0 for a quote or a cancelled order.")
    link_url = serializers.SerializerMethodField(
        help_text="The customer's page. Null for a read-only key, since the page approves quotes."
    )

    class Meta:
        model = Order
        fields = [
            "id",
            "number",
            "status",
            "customer",
            "asset",
            *inputs.ORDER_FIELDS,
            "total_cents",
            "paid_cents",
            "balance_cents",
            "owed_cents",
            "link_url",
            "rating",
            "rating_comment",
            "rejection_comment",
            "sent_at",
            "approved_at",
            "rejected_at",
            "started_at",
            "completed_at",
            "cancelled_at",
            *TIMESTAMP_FIELDS,
        ]

    def get_link_url(self, order: Order) -> str | None:
        return order.link_url if self.context["api_key"].can_write else None


class ApiAppointment(OutputSerializer):
    customer = ApiCustomerSummary(allow_null=True)
    order_number = serializers.IntegerField(source="order.number", allow_null=True)

    class Meta:
        model = Appointment
        fields = [
            "id",
            *inputs.ApiAppointmentInput.Meta.fields,
            "customer",
            "order_number",
            *TIMESTAMP_FIELDS,
        ]


class ApiPayment(OutputSerializer):
    class Meta:
        model = Payment
        fields = ["id", *inputs.ApiPaymentInput.Meta.fields, "voided_at", *TIMESTAMP_FIELDS]


class ApiNamedRecord(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class ApiWorkspace(serializers.Serializer[Any]):
    name = serializers.CharField(source="workspace.name")
    line_of_work = serializers.ChoiceField(LineOfWork.choices, source="workspace.line_of_work")
    locale = serializers.ChoiceField(Locale.choices, source="workspace.locale")
    currency = serializers.CharField(source="workspace.currency")
    time_zone = serializers.CharField(source="workspace.time_zone")
    stages = ApiNamedRecord(many=True)
    members = ApiNamedRecord(many=True)


def serialize_workspace(workspace: Workspace) -> dict[str, Any]:
    stages, members = selectors.list_stages(workspace), selectors.list_members(workspace)
    return ApiWorkspace({"workspace": workspace, "stages": stages, "members": members}).data
