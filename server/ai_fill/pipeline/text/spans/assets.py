"""Proposes vehicles, devices and equipment, by word list, by workspace label or by position."""

from collections.abc import Iterator

from ai_fill.pipeline.text.language.morphology import has_verb_ending
from ai_fill.pipeline.text.language.numbers import is_integer_between
from ai_fill.pipeline.text.language.reader import find_phrases
from ai_fill.pipeline.text.language.tags import (
    BRAND_TAGS,
    FUNCTION_TAGS,
    NAME_TAGS,
    NOUN_TAGS,
    TRADE_TAGS,
    Tag,
)
from ai_fill.pipeline.text.language.tokens import Tokens
from ai_fill.pipeline.text.matching.models import MODEL_YEARS, find_label_end
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

# Above an item's gain for a word, so that "tela iPhone 13" is an item and an asset.
MODEL_WORD_SCORE = 1.25
# Below it, so that "vela Bosch" and "limpeza de split" are items.
OTHER_WORD_SCORE = 0.6
# Below the score of an amount.
UNLIKELY_WORD_SCORE = 0.2
MIN_LIKELY_PRICE = 30
SPAN_PENALTY = 0.01
OWNER_BONUS = 0.6
MIN_WORD_LENGTH = 3

_CLASS_TAGS = BRAND_TAGS | {Tag.DEVICE}
_OWNER_TAGS = NAME_TAGS | {Tag.TITLE, Tag.BUSINESS}


def find_asset_spans(utterance: Utterance) -> Iterator[Span]:
    tokens = utterance.tokens
    for start in range(len(tokens)):
        for head_end, head_tag in dict.fromkeys(_find_heads(utterance, start)):
            for end in range(head_end, _extend_label(utterance, head_end) + 1):
                if not tokens.get(end).is_attached or Tag.POSSESSIVE in tokens[end].tags:
                    yield _build_span(utterance, start, end, head_tag)


def _build_span(utterance: Utterance, start: int, end: int, head_tag: Tag) -> Span:
    tokens = utterance.tokens
    tags = {head_tag, *(tag for word in tokens[start:end] for tag in word.tags & BRAND_TAGS)}
    if Tag.MAKE in tags and _has_model_code(utterance, start, end):
        tags.add(Tag.MODEL)
    has_device = (
        any(_find_device_end(utterance, index) == end for index in range(start, end))
        or Tag.DEVICE in tags
    )
    is_branded_device = (
        Tag.MAKE in tags and has_device and not _is_part_of_service(utterance, start, end)
    )
    word_score = MODEL_WORD_SCORE if Tag.MODEL in tags or is_branded_device else OTHER_WORD_SCORE
    score = (
        OWNER_BONUS * _follows_owner(tokens, start)
        - SPAN_PENALTY
        + sum(
            UNLIKELY_WORD_SCORE
            if _is_likely_price(utterance, start, index) or _is_stray_letter(utterance, index)
            else word_score
            for index in range(start, end)
        )
    )
    return Span(Kind.ASSET, start, end, score, frozenset(tags))


def _is_likely_price(utterance: Utterance, start: int, index: int) -> bool:
    """Tell the number in "alinhamento do Gol 120" from that in "CG 160 do João"."""
    tokens = utterance.tokens
    token, previous = tokens[index], tokens.get(index - 1)
    if (
        not is_integer_between(token, MIN_LIKELY_PRICE, MODEL_YEARS[0])
        or token.is_attached
        or token.tags
        or previous.is_letter
    ):
        return False
    follows_item = any(word.has_any(NOUN_TAGS) for word in tokens[max(start - 3, 0) : start])
    following = tokens.get_continuation(index + 1)
    return follows_item and not (
        following.is_number
        or following.has_any((Tag.OF, Tag.SIZE_UNIT))
        or utterance.asset_lattice[index]
        or utterance.item_lattice[index]
    )


def _is_stray_letter(utterance: Utterance, index: int) -> bool:
    token, following = utterance.tokens[index], utterance.tokens.get_continuation(index + 1)
    return token.is_letter and not (
        token.is_attached
        or following.is_number
        or utterance.asset_lattice[index]
        or token.has_any(BRAND_TAGS)
    )


