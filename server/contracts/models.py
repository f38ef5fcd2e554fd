# ruff: noqa: DJ001 (an absent choice is null)
from django.db import models

from core.constraints import build_choice_constraint
from core.money import CENTS_VALIDATORS
from customers.models import Customer
from workspaces.models import WorkspaceRecord


class Recurrence(models.TextChoices):
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    SEMIANNUAL = "semiannual"
    YEARLY = "yearly"


class Contract(WorkspaceRecord):
    customer = models.ForeignKey(Customer, models.CASCADE)
    title = models.CharField(max_length=200)
    start_date = models.DateField()
    end_date = models.DateField(null=True, blank=True)
    recurrence = models.CharField(choices=Recurrence, null=True, blank=True)
    value_cents = models.PositiveBigIntegerField(default=0, validators=CENTS_VALIDATORS)
    # First day of the latest period that got an order, so a deleted order is not created again.
    last_period = models.DateField(null=True, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "contracts"
        constraints = [
            build_choice_constraint("recurrence", Recurrence),
            models.CheckConstraint(
                name="contract_dates_ordered",
                condition=models.Q(end_date__gte=models.F("start_date")),
            ),
        ]
