from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.parsing import parse_body
from core.serializers import declare_errors
from imports.columns import ImportKind
from imports.serializers import ImportReportSerializer, ImportUploadSerializer
from imports.services import import_catalog, import_customers
from workspaces.authentication import MemberAuthentication, get_actor
from workspaces.permissions import IsMember


class ImportView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsMember]
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        request=ImportUploadSerializer,
        responses={200: ImportReportSerializer} | declare_errors(400, 401, 403, 413, 415),
    )
    def post(self, request: Request) -> Response:
        """Imports customers or catalog items from CSV or XLSX. A repeat changes nothing."""
        upload = parse_body(request, ImportUploadSerializer)
        import_file = import_catalog if upload["kind"] == ImportKind.CATALOG else import_customers
        report = import_file(
            actor=get_actor(request), content=upload["file"].read(), dry_run=upload["dry_run"]
        )
        return Response(ImportReportSerializer(report.build_summary()).data)
