"""The production routes, plus the development routes under /dev."""

from django.urls import include, path

from config.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/", include("dev.sign_in.urls")),
    path("dev/", include("dev.billing.urls")),
    path("dev/", include("dev.demo.urls")),
    path("dev/", include("dev.invoices.urls")),
]
