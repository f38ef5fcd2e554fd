"""Applies a phone's mutations: in order, each in its own transaction, each at most once."""

import json
import logging
from dataclasses import replace
from typing import Any
from uuid import UUID

from django.db import InterfaceError, OperationalError, transaction
from djangorestframework_camel_case.util import camelize
from rest_framework.exceptions import ValidationError

from core.errors import ApplicationError
from core.exception_handlers import convert_validation_error
from sync.models import MutationResult, MutationStatus
from sync.mutation_types import MUTATION_SERIALIZERS, MUTATION_SERVICES
from workspaces.actors import Actor
from workspaces.errors import InvalidFieldsError
from workspaces.live import coalesce_broadcasts
from workspaces.writes import is_new, lock_workspace

logger = logging.getLogger(__name__)

MAX_FAILURE_COUNT = 3

Mutation = dict[str, Any]


@coalesce_broadcasts()
def push_mutations(*, actor: Actor, mutations: list[Mutation]) -> list[MutationResult]:
    """Stops after a `retry` result, because later mutations may depend on that one."""
    results = []
    for mutation in mutations:
        try:
            result = _apply_once(actor, mutation)
        except (InterfaceError, OperationalError):
            # A database outage is not the mutation's fault, so it is not counted against it.
            raise
        except Exception:
            logger.exception("Mutation %s failed.", mutation["mutation_id"])
            result = _record_failure(actor, mutation["mutation_id"])
        results.append(result)
        if result.status == MutationStatus.RETRY:
            break
    return results


@transaction.atomic
def _apply_once(actor: Actor, mutation: Mutation) -> MutationResult:
    result = _lock_result(actor, mutation["mutation_id"])
    if result.status != MutationStatus.RETRY:
        return result
    try:
        _call_service(actor, mutation)
        result.status = MutationStatus.APPLIED
    except ValidationError as error:
        _set_rejection(result, convert_validation_error(error))
    except ApplicationError as error:
        _set_rejection(result, error)
    result.save(force_insert=is_new(result))
    return result


@transaction.atomic
def _record_failure(actor: Actor, mutation_id: UUID) -> MutationResult:
    result = _lock_result(actor, mutation_id)
    if result.status != MutationStatus.RETRY:
        return result
    result.failure_count += 1
    if result.failure_count >= MAX_FAILURE_COUNT:
        message = f"The mutation raised a server error {MAX_FAILURE_COUNT} times."
        _set_rejection(result, ApplicationError("server_error", message))
    result.save()
    return result


def _lock_result(actor: Actor, mutation_id: UUID) -> MutationResult:
    """Returns the stored result, or an unsaved `retry` result for a new mutation."""
    key = {"workspace": lock_workspace(actor.workspace_id), "mutation_id": mutation_id}
    stored_result = MutationResult.objects.filter(**key).first()
    return stored_result or MutationResult(**key, status=MutationStatus.RETRY)


def _call_service(actor: Actor, mutation: Mutation) -> None:
    """Each service is atomic, so a rejection leaves nothing behind."""
    mutation_type = str(mutation.get("type"))
    if mutation_type not in MUTATION_SERIALIZERS:
        raise InvalidFieldsError({"type": ["Unknown mutation type."]})
    serializer = MUTATION_SERIALIZERS[mutation_type](data=mutation)
    serializer.is_valid(raise_exception=True)
    payload = dict(serializer.validated_data)
    service = MUTATION_SERVICES[payload.pop("type")]
    acted_at, mutation_id = payload.pop("created_at"), payload.pop("mutation_id")
    service(actor=replace(actor, acted_at=acted_at, mutation_id=mutation_id), **payload)


def _set_rejection(result: MutationResult, error: ApplicationError) -> None:
    result.status = MutationStatus.REJECTED
    result.error = json.dumps(camelize(error.to_dict()))
