"""Applies what the speaker took back: "quatro, não, cinco", "Tom's, not Mike's"."""

from dataclasses import replace
from decimal import Decimal

from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Boundary
from ai_fill.pipeline.text.sentence.navigation import (
    NO_SPAN,
    find_first,
    get_previous,
    scan_backward,
    scan_forward,
)
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span, convert_to_filler
from ai_fill.pipeline.text.utterance import Utterance

MAX_WORDS_BEFORE_REPAIR = 5

_NEW_REQUEST_TAGS = (Tag.REMOVE, Tag.EXCLUDE, Tag.EXCLUDE_NEXT, Tag.MORE, Tag.DISCOUNT, Tag.SYMPTOM)
_NEGATABLE_KINDS = (Kind.AMOUNT, Kind.CUSTOMER, Kind.ASSET, Kind.PLATE, Kind.PHONE)


def apply_self_corrections(utterance: Utterance, spans: list[Span]) -> list[Span]:
    """Move each repair to the position of the span that it retracts."""
    spans = list(spans)
    _resolve_double_negation(utterance, spans)
    for index in range(len(spans)):
        if spans[index].is_cue(Tag.SELF_CORRECTION, Tag.NO) or _is_unpunctuated_correction(
            utterance, spans, index
        ):
            _apply_correction(utterance, spans, index)
        if spans[index].is_cue(Tag.EXCLUDE_NEXT, Tag.INSTEAD_OF):
            _drop_negated_value(spans, index)
    return spans


def _resolve_double_negation(utterance: Utterance, spans: list[Span]) -> None:
    """Read "não é o Gol não é o Uno" as "não é o Gol não, é o Uno"."""
    cues = [
        index
        for index, span in enumerate(spans)
        if span.is_cue(Tag.EXCLUDE_NEXT) and Tag.NO in utterance.tokens[span.start].tags
    ]
    if len(cues) > 1 and not spans[cues[-1]].boundary:
        spans[cues[-1]] = convert_to_filler(spans[cues[-1]], Tag.COPULA)


def _is_unpunctuated_correction(utterance: Utterance, spans: list[Span], index: int) -> bool:
    """Read "oitenta não é noventa" as "oitenta, não, é noventa" when nothing follows to affirm."""
    cue = spans[index]
    if (
        not cue.is_cue(Tag.EXCLUDE_NEXT)
        or Tag.NO not in utterance.tokens[cue.start].tags
        or cue.boundary
    ):
        return False
    kind = get_previous(spans, index).kind
    later = [span for span in scan_forward(spans, index, Boundary.PHRASE) if not span.is_word]
    return bool(later) and later[0].kind is kind and not (len(later) > 1 and later[1].kind is kind)


def _apply_correction(utterance: Utterance, spans: list[Span], index: int) -> None:
    cue = spans[index]
    earlier = [span for span in scan_backward(spans, index, Boundary.LINE) if not span.is_word]
    repair = _find_repair(spans, index)
    if repair is NO_SPAN and cue.is_cue(Tag.SELF_CORRECTION) and _ends_with_repair(earlier):
        repair, earlier = earlier[0], earlier[1:]
    retracted = _find_retracted(earlier, repair, cue)
    if retracted is None:
        return
    if cue.is_cue(Tag.NO, Tag.EXCLUDE_NEXT) and _is_negation(utterance, cue, retracted, repair):
        spans[index] = replace(cue, tags=frozenset({Tag.EXCLUDE_NEXT}))
        return
    repair_index = spans.index(repair)
    companion = find_first(scan_forward(spans, repair_index), (Tag.OF, Tag.POSSESSIVE))
    if (
        repair.match
        and retracted.match
        and repair.match.shares_head(retracted.match)
        and _is_on_draft(utterance, repair)
        and _is_kept(spans, repair_index)
    ):
        # "Tira o relé, não, o relé fica" cancels the command.
        for span in (retracted, repair):
            spans[spans.index(span)] = replace(
                convert_to_filler(span), tags=frozenset({Tag.RETRACTED})
            )
        return
    _move_repair(spans, retracted, repair)
    for position in range(index, max(repair_index, index + 1)):
        spans[position] = convert_to_filler(spans[position])
    # The repair can repeat a whole phrase: "dois pneus, não, quatro amortecedores".
    if (
        earlier[0] is not retracted
        and companion.kind is earlier[0].kind
        and companion is not NO_SPAN
    ):
        _move_repair(spans, earlier[0], companion)


