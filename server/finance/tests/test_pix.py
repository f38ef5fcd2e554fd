import json
import os
import re
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given, strategies

from core.money import MAX_CENTS
from finance.pix import build_br_code

ARGUMENTS = {
    "key": "pix@example.com",
    "merchant_name": "Oficina",
    "merchant_city": "Recife",
    "amount_cents": 12000,
    "txid": "OS1",
}


def parse_fields(payload):
    fields = {}
    while payload:
        end = 4 + int(payload[2:4])
        fields[payload[:2]], payload = payload[4:end], payload[end:]
    return fields


def build_fields(**arguments):
    return parse_fields(build_br_code(**ARGUMENTS | arguments))


def test_name_and_city_lose_accents_and_symbols_before_truncation():
    fields = build_fields(merchant_name="Zé & Filhos #2 🔧", merchant_city="São José dos Campos")

    assert (fields["59"], fields["60"]) == ("Ze Filhos 2", "Sao Jose dos Ca")


def test_longest_key_fits_its_field():
    key = "a" * 65 + "@example.com"

    assert parse_fields(build_fields(key=key)["26"])["01"] == key


@given(strategies.text(), strategies.text())
def test_any_name_and_city_give_valid_fields(name, city):
    fields = build_fields(merchant_name=name, merchant_city=city)

    assert re.fullmatch(r"[A-Za-z0-9 ]{1,25}", fields["59"])
    assert re.fullmatch(r"[A-Za-z0-9 ]{1,15}", fields["60"])
    assert re.fullmatch(r"[0-9A-F]{4}", fields["63"])


@given(strategies.integers(1, MAX_CENTS))
def test_amount_is_exact(amount_cents):
    assert Decimal(build_fields(amount_cents=amount_cents)["54"]) * 100 == amount_cents


@pytest.mark.skipif("DATA_DIRECTORY" not in os.environ, reason="DATA_DIRECTORY is not set.")
def test_payloads_match_the_reference_vectors():
    path = Path(os.environ["DATA_DIRECTORY"], "protocols/pix/brcode-vectors.json")
    vectors = json.loads(path.read_text())["encode"]

    payloads = [build_br_code(**vector["input"]) for vector in vectors]

    assert payloads == [vector["expected_payload"] for vector in vectors]
