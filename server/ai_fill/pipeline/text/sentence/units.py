"""Checks a spoken unit against an item, so that "às 8h" or "90 mil km" is no quantity."""

from ai_fill.pipeline.context import CatalogItem
from ai_fill.pipeline.text.language.morphology import fold_text
from ai_fill.pipeline.text.language.tags import WORK_TAGS, Tag
from ai_fill.pipeline.text.matching.entries import ItemEntry
from ai_fill.pipeline.text.spans.span import Amount, Kind, Span
from ai_fill.pipeline.text.utterance import Utterance

MAX_QUANTITY = 2000


def accepts_unit(
    utterance: Utterance,
    item: Span,
    amount: Amount,
    *,
    is_leading: bool = False,
    strictly: bool = False,
) -> bool:
    """Tell whether `amount` can be the quantity of `item`.

    With `strictly`, a catalog item must be sold by the unit of `amount`.
    """
    if amount.value > MAX_QUANTITY:
        return False
    if item.kind is not Kind.ITEM or is_leading:
        return True
    if item.match and any(is_sold_by(utterance, entry, amount) for entry in item.match.entries):
        return True
    if Tag.HOUR in amount.unit_tags:
        return Tag.LABOR in item.tags
    return not strictly or (item.match is None and not item.has_any(WORK_TAGS))


def is_sold_by(utterance: Utterance, entry: ItemEntry, amount: Amount) -> bool:
    lexicon, source = utterance.lexicon, entry.source
    item = (
        source
        if isinstance(source, CatalogItem)
        else utterance.index.get_catalog_item(source.catalog_item_id)
    )
    units = {*entry.terms, lexicon.stem_word(fold_text(item.unit))} if item else set(entry.terms)
    if class_tags := amount.unit_tags & {Tag.HOUR, Tag.PAIR}:
        return any(class_tags & lexicon.get_tags((unit,), ()) for unit in units)
    return amount.unit in units or any(
        (unit,) in lexicon.synonyms.get((amount.unit,), ()) for unit in units
    )
