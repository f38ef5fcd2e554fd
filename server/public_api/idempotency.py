import hashlib
import json
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from public_api.models import ApiKey, IdempotentResponse
from workspaces.errors import ConflictError
from workspaces.writes import lock_workspace

RETENTION = timedelta(hours=24)


@transaction.atomic
def run_once(
    *, api_key: ApiKey, idempotency_key: str, request: object, operation: Callable[[], Any]
) -> tuple[Any, bool]:
    """Returns the result of `operation`, and whether it is the stored result of an earlier call.

    `request` and the result are JSON values. The result commits together with the operation's
    writes, so a failure stores nothing and the same `idempotency_key` can be sent again.
    """
    lock_workspace(api_key.workspace_id)
    request_hash = hashlib.sha256(json.dumps(request, sort_keys=True).encode()).hexdigest()
    stored = api_key.idempotent_responses.filter(idempotency_key=idempotency_key).first()
    if stored is None:
        body = operation()
        api_key.idempotent_responses.create(
            idempotency_key=idempotency_key, request_hash=request_hash, body=body
        )
        return body, False
    if stored.request_hash != request_hash:
        raise ConflictError(
            "idempotency_key_reused", "This `Idempotency-Key` was used with a different request."
        )
    return stored.body, True


def delete_expired_responses() -> None:
    IdempotentResponse.objects.filter(created_at__lt=timezone.now() - RETENTION).delete()
