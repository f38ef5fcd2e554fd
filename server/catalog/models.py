from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.constraints import build_choice_constraint
from core.money import CENTS_VALIDATORS
from workspaces.models import WorkspaceRecord


class ItemType(models.TextChoices):
    SERVICE = "service"
    PART = "part"


class CatalogItem(WorkspaceRecord):
    type = models.CharField(choices=ItemType, default=ItemType.SERVICE)
    name = models.CharField(max_length=500)
    # 0 means that the item was never priced.
    price_cents = models.PositiveBigIntegerField(default=0, validators=CENTS_VALIDATORS)
    unit = models.CharField(max_length=20, default="un", blank=True)
    aliases = ArrayField(models.CharField(max_length=500), default=list, blank=True)
    # A list of {"phrase": str, "asset_label": str}: aliases valid for one asset model only.
    asset_aliases = models.JSONField(default=list, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "catalog_items"
        constraints = [build_choice_constraint("type", ItemType)]


class ChecklistTemplate(WorkspaceRecord):
    name = models.CharField(max_length=200)
    items = ArrayField(models.CharField(max_length=500), default=list, blank=True)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "checklist_templates"
