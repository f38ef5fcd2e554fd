"""Multilingual speech recognition with Whisper on sherpa-onnx."""

import re
from collections.abc import Sequence

import sherpa_onnx

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.phrase_set import PhraseSet
from ai_fill.pipeline.speech.recognizer import Hypothesis
from ai_fill.pipeline.speech.whisper_files import WhisperFiles
from ai_fill.pipeline.timing import measure_stage

# sherpa-onnx's default of 6 truncates fast Portuguese.
MAX_TOKENS_PER_SECOND = 11

_CAPTION_ARTIFACT = re.compile(r"\[.*?\]|\(.*?\)|\*.*?\*|^\s*(?:Legendas?|Subtitles by) .*")


class WhisperRecognizer:
    # sherpa-onnx drops audio past 30 seconds, and tokens past 224 (20 seconds at the rate above).
    max_segment_seconds = 20.0
    supports_bias = False

    def __init__(self, files: WhisperFiles, thread_count: int) -> None:
        self._recognizer = sherpa_onnx.OfflineRecognizer.from_whisper(
            encoder=str(files.encoder),
            decoder=str(files.decoder),
            tokens=str(files.tokens),
            language="pt",
            num_threads=thread_count,
        )

    def recognize_speech(
        self, samples: Samples, *, language: str, phrase_sets: Sequence[PhraseSet]
    ) -> list[Hypothesis]:
        """Returns one greedy hypothesis. sherpa-onnx cannot bias Whisper toward `phrase_sets`."""
        with measure_stage("whisper"):
            stream = self._recognizer.create_stream()
            stream.set_option("language", language)
            stream.set_option("max_tokens_per_second", str(MAX_TOKENS_PER_SECOND))
            stream.accept_waveform(SAMPLE_RATE, samples)
            self._recognizer.decode_stream(stream)
        return [Hypothesis(remove_caption_artifacts(stream.result.text), 0.0)]


def remove_caption_artifacts(text: str) -> str:
    """Whisper learned from subtitles, so for noise it writes sound descriptions and credits."""
    return " ".join(_CAPTION_ARTIFACT.sub("", text).split())
