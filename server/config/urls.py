from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("team.urls")),
    path("", include("sync.urls")),
    path("", include("attachments.urls")),
    path("", include("ai_fill.urls")),
    path("", include("links.urls")),
    path("", include("reports.urls")),
    path("", include("imports.urls")),
    path("", include("billing.urls")),
    path("", include("invoices.urls")),
    path("", include("board.urls")),
    path("", include("public_api.urls")),
]

handler400 = "core.exception_handlers.handle_bad_request"
handler404 = "core.exception_handlers.handle_not_found"
handler500 = "core.exception_handlers.handle_server_error"
