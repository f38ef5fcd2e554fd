"""Stores what a store reported, and derives the workspace's plan from it."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction

from billing.models import Subscription, SubscriptionStatus
from billing.selectors import find_current_subscription
from billing.stores.state import SubscriptionState
from workspaces.actors import Actor
from workspaces.models import Workspace
from workspaces.plans import BillingPeriod, Plan
from workspaces.services import set_plan
from workspaces.writes import lock_workspace

RECONCILIATION_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(hours=1)


def find_bound_workspace_id(state: SubscriptionState) -> UUID | None:
    """Returns the workspace that the purchase names or, failing that, the one that claimed it."""
    if state.account_token and Workspace.objects.filter(id=state.account_token).exists():
        return state.account_token
    references = [state.reference, state.replaced_reference]
    subscription = Subscription.objects.filter(store=state.store, reference__in=references).last()
    return subscription.workspace_id if subscription else None


@transaction.atomic
def save_subscription(*, workspace_id: UUID, state: SubscriptionState) -> None:
    """Binds the subscription to `workspace_id`. Any workspace that held it before loses it."""
    fields = {
        "workspace_id": workspace_id,
        "replaced_reference": state.replaced_reference,
        "is_sandbox": state.is_sandbox,
        "status": state.status,
        "plan": state.product.plan,
        "period": state.product.period,
        "renewal_plan": state.renewal_plan,
        "expires_at": state.expires_at,
        "fetched_at": state.fetched_at,
        "next_fetch_at": _get_next_fetch_time(state),
    }
    lock_workspace(workspace_id)
    stored, _ = Subscription.objects.select_for_update().get_or_create(
        store=state.store, reference=state.reference, defaults=fields
    )
    if stored.fetched_at < state.fetched_at:
        Subscription.objects.filter(id=stored.id).update(**fields)
    for affected_id in {workspace_id, stored.workspace_id}:
        update_plan(workspace_id=affected_id)


@transaction.atomic
def update_plan(*, workspace_id: UUID) -> None:
    """Sets the plan that the workspace's subscriptions grant now. Writes only on a change."""
    workspace = lock_workspace(workspace_id)
    subscription = find_current_subscription(workspace)
    if subscription and subscription.grants_plan:
        plan, period, expires_at = subscription.plan, subscription.period, subscription.expires_at
    else:
        plan, period, expires_at = Plan.FREE, BillingPeriod.MONTH, None

    stored_values = (workspace.plan, workspace.billing_period, workspace.plan_expires_at)
    if (plan, period, expires_at) != stored_values:
        actor = Actor.for_system(workspace_id)
        set_plan(actor=actor, plan=plan, billing_period=period, expires_at=expires_at)


def _get_next_fetch_time(state: SubscriptionState) -> datetime | None:
    if state.status == SubscriptionStatus.ENDED:
        return None
    retry_time = state.fetched_at + RETRY_INTERVAL
    daily_time = state.fetched_at + RECONCILIATION_INTERVAL
    if state.status == SubscriptionStatus.SUSPENDED or state.expires_at is None:
        return daily_time
    if state.needs_acknowledgement or state.expires_at <= state.fetched_at:
        return retry_time
    return min(daily_time, state.expires_at)
