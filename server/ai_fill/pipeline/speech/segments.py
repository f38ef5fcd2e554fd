"""Cuts the speech of a recording, at its pauses, into segments that a recognizer can take."""

from collections.abc import Sequence

import numpy as np

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.vad import Span

ENERGY_FRAME_LENGTH = SAMPLE_RATE // 10


def build_segments(samples: Samples, spans: Sequence[Span], max_seconds: float) -> list[Samples]:
    """Joins all of `spans` into segments of at most `max_seconds`, cut at the longest pauses."""
    if not spans:
        return []
    if sum(end - start for start, end in spans) <= max_seconds * SAMPLE_RATE:
        return [np.concatenate([_read_span(samples, span) for span in spans])]
    if len(spans) == 1:
        cut_index = _find_energy_minimum(samples, spans[0])
        spans = [Span(spans[0].start, cut_index), Span(cut_index, spans[0].end)]
    index = max(range(1, len(spans)), key=lambda each: _rank_pause(spans, each))
    return [
        *build_segments(samples, spans[:index], max_seconds),
        *build_segments(samples, spans[index:], max_seconds),
    ]


def _rank_pause(spans: Sequence[Span], index: int) -> tuple[int, int]:
    """Ranks the pause before `spans[index]` by its length, then by how central it is."""
    return spans[index].start - spans[index - 1].end, min(index, len(spans) - index)


def _read_span(samples: Samples, span: Span) -> Samples:
    """Pads with silence outside the recording: the models mishear a word at the very edge."""
    padding = max(0, -span.start), max(0, span.end - len(samples))
    return np.pad(samples[max(0, span.start) : span.end], padding)


def _find_energy_minimum(samples: Samples, span: Span) -> int:
    """Returns the center of the frame with the least energy in the middle half of `span`."""
    quarter_length = (span.end - span.start) // 4
    starts = range(span.start + quarter_length, span.end - quarter_length, ENERGY_FRAME_LENGTH // 2)
    start = min(starts, key=lambda each: samples[each : each + ENERGY_FRAME_LENGTH].var())
    return start + ENERGY_FRAME_LENGTH // 2
