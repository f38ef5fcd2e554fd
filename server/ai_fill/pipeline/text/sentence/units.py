"""Checks a spoken unit against an item, so that "às 8h" is no quantity."""

from ai_fill.pipeline.context import CatalogItem
from ai_fill.pipeline.text.language.morphology import fold_text
from ai_fill.pipeline.text.language.tags import WORK_TAGS, Tag
from ai_fill.pipeline.text.matching.entries import ItemEntry
from ai_fill.pipeline.text.spans.span import Amount, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance


def is_measured_in(utterance: Utterance, item: Span, amount: Amount) -> bool:
    """Tell whether `item` is sold by the unit of `amount`. A new part can have any unit."""
    if item.match:
        return any(is_sold_by(utterance, entry, amount) for entry in item.match.entries)
    return Tag.LABOR in item.tags if Tag.HOUR in amount.unit_tags else not item.has_any(WORK_TAGS)


def can_be_measured_in(utterance: Utterance, item: Span, amount: Amount) -> bool:
    if item.kind is not Kind.ITEM or Tag.HOUR not in amount.unit_tags:
        return True
    return Tag.LABOR in item.tags or is_measured_in(utterance, item, amount)


def is_sold_by(utterance: Utterance, entry: ItemEntry, amount: Amount) -> bool:
    lexicon, source = utterance.lexicon, entry.source
    item = (
        source
        if isinstance(source, CatalogItem)
        else utterance.index.get_catalog_item(source.catalog_item_id)
    )
    units = {*entry.terms, lexicon.stem_word(fold_text(item.unit))} if item else set(entry.terms)
    if class_tags := amount.unit_tags & {Tag.HOUR, Tag.PAIR}:
        return any(class_tags & lexicon.get_word_tags(unit) for unit in units)
    return amount.unit in units or any(
        (unit,) in lexicon.synonyms.get((amount.unit,), ()) for unit in units
    )
