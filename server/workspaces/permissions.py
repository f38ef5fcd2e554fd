"""Access rules for views that use MemberAuthentication. Each class implies IsMember."""

from typing import ClassVar

from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from workspaces.actors import Actor
from workspaces.errors import PlanRequiredError
from workspaces.models import Member, Permission
from workspaces.plans import Feature


class IsMember(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        if not isinstance(request.auth, Member):
            return False
        self.check_member(request.auth)
        return True

    def check_member(self, member: Member) -> None:
        """Raises ApplicationError when `member` does not meet the rule."""


class IsOwner(IsMember):
    def check_member(self, member: Member) -> None:
        Actor.for_member(member).require_owner()


class HasPermission(IsMember):
    permission: ClassVar[Permission]

    def check_member(self, member: Member) -> None:
        Actor.for_member(member).require_permission(self.permission)


class HasFeature(IsMember):
    feature: ClassVar[Feature]

    def check_member(self, member: Member) -> None:
        if not member.workspace.has_feature(self.feature):
            raise PlanRequiredError(self.feature)


def require_permission(required_permission: Permission) -> type[HasPermission]:
    class HasRequiredPermission(HasPermission):
        permission = required_permission

    return HasRequiredPermission


def require_feature(required_feature: Feature) -> type[HasFeature]:
    class HasRequiredFeature(HasFeature):
        feature = required_feature

    return HasRequiredFeature
