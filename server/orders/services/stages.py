from uuid import UUID

from orders.models import Stage
from workspaces.actors import Actor
from workspaces.deletion import delete_record
from workspaces.plans import Feature
from workspaces.writes import Patch, apply_patch, begin_write


def save_stage(*, actor: Actor, patch: Patch) -> Stage:
    with begin_write(actor) as write:
        write.require_feature(Feature.STAGES)
        stage = write.get_or_build(Stage, patch)
        apply_patch(stage, patch)
        write.save(stage)
        return stage


def delete_stage(*, actor: Actor, record_id: UUID) -> None:
    delete_record(actor, Stage, record_id)
