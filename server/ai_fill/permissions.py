from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView


class IsGuestOrMember(BasePermission):
    """A fill changes no data, so it needs none of a member's permissions."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.auth is not None
