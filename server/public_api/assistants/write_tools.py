"""The tools that need a read-write key. An assistant reads their docstrings and parameter types."""

from datetime import datetime, timedelta
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from orders.services.status import transition_order
from public_api import selectors
from public_api.assistants.access import get_api_key
from public_api.assistants.order_from_text import AmbiguousTextError, create_order_from_text
from public_api.assistants.read_tools import MAX_APPOINTMENT_COUNT, get_order, load_order
from public_api.services import check_references, save_linked_appointment
from public_api.v1.inputs import ApiAppointmentInput
from public_api.v1.outputs import ApiAppointment
from public_api.v1.validation import InstantField, validate_input
from schedule.models import Appointment
from workspaces.errors import RecordNotFoundError

DEFAULT_DURATION_MINUTES = 60
MAX_DURATION_MINUTES = 7 * 24 * 60

Start = Annotated[
    str, Field(description="ISO 8601, such as 2030-03-04T09:00. With no offset it is local time.")
]
DurationMinutes = Annotated[int, Field(ge=1, le=MAX_DURATION_MINUTES)]


def create_order(text: str, chosen_ids: list[UUID] | None = None) -> dict[str, Any]:
    """Create a quote from one sentence in the business's language, as its staff would say it.

    Examples: "Ana's Civic, oil change and two wiper blades at 35"; "Civic da Ana, troca de óleo".
    Names are matched to the business's customers, vehicles or devices, and catalog. An unknown
    customer or vehicle is created. A price comes only from the catalog or from `text`.

    When words match several records equally, nothing is created and `ambiguousMatches` lists the
    candidates. Ask the user, then call again with the same `text` and one id for each match in
    `chosen_ids`. Tell the user every entry of `warnings`.
    """
    try:
        order, warnings = create_order_from_text(
            api_key=get_api_key(), text=text, chosen_ids=chosen_ids or []
        )
    except AmbiguousTextError as error:
        return {"created": False, "ambiguous_matches": error.matches}
    return {"created": True, "order": get_order(order.number), "warnings": warnings}


def move_order_status(
    order_number: int, status: Literal["approved", "in_progress", "completed", "cancelled"]
) -> dict[str, Any]:
    """Move an order one step along quote, approved, in_progress, completed, or cancel it.

    No move can be undone. Before cancelling, confirm with the user: any `paidCents` are then
    to be refunded.
    """
    transition_order(actor=get_api_key().actor, order_id=load_order(order_number).id, status=status)
    return get_order(order_number)


def schedule_appointment(
    start: Start,
    duration_minutes: DurationMinutes = DEFAULT_DURATION_MINUTES,
    order_number: int | None = None,
    customer_id: UUID | None = None,
    member_id: UUID | None = None,
    title: str = "",
    notes: str = "",
) -> dict[str, Any]:
    """Put an appointment on the calendar, for an order or a customer, with a one-hour reminder.

    `member_id` is a team member from get_workspace. An occupied time is still booked: tell the
    user about any `overlappingAppointments`.
    """
    links = {
        "order_id": None if order_number is None else load_order(order_number).id,
        "customer_id": customer_id,
        "member_id": member_id,
    }
    return _save_appointment(
        {name: record_id for name, record_id in links.items() if record_id}
        | {"title": title, "notes": notes}
        | _build_interval(start, timedelta(minutes=duration_minutes))
    )


def reschedule_appointment(
    appointment_id: UUID, start: Start, duration_minutes: DurationMinutes | None = None
) -> dict[str, Any]:
    """Move an appointment to another time. It keeps its duration unless one is given."""
    appointment = get_api_key().workspace.appointments.filter(id=appointment_id).first()
    if appointment is None:
        raise RecordNotFoundError(Appointment, appointment_id)
    duration = timedelta(minutes=duration_minutes or 0) or appointment.end - appointment.start
    return _save_appointment(_build_interval(start, duration), id=appointment_id)


def _build_interval(start: str, duration: timedelta) -> dict[str, datetime]:
    start_time = InstantField().to_internal_value(start)
    return {"start": start_time, "end": start_time + duration}


def _save_appointment(fields: dict[str, Any], **identity: UUID) -> dict[str, Any]:
    api_key = get_api_key()
    patch = validate_input(api_key.workspace, ApiAppointmentInput, fields)
    check_references(api_key.workspace, patch)
    appointment = save_linked_appointment(actor=api_key.actor, patch=patch | identity)
    overlapping = selectors.list_appointments_between(
        api_key.workspace, appointment.start, appointment.end
    ).exclude(id=appointment.id)[:MAX_APPOINTMENT_COUNT]
    return {
        "appointment": ApiAppointment(appointment).data,
        "overlapping_appointments": ApiAppointment(overlapping, many=True).data,
    }
