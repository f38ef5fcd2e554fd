"""Keeps the words that filled no field: symptoms for the customer, the rest for the shop."""

from collections.abc import Collection, Iterator

from ai_fill.pipeline.operations import AppendNote, NoteVisibility
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, Tag
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MIN_COMMON_WORDS = 3

_NOTEWORTHY_TAGS = (Tag.SYMPTOM, Tag.PART, Tag.HISTORY, Tag.SCHEDULE)
_TRIMMED_TAGS = FUNCTION_TAGS | {Tag.ADD, Tag.NEED, Tag.AUXILIARY, Tag.GREETING}


def collect_notes(
    utterance: Utterance, spans: list[Span], used: Collection[Span]
) -> list[AppendNote]:
    clauses: dict[NoteVisibility, list[str]] = {"customer": [], "internal": []}
    for run in _split_unused_runs(spans, used):
        content = [span for span in run if not span.is_cue(*_TRIMMED_TAGS)]
        if _is_noteworthy(content):
            text = utterance.get_text(
                min(span.start for span in content), max(span.end for span in content)
            )
            is_public = any(span.is_cue(Tag.SYMPTOM) for span in run) and not any(
                Tag.PASSCODE_LABEL in span.tags for span in run
            )
            clauses["customer" if is_public else "internal"].append(text)
    return [
        AppendNote(text=text[0].upper() + text[1:], visibility=visibility, source_text=text)
        for visibility, texts in clauses.items()
        if (text := ", ".join(texts))
    ]


def _split_unused_runs(spans: list[Span], used: Collection[Span]) -> Iterator[list[Span]]:
    """Split at punctuation, at used spans and around a passcode."""
    run: list[Span] = []
    for span in spans:
        follows_passcode = (
            bool(run) and run[-1].kind is Kind.REMARK and Tag.PASSCODE_LABEL in run[-1].tags
        )
        if span in used or span.boundary or follows_passcode or Tag.PASSCODE_LABEL in span.tags:
            yield run
            run = []
        if span not in used:
            run.append(span)
    yield run


def _is_noteworthy(content: list[Span]) -> bool:
    if any(
        span.is_unknown_word
        or span.is_cue(*_NOTEWORTHY_TAGS, Tag.PASSCODE_LABEL)
        or not (span.is_word or Tag.INDEFINITE in span.tags)
        for span in content
    ):
        return True
    return sum(len(span.indexes) for span in content if Tag.COMMON in span.tags) >= MIN_COMMON_WORDS
