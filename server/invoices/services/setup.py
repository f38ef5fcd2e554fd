from collections.abc import Mapping
from typing import Any

from invoices import certificates
from invoices.layout.elements import sanitize_text
from invoices.models import AWAITS_SEFIN, Certificate, Invoice, Issuer
from invoices.selectors import check_certificate, get_setup
from workspaces.actors import Actor
from workspaces.errors import ConflictError
from workspaces.plans import Feature
from workspaces.writes import begin_write


def save_certificate(*, actor: Actor, content: bytes, password: str) -> None:
    """Checks the PKCS#12 file in `content`, and replaces the workspace's certificate with it."""
    actor.require_owner()
    credentials = certificates.parse_pkcs12(content, password)
    certificate = credentials.certificate
    certificates.check_validity_period(certificate)
    tax_id = certificates.read_tax_id(certificate)

    with begin_write(actor) as write:
        write.require_feature(Feature.INVOICES)
        previous = get_setup(write.workspace).certificate
        changes_company = previous and not certificates.is_same_company(previous.tax_id, tax_id)
        # Sefin reveals the outcome of a request only to the company that made it.
        if changes_company and write.query(Invoice).filter(AWAITS_SEFIN).exists():
            message = "An invoice of the current certificate's company awaits Sefin's reply."
            raise ConflictError("certificate_in_use", message)
        Certificate(
            workspace=write.workspace,
            encrypted_pem=certificates.encrypt_credentials(credentials),
            holder_name=sanitize_text(certificates.read_holder_name(certificate)),
            tax_id=tax_id,
            expires_at=certificate.not_valid_after_utc,
        ).save()


def save_issuer(*, actor: Actor, fields: Mapping[str, Any]) -> None:
    """Saves the registration, and gives its tax id to a business profile that has none."""
    actor.require_owner()
    with begin_write(actor) as write:
        write.require_feature(Feature.INVOICES)
        workspace = write.workspace
        check_certificate(get_setup(workspace).certificate, fields["tax_id"])
        Issuer.objects.update_or_create(workspace=workspace, defaults=fields)
        if not workspace.tax_id:
            workspace.tax_id = fields["tax_id"]
            write.save(workspace)
