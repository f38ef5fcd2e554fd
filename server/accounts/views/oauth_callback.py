"""Relays a provider's answer to the app, since providers redirect only to HTTPS addresses."""

import json
from urllib.parse import urlencode

from django.http import HttpResponse, QueryDict
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import FormParser
from rest_framework.request import Request

from accounts.models import MAX_NAME_LENGTH
from accounts.oauth import AttemptExpiredError, record_callback
from accounts.views.sign_in import AnonymousView

RELAYED_PARAMETERS = ["state", "code", "error"]


@extend_schema(exclude=True)
class OAuthCallbackView(AnonymousView):
    parser_classes = [FormParser]

    def get(self, request: Request) -> HttpResponse:
        return _redirect_to_app(request.query_params)

    def post(self, request: Request) -> HttpResponse:
        """Apple answers with a cross-site form post."""
        return _redirect_to_app(request.POST)


def _redirect_to_app(parameters: QueryDict) -> HttpResponse:
    state = parameters.get("state", "")
    if not state.isprintable():
        raise AttemptExpiredError
    attempt = record_callback(state=state, user_name=_parse_apple_name(parameters.get("user", "")))
    query = urlencode({name: parameters[name] for name in RELAYED_PARAMETERS if name in parameters})
    return HttpResponse(status=303, headers={"Location": f"{attempt.return_url}?{query}"})


def _parse_apple_name(user_json: str) -> str:
    """Reads Apple's unsigned `user` field, which is sent only on the first authorization."""
    try:
        parts = json.loads(user_json)["name"]
        name = " ".join([parts["firstName"], parts["lastName"]])
    except (KeyError, RecursionError, TypeError, ValueError):
        return ""
    return name.strip()[:MAX_NAME_LENGTH] if name.isprintable() else ""
