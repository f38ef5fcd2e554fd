# ruff: noqa: DJ001 (an absent choice is null)
import secrets
from decimal import Decimal

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models

from catalog.models import CatalogItem, ItemType
from contracts.models import Contract
from core.constraints import build_choice_constraint
from core.money import CENTS_VALIDATORS, calculate_line_total
from customers.models import Asset, Customer
from workspaces.actors import ActorType
from workspaces.models import Member, WorkspaceRecord

LINK_TOKEN_BYTES = 24
MAX_ORDER_NUMBER = 999_999_999

RATING_VALIDATORS = [MinValueValidator(1), MaxValueValidator(5)]
validate_link_token = RegexValidator(r"^[A-Za-z0-9_-]{32,}$")
validate_path_data = RegexValidator(
    r"^[MmLlHhVvCcSsQqTtAaZz0-9eE ,.+-]+$", "Expected SVG path data."
)


class OrderStatus(models.TextChoices):
    QUOTE = "quote"
    APPROVED = "approved"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


OWED_STATUSES = (OrderStatus.APPROVED, OrderStatus.IN_PROGRESS, OrderStatus.COMPLETED)


def generate_link_token() -> str:
    return secrets.token_urlsafe(LINK_TOKEN_BYTES)


def get_link_url_prefix() -> str:
    return f"{settings.PUBLIC_URL}/l/"


class Stage(WorkspaceRecord):
    name = models.CharField(max_length=200)
    position = models.IntegerField(default=0)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "stages"


