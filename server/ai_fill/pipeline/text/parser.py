"""Turns text into operations on a draft. docs/fill-text.md describes the stages."""

from collections.abc import Sequence

from ai_fill.pipeline.context import Draft, LineOfWork
from ai_fill.pipeline.operations import (
    AddItem,
    AppendNote,
    FillResult,
    Operation,
    SetAsset,
    SetCustomer,
)
from ai_fill.pipeline.text.index import MatchIndex
from ai_fill.pipeline.text.resolution.result import build_result
from ai_fill.pipeline.text.sentence.attachment import attach_amounts
from ai_fill.pipeline.text.sentence.discounts import find_discount
from ai_fill.pipeline.text.sentence.ellipsis import complete_ellipses
from ai_fill.pipeline.text.sentence.equipment import complete_asset_labels, recognize_equipment
from ai_fill.pipeline.text.sentence.implied_items import infer_implied_items
from ai_fill.pipeline.text.sentence.mentions import build_mentions
from ai_fill.pipeline.text.sentence.negation import apply_negations
from ai_fill.pipeline.text.sentence.phrases import group_phrases
from ai_fill.pipeline.text.sentence.requests import demote_unrequested_items
from ai_fill.pipeline.text.sentence.self_corrections import apply_self_corrections
from ai_fill.pipeline.text.sentence.unlisted_parties import infer_unlisted_parties
from ai_fill.pipeline.text.spans.segmentation import segment_utterance
from ai_fill.pipeline.text.utterance import read_utterance

REWRITE_STAGES = (
    complete_asset_labels,
    recognize_equipment,
    infer_unlisted_parties,
    complete_ellipses,
    group_phrases,
    infer_implied_items,
    demote_unrequested_items,
    apply_self_corrections,
)

# In the recognizer's unit, the natural logarithm of a probability.
PARSED_BONUS = 1.0
GROUNDED_BONUS = 0.75
UNGROUNDED_PENALTY = 0.5


def parse_text(
    text: str, *, index: MatchIndex, draft: Draft, line_of_work: LineOfWork
) -> FillResult:
    utterance = read_utterance(text, index, draft, line_of_work)
    spans = segment_utterance(utterance)
    for rewrite_spans in REWRITE_STAGES:
        spans = rewrite_spans(utterance, spans)
    discount = find_discount(utterance, spans)
    reserved = discount.spans if discount else ()
    mentions = build_mentions(utterance, spans)
    apply_negations(utterance, spans, mentions, reserved)
    attach_amounts(utterance, spans, mentions, reserved)
    return build_result(utterance, spans, mentions, discount)


def parse_hypotheses(
    hypotheses: Sequence[tuple[str, float]],
    *,
    index: MatchIndex,
    draft: Draft,
    line_of_work: LineOfWork,
) -> FillResult:
    """Parse (text, log probability) pairs and return the likeliest result, given the workspace."""
    best_score, best_result = float("-inf"), FillResult(outcome="unrecognized_input", transcript="")
    for text, log_probability in hypotheses:
        result = parse_text(text, index=index, draft=draft, line_of_work=line_of_work)
        score = log_probability + PARSED_BONUS * (result.outcome == "parsed")
        score += sum(map(_score_grounding, result.operations))
        if score > best_score:
            best_score, best_result = score, result
    return best_result


def _score_grounding(operation: Operation) -> float:
    match operation:
        case (
            AddItem(catalog_item_id=None, price_source="missing")
            | AppendNote(visibility="internal")
        ):
            return -UNGROUNDED_PENALTY
        case (
            AddItem(catalog_item_id=None)
            | SetCustomer(customer_id=None)
            | SetAsset(asset_id=None)
            | AppendNote()
        ):
            return 0
        case _:
            return GROUNDED_BONUS
