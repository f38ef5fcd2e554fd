"""Whatever happens to a request or its reply, an order ends with exactly one NFS-e."""

from contextlib import nullcontext

import pytest
import trustme
from django.utils import timezone
from django.utils.module_loading import import_string

from dev.invoices import server
from dev.invoices.fake_sefin import Reply
from invoices.models import Environment, Invoice, Issuer
from invoices.services.transmission import transmit_invoice
from invoices.tasks import STALLED_AFTER, resume_stalled_invoices
from invoices.tests.support import InvoiceApi, create_service_order
from tests.concurrency import run_concurrently
from tests.factories import OrderItemFactory

FORBIDDEN_PAGE = Reply(403, "<h1>Forbidden</h1>")


@pytest.fixture
def run_periodic_job(django_capture_on_commit_callbacks):
    def resume_after_stall():
        Invoice.objects.update(updated_at=timezone.now() - STALLED_AFTER)
        with django_capture_on_commit_callbacks(execute=True):
            resume_stalled_invoices()

    return resume_after_stall


@pytest.mark.parametrize("has_deviations", [True, False])
def test_lost_reply_is_recovered_by_a_look_up(api, order, sefin, has_deviations):
    sefin.has_deviations = has_deviations
    sefin.post_overrides = [sefin.drop_reply]

    assert api.issue_invoice(order).status == "issued"
    assert [request.method for request, _ in sefin.exchanges].count("POST") == 1


@pytest.mark.parametrize(
    "reply",
    [
        Reply(500, {"erros": [{"codigo": "E999", "descricao": "Erro interno"}]}),
        Reply(502, "<h1>Bad Gateway</h1>"),
        Reply(400, "<h1>Bad Request</h1>"),
        Reply(201, "truncated"),
        Reply(201, {"chaveAcesso": "1", "nfseXmlGZipB64": "AAAA"}),
    ],
)
def test_unusable_reply_is_not_taken_for_a_rejection(api, order, sefin, reply):
    sefin.post_overrides = [lambda request: sefin.drop_reply(request) or reply]

    assert (api.issue_invoice(order).status, sefin.count_nfse()) == ("issued", 1)


def test_lost_request_is_sent_again_under_the_same_number(api, order, sefin):
    sefin.post_overrides = [sefin.drop_request]

    invoice = api.issue_invoice(order)

    assert (invoice.status, invoice.submission.dps_number, sefin.count_nfse()) == ("issued", 1, 1)


def test_delayed_request_that_overtakes_its_repeat_is_adopted(api, order, sefin):
    def process_twice(request):
        sefin.process_request(request)
        return sefin.process_request(request)

    sefin.post_overrides = [sefin.drop_request, process_twice]

    assert (api.issue_invoice(order).status, sefin.count_nfse()) == ("issued", 1)


def test_reissue_adopts_an_attempt_that_was_accepted_behind_a_refusal(api, order, sefin):
    sefin.post_overrides = [lambda request: sefin.drop_reply(request) or FORBIDDEN_PAGE]
    assert api.issue_invoice(order).status == "rejected"
    OrderItemFactory(order=order, unit_price_cents=500)

    invoice = api.issue_invoice(order)

    assert (invoice.status, invoice.amount_cents, sefin.count_nfse()) == ("issued", 12000, 1)


def test_number_taken_by_another_declaration_is_skipped(api, order, workspace):
    other_invoice = api.issue_invoice(order)
    Issuer.objects.update(last_dps_number=0)
    second_order = create_service_order(workspace)
    OrderItemFactory(order=second_order, unit_price_cents=500)

    invoice = api.issue_invoice(second_order)

    assert (invoice.status, invoice.submission.dps_number) == ("issued", 2)
    assert invoice.submission.access_key != other_invoice.submission.access_key


def test_repeated_request_returns_the_same_invoice(api, order, sefin):
    assert api.issue_invoice(order) == api.issue_invoice(order)
    assert sefin.count_nfse() == 1


def test_periodic_job_resumes_after_the_retries_ran_out(api, order, sefin, run_periodic_job):
    sefin.post_overrides = [sefin.drop_request] * 6
    assert api.issue_invoice(order).status == "sent"

    run_periodic_job()

    assert (order.invoices.get().status, sefin.count_nfse()) == ("issued", 1)


def test_periodic_job_resumes_a_cancellation_whose_task_was_lost(api, order, run_periodic_job):
    api.cancel_invoice(api.issue_invoice(order), run_task=False)

    run_periodic_job()

    assert order.invoices.get().status == "cancelled"


def test_refused_look_up_leaves_the_invoice_pending(api, order, monkeypatch):
    def refuse_look_ups(request):
        return FORBIDDEN_PAGE if request.method == "GET" else None

    monkeypatch.setattr(server.get_local_server(), "handler", refuse_look_ups)

    invoice = api.issue_invoice(order)

    assert invoice.status == "sent"
    assert "certificado" in invoice.error_msg


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_make_one_invoice(api, order, sefin, owner, create_client):
    apis = [InvoiceApi(create_client(owner), lambda execute: nullcontext()) for _ in range(4)]

    invoices = run_concurrently([lambda each=each: each.issue_invoice(order) for each in apis])

    assert (len(set(invoices)), sefin.count_nfse()) == (1, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_transmissions_make_one_invoice(api, order, sefin, monkeypatch):
    monkeypatch.setattr("invoices.tasks.run_transmission.delay", lambda invoice_id: None)
    invoice = api.issue_invoice(order)

    run_concurrently([lambda: transmit_invoice(invoice_id=invoice.id)] * 4)

    assert (order.invoices.get().status, sefin.count_nfse()) == ("issued", 1)


def test_nothing_is_sent_to_a_server_that_is_not_trusted(api, order, sefin, monkeypatch):
    monkeypatch.setattr(server, "get_authority_pem", trustme.CA().cert_pem.bytes().decode)

    assert (api.issue_invoice(order).status, sefin.exchanges) == ("sent", [])


@pytest.mark.parametrize("environment", Environment.values)
def test_development_settings_resolve_to_loopback(settings, environment):
    endpoint = import_string(settings.NFSE_ENDPOINT_RESOLVER)(environment)

    assert endpoint.url.startswith("https://127.0.0.1:")
