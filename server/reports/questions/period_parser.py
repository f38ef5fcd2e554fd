"""Reads a period from a question's terms, such as `last 30 day` or `1 to 15 jan`."""

import re
from collections.abc import Sequence
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from reports.periods import MAX_DATE, MIN_DATE, ONE_DAY, Period
from reports.questions.date_ranges import (
    MONTHS_PER_UNIT,
    UNIT_STEPS,
    DateRange,
    get_rolling_range,
    get_unit_range,
    resolve_date,
)
from reports.questions.query import UnrecognizedQuestionError

MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
WEEKDAYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
UNITS_AGO = {"this": 0, "last": 1, "before_last": 2}
TIME_TERMS = {*MONTHS, *WEEKDAYS, *UNIT_STEPS, *UNITS_AGO}
MODIFIERS = {"past", "ago", "over", "since", "until", "before", "so_far"}
# These have other uses, and belong to a period only between two of its terms.
CONNECTORS = {"to", "and"}
CENTURY = 2000


def parse_period(terms: Sequence[str], *, today: date, is_day_first: bool) -> Period:
    """With no time terms the period is open. Raises UnrecognizedQuestionError if it is unclear."""
    indexes = [index for index, term in enumerate(terms) if _is_period_term(term)]
    if not indexes:
        return Period()
    try:
        period_terms = [
            part
            for term in terms[indexes[0] : indexes[-1] + 1]
            if _is_period_term(term) or term in CONNECTORS
            for part in _expand_numeric_date(term, is_day_first)
        ]
        if "between" in terms:
            period_terms = ["to" if term == "and" else term for term in period_terms]
        if "ordinal" in terms and len(period_terms) == 1:
            period_terms.insert(0, "day")
        period = _parse_bounds(period_terms, today)
    except (ValueError, OverflowError) as error:
        raise UnrecognizedQuestionError from error
    if not MIN_DATE <= (period.start or MIN_DATE) <= (period.end or MAX_DATE) <= MAX_DATE:
        raise UnrecognizedQuestionError
    return period


def _is_period_term(term: str) -> bool:
    return term in TIME_TERMS or term in MODIFIERS or term[0].isdigit()


def _is_year(term: str) -> bool:
    return re.fullmatch(r"\d{4}", term) is not None


def _get_month_term(number: str) -> str:
    return MONTHS[date(CENTURY, int(number), 1).month - 1]


def _expand_numeric_date(term: str, is_day_first: bool) -> list[str]:
    """Rewrites `15/01/26` as `15 jan 2026`. Any other term is unchanged."""
    match re.split(r"[/.-]", term):
        case [year, month, *day] if _is_year(year):
            return [*day, _get_month_term(month), year]
        case [month, year] if _is_year(year):
            return [_get_month_term(month), year]
        case [first, second] if "-" in term:
            return [first, "to", second]
        case [first, second, *years]:
            day_number, month = (first, second) if is_day_first else (second, first)
            full_years = [year if _is_year(year) else str(CENTURY + int(year)) for year in years]
            return [day_number, _get_month_term(month), *full_years]
    return [term]


def _parse_bounds(terms: list[str], today: date) -> Period:
    match terms:
        case ["this"] | ["so_far"]:
            return Period()
        case [number] if number.isdigit() and not _is_year(number):
            raise UnrecognizedQuestionError(number)
        case ["over", count, unit] | ["over", count, unit, "ago"] if unit in UNIT_STEPS:
            return Period(end=today - UNIT_STEPS[unit] * int(count) - ONE_DAY)
        case ["over", unit] | ["over", unit, "ago"]:
            return _parse_bounds(["over", "1", unit], today)
        case [count, unit, "so_far"] if count.isdigit() and unit in ("day", "week", "month"):
            return Period(*get_rolling_range(unit, int(count), today))
        case ["until", *rest]:
            return Period(end=_parse_range(rest, today, today).end)
        case ["before", *rest]:
            return Period(end=_parse_range(rest, today, today).start - ONE_DAY)

    for index, term in enumerate(terms):
        if term in CONNECTORS or term == "until":
            first_terms = [part for part in terms[:index] if part != "since"]
            first, last = _parse_range_pair(first_terms, terms[index + 1 :], today)
            if term == "and":
                first, last = sorted((first, last))
                if first.end + ONE_DAY != last.start:
                    raise UnrecognizedQuestionError
            return Period(first.start, last.end)

    match terms:
        case ["since", *rest, "so_far"] | ["since" | "so_far", *rest] | [*rest, "so_far"]:
            return Period(_parse_range(rest, today, today).start, today)
    return Period(*_parse_range(terms, today, today))


