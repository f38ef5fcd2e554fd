"""The past of an order that a guest created, and perhaps finished, before signing in."""

from datetime import datetime
from typing import Any

from finance.models import Payment
from orders.models import PAYMENT_EVENT_TYPES, EventType, Order, OrderEvent
from orders.services.events import build_event
from orders.services.rows import write_rows
from orders.services.totals import recalculate_paid
from workspaces.errors import InvalidFieldsError
from workspaces.models import Permission
from workspaces.writes import Patch, Write, apply_patch, clamp_time


def write_history(write: Write, order: Order, history: Patch) -> None:
    """Applies `history` to the new `order`, which the caller then saves.

    Payments are not checked against the balance: the order may have been reduced or cancelled
    after they were taken.
    """
    fields = _clamp_times(history)
    fields.pop("number", None)
    events = fields.pop("events", None) or [
        {"type": EventType.CREATED, "created_at": order.created_at}
    ]
    payments = fields.pop("payments", [])
    if payments or any(event.get("type") in PAYMENT_EVENT_TYPES for event in events):
        write.actor.require_permission(Permission.FINANCE)
    apply_patch(order, fields)
    _write_events(write, order, events)
    if payments:
        receiver = {"received_by": write.actor.member}
        write_rows(write, order, Payment, [_clamp_times(patch) | receiver for patch in payments])
        recalculate_paid(order)


def _write_events(write: Write, order: Order, patches: list[Patch]) -> None:
    event_ids = [patch["id"] for patch in patches if "id" in patch]
    if len(set(event_ids)) < len(event_ids) or write.load_existing(OrderEvent, event_ids):
        raise InvalidFieldsError({"events": ["Each event needs an unused `id`."]})
    write.save_all(
        [
            build_event(write, order, {**patch, "position": position})
            for position, patch in enumerate(patches)
        ]
    )


def _clamp_times(patch: Patch) -> dict[str, Any]:
    return {
        name: clamp_time(value) if isinstance(value, datetime) else value
        for name, value in patch.items()
    }
