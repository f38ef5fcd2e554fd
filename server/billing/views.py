from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny, BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from billing import services
from billing.models import Store
from billing.selectors import get_plan_status, is_store_configured
from billing.serializers import (
    AppStoreNotificationSerializer,
    PlanStatusSerializer,
    PubSubPushSerializer,
    PurchaseSerializer,
)
from billing.stores.google_play import is_valid_push_token
from core.parsing import parse_body
from core.serializers import ErrorSerializer, declare_errors
from core.throttles import UserThrottle
from workspaces.authentication import MemberAuthentication, get_actor
from workspaces.models import Locale
from workspaces.permissions import IsOwner

OWNER_ERRORS = declare_errors(401, 403)
VERIFICATION_ERRORS = declare_errors(400, 409, 415, 503)


class PurchaseThrottle(UserThrottle):
    """Each call spends the app's quota at the store."""

    scope = "purchase"
    rate = "120/hour"


class IsGooglePlayPush(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if not token or not is_store_configured(Store.GOOGLE_PLAY):
            return False
        return is_valid_push_token(token, audience=settings.PUBLIC_URL + request.path)


class PlanStatusView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsOwner]

    @extend_schema(responses={200: PlanStatusSerializer} | OWNER_ERRORS)
    def get(self, request: Request) -> Response:
        """Returns the workspace's plan, and the subscription behind it."""
        return Response(PlanStatusSerializer(get_plan_status(get_actor(request).workspace_id)).data)


class PurchasesView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsOwner]
    throttle_classes = [PurchaseThrottle]

    @extend_schema(
        request=PurchaseSerializer,
        responses={200: PlanStatusSerializer, 429: ErrorSerializer}
        | OWNER_ERRORS
        | VERIFICATION_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Verifies a purchase with its store and binds it to the workspace. Safe to repeat."""
        actor = get_actor(request)
        services.register_purchase(actor=actor, **parse_body(request, PurchaseSerializer))
        return Response(PlanStatusSerializer(get_plan_status(actor.workspace_id)).data)


class AppStoreNotificationsView(APIView):
    authentication_classes = []
    # The credential is Apple's signature on the body, which the service verifies.
    permission_classes = [AllowAny]

    @extend_schema(
        request=AppStoreNotificationSerializer, responses={200: None} | VERIFICATION_ERRORS
    )
    def post(self, request: Request) -> Response:
        """Receives App Store Server Notifications, version 2."""
        body = parse_body(request, AppStoreNotificationSerializer)
        services.handle_app_store_notification(**body)
        return Response()


class GooglePlayNotificationsView(APIView):
    authentication_classes = []
    permission_classes = [IsGooglePlayPush]

    @extend_schema(
        request=PubSubPushSerializer,
        responses={200: None, 403: ErrorSerializer} | VERIFICATION_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Receives real-time developer notifications, by authenticated Pub/Sub push."""
        for token in parse_body(request, PubSubPushSerializer)["message"]["purchase_tokens"]:
            services.handle_notification(store=Store.GOOGLE_PLAY, token=token)
        return Response()


@require_safe
def show_legal_page(request: HttpRequest, name: str) -> HttpResponse:
    """Serves the terms or the privacy policy, which the stores require beside a subscription."""
    locale = Locale.EN if request.GET.get("locale") == Locale.EN else Locale.PT_BR
    context = {"locale": locale, "operator_contact": settings.OPERATOR_CONTACT}
    return render(request, f"billing/{name}.{locale}.html", context)
