from typing import Any
from uuid import uuid4

from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.serializers import SessionSerializer
from accounts.sessions import start_session
from core.parsing import parse_body
from dev.demo.seeding import add_demo_records, add_demo_technician, create_demo_workspace
from workspaces.models import Locale, Permission, list_all_permissions
from workspaces.plans import Plan


class DemoShopSerializer(serializers.Serializer[Any]):
    locale = serializers.ChoiceField(Locale.choices)
    plan = serializers.ChoiceField(Plan.choices, default=Plan.BUSINESS)
    is_empty = serializers.BooleanField(default=False)
    technician_permissions = serializers.ListField(
        child=serializers.ChoiceField(Permission.choices), default=list_all_permissions
    )


class DemoShopView(APIView):
    """Creates a new demo shop, and answers with a session for each of its members."""

    permission_classes = [AllowAny]

    def post(self, request: Request) -> Response:
        options = parse_body(request, DemoShopSerializer)

        email = f"{uuid4().hex[:8]}@avenida.example"
        owner = create_demo_workspace(email=email, locale=options["locale"], plan=options["plan"])
        members = {"owner": owner}
        if owner.workspace.limits.seats > 1:
            permissions = options["technician_permissions"]
            members["technician"] = add_demo_technician(owner=owner, permissions=permissions)
        if not options["is_empty"]:
            add_demo_records(owner=owner)

        return Response(
            {
                role: SessionSerializer(start_session(member=member)).data
                for role, member in members.items()
            }
        )
