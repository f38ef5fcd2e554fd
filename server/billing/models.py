# ruff: noqa: DJ001 (an absent choice is null)
from datetime import timedelta

from django.db import models
from django.utils import timezone

from workspaces.models import Workspace
from workspaces.plans import BillingPeriod, Plan

MAX_REFERENCE_LENGTH = 2000
# How long a renewing subscription outlasts `expires_at` while its store reports no outcome.
RENEWAL_TOLERANCE = timedelta(days=3)


class Store(models.TextChoices):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class SubscriptionStatus(models.TextChoices):
    # The first payment has not arrived.
    PENDING = "pending"
    ACTIVE = "active"
    # A renewal failed, and the plan lasts while the store retries.
    GRACE = "grace"
    # The grace period ended or the user paused. The store may still resume it.
    SUSPENDED = "suspended"
    # Expired, refunded or revoked.
    ENDED = "ended"


class Subscription(models.Model):
    """The last state that a store reported for one subscription."""

    workspace = models.ForeignKey(Workspace, models.CASCADE)
    store = models.CharField(choices=Store)
    # Apple's original transaction id, or Google's purchase token.
    reference = models.CharField(max_length=MAX_REFERENCE_LENGTH)
    # The `reference` that a plan change on Google Play replaced with this one.
    replaced_reference = models.CharField(blank=True)
    is_sandbox = models.BooleanField(default=False)
    status = models.CharField(choices=SubscriptionStatus)
    plan = models.CharField(choices=Plan)
    period = models.CharField(choices=BillingPeriod)
    # The plan after the next renewal. Null when renewal is turned off.
    renewal_plan = models.CharField(choices=Plan, null=True, blank=True)
    expires_at = models.DateTimeField(null=True, blank=True)
    fetched_at = models.DateTimeField()
    next_fetch_at = models.DateTimeField(null=True, blank=True, db_index=True)

    class Meta:
        default_related_name = "subscriptions"
        constraints = [
            models.UniqueConstraint(name="subscription_unique", fields=["store", "reference"])
        ]

    def __str__(self) -> str:
        return f"Subscription {self.pk}"

    @property
    def grants_plan(self) -> bool:
        if self.status not in (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE):
            return False
        tolerance = RENEWAL_TOLERANCE if self.renewal_plan else timedelta()
        return self.expires_at is not None and timezone.now() < self.expires_at + tolerance
