import tracemalloc
from datetime import datetime
from tempfile import TemporaryFile

import pytest

from finance.models import Payment
from reports.periods import Period
from reports.spreadsheets.reports import write_financial_report
from tests.factories import CustomerFactory, OrderFactory, OrderItemFactory, PaymentFactory
from tests.reports import read_column, read_rows, read_workbook

END_OF_JANUARY = datetime.fromisoformat("2026-01-31T23:30:00-03:00")


@pytest.fixture
def order(workspace):
    return OrderFactory(workspace=workspace, status="completed", created_at=END_OF_JANUARY)


def test_payment_has_a_numeric_amount_and_a_local_date(order, get_report):
    PaymentFactory(order=order, amount_cents=154399, paid_at=END_OF_JANUARY)

    [row] = read_rows(get_report()["Payments"])

    assert (row["Amount"], row["Date"]) == (1543.99, END_OF_JANUARY.replace(tzinfo=None))


@pytest.mark.parametrize("sheet_name", ["Payments", "Orders"])
def test_2330_on_the_last_day_counts_in_that_month(order, get_report, sheet_name):
    PaymentFactory(order=order, paid_at=END_OF_JANUARY)

    january = get_report(start="2026-01-01", end="2026-01-31")
    february = get_report(start="2026-02-01", end="2026-02-28")

    assert read_column(january[sheet_name], "Order") == [order.number]
    assert read_column(february[sheet_name], "Order") == []


@pytest.mark.parametrize(
    "name", ["=1+1", "{=SUM(A1)}", "+55 11", "@A1", "007", "https://a.example", "<r>a & <b</r>"]
)
def test_customer_name_stays_text(workspace, get_report, name):
    OrderFactory(workspace=workspace, customer=CustomerFactory(workspace=workspace, name=name))

    cell = get_report()["Orders"]["D2"]

    assert (cell.value.strip(), cell.data_type, cell.hyperlink) == (name, "s", None)


def test_receivables_include_debts_from_before_the_period(workspace, get_report):
    OrderFactory(workspace=workspace, status="approved", total_cents=500, created_at=END_OF_JANUARY)

    report = get_report(start="2026-06-01", end="2026-06-30")

    assert read_column(report["Receivables"], "Owed") == [5]


def test_report_is_written_in_the_requested_language(order, get_report):
    sheet = get_report(locale="pt-BR")["Ordens de serviço"]

    assert read_column(sheet, "Situação") == ["Concluída"]


@pytest.mark.parametrize(
    ("start", "end"), [("2026-02-01", "2026-01-31"), ("2026-02-30", None), (None, "9999-12-31")]
)
def test_invalid_period_is_refused(owner_client, start, end):
    body = {"locale": "en", "period": {"start": start, "end": end}}

    assert owner_client.post("/reports/financial", body).status_code == 400


def test_order_report_has_only_the_workspaces_selected_orders(workspace, order, owner_client):
    OrderItemFactory(order=order, name="Selected")
    OrderItemFactory(order=OrderFactory(workspace=workspace), name="Not selected")
    foreign_item = OrderItemFactory(name="Of another workspace")
    body = {"locale": "en", "orderIds": [order.id, foreign_item.order_id]}

    workbook = read_workbook(owner_client.post("/reports/orders", body).getvalue())

    assert read_column(workbook["Order lines"], "Item") == ["Selected"]


@pytest.mark.parametrize(
    ("path", "plan"),
    [("/finance/query", "starter"), ("/reports/financial", "starter"), ("/reports/orders", "pro")],
)
def test_lower_plan_is_refused(owner_client, set_plan, path, plan):
    set_plan(plan)

    assert owner_client.post(path, {}).json()["code"] == "plan_required"


@pytest.mark.parametrize("path", ["/finance/query", "/reports/financial", "/reports/orders"])
def test_technician_without_the_permission_is_refused(create_client, restricted_technician, path):
    assert create_client(restricted_technician).post(path, {}).status_code == 403


def measure_peak_bytes(order, added_payment_count):
    Payment.objects.bulk_create(PaymentFactory.build_batch(added_payment_count, order=order))
    with TemporaryFile() as file:
        tracemalloc.start()
        write_financial_report(file, workspace=order.workspace, period=Period(), locale="en")
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()
    return peak_bytes


def test_memory_does_not_grow_with_the_row_count(order, monkeypatch):
    monkeypatch.setattr("reports.spreadsheets.workbook.FETCH_ROW_COUNT", 50)

    small_peak_bytes = measure_peak_bytes(order, 300)
    large_peak_bytes = measure_peak_bytes(order, 2700)

    assert large_peak_bytes < 1.5 * small_peak_bytes
