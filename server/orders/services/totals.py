from django.db.models import Sum

from core.errors import ApplicationError
from core.money import MAX_CENTS, calculate_subtotal, calculate_total
from orders.models import Order


def recalculate_total(order: Order) -> None:
    """Sets `total_cents` from the stored items. The caller saves the order."""
    subtotal_cents = calculate_subtotal(order.items.values_list("qty", "unit_price_cents"))
    if subtotal_cents > MAX_CENTS:
        raise ApplicationError(
            "total_too_large", f"The items sum to {subtotal_cents} cents; the limit is {MAX_CENTS}."
        )
    order.total_cents = calculate_total(subtotal_cents, order.discount_cents)


def recalculate_paid(order: Order) -> None:
    """Sets `paid_cents` from the stored payments. The caller saves the order."""
    payments = order.payments.filter(voided_at=None)
    order.paid_cents = payments.aggregate(paid=Sum("amount_cents", default=0))["paid"]
