import pytest
from django.db import IntegrityError

from customers.services import save_customer
from tests import factories
from workspaces.writes import begin_write


def test_outer_write_does_not_rewind_the_version_of_a_nested_one(actor, workspace):
    with begin_write(actor) as write:
        customer = save_customer(actor=actor, patch={"name": "Ana"})
        write.save(write.workspace)

    workspace.refresh_from_db()
    assert workspace.sync_version == customer.version


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("factory", "fields"),
    [
        (factories.WorkspaceFactory, {"plan": "gold"}),
        (factories.CatalogItemFactory, {"price_cents": -1}),
        (factories.OrderFactory, {"status": "done"}),
        (factories.OrderFactory, {"rating": 6}),
        (factories.OrderFactory, {"total_cents": -1}),
        (factories.OrderItemFactory, {"qty": 0}),
        (factories.PaymentFactory, {"amount_cents": 0}),
        (factories.PaymentRequestFactory, {"amount_cents": 0}),
        (factories.AppointmentFactory, {"end": "2020-01-01T00:00Z"}),
        (factories.ContractFactory, {"end_date": "2020-01-01"}),
    ],
)
def test_database_refuses_an_invalid_row(factory, fields):
    with pytest.raises(IntegrityError):
        factory(**fields)


def test_database_refuses_a_repeated_order_number(workspace):
    with pytest.raises(IntegrityError):
        factories.OrderFactory.create_batch(2, workspace=workspace, number=1)


def test_database_refuses_a_second_active_invoice(workspace):
    with pytest.raises(IntegrityError):
        factories.InvoiceFactory.create_batch(2, order=factories.OrderFactory(workspace=workspace))
