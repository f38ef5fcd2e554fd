"""Voice activity detection (VAD) in any language, with the detector in Moonshine's library."""

import threading
from typing import NamedTuple

import numpy as np
from moonshine_voice import ModelArch
from moonshine_voice.transcriber import Transcriber
from numpy.typing import NDArray

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.moonshine_model import MODEL_DIRECTORY

# The model classifies frames of 32 ms. Every count below is in frames.
FRAME_LENGTH = 512
# The library's run time is quadratic in the length of one call.
BLOCK_FRAME_COUNT = 64
# The library never resets the model's recurrent state, and a noisy recording leaves it insensitive
# to the next one. Faint white noise clears it in fewer frames than digital silence does.
RESET_SAMPLES = np.random.default_rng(0).normal(scale=0.001, size=12 * FRAME_LENGTH).tolist()

# The model runs only near frames whose energy in the speech band stands out from the noise floor:
# by a fixed margin, or by a share of the dynamic range when steady noise makes that range small.
SPEECH_BAND = slice(200 * FRAME_LENGTH // SAMPLE_RATE, 3400 * FRAME_LENGTH // SAMPLE_RATE)
FLOOR_AND_PEAK_PERCENTILES = (10, 98)
MAX_ENERGY_MARGIN_DB = 9.0
DYNAMIC_RANGE_SHARE = 0.45
ENERGY_CONTEXT_FRAME_COUNT = 4

# A voiced frame counts only when enough frames within the padding around it are voiced too.
PADDING_FRAME_COUNT = 8
MIN_VOICED_FRAME_COUNT = 7

FrameMask = NDArray[np.bool_]


class Span(NamedTuple):
    """A range of sample indexes; `end` is exclusive. Padding can extend it past the recording."""

    start: int
    end: int


class VoiceActivityDetector:
    # The library keeps one recurrent state for the whole process.
    _lock = threading.Lock()

    def __init__(self) -> None:
        # A window and a look-behind of one frame turn off the library's own smoothing.
        options = {
            "skip_transcription": "true",
            "return_audio_data": "false",
            "vad_window_duration": FRAME_LENGTH / SAMPLE_RATE,
            "vad_look_behind_sample_count": FRAME_LENGTH,
        }
        self._transcriber = Transcriber(MODEL_DIRECTORY, ModelArch.TINY, options=options)

    def detect_speech(self, samples: Samples) -> list[Span]:
        frames = samples[: len(samples) - len(samples) % FRAME_LENGTH].reshape(-1, FRAME_LENGTH)
        if len(frames) < MIN_VOICED_FRAME_COUNT:
            return []
        is_candidate = _find_frames_above_noise_floor(frames)
        is_voiced = np.zeros_like(is_candidate)
        is_voiced[is_candidate] = self._classify_frames(frames[is_candidate])

        is_voiced &= _count_neighbors(is_voiced, PADDING_FRAME_COUNT) >= MIN_VOICED_FRAME_COUNT
        is_in_span = (
            _count_neighbors(np.pad(is_voiced, PADDING_FRAME_COUNT), PADDING_FRAME_COUNT) > 0
        )
        edges = (
            np.flatnonzero(np.diff(is_in_span, prepend=False, append=False)) - PADDING_FRAME_COUNT
        )
        return [
            Span(start * FRAME_LENGTH, end * FRAME_LENGTH)
            for start, end in edges.reshape(-1, 2).tolist()
        ]

    def _classify_frames(self, frames: Samples) -> FrameMask:
        is_voiced = np.zeros(len(frames), np.bool_)
        frames_per_second = SAMPLE_RATE / FRAME_LENGTH
        with self._lock:
            self._transcriber.transcribe_without_streaming(RESET_SAMPLES)
            for offset in range(0, len(frames), BLOCK_FRAME_COUNT):
                block = frames[offset : offset + BLOCK_FRAME_COUNT].ravel().tolist()
                for line in self._transcriber.transcribe_without_streaming(block).lines:
                    start = offset + round(line.start_time * frames_per_second)
                    is_voiced[start : start + round(line.duration * frames_per_second)] = True
        return is_voiced


def _find_frames_above_noise_floor(frames: Samples) -> FrameMask:
    spectra = np.fft.rfft(frames * np.hanning(FRAME_LENGTH).astype(np.float32))[:, SPEECH_BAND]
    energies_db = 10 * np.log10(np.square(np.abs(spectra)).sum(axis=1) + np.finfo(np.float32).eps)
    floor_db, peak_db = np.percentile(energies_db, FLOOR_AND_PEAK_PERCENTILES)
    margin_db = min(MAX_ENERGY_MARGIN_DB, DYNAMIC_RANGE_SHARE * (peak_db - floor_db))
    return _count_neighbors(energies_db > floor_db + margin_db, ENERGY_CONTEXT_FRAME_COUNT) > 0


def _count_neighbors(mask: FrameMask, radius: int) -> NDArray[np.int64]:
    """Returns, for each frame, the number of set frames within `radius` of it."""
    return np.convolve(mask, np.ones(2 * radius + 1, np.int64))[radius:-radius]
