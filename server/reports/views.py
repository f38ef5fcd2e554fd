from functools import partial
from typing import Any

from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.json_parser import CamelCaseJsonParser
from core.negotiation import IgnoreAcceptHeader
from core.parsing import parse_body, parse_query
from core.serializers import declare_errors
from reports import serializers
from reports.archive import ZIP_MIME, generate_archive
from reports.periods import Period
from reports.questions.services import answer_question, transcribe_question
from reports.responses import DownloadResponse, build_spreadsheet_response
from reports.spreadsheets.reports import write_financial_report, write_order_report
from reports.spreadsheets.workbook import XLSX_MIME
from workspaces.authentication import MemberAuthentication, get_member
from workspaces.models import Permission
from workspaces.permissions import IsOwner, require_feature, require_permission
from workspaces.plans import Feature

HasFinancePermission = require_permission(Permission.FINANCE)

SPREADSHEET_RESPONSES: dict[Any, Any] = {
    (200, XLSX_MIME): OpenApiTypes.BINARY,
    **declare_errors(400, 401, 403, 413, 415),
}


class FinanceQueryView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [HasFinancePermission, require_feature(Feature.FINANCE_QUERY)]
    parser_classes = [CamelCaseMultiPartParser, CamelCaseJsonParser]

    @extend_schema(
        request=serializers.FinanceQuestionSerializer,
        responses={
            200: serializers.FinanceQueryResultSerializer,
            **declare_errors(400, 401, 403, 413, 415, 429, 503),
        },
    )
    def post(self, request: Request) -> Response:
        """Answers a typed or spoken question about the workspace's money. Changes no data."""
        body = parse_body(request, serializers.FinanceQuestionSerializer)
        workspace, locale = get_member(request).workspace, body["locale"]
        text = body.get("text") or transcribe_question(
            workspace=workspace, audio=body["audio"], locale=locale
        )
        result = answer_question(
            workspace=workspace, text=text, locale=locale, person_id=body.get("person_id")
        )
        return Response(serializers.FinanceQueryResultSerializer(result).data)


class DownloadView(APIView):
    authentication_classes = [MemberAuthentication]
    content_negotiation_class = IgnoreAcceptHeader


class FinancialReportView(DownloadView):
    permission_classes = [HasFinancePermission, require_feature(Feature.REPORTS)]

    @extend_schema(request=serializers.FinancialReportSerializer, responses=SPREADSHEET_RESPONSES)
    def post(self, request: Request) -> DownloadResponse:
        """Returns the period's summary, payments, orders and items, and today's receivables."""
        body = parse_body(request, serializers.FinancialReportSerializer)
        write_report = partial(
            write_financial_report,
            workspace=get_member(request).workspace,
            period=Period(**body["period"]),
            locale=body["locale"],
        )
        return build_spreadsheet_response(write_report, "financial-report.xlsx")


class OrderReportView(DownloadView):
    permission_classes = [HasFinancePermission, require_feature(Feature.BULK_ACTIONS)]

    @extend_schema(request=serializers.OrderReportSerializer, responses=SPREADSHEET_RESPONSES)
    def post(self, request: Request) -> DownloadResponse:
        """Returns the selected orders, with their items and payments."""
        body = parse_body(request, serializers.OrderReportSerializer)
        write_report = partial(write_order_report, workspace=get_member(request).workspace, **body)
        return build_spreadsheet_response(write_report, "orders.xlsx")


class ExportView(DownloadView):
    permission_classes = [IsOwner]

    @extend_schema(
        parameters=[serializers.ExportOptionsSerializer],
        responses={
            (200, ZIP_MIME): OpenApiTypes.BINARY,
            **declare_errors(400, 401, 403),
        },
    )
    def get(self, request: Request) -> DownloadResponse:
        """Returns everything in the workspace, on every plan."""
        options = parse_query(request, serializers.ExportOptionsSerializer)
        chunks = generate_archive(
            owner=get_member(request),
            locale=options["locale"],
            includes_files=options["content"] == "all",
        )
        return DownloadResponse(chunks, "ditofeito.zip", ZIP_MIME)
