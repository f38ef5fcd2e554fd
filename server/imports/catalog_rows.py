from dataclasses import dataclass
from decimal import Decimal

from catalog.models import CatalogItem, ItemType
from imports.columns import Field
from imports.errors import RowError, RowErrorCode
from imports.prices import convert_to_cents, find_decimal_separators, parse_price
from imports.report import check_lengths
from imports.tables import Row, Table
from imports.text import build_key
from workspaces.models import Locale

TYPE_WORDS = {
    ItemType.SERVICE: "s servico servicos serv obra mo service services labor labour",
    ItemType.PART: "p peca pecas produto produtos material materiais mercadoria acessorio "
    "part parts product products materials",
}
TYPES_BY_WORD = {word: type_ for type_, words in TYPE_WORDS.items() for word in words.split()}


@dataclass(frozen=True)
class CatalogEntry:
    """A blank `type`, `price_cents` or `unit` keeps the value of an existing item."""

    name: str
    type: ItemType | None
    price_cents: int
    unit: str


def find_item_type(text: str) -> ItemType | None:
    types = {TYPES_BY_WORD[word] for word in build_key(text).split() if word in TYPES_BY_WORD}
    return types.pop() if len(types) == 1 else None


class CatalogRowParser:
    def __init__(self, table: Table, locale: str) -> None:
        header = table.header
        name_title = header.titles[header.columns[Field.NAME][0]]
        # The type of a new item whose row states none: a column titled "Peça" holds parts.
        self.default_type = find_item_type(name_title) or ItemType.SERVICE
        self._decimal_separators = find_decimal_separators(
            row.get_text(Field.PRICE) for row in table.rows if Field.PRICE not in row.numeric_fields
        ) or {"," if locale == Locale.PT_BR else "."}

    def parse_row(self, row: Row) -> CatalogEntry:
        name, unit = row.get_text(Field.NAME), row.get_text(Field.UNIT)
        check_lengths(CatalogItem, {"name": name, "unit": unit})
        type_text = row.get_text(Field.TYPE)
        item_type = find_item_type(type_text)
        if type_text and item_type is None:
            raise RowError(RowErrorCode.INVALID_TYPE, type_text)
        return CatalogEntry(name, item_type, self._parse_price(row), unit)

    def _parse_price(self, row: Row) -> int:
        text = row.get_text(Field.PRICE)
        if Field.PRICE in row.numeric_fields:
            return convert_to_cents(Decimal(text))
        # Excel's accounting format writes zero as "R$ -".
        return 0 if text in ("", "R$ -") else parse_price(text, self._decimal_separators)
