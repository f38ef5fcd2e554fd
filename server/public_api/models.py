import uuid

from django.db import models
from django.utils import timezone

from core.constraints import build_choice_constraint
from workspaces.actors import Actor
from workspaces.models import Workspace

MAX_IDEMPOTENCY_KEY_LENGTH = 255


class KeyAccess(models.TextChoices):
    READ_ONLY = "read_only"
    READ_WRITE = "read_write"


class ApiKey(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    workspace = models.ForeignKey(Workspace, models.CASCADE)
    label = models.CharField(max_length=60)
    access = models.CharField(choices=KeyAccess)
    # SHA-256 of the secret, which is random and too long to search, so it needs no salt.
    hash = models.CharField(max_length=64, unique=True)
    # The secret's last characters, by which its owner recognizes it.
    suffix = models.CharField(max_length=4)
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        default_related_name = "api_keys"
        ordering = ["-created_at"]
        constraints = [build_choice_constraint("access", KeyAccess)]

    def __str__(self) -> str:
        return f"ApiKey {self.id}"

    @property
    def can_write(self) -> bool:
        return self.access == KeyAccess.READ_WRITE

    @property
    def actor(self) -> Actor:
        return Actor.for_api_key(self.workspace_id)


class IdempotentResponse(models.Model):
    """The response to a successful request that had an `Idempotency-Key` header."""

    api_key = models.ForeignKey(ApiKey, models.CASCADE, db_index=False)
    idempotency_key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
    request_hash = models.CharField(max_length=64)
    body = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        default_related_name = "idempotent_responses"
        constraints = [
            models.UniqueConstraint(
                name="idempotency_key_unique", fields=["api_key", "idempotency_key"]
            )
        ]

    def __str__(self) -> str:
        return f"IdempotentResponse {self.idempotency_key}"
