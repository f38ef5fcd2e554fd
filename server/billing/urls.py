from django.urls import path

from billing import views

urlpatterns = [
    path("billing/plan", views.PlanStatusView.as_view()),
    path("billing/purchases", views.PurchasesView.as_view()),
    path("billing/app-store/notifications", views.AppStoreNotificationsView.as_view()),
    path("billing/google-play/notifications", views.GooglePlayNotificationsView.as_view()),
    path("legal/terms", views.show_legal_page, {"name": "terms"}),
    path("legal/privacy", views.show_legal_page, {"name": "privacy"}),
]
