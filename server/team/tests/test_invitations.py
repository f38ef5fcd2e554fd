import pytest
from rest_framework.test import APIClient

from accounts.authentication import AccountToken
from tests.factories import MemberFactory, UserFactory
from workspaces.models import Member, Tombstone

INVITATION = {"email": "Bruno@Example.com", "name": "Bruno Reis"}


def create_account_client(email):
    client = APIClient()
    token = AccountToken.for_user(UserFactory(email=email))
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client


@pytest.fixture
def invitee_client(db):
    return create_account_client("bruno@example.com")


@pytest.fixture
def invite_member(owner_client, django_capture_on_commit_callbacks):
    def post_invitation(**changes):
        with django_capture_on_commit_callbacks(execute=True):
            return owner_client.post("/team/invitations", INVITATION | changes).json()

    return post_invitation


@pytest.fixture
def invitation_id(invite_member):
    return invite_member()["id"]


def test_invitation_is_a_technician_with_every_permission(invite_member):
    member = invite_member()

    assert (member["role"], member["userId"]) == ("tech", None)
    assert member["permissions"] == ["finance", "price_edits", "deleting"]


@pytest.mark.parametrize(("locale", "expected_verb"), [("pt-BR", "convidou"), ("en", "invited")])
def test_invitation_is_mailed_in_the_workspace_language(
    invite_member, workspace, mailoutbox, locale, expected_verb
):
    workspace.locale = locale
    workspace.save()

    invite_member()

    [mail] = mailoutbox
    assert mail.to == ["bruno@example.com"]
    assert mail.subject.startswith(f"Carlos Lima {expected_verb}")


def test_inviter_name_stays_text_in_the_mail(invite_member, owner, mailoutbox):
    owner.name = "<b>Carlos</b>\nLima"
    owner.save()

    invite_member()

    [mail] = mailoutbox
    assert mail.subject.startswith("<b>Carlos</b> Lima")
    assert "<b>" not in mail.alternatives[0].content


def test_invitation_can_be_mailed_again(
    owner_client, invitation_id, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        owner_client.post(f"/team/invitations/{invitation_id}/resend")

    assert [mail.to for mail in mailoutbox] == [["bruno@example.com"]] * 2


def test_address_cannot_be_invited_twice(invite_member, invitation_id):
    assert invite_member(email="bruno@example.com")["code"] == "already_member"


def test_deactivated_member_cannot_be_invited(invite_member, workspace):
    member = MemberFactory(workspace=workspace, role="tech", active=False)

    assert invite_member(email=member.email)["code"] == "member_deactivated"


def test_restricted_invitation_requires_pro(invite_member, set_plan):
    set_plan("starter")
    assert invite_member(permissions=[])["code"] == "plan_required"

    set_plan("pro")
    assert invite_member(permissions=[])["permissions"] == []


def test_technician_cannot_invite(create_client, restricted_technician):
    response = create_client(restricted_technician).post("/team/invitations", INVITATION)

    assert response.json()["code"] == "owner_required"


def test_acceptance_starts_a_session_in_the_workspace(invitee_client, invitation_id, workspace):
    session = invitee_client.post(f"/account/invitations/{invitation_id}/accept").json()

    assert session["workspace"]["id"] == str(workspace.id)
    assert session["member"]["userId"] == session["userId"]


def test_acceptance_can_be_repeated_after_a_lost_reply(invitee_client, invitation_id):
    invitee_client.post(f"/account/invitations/{invitation_id}/accept")

    assert invitee_client.post(f"/account/invitations/{invitation_id}/accept").status_code == 200


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_another_user_cannot_answer_the_invitation(invitation_id, action):
    client = create_account_client("carla@example.com")

    assert client.post(f"/account/invitations/{invitation_id}/{action}").status_code == 404


def test_declined_invitation_is_deleted_with_a_tombstone(invitee_client, invitation_id):
    invitee_client.post(f"/account/invitations/{invitation_id}/decline")

    assert not Member.objects.filter(id=invitation_id).exists()
    assert Tombstone.objects.filter(record_id=invitation_id).exists()


def test_revoked_invitation_cannot_be_accepted(owner_client, invitee_client, invitation_id):
    owner_client.delete(f"/team/invitations/{invitation_id}")

    response = invitee_client.post(f"/account/invitations/{invitation_id}/accept")

    assert response.json()["code"] == "invitation_not_found"


def test_accepted_invitation_cannot_be_revoked(owner_client, invitee_client, invitation_id):
    invitee_client.post(f"/account/invitations/{invitation_id}/accept")

    assert owner_client.delete(f"/team/invitations/{invitation_id}").status_code == 404


def test_owner_of_another_workspace_cannot_reach_the_invitation(create_client, invitation_id):
    client = create_client(MemberFactory())

    assert client.post(f"/team/invitations/{invitation_id}/resend").status_code == 404
    assert client.delete(f"/team/invitations/{invitation_id}").status_code == 404
