"""Finds the words that open an asset's label: by word list, by position or by workspace."""

from collections.abc import Iterator

from ai_fill.pipeline.text.language.numbers import is_integer_between
from ai_fill.pipeline.text.language.reader import list_readings
from ai_fill.pipeline.text.language.tags import (
    BRAND_TAGS,
    FUNCTION_TAGS,
    NAME_TAGS,
    NOUN_TAGS,
    TRADE_TAGS,
    Tag,
)
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.edge import Edge
from ai_fill.pipeline.text.matching.models import MODEL_YEARS, find_label_end
from ai_fill.pipeline.text.utterance import Utterance

MIN_WORD_LENGTH = 3
MAX_SERIES_NUMBER = 30

CLASS_TAGS = BRAND_TAGS | {Tag.DEVICE}
_OWNER_TAGS = (Tag.FIRST_NAME, Tag.TITLE, Tag.BUSINESS)

# The end of the opening words, and what they name.
Head = tuple[int, Tag]


def find_asset_heads(utterance: Utterance, start: int) -> Iterator[Head]:
    token = utterance.tokens[start]
    yield from _find_listed_heads(utterance, start)
    if token.is_number:
        yield from _find_number_heads(utterance.tokens, start)
    if _is_owned_series(utterance, start):
        yield start + 2, Tag.MODEL
    if _is_model_by_position(utterance, start):
        yield start + 1, Tag.MODEL if token.tags else Tag.ASSET_LABEL
    for edge in utterance.asset_lattice[start]:
        if tag := _classify_workspace_word(utterance, start, edge):
            yield edge.end, tag


def follows_owner(tokens: Tokens, start: int) -> bool:
    is_possessive = Tag.POSSESSIVE in tokens.get_preceding(start).tags
    return is_possessive and not tokens.get(start - 2).has_any(FUNCTION_TAGS)


def is_beside_owner(tokens: Tokens, start: int, end: int) -> bool:
    precedes_unlisted_name = (
        Tag.AMBIGUOUS_MODEL in tokens[start].tags
        and Tag.OF_THE in tokens.get_continuation(end).tags
        and tokens.get(end + 1).is_unknown
    )
    has_link = Tag.OF in tokens.get_continuation(end).tags
    return (
        follows_owner(tokens, start)
        or (has_link and tokens.get(end + 1).has_any(_OWNER_TAGS))
        or precedes_unlisted_name
    )


def _find_listed_heads(utterance: Utterance, start: int) -> Iterator[Head]:
    tokens = utterance.tokens
    for end, tags in list_readings(tokens, start, utterance.lexicon):
        if tags & BRAND_TAGS:
            yield end, Tag.MODEL if Tag.MODEL in tags else Tag.MAKE
        elif Tag.DEVICE in tags and _can_be_device(utterance, end):
            yield end, Tag.DEVICE


def _can_be_device(utterance: Utterance, end: int) -> bool:
    """In a car the air conditioner is a part, unless a make follows it."""
    return utterance.line_of_work != "automotive" or utterance.tokens.get(end).has_any(BRAND_TAGS)


def _find_number_heads(tokens: Tokens, start: int) -> Iterator[Head]:
    """Find "2015 Ford" and "meu 11 Pro"."""
    previous, number, following = (
        tokens.get(start - 1),
        tokens[start],
        tokens.get_continuation(start + 1),
    )
    if is_integer_between(number, *MODEL_YEARS) and following.has_any(BRAND_TAGS):
        yield start + 2, min(following.tags & BRAND_TAGS)
    has_variant = (
        Tag.MODEL_VARIANT in following.tags and find_label_end(tokens, start + 1) > start + 1
    )
    is_determined = previous.has_any((Tag.ARTICLE, Tag.OF, Tag.POSSESSIVE))
    if is_integer_between(number, 1, MAX_SERIES_NUMBER) and has_variant and is_determined:
        yield start + 2, Tag.MODEL


def _is_owned_series(utterance: Utterance, start: int) -> bool:
    """Detect a phone of the workspace that is named by its code alone: "meu A34"."""
    letter, number = utterance.tokens[start], utterance.tokens.get_continuation(start + 1)
    is_code = (
        letter.is_letter
        and number.is_number
        and (number.is_attached or letter.is_code_letter)
        and not letter.is_attached
    )
    return (
        is_code
        and utterance.line_of_work == "electronics"
        and bool(utterance.index.assets.find_records((letter.text, number.term)))
    )


