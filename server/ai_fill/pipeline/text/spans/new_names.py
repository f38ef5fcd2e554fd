"""Finds where a name that is not in the workspace can end."""

from collections.abc import Iterator

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.numbers import MAX_COUNT, is_integer_between
from ai_fill.pipeline.text.language.tags import (
    BRAND_TAGS,
    FUNCTION_TAGS,
    NAME_TAGS,
    NOUN_TAGS,
    TRADE_TAGS,
    Tag,
)
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.spans.name_context import (
    ASSET_TAGS,
    LABEL_TAGS,
    follows_first_name,
    has_no_other_meaning,
    is_owner_position,
)
from ai_fill.pipeline.text.utterance import Utterance

MAX_NAME_TOKENS = 5
MAX_LIKELY_PRICE = 1900

# Everyday words that are surnames when capitalized: "Price", "Branco".
_SURNAME_LIKE_TAGS = frozenset(
    {Tag.COMMON, Tag.DESCRIPTOR, Tag.MODIFIER, Tag.PRICE_MARKER, Tag.BUSINESS_NAME_WORD}
)
_BUSINESS_WORD_TAGS = NAME_TAGS | {Tag.TITLE, Tag.BUSINESS, Tag.BUSINESS_NAME_WORD}
_NON_BUSINESS_TAGS = FUNCTION_TAGS | BRAND_TAGS | LABEL_TAGS | {Tag.CURRENCY, Tag.PHONE_LABEL}


def find_person_ends(utterance: Utterance, start: int, *, is_labeled: bool) -> Iterator[int]:
    tokens = utterance.tokens
    has_title = Tag.TITLE in tokens[start].tags
    has_label_or_title = has_title or is_labeled
    first = tokens.get_continuation(start + 1) if has_title else tokens[start]
    if _owns_listed_asset(tokens, start) and not follows_first_name(tokens, start):
        yield start + 1
    is_label_word = (
        first.is_unknown and not has_label_or_title and utterance.index.assets.has_term(first.text)
    )
    if is_label_word or not _can_open_name(first) or follows_first_name(tokens, start):
        return
    if first.may_be_verb and not (
        has_label_or_title or is_owner_position(tokens, start, start + 1)
    ):
        return
    end: int | None = start + has_title + 1
    while end and end - start <= MAX_NAME_TOKENS:
        if has_label_or_title or _is_unlabeled_name(utterance, start, end):
            yield end
        end = _find_next_end(utterance, end)


def find_business_ends(utterance: Utterance, start: int) -> Iterator[int]:
    """Find "Padaria Pão Quente" and "Elm Street Diner"."""
    tokens, is_head_final = utterance.tokens, utterance.lexicon.is_head_final
    first = tokens[start]
    can_open = _is_business_word(first) if is_head_final else Tag.BUSINESS in first.tags
    is_title_case = first.is_capitalized and tokens.get(start + 1).is_capitalized
    has_unlisted_word = any(token.is_unknown for token in tokens[start + 1 : start + 3])
    if not can_open or (
        Tag.COMMON in first.tags and not is_title_case and (is_head_final or not has_unlisted_word)
    ):
        return
    for index in range(start + 1, start + MAX_NAME_TOKENS):
        token = tokens.get_continuation(index)
        if token.has_any((Tag.OF, Tag.POSSESSIVE)) or token.text == "&":
            continue
        if not _is_business_word(token):
            return
        if not is_head_final or Tag.BUSINESS in token.tags:
            yield index + 1


def is_possessive_name(token: Token, lexicon: Lexicon) -> bool:
    """Detect an English possessive that was written without its apostrophe: "anas civic"."""
    if lexicon.locale != "en" or not (token.is_unknown and token.is_plural):
        return False
    return Tag.FIRST_NAME in lexicon.get_word_tags(token.text[:-1])


def _owns_listed_asset(tokens: Tokens, index: int) -> bool:
    """Detect a nickname that is also a word: "Rusty's Kubota"."""
    is_possessive = Tag.POSSESSIVE in tokens.get(index + 1).tags and tokens.get(index + 2).has_any(
        BRAND_TAGS
    )
    is_common_noun = (
        tokens[index].has_any(FUNCTION_TAGS | LABEL_TAGS | {Tag.COMMON})
        or Tag.ARTICLE in tokens.get(index - 1).tags
    )
    return is_possessive and not is_common_noun


def _can_open_name(token: Token) -> bool:
    is_unlisted_word = token.is_unknown and token.text.isalpha() and not token.is_letter
    return (is_unlisted_word or token.has_any(NAME_TAGS)) and not token.is_attached


