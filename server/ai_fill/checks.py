from typing import Any

from django.conf import settings
from django.core.checks import Error, register

from ai_fill.pipeline.speech.whisper_files import find_whisper_files

SUPPORTED_SPEECH_MODELS = {"en": ("moonshine", "whisper"), "pt-BR": ("whisper",)}


@register()
def check_speech_model_names(**kwargs: Any) -> list[Error]:
    return [
        Error(
            f"The speech model for {locale} is {settings.SPEECH_MODELS[locale]!r}.",
            hint=f"Expected one of: {', '.join(model_names)}.",
            id="ai_fill.E001",
        )
        for locale, model_names in SUPPORTED_SPEECH_MODELS.items()
        if settings.SPEECH_MODELS[locale] not in model_names
    ]


@register(deploy=True)
def check_speech_model_installed(**kwargs: Any) -> list[Error]:
    if find_whisper_files(settings.SPEECH_MODEL_DIRECTORY):
        return []
    return [
        Error(
            f"SPEECH_MODEL_DIRECTORY ({settings.SPEECH_MODEL_DIRECTORY}) has no Whisper model.",
            hint="Run `manage.py download_speech_model`.",
            id="ai_fill.E002",
        )
    ]
