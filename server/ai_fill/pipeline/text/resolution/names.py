"""Writes the names of new customers and assets."""

from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.morphology import fold_text
from ai_fill.pipeline.text.language.numbers import read_digit_groups
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, Tag
from ai_fill.pipeline.text.spans.asset_heads import CLASS_TAGS
from ai_fill.pipeline.text.spans.new_names import is_possessive_name
from ai_fill.pipeline.text.spans.span import Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_LABEL_SPANS = 2

_LOWERCASE_INITIAL_MODELS = ("iphone", "ipad", "ipod", "imac")


def format_person_name(utterance: Utterance, span: Span) -> str:
    name = utterance.get_text(span.start, span.end)
    if span.end == span.start + 1 and is_possessive_name(
        utterance.tokens[span.start], utterance.lexicon
    ):
        name = name[:-1]
    if not (name.islower() or name.isupper()):
        return capitalize_first(name)
    words = name.lower().split()
    return " ".join(
        word if _is_particle(word, utterance.lexicon) else word.title() for word in words
    ).replace("'S ", "'s ")


def format_asset_label(utterance: Utterance, spans: list[Span]) -> str | None:
    """Join the mentions that complete each other: "geladeira ... é uma Brastemp"."""
    chosen: list[Span] = []
    for span in sorted(spans, key=lambda span: not span.has_any(BRAND_TAGS)):
        is_complement = span.tags <= CLASS_TAGS and not any(
            span.has_any(other.tags) for other in chosen
        )
        if not chosen or is_complement:
            chosen.append(span)
    ordered = sorted(chosen[:MAX_LABEL_SPANS], key=lambda span: span.start)
    words = " ".join(format_tokens(utterance, span.start, span.end) for span in ordered).split()
    return " ".join(_capitalize_label_word(word, utterance.lexicon) for word in words) or None


def format_tokens(utterance: Utterance, start: int, end: int) -> str:
    """Return the original text with repaired spellings and digits: "g vinte e dois" as "g22"."""
    tokens = utterance.tokens
    text = ""
    index = start
    while index < end:
        token, previous = tokens[index], tokens.get(index - 1)
        gap = utterance.text[previous.end : token.start] if text else ""
        is_series_number = token.is_number and previous.is_letter and not previous.is_attached
        index, word = _format_word(utterance, index, end)
        text += (gap.strip() if is_series_number else gap) + word
    return text


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def _format_word(utterance: Utterance, index: int, end: int) -> tuple[int, str]:
    """Return the index after the word or number at `index`, and its written form."""
    token = utterance.tokens[index]
    if (groups := read_digit_groups(utterance.tokens, index)) and groups[0] <= end:
        return groups[0], str(groups[1])
    if token.is_spoken_number:
        return index + 1, token.term
    original = utterance.get_text(index, index + 1)
    is_repaired = token.text.isalpha() and fold_text(original) != token.text
    return index + 1, token.text if is_repaired else original


def _capitalize_label_word(word: str, lexicon: Lexicon) -> str:
    if not word.islower() or _is_particle(word, lexicon):
        return word
    if word.startswith(_LOWERCASE_INITIAL_MODELS):
        return word[0] + word[1:].capitalize()
    is_code = any(map(str.isdigit, word)) or set(fold_text(word)).isdisjoint("aeiouy")
    return word.upper() if is_code else word.capitalize()


def _is_particle(word: str, lexicon: Lexicon) -> bool:
    return not lexicon.get_word_tags(word).isdisjoint((Tag.OF, Tag.COORDINATOR))
