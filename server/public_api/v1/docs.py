"""The schema and the static files of the docs page, which lists the public routes alone."""

from functools import cache
from pathlib import Path
from typing import Any

from django.conf import settings
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.renderers import OpenApiJsonRenderer2
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from starlette.applications import Starlette
from starlette.middleware.gzip import GZipMiddleware
from starlette.routing import Mount
from starlette.staticfiles import StaticFiles

TITLE = "Ditofeito API"
INTRODUCTION_PATH = Path(__file__).with_name("introduction.md")
TAGS = ["Orders", "Customers", "Assets", "Catalog items", "Appointments", "Payments", "Workspace"]


@cache
def build_public_schema() -> dict[str, Any]:
    generator: Any = SchemaGenerator
    schema: dict[str, Any] = generator(urlconf="public_api.v1.urls").get_schema(public=True)
    introduction = INTRODUCTION_PATH.read_text(encoding="utf-8")
    description = introduction.format(requests_per_minute=settings.API_REQUESTS_PER_MINUTE)
    return schema | {
        "info": schema["info"] | {"title": TITLE, "description": description},
        "servers": [{"url": settings.PUBLIC_URL}],
        "tags": [{"name": tag} for tag in TAGS],
    }


class PublicSchemaView(APIView):
    permission_classes = [AllowAny]
    renderer_classes = [OpenApiJsonRenderer2]

    @extend_schema(exclude=True)
    def get(self, request: Request) -> Response:
        return Response(build_public_schema())


def create_static_application() -> Starlette:
    """Serves Swagger UI from its package, with no `collectstatic` and no Django middleware."""
    files = StaticFiles(packages=[("drf_spectacular_sidecar", "static")])
    return Starlette(routes=[Mount(settings.STATIC_URL, GZipMiddleware(files))])
