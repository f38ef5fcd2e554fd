"""Decides what a question's terms ask for. A term that the answer would ignore refuses it."""

from collections.abc import Set

from reports.questions.date_ranges import UNIT_STEPS
from reports.questions.period_parser import TIME_TERMS
from reports.questions.query import (
    FinanceQuery,
    Grouping,
    Metric,
    Ordering,
    UnrecognizedQuestionError,
)

METHODS = ("pix", "cash", "card", "transfer", "link")
ITEM_TYPES = {"service", "part"}
ITEM_TERMS = {"item", *ITEM_TYPES}
AMOUNT_TERMS = {"money", "how_much"}
INCOME_TERMS = {"received", "paid"}
TIME_GROUPINGS = {"by_month": Grouping.MONTH, "by_week": Grouping.WEEK, "by_day": Grouping.DAY}

# Each of these terms changes the meaning of a question, and only some metrics can honor it.
SUPPORTED_TERMS: dict[Metric, set[str]] = {
    Metric.DEBTS: {"owe", "late", "open", "not", "oldest", "approved", "made"},
    Metric.RECEIVED: {*METHODS, *TIME_GROUPINGS, "method", "made", "quantity"},
    Metric.SALES: {*TIME_GROUPINGS, "approved", "made"},
    Metric.TOP_ITEMS: {"item", "part", "made", "quantity"},
    Metric.AVERAGE_TICKET: {*TIME_GROUPINGS, "average", "approved", "made"},
    Metric.OPEN_QUOTES: {"quote", "open", "not", "approved", "answer", "sent", "oldest"},
}
RESTRICTED_TERMS = {"unsupported"}.union(*SUPPORTED_TERMS.values())


def classify_terms(terms: Set[str]) -> FinanceQuery:
    """Returns the query without its period and person."""
    metric = _detect_metric(terms)
    if (terms & RESTRICTED_TERMS) - SUPPORTED_TERMS[metric]:
        raise UnrecognizedQuestionError
    grouping = _detect_grouping(terms, metric)
    item_types = list(terms & ITEM_TYPES) if metric == Metric.TOP_ITEMS else []
    return FinanceQuery(
        metric=metric,
        methods=tuple(method for method in METHODS if method in terms),
        item_type=item_types[0] if len(item_types) == 1 else None,
        grouping=grouping,
        ordering=_detect_ordering(terms, grouping),
    )


def _detect_metric(terms: Set[str]) -> Metric:
    is_pending = bool(terms & {"open", "not"})
    if "quote" in terms or (is_pending and "approved" in terms and not terms & INCOME_TERMS):
        if "approved" in terms and not is_pending:
            raise UnrecognizedQuestionError
        return Metric.OPEN_QUOTES
    if "ticket" in terms or "average" in terms:
        # "Average revenue per month" is not an order's average.
        if "ticket" not in terms and not terms & {"order", "service", "sold", "customer", "paid"}:
            raise UnrecognizedQuestionError
        return Metric.AVERAGE_TICKET
    if _asks_for_debts(terms):
        return Metric.DEBTS
    if terms & {*METHODS, "method"}:
        return Metric.RECEIVED
    if _asks_for_items(terms):
        return Metric.TOP_ITEMS
    if terms & {"sold", "approved"} and not terms & INCOME_TERMS:
        return Metric.SALES
    if _asks_for_income(terms):
        return Metric.RECEIVED
    raise UnrecognizedQuestionError


def _asks_for_debts(terms: Set[str]) -> bool:
    if terms & {"open", "late", "not"} and terms & INCOME_TERMS:
        return True
    # "Who does not owe" asks for the opposite list.
    if "not" in terms and "name" not in terms:
        return False
    # "Open orders" and "late jobs" ask about work, not about money.
    is_about_work = bool(terms & {"order", "service"}) and not terms & AMOUNT_TERMS
    return "owe" in terms or (bool(terms & {"open", "late"}) and not is_about_work)


def _asks_for_income(terms: Set[str]) -> bool:
    # A payment covers a whole order, so it cannot be split into services and parts.
    if "service" in terms:
        return False
    # "How many orders came in" and "who did the most jobs" ask about work.
    if "order" in terms and not terms & {"paid", "money"}:
        return "received" in terms and "how_much" in terms
    if "how_many" in terms and "paid" not in terms:
        return False
    # "How much yesterday?" names nothing but an amount and a period.
    if terms & AMOUNT_TERMS and terms & UNIT_STEPS.keys() and terms <= AMOUNT_TERMS | TIME_TERMS:
        return True
    return bool(terms & {*INCOME_TERMS, "made"} or ("most" in terms and _list_groupings(terms)))


def _asks_for_items(terms: Set[str]) -> bool:
    if terms & {"who", "customer", "technician", *TIME_GROUPINGS}:
        return False
    if terms & ITEM_TERMS:
        return bool(terms & {"most", "sold", "quantity", "each"})
    return "sold" in terms and bool(terms & {"most", "what"}) and "order" not in terms


def _list_groupings(terms: Set[str]) -> list[Grouping]:
    groupings = [grouping for term, grouping in TIME_GROUPINGS.items() if term in terms]
    if "method" in terms or len(terms & set(METHODS)) > 1:
        groupings.append(Grouping.METHOD)
    if "technician" in terms and "name" not in terms:
        groupings.append(Grouping.TECHNICIAN)
    if groupings or "name" in terms:
        return groupings
    # "The average customer" and "quotes that the customer has not approved" ask for no breakdown.
    if "customer" in terms and (
        not terms & {"average", "quote"} or terms & {"most", "per_customer"}
    ):
        return [Grouping.CUSTOMER]
    if "who" in terms:
        is_about_team = terms & {"received", "made", "sold"} and not terms & {
            "open",
            "owe",
            "late",
            "not",
        }
        return [Grouping.TECHNICIAN if is_about_team else Grouping.CUSTOMER]
    return []


def _detect_grouping(terms: Set[str], metric: Metric) -> Grouping | None:
    if metric == Metric.TOP_ITEMS:
        return Grouping.ITEM
    groupings = _list_groupings(terms)
    if len(groupings) > 1:
        raise UnrecognizedQuestionError
    if groupings:
        return groupings[0]
    if metric == Metric.DEBTS:
        return Grouping.CUSTOMER
    # "The largest payment" ranks something that no grouping lists.
    if "most" in terms and metric != Metric.OPEN_QUOTES:
        raise UnrecognizedQuestionError
    return Grouping.METHOD if metric == Metric.RECEIVED and not terms & set(METHODS) else None


def _detect_ordering(terms: Set[str], grouping: Grouping | None) -> Ordering:
    if "oldest" in terms:
        return Ordering.OLDEST
    if grouping in TIME_GROUPINGS.values() and "most" not in terms:
        return Ordering.NEWEST
    if grouping == Grouping.ITEM and ("quantity" in terms or not terms & {*INCOME_TERMS, "money"}):
        return Ordering.QUANTITY
    return Ordering.AMOUNT
