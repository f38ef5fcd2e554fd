"""The surroundings of an amount: its neighboring words and the items that it can belong to."""

from collections.abc import Collection
from dataclasses import dataclass, replace
from itertools import takewhile

from ai_fill.pipeline.text.language.tags import LINK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.mentions import Mention, Mentions
from ai_fill.pipeline.text.sentence.navigation import (
    collect_cues,
    find_first,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import Amount, AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_SPANS_FROM_ITEM = 12

_QUANTITY_LEAD_TAGS = frozenset(
    {Tag.OF, Tag.FILLER, Tag.MORE, Tag.FEWER, Tag.MODIFIER, Tag.CONTAINER, Tag.UNIT}
)
_PRICE_LEAD_TAGS = LINK_TAGS | {Tag.REPLACEMENT_LINK, Tag.EACH, Tag.LINE_TOTAL}
_FIELD_LABEL_TAGS = (Tag.PRICE_MARKER, Tag.QUANTITY_LABEL, Tag.EACH)
_CLAUSE_OPENING_TAGS = (Tag.CONJUNCTION, Tag.WITH, Tag.MORE, Tag.ADD, Tag.NEED)


@dataclass(frozen=True, kw_only=True)
class AmountContext:
    span: Span
    amount: Amount
    word_before: Span
    word_after: Span
    # The words back to the previous item or amount.
    words_before: list[Span]
    previous: Mention | None
    # The next item, if the amount can count it ("2 litros de óleo") or price it ("80 for the tow").
    counted: Mention | None
    priced: Mention | None

    @property
    def cues_before(self) -> frozenset[Tag]:
        return collect_cues(iter(self.words_before))

    @property
    def is_marked_as_price(self) -> bool:
        follows_each = self.word_before.is_cue(Tag.EACH) and not (
            self.previous and self.previous.price
        )
        return (
            follows_each
            or self.word_before.is_cue(Tag.PRICE_MARKER)
            or self.word_after.is_cue(Tag.EACH)
        )

    @property
    def follows_unpriced_item(self) -> bool:
        """Tell whether the previous item has no price and nothing separates it from the amount."""
        is_separated = self.span.boundary or self.word_before.is_cue(*_CLAUSE_OPENING_TAGS)
        return self.previous is not None and self.previous.price is None and not is_separated

    @property
    def is_in_other_clause(self) -> bool:
        """Tell whether a subject or a verb of its own leads to the amount: "ele achou por 300"."""
        return not self.cues_before.isdisjoint(
            (Tag.PRONOUN, Tag.ANOTHER, Tag.CUSTOMER_LABEL)
        ) or any(word.tags <= {Tag.COMMON} for word in self.words_before)

    @property
    def quantity_sign(self) -> int:
        if self.word_before.is_cue(Tag.FEWER) or self.word_after.is_cue(Tag.FEWER):
            return -1
        precedes_more = self.word_after.is_cue(Tag.MORE) and not self.word_after.is_cue(Tag.ADD)
        return int(precedes_more or self.word_before.is_cue(Tag.MORE, Tag.ANOTHER))


def read_amount_context(
    utterance: Utterance, spans: list[Span], index: int, amount: Amount, mentions: Mentions
) -> AmountContext:
    def find_next(skipping: Collection[Tag], limit: Boundary = Boundary.NONE) -> Mention | None:
        later = (
            span
            for span in scan_forward(spans, index, limit)
            if span.kind not in (Kind.SIZE, Kind.ASSET)
        )
        return mentions.get(find_first(later, skipping))

    word_after = find_first(scan_forward(spans, index), (Tag.FILLER,))
    # An article ends a quantity's reach ("80 o filtro"), except in "two of the filters".
    articles = {Tag.ARTICLE} if word_after.is_cue(Tag.OF, Tag.MORE) else set()
    unit = find_first(scan_forward(spans, index), (Tag.MORE,))
    if word_after.is_cue(Tag.MORE) and unit.is_cue(Tag.UNIT):  # "Two more quarts"
        amount = replace(
            amount,
            role=AmountRole.QUANTITY,
            unit=utterance.tokens[unit.start].term,
            unit_tags=unit.tags,
        )
    return AmountContext(
        span=spans[index],
        amount=amount,
        word_before=find_first(scan_backward(spans, index), (Tag.FILLER,)),
        word_after=word_after,
        words_before=list(
            takewhile(lambda span: span.is_word, scan_backward(spans, index, Boundary.PHRASE))
        ),
        previous=_find_previous(spans, index, mentions),
        counted=find_next(_QUANTITY_LEAD_TAGS | articles),
        priced=find_next(_PRICE_LEAD_TAGS, Boundary.NONE if index else Boundary.PHRASE),
    )


def _find_previous(spans: list[Span], index: int, mentions: Mentions) -> Mention | None:
    for position in range(index - 1, max(index - MAX_SPANS_FROM_ITEM - 2, -1), -1):
        if spans[position] in mentions:
            return mentions[spans[position]]
        # A written line that starts with other words is about something else: "Taxi 30".
        opens_line = (
            spans[position].boundary is Boundary.LINE
            and spans[position].is_word
            and not spans[position].is_cue(*_FIELD_LABEL_TAGS)
        )
        if opens_line or _opens_other_subject(spans, position):
            break
    return None


def _opens_other_subject(spans: list[Span], index: int) -> bool:
    """Detect "e a corrida deu 30" and "e três buchas", whose amount is not the previous item's."""
    later = scan_forward(spans, index)
    determiner, noun = find_first(later), find_first(later)
    if not spans[index].is_cue(Tag.COORDINATOR):
        return False
    if determiner.is_count:
        return noun.is_unknown_word or noun.is_cue(Tag.PART)
    return (
        determiner.is_cue(Tag.ARTICLE)
        and noun.is_word
        and noun.tags <= {Tag.COMMON, Tag.UNIT, Tag.PART, Tag.MODIFIER}
    )
