"""The collections that phones pull, each after those that it refers to."""

from dataclasses import dataclass
from typing import Any

from sync.serializers import records
from workspaces.models import Member, Permission, Workspace


@dataclass(frozen=True)
class Collection:
    name: str
    serializer: type[records.RecordSerializer]
    # A member without this permission is sent no record of the collection.
    permission: Permission | None = None
    # False for what only the server may assert, even after it was restored from a backup.
    is_resendable: bool = True

    @property
    def model(self) -> Any:
        return self.serializer.Meta.model

    @property
    def table(self) -> str:
        return str(self.model._meta.db_table)

    @property
    def workspace_column(self) -> str:
        return "id" if self.model is Workspace else "workspace_id"

    def is_visible_to(self, member: Member) -> bool:
        return self.permission is None or member.has_permission(self.permission)


COLLECTIONS = [
    Collection("workspaces", records.WorkspaceSerializer, is_resendable=False),
    Collection("members", records.MemberSerializer, is_resendable=False),
    Collection("customers", records.CustomerSerializer),
    Collection("assets", records.AssetSerializer),
    Collection("catalogItems", records.CatalogItemSerializer),
    Collection("checklistTemplates", records.ChecklistTemplateSerializer),
    Collection("stages", records.StageSerializer),
    Collection("contracts", records.ContractSerializer),
    Collection("orders", records.OrderSerializer),
    Collection("orderItems", records.OrderItemSerializer),
    Collection("orderEvents", records.OrderEventSerializer),
    Collection("checklistEntries", records.ChecklistEntrySerializer),
    Collection("attachments", records.AttachmentSerializer),
    Collection("appointments", records.AppointmentSerializer),
    Collection("paymentRequests", records.PaymentRequestSerializer, Permission.FINANCE),
    Collection("payments", records.PaymentSerializer, Permission.FINANCE),
    Collection("invoices", records.InvoiceSerializer, is_resendable=False),
]
RESENDABLE_COLLECTIONS = [collection for collection in COLLECTIONS if collection.is_resendable]
