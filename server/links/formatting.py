"""Values as a workspace's customers read them."""

import re
from datetime import datetime
from decimal import Decimal

import phonenumbers
from babel import Locale, dates, numbers
from stdnum.br import cnpj, cpf

from core.identifiers import parse_phone
from workspaces.models import Workspace

OLD_PLATE_PATTERN = re.compile(r"^([A-Z]{3})(\d{4})$")


class Formatter:
    """Formats in the language, currency and time zone of `workspace`."""

    def __init__(self, workspace: Workspace) -> None:
        self.workspace = workspace
        self.locale = Locale.parse(workspace.locale, sep="-")

    def format_money(self, cents: int) -> str:
        amount = Decimal(cents) / 100
        return numbers.format_currency(amount, self.workspace.currency, locale=self.locale)

    def format_quantity(self, qty: Decimal) -> str:
        return numbers.format_decimal(qty, locale=self.locale, group_separator=False)

    def format_date(self, instant: datetime) -> str:
        return dates.format_date(instant.astimezone(self.workspace.tzinfo), "long", self.locale)

    def format_day_and_month(self, instant: datetime) -> str:
        date = instant.astimezone(self.workspace.tzinfo).date()
        return dates.format_skeleton("MMMd", date, locale=self.locale)

    def format_phone(self, phone: str) -> str:
        region = self.workspace.phone_region
        if parse_phone(phone, region) is None:
            return phone
        number = phonenumbers.parse(phone, region)
        return phonenumbers.format_out_of_country_calling_number(number, region)


def format_tax_id(tax_id: str) -> str:
    if cpf.is_valid(tax_id):
        return f"CPF {cpf.format(tax_id)}"
    return f"CNPJ {cnpj.format(tax_id)}" if cnpj.is_valid(tax_id) else tax_id


def format_plate(plate: str) -> str:
    return OLD_PLATE_PATTERN.sub(r"\1-\2", plate)


def get_initials(name: str) -> str:
    """Returns the first letters of the first and the last word."""
    letters = [word[0] for word in name.split() if word[0].isalnum()]
    return "".join(letters[:1] + letters[1:][-1:]).upper()
