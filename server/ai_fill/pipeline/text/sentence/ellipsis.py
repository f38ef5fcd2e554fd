"""Completes items that are named only by what differs: "pastilha dianteira e traseira"."""

from dataclasses import replace

from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NOUN_TAGS, TRADE_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.matching.entries import DETAIL_WEIGHT, ItemEntry
from ai_fill.pipeline.text.matching.item_match import ItemMatch, select_best
from ai_fill.pipeline.text.sentence.navigation import (
    collect_cues,
    find_first,
    get_next,
    get_previous,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span, convert_to_filler
from ai_fill.pipeline.text.utterance import Utterance

_TRAILING_CONTRAST_TAGS = frozenset({Tag.NO, Tag.EXCLUDE_NEXT, Tag.INSTEAD_OF, Tag.INSTEAD})
_LEADING_CONTRAST_TAGS = _TRAILING_CONTRAST_TAGS | {
    Tag.SELF_CORRECTION,
    Tag.EXCLUDE,
    Tag.REPLACEMENT_LINK,
    Tag.REMOVE,
    Tag.ADD,
    Tag.CHANGE,
    Tag.KEEP,
}
_COORDINATION_TAGS = FUNCTION_TAGS | {Tag.ADVERB, Tag.MORE}


def complete_ellipses(utterance: Utterance, spans: list[Span]) -> list[Span]:
    spans = list(spans)
    for index, span in enumerate(spans):
        if _is_unit_of_previous_item(utterance, spans, index):
            spans[index] = convert_to_filler(span)
        elif not _is_fragment(utterance, spans, index):
            continue
        elif base := _find_base(utterance, spans, index):
            if base.match and _can_borrow_noun(utterance, spans, index, base):
                _complete_from_item(utterance, spans, index, base, base.match)
        elif (
            span.kind is not Kind.ITEM
            and not span.has_any(NOUN_TAGS)
            and _is_contrasted(spans, index)
        ):
            _convert_to_sibling(utterance, spans, index, utterance.line_entries, span.tags)
    return spans


def _is_unit_of_previous_item(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Detect "em quatro portas" after the item "Tratamento acústico (por porta)"."""
    base = next(
        (span.match for span in scan_backward(spans, index, Boundary.PHRASE) if span.match), None
    )
    if base is None or len(spans[index].indexes) > 1 or not get_previous(spans, index).is_count:
        return False
    term = utterance.tokens[spans[index].start].term
    return spans[index].is_trade_noun and any(
        entry.terms.get(term) == DETAIL_WEIGHT for entry in base.likely_entries
    )


def _is_fragment(utterance: Utterance, spans: list[Span], index: int) -> bool:
    span, previous, following = spans[index], get_previous(spans, index), get_next(spans, index)
    if span.kind is Kind.AMOUNT:
        # Only "o de 32" and "the 45" are sizes; any other number is a price or a quantity.
        is_determined = previous.is_cue(Tag.OF, Tag.ARTICLE) and not previous.is_cue(
            Tag.PRICE_MARKER
        )
        can_be_size = span.has_role(AmountRole.UNKNOWN) or bool(
            span.amount and Tag.SIZE_UNIT in span.amount.unit_tags
        )
        return is_determined and can_be_size and following.kind is not Kind.ITEM
    lacks_head = span.match is not None and not span.match.has_head
    is_word = span.is_unknown_word or span.is_cue(
        Tag.MODIFIER, Tag.PART, Tag.DESCRIPTOR, Tag.DEVICE
    )
    if not (
        lacks_head
        or is_word
        or span.kind is Kind.SIZE
        or (span.tags == {Tag.MAKE} and _is_contrasted(spans, index))
    ):
        return False
    if utterance.lexicon.is_head_final:
        return not _is_content(following)
    return not _is_in_portuguese_phrase(spans, index)


def _is_in_portuguese_phrase(spans: list[Span], index: int) -> bool:
    previous = get_previous(spans, index)
    if (
        spans[index].has_any(NOUN_TAGS)
        and get_next(spans, index).is_cue(Tag.OF)
        and not previous.is_cue(Tag.OF)
    ):
        return True
    return _is_content(find_first(scan_backward(spans, index), (Tag.OF, Tag.LOCATIVE)))


def _is_content(span: Span) -> bool:
    return span.kind is Kind.ITEM or span.is_unknown_word or span.is_cue(*TRADE_TAGS)


def _is_contrasted(spans: list[Span], index: int) -> bool:
    before = collect_cues(scan_backward(spans, index, Boundary.PHRASE), (Kind.AMOUNT,))
    after = collect_cues(scan_forward(spans, index, Boundary.PHRASE))
    has_cue = before & _LEADING_CONTRAST_TAGS or after & _TRAILING_CONTRAST_TAGS
    return bool(has_cue) and Tag.SYMPTOM not in before


def _find_base(utterance: Utterance, spans: list[Span], index: int) -> Span | None:
    """Return the item or part whose noun the fragment at `index` would borrow."""
    if utterance.lexicon.is_head_final and get_next(spans, index).is_cue(Tag.CONJUNCTION):
        following = get_next(spans, index + 1)  # "Front and rear pads"
        if following.match and _find_sibling(
            utterance, following.match.likely_entries, spans[index]
        ):
            return following
    earlier = scan_backward(spans, index, Boundary.SENTENCE)
    return next((span for span in earlier if span.match or span.is_cue(Tag.PART)), None)


def _can_borrow_noun(utterance: Utterance, spans: list[Span], index: int, base: Span) -> bool:
    span, base_index = spans[index], spans.index(base)
    between = spans[min(index, base_index) + 1 : max(index, base_index)]
    is_coordinated = all(
        not other.is_word or other.has_any(_COORDINATION_TAGS) for other in between
    )
    if not is_coordinated and not _is_contrasted(spans, index):
        return False
    if not span.is_cue(Tag.PART) or base_index > index or get_previous(spans, index).is_cue(Tag.OF):
        return True
    # A bare part is its own item, except in "filtros de ar e óleo".
    return utterance.tokens[base.start].is_plural


def _complete_from_item(
    utterance: Utterance, spans: list[Span], index: int, base: Span, base_match: ItemMatch
) -> None:
    """Add the fragment to `base` ("pneu, aro 15"), or else make it a sibling of `base`."""
    span = spans[index]
    narrowed = utterance.narrow_match(base_match, span.start, span.end)
    is_detail = narrowed.terms != base_match.terms and _has_all_numbers(utterance, narrowed, span)
    is_replacement = base_match.is_on_draft and not narrowed.is_on_draft
    if is_detail and not is_replacement and not _is_contrasted(spans, index):
        spans[spans.index(base)] = replace(base, match=narrowed)
        spans[index] = convert_to_filler(span)
    else:
        _convert_to_sibling(utterance, spans, index, base_match.likely_entries, base.tags)


def _convert_to_sibling(
    utterance: Utterance,
    spans: list[Span],
    index: int,
    bases: list[ItemEntry],
    tags: frozenset[Tag],
) -> None:
    if match := _find_sibling(utterance, bases, spans[index]):
        spans[index] = replace(spans[index], kind=Kind.ITEM, match=match, amount=None, tags=tags)
        if get_previous(spans, index).is_cue(Tag.OF):
            # The preposition must not join the sibling to the item before it.
            spans[index - 1] = replace(spans[index - 1], tags=frozenset({Tag.FILLER}))


def _find_sibling(utterance: Utterance, bases: list[ItemEntry], span: Span) -> ItemMatch | None:
    """Match the entries closest to `bases` that have their head and the terms of `span`."""

    def count_shared_terms(entry: ItemEntry) -> int:
        return max(len(entry.terms.keys() & base.terms.keys()) for base in bases)

    for base in bases:
        match = utterance.narrow_match(ItemMatch((base.head.term,), [base]), span.start, span.end)
        if len(match.terms) > 1 and match.has_head and _has_all_numbers(utterance, match, span):
            closest = select_best(match.entries, count_shared_terms)
            shared = [
                term
                for term, weight in base.terms.items()
                if weight and all(term in entry.terms for entry in closest)
            ]
            terms = tuple(dict.fromkeys((*match.terms, *shared)))
            return ItemMatch(terms, utterance.items.find_records(terms))
    return None


def _has_all_numbers(utterance: Utterance, match: ItemMatch, span: Span) -> bool:
    indexes = {index for index in span.indexes if utterance.tokens[index].is_number}
    for index in span.indexes:
        for edge in utterance.item_lattice[index]:
            if match.said_terms.issuperset(edge.terms):
                indexes.difference_update(range(index, edge.end))
    return all(utterance.tokens[index].term in match.said_terms for index in indexes)
