import json
from dataclasses import asdict
from typing import Any

from django.http import JsonResponse
from djangorestframework_camel_case.util import camelize
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from core.parsing import parse_body
from core.serializers import declare_errors
from sync.cursors import Cursor
from sync.parsers import SyncParser
from sync.serializers.envelope import SyncResponseSerializer, SyncSerializer
from sync.services import SyncOutcome, run_sync
from workspaces.authentication import MemberAuthentication, get_member
from workspaces.permissions import IsMember


class SyncView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsMember]
    parser_classes = [SyncParser]

    @extend_schema(
        request=SyncSerializer,
        responses={200: SyncResponseSerializer} | declare_errors(400, 401, 409, 413, 415),
    )
    def post(self, request: Request) -> JsonResponse:
        """Applies the phone's mutations in order, then returns the next page of changes."""
        body = parse_body(request, SyncSerializer)
        outcome = run_sync(
            member=get_member(request),
            cursor=Cursor(**body["cursor"]) if body["cursor"] else None,
            mutations=body["mutations"],
        )
        # The records already have camelCase keys: the default renderer would visit each again.
        return JsonResponse(
            _serialize_outcome(outcome), json_dumps_params={"separators": (",", ":")}
        )


def _serialize_outcome(outcome: SyncOutcome) -> dict[str, Any]:
    return {
        "results": [
            {
                "mutationId": result.mutation_id,
                "status": result.status,
                "error": json.loads(result.error),
            }
            for result in outcome.results
        ],
        "changes": outcome.page.changes,
        "tombstones": outcome.page.tombstones,
        "cursor": camelize(asdict(outcome.page.cursor)),
        "hasMore": outcome.page.has_more,
        "epochChange": outcome.epoch_change and camelize(asdict(outcome.epoch_change)),
    }
