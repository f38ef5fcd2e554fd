from django.http import HttpRequest, HttpResponse
from django.urls import path

from dev.invoices.authority import export_pkcs12, generate_cnpj, issue_company_credentials


def download_certificate(request: HttpRequest) -> HttpResponse:
    """Returns an A1 certificate for the `cnpj` query parameter, or for a random CNPJ."""
    credentials = issue_company_credentials(request.GET.get("cnpj") or generate_cnpj())
    return HttpResponse(
        export_pkcs12(credentials),
        content_type="application/octet-stream",
        headers={"Content-Disposition": 'attachment; filename="certificado-de-teste.pfx"'},
    )


urlpatterns = [path("certificate", download_certificate)]
