from contextlib import contextmanager
from datetime import timedelta
from io import StringIO

import pytest
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone

from sync.collections import RESENDABLE_COLLECTIONS
from tests.factories import MemberFactory
from tests.phone import build_item, build_mutation, build_order_creation, build_payment
from tests.records import create_one_of_each_record


@contextmanager
def lose_writes():
    """Restores the database to its state at the start of the block, as an operator would."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
    call_command("record_restore", stdout=StringIO())


def copy_records(phone):
    return {
        collection.name: phone.list_records(collection.name)
        for collection in RESENDABLE_COLLECTIONS
    }


def index_contents(records):
    return {
        record["id"]: record | {"version": None, "updatedAt": None}
        for collection_records in records.values()
        for record in collection_records
    }


def resend_records(phone):
    mutation = build_mutation("resendRecords", records=copy_records(phone))
    assert phone.sync()["epochChange"]["kind"] == "restore"
    return phone.push(mutation)


@pytest.fixture
def second_phone(create_phone, workspace):
    return create_phone(MemberFactory(workspace=workspace, role="tech"))


def build_notes_edit(order_id, notes):
    return build_mutation("saveOrder", order={"id": order_id, "customerNotes": notes})


def test_first_sync_after_a_restore_names_the_backup_and_runs_nothing(phone, workspace):
    phone.create_order()
    backup_version = phone.cursor["version"]
    with lose_writes():
        phone.create_order()

    body = phone.sync(build_order_creation())

    assert body["epochChange"] == {"kind": "restore", "backupVersion": backup_version}
    assert (body["results"], workspace.orders.count()) == ([], 1)


def test_phone_that_missed_two_restores_gets_the_older_backup_version(phone, second_phone):
    with lose_writes():
        phone.create_order()
    second_phone.create_order()
    with lose_writes():
        second_phone.create_order()

    assert phone.sync()["epochChange"]["backupVersion"] == 1


def test_every_lost_record_comes_back_unchanged(phone, workspace):
    with lose_writes():
        create_one_of_each_record(workspace)
        phone.pull_all()
    expected = index_contents(copy_records(phone))

    assert resend_records(phone) == ["applied"]
    assert index_contents(copy_records(phone)) == expected


def test_item_removed_after_the_backup_stays_removed(phone):
    item = build_item()
    order_id = phone.create_order(items=[item, build_item(unitPriceCents=500)])
    with lose_writes():
        phone.push(build_mutation("saveOrder", order={"id": order_id}, removedItemIds=[item["id"]]))

    resend_records(phone)

    assert phone.records["orders"][order_id]["totalCents"] == 500


@pytest.mark.parametrize("is_newest_first", [True, False])
def test_newest_copy_wins_in_any_order(phone, second_phone, workspace, is_newest_first):
    with lose_writes():
        order_id = phone.create_order()
        second_phone.push(build_notes_edit(order_id, "newest"), build_payment(order_id, 700))

    for sender in [second_phone, phone] if is_newest_first else [phone, second_phone]:
        assert resend_records(sender) == ["applied"]

    order = workspace.orders.get()
    assert (order.customer_notes, order.paid_cents) == ("newest", 700)


def test_edit_made_after_the_restore_wins(phone, second_phone, workspace):
    order_id = phone.create_order()
    with lose_writes():
        phone.push(build_notes_edit(order_id, "lost"))
    second_phone.push(build_notes_edit(order_id, "after the restore"))

    resend_records(phone)

    assert workspace.orders.get().customer_notes == "after the restore"


def test_only_the_order_whose_number_was_taken_is_renumbered(phone, second_phone):
    with lose_writes():
        lost_ids = [phone.create_order() for _ in range(3)]
    second_phone.create_order()

    resend_records(phone)

    assert [phone.records["orders"][order_id]["number"] for order_id in lost_ids] == [4, 2, 3]


def test_restricted_member_cannot_overwrite_a_price(
    phone, create_phone, restricted_technician, workspace
):
    phone.create_order()
    technician_phone = create_phone(restricted_technician)
    with lose_writes():
        technician_phone.pull_all()
    technician_phone.list_records("orderItems")[0].update(unitPriceCents=1, version=99)

    resend_records(technician_phone)

    assert workspace.order_items.get().unit_price_cents == 12000


def test_resent_payment_needs_the_finance_permission(phone, create_phone, restricted_technician):
    with lose_writes():
        phone.push(build_payment(phone.create_order(), 100))

    mutation = build_mutation("resendRecords", records=copy_records(phone))

    assert create_phone(restricted_technician).push(mutation) == ["permission_denied"]


def test_copies_of_another_workspace_are_refused(phone, create_phone):
    other_phone = create_phone(MemberFactory())
    phone.create_order()
    call_command("record_restore", stdout=StringIO())

    mutation = build_mutation("resendRecords", records=copy_records(phone))

    assert other_phone.push(mutation) == ["not_found"]


def test_copies_are_refused_long_after_a_restore(phone, workspace):
    with lose_writes():
        phone.create_order()
    workspace.restores.update(created_at=timezone.now() - timedelta(days=31))

    assert resend_records(phone) == ["no_recent_restore"]
