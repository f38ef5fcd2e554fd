"""The rules that also run on the phone, against the vectors that the app's tests read."""

from decimal import Decimal

import pytest

from core import identifiers, money
from core.errors import ApplicationError
from finance.services import check_payment_amount
from orders.models import Order
from orders.services.status import transition_order
from tests.factories import OrderFactory
from tests.vectors import load_vectors
from workspaces.plans import PLAN_LIMITS, YEARLY_PRICE_IN_MONTHS, PlanLimits


def parametrize_vectors(file_name, key):
    return pytest.mark.parametrize("vector", load_vectors(file_name)[key], ids=str)


def get_error_code(function, *args, **kwargs):
    try:
        function(*args, **kwargs)
    except ApplicationError as error:
        return error.code
    return None


@parametrize_vectors("totals", "lines")
def test_line_total(vector):
    total = money.calculate_line_total(Decimal(vector["qty"]), vector["unitPriceCents"])

    assert total == vector["totalCents"]


@parametrize_vectors("totals", "orders")
def test_order_total(vector):
    lines = [(Decimal(item["qty"]), item["unitPriceCents"]) for item in vector["items"]]
    subtotal = money.calculate_subtotal(lines)

    assert subtotal == vector["subtotalCents"]
    assert money.calculate_total(subtotal, vector["discountCents"]) == vector["totalCents"]


def test_amount_limit():
    assert load_vectors("totals")["maxCents"] == money.MAX_CENTS


@parametrize_vectors("transitions", "transitions")
def test_status_transition(vector, actor, workspace):
    order = OrderFactory(workspace=workspace, status=vector["from"])

    code = get_error_code(transition_order, actor=actor, order_id=order.id, status=vector["to"])

    order.refresh_from_db()
    expected = {
        "applied": (None, vector["to"], 1),
        "unchanged": (None, vector["from"], 0),
        "rejected": ("invalid_transition", vector["from"], 0),
    }
    assert (code, order.status, order.events.count()) == expected[vector["outcome"]]


def build_order(vector):
    return Order(
        status=vector["status"], total_cents=vector["totalCents"], paid_cents=vector["paidCents"]
    )


@parametrize_vectors("payments", "payments")
def test_payment_limit(vector):
    code = get_error_code(check_payment_amount, build_order(vector), vector["amountCents"])

    assert code == vector["errorCode"]


@parametrize_vectors("payments", "owed")
def test_owed_amount(vector):
    assert build_order(vector).owed_cents == vector["owedCents"]


def test_plan_table():
    vectors = load_vectors("plans")
    expected = {
        plan["plan"]: PlanLimits(plan["monthlyOrders"], plan["seats"], frozenset(plan["features"]))
        for plan in vectors["plans"]
    }

    assert expected == PLAN_LIMITS
    assert vectors["yearlyPriceInMonths"] == YEARLY_PRICE_IN_MONTHS


@parametrize_vectors("identifiers", "phones")
def test_phone_normalization(vector):
    assert identifiers.normalize_phone(vector["input"], vector["region"]) == vector["normalized"]


@parametrize_vectors("identifiers", "plates")
def test_plate_normalization(vector):
    assert identifiers.normalize_plate(vector["input"]) == vector["normalized"]


@parametrize_vectors("identifiers", "taxIds")
def test_tax_id_normalization(vector):
    assert identifiers.normalize_tax_id(vector["input"]) == vector["normalized"]
    assert identifiers.is_valid_tax_id(vector["input"]) == vector["valid"]
