"""Groups spans into noun phrases. Each phrase becomes one item, known or new."""

from dataclasses import replace

from ai_fill.pipeline.text.language.morphology import has_verb_ending
from ai_fill.pipeline.text.language.tags import ITEM_TAGS, NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.matching.lattice import MAX_COUNT
from ai_fill.pipeline.text.sentence.grounding import find_phrase_match, is_bare_action
from ai_fill.pipeline.text.sentence.navigation import find_first, scan_forward
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_PHRASE_SPANS = 8
MAX_LINKS = 3

_LINK_TAGS = (Tag.OF, Tag.LOCATIVE, Tag.ARTICLE)


def group_phrases(utterance: Utterance, spans: list[Span]) -> list[Span]:
    grouped = []
    start = 0
    while start < len(spans):
        end = _find_phrase_end(utterance, spans, start)
        grouped.extend(_build_item(utterance, spans[start:end]))
        start = end
    return grouped


def _find_phrase_end(utterance: Utterance, spans: list[Span], start: int) -> int:
    first, end = spans[start], start + 1
    opens_phrase = _is_noun(first) or (
        _is_qualifier(utterance, first)
        and first.kind is not Kind.ASSET
        and (utterance.lexicon.is_head_final or first.is_unknown_word)
    )
    if utterance.lexicon.is_head_final and first.tags == {Tag.COMMON}:
        # Between an article and an unknown part, any word is a modifier: "the floor mats".
        opens_phrase = spans[start - 1].is_cue(Tag.ARTICLE) and find_first(
            scan_forward(spans, start)
        ).is_cue(Tag.PART)
    continues = _continues_english if utterance.lexicon.is_head_final else _continues_portuguese
    while opens_phrase and end - start < MAX_PHRASE_SPANS:
        index = end
        while index < min(end + MAX_LINKS, len(spans)) and _is_link(spans[index]):
            index += 1
        if index == len(spans) or any(span.boundary for span in spans[end : index + 1]):
            break
        phrase = [span for span in spans[start:end] if not _is_link(span)]
        links, span = spans[end:index], spans[index]
        following = find_first(scan_forward(spans, index))
        if not (
            _is_object(utterance, phrase, links, span)
            or continues(utterance, phrase, links, span, following)
        ):
            break
        end = index + 1
    return end


def _is_link(span: Span) -> bool:
    if span.kind is Kind.AMOUNT and span.amount:
        return span.amount.role is AmountRole.UNKNOWN and span.amount.value <= MAX_COUNT
    return span.is_cue(*_LINK_TAGS)


def _is_noun(span: Span) -> bool:
    return span.kind is Kind.ITEM or (
        span.is_cue(*NOUN_TAGS, Tag.CONTAINER, Tag.DEVICE)
        and not span.is_cue(Tag.PRICE_MARKER, Tag.CHANGE)
        and not span.tags >= {Tag.COMMON, Tag.VERB}
    )


def _is_device(span: Span) -> bool:
    return span.kind is Kind.ASSET and span.tags == {Tag.DEVICE}


def _is_qualifier(utterance: Utterance, span: Span) -> bool:
    if span.is_word and span.tags <= {
        Tag.SURNAME,
        Tag.AMBIGUOUS_MODEL,
        Tag.MODEL_VARIANT,
        Tag.BUSINESS_NAME_WORD,
        Tag.ABBREVIATION,
    }:
        word = utterance.tokens[span.start].text
        return (
            utterance.lexicon.is_head_final
            or word.endswith("r")
            or not has_verb_ending(word, utterance.lexicon.locale)
        )
    is_brand = span.kind is Kind.ASSET and span.tags == {Tag.MAKE}
    return (
        is_brand
        or span.kind is Kind.SIZE
        or span.is_cue(Tag.MODIFIER, Tag.DESCRIPTOR, Tag.SIZE_UNIT)
    )


def _is_object(utterance: Utterance, phrase: list[Span], links: list[Span], span: Span) -> bool:
    """Detect what an action applies to: "limpeza do carburador", "replace two tires"."""
    if not all(map(is_bare_action, phrase)):
        return False
    action = phrase[-1]
    if span.has_any(WORK_TAGS) and utterance.tokens[span.start].has_any(WORK_TAGS):
        return bool(links) and all(link.is_cue(Tag.OF) for link in links)
    if not (
        _is_noun(span)
        or _is_device(span)
        or (span.kind is not Kind.ASSET and _is_qualifier(utterance, span))
    ):
        return False
    is_standalone = Tag.SERVICE in action.tags and Tag.VERB not in action.tags
    if is_standalone or (action.match and action.match.is_complete and span.kind is Kind.ITEM):
        return (
            bool(links)
            and links[0].is_cue(Tag.OF, Tag.LOCATIVE)
            and not utterance.lexicon.is_head_final
        )
    return True


