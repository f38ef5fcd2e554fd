import pytest
from cryptography import x509
from cryptography.hazmat.primitives.serialization import BestAvailableEncryption, pkcs12
from stdnum.br import cnpj

from accounts.deletion import delete_account
from dev.invoices.authority import export_pkcs12, issue_company_credentials, issue_credentials
from invoices.models import Certificate, Invoice, Issuer, Submission
from invoices.tests.support import OTHER_TAX_ID, TAX_ID


def export_without_key():
    certificate = issue_company_credentials(TAX_ID).certificate
    encryption = BestAvailableEncryption(b"1234")
    return pkcs12.serialize_key_and_certificates(b"a1", None, certificate, None, encryption)


def export_without_cnpj():
    return export_pkcs12(issue_credentials("ANA:12345678909", x509.RFC822Name("a@example.com")))


def test_new_workspace_has_no_setup(owner_client):
    assert owner_client.get("/invoice-setup").json() == {"certificate": None, "issuer": None}


def test_certificate_gives_the_company_and_its_cnpj(unconfigured_api):
    certificate = unconfigured_api.upload_certificate().json()["certificate"]

    assert (certificate["holderName"], certificate["taxId"]) == ("OFICINA AVENIDA LTDA", TAX_ID)


def test_private_key_is_not_stored_in_clear(api):
    assert "PRIVATE KEY" not in str(Certificate.objects.values().get())


def test_password_keeps_its_spaces_and_accents(unconfigured_api):
    content = export_pkcs12(issue_company_credentials(TAX_ID), " sênha ")

    assert unconfigured_api.upload_certificate(content, " sênha ").status_code == 200


def test_wrong_password_is_refused(unconfigured_api):
    response = unconfigured_api.upload_certificate(password="4321")

    assert response.json()["code"] == "certificate_unreadable"


@pytest.mark.parametrize(
    ("code", "build_content"),
    [
        ("certificate_unreadable", lambda: b"%PDF-1.7"),
        ("certificate_too_large", lambda: bytes(100_001)),
        ("certificate_expired", lambda: export_pkcs12(issue_company_credentials(TAX_ID, -1))),
        ("certificate_key_missing", export_without_key),
        ("certificate_cnpj_missing", export_without_cnpj),
    ],
)
def test_unusable_file_leaves_the_stored_certificate(api, code, build_content):
    expected = Certificate.objects.values().get()

    assert api.upload_certificate(build_content()).json()["code"] == code
    assert Certificate.objects.values().get() == expected


def test_company_cannot_change_while_an_invoice_awaits_sefin(api, order):
    api.issue_invoice(order, run_task=False)

    response = api.upload_certificate(export_pkcs12(issue_company_credentials(OTHER_TAX_ID)))

    assert response.json()["code"] == "certificate_in_use"


def test_cnpj_must_be_of_the_certificate_company(api):
    assert api.save_issuer(taxId=OTHER_TAX_ID).json()["code"] == "certificate_mismatch"


def test_branch_uses_the_head_office_certificate(api, order):
    api.save_issuer(taxId="12.abc.345/0002-" + cnpj.calc_check_digits("12ABC3450002"))

    assert "12ABC3450002" in api.issue_invoice(order).submission.access_key


@pytest.mark.parametrize(
    ("invalid_field", "fields"),
    [
        ("taxId", {"taxId": "12ABC34501DE36"}),
        ("taxId", {"taxId": "123.456.789-09"}),
        ("municipalityCode", {"municipalityCode": "3550309"}),
        ("serviceCode", {"serviceCode": "1401"}),
        ("nbsCode", {"nbsCode": "12"}),
        ("taxRate", {"taxRegime": "simples"}),
    ],
)
def test_invalid_field_is_named(api, invalid_field, fields):
    assert list(api.save_issuer(**fields).json()["fields"]) == [invalid_field]


def test_business_profile_receives_the_cnpj(api, workspace):
    workspace.refresh_from_db()

    assert workspace.tax_id == TAX_ID


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("sao paulo", "3550308"),
        ("SÃO PAULO - SP", "3550308"),
        ("3550308", "3550308"),
        ("santa barbara doeste", "3545803"),
        ("Bom Jesus, RS", "4302303"),
        ("brasilia", "5300108"),
    ],
)
def test_municipality_search_puts_the_best_match_first(owner_client, query, expected_code):
    assert owner_client.get("/municipalities", {"query": query}).json()[0]["code"] == expected_code


def test_account_deletion_removes_the_certificate_and_every_document(api, order, owner):
    api.issue_invoice(order)

    delete_account(user=owner.user)

    assert not any(model.objects.exists() for model in (Certificate, Issuer, Invoice, Submission))
