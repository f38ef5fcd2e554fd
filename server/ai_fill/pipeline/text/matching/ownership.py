"""Uses a recognized owner to recognize a misheard asset beside the name: "Vik's outie"."""

from dataclasses import replace

from ai_fill.pipeline.text.index import MatchIndex
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, FUNCTION_TAGS, NOUN_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Tokens
from ai_fill.pipeline.text.matching.edge import Lattice
from ai_fill.pipeline.text.matching.phonetic_edges import (
    MAX_JOINED_WORDS,
    MIN_SUPPORTED_SIMILARITY,
    guess_term,
)

MIN_GARBLED_SIMILARITY = 0.64


def add_owned_asset_edges(
    tokens: Tokens, index: MatchIndex, customer_lattice: Lattice, asset_lattice: Lattice
) -> None:
    for start, edges in enumerate(customer_lattice):
        for edge in edges if not tokens[start].has_any(FUNCTION_TAGS) else ():
            ranges = [
                indexes
                for indexes in _list_asset_ranges(tokens, start, edge.end)
                if _is_unexplained(tokens, indexes)
            ]
            if not ranges:
                continue
            assets = (
                index.get_asset(asset.id)
                for entry in index.customers.find_records(edge.terms)
                for asset in entry.customer.assets
            )
            terms = (term for owned in assets if owned for term in owned.terms)
            is_garbled = all(tokens.get(position).is_unknown for position in ranges[0])
            threshold = MIN_GARBLED_SIMILARITY if is_garbled else MIN_SUPPORTED_SIMILARITY
            for guess_start, guess in guess_term(tokens, ranges, terms, index.locale, threshold):
                asset_lattice[guess_start].append(replace(guess, needs_support=False))


def _list_asset_ranges(tokens: Tokens, name_start: int, name_end: int) -> list[range]:
    """Return the tokens before "do <name>", or else after the name."""
    lengths = range(1, MAX_JOINED_WORDS + 1)
    if Tag.POSSESSIVE in tokens.get(name_end).tags:
        return [range(name_end + 1, name_end + 1 + length) for length in lengths]
    link_index = name_start - 1 - (Tag.TITLE in tokens.get(name_start - 1).tags)
    if Tag.OF in tokens.get(link_index).tags:
        # The label can end with a number: "plei cinco do Mateus".
        end = link_index - tokens.get(link_index - 1).is_number
        return [range(end - length, end) for length in lengths if length <= end]
    start = name_end + (Tag.ARTICLE in tokens.get(name_end).tags)
    is_possessive = tokens[name_end - 1].is_plural
    return [
        range(start, start + length)
        for length in lengths
        if is_possessive or tokens.get(start).is_unknown
    ]


def _is_unexplained(tokens: Tokens, indexes: range) -> bool:
    words = [tokens.get(index) for index in indexes]
    if len(words) == 1:
        return not words[0].has_any(
            FUNCTION_TAGS
            | BRAND_TAGS
            | NOUN_TAGS
            | {Tag.DEVICE, Tag.GENERIC_DEVICE, Tag.AMBIGUOUS_MODEL}
        )
    return not any(word.has_any(BRAND_TAGS | {Tag.GENERIC_DEVICE}) for word in words) and not all(
        word.has_any(FUNCTION_TAGS | {Tag.COMMON}) for word in words
    )
