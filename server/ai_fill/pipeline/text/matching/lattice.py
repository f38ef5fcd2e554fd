"""Lists the indexed terms that each stretch of tokens may stand for."""

from collections.abc import Iterator

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.morphology import derive_nouns
from ai_fill.pipeline.text.language.numbers import MAX_COUNT, is_integer_between
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, NAME_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.edge import MAX_ALTERNATIVES, Edge, Lattice
from ai_fill.pipeline.text.matching.phonetic_edges import PHONETIC_FACTOR, list_phonetic_edges
from ai_fill.pipeline.text.matching.term_index import ABBREVIATION_LENGTHS, RecordT, TermIndex

WORD_GAIN = 1.0
NUMBER_GAIN = 0.9
LETTER_GAIN = 0.4
FUNCTION_WORD_GAIN = 0.05
SYNONYM_PENALTY = 0.1
DERIVATION_GAIN = 0.9
ABBREVIATION_GAIN = 0.8
MAX_DIGIT_GROUPS = 5

# Abbreviations that label a field of a note, and so shorten no item: "desc.", "tel.".
_FIELD_TAGS = (
    Tag.DISCOUNT,
    Tag.PHONE_LABEL,
    Tag.CUSTOMER_LABEL,
    Tag.QUANTITY_LABEL,
    Tag.UNIT,
    Tag.COMMON,
)


def build_item_lattice(tokens: Tokens, index: TermIndex[RecordT], lexicon: Lexicon) -> Lattice:
    lattice = []
    for start, token in enumerate(tokens):
        edges = list(_list_synonym_edges(tokens, start, lexicon))
        if token.is_number:
            edges.extend(_list_number_edges(tokens, start, lexicon))
        else:
            edges.append(Edge(start + 1, (token.term,), _get_gain(token)))
            edges.extend(_list_abbreviation_edges(tokens, start, index, lexicon))
            edges.extend(_list_split_word_edges(tokens, start, lexicon))
            nouns = derive_nouns(token.text, lexicon.locale) if token.is_unknown else []
            edges.extend(
                Edge(start + 1, (lexicon.stem_word(noun),), DERIVATION_GAIN) for noun in nouns
            )
        edges.extend(list_phonetic_edges(tokens, start, index))
        lattice.append([edge for edge in edges if all(map(index.has_term, edge.terms))])
    return lattice


def build_name_lattice(tokens: Tokens, index: TermIndex[RecordT], lexicon: Lexicon) -> Lattice:
    lattice = []
    for start, token in enumerate(tokens):
        edges = [Edge(start + 1, (token.name_term,), _get_gain(token))]
        if lexicon.locale == "en" and token.text.endswith("s"):
            edges.append(Edge(start + 1, (token.text[:-1],), _get_gain(token) * PHONETIC_FACTOR))
        if tokens.get(start + 1).is_attached:
            edges.append(Edge(start + 2, (token.text + tokens[start + 1].text,), WORD_GAIN))
        edges.extend(_list_digit_group_edges(tokens, start, lexicon))
        for edge in _list_synonym_edges(tokens, start, lexicon):
            plural_terms = (*edge.terms[:-1], edge.terms[-1] + "s")
            edges.extend((edge, Edge(edge.end, plural_terms, edge.gain)))
        edges.extend(
            edge
            for edge in list_phonetic_edges(tokens, start, index, is_stemmed=False)
            if edge.gain >= PHONETIC_FACTOR or not is_other_name(token, edge.terms[0])
        )
        lattice.append([edge for edge in edges if all(map(index.has_term, edge.terms))])
    return lattice


def is_other_name(token: Token, term: str) -> bool:
    """Tell two people from two spellings: Lira is not Lima, and Márcio is not Márcia."""
    if not token.has_any(NAME_TAGS):
        return False
    is_other_gender = token.text.endswith("o") != term.endswith("o") or "a" in (
        token.text.removeprefix(term),
        term.removeprefix(token.text),
    )
    return is_other_gender or (Tag.FIRST_NAME not in token.tags and not token.boundary)


