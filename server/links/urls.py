from django.urls import path

from links import views

urlpatterns = [
    path("l/<slug:token>", views.OrderPageView.as_view(), name="customer-link"),
    path("l/<slug:token>/approve", views.ApprovalView.as_view()),
    path("l/<slug:token>/reject", views.RejectionView.as_view()),
    path("l/<slug:token>/rating", views.RatingView.as_view()),
    path("l/<slug:token>/paid", views.PaymentReportView.as_view()),
    # The id only makes the address of a replaced logo differ from the cached one.
    path("l/<slug:token>/logo/<uuid:id>", views.LogoView.as_view()),
    path("l/<slug:token>/files/<uuid:id>", views.FileView.as_view()),
    path("l/<slug:token>/files/<uuid:id>/thumbnail", views.FileView.as_view(), {"thumbnail": True}),
]
