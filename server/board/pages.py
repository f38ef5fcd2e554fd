"""The pages that a TV opens."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse, HttpResponseRedirect
from django.utils.decorators import method_decorator
from django.utils.translation import get_language_from_request
from django.views import View
from django.views.decorators.csrf import csrf_exempt
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from attachments.responses import build_logo_response
from board.models import BoardAccess
from board.page_context import build_board_context
from board.selectors import find_board_access
from board.services import record_board_view, redeem_board_code
from board.texts import TEXTS
from links.responses import render_private_page
from workspaces.models import Locale
from workspaces.plans import Feature

BOARD_PATH = "/board"
COOKIE_NAME = "board_token"
COOKIE_LIFETIME = timedelta(days=365)


# The form changes no data, and a forged request would need a valid code.
@method_decorator(csrf_exempt, name="dispatch")
class BoardView(View):
    def get(self, request: HttpRequest) -> HttpResponse:
        token = request.COOKIES.get(COOKIE_NAME, "")
        access = find_board_access(token)
        if access is None:
            return self.render_code_form("revoked" if token else "")
        workspace = access.workspace
        if not workspace.has_feature(Feature.BOARD):
            context = {"locale": workspace.locale, "texts": TEXTS[workspace.locale]}
            return render_private_page("board/paused.html", context, status=HTTPStatus.FORBIDDEN)
        record_board_view(access)
        response = render_private_page("board/board.html", build_board_context(workspace))
        return self.set_token_cookie(response, access)

    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            access = redeem_board_code(
                typed_code=request.POST.get("code", ""),
                client_address=BaseThrottle().get_ident(Request(request)),
            )
        except Throttled:
            return self.render_code_form("throttled", HTTPStatus.TOO_MANY_REQUESTS)
        if access is None:
            return self.render_code_form("wrong_code")
        response = HttpResponseRedirect(BOARD_PATH, status=HTTPStatus.SEE_OTHER)
        return self.set_token_cookie(response, access)

    def render_code_form(self, error_code: str, status: int = HTTPStatus.FORBIDDEN) -> HttpResponse:
        locale = Locale.PT_BR if get_language_from_request(self.request) == "pt-br" else Locale.EN
        context = {
            "locale": locale,
            "texts": TEXTS[locale],
            "error": TEXTS[locale]["errors"].get(error_code),
            "is_submitted": self.request.method == "POST",
            "typed_code": self.request.POST.get("code", ""),
        }
        return render_private_page("board/connect.html", context, status=status)

    def set_token_cookie(self, response: HttpResponse, access: BoardAccess) -> HttpResponse:
        response.set_cookie(
            COOKIE_NAME,
            access.token,
            max_age=COOKIE_LIFETIME,
            path=BOARD_PATH,
            secure=self.request.is_secure(),
            httponly=True,
            samesite="Lax",
        )
        return response


class BoardLogoView(View):
    def get(self, request: HttpRequest, logo_id: UUID) -> HttpResponse:
        access = find_board_access(request.COOKIES.get(COOKIE_NAME, ""))
        if access is None or access.workspace.logo_id != logo_id:
            raise Http404
        return build_logo_response(access.workspace)
