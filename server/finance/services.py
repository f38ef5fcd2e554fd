from datetime import datetime
from uuid import UUID

from finance.expiry import expire_unpayable_requests
from finance.models import Payment, PaymentMethod, PaymentRequest, PaymentRequestStatus
from orders.models import EventType, Order
from orders.services.events import record_event
from orders.services.status import require_not_cancelled
from orders.services.totals import recalculate_paid
from workspaces.actors import Actor
from workspaces.errors import ConflictError, InvalidFieldsError
from workspaces.models import Permission
from workspaces.plans import Feature
from workspaces.writes import Write, begin_write, clamp_time, is_new


def check_payment_amount(order: Order, amount_cents: int) -> None:
    """The payment limits. The app mirrors them: see test-vectors/payments.json."""
    if amount_cents <= 0:
        raise InvalidFieldsError({"amount_cents": ["Must be greater than 0."]})
    require_not_cancelled(order)
    if amount_cents > order.payable_cents:
        raise ConflictError(
            "payment_exceeds_balance",
            f"`amountCents` is {amount_cents}; the balance is {order.payable_cents}.",
            balance_cents=order.payable_cents,
        )


def record_payment(
    *,
    actor: Actor,
    order_id: UUID,
    amount_cents: int,
    method: str,
    paid_at: datetime | None = None,
    payment_id: UUID | None = None,
) -> Payment:
    """Records a payment, once for each `payment_id`."""
    actor.require_permission(Permission.FINANCE)
    with begin_write(actor) as write:
        order = write.get(Order, order_id)
        payment = write.get_or_build(Payment, {"id": payment_id})
        if is_new(payment):
            payment.amount_cents, payment.method = amount_cents, method
            payment.paid_at = clamp_time(paid_at or write.time)
            _add_payment(write, order, payment)
        elif (payment.order_id, payment.amount_cents) != (order_id, amount_cents):
            raise _build_reused_id_error()
        return payment


def void_payment(*, actor: Actor, payment_id: UUID) -> Payment:
    actor.require_permission(Permission.FINANCE)
    with begin_write(actor) as write:
        payment = write.get(Payment, payment_id)
        if payment.voided_at is None:
            payment.voided_at = write.time
            _save_payment(write, payment, EventType.PAYMENT_VOIDED)
        return payment


def create_payment_request(
    *, actor: Actor, order_id: UUID, amount_cents: int, payment_request_id: UUID | None = None
) -> PaymentRequest:
    """Creates the order's one pending request: an earlier pending request expires."""
    actor.require_permission(Permission.FINANCE)
    with begin_write(actor) as write:
        write.require_feature(Feature.PAYMENT_REQUESTS)
        order = write.get(Order, order_id)
        request = write.get_or_build(PaymentRequest, {"id": payment_request_id})
        if not is_new(request):
            return request
        if not write.workspace.pix_key:
            raise ConflictError("pix_key_missing", "The workspace has no `pixKey`.")
        check_payment_amount(order, amount_cents)
        pending_requests = order.payment_requests.filter(status=PaymentRequestStatus.PENDING)
        write.update(pending_requests, status=PaymentRequestStatus.EXPIRED)
        request.order, request.amount_cents = order, amount_cents
        write.save(request)
        record_event(write, order, EventType.PAYMENT_REQUESTED, amount_cents=amount_cents)
        return request


def report_payment_request_paid(*, actor: Actor, payment_request_id: UUID) -> PaymentRequest:
    """Stores the customer's "I paid". It records no payment."""
    with begin_write(actor) as write:
        request = write.get(PaymentRequest, payment_request_id)
        _require_pending(request)
        if request.reported_paid_at is None:
            request.reported_paid_at = write.time
            write.save(request)
            record_event(
                write, request.order, EventType.PAYMENT_REPORTED, amount_cents=request.amount_cents
            )
        return request


def confirm_payment_request(
    *, actor: Actor, payment_request_id: UUID, payment_id: UUID | None = None
) -> Payment:
    """Records the request's payment. A second confirmation returns the first one's payment."""
    actor.require_permission(Permission.FINANCE)
    with begin_write(actor) as write:
        request = write.get(PaymentRequest, payment_request_id)
        if recorded_payment := write.query(Payment).filter(payment_request=request).first():
            return recorded_payment
        _require_pending(request)
        payment = write.get_or_build(Payment, {"id": payment_id})
        if not is_new(payment):
            raise _build_reused_id_error()
        request.status = PaymentRequestStatus.PAID
        write.save(request)
        payment.payment_request, payment.amount_cents = request, request.amount_cents
        payment.method, payment.paid_at = PaymentMethod.LINK, write.time
        _add_payment(write, request.order, payment)
        return payment


def cancel_payment_request(*, actor: Actor, payment_request_id: UUID) -> PaymentRequest:
    actor.require_permission(Permission.FINANCE)
    with begin_write(actor) as write:
        request = write.get(PaymentRequest, payment_request_id)
        if request.status != PaymentRequestStatus.EXPIRED:
            _require_pending(request)
            request.status = PaymentRequestStatus.EXPIRED
            write.save(request)
        return request


def _add_payment(write: Write, order: Order, payment: Payment) -> None:
    check_payment_amount(order, payment.amount_cents)
    payment.order, payment.received_by = order, write.actor.member
    _save_payment(write, payment, EventType.PAYMENT_RECORDED)
    expire_unpayable_requests(write, order)


def _save_payment(write: Write, payment: Payment, event_type: EventType) -> None:
    write.save(payment)
    recalculate_paid(payment.order)
    write.save(payment.order)
    record_event(write, payment.order, event_type, amount_cents=payment.amount_cents)


def _require_pending(request: PaymentRequest) -> None:
    if request.status != PaymentRequestStatus.PENDING:
        raise ConflictError(
            "payment_request_not_pending",
            f"Payment request {request.id} is `{request.status}`.",
            status=request.status,
        )


def _build_reused_id_error() -> InvalidFieldsError:
    return InvalidFieldsError({"payment_id": ["Another payment has this id."]})
