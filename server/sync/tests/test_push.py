import json
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import OperationalError
from django.utils import timezone

from orders.models import AiFill
from sync.models import MutationResult
from sync.mutation_types import MUTATION_SERVICES
from tests.phone import build_item, build_mutation, build_order_creation, build_payment, generate_id


def test_repeated_mutation_is_applied_once(phone):
    order_id = phone.create_order()
    first_edit = build_mutation("saveOrder", order={"id": order_id, "customerNotes": "first"})
    second_edit = build_mutation("saveOrder", order={"id": order_id, "customerNotes": "second"})

    assert phone.push(first_edit, second_edit, first_edit) == ["applied"] * 3
    assert phone.records["orders"][order_id]["customerNotes"] == "second"


def test_repeated_rejection_returns_the_stored_error(phone):
    order_id = phone.create_order()
    payment = build_payment(order_id, 20000)
    [first_result] = phone.sync(payment)["results"]
    phone.push(build_mutation("saveOrder", order={"id": order_id}, items=[build_item()]))

    assert phone.sync(payment)["results"] == [first_result]
    assert first_result["error"]["fields"] == {"balanceCents": 12000}


@pytest.mark.parametrize(
    "malformed",
    [
        build_mutation("unknownType"),
        build_mutation(["saveOrder"]),
        build_mutation("saveOrder"),
        build_mutation("markOrderSent", orderId="12"),
        build_mutation("transitionOrder", orderId=generate_id(), status="\x00"),
        build_order_creation(createdAt="yesterday"),
        build_order_creation(items=[build_item(qty="0")]),
        build_order_creation(items=[build_item(unitPriceCents=-1)]),
        build_order_creation(items=[build_item(name="a\x00b")]),
        build_order_creation(items=[{"id": generate_id()}]),
        build_order_creation(
            aiFills=[{"id": generate_id(), "source": "voice", "snapshotBefore": {"a": "\x00"}}]
        ),
    ],
)
def test_malformed_mutation_is_rejected_alone(phone, malformed):
    results = phone.push(build_order_creation(), malformed, build_order_creation())

    assert results == ["applied", "validation_error", "applied"]
    assert sorted(order["number"] for order in phone.list_records("orders")) == [1, 2]


def test_rejected_save_leaves_nothing_behind(phone, workspace):
    customer = {"id": generate_id(), "name": "Ana"}

    phone.push(build_order_creation(customer=customer, items=[{"id": generate_id()}]))

    assert (workspace.customers.count(), workspace.orders.count()) == (0, 0)


def test_dependents_of_a_rejected_create_are_rejected(phone):
    creation = build_order_creation(items=[build_item(qty="0")])
    order_id = creation["order"]["id"]
    edit = build_mutation("saveOrder", order={"id": order_id, "customerNotes": "Barulho"})

    results = phone.push(creation, edit, build_payment(order_id, 100))

    assert results == ["validation_error", "not_found", "not_found"]


def test_server_error_holds_the_queue_until_the_third_failure(phone, monkeypatch):
    monkeypatch.setitem(MUTATION_SERVICES, "removeLogo", Mock(side_effect=KeyError))
    mutations = [build_mutation("removeLogo"), build_order_creation()]

    attempts = [phone.push(*mutations) for _ in range(3)]

    assert attempts == [["retry"], ["retry"], ["server_error", "applied"]]


def test_mutation_succeeds_after_a_transient_server_error(phone, monkeypatch):
    monkeypatch.setitem(MUTATION_SERVICES, "removeLogo", Mock(side_effect=[KeyError, None]))
    mutation = build_mutation("removeLogo")

    assert [phone.push(mutation) for _ in range(3)] == [["retry"], ["applied"], ["applied"]]


def test_database_outage_is_not_counted_against_the_mutation(phone, monkeypatch):
    monkeypatch.setitem(MUTATION_SERVICES, "removeLogo", Mock(side_effect=OperationalError))

    body = {"cursor": None, "mutations": [build_mutation("removeLogo")]}

    assert phone.client.post("/sync", body).status_code == 503
    assert not MutationResult.objects.exists()


@pytest.mark.parametrize(
    "body",
    [
        "[]",
        "{",
        "[" * 100_000,
        json.dumps({"cursor": "start", "mutations": []}),
        json.dumps({"cursor": None, "mutations": [7]}),
        json.dumps({"cursor": None, "mutations": [{"type": "removeLogo"}]}),
        json.dumps({"cursor": None, "mutations": [build_mutation("removeLogo")] * 51}),
    ],
    ids=["array", "truncated", "nested", "cursor", "number", "no mutationId", "51 mutations"],
)
def test_malformed_envelope_is_a_400(owner_client, body):
    assert owner_client.post("/sync", body, content_type="application/json").status_code == 400


def test_batch_of_the_largest_signatures_is_accepted(phone):
    signature = {
        "orderId": phone.create_order(),
        "signaturePath": "M1 1" * 25_000,
        "signerName": "",
    }

    results = phone.push(*[build_mutation("signOrder", **signature) for _ in range(50)])

    assert results == ["applied"] * 50


def test_phone_cannot_write_server_owned_fields(phone):
    forged = {"totalCents": 1, "paidCents": 1, "status": "completed", "number": 77}

    order = phone.records["orders"][phone.create_order(order=forged)]

    assert [order[name] for name in forged] == [12000, 0, "quote", 1]


def test_phone_cannot_set_the_plan(phone, set_plan):
    set_plan("free")

    phone.push(build_mutation("updateWorkspace", patch={"plan": "business", "name": "Nova"}))

    [record] = phone.list_records("workspaces")
    assert (record["name"], record["plan"]) == ("Nova", "free")


def test_offline_action_keeps_its_time_and_author(phone, owner):
    mutation = build_mutation(
        "markOrderSent", orderId=phone.create_order(), createdAt="2026-05-04T12:00:00.000Z"
    )

    [event] = phone.sync(mutation)["changes"]["orderEvents"]

    assert event["createdAt"] == mutation["createdAt"]
    assert (event["mutationId"], event["actorMemberId"]) == (mutation["mutationId"], str(owner.id))


def test_time_from_a_clock_that_runs_ahead_is_clamped(phone, workspace):
    next_year = (timezone.now() + timedelta(days=365)).isoformat()

    phone.create_order(order={"createdAt": next_year}, createdAt=next_year)

    assert workspace.orders.get().created_at <= timezone.now()


def test_ai_fill_snapshot_is_stored_verbatim(phone):
    snapshot = {"customerId": None, "items": [{"unitPriceCents": 0}]}

    phone.create_order(
        aiFills=[{"id": generate_id(), "source": "voice", "snapshotBefore": snapshot}]
    )

    assert AiFill.objects.get().snapshot_before == snapshot
