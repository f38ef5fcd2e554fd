from django.urls import path

from attachments.views import MediaFileView, MediaUploadView

urlpatterns = [
    path("media", MediaUploadView.as_view()),
    path("media/<uuid:id>", MediaFileView.as_view()),
    path("media/<uuid:id>/thumbnail", MediaFileView.as_view(), {"thumbnail": True}),
]