class Order(WorkspaceRecord):
    number = models.PositiveIntegerField(validators=[MinValueValidator(1)])
    customer = models.ForeignKey(Customer, models.SET_NULL, null=True, blank=True)
    asset = models.ForeignKey(Asset, models.SET_NULL, null=True, blank=True)
    assignee = models.ForeignKey(Member, models.SET_NULL, null=True, blank=True)
    stage = models.ForeignKey(Stage, models.SET_NULL, null=True, blank=True)
    status = models.CharField(choices=OrderStatus, default=OrderStatus.QUOTE)
    # Incremented when the items or the discount change. An approval is for one revision.
    revision = models.PositiveIntegerField(default=1)
    discount_cents = models.PositiveBigIntegerField(default=0, validators=CENTS_VALIDATORS)
    total_cents = models.PositiveBigIntegerField(default=0, validators=CENTS_VALIDATORS)
    paid_cents = models.PositiveBigIntegerField(default=0, validators=CENTS_VALIDATORS)
    customer_notes = models.CharField(max_length=20_000, blank=True)
    internal_notes = models.CharField(max_length=20_000, blank=True)
    link_token = models.CharField(
        max_length=64, default=generate_link_token, validators=[validate_link_token]
    )
    counted_month = models.CharField(max_length=7)
    sent_at = models.DateTimeField(null=True, blank=True)
    approved_at = models.DateTimeField(null=True, blank=True)
    started_at = models.DateTimeField(null=True, blank=True)
    completed_at = models.DateTimeField(null=True, blank=True)
    cancelled_at = models.DateTimeField(null=True, blank=True)
    rejected_at = models.DateTimeField(null=True, blank=True)
    rejection_comment = models.CharField(max_length=2000, blank=True)
    rating = models.PositiveSmallIntegerField(null=True, blank=True, validators=RATING_VALIDATORS)
    rating_comment = models.CharField(max_length=2000, blank=True)
    signature_path = models.CharField(
        max_length=100_000, blank=True, validators=[validate_path_data]
    )
    signer_name = models.CharField(max_length=200, blank=True)
    signed_at = models.DateTimeField(null=True, blank=True)
    contract = models.ForeignKey(Contract, models.SET_NULL, null=True, blank=True, db_index=False)
    # First day of the contract period that this order covers.
    contract_period = models.DateField(null=True, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "orders"
        constraints = [
            build_choice_constraint("status", OrderStatus),
            models.UniqueConstraint(name="order_number_unique", fields=["workspace", "number"]),
            models.UniqueConstraint(name="order_link_token_unique", fields=["link_token"]),
            models.UniqueConstraint(
                name="order_contract_period_unique", fields=["contract", "contract_period"]
            ),
            models.CheckConstraint(
                name="order_rating_in_range", condition=models.Q(rating__range=(1, 5))
            ),
        ]

    @property
    def balance_cents(self) -> int:
        """Negative when an edit took the total below what was paid."""
        return self.total_cents - self.paid_cents

    @property
    def owed_cents(self) -> int:
        return max(0, self.balance_cents) if self.status in OWED_STATUSES else 0

    @property
    def payable_cents(self) -> int:
        """The largest payment that the order accepts. A quote accepts a deposit."""
        return 0 if self.status == OrderStatus.CANCELLED else max(0, self.balance_cents)

    @property
    def link_url(self) -> str:
        return get_link_url_prefix() + self.link_token

    def clear_rejection(self) -> None:
        self.rejected_at, self.rejection_comment = None, ""


class OrderItem(WorkspaceRecord):
    order = models.ForeignKey(Order, models.CASCADE, related_name="items")
    catalog_item = models.ForeignKey(CatalogItem, models.SET_NULL, null=True, blank=True)
    type = models.CharField(choices=ItemType, default=ItemType.SERVICE)
    name = models.CharField(max_length=500)
    qty = models.DecimalField(
        max_digits=9,
        decimal_places=3,
        default=Decimal(1),
        validators=[MinValueValidator(Decimal("0.001"))],
    )
    unit = models.CharField(max_length=20, default="un", blank=True)
    unit_price_cents = models.PositiveBigIntegerField(default=0, validators=CENTS_VALIDATORS)
    price_missing = models.BooleanField(default=False)
    ai_filled = models.BooleanField(default=False)
    position = models.IntegerField(default=0)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "order_items"
        ordering = ["position", "id"]
        constraints = [
            build_choice_constraint("type", ItemType),
            models.CheckConstraint(name="orderitem_qty_positive", condition=models.Q(qty__gt=0)),
        ]

    @property
    def total_cents(self) -> int:
        return calculate_line_total(self.qty, self.unit_price_cents)


class EventType(models.TextChoices):
    CREATED = "created"
    SENT = "sent"
    APPROVED = "approved"
    REJECTED = "rejected"
    STARTED = "started"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    RESET_TO_QUOTE = "reset_to_quote"
    RATED = "rated"
    SIGNED = "signed"
    LINK_REPLACED = "link_replaced"
    PAYMENT_RECORDED = "payment_recorded"
    PAYMENT_VOIDED = "payment_voided"
    PAYMENT_REQUESTED = "payment_requested"
    PAYMENT_REPORTED = "payment_reported"


PAYMENT_EVENT_TYPES = (
    EventType.PAYMENT_RECORDED,
    EventType.PAYMENT_VOIDED,
    EventType.PAYMENT_REQUESTED,
    EventType.PAYMENT_REPORTED,
)


class OrderEvent(WorkspaceRecord):
    """An entry of the order's history. `created_at` is the time of the event."""

    order = models.ForeignKey(Order, models.CASCADE, related_name="events")
    type = models.CharField(choices=EventType)
    # Index in the order's history: events of one action share their `created_at`.
    position = models.IntegerField(default=0)
    # The phone's mutation that caused the event, so the phone does not show it twice.
    mutation_id = models.UUIDField(null=True, blank=True)
    actor_type = models.CharField(choices=ActorType)
    actor_member = models.ForeignKey(Member, models.SET_NULL, null=True, blank=True)
    # The order's total for an approval or a rejection; the amount for a payment event.
    amount_cents = models.PositiveBigIntegerField(
        null=True, blank=True, validators=CENTS_VALIDATORS
    )
    rating = models.PositiveSmallIntegerField(null=True, blank=True, validators=RATING_VALIDATORS)
    comment = models.CharField(max_length=2000, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "order_events"
        ordering = ["position", "id"]
        constraints = [build_choice_constraint("type", EventType)]


class ChecklistState(models.TextChoices):
    OK = "ok"
    FAIL = "fail"
    NOT_APPLICABLE = "na"


class ChecklistEntry(WorkspaceRecord):
    order = models.ForeignKey(Order, models.CASCADE)
    item = models.CharField(max_length=500)
    # Null until the item is inspected.
    state = models.CharField(choices=ChecklistState, null=True, blank=True)
    note = models.CharField(max_length=2000, blank=True)
    position = models.IntegerField(default=0)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "checklist_entries"
        ordering = ["position", "id"]
        constraints = [build_choice_constraint("state", ChecklistState)]


class AiFillSource(models.TextChoices):
    VOICE = "voice"
    PHOTO = "photo"
    TEXT = "text"
    CORRECTION = "correction"


class AiFill(WorkspaceRecord):
    order = models.ForeignKey(Order, models.CASCADE)
    source = models.CharField(choices=AiFillSource)
    snapshot_before = models.JSONField(default=dict, blank=True)
    fields_filled = ArrayField(models.CharField(max_length=200), default=list, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "ai_fills"
        constraints = [build_choice_constraint("source", AiFillSource)]
