"""Holds the fakes to Google's discovery document and to the samples in Apple's library."""

import json
import os
import re
from pathlib import Path

import pytest

pytestmark = pytest.mark.skipif("DATA_DIRECTORY" not in os.environ, reason="Needs DATA_DIRECTORY.")

SHARED_STATES = ["active", "cancelled", "grace", "on_hold", "expired", "refunded"]
JSON_TYPES = {"string": str, "boolean": bool, "array": list, "object": dict}


def load_protocol_file(name):
    return json.loads(Path(os.environ["DATA_DIRECTORY"], "protocols", name).read_text())


@pytest.fixture(scope="module")
def discovery():
    return load_protocol_file("google-play/androidpublisher.v3.json")


def assert_matches_schema(value, schema, schemas):
    schema = schemas[schema["$ref"]] if "$ref" in schema else schema
    assert isinstance(value, JSON_TYPES[schema["type"]])
    assert value in schema.get("enum", [value])
    if isinstance(value, dict):
        for name, child in value.items():
            assert_matches_schema(child, schema["properties"][name], schemas)
    elif isinstance(value, list):
        for child in value:
            assert_matches_schema(child, schema["items"], schemas)


def assert_matches_sample(value, sample):
    assert type(value) is type(sample)
    if isinstance(value, dict):
        for name, child in value.items():
            assert_matches_sample(child, sample[name])
    elif isinstance(value, list):
        for child in value:
            assert_matches_sample(child, sample[0])


@pytest.mark.parametrize("state", [*SHARED_STATES, "pending", "pending_purchase_canceled"])
def test_play_purchases_match_the_schema(google_play, discovery, state):
    google_play.resubscribe_outside_app()
    google_play.schedule_downgrade("starter")
    google_play.replace_subscription(state=state)

    for purchase in google_play.purchases.values():
        assert_matches_schema(purchase, {"$ref": "SubscriptionPurchaseV2"}, discovery["schemas"])


def test_play_requests_match_the_documented_methods(
    google_play, post_purchase, httpserver, discovery
):
    resources = discovery["resources"]["purchases"]["resources"]
    methods = [
        resources["subscriptionsv2"]["methods"]["get"],
        resources["subscriptions"]["methods"]["acknowledge"],
    ]

    post_purchase(google_play, google_play.set_subscription())

    requests = [request for request, _ in httpserver.log if request.path != "/token"]
    for request, method in zip(requests, methods, strict=True):
        assert request.method == method["httpMethod"]
        assert re.fullmatch("/" + re.sub(r"{\w+}", "[^/]+", method["path"]), request.path)


@pytest.mark.parametrize("state", SHARED_STATES)
def test_app_store_payloads_match_the_samples(app_store, state):
    app_store.set_subscription(state)
    payloads = {
        "signedTransaction": app_store.transaction,
        "signedRenewalInfo": app_store.renewal,
        "signedNotification": app_store.build_notification(),
        "getAllSubscriptionStatusesResponse": app_store.build_status_response(),
    }

    for name, payload in payloads.items():
        assert_matches_sample(payload, load_protocol_file(f"app-store/{name}.json"))
