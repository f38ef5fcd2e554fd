"""Synthetic speech through the real models."""

import numpy as np
import pytest

from ai_fill import services
from ai_fill.pipeline.speech.audio import SAMPLE_RATE
from benchmarks.fill.synthetic_speech import create_silence, encode_audio, synthesize_speech

ANA = {"id": "c1", "name": "Ana Souza", "assets": [{"id": "a1", "label": "Honda Civic 2018"}]}
WEBM_OPUS = ("webm", "libopus", 48_000)
M4A = ("ipod", "aac", 44_100)
TIMES = np.arange(3 * SAMPLE_RATE) / SAMPLE_RATE
NON_SPEECH = {
    "silence": np.zeros_like(TIMES),
    "ten samples": np.ones(10),
    "white noise": np.random.default_rng(0).normal(scale=0.2, size=len(TIMES)),
    "hum": 0.5 * np.sin(2 * np.pi * 120 * TIMES),
    "beeps": 0.5 * np.sin(2 * np.pi * 900 * TIMES) * (TIMES % 0.6 < 0.3),
}


def record_speech(text, encoding=WEBM_OPUS):
    return encode_audio(np.pad(synthesize_speech(text), SAMPLE_RATE // 2), *encoding)


def index_operations(response):
    return {operation["op"]: operation for operation in response.json()["operations"]}


@pytest.mark.parametrize("encoding", [WEBM_OPUS, M4A])
def test_spoken_job_finds_the_existing_customer_and_asset(post_fill, oil_change, encoding):
    audio = record_speech("Ana's Civic, oil change", encoding)

    operations = index_operations(post_fill(audio=audio, catalog=[oil_change], customers=[ANA]))

    assert operations["setCustomer"]["customerId"] == "c1"
    assert operations["setAsset"]["assetId"] == "a1"
    assert operations["addItem"]["unitPriceCents"] == 12000


def test_spoken_job_proposes_a_new_customer_and_asset(post_fill, oil_change):
    audio = record_speech("Ana's Civic, oil change")

    operations = index_operations(post_fill(audio=audio, catalog=[oil_change]))

    assert operations["setCustomer"]["name"] == "Ana"
    assert operations["setAsset"]["label"] == "Civic"
    assert operations["addItem"]["unitPriceCents"] == 12000


@pytest.mark.parametrize("opening", ["Honda Civic", "Red Corolla", "The Mustang"])
def test_job_without_a_name_invents_no_customer(post_fill, oil_change, opening):
    response = post_fill(audio=record_speech(f"{opening}, oil change"), catalog=[oil_change])

    assert set(index_operations(response)) == {"setAsset", "addItem"}


def test_spoken_price_changes_the_draft_line(post_fill):
    draft = {"items": [{"id": "i1", "name": "Alignment", "qty": "1", "unitPriceCents": 0}]}

    [operation] = post_fill(audio=record_speech("alignment is 100"), draft=draft).json()[
        "operations"
    ]

    assert (operation["itemId"], operation["unitPriceCents"]) == ("i1", 10000)


@pytest.mark.parametrize("name", NON_SPEECH)
def test_recording_without_speech_has_no_operations(post_fill, oil_change, name):
    audio = encode_audio(NON_SPEECH[name].astype(np.float32))

    response = post_fill(audio=audio, catalog=[oil_change])

    assert response.json() == {"outcome": "unrecognized_input", "transcript": "", "operations": []}


def test_very_quiet_speech_is_recognized(post_fill, oil_change):
    audio = encode_audio(synthesize_speech("add an oil change") * 0.004)

    assert "addItem" in index_operations(post_fill(audio=audio, catalog=[oil_change]))


def test_long_recording_keeps_every_item_in_order(post_fill):
    names = ["Air filter", "Fuel pump", "Spark plug", "Timing belt", "Alternator", "Wiper blade"]
    sentences = [synthesize_speech(f"We also need to add the {name}") for name in names]
    samples = np.concatenate([np.append(each, create_silence(4)) for each in sentences])
    catalog = [{"id": name, "name": name, "priceCents": 1000} for name in names]

    operations = post_fill(audio=encode_audio(samples), catalog=catalog).json()["operations"]

    assert [each["catalogItemId"] for each in operations if each["op"] == "addItem"] == names


def test_transcription_service_returns_the_best_transcript():
    audio = record_speech("who owes the most this month")

    transcript = services.transcribe_audio(data=audio, locale="en", phrases=["who owes the most"])

    assert "who owes the most" in transcript.lower()
