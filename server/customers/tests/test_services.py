from customers.services import delete_customer, save_asset, save_customer
from tests.assertions import expect_error
from tests.factories import CustomerFactory, OrderFactory
from workspaces.services import update_workspace


def test_customer_identifiers_are_normalized(actor):
    patch = {
        "name": "Ana",
        "phone": "011 91234-5678",
        "email": "Ana@Example.com",
        "tax_id": "12.abc.345/01de-35",
    }

    customer = save_customer(actor=actor, patch=patch)

    assert (customer.phone, customer.email, customer.tax_id) == (
        "+5511912345678",
        "ana@example.com",
        "12ABC34501DE35",
    )


def test_new_customer_needs_a_name(actor):
    with expect_error("validation_error"):
        save_customer(actor=actor, patch={"phone": "11912345678"})


def test_asset_plate_is_normalized(actor):
    assert save_asset(actor=actor, patch={"plate": "abc-1d23"}).plate == "ABC1D23"


def test_asset_kind_follows_the_line_of_work(actor):
    update_workspace(actor=actor, patch={"line_of_work": "electronics"})

    assert save_asset(actor=actor, patch={"label": "iPhone 13"}).kind == "device"


def test_deleted_customer_keeps_the_order_history(actor, workspace):
    order = OrderFactory(workspace=workspace, customer=CustomerFactory(workspace=workspace))

    delete_customer(actor=actor, record_id=order.customer_id)

    assert workspace.orders.get().customer.deleted_at is not None


def test_queued_order_of_a_deleted_customer_is_accepted(actor, workspace, phone):
    customer = CustomerFactory(workspace=workspace)
    delete_customer(actor=actor, record_id=customer.id)

    phone.create_order(order={"customerId": customer.id})

    assert customer.orders.count() == 1
