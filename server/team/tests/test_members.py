from functools import partial

import pytest

from accounts.sessions import start_session
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory


@pytest.fixture
def technician(workspace):
    return MemberFactory(workspace=workspace, role="tech")


@pytest.fixture
def update_member(owner_client):
    return lambda member, **body: owner_client.patch(f"/team/members/{member.id}", body).json()


def invite_member(client, index=0):
    body = {"email": f"invitee{index}@example.com", "name": "Bruno Reis"}
    return client.post("/team/invitations", body)


@pytest.mark.parametrize(
    ("plan", "seat_count"), [("free", 1), ("starter", 2), ("pro", 5), ("business", 20)]
)
def test_owner_and_invitations_fill_the_plan_seats(owner_client, set_plan, plan, seat_count):
    set_plan(plan)

    *accepted, refused = [invite_member(owner_client, index) for index in range(seat_count)]

    assert [response.status_code for response in accepted] == [201] * (seat_count - 1)
    assert refused.json()["code"] == "seat_limit_reached"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_invitations_cannot_share_the_last_seat(create_client, owner, set_plan):
    set_plan("starter")

    responses = run_concurrently(
        [partial(invite_member, create_client(owner), index) for index in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_deactivated_member_loses_access_at_the_next_call(update_member, create_client, technician):
    client = create_client(technician)

    update_member(technician, active=False)

    assert client.get("/account").json()["code"] == "member_removed"


def test_deactivation_frees_the_seat(update_member, owner_client, technician, set_plan):
    set_plan("starter")

    update_member(technician, active=False)

    assert invite_member(owner_client).status_code == 201


def test_reactivation_requires_a_free_seat(update_member, technician, set_plan):
    update_member(technician, active=False)

    set_plan("free")
    assert update_member(technician, active=True)["code"] == "seat_limit_reached"

    set_plan("starter")
    assert update_member(technician, active=True)["active"] is True


def test_reactivation_does_not_restore_earlier_sessions(update_member, owner_client, technician):
    token = start_session(member=technician)["refresh"]

    update_member(technician, active=False)
    update_member(technician, active=True)

    assert owner_client.post("/auth/refresh", {"refresh": token}).status_code == 401


def test_downgrade_keeps_members_working_and_blocks_invitations(
    owner_client, create_client, technician, set_plan
):
    set_plan("free")

    assert create_client(technician).get("/account").status_code == 200
    assert invite_member(owner_client).json()["code"] == "seat_limit_reached"


@pytest.mark.parametrize("changes", [{"active": False}, {"permissions": []}], ids=str)
def test_owner_access_cannot_be_changed(update_member, owner, changes):
    assert update_member(owner, **changes)["code"] == "owner_immutable"


def test_invitation_cannot_be_deactivated(update_member, workspace):
    invitation = MemberFactory(workspace=workspace, role="tech", user=None)

    assert update_member(invitation, active=False)["code"] == "invitation_pending"


def test_member_of_another_workspace_cannot_be_changed(update_member):
    assert update_member(MemberFactory(role="tech"), active=False)["code"] == "not_found"


def test_removing_a_permission_requires_pro(update_member, technician, set_plan):
    set_plan("starter")
    assert update_member(technician, permissions=["deleting"])["code"] == "plan_required"

    set_plan("pro")
    assert update_member(technician, permissions=["deleting"])["permissions"] == ["deleting"]


def test_granting_a_permission_works_on_every_plan(update_member, restricted_technician, set_plan):
    set_plan("free")

    member = update_member(restricted_technician, permissions=["finance"])

    assert member["permissions"] == ["finance"]


def test_technician_cannot_grant_themselves_a_permission(create_client, restricted_technician):
    response = create_client(restricted_technician).patch(
        f"/team/members/{restricted_technician.id}", {"permissions": ["finance"]}
    )

    assert response.json()["code"] == "owner_required"
