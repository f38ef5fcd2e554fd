from datetime import UTC, datetime, timedelta

import pytest

from orders.services.actions import delete_order
from schedule.services import save_appointment
from tests.assertions import expect_error
from tests.factories import OrderFactory

START = datetime(2027, 3, 1, 12, tzinfo=UTC)
TIMES = {"start": START, "end": START + timedelta(hours=1)}


def test_reminder_defaults_to_60_minutes(actor):
    assert save_appointment(actor=actor, patch=TIMES).reminder_minutes == 60


@pytest.mark.parametrize("patch", [{"start": START}, {"start": START, "end": START}])
def test_appointment_needs_an_end_after_its_start(actor, patch):
    with expect_error("validation_error"):
        save_appointment(actor=actor, patch=patch)


def test_member_schedules_their_own_appointment_on_the_free_plan(actor, owner, set_plan):
    set_plan("free")

    assert save_appointment(actor=actor, patch={**TIMES, "member_id": owner.id}).member == owner


def test_appointment_for_a_deleted_order_is_kept_unlinked(actor, workspace):
    order = OrderFactory(workspace=workspace)
    delete_order(actor=actor, order_id=order.id)

    assert save_appointment(actor=actor, patch={**TIMES, "order_id": order.id}).order is None
