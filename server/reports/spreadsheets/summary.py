"""The first sheet of the financial report."""

from typing import Any

from django.db.models import QuerySet, Sum
from django.db.models.expressions import Combinable
from django.utils import timezone

from reports import selectors
from reports.periods import Period
from reports.spreadsheets.workbook import CellType, WorkbookWriter
from workspaces.models import Workspace

Row = tuple[str, Any, CellType]


def write_summary(writer: WorkbookWriter, workspace: Workspace, period: Period) -> None:
    texts, choices = writer.texts["summary"], writer.texts["choices"]
    payments = selectors.list_received_payments(workspace, period)
    labeled_sections = {
        "report": _list_report_details(workspace, period),
        "totals": _list_period_totals(workspace, period),
        "balances": _list_balances(workspace),
    }
    sections = {
        texts[name]: [
            (texts[key], value, cell_type)
            for key, value, cell_type in rows
            if value not in (None, "")
        ]
        for name, rows in labeled_sections.items()
    }
    sections[texts["by_method"]] = [
        (choices[method], cents, CellType.MONEY)
        for method, cents in _group_payments(payments, "method")
    ]
    assignee_name = selectors.build_member_name("order__assignee")
    sections[texts["by_technician"]] = [
        (name or texts["unassigned"], cents, CellType.MONEY)
        for _, name, cents in _group_payments(payments, "order__assignee", assignee_name)
    ]
    writer.write_sections("summary", sections)


def _list_report_details(workspace: Workspace, period: Period) -> list[Row]:
    return [
        ("business", workspace.name, CellType.TEXT),
        ("start", period.start, CellType.DATE),
        ("end", period.end, CellType.DATE),
        ("generated_at", timezone.now(), CellType.DATETIME),
    ]


def _list_period_totals(workspace: Workspace, period: Period) -> list[Row]:
    payments = selectors.list_received_payments(workspace, period)
    sales = selectors.list_sales(workspace, period)
    sales_cents, sale_count = _sum_cents(sales, "total_cents"), sales.count()
    return [
        ("received", _sum_cents(payments, "amount_cents"), CellType.MONEY),
        ("sales", sales_cents, CellType.MONEY),
        ("sale_count", sale_count, CellType.NUMBER),
        ("average_ticket", selectors.calculate_average(sales_cents, sale_count), CellType.MONEY),
    ]


def _list_balances(workspace: Workspace) -> list[Row]:
    debts = selectors.list_debts(workspace, Period())
    quotes = selectors.list_open_quotes(workspace, Period())
    return [
        ("receivable", _sum_cents(debts, selectors.BALANCE_CENTS), CellType.MONEY),
        ("open_quotes", _sum_cents(quotes, "total_cents"), CellType.MONEY),
    ]


def _sum_cents(records: QuerySet[Any], amount: str | Combinable) -> int:
    return int(records.aggregate(cents=Sum(amount, default=0))["cents"])


def _group_payments(payments: QuerySet[Any], *columns: str | Combinable) -> list[Any]:
    groups = payments.values_list(*columns).annotate(cents=Sum("amount_cents"))
    return list(groups.order_by("-cents"))
