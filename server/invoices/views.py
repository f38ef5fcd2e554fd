from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.http import content_disposition_header
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApplicationError
from core.negotiation import IgnoreAcceptHeader
from core.parsing import parse_body, parse_query
from core.serializers import ErrorSerializer, declare_errors
from invoices import serializers
from invoices.danfse import render_danfse
from invoices.models import Invoice
from invoices.municipalities import search_municipalities
from invoices.selectors import get_setup, preview_invoice
from invoices.services.requests import request_cancellation, request_invoice
from invoices.services.setup import save_certificate, save_issuer
from sync.serializers.records import InvoiceSerializer
from workspaces.authentication import MemberAuthentication, get_actor, get_member
from workspaces.models import Permission
from workspaces.permissions import IsMember, IsOwner, require_feature, require_permission
from workspaces.plans import Feature

MAX_CERTIFICATE_BYTES = 100_000

READ_ERRORS = declare_errors(401, 403, 404)
CHANGE_ERRORS = READ_ERRORS | declare_errors(400, 409, 413, 415)

HasInvoices = require_feature(Feature.INVOICES)
HasFinance = require_permission(Permission.FINANCE)


class MemberView(APIView):
    authentication_classes = [MemberAuthentication]


def build_setup_response(request: Request) -> Response:
    setup = get_setup(get_member(request).workspace)
    return Response(serializers.InvoiceSetupSerializer(setup).data)


class SetupView(MemberView):
    permission_classes = [IsOwner, HasInvoices]

    @extend_schema(responses={200: serializers.InvoiceSetupSerializer} | READ_ERRORS)
    def get(self, request: Request) -> Response:
        """Returns the business's registration and the public details of its certificate."""
        return build_setup_response(request)

    @extend_schema(
        request=serializers.IssuerSerializer,
        responses={200: serializers.InvoiceSetupSerializer} | CHANGE_ERRORS,
    )
    def put(self, request: Request) -> Response:
        """Saves the business's registration. The certificate is uploaded first."""
        fields = parse_body(request, serializers.IssuerSerializer)
        save_issuer(actor=get_actor(request), fields=fields)
        return build_setup_response(request)


class CertificateView(MemberView):
    permission_classes = [IsOwner, HasInvoices]
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        request=serializers.CertificateUploadSerializer,
        responses={200: serializers.InvoiceSetupSerializer} | CHANGE_ERRORS,
    )
    def put(self, request: Request) -> Response:
        """Checks an A1 certificate and stores it encrypted. The password is not stored."""
        upload = parse_body(request, serializers.CertificateUploadSerializer)
        if upload["file"].size > MAX_CERTIFICATE_BYTES:
            message = f"`file` exceeds the limit of {MAX_CERTIFICATE_BYTES} bytes."
            raise ApplicationError("certificate_too_large", message, status_code=413)
        content = upload["file"].read()
        save_certificate(actor=get_actor(request), content=content, password=upload["password"])
        return build_setup_response(request)


class MunicipalitiesView(MemberView):
    permission_classes = [IsMember]

    @extend_schema(
        parameters=[serializers.MunicipalitySearchSerializer],
        responses={
            200: serializers.MunicipalitySerializer(many=True),
            400: ErrorSerializer,
            401: ErrorSerializer,
        },
    )
    def get(self, request: Request) -> Response:
        """Searches Brazil's municipalities by name or IBGE code."""
        search = parse_query(request, serializers.MunicipalitySearchSerializer)
        municipalities = search_municipalities(search["query"])
        return Response(serializers.MunicipalitySerializer(municipalities, many=True).data)


class InvoicePreviewView(MemberView):
    permission_classes = [HasFinance, HasInvoices]

    @extend_schema(
        responses={200: serializers.InvoicePreviewSerializer, 409: ErrorSerializer} | READ_ERRORS
    )
    def get(self, request: Request, order_id: UUID) -> Response:
        """Returns what the order's invoice would say, or why it cannot be issued."""
        order = get_object_or_404(get_member(request).workspace.orders, id=order_id)
        return Response(serializers.InvoicePreviewSerializer(preview_invoice(order)).data)


class OrderInvoiceView(MemberView):
    permission_classes = [HasFinance, HasInvoices]

    @extend_schema(
        request=serializers.NewInvoiceSerializer, responses={202: InvoiceSerializer} | CHANGE_ERRORS
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        """Starts issuing, or returns the order's active invoice. The outcome arrives by sync."""
        body = parse_body(request, serializers.NewInvoiceSerializer)
        invoice = request_invoice(actor=get_actor(request), order_id=order_id, **body)
        return Response(InvoiceSerializer(invoice).data, status=202)


class CancellationView(MemberView):
    permission_classes = [HasFinance]

    @extend_schema(
        request=serializers.InvoiceCancellationSerializer,
        responses={202: InvoiceSerializer} | CHANGE_ERRORS,
    )
    def post(self, request: Request, invoice_id: UUID) -> Response:
        """Starts cancelling an issued invoice. The outcome arrives by sync."""
        body = parse_body(request, serializers.InvoiceCancellationSerializer)
        invoice = request_cancellation(actor=get_actor(request), invoice_id=invoice_id, **body)
        return Response(InvoiceSerializer(invoice).data, status=202)


class InvoiceFileView(MemberView):
    """Serves an issued or cancelled invoice to any member, on any plan."""

    permission_classes = [IsMember]
    content_negotiation_class = IgnoreAcceptHeader

    def get_invoice(self, request: Request, invoice_id: UUID) -> Invoice:
        invoices = get_member(request).workspace.invoices.exclude(issued_at=None)
        return get_object_or_404(invoices.select_related("submission"), id=invoice_id)

    def build_response(self, invoice: Invoice, extension: str, content: bytes) -> HttpResponse:
        disposition = content_disposition_header(True, f"NFS-e {invoice.number}.{extension}")
        headers = {"Content-Disposition": disposition, "Cache-Control": "private, no-cache"}
        return HttpResponse(content, content_type=f"application/{extension}", headers=headers)


class InvoicePdfView(InvoiceFileView):
    @extend_schema(responses={(200, "application/pdf"): OpenApiTypes.BINARY} | READ_ERRORS)
    def get(self, request: Request, invoice_id: UUID) -> HttpResponse:
        """Returns the DANFSe, with a watermark when the invoice is cancelled."""
        invoice = self.get_invoice(request, invoice_id)
        return self.build_response(invoice, "pdf", render_danfse(invoice))


class InvoiceXmlView(InvoiceFileView):
    @extend_schema(responses={(200, "application/xml"): OpenApiTypes.BINARY} | READ_ERRORS)
    def get(self, request: Request, invoice_id: UUID) -> HttpResponse:
        """Returns the NFS-e as Sefin signed it."""
        invoice = self.get_invoice(request, invoice_id)
        return self.build_response(invoice, "xml", invoice.submission.nfse_xml.encode())
