"""Simultaneous requests, on real threads and database connections."""

from contextlib import suppress
from functools import partial

import pytest

from orders.services.customer_actions import approve_quote
from tests.concurrency import run_concurrently
from tests.factories import OrderFactory, PaymentRequestFactory
from tests.phone import build_mutation, build_order_creation, build_payment, generate_id
from workspaces.actors import Actor
from workspaces.errors import ConflictError

pytestmark = pytest.mark.django_db(transaction=True)

PHONE_COUNT = 6


@pytest.fixture
def order(workspace):
    return OrderFactory(workspace=workspace, total_cents=30000)


@pytest.fixture
def push_concurrently(create_phone, owner):
    def push_from_each_phone(build_phone_mutation):
        pushes = [
            partial(create_phone(owner).push, build_phone_mutation()) for _ in range(PHONE_COUNT)
        ]
        return sorted(result for [result] in run_concurrently(pushes))

    return push_from_each_phone


def test_simultaneous_payments_cannot_exceed_the_balance(push_concurrently, order):
    results = push_concurrently(lambda: build_payment(order.id, 20000))

    order.refresh_from_db()
    assert results == ["applied"] + ["payment_exceeds_balance"] * (PHONE_COUNT - 1)
    assert (order.paid_cents, order.payments.count()) == (20000, 1)


def test_phones_confirming_one_request_record_one_payment(push_concurrently, order):
    request_id = PaymentRequestFactory(order=order, amount_cents=1000).id

    results = push_concurrently(
        lambda: build_mutation(
            "confirmPaymentRequest", paymentRequestId=request_id, paymentId=generate_id()
        )
    )

    assert (results, order.payments.count()) == (["applied"] * PHONE_COUNT, 1)


def test_mutation_repeated_while_in_flight_is_applied_once(push_concurrently, order):
    mutation = build_mutation("markOrderSent", orderId=order.id)

    results = push_concurrently(lambda: mutation)

    assert (results, order.events.count()) == (["applied"] * PHONE_COUNT, 1)


def test_simultaneous_creates_get_consecutive_numbers(push_concurrently, workspace):
    push_concurrently(build_order_creation)

    numbers = workspace.orders.values_list("number", flat=True)
    assert sorted(numbers) == list(range(1, PHONE_COUNT + 1))


def test_fifty_simultaneous_approvals_approve_once(workspace, order):
    def approve_order():
        with suppress(ConflictError):
            approve_quote(actor=Actor.for_customer(workspace.id), order_id=order.id, revision=1)

    run_concurrently([approve_order] * 50)

    assert order.events.filter(type="approved").count() == 1
