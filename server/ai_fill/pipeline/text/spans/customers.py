"""Proposes customers: those in the workspace, and new names by word list or by position."""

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
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.entries import CustomerEntry
from ai_fill.pipeline.text.matching.item_match import prefer_matching
from ai_fill.pipeline.text.matching.lattice import MAX_COUNT
from ai_fill.pipeline.text.matching.phonetic_edges import PHONETIC_FACTOR
from ai_fill.pipeline.text.matching.search import Path, find_paths
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

KNOWN_NAME_FACTOR = 1.2
NEW_NAME_WORD_SCORE = 0.75
LONG_NAME_BONUS = 0.45
CONTEXT_BONUS = 0.4
TITLE_SCORE = 0.05
MAX_LIKELY_PRICE = 1900
MAX_NAME_TOKENS = 5
MAX_WORDS_AFTER_LABEL = 3

_PERSON_TAGS = NAME_TAGS | {Tag.TITLE, Tag.BUSINESS}
_LABEL_TAGS = frozenset({Tag.CUSTOMER_LABEL, Tag.NEW_CUSTOMER})
_ASSET_TAGS = BRAND_TAGS | {
    Tag.DEVICE,
    Tag.GENERIC_DEVICE,
    Tag.AMBIGUOUS_MODEL,
    Tag.DESCRIPTOR,
    Tag.MODEL_VARIANT,
}
_INNER_TAGS = (Tag.OF, Tag.CONJUNCTION, Tag.POSSESSIVE)


def find_customer_spans(utterance: Utterance) -> Iterator[Span]:
    tokens, customers = utterance.tokens, utterance.index.customers
    labels = _find_labeled_indexes(utterance)
    for path in find_paths(
        tokens,
        utterance.customer_lattice,
        customers,
        lambda index: tokens[index].has_any(_INNER_TAGS),
    ):
        has_context = path.start in labels or _has_owner_context(tokens, path.start, path.end)
        if entries := _select_customers(tokens, path, has_context):
            score = (
                KNOWN_NAME_FACTOR * path.gain
                + LONG_NAME_BONUS * (len(path.terms) - 1)
                + CONTEXT_BONUS * has_context
            )
            tags = labels.get(path.start, frozenset())
            yield Span(Kind.CUSTOMER, path.start, path.end, score, tags, customers=tuple(entries))
    for start in range(len(tokens)):
        for end in (
            *_find_person_ends(utterance, start, start in labels),
            *_find_business_ends(utterance, start),
        ):
            has_context = start in labels or _has_owner_context(tokens, start, end)
            score = sum(map(_score_name_word, tokens[start:end])) + CONTEXT_BONUS * has_context
            yield Span(Kind.CUSTOMER, start, end, score, labels.get(start, frozenset()))


def _find_labeled_indexes(utterance: Utterance) -> dict[int, frozenset[Tag]]:
    """Map each token index that can start a name after "cliente" or the like to that label."""
    tokens = utterance.tokens
    labels: dict[int, frozenset[Tag]] = {}
    for start, token in enumerate(tokens):
        for end, tags in ((start + 1, token.tags), *find_phrases(tokens, start, utterance.lexicon)):
            for index in range(end, end + MAX_WORDS_AFTER_LABEL) if tags & _LABEL_TAGS else ():
                labels[index] = labels.get(index, frozenset()) | (tags & _LABEL_TAGS)
                if not tokens.get(index).has_any(FUNCTION_TAGS):
                    break
    return labels


def _has_owner_context(tokens: Tokens, start: int, end: int) -> bool:
    previous = tokens.get_preceding(start)
    return (
        _is_owner_position(tokens, start, end)
        or Tag.TITLE in tokens[start].tags
        or previous.has_any((Tag.TITLE, Tag.RECIPIENT))
    )


def _is_owner_position(tokens: Tokens, start: int, end: int) -> bool:
    """Detect "Gol do <name>", "<name>'s Civic" and "<name>, telefone"."""
    following = tokens.get(end)
    if Tag.POSSESSIVE in following.tags or (
        Tag.PHONE_LABEL in following.tags and tokens.get(end + 1).is_number
    ):
        return True
    is_after_asset = any(token.has_any(_ASSET_TAGS) for token in tokens[max(start - 4, 0) : start])
    link = tokens.get_preceding(start)
    return (
        is_after_asset
        and link.text in ("do", "da")
        and not (
            tokens.get(start - 2).tags & NOUN_TAGS and Tag.DEVICE not in tokens.get(start - 2).tags
        )
    )


