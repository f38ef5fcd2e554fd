"""The status transitions. The app mirrors them: see test-vectors/transitions.json."""

from dataclasses import dataclass

from orders.models import EventType, OrderStatus

OPEN_STATUSES = (OrderStatus.QUOTE, OrderStatus.APPROVED, OrderStatus.IN_PROGRESS)


@dataclass(frozen=True)
class Transition:
    sources: tuple[OrderStatus, ...]
    timestamp_field: str
    event_type: EventType
    # The statuses of an order that took this transition and then advanced further.
    later_statuses: tuple[OrderStatus, ...] = ()


# By target status. An order returns to `quote` only through an edit of its items or discount.
TRANSITIONS: dict[str, Transition] = {
    OrderStatus.APPROVED: Transition(
        (OrderStatus.QUOTE,),
        "approved_at",
        EventType.APPROVED,
        later_statuses=(OrderStatus.IN_PROGRESS, OrderStatus.COMPLETED),
    ),
    OrderStatus.IN_PROGRESS: Transition(
        (OrderStatus.APPROVED,),
        "started_at",
        EventType.STARTED,
        later_statuses=(OrderStatus.COMPLETED,),
    ),
    OrderStatus.COMPLETED: Transition(
        (OrderStatus.IN_PROGRESS,), "completed_at", EventType.COMPLETED
    ),
    OrderStatus.CANCELLED: Transition(OPEN_STATUSES, "cancelled_at", EventType.CANCELLED),
}


def can_transition(source: str, target: str) -> bool:
    return target in TRANSITIONS and source in TRANSITIONS[target].sources


def has_reached(status: str, target: str) -> bool:
    return status == target or (
        target in TRANSITIONS and status in TRANSITIONS[target].later_statuses
    )
