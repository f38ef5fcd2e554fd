import re
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from accounts.authentication import AccountToken
from accounts.models import MAX_NAME_LENGTH, User
from accounts.selectors import Account, get_account, list_invitations, list_memberships
from accounts.sessions import Session, start_session
from core.errors import ApplicationError
from workspaces.actors import Actor
from workspaces.models import Member, Role
from workspaces.services import create_workspace
from workspaces.writes import Patch, begin_write


@dataclass(frozen=True)
class SignInResult:
    # None when the user has no workspace and has an invitation to answer first.
    session: Session | None
    account_token: str
    account: Account


def get_or_create_user(*, email: str, name: str = "") -> User:
    """`email` must be verified and in lower case. `name` applies only to a new user."""
    name = name.strip() or _suggest_name(email)
    user, _ = User.objects.get_or_create(email=email, defaults={"name": name[:MAX_NAME_LENGTH]})
    return user


def sign_in_user(*, user: User, workspace_profile: Patch) -> SignInResult:
    """Starts a session in the last used workspace, or in a new one with `workspace_profile`."""
    member = list_memberships(user).first()
    if member is None and not list_invitations(user.email).exists():
        member = get_or_create_own_workspace(user=user, profile=workspace_profile)
    return SignInResult(
        session=start_session(member=member) if member else None,
        account_token=str(AccountToken.for_user(user)),
        account=get_account(user),
    )


@transaction.atomic
def get_or_create_own_workspace(*, user: User, profile: Patch) -> Member:
    """Returns the owner of the one workspace that a user can own."""
    # The lock keeps two simultaneous calls from creating two workspaces.
    User.objects.select_for_update(no_key=True).get(id=user.id)
    owner = Member.objects.filter(user=user, role=Role.OWNER).first()
    return owner or create_workspace(user=user, **profile)


def open_workspace(*, user: User, workspace_id: UUID) -> Session:
    member = list_memberships(user).filter(workspace_id=workspace_id).first()
    if member is None:
        message = f"The user is not an active member of workspace {workspace_id}."
        raise ApplicationError("membership_not_found", message, status_code=404)
    return start_session(member=member)


@transaction.atomic
def rename_user(*, user: User, name: str) -> None:
    # Workspaces are locked in id order, so two such transactions cannot deadlock.
    for member in Member.objects.filter(user=user).order_by("workspace_id"):
        with begin_write(Actor.for_system(member.workspace_id)) as write:
            write.update(write.query(Member).filter(user=user), name=name)
    user.name = name
    user.save(update_fields=["name"])


def _suggest_name(email: str) -> str:
    """Returns the name on an invitation, or the words of the address (`ana.souza2`: Ana Souza)."""
    if invitation := list_invitations(email).first():
        return invitation.name
    local_part = email.partition("@")[0]
    return " ".join(re.findall(r"[a-z]+", local_part.partition("+")[0])).title() or local_part