def _select_customers(
    tokens: Tokens, path: Path[CustomerEntry], has_context: bool
) -> list[CustomerEntry]:
    words = tokens[path.start : path.end]
    if _follows_first_name(tokens, path.start):
        return []
    if any(
        word.has_any(FUNCTION_TAGS) and Tag.TITLE not in word.tags and word.text in path.terms
        for word in (words[0], words[-1])
    ):
        return []
    entries = [entry for entry in path.records if not set(entry.name_terms).isdisjoint(path.terms)]
    entries = prefer_matching(entries, lambda entry: entry.name_terms[0] in path.terms)
    if len(path.terms) > 1:
        entries = prefer_matching(entries, lambda entry: set(entry.name_terms) <= set(path.terms))
    content = [word for word in words if not word.has_any(FUNCTION_TAGS) or Tag.TITLE in word.tags]
    if len(path.terms) == 1 and path.gain < PHONETIC_FACTOR and not has_context:
        return [
            entry
            for entry in entries
            if entry.name_terms[0] in path.terms and _is_only_name(words[0])
        ]
    if len(content) > 1 or any(_is_only_name(word) for word in content):
        return entries
    # One word that also has another meaning: "Bill", "padaria".
    if Tag.BUSINESS in words[0].tags:
        return entries if Tag.COMMON not in words[0].tags or has_context else []
    is_name = words[0].has_any(NAME_TAGS) and (has_context or words[0].is_capitalized)
    return (
        entries
        if is_name or (has_context and words[0].is_capitalized and not words[0].has_any(TRADE_TAGS))
        else []
    )


def _follows_first_name(tokens: Tokens, index: int) -> bool:
    previous = tokens.get_preceding(index)
    return Tag.FIRST_NAME in previous.tags and _is_only_name(previous)


def _is_only_name(token: Token) -> bool:
    return token.tags <= NAME_TAGS and not token.is_number and not token.is_letter


def _score_name_word(token: Token) -> float:
    return TITLE_SCORE if token.has_any((Tag.TITLE, Tag.OF)) else NEW_NAME_WORD_SCORE


def _find_person_ends(utterance: Utterance, start: int, is_labeled: bool) -> Iterator[int]:
    tokens = utterance.tokens
    has_title = Tag.TITLE in tokens[start].tags
    first_index = start + has_title
    first = tokens.get_continuation(first_index) if has_title else tokens[start]
    is_listed = first.has_any(NAME_TAGS) or _is_possessive_name(utterance, first)
    if (
        not (is_listed or (first.is_unknown and first.text.isalpha() and not first.is_letter))
        or first.is_attached
        or _follows_first_name(tokens, start)
    ):
        return
    if (
        not is_listed
        and not first.is_capitalized
        and not has_title
        and not is_labeled
        and has_verb_ending(first.text, utterance.lexicon.locale)
        and not _is_owner_position(tokens, start, start + 1)
    ):
        return
    end = first_index + 1
    while end - start <= MAX_NAME_TOKENS:
        if has_title or is_labeled or _is_name_without_label(utterance, start, end):
            yield end
        has_particle = (
            Tag.OF in tokens.get_continuation(end).tags or tokens.get_continuation(end).text == "o"
        )
        if has_particle and _is_surname_after_particle(tokens, end + 1):
            end += 2
        elif _continues_name(utterance, end):
            end += 1
        else:
            return


def _is_surname_after_particle(tokens: Tokens, index: int) -> bool:
    """Accept "da Silva" and "O'Brien"."""
    surname, particle = tokens.get_continuation(index), tokens[index - 1]
    if Tag.OF in particle.tags:
        return Tag.SURNAME in surname.tags
    return particle.is_capitalized and surname.is_capitalized


def _is_possessive_name(utterance: Utterance, token: Token) -> bool:
    """Detect a possessive that was written without its apostrophe: "anas civic"."""
    lexicon = utterance.lexicon
    return (
        lexicon.locale == "en"
        and token.is_unknown
        and token.is_plural
        and Tag.FIRST_NAME in lexicon.get_tags((token.text[:-1],), ())
    )


