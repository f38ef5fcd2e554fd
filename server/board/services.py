import re

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from board.models import BoardAccess
from core.rate_limits import count_request, get_subscriber_network
from workspaces.actors import Actor
from workspaces.errors import PlanRequiredError
from workspaces.plans import Feature
from workspaces.writes import lock_workspace

ATTEMPT_WINDOW_SECONDS = 60 * 60


@transaction.atomic
def replace_board_code(*, actor: Actor) -> BoardAccess:
    """Creates the workspace's code. Every TV that used the previous one is disconnected."""
    workspace = lock_workspace(actor.workspace_id)
    if not workspace.has_feature(Feature.BOARD):
        raise PlanRequiredError(Feature.BOARD)
    revoke_board_code(actor=actor)
    return BoardAccess.objects.create(workspace=workspace)


def revoke_board_code(*, actor: Actor) -> None:
    actor.require_owner()
    BoardAccess.objects.filter(workspace=actor.workspace_id).delete()


def redeem_board_code(*, typed_code: str, client_address: str) -> BoardAccess | None:
    """Returns None for a wrong code. Beyond the limit it raises `Throttled` for any code."""
    count_request(
        f"board_code:{get_subscriber_network(client_address)}",
        limit=settings.BOARD_CODE_ATTEMPTS_PER_HOUR,
        window_seconds=ATTEMPT_WINDOW_SECONDS,
    )
    return BoardAccess.objects.filter(code=re.sub(r"[^0-9]", "", typed_code)).first()


def record_board_view(access: BoardAccess) -> None:
    BoardAccess.objects.filter(id=access.id).update(last_seen_at=timezone.now())
