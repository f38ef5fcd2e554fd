import pytest

from invoices.tests.support import CANCELLATION


@pytest.fixture
def invoice(api, order):
    return api.issue_invoice(order)


def test_cancellation_registers_the_reason(api, invoice, sefin):
    assert api.cancel_invoice(invoice).status == "cancelled"

    [event_xml] = sefin.list_documents("event")
    assert "<cMotivo>1</cMotivo><xMotivo>Valor digitado errado</xMotivo>" in event_xml


def test_order_gets_a_new_invoice_after_a_cancellation(api, invoice, order):
    api.cancel_invoice(invoice)

    assert api.issue_invoice(order).number == "2"


@pytest.mark.parametrize("has_deviations", [True, False])
def test_lost_reply_is_recovered_from_the_event(api, invoice, sefin, has_deviations):
    sefin.has_deviations = has_deviations
    sefin.post_overrides = [sefin.drop_reply]

    assert api.cancel_invoice(invoice).status == "cancelled"


def test_refused_cancellation_leaves_the_invoice_issued(api, invoice, sefin):
    sefin.forced_violations = ["E0822"]

    result = api.cancel_invoice(invoice)

    assert (result.status, result.is_cancelling) == ("issued", False)
    assert result.error_msg.startswith("E0822: O prazo")


def test_cancellation_goes_to_the_environment_that_issued(api, invoice):
    api.save_issuer(environment="production")

    assert api.cancel_invoice(invoice).status == "cancelled"


def test_invoice_is_cancelled_after_a_downgrade(api, invoice, set_plan):
    set_plan("free")

    assert api.cancel_invoice(invoice).status == "cancelled"


def test_invoice_that_awaits_sefin_cannot_be_cancelled(api, order):
    invoice = api.issue_invoice(order, run_task=False)

    response = api.post_request(f"/invoices/{invoice.id}/cancellation", CANCELLATION)

    assert response.json()["code"] == "invoice_not_issued"


def test_explanation_length_counts_only_what_the_layout_accepts(api, invoice):
    body = CANCELLATION | {"explanation": "Errei " + "🙈" * 20}

    response = api.post_request(f"/invoices/{invoice.id}/cancellation", body)

    assert list(response.json()["fields"]) == ["explanation"]
