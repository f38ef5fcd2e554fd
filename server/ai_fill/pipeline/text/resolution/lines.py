"""Turns mentions into operations on the draft's lines."""

from dataclasses import dataclass, field, replace
from decimal import Decimal

from ai_fill.pipeline.context import DraftItem
from ai_fill.pipeline.operations import AddItem, PriceSource, RemoveItem, UpdateItem
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, Tag
from ai_fill.pipeline.text.resolution.names import (
    format_asset_label,
    format_item_name,
    infer_item_type,
)
from ai_fill.pipeline.text.resolution.prices import read_spoken_values, round_half_up
from ai_fill.pipeline.text.resolution.targets import Target, find_target
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.sentence.navigation import find_first, scan_backward, scan_forward
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

ONE = Decimal(1)

# The catalog ids of an addition, or the terms of a new item's name.
AdditionKey = frozenset[str]


@dataclass
class LineEditor:
    """Collects at most one operation for each line, so the last thing said about it wins."""

    utterance: Utterance
    additions: dict[AdditionKey, AddItem] = field(default_factory=dict)
    edits: dict[str, UpdateItem | RemoveItem] = field(default_factory=dict)
    # Corrections that name nothing on the order.
    unresolved: list[Mention] = field(default_factory=list)

    @property
    def operations(self) -> list[AddItem | UpdateItem | RemoveItem]:
        return [*self.edits.values(), *self.additions.values()]

    def calculate_subtotal(self) -> int:
        """Return the draft's subtotal in cents after the operations."""
        totals = [addition.qty * addition.unit_price_cents for addition in self.additions.values()]
        for line in self.utterance.draft.items:
            edit = self.edits.get(line.id, UpdateItem(item_id=line.id, source_text=""))
            if isinstance(edit, UpdateItem):
                price = (
                    line.unit_price_cents
                    if edit.unit_price_cents is None
                    else edit.unit_price_cents
                )
                totals.append((edit.qty or line.qty) * price)
        return sum(map(round_half_up, totals))

    def apply_mention(
        self, mention: Mention, target: Target, replaced: Target, asset_label: str | None
    ) -> None:
        lines = [line for line in target.lines if line not in replaced.lines]
        is_plural = any(
            token.is_plural
            for token in self.utterance.tokens[mention.span.start : mention.span.end]
        )
        if len(lines) > 1 and not is_plural and Tag.ADD not in mention.cues_before:
            self.unresolved.append(mention)
        elif mention.intent is not Intent.INCLUDE:
            self._remove_item(mention, target)
        elif lines and not self._is_other_variant(mention, target):
            for line in lines:
                self._update_line(mention, line)
        elif mention.span.kind is not Kind.ITEM or (
            not target.items and self._is_explicit_change(mention)
        ):
            self.unresolved.append(mention)
        else:
            self._add_item(mention, target, replaced, asset_label)

    def remove_lines(self, mention: Mention, lines: list[DraftItem]) -> None:
        for line in lines:
            self._edit_line(mention, line, Decimal(0), None)

    def _is_other_variant(self, mention: Mention, target: Target) -> bool:
        """Detect "põe um filtro também" on an order that has one of several filters."""
        is_unspecified = mention.price is None and (
            mention.quantity is None or (mention.quantity.value == 1 and not mention.quantity.unit)
        )
        return (
            len(target.items) > 1
            and is_unspecified
            and Tag.ADD in mention.cues_before
            and not mention.quantity_sign
            and Tag.ANOTHER not in mention.cues_before
        )

    def _is_explicit_change(self, mention: Mention) -> bool:
        if (
            not self.utterance.draft.items
            or mention.replaces
            or mention.cues_before & {Tag.ADD, Tag.MORE, Tag.NEED}
        ):
            return False
        is_statement = Tag.COPULA in mention.cues_after and any(
            span.start >= mention.span.end for span in mention.amount_spans[:1]
        )
        return Tag.CHANGE in mention.cues_before | mention.cues_after or is_statement

    def _get_source_text(self, mention: Mention) -> str:
        return self.utterance.get_text(mention.span.start, mention.span.end)

    def _build_key(self, mention: Mention, target: Target) -> AdditionKey:
        tokens = self.utterance.tokens[mention.span.start : mention.span.end]
        terms = (
            token.term
            for token in tokens
            if not token.has_any(FUNCTION_TAGS) and not token.tags >= {Tag.GENERIC_ACTION, Tag.VERB}
        )
        return frozenset(f"id:{item.id}" for item in target.items) or frozenset(terms)

    def _remove_item(self, mention: Mention, target: Target) -> None:
        key = self._build_key(mention, target)
        retracted = [
            other
            for other in self.additions
            if other == key
            or (
                mention.intent is Intent.REMOVE
                and not target.lines
                and (other <= key if target.items else key <= other)
            )
        ]
        if retracted:
            del self.additions[retracted[-1]]
        elif not target.lines:
            self.unresolved.append(mention)
        for line in target.lines:
            count = read_spoken_values(
                self.utterance, mention, line.unit_price_cents, line.qty
            ).quantity
            remaining = (
                line.qty - count if count and mention.intent is Intent.REMOVE else Decimal(0)
            )
            self._edit_line(mention, line, remaining, None)

    def _update_line(self, mention: Mention, line: DraftItem) -> None:
        values = read_spoken_values(self.utterance, mention, line.unit_price_cents, line.qty)
        quantity = values.quantity
        if quantity is not None and mention.quantity_sign:
            quantity = line.qty + quantity * mention.quantity_sign
        elif quantity is None and Tag.ANOTHER in mention.cues_before:
            quantity = line.qty + 1
        price_cents = values.unit_price_cents
        if price_cents is not None and mention.price_sign:
            price_cents = max(line.unit_price_cents + price_cents * mention.price_sign, 0)
        if quantity is not None or price_cents is not None:
            self._edit_line(mention, line, quantity, price_cents)

    def _edit_line(
        self, mention: Mention, line: DraftItem, quantity: Decimal | None, price_cents: int | None
    ) -> None:
        source_text = self._get_source_text(mention)
        if quantity is not None and quantity <= 0:
            self.edits[line.id] = RemoveItem(item_id=line.id, source_text=source_text)
            return
        if isinstance(earlier := self.edits.get(line.id), UpdateItem):
            quantity = quantity or earlier.qty
            price_cents = earlier.unit_price_cents if price_cents is None else price_cents
        self.edits[line.id] = UpdateItem(
            item_id=line.id, qty=quantity, unit_price_cents=price_cents, source_text=source_text
        )

    def _add_item(
        self, mention: Mention, target: Target, replaced: Target, asset_label: str | None
    ) -> None:
        replaced_ids = {line.catalog_item_id for line in replaced.lines}
        items = [item for item in target.items if item.id not in replaced_ids]
        item = items[0] if len(items) == 1 else None
        default_quantity = replaced.lines[0].qty if replaced.lines else ONE
        values = read_spoken_values(
            self.utterance, mention, items[0].price_cents if items else 0, default_quantity
        )
        price_source: PriceSource = "catalog" if item and item.price_cents else "missing"
        addition = AddItem(
            catalog_item_id=item.id if item else None,
            type=items[0].type if items else infer_item_type(self.utterance, mention.span),
            name=item.name if item else format_item_name(self.utterance, mention.span, asset_label),
            qty=values.quantity or default_quantity,
            unit_price_cents=item.price_cents if item else 0,
            price_source=price_source,
            candidate_ids=() if item else tuple(candidate.id for candidate in items),
            source_text=self._get_source_text(mention),
        )
        if values.unit_price_cents is not None:
            addition = replace(
                addition, unit_price_cents=values.unit_price_cents, price_source="user_input"
            )
        self._merge_addition(mention, self._build_key(mention, target), addition, values.quantity)

    def _merge_addition(
        self, mention: Mention, key: AdditionKey, addition: AddItem, quantity: Decimal | None
    ) -> None:
        """Add a line, or amend the line that an earlier mention of the same item added."""
        is_back_reference = Tag.ARTICLE in mention.cues_before and Tag.COPULA in mention.cues_after
        is_known = bool(addition.catalog_item_id or addition.candidate_ids)
        key = next(
            (
                other
                for other in self.additions
                if (
                    other <= key
                    if is_known
                    else is_back_reference
                    and key <= other
                    and self.additions[other].price_source == "missing"
                )
            ),
            key,
        )
        if is_known and (tie_key := next((other for other in self.additions if key < other), None)):
            # The later mention settles the earlier one's tie: "pastilha... é a traseira".
            tie = self.additions.pop(tie_key)
            addition = replace(addition, qty=quantity or max(tie.qty, addition.qty))
            if tie.price_source == "user_input" != addition.price_source:
                addition = replace(
                    addition, unit_price_cents=tie.unit_price_cents, price_source="user_input"
                )
        earlier = self.additions.setdefault(key, addition)
        if earlier is addition:
            return
        if addition.price_source == "user_input":
            earlier = replace(
                earlier, unit_price_cents=addition.unit_price_cents, price_source="user_input"
            )
        if quantity:
            earlier = replace(
                earlier, qty=earlier.qty + quantity if mention.quantity_sign > 0 else quantity
            )
        self.additions[key] = earlier


