"""Chooses the non-overlapping spans with the highest total score."""

from collections import defaultdict
from dataclasses import replace

from ai_fill.pipeline.text.spans.amounts import find_amount_spans
from ai_fill.pipeline.text.spans.assets import find_asset_spans
from ai_fill.pipeline.text.spans.customers import find_customer_spans
from ai_fill.pipeline.text.spans.identifiers import find_identifier_spans
from ai_fill.pipeline.text.spans.items import find_item_spans
from ai_fill.pipeline.text.spans.remarks import find_remark_spans, find_size_spans
from ai_fill.pipeline.text.spans.span import Span
from ai_fill.pipeline.text.spans.words import find_word_spans
from ai_fill.pipeline.text.utterance import Utterance

DETECTORS = (
    find_word_spans,
    find_item_spans,
    find_amount_spans,
    find_size_spans,
    find_remark_spans,
    find_identifier_spans,
    find_customer_spans,
    find_asset_spans,
)


def segment_utterance(utterance: Utterance) -> list[Span]:
    """Return spans that cover every token once, by dynamic programming over token indexes."""
    spans_by_end: dict[int, list[Span]] = defaultdict(list)
    for find_spans in DETECTORS:
        for span in find_spans(utterance):
            spans_by_end[span.end].append(span)

    scores = [0.0]
    last_spans: dict[int, Span] = {}
    for end in range(1, len(utterance.tokens) + 1):
        best = max(spans_by_end[end], key=lambda span: scores[span.start] + span.score)
        last_spans[end] = best
        scores.append(scores[best.start] + best.score)

    spans = []
    end = len(utterance.tokens)
    while end:
        span = last_spans[end]
        spans.append(replace(span, boundary=utterance.tokens[span.start].boundary))
        end = span.start
    return spans[::-1]
