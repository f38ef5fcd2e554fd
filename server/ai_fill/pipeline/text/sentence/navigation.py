"""Looks around one span of a sentence."""

from collections.abc import Collection, Iterator, Sequence

from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.spans.span import Kind, Span

# Keeps the time linear in the length of unpunctuated text.
MAX_DISTANCE = 30

# What a search returns when punctuation or the end of the text stops it.
NO_SPAN = Span(Kind.REMARK, 0, 0, boundary=Boundary.LINE)


def scan_forward(
    spans: Sequence[Span], index: int, limit: Boundary = Boundary.NONE
) -> Iterator[Span]:
    """Yield the spans after `index`, up to punctuation stronger than `limit`."""
    for position in range(index + 1, min(index + 1 + MAX_DISTANCE, len(spans))):
        if spans[position].boundary > limit:
            return
        yield spans[position]


def scan_backward(
    spans: Sequence[Span], index: int, limit: Boundary = Boundary.NONE
) -> Iterator[Span]:
    """Yield the spans before `index`, nearest first, up to punctuation stronger than `limit`."""
    for position in range(index, max(index - MAX_DISTANCE, 0), -1):
        if spans[position].boundary > limit:
            return
        yield spans[position - 1]


def get_next(spans: Sequence[Span], index: int) -> Span:
    return next(scan_forward(spans, index), NO_SPAN)


def get_previous(spans: Sequence[Span], index: int) -> Span:
    return next(scan_backward(spans, index), NO_SPAN)


def skip_parties(spans: Iterator[Span]) -> Iterator[Span]:
    return (span for span in spans if span.kind not in (Kind.CUSTOMER, Kind.ASSET))


def find_first(spans: Iterator[Span], skipping: Collection[Tag] = ()) -> Span:
    """Return the first span that is not a word with a tag in `skipping`."""
    return next((span for span in spans if not span.is_cue(*skipping)), NO_SPAN)


def collect_cues(spans: Iterator[Span], skipping: Collection[Kind] = ()) -> frozenset[Tag]:
    """Return the tags of the words up to the first other span whose kind is not in `skipping`."""
    tags: set[Tag] = set()
    for span in spans:
        if span.is_word:
            tags |= span.tags
        elif span.kind not in skipping:
            break
    return frozenset(tags)
