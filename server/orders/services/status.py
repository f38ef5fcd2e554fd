from uuid import UUID

from finance.expiry import expire_unpayable_requests
from orders.models import EventType, Order, OrderStatus
from orders.services.events import record_event
from orders.transitions import TRANSITIONS, can_transition, has_reached
from workspaces.actors import Actor
from workspaces.errors import ConflictError
from workspaces.writes import Write, begin_write


def require_not_cancelled(order: Order) -> None:
    if order.status == OrderStatus.CANCELLED:
        raise ConflictError("order_cancelled", f"Order {order.number} is cancelled.")


def transition_order(*, actor: Actor, order_id: UUID, status: str) -> Order:
    """Moves the order one step. A step that another phone already took succeeds unchanged."""
    with begin_write(actor) as write:
        order = write.get(Order, order_id)
        if not has_reached(order.status, status):
            apply_transition(write, order, status)
        return order


def apply_transition(write: Write, order: Order, status: str, comment: str = "") -> None:
    if not can_transition(order.status, status):
        raise ConflictError(
            "invalid_transition",
            f"Order {order.number} cannot move from `{order.status}` to `{status}`.",
            status=order.status,
        )
    transition = TRANSITIONS[status]
    is_approval = status == OrderStatus.APPROVED
    order.status = status
    setattr(order, transition.timestamp_field, write.time)
    if is_approval:
        order.clear_rejection()
    write.save(order)
    amount_cents = order.total_cents if is_approval else None
    record_event(write, order, transition.event_type, amount_cents=amount_cents, comment=comment)
    expire_unpayable_requests(write, order)


def start_revision(write: Write, order: Order, base_status: str | None) -> None:
    """Registers an edit of items or discount on `order`, which the caller then saves.

    `base_status` is the status that the editor saw: it confirms the reset to quote.
    """
    require_not_cancelled(order)
    order.revision += 1
    order.clear_rejection()
    order.signature_path, order.signer_name, order.signed_at = "", "", None
    if order.status == OrderStatus.QUOTE:
        return
    if base_status != order.status:
        raise ConflictError(
            "status_conflict",
            f"Order {order.number} is `{order.status}`. Send that as `baseStatus` to confirm "
            "that this edit resets it to `quote`.",
            status=order.status,
        )
    order.status = OrderStatus.QUOTE
    order.sent_at = order.approved_at = order.started_at = order.completed_at = None
    record_event(write, order, EventType.RESET_TO_QUOTE)
