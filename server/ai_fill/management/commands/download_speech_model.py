import tarfile
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from ai_fill.pipeline.speech.whisper_files import find_whisper_files, install_whisper_files


class Command(BaseCommand):
    help = "Downloads the Whisper model at SPEECH_MODEL_URL into SPEECH_MODEL_DIRECTORY."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        directory = settings.SPEECH_MODEL_DIRECTORY
        if find_whisper_files(directory):
            self.stdout.write(f"The speech model is already installed in {directory}.")
            return
        if not settings.SPEECH_MODEL_URL:
            self.stdout.write("SPEECH_MODEL_URL is empty: Portuguese speech is unavailable.")
            return
        try:
            install_whisper_files(
                url=settings.SPEECH_MODEL_URL,
                sha256=settings.SPEECH_MODEL_SHA256,
                directory=directory,
            )
        except (OSError, ValueError, tarfile.TarError) as error:
            raise CommandError(f"The speech model was not installed: {error}") from error
        self.stdout.write(f"Installed the speech model in {directory}.")