def _ends_with_repair(earlier: list[Span]) -> bool:
    """Detect a repair before its cue: "H7... H4, aliás", "duas velas... quatro, aliás"."""
    last, second, third, *_ = (*earlier, NO_SPAN, NO_SPAN, NO_SPAN)
    is_recount = last.is_count and second.kind is Kind.ITEM and third.is_count
    return is_recount or (
        second is not NO_SPAN and second.end == last.start and second.kind is last.kind
    )


def _is_kept(spans: list[Span], index: int) -> bool:
    later = scan_forward(spans, index)
    stays = (
        find_first(later).is_cue(Tag.STAY)
        and find_first(later, FUNCTION_TAGS | {Tag.PRICE_MARKER}).kind is not Kind.AMOUNT
    )
    return stays or find_first(scan_backward(spans, index), (Tag.ARTICLE,)).is_cue(Tag.STAY)


def _find_repair(spans: list[Span], index: int) -> Span:
    is_explicit = spans[index].is_cue(Tag.SELF_CORRECTION)
    for span in spans[index + 1 : index + 2 + MAX_WORDS_BEFORE_REPAIR]:
        if not span.is_word:
            return span
        is_explicit = is_explicit or bool(span.boundary) or span.is_cue(Tag.SELF_CORRECTION)
        is_neutral = span.has_any(
            FUNCTION_TAGS | {Tag.NO, Tag.PRICE_MARKER, Tag.CHANGE, Tag.ADVERB}
        )
        if span.is_cue(*_NEW_REQUEST_TAGS) or not (is_explicit or is_neutral):
            break
    return NO_SPAN


def _find_retracted(earlier: list[Span], repair: Span, cue: Span) -> Span | None:
    """Return the nearest span in `earlier` that `repair` can stand for."""
    if repair is NO_SPAN:
        return None
    is_unique_kind = repair.kind not in (Kind.ITEM, Kind.AMOUNT)
    max_distance = len(earlier) if is_unique_kind and cue.is_cue(Tag.SELF_CORRECTION) else 2
    for span in earlier[:max_distance]:
        roles = {other.amount.role for other in (span, repair) if other.amount} - {
            AmountRole.UNKNOWN
        }
        if span.kind is repair.kind and not (AmountRole.QUANTITY in roles and len(roles) > 1):
            return span
    return None


def _is_negation(utterance: Utterance, cue: Span, retracted: Span, repair: Span) -> bool:
    """Tell "oil change, no filter" and "é a Ana, não a Bia" from a correction."""
    if (
        _is_on_draft(utterance, repair)
        and not _is_on_draft(utterance, retracted)
        and not repair.boundary
    ):
        return True
    if repair.kind is not Kind.ITEM or utterance.lexicon.locale != "en":
        return False
    is_sibling = bool(
        repair.match and retracted.match and repair.match.shares_head(retracted.match)
    )
    return repair.start == cue.end and not repair.boundary and not (is_sibling and not cue.boundary)


def _is_on_draft(utterance: Utterance, span: Span) -> bool:
    if span.match:
        return span.match.is_on_draft
    if span.amount:
        return any(
            span.amount.value in (line.qty, Decimal(line.unit_price_cents) / 100)
            for line in utterance.draft.items
        )
    if span.kind is Kind.ASSET and (owned := utterance.index.get_asset(utterance.draft.asset_id)):
        return all(
            token.name_term in owned.terms for token in utterance.tokens[span.start : span.end]
        )
    return [entry.id for entry in span.customers] == [utterance.draft.customer_id]


def _move_repair(spans: list[Span], retracted: Span, repair: Span) -> None:
    moved = replace(repair, boundary=retracted.boundary, amount=repair.amount or retracted.amount)
    if repair.amount and retracted.amount and repair.amount.role is AmountRole.UNKNOWN:
        moved = replace(
            moved,
            amount=replace(
                retracted.amount, value=repair.amount.value, alternative=repair.amount.alternative
            ),
            tags=frozenset(),
        )
    spans[spans.index(repair)] = convert_to_filler(repair)
    spans[spans.index(retracted)] = moved


def _drop_negated_value(spans: list[Span], index: int) -> None:
    later = scan_forward(spans, index)
    value = find_first(later, FUNCTION_TAGS)
    following = find_first(later, (Tag.OF, Tag.POSSESSIVE))
    if value.kind not in _NEGATABLE_KINDS:
        return
    if following.kind is Kind.ITEM and not any(
        span.kind is Kind.AMOUNT for span in spans if span is not value
    ):
        return
    dropped = [spans[index], value]
    if (
        following.kind in (Kind.ASSET, Kind.CUSTOMER)
        and sum(span.kind is following.kind for span in spans) > 1
        and following.kind is not value.kind
    ):
        dropped.append(following)
    for span in dropped:
        spans[spans.index(span)] = convert_to_filler(span, Tag.RETRACTED)
