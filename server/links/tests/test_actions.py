from collections import Counter

import pytest
from django.test import Client

from tests.concurrency import run_concurrently


def test_approval_keeps_its_total_and_comment(client, link, order):
    response = client.post(f"{link}/approve", {"revision": 1, "comment": "Pode fazer"}, follow=True)

    event = order.events.get()
    assert (event.type, event.amount_cents, event.comment) == ("approved", 12000, "Pode fazer")
    assert "Quote approved" in response.text


@pytest.mark.django_db(transaction=True)
def test_fifty_simultaneous_approvals_approve_once(link, order):
    def post_approval():
        return Client().post(f"{link}/approve", {"revision": 1}).status_code

    statuses = run_concurrently([post_approval] * 50)

    assert Counter(statuses) == {303: 1, 409: 49}
    assert order.events.filter(type="approved").count() == 1


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_answer_to_a_changed_quote_shows_the_new_one(client, link, order, update_record, action):
    update_record(order, revision=2, total_cents=15000)

    response = client.post(f"{link}/{action}", {"revision": 1, "comment": "Até sexta"})

    assert response.status_code == 409
    assert "The quote has changed" in response.text
    assert "R$150.00" in response.text
    assert "Até sexta</textarea>" in response.text
    assert not order.events.exists()


def test_rejected_quote_can_still_be_approved(client, link, order):
    client.post(f"{link}/reject", {"revision": 1, "comment": "Caro"})
    client.post(f"{link}/approve", {"revision": 1})

    assert [event.type for event in order.events.all()] == ["rejected", "approved"]


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"revision": "x"},
        {"revision": 1, "comment": "\0"},
        {"revision": 1, "comment": "a" * 2001},
    ],
)
def test_invalid_approval_changes_nothing(client, link, order, body):
    assert client.post(f"{link}/approve", body).status_code == 400
    assert not order.events.exists()


def test_line_break_counts_as_one_character(client, link, order):
    client.post(f"{link}/approve", {"revision": 1, "comment": "a\r\n" * 999 + "ab"})

    assert len(order.events.get().comment) == 2000


def test_completed_order_is_rated_once(client, link, order, update_record):
    update_record(order, status="completed")

    statuses = [client.post(f"{link}/rating", {"rating": value}).status_code for value in (4, 1)]

    order.refresh_from_db()
    assert (statuses, order.rating) == ([303, 409], 4)


def test_open_order_cannot_be_rated(client, link):
    assert client.post(f"{link}/rating", {"rating": 4}).status_code == 409


@pytest.mark.parametrize("rating", ["", 0, 6, 4.5])
def test_rating_outside_the_scale_is_refused(client, link, order, update_record, rating):
    update_record(order, status="completed")

    response = client.post(f"{link}/rating", {"rating": rating})

    assert response.status_code == 400
    assert "Choose from 1 to 5 stars" in response.text
