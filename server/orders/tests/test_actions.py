import pytest

from orders.services.actions import delete_order, replace_link_token, sign_order
from tests.assertions import expect_error
from tests.factories import AppointmentFactory, InvoiceFactory, OrderFactory
from tests.phone import build_mutation, build_order_creation, build_payment


@pytest.fixture
def order(workspace):
    return OrderFactory(workspace=workspace, total_cents=12000)


def test_link_token_is_replaced_with_a_new_long_one(actor, order):
    new_token = replace_link_token(actor=actor, order_id=order.id).link_token

    assert new_token != order.link_token
    assert len(new_token) >= 32


def test_signature_must_be_path_data(actor, order):
    with expect_error("validation_error"):
        sign_order(actor=actor, order_id=order.id, signature_path='"/><b>', signer_name="Ana")


def test_order_with_a_payment_cannot_be_deleted(phone, order):
    results = phone.push(
        build_payment(order.id, 100), build_mutation("deleteOrder", orderId=order.id)
    )

    assert results == ["applied", "order_has_payments"]


def test_order_with_an_issued_invoice_cannot_be_deleted(actor, order):
    InvoiceFactory(order=order, status="issued")

    with expect_error("order_has_invoice"):
        delete_order(actor=actor, order_id=order.id)


def test_deleting_twice_succeeds(phone, order):
    deletions = [build_mutation("deleteOrder", orderId=order.id) for _ in range(2)]

    assert phone.push(*deletions) == ["applied", "applied"]


def test_deleted_order_is_not_recreated_by_a_late_save(phone, actor, order):
    delete_order(actor=actor, order_id=order.id)

    assert phone.push(build_order_creation({"id": order.id})) == ["record_deleted"]


def test_appointment_of_a_deleted_order_is_unlinked_on_the_phone(phone, workspace, order):
    AppointmentFactory(workspace=workspace, order=order)
    phone.pull_all()

    phone.push(build_mutation("deleteOrder", orderId=order.id))

    assert phone.list_records("appointments")[0]["orderId"] is None
