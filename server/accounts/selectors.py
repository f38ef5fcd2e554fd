from dataclasses import dataclass

from django.db.models import Exists, F, Max, OuterRef, Q, QuerySet, Subquery

from accounts.models import User
from catalog.models import CatalogItem
from customers.models import Customer
from orders.models import Order
from workspaces.models import Member, Role


@dataclass(frozen=True)
class Account:
    user: User
    memberships: list[Member]
    invitations: list[Member]


def list_memberships(user: User) -> QuerySet[Member]:
    """Returns the user's active members, the most recently used first."""
    return (
        Member.objects.filter(user=user, active=True)
        .alias(used_at=Max("device_sessions__refreshed_at"))
        .order_by(F("used_at").desc(nulls_last=True), "-created_at")
    )


def list_invitations(email: str) -> QuerySet[Member]:
    return Member.objects.filter(email=email, user=None, active=True).order_by("-created_at")


def get_account(user: User) -> Account:
    return Account(
        user=user,
        memberships=_load_workspace_summaries(list_memberships(user)),
        invitations=_load_workspace_summaries(list_invitations(user.email)),
    )


def _load_workspace_summaries(members: QuerySet[Member]) -> list[Member]:
    """Adds `owner_name` and `has_data`, which describe each member's workspace."""
    workspace = OuterRef("workspace")
    owners = Member.objects.filter(workspace=workspace, role=Role.OWNER)
    return list(
        members.select_related("workspace").annotate(
            owner_name=Subquery(owners.values("name")[:1]),
            has_data=Q(Exists(Order.objects.filter(workspace=workspace)))
            | Q(Exists(Customer.objects.filter(workspace=workspace)))
            | Q(Exists(CatalogItem.objects.filter(workspace=workspace))),
        )
    )
