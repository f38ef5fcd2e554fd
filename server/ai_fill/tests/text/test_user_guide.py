"""Checks each example of docs/what-to-say.md against the parser."""

from decimal import Decimal
from pathlib import Path

import pytest

from ai_fill.pipeline.context import Draft, DraftItem
from ai_fill.tests.text.shops import NEW_GARAGE, NEW_OFICINA

GUIDE_PATH = Path(__file__).parents[4] / "docs" / "what-to-say.md"
LINE_NAMES = {NEW_OFICINA: ("Alinhamento", "Velas"), NEW_GARAGE: ("Alignment", "Spark plugs")}


def list_examples():
    for section in GUIDE_PATH.read_text(encoding="utf-8").split("\n## ")[1:]:
        heading, *lines = section.splitlines()
        for row in [line for line in lines if line.startswith("|")][2:]:
            text, expected = (cell.strip() for cell in row.strip("|").split("|"))
            yield pytest.param(heading, text, expected, id=text)


def describe_fill(fill):
    records = [(customer.name, customer.phone) for customer in fill.list_operations("setCustomer")]
    records += [(asset.label, asset.plate) for asset in fill.list_operations("setAsset")]
    parts = [" ".join(filter(None, fields)) for fields in records]
    parts += [f"{name} {quantity:g} × {price:g}" for name, (quantity, price) in fill.lines.items()]
    parts += [
        f"discount {discount.discount_cents / 100:g}"
        for discount in fill.list_operations("setDiscount")
    ]
    parts += [
        f"note: {note.text}"
        for note in fill.list_operations("appendNote")
        if note.visibility == "customer"
    ]
    return "; ".join(parts)


@pytest.mark.parametrize(("heading", "text", "expected"), list(list_examples()))
def test_example_gives_its_documented_result(heading, text, expected):
    shop = NEW_GARAGE if "English" in heading else NEW_OFICINA
    first_name, second_name = LINE_NAMES[shop]
    lines = (
        DraftItem("first", first_name, Decimal(1), 8000),
        DraftItem("second", second_name, Decimal(4), 3000),
    )
    draft = Draft(items=lines if heading.startswith("Corrections") else ())
    assert describe_fill(shop.fill(text, draft)) == expected
