"""Which spans can open a noun phrase, and which can continue one, in each language."""

from dataclasses import dataclass

from ai_fill.pipeline.text.language.morphology import has_verb_ending
from ai_fill.pipeline.text.language.tags import NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.sentence.navigation import NO_SPAN
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

# Tags that say nothing of a word's role in an item's name.
_NEUTRAL_TAGS = frozenset(
    {Tag.AMBIGUOUS_MODEL, Tag.MODEL_VARIANT, Tag.BUSINESS_NAME_WORD, Tag.ABBREVIATION}
)


@dataclass(frozen=True, kw_only=True)
class Continuation:
    """A span that may extend a phrase."""

    phrase: list[Span]
    # The prepositions, articles and counts between the phrase and the span.
    links: list[Span]
    span: Span
    following: Span


def opens_phrase(utterance: Utterance, previous: Span, span: Span, following: Span) -> bool:
    if not utterance.lexicon.is_head_final:
        return is_noun(span) or is_unlisted_noun(utterance, span)
    if is_device(span):
        # "Dryer vent cleaning" names no asset, unlike "Beth's dryer, vent cleaning".
        has_owner = previous.kind in (Kind.CUSTOMER, Kind.ASSET) or previous.is_cue(Tag.POSSESSIVE)
        return is_noun(following) and not has_owner
    if span.is_word and span.tags == {Tag.SYMPTOM}:
        return previous.is_count and following.is_cue(Tag.PART)  # "Four drip pans"
    if span.is_word and span.tags == {Tag.COMMON}:
        # Between a determiner and a new part, any word is a modifier: "the floor mats".
        return (previous.is_cue(Tag.ARTICLE) or previous.is_count) and following.is_cue(Tag.PART)
    return is_noun(span) or _is_qualifier(utterance, span)


def continues_phrase(utterance: Utterance, continuation: Continuation) -> bool:
    if any(link.is_cue(Tag.RECIPIENT) for link in continuation.links):
        return _is_purpose(utterance, continuation)
    if all(map(is_bare_action, continuation.phrase)) and _is_object(utterance, continuation):
        return True
    if utterance.lexicon.is_head_final:
        return not continuation.links and _continues_compound(utterance, continuation)
    if continuation.links:
        return _is_complement(utterance, continuation)
    span = continuation.span
    is_part_brand = _is_brand(span) and any(map(is_noun, continuation.phrase))
    return _is_qualifier(utterance, span) or is_part_brand or _omits_preposition(continuation)


def is_noun(span: Span) -> bool:
    is_other_sense = span.is_cue(Tag.PRICE_MARKER, Tag.CHANGE) or span.tags >= {
        Tag.COMMON,
        Tag.VERB,
    }
    return span.kind is Kind.ITEM or (
        span.is_cue(*NOUN_TAGS, Tag.CONTAINER, Tag.DEVICE) and not is_other_sense
    )


def is_unlisted_noun(utterance: Utterance, span: Span) -> bool:
    return (
        span.is_unknown_word
        and _is_qualifier(utterance, span)
        and not utterance.tokens[span.start].is_letter
    )


def is_device(span: Span) -> bool:
    return span.kind is Kind.ASSET and span.tags == {Tag.DEVICE}


def is_bare_action(span: Span) -> bool:
    """Tell whether `span` is work or a container with no object of its own: "limpeza", "kit"."""
    has_object = span.match is not None and len(span.match.terms) > 1 and Tag.LABOR not in span.tags
    return not has_object and span.has_any(WORK_TAGS | {Tag.CONTAINER, Tag.GENERIC_ACTION})


def _is_brand(span: Span) -> bool:
    return span.kind is Kind.ASSET and span.tags == {Tag.MAKE}


def _is_qualifier(utterance: Utterance, span: Span) -> bool:
    if span.is_word and span.tags <= _NEUTRAL_TAGS:
        # English participles and Portuguese words in "-ar" ("solar") are often adjectives.
        word = utterance.tokens[span.start]
        return utterance.lexicon.is_head_final or word.text.endswith("r") or not word.may_be_verb
    return span.kind is Kind.SIZE or span.is_cue(Tag.MODIFIER, Tag.DESCRIPTOR, Tag.SIZE_UNIT)


def _is_object(utterance: Utterance, continuation: Continuation) -> bool:
    """Detect what an action applies to: "limpeza do carburador", "replace two tires"."""
    action, links, span = continuation.phrase[-1], continuation.links, continuation.span
    if span.has_any(WORK_TAGS) and utterance.tokens[span.start].has_any(WORK_TAGS):
        return bool(links) and all(link.is_cue(Tag.OF) for link in links)
    if not (is_noun(span) or is_device(span) or _is_qualifier(utterance, span)):
        return False
    # "Alinhamento" is a whole item, so only a preposition gives it an object.
    is_whole_service = Tag.SERVICE in action.tags and Tag.VERB not in action.tags
    is_whole_name = action.match is not None and action.match.is_complete and span.kind is Kind.ITEM
    if not (is_whole_service or is_whole_name):
        return True
    link = links[0] if links else NO_SPAN
    if utterance.lexicon.is_head_final:
        # Such a word can still be an English verb: "rekey three locks".
        is_verb = (
            action.match is None
            and utterance.get_text(action.start, action.end).lower()
            in utterance.lexicon.action_nouns
        )
        return is_verb and not link.is_cue(Tag.LOCATIVE) and (bool(links) or span.is_word)
    return link.is_cue(Tag.OF, Tag.LOCATIVE)


