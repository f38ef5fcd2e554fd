from django.db.models import F, QuerySet
from django.utils import timezone

from orders.models import OWED_STATUSES, Order
from workspaces.models import Workspace


def count_monthly_orders(workspace: Workspace) -> int:
    return workspace.orders.filter(counted_month=workspace.format_month(timezone.now())).count()


def list_receivables(workspace: Workspace) -> QuerySet[Order]:
    """Returns the orders whose `owed_cents` is above zero."""
    return workspace.orders.filter(status__in=OWED_STATUSES, total_cents__gt=F("paid_cents"))
