import json

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from ai_fill import limits
from benchmarks.fill.image_drawing import draw_plate, draw_vehicle
from benchmarks.fill.image_effects import encode_image


def test_text_fill_answers_operations_in_camel_case(post_fill, oil_change):
    response = post_fill(text="oil change", catalog=[oil_change])

    assert response.status_code == 200
    assert response.json()["outcome"] == "parsed"
    assert response.json()["transcript"] == "oil change"
    [operation] = response.json()["operations"]
    expected = {
        "op": "addItem",
        "catalogItemId": "s1",
        "type": "service",
        "name": "Oil change",
        "qty": "1",
        "unitPriceCents": 12000,
        "priceSource": "catalog",
        "candidateIds": [],
        "sourceText": "oil change",
    }
    assert operation.items() >= expected.items()


def test_photo_fill_answers_the_plate(post_fill):
    photo = encode_image(draw_vehicle(draw_plate("ABC1D23", band_text="BRASIL")))

    assert post_fill(image=photo).json()["operations"][0]["plate"] == "ABC1D23"


def test_optional_context_keys_may_be_omitted_or_null(post_fill):
    response = post_fill(
        text="oil change",
        catalog=[{"id": "s1", "name": "Oil change", "aliases": None, "unknownKey": 1}],
        customers=[{"id": "c1", "name": "Ana"}, {"id": "c2", "name": "Bo", "assets": [{"id": 7}]}],
        draft={},
    )

    assert response.json()["operations"][0]["catalogItemId"] == "s1"


def test_context_may_be_a_file_part(create_guest_client):
    context = SimpleUploadedFile("blob", json.dumps({"locale": "en"}).encode())

    response = create_guest_client().post(
        "/ai/fill", {"text": "hello", "context": context}, format="multipart"
    )

    assert response.status_code == 200


def test_changed_catalog_is_not_served_from_the_cache(post_fill, oil_change):
    post_fill(text="oil change", catalog=[oil_change])

    response = post_fill(text="oil change", catalog=[oil_change | {"priceCents": 15000}])

    assert response.json()["operations"][0]["unitPriceCents"] == 15000


def test_blank_text_is_unrecognized(post_fill):
    assert post_fill(text="  ").json()["outcome"] == "unrecognized_input"


def test_stage_durations_are_in_the_server_timing_header(post_fill):
    assert "parse;dur=" in post_fill(text="hello").headers["Server-Timing"]


@pytest.mark.parametrize(
    ("arguments", "status_code", "code"),
    [
        ({}, 400, "invalid_capture"),
        ({"text": "a", "audio": b"a"}, 400, "invalid_capture"),
        ({"audio": b""}, 400, "empty_file"),
        ({"image": b""}, 400, "empty_file"),
        ({"audio": b"%PDF-1.7"}, 400, "unsupported_audio"),
        ({"image": b"%PDF-1.7"}, 400, "unsupported_image"),
        ({"text": "a\0"}, 400, "validation_error"),
        ({"text": "a" * (limits.MAX_TEXT_LENGTH + 1)}, 413, "text_too_long"),
        ({"text": "a", "locale": "fr"}, 400, "invalid_context"),
        ({"text": "a", "catalog": {}}, 400, "invalid_context"),
        ({"text": "a", "draft": {"discountCents": 10**30}}, 400, "invalid_context"),
    ],
)
def test_invalid_request_gets_its_error_code(post_fill, arguments, status_code, code):
    response = post_fill(**arguments)

    assert (response.status_code, response.json()["code"]) == (status_code, code)


@pytest.mark.parametrize("qty", ["NaN", "1e999999", "1e-999999", "-1", "two"])
def test_invalid_context_names_the_field(post_fill, qty):
    response = post_fill(text="a", draft={"items": [{"id": "i1", "name": "Tire", "qty": qty}]})

    assert "context.draft.items.0.qty" in response.json()["fields"]


@pytest.mark.parametrize("context", ["", "{", "[]", "null", '{"locale": "\\ud800"}'])
def test_context_that_is_not_a_json_object_is_refused(create_guest_client, context):
    response = create_guest_client().post(
        "/ai/fill", {"text": "a", "context": context}, format="multipart"
    )

    assert (response.status_code, response.json()["code"]) == (400, "invalid_context")


def test_file_over_the_limit_is_refused(post_fill):
    response = post_fill(audio=bytes(limits.MAX_FILE_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
    assert "25 MB" in response.json()["message"]


@pytest.mark.parametrize("size", [limits.MAX_CONTEXT_BYTES, 4 * limits.MAX_CONTEXT_BYTES])
def test_context_over_the_limit_is_refused(post_fill, size):
    response = post_fill(text="a", padding="x" * size)

    assert (response.status_code, response.json()["code"]) == (413, "context_too_large")


def test_context_at_the_limit_is_accepted(post_fill):
    response = post_fill(text="a", padding="x" * (limits.MAX_CONTEXT_BYTES - 100))

    assert response.status_code == 200
