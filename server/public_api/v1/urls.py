from django.urls import include, path
from rest_framework.routers import SimpleRouter

from public_api.v1 import views

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("orders", views.OrderViewSet, "order")
router.register("customers", views.CustomerViewSet, "customer")
router.register("assets", views.AssetViewSet, "asset")
router.register("catalog", views.CatalogViewSet, "catalog")
router.register("appointments", views.AppointmentViewSet, "appointment")
router.register("payments", views.PaymentViewSet, "payment")

urlpatterns = [
    path("api/v1/", include(router.urls)),
    path("api/v1/workspace", views.WorkspaceView.as_view()),
]
