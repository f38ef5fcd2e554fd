"""Chooses among a customer's assets by the words of the sentence."""

from collections.abc import Sequence

from ai_fill.pipeline.text.language.numbers import is_integer_between
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token
from ai_fill.pipeline.text.matching.entries import OwnedAsset
from ai_fill.pipeline.text.matching.item_match import select_best
from ai_fill.pipeline.text.matching.models import MODEL_YEARS
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

# Of two distinguishing words, the later one wins: "upstairs, sorry, downstairs".
RECENCY_WEIGHT = 0.0001


def select_assets(
    utterance: Utterance, spans: list[Span], candidates: Sequence[OwnedAsset]
) -> list[OwnedAsset]:
    """Return the candidates that the sentence names best, or none when it names none."""
    mentions = [span for span in spans if span.kind is Kind.ASSET]
    indexes = [index for span in mentions for index in range(span.start, span.end)]
    naming_terms = _collect_terms(utterance, indexes or _list_implicit_indexes(utterance, spans))
    named = [
        owned
        for owned in candidates
        if any(term in naming_terms and (indexes or not term[0].isdigit()) for term in owned.terms)
        and not _contradicts_asset(utterance, indexes, owned)
    ]
    all_terms = _collect_terms(utterance, _list_descriptive_indexes(spans))
    return select_best(
        named,
        lambda owned: sum(
            1 + RECENCY_WEIGHT * all_terms[term] for term in set(owned.terms) if term in all_terms
        ),
    )


def _collect_terms(utterance: Utterance, indexes: list[int]) -> dict[str, int]:
    """Map each label term that the tokens at `indexes` may stand for to its last index."""
    terms = {}
    for index in sorted(indexes):
        token = utterance.tokens[index]
        is_letter_name = token.is_letter and (
            (token.is_capitalized and not token.boundary)
            or Tag.REMARK_LABEL in utterance.tokens.get(index - 1).tags
        )
        if (
            is_letter_name
            or not token.has_any(FUNCTION_TAGS)
            or any(edge.end > index + 1 for edge in utterance.asset_lattice[index])
        ):
            terms.update(
                {term: index for edge in utterance.asset_lattice[index] for term in edge.terms}
            )
    return terms


def _list_descriptive_indexes(spans: list[Span]) -> list[int]:
    return [
        index
        for position, span in enumerate(spans)
        if span.kind is not Kind.CUSTOMER
        and Tag.RETRACTED not in span.tags
        # The count in "2 tomadas" does not select "chalé 2".
        and not (
            span.kind is Kind.AMOUNT
            and any(
                other.kind is Kind.ITEM and not other.boundary
                for other in spans[position + 1 : position + 2]
            )
            and (span.boundary or spans[position - 1].is_cue(*FUNCTION_TAGS))
        )
        for index in range(span.start, span.end)
    ]


def _list_implicit_indexes(utterance: Utterance, spans: list[Span]) -> list[int]:
    """Return the tokens that name an asset without a make: "limpar o split", "the upstairs unit"."""
    tokens = utterance.tokens
    indexes: list[int] = []
    for span in spans:
        if span.is_cue(Tag.GENERIC_DEVICE, Tag.DESCRIPTOR, Tag.DEVICE, Tag.MODEL_VARIANT):
            indexes.extend(range(max(span.start - 1, 0), min(span.end + 2, len(tokens))))
        elif span.is_cue(Tag.PART):
            indexes.extend(range(span.start, span.end))
        elif (
            span.kind is Kind.ITEM and span.has_any(WORK_TAGS) and Tag.INSTALLATION not in span.tags
        ):
            for index in range(span.start, span.end):
                previous = tokens.get(index - 1)
                is_definite = previous.has_any(
                    (Tag.ARTICLE, Tag.LOCATIVE, Tag.POSSESSIVE)
                ) or previous.text in ("do", "da")
                if (
                    is_definite
                    and Tag.INDEFINITE not in previous.tags
                    and (index > span.start or Tag.POSSESSIVE in previous.tags)
                ):
                    indexes.extend(range(index, span.end))
    return indexes


def _contradicts_asset(utterance: Utterance, indexes: list[int], owned: OwnedAsset) -> bool:
    """Detect another model of the same make or kind: "iPhone 14" is not "iPhone 11"."""
    said_terms = _collect_terms(utterance, indexes)
    label = read_tokens(owned.asset.label, utterance.lexicon)
    matched_indexes = {
        covered
        for index in indexes
        for edge in utterance.asset_lattice[index]
        if set(edge.terms) <= set(owned.terms)
        for covered in range(index, edge.end)
    }
    only_said = {
        _classify_word(utterance.tokens[index]) for index in indexes if index not in matched_indexes
    }
    only_label = {_classify_word(token) for token in label if token.name_term not in said_terms}
    shared = {_classify_word(token) for token in label if token.name_term in said_terms}
    conflicts = (only_said & only_label) - {None}
    if shared & {"model", "number"}:
        conflicts -= {"make", "device", *shared}
    return bool(conflicts)


def _classify_word(token: Token) -> str | None:
    if token.is_number:
        return (
            "number"
            if token.term.isdigit() and not is_integer_between(token, *MODEL_YEARS)
            else None
        )
    classes = {
        Tag.MODEL: "model",
        Tag.AMBIGUOUS_MODEL: "model",
        Tag.MAKE: "make",
        Tag.DEVICE: "device",
    }
    return next(
        (
            name
            for tag, name in classes.items()
            if tag in token.tags and len(token.text) > 2 - (tag is not Tag.DEVICE)
        ),
        None,
    )
