"""What the holder of a link token may read."""

from django.db.models import QuerySet

from attachments.models import Attachment
from finance.models import PaymentRequest, PaymentRequestStatus
from orders.models import Order
from workspaces.plans import Feature

PIX_CURRENCY = "BRL"


def find_order_by_token(token: str) -> Order | None:
    orders = Order.objects.select_related("workspace", "customer", "asset")
    return orders.filter(link_token=token).first()


def list_customer_attachments(order: Order) -> QuerySet[Attachment]:
    return order.attachments.filter(internal=False, uploaded=True)


def find_payment_request(order: Order) -> PaymentRequest | None:
    """Returns the pending request, or else the latest one whose payment is confirmed."""
    workspace = order.workspace
    accepts_pix = workspace.pix_key and workspace.currency == PIX_CURRENCY
    if not (accepts_pix and workspace.has_feature(Feature.PAYMENT_REQUESTS)):
        return None
    requests = order.payment_requests.exclude(status=PaymentRequestStatus.EXPIRED)
    return requests.filter(payment__voided_at=None).order_by("version").last()
