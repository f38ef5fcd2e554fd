"""Tells a job from chatter that happens to contain a name or the word for a part."""

from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NOUN_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention, Mentions
from ai_fill.pipeline.text.spans.span import AmountRole, Kind, Span

# The evidence of a job must outweigh the words that nothing explains.
STRONG_EVIDENCE = 12.0
MODERATE_EVIDENCE = 4.0
WEAK_EVIDENCE = 1.0
COMMON_WORD_COST = 0.6
UNKNOWN_WORD_COST = 1.0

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
        return WEAK_EVIDENCE
    is_priced = mention.price is not None and (
        mention.price.role is AmountRole.MONEY or span.has_any(NOUN_TAGS) or span.match is not None
    )
    is_requested = (
        bool(mention.cues_before & {Tag.ADD, Tag.CHANGE, Tag.NEED})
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
        return MODERATE_EVIDENCE if is_requested or is_whole_service else WEAK_EVIDENCE / 2
    return WEAK_EVIDENCE * (1 + is_requested)


def _weigh_span(span: Span) -> float:
    match span.kind:
        case Kind.PLATE | Kind.SERIAL:
            return STRONG_EVIDENCE
        case Kind.CUSTOMER:
            return (
                MODERATE_EVIDENCE if span.tags else WEAK_EVIDENCE * (1.5 if span.customers else 0.5)
            )
        case Kind.ASSET:
            return WEAK_EVIDENCE if span.tags != {Tag.DEVICE} else WEAK_EVIDENCE / 2
        case Kind.PHONE:
            return WEAK_EVIDENCE
        case _:
            return (
                WEAK_EVIDENCE / 2
                if span.has_any((Tag.SYMPTOM, Tag.PASSCODE_LABEL, Tag.RETRACTED, Tag.JOB))
                else 0
            )
