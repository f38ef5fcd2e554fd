from uuid import UUID

from customers.models import Customer
from orders.models import Order
from schedule.models import Appointment
from workspaces.actors import Actor
from workspaces.deletion import delete_record
from workspaces.errors import InvalidFieldsError
from workspaces.models import Member
from workspaces.plans import Feature
from workspaces.writes import Patch, Write, apply_patch, begin_write, validate_fields


def save_appointment(*, actor: Actor, patch: Patch) -> Appointment:
    with begin_write(actor) as write:
        appointment = write.get_or_build(Appointment, patch)
        write.check_reference(Customer, patch.get("customer_id"))
        changed_fields = apply_patch(appointment, patch)
        if "order_id" in changed_fields and appointment.order_id:
            appointment.order = write.get_unless_deleted(Order, appointment.order_id)
        if "member_id" in changed_fields:
            appointment.member = _resolve_member(write, appointment.member_id)
        validate_fields(appointment)
        if appointment.end <= appointment.start:
            raise InvalidFieldsError({"end": ["Must be after `start`."]})
        write.save(appointment)
        return appointment


def delete_appointment(*, actor: Actor, record_id: UUID) -> None:
    delete_record(actor, Appointment, record_id)


def _resolve_member(write: Write, member_id: UUID | None) -> Member | None:
    member = write.find_active_member(member_id)
    if member and member != write.actor.member:
        write.require_feature(Feature.MEMBER_SCHEDULES)
    return member
