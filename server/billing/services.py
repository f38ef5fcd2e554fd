"""A purchase, a notification and a reconciliation all fetch the store's current state.

None of them trusts the state in its input, so repeated and reordered deliveries are harmless.
"""

import logging
from uuid import UUID

from django.utils import timezone

from billing.errors import InvalidPurchaseError
from billing.models import Store, Subscription, SubscriptionStatus
from billing.selectors import is_store_configured
from billing.stores import app_store, google_play
from billing.stores.state import SubscriptionState
from billing.subscriptions import (
    RETRY_INTERVAL,
    find_bound_workspace_id,
    save_subscription,
    update_plan,
)
from core.errors import ApplicationError
from workspaces.actors import Actor
from workspaces.errors import ConflictError

logger = logging.getLogger(__name__)


def register_purchase(*, actor: Actor, store: str, token: str) -> None:
    """`token` is Apple's signed transaction or Google's purchase token."""
    actor.require_owner()
    state = _verify_purchase(store, token)
    if find_bound_workspace_id(state) not in (None, actor.workspace_id):
        raise ConflictError(
            "purchase_of_other_workspace", "The subscription is bound to another workspace."
        )
    _apply_state(state, actor.workspace_id)


def handle_app_store_notification(*, signed_payload: str) -> None:
    _require_store(Store.APP_STORE)
    if signed_transaction := app_store.verify_notification(signed_payload):
        handle_notification(store=Store.APP_STORE, token=signed_transaction)


def handle_notification(*, store: str, token: str) -> None:
    """Raises only when a redelivery by the store could succeed."""
    try:
        state = _verify_purchase(store, token)
    except InvalidPurchaseError as error:
        logger.warning("Ignored a notification from %s: %s", store, error.message)
        return
    if workspace_id := find_bound_workspace_id(state):
        _apply_state(state, workspace_id)


def claim_due_subscriptions() -> list[int]:
    """Returns the ids to reconcile. Each is due again after RETRY_INTERVAL unless that succeeds."""
    now = timezone.now()
    due_ids = list(Subscription.objects.filter(next_fetch_at__lte=now).values_list("id", flat=True))
    Subscription.objects.filter(id__in=due_ids).update(next_fetch_at=now + RETRY_INTERVAL)
    return due_ids


def reconcile_subscription(*, subscription: Subscription) -> None:
    try:
        state = _fetch_state(subscription)
    except ApplicationError as error:
        logger.warning("%s was not reconciled: %s", subscription, error.message)
        if isinstance(error, InvalidPurchaseError) and not subscription.grants_plan:
            Subscription.objects.filter(id=subscription.id).update(
                status=SubscriptionStatus.ENDED, next_fetch_at=None
            )
        update_plan(workspace_id=subscription.workspace_id)
    else:
        _apply_state(state, find_bound_workspace_id(state) or subscription.workspace_id)


def _require_store(store: str) -> None:
    if not is_store_configured(store):
        raise ConflictError("store_unavailable", f"The server has no credentials for `{store}`.")


def _verify_purchase(store: str, token: str) -> SubscriptionState:
    _require_store(store)
    if store == Store.APP_STORE:
        return app_store.verify_purchase(token)
    return google_play.fetch_subscription(token)


def _fetch_state(subscription: Subscription) -> SubscriptionState:
    _require_store(subscription.store)
    reference = subscription.reference
    if subscription.store == Store.APP_STORE:
        return app_store.fetch_subscription(reference, is_sandbox=subscription.is_sandbox)
    return google_play.fetch_subscription(reference)


def _apply_state(state: SubscriptionState, workspace_id: UUID) -> None:
    save_subscription(workspace_id=workspace_id, state=state)
    if not state.needs_acknowledgement:
        return
    try:
        google_play.acknowledge_purchase(state)
    except ApplicationError as error:
        # The plan is granted, and reconciliation acknowledges again after RETRY_INTERVAL.
        logger.warning("A purchase of workspace %s is unacknowledged: %s", workspace_id, error)
