"""The one way to change a workspace's records: under its lock, stamped with a new version."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from typing import Any, TypeVar
from uuid import UUID, uuid4

from django.core.exceptions import ValidationError
from django.db import models, transaction
from django.utils import timezone

from workspaces.actors import Actor
from workspaces.errors import (
    ConflictError,
    InvalidFieldsError,
    PlanRequiredError,
    RecordNotFoundError,
)
from workspaces.live import broadcast_version
from workspaces.models import Member, Tombstone, VersionedModel, Workspace, WorkspaceRecord
from workspaces.plans import Feature

Record = TypeVar("Record", bound=WorkspaceRecord)

# The changed fields of a record, by attribute name (`customer_id`). Without `id` it is a create.
Patch = Mapping[str, Any]

EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)
INSERT_BATCH_SIZE = 1000
# A nested write advances the counters, so the outer write's copy of them is never saved.
WORKSPACE_DATA_FIELDS = [
    field.name
    for field in Workspace._meta.fields
    if field.name not in ("id", "sync_version", "last_order_number")
]


def clamp_time(instant: datetime) -> datetime:
    """Limits a time read from a phone's clock to the range from EARLIEST_TIME to now."""
    return max(EARLIEST_TIME, min(instant, timezone.now()))


def is_new(record: models.Model) -> bool:
    return record._state.adding


def apply_patch(record: VersionedModel, patch: Patch) -> set[str]:
    """Sets the fields of `patch` on `record` and returns the names of those that changed."""
    changed_fields = {
        name
        for name, value in patch.items()
        if name not in ("id", "created_at") and getattr(record, name) != value
    }
    for name in changed_fields:
        setattr(record, name, patch[name])
    return changed_fields


def validate_fields(record: VersionedModel) -> None:
    """Runs the model's field validators, with no query."""
    relations = [field for field in record._meta.fields if field.is_relation]
    for field in relations:
        if not field.null and getattr(record, field.attname) is None:
            raise InvalidFieldsError({field.attname: ["This field is required."]})
    try:
        record.clean_fields(exclude=[field.name for field in relations])
    except ValidationError as error:
        raise InvalidFieldsError(error.message_dict) from error


