"""What the sentence says about each item: to include it, leave it out, remove or replace it."""

from collections.abc import Collection
from dataclasses import dataclass, field
from enum import Enum, auto

from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, LINK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    collect_cues,
    find_first,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import Amount, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance


class Intent(Enum):
    INCLUDE = auto()
    # "Sem filtro": no error when the item is not on the order.
    EXCLUDE = auto()
    # "Tira o filtro": the item must be on the order.
    REMOVE = auto()


@dataclass(eq=False)
class Mention:
    """One item or line reference. The stages after `build_mentions` fill in its amounts."""

    span: Span
    # The tags of the words that lead up to the item, and of those that follow it.
    cues_before: frozenset[Tag] = frozenset()
    cues_after: frozenset[Tag] = frozenset()
    is_first_in_clause: bool = True
    intent: Intent = Intent.INCLUDE
    replaces: "Mention | None" = None
    quantity: Amount | None = None
    # The sign of a relative quantity: 1 for "two more", -1 for "two fewer", otherwise 0.
    quantity_sign: int = 0
    # A price, or a bare number that the item's known price may reveal as a quantity.
    price: Amount | None = None
    # The sign of a relative price: 1 for "aumenta vinte", -1 for "baixa vinte", otherwise 0.
    price_sign: int = 0
    is_line_total: bool = False
    amount_spans: list[Span] = field(default_factory=list)


Mentions = dict[Span, Mention]

_FORWARD_CUES = (Tag.REMOVE, Tag.EXCLUDE, Tag.EXCLUDE_NEXT, Tag.INSTEAD_OF)
_BACKWARD_CUES = (Tag.REMOVE, Tag.EXCLUDE, Tag.EXCLUDE_PREVIOUS)
_OBJECT_LEAD_TAGS = LINK_TAGS | {
    Tag.ADVERB,
    Tag.GENERIC_ACTION,
    Tag.AUXILIARY,
    Tag.CONTAINER,
    Tag.MORE,
}
_SUBJECT_TRAIL_TAGS = FUNCTION_TAGS | {
    Tag.ADVERB,
    Tag.COMMON,
    Tag.CUSTOMER_LABEL,
    Tag.SELF_CORRECTION,
}


def build_mentions(utterance: Utterance, spans: list[Span], reserved: Collection[Span]) -> Mentions:
    """Build a mention for each item. The cues in `reserved` belong to the discount."""
    mentions = {
        span: Mention(
            span,
            collect_cues(scan_backward(spans, index), (Kind.AMOUNT,)),
            collect_cues(scan_forward(spans, index, Boundary.PHRASE), (Kind.ASSET, Kind.CUSTOMER)),
            is_first_in_clause=all(
                other.kind is not Kind.ITEM for other in scan_backward(spans, index)
            ),
            quantity=span.amount,
        )
        for index, span in enumerate(spans)
        if span.kind is Kind.ITEM or (span.is_cue(Tag.LINE_REFERENCE) and utterance.draft.items)
    }
    for index, span in enumerate(spans):
        if span.is_word and span not in reserved:
            intent = Intent.REMOVE if Tag.REMOVE in span.tags else Intent.EXCLUDE
            for mention in _find_negated(utterance, spans, index, mentions):
                mention.intent = intent if mention.intent is not Intent.REMOVE else mention.intent
    _link_replacements(utterance, spans, mentions)
    return mentions


def _find_negated(
    utterance: Utterance, spans: list[Span], index: int, mentions: Mentions
) -> list[Mention]:
    cue = spans[index]
    is_english = utterance.lexicon.locale == "en"
    if cue.is_cue(*_FORWARD_CUES) or (cue.is_cue(Tag.NO) and is_english):
        if objects := _find_objects(spans, index, mentions):
            return objects
    following = find_first(scan_forward(spans, index))
    is_final = following is NO_SPAN or following.is_cue(Tag.CONJUNCTION, Tag.ADVERB)
    is_particle = (
        utterance.tokens[cue.start].text in ("off", "out")
        and cue.end == cue.start + 1
        and any(Tag.TAKE in span.tags for span in scan_backward(spans, index))
    )
    if is_particle or (cue.is_cue(Tag.NO) and is_final and not is_english):
        subject = find_first(scan_backward(spans, index), (Tag.MODIFIER,))
    elif cue.is_cue(*_BACKWARD_CUES) and not _has_other_object(spans, index):
        earlier = (
            span
            for span in scan_backward(spans, index, Boundary.PHRASE)
            if span.kind not in (Kind.CUSTOMER, Kind.ASSET)
        )
        subject = find_first(
            earlier,
            _SUBJECT_TRAIL_TAGS | ({Tag.SYMPTOM, Tag.EXCLUDE} if cue.is_cue(Tag.REMOVE) else set()),
        )
    else:
        return []
    return [mentions[subject]] if subject in mentions else []


