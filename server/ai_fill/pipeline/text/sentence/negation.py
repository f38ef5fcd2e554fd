"""Marks the items that are left out, removed or replaced."""

from collections.abc import Collection
from itertools import dropwhile, pairwise, takewhile

from ai_fill.pipeline.text.language.numbers import MAX_LIKELY_COUNT
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, LINK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    find_first,
    get_next,
    scan_backward,
    scan_forward,
    skip_parties,
)
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

_FORWARD_CUES = (Tag.REMOVE, Tag.EXCLUDE, Tag.EXCLUDE_NEXT, Tag.INSTEAD_OF)
_BACKWARD_CUES = (Tag.REMOVE, Tag.EXCLUDE, Tag.EXCLUDE_PREVIOUS)
_OBJECT_LEAD_TAGS = LINK_TAGS | {
    Tag.ADVERB,
    Tag.GENERIC_ACTION,
    Tag.AUXILIARY,
    Tag.CONTAINER,
    Tag.MORE,
}
_SWAP_TAGS = frozenset({Tag.GENERIC_ACTION, Tag.CHANGE})
_CLAUSE_TAGS = FUNCTION_TAGS | {Tag.ADVERB, Tag.COMMON}


def apply_negations(
    utterance: Utterance, spans: list[Span], mentions: Mentions, reserved: Collection[Span]
) -> None:
    """Set each mention's intent. The cues in `reserved` belong to the discount."""
    for index, cue in enumerate(spans):
        if not cue.is_word or cue in reserved:
            continue
        for mention in _find_negated(utterance, spans, index, mentions):
            is_removal = cue.is_cue(Tag.REMOVE) or mention.intent is Intent.REMOVE
            mention.intent = Intent.REMOVE if is_removal else Intent.EXCLUDE
    for first, second in pairwise(mentions.values()):
        _link_replacement(utterance, spans, first, second)


def _find_negated(
    utterance: Utterance, spans: list[Span], index: int, mentions: Mentions
) -> list[Mention]:
    cue = spans[index]
    looks_forward = cue.is_cue(*_FORWARD_CUES) or (
        cue.is_cue(Tag.NO) and utterance.lexicon.locale == "en"
    )
    if looks_forward and (objects := _find_objects(spans, index, mentions)):
        return objects
    subject = _find_subject(utterance, spans, index)
    return [mentions[subject]] if subject in mentions else []


def _find_objects(spans: list[Span], index: int, mentions: Mentions) -> list[Mention]:
    """Return the item after the cue at `index`, and the items that are coordinated with it."""
    cue = spans[index]
    later = (span for span in scan_forward(spans, index) if span.kind is not Kind.AMOUNT)
    first = find_first(later, _OBJECT_LEAD_TAGS)
    # "Drop the labor to 200" changes a price.
    has_new_value = (
        find_first(later).is_cue(Tag.RECIPIENT)
        and first in mentions
        and get_next(spans, spans.index(first) + 1).kind is Kind.AMOUNT
    )
    objects = [mentions[first]] if first in mentions and not has_new_value else []
    while objects and cue.is_cue(Tag.REMOVE, Tag.EXCLUDE):
        rest = scan_forward(spans, spans.index(objects[-1].span), Boundary.PHRASE)
        following = find_first(rest, (Tag.ARTICLE, Tag.COORDINATOR, Tag.OF))
        if following not in mentions or _has_own_predicate(spans, spans.index(following)):
            break
        if not cue.is_cue(Tag.REMOVE) and Tag.COORDINATOR not in mentions[following].cues_before:
            break
        objects.append(mentions[following])
    return objects


def _has_own_predicate(spans: list[Span], index: int) -> bool:
    """Detect a second clause: "tira o filtro e o óleo é 100"."""
    later = scan_forward(spans, index)
    following = find_first(later, _CLAUSE_TAGS | {Tag.PRICE_MARKER, Tag.CHANGE})
    if following.kind is not Kind.AMOUNT:
        return following.is_cue(Tag.KEEP, Tag.INSTEAD) or get_next(spans, index).is_cue(Tag.STAY)
    after_amount = find_first(later, (Tag.OF,))
    return not after_amount.is_cue(Tag.DISCOUNT) and after_amount.kind is not Kind.ITEM


