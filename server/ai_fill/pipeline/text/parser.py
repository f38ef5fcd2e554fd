"""Turns text into operations on a draft."""

from collections.abc import Sequence
from decimal import Decimal

from ai_fill.pipeline.context import CatalogItem, Draft, LineOfWork
from ai_fill.pipeline.operations import AddItem, FillResult
from ai_fill.pipeline.text.index import MatchIndex
from ai_fill.pipeline.text.language.numbers import read_tokens


def parse_text(
    text: str, *, index: MatchIndex, draft: Draft, line_of_work: LineOfWork
) -> FillResult:
    operations = []
    for phrase in text.replace("\n", ",").split(","):
        entries = index.items.find_records([t.term for t in read_tokens(phrase, index.lexicon)])
        if entries and isinstance(item := entries[0].source, CatalogItem):
            operations.append(
                AddItem(
                    catalog_item_id=item.id,
                    type=item.type,
                    name=item.name,
                    qty=Decimal(1),
                    unit_price_cents=item.price_cents,
                    price_source="catalog",
                    source_text=phrase,
                )
            )
    return FillResult(
        outcome="parsed" if operations else "unrecognized_input",
        transcript=text,
        operations=tuple(operations),
    )


def parse_hypotheses(
    hypotheses: Sequence[tuple[str, float]],
    *,
    index: MatchIndex,
    draft: Draft,
    line_of_work: LineOfWork,
) -> FillResult:
    return parse_text(
        hypotheses[0][0] if hypotheses else "", index=index, draft=draft, line_of_work=line_of_work
    )
