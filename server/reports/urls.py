from django.urls import path

from reports import views

urlpatterns = [
    path("finance/query", views.FinanceQueryView.as_view()),
    path("reports/financial", views.FinancialReportView.as_view()),
    path("reports/orders", views.OrderReportView.as_view()),
    path("export", views.ExportView.as_view()),
]
