"""Holds the client and the fake to the government's XSDs, Swagger and tables."""

import csv
import json
import os
import re
from pathlib import Path

import jsonschema
import pytest
from lxml import etree

from dev.invoices.rules import MESSAGES
from invoices.layout.dps import SITE_SERVICE_CODES, read_dps_fingerprint
from invoices.layout.elements import parse_document
from invoices.municipalities import find_municipality
from invoices.sefin import decode_xml
from invoices.tests.support import SITE_ADDRESS, create_service_order
from tests.factories import CustomerFactory, OrderItemFactory

NFSE_DIRECTORY = Path(os.environ.get("DATA_DIRECTORY", ""), "protocols/nfse")
SIMPLES = {"taxRegime": "simples", "taxRate": "6.5", "municipalServiceCode": "001"}

pytestmark = pytest.mark.skipif(
    "DATA_DIRECTORY" not in os.environ, reason="DATA_DIRECTORY is not set."
)


def read_file(name):
    return (NFSE_DIRECTORY / name).read_text("utf-8")


def read_table(name):
    return list(csv.DictReader(read_file(f"tables/{name}.csv").splitlines()))


def validate_documents(body):
    for name, value in body.items():
        if name.endswith("XmlGZipB64"):
            document = parse_document(decode_xml(value))
            schema_path = NFSE_DIRECTORY / f"xsd-1.02/{etree.QName(document).localname}_v1.02.xsd"
            etree.XMLSchema(file=schema_path).assertValid(document)


def validate_exchange(request, reply):
    swagger = json.loads(read_file("sefin-v2.swagger.json"))
    [operation] = [
        operations[request.method.lower()]
        for template, operations in swagger["paths"].items()
        if re.fullmatch(re.sub(r"{\w+}", r"\\w+", template), request.path)
    ]
    bodies = [(reply.body, operation["responses"][str(reply.status)])]
    bodies += [(request.body, each) for each in operation["parameters"] if each["in"] == "body"]
    for body, description in bodies:
        schema = description["schema"] | {"definitions": swagger["definitions"]}
        jsonschema.Draft4Validator(schema).validate(body)
        validate_documents(body)


@pytest.mark.parametrize("ibs_cbs_regimes", [[], ["mei", "simples"]])
@pytest.mark.parametrize("customer_tax_id", [None, "12345678909", "11222333000181"])
@pytest.mark.parametrize(
    "issuer",
    [{}, SIMPLES | {"municipalRegistration": "1.234-5"}, {"serviceCode": "070202"}],
    ids=["mei", "simples", "construction"],
)
def test_issuing_and_cancelling_conform(
    api, workspace, sefin, settings, issuer, customer_tax_id, ibs_cbs_regimes
):
    settings.NFSE_IBS_CBS_REGIMES = ibs_cbs_regimes
    api.save_issuer(**issuer)
    customer = CustomerFactory(workspace=workspace, name="Zé & <Filhos> 🔧", tax_id=customer_tax_id)
    order = create_service_order(workspace, customer=customer, discount_cents=7)
    OrderItemFactory.create_batch(8, order=order, name="Revisão\t“geral” – 修理 " * 20)

    api.cancel_invoice(api.issue_invoice(order, siteAddress=SITE_ADDRESS))

    assert [reply.status for _, reply in sefin.exchanges] == [201, 201]
    for exchange in sefin.exchanges:
        validate_exchange(*exchange)


def test_refusals_and_look_ups_conform(api, order, sefin):
    sefin.has_deviations = False
    sefin.forced_violations = ["E0116"]
    api.issue_invoice(order)
    sefin.forced_violations = []
    sefin.post_overrides = [sefin.drop_request, sefin.drop_reply, sefin.drop_reply]

    api.cancel_invoice(api.issue_invoice(order))

    assert {reply.status for _, reply in sefin.exchanges} == {200, 201, 400, 404}
    for exchange in sefin.exchanges:
        validate_exchange(*exchange)


def test_sample_nfse_is_matched_to_its_own_dps():
    fingerprint = read_dps_fingerprint(read_file("samples/nfse-simples.xml"))

    assert fingerprint == read_dps_fingerprint(read_file("samples/dps-simples.xml"))
    assert fingerprint != read_dps_fingerprint(read_file("samples/dps-mei.xml"))


def test_every_official_municipality_code_is_known():
    rows = read_table("municipalities")

    assert [row for row in rows if not find_municipality(row["ibge_code"])] == []


def test_site_service_codes_are_those_of_the_official_list():
    rows = read_table("service-codes")

    assert {
        row["cTribNac"] for row in rows if row["required_group"] == "obra"
    } == SITE_SERVICE_CODES


def test_fake_uses_official_rule_codes():
    official_codes = {row["code"] for row in read_table("dps-rules") + read_table("event-rules")}

    # The tables do not cover the errors of look-ups.
    assert set(MESSAGES) - official_codes == {"E2400", "E2404"}