def resolve_lines(
    utterance: Utterance, spans: list[Span], mentions: Mentions, asset_label: str | None
) -> LineEditor:
    targets: dict[Mention | None, Target] = {None: Target()}
    labels = {}
    for index, span in enumerate(spans):
        if mention := mentions.get(span):
            labels[mention] = _find_own_model(utterance, spans, index) or asset_label
            sides = (
                find_first(scan(spans, index), (Tag.COORDINATOR, Tag.ARTICLE, Tag.WITH))
                for scan in (scan_backward, scan_forward)
            )
            targets[mention] = find_target(
                utterance,
                mention,
                labels[mention],
                [mentions[side] for side in sides if side in mentions],
            )
    editor = LineEditor(utterance)
    for mention in mentions.values():
        if not (
            mention.replaces
            and mention.replaces.intent is Intent.REMOVE
            and mention.replaces in editor.unresolved
            and Tag.ADD not in mention.cues_before
        ):
            editor.apply_mention(
                mention, targets[mention], targets[mention.replaces], labels[mention]
            )
    if kept := next(
        (
            mention
            for mention in mentions.values()
            if Tag.KEEP_ONLY in mention.cues_before and not mention.quantity
        ),
        None,
    ):
        named_lines = {line for target in targets.values() for line in target.lines}
        if targets[kept].lines and all(
            mention.intent is Intent.INCLUDE for mention in mentions.values()
        ):
            editor.remove_lines(
                kept, [line for line in utterance.draft.items if line not in named_lines]
            )
    return editor


def _find_own_model(utterance: Utterance, spans: list[Span], index: int) -> str | None:
    """Return the model beside the item at `index` when the sentence names several models."""
    scan = scan_backward if utterance.lexicon.is_head_final else scan_forward
    neighbor = find_first(scan(spans, index), (Tag.OF, Tag.RECIPIENT))
    if Tag.MODEL not in neighbor.tags or sum(Tag.MODEL in span.tags for span in spans) == 1:
        return None
    return format_asset_label(utterance, [neighbor])
