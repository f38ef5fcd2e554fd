"""Finds the draft lines or catalog items that a mention stands for."""

from dataclasses import dataclass
from decimal import Decimal

from ai_fill.pipeline.context import CatalogItem, DraftItem
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tags import FUNCTION_TAGS, WORK_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Tokens
from ai_fill.pipeline.text.matching.entries import ANY_MODEL_TERM, ItemEntry, list_content_words
from ai_fill.pipeline.text.matching.item_match import ItemMatch, prefer_matching, select_best
from ai_fill.pipeline.text.matching.models import Model, build_model
from ai_fill.pipeline.text.sentence.mentions import Intent, Mention
from ai_fill.pipeline.text.sentence.units import is_sold_by
from ai_fill.pipeline.text.spans.span import Kind
from ai_fill.pipeline.text.utterance import Utterance

MAX_PRICE_DEVIATION = Decimal("0.3")


@dataclass(frozen=True)
class Target:
    """Several lines or items are a tie. With neither, the mention is a new item."""

    lines: tuple[DraftItem, ...] = ()
    items: tuple[CatalogItem, ...] = ()
    asset_label: str | None = None


def find_target(
    utterance: Utterance, mention: Mention, asset_label: str | None, neighbors: list[Mention]
) -> Target:
    """Resolve `mention`. `neighbors` are the coordinated items, whose words can settle a tie."""
    if mention.span.kind is not Kind.ITEM:
        return Target(lines=_find_unnamed_lines(utterance, mention))
    match = mention.span.match
    if match is None:
        return Target(asset_label=asset_label)
    label = read_tokens(asset_label or "", utterance.lexicon)
    entries = _filter_by_model(utterance, match, build_model(label, utterance.lexicon))
    entries = _rank_entries(utterance, mention, match, entries)
    lines = _list_lines(utterance, entries) or _find_loosely_named_lines(
        utterance, mention, match, entries
    )
    if match.is_loose and Tag.PART in mention.span.tags and _is_other_part(mention, entries, lines):
        return Target(asset_label=asset_label)
    entries = _prefer_label_words(entries, label)
    for neighbor in neighbors:
        if neighbor.span.match and not match.shares_head(neighbor.span.match):
            entries = _prefer_shared_words(utterance, entries, neighbor)
    items = {entry.id: entry.source for entry in entries if isinstance(entry.source, CatalogItem)}
    return Target(lines, tuple(items.values()), asset_label)


def _find_loosely_named_lines(
    utterance: Utterance, mention: Mention, match: ItemMatch, best_entries: list[ItemEntry]
) -> tuple[DraftItem, ...]:
    """A correction means a line of the order, even when the catalog has a closer name."""
    is_price_change = mention.price is not None and Tag.ADD not in mention.cues_before
    is_correction = (
        mention.intent is not Intent.INCLUDE or Tag.CHANGE in mention.cues_before or is_price_change
    )
    if not is_correction or mention.replaces or any(map(match.covers_name, best_entries)):
        return ()
    named = [
        entry
        for entry in match.entries
        if match.covers_head(entry) or entry.head.has_any(WORK_TAGS)
    ]
    on_draft = [entry for entry in named if _list_lines(utterance, [entry])]
    return _list_lines(utterance, _rank_entries(utterance, mention, match, on_draft))


def _prefer_label_words(entries: list[ItemEntry], label: Tokens) -> list[ItemEntry]:
    """For the asset "Ar de janela", "limpar" is "Limpeza de ar de janela"."""
    terms = {
        token.term
        for token in label
        if len(token.term) > 1 and not token.has_any(FUNCTION_TAGS | {Tag.DESCRIPTOR})
    }
    return select_best(entries, lambda entry: sum(entry.terms.get(term, 0) for term in terms))


def _prefer_shared_words(
    utterance: Utterance, entries: list[ItemEntry], neighbor: Mention
) -> list[ItemEntry]:
    """In "oil change and filter" the filter is the oil filter."""
    edges = utterance.item_lattice[neighbor.span.start : neighbor.span.end]
    terms = [
        term
        for options in edges
        for edge in options
        for term in edge.terms
        if term.isalpha() and len(term) > 1 and not edge.needs_support
    ]
    return prefer_matching(entries, lambda entry: any(map(entry.terms.get, terms)))