def _find_subject(utterance: Utterance, spans: list[Span], index: int) -> Span:
    """Return what the cue at `index` negates from behind: "o filtro não precisa"."""
    cue = spans[index]
    if _is_trailing_particle(utterance, spans, index):
        return find_first(scan_backward(spans, index), (Tag.MODIFIER,))
    if not cue.is_cue(*_BACKWARD_CUES) or _has_other_object(spans, index):
        return NO_SPAN
    # "Tira ela" reaches back over the reason for it.
    is_command = cue.is_cue(Tag.REMOVE) or Tag.TAKE in utterance.tokens[cue.start].tags
    reason_tags = {Tag.SYMPTOM, Tag.EXCLUDE, Tag.EXCLUDE_NEXT} if is_command else set()
    # "A outra tá boa" has a subject of its own.
    earlier = takewhile(
        lambda span: not span.is_cue(Tag.ANOTHER),
        skip_parties(scan_backward(spans, index, Boundary.PHRASE)),
    )
    return find_first(
        earlier, _CLAUSE_TAGS | {Tag.CUSTOMER_LABEL, Tag.SELF_CORRECTION} | reason_tags
    )


def _is_trailing_particle(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Detect the last word of "take the filter off" and "o filtro não"."""
    cue, following = spans[index], get_next(spans, index)
    if cue.is_cue(Tag.TAKE_PARTICLE):
        return any(span.is_cue(Tag.TAKE) for span in scan_backward(spans, index))
    ends_clause = following is NO_SPAN or following.is_cue(Tag.CONJUNCTION, Tag.ADVERB)
    return cue.is_cue(Tag.NO) and ends_clause and utterance.lexicon.locale != "en"


def _has_other_object(spans: list[Span], index: int) -> bool:
    following = find_first(scan_forward(spans, index), _OBJECT_LEAD_TAGS)
    if spans[index].is_cue(Tag.PRICE_MARKER):
        # "O filtro sai" removes it, but "o filtro sai por 30" prices it.
        return get_next(spans, index) is not NO_SPAN and not get_next(spans, index).is_cue(
            Tag.CONJUNCTION
        )
    is_noun = following.is_unknown_word or following.is_cue(Tag.DISCOUNT, Tag.PART, Tag.SYMPTOM)
    return (is_noun or following.kind in (Kind.AMOUNT, Kind.ITEM)) and not spans[index].is_cue(
        Tag.EXCLUDE_PREVIOUS
    )


def _link_replacement(
    utterance: Utterance, spans: list[Span], first: Mention, second: Mention
) -> None:
    negated = [mention for mention in (first, second) if mention.intent is not Intent.INCLUDE]
    if not negated and utterance.draft.items and _is_swap(spans, first, second):
        first.intent = Intent.REMOVE
        second.replaces = first
    elif len(negated) == 1:
        old, new = (first, second) if first in negated else (second, first)
        is_sibling = (
            old.span.match and new.span.match and old.span.match.shares_head(new.span.match)
        )
        if is_sibling or Tag.INSTEAD_OF in old.cues_before or Tag.INSTEAD in new.cues_after:
            new.replaces = new.replaces or old


def _is_swap(spans: list[Span], first: Mention, second: Mention) -> bool:
    """Detect "troca X por Y", "change X to Y" and "não gostou do X, troca pelo Y"."""
    between = spans[spans.index(first.span) + 1 : spans.index(second.span)]
    if any(
        verb.is_cue(*_SWAP_TAGS) and link.is_cue(Tag.REPLACEMENT_LINK)
        for verb, link in pairwise(between)
    ):
        return not any(span.amount for span in between) and between[-1].is_cue(
            Tag.REPLACEMENT_LINK, Tag.ARTICLE
        )
    if _SWAP_TAGS.isdisjoint(first.cues_before | first.span.tags) or any(
        span.boundary or span.is_cue(Tag.CONJUNCTION) for span in (*between, second.span)
    ):
        return False
    return any(span.is_cue(Tag.REPLACEMENT_LINK) for span in between) and not _has_price(between)


def _has_price(spans: list[Span]) -> bool:
    """Tell the number in "muda X pra 90 o Y" from the count in "troca X por 2 Y"."""
    return any(
        span.is_cue(Tag.ARTICLE, Tag.ADD) or (span.amount and span.amount.value > MAX_LIKELY_COUNT)
        for span in dropwhile(lambda span: span.kind is not Kind.AMOUNT, spans)
    )
