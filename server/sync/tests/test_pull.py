from datetime import UTC, datetime
from uuid import uuid4

import pytest
from djangorestframework_camel_case.util import underscoreize

from customers.services import save_customer
from sync import pull
from sync.collections import COLLECTIONS
from tests.factories import AssetFactory, CustomerFactory, MemberFactory, OrderFactory
from tests.phone import build_item, build_mutation, build_payment, generate_id
from tests.records import create_one_of_each_record


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 3)


def test_first_sync_returns_every_collection_in_its_declared_shape(phone, workspace):
    create_one_of_each_record(workspace)

    changes = phone.sync()["changes"]

    for collection in COLLECTIONS:
        record = underscoreize(changes[collection.name][0])
        serializer = collection.serializer(data=record)
        assert serializer.is_valid(), (collection.name, serializer.errors)
        assert set(record) == set(serializer.fields)


def test_asset_aliases_return_as_they_were_sent(phone):
    aliases = [{"phrase": "tela", "assetLabel": "iPhone 13"}]
    patch = {"id": generate_id(), "name": "Tela iPhone 13", "assetAliases": aliases}

    phone.push(build_mutation("saveCatalogItem", patch=patch))

    assert phone.records["catalogItems"][patch["id"]]["assetAliases"] == aliases


def test_times_have_the_form_of_to_iso_string(phone, workspace):
    CustomerFactory(workspace=workspace, created_at=datetime(2026, 3, 1, 2, 30, tzinfo=UTC))

    assert phone.sync()["changes"]["customers"][0]["createdAt"] == "2026-03-01T02:30:00.000Z"


@pytest.mark.parametrize("qty", ["1", "10", "3.5", "0.125"])
def test_quantity_has_no_trailing_zeros(phone, qty):
    phone.create_order(items=[build_item(qty=qty)])

    assert phone.list_records("orderItems")[0]["qty"] == qty


def test_order_has_a_ready_link_url(phone, workspace, settings):
    settings.PUBLIC_URL = "https://os.example.com"
    order = OrderFactory(workspace=workspace)

    [record] = phone.sync()["changes"]["orders"]

    assert record["linkUrl"] == f"https://os.example.com/l/{order.link_token}"


def test_idle_sync_is_one_query(phone, django_assert_num_queries):
    phone.create_order()

    with django_assert_num_queries(1):
        body = phone.sync()

    assert not any(body["changes"].values())
    assert not body["hasMore"]


def test_pull_returns_only_what_changed(phone):
    order_id = phone.create_order()
    phone.create_order()

    body = phone.sync(build_mutation("saveOrder", order={"id": order_id, "internalNotes": "1234"}))

    assert [record["id"] for records in body["changes"].values() for record in records] == [
        order_id
    ]


def test_pages_split_one_version_without_loss_or_repetition(phone, workspace, small_pages):
    customers = CustomerFactory.create_batch(10, workspace=workspace)
    pulled_ids, has_more = [], True

    while has_more:
        body = phone.sync()
        assert sum(map(len, body["changes"].values())) <= 3
        pulled_ids += [record["id"] for record in body["changes"]["customers"]]
        has_more = body["hasMore"]

    assert sorted(pulled_ids) == sorted(str(customer.id) for customer in customers)


def test_records_that_share_an_id_survive_a_page_boundary(phone, workspace, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 1)
    shared_id = uuid4()
    CustomerFactory(workspace=workspace, id=shared_id)
    AssetFactory(workspace=workspace, id=shared_id)

    phone.pull_all()

    assert list(phone.records["customers"]) == list(phone.records["assets"]) == [str(shared_id)]


def test_changes_between_pages_reach_the_phone(phone, create_phone, owner, small_pages):
    order_ids = [phone.create_order() for _ in range(4)]
    second_phone = create_phone(owner)
    second_phone.sync()
    second_phone.sync()

    phone.push(
        build_mutation("deleteOrder", orderId=order_ids[0]), build_payment(order_ids[3], 500)
    )
    phone.pull_all()
    second_phone.pull_all()

    assert set(second_phone.records["orders"]) == set(order_ids[1:])
    assert second_phone.records == phone.records


def test_write_during_a_pull_sets_has_more(phone, actor, workspace, monkeypatch):
    customer = CustomerFactory(workspace=workspace)
    list_records = pull.list_records

    def edit_then_list(*args):
        save_customer(actor=actor, patch={"id": customer.id, "name": "Bia"})
        return list_records(*args)

    monkeypatch.setattr(pull, "list_records", edit_then_list)
    body = phone.sync()

    assert (body["changes"]["customers"], body["hasMore"]) == ([], True)


def test_deleted_order_leaves_tombstones_for_its_rows(phone):
    order_id = phone.create_order()

    body = phone.sync(build_mutation("deleteOrder", orderId=order_id))

    collections = {tombstone["collection"] for tombstone in body["tombstones"]}
    assert collections == {"orders", "orderItems", "orderEvents"}


def test_another_workspace_is_never_pulled(phone, create_phone, workspace):
    ids = create_one_of_each_record(workspace)
    phone.push(build_mutation("deleteStage", id=ids.stage))
    other_phone = create_phone(MemberFactory())

    body = other_phone.sync(build_mutation("updateWorkspace", patch={"name": "Outra"}))

    counts = {name: len(records) for name, records in body["changes"].items() if records}
    assert (counts, body["tombstones"]) == ({"workspaces": 1, "members": 1}, [])


def test_member_without_finance_gets_no_payment_data(phone, create_phone, restricted_technician):
    order_id = phone.create_order()
    request = build_mutation(
        "createPaymentRequest", orderId=order_id, paymentRequestId=generate_id(), amountCents=100
    )
    assert phone.push(build_payment(order_id, 5000), request) == ["applied", "applied"]

    changes = create_phone(restricted_technician).sync()["changes"]

    assert changes["payments"] == changes["paymentRequests"] == []
    assert changes["orders"][0]["paidCents"] is None
    assert [event["type"] for event in changes["orderEvents"]] == ["created"]


def test_permission_change_restarts_the_pull(phone, create_phone, restricted_technician):
    order_id = phone.create_order()
    phone.push(build_payment(order_id, 5000))
    technician_phone = create_phone(restricted_technician)
    technician_phone.pull_all()
    restricted_technician.permissions = ["finance"]
    restricted_technician.save()

    body = technician_phone.sync(build_mutation("markOrderSent", orderId=order_id))

    assert body["epochChange"] == {"kind": "permissions", "backupVersion": None}
    assert body["results"][0]["status"] == "applied"
    assert len(body["changes"]["payments"]) == 1
    assert technician_phone.sync()["epochChange"] is None


def test_cursor_ahead_of_the_workspace_is_refused(phone):
    cursor = {**phone.sync()["cursor"], "version": 99}

    response = phone.client.post("/sync", {"cursor": cursor, "mutations": []})

    assert (response.status_code, response.json()["code"]) == (409, "cursor_ahead")
