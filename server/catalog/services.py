from uuid import UUID

from catalog.models import CatalogItem, ChecklistTemplate
from workspaces.actors import Actor
from workspaces.deletion import delete_record
from workspaces.models import Permission
from workspaces.plans import Feature
from workspaces.writes import Patch, apply_patch, begin_write


def save_catalog_item(*, actor: Actor, patch: Patch) -> CatalogItem:
    with begin_write(actor) as write:
        item = write.get_or_build(CatalogItem, patch)
        if "price_cents" in apply_patch(item, patch):
            actor.require_permission(Permission.PRICE_EDITS)
        write.save(item)
        return item


def delete_catalog_item(*, actor: Actor, record_id: UUID) -> None:
    delete_record(actor, CatalogItem, record_id)


def save_checklist_template(*, actor: Actor, patch: Patch) -> ChecklistTemplate:
    with begin_write(actor) as write:
        write.require_feature(Feature.CUSTOM_CHECKLISTS)
        template = write.get_or_build(ChecklistTemplate, patch)
        apply_patch(template, patch)
        write.save(template)
        return template


def delete_checklist_template(*, actor: Actor, record_id: UUID) -> None:
    delete_record(actor, ChecklistTemplate, record_id)
