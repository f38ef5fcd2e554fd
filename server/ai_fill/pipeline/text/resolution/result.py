"""The last stage: resolves the sentence against the workspace and the draft."""

from decimal import Decimal

from ai_fill.pipeline.operations import FillResult, Operation, SetDiscount
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.matching.models import has_size
from ai_fill.pipeline.text.resolution.lines import LineChanges, resolve_lines
from ai_fill.pipeline.text.resolution.notes import collect_notes
from ai_fill.pipeline.text.resolution.parties import Parties, resolve_parties
from ai_fill.pipeline.text.resolution.prices import convert_to_cents, round_half_up
from ai_fill.pipeline.text.resolution.relevance import describes_job
from ai_fill.pipeline.text.sentence.discounts import Discount
from ai_fill.pipeline.text.sentence.mentions import Intent, Mentions
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_PERCENT = Decimal(100)


def build_result(
    utterance: Utterance, spans: list[Span], mentions: Mentions, discount: Discount | None
) -> FillResult:
    unrecognized = FillResult(outcome="unrecognized_input", transcript=utterance.text)
    if discount is None and not describes_job(spans, mentions):
        return unrecognized
    parties = resolve_parties(utterance, spans)
    changes = resolve_lines(utterance, spans, mentions, parties.asset_label)
    used_spans = _list_used_spans(utterance, spans, mentions, parties, changes)
    operations: list[Operation] = [
        *(party for party in (parties.customer, parties.asset) if party),
        *changes.operations,
    ]
    if discount and (set_discount := _resolve_discount(utterance, discount, changes)):
        operations.append(set_discount)
        used_spans.update(discount.spans)
    elif _is_failed_correction(utterance, changes, has_parties=bool(operations)):
        return FillResult(outcome="item_not_found", transcript=utterance.text)

    if operations or any(span.has_any((Tag.SYMPTOM, Tag.PASSCODE_LABEL)) for span in spans):
        operations.extend(collect_notes(utterance, spans, used_spans))
    if not operations:
        return unrecognized
    return FillResult(outcome="parsed", transcript=utterance.text, operations=tuple(operations))


def _is_failed_correction(utterance: Utterance, changes: LineChanges, *, has_parties: bool) -> bool:
    intents = {
        mention.intent for mention in changes.unresolved if mention.span.kind is not Kind.AMOUNT
    }
    if changes.operations or not intents:
        return False
    has_lines = bool(utterance.draft.items)
    # "Gol da Rita, sem filtro" describes a job, whereas "tira o filtro" expects a line.
    if intents == {Intent.EXCLUDE}:
        return has_lines and not has_parties
    return has_lines or not has_parties


def _resolve_discount(
    utterance: Utterance, discount: Discount, changes: LineChanges
) -> SetDiscount | None:
    cents = _calculate_discount(discount, changes)
    if cents is None or discount.amount.is_doubtful:
        return None
    indexes = [index for span in discount.spans for index in span.indexes]
    return SetDiscount(
        discount_cents=cents, source_text=utterance.get_text(min(indexes), max(indexes) + 1)
    )


def _calculate_discount(discount: Discount, changes: LineChanges) -> int | None:
    """Return the discount in cents, or None for a target total above the subtotal."""
    amount, subtotal_cents = discount.amount, changes.calculate_subtotal()
    if amount.role is AmountRole.PERCENT:
        base_cents = (
            changes.calculate_item_total(discount.item) if discount.item else subtotal_cents
        )
        return round_half_up(base_cents * min(amount.value, MAX_PERCENT) / MAX_PERCENT)
    if not discount.is_target_total:
        return convert_to_cents(amount.value)
    totals = map(convert_to_cents, amount.readings)
    return min(
        (subtotal_cents - total for total in totals if total <= subtotal_cents), default=None
    )


def _list_used_spans(
    utterance: Utterance,
    spans: list[Span],
    mentions: Mentions,
    parties: Parties,
    changes: LineChanges,
) -> set[Span]:
    kinds = {Kind.ASSET, Kind.PLATE, Kind.SERIAL}
    if parties.customer:
        kinds |= {Kind.CUSTOMER, Kind.PHONE}
    resolved = (mention for mention in mentions.values() if mention not in changes.unresolved)
    item_spans = {
        span
        for mention in resolved
        for span in (mention.span, *mention.amount_spans)
        if not _has_unrecorded_size(utterance, span, changes)
    }
    return item_spans | {span for span in spans if span.kind in kinds}


def _has_unrecorded_size(utterance: Utterance, span: Span, changes: LineChanges) -> bool:
    """Detect "bateria 60 amperes" for the catalog's "Bateria": only the notes can keep the size."""
    text = utterance.get_text(span.start, span.end)
    names = (
        addition.name for addition in changes.additions.operations if addition.source_text == text
    )
    return has_size(utterance.tokens[span.start : span.end]) and any(
        not any(map(str.isdigit, name)) for name in names
    )
