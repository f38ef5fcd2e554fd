from django.urls import path

from team import views

urlpatterns = [
    path("team/invitations", views.InvitationsView.as_view()),
    path("team/invitations/<uuid:member_id>", views.InvitationView.as_view()),
    path("team/invitations/<uuid:member_id>/resend", views.InvitationResendView.as_view()),
    path("team/members/<uuid:member_id>", views.MemberView.as_view()),
    path("account/invitations/<uuid:member_id>/accept", views.InvitationAcceptView.as_view()),
    path("account/invitations/<uuid:member_id>/decline", views.InvitationDeclineView.as_view()),
]
