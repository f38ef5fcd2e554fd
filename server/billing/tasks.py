from celery import shared_task

from billing import services
from billing.models import Subscription
from core.periodic import register_periodic_job


@shared_task
def reconcile_subscription(subscription_id: int) -> None:
    if subscription := Subscription.objects.filter(id=subscription_id).first():
        services.reconcile_subscription(subscription=subscription)


def queue_reconciliations() -> None:
    """Queues a task for each, so that a slow store delays no other periodic job."""
    for subscription_id in services.claim_due_subscriptions():
        reconcile_subscription.delay(subscription_id)


register_periodic_job(queue_reconciliations)
