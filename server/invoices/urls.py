from django.urls import path

from invoices import views

urlpatterns = [
    path("invoice-setup", views.SetupView.as_view()),
    path("invoice-setup/certificate", views.CertificateView.as_view()),
    path("municipalities", views.MunicipalitiesView.as_view()),
    path("orders/<uuid:order_id>/invoice", views.OrderInvoiceView.as_view()),
    path("orders/<uuid:order_id>/invoice-preview", views.InvoicePreviewView.as_view()),
    path("invoices/<uuid:invoice_id>/cancellation", views.CancellationView.as_view()),
    path("invoices/<uuid:invoice_id>/pdf", views.InvoicePdfView.as_view()),
    path("invoices/<uuid:invoice_id>/xml", views.InvoiceXmlView.as_view()),
]
