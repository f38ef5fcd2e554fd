from django.db.models import F, QuerySet

from orders.models import OWED_STATUSES, Order
from workspaces.models import Workspace


def list_receivables(workspace: Workspace) -> QuerySet[Order]:
    """Returns the orders whose `owed_cents` is above zero."""
    return workspace.orders.filter(status__in=OWED_STATUSES, total_cents__gt=F("paid_cents"))
