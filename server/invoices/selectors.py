from collections.abc import Iterator
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from django.core.paginator import Paginator
from django.utils import timezone

from catalog.models import ItemType
from core.identifiers import is_valid_tax_id
from invoices.certificates import is_same_company
from invoices.layout.dps import (
    SITE_SERVICE_CODES,
    Address,
    Declaration,
    Recipient,
    declares_ibs_cbs,
)
from invoices.models import Certificate, Issuer, Submission
from orders.models import OWED_STATUSES, Order, OrderItem
from workspaces.errors import ConflictError
from workspaces.models import Workspace

INVOICE_CURRENCY = "BRL"
DOCUMENT_BATCH_SIZE = 200


@dataclass(frozen=True)
class Setup:
    certificate: Certificate | None
    issuer: Issuer | None


@dataclass(frozen=True)
class InvoicePreview:
    """What an invoice for an order would say now, and what is still needed to issue it."""

    order: Order
    issuer: Issuer
    certificate: Certificate
    lines: list[OrderItem]
    declaration: Declaration

    @property
    def requires_site_address(self) -> bool:
        return self.issuer.service_code in SITE_SERVICE_CODES

    @property
    def last_site_address(self) -> Address | None:
        """The site of the customer's latest invoice that had one."""
        orders = self.order.customer.orders.all() if self.order.customer else [self.order]
        submissions = Submission.objects.filter(
            invoice__order__in=orders, site_address__isnull=False
        )
        return (
            submissions.order_by("invoice__created_at")
            .values_list("site_address", flat=True)
            .last()
        )


def get_setup(workspace: Workspace) -> Setup:
    return Setup(
        certificate=Certificate.objects.filter(workspace=workspace).first(),
        issuer=Issuer.objects.filter(workspace=workspace).first(),
    )


def list_fiscal_documents(workspace: Workspace) -> Iterator[tuple[str, str]]:
    """Yields the file name and XML of each NFS-e and cancellation, with no cursor left open."""
    submissions = Submission.objects.filter(invoice__workspace=workspace).exclude(nfse_xml="")
    for page in Paginator(submissions.order_by("invoice__issued_at", "pk"), DOCUMENT_BATCH_SIZE):
        for submission in page:
            yield f"{submission.access_key}.xml", submission.nfse_xml
            if submission.cancellation_event_xml:
                yield f"{submission.access_key}-cancelamento.xml", submission.cancellation_event_xml


def check_certificate(certificate: Certificate | None, tax_id: str) -> Certificate:
    """Returns `certificate` when it can sign for `tax_id` now."""
    if certificate is None:
        raise ConflictError("invoice_setup_missing", "The workspace has no certificate.")
    if certificate.expires_at < timezone.now():
        message = f"The certificate expired at {certificate.expires_at}."
        raise ConflictError("certificate_expired", message)
    if not is_same_company(certificate.tax_id, tax_id):
        message = f"The certificate is for CNPJ {certificate.tax_id}, not {tax_id}."
        raise ConflictError("certificate_mismatch", message)
    return certificate


def preview_invoice(order: Order) -> InvoicePreview:
    """Raises ConflictError, with a code for each cause, when `order` cannot be invoiced."""
    workspace = order.workspace
    if workspace.currency != INVOICE_CURRENCY:
        message = f"An NFS-e is in {INVOICE_CURRENCY}; the workspace uses {workspace.currency}."
        raise ConflictError("invoice_currency_unsupported", message)
    if order.status not in OWED_STATUSES:
        message = f"Order {order.number} has status `{order.status}`."
        raise ConflictError("invoice_order_not_approved", message)

    setup = get_setup(workspace)
    if setup.issuer is None:
        raise ConflictError("invoice_setup_missing", "The workspace has no issuer.")
    certificate = check_certificate(setup.certificate, setup.issuer.tax_id)
    if declares_ibs_cbs(setup.issuer) and not setup.issuer.nbs_code:
        raise ConflictError("invoice_nbs_missing", "The IBS/CBS group requires `nbsCode`.")

    items = list(order.items.all())
    lines = [item for item in items if item.type == ItemType.SERVICE]
    declaration = _build_declaration(order, lines, sum(item.total_cents for item in items))
    if declaration.amount_cents <= 0:
        raise ConflictError("invoice_no_services", f"Order {order.number} charges for no service.")
    return InvoicePreview(order, setup.issuer, certificate, lines, declaration)


def prorate_discount(discount_cents: int, service_cents: int, subtotal_cents: int) -> int:
    """Returns the services' share of an order's discount, rounded half up."""
    if discount_cents >= subtotal_cents:
        return service_cents
    share = Decimal(discount_cents * service_cents) / subtotal_cents
    return int(share.to_integral_value(ROUND_HALF_UP))


def _build_declaration(order: Order, lines: list[OrderItem], subtotal_cents: int) -> Declaration:
    service_cents = sum(line.total_cents for line in lines)
    customer, recipient = order.customer, None
    if customer and customer.tax_id and is_valid_tax_id(customer.tax_id):
        recipient = Recipient(customer.name, customer.tax_id)
    return Declaration(
        description=_describe_services(order, lines),
        service_cents=service_cents,
        discount_cents=prorate_discount(order.discount_cents, service_cents, subtotal_cents),
        recipient=recipient,
    )


def _describe_services(order: Order, lines: list[OrderItem]) -> str:
    """For example `OS 12, Civic, BRA2E19: Alinhamento; 1,5 x Hora técnica`."""
    asset = order.asset
    asset_details = [asset.label, asset.plate, asset.serial] if asset else []
    heading = ", ".join([f"OS {order.number}", *filter(None, asset_details)])
    return f"{heading}: {'; '.join(map(_describe_line, lines))}"


def _describe_line(line: OrderItem) -> str:
    quantity = f"{line.qty.normalize():f}".replace(".", ",")
    return line.name if line.qty == 1 else f"{quantity} x {line.name}"