def _parse_range_pair(
    first_terms: list[str], last_terms: list[str], today: date
) -> tuple[DateRange, DateRange]:
    """An end that omits its month or year takes it from the other end."""
    match last_terms:
        case [day, *year] if day.isdigit() and first_terms and first_terms[0] in MONTHS:
            if not _is_year(day) and all(map(_is_year, year)):
                last_terms = [day, first_terms[0], *year]
        case [weekday] if weekday in WEEKDAYS:
            first = _parse_range(first_terms, today, today)
            return first, _parse_range(last_terms, today, first.start + timedelta(days=6))
    # A range may end later in the current month: "1 to 15 January", asked on the 8th.
    last = _parse_range(last_terms, today, get_unit_range("month", today).end)
    first = _parse_range(first_terms, today, last.end)
    if first.start > today:
        last = _parse_range(last_terms, today, today)
        first = _parse_range(first_terms, today, last.end)
    return first, last


def _parse_range(terms: list[str], today: date, latest: date) -> DateRange:
    """A recurring name, such as a month's, means its last occurrence that starts by `latest`."""
    match terms:
        case [unit] if unit in UNIT_STEPS:
            return get_unit_range(unit, today)
        case ["last" | "past", "weekend"] | ["weekend", "last"]:
            return get_unit_range("weekend", get_unit_range("week", today).start)
        case [offset, unit] if offset in UNITS_AGO and unit in UNIT_STEPS:
            return get_unit_range(unit, today, UNITS_AGO[offset])
        case [name, offset] if offset in UNITS_AGO and name not in UNITS_AGO:
            return _parse_range([offset, name], today, latest)
        case ["past", unit] if unit in UNIT_STEPS:
            return get_rolling_range(unit, 1, today)
        case ["last" | "past", count, unit] | [count, "last", unit] if (
            unit in UNIT_STEPS and count.isdigit()
        ):
            return get_rolling_range(unit, int(count), today)
        case [count, unit, "ago"] if unit in UNIT_STEPS:
            return get_unit_range(unit, today, int(count))
        case [weekday] if weekday in WEEKDAYS:
            day_count = (latest.weekday() - WEEKDAYS.index(weekday)) % len(WEEKDAYS)
            return get_unit_range("day", latest, day_count)
        case ["last", name]:
            current = get_unit_range("month" if name in MONTHS else "day", today)
            return _parse_range([name], today, current.start - ONE_DAY)
        case ["this" | "day" | "month" | "year", *rest]:
            return _parse_range(rest, today, latest)
        case [*rest, "this" | "last" as offset, "year"] | [*rest, "year", "last" as offset]:
            return _parse_named_range(rest, today.year - UNITS_AGO[offset], latest)
        case [*rest, year] if _is_year(year):
            return _parse_named_range(rest, int(year), latest)
    return _parse_named_range(terms, None, latest)


def _parse_named_range(terms: list[str], year: int | None, latest: date) -> DateRange:
    match terms:
        case [] if year:
            return get_unit_range("year", date(year, 1, 1))
        case [month] if month in MONTHS:
            return get_unit_range("month", resolve_date(year, MONTHS.index(month) + 1, 1, latest))
        case [ordinal, "quarter" | "semester" as unit]:
            first_month = (int(ordinal) - 1) * MONTHS_PER_UNIT[unit] + 1
            return get_unit_range(unit, resolve_date(year, first_month, 1, latest))
        case [month, day] if month in MONTHS and day.isdigit():
            return _parse_named_range([day, month], year, latest)
        case [day, month] if month in MONTHS:
            month_number = MONTHS.index(month) + 1
            return get_unit_range("day", resolve_date(year, month_number, int(day), latest))
        case [day] if year is None:
            month_start = latest + relativedelta(day=1, months=-(int(day) > latest.day))
            return get_unit_range("day", month_start.replace(day=int(day)))
    raise UnrecognizedQuestionError
