"""Calendar arithmetic for the periods of a question. A week starts on Monday."""

from datetime import date
from typing import NamedTuple

from dateutil.relativedelta import MO, SA, relativedelta

from reports.periods import ONE_DAY

MONTHS_PER_UNIT = {"month": 1, "quarter": 3, "semester": 6, "year": 12}
UNIT_STEPS = {
    "day": relativedelta(days=1),
    "week": relativedelta(weeks=1),
    "weekend": relativedelta(weeks=1),
    **{unit: relativedelta(months=count) for unit, count in MONTHS_PER_UNIT.items()},
}


class DateRange(NamedTuple):
    start: date
    end: date


def get_unit_range(unit: str, day: date, units_ago: int = 0) -> DateRange:
    """Returns the calendar unit that contains `day`, or an earlier one."""
    start = _get_unit_start(unit, day) - UNIT_STEPS[unit] * units_ago
    if unit == "weekend":
        return DateRange(start, start + ONE_DAY)
    return DateRange(start, start + UNIT_STEPS[unit] - ONE_DAY)


def get_rolling_range(unit: str, unit_count: int, today: date) -> DateRange:
    return DateRange(today - UNIT_STEPS[unit] * unit_count + ONE_DAY, today)


def resolve_date(year: int | None, month: int, day: int, latest: date) -> date:
    """With no `year`, returns the last such date up to `latest`. Raises ValueError if invalid."""
    if year is None:
        year = latest.year - ((month, day) > (latest.month, latest.day))
    return date(year, month, day)


def _get_unit_start(unit: str, day: date) -> date:
    if unit == "day":
        return day
    if unit in MONTHS_PER_UNIT:
        return date(day.year, day.month - (day.month - 1) % MONTHS_PER_UNIT[unit], 1)
    return day + relativedelta(weekday=MO(-1) if unit == "week" else SA(-1))
