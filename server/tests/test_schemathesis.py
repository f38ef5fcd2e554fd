"""Sends valid and invalid generated requests to every operation of openapi.yaml, authenticated.

The examples are seeded by the Hypothesis profile in conftest.py. For a longer search, set
SCHEMATHESIS_EXAMPLE_COUNT.
"""

import os
import socket
from contextlib import contextmanager

import pytest
import schemathesis
from django.core import signals
from django.core.cache import cache
from django.core.handlers.wsgi import WSGIHandler
from django.db import close_old_connections, connection, transaction
from djangorestframework_camel_case.util import camel_to_underscore
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

from accounts.sessions import start_session
from config.env import BASE_DIRECTORY
from public_api.keys import create_api_key
from public_api.paths import API_PATH
from tests.records import create_one_of_each_record

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", 20))
# One route takes every mutation type.
EXAMPLE_FACTORS = {"/sync": 5}
CONFORMANCE_CHECKS = [
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]
# The record that `{id}` names, by the path segment before it.
PATH_RECORD_NAMES = {
    "appointments": "appointment",
    "assets": "asset",
    "catalog": "catalog_item",
    "customers": "customer",
    "media": "attachment",
    "orders": "order",
    "payments": "payment",
}

# Every example keeps its credential: test_access_rules.py covers the callers that have none.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(BASE_DIRECTORY / "openapi.yaml", config=CONFIG)
SCHEMA.app = WSGIHandler()
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture(autouse=True)
def block_network(monkeypatch):
    """Makes every outside service unreachable. PostgreSQL is reached by libpq, not `socket`."""

    def refuse_connection(*args, **kwargs):
        raise ConnectionRefusedError("This test opens no socket.")

    monkeypatch.setattr(socket, "getaddrinfo", refuse_connection)
    monkeypatch.setattr(socket.socket, "connect", refuse_connection)


@pytest.fixture(autouse=True)
def keep_test_transaction_open():
    """Stops Django from closing the connection around each request, as its test client does."""
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


@contextmanager
def isolate_example():
    """Undoes a request, which may have deleted the account or reached a rate limit."""
    cache.clear()
    with transaction.atomic():
        yield
        connection.check_constraints()
        transaction.set_rollback(True)


def replace_ids(value, record_ids):
    """Replaces each `customerId`, `order_id` and the like with the id of a stored record."""
    if isinstance(value, list):
        return [replace_ids(element, record_ids) for element in value]
    if not isinstance(value, dict):
        return value
    return {
        name: record_ids.get(camel_to_underscore(name)) or replace_ids(element, record_ids)
        for name, element in value.items()
    }


def target_stored_records(case, ids):
    """A random id only reaches the 404, so this leads the request into the service behind it."""
    record_ids = {f"{name}_id": record_id for name, record_id in vars(ids).items()}
    case.body = replace_ids(case.body, record_ids)
    if record_name := PATH_RECORD_NAMES.get(case.path.partition("/{id}")[0].split("/")[-1]):
        record_ids["id"] = getattr(ids, record_name)
    case.path_parameters = replace_ids(case.path_parameters, record_ids)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_conforms_to_the_schema(operation, workspace, owner, actor):
    ids = create_one_of_each_record(workspace)
    _, secret = create_api_key(actor=actor, label="Schemathesis", access="read_write")
    token = secret if operation.path.startswith(API_PATH) else start_session(member=owner)["access"]
    # The WSGI transport does not decompress a response.
    headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}

    @settings(
        max_examples=EXAMPLE_COUNT * EXAMPLE_FACTORS.get(operation.path, 1),
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        case=st.one_of(*map(operation.as_strategy, GenerationMode)),
        uses_stored_ids=st.sampled_from([True, True, True, False]),
    )
    def check_example(case, uses_stored_ids):
        if uses_stored_ids:
            target_stored_records(case, ids)
        with isolate_example():
            response = case.call(headers=headers)
            # A documented 502 or 503 is a correct answer: no outside service or model is available.
            assert response.status_code != 500, case.as_curl_command()
            case.validate_response(response, checks=CONFORMANCE_CHECKS)

    check_example()
