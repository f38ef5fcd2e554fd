"""Lists the indexed terms that each stretch of tokens may stand for."""

from collections.abc import Iterator
from dataclasses import dataclass

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.numbers import is_integer_between, read_digit_groups
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NAME_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens, format_number
from ai_fill.pipeline.text.matching.term_index import ABBREVIATION_LENGTHS, RecordT, TermIndex

WORD_GAIN = 1.0
NUMBER_GAIN = 0.9
LETTER_GAIN = 0.4
FUNCTION_WORD_GAIN = 0.05
SYNONYM_PENALTY = 0.1
ABBREVIATION_GAIN = 0.8
PHONETIC_FACTOR = 0.9
JOINED_WORD_GAIN = 0.5
MIN_SIMILARITY = 0.82
MIN_JOINED_SIMILARITY = 0.86
MIN_LISTED_JOINED_SIMILARITY = 0.94
MIN_SUPPORTED_SIMILARITY = 0.72
MIN_JOINED_LENGTH = 5
MIN_INEXACT_JOINED_LENGTH = 7
MAX_JOINED_WORDS = 3
MAX_ALTERNATIVES = 3
MAX_COUNT = 12


@dataclass(frozen=True, slots=True)
class Edge:
    end: int
    terms: tuple[str, ...]
    gain: float
    # True for a reading that counts only beside a certain word of the same name.
    needs_support: bool = False


Lattice = list[list[Edge]]


def build_item_lattice(tokens: Tokens, index: TermIndex[RecordT], lexicon: Lexicon) -> Lattice:
    lattice = []
    for start, token in enumerate(tokens):
        edges = list(_list_synonym_edges(tokens, start, lexicon))
        if token.is_number:
            edges.extend(_list_number_edges(tokens, start))
        else:
            edges.append(Edge(start + 1, (token.term,), _get_gain(token)))
            edges.extend(_list_abbreviation_edges(tokens, start, index, lexicon))
        edges.extend(_list_phonetic_edges(tokens, start, index))
        lattice.append([edge for edge in edges if all(map(index.has_term, edge.terms))])
    return lattice


def build_name_lattice(tokens: Tokens, index: TermIndex[RecordT], lexicon: Lexicon) -> Lattice:
    lattice = []
    for start, token in enumerate(tokens):
        edges = [Edge(start + 1, (token.name_term,), _get_gain(token))]
        if lexicon.locale == "en" and token.text.endswith("s"):
            edges.append(Edge(start + 1, (token.text[:-1],), _get_gain(token) * PHONETIC_FACTOR))
        edges.extend(_list_synonym_edges(tokens, start, lexicon))
        edges.extend(
            edge
            for edge in _list_phonetic_edges(tokens, start, index, is_stemmed=False)
            # Two listed names that only sound similar are two people.
            if not (edge.needs_support and token.has_any(NAME_TAGS) and edge.gain < PHONETIC_FACTOR)
        )
        lattice.append([edge for edge in edges if all(map(index.has_term, edge.terms))])
    return lattice


def _get_gain(token: Token) -> float:
    if token.is_letter and token.is_attached:
        return LETTER_GAIN
    if token.has_any(FUNCTION_TAGS):
        return FUNCTION_WORD_GAIN
    return LETTER_GAIN if token.is_letter or Tag.SIZE_UNIT in token.tags else WORD_GAIN


def _list_number_edges(tokens: Tokens, start: int) -> Iterator[Edge]:
    token = tokens[start]
    if not is_integer_between(token, 0, MAX_COUNT) or _is_size_context(tokens, start):
        yield Edge(start + 1, (token.term,), NUMBER_GAIN)
        yield Edge(start + 1, (token.term + "000",), NUMBER_GAIN / 2, needs_support=True)
    if token.term.endswith("000"):
        yield Edge(start + 1, (token.term.removesuffix("000"), "k"), NUMBER_GAIN)
    if tokens.get_continuation(start + 1).text == "k":
        yield Edge(start + 2, (token.term + "000",), NUMBER_GAIN + LETTER_GAIN)
    if groups := read_digit_groups(tokens, start):
        yield Edge(groups[0], (format_number(groups[1]),), NUMBER_GAIN * (groups[0] - start))


def _is_size_context(tokens: Tokens, index: int) -> bool:
    """Tell a small number that is a size ("6 mm", "H4") from one that is a quantity."""
    previous, following = tokens.get_preceding(index), tokens.get_continuation(index + 1)
    if following.text == "x" and not tokens.get_continuation(index + 2).is_number:
        return False
    return (
        tokens[index].is_attached
        or following.is_attached
        or following.has_any((Tag.SIZE_UNIT, Tag.SIZE_LINK))
        or previous.has_any((Tag.SIZE_LABEL, Tag.SIZE_LINK, Tag.OF))
        or previous.is_code_letter
        or following.is_code_letter
    )


