from contextlib import suppress

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from ai_fill.pipeline.errors import CaptureError
from ai_fill.pipeline.speech.audio import SAMPLE_RATE, decode_audio
from benchmarks.fill.synthetic_speech import create_silence, encode_audio

TONE = (0.5 * np.sin(np.arange(SAMPLE_RATE) * 0.1)).astype(np.float32)
FORMATS = {
    "m4a": ("ipod", "aac", 44_100),
    "ogg": ("ogg", "libopus", 48_000),
    "webm": ("webm", "libopus", 48_000),
    "mp3": ("mp3", "libmp3lame", 44_100),
    "wav": ("wav", "pcm_s16le", 22_050),
}
FILES = {name: encode_audio(TONE, *arguments) for name, arguments in FORMATS.items()}
# PyAV has no AMR encoder. Each frame is 20 ms: a byte for its type, then its payload.
AMR_HEADER = b"#!AMR\n"
AMR_SPEECH_FRAME = b"\x3c" + bytes(31)
AMR_COMFORT_NOISE_FRAME = b"\x44" + bytes(5)
AMR_NO_DATA_FRAME = b"\x7c"
FILES["amr"] = AMR_HEADER + AMR_SPEECH_FRAME * 50


def get_error_code(data):
    with pytest.raises(CaptureError) as error:
        decode_audio(data)
    return error.value.code


@pytest.mark.parametrize("name", FILES)
def test_decodes_each_format_to_16_khz(name):
    assert len(decode_audio(FILES[name])) == pytest.approx(SAMPLE_RATE, rel=0.1)


def test_amr_pause_frames_decode_as_silence():
    frames = AMR_SPEECH_FRAME * 25 + AMR_COMFORT_NOISE_FRAME + AMR_NO_DATA_FRAME * 24

    assert len(decode_audio(AMR_HEADER + frames)) == SAMPLE_RATE


def test_recording_at_the_duration_limit_is_accepted():
    assert len(decode_audio(encode_audio(create_silence(180)))) == 180 * SAMPLE_RATE


def test_recording_over_the_duration_limit_answers_413(post_fill):
    response = post_fill(audio=encode_audio(create_silence(181)))

    assert (response.status_code, response.json()["code"]) == (413, "audio_too_long")
    assert "3 minutes" in response.json()["message"]


def test_truncated_m4a_is_unreadable():
    assert get_error_code(FILES["m4a"][:2000]) == "unreadable_audio"


def test_wav_header_without_samples_is_unreadable():
    header_length = FILES["wav"].index(b"data") + 8

    assert get_error_code(FILES["wav"][:header_length]) == "unreadable_audio"


def test_playlist_is_unsupported(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    (tmp_path / "tone.wav").write_bytes(FILES["wav"])

    assert get_error_code(b"ffconcat version 1.0\nfile tone.wav\n") == "unsupported_audio"


def test_non_finite_samples_are_replaced():
    data = encode_audio(np.array([np.nan, np.inf] * 100, np.float32), "wav", "pcm_f32le")

    assert np.isfinite(decode_audio(data)).all()


@pytest.mark.parametrize("name", FILES)
@given(random=st.randoms(use_true_random=False))
def test_damaged_file_decodes_or_raises_capture_error(name, random):
    data = bytearray(FILES[name])
    for _ in range(5):
        data[random.randrange(random.choice([100, len(data)]))] = random.randrange(256)
    length = random.choice([len(data), random.randrange(len(data))])

    with suppress(CaptureError):
        assert len(decode_audio(bytes(data[:length]))) > 0