def _is_name_without_label(utterance: Utterance, start: int, end: int) -> bool:
    tokens = utterance.tokens
    first, previous, following = tokens[start], tokens.get_preceding(start), tokens.get(end)
    if _is_owner_position(tokens, start, end):
        return (
            Tag.ARTICLE not in previous.tags
            or first.has_any(NAME_TAGS)
            or Tag.POSSESSIVE not in following.tags
        )
    if Tag.FIRST_NAME in first.tags or _is_possessive_name(utterance, first):
        return (
            _is_only_name(first)
            or (
                end > start + 1
                and (tokens[start + 1].has_any(NAME_TAGS) or tokens[start + 1].is_capitalized)
            )
            or Tag.RECIPIENT in previous.tags
            or (first.is_capitalized and not first.has_any(TRADE_TAGS | {Tag.AMBIGUOUS_MODEL}))
        )
    if not _is_only_name(first) or (
        previous.has_any(TRADE_TAGS | _ASSET_TAGS) and Tag.RECIPIENT not in previous.tags
    ):
        return False
    if end > start + 1 and tokens[end - 1].has_any(NAME_TAGS):
        return Tag.FIRST_NAME not in tokens[start + 1].tags or (
            first.is_capitalized and not first.boundary
        )
    is_heading = (
        start == 0
        and (following.boundary or following.has_any(_ASSET_TAGS))
        and (following.has_any(_ASSET_TAGS) or (end > 1 and tokens[1].is_capitalized))
    )
    is_introduced = (
        previous.has_any((Tag.RECIPIENT,))
        or previous.text in ("do", "da", "o")
        or (previous.text == "a" and Tag.INDEFINITE not in previous.tags)
    )
    is_recipient = (
        Tag.RECIPIENT in previous.tags
        and not utterance.lexicon.is_head_final
        and not tokens.get(start - 2).has_any(TRADE_TAGS)
    )
    return is_recipient or bool(is_heading) or (first.is_capitalized and is_introduced)


def _continues_name(utterance: Utterance, index: int) -> bool:
    tokens = utterance.tokens
    token, previous, following = (
        tokens.get_continuation(index),
        tokens[index - 1],
        tokens.get_continuation(index + 1),
    )
    if (
        token.is_number
        or token.is_letter
        or not token.text.isalpha()
        or (following.is_attached and following.is_number)
    ):
        return False
    if token.has_any(NAME_TAGS):
        return token.is_capitalized or not token.has_any(NOUN_TAGS | BRAND_TAGS)
    if token.is_capitalized and not utterance.get_text(index, index + 1).isupper():
        return (
            token.tags
            <= {Tag.COMMON, Tag.DESCRIPTOR, Tag.MODIFIER, Tag.PRICE_MARKER, Tag.BUSINESS_NAME_WORD}
            or Tag.POSSESSIVE in following.tags
        )
    if not token.is_unknown or (
        previous.is_capitalized and not previous.boundary and not token.is_capitalized
    ):
        return False
    if Tag.POSSESSIVE in following.tags:
        return True
    is_priced = (
        is_integer_between(following, MAX_COUNT + 1, MAX_LIKELY_PRICE)
        and not tokens.get(index + 2).is_number
    )
    starts_item = is_priced or following.text == "de" or Tag.SURNAME in previous.tags
    return not starts_item and not has_verb_ending(token.text, utterance.lexicon.locale)


def _find_business_ends(utterance: Utterance, start: int) -> Iterator[int]:
    """Find "Padaria Pão Quente" and "Maple Street Diner"."""
    tokens, is_head_final = utterance.tokens, utterance.lexicon.is_head_final
    if not (
        _is_business_word(tokens[start]) if is_head_final else Tag.BUSINESS in tokens[start].tags
    ):
        return
    if Tag.COMMON in tokens[start].tags and not (
        tokens[start].is_capitalized and tokens.get(start + 1).is_capitalized
    ):
        return
    for index in range(start + 1, start + MAX_NAME_TOKENS):
        token = tokens.get_continuation(index)
        if _is_business_word(token):
            if not is_head_final or Tag.BUSINESS in token.tags:
                yield index + 1
        elif not token.has_any((Tag.OF, Tag.POSSESSIVE)) and token.text != "&":
            return


def _is_business_word(token: Token) -> bool:
    if token.is_unknown or token.has_any(_PERSON_TAGS | {Tag.BUSINESS_NAME_WORD}):
        return True
    return token.is_capitalized and not token.has_any(
        FUNCTION_TAGS | BRAND_TAGS | _LABEL_TAGS | {Tag.CURRENCY, Tag.PHONE_LABEL}
    )
