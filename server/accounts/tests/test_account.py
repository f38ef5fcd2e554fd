import pytest

from tests.factories import CustomerFactory, MemberFactory, WorkspaceFactory
from workspaces.models import Workspace


def test_first_sign_in_creates_a_workspace_with_the_given_profile(sign_in):
    profile = {"name": "Frio Bom", "lineOfWork": "equipment", "timeZone": "America/Manaus"}

    session = sign_in(workspace=profile)["session"]

    assert session["member"]["role"] == "owner"
    assert session["workspace"].items() >= profile.items()


def test_profile_cannot_choose_the_plan(sign_in):
    assert sign_in(workspace={"plan": "business"})["session"]["workspace"]["plan"] == "free"


def test_invalid_profile_does_not_use_up_the_code(client, request_code):
    body = {"email": "ana@example.com", "code": request_code()}

    refusal = client.post("/auth/email/verify", body | {"workspace": {"timeZone": "Mars/Base"}})

    assert refusal.status_code == 400
    assert client.post("/auth/email/verify", body).status_code == 200


@pytest.mark.parametrize(
    ("email", "expected_name"),
    [("ana.souza2+os@example.com", "Ana Souza"), ("42@example.com", "42")],
)
def test_new_user_is_named_after_their_address(sign_in, email, expected_name):
    assert sign_in(email)["account"]["name"] == expected_name


def test_later_sign_in_leaves_the_workspace_unchanged(sign_in, owner):
    sign_in(owner.email, workspace={"name": "Outro nome"})

    assert Workspace.objects.get().name == "Oficina do Carlos"


def test_membership_says_whether_its_workspace_has_data(owner_client, workspace):
    assert owner_client.get("/account").json()["memberships"][0]["hasData"] is False

    CustomerFactory(workspace=workspace)

    assert owner_client.get("/account").json()["memberships"][0]["hasData"] is True


def test_removed_member_signs_in_to_a_workspace_of_their_own(sign_in, workspace):
    member = MemberFactory(workspace=workspace, role="tech", active=False)

    assert sign_in(member.email)["session"]["workspace"]["id"] != str(workspace.id)


def test_invited_user_gets_the_invitation_and_no_workspace(sign_in, owner):
    MemberFactory(workspace=owner.workspace, role="tech", user=None, email="ana@example.com")

    result = sign_in()

    [invitation] = result["account"]["invitations"]
    assert result["session"] is None
    assert invitation["workspaceName"] == "Oficina do Carlos"
    assert invitation["ownerName"] == owner.name


def test_account_token_opens_the_account_routes_only(client, sign_in):
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {sign_in()['accountToken']}")

    assert client.get("/account").status_code == 200
    assert client.post("/sync", {"cursor": None, "mutations": []}).status_code == 401


def test_user_switches_to_another_of_their_workspaces(owner_client, owner):
    member = MemberFactory(user=owner.user, role="tech")

    session = owner_client.post("/account/sessions", {"workspaceId": member.workspace_id}).json()

    assert session["member"]["id"] == str(member.id)


def test_sign_in_opens_the_last_used_workspace(sign_in, owner_client, owner):
    MemberFactory(user=owner.user, role="tech")
    owner_client.post("/account/sessions", {"workspaceId": owner.workspace_id})

    result = sign_in(owner.email)

    assert result["session"]["member"]["id"] == str(owner.id)
    assert len(result["account"]["memberships"]) == 2


def test_user_cannot_switch_to_a_foreign_workspace(owner_client):
    response = owner_client.post("/account/sessions", {"workspaceId": WorkspaceFactory().id})

    assert response.json()["code"] == "membership_not_found"


def test_user_cannot_switch_to_a_workspace_that_deactivated_them(owner_client, owner):
    member = MemberFactory(user=owner.user, role="tech", active=False)

    response = owner_client.post("/account/sessions", {"workspaceId": member.workspace_id})

    assert response.json()["code"] == "membership_not_found"


def test_technician_creates_at_most_one_workspace_of_their_own(
    create_client, restricted_technician
):
    client = create_client(restricted_technician)

    first, second = [client.post("/account/workspace", {}).json()["member"] for _ in range(2)]

    assert first["role"] == "owner"
    assert second == first


def test_new_name_is_versioned_in_every_workspace(owner_client, owner):
    members = [owner, MemberFactory(user=owner.user, role="tech")]

    assert owner_client.put("/account", {"name": " Carlão "}).json()["name"] == "Carlão"
    for member in members:
        member.refresh_from_db()
        assert (member.name, member.version) == ("Carlão", 2)
