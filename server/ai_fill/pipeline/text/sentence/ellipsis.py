"""Completes items that are named only by what differs: "pastilha dianteira e traseira"."""

from dataclasses import replace

from ai_fill.pipeline.context import DraftItem
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NOUN_TAGS, TRADE_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.matching.entries import DETAIL_WEIGHT, ItemEntry, build_line_entry
from ai_fill.pipeline.text.matching.item_match import ItemMatch, select_best
from ai_fill.pipeline.text.sentence.navigation import (
    collect_cues,
    find_first,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

_CONTRAST_TAGS = frozenset(
    {
        Tag.NO,
        Tag.SELF_CORRECTION,
        Tag.EXCLUDE,
        Tag.EXCLUDE_NEXT,
        Tag.INSTEAD_OF,
        Tag.REPLACEMENT_LINK,
        Tag.REMOVE,
        Tag.ADD,
        Tag.CHANGE,
        Tag.KEEP,
    }
)
_COORDINATION_TAGS = FUNCTION_TAGS | {Tag.ADVERB, Tag.MORE}


def complete_ellipses(utterance: Utterance, spans: list[Span]) -> list[Span]:
    spans = list(spans)
    line_entries = [build_line_entry(line, utterance.lexicon) for line in utterance.draft.items]
    for index, span in enumerate(spans):
        if not _is_fragment(utterance, spans, index):
            continue
        base = _find_base(utterance, spans, index)
        if base is not None and base.match is not None:
            _complete_from_item(utterance, spans, index, base, base.match)
        elif (
            base is None
            and span.kind is not Kind.ITEM
            and not span.has_any(NOUN_TAGS)
            and _is_contrasted(spans, index)
        ):
            if match := _find_sibling(utterance, line_entries, span):
                spans[index] = replace(span, kind=Kind.ITEM, match=match, amount=None)
    return spans


def _is_fragment(utterance: Utterance, spans: list[Span], index: int) -> bool:
    span = spans[index]
    previous, following = (
        find_first(scan_backward(spans, index)),
        find_first(scan_forward(spans, index)),
    )
    if span.kind is Kind.AMOUNT and span.amount:
        # Only "o de 32" and "the 45" are sizes; any other number is a price or a quantity.
        is_determined = previous.is_cue(Tag.OF) or (
            previous.is_cue(Tag.ARTICLE) and not previous.is_cue(Tag.PRICE_MARKER)
        )
        return (
            is_determined
            and span.amount.role is AmountRole.UNKNOWN
            and following.kind is not Kind.ITEM
        )
    is_partial = span.match is not None and not span.match.has_head
    is_word = span.is_unknown_word or span.is_cue(
        Tag.MODIFIER, Tag.PART, Tag.DESCRIPTOR, Tag.DEVICE
    )
    if not (is_partial or is_word or span.kind is Kind.SIZE or span.tags == {Tag.MAKE}):
        return False
    if utterance.lexicon.is_head_final:
        return not _is_noun(following)
    has_own_complement = (
        span.has_any(NOUN_TAGS) and following.is_cue(Tag.OF) and not previous.is_cue(Tag.OF)
    )
    governor = find_first(scan_backward(spans, index), (Tag.OF, Tag.LOCATIVE))
    # A name that is already whole takes no second complement: "filtro de óleo de ar".
    is_listed = (
        previous.is_cue(Tag.OF)
        and not previous.is_cue(Tag.OF_THE)
        and governor.match is not None
        and governor.match.is_complete
        and len(governor.match.terms) > 1
    )
    return not has_own_complement and (is_listed or not _is_noun(governor))


def _is_noun(span: Span) -> bool:
    return span.kind is Kind.ITEM or span.is_unknown_word or span.is_cue(*TRADE_TAGS)


def _is_contrasted(spans: list[Span], index: int) -> bool:
    cues = collect_cues(scan_backward(spans, index, Boundary.PHRASE), (Kind.AMOUNT,))
    following_cues = collect_cues(scan_forward(spans, index, Boundary.PHRASE))
    return Tag.SYMPTOM not in cues and bool(
        cues & _CONTRAST_TAGS
        or following_cues & {Tag.EXCLUDE_NEXT, Tag.INSTEAD_OF, Tag.NO, Tag.INSTEAD}
    )


def _find_base(utterance: Utterance, spans: list[Span], index: int) -> Span | None:
    """Return the item that the fragment at `index` borrows its noun from."""
    if utterance.lexicon.is_head_final:
        following = find_first(scan_forward(spans, index, Boundary.PHRASE), (Tag.CONJUNCTION,))
        if (
            following.match
            and find_first(scan_forward(spans, index)).is_cue(Tag.CONJUNCTION)
            and _find_sibling(utterance, following.match.likely_entries, spans[index])
        ):
            return following
    earlier = scan_backward(spans, index, Boundary.SENTENCE)
    return next((span for span in earlier if span.match or span.is_cue(Tag.PART)), None)


def _complete_from_item(
    utterance: Utterance, spans: list[Span], index: int, base: Span, base_match: ItemMatch
) -> None:
    span, base_index = spans[index], spans.index(base)
    between = spans[min(index, base_index) + 1 : max(index, base_index)]
    is_coordinated = all(
        not other.is_word or other.has_any(_COORDINATION_TAGS) for other in between
    )
    if not is_coordinated and not _is_contrasted(spans, index):
        return
    # A bare noun after "e" is its own item: "correia do alternador e alternador".
    is_linked = find_first(scan_backward(spans, index)).is_cue(Tag.OF) or base_index > index
    is_unit = any(
        entry.terms.get(utterance.tokens[span.start].term) == DETAIL_WEIGHT
        for entry in base_match.entries
    )
    if span.is_cue(Tag.PART) and not (
        is_linked or is_unit or utterance.tokens[base.start].is_plural
    ):
        return
    narrowed = utterance.narrow_match(base_match, span.start, span.end)
    is_on_draft = any(isinstance(entry.source, DraftItem) for entry in base_match.entries)
    is_replacement = is_on_draft and not any(
        isinstance(entry.source, DraftItem) for entry in narrowed.entries
    )
    if (
        _has_all_numbers(utterance, narrowed, span)
        and narrowed.terms != base_match.terms
        and not _is_contrasted(spans, index)
        and not is_replacement
    ):
        spans[base_index] = replace(base, match=narrowed)
        spans[index] = Span(Kind.WORD, span.start, span.end, tags=frozenset({Tag.FILLER}))
    elif match := _find_sibling(utterance, base_match.likely_entries, span):
        spans[index] = replace(span, kind=Kind.ITEM, match=match, amount=None, tags=base.tags)
        if index and spans[index - 1].is_cue(Tag.OF):
            spans[index - 1] = replace(spans[index - 1], tags=frozenset({Tag.FILLER}))


def _find_sibling(utterance: Utterance, bases: list[ItemEntry], span: Span) -> ItemMatch | None:
    """Return the entries that have the head of one of `bases` and the terms of `span`."""
    for base in bases:
        head_match = ItemMatch((base.head.term,), [base])
        match = utterance.narrow_match(head_match, span.start, span.end)
        if (
            match.has_head
            and match.terms != head_match.terms
            and _has_all_numbers(utterance, match, span)
        ):
            closest = select_best(
                match.entries,
                lambda entry: max(len(entry.terms.keys() & other.terms.keys()) for other in bases),
            )
            shared = [
                term
                for term, weight in base.terms.items()
                if weight and all(term in entry.terms for entry in closest)
            ]
            terms = tuple(dict.fromkeys((*match.terms, *shared)))
            return ItemMatch(terms, utterance.items.find_records(terms))
    return None


def _has_all_numbers(utterance: Utterance, match: ItemMatch, span: Span) -> bool:
    numbers = [token.term for token in utterance.tokens[span.start : span.end] if token.is_number]
    return all(
        any(
            term in (number, f"{number}000") or (len(numbers) > 1 and number in term)
            for term in match.terms
        )
        for number in numbers
    )
