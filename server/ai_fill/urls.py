from django.urls import path

from ai_fill.views import FillView, GuestTokenView

urlpatterns = [
    path("auth/guest", GuestTokenView.as_view()),
    path("ai/fill", FillView.as_view()),
]
