"""Writes the name of an item that is not in the catalog."""

from itertools import dropwhile, takewhile

from ai_fill.pipeline.context import ItemType
from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, LINK_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.matching.models import build_model
from ai_fill.pipeline.text.resolution.names import capitalize_first, format_tokens
from ai_fill.pipeline.text.spans.span import Span
from ai_fill.pipeline.text.utterance import Utterance

_CONTRACTIONS = {"o": "do", "a": "da", "os": "dos", "as": "das"}


def format_item_name(utterance: Utterance, span: Span, asset_label: str | None) -> str:
    if Tag.HOUR in span.tags:
        return utterance.lexicon.labor_name
    model = (
        _find_model_name(asset_label, utterance.lexicon)
        if asset_label and _is_model_specific(utterance, span)
        else None
    )
    name = _format_phrase(utterance, span, has_model=model is not None)
    if model is None:
        return capitalize_first(name)
    return (
        f"{model} {name}"
        if utterance.lexicon.is_head_final
        else f"{capitalize_first(name)} {model}"
    )


def infer_item_type(utterance: Utterance, span: Span) -> ItemType:
    is_replaced_part = utterance.tokens[span.start].tags >= {Tag.GENERIC_ACTION, Tag.VERB}
    return "service" if span.has_any(WORK_TAGS) and not is_replaced_part else "part"


def _format_phrase(utterance: Utterance, span: Span, *, has_model: bool) -> str:
    """Write the phrase as a catalog would: "limpar o carburador" as "limpeza do carburador"."""
    tokens, lexicon = utterance.tokens, utterance.lexicon
    first, second = tokens[span.start], tokens.get(span.start + 1)
    is_verb = Tag.VERB in first.tags or Tag.ARTICLE in second.tags
    if not first.has_any(WORK_TAGS) or not (is_verb or span.amount):
        return format_tokens(
            utterance, span.start + (first.text == "new" and len(span.indexes) > 1), span.end
        )
    action = lexicon.action_nouns.get(first.text) or utterance.get_text(span.start, span.start + 1)
    target = format_tokens(utterance, _find_object_start(utterance, span), span.end)
    if not target:
        return (
            format_tokens(utterance, span.start, span.end) if first.text.endswith("ing") else action
        )
    if Tag.GENERIC_ACTION in first.tags and is_verb and not has_model:
        return target
    if lexicon.is_head_final:
        return f"{target} {action}"
    link = "de" if has_model else _CONTRACTIONS.get(second.text, "de")
    return f"{action} {link} {target}"


def _find_object_start(utterance: Utterance, span: Span) -> int:
    """Return the index after the action, its article and its count."""
    for index in range(span.start + 1, span.end):
        token = utterance.tokens[index]
        if not token.has_any(LINK_TAGS) and not (span.amount and token.value == span.amount.value):
            return index
    return span.end


def _is_model_specific(utterance: Utterance, span: Span) -> bool:
    words = utterance.tokens[span.start : span.end]
    heads = (words[0], words[-1]) if utterance.lexicon.is_head_final else words[:1]
    if any(word.has_any(WORK_TAGS) and Tag.GENERIC_ACTION not in word.tags for word in heads):
        return False
    if span.match and any(entry.model for entry in span.match.entries):
        return True
    return Tag.MODEL_SPECIFIC_PART in span.tags and utterance.line_of_work == "electronics"


def _find_model_name(asset_label: str, lexicon: Lexicon) -> str | None:
    """Return "iPhone 13" for "Celular iPhone 13 azul"."""
    tokens = read_tokens(asset_label, lexicon)
    words = list(dropwhile(lambda token: not token.has_any(BRAND_TAGS), tokens)) or tokens
    rest = takewhile(
        lambda token: not token.boundary and not token.has_any((Tag.DESCRIPTOR, Tag.OF)), words[1:]
    )
    words = [*words[:1], *rest]
    return (
        asset_label[words[0].start : words[-1].end] if build_model(words, lexicon).terms else None
    )