def _continues_portuguese(
    utterance: Utterance, phrase: list[Span], links: list[Span], span: Span, following: Span
) -> bool:
    if not links:
        # Notes drop the preposition: "filtro óleo 35".
        is_compound = (
            len(phrase) == 1
            and phrase[0].end - phrase[0].start == 1
            and span.is_cue(Tag.PART)
            and Tag.PART in phrase[0].tags
            and bool(phrase[0].boundary)
            and following.kind is Kind.AMOUNT
        )
        return is_compound or _is_qualifier(utterance, span)
    if len(links) > 1 or not links[0].is_cue(Tag.OF):
        return False
    if span.kind is Kind.ASSET or span.tags in ({Tag.COMMON}, {Tag.GENERIC_DEVICE}):
        # Without an article, "de" introduces a kind ("bomba de água") rather than an owner.
        is_verb = has_verb_ending(utterance.tokens[span.start].text, utterance.lexicon.locale)
        is_kind = _is_device(span) or (span.is_word and not is_verb)
        return is_kind and not links[0].is_cue(Tag.OF_THE)
    return _is_noun(span) or _is_qualifier(utterance, span)


def _continues_english(
    utterance: Utterance, phrase: list[Span], links: list[Span], span: Span, following: Span
) -> bool:
    last = phrase[-1]
    if not links and span.tags == {Tag.COMMON} and all(other.is_unknown_word for other in phrase):
        # An unlisted name can end with an everyday word: "palm rest".
        return not following.is_word or following.is_cue(Tag.PRICE_MARKER, Tag.COORDINATOR)
    if (
        links
        or span.kind is Kind.ASSET
        or not (
            _is_noun(span)
            or _is_qualifier(utterance, span)
            or span.is_cue(Tag.ACTION, Tag.CONTAINER)
        )
    ):
        return False
    if span.kind is Kind.SIZE or span.is_cue(Tag.CONTAINER):
        return True
    if is_bare_action(span):
        starts_clause = following.is_cue(Tag.ARTICLE) and not following.is_cue(Tag.INDEFINITE)
        is_own_item = last.has_any(WORK_TAGS) or (
            last.kind is Kind.ITEM
            and span.kind is Kind.ITEM
            and (Tag.SERVICE in span.tags or bool(span.match and span.match.is_complete))
        )
        return not starts_clause and not is_own_item
    last_word = utterance.tokens[last.end - 1]
    if last_word.has_any(WORK_TAGS) or (
        _is_noun(last)
        and (
            last_word.is_plural
            or (utterance.tokens[span.start].term,) in utterance.lexicon.opposites
        )
    ):
        return False
    if last.kind is Kind.ITEM and span.kind is Kind.ITEM:
        return False
    return not (_is_noun(last) and span.kind is Kind.ITEM and span.end - span.start > 1)


def _build_item(utterance: Utterance, spans: list[Span]) -> list[Span]:
    """Merge one phrase into an item. Spans that name nothing are returned as they are."""
    phrase = [span for span in spans if not _is_link(span)]
    names_something = any(
        span.kind is Kind.ITEM
        or (_is_device(span) and len(phrase) > 1)
        or (span.is_unknown_word and _is_qualifier(utterance, span))
        or (span.is_cue(*NOUN_TAGS) and not span.is_cue(Tag.GENERIC_ACTION, Tag.CONTAINER))
        for span in phrase
    )
    if not names_something or (
        len(spans) == 1 and spans[0].is_word and utterance.tokens[spans[0].start].is_letter
    ):
        return spans
    counts = (span.amount for span in spans if span.amount)
    count = next((replace(amount, role=AmountRole.QUANTITY) for amount in counts), None)
    tags = frozenset(tag for span in phrase for tag in span.tags) & ITEM_TAGS
    match = find_phrase_match(utterance, phrase)
    return [
        Span(
            Kind.ITEM,
            spans[0].start,
            spans[-1].end,
            sum(span.score for span in spans),
            tags,
            spans[0].boundary,
            count,
            match,
        )
    ]
