from django.urls import path

from dev.sign_in import views
from dev.sign_in.mailbox import show_last_mail

urlpatterns = [
    path("mail", show_last_mail),
    path("oauth/<provider>/authorize", views.authorize_user),
    path("oauth/<provider>/token", views.issue_tokens),
    path("oauth/<provider>/keys", views.list_keys),
    path("oauth/apple/revoke", views.revoke_token),
]
