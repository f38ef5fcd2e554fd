from contextlib import suppress
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from core.errors import ApplicationError
from finance.services import record_payment, void_payment
from orders.models import OrderStatus
from orders.selectors import list_receivables
from orders.services.save import save_order
from orders.services.status import transition_order
from tests.assertions import expect_error
from tests.factories import MemberFactory, OrderFactory
from workspaces.actors import Actor


@pytest.fixture
def order(workspace):
    return OrderFactory(workspace=workspace, status="completed", total_cents=30000)


def pay_order(actor, order, amount_cents, **options):
    return record_payment(
        actor=actor, order_id=order.id, amount_cents=amount_cents, method="cash", **options
    )


def test_partial_payment_leaves_the_rest_owed(actor, workspace, order):
    pay_order(actor, order, 10000)

    assert [order.owed_cents for order in list_receivables(workspace)] == [20000]


def test_payment_above_the_balance_is_refused(actor, order):
    pay_order(actor, order, 10000)

    with expect_error("payment_exceeds_balance"):
        pay_order(actor, order, 25000)


def test_payment_names_the_member_who_received_it(actor, owner, order):
    assert pay_order(actor, order, 100).received_by == owner


def test_payment_id_is_recorded_once(actor, order):
    payment_id = uuid4()

    for _ in range(2):
        pay_order(actor, order, 100, payment_id=payment_id)

    assert order.payments.count() == 1


def test_payment_id_cannot_be_reused_for_another_amount(actor, order):
    payment = pay_order(actor, order, 100)

    with expect_error("validation_error"):
        pay_order(actor, order, 200, payment_id=payment.id)


def test_voided_payment_is_kept_and_no_longer_counts(actor, order):
    void_payment(actor=actor, payment_id=pay_order(actor, order, 10000).id)

    order.refresh_from_db()
    assert order.paid_cents == 0
    assert order.payments.get().voided_at is not None


AMOUNTS = st.integers(1, 20000)
COMMANDS = st.one_of(
    st.tuples(st.sampled_from(["add_item", "remove_item", "discount", "pay", "void"]), AMOUNTS),
    st.tuples(st.just("transition"), st.sampled_from(OrderStatus.values)),
)


def run_command(actor, order, name, value):
    edit = {"actor": actor, "patch": {"id": order.id}, "base_status": order.status}
    if name == "add_item":
        save_order(**edit, items=[{"name": "Peça", "qty": "1.5", "unit_price_cents": value}])
    elif name == "remove_item":
        save_order(**edit, removed_item_ids=[item.id for item in order.items.all()[:1]])
    elif name == "discount":
        save_order(**edit | {"patch": {"id": order.id, "discount_cents": value}})
    elif name == "pay":
        assert pay_order(actor, order, value).order.balance_cents >= 0
    elif name == "transition":
        transition_order(actor=actor, order_id=order.id, status=value)
    elif payment := order.payments.order_by("version").first():
        void_payment(actor=actor, payment_id=payment.id)


@pytest.mark.django_db
@given(st.lists(COMMANDS, max_size=10))
def test_stored_totals_equal_the_rows_after_any_commands(commands):
    actor = Actor.for_member(MemberFactory())
    order = save_order(
        actor=actor, patch={}, items=[{"name": "Revisão", "unit_price_cents": 25000}]
    )

    for name, value in commands:
        with suppress(ApplicationError):
            run_command(actor, order, name, value)
        order.refresh_from_db()

    subtotal = sum(item.total_cents for item in order.items.all())
    payments = order.payments.filter(voided_at=None)
    assert order.total_cents == max(0, subtotal - order.discount_cents)
    assert order.paid_cents == sum(payment.amount_cents for payment in payments)
