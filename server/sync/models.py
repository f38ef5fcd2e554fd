from django.db import models

from workspaces.models import Workspace


class MutationStatus(models.TextChoices):
    APPLIED = "applied"
    REJECTED = "rejected"
    RETRY = "retry"


class MutationResult(models.Model):
    """The outcome of a mutation. Never pruned: a phone restored from a backup repeats old ones."""

    pk = models.CompositePrimaryKey("workspace", "mutation_id")
    workspace = models.ForeignKey(Workspace, models.CASCADE, db_index=False)
    mutation_id = models.UUIDField()
    status = models.CharField(choices=MutationStatus)
    # JSON text, not jsonb: a message may quote a NUL character from the payload.
    error = models.TextField(default="null")
    failure_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Mutation {self.mutation_id}: {self.status}"


class Restore(models.Model):
    """A restore of the database from a backup, as it affected one workspace."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="restores")
    epoch = models.PositiveBigIntegerField()
    backup_version = models.PositiveBigIntegerField()
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Restore to version {self.backup_version}"


class ResentRecord(models.Model):
    """Which copy of a record was accepted after a restore, so that the newest copy wins."""

    pk = models.CompositePrimaryKey("restore", "record_id")
    restore = models.ForeignKey(Restore, models.CASCADE, db_index=False)
    record_id = models.UUIDField()
    # The record's version before the restore, as the phone sent it.
    source_version = models.PositiveBigIntegerField()
    # The version under which that copy was stored.
    stored_version = models.PositiveBigIntegerField()

    def __str__(self) -> str:
        return f"Resent record {self.record_id}"
