from django.urls import include, path
from drf_spectacular.views import SpectacularSwaggerView

from public_api.v1.docs import TITLE, PublicSchemaView
from public_api.views import ApiKeysView, ApiKeyView

urlpatterns = [
    path("api-keys", ApiKeysView.as_view()),
    path("api-keys/<uuid:key_id>", ApiKeyView.as_view()),
    path("api/v1/docs", SpectacularSwaggerView.as_view(url_name="public-schema", title=TITLE)),
    path("api/v1/openapi.json", PublicSchemaView.as_view(), name="public-schema"),
    path("", include("public_api.v1.urls")),
]
