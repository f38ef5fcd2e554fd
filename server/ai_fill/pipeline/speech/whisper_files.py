"""Finds and installs the files of a Whisper model in sherpa-onnx's export format."""

import shutil
import tarfile
import tempfile
from pathlib import Path, PurePosixPath
from typing import NamedTuple

import pooch

ENCODER_SUFFIX = "-encoder.int8.onnx"
DECODER_SUFFIX = "-decoder.int8.onnx"
TOKENS_SUFFIX = "-tokens.txt"
STAGING_PREFIX = ".download-"


class WhisperFiles(NamedTuple):
    encoder: Path
    decoder: Path
    tokens: Path


def find_whisper_files(directory: Path) -> WhisperFiles | None:
    """Returns the files of the model in `directory`, of any size, or None if one is missing."""
    for tokens in sorted(directory.glob(f"*{TOKENS_SUFFIX}")):
        model_name = tokens.name.removesuffix(TOKENS_SUFFIX)
        encoder = directory / f"{model_name}{ENCODER_SUFFIX}"
        decoder = directory / f"{model_name}{DECODER_SUFFIX}"
        if encoder.is_file() and decoder.is_file():
            return WhisperFiles(encoder, decoder, tokens)
    return None


def install_whisper_files(*, url: str, sha256: str, directory: Path) -> None:
    """Downloads the archive at `url` and moves its model files into `directory`.

    Each file arrives by an atomic rename, so `find_whisper_files` never finds a partial model.
    """
    directory.mkdir(parents=True, exist_ok=True)
    for killed_download in directory.glob(f"{STAGING_PREFIX}*"):
        shutil.rmtree(killed_download)
    with tempfile.TemporaryDirectory(dir=directory, prefix=STAGING_PREFIX) as staging_name:
        staging_directory = Path(staging_name)
        archive_path = pooch.retrieve(
            url, known_hash=f"sha256:{sha256}", path=staging_directory, progressbar=True
        )
        _extract_model_files(Path(archive_path), staging_directory)
        files = find_whisper_files(staging_directory)
        if files is None:
            raise ValueError(
                f"The archive lacks *{ENCODER_SUFFIX}, *{DECODER_SUFFIX} or *{TOKENS_SUFFIX}."
            )
        for path in files:
            path.replace(directory / path.name)


def _extract_model_files(archive_path: Path, output_directory: Path) -> None:
    with tarfile.open(archive_path, "r|*") as archive:
        for member in archive:
            name = PurePosixPath(member.name).name
            is_model_file = name.endswith((ENCODER_SUFFIX, DECODER_SUFFIX, TOKENS_SUFFIX))
            if is_model_file and (source := archive.extractfile(member)):
                with (output_directory / name).open("wb") as destination:
                    shutil.copyfileobj(source, destination)
