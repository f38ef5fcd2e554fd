"""The process's inference models. Each is loaded once and shared by all threads."""

import logging
import threading

from cachetools import cached
from django.conf import settings

from ai_fill.pipeline.context import Locale
from ai_fill.pipeline.speech.bias_phrases import load_general_phrase_sets
from ai_fill.pipeline.speech.moonshine import MoonshineRecognizer
from ai_fill.pipeline.speech.recognizer import SpeechRecognizer
from ai_fill.pipeline.speech.vad import VoiceActivityDetector
from ai_fill.pipeline.speech.whisper import WhisperRecognizer
from ai_fill.pipeline.speech.whisper_files import WhisperFiles, find_whisper_files
from ai_fill.pipeline.text.language.lexicon import load_lexicon
from ai_fill.pipeline.vision.ocr import TextReader

logger = logging.getLogger(__name__)


def load_models() -> None:
    """Loads every installed model, so that no request waits for one. Call at server start-up."""
    get_voice_activity_detector()
    get_text_reader()
    load_general_phrase_sets(customer_count=0)
    for locale in ("en", "pt-BR"):
        load_lexicon(locale)
        find_speech_recognizer(locale)


def find_speech_recognizer(locale: Locale) -> SpeechRecognizer | None:
    """Returns None until the locale's model is installed; it is then loaded with no restart."""
    if settings.SPEECH_MODELS[locale] == "moonshine" and locale == "en":
        return _get_moonshine_recognizer()
    files = find_whisper_files(settings.SPEECH_MODEL_DIRECTORY)
    try:
        return _get_whisper_recognizer(files) if files else None
    except RuntimeError:
        logger.exception("Cannot load the Whisper model in %s.", settings.SPEECH_MODEL_DIRECTORY)
        return None


@cached({}, condition=threading.Condition())
def get_voice_activity_detector() -> VoiceActivityDetector:
    return VoiceActivityDetector()


@cached({}, condition=threading.Condition())
def get_text_reader() -> TextReader:
    return TextReader(settings.AI_FILL_THREAD_COUNT)


@cached({}, condition=threading.Condition())
def _get_moonshine_recognizer() -> MoonshineRecognizer:
    return MoonshineRecognizer()


@cached({}, condition=threading.Condition())
def _get_whisper_recognizer(files: WhisperFiles) -> WhisperRecognizer:
    return WhisperRecognizer(files, settings.AI_FILL_THREAD_COUNT)
