"""Turns text into tagged tokens, and finds the lexicon's phrases among them."""

from collections.abc import Iterator
from dataclasses import replace

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.numbers import join_number_words
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Tokens, tokenize_text


def read_tokens(text: str, lexicon: Lexicon) -> Tokens:
    return tag_brand_phrases(join_number_words(tokenize_text(text, lexicon), lexicon), lexicon)


def tag_brand_phrases(tokens: Tokens, lexicon: Lexicon) -> Tokens:
    """Tag each word of a make or model that has several: "HB 20", "Land Rover"."""
    tokens = Tokens(tokens)
    for start in range(len(tokens)):
        for end, tags in find_phrases(tokens, start, lexicon):
            if brand_tags := tags & BRAND_TAGS:
                tokens[start:end] = [replace(token, tags=brand_tags) for token in tokens[start:end]]
    return tokens


def list_readings(tokens: Tokens, start: int, lexicon: Lexicon) -> list[tuple[int, frozenset[Tag]]]:
    """Return the end and the tags of the word at `start` and of each phrase that it opens."""
    return [(start + 1, tokens[start].tags), *find_phrases(tokens, start, lexicon)]


def find_phrases(
    tokens: Tokens, start: int, lexicon: Lexicon
) -> Iterator[tuple[int, frozenset[Tag]]]:
    """Yield the end and the tags of each listed phrase of several words at `start`."""
    first = tokens[start]
    words: tuple[str, ...] = (first.text,)
    terms: tuple[str, ...] = (first.term,)
    while words in lexicon.phrase_prefixes or terms in lexicon.phrase_prefixes:
        token = tokens.get_continuation(start + len(words))
        with_digits = (*words, token.name_term)
        words, terms = (*words, token.text), (*terms, token.term)
        if tags := lexicon.get_tags(words, terms) or lexicon.get_tags(with_digits, terms):
            yield start + len(words), tags
