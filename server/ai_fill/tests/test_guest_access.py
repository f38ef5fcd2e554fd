from datetime import timedelta

import pytest
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.test import APIClient

from ai_fill.authentication import GuestToken
from workspaces.authentication import authenticate_access_token


@pytest.fixture(autouse=True)
def allow_one_fill(settings):
    settings.AI_FILL_GUEST_THROTTLE_RATE = "1/hour"


def test_fill_without_a_token_is_unauthorized(post_fill):
    assert post_fill(APIClient(), text="a").status_code == 401


def test_expired_guest_token_is_unauthorized(post_fill):
    token = GuestToken()
    token.set_exp(lifetime=timedelta(days=-1))
    client = APIClient(HTTP_AUTHORIZATION=f"Bearer {token}")

    response = post_fill(client, text="a")

    assert (response.status_code, response.json()["code"]) == (401, "token_not_valid")


def test_guest_token_is_not_a_session_token():
    with pytest.raises(AuthenticationFailed):
        authenticate_access_token(str(GuestToken()))


def test_new_token_does_not_reset_the_throttle(post_fill, create_guest_client):
    post_fill(create_guest_client(), text="a")

    response = post_fill(create_guest_client(), text="a")

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert int(response.headers["Retry-After"]) > 0


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("2001:db8::1", "2001:db8::2", 429),
    ],
)
def test_throttle_counts_by_subscriber_network(
    post_fill, create_guest_client, first_address, second_address, expected_status
):
    post_fill(create_guest_client(REMOTE_ADDR=first_address), text="a")

    response = post_fill(create_guest_client(REMOTE_ADDR=second_address), text="a")

    assert response.status_code == expected_status


def test_member_is_not_throttled(post_fill, owner_client):
    post_fill(owner_client, text="a")

    assert post_fill(owner_client, text="a").status_code == 200