def _find_device_end(utterance: Utterance, start: int) -> int | None:
    token = utterance.tokens.get(start)
    if utterance.line_of_work == "automotive" or not token.text:
        return None
    phrases = ((start + 1, token.tags), *find_phrases(utterance.tokens, start, utterance.lexicon))
    return max((end for end, tags in phrases if Tag.DEVICE in tags), default=None)


def _is_part_of_service(utterance: Utterance, start: int, end: int) -> bool:
    """Detect a device word that a service may claim: "Ruud A/C tune-up", "limpeza do split LG"."""
    tokens = utterance.tokens
    if utterance.lexicon.is_head_final:
        return tokens.get_continuation(end).has_any((Tag.ACTION, Tag.SERVICE))
    return any(
        token.has_any((Tag.ACTION, Tag.SERVICE)) for token in tokens[max(start - 2, 0) : start]
    )


def _find_heads(utterance: Utterance, start: int) -> Iterator[tuple[int, Tag]]:
    """Yield the end and the class of each word or phrase that can open a label at `start`."""
    tokens = utterance.tokens
    token = tokens[start]
    for end, tags in ((start + 1, token.tags), *find_phrases(tokens, start, utterance.lexicon)):
        if tags & BRAND_TAGS:
            yield end, Tag.MODEL if Tag.MODEL in tags else Tag.MAKE
        elif Tag.DEVICE in tags and (
            utterance.line_of_work != "automotive" or tokens.get(end).has_any(BRAND_TAGS)
        ):
            yield end, Tag.DEVICE
    if _is_model_by_position(utterance, start):
        yield start + 1, Tag.MODEL if token.tags else Tag.ASSET_LABEL
    if (
        is_integer_between(token, 1, MIN_LIKELY_PRICE)
        and tokens.get(start - 1).has_any((Tag.ARTICLE, Tag.OF, Tag.POSSESSIVE))
        and Tag.MODEL_VARIANT in tokens.get(start + 1).tags
        and find_label_end(tokens, start + 1) > start + 1
    ):
        yield start + 2, Tag.MODEL
    if is_integer_between(token, *MODEL_YEARS) and tokens.get_continuation(start + 1).has_any(
        BRAND_TAGS
    ):
        yield start + 2, min(tokens[start + 1].tags & BRAND_TAGS)
    yield from _find_workspace_heads(utterance, start)


def _find_workspace_heads(utterance: Utterance, start: int) -> Iterator[tuple[int, Tag]]:
    """Find words of the workspace's labels that are unlisted or misheard: "sivic"."""
    token = utterance.tokens[start]
    for edge in utterance.asset_lattice[start]:
        term = edge.terms[0]
        tags = utterance.lexicon.get_tags((term,), (term,))
        if (
            (edge.needs_support and not _is_beside_owner(utterance.tokens, start, edge.end))
            or len(term) < MIN_WORD_LENGTH
            or not term.isalpha()
        ):
            continue
        if (
            term != token.text
            and tags & _CLASS_TAGS
            and (edge.end > start + 1 or not token.has_any(TRADE_TAGS | _CLASS_TAGS))
        ):
            yield edge.end, min(tags & _CLASS_TAGS)
        elif (
            (not tags or Tag.AMBIGUOUS_MODEL in tags)
            and (edge.end > start + 1 or token.tags <= {Tag.AMBIGUOUS_MODEL})
        ) or (token.has_any(NAME_TAGS) and _is_beside_owner(utterance.tokens, start, edge.end)):
            yield edge.end, Tag.AMBIGUOUS_MODEL


