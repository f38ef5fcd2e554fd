"""What a customer does through the order's link."""

from uuid import UUID

from orders.models import EventType, Order, OrderStatus
from orders.services.events import record_event
from orders.services.status import apply_transition, require_not_cancelled
from workspaces.actors import Actor
from workspaces.errors import ConflictError
from workspaces.writes import Write, begin_write


def approve_quote(*, actor: Actor, order_id: UUID, revision: int, comment: str = "") -> Order:
    with begin_write(actor) as write:
        order = _get_open_quote(write, order_id, revision)
        apply_transition(write, order, OrderStatus.APPROVED, comment)
        return order


def reject_quote(*, actor: Actor, order_id: UUID, revision: int, comment: str = "") -> Order:
    """Flags the quote and returns it to "send quote". The customer may still approve it."""
    with begin_write(actor) as write:
        order = _get_open_quote(write, order_id, revision)
        if order.rejected_at and order.rejection_comment == comment:
            return order
        order.rejected_at, order.rejection_comment, order.sent_at = write.time, comment, None
        write.save(order)
        record_event(
            write, order, EventType.REJECTED, amount_cents=order.total_cents, comment=comment
        )
        return order


def rate_order(*, actor: Actor, order_id: UUID, rating: int, comment: str = "") -> Order:
    with begin_write(actor) as write:
        order = write.get(Order, order_id)
        require_not_cancelled(order)
        if order.status != OrderStatus.COMPLETED:
            raise ConflictError("order_not_completed", f"Order {order.number} is `{order.status}`.")
        if order.rating is not None:
            raise ConflictError("already_rated", f"Order {order.number} already has a rating.")
        order.rating, order.rating_comment = rating, comment
        write.save(order)
        record_event(write, order, EventType.RATED, rating=rating, comment=comment)
        return order


def _get_open_quote(write: Write, order_id: UUID, revision: int) -> Order:
    order = write.get(Order, order_id)
    require_not_cancelled(order)
    if order.revision != revision:
        raise ConflictError(
            "quote_changed", f"The quote is at revision {order.revision}, not {revision}."
        )
    if order.status != OrderStatus.QUOTE:
        raise ConflictError("already_approved", f"Revision {revision} is already approved.")
    return order
