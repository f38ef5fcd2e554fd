"""API keys, and the access rules that the API and the MCP server share."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from core.errors import ApplicationError
from core.rate_limits import count_request
from public_api.models import ApiKey
from workspaces.actors import Actor
from workspaces.errors import ConflictError, PlanRequiredError, RecordNotFoundError
from workspaces.plans import Feature
from workspaces.writes import lock_workspace

SECRET_PREFIX = "dito_"
SECRET_BYTES = 24
SUFFIX_LENGTH = 4
MAX_KEY_COUNT = 20
RATE_WINDOW_SECONDS = 60
LAST_USE_PRECISION = timedelta(minutes=1)


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


@transaction.atomic
def create_api_key(*, actor: Actor, label: str, access: str) -> tuple[ApiKey, str]:
    """Returns the key and its secret, which is not stored."""
    actor.require_owner()
    workspace = lock_workspace(actor.workspace_id)
    if not workspace.has_feature(Feature.API):
        raise PlanRequiredError(Feature.API)
    if workspace.api_keys.count() >= MAX_KEY_COUNT:
        raise ConflictError(
            "api_key_limit_reached",
            f"A workspace has at most {MAX_KEY_COUNT} API keys.",
            limit=MAX_KEY_COUNT,
        )
    secret = SECRET_PREFIX + secrets.token_hex(SECRET_BYTES)
    api_key = workspace.api_keys.create(
        label=label, access=access, hash=hash_secret(secret), suffix=secret[-SUFFIX_LENGTH:]
    )
    return api_key, secret


@transaction.atomic
def revoke_api_key(*, actor: Actor, key_id: UUID) -> None:
    actor.require_owner()
    # The lock lets a write in progress store its idempotent response before the key goes.
    deleted_count, _ = lock_workspace(actor.workspace_id).api_keys.filter(id=key_id).delete()
    if not deleted_count:
        raise RecordNotFoundError(ApiKey, key_id)


def find_api_key(secret: str) -> ApiKey | None:
    return ApiKey.objects.select_related("workspace").filter(hash=hash_secret(secret)).first()


def authorize_call(api_key: ApiKey, *, feature: Feature, is_write: bool) -> None:
    """Checks the rate limit, the plan and the key's access, and records the key's use."""
    count_request(
        f"api_key:{api_key.id}",
        limit=settings.API_REQUESTS_PER_MINUTE,
        window_seconds=RATE_WINDOW_SECONDS,
    )
    if not api_key.workspace.has_feature(feature):
        raise PlanRequiredError(feature)
    if is_write and not api_key.can_write:
        raise ApplicationError("read_only_key", "This API key is read-only.", status_code=403)
    now = timezone.now()
    if api_key.last_used_at is None or now - api_key.last_used_at > LAST_USE_PRECISION:
        ApiKey.objects.filter(id=api_key.id).update(last_used_at=now)
