"""A question as it was understood."""

from dataclasses import dataclass, field
from enum import StrEnum, auto

from reports.periods import Period


class Metric(StrEnum):
    DEBTS = auto()
    RECEIVED = auto()
    SALES = auto()
    TOP_ITEMS = auto()
    AVERAGE_TICKET = auto()
    OPEN_QUOTES = auto()


class Grouping(StrEnum):
    CUSTOMER = auto()
    TECHNICIAN = auto()
    METHOD = auto()
    MONTH = auto()
    WEEK = auto()
    DAY = auto()
    ITEM = auto()


class Ordering(StrEnum):
    AMOUNT = auto()
    QUANTITY = auto()
    OLDEST = auto()
    NEWEST = auto()


class PersonRole(StrEnum):
    CUSTOMER = auto()
    TECHNICIAN = auto()


@dataclass(frozen=True)
class Person:
    id: str
    name: str
    role: PersonRole
    # Tells apart customers who have the same name.
    phone: str | None = None


@dataclass(frozen=True)
class FinanceQuery:
    metric: Metric
    period: Period = field(default_factory=Period)
    person: Person | None = None
    methods: tuple[str, ...] = ()
    item_type: str | None = None
    grouping: Grouping | None = None
    ordering: Ordering = Ordering.AMOUNT
    row_limit: int | None = None


class UnrecognizedQuestionError(Exception):
    def __init__(self, *unknown_words: str) -> None:
        super().__init__(*unknown_words)
        self.unknown_words = unknown_words


class AmbiguousNameError(Exception):
    def __init__(self, candidates: list[Person]) -> None:
        super().__init__(candidates)
        self.candidates = candidates
