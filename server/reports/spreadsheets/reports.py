from collections.abc import Collection
from typing import IO
from uuid import UUID

from reports import selectors
from reports.periods import Period
from reports.snapshots import read_snapshot
from reports.spreadsheets import order_tables
from reports.spreadsheets.summary import write_summary
from reports.spreadsheets.workbook import open_workbook
from workspaces.models import Workspace


def write_financial_report(
    file: IO[bytes], *, workspace: Workspace, period: Period, locale: str
) -> None:
    """The receivables are those of today, whatever `period` is."""
    orders = selectors.list_orders(workspace, period)
    tables = [
        order_tables.build_payment_table(selectors.list_received_payments(workspace, period)),
        order_tables.build_receivable_table(selectors.list_debts(workspace, Period())),
        order_tables.build_order_table(orders),
        order_tables.build_order_item_table(orders),
        order_tables.build_top_item_table(selectors.list_sales(workspace, period)),
    ]
    with open_workbook(file, workspace, locale) as writer, read_snapshot():
        write_summary(writer, workspace, period)
        for table in tables:
            writer.write_table(table)


def write_order_report(
    file: IO[bytes], *, workspace: Workspace, order_ids: Collection[UUID], locale: str
) -> None:
    """An id that names no order of `workspace` is skipped."""
    orders = workspace.orders.filter(id__in=order_ids)
    payments = selectors.list_received_payments(workspace, Period()).filter(order__in=orders)
    with open_workbook(file, workspace, locale) as writer, read_snapshot():
        writer.write_table(order_tables.build_order_table(orders))
        writer.write_table(order_tables.build_order_item_table(orders))
        writer.write_table(order_tables.build_payment_table(payments))
