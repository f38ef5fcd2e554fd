from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers
from accounts.email_codes import consume_code, request_code
from accounts.oauth import complete_attempt, start_attempt
from accounts.providers import build_authorization_url
from accounts.services import get_or_create_user, sign_in_user
from accounts.sessions import end_session, refresh_session
from accounts.throttles import SignInThrottle
from core.parsing import parse_body
from core.serializers import ErrorSerializer, declare_errors

BODY_ERRORS = declare_errors(400, 415)
SIGN_IN_ERRORS = BODY_ERRORS | {429: ErrorSerializer}


class AnonymousView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class SignInView(AnonymousView):
    throttle_classes = [SignInThrottle]


class EmailRequestView(SignInView):
    @extend_schema(
        request=serializers.EmailCodeSerializer,
        responses={200: serializers.EmailCodeSentSerializer} | SIGN_IN_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Mails a sign-in code. The answer is the same for a known and an unknown address."""
        seconds = request_code(**parse_body(request, serializers.EmailCodeSerializer))
        return Response({"resend_after_seconds": seconds})


class EmailVerifyView(SignInView):
    @extend_schema(
        request=serializers.EmailSignInSerializer,
        responses={200: serializers.SignInResultSerializer} | SIGN_IN_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Signs in with a mailed code, and creates the account on first use."""
        body = parse_body(request, serializers.EmailSignInSerializer)
        consume_code(email=body["email"], code=body["code"])
        user = get_or_create_user(email=body["email"])
        result = sign_in_user(user=user, workspace_profile=body.get("workspace", {}))
        return Response(serializers.SignInResultSerializer(result).data)


class OAuthStartView(SignInView):
    @extend_schema(
        request=serializers.OAuthStartSerializer,
        responses={200: serializers.OAuthAttemptSerializer, 409: ErrorSerializer} | SIGN_IN_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Starts a provider sign-in that is bound to a PKCE challenge."""
        attempt = start_attempt(**parse_body(request, serializers.OAuthStartSerializer))
        url = "" if attempt.is_native else build_authorization_url(attempt)
        return Response({"state": attempt.state, "nonce": attempt.nonce, "authorization_url": url})


class OAuthView(SignInView):
    @extend_schema(
        request=serializers.OAuthSignInSerializer,
        responses={200: serializers.SignInResultSerializer}
        | SIGN_IN_ERRORS
        | declare_errors(409, 424),
    )
    def post(self, request: Request) -> Response:
        """Signs in with a provider's code, and creates the account on first use."""
        body = parse_body(request, serializers.OAuthSignInSerializer)
        workspace_profile = body.pop("workspace", {})
        result = sign_in_user(user=complete_attempt(**body), workspace_profile=workspace_profile)
        return Response(serializers.SignInResultSerializer(result).data)


class RefreshView(AnonymousView):
    @extend_schema(
        request=serializers.RefreshTokenSerializer,
        responses={200: serializers.SessionSerializer, 401: ErrorSerializer} | BODY_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Rotates the tokens. The call can be repeated until the new refresh token is used."""
        session = refresh_session(**parse_body(request, serializers.RefreshTokenSerializer))
        return Response(serializers.SessionSerializer(session).data)


class SignOutView(AnonymousView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None} | BODY_ERRORS)
    def post(self, request: Request) -> Response:
        """Revokes the session of a refresh token. An invalid token is ignored."""
        end_session(**parse_body(request, serializers.RefreshTokenSerializer))
        return Response(status=204)
