"""Runs a query against the database."""

from dataclasses import dataclass, replace
from typing import Any

from django.db.models import Count, DateField, F, Max, Min, Q, QuerySet, Sum
from django.db.models.expressions import Combinable
from django.db.models.functions import Trunc

from finance.models import PaymentMethod
from reports import selectors
from reports.questions.query import FinanceQuery, Grouping, Metric, Ordering, PersonRole
from reports.snapshots import read_snapshot
from workspaces.models import Workspace

DEFAULT_ROW_LIMIT = 10
CHRONOLOGICAL_ROW_LIMIT = 31
MAX_LISTED_ORDER_COUNT = 100

PERSON_FIELDS = {PersonRole.CUSTOMER: "customer", PersonRole.TECHNICIAN: "assignee"}
ROW_ORDERINGS = {
    Ordering.AMOUNT: "-sum_cents",
    Ordering.QUANTITY: "-quantity",
    Ordering.OLDEST: "since",
    Ordering.NEWEST: "-since",
}


@dataclass(frozen=True)
class Source:
    """The records that a metric sums: orders, payments or order lines."""

    records: QuerySet[Any]
    amount_cents: Combinable
    time: Combinable
    # The lookup from a record to the fields of its order.
    order_prefix: str = ""


@read_snapshot()
def answer_query(workspace: Workspace, query: FinanceQuery) -> dict[str, Any]:
    """Returns the fields of FinanceAnswerSerializer."""
    source = _select_source(workspace, query)
    default_limit = (
        CHRONOLOGICAL_ROW_LIMIT if query.ordering == Ordering.NEWEST else DEFAULT_ROW_LIMIT
    )
    row_limit = query.row_limit or default_limit
    # The extra row tells whether any is left out.
    rows = _list_rows(workspace, query, source, row_limit + 1)
    if query.metric == Metric.TOP_ITEMS:
        source = _restrict_to_items(source, [row["key"] for row in rows[:row_limit]])
    return {
        "query": query,
        **_add_amount(query, source.records.aggregate(**_build_totals(source))),
        "rows": [_add_amount(query, row) for row in rows[:row_limit]],
        "has_more_rows": len(rows) > row_limit,
        "orders": _list_orders(query, source),
    }


def _select_source(workspace: Workspace, query: FinanceQuery) -> Source:
    if query.metric == Metric.RECEIVED:
        payments = selectors.list_received_payments(workspace, query.period)
        payments = payments.filter(_filter_person(query, "order__"), _filter_methods(query))
        return Source(payments, F("amount_cents"), F("paid_at"), "order__")
    if query.metric == Metric.DEBTS:
        debts = selectors.list_debts(workspace, query.period).filter(_filter_person(query))
        return Source(debts, selectors.BALANCE_CENTS, selectors.OWED_SINCE)

    is_about_quotes = query.metric == Metric.OPEN_QUOTES
    list_orders = selectors.list_open_quotes if is_about_quotes else selectors.list_sales
    orders = list_orders(workspace, query.period).filter(_filter_person(query))
    if query.metric != Metric.TOP_ITEMS:
        return Source(orders, F("total_cents"), F("created_at"))
    items = selectors.list_order_items(orders)
    if query.item_type:
        items = items.filter(type=query.item_type)
    return Source(items, selectors.LINE_TOTAL_CENTS, F("order__created_at"), "order__")


def _filter_person(query: FinanceQuery, order_prefix: str = "") -> Q:
    if query.person is None:
        return Q()
    return Q((order_prefix + PERSON_FIELDS[query.person.role], query.person.id))


def _filter_methods(query: FinanceQuery) -> Q:
    # A payment through the link is a Pix.
    if PaymentMethod.PIX in query.methods:
        return Q(method__in=[*query.methods, PaymentMethod.LINK])
    return Q(method__in=query.methods) if query.methods else Q()


def _restrict_to_items(source: Source, item_keys: list[str]) -> Source:
    items = source.records.alias(key=selectors.ITEM_KEY).filter(key__in=item_keys)
    return replace(source, records=items)


def _build_totals(source: Source) -> dict[str, Any]:
    return {
        "sum_cents": Sum(source.amount_cents, default=0),
        "order_count": Count(f"{source.order_prefix}id", distinct=True),
    }


def _add_amount(query: FinanceQuery, totals: dict[str, Any]) -> dict[str, Any]:
    amount_cents = totals["sum_cents"]
    if query.metric == Metric.AVERAGE_TICKET:
        amount_cents = selectors.calculate_average(amount_cents, totals["order_count"])
    return totals | {"amount_cents": amount_cents}


def _list_rows(
    workspace: Workspace, query: FinanceQuery, source: Source, row_limit: int
) -> list[dict[str, Any]]:
    if query.grouping is None:
        return []
    if query.grouping == Grouping.ITEM:
        rows = selectors.summarize_items(source.records)
    else:
        columns = _build_group_columns(workspace, query.grouping, source)
        rows = source.records.values(**columns).annotate(
            since=Min(source.time), **_build_totals(source)
        )
    return list(rows.order_by(ROW_ORDERINGS[query.ordering], "-sum_cents", "key")[:row_limit])


def _build_group_columns(
    workspace: Workspace, grouping: Grouping, source: Source
) -> dict[str, Combinable]:
    if grouping == Grouping.METHOD:
        return {"key": F("method")}
    if grouping == Grouping.CUSTOMER:
        customer = f"{source.order_prefix}customer"
        return {"key": F(customer), "label": F(f"{customer}__name")}
    if grouping == Grouping.TECHNICIAN:
        assignee = f"{source.order_prefix}assignee"
        return {"key": F(assignee), "label": selectors.build_member_name(assignee)}
    return {"key": Trunc(source.time, grouping.value, DateField(), workspace.tzinfo)}


def _list_orders(query: FinanceQuery, source: Source) -> list[dict[str, Any]]:
    """Returns the orders behind the figure, each with its share of it."""
    prefix = source.order_prefix
    orders = source.records.values(
        order_key=F(f"{prefix}id"),
        order_number=F(f"{prefix}number"),
        customer_name=F(f"{prefix}customer__name"),
    ).annotate(sum_cents=Sum(source.amount_cents), time=Max(source.time))
    ordering = "time" if query.ordering == Ordering.OLDEST else "-sum_cents"
    return list(orders.order_by(ordering, "-order_number")[:MAX_LISTED_ORDER_COUNT])
