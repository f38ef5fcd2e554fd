"""Reads a word as the number or unit that it sounds like, where only that fits: "sem reais"."""

from dataclasses import replace
from decimal import Decimal

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.numbers import (
    HUNDRED,
    TEN,
    is_integer_between,
    merge_number_tokens,
)
from ai_fill.pipeline.text.language.tags import (
    BRAND_TAGS,
    FUNCTION_TAGS,
    NAME_TAGS,
    TRADE_TAGS,
    Tag,
)
from ai_fill.pipeline.text.language.tokens import Tokens, rewrite_token

MAX_NOUN_PHRASE_LENGTH = 4
MAX_ASSET_DISTANCE = 2
MAX_VERB_DISTANCE = 6

_COUNT_LEAD_TAGS = (Tag.COORDINATOR, Tag.ADD, Tag.NEED, Tag.WITH)


def replace_homophones(tokens: Tokens, lexicon: Lexicon) -> Tokens:
    result = Tokens()
    for index, token in enumerate(tokens):
        value = lexicon.number_homophones.get(token.text)
        if value and _completes_tens(tokens, index):
            tens = result.pop()
            token = merge_number_tokens([tens, token], (tens.value or 0) + value)
        elif value and (
            _is_amount_position(tokens, index) or _is_count_position(tokens, index, lexicon)
        ):
            token = replace(merge_number_tokens([token], value), tags=frozenset())
        elif multiplier := _find_misheard_multiplier(tokens, index, lexicon):
            magnitude = lexicon.numbers[token.text.split()[0]]
            token = merge_number_tokens(
                [result.pop(), token], (token.value or 0) + (multiplier - 1) * magnitude
            )
            token = replace(token, is_doubtful=_can_introduce_price(tokens, index - 1))
        elif token.text in lexicon.unit_homophones and _follows_number(tokens, index):
            token = rewrite_token(token, lexicon.unit_homophones[token.text], lexicon)
        result.append(token)
    return result


def _find_misheard_multiplier(tokens: Tokens, index: int, lexicon: Lexicon) -> Decimal | None:
    """Read "to hundred fifty" as 250: an English number never starts with "hundred"."""
    lacks_multiplier = tokens[index].is_number and tokens[index].text.startswith(
        ("hundred", "thousand")
    )
    return (
        lexicon.number_homophones.get(tokens.get_preceding(index).text)
        if lacks_multiplier
        else None
    )


def _can_introduce_price(tokens: Tokens, index: int) -> bool:
    """Detect "a pump for hundred ten" and "change it to hundred", where "a" may have been lost."""
    if tokens.get(index - 1).has_any((Tag.PRICE_MARKER, Tag.RECIPIENT, Tag.COPULA)):
        return False
    return Tag.PRICE_MARKER in tokens[index].tags or (
        Tag.RECIPIENT in tokens[index].tags
        and tokens.has_recent(index, MAX_VERB_DISTANCE, (Tag.CHANGE, Tag.REMOVE))
    )


def _follows_number(tokens: Tokens, index: int) -> bool:
    previous = tokens.get_preceding(index)
    if Tag.PART in tokens[index].tags:
        return is_integer_between(previous, TEN, 10_000) and not tokens.get_continuation(
            index + 1
        ).has_any(TRADE_TAGS)
    return previous.is_number or (
        Tag.INDEFINITE in previous.tags and tokens[index].text[0] in "aeiou"
    )


def _completes_tens(tokens: Tokens, index: int) -> bool:
    """Detect "twenty too". A preposition after a number is usually itself."""
    previous, token = tokens.get_preceding(index), tokens[index]
    following = tokens.get_continuation(index + 1)
    ends_clause = not following.text or following.has_any((Tag.CONJUNCTION, Tag.CURRENCY))
    return previous.value in range(2 * TEN, HUNDRED, TEN) and (
        ends_clause or not token.has_any(FUNCTION_TAGS | {Tag.EXCLUDE_NEXT})
    )


def _is_amount_position(tokens: Tokens, index: int) -> bool:
    following = tokens.get_continuation(index + 1)
    if Tag.EXCLUDE_NEXT in tokens[index].tags and (
        not following.text or following.has_any((Tag.EACH, Tag.COORDINATOR))
    ):
        return Tag.AUXILIARY not in tokens.get(index - 1).tags
    is_unit = (
        Tag.UNIT in following.tags
        and following.is_plural
        and Tag.COMMON not in following.tags
        and Tag.OF not in tokens[index].tags
    )
    return is_unit or (
        Tag.CURRENCY in following.tags
        and following.text != "$"
        and not following.has_any(NAME_TAGS)
    )


def _is_count_position(tokens: Tokens, index: int, lexicon: Lexicon) -> bool:
    """Detect "and to wipers", and "Joe's Civic for tires" when no verb governs "for"."""
    previous, token = tokens.get(index - 1), tokens[index]
    if token.has_any((Tag.EXCLUDE_NEXT, Tag.OF)) or not _opens_plural_phrase(
        tokens, index + 1, lexicon
    ):
        return False
    has_no_other_role = Tag.RECIPIENT not in token.tags and not previous.has_any(TRADE_TAGS)
    follows_command = Tag.CHANGE in lexicon.get_tags(
        (tokens.get(index - 2).text, previous.text), ()
    )
    if previous.has_any(_COUNT_LEAD_TAGS) or follows_command or has_no_other_role:
        return True
    follows_asset = tokens.has_recent(
        index, MAX_ASSET_DISTANCE, BRAND_TAGS | {Tag.AMBIGUOUS_MODEL, Tag.POSSESSIVE}
    )
    follows_name = previous.tags <= NAME_TAGS and Tag.PRICE_MARKER not in token.tags
    has_verb = tokens.has_recent(index, index, TRADE_TAGS | {Tag.COMMON, Tag.LOCATIVE})
    return (follows_asset or follows_name) and not has_verb


def _opens_plural_phrase(tokens: Tokens, start: int, lexicon: Lexicon) -> bool:
    for index in range(start, start + MAX_NOUN_PHRASE_LENGTH):
        word = tokens.get_continuation(index)
        is_size = word.is_number and not tokens.get(index + 1).has_any(TRADE_TAGS | {Tag.CURRENCY})
        if is_size or Tag.SIZE_UNIT in word.tags or word.text in lexicon.unit_homophones:
            continue
        is_noun = (
            word.is_unknown
            or word.has_any(TRADE_TAGS | {Tag.AMBIGUOUS_MODEL})
            or (word.is_plural and index > start)
        )
        is_modifier = Tag.PART in tokens.get(index + 1).tags and (
            index > start or word.tags <= {Tag.COMMON, Tag.SYMPTOM}
        )
        if not (is_noun or is_modifier) or word.has_any(FUNCTION_TAGS | {Tag.ACTION}):
            return False
        if word.is_plural:
            return True
    return False
