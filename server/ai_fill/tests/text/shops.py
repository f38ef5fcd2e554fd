"""Small invented workspaces, and a summary of a fill that tests can compare."""

from dataclasses import dataclass
from decimal import Decimal

from ai_fill.pipeline.context import Asset, CatalogItem, Customer, Draft, DraftItem
from ai_fill.pipeline.operations import FillResult
from ai_fill.pipeline.text.index import build_match_index
from ai_fill.pipeline.text.parser import parse_text


@dataclass
class Fill:
    result: FillResult
    draft: Draft

    def list_operations(self, op):
        return [operation for operation in self.result.operations if operation.op == op]

    def get_operation(self, op):
        return next(iter(self.list_operations(op)), None)

    @property
    def lines(self):
        """The draft after the fill: each line's name with its quantity and price in whole units."""
        lines = {line.id: [line.name, line.qty, line.unit_price_cents] for line in self.draft.items}
        for removal in self.list_operations("removeItem"):
            del lines[removal.item_id]
        for update in self.list_operations("updateItem"):
            for index, value in ((1, update.qty), (2, update.unit_price_cents)):
                if value is not None:
                    lines[update.item_id][index] = value
        added = [
            (item.name, item.qty, item.unit_price_cents) for item in self.list_operations("addItem")
        ]
        return {name: (float(qty), cents / 100) for name, qty, cents in (*lines.values(), *added)}


class Shop:
    def __init__(self, locale, line_of_work, prices=None, customers=()):
        self.line_of_work = line_of_work
        # An item's id is its name.
        self.catalog = {
            name: CatalogItem(name, "part", name, round(price * 100))
            for name, price in (prices or {}).items()
        }
        self.index = build_match_index(list(self.catalog.values()), customers, locale)

    def build_draft(self, quantities, **fields):
        lines = (
            DraftItem(
                f"line-{index}", name, Decimal(quantity), self.catalog[name].price_cents, name
            )
            for index, (name, quantity) in enumerate(quantities.items())
        )
        return Draft(items=tuple(lines), **fields)

    def fill(self, text, draft=None, index=None):
        draft = draft or Draft()
        result = parse_text(
            text, index=index or self.index, draft=draft, line_of_work=self.line_of_work
        )
        return Fill(result, draft)


OFICINA = Shop(
    "pt-BR",
    "automotive",
    {
        "Troca de óleo": 70,
        "Geometria": 95,
        "Limpeza de radiador": 130,
        "Mão de obra (hora)": 150,
        "Óleo 0W20 (litro)": 58,
        "Óleo 15W40 (litro)": 36,
        "Filtro de óleo": 33,
        "Filtro de ar": 41,
        "Mola diant.": 210,
        "Mola tras.": 190,
        "Pneu 195/55 R15": 410,
        "Pneu 215/50 R17": 620,
        "Bomba de combustível": 340,
        "Catalisador": 0,
    },
    (
        Customer(
            "nair", "Nair Fontes", "+5531987650001", (Asset("voyage", "VW Voyage", "HJK4821"),)
        ),
        Customer("otavio-1", "Otávio Rangel", assets=(Asset("duster", "Renault Duster"),)),
        Customer(
            "otavio-2",
            "Otávio Meireles",
            assets=(Asset("white", "Spin branca"), Asset("gray", "Spin cinza")),
        ),
    ),
)
GARAGE = Shop(
    "en",
    "automotive",
    {
        "Oil change": 120,
        "Alignment": 90,
        "Labor (hr)": 140,
        "Front spring": 160,
        "Rear spring": 150,
        "Fuel pump": 310,
        "Wiper blade": 21,
        "Tire 215/60R16": 135,
    },
    (
        Customer("ana", "Ana", assets=(Asset("civic", "Civic"),)),
        Customer("wade", "Wade Norris", assets=(Asset("tahoe", "Chevy Tahoe", "4XYZ882"),)),
    ),
)
PHONE_SHOP = Shop(
    "pt-BR",
    "electronics",
    {"Tela iPhone 15": 1400, "Tela iPhone 15 Pro": 1900, "Display Galaxy A14": 260, "Película": 20},
    (Customer("iara", "Iara Bastos", assets=(Asset("phone", "iPhone 15", serial="F2LX-9981"),)),),
)
NEW_OFICINA = Shop("pt-BR", "automotive")
NEW_GARAGE = Shop("en", "automotive")