def _is_other_part(
    mention: Mention, entries: list[ItemEntry], lines: tuple[DraftItem, ...]
) -> bool:
    """Tell whether "radiador" means a radiator rather than "Aditivo de radiador"."""
    if mention.intent is not Intent.INCLUDE:
        return (
            not any(entry.head.has_any(WORK_TAGS) for entry in entries)
            and Tag.OF not in mention.cues_before
        )
    if lines:
        return Tag.ADD in mention.cues_before and not mention.quantity_sign
    if mention.price is None:
        return Tag.PRICE_PENDING in mention.cues_after
    spoken_cents = mention.price.value * 100
    prices = (entry.price_cents for entry in entries)
    return all(abs(spoken_cents - cents) > cents * MAX_PRICE_DEVIATION for cents in prices)


def _find_unnamed_lines(utterance: Utterance, mention: Mention) -> tuple[DraftItem, ...]:
    """Resolve "o último", and an edit that names no item: "make it three hours"."""
    lines = utterance.draft.items
    words = utterance.tokens[mention.span.start : mention.span.end]
    count = int(next((word.value for word in words if word.value), 1))
    for word in words:
        if (index := utterance.lexicon.line_indexes.get(word.text)) is not None:
            return lines[index:][:count] if index >= 0 else lines[::-1][~index:][:count]
    quantity = mention.quantity
    if quantity and quantity.unit_tags:
        entries = utterance.line_entries
        return _list_lines(
            utterance, [entry for entry in entries if is_sold_by(utterance, entry, quantity)]
        )
    return (prefer_matching(lines, lambda line: mention.price and not line.unit_price_cents)[-1],)


def _filter_by_model(utterance: Utterance, match: ItemMatch, model: Model) -> list[ItemEntry]:
    """Drop the parts of other models, and prefer a part of `model` to a generic one."""
    entries = list(match.entries)
    # `match.entries` is truncated, so a large catalog is searched again for this model.
    for term in (
        (*sorted(model.terms), ANY_MODEL_TERM) if any(entry.model for entry in entries) else ()
    ):
        for terms in match.readings:
            entries.extend(utterance.items.find_records((*terms, term)))
    entries = prefer_matching(list(dict.fromkeys(entries)), match.covers_head)
    if not model.terms:
        return [entry for entry in entries if not entry.is_asset_alias]
    generic = [entry for entry in entries if _fits_any_model(utterance, entry)]
    fitting = [entry for entry in entries if entry.model and entry.model.fits_asset(model)]
    specific = select_best(
        fitting, lambda entry: len(entry.model.terms & model.terms) if entry.model else 0
    )
    if not specific:
        return generic
    return specific + [
        entry
        for entry in generic
        if isinstance(entry.source, DraftItem)
        or (match.covers_name(entry) and not any(map(match.covers_name, specific)))
    ]


def _fits_any_model(utterance: Utterance, entry: ItemEntry) -> bool:
    if entry.model is None or isinstance(entry.source, DraftItem):
        return True
    if entry.model.is_listed or entry.is_asset_alias or utterance.line_of_work == "equipment":
        return False
    return utterance.line_of_work == "automotive" or Tag.MODEL_SPECIFIC_PART not in entry.head.tags


def _rank_entries(
    utterance: Utterance, mention: Mention, match: ItemMatch, entries: list[ItemEntry]
) -> list[ItemEntry]:
    def has_unsaid_work(entry: ItemEntry) -> bool:
        unsaid = (
            term
            for term, weight in entry.terms.items()
            if weight and term not in match.said_terms and term != entry.complement
        )
        return any(utterance.lexicon.get_tags((), (term,)) & WORK_TAGS for term in unsaid)

    if complete := [entry for entry in entries if match.covers_name(entry)]:
        words = list_content_words(utterance.tokens[mention.span.start : mention.span.end])
        complete = prefer_matching(complete, lambda entry: match.measure_coverage(entry) == 1)
        complete = prefer_matching(complete, lambda entry: entry.is_asset_alias)
        return prefer_matching(
            complete,
            lambda entry: (
                " ".join(entry.words) in " ".join(words) or isinstance(entry.source, DraftItem)
            ),
        )
    if mention.quantity and mention.quantity.unit:
        quantity = mention.quantity
        entries = prefer_matching(entries, lambda entry: is_sold_by(utterance, entry, quantity))
    return prefer_matching(entries, lambda entry: not has_unsaid_work(entry))


def _list_lines(utterance: Utterance, entries: list[ItemEntry]) -> tuple[DraftItem, ...]:
    return tuple(
        line
        for line in utterance.draft.items
        if any(entry.source is line or entry.id == line.catalog_item_id for entry in entries)
    )
