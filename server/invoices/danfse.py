from invoices.models import Invoice, InvoiceStatus


def render_danfse(invoice: Invoice) -> bytes:
    """Returns the official printed form of the NFS-e, as a PDF."""
    # Imported on first use: the PDF library would add a fifth to every start-up.
    from brazilfiscalreport.danfse import Danfse, DanfseConfig

    config = DanfseConfig(watermark_cancelled=invoice.status == InvoiceStatus.CANCELLED)
    return bytes(Danfse(xml=invoice.submission.nfse_xml, config=config).output())
