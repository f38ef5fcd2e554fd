"""Collects the changes to the draft's lines: one operation a line, so the last word wins."""

from collections.abc import Iterable, Iterator
from decimal import Decimal

from ai_fill.pipeline.context import DraftItem
from ai_fill.pipeline.operations import RemoveItem, UpdateItem
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.resolution.prices import read_spoken_values
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, list_amount_texts
from ai_fill.pipeline.text.spans.span import Span
from ai_fill.pipeline.text.utterance import Utterance


class LineEdits:
    def __init__(self, utterance: Utterance) -> None:
        self._utterance = utterance
        self._edits: dict[str, UpdateItem | RemoveItem] = {}

    @property
    def operations(self) -> list[UpdateItem | RemoveItem]:
        return list(self._edits.values())

    def list_totals(self, lines: Iterable[DraftItem]) -> Iterator[Decimal]:
        """Yield the unrounded total in cents of each of `lines` that remains after the edits."""
        for line in lines:
            edit = self._edits.get(line.id, UpdateItem(item_id=line.id, source_text=""))
            if isinstance(edit, UpdateItem):
                price_cents = (
                    line.unit_price_cents
                    if edit.unit_price_cents is None
                    else edit.unit_price_cents
                )
                yield (edit.qty or line.qty) * price_cents

    def discard_lines(self, cause: Span, lines: Iterable[DraftItem]) -> None:
        """Remove `lines`, which the sentence does not name. `cause` gives the source text."""
        source_text = self._utterance.get_text(cause.start, cause.end)
        for line in lines:
            self._edits[line.id] = RemoveItem(item_id=line.id, source_text=source_text)

    def remove_line(self, mention: Mention, line: DraftItem) -> None:
        """Remove `line`, or only the quantity that `mention` states: "tira um pneu"."""
        values = read_spoken_values(self._utterance, mention, line.unit_price_cents, line.qty)
        count = values.quantity if mention.intent is Intent.REMOVE else None
        self._set_values(mention, line, line.qty - (count or line.qty), None)

    def update_line(self, mention: Mention, line: DraftItem) -> None:
        values = read_spoken_values(self._utterance, mention, line.unit_price_cents, line.qty)
        quantity, price_cents = values.quantity, values.unit_price_cents
        if quantity is not None and mention.quantity_sign:
            quantity = line.qty + quantity * mention.quantity_sign
        elif quantity is None and Tag.ANOTHER in mention.cues_before:
            quantity = line.qty + 1
        if price_cents is not None and mention.price_sign:
            price_cents = max(line.unit_price_cents + price_cents * mention.price_sign, 0)
        if quantity is not None or price_cents is not None:
            self._set_values(mention, line, quantity, price_cents)

    def _set_values(
        self, mention: Mention, line: DraftItem, quantity: Decimal | None, price_cents: int | None
    ) -> None:
        source_text = self._utterance.get_text(mention.span.start, mention.span.end)
        if quantity is not None and quantity <= 0:
            self._edits[line.id] = RemoveItem(item_id=line.id, source_text=source_text)
            return
        if isinstance(earlier := self._edits.get(line.id), UpdateItem):
            quantity = quantity or earlier.qty
            price_cents = earlier.unit_price_cents if price_cents is None else price_cents
        self._edits[line.id] = UpdateItem(
            item_id=line.id,
            qty=quantity,
            unit_price_cents=price_cents,
            amount_texts=list_amount_texts(self._utterance, mention),
            source_text=source_text,
        )
