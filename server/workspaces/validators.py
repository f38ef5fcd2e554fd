from functools import cache
from zoneinfo import available_timezones

from babel.numbers import is_currency
from django.core.exceptions import ValidationError

_list_time_zones = cache(available_timezones)


def validate_time_zone(value: str) -> None:
    if value not in _list_time_zones():
        raise ValidationError("Expected an IANA time zone such as America/Sao_Paulo.")


def validate_currency(value: str) -> None:
    if not is_currency(value):
        raise ValidationError("Expected an ISO 4217 currency code such as BRL.")
