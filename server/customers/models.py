# ruff: noqa: DJ001 (an absent identifier is null)
from django.db import models

from core.constraints import build_choice_constraint
from workspaces.models import WorkspaceRecord


class Customer(WorkspaceRecord):
    name = models.CharField(max_length=200)
    phone = models.CharField(max_length=40, null=True, blank=True)
    email = models.CharField(max_length=254, null=True, blank=True)
    tax_id = models.CharField(max_length=32, null=True, blank=True)
    address = models.CharField(max_length=500, blank=True)
    notes = models.CharField(max_length=20_000, blank=True)
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "customers"


class AssetKind(models.TextChoices):
    VEHICLE = "vehicle"
    DEVICE = "device"
    EQUIPMENT = "equipment"


class Asset(WorkspaceRecord):
    customer = models.ForeignKey(Customer, models.SET_NULL, null=True, blank=True)
    kind = models.CharField(choices=AssetKind)
    # Blank for an asset known only by its plate or serial.
    label = models.CharField(max_length=200, blank=True)
    plate = models.CharField(max_length=20, null=True, blank=True)
    serial = models.CharField(max_length=100, null=True, blank=True)
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "assets"
        constraints = [build_choice_constraint("kind", AssetKind)]
