import logging
from datetime import date

from contracts.models import Contract
from contracts.periods import list_due_periods
from orders.models import OrderStatus
from orders.services.save import save_order
from orders.services.status import transition_order
from workspaces.actors import Actor
from workspaces.plans import Feature
from workspaces.writes import begin_write

logger = logging.getLogger(__name__)


def create_contract_orders() -> None:
    """Creates the order of every due period. Repeated, concurrent and late runs are safe."""
    contracts = Contract.objects.filter(recurrence__isnull=False, customer__deleted_at=None)
    for contract in contracts.select_related("workspace").iterator():
        try:
            if _list_periods_to_write(contract):
                _write_due_periods(contract)
        except Exception:
            logger.exception("Order creation failed for contract %s.", contract.id)


def _list_periods_to_write(contract: Contract) -> list[date]:
    """On a plan without contracts, ended periods are skipped and the last awaits an upgrade."""
    periods = list_due_periods(contract)
    return periods if contract.workspace.has_feature(Feature.CONTRACTS) else periods[:-1]


def _write_due_periods(unlocked_contract: Contract) -> None:
    actor = Actor.for_system(unlocked_contract.workspace_id)
    with begin_write(actor) as write:
        # Another run or an edit may have preceded the lock.
        contract = write.find(Contract, unlocked_contract.id)
        if contract is None:
            return
        for period in _list_periods_to_write(contract):
            if write.workspace.has_feature(Feature.CONTRACTS):
                _create_order(actor, contract, period)
            contract.last_period = period
        write.save(contract)


def _create_order(actor: Actor, contract: Contract, period: date) -> None:
    """The order starts approved, because the customer agreed to the contract."""
    # After a restore from backup, a phone may resend an order that is newer than `last_period`.
    if contract.orders.filter(contract_period=period).exists():
        return
    order = save_order(
        actor=actor,
        patch={
            "customer_id": contract.customer_id,
            "contract_id": contract.id,
            "contract_period": period,
        },
        items=[{"name": contract.title, "unit_price_cents": contract.value_cents}],
    )
    transition_order(actor=actor, order_id=order.id, status=OrderStatus.APPROVED)
