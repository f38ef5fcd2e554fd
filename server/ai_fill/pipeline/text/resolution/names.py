"""Writes the names of new customers, assets and items."""

from ai_fill.pipeline.context import ItemType
from ai_fill.pipeline.text.language.morphology import fold_text
from ai_fill.pipeline.text.language.numbers import read_digit_groups
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, LINK_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.matching.models import build_model
from ai_fill.pipeline.text.spans.span import Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_ACRONYM_LENGTH = 3
MAX_LABEL_SPANS = 2

_CONTRACTIONS = {"o": "do", "a": "da", "os": "dos", "as": "das"}


def format_person_name(utterance: Utterance, span: Span) -> str:
    name = utterance.get_text(span.start, span.end)
    last = utterance.tokens[span.end - 1]
    if (
        last.is_unknown
        and utterance.lexicon.locale == "en"
        and last.is_plural
        and Tag.FIRST_NAME in utterance.lexicon.get_tags((last.text[:-1],), ())
        and span.end == span.start + 1
    ):
        name = name[:-1]
    if not (name.islower() or name.isupper()):
        return _capitalize_first(name)
    words = name.lower().split()
    return " ".join(
        word if Tag.OF in utterance.lexicon.get_tags((word,), ()) else word.title()
        for word in words
    )


def format_asset_label(utterance: Utterance, spans: list[Span]) -> str | None:
    """Join the mentions that complete each other: "geladeira ... é uma Brastemp"."""
    chosen: list[Span] = []
    for span in sorted(spans, key=lambda span: not span.has_any(BRAND_TAGS)):
        if not chosen or (
            span.tags <= {*BRAND_TAGS, Tag.DEVICE}
            and all(span.tags.isdisjoint(other.tags) for other in chosen)
        ):
            chosen.append(span)
    ordered = sorted(chosen[:MAX_LABEL_SPANS], key=lambda span: span.start)
    words = " ".join(_write_tokens(utterance, span.start, span.end) for span in ordered).split()
    return " ".join(_capitalize_label_word(utterance, word) for word in words) or None


def format_item_name(utterance: Utterance, span: Span, asset_label: str | None) -> str:
    model = _find_model_name(utterance, span, asset_label)
    name = _write_item_phrase(utterance, span, keeps_action=model is not None)
    if model is None:
        return _capitalize_first(name)
    return (
        f"{model} {name}"
        if utterance.lexicon.is_head_final
        else f"{_capitalize_first(name)} {model}"
    )


def infer_item_type(utterance: Utterance, span: Span) -> ItemType:
    first = utterance.tokens[span.start]
    is_replaced_part = first.tags >= {Tag.GENERIC_ACTION, Tag.VERB}
    return "service" if span.has_any(WORK_TAGS) and not is_replaced_part else "part"


def _write_item_phrase(utterance: Utterance, span: Span, *, keeps_action: bool) -> str:
    """Write the phrase as a catalog would: "limpar o carburador" as "limpeza do carburador"."""
    tokens, lexicon = utterance.tokens, utterance.lexicon
    first = tokens[span.start]
    object_start = span.start + 1
    while object_start < span.end and (
        tokens[object_start].has_any(LINK_TAGS)
        or (span.amount and tokens[object_start].value == span.amount.value)
    ):
        object_start += 1
    action = lexicon.action_nouns.get(first.text) or utterance.get_text(span.start, span.start + 1)
    is_verb = Tag.VERB in first.tags or Tag.ARTICLE in tokens.get(span.start + 1).tags
    if not first.has_any(WORK_TAGS) or not (is_verb or span.amount):
        return _write_tokens(utterance, span.start, span.end)
    if object_start >= span.end:
        return action
    target = _write_tokens(utterance, object_start, span.end)
    if Tag.GENERIC_ACTION in first.tags and is_verb and not keeps_action:
        return target
    if lexicon.is_head_final:
        return f"{target} {action}"
    link = "de" if keeps_action else _CONTRACTIONS.get(tokens[span.start + 1].text, "de")
    return f"{action} {link} {target}"


def _find_model_name(utterance: Utterance, span: Span, asset_label: str | None) -> str | None:
    """Return the model that a new part is named after, in trades whose parts fit one model."""
    is_service = any(
        token.has_any(WORK_TAGS) and Tag.GENERIC_ACTION not in token.tags
        for token in (
            utterance.tokens[span.start],
            *([utterance.tokens[span.end - 1]] if utterance.lexicon.is_head_final else []),
        )
    )
    is_specific = (
        Tag.MODEL_SPECIFIC_PART in span.tags and utterance.line_of_work == "electronics"
    ) or bool(span.match and any(entry.model for entry in span.match.entries))
    if asset_label is None or is_service or not is_specific:
        return None
    label = read_tokens(asset_label, utterance.lexicon)
    start = next((index for index, token in enumerate(label) if token.has_any(BRAND_TAGS)), 0)
    end = next(
        (
            index
            for index in range(start + 1, len(label))
            if label[index].has_any((Tag.DESCRIPTOR, Tag.OF)) or label[index].boundary
        ),
        len(label),
    )
    return (
        asset_label[label[start].start : label[end - 1].end]
        if build_model(label[start:end], utterance.lexicon).terms
        else None
    )


def _write_tokens(utterance: Utterance, start: int, end: int) -> str:
    """Return the original text, with spoken numbers in digits: "g vinte e dois" as "g22"."""
    tokens = utterance.tokens
    text = ""
    index = start
    while index < end:
        token, previous = tokens[index], tokens.get(index - 1)
        gap = utterance.text[previous.end : token.start] if index > start else ""
        word = utterance.get_text(index, index + 1)
        if token.text.isalpha() and fold_text(word) != token.text:
            word = token.text  # The spelling was repaired.
        index += 1
        if token.is_spoken_number:
            groups = read_digit_groups(tokens, index - 1)
            index, word = (
                (groups[0], str(groups[1])) if groups and groups[0] <= end else (index, token.term)
            )
        if token.is_number and previous.is_letter and not previous.is_attached:
            gap = gap.strip()
        text += gap + word
    return text


def _capitalize_label_word(utterance: Utterance, word: str) -> str:
    if not word.islower() or Tag.OF in utterance.lexicon.get_tags((word,), ()):
        return word
    if word.startswith(("iphone", "ipad", "ipod", "imac")):
        return "i" + word[1:].capitalize()
    is_code = any(map(str.isdigit, word)) or (
        len(word) <= MAX_ACRONYM_LENGTH and set(word).isdisjoint("aeiou")
    )
    return word.upper() if is_code else word.capitalize()


def _capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]
