"""The production routes, plus those with which the simulation sets up and inspects the server."""

from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.simulation import views
from sync import pull

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

# Small pages make most pulls span several requests, so that faults also fall between pages.
pull.PAGE_SIZE = 60

urlpatterns = [
    path("", include("config.urls")),
    path("simulation/workspaces", views.WorkspacesView.as_view()),
    path("simulation/members/<uuid:member_id>", views.MemberView.as_view()),
    path("simulation/members/<uuid:member_id>/sessions", views.SessionsView.as_view()),
]