def _list_synonym_edges(tokens: Tokens, start: int, lexicon: Lexicon) -> Iterator[Edge]:
    phrase: tuple[str, ...] = (tokens[start].term,)
    while True:
        end = start + len(phrase)
        for synonym in lexicon.synonyms.get(phrase, ()):
            gain = max(WORD_GAIN, sum(map(_get_gain, tokens[start:end])))
            yield Edge(end, synonym, gain - SYNONYM_PENALTY)
        if phrase not in lexicon.phrase_prefixes:
            return
        phrase = (*phrase, tokens.get_continuation(end).term)


def _list_abbreviation_edges(
    tokens: Tokens, start: int, index: TermIndex[RecordT], lexicon: Lexicon
) -> Iterator[Edge]:
    """Match a shortened word in the text to a whole one in a name, and the reverse."""
    token = tokens[start]
    if token.is_unknown or Tag.ABBREVIATION in token.tags:
        for term in index.find_completions(token.text)[:MAX_ALTERNATIVES]:
            is_short = token.is_unknown and len(token.text) == ABBREVIATION_LENGTHS.start
            yield Edge(start + 1, (term,), ABBREVIATION_GAIN, needs_support=is_short)
    for prefix in (
        token.text[:size] for size in ABBREVIATION_LENGTHS if size < len(token.text) - 1
    ):
        if index.has_term(prefix):
            tags = lexicon.get_tags((prefix,), (prefix,))
            if not tags or Tag.ABBREVIATION in tags:
                yield Edge(start + 1, (prefix,), ABBREVIATION_GAIN, needs_support=not tags)
    letter = lexicon.spelled_characters.get(token.text, "")
    if letter.isalpha() and (tokens.get(start + 1).is_number or tokens.get(start - 1).is_number):
        yield Edge(start + 1, (letter,), LETTER_GAIN)


def _list_phonetic_edges(
    tokens: Tokens, start: int, index: TermIndex[RecordT], *, is_stemmed: bool = True
) -> Iterator[Edge]:
    token = tokens[start]
    spellings = dict.fromkeys((token.term, token.text) if is_stemmed else (token.text,))
    if not token.is_number and not token.has_any(FUNCTION_TAGS):
        threshold = MIN_SUPPORTED_SIMILARITY if token.tags <= NAME_TAGS else MIN_SIMILARITY
        is_indexed = any(map(index.has_term, spellings))
        for spelling in spellings:
            for similarity, term in index.find_similar_terms(spelling)[:MAX_ALTERNATIVES]:
                if similarity >= threshold and term not in spellings:
                    is_certain = not is_indexed and _is_misspelling(token, similarity, is_stemmed)
                    yield Edge(start + 1, (term,), similarity * PHONETIC_FACTOR, not is_certain)
    yield from _list_joined_edges(tokens, start, index)


def _is_misspelling(token: Token, similarity: float, is_stemmed: bool) -> bool:
    """A word of the language stands for itself, unless it is a homophone."""
    if token.is_unknown:
        return similarity >= MIN_SIMILARITY
    is_other_class = token.has_any(NAME_TAGS) if is_stemmed else Tag.COMMON in token.tags
    return similarity == 1 and not is_other_class


def _list_joined_edges(tokens: Tokens, start: int, index: TermIndex[RecordT]) -> Iterator[Edge]:
    """Match one word that a recognizer wrote as several: "a lineman" for "alignment"."""
    for end in range(start + 2, start + MAX_JOINED_WORDS + 1):
        words = tokens[start:end]
        joined = "".join(word.text for word in words)
        if tokens.get(end - 1).boundary or not joined.isalpha():
            return
        if len(joined) < MIN_JOINED_LENGTH:
            continue
        threshold = (
            MIN_JOINED_SIMILARITY
            if any(word.tags <= NAME_TAGS for word in words)
            else MIN_LISTED_JOINED_SIMILARITY
        )
        threshold = threshold if len(joined) >= MIN_INEXACT_JOINED_LENGTH else 1
        singular = joined.removesuffix("s") if words[-1].is_plural else joined
        for similarity, term in index.find_similar_terms(singular)[:1]:
            if similarity >= threshold and _improves_on_parts(words, term, similarity, index):
                gain = similarity * PHONETIC_FACTOR + JOINED_WORD_GAIN * (len(words) - 1)
                yield Edge(end, (term,), gain)


def _improves_on_parts(
    words: list[Token], term: str, similarity: float, index: TermIndex[RecordT]
) -> bool:
    parts = ("".join(word.text for word in part) for part in (words[1:], words[:-1]))
    return all(word.term != term for word in words) and not any(
        other_term == term and other_similarity >= similarity
        for part in parts
        for other_similarity, other_term in index.find_similar_terms(part)
    )
