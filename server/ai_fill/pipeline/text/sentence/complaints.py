"""Recognizes a part that a complaint names: "barulho no freio"."""

from ai_fill.pipeline.text.language.tags import LINK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    find_first,
    scan_backward,
    scan_forward,
    skip_parties,
)
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

_PREDICATE_LEAD_TAGS = (
    Tag.COPULA,
    Tag.ADVERB,
    Tag.OF,
    Tag.WITH,
    Tag.PRONOUN,
    Tag.AUXILIARY,
    Tag.FILLER,
)


def is_in_complaint(utterance: Utterance, spans: list[Span], index: int) -> bool:
    later = skip_parties(scan_forward(spans, index))
    predicate = find_first(
        (span for span in later if Tag.INDEFINITE not in span.tags), _PREDICATE_LEAD_TAGS
    )
    is_negated_verb = predicate.is_cue(Tag.NO) and find_first(later).is_unlisted
    if predicate.is_cue(Tag.SYMPTOM) or is_negated_verb:
        return True
    previous = find_first(scan_backward(spans, index), (Tag.ARTICLE,))
    if previous.is_cue(Tag.LOCATIVE, Tag.OF):
        return find_first(scan_backward(spans, index), LINK_TAGS | {Tag.AUXILIARY}).is_cue(
            Tag.SYMPTOM
        )
    if not previous.is_cue(Tag.SYMPTOM):
        return False
    # A Portuguese verb's object has an article ("quebrou a tela"). Without one, the item follows
    # the complaint in unpunctuated speech ("tá chiando pastilha dianteira").
    has_article = previous is not spans[index - 1]
    if utterance.lexicon.is_head_final:
        return not has_article and _is_english_adjective(utterance, spans, index - 1)
    return has_article


def has_later_request(spans: list[Span], index: int) -> bool:
    """Detect "tela quebrada, trocar" and "cracked screen, $120"."""
    for position, span in enumerate(scan_forward(spans, index, Boundary.SENTENCE), index + 1):
        if span.kind is Kind.ITEM:
            return False
        if (
            span.is_cue(Tag.GENERIC_ACTION, Tag.ADD)
            or span.has_role(AmountRole.MONEY)
            or (span.is_price and spans[position - 1].is_cue(Tag.COPULA))
        ):
            later = (other for other in scan_forward(spans, position) if not other.is_count)
            return (
                find_first(later, LINK_TAGS | {Tag.ANOTHER, Tag.UNIT, Tag.MORE, Tag.ALSO}).kind
                is not Kind.ITEM
            )
    return False


def _is_english_adjective(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Tell "a cracked screen" from "it rattles, muffler"."""
    symptom = spans[index]
    is_verb = symptom.end > symptom.start + 1 or utterance.tokens[symptom.start].text.endswith(
        ("ing", "s")
    )
    previous = find_first(scan_backward(spans, index), (Tag.ADVERB,))
    return not is_verb and (previous is NO_SPAN or previous.is_cue(Tag.ARTICLE, Tag.WITH))
