from typing import Any

from django.core.exceptions import RequestDataTooBig
from drf_spectacular.utils import OpenApiRequest, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ai_fill import limits, serializers, services
from ai_fill.authentication import GuestAuthentication, GuestToken
from ai_fill.context_schema import Context
from ai_fill.grounding_cache import get_guest_grounding, get_workspace_grounding
from ai_fill.permissions import IsGuestOrMember
from ai_fill.pipeline.grounding import Grounding
from ai_fill.pipeline.operations import FillResult
from ai_fill.pipeline.timing import collect_stage_durations, measure_stage
from ai_fill.throttles import GuestFillThrottle
from core.serializers import declare_errors
from workspaces.authentication import MemberAuthentication
from workspaces.models import Member


class GuestTokenView(APIView):
    """Issues a token that is valid for `POST /ai/fill` alone."""

    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=None, responses={200: serializers.GuestTokenSerializer})
    def post(self, request: Request) -> Response:
        return Response({"token": str(GuestToken())})


class FillView(APIView):
    """Turns a recording, a photo or text into operations on a draft order. Changes no data."""

    authentication_classes = [GuestAuthentication, MemberAuthentication]
    permission_classes = [IsGuestOrMember]
    throttle_classes = [GuestFillThrottle]
    parser_classes = [MultiPartParser]

    @extend_schema(
        request=OpenApiRequest(
            serializers.FillSerializer, encoding={"context": {"contentType": "application/json"}}
        ),
        responses={
            200: serializers.Response,
            **declare_errors(400, 401, 403, 413, 415, 429, 503),
        },
    )
    def post(self, request: Request) -> Response:
        with collect_stage_durations() as durations_ms:
            with measure_stage("validate"):
                fields = _validate_request(request)
            with measure_stage("index"):
                grounding = _get_grounding(request, fields["context"])
            result = _run_fill(fields, grounding)
        server_timing = ", ".join(f"{stage};dur={ms:.1f}" for stage, ms in durations_ms.items())
        return Response(
            serializers.serialize_fill_result(result), headers={"Server-Timing": server_timing}
        )


def _validate_request(request: Request) -> dict[str, Any]:
    try:
        serializer = serializers.FillSerializer(data=request.data)
    except RequestDataTooBig as error:
        raise limits.build_context_too_large_error() from error
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def _get_grounding(request: Request, context: Context) -> Grounding:
    if not isinstance(request.auth, Member):
        return get_guest_grounding(context)
    grounding = get_workspace_grounding(request.auth.workspace, context.locale)
    return grounding.with_overrides(*context.to_records())


def _run_fill(fields: dict[str, Any], grounding: Grounding) -> FillResult:
    arguments = {
        "grounding": grounding,
        "draft": fields["context"].draft.to_record(),
        "line_of_work": fields["context"].line_of_work,
    }
    if "audio" in fields:
        return services.fill_from_audio(data=fields["audio"], **arguments)
    if "image" in fields:
        return services.fill_from_image(data=fields["image"], **arguments)
    return services.fill_from_text(text=fields["text"], **arguments)
