"""Chooses among a customer's assets by the words of the sentence."""

from collections.abc import Iterable, Iterator, Sequence
from enum import Enum, auto

from ai_fill.pipeline.text.language.numbers import is_integer_between
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tags import CORRECTION_TAGS, FUNCTION_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.entries import AssetEntry
from ai_fill.pipeline.text.matching.item_match import prefer_matching, select_best
from ai_fill.pipeline.text.matching.models import MODEL_YEARS
from ai_fill.pipeline.text.sentence.navigation import NO_SPAN, get_next, get_previous
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

# Of two distinguishing words, the later one wins: "upstairs, sorry, downstairs".
RECENCY_WEIGHT = 0.0001
MIN_DEVICE_LENGTH = 3

_DEFINITE_TAGS = (Tag.ARTICLE, Tag.LOCATIVE, Tag.OF_THE)


class _LabelPart(Enum):
    DEVICE = auto()
    MAKE = auto()
    MODEL = auto()
    NUMBER = auto()


def select_assets(
    utterance: Utterance, spans: list[Span], candidates: Sequence[AssetEntry]
) -> list[AssetEntry]:
    """Return the candidates that the sentence names best, or none when it names none."""
    indexes = [index for span in spans if span.kind is Kind.ASSET for index in span.indexes]
    if indexes:
        naming_terms = set(_collect_terms(utterance, indexes))
    else:
        naming_terms = set(
            filter(
                str.isalpha,
                _collect_terms(utterance, _list_implicit_indexes(utterance.tokens, spans)),
            )
        )
    named = [
        entry
        for entry in candidates
        if not naming_terms.isdisjoint(entry.terms)
        and not _contradicts_asset(utterance, indexes, entry)
    ]
    if any(span.is_cue(*CORRECTION_TAGS) for span in spans):
        named = prefer_matching(named, lambda entry: entry.id != utterance.draft.asset_id)
    last_indexes = _collect_terms(utterance, _list_descriptive_indexes(spans))
    return select_best(
        named,
        lambda entry: sum(
            1 + RECENCY_WEIGHT * index
            for term, index in last_indexes.items()
            if term in entry.terms
        ),
    )


def _collect_terms(utterance: Utterance, indexes: Iterable[int]) -> dict[str, int]:
    """Map each label term that the tokens at `indexes` may stand for to its last index."""
    return {
        term: index
        for index in sorted(indexes)
        for edge in utterance.asset_lattice[index]
        if edge.end > index + 1 or _is_label_word(utterance.tokens, index)
        for term in edge.terms
    }


def _is_label_word(tokens: Tokens, index: int) -> bool:
    """Reject function words, except the "A" of "torre A"."""
    token = tokens[index]
    is_designation = (
        token.is_capitalized and not token.boundary
    ) or Tag.REMARK_LABEL in tokens.get(index - 1).tags
    return (token.is_letter and is_designation) or not token.has_any(FUNCTION_TAGS)


def _list_descriptive_indexes(spans: list[Span]) -> Iterator[int]:
    for index, span in enumerate(spans):
        if (
            span.kind is not Kind.CUSTOMER
            and Tag.RETRACTED not in span.tags
            and not _is_item_count(spans, index)
        ):
            yield from span.indexes


def _is_item_count(spans: list[Span], index: int) -> bool:
    """The count in "e 2 tomadas" does not select "chalé 2"."""
    previous, following = get_previous(spans, index), get_next(spans, index)
    opens_phrase = previous is NO_SPAN or previous.is_cue(*FUNCTION_TAGS)
    return spans[index].kind is Kind.AMOUNT and opens_phrase and following.kind is Kind.ITEM


def _list_implicit_indexes(tokens: Tokens, spans: list[Span]) -> Iterator[int]:
    """Yield the tokens that name an asset without a make: "limpar o split", "the upstairs unit"."""
    is_correction = any(span.is_cue(*CORRECTION_TAGS) for span in spans) and all(
        span.kind is not Kind.ITEM for span in spans
    )
    for span in spans:
        if span.is_cue(Tag.GENERIC_DEVICE, Tag.DESCRIPTOR, Tag.DEVICE, Tag.MODEL_VARIANT):
            yield from range(max(span.start - 1, 0), min(span.end + 2, len(tokens)))
        elif span.is_cue(Tag.PART, Tag.PART_OR_DEVICE) or (
            is_correction and span.is_cue(Tag.COMMON)
        ):
            yield from span.indexes
        elif (
            span.kind is Kind.ITEM and span.has_any(WORK_TAGS) and Tag.INSTALLATION not in span.tags
        ):
            yield from range(_find_definite_object(tokens, span), span.end)


def _find_definite_object(tokens: Tokens, service: Span) -> int:
    """Return the start of "split" in "limpeza do split", but not in "limpeza de split"."""
    if Tag.POSSESSIVE in tokens.get(service.start - 1).tags:
        return service.start
    for index in service.indexes:
        if tokens[index].has_any(_DEFINITE_TAGS) and Tag.INDEFINITE not in tokens[index].tags:
            return index + 1
    return service.end


def _contradicts_asset(utterance: Utterance, indexes: list[int], entry: AssetEntry) -> bool:
    """Detect another model of the same make or kind: "iPhone 14" is not "iPhone 11"."""
    said_terms = _collect_terms(utterance, indexes)
    label = read_tokens(entry.asset.label, utterance.lexicon)
    unmatched_indexes = set(indexes)
    for index in indexes:
        for edge in utterance.asset_lattice[index]:
            if set(edge.terms).issubset(entry.terms):
                unmatched_indexes.difference_update(range(index, edge.end))
    only_said = {_classify_word(utterance.tokens[index]) for index in unmatched_indexes}
    sentence_terms = _collect_terms(utterance, range(len(utterance.tokens)))
    only_label = {_classify_word(token) for token in label if token.name_term not in sentence_terms}
    shared = {_classify_word(token) for token in label if token.name_term in said_terms}
    conflicts = (only_said & only_label) - {None}
    if shared & {_LabelPart.MODEL, _LabelPart.NUMBER}:
        # "Galaxy A32" and "Samsung A32" are one phone.
        conflicts -= {_LabelPart.MAKE, _LabelPart.DEVICE, *shared}
    return bool(conflicts)


def _classify_word(token: Token) -> _LabelPart | None:
    if token.is_number:
        is_series = token.term.isdigit() and not is_integer_between(token, *MODEL_YEARS)
        return _LabelPart.NUMBER if is_series else None
    if token.has_any((Tag.MODEL, Tag.AMBIGUOUS_MODEL)) and not token.is_letter:
        return _LabelPart.MODEL
    if Tag.MAKE in token.tags and not token.is_letter:
        return _LabelPart.MAKE
    # "Ar" and "AC" can stand for any kind of air conditioner.
    return (
        _LabelPart.DEVICE
        if Tag.DEVICE in token.tags and len(token.text) >= MIN_DEVICE_LENGTH
        else None
    )