def _has_other_object(spans: list[Span], index: int) -> bool:
    following = find_first(scan_forward(spans, index), _OBJECT_LEAD_TAGS)
    is_object = (
        following.kind is Kind.AMOUNT
        or following.is_unknown_word
        or following.is_cue(Tag.DISCOUNT, Tag.PART, Tag.SYMPTOM)
    )
    return is_object and not spans[index].is_cue(Tag.EXCLUDE_PREVIOUS)


def _find_objects(spans: list[Span], index: int, mentions: Mentions) -> list[Mention]:
    """Return the item after the cue at `index`, and the items that are coordinated with it."""
    later = (span for span in scan_forward(spans, index) if span.kind is not Kind.AMOUNT)
    first = find_first(later, _OBJECT_LEAD_TAGS)
    if first not in mentions:
        return []
    objects = [mentions[first]]
    while spans[index].is_cue(Tag.REMOVE, Tag.EXCLUDE):
        position = spans.index(objects[-1].span)
        following = find_first(
            scan_forward(spans, position, Boundary.PHRASE), (Tag.ARTICLE, Tag.COORDINATOR, Tag.OF)
        )
        if following not in mentions or _has_own_predicate(spans, spans.index(following)):
            break
        if (
            not spans[index].is_cue(Tag.REMOVE)
            and Tag.COORDINATOR not in mentions[following].cues_before
        ):
            break
        objects.append(mentions[following])
    return objects


def _has_own_predicate(spans: list[Span], index: int) -> bool:
    """Detect a second clause: "tira o filtro e o óleo é 100"."""
    following = find_first(
        scan_forward(spans, index),
        FUNCTION_TAGS | {Tag.COMMON, Tag.ADVERB, Tag.PRICE_MARKER, Tag.CHANGE},
    )
    if following.kind is not Kind.AMOUNT:
        return following.is_cue(Tag.KEEP, Tag.INSTEAD)
    after_amount = find_first(scan_forward(spans, spans.index(following)), (Tag.OF,))
    return not after_amount.is_cue(Tag.DISCOUNT) and after_amount.kind is not Kind.ITEM


def _link_replacements(utterance: Utterance, spans: list[Span], mentions: Mentions) -> None:
    ordered = list(mentions.values())
    for first, second in zip(ordered, ordered[1:], strict=False):
        if first.intent is second.intent is Intent.INCLUDE and _is_swap(
            utterance, spans, first, second
        ):
            first.intent = Intent.REMOVE
            second.replaces = first
        elif (first.intent is Intent.INCLUDE) != (second.intent is Intent.INCLUDE):
            old, new = (second, first) if first.intent is Intent.INCLUDE else (first, second)
            is_sibling = (
                old.span.match and new.span.match and old.span.match.shares_head(new.span.match)
            )
            if is_sibling or Tag.INSTEAD_OF in old.cues_before or Tag.INSTEAD in new.cues_after:
                new.replaces = new.replaces or old


def _is_swap(utterance: Utterance, spans: list[Span], first: Mention, second: Mention) -> bool:
    """Detect "troca X por Y" and "change X to Y"."""
    has_verb = not {Tag.GENERIC_ACTION, Tag.CHANGE}.isdisjoint(first.cues_before | first.span.tags)
    if not has_verb or not utterance.draft.items:
        return False
    between = spans[spans.index(first.span) + 1 : spans.index(second.span)]
    is_interrupted = second.span.boundary or any(
        span.boundary or span.is_cue(Tag.CONJUNCTION) for span in between
    )
    amounts = [position for position, span in enumerate(between) if span.kind is Kind.AMOUNT]
    is_price_change = any(
        span.is_cue(Tag.ARTICLE, Tag.ADD) for position in amounts for span in between[position:]
    ) or any(span.amount and span.amount.value > 36 for span in between)
    return (
        any(span.is_cue(Tag.REPLACEMENT_LINK) for span in between)
        and not is_interrupted
        and not is_price_change
    )
