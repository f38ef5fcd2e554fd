"""Team changes. Seats are counted under the workspace's lock, so two calls cannot share one."""

from uuid import UUID

from django.db.models import QuerySet

from accounts.mail import queue_mail
from accounts.models import User
from accounts.selectors import list_invitations
from core.errors import ApplicationError
from team.mail_texts import build_invitation_mail
from workspaces.actors import Actor
from workspaces.errors import ConflictError
from workspaces.models import Member, Permission, Role
from workspaces.plans import Feature
from workspaces.writes import Write, begin_write


def invite_member(
    *, actor: Actor, email: str, name: str, permissions: list[str] | None = None
) -> Member:
    """Reserves a seat for `email` and mails the invitation. The default is every permission."""
    actor.require_owner()
    with begin_write(actor) as write:
        if existing := write.query(Member).filter(email=email).first():
            code = "already_member" if existing.active else "member_deactivated"
            raise ConflictError(code, f"Member {existing.id} already has this `email`.")
        _require_free_seat(write)
        invitation = Member(workspace=write.workspace, email=email, name=name)
        if permissions is not None:
            _set_permissions(write, invitation, permissions)
        write.save(invitation)
        _send_invitation(invitation)
        return invitation


def resend_invitation(*, actor: Actor, member_id: UUID) -> None:
    actor.require_owner()
    members = Member.objects.filter(workspace_id=actor.workspace_id)
    _send_invitation(_get_invitation(members, member_id))


def revoke_invitation(*, actor: Actor, member_id: UUID) -> None:
    actor.require_owner()
    with begin_write(actor) as write:
        invitation = _get_invitation(write.query(Member), member_id)
        write.delete(write.query(Member).filter(id=invitation.id))


def accept_invitation(*, user: User, member_id: UUID) -> Member:
    """Repeating the call returns the same member."""
    if member := Member.objects.filter(id=member_id, user=user, active=True).first():
        return member
    workspace_id = _get_invitation(list_invitations(user.email), member_id).workspace_id
    with begin_write(Actor.for_system(workspace_id)) as write:
        # Read again under the lock: the owner may have revoked the invitation meanwhile.
        member = _get_invitation(write.query(Member), member_id)
        member.user = user
        write.save(member)
        return member


def decline_invitation(*, user: User, member_id: UUID) -> None:
    invitation = _get_invitation(list_invitations(user.email), member_id)
    revoke_invitation(actor=Actor.for_system(invitation.workspace_id), member_id=member_id)


def update_member(
    *,
    actor: Actor,
    member_id: UUID,
    active: bool | None = None,
    permissions: list[str] | None = None,
) -> Member:
    """Changes a technician's access. A parameter that is None is left unchanged."""
    actor.require_owner()
    with begin_write(actor) as write:
        member = write.get(Member, member_id)
        if member.is_owner:
            raise ConflictError("owner_immutable", "The owner's access cannot be changed.")
        if active is not None and active != member.active:
            _set_active(write, member, active)
        if permissions is not None:
            _set_permissions(write, member, permissions)
        write.save(member)
        return member


def _get_invitation(members: QuerySet[Member], member_id: UUID) -> Member:
    invitation = members.filter(id=member_id, user=None, active=True).first()
    if invitation is None:
        message = f"Member {member_id} is not a pending invitation."
        raise ApplicationError("invitation_not_found", message, status_code=404)
    return invitation


def _send_invitation(invitation: Member) -> None:
    owner = invitation.workspace.members.filter(role=Role.OWNER).earliest("created_at")
    queue_mail(invitation.email, build_invitation_mail(invitation, owner.name))


def _require_free_seat(write: Write) -> None:
    seat_count = write.workspace.limits.seats
    if write.query(Member).filter(active=True).count() >= seat_count:
        message = f"All {seat_count} seats of the `{write.workspace.plan}` plan are taken."
        raise ConflictError("seat_limit_reached", message, seats=seat_count)


def _set_active(write: Write, member: Member, active: bool) -> None:
    if member.user_id is None:
        message = f"Member {member.id} is a pending invitation: revoke it instead."
        raise ConflictError("invitation_pending", message)
    if active:
        _require_free_seat(write)
    else:
        # Otherwise a reactivation would also restore access on a phone that was lost.
        member.device_sessions.all().delete()
    member.active = active


def _set_permissions(write: Write, member: Member, permissions: list[str]) -> None:
    """Removing a permission requires the plan's feature. Granting one works on every plan."""
    if set(member.permissions) - set(permissions):
        write.require_feature(Feature.PERMISSIONS)
    member.permissions = [value for value in Permission.values if value in permissions]
