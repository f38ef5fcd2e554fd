from uuid import uuid4

import pytest
from allauth.socialaccount.models import SocialAccount
from django.apps import apps

from accounts.models import AppleGrant, User
from attachments.storage import FileKind, read_file, write_file
from core.encryption import decrypt_secret
from dev.sign_in.provider import is_refresh_token_valid
from tests.factories import OrderFactory, WorkspaceFactory
from tests.records import create_one_of_each_record
from workspaces.models import Member, Workspace, WorkspaceRecord


@pytest.fixture
def delete_account(create_client, django_capture_on_commit_callbacks):
    def delete_account_of(member):
        with django_capture_on_commit_callbacks(execute=True):
            assert create_client(member).delete("/account").status_code == 204

    return delete_account_of


def test_owner_deletion_removes_the_workspace_and_every_record(delete_account, owner):
    create_one_of_each_record(owner.workspace)

    delete_account(owner)

    record_models = [model for model in apps.get_models() if issubclass(model, WorkspaceRecord)]
    assert [model for model in [Workspace, *record_models] if model.objects.exists()] == []
    assert not User.objects.filter(id=owner.user_id).exists()


def test_owner_deletion_removes_only_that_workspace_media(delete_account, owner):
    file_id, other_workspace = uuid4(), WorkspaceFactory()
    for workspace in [owner.workspace, other_workspace]:
        write_file(workspace.id, FileKind.ATTACHMENT, file_id, b"photo")

    delete_account(owner)

    assert read_file(other_workspace.id, FileKind.ATTACHMENT, file_id) == b"photo"
    with pytest.raises(FileNotFoundError):
        read_file(owner.workspace_id, FileKind.ATTACHMENT, file_id)


def test_owner_deletion_ends_the_team_access_and_keeps_their_users(
    delete_account, create_client, owner, restricted_technician
):
    technician_client = create_client(restricted_technician)

    delete_account(owner)

    assert technician_client.get("/account").json()["code"] == "member_removed"
    assert User.objects.get() == restricted_technician.user


def test_technician_deletion_frees_the_seat_and_keeps_their_orders(
    delete_account, owner, restricted_technician
):
    order = OrderFactory(workspace=owner.workspace, assignee=restricted_technician)

    delete_account(restricted_technician)

    order.refresh_from_db()
    assert order.assignee is None
    assert Member.objects.get() == owner


def test_deletion_revokes_the_apple_token(delete_account, sign_in_natively):
    sign_in_natively()
    refresh_token = decrypt_secret(AppleGrant.objects.get().encrypted_refresh_token).decode()
    assert is_refresh_token_valid(refresh_token)

    delete_account(Member.objects.get())

    assert not is_refresh_token_valid(refresh_token)


def test_deletion_succeeds_while_apple_is_unreachable(
    delete_account, sign_in_natively, local_provider
):
    sign_in_natively()
    local_provider.stop()

    delete_account(Member.objects.get())

    assert [model for model in [User, SocialAccount, AppleGrant] if model.objects.exists()] == []
