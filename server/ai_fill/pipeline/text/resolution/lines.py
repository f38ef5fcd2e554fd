"""Decides for each mention whether it adds, changes or removes a line."""

from collections.abc import Iterable
from itertools import takewhile

from ai_fill.pipeline.context import CatalogItem, DraftItem
from ai_fill.pipeline.operations import AddItem, RemoveItem, UpdateItem
from ai_fill.pipeline.text.language.tags import LINK_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.resolution.additions import Additions
from ai_fill.pipeline.text.resolution.line_edits import LineEdits
from ai_fill.pipeline.text.resolution.names import format_asset_label
from ai_fill.pipeline.text.resolution.prices import round_half_up
from ai_fill.pipeline.text.resolution.restatements import find_restated_line
from ai_fill.pipeline.text.resolution.targets import Target, find_target
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.sentence.navigation import (
    find_first,
    get_previous,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.sentence.units import is_measured_in
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

_COORDINATION_TAGS = (Tag.COORDINATOR, Tag.ARTICLE, Tag.WITH)


class LineChanges:
    def __init__(self, utterance: Utterance) -> None:
        self._utterance = utterance
        self._lines_by_span: dict[Span, list[DraftItem]] = {}
        self.edits = LineEdits(utterance)
        self.additions = Additions(utterance)
        # Corrections that name nothing on the order, or more than one line.
        self.unresolved: list[Mention] = []

    @property
    def operations(self) -> list[AddItem | UpdateItem | RemoveItem]:
        return [*self.edits.operations, *self.additions.operations]

    def calculate_subtotal(self) -> int:
        """Return the draft's subtotal in cents after the operations."""
        return self._sum_totals(self._utterance.draft.items, self.additions.operations)

    def calculate_item_total(self, item: Span) -> int:
        """Return the total in cents, after the operations, of the lines that `item` names."""
        text = self._utterance.get_text(item.start, item.end)
        return self._sum_totals(
            self._lines_by_span.get(item, ()),
            [addition for addition in self.additions.operations if addition.source_text == text],
        )

    def _sum_totals(self, lines: Iterable[DraftItem], additions: list[AddItem]) -> int:
        added = (addition.qty * addition.unit_price_cents for addition in additions)
        return sum(map(round_half_up, (*self.edits.list_totals(lines), *added)))

    def apply_mention(self, mention: Mention, target: Target, replaced: Target) -> None:
        lines = [line for line in target.lines if line not in replaced.lines]
        self._lines_by_span[mention.span] = lines
        is_plural = self._utterance.is_plural(mention.span.start, mention.span.end)
        if mention.intent is Intent.INCLUDE and (
            not lines or _asks_for_other_variant(mention, target)
        ):
            if self._can_add(mention, target):
                self.additions.add_item(mention, target, replaced)
            else:
                self.unresolved.append(mention)
        elif len(lines) > 1 and not (is_plural or mention.span.is_word):
            self.unresolved.append(mention)
        elif mention.intent is Intent.INCLUDE:
            for line in lines:
                self.edits.update_line(mention, line)
        elif self.additions.retract_item(mention, target) or lines:
            for line in lines:
                self.edits.remove_line(mention, line)
        else:
            self.unresolved.append(mention)

    def _can_add(self, mention: Mention, target: Target) -> bool:
        """Refuse "muda o X" and "X is 100" for what is in neither the order nor the catalog."""
        if mention.span.kind is not Kind.ITEM:
            return False
        if mention.cues_before & {Tag.ADD, Tag.MORE, Tag.NEED} or not self._utterance.draft.items:
            return True
        if mention.replaces:
            return (
                mention.replaces.intent is not Intent.REMOVE
                or mention.replaces not in self.unresolved
            )
        has_trailing_amount = any(
            span.start >= mention.span.end for span in mention.amount_spans[:1]
        )
        is_statement = Tag.COPULA in mention.cues_after and has_trailing_amount
        is_change = is_statement or Tag.CHANGE in mention.cues_before | mention.cues_after
        return bool(target.items) or not is_change


def resolve_lines(
    utterance: Utterance, spans: list[Span], mentions: Mentions, asset_label: str | None
) -> LineChanges:
    targets = _find_targets(utterance, spans, mentions, asset_label)

    changes = LineChanges(utterance)
    named_lines = {line for target in targets.values() for line in target.lines}
    unnamed_lines = [line for line in utterance.draft.items if line not in named_lines]
    if command := _find_clear_command(spans):
        changes.edits.discard_lines(command, unnamed_lines)
    for mention, target in targets.items():
        if mention.replaces:
            replaced = targets[mention.replaces]
        else:
            replaced = find_restated_line(utterance, mention, targets)
            changes.edits.discard_lines(mention.span, replaced.lines)
        changes.apply_mention(mention, target, replaced)
        if target.lines and _keeps_only_named_lines(mention, mentions):
            changes.edits.discard_lines(mention.span, unnamed_lines)
    return changes


def _find_targets(
    utterance: Utterance, spans: list[Span], mentions: Mentions, asset_label: str | None
) -> dict[Mention, Target]:
    targets = {}
    for index, span in enumerate(spans):
        if mention := mentions.get(span):
            sides = (
                find_first(scan(spans, index), _COORDINATION_TAGS)
                for scan in (scan_backward, scan_forward)
            )
            neighbors = [mentions[side] for side in sides if side in mentions]
            label = _find_own_model(utterance, spans, index) or asset_label
            targets[mention] = find_target(utterance, mention, label, neighbors)
    priced_services = {
        item
        for mention, target in targets.items()
        if mention.price and mention.span.has_any(WORK_TAGS)
        for item in target.items
    }
    return {
        mention: Target(asset_label=target.asset_label)
        if _is_material(utterance, mention, target, priced_services)
        else target
        for mention, target in targets.items()
    }


def _is_material(
    utterance: Utterance, mention: Mention, target: Target, priced_services: set[CatalogItem]
) -> bool:
    """Tell "óleo" with a measure or a price of its own from a mention of "Troca de óleo"."""
    span, quantity = mention.span, mention.quantity
    if span.match is None or span.match.is_complete or span.has_any(WORK_TAGS) or not target.items:
        return False
    if mention.price and priced_services.issuperset(target.items):
        return True
    if quantity is None or not quantity.unit or Tag.PART not in span.tags:
        return False
    return all(item.type == "service" for item in target.items) and not is_measured_in(
        utterance, span, quantity
    )


def _find_clear_command(spans: list[Span]) -> Span | None:
    """Find "apaga tudo", unless it describes the job: "formatação, apaga tudo do celular"."""
    for index, span in enumerate(takewhile(lambda span: not span.is_trade_noun, spans)):
        if span.is_cue(Tag.CLEAR):
            is_negated = get_previous(spans, index).is_cue(Tag.NO, Tag.SYMPTOM, Tag.EXCLUDE)
            location = find_first(scan_forward(spans, index), LINK_TAGS)
            return (
                None
                if is_negated
                or location.kind is Kind.ASSET
                or location.has_any((Tag.GENERIC_DEVICE, Tag.PART))
                else span
            )
    return None


def _keeps_only_named_lines(mention: Mention, mentions: Mentions) -> bool:
    """Detect "deixa só o alinhamento", unless the sentence itself says what to remove."""
    names_removal = any(other.intent is not Intent.INCLUDE for other in mentions.values())
    return Tag.KEEP_ONLY in mention.cues_before and not mention.quantity and not names_removal


def _asks_for_other_variant(mention: Mention, target: Target) -> bool:
    """Detect "põe um filtro também" on an order that has one of several filters."""
    quantity = mention.quantity
    is_one = quantity is None or (quantity.value == 1 and not quantity.unit)
    is_repeat = mention.quantity_sign or Tag.ANOTHER in mention.cues_before
    is_plain_addition = (
        Tag.ADD in mention.cues_before and is_one and not (is_repeat or mention.price)
    )
    return is_plain_addition and len(target.items) > 1


def _find_own_model(utterance: Utterance, spans: list[Span], index: int) -> str | None:
    """Return the model beside the item at `index` when the sentence names several models."""
    scan = scan_backward if utterance.lexicon.is_head_final else scan_forward
    neighbor = find_first(scan(spans, index), (Tag.OF, Tag.RECIPIENT))
    if Tag.MODEL not in neighbor.tags or sum(Tag.MODEL in span.tags for span in spans) == 1:
        return None
    return format_asset_label(utterance, [neighbor])
