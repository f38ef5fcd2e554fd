# ruff: noqa: DJ001 (an absent identifier or choice is null)
import uuid
from datetime import datetime
from zoneinfo import ZoneInfo

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from core.constraints import build_choice_constraint
from workspaces.plans import PLAN_LIMITS, BillingPeriod, Feature, Plan, PlanLimits
from workspaces.validators import validate_currency, validate_time_zone


class LineOfWork(models.TextChoices):
    AUTOMOTIVE = "automotive"
    ELECTRONICS = "electronics"
    EQUIPMENT = "equipment"


class Locale(models.TextChoices):
    PT_BR = "pt-BR"
    EN = "en"


class PixKeyType(models.TextChoices):
    CPF = "cpf"
    CNPJ = "cnpj"
    PHONE = "phone"
    EMAIL = "email"
    RANDOM = "random"


class Role(models.TextChoices):
    OWNER = "owner"
    TECH = "tech"


class Permission(models.TextChoices):
    FINANCE = "finance"
    PRICE_EDITS = "price_edits"
    DELETING = "deleting"


class VersionedModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The workspace's `sync_version` at the last write of this row.
    version = models.PositiveBigIntegerField(default=1)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{type(self).__name__} {self.id}"


class Workspace(VersionedModel):
    name = models.CharField(max_length=200, blank=True)
    line_of_work = models.CharField(choices=LineOfWork, default=LineOfWork.AUTOMOTIVE)
    locale = models.CharField(choices=Locale, default=Locale.PT_BR)
    currency = models.CharField(max_length=3, default="BRL", validators=[validate_currency])
    time_zone = models.CharField(
        max_length=64, default="America/Sao_Paulo", validators=[validate_time_zone]
    )
    plan = models.CharField(choices=Plan, default=Plan.FREE)
    billing_period = models.CharField(choices=BillingPeriod, default=BillingPeriod.MONTH)
    plan_expires_at = models.DateTimeField(null=True, blank=True)
    logo_id = models.UUIDField(null=True, blank=True)
    tax_id = models.CharField(max_length=32, null=True, blank=True)
    phone = models.CharField(max_length=40, null=True, blank=True)
    email = models.CharField(max_length=254, null=True, blank=True)
    address = models.CharField(max_length=500, blank=True)
    city = models.CharField(max_length=200, blank=True)
    pix_key = models.CharField(max_length=77, null=True, blank=True)
    pix_key_type = models.CharField(choices=PixKeyType, null=True, blank=True)
    quote_validity_days = models.PositiveSmallIntegerField(default=10)
    payment_terms = models.CharField(max_length=2000, blank=True)
    warranty_days = models.PositiveSmallIntegerField(default=90)
    warranty_text = models.CharField(max_length=2000, blank=True)

    # Incremented by every write to any record of the workspace.
    sync_version = models.PositiveBigIntegerField(default=1)
    # Unix time, in milliseconds, of the last restore of the database from a backup.
    restore_epoch = models.PositiveBigIntegerField(default=0)
    last_order_number = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            build_choice_constraint("line_of_work", LineOfWork),
            build_choice_constraint("plan", Plan),
            build_choice_constraint("billing_period", BillingPeriod),
        ]

    @property
    def limits(self) -> PlanLimits:
        return PLAN_LIMITS[self.plan]

    @property
    def tzinfo(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def phone_region(self) -> str:
        """The country of national phone numbers: an ISO 4217 code starts with its country."""
        return self.currency[:2]

    def has_feature(self, feature: Feature) -> bool:
        return feature in self.limits.features

    def format_month(self, instant: datetime) -> str:
        """Returns the `YYYY-MM` month of `instant` in the workspace's time zone."""
        return instant.astimezone(self.tzinfo).strftime("%Y-%m")


class WorkspaceRecord(VersionedModel):
    """A row that phones pull. Write it through `workspaces.writes`, which sets `version`."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, db_index=False)

    class Meta:
        abstract = True
        indexes = [models.Index(name="%(class)s_pull", fields=["workspace", "version", "id"])]


def list_all_permissions() -> list[str]:
    return list(Permission.values)


class Member(WorkspaceRecord):
    """A seat in a workspace. An active member with no user is a pending invitation."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.SET_NULL, null=True, blank=True)
    name = models.CharField(max_length=200, blank=True)
    email = models.EmailField(blank=True)
    role = models.CharField(choices=Role, default=Role.TECH)
    permissions = ArrayField(
        models.CharField(choices=Permission), default=list_all_permissions, blank=True
    )
    active = models.BooleanField(default=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "members"
        constraints = [
            build_choice_constraint("role", Role),
            models.UniqueConstraint(name="member_user_unique", fields=["workspace", "user"]),
            models.UniqueConstraint(
                name="member_email_unique",
                fields=["workspace", "email"],
                condition=~models.Q(email=""),
            ),
        ]

    @property
    def is_owner(self) -> bool:
        return self.role == Role.OWNER

    def has_permission(self, permission: Permission) -> bool:
        return self.is_owner or permission in self.permissions


class Tombstone(models.Model):
    """Tells phones that a record was deleted, and keeps a late edit from recreating it."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, db_index=False)
    model_name = models.CharField()
    record_id = models.UUIDField(db_index=True)
    version = models.PositiveBigIntegerField()

    class Meta:
        default_related_name = "tombstones"
        indexes = [
            models.Index(name="tombstone_pull", fields=["workspace", "version", "record_id"])
        ]

    def __str__(self) -> str:
        return f"Tombstone of {self.model_name} {self.record_id}"
