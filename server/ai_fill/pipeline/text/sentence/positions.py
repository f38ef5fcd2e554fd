"""Recognizes an unlisted model or name by its position beside the other one."""

from collections.abc import Iterator
from dataclasses import replace

from ai_fill.pipeline.text.language.morphology import has_verb_ending
from ai_fill.pipeline.text.language.tags import NOUN_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    find_first,
    get_next,
    get_previous,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

_UNLISTED_TAGS = frozenset({Tag.SURNAME, Tag.AMBIGUOUS_MODEL})


def infer_parties_by_position(utterance: Utterance, spans: list[Span]) -> list[Span]:
    spans = list(spans)
    kinds = {span.kind for span in spans}
    is_opening = True
    for index, span in enumerate(spans):
        is_opening = (
            is_opening and span.kind is not Kind.ITEM and not span.is_cue(Tag.PART, Tag.SERVICE)
        )
        if not _is_unlisted(utterance, span):
            continue
        if Kind.ASSET not in kinds and is_opening and _is_asset_position(utterance, spans, index):
            _convert_to_asset(utterance, spans, index)
        elif (
            Kind.CUSTOMER not in kinds
            and span.is_word
            and (
                (is_opening and _is_name_position(spans, index))
                or _is_recipient(utterance, spans, index)
            )
        ):
            _convert_to_customer(utterance, spans, index)
        kinds.add(spans[index].kind)
    return spans


def _is_unlisted(utterance: Utterance, span: Span) -> bool:
    first = utterance.tokens[span.start]
    if span.kind is Kind.SIZE:
        return not first.is_number and Tag.SIZE_LABEL not in first.tags
    is_verb = has_verb_ending(first.text, utterance.lexicon.locale) and not first.is_capitalized
    return span.is_word and span.tags <= _UNLISTED_TAGS and not is_verb and not first.is_letter


def _is_asset_position(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Detect "<model> do João" and "João, <model>,"."""
    following = get_next(spans, index)
    if following.is_cue(Tag.OF):
        owner = find_first(scan_forward(spans, index), (Tag.OF, Tag.TITLE))
        return owner.kind is Kind.CUSTOMER or _precedes_unlisted_owner(utterance, spans, index)
    if _find_first_listed(scan_forward(spans, index, Boundary.PHRASE)).kind in (
        Kind.PLATE,
        Kind.SERIAL,
    ):
        return True
    is_capitalized = utterance.tokens[spans[index].start].is_capitalized
    earlier = scan_backward(spans, index)
    if find_first(earlier).has_any((Tag.INDEFINITE, Tag.ARTICLE)) and find_first(
        earlier, (Tag.WITH,)
    ).is_cue(Tag.BRING):
        modifies_part = (
            utterance.lexicon.is_head_final and following.is_cue(Tag.PART) and not is_capitalized
        )
        return not following.is_cue(Tag.SYMPTOM) and not modifies_part
    previous = find_first(scan_backward(spans, index, Boundary.LINE), (Tag.POSSESSIVE,))
    is_priced = find_first(scan_forward(spans, index, Boundary.PHRASE)).kind is Kind.AMOUNT
    is_name = following is NO_SPAN and is_capitalized and not is_priced
    return previous.kind in (Kind.CUSTOMER, Kind.PHONE) and (
        spans[index].kind is Kind.SIZE or is_name
    )


def _precedes_unlisted_owner(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Tell "<model> do <name>, correia 90" from "<part> do <part> 90"."""
    later = scan_forward(spans, index, Boundary.PHRASE)
    has_owner = find_first(later).is_cue(Tag.OF_THE) and _is_unlisted(utterance, find_first(later))
    has_job = any(span.kind is Kind.ITEM or span.is_cue(*NOUN_TAGS) for span in spans[index:])
    return has_owner and has_job and _find_first_listed(later).kind is not Kind.AMOUNT


def _find_first_listed(spans: Iterator[Span]) -> Span:
    return find_first(
        span for span in spans if not span.is_unknown_word and span.kind is not Kind.SIZE
    )


def _is_name_position(spans: list[Span], index: int) -> bool:
    """Detect "Gol do <name>", and "<name>, Gol" or "<name> trouxe um Gol" at the start."""
    if get_previous(spans, index).is_cue(Tag.OF):
        return _find_first_listed(scan_backward(spans, index - 1)).kind is Kind.ASSET
    is_first = (
        find_first(scan_backward(spans, index), (Tag.ARTICLE, Tag.FILLER, Tag.COPULA)) is NO_SPAN
    )
    following = find_first(scan_forward(spans, index, Boundary.LINE), (Tag.ARTICLE, Tag.COMMON))
    if Tag.INDEFINITE in following.tags:
        following = get_next(spans, spans.index(following))
    return is_first and following.kind in (Kind.ASSET, Kind.PHONE)


def _is_recipient(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Detect "for <name>" where no noun follows."""
    previous, following = (get_previous(spans, index), get_next(spans, index))
    is_final = following is NO_SPAN or following.is_cue(Tag.PRONOUN, Tag.COPULA)
    return (
        previous.tags >= {Tag.RECIPIENT, Tag.PRICE_MARKER}
        and is_final
        and not utterance.tokens[spans[index].start].is_plural
    )


def _convert_to_asset(utterance: Utterance, spans: list[Span], index: int) -> None:
    span, following = spans[index], get_next(spans, index)
    is_word_of_name = following.is_word and (
        utterance.tokens[following.start].is_capitalized
        or following.is_cue(Tag.AMBIGUOUS_MODEL, Tag.DESCRIPTOR)
    )
    last = following if is_word_of_name or following.kind is Kind.SIZE else span
    spans[index : spans.index(last) + 1] = [
        replace(span, kind=Kind.ASSET, end=last.end, tags=frozenset({Tag.MODEL}))
    ]


def _convert_to_customer(utterance: Utterance, spans: list[Span], index: int) -> None:
    following = get_next(spans, index)
    has_surname = (
        following.is_word
        and _is_unlisted(utterance, following)
        and get_next(spans, index + 1).kind is not Kind.AMOUNT
    )
    last_index = index + has_surname
    name = replace(
        spans[index], kind=Kind.CUSTOMER, end=spans[last_index].end, tags=frozenset(), score=1
    )
    spans[index : last_index + 1] = [name]