def _classify_workspace_word(utterance: Utterance, start: int, edge: Edge) -> Tag | None:
    """Classify a word of the workspace's labels that is unlisted or misheard: "sivic"."""
    token, term = utterance.tokens[start], edge.terms[0]
    has_owner = is_beside_owner(utterance.tokens, start, edge.end)
    if len(term) < MIN_WORD_LENGTH or not term.isalpha() or (edge.needs_support and not has_owner):
        return None
    if (
        edge.end > start + 1
        and not has_owner
        and Tag.MODEL not in utterance.lexicon.get_word_tags(term)
        and all(
            word.has_any(FUNCTION_TAGS | {Tag.COMMON})
            for word in utterance.tokens[start : edge.end]
        )
    ):
        return None
    term_tags = utterance.lexicon.get_word_tags(term)
    # Words that sound like the term only together lose their own meanings.
    heard_tags = token.tags if edge.end == start + 1 else frozenset()
    if term != token.text and term_tags & CLASS_TAGS and not heard_tags & (TRADE_TAGS | CLASS_TAGS):
        return min(term_tags & CLASS_TAGS)
    if (
        Tag.AMBIGUOUS_MODEL in heard_tags
        and start
        and utterance.customer_lattice[start - 1]
        and not utterance.item_lattice[start]
    ):
        return Tag.AMBIGUOUS_MODEL
    can_be_model = (
        not term_tags or (has_owner and term_tags <= NAME_TAGS) or Tag.AMBIGUOUS_MODEL in term_tags
    )
    if (can_be_model and heard_tags <= {Tag.AMBIGUOUS_MODEL}) or (
        has_owner and heard_tags & NAME_TAGS
    ):
        return Tag.AMBIGUOUS_MODEL
    return None


def _is_model_by_position(utterance: Utterance, start: int) -> bool:
    tokens = utterance.tokens
    token = tokens[start]
    modifies_part = utterance.lexicon.is_head_final and tokens.get_continuation(start + 1).has_any(
        NOUN_TAGS
    )
    if Tag.AMBIGUOUS_MODEL in token.tags:
        is_item = modifies_part and utterance.item_lattice[start]
        return not is_item and (
            _has_asset_context(utterance, start) or _is_used_as_model(utterance, start)
        )
    if not token.is_unknown or token.is_attached or token.may_be_verb or modifies_part:
        return False
    return _has_asset_context(utterance, start)


def _has_asset_context(utterance: Utterance, start: int) -> bool:
    """Detect "o carro é um <model>", "<model> 2012" and "um <model> placa"."""
    tokens = utterance.tokens
    token, previous = tokens[start], tokens.get(start - 1)
    if _is_year(previous) or _is_year(tokens.get_continuation(start + 1)):
        return True
    is_likely = Tag.AMBIGUOUS_MODEL in token.tags or Tag.INDEFINITE in previous.tags
    label_index = start - 1
    while tokens.get(label_index).has_any((Tag.COPULA, Tag.INDEFINITE)):
        label_index -= 1
    if Tag.ASSET_LABEL in tokens.get(label_index).tags:
        return is_likely or token.is_capitalized
    has_plate = Tag.PLATE_LABEL in tokens.get(find_label_end(tokens, start + 1)).tags
    return is_likely and has_plate and utterance.line_of_work == "automotive"


def _is_year(token: Token) -> bool:
    is_round_price = token.term.endswith("00")
    return is_integer_between(token, *MODEL_YEARS) and not is_round_price


def _is_used_as_model(utterance: Utterance, start: int) -> bool:
    tokens = utterance.tokens
    token, previous = tokens[start], tokens.get_preceding(start)
    if is_beside_owner(tokens, start, find_label_end(tokens, start + 1)):
        return True
    if token.tags != {Tag.AMBIGUOUS_MODEL} or previous.has_any(TRADE_TAGS):
        return False
    # "Fit" and "focus" are everyday words in English only.
    return utterance.lexicon.locale != "en" or token.is_capitalized or Tag.ARTICLE in previous.tags
