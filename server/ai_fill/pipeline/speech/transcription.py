"""Turns a recording into ranked transcripts: decode, detect speech, split, recognize, join."""

import heapq
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from operator import attrgetter

from ai_fill.pipeline.speech.audio import amplify_quiet_audio, decode_audio
from ai_fill.pipeline.speech.phrase_set import PhraseSet
from ai_fill.pipeline.speech.recognizer import Hypothesis, SpeechRecognizer
from ai_fill.pipeline.speech.segments import build_segments
from ai_fill.pipeline.speech.vad import VoiceActivityDetector
from ai_fill.pipeline.timing import measure_stage

MAX_HYPOTHESIS_COUNT = 4
HYPOTHESIS_MARGIN = 3.0


@dataclass(frozen=True)
class Transcriber:
    detector: VoiceActivityDetector
    recognizer: SpeechRecognizer
    language: str

    def transcribe_recording(
        self, data: bytes, get_phrase_sets: Callable[[], Sequence[PhraseSet]]
    ) -> list[Hypothesis]:
        """Returns the hypotheses for the whole recording, best first; none if it has no speech."""
        with measure_stage("decode"):
            samples = amplify_quiet_audio(decode_audio(data))
        with measure_stage("vad"):
            spans = self.detector.detect_speech(samples)
        with measure_stage("phrases"):
            phrase_sets = get_phrase_sets() if self.recognizer.supports_bias else ()

        hypotheses = [Hypothesis("", 0.0)]
        for segment in build_segments(samples, spans, self.recognizer.max_segment_seconds):
            continuations = self.recognizer.recognize_speech(
                segment, language=self.language, phrase_sets=phrase_sets
            )
            hypotheses = _join_hypotheses(hypotheses, continuations) or hypotheses
        min_log_probability = hypotheses[0].log_probability - HYPOTHESIS_MARGIN
        return [
            each for each in hypotheses if each.text and each.log_probability > min_log_probability
        ]


def _join_hypotheses(heads: list[Hypothesis], tails: list[Hypothesis]) -> list[Hypothesis]:
    joined = (
        Hypothesis(f"{head.text} {tail.text}".strip(), head.log_probability + tail.log_probability)
        for head in heads
        for tail in tails
    )
    return heapq.nlargest(MAX_HYPOTHESIS_COUNT, joined, key=attrgetter("log_probability"))
