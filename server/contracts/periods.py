from collections.abc import Iterator
from datetime import date
from itertools import count, pairwise

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from contracts.models import Contract, Recurrence

PERIOD_LENGTHS: dict[str, relativedelta] = {
    Recurrence.WEEKLY: relativedelta(weeks=1),
    Recurrence.MONTHLY: relativedelta(months=1),
    Recurrence.QUARTERLY: relativedelta(months=3),
    Recurrence.SEMIANNUAL: relativedelta(months=6),
    Recurrence.YEARLY: relativedelta(years=1),
}


def iterate_period_starts(start_date: date, recurrence: str) -> Iterator[date]:
    """Counts each period from `start_date`, so January 31 gives February 28, then March 31."""
    return (start_date + PERIOD_LENGTHS[recurrence] * index for index in count())


def list_due_periods(contract: Contract) -> list[date]:
    """Returns the first days of the periods that have started and still need an order.

    A period that ended before the contract was last saved needs none, so entering or renewing
    an old contract creates no backlog.
    """
    if not contract.recurrence:
        return []
    time_zone = contract.workspace.tzinfo
    last_date = min(timezone.localdate(timezone=time_zone), contract.end_date or date.max)
    if contract.start_date > last_date:
        return []
    saved_date = timezone.localdate(contract.updated_at, time_zone)

    due_periods = []
    for start, next_start in pairwise(
        iterate_period_starts(contract.start_date, contract.recurrence)
    ):
        if start > last_date:
            break
        if next_start > saved_date and not _is_covered(start, next_start, contract.last_period):
            due_periods.append(start)
    return due_periods


def _is_covered(start: date, next_start: date, last_period: date | None) -> bool:
    # The tolerance of half a period keeps a corrected `start_date` from repeating the last order.
    return last_period is not None and start - last_period < (next_start - start) / 2
