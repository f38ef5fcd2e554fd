"""The sheets about orders and money."""

from django.db.models import Case, QuerySet, When
from django.db.models.functions import Greatest

from finance.models import Payment
from orders.models import OWED_STATUSES, Order
from reports import selectors
from reports.spreadsheets.workbook import CellType, Column, Table

OWED_CENTS = Case(
    When(status__in=OWED_STATUSES, then=Greatest(selectors.BALANCE_CENTS, 0)), default=0
)

ORDER_COLUMNS = (
    Column("order", "number", CellType.NUMBER),
    Column("created_at", "created_at", CellType.DATETIME),
    Column("status", "status", CellType.CHOICE),
    Column("customer", "customer__name", CellType.LONG_TEXT),
    Column("total", "total_cents", CellType.MONEY),
    Column("paid", "paid_cents", CellType.MONEY),
    Column("owed", OWED_CENTS, CellType.MONEY),
    Column("discount", "discount_cents", CellType.MONEY),
    Column("phone", "customer__phone"),
    Column("asset", "asset__label"),
    Column("plate", "asset__plate"),
    Column("serial", "asset__serial"),
    Column("assignee", selectors.build_member_name("assignee")),
    Column("stage", "stage__name"),
    Column("approved_at", "approved_at", CellType.DATETIME),
    Column("completed_at", "completed_at", CellType.DATETIME),
    Column("rating", "rating", CellType.NUMBER),
)
RECEIVABLE_COLUMNS = (
    Column("customer", "customer__name", CellType.LONG_TEXT),
    Column("phone", "customer__phone"),
    Column("order", "number", CellType.NUMBER),
    Column("status", "status", CellType.CHOICE),
    Column("owed_since", selectors.OWED_SINCE, CellType.DATETIME),
    Column("total", "total_cents", CellType.MONEY),
    Column("paid", "paid_cents", CellType.MONEY),
    Column("owed", selectors.BALANCE_CENTS, CellType.MONEY),
)
PAYMENT_COLUMNS = (
    Column("paid_at", "paid_at", CellType.DATETIME),
    Column("order", "order__number", CellType.NUMBER),
    Column("customer", "order__customer__name", CellType.LONG_TEXT),
    Column("amount", "amount_cents", CellType.MONEY),
    Column("method", "method", CellType.CHOICE),
    Column("tax_id", "order__customer__tax_id"),
    Column("assignee", selectors.build_member_name("order__assignee")),
    Column("received_by", selectors.build_member_name("received_by")),
)
ORDER_ITEM_COLUMNS = (
    Column("order", "order__number", CellType.NUMBER),
    Column("status", "order__status", CellType.CHOICE),
    Column("type", "type", CellType.CHOICE),
    Column("item", "name", CellType.LONG_TEXT),
    Column("quantity", "qty", CellType.NUMBER),
    Column("unit", "unit"),
    Column("price", "unit_price_cents", CellType.MONEY),
    Column("total", selectors.LINE_TOTAL_CENTS, CellType.MONEY),
)
TOP_ITEM_COLUMNS = (
    Column("item", "label", CellType.LONG_TEXT),
    Column("quantity", "quantity", CellType.NUMBER),
    Column("order_count", "order_count", CellType.NUMBER),
    Column("total", "sum_cents", CellType.MONEY),
)


def build_order_table(orders: QuerySet[Order], *extra_columns: Column) -> Table:
    return Table("orders", orders.order_by("number"), (*ORDER_COLUMNS, *extra_columns))


def build_order_item_table(orders: QuerySet[Order]) -> Table:
    items = selectors.list_order_items(orders).order_by("order__number", "position", "id")
    return Table("order_items", items, ORDER_ITEM_COLUMNS)


def build_payment_table(payments: QuerySet[Payment]) -> Table:
    return Table("payments", payments.order_by("paid_at", "id"), PAYMENT_COLUMNS)


def build_receivable_table(debts: QuerySet[Order]) -> Table:
    return Table("receivables", debts.order_by("customer__name", "number"), RECEIVABLE_COLUMNS)


def build_top_item_table(sales: QuerySet[Order]) -> Table:
    items = selectors.summarize_items(selectors.list_order_items(sales))
    return Table("top_items", items.order_by("-sum_cents", "label"), TOP_ITEM_COLUMNS)
