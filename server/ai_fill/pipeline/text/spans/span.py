"""A span is one reading of a stretch of tokens. Detectors propose spans, and they compete."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from ai_fill.pipeline.text.language.numbers import MAX_COUNT
from ai_fill.pipeline.text.language.tags import NOUN_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.matching.entries import CustomerEntry
from ai_fill.pipeline.text.matching.item_match import ItemMatch


class Kind(Enum):
    # A word or listed phrase, described by its tags alone.
    WORD = auto()
    ITEM = auto()
    AMOUNT = auto()
    # A number that describes an item: "aro 15", "5W30".
    SIZE = auto()
    # Text that belongs in the notes, such as a date or a passcode.
    REMARK = auto()
    CUSTOMER = auto()
    PHONE = auto()
    ASSET = auto()
    PLATE = auto()
    SERIAL = auto()


class AmountRole(Enum):
    UNKNOWN = auto()
    MONEY = auto()
    QUANTITY = auto()
    PERCENT = auto()


@dataclass(frozen=True, slots=True)
class Amount:
    value: Decimal
    role: AmountRole = AmountRole.UNKNOWN
    # The less likely reading of a price spoken in groups: 1.20 for "one twenty".
    alternative: Decimal | None = None
    unit: str = ""
    unit_tags: frozenset[Tag] = frozenset()
    is_doubtful: bool = False

    @property
    def readings(self) -> tuple[Decimal, ...]:
        return (self.value,) if self.alternative is None else (self.value, self.alternative)


@dataclass(frozen=True, slots=True, eq=False)
class Span:
    kind: Kind
    start: int
    end: int
    score: float = 0
    tags: frozenset[Tag] = frozenset()
    boundary: Boundary = Boundary.NONE
    # For an item, the count inside its name: "install three fans".
    amount: Amount | None = None
    # None for an item that is in neither the catalog nor the draft.
    match: ItemMatch | None = None
    # Empty for a new customer.
    customers: tuple[CustomerEntry, ...] = ()
    # A normalized phone, plate or serial.
    identifier: str = ""

    @property
    def indexes(self) -> range:
        return range(self.start, self.end)

    @property
    def is_word(self) -> bool:
        return self.kind is Kind.WORD

    @property
    def is_unknown_word(self) -> bool:
        return self.is_word and not self.tags

    @property
    def is_unlisted(self) -> bool:
        """Tell whether this is an unknown word, or a new item that has only unknown words."""
        return self.kind in (Kind.WORD, Kind.ITEM) and not self.tags and self.match is None

    @property
    def is_count(self) -> bool:
        """Tell whether this is an amount that is more likely a quantity than a price."""
        if self.kind is not Kind.AMOUNT or self.amount is None:
            return False
        is_small = self.amount.role is AmountRole.UNKNOWN and self.amount.value <= MAX_COUNT
        return is_small or self.amount.role is AmountRole.QUANTITY

    @property
    def is_price(self) -> bool:
        """Tell whether this is an amount that is more likely a price than a quantity."""
        return (
            self.kind is Kind.AMOUNT and not self.is_count and not self.has_role(AmountRole.PERCENT)
        )

    @property
    def is_trade_noun(self) -> bool:
        return self.kind is Kind.ITEM or self.is_cue(*NOUN_TAGS)

    def has_role(self, role: AmountRole) -> bool:
        return self.kind is Kind.AMOUNT and self.amount is not None and self.amount.role is role

    def has_any(self, tags: Collection[Tag]) -> bool:
        return not self.tags.isdisjoint(tags)

    def is_cue(self, *tags: Tag) -> bool:
        """Tell whether this is a word or phrase, outside any name, with one of `tags`."""
        return self.kind is Kind.WORD and not self.tags.isdisjoint(tags)


def convert_to_filler(span: Span, *tags: Tag) -> Span:
    """Return a word that later stages pass over, for a span whose meaning has been used."""
    return Span(Kind.WORD, span.start, span.end, tags=frozenset({Tag.FILLER, *tags}))
