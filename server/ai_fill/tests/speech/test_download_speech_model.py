import hashlib
import io
import tarfile

import pytest
from django.core.management import CommandError, call_command

MODEL_FILE_NAMES = {"small-encoder.int8.onnx", "small-decoder.int8.onnx", "small-tokens.txt"}


@pytest.fixture
def build_archive(whisper_directory):
    def build(file_names=MODEL_FILE_NAMES):
        output = io.BytesIO()
        with tarfile.open(fileobj=output, mode="w:bz2") as archive:
            archive.addfile(tarfile.TarInfo("sherpa-onnx-whisper-small/small-encoder.onnx"))
            for name in file_names:
                archive.add(whisper_directory / name, f"sherpa-onnx-whisper-small/{name}")
        return output.getvalue()

    return build


@pytest.fixture
def serve_archive(httpserver, settings):
    def serve(archive, *, served_length=None, status=200):
        handler = httpserver.expect_oneshot_request("/model.tar.bz2")
        handler.respond_with_data(archive[:served_length], status=status)
        settings.SPEECH_MODEL_URL = httpserver.url_for("/model.tar.bz2")
        settings.SPEECH_MODEL_SHA256 = hashlib.sha256(archive).hexdigest()

    return serve


def list_file_names(directory):
    return {path.name for path in directory.iterdir()}


def test_installs_only_the_model_files(serve_archive, build_archive, model_directory):
    serve_archive(build_archive())

    call_command("download_speech_model")

    assert list_file_names(model_directory) == MODEL_FILE_NAMES


def test_installed_model_is_not_downloaded_again(serve_archive, build_archive, httpserver):
    serve_archive(build_archive())

    call_command("download_speech_model")
    call_command("download_speech_model")

    assert len(httpserver.log) == 1


def test_empty_url_skips_the_download(settings, model_directory):
    settings.SPEECH_MODEL_URL = ""

    call_command("download_speech_model")

    assert not model_directory.exists()


@pytest.mark.parametrize(
    ("fault", "message"), [({"served_length": 100}, "SHA256"), ({"status": 404}, "404")]
)
def test_failed_download_installs_nothing(
    serve_archive, build_archive, model_directory, fault, message
):
    serve_archive(build_archive(), **fault)

    with pytest.raises(CommandError, match=message):
        call_command("download_speech_model")

    assert list_file_names(model_directory) == set()


def test_incomplete_archive_installs_nothing(serve_archive, build_archive, model_directory):
    serve_archive(build_archive({"small-tokens.txt"}))

    with pytest.raises(CommandError, match="lacks"):
        call_command("download_speech_model")

    assert list_file_names(model_directory) == set()


def test_files_of_a_killed_download_are_removed(serve_archive, build_archive, model_directory):
    (model_directory / ".download-killed").mkdir(parents=True)
    serve_archive(build_archive())

    call_command("download_speech_model")

    assert list_file_names(model_directory) == MODEL_FILE_NAMES
