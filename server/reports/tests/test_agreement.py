"""After any history, the app, the finance query and the spreadsheet agree to the cent."""

import json
import subprocess
from collections import Counter
from decimal import Decimal
from types import SimpleNamespace

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from config.env import BASE_DIRECTORY
from tests.factories import CustomerFactory, MemberFactory
from tests.phone import build_item, build_mutation, build_payment, generate_id
from tests.reports import ask_question, read_rows, request_financial_report

CUSTOMER_NAMES = ["Ana Souza", "Bruno Reis", "=Carla"]
# Around São Paulo's month boundaries. The first seven characters are the month that each counts in.
PAYMENT_TIMES = [
    "2025-12-31T23:59:59.999-03:00",
    "2026-01-01T00:00:00-03:00",
    "2026-01-31T23:30:00-03:00",
    "2026-02-01T00:00:00-03:00",
]
NEXT_STATUSES = {"quote": "approved", "approved": "in_progress"}

lines = st.builds(
    build_item,
    qty=st.sampled_from(["1", "3.5", "0.333"]),
    unitPriceCents=st.integers(100, 200_000),
)


def draw_edit(draw, shop, order):
    items = [
        item for item in shop.phone.list_records("orderItems") if item["orderId"] == order["id"]
    ]
    edit = draw(
        st.sampled_from(
            [
                {"items": [draw(lines)]},
                {"removedItemIds": [item["id"] for item in items]},
                {"order": {"id": order["id"], "discountCents": draw(st.integers(0, 100_000))}},
                {"order": {"id": order["id"], "customerId": draw(shop.customer_ids)}},
            ]
        )
    )
    fields = {"order": {"id": order["id"]}, "baseStatus": order["status"], **edit}
    return build_mutation("saveOrder", **fields)


def draw_transition(draw, shop, order):
    next_status = NEXT_STATUSES.get(order["status"], "completed")
    status = draw(st.sampled_from([next_status, next_status, next_status, "cancelled"]))
    return build_mutation("transitionOrder", orderId=order["id"], status=status)


def draw_payment(draw, shop, order):
    """A part of the balance, all of it, or one cent too much."""
    balance_cents = max(order["totalCents"] - order["paidCents"], 1)
    amounts = st.integers(1, balance_cents) | st.sampled_from([balance_cents, balance_cents + 1])
    mutation = build_payment(order["id"], draw(amounts)) | {
        "paidAt": draw(st.sampled_from(PAYMENT_TIMES)),
        "method": draw(st.sampled_from(["pix", "cash", "card"])),
    }
    shop.payment_months[mutation["paymentId"]] = mutation["paidAt"][:7]
    return mutation


def draw_void(draw, shop, order):
    payment_id = draw(st.sampled_from(list(shop.payment_months) or [generate_id()]))
    return build_mutation("voidPayment", paymentId=payment_id)


def create_shop(create_phone):
    owner = MemberFactory(workspace__plan="business")
    customers = [CustomerFactory(workspace=owner.workspace, name=name) for name in CUSTOMER_NAMES]
    names = {str(customer.id): customer.name for customer in customers} | {None: None}
    return SimpleNamespace(
        phone=create_phone(owner),
        names=names,
        customer_ids=st.sampled_from(list(names)),
        payment_months={},
    )


def run_history(draw, shop):
    order_ids = []
    for items in draw(st.lists(st.lists(lines, min_size=1, max_size=2), min_size=2, max_size=4)):
        order_id = shop.phone.create_order(
            order={"customerId": draw(shop.customer_ids)}, items=items
        )
        shop.phone.push(build_mutation("transitionOrder", orderId=order_id, status="approved"))
        order_ids.append(order_id)
    steps = st.sampled_from([draw_payment, draw_payment, draw_edit, draw_transition, draw_void])
    for draw_mutation in draw(st.lists(steps, min_size=6, max_size=16)):
        order = shop.phone.records["orders"][draw(st.sampled_from(order_ids))]
        shop.phone.push(draw_mutation(draw, shop, order))


def sum_by_key(pairs):
    totals = Counter()
    for key, cents in pairs:
        totals[key] += cents
    return {key: cents for key, cents in totals.items() if cents}


