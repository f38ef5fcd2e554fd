from finance.models import PaymentRequestStatus
from orders.models import Order
from workspaces.writes import Write


def expire_unpayable_requests(write: Write, order: Order) -> None:
    """Expires the order's pending payment requests that ask for more than it can receive."""
    requests = order.payment_requests.filter(
        status=PaymentRequestStatus.PENDING, amount_cents__gt=order.payable_cents
    )
    write.update(requests, status=PaymentRequestStatus.EXPIRED)
