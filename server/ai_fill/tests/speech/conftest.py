import pytest

from tests.whisper import write_whisper_model


@pytest.fixture(scope="session")
def whisper_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("whisper")
    write_whisper_model(directory)
    return directory


@pytest.fixture(autouse=True)
def model_directory(settings, tmp_path):
    """Hides a Whisper model that is installed on the developer's machine."""
    settings.SPEECH_MODEL_DIRECTORY = tmp_path / "speech-model"
    settings.SPEECH_MODELS = {"en": "moonshine", "pt-BR": "whisper"}
    return settings.SPEECH_MODEL_DIRECTORY
