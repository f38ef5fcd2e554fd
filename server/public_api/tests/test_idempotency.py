from functools import partial

import pytest
from django.utils import timezone

from public_api.idempotency import RETENTION, delete_expired_responses
from public_api.models import IdempotentResponse
from tests.concurrency import run_concurrently
from tests.factories import OrderFactory


@pytest.fixture
def order(workspace):
    return OrderFactory(workspace=workspace, total_cents=30000)


def send_payment(client, order, amount_cents=1000, idempotency_key="payment-1"):
    body = {"orderId": order.id, "amountCents": amount_cents, "method": "pix"}
    return client.post("/api/v1/payments", body, headers={"Idempotency-Key": idempotency_key})


def test_repeat_gets_the_first_response(api_client, order):
    first, repeat = send_payment(api_client, order), send_payment(api_client, order)

    assert (repeat.status_code, repeat.json()) == (201, first.json())
    assert (repeat["Idempotent-Replayed"], order.payments.count()) == ("true", 1)


def test_key_cannot_be_reused_for_another_request(api_client, order):
    send_payment(api_client, order)

    assert send_payment(api_client, order, 2000).json()["code"] == "idempotency_key_reused"


def test_refused_request_does_not_consume_its_key(api_client, order):
    assert send_payment(api_client, order, 99000).status_code == 409

    assert send_payment(api_client, order).status_code == 201


def test_each_api_key_has_its_own_idempotency_keys(create_api_client, create_secret, order):
    for _ in range(2):
        send_payment(create_api_client(create_secret()), order)

    assert order.payments.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_record_one_payment(create_api_client, create_secret, order):
    secret = create_secret()

    responses = run_concurrently(
        [partial(send_payment, create_api_client(secret), order) for _ in range(4)]
    )

    assert {response.json()["id"] for response in responses} == {str(order.payments.get().id)}


def test_only_expired_responses_are_deleted(api_client, order):
    send_payment(api_client, order, idempotency_key="old")
    IdempotentResponse.objects.update(created_at=timezone.now() - RETENTION)
    send_payment(api_client, order, idempotency_key="new")

    delete_expired_responses()

    assert IdempotentResponse.objects.get().idempotency_key == "new"
