from uuid import UUID

from finance.models import PaymentRequest
from finance.services import report_payment_request_paid
from workspaces.actors import Actor
from workspaces.errors import RecordNotFoundError


def report_order_payment(*, actor: Actor, order_id: UUID, payment_request_id: UUID) -> None:
    """Stores "I paid" for a request of `order_id`: a link reaches no other order's request."""
    if not PaymentRequest.objects.filter(id=payment_request_id, order=order_id).exists():
        raise RecordNotFoundError(PaymentRequest, payment_request_id)
    report_payment_request_paid(actor=actor, payment_request_id=payment_request_id)
