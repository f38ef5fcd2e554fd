from django.core.files.uploadedfile import SimpleUploadedFile

from dev.invoices.authority import CERTIFICATE_PASSWORD, export_pkcs12, issue_company_credentials
from dev.invoices.fake_sefin import FakeSefin
from invoices.layout.elements import parse_document
from invoices.models import Invoice
from tests.factories import OrderFactory, OrderItemFactory

TAX_ID = "12ABC34501DE35"
OTHER_TAX_ID = "11222333000181"
MEI_ISSUER = {
    "taxId": TAX_ID,
    "municipalityCode": "3550308",
    "municipalRegistration": "",
    "taxRegime": "mei",
    "taxRate": None,
    "serviceCode": "140101",
    "municipalServiceCode": "",
    "nbsCode": "120013110",
    "environment": "test",
}
SITE_ADDRESS = {
    "municipalityCode": "3509502",
    "postalCode": "13010000",
    "street": "Rua das Acácias",
    "number": "s/n",
    "district": "Centro",
}
CANCELLATION = {"reason": "issuing_error", "explanation": "Valor digitado errado"}


class ObservedSefin(FakeSefin):
    """Records every exchange, and lets a test replace the handling of the next POST requests."""

    def __init__(self, directory):
        super().__init__(directory)
        self.exchanges = []
        self.post_overrides = []

    def handle_request(self, request):
        if request.method == "POST" and self.post_overrides:
            return self.post_overrides.pop(0)(request)
        return self.process_request(request)

    def process_request(self, request):
        reply = super().handle_request(request)
        self.exchanges.append((request, reply))
        return reply

    def drop_reply(self, request):
        self.process_request(request)

    def drop_request(self, request):
        return None

    def count_nfse(self):
        return len(self.list_documents("nfse"))


class InvoiceApi:
    """The invoice routes, called as the app calls them."""

    def __init__(self, client, capture_on_commit):
        self.client = client
        self.capture_on_commit = capture_on_commit

    def upload_certificate(self, content=None, password=CERTIFICATE_PASSWORD):
        content = content or export_pkcs12(issue_company_credentials(TAX_ID))
        body = {"file": SimpleUploadedFile("a1.pfx", content), "password": password}
        return self.client.put("/invoice-setup/certificate", body, format="multipart")

    def save_issuer(self, **fields):
        return self.client.put("/invoice-setup", MEI_ISSUER | fields)

    def get_preview(self, order):
        return self.client.get(f"/orders/{order.id}/invoice-preview").json()

    def post_request(self, path, body, run_task=True):
        with self.capture_on_commit(execute=run_task):
            return self.client.post(path, body)

    def issue_invoice(self, order, run_task=True, **fields):
        body = {"amountCents": self.get_preview(order)["amountCents"], **fields}
        return load_invoice(self.post_request(f"/orders/{order.id}/invoice", body, run_task))

    def cancel_invoice(self, invoice, run_task=True):
        path = f"/invoices/{invoice.id}/cancellation"
        return load_invoice(self.post_request(path, CANCELLATION, run_task))


def load_invoice(response):
    assert response.status_code == 202, response.json()
    return Invoice.objects.get(id=response.json()["id"])


def create_service_order(workspace, **fields):
    order = OrderFactory(workspace=workspace, **{"status": "completed"} | fields)
    OrderItemFactory(order=order, name="Troca de óleo", unit_price_cents=12000)
    return order


def read_dps_text(invoice, path):
    """Returns the text at `path`, such as `toma/CPF`, or None when the element is absent."""
    selector = "/".join(f"{{*}}{tag}" for tag in path.split("/"))
    return parse_document(invoice.submission.dps_xml).findtext(f".//{selector}")