@dataclass(frozen=True)
class Write:
    """An open transaction that holds the workspace's lock. Make no network call inside it."""

    actor: Actor
    workspace: Workspace
    # When the actor took the action, which is earlier than now for one queued offline.
    time: datetime

    def require_feature(self, feature: Feature) -> None:
        if not self.workspace.has_feature(feature):
            raise PlanRequiredError(feature)

    def query(self, model: type[Record]) -> models.QuerySet[Record]:
        return model._default_manager.filter(workspace=self.workspace)

    def find(self, model: type[Record], record_id: UUID | None) -> Record | None:
        return self.query(model).filter(id=record_id).first() if record_id else None

    def get(self, model: type[Record], record_id: UUID) -> Record:
        record = self.find(model, record_id)
        if record is None:
            raise RecordNotFoundError(model, record_id)
        return record

    def get_unless_deleted(self, model: type[Record], record_id: UUID) -> Record | None:
        """Returns None for a deleted record. Refuses an id that the workspace never had."""
        record = self.find(model, record_id)
        if record is None and not self.list_deleted_ids(model, [record_id]):
            raise RecordNotFoundError(model, record_id)
        return record

    def find_active_member(self, member_id: UUID | None) -> Member | None:
        member = self.find(Member, member_id)
        return member if member and member.active else None

    def check_reference(self, model: type[Record], record_id: UUID | None) -> None:
        if record_id and not self.query(model).filter(id=record_id).exists():
            raise RecordNotFoundError(model, record_id)

    def list_deleted_ids(self, model: type[Record], record_ids: Sequence[UUID]) -> set[UUID]:
        if not record_ids:
            return set()
        tombstones = self.workspace.tombstones.filter(
            model_name=model.__name__, record_id__in=record_ids
        )
        return set(tombstones.values_list("record_id", flat=True))

    def load_existing(self, model: type[Record], record_ids: Sequence[UUID]) -> dict[UUID, Record]:
        """Returns the stored records among `record_ids`. Refuses an id of another workspace."""
        records = model._default_manager.in_bulk(record_ids)
        for record in records.values():
            if record.workspace_id != self.workspace.id:
                raise RecordNotFoundError(model, record.id)
        return records

    def build(self, model: type[Record], patch: Patch) -> Record:
        """Returns an unsaved record with only the `id` and `created_at` of `patch`."""
        created_at = clamp_time(patch.get("created_at", self.time))
        return model(id=patch.get("id") or uuid4(), workspace=self.workspace, created_at=created_at)

    def get_or_build(self, model: type[Record], patch: Patch) -> Record:
        """Returns the record that `patch` changes, or an unsaved one when its `id` is new."""
        if record_id := patch.get("id"):
            if existing := self.load_existing(model, [record_id]):
                return existing[record_id]
            if self.list_deleted_ids(model, [record_id]):
                raise ConflictError("record_deleted", f"{model.__name__} {record_id} was deleted.")
        return self.build(model, patch)

    def save(self, record: VersionedModel) -> None:
        self._stamp_version(record)
        if isinstance(record, Workspace):
            record.save(update_fields=WORKSPACE_DATA_FIELDS)
        else:
            record.save(force_insert=is_new(record))

    def save_all(self, records: Sequence[Record]) -> None:
        """Saves records of one model, inserting the new ones in bulk."""
        new_records = [record for record in records if is_new(record)]
        for record in records:
            self._stamp_version(record)
            if not is_new(record):
                record.save()
        if new_records:
            type(new_records[0])._default_manager.bulk_create(new_records, INSERT_BATCH_SIZE)

    def update(self, records: models.QuerySet[Record], **values: object) -> int:
        return records.update(
            version=self.workspace.sync_version, updated_at=timezone.now(), **values
        )

    def delete(self, records: models.QuerySet[Record]) -> int:
        """Deletes `records` with tombstones, versions the affected rows, and returns the count."""
        record_ids = list(records.values_list("id", flat=True))
        if not record_ids:
            return 0
        self._detach_dependents(records.model, record_ids)
        Tombstone.objects.bulk_create(
            Tombstone(
                workspace=self.workspace,
                model_name=records.model.__name__,
                record_id=record_id,
                version=self.workspace.sync_version,
            )
            for record_id in record_ids
        )
        records.delete()
        return len(record_ids)

    def _detach_dependents(self, model: type[Record], record_ids: list[UUID]) -> None:
        for relation in model._meta.related_objects:
            dependent_model: Any = relation.related_model
            if not issubclass(dependent_model, WorkspaceRecord):
                continue
            field_name = relation.field.name
            dependents = self.query(dependent_model).filter(**{f"{field_name}__in": record_ids})
            if relation.on_delete is models.CASCADE:
                self.delete(dependents)
            elif relation.on_delete is models.SET_NULL:
                self.update(dependents, **{field_name: None})

    def _stamp_version(self, record: VersionedModel) -> None:
        record.version = self.workspace.sync_version
        record.updated_at = timezone.now()
        validate_fields(record)


def lock_workspace(workspace_id: UUID) -> Workspace:
    """Locks the workspace's row until the transaction ends. Take it before any other lock."""
    try:
        return Workspace.objects.select_for_update(no_key=True).get(id=workspace_id)
    except Workspace.DoesNotExist as error:
        raise RecordNotFoundError(Workspace, workspace_id) from error


@contextmanager
def begin_write(actor: Actor) -> Iterator[Write]:
    """Opens a write. Calls nest, so several services can share the outer transaction."""
    with transaction.atomic():
        workspace = lock_workspace(actor.workspace_id)
        workspace.sync_version += 1
        workspace.save(update_fields=["sync_version"])
        yield Write(actor, workspace, clamp_time(actor.acted_at or timezone.now()))
        transaction.on_commit(partial(broadcast_version, workspace.id, workspace.sync_version))
