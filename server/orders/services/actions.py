"""Commands on a saved order, other than edits and status transitions."""

from uuid import UUID

from attachments.tasks import queue_attachment_file_deletion
from invoices.models import ACTIVE_INVOICE_STATUSES
from orders.models import EventType, Order, generate_link_token
from orders.services.events import record_event
from orders.services.status import require_not_cancelled
from workspaces.actors import Actor
from workspaces.errors import ConflictError
from workspaces.models import Permission
from workspaces.writes import begin_write


def mark_order_sent(*, actor: Actor, order_id: UUID) -> Order:
    with begin_write(actor) as write:
        order = write.get(Order, order_id)
        order.sent_at = write.time
        order.clear_rejection()
        write.save(order)
        record_event(write, order, EventType.SENT)
        return order


def sign_order(*, actor: Actor, order_id: UUID, signature_path: str, signer_name: str) -> Order:
    with begin_write(actor) as write:
        order = write.get(Order, order_id)
        require_not_cancelled(order)
        order.signature_path = signature_path
        order.signer_name = signer_name
        order.signed_at = write.time
        write.save(order)
        record_event(write, order, EventType.SIGNED, comment=signer_name)
        return order


def replace_link_token(*, actor: Actor, order_id: UUID) -> Order:
    actor.require_owner()
    with begin_write(actor) as write:
        order = write.get(Order, order_id)
        order.link_token = generate_link_token()
        write.save(order)
        record_event(write, order, EventType.LINK_REPLACED)
        return order


def delete_order(*, actor: Actor, order_id: UUID) -> None:
    """Deletes the order with its rows and files. Its number is not used again."""
    actor.require_permission(Permission.DELETING)
    with begin_write(actor) as write:
        order = write.get_unless_deleted(Order, order_id)
        if order is None:
            return
        if order.paid_cents:
            raise ConflictError(
                "order_has_payments", f"Void the payments of order {order.number} first."
            )
        if order.invoices.filter(status__in=ACTIVE_INVOICE_STATUSES).exists():
            raise ConflictError(
                "order_has_invoice", f"Cancel the invoice of order {order.number} first."
            )
        queue_attachment_file_deletion(order.attachments.all())
        write.delete(write.query(Order).filter(id=order_id))
