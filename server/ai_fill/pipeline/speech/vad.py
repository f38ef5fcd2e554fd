"""Voice activity detection (VAD) in any language, with the detector in Moonshine's library."""

import threading
from typing import NamedTuple

import numpy as np
from moonshine_voice import ModelArch
from moonshine_voice.transcriber import Transcriber
from numpy.typing import NDArray

from ai_fill.pipeline.speech.audio import SAMPLE_RATE, Samples
from ai_fill.pipeline.speech.moonshine_model import MODEL_DIRECTORY

# The model classifies frames of 32 ms.
FRAME_LENGTH = 512
FRAME_SECONDS = FRAME_LENGTH / SAMPLE_RATE
# After a block that ends in speech, the next frames above the noise floor are assumed to be speech.
BLOCK_FRAME_COUNT = 12
SKIPPED_FRAME_COUNT = 36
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
# In noise the model can respond a second late, so loud frames this close to speech are speech.
HYSTERESIS_FRAME_COUNT = 36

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
            "vad_window_duration": FRAME_SECONDS,
            "vad_look_behind_sample_count": FRAME_LENGTH,
        }
        self._transcriber = Transcriber(MODEL_DIRECTORY, ModelArch.TINY, options=options)

    def detect_speech(self, samples: Samples) -> list[Span]:
        frames = samples[: len(samples) - len(samples) % FRAME_LENGTH].reshape(-1, FRAME_LENGTH)
        if len(frames) < MIN_VOICED_FRAME_COUNT:
            return []
        is_voiced = np.zeros(len(frames), np.bool_)
        is_loud = _find_frames_above_noise_floor(frames)
        candidate_runs = _find_runs(_count_neighbors(is_loud, ENERGY_CONTEXT_FRAME_COUNT) > 0)
        with self._lock:
            self._transcriber.transcribe_without_streaming(RESET_SAMPLES)
            for start, end in candidate_runs:
                is_voiced[start:end] = self._classify_run(frames[start:end])

        is_voiced &= _count_neighbors(is_voiced, PADDING_FRAME_COUNT) >= MIN_VOICED_FRAME_COUNT
        is_voiced |= is_loud & (_count_neighbors(is_voiced, HYSTERESIS_FRAME_COUNT) > 0)
        padded_counts = _count_neighbors(
            np.pad(is_voiced, PADDING_FRAME_COUNT), PADDING_FRAME_COUNT
        )
        spans = (_find_runs(padded_counts > 0) - PADDING_FRAME_COUNT) * FRAME_LENGTH
        return [Span(start, end) for start, end in spans.tolist()]

    def _classify_run(self, frames: Samples) -> FrameMask:
        is_voiced = np.ones(len(frames), np.bool_)
        start = 0
        while start < len(frames):
            end = start + BLOCK_FRAME_COUNT
            is_voiced[start:end] = self._classify_block(frames[start:end])
            ends_in_speech = is_voiced[end - MIN_VOICED_FRAME_COUNT : end].all()
            start = end + SKIPPED_FRAME_COUNT if ends_in_speech else end
        return is_voiced

    def _classify_block(self, frames: Samples) -> FrameMask:
        is_voiced = np.zeros(len(frames), np.bool_)
        for line in self._transcriber.transcribe_without_streaming(frames.ravel().tolist()).lines:
            start = round(line.start_time / FRAME_SECONDS)
            is_voiced[start : start + round(line.duration / FRAME_SECONDS)] = True
        return is_voiced


def _find_runs(mask: FrameMask) -> NDArray[np.intp]:
    """Returns a row with the start and the exclusive end of each run of set frames."""
    return np.flatnonzero(np.diff(mask, prepend=False, append=False)).reshape(-1, 2)


def _find_frames_above_noise_floor(frames: Samples) -> FrameMask:
    spectra = np.fft.rfft(frames * np.hanning(FRAME_LENGTH).astype(np.float32))[:, SPEECH_BAND]
    energies_db = 10 * np.log10(np.square(np.abs(spectra)).sum(axis=1) + np.finfo(np.float32).eps)
    floor_db, peak_db = np.percentile(energies_db, FLOOR_AND_PEAK_PERCENTILES)
    margin_db = min(MAX_ENERGY_MARGIN_DB, DYNAMIC_RANGE_SHARE * (peak_db - floor_db))
    return np.asarray(energies_db > floor_db + margin_db)


def _count_neighbors(mask: FrameMask, radius: int) -> NDArray[np.int64]:
    """Returns, for each frame, the number of set frames within `radius` of it."""
    return np.convolve(mask.astype(np.int64), np.ones(2 * radius + 1, np.int64))[radius:-radius]
