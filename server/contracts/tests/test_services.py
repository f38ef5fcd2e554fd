from datetime import date

from contracts.services import delete_contract, save_contract
from tests.assertions import expect_error
from tests.factories import ContractFactory, OrderFactory


def test_new_contract_needs_a_customer(actor):
    with expect_error("validation_error"):
        save_contract(actor=actor, patch={"title": "PMOC", "start_date": date(2027, 1, 1)})


def test_contract_cannot_end_before_it_starts(actor, workspace):
    contract = ContractFactory(workspace=workspace, start_date=date(2027, 1, 1))

    with expect_error("validation_error"):
        save_contract(actor=actor, patch={"id": contract.id, "end_date": date(2026, 12, 31)})


def test_deleted_contract_keeps_its_orders(actor, workspace):
    order = OrderFactory(workspace=workspace, contract=ContractFactory(workspace=workspace))

    delete_contract(actor=actor, record_id=order.contract_id)

    assert workspace.orders.get().contract is None
