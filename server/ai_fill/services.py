"""Fills and transcription. None changes data, and each may raise `Throttled` (429 `fill_busy`)."""

from collections.abc import Callable, Sequence
from typing import TypeVar, cast

from ai_fill import limits, model_registry
from ai_fill.executor import model_executor, text_executor
from ai_fill.grounding_cache import get_workspace_grounding
from ai_fill.pipeline.context import Draft, LineOfWork, Locale
from ai_fill.pipeline.errors import CaptureError
from ai_fill.pipeline.grounding import Grounding
from ai_fill.pipeline.operations import FillResult
from ai_fill.pipeline.speech import fill as speech_fill
from ai_fill.pipeline.speech.phrase_set import build_phrase_set
from ai_fill.pipeline.speech.transcription import Transcriber
from ai_fill.pipeline.text.parser import parse_text
from ai_fill.pipeline.timing import measure_stage
from ai_fill.pipeline.vision import fill as vision_fill
from core.errors import ApplicationError
from workspaces.models import Workspace

LIMIT_ERROR_CODES = {"audio_too_long", "image_too_large"}

Result = TypeVar("Result")


def fill_from_text(
    *, text: str, grounding: Grounding, draft: Draft, line_of_work: LineOfWork
) -> FillResult:
    with measure_stage("parse"):
        return text_executor.run_task(
            lambda: parse_text(text, index=grounding.index, draft=draft, line_of_work=line_of_work)
        )


def fill_from_workspace_text(
    *, workspace: Workspace, text: str, draft: Draft | None = None
) -> FillResult:
    """Parses `text` against the workspace's records, in its locale and line of work."""
    limits.check_text_length(text)
    return fill_from_text(
        text=text,
        grounding=get_workspace_grounding(workspace, cast(Locale, workspace.locale)),
        draft=draft or Draft(),
        line_of_work=cast(LineOfWork, workspace.line_of_work),
    )


def fill_from_audio(
    *, data: bytes, grounding: Grounding, draft: Draft, line_of_work: LineOfWork
) -> FillResult:
    transcriber = _get_transcriber(grounding.locale)
    return _run_inference(
        lambda: speech_fill.fill_from_audio(
            data,
            transcriber=transcriber,
            grounding=grounding,
            draft=draft,
            line_of_work=line_of_work,
        )
    )


def fill_from_image(
    *, data: bytes, grounding: Grounding, draft: Draft, line_of_work: LineOfWork
) -> FillResult:
    reader = model_registry.get_text_reader()
    return _run_inference(
        lambda: vision_fill.fill_from_image(
            data, reader=reader, index=grounding.index, draft=draft, line_of_work=line_of_work
        )
    )


def transcribe_audio(*, data: bytes, locale: Locale, phrases: Sequence[str] = ()) -> str:
    """Returns the transcript, biased toward `phrases`, or "" if the recording has no speech."""
    transcriber = _get_transcriber(locale)
    hypotheses = _run_inference(
        lambda: transcriber.transcribe_recording(data, lambda: [build_phrase_set(phrases)])
    )
    return hypotheses[0].text if hypotheses else ""


def _get_transcriber(locale: Locale) -> Transcriber:
    recognizer = model_registry.find_speech_recognizer(locale)
    if recognizer is None:
        raise ApplicationError(
            "speech_model_unavailable",
            f"The speech model for {locale} is not installed yet.",
            status_code=503,
        )
    language = locale.partition("-")[0]
    return Transcriber(model_registry.get_voice_activity_detector(), recognizer, language)


def _run_inference(task: Callable[[], Result]) -> Result:
    try:
        return model_executor.run_task(task)
    except CaptureError as error:
        status_code = 413 if error.code in LIMIT_ERROR_CODES else 400
        raise ApplicationError(error.code, str(error), status_code=status_code) from error
