from django.urls import path

from accounts.views import account, sign_in
from accounts.views.oauth_callback import OAuthCallbackView

urlpatterns = [
    path("auth/email/request", sign_in.EmailRequestView.as_view()),
    path("auth/email/verify", sign_in.EmailVerifyView.as_view()),
    path("auth/oauth/start", sign_in.OAuthStartView.as_view()),
    path("auth/oauth/callback", OAuthCallbackView.as_view(), name="oauth-callback"),
    path("auth/oauth", sign_in.OAuthView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/sign-out", sign_in.SignOutView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/sessions", account.SessionsView.as_view()),
    path("account/workspace", account.OwnWorkspaceView.as_view()),
]
