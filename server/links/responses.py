"""Responses for pages whose address is a secret. `links/base.html` is their frame."""

import secrets
from typing import Any

from django.http import HttpResponse
from django.template.loader import render_to_string

PRIVACY_HEADERS = {"Referrer-Policy": "no-referrer", "X-Robots-Tag": "noindex, nofollow"}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self' data:; connect-src 'self'; style-src 'nonce-{nonce}'; "
    "script-src 'nonce-{nonce}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)
NONCE_BYTES = 16


def render_private_page(
    template_name: str, context: dict[str, Any], *, status: int = 200
) -> HttpResponse:
    """The page loads nothing from other hosts. Inline styles and scripts need `{{ nonce }}`."""
    nonce = secrets.token_urlsafe(NONCE_BYTES)
    headers = PRIVACY_HEADERS | {
        "Cache-Control": "no-store",
        "Content-Security-Policy": CONTENT_SECURITY_POLICY.format(nonce=nonce),
    }
    content = render_to_string(template_name, context | {"nonce": nonce})
    return HttpResponse(content, status=status, headers=headers)
