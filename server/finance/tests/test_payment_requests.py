import re

import pytest

from finance import services
from orders.services.save import save_order
from orders.services.status import transition_order
from tests.assertions import expect_error
from tests.factories import OrderFactory, OrderItemFactory
from workspaces.actors import Actor
from workspaces.services import update_workspace


@pytest.fixture
def order(workspace):
    return OrderItemFactory(order=OrderFactory(workspace=workspace, total_cents=12000)).order


@pytest.fixture
def payment_request(actor, order):
    return services.create_payment_request(actor=actor, order_id=order.id, amount_cents=10000)


def get_status(payment_request):
    payment_request.refresh_from_db()
    return payment_request.status


def test_provider_ref_is_a_pix_txid(payment_request):
    assert re.fullmatch(r"[A-Za-z0-9]{1,25}", payment_request.provider_ref)


def test_request_needs_a_pix_key(actor, order):
    update_workspace(actor=actor, patch={"pix_key": None})

    with expect_error("pix_key_missing"):
        services.create_payment_request(actor=actor, order_id=order.id, amount_cents=100)


def test_request_above_the_balance_is_refused(actor, order):
    with expect_error("payment_exceeds_balance"):
        services.create_payment_request(actor=actor, order_id=order.id, amount_cents=12001)


def test_customer_report_records_no_payment(workspace, order, payment_request):
    reported = services.report_payment_request_paid(
        actor=Actor.for_customer(workspace.id), payment_request_id=payment_request.id
    )

    assert reported.reported_paid_at is not None
    assert (reported.status, order.payments.count()) == ("pending", 0)


def test_customer_cannot_confirm(workspace, payment_request):
    with expect_error("permission_denied"):
        services.confirm_payment_request(
            actor=Actor.for_customer(workspace.id), payment_request_id=payment_request.id
        )


def test_confirmation_records_the_payment(actor, order, payment_request):
    services.confirm_payment_request(actor=actor, payment_request_id=payment_request.id)

    order.refresh_from_db()
    assert (get_status(payment_request), order.paid_cents) == ("paid", 10000)


def test_cancelled_request_cannot_be_confirmed(actor, payment_request):
    services.cancel_payment_request(actor=actor, payment_request_id=payment_request.id)

    with expect_error("payment_request_not_pending"):
        services.confirm_payment_request(actor=actor, payment_request_id=payment_request.id)


@pytest.mark.parametrize(("amount_cents", "expected"), [(2000, "pending"), (2001, "expired")])
def test_request_expires_when_a_payment_takes_the_balance_below_it(
    actor, order, payment_request, amount_cents, expected
):
    services.record_payment(actor=actor, order_id=order.id, amount_cents=amount_cents, method="pix")

    assert get_status(payment_request) == expected


def test_request_expires_when_a_discount_takes_the_balance_below_it(actor, order, payment_request):
    save_order(actor=actor, patch={"id": order.id, "discount_cents": 5000})

    assert get_status(payment_request) == "expired"


def test_request_expires_when_the_order_is_cancelled(actor, order, payment_request):
    transition_order(actor=actor, order_id=order.id, status="cancelled")

    assert get_status(payment_request) == "expired"


def test_new_request_replaces_the_pending_one(actor, order, payment_request):
    services.create_payment_request(actor=actor, order_id=order.id, amount_cents=500)

    assert get_status(payment_request) == "expired"
