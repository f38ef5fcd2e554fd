"""Proposes vehicles, devices and equipment."""

from collections.abc import Iterator

from ai_fill.pipeline.text.language.numbers import MAX_COUNT, is_integer_between
from ai_fill.pipeline.text.language.reader import list_readings
from ai_fill.pipeline.text.language.tags import (
    BRAND_TAGS,
    FUNCTION_TAGS,
    NAME_TAGS,
    NOUN_TAGS,
    WORK_TAGS,
    Tag,
)
from ai_fill.pipeline.text.language.tokens import Tokens
from ai_fill.pipeline.text.matching.models import MODEL_YEARS, find_label_end, has_size, opens_plate
from ai_fill.pipeline.text.spans.asset_heads import (
    CLASS_TAGS,
    find_asset_heads,
    follows_owner,
    is_beside_owner,
)
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

# Above an item's gain for a word, so that "tela iPhone 13" is an item and an asset.
MODEL_WORD_SCORE = 1.25
# Below it, so that "vela Bosch" and "limpeza de split" are items.
OTHER_WORD_SCORE = 0.6
# Below the score of an amount.
LIKELY_PRICE_SCORE = 0.2
OWNER_BONUS = 0.6
SPAN_PENALTY = 0.01
MIN_LIKELY_PRICE = 30
MAX_ITEM_DISTANCE = 3
MAX_ACTION_DISTANCE = 2


def find_asset_spans(utterance: Utterance) -> Iterator[Span]:
    tokens = utterance.tokens
    for start in range(len(tokens)):
        for head_end, head_tag in dict.fromkeys(find_asset_heads(utterance, start)):
            for end in range(head_end, _extend_label(utterance, head_end) + 1):
                if not tokens.get(end).is_attached or Tag.POSSESSIVE in tokens[end].tags:
                    yield _build_span(utterance, start, end, head_tag)


def _build_span(utterance: Utterance, start: int, end: int, head_tag: Tag) -> Span:
    tokens = utterance.tokens
    tags = {head_tag, *(tag for word in tokens[start:end] for tag in word.tags & BRAND_TAGS)}
    if Tag.MAKE in tags and _has_model_code(utterance, start, end):
        tags.add(Tag.MODEL)
    is_specific = Tag.MODEL in tags or (
        Tag.MAKE in tags and _has_own_device_word(utterance, start, end)
    )
    word_score = MODEL_WORD_SCORE if is_specific else OTHER_WORD_SCORE
    score = OWNER_BONUS * follows_owner(tokens, start) - SPAN_PENALTY
    for index in range(start, end):
        score += LIKELY_PRICE_SCORE if _is_likely_price(utterance, start, index) else word_score
    return Span(Kind.ASSET, start, end, score, frozenset(tags))


def _extend_label(utterance: Utterance, start: int) -> int:
    """Extend a label over codes, one unlisted make or model, and a device word."""
    tokens = utterance.tokens
    end = find_label_end(tokens, start)
    if _is_unlisted_model(utterance, end) and not _find_device_end(utterance, end):
        end = find_label_end(tokens, end + 1)
    if not tokens.get(end).boundary and (device_end := _find_device_end(utterance, end)):
        return device_end if utterance.lexicon.is_head_final else find_label_end(tokens, device_end)
    return end


def _find_device_end(utterance: Utterance, start: int) -> int | None:
    if utterance.line_of_work == "automotive" or start >= len(utterance.tokens):
        return None
    if utterance.lexicon.is_head_final and _is_used_as_device(utterance.tokens, start):
        return start + 1
    readings = list_readings(utterance.tokens, start, utterance.lexicon)
    return max((end for end, tags in readings if Tag.DEVICE in tags), default=None)


def _is_used_as_device(tokens: Tokens, index: int) -> bool:
    """Tell "Joe's Hayward pump" from "Hayward pump seal" and "Hayward pump $600"."""
    following = tokens.get_continuation(index + 1)
    is_priced = (following.value or 0) > MAX_COUNT or Tag.CURRENCY in following.tags
    follows_make = Tag.MAKE in tokens.get(index - 1).tags
    return (
        Tag.PART_OR_DEVICE in tokens[index].tags
        and follows_make
        and not (is_priced or following.has_any(NOUN_TAGS))
    )


def _is_unlisted_model(utterance: Utterance, index: int) -> bool:
    tokens = utterance.tokens
    previous, word, following = (
        tokens[index - 1],
        tokens.get_continuation(index),
        tokens.get_continuation(index + 1),
    )
    if (
        not word.text.isalpha()
        or word.is_number
        or not (previous.is_unknown or previous.has_any(CLASS_TAGS))
    ):
        return False
    is_customer = (
        utterance.index.customers.has_term(word.text) and not utterance.asset_lattice[index]
    )
    if is_customer or opens_plate(tokens, index):
        return False
    is_item_word = bool(utterance.item_lattice[index])
    if not word.tags <= {Tag.SURNAME, Tag.AMBIGUOUS_MODEL}:
        # Any word can be a model when it is capitalized, follows a make and ends the phrase.
        is_proper_noun = utterance.get_text(index, index + 1).istitle() and not word.has_any(
            FUNCTION_TAGS | NAME_TAGS
        )
        return Tag.MAKE in previous.tags and is_proper_noun and not (is_item_word or following.text)
    if word.is_capitalized or utterance.asset_lattice[index]:
        return True
    modifies_part = utterance.lexicon.is_head_final and following.has_any(NOUN_TAGS)
    is_named = Tag.MAKE in previous.tags or is_beside_owner(tokens, index, index + 1)
    return is_named and not (is_item_word or modifies_part or word.may_be_verb)


def _has_model_code(utterance: Utterance, start: int, end: int) -> bool:
    words = utterance.tokens[start + 1 : end]
    if has_size(words):
        return False
    # A bare number after a make of equipment is more often the size of a part.
    if utterance.line_of_work == "equipment" and all(word.is_number for word in words):
        return False
    return any(
        word.is_number or word.is_unknown or Tag.AMBIGUOUS_MODEL in word.tags for word in words
    )


def _has_own_device_word(utterance: Utterance, start: int, end: int) -> bool:
    """Detect a device word that no service claims, as one does in "Ruud A/C tune-up"."""
    tokens = utterance.tokens
    if not any(0 < (_find_device_end(utterance, index) or 0) <= end for index in range(start, end)):
        return False
    if utterance.lexicon.is_head_final:
        return not tokens.get_continuation(end).has_any(WORK_TAGS)
    return not tokens.has_recent(start, MAX_ACTION_DISTANCE, WORK_TAGS)


def _is_likely_price(utterance: Utterance, start: int, index: int) -> bool:
    """Tell the number in "alinhamento do Gol 120" from that in "CG 160 do João"."""
    tokens = utterance.tokens
    token, following = tokens[index], tokens.get_continuation(index + 1)
    is_code = token.is_attached or token.tags or tokens.get(index - 1).is_letter
    if is_code or not is_integer_between(token, MIN_LIKELY_PRICE, MODEL_YEARS[0]):
        return False
    is_indexed = utterance.asset_lattice[index] or utterance.item_lattice[index]
    is_continued = following.is_number or following.has_any((Tag.OF, Tag.SIZE_UNIT))
    return tokens.has_recent(start, MAX_ITEM_DISTANCE, NOUN_TAGS) and not (
        is_indexed or is_continued
    )
