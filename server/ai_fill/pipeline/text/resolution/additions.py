"""Collects the new lines. An item that is mentioned twice gives one line."""

from dataclasses import replace
from decimal import Decimal

from ai_fill.pipeline.context import CatalogItem
from ai_fill.pipeline.operations import AddItem
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, Tag
from ai_fill.pipeline.text.resolution.item_names import format_item_name, infer_item_type
from ai_fill.pipeline.text.resolution.prices import convert_to_cents, read_spoken_values
from ai_fill.pipeline.text.resolution.targets import Target
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, list_amount_texts
from ai_fill.pipeline.text.utterance import Utterance

# The candidates' catalog ids, or the terms of a new item's name.
Key = frozenset[str]


class Additions:
    def __init__(self, utterance: Utterance) -> None:
        self._utterance = utterance
        self._additions: dict[Key, AddItem] = {}

    @property
    def operations(self) -> list[AddItem]:
        return list(self._additions.values())

    def add_item(self, mention: Mention, target: Target, replaced: Target) -> None:
        """Add the line for `mention`. It inherits the quantity of the line that it replaces."""
        replaced_ids = {line.catalog_item_id for line in replaced.lines}
        items = [item for item in target.items if item.id not in replaced_ids]
        addition = self._build_addition(mention, items, target.asset_label)
        if replaced.lines:
            addition = replace(addition, qty=replaced.lines[0].qty)

        key = self._build_key(mention, target)
        base_quantity = Decimal(0)
        if earlier_key := self._find_earlier_key(mention, target, key):
            earlier = self._additions[earlier_key]
            base_quantity = earlier.qty if mention.quantity_sign > 0 else base_quantity
            if target.items and key < earlier_key:
                addition = _resolve_tie(self._additions.pop(earlier_key), addition)
            else:
                key, addition = earlier_key, earlier

        known_price_cents = items[0].price_cents if items else 0
        values = read_spoken_values(self._utterance, mention, known_price_cents, addition.qty)
        if values.quantity:
            addition = replace(addition, qty=base_quantity + values.quantity)
        if values.unit_price_cents is not None:
            addition = _set_spoken_price(addition, values.unit_price_cents)
        elif _has_other_doubtful_price(mention, addition):
            addition = replace(addition, unit_price_cents=0, price_source="missing")
        amount_texts = addition.amount_texts + list_amount_texts(self._utterance, mention)
        self._additions[key] = replace(addition, amount_texts=amount_texts)

    def retract_item(self, mention: Mention, target: Target) -> bool:
        """Drop the addition that `mention` takes back. Return False when there is none."""
        key = self._build_key(mention, target)
        is_partial_name_enough = mention.intent is Intent.REMOVE and not target.lines
        for other in reversed(self._additions):
            if other == key or (is_partial_name_enough and _is_vaguer(key, other, target)):
                del self._additions[other]
                return True
        return False

    def _build_addition(
        self, mention: Mention, items: list[CatalogItem], asset_label: str | None
    ) -> AddItem:
        utterance, span = self._utterance, mention.span
        item = items[0] if len(items) == 1 else None
        return AddItem(
            catalog_item_id=item.id if item else None,
            type=items[0].type if items else infer_item_type(utterance, span),
            name=item.name if item else format_item_name(utterance, span, asset_label),
            qty=Decimal(1),
            unit_price_cents=item.price_cents if item else 0,
            price_source="catalog" if item and item.price_cents else "missing",
            candidate_ids=() if item else tuple(candidate.id for candidate in items),
            source_text=utterance.get_text(span.start, span.end),
        )

    def _build_key(self, mention: Mention, target: Target) -> Key:
        if target.items:
            return frozenset(f"id:{item.id}" for item in target.items)
        tokens = self._utterance.tokens[mention.span.start : mention.span.end]
        return frozenset(
            token.term
            for token in tokens
            if not token.has_any(FUNCTION_TAGS) and not token.tags >= {Tag.GENERIC_ACTION, Tag.VERB}
        )

    def _find_earlier_key(self, mention: Mention, target: Target, key: Key) -> Key | None:
        if target.items:
            return next((other for other in self._additions if other <= key or key <= other), None)
        # "Junta do cárter... a junta é 60" prices the new item by part of its name.
        is_back_reference = Tag.ARTICLE in mention.cues_before and Tag.COPULA in mention.cues_after
        for other, addition in self._additions.items():
            if other == key or (
                is_back_reference and key < other and addition.price_source == "missing"
            ):
                return other
        return None


def _is_vaguer(key: Key, other: Key, target: Target) -> bool:
    """A vaguer mention has more candidates, or fewer words."""
    return other <= key if target.items else key <= other


def _resolve_tie(tie: AddItem, addition: AddItem) -> AddItem:
    """Keep what was said of a tie when a later mention settles it: "duas molas... traseiras"."""
    addition = replace(addition, qty=max(tie.qty, addition.qty))
    return (
        _set_spoken_price(addition, tie.unit_price_cents)
        if tie.price_source == "user_input"
        else addition
    )


def _set_spoken_price(addition: AddItem, price_cents: int) -> AddItem:
    return replace(addition, unit_price_cents=price_cents, price_source="user_input")


def _has_other_doubtful_price(mention: Mention, addition: AddItem) -> bool:
    """Detect a price that is illegible or ambiguous, and is not the catalog's."""
    price = mention.price
    return (
        price is not None
        and price.is_doubtful
        and convert_to_cents(price.value) != addition.unit_price_cents
    )
