from datetime import timedelta

import pytest
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import AccessToken

from accounts.sessions import start_session
from tests.factories import UserFactory
from workspaces.authentication import authenticate_access_token


def get_failure_code(token):
    with pytest.raises(AuthenticationFailed) as raised:
        authenticate_access_token(str(token))
    return raised.value.get_codes()


def test_token_resolves_user_member_and_workspace_in_one_query(owner, django_assert_num_queries):
    token = start_session(member=owner)["access"]

    with django_assert_num_queries(1):
        member = authenticate_access_token(token)
        assert (member, member.user, member.workspace) == (owner, owner.user, owner.workspace)


def test_refresh_token_is_not_an_access_token(owner):
    assert get_failure_code(start_session(member=owner)["refresh"]) == "token_not_valid"


def test_expired_token_is_refused(owner):
    token = AccessToken(start_session(member=owner)["access"])
    token.set_exp(lifetime=-timedelta(hours=1))

    assert get_failure_code(token) == "token_not_valid"


def test_token_does_not_follow_its_seat_to_another_user(owner):
    token = start_session(member=owner)["access"]
    owner.user = UserFactory()
    owner.save()

    assert get_failure_code(token) == "member_removed"
