import re
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from django.db import connection
from django.template.loader import render_to_string
from django.test.utils import CaptureQueriesContext

from config.env import BASE_DIRECTORY
from links.texts import TEXTS
from orders.services.actions import replace_link_token
from tests.factories import (
    AssetFactory,
    AttachmentFactory,
    ChecklistEntryFactory,
    OrderItemFactory,
    PaymentRequestFactory,
)

MARKUP_TEXT = '<b>Zé & Filhos</b> #2 🔧 "><i>'
MAX_PAGE_BYTES = 30_000


def list_keys(texts):
    return {
        key: list_keys(value) if isinstance(value, dict) else re.findall(r"{\w+}", value)
        for key, value in texts.items()
    }


def test_both_languages_have_the_same_keys_and_placeholders():
    assert list_keys(TEXTS["pt-BR"]) == list_keys(TEXTS["en"])


def test_colours_are_the_tokens_of_the_app():
    tokens = (BASE_DIRECTORY.parent / "src/theme/tokens.ts").read_text().replace("'", "")
    pattern = r"([a-z][a-z-]*: #\w{6})"

    page_colours = set(re.findall(f"--{pattern}", render_to_string("links/base.css")))

    assert page_colours
    assert page_colours <= set(re.findall(pattern, tokens))


def test_amounts_follow_the_language_of_the_workspace(order, update_record, get_page_text):
    update_record(order.workspace, locale="pt-BR")
    OrderItemFactory(order=order, qty=Decimal("3.5"), unit="L", unit_price_cents=3995)

    assert "3,5 L × R$\xa039,95R$\xa0139,83" in get_page_text()


def test_validity_counts_from_the_sending_in_the_local_zone(order, update_record, get_page_text):
    update_record(order, sent_at=datetime(2020, 3, 2, 1, tzinfo=UTC))

    assert "Expired on March 11, 2020" in get_page_text()


def test_line_without_a_price_is_not_shown_as_free(order, get_page_text):
    OrderItemFactory(order=order, unit_price_cents=0, price_missing=True)

    assert "To be priced" in get_page_text()
    assert "R$0.00" not in get_page_text()


def test_order_without_lines_has_no_total_and_no_approval(order, get_page):
    order.items.all().delete()

    assert "Total" not in get_page().body.text_content()
    assert get_page().forms == []


def test_internal_data_is_absent(client, link, order, update_record):
    update_record(order, internal_notes="secret")
    update_record(order.customer, notes="secret")
    AttachmentFactory(order=order, name="secret.pdf", internal=True, uploaded=True)
    OrderItemFactory(order__workspace=order.workspace, name="secret")

    assert "secret" not in client.get(link).text


def test_markup_in_any_field_stays_text(order, update_record, get_page):
    text = MARKUP_TEXT
    asset = AssetFactory(workspace=order.workspace, label=text)
    update_record(order.workspace, name=text, address=text, warranty_text=text, payment_terms=text)
    update_record(order.customer, name=text)
    update_record(order, asset=asset, customer_notes=text, rejection_comment=text)
    OrderItemFactory(order=order, name=text)
    ChecklistEntryFactory(order=order, item=text, note=text, state="fail")
    AttachmentFactory(order=order, name=text, uploaded=True)

    page = get_page()

    assert page.body.text_content().count(text) == 13
    assert page.xpath("//meta[@property='og:title']/@content") == [f"Quote #1 · {text}"]
    assert page.xpath("//i") == []


@pytest.mark.parametrize(("plan", "expected"), [("free", True), ("starter", False)])
def test_only_the_free_plan_names_ditofeito(get_page_text, set_plan, plan, expected):
    set_plan(plan)

    assert ("Ditofeito" in get_page_text()) == expected


@pytest.mark.parametrize("suffix", ["", "/approve", "/reject", "/rating", "/paid"])
def test_get_writes_nothing(client, link, suffix):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(link + suffix).status_code in {200, 303}

    assert {query["sql"].split()[0] for query in queries} == {"SELECT"}


def test_headers_keep_the_address_private(client, link):
    response = client.get(link)

    assert response["Referrer-Policy"] == "no-referrer"
    assert response["X-Robots-Tag"] == "noindex, nofollow"
    assert response["Cache-Control"] == "no-store"
    assert response["Content-Security-Policy"].startswith("default-src 'none'")
    assert not response.cookies


def test_page_with_every_section_is_under_the_limit_uncompressed(client, link, order):
    OrderItemFactory.create_batch(30, order=order)
    ChecklistEntryFactory.create_batch(15, order=order, state="ok")
    AttachmentFactory.create_batch(15, order=order, uploaded=True, is_image=True)
    PaymentRequestFactory(order=order)

    assert len(client.get(link).content) < MAX_PAGE_BYTES


def test_large_order_takes_five_queries(client, link, order, django_assert_num_queries):
    OrderItemFactory.create_batch(80, order=order, name="Kit de embreagem com atuador " * 4)
    AttachmentFactory.create_batch(30, order=order, uploaded=True, is_image=True)

    with django_assert_num_queries(5):
        response = client.get(link, headers={"Accept-Encoding": "gzip"})

    assert len(response.content) < MAX_PAGE_BYTES


@pytest.mark.parametrize("suffix", ["", "/approve", "/reject", "/rating", "/paid"])
def test_cancelled_order_is_gone(client, link, order, update_record, suffix):
    update_record(order, status="cancelled")

    response = client.post(link + suffix) if suffix else client.get(link)

    assert response.status_code == 410
    assert "no longer available" in response.text
    assert order.customer.name not in response.text


def test_replaced_token_stops_working(client, link, order, actor):
    new_token = replace_link_token(actor=actor, order_id=order.id).link_token

    assert client.get(link).status_code == 404
    assert client.get(f"/l/{new_token}").status_code == 200


def test_unknown_token_is_answered_in_the_language_of_the_browser(client, db):
    response = client.get("/l/unknown", headers={"Accept-Language": "pt-BR,pt;q=0.9"})

    assert "Link não encontrado" in response.text
