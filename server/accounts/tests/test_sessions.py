from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import DeviceSession
from accounts.sessions import delete_expired_sessions, start_session


@pytest.fixture
def token(owner):
    return start_session(member=owner)["refresh"]


def refresh_session(token):
    return APIClient().post("/auth/refresh", {"refresh": token})


def rotate_token(token):
    return refresh_session(token).json()["refresh"]


def get_refusal(token):
    response = refresh_session(token)
    return response.status_code, response.json().get("code")


def test_refresh_gives_a_new_refresh_token_and_a_working_access_token(client, token):
    session = refresh_session(token).json()

    client.credentials(HTTP_AUTHORIZATION=f"Bearer {session['access']}")
    assert session["refresh"] != token
    assert client.get("/account").status_code == 200


def test_refresh_can_be_repeated_after_lost_replies(token):
    refresh_session(token)
    refresh_session(token)

    assert refresh_session(rotate_token(token)).status_code == 200


def test_duplicate_request_leaves_the_first_reply_valid(token):
    successor = rotate_token(token)
    refresh_session(token)

    assert refresh_session(successor).status_code == 200


def test_reuse_of_a_token_after_its_successor_was_used_revokes_the_session(token):
    latest_token = rotate_token(rotate_token(token))

    assert get_refusal(token) == (401, "session_expired")
    assert get_refusal(latest_token) == (401, "session_expired")


def test_expired_token_is_refused(token):
    expired_token = RefreshToken(token)
    expired_token.set_exp(lifetime=-timedelta(seconds=1))

    assert get_refusal(str(expired_token)) == (401, "session_expired")


def test_access_token_cannot_refresh(owner):
    assert get_refusal(start_session(member=owner)["access"]) == (401, "session_expired")


def test_deactivated_member_cannot_refresh(owner, token):
    owner.active = False
    owner.save()

    assert get_refusal(token) == (401, "member_removed")


def test_deleted_user_cannot_refresh(owner_client, token):
    owner_client.delete("/account")

    assert get_refusal(token) == (401, "member_removed")


def test_sign_out_revokes_only_that_phone(client, owner, token):
    other_token = start_session(member=owner)["refresh"]

    assert client.post("/auth/sign-out", {"refresh": token}).status_code == 204
    assert get_refusal(token) == (401, "session_expired")
    assert refresh_session(other_token).status_code == 200


def test_sign_out_ignores_an_invalid_token(client):
    assert client.post("/auth/sign-out", {"refresh": "inválido"}).status_code == 204


def test_cleanup_deletes_only_sessions_whose_tokens_expired(owner, token):
    DeviceSession.objects.create(member=owner, refreshed_at=timezone.now() - timedelta(days=181))

    delete_expired_sessions()

    assert DeviceSession.objects.count() == 1
    assert refresh_session(token).status_code == 200
