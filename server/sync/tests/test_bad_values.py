"""No value in any field of any mutation raises a server error."""

import json

import pytest
from django.db import transaction
from djangorestframework_camel_case.util import underscoreize
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from rest_framework import serializers

from sync.mutation_types import MUTATION_SERIALIZERS
from tests.mutation_rules import MUTATION_RULES
from tests.phone import generate_id
from tests.records import create_one_of_each_record

BAD_VALUES = [
    None,
    True,
    -1,
    0,
    10**30,
    1.5,
    float("nan"),
    float("inf"),
    "",
    " ",
    "\x00",
    "\ud800",
    "ß" * 20,
    "x" * 30_000,
    "NaN",
    "1e999",
    "0001-01-01T00:00:00+14:00",
    "0001-01-01T00:00:00Z",
    "9999-12-31T23:59:59Z",
    "2026-02-30",
    [],
    [None],
    [[]],
    [{}],
    {},
]


def list_field_paths(field, path=()):
    yield path
    if isinstance(field, serializers.Serializer):
        for name, child in field.fields.items():
            yield from list_field_paths(child, (*path, name))
    elif hasattr(field, "child"):
        yield from list_field_paths(field.child, (*path, 0))


def replace_value(node, path, value):
    if not path:
        return value
    key, *rest = path
    if key == 0:
        return [replace_value(node[0] if node else None, rest, value)]
    node = node or {"id": generate_id()}
    return node | {key: replace_value(node.get(key), rest, value)}


FIELDS = [
    (rule, path)
    for rule in MUTATION_RULES
    for path in list_field_paths(MUTATION_SERIALIZERS[rule.type]())
    if path not in [(), ("mutation_id",)]
]


@pytest.fixture
def ids(workspace):
    return create_one_of_each_record(workspace)


# Each example is rolled back, so the examples can share the fixtures.
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=20)
@given(field=st.sampled_from(FIELDS))
def test_bad_value_is_applied_or_rejected(owner_client, ids, field):
    rule, path = field
    mutations = [
        replace_value(underscoreize(rule.build_mutation(ids)), path, value) for value in BAD_VALUES
    ]
    body = json.dumps({"cursor": None, "mutations": mutations})

    with transaction.atomic():
        response = owner_client.post("/sync", body, content_type="application/json")
        transaction.set_rollback(True)

    assert {result["status"] for result in response.json()["results"]} <= {"applied", "rejected"}
