"""What members ask for. Each request is signed and stored first, then transmitted by a task."""

from dataclasses import replace
from uuid import UUID

from invoices.certificates import decrypt_credentials
from invoices.layout.cancellation import build_cancellation_request
from invoices.layout.dps import Address, Declaration, build_dps
from invoices.layout.elements import get_text, sign_document
from invoices.models import ACTIVE_INVOICE_STATUSES, Invoice, InvoiceStatus, Submission
from invoices.selectors import InvoicePreview, check_certificate, get_setup, preview_invoice
from invoices.services.transmission import allocate_dps_number
from invoices.tasks import queue_transmission
from orders.models import Order
from workspaces.actors import Actor
from workspaces.errors import ConflictError, InvalidFieldsError
from workspaces.models import Permission
from workspaces.plans import Feature
from workspaces.writes import Write, begin_write


def request_invoice(
    *,
    actor: Actor,
    order_id: UUID,
    amount_cents: int,
    site_address: Address | None = None,
) -> Invoice:
    """Starts issuing for the confirmed `amount_cents`. A repeat returns the active invoice."""
    actor.require_permission(Permission.FINANCE)
    with begin_write(actor) as write:
        write.require_feature(Feature.INVOICES)
        order = write.get(Order, order_id)
        if active_invoice := order.invoices.filter(status__in=ACTIVE_INVOICE_STATUSES).first():
            return active_invoice

        preview = preview_invoice(order)
        declaration = _add_site_address(preview, site_address)
        if declaration.amount_cents != amount_cents:
            message = f"`amountCents` is {amount_cents}; expected {declaration.amount_cents}."
            raise ConflictError("invoice_amount_changed", message)

        dps_number = _choose_dps_number(write, order)
        dps = build_dps(preview.issuer, declaration, dps_number)
        invoice = Invoice(
            workspace=write.workspace,
            order=order,
            amount_cents=amount_cents,
            environment=preview.issuer.environment,
        )
        write.save(invoice)
        Submission.objects.create(
            invoice=invoice,
            dps_number=dps_number,
            dps_xml=sign_document(dps, decrypt_credentials(preview.certificate.encrypted_pem)),
            site_address=declaration.site_address,
        )
        queue_transmission(invoice.id)
        return invoice


def request_cancellation(
    *, actor: Actor, invoice_id: UUID, reason: str, explanation: str
) -> Invoice:
    """Starts cancelling an issued invoice, on any plan. A repeat changes nothing."""
    actor.require_permission(Permission.FINANCE)
    with begin_write(actor) as write:
        invoice = write.get(Invoice, invoice_id)
        if invoice.is_cancelling or invoice.status == InvoiceStatus.CANCELLED:
            return invoice
        if invoice.status != InvoiceStatus.ISSUED:
            message = f"Invoice {invoice.id} has status `{invoice.status}`; expected `issued`."
            raise ConflictError("invoice_not_issued", message)

        submission = invoice.submission
        request = build_cancellation_request(submission, reason, explanation)
        author_tax_id = get_text(request, "CNPJAutor")
        certificate = check_certificate(get_setup(write.workspace).certificate, author_tax_id)
        credentials = decrypt_credentials(certificate.encrypted_pem)
        submission.cancellation_request_xml = sign_document(request, credentials)
        submission.save()
        invoice.is_cancelling, invoice.error_msg = True, ""
        write.save(invoice)
        queue_transmission(invoice.id)
        return invoice


def _add_site_address(preview: InvoicePreview, site_address: Address | None) -> Declaration:
    if not preview.requires_site_address:
        return preview.declaration
    if site_address is None:
        raise InvalidFieldsError({"site_address": ["Required for construction services."]})
    return replace(preview.declaration, site_address=site_address)


def _choose_dps_number(write: Write, order: Order) -> int:
    """Reuses a rejected attempt's number, so Sefin can never accept both attempts."""
    previous = order.invoices.order_by("created_at").last()
    if previous and previous.status == InvoiceStatus.REJECTED:
        return previous.submission.dps_number
    return allocate_dps_number(write)