def _get_gain(token: Token) -> float:
    if token.is_letter and token.is_attached:
        return LETTER_GAIN
    if token.has_any(FUNCTION_TAGS):
        return FUNCTION_WORD_GAIN
    return LETTER_GAIN if token.is_letter or Tag.SIZE_UNIT in token.tags else WORD_GAIN


def _list_number_edges(tokens: Tokens, start: int, lexicon: Lexicon) -> Iterator[Edge]:
    token = tokens[start]
    if not is_integer_between(token, 0, MAX_COUNT) or _is_size_context(tokens, start):
        yield Edge(start + 1, (token.term,), NUMBER_GAIN)
        yield Edge(start + 1, (token.term + "000",), NUMBER_GAIN / 2, needs_support=True)
    if token.term.endswith("000"):
        yield Edge(start + 1, (token.term.removesuffix("000"), "k"), NUMBER_GAIN)
    if tokens.get_continuation(start + 1).text == "k":
        yield Edge(start + 2, (token.term + "000",), NUMBER_GAIN + LETTER_GAIN)
    yield from _list_digit_group_edges(tokens, start, lexicon)


def _list_digit_group_edges(tokens: Tokens, start: int, lexicon: Lexicon) -> Iterator[Edge]:
    """Read a code spoken in groups or digit by digit: "four ten", "meia dois zero quatro"."""
    digits = ""
    for index in range(start, start + MAX_DIGIT_GROUPS):
        group = tokens.get_continuation(index) if digits else tokens[start]
        group_digits = lexicon.spelled_characters.get(
            group.text, group.term if group.is_spoken_number else group.text
        )
        if not group_digits.isdigit():
            return
        digits += group_digits
        if index > start:
            yield Edge(index + 1, (digits,), NUMBER_GAIN * (index + 1 - start))


def _is_size_context(tokens: Tokens, index: int) -> bool:
    """Tell a small number that is a size ("6 mm", "H4") from one that is a quantity."""
    previous, following = tokens.get_preceding(index), tokens.get_continuation(index + 1)
    if following.text == "x" and not tokens.get_continuation(index + 2).is_number:
        return False
    return (
        tokens[index].is_attached
        or following.is_attached
        or previous.is_number
        or following.has_any((Tag.SIZE_UNIT, Tag.SIZE_LINK))
        or previous.has_any((Tag.SIZE_LABEL, Tag.SIZE_LINK, Tag.OF))
        or previous.is_code_letter
        or following.is_code_letter
    )


def _list_split_word_edges(tokens: Tokens, start: int, lexicon: Lexicon) -> Iterator[Edge]:
    """Match a word that is spelled right but split in two: "te la"."""
    first, second = tokens[start], tokens.get_continuation(start + 1)
    if second.text:
        word = first.text + second.text
        is_certain = Tag.PART in lexicon.get_word_tags(word) and not (
            first.is_letter or second.is_letter or second.is_attached
        )
        yield Edge(start + 2, (lexicon.stem_word(word),), PHONETIC_FACTOR, not is_certain)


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
    if token.is_unknown or (Tag.ABBREVIATION in token.tags and not token.has_any(_FIELD_TAGS)):
        for term in index.find_completions(token.text)[:MAX_ALTERNATIVES]:
            is_short = token.is_unknown and len(token.text) == ABBREVIATION_LENGTHS.start
            yield Edge(start + 1, (term,), ABBREVIATION_GAIN, needs_support=is_short)
    for prefix in (
        token.text[:size] for size in ABBREVIATION_LENGTHS if size < len(token.text) - 1
    ):
        if index.has_term(prefix):
            tags = lexicon.get_word_tags(prefix)
            if not tags or Tag.ABBREVIATION in tags:
                yield Edge(start + 1, (prefix,), ABBREVIATION_GAIN, needs_support=not tags)
    letter = lexicon.spelled_characters.get(token.text, "")
    if letter.isalpha() and (tokens.get(start + 1).is_number or tokens.get(start - 1).is_number):
        yield Edge(start + 1, (letter,), LETTER_GAIN)
