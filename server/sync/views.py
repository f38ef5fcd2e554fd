from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import ErrorSerializer
from sync.serializers.envelope import SyncResponseSerializer, SyncSerializer
from workspaces.authentication import MemberAuthentication
from workspaces.permissions import IsMember


class SyncView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsMember]

    @extend_schema(
        request=SyncSerializer,
        responses={200: SyncResponseSerializer, 400: ErrorSerializer, 401: ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        raise NotImplementedError
