# ruff: noqa: DJ001 (an absent identifier is null)
from django.db import models

from core.constraints import build_choice_constraint
from orders.models import Order
from workspaces.models import WorkspaceRecord


class InvoiceStatus(models.TextChoices):
    DRAFT = "draft"
    SENT = "sent"
    ISSUED = "issued"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


ACTIVE_INVOICE_STATUSES = (InvoiceStatus.DRAFT, InvoiceStatus.SENT, InvoiceStatus.ISSUED)


class Invoice(WorkspaceRecord):
    order = models.ForeignKey(Order, models.CASCADE)
    status = models.CharField(choices=InvoiceStatus, default=InvoiceStatus.DRAFT)
    number = models.CharField(max_length=20, null=True, blank=True)
    pdf_url = models.CharField(max_length=500, null=True, blank=True)
    error_msg = models.TextField(blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "invoices"
        constraints = [
            build_choice_constraint("status", InvoiceStatus),
            models.UniqueConstraint(
                name="invoice_one_active_per_order",
                fields=["order"],
                condition=models.Q(status__in=ACTIVE_INVOICE_STATUSES),
            ),
        ]
