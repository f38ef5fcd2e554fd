"""What each figure counts. The finance query and the spreadsheets share these definitions."""

from typing import Any

from django.db.models import BigIntegerField, CharField, Count, F, Min, QuerySet, Sum, Value
from django.db.models.functions import Cast, Coalesce, Lower, NullIf, Round

from finance.models import Payment
from orders.models import OWED_STATUSES, Order, OrderItem, OrderStatus
from orders.selectors import list_receivables
from reports.periods import Period
from workspaces.models import Workspace

BALANCE_CENTS = F("total_cents") - F("paid_cents")
OWED_SINCE = Coalesce("approved_at", "created_at")
# PostgreSQL rounds a positive numeric half up, as `calculate_line_total` does.
LINE_TOTAL_CENTS = Cast(Round(F("qty") * F("unit_price_cents")), BigIntegerField())
# The lines of a renamed catalog item still count as one item.
ITEM_NAME = Coalesce("catalog_item__name", "name")
ITEM_KEY = Lower(ITEM_NAME)


def build_member_name(field_name: str) -> Coalesce:
    """The name of the member in `field_name`, or the email of one who gave no name."""
    name = NullIf(f"{field_name}__name", Value(""))
    return Coalesce(name, f"{field_name}__email", output_field=CharField())


def list_orders(workspace: Workspace, period: Period) -> QuerySet[Order]:
    """An order counts in the period in which it was created."""
    return workspace.orders.filter(period.build_filter("created_at", workspace.tzinfo))


def list_sales(workspace: Workspace, period: Period) -> QuerySet[Order]:
    return list_orders(workspace, period).filter(status__in=OWED_STATUSES)


def list_open_quotes(workspace: Workspace, period: Period) -> QuerySet[Order]:
    return list_orders(workspace, period).filter(status=OrderStatus.QUOTE)


def list_debts(workspace: Workspace, period: Period) -> QuerySet[Order]:
    """Returns the orders that are owed now and were approved in `period`."""
    orders = list_receivables(workspace).alias(owed_since=OWED_SINCE)
    return orders.filter(period.build_filter("owed_since", workspace.tzinfo))


def list_received_payments(workspace: Workspace, period: Period) -> QuerySet[Payment]:
    return workspace.payments.filter(
        period.build_filter("paid_at", workspace.tzinfo), voided_at=None
    )


def list_order_items(orders: QuerySet[Order]) -> QuerySet[OrderItem]:
    return OrderItem.objects.filter(order__in=orders)


def summarize_items(items: QuerySet[OrderItem]) -> QuerySet[Any, Any]:
    """Groups lines by item. The amounts are before the orders' discounts."""
    return items.values(key=ITEM_KEY).annotate(
        label=Min(ITEM_NAME),
        quantity=Sum("qty"),
        sum_cents=Sum(LINE_TOTAL_CENTS),
        order_count=Count("order_id", distinct=True),
    )


def calculate_average(sum_cents: int, order_count: int) -> int:
    """Rounds half up to a cent. The average of no orders is 0."""
    return (2 * sum_cents + order_count) // (2 * order_count) if order_count else 0
