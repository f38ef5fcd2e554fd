from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers
from accounts.authentication import AccountTokenAuthentication, get_user
from accounts.deletion import delete_account
from accounts.selectors import get_account
from accounts.services import get_or_create_own_workspace, open_workspace, rename_user
from accounts.sessions import start_session
from core.parsing import parse_body
from core.serializers import ErrorSerializer, declare_errors
from workspaces.authentication import MemberAuthentication

REQUEST_ERRORS = declare_errors(400, 401, 415)


class UserView(APIView):
    """A view of the signed-in user's own data, in any workspace."""

    authentication_classes = [AccountTokenAuthentication, MemberAuthentication]
    permission_classes = [IsAuthenticated]


class AccountView(UserView):
    @extend_schema(responses={200: serializers.AccountSerializer, 401: ErrorSerializer})
    def get(self, request: Request) -> Response:
        """Returns the user, their workspaces and their pending invitations."""
        return Response(serializers.AccountSerializer(get_account(get_user(request))).data)

    @extend_schema(
        request=serializers.AccountNameSerializer,
        responses={200: serializers.AccountSerializer} | REQUEST_ERRORS,
    )
    def put(self, request: Request) -> Response:
        """Changes the user's name in every workspace."""
        body = parse_body(request, serializers.AccountNameSerializer)
        rename_user(user=get_user(request), name=body["name"])
        return self.get(request)

    @extend_schema(responses={204: None, 401: ErrorSerializer})
    def delete(self, request: Request) -> Response:
        """Deletes the user and the workspace that they own, with its records and media."""
        delete_account(user=get_user(request))
        return Response(status=204)


class SessionsView(UserView):
    @extend_schema(
        request=serializers.WorkspaceSelectionSerializer,
        responses={200: serializers.SessionSerializer, 404: ErrorSerializer} | REQUEST_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Starts a session in one of the user's workspaces."""
        body = parse_body(request, serializers.WorkspaceSelectionSerializer)
        session = open_workspace(user=get_user(request), workspace_id=body["workspace_id"])
        return Response(serializers.SessionSerializer(session).data)


class OwnWorkspaceView(UserView):
    @extend_schema(
        request=serializers.NewWorkspaceSerializer,
        responses={200: serializers.SessionSerializer} | REQUEST_ERRORS,
    )
    def post(self, request: Request) -> Response:
        """Starts a session in the user's own workspace, which is created when they own none."""
        profile = parse_body(request, serializers.NewWorkspaceSerializer)
        owner = get_or_create_own_workspace(user=get_user(request), profile=profile)
        return Response(serializers.SessionSerializer(start_session(member=owner)).data)
