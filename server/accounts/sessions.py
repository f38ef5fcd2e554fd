"""Device sessions: issuing, rotating and revoking their tokens."""

from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import DeviceSession
from core.errors import ApplicationError
from workspaces.authentication import MEMBER_ID_CLAIM, USER_ID_CLAIM, get_token_member
from workspaces.models import Member, Workspace

SESSION_ID_CLAIM = "session_id"
GENERATION_CLAIM = "generation"


class Session(TypedDict):
    access: str
    refresh: str
    user_id: UUID | None
    email: str
    workspace: Workspace
    member: Member


class SessionExpiredError(ApplicationError):
    def __init__(self) -> None:
        message = "The `refresh` token is invalid, expired or revoked."
        super().__init__("session_expired", message, status_code=401)


def start_session(*, member: Member) -> Session:
    return _issue_tokens(member, DeviceSession.objects.create(member=member))


def refresh_session(*, refresh: str) -> Session:
    """Rotates a refresh token.

    A token stays valid until its successor is used, so a phone that lost the reply can repeat the
    call. An older token proves that two holders exist, and revokes the session.
    """
    token = _decode_refresh_token(refresh)
    if token is None:
        raise SessionExpiredError
    try:
        member = get_token_member(token)
    except AuthenticationFailed as error:
        raise ApplicationError("member_removed", str(error.detail), status_code=401) from error

    device_session = _advance_generation(token)
    if device_session is None:
        end_session(refresh=refresh)
        raise SessionExpiredError
    return _issue_tokens(member, device_session)


def end_session(*, refresh: str) -> None:
    if token := _decode_refresh_token(refresh):
        DeviceSession.objects.filter(id=token[SESSION_ID_CLAIM]).delete()


def delete_expired_sessions() -> None:
    DeviceSession.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()


@transaction.atomic
def _advance_generation(token: RefreshToken) -> DeviceSession | None:
    """Returns None when the session is revoked or has moved past the successor of `token`."""
    next_generation = token[GENERATION_CLAIM] + 1
    sessions = DeviceSession.objects.filter(
        id=token[SESSION_ID_CLAIM], generation__lte=next_generation
    )
    sessions.update(generation=next_generation, refreshed_at=timezone.now())
    return sessions.first()


def _decode_refresh_token(encoded_token: str) -> RefreshToken | None:
    try:
        token = RefreshToken(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    return token if SESSION_ID_CLAIM in token else None


def _issue_tokens(member: Member, device_session: DeviceSession) -> Session:
    token = RefreshToken()
    token[USER_ID_CLAIM] = str(member.user_id)
    token[MEMBER_ID_CLAIM] = str(member.id)
    token[SESSION_ID_CLAIM] = str(device_session.id)
    token[GENERATION_CLAIM] = device_session.generation
    return {
        "access": str(token.access_token),
        "refresh": str(token),
        "user_id": member.user_id,
        "email": member.email,
        "workspace": member.workspace,
        "member": member,
    }
