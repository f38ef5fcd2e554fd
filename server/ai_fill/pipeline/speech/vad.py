"""Voice activity detection (VAD) in any language, with the detector in Moonshine's library."""

import threading
from typing import NamedTuple

from moonshine_voice import ModelArch, Transcriber

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.moonshine_model import MODEL_DIRECTORY


class Span(NamedTuple):
    """A range of sample indexes; `end` is exclusive."""

    start: int
    end: int


class VoiceActivityDetector:
    def __init__(self) -> None:
        options = {"skip_transcription": "true", "return_audio_data": "false"}
        self._transcriber = Transcriber(MODEL_DIRECTORY, ModelArch.TINY, options=options)
        # The library has one recurrent VAD state for the whole process.
        self._lock = threading.Lock()

    def detect_speech(self, samples: Samples) -> list[Span]:
        with self._lock:
            lines = self._transcriber.transcribe_without_streaming(samples.tolist()).lines
        return [
            Span(
                round(line.start_time * SAMPLE_RATE),
                round((line.start_time + line.duration) * SAMPLE_RATE),
            )
            for line in lines
        ]
