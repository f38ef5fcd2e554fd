"""The interface that every speech model implements."""

from collections.abc import Sequence
from typing import NamedTuple, Protocol

from ai_fill.pipeline.speech.audio import Samples
from ai_fill.pipeline.speech.phrase_set import PhraseSet


class Hypothesis(NamedTuple):
    text: str
    # Natural log, with the phrase bonus included. Comparable only within one recording.
    log_probability: float


class SpeechRecognizer(Protocol):
    max_segment_seconds: float
    supports_bias: bool

    def recognize_speech(
        self, samples: Samples, *, language: str, phrase_sets: Sequence[PhraseSet]
    ) -> list[Hypothesis]:
        """Returns the hypotheses for one segment, best first. `language` is an ISO 639-1 code."""
