from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from invoices.layout.elements import format_amount, sanitize_text
from invoices.models import Certificate
from invoices.selectors import prorate_discount
from invoices.tests.support import SITE_ADDRESS, create_service_order, read_dps_text
from tests.factories import AssetFactory, CustomerFactory, OrderItemFactory

cents = st.integers(0, 10**11)


def test_issued_invoice_reaches_the_phone(api, order, phone):
    api.issue_invoice(order)

    phone.pull_all()

    [invoice] = phone.list_records("invoices")
    assert (invoice["status"], invoice["number"], invoice["amountCents"]) == ("issued", "1", 12000)


def test_invoice_covers_the_services_with_their_share_of_the_discount(api, workspace):
    order = create_service_order(workspace, discount_cents=2000)
    OrderItemFactory(order=order, type="part", name="Filtro", unit_price_cents=4000)

    invoice = api.issue_invoice(order)

    assert invoice.amount_cents == 10500
    assert read_dps_text(invoice, "vServ") == "120.00"
    assert read_dps_text(invoice, "vDescIncond") == "15.00"
    assert "Filtro" not in read_dps_text(invoice, "xDescServ")


def test_description_names_the_asset_and_keeps_markup_as_text(api, workspace):
    order = create_service_order(
        workspace, asset=AssetFactory(workspace=workspace, plate="BRA2E19")
    )
    OrderItemFactory(order=order, name="<Hora> & “extra” 🔧", qty=Decimal("1.5"), position=1)

    description = read_dps_text(api.issue_invoice(order), "xDescServ")

    assert description == 'OS 1, Civic, BRA2E19: Troca de óleo; 1,5 x <Hora> & "extra"'


@pytest.mark.parametrize(("tag", "tax_id"), [("CPF", "12345678909"), ("CNPJ", "11222333000181")])
def test_customer_is_identified_by_tax_id(api, workspace, tag, tax_id):
    customer = CustomerFactory(workspace=workspace, tax_id=tax_id)

    invoice = api.issue_invoice(create_service_order(workspace, customer=customer))

    assert (invoice.status, read_dps_text(invoice, f"toma/{tag}")) == ("issued", tax_id)


def test_customer_with_no_tax_id_is_left_out(api, workspace):
    order = create_service_order(workspace, customer=CustomerFactory(workspace=workspace))

    assert read_dps_text(api.issue_invoice(order), "toma") is None


def test_simples_issuer_declares_its_rate(api, order):
    api.save_issuer(taxRegime="simples", taxRate="6")

    invoice = api.issue_invoice(order)

    assert (invoice.status, read_dps_text(invoice, "pTotTribSN")) == ("issued", "6.00")


@pytest.mark.parametrize(("regimes", "expected"), [(["simples"], None), (["mei"], "050101")])
def test_ibs_cbs_group_follows_the_setting(api, order, settings, regimes, expected):
    settings.NFSE_IBS_CBS_REGIMES = regimes

    assert read_dps_text(api.issue_invoice(order), "IBSCBS/cIndOp") == expected


def test_ibs_cbs_group_needs_the_nbs_code(api, order, settings):
    settings.NFSE_IBS_CBS_REGIMES = ["mei"]
    api.save_issuer(nbsCode="")

    assert api.get_preview(order)["code"] == "invoice_nbs_missing"


def test_production_invoice_goes_to_the_production_endpoint(api, order, sefin):
    api.save_issuer(environment="production")

    assert api.issue_invoice(order).status == "issued"
    assert [request.environment for request, _ in sefin.exchanges] == ["production"]


def test_construction_service_needs_the_site_address(api, order):
    api.save_issuer(serviceCode="070202")

    response = api.post_request(f"/orders/{order.id}/invoice", {"amountCents": 12000})

    assert list(response.json()["fields"]) == ["siteAddress"]


def test_construction_service_is_provided_in_the_municipality_of_the_site(api, order):
    api.save_issuer(serviceCode="070202")

    invoice = api.issue_invoice(order, siteAddress=SITE_ADDRESS)

    assert (invoice.status, read_dps_text(invoice, "cLocPrestacao")) == ("issued", "3509502")


def test_site_address_is_offered_again_after_a_rejection(api, order, sefin):
    api.save_issuer(serviceCode="070202")
    sefin.forced_violations = ["E0116"]
    api.issue_invoice(order, siteAddress=SITE_ADDRESS)

    assert api.get_preview(order)["lastSiteAddress"]["municipality"]["name"] == "Campinas"


def test_rejection_shows_the_message_of_the_provider(api, order):
    api.save_issuer(serviceCode="880101")

    invoice = api.issue_invoice(order)

    assert invoice.status == "rejected"
    assert invoice.error_msg.startswith("E0310: O código de tributação nacional")


def test_rejected_invoice_is_reissued_after_a_fix(api, order):
    api.save_issuer(serviceCode="880101")
    api.issue_invoice(order)
    api.save_issuer(serviceCode="140101")

    assert api.issue_invoice(order).status == "issued"


def test_amount_other_than_the_confirmed_one_is_refused(api, order):
    response = api.post_request(f"/orders/{order.id}/invoice", {"amountCents": 11000})

    assert response.json()["code"] == "invoice_amount_changed"
    assert not order.invoices.exists()


def test_setup_comes_first(unconfigured_api, order):
    assert unconfigured_api.get_preview(order)["code"] == "invoice_setup_missing"


def test_expired_certificate_is_reported_before_signing(api, order):
    Certificate.objects.update(expires_at=timezone.now() - timedelta(days=1))

    assert api.get_preview(order)["code"] == "certificate_expired"


@pytest.mark.parametrize("status", ["quote", "cancelled"])
def test_order_that_is_not_owed_cannot_be_invoiced(api, workspace, status):
    order = create_service_order(workspace, status=status)

    assert api.get_preview(order)["code"] == "invoice_order_not_approved"


def test_order_of_parts_alone_cannot_be_invoiced(api, order):
    order.items.update(type="part")

    assert api.get_preview(order)["code"] == "invoice_no_services"


def test_workspace_in_another_currency_cannot_issue(api, order, workspace):
    workspace.currency = "USD"
    workspace.save(update_fields=["currency"])

    assert api.get_preview(order)["code"] == "invoice_currency_unsupported"


@given(cents, cents, cents)
def test_prorated_discount_exceeds_neither_the_services_nor_the_discount(discount, services, parts):
    assert 0 <= prorate_discount(discount, services, services + parts) <= min(discount, services)


@given(cents)
def test_amount_has_two_decimals_and_loses_no_cent(amount_cents):
    assert format_amount(amount_cents) == f"{amount_cents // 100}.{amount_cents % 100:02}"


@given(st.text())
def test_sanitized_text_is_trimmed_latin_1_with_no_control_character(text):
    result = sanitize_text(text, max_length=20)

    assert result == result.strip()
    assert all(0x20 <= byte < 0x7F or byte > 0xA0 for byte in result.encode("latin-1"))