def _is_purpose(utterance: Utterance, continuation: Continuation) -> bool:
    """Detect what a new item is for: "a circuit for the charger". In an edit, "for" swaps items."""
    links = continuation.links
    is_linked = links[0].is_cue(Tag.RECIPIENT) and not any(link.amount for link in links)
    is_new = not utterance.draft.items and not any(span.match for span in continuation.phrase)
    return (
        is_linked
        and is_new
        and any(map(is_noun, continuation.phrase))
        and continuation.span.is_cue(Tag.PART)
    )


def _is_complement(utterance: Utterance, continuation: Continuation) -> bool:
    """Detect "de freio" in "pastilha de freio"."""
    (link, *other_links), span = continuation.links, continuation.span
    if other_links or not link.is_cue(Tag.OF):
        return False
    if span.kind is Kind.ASSET or span.tags in ({Tag.COMMON}, {Tag.GENERIC_DEVICE}):
        # Without an article, "de" introduces a kind ("bomba de água") rather than an owner.
        is_verb = has_verb_ending(utterance.tokens[span.start].text, utterance.lexicon.locale)
        is_kind = is_device(span) or (span.is_word and not is_verb)
        return is_kind and not link.is_cue(Tag.OF_THE)
    # Between "de" and a price, a word of any class is a kind: "sensor de chama 90".
    precedes_price = (
        span.is_cue(Tag.COMMON, Tag.SYMPTOM)
        and not span.is_cue(Tag.PRICE_MARKER)
        and continuation.following.is_price
    )
    return (
        is_noun(span)
        or _is_qualifier(utterance, span)
        or (precedes_price and not any(other.match for other in continuation.phrase))
    )


def _omits_preposition(continuation: Continuation) -> bool:
    """Detect a written line that drops the preposition: "Filtro óleo 35"."""
    first, span = continuation.phrase[0], continuation.span
    is_two_parts = (
        Tag.PART in first.tags and span.is_cue(Tag.PART) and span.start == first.start + 1
    )
    return is_two_parts and bool(first.boundary) and continuation.following.kind is Kind.AMOUNT


def _continues_compound(utterance: Utterance, continuation: Continuation) -> bool:
    last, span, following = continuation.phrase[-1], continuation.span, continuation.following
    if span.tags == {Tag.COMMON} and all(other.is_unknown_word for other in continuation.phrase):
        # An unlisted name can end with an everyday word: "arm rest".
        return not following.is_word or following.is_cue(Tag.PRICE_MARKER, Tag.COORDINATOR)
    if span.kind is Kind.SIZE or span.is_cue(Tag.CONTAINER):
        return True
    if is_bare_action(span):
        return _is_action_suffix(continuation)
    if not (is_noun(span) or _is_qualifier(utterance, span)):
        return False
    if (last_word := utterance.tokens[last.end - 1]).has_any(WORK_TAGS):
        # Work ends a compound, except a gerund that opens one: "mulching blades".
        return (
            last is continuation.phrase[0]
            and last.is_word
            and last_word.text.endswith("ing")
            and span.is_cue(Tag.PART)
        )
    return not (is_noun(last) and _is_compound_boundary(utterance, last, span))


def _is_action_suffix(continuation: Continuation) -> bool:
    """Tell "radiator flush" from "battery alignment" and "pads, flush the coolant"."""
    last, action, following = continuation.phrase[-1], continuation.span, continuation.following
    if last.has_any(WORK_TAGS) or (
        following.is_cue(Tag.ARTICLE) and not following.is_cue(Tag.INDEFINITE)
    ):
        return False
    is_own_item = action.match is not None and (
        action.match.is_complete or Tag.SERVICE in action.tags
    )
    return not (is_own_item and last.kind is Kind.ITEM)


def _is_compound_boundary(utterance: Utterance, noun: Span, span: Span) -> bool:
    """A compound ends at a plural, and a new one starts at "front" or at a catalog name."""
    opens_with_variant = (utterance.tokens[span.start].term,) in utterance.lexicon.opposites
    is_other_item = span.kind is Kind.ITEM and (noun.kind is Kind.ITEM or len(span.indexes) > 1)
    last_word = utterance.tokens[noun.end - 1]
    return (
        last_word.is_plural
        or last_word.term == utterance.tokens[span.start].term
        or opens_with_variant
        or is_other_item
    )
