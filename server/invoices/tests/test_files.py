import re
import zlib

from invoices.selectors import list_fiscal_documents
from invoices.tests.support import create_service_order
from tests.factories import CustomerFactory, MemberFactory, OrderItemFactory


def read_page_text(response):
    """The first stream of a DANFSe is the content of its only page."""
    stream = re.search(rb"stream\n(.*?)\nendstream", response.content, re.DOTALL)[1]
    return zlib.decompress(stream).decode("cp1252")


def test_pdf_shows_the_access_key_the_customer_and_the_amount(api, workspace, owner_client):
    customer = CustomerFactory(workspace=workspace, name="Zé 🔧 Antônio", tax_id="12345678909")
    invoice = api.issue_invoice(create_service_order(workspace, customer=customer))

    text = read_page_text(owner_client.get(invoice.pdf_url))

    assert invoice.submission.access_key in text
    assert "Zé Antônio" in text
    assert "R$ 120,00" in text


def test_pdf_of_a_very_long_order_keeps_its_total(api, order, owner_client):
    OrderItemFactory.create_batch(80, order=order, name="Revisão completa " * 20)

    assert "R$ 9.720,00" in read_page_text(owner_client.get(api.issue_invoice(order).pdf_url))


def test_pdf_of_a_cancelled_invoice_has_a_watermark(api, order, owner_client):
    invoice = api.cancel_invoice(api.issue_invoice(order))

    assert "CANCELADA" in read_page_text(owner_client.get(invoice.pdf_url))


def test_xml_is_the_document_that_sefin_signed(api, order, owner_client, sefin):
    response = owner_client.get(f"/invoices/{api.issue_invoice(order).id}/xml")

    assert [response.content.decode()] == sefin.list_documents("nfse")


def test_pdf_stays_available_after_a_downgrade(api, order, owner_client, set_plan):
    invoice = api.issue_invoice(order)
    set_plan("free")

    assert owner_client.get(invoice.pdf_url).status_code == 200


def test_another_workspace_cannot_read_the_pdf(api, order, create_client):
    assert create_client(MemberFactory()).get(api.issue_invoice(order).pdf_url).status_code == 404


def test_fiscal_documents_are_the_nfse_and_its_cancellation(api, order, workspace, sefin):
    api.cancel_invoice(api.issue_invoice(order))

    documents = dict(list_fiscal_documents(workspace))

    assert list(documents.values()) == sefin.list_documents("nfse") + sefin.list_documents("event")
