"""Decodes a recording to the mono 16 kHz samples that the speech models take."""

import io
from collections.abc import Iterator

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from ai_fill.pipeline.errors import CaptureError

Samples = NDArray[np.float32]

SAMPLE_RATE = 16_000
MAX_DURATION_SECONDS = 180
# A recorder that stops at the limit writes slightly more: encoder padding and timer delay.
DURATION_TOLERANCE_SECONDS = 0.75
MIN_PEAK_AMPLITUDE = 0.1
# FFmpeg's other demuxers include playlists, which open the files and URLs that they list.
DEMUXER_NAMES = "mov,ogg,matroska,mp3,wav,amr,aac,flac,caf"


def decode_audio(data: bytes) -> Samples:
    with _open_container(data) as container:
        chunks = [np.empty(0, np.float32)]
        sample_count = 0
        try:
            for chunk in _decode_chunks(container):
                sample_count += len(chunk)
                _check_duration(sample_count / SAMPLE_RATE)
                chunks.append(chunk)
        except (av.FFmpegError, ValueError) as error:
            raise _build_unreadable_error() from error
    if sample_count == 0:
        raise _build_unreadable_error()
    # A floating-point WAV file can hold NaN and values outside the nominal range.
    return np.clip(np.nan_to_num(np.concatenate(chunks)), -1, 1)


def amplify_quiet_audio(samples: Samples) -> Samples:
    """Raises a faint recording to a level at which the voice activity detector responds."""
    peak_amplitude = float(np.abs(samples).max())
    if 0 < peak_amplitude < MIN_PEAK_AMPLITUDE:
        return samples / np.float32(peak_amplitude / MIN_PEAK_AMPLITUDE)
    return samples


def _open_container(data: bytes) -> InputContainer:
    try:
        container = av.open(
            io.BytesIO(data),
            mode="r",
            options={"format_whitelist": DEMUXER_NAMES},
        )
    except av.FFmpegError as error:
        # An m4a file has its index at the end, so a truncated one cannot be opened.
        is_m4a = data[4:8] == b"ftyp"
        raise (_build_unreadable_error() if is_m4a else _build_unsupported_error()) from error
    if not container.streams.audio:
        container.close()
        raise _build_unsupported_error()
    return container


def _decode_chunks(container: InputContainer) -> Iterator[Samples]:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    for frame in container.decode(audio=0):
        yield from map(_read_samples, resampler.resample(frame))
    yield from map(_read_samples, resampler.resample(None))


def _read_samples(frame: av.AudioFrame) -> Samples:
    return np.asarray(frame.to_ndarray()[0], dtype=np.float32)


def _check_duration(duration_seconds: float) -> None:
    if duration_seconds > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise CaptureError(
            "audio_too_long",
            f"`audio` is longer than the limit of {MAX_DURATION_SECONDS // 60} minutes.",
        )


def _build_unsupported_error() -> CaptureError:
    return CaptureError(
        "unsupported_audio", "`audio` is not an m4a, Ogg, WebM, mp3, wav or AMR recording."
    )


def _build_unreadable_error() -> CaptureError:
    return CaptureError("unreadable_audio", "`audio` is truncated, corrupt or has no samples.")
