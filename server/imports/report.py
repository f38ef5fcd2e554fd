from collections.abc import Callable
from dataclasses import dataclass, field
from typing import TypeVar

from django.db import models

from imports.errors import RowError, RowErrorCode
from imports.tables import Row, Table

Entry = TypeVar("Entry")

MAX_LISTED_CHANGES = 20
MAX_LISTED_ERRORS = 200
MAX_ERROR_VALUE_LENGTH = 60


class Outcome(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"


@dataclass(frozen=True)
class Change:
    outcome: Outcome
    name: str
    phone: str | None = None
    asset_label: str = ""
    plate: str | None = None
    item_type: str | None = None
    price_cents: int | None = None
    previous_price_cents: int | None = None


@dataclass
class Report:
    """What an import does with each row of `table`."""

    table: Table
    changes: dict[int, Change] = field(default_factory=dict)
    errors: dict[int, RowError] = field(default_factory=dict)

    def parse_rows(self, parse_row: Callable[[Row], Entry]) -> dict[int, Entry]:
        """Returns the valid rows' entries by row number, and records the others' errors."""
        entries = {}
        for row in self.table.rows:
            try:
                row.validate_cells()
                entries[row.number] = parse_row(row)
            except RowError as error:
                self.errors[row.number] = error
        return entries

    def merge_entries(
        self, entries: dict[int, Entry], merge_entry: Callable[[Entry], Change | None]
    ) -> None:
        for row_number, entry in entries.items():
            try:
                if change := merge_entry(entry):
                    self.changes[row_number] = change
            except RowError as error:
                self.errors[row_number] = error

    def build_summary(self) -> dict[str, object]:
        header = self.table.header
        fields = {index: name for name, indexes in header.columns.items() for index in indexes}
        outcomes = [change.outcome for change in self.changes.values()]
        return {
            "sheet_name": header.sheet.name,
            "columns": [
                {"title": title, "field": fields.get(index)}
                for index, title in enumerate(header.titles)
                if title
            ],
            "created_count": outcomes.count(Outcome.CREATED),
            "updated_count": outcomes.count(Outcome.UPDATED),
            "unchanged_count": len(self.table.rows) - len(self.changes) - len(self.errors),
            "error_count": len(self.errors),
            "changes": [
                {"row": row_number, **vars(change)}
                for row_number, change in list(self.changes.items())[:MAX_LISTED_CHANGES]
            ],
            "row_errors": [
                {"row": number, "code": error.code, "value": error.value[:MAX_ERROR_VALUE_LENGTH]}
                for number, error in sorted(self.errors.items())[:MAX_LISTED_ERRORS]
            ],
        }


def check_lengths(model: type[models.Model], values: dict[str, str | None]) -> None:
    for name, value in values.items():
        if value and len(value) > getattr(model._meta.get_field(name), "max_length", 0):
            raise RowError(RowErrorCode.TOO_LONG, value)
