from dataclasses import dataclass
from datetime import datetime
from typing import Self
from uuid import UUID

from django.db import models

from workspaces.errors import OwnerRequiredError, PermissionRequiredError
from workspaces.models import Member, Permission


class ActorType(models.TextChoices):
    MEMBER = "member"
    API_KEY = "api_key"
    CUSTOMER = "customer"
    SYSTEM = "system"


@dataclass(frozen=True)
class Actor:
    """Who calls a service. A service reads and writes only the actor's workspace."""

    type: ActorType
    workspace_id: UUID
    member: Member | None = None
    # When an action queued offline was taken, by the phone's clock. None means now.
    acted_at: datetime | None = None
    mutation_id: UUID | None = None

    @classmethod
    def for_member(cls, member: Member) -> Self:
        return cls(ActorType.MEMBER, member.workspace_id, member)

    @classmethod
    def for_api_key(cls, workspace_id: UUID) -> Self:
        return cls(ActorType.API_KEY, workspace_id)

    @classmethod
    def for_customer(cls, workspace_id: UUID) -> Self:
        return cls(ActorType.CUSTOMER, workspace_id)

    @classmethod
    def for_system(cls, workspace_id: UUID) -> Self:
        return cls(ActorType.SYSTEM, workspace_id)

    def has_permission(self, permission: Permission) -> bool:
        if self.member:
            return self.member.has_permission(permission)
        return self.type != ActorType.CUSTOMER

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise PermissionRequiredError(permission.value)

    def require_owner(self) -> None:
        is_owner = self.member is not None and self.member.is_owner
        if not is_owner and self.type != ActorType.SYSTEM:
            raise OwnerRequiredError
