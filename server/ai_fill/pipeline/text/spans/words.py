"""Proposes each word by itself, and the lexicon's phrases."""

from collections.abc import Iterator

from ai_fill.pipeline.text.language.reader import find_phrases
from ai_fill.pipeline.text.language.tags import TRADE_TAGS, Tag
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

CUE_WORD_SCORE = 0.8
# Lower than a catalog match of the same words.
TRADE_WORD_SCORE = 0.45

# Other detectors read these phrases.
_CONTEXT_ONLY_TAGS = frozenset({Tag.CUSTOMER_LABEL, Tag.MAKE, Tag.MODEL})


def find_word_spans(utterance: Utterance) -> Iterator[Span]:
    tokens = utterance.tokens
    for start, token in enumerate(tokens):
        # Outside a name, a surname is an unlisted word: "a bell".
        yield Span(
            Kind.REMARK if token.text[0].isdigit() or token.is_number else Kind.WORD,
            start,
            start + 1,
            tags=token.tags - {Tag.SURNAME},
        )
        for end, tags in find_phrases(tokens, start, utterance.lexicon):
            if not tags <= _CONTEXT_ONLY_TAGS and _fits_context(utterance, start, end, tags):
                word_score = (
                    TRADE_WORD_SCORE if tags & {*TRADE_TAGS, Tag.DEVICE} else CUE_WORD_SCORE
                )
                yield Span(Kind.WORD, start, end, word_score * (end - start), tags)


def _fits_context(utterance: Utterance, start: int, end: int, tags: frozenset[Tag]) -> bool:
    tokens = utterance.tokens
    previous, following = tokens.get_preceding(start), tokens.get_continuation(end)
    is_before_noun = following.is_unknown or following.has_any(TRADE_TAGS | {Tag.UNIT})
    if Tag.ARTICLE in tokens[end - 1].tags and following.text in utterance.lexicon.line_indexes:
        return False
    if Tag.EACH in tags:
        # "Ninety an hour" is a rate; "an hour of labor" is a quantity.
        is_after_price = previous.is_number or Tag.CURRENCY in previous.tags
        return is_after_price or Tag.INDEFINITE not in tokens[start].tags
    if Tag.LINE_TOTAL in tags:
        # "Os dois por 300" is a total; "os dois pneus" is a quantity.
        is_quantity = tokens[end - 1].is_number and is_before_noun and following.is_plural
        return not is_quantity and Tag.OF not in following.tags
    if Tag.LINE_REFERENCE in tags:
        return not following.has_any((Tag.PART, Tag.REMARK_UNIT)) and not following.is_unknown
    return True
