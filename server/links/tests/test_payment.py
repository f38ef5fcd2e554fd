from base64 import b64decode

import cv2
import numpy as np
import pytest

from finance.services import confirm_payment_request, create_payment_request, void_payment
from tests.factories import PaymentRequestFactory


@pytest.fixture
def payment_request(actor, order):
    return create_payment_request(actor=actor, order_id=order.id, amount_cents=10050)


def decode_qr_code(data_uri):
    content = np.frombuffer(b64decode(data_uri.split(",")[1]), np.uint8)
    return cv2.QRCodeDetectorAruco().detectAndDecode(cv2.imdecode(content, cv2.IMREAD_COLOR))[0]


def test_qr_image_decodes_to_the_copy_and_paste_code(payment_request, update_record, get_page):
    update_record(payment_request, provider_ref="A1B2C3D4E5F6A1B2C3D4E5F6")
    page = get_page()

    br_code = decode_qr_code(page.find_class("qr-code")[0].get("src"))

    assert br_code == page.get_element_by_id("br-code").text
    assert "0115pix@example.com" in br_code
    assert "5406100.50" in br_code
    assert "0524A1B2C3D4E5F6A1B2C3D4E5F6" in br_code


def test_i_paid_records_no_payment(client, link, order, payment_request):
    response = client.post(f"{link}/paid", {"payment_request_id": payment_request.id}, follow=True)

    order.refresh_from_db()
    assert "You told us you paid" in response.text
    assert (order.paid_cents, order.payments.count()) == (0, 0)
    assert order.payment_requests.get().status == "pending"


def test_request_of_another_order_cannot_be_reported(client, link, workspace):
    request = PaymentRequestFactory(order__workspace=workspace)

    response = client.post(f"{link}/paid", {"payment_request_id": request.id})

    request.refresh_from_db()
    assert (response.status_code, request.reported_paid_at) == (404, None)


def test_expired_request_cannot_be_reported(client, link, payment_request, update_record):
    update_record(payment_request, status="expired")

    response = client.post(f"{link}/paid", {"payment_request_id": payment_request.id})

    assert response.status_code == 409
    assert "br.gov.bcb.pix" not in response.text


@pytest.mark.parametrize("fields", [{"pix_key": None}, {"currency": "USD"}, {"plan": "free"}])
def test_code_needs_a_key_reais_and_the_plan(payment_request, update_record, get_page_text, fields):
    update_record(payment_request.workspace, **fields)

    assert "Pix" not in get_page_text()


def test_confirmation_replaces_the_code(actor, payment_request, get_page_text):
    confirm_payment_request(actor=actor, payment_request_id=payment_request.id)

    assert "Payment confirmed: R$100.50" in get_page_text()
    assert "br.gov.bcb.pix" not in get_page_text()


def test_new_request_replaces_a_confirmed_one(actor, order, payment_request, get_page_text):
    confirm_payment_request(actor=actor, payment_request_id=payment_request.id)
    create_payment_request(actor=actor, order_id=order.id, amount_cents=1950)

    assert "540519.50" in get_page_text()


def test_voided_payment_is_not_shown_as_confirmed(actor, payment_request, get_page_text):
    payment = confirm_payment_request(actor=actor, payment_request_id=payment_request.id)
    void_payment(actor=actor, payment_id=payment.id)

    assert "Payment confirmed" not in get_page_text()
