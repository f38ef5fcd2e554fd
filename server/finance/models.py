import secrets

from django.db import models

from core.constraints import build_choice_constraint
from core.money import POSITIVE_CENTS_VALIDATORS
from orders.models import Order
from workspaces.models import Member, WorkspaceRecord

TXID_BYTES = 12


def generate_txid() -> str:
    """Returns a Pix transaction id: at most 25 letters and digits."""
    return secrets.token_hex(TXID_BYTES).upper()


class PaymentRequestStatus(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    EXPIRED = "expired"


class PaymentRequest(WorkspaceRecord):
    order = models.ForeignKey(Order, models.CASCADE)
    amount_cents = models.PositiveBigIntegerField(validators=POSITIVE_CENTS_VALIDATORS)
    provider_ref = models.CharField(max_length=25, default=generate_txid)
    status = models.CharField(choices=PaymentRequestStatus, default=PaymentRequestStatus.PENDING)
    # When the customer said "I paid". Only a member's confirmation records a payment.
    reported_paid_at = models.DateTimeField(null=True, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "payment_requests"
        constraints = [
            build_choice_constraint("status", PaymentRequestStatus),
            models.CheckConstraint(
                name="paymentrequest_amount_positive", condition=models.Q(amount_cents__gt=0)
            ),
        ]


class PaymentMethod(models.TextChoices):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"
    PIX = "pix"
    LINK = "link"


class Payment(WorkspaceRecord):
    order = models.ForeignKey(Order, models.CASCADE)
    amount_cents = models.PositiveBigIntegerField(validators=POSITIVE_CENTS_VALIDATORS)
    method = models.CharField(choices=PaymentMethod)
    paid_at = models.DateTimeField()
    voided_at = models.DateTimeField(null=True, blank=True)
    received_by = models.ForeignKey(Member, models.SET_NULL, null=True, blank=True)
    payment_request = models.OneToOneField(
        PaymentRequest, models.SET_NULL, null=True, blank=True, related_name="payment"
    )

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "payments"
        indexes = [
            *WorkspaceRecord.Meta.indexes,
            models.Index(name="payment_paid_at", fields=["workspace", "paid_at"]),
        ]
        constraints = [
            build_choice_constraint("method", PaymentMethod),
            models.CheckConstraint(
                name="payment_amount_positive", condition=models.Q(amount_cents__gt=0)
            ),
        ]