def _is_model_by_position(utterance: Utterance, start: int) -> bool:
    tokens = utterance.tokens
    token, previous = tokens[start], tokens.get(start - 1)
    is_ambiguous = Tag.AMBIGUOUS_MODEL in token.tags
    if not is_ambiguous and (
        not token.is_unknown
        or token.is_attached
        or has_verb_ending(token.text, utterance.lexicon.locale)
    ):
        return False
    end = find_label_end(tokens, start + 1)
    following = tokens.get_continuation(start + 1)
    if (
        following.has_any(NOUN_TAGS)
        and utterance.lexicon.is_head_final
        and (not is_ambiguous or utterance.item_lattice[start])
    ):
        return False
    label_index = start - 1
    while tokens.get(label_index).has_any((Tag.COPULA, Tag.INDEFINITE)):
        label_index -= 1
    is_labeled = Tag.ASSET_LABEL in tokens.get(label_index).tags and (
        is_ambiguous or token.is_capitalized or Tag.INDEFINITE in previous.tags
    )
    has_year = any(
        is_integer_between(word, *MODEL_YEARS) and word.term[-2:] != "00"
        for word in (following, previous)
    )
    has_plate = (
        Tag.PLATE_LABEL in tokens.get(end).tags
        and utterance.line_of_work == "automotive"
        and (is_ambiguous or Tag.INDEFINITE in previous.tags)
    )
    if is_labeled or has_year or has_plate:
        return True
    if is_ambiguous:
        is_only_model = (
            token.tags == {Tag.AMBIGUOUS_MODEL}
            and not tokens.get_preceding(start).has_any(TRADE_TAGS)
            and not (
                utterance.lexicon.is_head_final
                and not token.is_capitalized
                and Tag.ARTICLE not in previous.tags
            )
        )
        return is_only_model or _is_beside_owner(tokens, start, end)
    is_code = tokens.get(start + 1).is_attached and following.is_number
    is_subject = start <= 1 or _follows_owner(tokens, start)
    return (
        is_subject
        and (is_code or token.is_capitalized or start <= 1)
        and _is_beside_owner(tokens, start, end)
        and not previous.has_any(TRADE_TAGS)
    )


def _follows_owner(tokens: Tokens, start: int) -> bool:
    return Tag.POSSESSIVE in tokens.get_preceding(start).tags and not tokens.get(start - 2).has_any(
        FUNCTION_TAGS
    )


def _is_beside_owner(tokens: Tokens, start: int, end: int) -> bool:
    precedes_owner = Tag.OF in tokens.get_continuation(end).tags and tokens.get(end + 1).has_any(
        _OWNER_TAGS - {Tag.SURNAME}
    )
    return precedes_owner or _follows_owner(tokens, start)


def _extend_label(utterance: Utterance, start: int) -> int:
    """Extend a label over codes, one unlisted make or model, and a device word."""
    tokens = utterance.tokens
    end = find_label_end(tokens, start)
    if _is_unlisted_model(utterance, end) and not _find_device_end(utterance, end):
        end = find_label_end(tokens, end + 1)
    if not tokens.get(end).boundary and (device_end := _find_device_end(utterance, end)):
        return device_end if utterance.lexicon.is_head_final else find_label_end(tokens, device_end)
    return end


def _is_unlisted_model(utterance: Utterance, index: int) -> bool:
    word, previous = utterance.tokens.get_continuation(index), utterance.tokens[index - 1]
    if (
        Tag.MAKE in previous.tags
        and word.is_capitalized
        and not word.has_any(FUNCTION_TAGS | _OWNER_TAGS)
        and not utterance.item_lattice[index]
        and not utterance.text.isupper()
        and utterance.tokens.get(index + 1).boundary
    ):
        return True
    if (
        not (previous.has_any(_CLASS_TAGS) or previous.is_unknown)
        or word.is_number
        or not word.tags <= {Tag.SURNAME, Tag.AMBIGUOUS_MODEL}
    ):
        return False
    if word.is_capitalized or utterance.asset_lattice[index]:
        return True
    starts_item = utterance.item_lattice[index] or (
        utterance.lexicon.is_head_final
        and utterance.tokens.get_continuation(index + 1).has_any(NOUN_TAGS)
    )
    is_named = Tag.MAKE in previous.tags or _is_beside_owner(utterance.tokens, index, index + 1)
    return is_named and not starts_item and not has_verb_ending(word.text, utterance.lexicon.locale)


def _has_model_code(utterance: Utterance, start: int, end: int) -> bool:
    tokens = utterance.tokens
    words = tokens[start + 1 : end]
    if any(
        Tag.SIZE_UNIT in word.tags and tokens[index].is_number
        for index, word in enumerate(words, start)
    ):
        return False
    # A bare number after a make of equipment is more often the size of a part.
    if utterance.line_of_work == "equipment" and all(word.is_number for word in words):
        return False
    return any(
        word.is_number or word.is_unknown or Tag.AMBIGUOUS_MODEL in word.tags for word in words
    )
