"""The records that an API key reads, each loaded with what its representation embeds."""

from datetime import datetime
from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Min, Prefetch, QuerySet, Sum

from catalog.models import CatalogItem
from customers.models import Asset, Customer
from finance.models import Payment
from orders.models import Order, Stage
from orders.selectors import list_receivables
from reports.selectors import BALANCE_CENTS, OWED_SINCE
from schedule.models import Appointment
from workspaces.models import Member, Workspace


def list_orders(workspace: Workspace) -> QuerySet[Order]:
    return workspace.orders.prefetch_related("customer", "asset", "items")


def list_customers(workspace: Workspace) -> QuerySet[Customer]:
    assets = Prefetch("assets", list_assets(workspace).order_by("created_at", "id"))
    return workspace.customers.filter(deleted_at=None).prefetch_related(assets)


def list_assets(workspace: Workspace) -> QuerySet[Asset]:
    return workspace.assets.filter(deleted_at=None)


def list_catalog_items(workspace: Workspace) -> QuerySet[CatalogItem]:
    return workspace.catalog_items.all()


def list_appointments(workspace: Workspace) -> QuerySet[Appointment]:
    return workspace.appointments.prefetch_related("customer", "order")


def list_appointments_between(
    workspace: Workspace, start: datetime, end: datetime
) -> QuerySet[Appointment]:
    """Returns the appointments that overlap the interval, in time order."""
    return list_appointments(workspace).filter(start__lt=end, end__gt=start).order_by("start", "id")


def list_payments(workspace: Workspace) -> QuerySet[Payment]:
    return workspace.payments.all()


def list_stages(workspace: Workspace) -> QuerySet[Stage]:
    return workspace.stages.order_by("position", "id")


def list_members(workspace: Workspace) -> QuerySet[Member]:
    return workspace.members.filter(active=True, user__isnull=False).order_by("name", "id")


def list_debtors(workspace: Workspace) -> QuerySet[Any, Any]:
    """Groups the receivables by customer, the largest debt first."""
    return (
        list_receivables(workspace)
        .values("customer_id")
        .annotate(
            name=Min("customer__name"),
            phone=Min("customer__phone"),
            debt_cents=Sum(BALANCE_CENTS),
            owed_since=Min(OWED_SINCE),
            order_numbers=ArrayAgg("number", order_by="number"),
        )
        .order_by("-debt_cents", "customer_id")
    )