def convert_to_cents(cell_value):
    return Decimal(str(cell_value)) * 100


def calculate_expected_figures(shop):
    """Returns what each customer owes and what came in each month, from the payments themselves."""
    payments = [row for row in shop.phone.list_records("payments") if not row["voidedAt"]]
    paid_cents = sum_by_key((row["orderId"], row["amountCents"]) for row in payments)
    owed = sum_by_key(
        (shop.names[row["customerId"]], max(row["totalCents"] - paid_cents.get(row["id"], 0), 0))
        for row in shop.phone.list_records("orders")
        if row["status"] not in ("quote", "cancelled")
    )
    received = sum_by_key((shop.payment_months[row["id"]], row["amountCents"]) for row in payments)
    return owed, received


def assert_app_figures(figures, names, owed, received):
    def sum_receivables(receivables):
        return sum_by_key((names[row["customerId"]], row["owedCents"]) for row in receivables)

    financial = figures["financial"]
    months = [(row["month"], row["receivedCents"]) for row in financial["months"]]
    balances = [(row["customer"]["name"], row["owedCents"]) for row in figures["customerList"]]
    owed_by_customers = {name: cents for name, cents in owed.items() if name}
    assert financial["owedCents"] == sum(owed.values())
    assert sum_receivables(financial["receivables"]) == owed
    assert sum_by_key(months) == received
    assert sum_by_key(balances) == owed_by_customers
    assert sum_receivables(figures["customerDetails"]) == owed_by_customers


def assert_answers(client, owed, received):
    debts, income, one_debt, january = (
        ask_question(client, text)["answer"]
        for text in ("who owes", "income by month", "what does Ana owe", "income in January 2026")
    )
    assert debts["amountCents"] == sum(owed.values())
    assert {row["name"]: row["amountCents"] for row in debts["rows"]} == owed
    assert sum_by_key((row["customerName"], row["amountCents"]) for row in debts["orders"]) == owed
    assert one_debt["amountCents"] == owed.get("Ana Souza", 0)
    assert {row["key"][:7]: row["amountCents"] for row in income["rows"]} == received
    assert january["amountCents"] == received.get("2026-01", 0)


def assert_spreadsheet(client, owed, received):
    workbook = request_financial_report(client)
    summary = dict(workbook["Summary"].values)
    assert convert_to_cents(summary["To collect"]) == sum(owed.values())
    assert convert_to_cents(summary["Received"]) == sum(received.values())
    for rows in (read_rows(workbook["Receivables"]), read_rows(workbook["Orders"])):
        assert sum_by_key((row["Customer"], convert_to_cents(row["Owed"])) for row in rows) == owed
    payments = read_rows(workbook["Payments"])
    months = [(f"{row['Date']:%Y-%m}", convert_to_cents(row["Amount"])) for row in payments]
    assert sum_by_key(months) == received


@pytest.fixture
def compute_app_figures():
    """Runs the app's own selectors, in Node, on a phone's records."""
    command = ["node", "--import", "tsx", "src/features/finance/testing/printFigures.ts"]
    pipes = {"stdin": subprocess.PIPE, "stdout": subprocess.PIPE}
    with subprocess.Popen(command, cwd=BASE_DIRECTORY.parent, encoding="utf-8", **pipes) as process:

        def compute_figures(phone):
            records = {name: phone.list_records(name) for name in phone.records}
            settings = {"currentMonth": "2026-02", "timeZone": "America/Sao_Paulo"}
            print(
                json.dumps({"pulledRecords": records, **settings}), file=process.stdin, flush=True
            )
            return json.loads(process.stdout.readline())

        yield compute_figures


@pytest.mark.django_db
@settings(max_examples=15, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_every_view_of_the_money_agrees(create_phone, compute_app_figures, data):
    shop = create_shop(create_phone)

    run_history(data.draw, shop)

    owed, received = calculate_expected_figures(shop)
    assert_app_figures(compute_app_figures(shop.phone), shop.names, owed, received)
    assert_answers(shop.phone.client, owed, received)
    assert_spreadsheet(shop.phone.client, owed, received)
