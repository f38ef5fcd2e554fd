from datetime import date, datetime
from unittest.mock import patch

import pytest

from contracts.recurring_orders import create_contract_orders
from core.periodic import list_periodic_jobs
from customers.services import delete_customer
from tests.concurrency import run_concurrently
from tests.factories import ContractFactory


def parse_sao_paulo_time(day, time="12:00"):
    return datetime.fromisoformat(f"{day}T{time}-03:00")


def run_job(day, time="12:00"):
    with patch("django.utils.timezone.now", return_value=parse_sao_paulo_time(day, time)):
        create_contract_orders()


def create_contract(workspace, start_date="2026-01-31", recurrence="monthly", **fields):
    return ContractFactory(
        workspace=workspace,
        start_date=date.fromisoformat(start_date),
        recurrence=recurrence,
        updated_at=parse_sao_paulo_time("2026-01-20"),
        **fields,
    )


def list_periods(contract):
    return [str(order.contract_period) for order in contract.orders.order_by("number")]


def test_job_is_periodic():
    assert create_contract_orders in list_periodic_jobs()


def test_order_is_approved_with_one_service_line(workspace):
    contract = create_contract(workspace, title="PMOC", value_cents=45000)

    run_job("2026-01-31")

    order = contract.customer.orders.get()
    assert (order.status, order.total_cents) == ("approved", 45000)
    assert list(order.items.values_list("type", "name")) == [("service", "PMOC")]


def test_monthly_contract_from_the_31st_runs_in_february(workspace):
    contract = create_contract(workspace)

    for day in ["2026-01-31", "2026-02-27", "2026-02-28", "2026-03-28", "2026-03-31"]:
        run_job(day)

    assert list_periods(contract) == ["2026-01-31", "2026-02-28", "2026-03-31"]


@pytest.mark.parametrize(
    ("recurrence", "second_period"),
    [
        ("weekly", "2026-02-07"),
        ("monthly", "2026-02-28"),
        ("quarterly", "2026-04-30"),
        ("semiannual", "2026-07-31"),
        ("yearly", "2027-01-31"),
    ],
)
def test_late_run_creates_each_missed_period(workspace, recurrence, second_period):
    contract = create_contract(workspace, recurrence=recurrence)

    run_job(second_period)

    assert list_periods(contract) == ["2026-01-31", second_period]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_create_one_order(workspace, caplog):
    ContractFactory(workspace=workspace, recurrence="monthly")

    run_concurrently([create_contract_orders] * 4)

    assert workspace.orders.count() == 1
    assert "failed" not in caplog.text


def test_period_starts_in_the_workspace_time_zone(workspace):
    contract = create_contract(workspace)

    run_job("2026-01-30", "23:30")

    assert list_periods(contract) == []


def test_backdated_contract_starts_with_the_current_period(workspace):
    contract = create_contract(workspace, start_date="2023-05-10")

    run_job("2026-01-20")

    assert list_periods(contract) == ["2026-01-10"]


def test_no_period_starts_after_the_end_date(workspace):
    contract = create_contract(workspace, end_date=date(2026, 2, 28))

    run_job("2026-06-01")

    assert list_periods(contract) == ["2026-01-31", "2026-02-28"]


def test_deleted_order_is_not_created_again(workspace):
    contract = create_contract(workspace)
    run_job("2026-01-31")
    contract.orders.all().delete()

    run_job("2026-02-01")

    assert list_periods(contract) == []


def test_corrected_start_date_does_not_repeat_the_period(workspace):
    contract = create_contract(workspace, start_date="2026-01-20")
    run_job("2026-01-20")
    workspace.contracts.update(start_date=date(2026, 1, 25))

    run_job("2026-02-25")

    assert list_periods(contract) == ["2026-01-20", "2026-02-25"]


def test_upgrade_resumes_with_the_current_period(workspace, set_plan):
    contract = create_contract(workspace)
    set_plan("starter")
    run_job("2026-04-01")
    set_plan("pro")

    run_job("2026-04-02")

    assert list_periods(contract) == ["2026-03-31"]


def test_deleted_customer_gets_no_order(workspace, actor):
    contract = create_contract(workspace)
    delete_customer(actor=actor, record_id=contract.customer_id)

    run_job("2026-01-31")

    assert list_periods(contract) == []


def test_failing_contract_does_not_block_the_others(workspace):
    create_contract(workspace, title="")
    contract = create_contract(workspace)

    run_job("2026-01-31")

    assert list_periods(contract) == ["2026-01-31"]
