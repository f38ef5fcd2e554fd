from datetime import datetime
from typing import Any

from django.db import transaction

from accounts.models import User
from core.identifiers import normalize_email, normalize_phone, normalize_tax_id
from workspaces.actors import Actor
from workspaces.models import Member, Role, Workspace
from workspaces.pix_keys import normalize_pix_key
from workspaces.writes import Patch, apply_patch, begin_write, validate_fields


@transaction.atomic
def create_workspace(*, user: User, **profile: Any) -> Member:
    """Creates a workspace with the Workspace fields in `profile`, and returns its owner."""
    workspace = Workspace(**profile)
    _normalize_profile(workspace)
    validate_fields(workspace)
    workspace.save(force_insert=True)
    return Member.objects.create(
        workspace=workspace, user=user, name=user.name, email=user.email, role=Role.OWNER
    )


def update_workspace(*, actor: Actor, patch: Patch) -> Workspace:
    actor.require_owner()
    with begin_write(actor) as write:
        apply_patch(write.workspace, patch)
        _normalize_profile(write.workspace)
        write.save(write.workspace)
        return write.workspace


def set_plan(
    *, actor: Actor, plan: str, billing_period: str, expires_at: datetime | None
) -> Workspace:
    """Changes the plan. A downgrade deletes no record and deactivates no member."""
    patch = {"plan": plan, "billing_period": billing_period, "plan_expires_at": expires_at}
    return update_workspace(actor=actor, patch=patch)


def _normalize_profile(workspace: Workspace) -> None:
    workspace.phone = normalize_phone(workspace.phone, workspace.phone_region)
    workspace.email = normalize_email(workspace.email)
    workspace.tax_id = normalize_tax_id(workspace.tax_id)
    if workspace.pix_key:
        workspace.pix_key = normalize_pix_key(workspace.pix_key, workspace.pix_key_type)
    else:
        workspace.pix_key = workspace.pix_key_type = None
