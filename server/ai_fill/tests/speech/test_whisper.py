import shutil

import pytest

from ai_fill.checks import check_speech_model_installed, check_speech_model_names
from ai_fill.pipeline.speech.whisper import remove_caption_artifacts
from benchmarks.fill.synthetic_speech import create_silence, encode_audio, synthesize_speech


@pytest.fixture(scope="module")
def recording():
    return encode_audio(synthesize_speech("troca de óleo", voice="pt-br"))


@pytest.fixture
def installed_model(whisper_directory, model_directory):
    shutil.copytree(whisper_directory, model_directory)


def test_portuguese_recording_without_the_model_answers_503(post_fill, recording):
    response = post_fill(audio=recording, locale="pt-BR")

    assert (response.status_code, response.json()["code"]) == (503, "speech_model_unavailable")


def test_portuguese_text_needs_no_speech_model(post_fill):
    assert post_fill(text="troca de óleo 120", locale="pt-BR").json()["outcome"] == "parsed"


def test_model_is_used_without_a_restart(post_fill, recording, whisper_directory, model_directory):
    post_fill(audio=recording, locale="pt-BR")
    shutil.copytree(whisper_directory, model_directory)

    assert post_fill(audio=recording, locale="pt-BR").json()["transcript"] == "Troca de óleo"


def test_whisper_transcript_is_matched_to_the_catalog(post_fill, recording, installed_model):
    catalog = [{"id": "s1", "name": "Troca de óleo", "priceCents": 12000}]

    response = post_fill(audio=recording, locale="pt-BR", catalog=catalog)

    assert response.json()["operations"][0]["catalogItemId"] == "s1"


def test_silence_does_not_reach_whisper(post_fill, installed_model):
    response = post_fill(audio=encode_audio(create_silence(2)), locale="pt-BR")

    assert response.json()["transcript"] == ""


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" [SOM DE MOTOR]", ""),
        (" Legendas pela comunidade", ""),
        (" Troca (buzina) de óleo", "Troca de óleo"),
    ],
)
def test_caption_artifacts_are_removed(text, expected):
    assert remove_caption_artifacts(text) == expected


def test_setting_selects_whisper_for_english(post_fill, recording, installed_model, settings):
    settings.SPEECH_MODELS = {"en": "whisper", "pt-BR": "whisper"}

    assert post_fill(audio=recording, locale="en").json()["transcript"] == "Oil change"


def test_model_with_a_missing_file_is_unavailable(
    post_fill, recording, installed_model, model_directory
):
    (model_directory / "small-decoder.int8.onnx").unlink()

    assert post_fill(audio=recording, locale="pt-BR").status_code == 503


def test_corrupt_model_is_unavailable(post_fill, recording, installed_model, model_directory):
    (model_directory / "small-decoder.int8.onnx").write_bytes(b"truncated")

    assert post_fill(audio=recording, locale="pt-BR").status_code == 503


def test_system_check_refuses_the_english_model_for_portuguese(settings):
    settings.SPEECH_MODELS = {"en": "moonshine", "pt-BR": "moonshine"}

    assert [error.id for error in check_speech_model_names()] == ["ai_fill.E001"]


def test_deploy_check_fails_without_the_model():
    assert [error.id for error in check_speech_model_installed()] == ["ai_fill.E002"]


def test_deploy_check_passes_with_the_model(installed_model):
    assert check_speech_model_installed() == []
