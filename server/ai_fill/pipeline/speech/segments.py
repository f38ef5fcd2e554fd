"""Splits the speech of a recording, at its pauses, into segments that a recognizer can take."""

from collections.abc import Sequence

import numpy as np

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.vad import Span

ENERGY_FRAME_LENGTH = SAMPLE_RATE // 10


def build_segments(samples: Samples, spans: Sequence[Span], max_seconds: float) -> list[Span]:
    """Covers all of `spans` with segments of at most `max_seconds`, cut at the longest pauses."""
    if not spans:
        return []
    whole = Span(spans[0].start, spans[-1].end)
    if whole.end - whole.start <= max_seconds * SAMPLE_RATE:
        return [whole]
    if len(spans) == 1:
        cut = _find_energy_minimum(samples, whole)
        spans = [Span(whole.start, cut), Span(cut, whole.end)]
    index = max(range(1, len(spans)), key=lambda each: spans[each].start - spans[each - 1].end)
    return [
        *build_segments(samples, spans[:index], max_seconds),
        *build_segments(samples, spans[index:], max_seconds),
    ]


def _find_energy_minimum(samples: Samples, span: Span) -> int:
    """Returns the centre of the frame with the least energy in the middle half of `span`."""
    quarter_length = (span.end - span.start) // 4
    starts = range(span.start + quarter_length, span.end - quarter_length, ENERGY_FRAME_LENGTH // 2)
    start = min(
        starts, key=lambda each: np.square(samples[each : each + ENERGY_FRAME_LENGTH]).sum()
    )
    return start + ENERGY_FRAME_LENGTH // 2
