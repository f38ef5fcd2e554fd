import pytest
from django.utils import timezone

from orders.services.actions import mark_order_sent
from orders.services.customer_actions import approve_quote, rate_order, reject_quote
from orders.services.save import save_order
from tests.assertions import expect_error
from tests.factories import OrderFactory, OrderItemFactory
from workspaces.actors import Actor


@pytest.fixture
def customer(workspace):
    return Actor.for_customer(workspace.id)


@pytest.fixture
def quote(workspace):
    order = OrderFactory(workspace=workspace, total_cents=12000, sent_at=timezone.now())
    return OrderItemFactory(order=order).order


def test_revision_is_approved_once(customer, quote):
    approve_quote(actor=customer, order_id=quote.id, revision=1)

    with expect_error("already_approved"):
        approve_quote(actor=customer, order_id=quote.id, revision=1)


def test_approval_of_a_changed_quote_is_refused(actor, customer, quote):
    save_order(actor=actor, patch={"id": quote.id, "discount_cents": 100})

    with expect_error("quote_changed"):
        approve_quote(actor=customer, order_id=quote.id, revision=1)


def test_each_approval_keeps_its_total_and_comment(actor, customer, quote):
    approve_quote(actor=customer, order_id=quote.id, revision=1, comment="Pode fazer")
    save_order(actor=actor, patch={"id": quote.id, "discount_cents": 2000}, base_status="approved")
    approve_quote(actor=customer, order_id=quote.id, revision=2, comment="Melhor")

    approvals = quote.events.filter(type="approved", actor_type="customer")
    assert list(approvals.values_list("amount_cents", "comment")) == [
        (12000, "Pode fazer"),
        (10000, "Melhor"),
    ]


def test_rejected_quote_is_flagged_and_returns_to_send_quote(customer, quote):
    order = reject_quote(actor=customer, order_id=quote.id, revision=1, comment="Caro")

    assert (order.status, order.rejection_comment, order.sent_at) == ("quote", "Caro", None)


def test_repeated_rejection_adds_no_event(customer, quote):
    for _ in range(2):
        reject_quote(actor=customer, order_id=quote.id, revision=1, comment="Caro")

    assert quote.events.count() == 1


def test_sending_again_clears_the_rejection(actor, customer, quote):
    reject_quote(actor=customer, order_id=quote.id, revision=1, comment="Caro")

    order = mark_order_sent(actor=actor, order_id=quote.id)

    assert (order.rejected_at, order.rejection_comment) == (None, "")


def test_new_revision_clears_the_rejection(actor, customer, quote):
    reject_quote(actor=customer, order_id=quote.id, revision=1, comment="Caro")

    order = save_order(actor=actor, patch={"id": quote.id, "discount_cents": 2000})

    assert (order.rejected_at, order.rejection_comment, order.sent_at) == (None, "", None)


def test_open_order_cannot_be_rated(customer, quote):
    with expect_error("order_not_completed"):
        rate_order(actor=customer, order_id=quote.id, rating=4)


def test_completed_order_is_rated_once(customer, workspace):
    order = OrderFactory(workspace=workspace, status="completed")

    assert rate_order(actor=customer, order_id=order.id, rating=4).rating == 4
    with expect_error("already_rated"):
        rate_order(actor=customer, order_id=order.id, rating=1)


@pytest.mark.parametrize("rating", [0, 6])
def test_rating_outside_1_to_5_is_refused(customer, workspace, rating):
    order = OrderFactory(workspace=workspace, status="completed")

    with expect_error("validation_error"):
        rate_order(actor=customer, order_id=order.id, rating=rating)
