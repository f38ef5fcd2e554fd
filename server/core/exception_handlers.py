"""Gives every error response the shape `{code, message, fields?}`."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from core.errors import ApplicationError

logger = logging.getLogger(__name__)


def convert_validation_error(error: ValidationError) -> ApplicationError:
    fields = as_serializer_error(error)
    return ApplicationError("validation_error", "Invalid input: see `fields`.", fields=fields)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, ValidationError):
        error = convert_validation_error(error)
    if isinstance(error, OperationalError):
        # One line, since an outage raises this in every request.
        logger.error("The database is unavailable: %s", error)
        error = ApplicationError("server_error", "The database is unavailable.", status_code=503)
    if isinstance(error, ApplicationError):
        return Response(error.to_dict(), status=error.status_code)
    if isinstance(error, Http404):
        error = NotFound()

    # DRF's handler sets the WWW-Authenticate and Retry-After headers.
    response = exception_handler(error, context)
    if response is not None and isinstance(error, APIException):
        detail = response.data["detail"]
        response.data = {"code": detail.code, "message": str(detail)}
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "Malformed request."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "No route has this path."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
