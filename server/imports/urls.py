from django.urls import path

from imports.views import ImportView

urlpatterns = [path("imports", ImportView.as_view())]
