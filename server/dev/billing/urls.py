from django.urls import path

from dev.billing.views import FakePricesView, FakePurchasesView

urlpatterns = [
    path("billing/prices", FakePricesView.as_view()),
    path("billing/purchases", FakePurchasesView.as_view()),
]
