"""A phone's position in the workspace's changes, and the epochs that invalidate it."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from django.db.models import Min

from workspaces.errors import ConflictError
from workspaces.models import Member, Permission


@dataclass(frozen=True)
class Cursor:
    restore_epoch: int
    permissions_epoch: str
    version: int = 0
    # The last pulled record of `version`, or None once that version is fully pulled.
    id: UUID | None = None


@dataclass(frozen=True)
class EpochChange:
    kind: Literal["permissions", "restore"]
    backup_version: int | None = None


def build_initial_cursor(member: Member) -> Cursor:
    permissions = [permission for permission in Permission if member.has_permission(permission)]
    return Cursor(member.workspace.restore_epoch, permissions_epoch=",".join(permissions))


def detect_epoch_change(member: Member, cursor: Cursor) -> EpochChange | None:
    workspace = member.workspace
    if cursor.restore_epoch != workspace.restore_epoch:
        restores = workspace.restores.filter(epoch__gt=cursor.restore_epoch)
        oldest_backup = restores.aggregate(version=Min("backup_version", default=0))
        return EpochChange("restore", oldest_backup["version"])
    if cursor.version > workspace.sync_version:
        raise ConflictError(
            "cursor_ahead",
            f"`cursor.version` is {cursor.version}, but the workspace is at version "
            f"{workspace.sync_version}. After a restore, run `manage.py record_restore`.",
        )
    if cursor.permissions_epoch != build_initial_cursor(member).permissions_epoch:
        return EpochChange("permissions")
    return None
