"""A workspace made its records on Business. No later state of its subscription harms them."""

import pytest

from tests.factories import OrderFactory
from tests.phone import build_item, build_mutation, build_order_creation, build_payment
from tests.records import create_one_of_each_record
from workspaces.plans import PLAN_LIMITS

pytestmark = pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("active", "starter"),
        ("grace", "starter"),
        ("on_hold", "free"),
        ("expired", "free"),
        ("refunded", "free"),
    ],
)


@pytest.fixture
def ids(app_store, post_purchase, workspace, phone):
    post_purchase(app_store, app_store.set_subscription(plan="business"))
    ids = create_one_of_each_record(workspace)
    order = {"id": ids.order, "stageId": ids.stage, "assigneeId": ids.member}
    assert phone.push(build_mutation("saveOrder", order=order)) == ["applied"]
    return ids


@pytest.fixture
def downgrade_plan(ids, app_store, client, get_plan, state, expected_plan):
    def send_downgrade():
        app_store.set_subscription(state, plan="starter")
        app_store.send_notification(client)
        assert get_plan() == expected_plan

    return send_downgrade


def pull_records(phone):
    phone.pull_all()
    return {name: records for name, records in phone.records.items() if name != "workspaces"}


def test_no_record_is_deleted_or_changed(downgrade_plan, create_phone, owner):
    expected = pull_records(create_phone(owner))
    assert all(expected.values())

    downgrade_plan()

    assert pull_records(create_phone(owner)) == expected


def test_orders_stay_writable_over_the_limits(downgrade_plan, ids, workspace, create_phone):
    OrderFactory.create_batch(PLAN_LIMITS["starter"].monthly_orders, workspace=workspace)
    technician_phone = create_phone(workspace.members.get(id=ids.member))
    downgrade_plan()

    results = technician_phone.push(
        build_mutation(
            "saveOrder", order={"id": ids.order, "stageId": ids.stage}, items=[build_item()]
        ),
        build_mutation("transitionOrder", orderId=ids.order, status="approved"),
        build_mutation("transitionOrder", orderId=ids.order, status="in_progress"),
        build_mutation("transitionOrder", orderId=ids.order, status="completed"),
        build_payment(ids.order, 24000),
        build_order_creation(),
    )

    assert set(results) == {"applied"}
