from orders.models import EventType, Order, OrderEvent
from workspaces.writes import Patch, Write, apply_patch


def build_event(write: Write, order: Order, patch: Patch) -> OrderEvent:
    event = write.build(OrderEvent, patch)
    event.order = order
    event.actor_type = write.actor.type
    event.actor_member = write.actor.member
    event.mutation_id = write.actor.mutation_id
    apply_patch(event, patch)
    return event


def record_event(write: Write, order: Order, event_type: EventType, **details: object) -> None:
    """Appends to the order's history. `details` are OrderEvent fields."""
    patch = {"type": event_type, "position": order.events.count(), **details}
    write.save(build_event(write, order, patch))
