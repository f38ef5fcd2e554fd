from uuid import UUID

from contracts.models import Contract
from customers.models import Customer
from workspaces.actors import Actor
from workspaces.deletion import delete_record
from workspaces.errors import InvalidFieldsError
from workspaces.models import Permission
from workspaces.plans import Feature
from workspaces.writes import Patch, apply_patch, begin_write, validate_fields


def save_contract(*, actor: Actor, patch: Patch) -> Contract:
    with begin_write(actor) as write:
        write.require_feature(Feature.CONTRACTS)
        contract = write.get_or_build(Contract, patch)
        write.check_reference(Customer, patch.get("customer_id"))
        if "value_cents" in apply_patch(contract, patch):
            actor.require_permission(Permission.PRICE_EDITS)
        validate_fields(contract)
        if contract.end_date and contract.end_date < contract.start_date:
            raise InvalidFieldsError({"end_date": ["Must not be before `startDate`."]})
        write.save(contract)
        return contract


def delete_contract(*, actor: Actor, record_id: UUID) -> None:
    delete_record(actor, Contract, record_id)
