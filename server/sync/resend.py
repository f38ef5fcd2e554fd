"""Takes back, from the phones' copies, the records that a restore from backup lost."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone
from djangorestframework_camel_case.util import camel_to_underscore

from attachments.models import Attachment
from orders.models import PAYMENT_EVENT_TYPES, ChecklistEntry, Order, OrderItem
from orders.services.numbers import allocate_order_number, is_number_free
from orders.services.totals import recalculate_paid, recalculate_total
from sync.collections import RESENDABLE_COLLECTIONS, Collection
from sync.models import ResentRecord, Restore
from workspaces.actors import Actor
from workspaces.errors import ConflictError
from workspaces.models import Permission, WorkspaceRecord
from workspaces.writes import Patch, Write, apply_patch, begin_write, is_new

# A copy bypasses the services' rules, so copies are accepted only shortly after a restore.
RESEND_PERIOD = timedelta(days=30)
REMOVABLE_ORDER_ROWS = (OrderItem, ChecklistEntry, Attachment)


def resend_records(*, actor: Actor, records: dict[str, list[Patch]]) -> None:
    with begin_write(actor) as write:
        recent_restores = write.workspace.restores.filter(
            created_at__gte=timezone.now() - RESEND_PERIOD
        )
        restore = recent_restores.order_by("epoch").last()
        if restore is None:
            message = f"The database was not restored in the last {RESEND_PERIOD.days} days."
            raise ConflictError("no_recent_restore", message)
        merge = _Merge(write, restore)
        for collection in RESENDABLE_COLLECTIONS:
            copies = records.get(camel_to_underscore(collection.name))
            if copies is not None:
                merge.store_collection(collection, copies)
        merge.recalculate_orders()


@dataclass
class _Merge:
    write: Write
    restore: Restore
    stored_ids: set[UUID] = field(default_factory=set)
    # Records whose copy lost to the stored one. An outdated order's rows are outdated too.
    outdated_ids: set[UUID] = field(default_factory=set)
    affected_order_ids: set[UUID] = field(default_factory=set)

    def store_collection(self, collection: Collection, copies: list[Patch]) -> None:
        model = collection.model
        is_removable_row = model in REMOVABLE_ORDER_ROWS
        if model is Order:
            # Free numbers first, so that a renumbered order does not take one of them.
            copies = sorted(copies, key=lambda copy: not is_number_free(self.write, copy["number"]))
        for copy in copies:
            if collection.permission or copy.get("type") in PAYMENT_EVENT_TYPES:
                self.write.actor.require_permission(Permission.FINANCE)
            if not (is_removable_row and copy["order_id"] in self.outdated_ids):
                self._store_copy(model, copy)
        if is_removable_row:
            rows = self.write.query(model).filter(order__in=self.stored_ids)
            self.write.delete(rows.exclude(id__in=[copy["id"] for copy in copies]))

    def recalculate_orders(self) -> None:
        order_ids = self.affected_order_ids | self.stored_ids
        for order in self.write.query(Order).filter(id__in=order_ids):
            source_version = self._get_source_version(order)
            recalculate_total(order)
            recalculate_paid(order)
            self._save_record(order, source_version)

    def _store_copy(self, model: type[WorkspaceRecord], copy: Patch) -> None:
        if self.write.list_deleted_ids(model, [copy["id"]]):
            return
        record = self.write.get_or_build(model, copy)
        if not is_new(record):
            source_version = self._get_source_version(record)
            if source_version is None:
                return
            if copy["version"] <= source_version or not self._may_overwrite():
                self.outdated_ids.add(record.id)
                return
        apply_patch(record, self._convert_copy(record, copy))
        if self._resolve_references(record):
            self._save_record(record, copy["version"])
            self.stored_ids.add(record.id)
            if order_id := copy.get("order_id"):
                self.affected_order_ids.add(order_id)

    def _may_overwrite(self) -> bool:
        """A copy could change a price or mark a deletion, so a restricted member only inserts."""
        permissions = (Permission.PRICE_EDITS, Permission.DELETING)
        return all(map(self.write.actor.has_permission, permissions))

    def _get_source_version(self, record: WorkspaceRecord) -> int | None:
        """Returns the version that `record` had before the restore, or None if edited since."""
        if record.version <= self.restore.backup_version:
            return record.version
        resent_records = ResentRecord.objects.filter(
            restore=self.restore, record_id=record.id, stored_version=record.version
        )
        return resent_records.values_list("source_version", flat=True).first()

    def _save_record(self, record: WorkspaceRecord, source_version: int | None) -> None:
        self.write.save(record)
        if source_version is not None:
            ResentRecord(
                restore=self.restore,
                record_id=record.id,
                source_version=source_version,
                stored_version=record.version,
            ).save()

    def _convert_copy(self, record: WorkspaceRecord, copy: Patch) -> Patch:
        columns = {model_field.attname for model_field in record._meta.fields}
        patch = {name: value for name, value in copy.items() if name in columns}
        if isinstance(record, Attachment):
            patch["is_image"] = copy["thumbnail_url"] is not None
        if isinstance(record, Order):
            del patch["paid_cents"]
            patch |= self._resolve_order_conflicts(record, copy)
        return patch

    def _resolve_order_conflicts(self, order: Order, copy: Patch) -> dict[str, Any]:
        """An order created since the restore may have taken the number or the contract period."""
        patch: dict[str, Any] = {}
        if not is_new(order):
            patch["number"] = order.number
        elif not is_number_free(self.write, copy["number"]):
            patch["number"] = allocate_order_number(self.write)
        same_period = self.write.query(Order).filter(
            contract=copy["contract_id"], contract_period=copy["contract_period"]
        )
        if copy["contract_id"] and same_period.exclude(id=order.id).exists():
            patch["contract_period"] = None
        return patch

    def _resolve_references(self, record: WorkspaceRecord) -> bool:
        """Clears optional references that are gone. Returns False if the parent was deleted."""
        for relation in record._meta.fields:
            model: Any = relation.related_model
            if model is None or not issubclass(model, WorkspaceRecord):
                continue
            related_id = getattr(record, relation.attname)
            if relation.null:
                setattr(record, relation.name, self.write.find(model, related_id))
            elif self.write.get_unless_deleted(model, related_id) is None:
                return False
        return True
