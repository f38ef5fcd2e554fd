from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.serializers import SessionSerializer
from accounts.sessions import start_session
from accounts.views.account import UserView
from core.parsing import parse_body
from core.serializers import ErrorSerializer, declare_errors
from core.throttles import UserThrottle
from sync.serializers.records import MemberSerializer
from team import services
from team.serializers import InvitationSerializer, MemberAccessSerializer
from workspaces.authentication import MemberAuthentication, get_actor
from workspaces.permissions import IsOwner

INVITEE_ERRORS = declare_errors(401, 404)
OWNER_ERRORS = declare_errors(401, 403, 404)
CHANGE_ERRORS = OWNER_ERRORS | declare_errors(400, 409, 415)


class InvitationMailThrottle(UserThrottle):
    scope = "invitation_mail"
    rate = "60/day"


class OwnerView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsOwner]


class InvitationsView(OwnerView):
    throttle_classes = [InvitationMailThrottle]

    @extend_schema(
        request=InvitationSerializer,
        responses={201: MemberSerializer, 429: ErrorSerializer} | CHANGE_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Invites a technician by email. The invitation takes a seat until it is answered."""
        body = parse_body(request, InvitationSerializer)
        invitation = services.invite_member(actor=get_actor(request), **body)
        return Response(MemberSerializer(invitation).data, status=201)


class InvitationView(OwnerView):
    @extend_schema(responses={204: None} | OWNER_ERRORS)
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Revokes a pending invitation."""
        services.revoke_invitation(actor=get_actor(request), member_id=member_id)
        return Response(status=204)


class InvitationResendView(OwnerView):
    throttle_classes = [InvitationMailThrottle]

    @extend_schema(request=None, responses={204: None, 429: ErrorSerializer} | OWNER_ERRORS)
    def post(self, request: Request, member_id: UUID) -> Response:
        """Mails a pending invitation again."""
        services.resend_invitation(actor=get_actor(request), member_id=member_id)
        return Response(status=204)


class MemberView(OwnerView):
    @extend_schema(
        request=MemberAccessSerializer, responses={200: MemberSerializer} | CHANGE_ERRORS
    )
    def patch(self, request: Request, member_id: UUID) -> Response:
        """Deactivates or reactivates a technician, or sets their permissions."""
        body = parse_body(request, MemberAccessSerializer)
        member = services.update_member(actor=get_actor(request), member_id=member_id, **body)
        return Response(MemberSerializer(member).data)


class InvitationAcceptView(UserView):
    @extend_schema(request=None, responses={200: SessionSerializer} | INVITEE_ERRORS)
    def post(self, request: Request, member_id: UUID) -> Response:
        """Joins the workspace and starts a session in it."""
        member = services.accept_invitation(user=get_user(request), member_id=member_id)
        return Response(SessionSerializer(start_session(member=member)).data)


class InvitationDeclineView(UserView):
    @extend_schema(request=None, responses={204: None} | INVITEE_ERRORS)
    def post(self, request: Request, member_id: UUID) -> Response:
        """Declines the invitation, which frees its seat."""
        services.decline_invitation(user=get_user(request), member_id=member_id)
        return Response(status=204)
