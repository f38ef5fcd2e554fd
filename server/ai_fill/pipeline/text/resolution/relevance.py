"""Tells a job from chatter that happens to contain a name or the word for a part."""

from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span

# The evidence of a job must outweigh the words that nothing explains.
STRONG_EVIDENCE = 12.0
MODERATE_EVIDENCE = 4.0
WEAK_EVIDENCE = 1.0
MINIMAL_EVIDENCE = 0.5
KNOWN_CUSTOMER_EVIDENCE = 1.5
CUE_EVIDENCE = 0.7
COMMON_WORD_COST = 0.6
UNKNOWN_WORD_COST = 1.0

_JOB_CUE_TAGS = (
    Tag.SYMPTOM,
    Tag.PASSCODE_LABEL,
    Tag.RETRACTED,
    Tag.JOB,
    Tag.SELF_CORRECTION,
    Tag.EXCLUDE_NEXT,
)
_EXPLAINED_TAGS = FUNCTION_TAGS | {
    Tag.ADD,
    Tag.NEED,
    Tag.AUXILIARY,
    Tag.ADVERB,
    Tag.NO,
    Tag.ANOTHER,
    Tag.JOB,
    Tag.SELF_CORRECTION,
    Tag.MORE,
    Tag.PRICE_MARKER,
}


def describes_job(spans: list[Span], mentions: Mentions) -> bool:
    weights = [
        _weigh_mention(mentions[span]) if span in mentions else _weigh_span(span) for span in spans
    ]
    # Evidence of different kinds, such as a name and an asset, is stronger than its sum.
    kind_count = len({span.kind for span, weight in zip(spans, weights, strict=True) if weight})
    cost = sum(
        UNKNOWN_WORD_COST if span.is_unknown_word else COMMON_WORD_COST
        for span in spans
        if span.is_unknown_word or (span.is_cue(Tag.COMMON) and not span.is_cue(*_EXPLAINED_TAGS))
        for _ in range(span.start, span.end)
    )
    return sum(weights) * kind_count > cost


def _weigh_mention(mention: Mention) -> float:
    span = mention.span
    if span.kind is Kind.AMOUNT:
        return MODERATE_EVIDENCE if span.has_role(AmountRole.QUANTITY) else WEAK_EVIDENCE
    is_priced = mention.price is not None and (
        mention.price.role is AmountRole.MONEY or span.has_any(NOUN_TAGS) or span.match is not None
    )
    is_changed = Tag.CHANGE in mention.cues_before and bool(mention.amount_spans)
    is_requested = (
        is_changed
        or bool(mention.cues_before & {Tag.ADD, Tag.NEED})
        or mention.intent is not Intent.INCLUDE
    )
    if (span.match and not (span.match.is_loose and Tag.PART in span.tags)) or span.is_word:
        is_clear = span.match is None or len(span.match.terms) > 1 or span.has_any(WORK_TAGS)
        return STRONG_EVIDENCE if is_clear or is_priced or is_requested else MODERATE_EVIDENCE
    if span.has_any(NOUN_TAGS):
        if is_priced or Tag.PRICE_PENDING in mention.cues_after:
            return STRONG_EVIDENCE
        is_whole_service = Tag.SERVICE in span.tags or (
            Tag.ACTION in span.tags and span.end > span.start + 1
        )
        return MODERATE_EVIDENCE if is_requested or is_whole_service else MINIMAL_EVIDENCE
    return WEAK_EVIDENCE * (1 + is_requested)


def _weigh_span(span: Span) -> float:
    match span.kind:
        case Kind.PLATE | Kind.SERIAL:
            return STRONG_EVIDENCE
        case Kind.WORD if Tag.CLEAR in span.tags:
            return MODERATE_EVIDENCE
        case Kind.CUSTOMER if span.tags:
            return MODERATE_EVIDENCE
        case Kind.CUSTOMER:
            return KNOWN_CUSTOMER_EVIDENCE if span.customers else MINIMAL_EVIDENCE
        case Kind.ASSET | Kind.PHONE:
            return MINIMAL_EVIDENCE if span.tags == {Tag.DEVICE} else WEAK_EVIDENCE
        case _:
            return CUE_EVIDENCE * span.has_any(_JOB_CUE_TAGS)
