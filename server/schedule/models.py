from django.db import models

from customers.models import Customer
from orders.models import Order
from workspaces.models import Member, WorkspaceRecord


class Appointment(WorkspaceRecord):
    order = models.ForeignKey(Order, models.SET_NULL, null=True, blank=True)
    customer = models.ForeignKey(Customer, models.SET_NULL, null=True, blank=True)
    member = models.ForeignKey(Member, models.SET_NULL, null=True, blank=True)
    title = models.CharField(max_length=200, blank=True)
    notes = models.CharField(max_length=20_000, blank=True)
    start = models.DateTimeField()
    end = models.DateTimeField()
    # Null means no reminder.
    reminder_minutes = models.PositiveSmallIntegerField(default=60, null=True, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "appointments"
        constraints = [
            models.CheckConstraint(
                name="appointment_times_ordered", condition=models.Q(end__gt=models.F("start"))
            )
        ]
