"""Brings an invoice to the state that Sefin has for it.

Sefin generates at most one NFS-e for a DPS id, and an invoice changes its DPS id only after
Sefin has shown another declaration under it. So any number of runs, interrupted anywhere or
concurrent, yield one NFS-e. No lock is held during a network call.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from uuid import UUID

from invoices.certificates import Credentials, decrypt_credentials
from invoices.layout.dps import read_dps_fingerprint, renumber_dps
from invoices.layout.elements import get_body_id, get_text, parse_document, sign_document
from invoices.models import AWAITS_SEFIN, Certificate, Invoice, InvoiceStatus, Issuer, Submission
from invoices.sefin import Nfse, RefusalError, SefinClient, UnknownOutcomeError, connect_to_sefin
from workspaces.actors import Actor
from workspaces.writes import Write, begin_write

DUPLICATE_DPS_CODE = "E0014"


class SupersededError(Exception):
    """Another run settled or renumbered the request that this run was transmitting."""


def allocate_dps_number(write: Write) -> int:
    issuer = Issuer.objects.get(workspace=write.workspace)
    issuer.last_dps_number += 1
    issuer.save(update_fields=["last_dps_number"])
    return issuer.last_dps_number


def transmit_invoice(*, invoice_id: UUID) -> None:
    """Transmits the pending DPS or cancellation. Run it again after UnknownOutcomeError."""
    invoice = (
        Invoice.objects.filter(AWAITS_SEFIN, id=invoice_id).select_related("submission").first()
    )
    if invoice is None:
        return
    certificate = Certificate.objects.get(workspace_id=invoice.workspace_id)
    credentials = decrypt_credentials(certificate.encrypted_pem)
    with suppress(SupersededError), connect_to_sefin(invoice.environment, credentials) as sefin:
        try:
            if invoice.is_cancelling:
                _transmit_cancellation(sefin, invoice)
            else:
                _transmit_dps(sefin, invoice, credentials)
        except RefusalError as refusal:
            # A refused look-up says nothing about the earlier request, which stays pending.
            _update_invoice(invoice, error_msg=str(refusal))


def _transmit_dps(sefin: SefinClient, invoice: Invoice, credentials: Credentials) -> None:
    dps_xml = invoice.submission.dps_xml
    dps_id = get_body_id(parse_document(dps_xml))
    if invoice.status == InvoiceStatus.DRAFT:
        _update_invoice(invoice, status=InvoiceStatus.SENT)
    elif existing_nfse := sefin.find_nfse(dps_id):
        _reconcile_nfse(invoice, existing_nfse, credentials)
        return

    try:
        _record_nfse(invoice, sefin.submit_dps(dps_xml), invoice.amount_cents)
    except RefusalError as refusal:
        if DUPLICATE_DPS_CODE not in refusal.codes:
            _update_invoice(invoice, status=InvoiceStatus.REJECTED, error_msg=str(refusal))
        elif existing_nfse := sefin.find_nfse(dps_id):
            _reconcile_nfse(invoice, existing_nfse, credentials)
        else:
            raise UnknownOutcomeError(f"{dps_id} is a duplicate with no NFS-e yet.") from refusal


def _reconcile_nfse(invoice: Invoice, nfse: Nfse, credentials: Credentials) -> None:
    """Adopts `nfse` if any attempt for the order produced it, or else frees the DPS id for it."""
    fingerprint = read_dps_fingerprint(nfse.xml)
    attempts = Submission.objects.filter(invoice__order_id=invoice.order_id)
    for attempt in attempts.select_related("invoice").order_by("-invoice__created_at"):
        if read_dps_fingerprint(attempt.dps_xml) == fingerprint:
            _record_nfse(invoice, nfse, attempt.invoice.amount_cents)
            return

    with _begin_pending_write(invoice) as write:
        number = allocate_dps_number(write)
        dps_xml = sign_document(renumber_dps(invoice.submission.dps_xml, number), credentials)
        Submission.objects.filter(invoice=invoice).update(dps_number=number, dps_xml=dps_xml)
    raise UnknownOutcomeError(f"Invoice {invoice.id} must be transmitted again as DPS {number}.")


def _record_nfse(invoice: Invoice, nfse: Nfse, amount_cents: int) -> None:
    document = parse_document(nfse.xml)
    _update_invoice(
        invoice,
        {"access_key": nfse.access_key, "nfse_xml": nfse.xml},
        status=InvoiceStatus.ISSUED,
        number=get_text(document, "nNFSe"),
        issued_at=datetime.fromisoformat(get_text(document, "dhProc")),
        amount_cents=amount_cents,
        pdf_url=f"/invoices/{invoice.id}/pdf",
        error_msg="",
    )


def _transmit_cancellation(sefin: SefinClient, invoice: Invoice) -> None:
    access_key = invoice.submission.access_key
    event_xml: str | None
    try:
        event_xml = sefin.submit_cancellation(
            access_key, invoice.submission.cancellation_request_xml
        )
    except RefusalError as refusal:
        # An earlier run, or the government's portal, may have cancelled it already.
        event_xml = sefin.find_cancellation(access_key)
        if event_xml is None:
            _update_invoice(invoice, is_cancelling=False, error_msg=str(refusal))
            return
    _update_invoice(
        invoice,
        {"cancellation_event_xml": event_xml},
        status=InvoiceStatus.CANCELLED,
        is_cancelling=False,
        error_msg="",
    )


def _update_invoice(
    invoice: Invoice, submission_values: dict[str, str] | None = None, **values: object
) -> None:
    with _begin_pending_write(invoice) as write:
        write.update(write.query(Invoice).filter(id=invoice.id), **values)
        if submission_values:
            Submission.objects.filter(invoice=invoice).update(**submission_values)


@contextmanager
def _begin_pending_write(invoice: Invoice) -> Iterator[Write]:
    """Opens a write, provided that the documents this run loaded are still the pending ones."""
    with begin_write(Actor.for_system(invoice.workspace_id)) as write:
        unchanged = write.query(Invoice).filter(
            AWAITS_SEFIN,
            id=invoice.id,
            submission__dps_number=invoice.submission.dps_number,
            submission__cancellation_request_xml=invoice.submission.cancellation_request_xml,
        )
        if not unchanged.exists():
            raise SupersededError
        yield write
