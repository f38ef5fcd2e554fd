"""Matches a name loosely against the few people who own the model that was named."""

from ai_fill.pipeline.context import Customer
from ai_fill.pipeline.text.language.phonetics import compare_sounds, encode_coarsely, encode_sound
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token
from ai_fill.pipeline.text.matching.entries import build_customer_entry
from ai_fill.pipeline.text.matching.lattice import is_other_name
from ai_fill.pipeline.text.matching.phonetic_edges import MIN_SUPPORTED_SIMILARITY
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MIN_LISTED_NAME_SIMILARITY = 0.79
MIN_PREFIX_LENGTH = 3


def find_misheard_customers(
    utterance: Utterance, spans: list[Span], name_span: Span | None
) -> list[Customer]:
    index = utterance.index
    asset = next(
        (
            span
            for span in spans
            if span.kind is Kind.ASSET and span.has_any(BRAND_TAGS | {Tag.AMBIGUOUS_MODEL})
        ),
        None,
    )
    if asset is None:
        return []
    words = (
        utterance.tokens[name_span.start : name_span.end]
        if name_span
        else [utterance.tokens.get_preceding(asset.start)]
    )
    if name_span is None and not words[0].is_unknown:
        return []
    terms = [
        edge.terms[0]
        for edges in utterance.asset_lattice[asset.start : asset.end]
        for edge in edges[:1]
    ]
    owners = {
        entry.owner.id: entry.owner
        for entry in index.assets.find_records(terms)
        if entry.owner and index.is_current(entry.owner)
    }
    return [
        owner
        for owner in owners.values()
        if all(
            _sounds_like_name(utterance, word, owner)
            for word in words
            if Tag.TITLE not in word.tags
        )
    ]


def _sounds_like_name(utterance: Utterance, word: Token, customer: Customer) -> bool:
    locale = utterance.index.locale
    sound = encode_sound(word.text, locale)
    threshold = MIN_SUPPORTED_SIMILARITY if word.is_unknown else MIN_LISTED_NAME_SIMILARITY
    for term in build_customer_entry(customer, utterance.lexicon).name_terms:
        name_sound = encode_sound(term, locale)
        if compare_sounds(sound, name_sound) >= threshold and not is_other_name(word, term):
            return True
        # A name that ran into the next word keeps only its start: "Unanticivic".
        is_fragment = utterance.text[word.end : word.end + 1].isalpha()
        if (
            is_fragment
            and len(name_sound) >= MIN_PREFIX_LENGTH
            and encode_coarsely(sound).startswith(encode_coarsely(name_sound))
        ):
            return True
    return False
