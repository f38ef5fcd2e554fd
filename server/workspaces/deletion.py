from uuid import UUID

from workspaces.actors import Actor
from workspaces.models import Permission, WorkspaceRecord
from workspaces.writes import begin_write


def delete_record(actor: Actor, model: type[WorkspaceRecord], record_id: UUID) -> None:
    """Deletes a record on any plan. Deleting it a second time succeeds."""
    actor.require_permission(Permission.DELETING)
    with begin_write(actor) as write:
        if write.get_unless_deleted(model, record_id):
            write.delete(write.query(model).filter(id=record_id))
