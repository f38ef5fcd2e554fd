# ruff: noqa: DJ001 (an absent identifier is null)
from django.core.validators import RegexValidator
from django.db import models

from core.constraints import build_choice_constraint
from orders.models import Order
from workspaces.models import Workspace, WorkspaceRecord


class InvoiceStatus(models.TextChoices):
    DRAFT = "draft"
    SENT = "sent"
    ISSUED = "issued"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class Environment(models.TextChoices):
    TEST = "test"
    PRODUCTION = "production"


class TaxRegime(models.TextChoices):
    MEI = "mei"
    SIMPLES = "simples"


class CancellationReason(models.TextChoices):
    ISSUING_ERROR = "issuing_error"
    SERVICE_NOT_PROVIDED = "service_not_provided"
    OTHER = "other"


# `draft` is signed and was never transmitted. `sent` may have reached Sefin.
ISSUING_STATUSES = (InvoiceStatus.DRAFT, InvoiceStatus.SENT)
ACTIVE_INVOICE_STATUSES = (*ISSUING_STATUSES, InvoiceStatus.ISSUED)
AWAITS_SEFIN = models.Q(status__in=ISSUING_STATUSES) | models.Q(is_cancelling=True)


class Invoice(WorkspaceRecord):
    order = models.ForeignKey(Order, models.CASCADE)
    status = models.CharField(choices=InvoiceStatus, default=InvoiceStatus.DRAFT)
    number = models.CharField(max_length=20, null=True, blank=True)
    pdf_url = models.CharField(max_length=500, null=True, blank=True)
    # Sefin's latest refusal: of the DPS, of the cancellation or of the certificate.
    error_msg = models.TextField(blank=True)
    amount_cents = models.PositiveBigIntegerField(default=0)
    environment = models.CharField(choices=Environment, default=Environment.TEST)
    issued_at = models.DateTimeField(null=True, blank=True)
    is_cancelling = models.BooleanField(default=False)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "invoices"
        indexes = [
            *WorkspaceRecord.Meta.indexes,
            models.Index(
                name="invoice_awaits_sefin", fields=["updated_at"], condition=AWAITS_SEFIN
            ),
        ]
        constraints = [
            build_choice_constraint("status", InvoiceStatus),
            models.UniqueConstraint(
                name="invoice_one_active_per_order",
                fields=["order"],
                condition=models.Q(status__in=ACTIVE_INVOICE_STATUSES),
            ),
        ]


class Submission(models.Model):
    """The documents exchanged with Sefin for one invoice. Phones do not pull them."""

    invoice = models.OneToOneField(Invoice, models.CASCADE, primary_key=True)
    dps_number = models.PositiveBigIntegerField()
    dps_xml = models.TextField()
    access_key = models.CharField(max_length=50, blank=True)
    nfse_xml = models.TextField(blank=True)
    cancellation_request_xml = models.TextField(blank=True)
    cancellation_event_xml = models.TextField(blank=True)
    # As entered for this invoice, to prefill the next one.
    site_address = models.JSONField(null=True)

    def __str__(self) -> str:
        return f"Submission of invoice {self.invoice_id}"


class Certificate(models.Model):
    """The business's A1 certificate. The password of its file is not stored."""

    workspace = models.OneToOneField(Workspace, models.CASCADE, primary_key=True)
    # The private key and the certificate chain.
    encrypted_pem = models.TextField()
    holder_name = models.TextField()
    tax_id = models.CharField(max_length=14)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Certificate of workspace {self.workspace_id}"


class Issuer(models.Model):
    """How the business is registered with the tax authorities."""

    workspace = models.OneToOneField(Workspace, models.CASCADE, primary_key=True)
    tax_id = models.CharField(max_length=14)
    municipality_code = models.CharField(max_length=7)
    municipal_registration = models.CharField(
        max_length=15, blank=True, validators=[RegexValidator(r"^[0-9A-Za-z./-]+$")]
    )
    tax_regime = models.CharField(choices=TaxRegime)
    # The Simples Nacional rate, as a percentage. MEI has none.
    tax_rate = models.DecimalField(max_digits=4, decimal_places=2, null=True, blank=True)
    service_code = models.CharField(max_length=6, validators=[RegexValidator(r"^[0-9]{6}$")])
    municipal_service_code = models.CharField(
        max_length=3, blank=True, validators=[RegexValidator(r"^[0-9]{3}$")]
    )
    nbs_code = models.CharField(
        max_length=9, blank=True, validators=[RegexValidator(r"^[0-9]{9}$")]
    )
    environment = models.CharField(choices=Environment)
    last_dps_number = models.PositiveBigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Issuer of workspace {self.workspace_id}"
