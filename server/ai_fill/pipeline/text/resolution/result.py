"""The last stage: resolves the sentence against the workspace and the draft."""

from decimal import Decimal

from ai_fill.pipeline.operations import FillResult, Operation, SetDiscount
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.resolution.lines import resolve_lines
from ai_fill.pipeline.text.resolution.notes import collect_notes
from ai_fill.pipeline.text.resolution.parties import Parties, resolve_parties
from ai_fill.pipeline.text.resolution.prices import convert_to_cents, round_half_up
from ai_fill.pipeline.text.resolution.relevance import describes_job
from ai_fill.pipeline.text.sentence.discounts import Discount
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_PERCENT = Decimal(100)


def build_result(
    utterance: Utterance, spans: list[Span], mentions: Mentions, discount: Discount | None
) -> FillResult:
    if discount is None and not describes_job(spans, mentions):
        return FillResult(outcome="unrecognized_input", transcript=utterance.text)
    parties = resolve_parties(utterance, spans)
    changes = resolve_lines(utterance, spans, mentions, parties.asset_label)
    set_discount = (
        _resolve_discount(utterance, discount, changes.calculate_subtotal()) if discount else None
    )
    operations: list[Operation] = [
        operation
        for operation in (parties.customer, parties.asset, *changes.operations, set_discount)
        if operation
    ]
    failures = [
        mention
        for mention in changes.unresolved
        if mention.span.kind is not Kind.AMOUNT
        and (mention.intent is not Intent.EXCLUDE or (utterance.draft.items and not operations))
    ]
    if (
        failures
        and not changes.operations
        and not set_discount
        and (utterance.draft.items or not operations)
    ):
        return FillResult(outcome="item_not_found", transcript=utterance.text)

    resolved = [mention for mention in mentions.values() if mention not in changes.unresolved]
    used = _list_used_spans(spans, resolved, parties) | set(
        discount.spans if discount and set_discount else ()
    )
    notes = collect_notes(utterance, spans, used)
    is_note_only = notes and any(span.has_any((Tag.SYMPTOM, Tag.PASSCODE_LABEL)) for span in spans)
    if not operations and not is_note_only:
        return FillResult(outcome="unrecognized_input", transcript=utterance.text)
    return FillResult(outcome="parsed", transcript=utterance.text, operations=(*operations, *notes))


def _resolve_discount(
    utterance: Utterance, discount: Discount, subtotal_cents: int
) -> SetDiscount | None:
    amount = discount.amount
    cents = convert_to_cents(amount.value)
    if amount.role is AmountRole.PERCENT:
        cents = round_half_up(subtotal_cents * min(amount.value, MAX_PERCENT) / MAX_PERCENT)
    elif discount.is_target_total:
        totals = [convert_to_cents(value) for value in (amount.value, amount.alternative) if value]
        cents = min(
            (subtotal_cents - total for total in totals if total < subtotal_cents), default=-1
        )
    if amount.is_doubtful or cents < 0:
        return None
    start, end = (
        min(span.start for span in discount.spans),
        max(span.end for span in discount.spans),
    )
    return SetDiscount(discount_cents=cents, source_text=utterance.get_text(start, end))


def _list_used_spans(spans: list[Span], mentions: list[Mention], parties: Parties) -> set[Span]:
    kinds = {Kind.ASSET, Kind.PLATE, Kind.SERIAL} | (
        {Kind.CUSTOMER, Kind.PHONE} if parties.customer else set()
    )
    item_spans = {span for mention in mentions for span in (mention.span, *mention.amount_spans)}
    return item_spans | {span for span in spans if span.kind in kinds}
