import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from ai_fill.pipeline.speech.audio import SAMPLE_RATE
from ai_fill.pipeline.speech.segments import build_segments
from ai_fill.pipeline.speech.vad import Span

SAMPLES = np.random.default_rng(0).uniform(-1, 1, 60 * SAMPLE_RATE).astype(np.float32)


def list_durations(samples, *spans_in_seconds):
    spans = [Span(start * SAMPLE_RATE, end * SAMPLE_RATE) for start, end in spans_in_seconds]
    return [round(len(each) / SAMPLE_RATE) for each in build_segments(samples, spans, 10)]


def test_spans_that_fit_are_joined_without_their_pauses():
    assert list_durations(SAMPLES, (0, 3), (30, 34)) == [7]


def test_cut_is_at_the_longest_pause():
    assert list_durations(SAMPLES, (0, 4), (9, 13), (14, 18)) == [4, 8]


def test_speech_without_a_pause_is_cut_at_its_energy_minimum():
    samples = SAMPLES.copy()
    samples[5 * SAMPLE_RATE : 5 * SAMPLE_RATE + 3000] = 0

    assert list_durations(samples, (0, 14)) == [5, 9]


def test_span_outside_the_recording_is_padded():
    assert list_durations(SAMPLES[:SAMPLE_RATE], (-1, 2)) == [3]


@given(st.lists(st.integers(0, len(SAMPLES)), min_size=2, max_size=20, unique=True).map(sorted))
def test_segments_hold_every_speech_sample_once_within_the_limit(edges):
    spans = list(map(Span, edges[::2], edges[1::2]))

    segments = build_segments(SAMPLES, spans, 10)

    expected = np.concatenate([SAMPLES[start:end] for start, end in spans])
    assert np.array_equal(np.concatenate(segments), expected)
    assert max(map(len, segments)) <= 10 * SAMPLE_RATE
