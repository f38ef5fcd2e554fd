from typing import Any
from uuid import UUID

from django.conf import settings

from billing.models import Store, Subscription, SubscriptionStatus
from workspaces.models import Workspace
from workspaces.plans import Plan


def is_store_configured(store: str) -> bool:
    if store == Store.APP_STORE:
        return bool(settings.APP_STORE_KEY_ID)
    return bool(settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH)


def find_current_subscription(workspace: Workspace) -> Subscription | None:
    """Returns the subscription that grants the highest plan, or else one that awaits payment."""
    subscriptions = workspace.subscriptions.exclude(
        reference__in=workspace.subscriptions.values("replaced_reference")
    ).order_by("-id")
    if paid := [subscription for subscription in subscriptions if subscription.grants_plan]:
        return max(paid, key=lambda subscription: Plan.values.index(subscription.plan))
    unpaid_statuses = [SubscriptionStatus.PENDING, SubscriptionStatus.SUSPENDED]
    return subscriptions.filter(status__in=unpaid_statuses).first()


def get_plan_status(workspace_id: UUID) -> dict[str, Any]:
    workspace = Workspace.objects.get(id=workspace_id)
    return {
        "plan": workspace.plan,
        "period": workspace.billing_period,
        "account_token": workspace.id,
        "subscription": find_current_subscription(workspace),
    }
