"""Proposes customers: those in the workspace, and new ones."""

from collections.abc import Iterator

from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NAME_TAGS, TRADE_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.entries import CustomerEntry
from ai_fill.pipeline.text.matching.item_match import prefer_matching
from ai_fill.pipeline.text.matching.phonetic_edges import PHONETIC_FACTOR
from ai_fill.pipeline.text.matching.search import Path, find_paths
from ai_fill.pipeline.text.spans.name_context import (
    find_labeled_indexes,
    follows_first_name,
    has_name_context,
    has_no_other_meaning,
)
from ai_fill.pipeline.text.spans.new_names import find_business_ends, find_person_ends
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

# A known first name beats a new one, and loses to the same name with another surname.
KNOWN_NAME_FACTOR = 1.2
NEW_NAME_WORD_SCORE = 0.75
GUESSED_NAME_FACTOR = 0.6
LONG_NAME_BONUS = 0.45
CONTEXT_BONUS = 0.4
PARTICLE_SCORE = 0.05

_INNER_TAGS = (Tag.OF, Tag.CONJUNCTION, Tag.POSSESSIVE)

Labels = dict[int, frozenset[Tag]]


def find_customer_spans(utterance: Utterance) -> Iterator[Span]:
    labels = find_labeled_indexes(utterance)
    yield from _find_known_names(utterance, labels)
    yield from _find_new_names(utterance, labels)


def _find_known_names(utterance: Utterance, labels: Labels) -> Iterator[Span]:
    tokens = utterance.tokens
    paths = find_paths(
        tokens,
        utterance.customer_lattice,
        utterance.index.customers,
        lambda index: tokens[index].has_any(_INNER_TAGS),
    )
    for path in paths:
        has_context = path.start in labels or has_name_context(tokens, path.start, path.end)
        is_owner = (
            Tag.OF_THE in tokens.get_preceding(path.start).tags
            and Tag.FIRST_NAME in tokens[path.start].tags
        )
        # A word of the catalog is not a misheard name.
        is_item = any(
            word.text not in path.terms and word.is_unknown and utterance.items.has_term(word.term)
            for word in tokens[path.start : path.end]
        )
        if (
            not is_item
            and _is_name(tokens, path, has_context or is_owner)
            and (entries := _rank_customers(path))
        ):
            is_guess = path.gain < PHONETIC_FACTOR and not has_context
            score = (
                (GUESSED_NAME_FACTOR if is_guess else KNOWN_NAME_FACTOR) * path.gain
                + LONG_NAME_BONUS * (len(path.terms) - 1)
                + CONTEXT_BONUS * has_context
            )
            tags = labels.get(path.start, frozenset())
            yield Span(Kind.CUSTOMER, path.start, path.end, score, tags, customers=entries)


def _find_new_names(utterance: Utterance, labels: Labels) -> Iterator[Span]:
    tokens = utterance.tokens
    for start in range(len(tokens)):
        person_ends = find_person_ends(utterance, start, is_labeled=start in labels)
        for end in (*person_ends, *find_business_ends(utterance, start)):
            has_context = start in labels or has_name_context(tokens, start, end)
            score = sum(map(_score_new_word, tokens[start:end])) + CONTEXT_BONUS * has_context
            yield Span(Kind.CUSTOMER, start, end, score, labels.get(start, frozenset()))


def _score_new_word(token: Token) -> float:
    return PARTICLE_SCORE if token.has_any((Tag.TITLE, Tag.OF)) else NEW_NAME_WORD_SCORE


def _is_name(tokens: Tokens, path: Path[CustomerEntry], has_context: bool) -> bool:
    words = tokens[path.start : path.end]
    content = [word for word in words if Tag.TITLE in word.tags or not word.has_any(FUNCTION_TAGS)]
    has_stray_edge = any(
        word not in content and word.text in path.terms for word in (words[0], words[-1])
    )
    if has_stray_edge or follows_first_name(tokens, path.start):
        return False
    if len(content) > 1 or any(map(has_no_other_meaning, content)):
        return True
    return _is_used_as_name(words[0], has_context)


def _is_used_as_name(word: Token, has_context: bool) -> bool:
    """Judge one word that also has another meaning: "Bill", "padaria"."""
    if Tag.BUSINESS in word.tags:
        return has_context or Tag.COMMON not in word.tags
    if word.has_any(NAME_TAGS):
        return has_context or word.is_capitalized
    return has_context and word.is_capitalized and not word.has_any(TRADE_TAGS)


def _rank_customers(path: Path[CustomerEntry]) -> tuple[CustomerEntry, ...]:
    """Prefer a first name to a surname, and a whole name to the start of a longer one."""
    terms = set(path.terms)
    entries = [entry for entry in path.records if not terms.isdisjoint(entry.name_terms)]
    entries = prefer_matching(entries, lambda entry: entry.name_terms[0] in terms)
    if len(terms) > 1:
        entries = prefer_matching(entries, lambda entry: terms.issuperset(entry.name_terms))
    return tuple(entries)
