"""Fills an order from a recording."""

from ai_fill.pipeline.context import Draft, LineOfWork
from ai_fill.pipeline.grounding import Grounding
from ai_fill.pipeline.operations import FillResult
from ai_fill.pipeline.speech.bias_phrases import build_draft_phrase_set, load_general_phrase_sets
from ai_fill.pipeline.speech.phrase_set import PhraseSet
from ai_fill.pipeline.speech.transcription import Transcriber
from ai_fill.pipeline.text.parser import parse_hypotheses
from ai_fill.pipeline.timing import measure_stage


def fill_from_audio(
    data: bytes,
    *,
    transcriber: Transcriber,
    grounding: Grounding,
    draft: Draft,
    line_of_work: LineOfWork,
) -> FillResult:
    def get_phrase_sets() -> list[PhraseSet]:
        return [
            *load_general_phrase_sets(grounding.customer_count),
            *grounding.get_phrase_sets(),
            build_draft_phrase_set(draft),
        ]

    hypotheses = transcriber.transcribe_recording(data, get_phrase_sets)
    if not hypotheses:
        return FillResult(outcome="unrecognized_input", transcript="")
    with measure_stage("parse"):
        return parse_hypotheses(
            hypotheses, index=grounding.index, draft=draft, line_of_work=line_of_work
        )