def _is_unlabeled_name(utterance: Utterance, start: int, end: int) -> bool:
    tokens = utterance.tokens
    first, previous = tokens[start], tokens.get_preceding(start)
    if is_owner_position(tokens, start, end):
        is_common_noun = first.is_unknown and Tag.ARTICLE in previous.tags
        return not (is_common_noun and Tag.POSSESSIVE in tokens.get(end).tags)
    if utterance.items.has_term(first.term) and first.term == first.text and end == start + 1:
        return False
    if Tag.FIRST_NAME in first.tags or is_possessive_name(first, utterance.lexicon):
        return _is_used_as_first_name(tokens, start, end)
    is_modifier = previous.has_any(TRADE_TAGS | ASSET_TAGS) and Tag.RECIPIENT not in previous.tags
    return (
        has_no_other_meaning(first) and not is_modifier and _has_listed_surname(tokens, start, end)
    )


def _is_used_as_first_name(tokens: Tokens, start: int, end: int) -> bool:
    first = tokens[start]
    has_surname = any(
        word.has_any(NAME_TAGS) or word.is_capitalized for word in tokens[start + 1 : end]
    )
    is_proper_noun = first.is_capitalized and not first.has_any(TRADE_TAGS | {Tag.AMBIGUOUS_MODEL})
    is_recipient = Tag.RECIPIENT in tokens.get_preceding(start).tags
    return has_no_other_meaning(first) or has_surname or is_proper_noun or is_recipient


def _has_listed_surname(tokens: Tokens, start: int, end: int) -> bool:
    """Detect an unlisted first name by its surname. `sentence/unlisted_parties.py` finds others."""
    is_proper_noun = tokens[start].is_capitalized and not tokens[start].boundary
    precedes_first_name = Tag.FIRST_NAME in tokens.get(start + 1).tags
    return (
        end > start + 1
        and tokens[end - 1].has_any(NAME_TAGS)
        and (is_proper_noun or not precedes_first_name)
    )


def _find_next_end(utterance: Utterance, end: int) -> int | None:
    tokens = utterance.tokens
    word, following = tokens.get_continuation(end), tokens.get_continuation(end + 1)
    is_particle = Tag.OF in word.tags and Tag.SURNAME in following.tags  # "da Silva"
    is_prefix = word.is_letter and word.is_capitalized and following.is_capitalized  # "O'Brien"
    if is_particle or (is_prefix and has_no_other_meaning(following)):
        return end + 2
    is_code = word.is_number or word.is_letter or (following.is_attached and following.is_number)
    return end + 1 if word.text.isalpha() and not is_code and _is_surname(utterance, end) else None


def _is_surname(utterance: Utterance, index: int) -> bool:
    tokens = utterance.tokens
    previous, word, following = tokens[index - 1], tokens[index], tokens.get_continuation(index + 1)
    if word.has_any(NAME_TAGS):
        # "Fontes" is also a part, but a plural part has a count before it or a price after it.
        is_uncounted_plural = word.is_plural and following.has_any(NOUN_TAGS)
        return (
            word.is_capitalized or is_uncounted_plural or not word.has_any(NOUN_TAGS | BRAND_TAGS)
        )
    if Tag.POSSESSIVE in following.tags:
        return word.is_capitalized or word.is_unknown
    is_catalog_word = any(not edge.needs_support for edge in utterance.item_lattice[index])
    if utterance.get_text(index, index + 1).istitle():
        # So is the name of a part, when it ends the phrase: "Lia Quadros,".
        is_final_part = (
            word.tags == {Tag.PART}
            and not is_catalog_word
            and tokens.get(index + 1).text
            and not following.text
        )
        return word.tags <= _SURNAME_LIKE_TAGS or bool(is_final_part)
    if is_catalog_word:
        return False
    changes_case = previous.is_capitalized and not previous.boundary and not word.is_capitalized
    has_surname = Tag.FIRST_NAME not in previous.tags and has_no_other_meaning(
        tokens.get_preceding(index - 1)
    )
    is_name_whole = changes_case or has_surname
    return word.is_unknown and not (is_name_whole or word.may_be_verb or _opens_item(tokens, index))


def _opens_item(tokens: Tokens, index: int) -> bool:
    """Detect an unlisted part by the price or the complement after it."""
    following = tokens.get_continuation(index + 1)
    if is_integer_between(following, MAX_COUNT + 1, MAX_LIKELY_PRICE):
        return not tokens.get(index + 2).is_number and not tokens.has_recent(
            index, MAX_NAME_TOKENS, NOUN_TAGS
        )
    return Tag.OF in following.tags and Tag.OF_THE not in following.tags


def _is_business_word(token: Token) -> bool:
    if token.is_unknown or token.has_any(_BUSINESS_WORD_TAGS):
        return True
    return token.is_capitalized and not token.has_any(_NON_BUSINESS_TAGS)
