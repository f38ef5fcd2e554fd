from uuid import UUID, uuid4

from django.db.models import Q
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.serializers import SessionSerializer
from accounts.sessions import start_session
from sync.collections import COLLECTIONS
from sync.models import MutationResult, MutationStatus
from sync.rows import list_records
from team.services import update_member
from workspaces.actors import Actor
from workspaces.models import Member, PixKeyType
from workspaces.plans import Plan
from workspaces.services import create_workspace

TECHNICIAN_COUNT = 2


def create_user() -> User:
    return User.objects.create(email=f"{uuid4()}@example.com")


class SimulationView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class WorkspacesView(SimulationView):
    def post(self, request: Request) -> Response:
        """Creates a workspace with every feature. Returns its member ids, the owner's first."""
        owner = create_workspace(
            user=create_user(),
            plan=Plan.BUSINESS,
            pix_key="shop@example.com",
            pix_key_type=PixKeyType.EMAIL,
        )
        technicians = [
            Member.objects.create(workspace=owner.workspace, user=create_user())
            for _ in range(TECHNICIAN_COUNT)
        ]
        return Response([member.id for member in [owner, *technicians]])


class MemberView(SimulationView):
    def get(self, request: Request, member_id: UUID) -> Response:
        """Returns all that the member may see, and the applied mutations in commit order."""
        member = Member.objects.get(id=member_id)
        results = MutationResult.objects.filter(
            workspace=member.workspace, status=MutationStatus.APPLIED
        )
        records = {
            collection.name: list_records(collection, member, Q())
            for collection in COLLECTIONS
            if collection.is_visible_to(member)
        }
        mutation_ids = list(results.order_by("created_at").values_list("mutation_id", flat=True))
        return Response({"records": records, "applied_mutation_ids": mutation_ids})

    def patch(self, request: Request, member_id: UUID) -> Response:
        actor = Actor.for_system(Member.objects.get(id=member_id).workspace_id)
        update_member(actor=actor, member_id=member_id, **dict(request.data))
        return Response(status=204)


class SessionsView(SimulationView):
    def post(self, request: Request, member_id: UUID) -> Response:
        member = Member.objects.get(id=member_id)
        return Response(SessionSerializer(start_session(member=member)).data)
