from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from core.periodic import register_periodic_job
from invoices.models import AWAITS_SEFIN, Invoice
from invoices.sefin import UnknownOutcomeError
from invoices.services.transmission import transmit_invoice

STALLED_AFTER = timedelta(minutes=3)


@shared_task(autoretry_for=(UnknownOutcomeError,), retry_backoff=2, max_retries=5)
def run_transmission(invoice_id: str) -> None:
    transmit_invoice(invoice_id=UUID(invoice_id))


def queue_transmission(invoice_id: UUID) -> None:
    """Queues after the commit. If the broker is down, `resume_stalled_invoices` queues it later."""
    transaction.on_commit(lambda: run_transmission.delay(str(invoice_id)), robust=True)


def resume_stalled_invoices() -> None:
    """Queues the invoices whose task was lost or ran out of retries."""
    stalled = Invoice.objects.filter(AWAITS_SEFIN, updated_at__lt=timezone.now() - STALLED_AFTER)
    for invoice_id in stalled.values_list("id", flat=True):
        queue_transmission(invoice_id)


register_periodic_job(resume_stalled_invoices)
