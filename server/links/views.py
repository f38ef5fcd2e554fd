from collections.abc import Callable
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.forms import Form
from django.http import HttpRequest, HttpResponse, HttpResponseBase, HttpResponseRedirect
from django.shortcuts import get_object_or_404
from django.utils.decorators import method_decorator
from django.utils.translation import get_language_from_request
from django.views import View
from django.views.decorators.csrf import csrf_exempt

from attachments.responses import build_attachment_response, build_logo_response
from core.errors import ApplicationError
from links.forms import PaymentReportForm, QuoteDecisionForm, RatingForm
from links.page_context import build_business_context, build_order_context, get_link_path
from links.responses import PRIVACY_HEADERS, render_private_page
from links.selectors import find_order_by_token, list_customer_attachments
from links.services import report_order_payment
from links.texts import TEXTS
from orders.models import Order, OrderStatus
from orders.services.customer_actions import approve_quote, rate_order, reject_quote
from workspaces.actors import Actor
from workspaces.models import Locale


# The token in the path is the only credential, so a forged request has no cookie to exploit.
@method_decorator(csrf_exempt, name="dispatch")
class LinkView(View):
    """Resolves the token to `order`. An unknown token is 404, and a cancelled order is 410."""

    order: Order

    def dispatch(self, request: HttpRequest, token: str, **kwargs: Any) -> HttpResponseBase:
        order = find_order_by_token(token)
        if order is None or order.status == OrderStatus.CANCELLED:
            return _render_unavailable_page(request, order)
        self.order = order
        response = super().dispatch(request, **kwargs)
        for name, value in PRIVACY_HEADERS.items():
            response[name] = value
        return response


class OrderPageView(LinkView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return render_private_page("links/order.html", build_order_context(self.order))


class LogoView(LinkView):
    def get(self, request: HttpRequest, id: UUID) -> HttpResponse:
        return build_logo_response(self.order.workspace)


class FileView(LinkView):
    def get(self, request: HttpRequest, id: UUID, thumbnail: bool = False) -> HttpResponse:
        attachment = get_object_or_404(list_customer_attachments(self.order), id=id)
        return build_attachment_response(attachment, thumbnail=thumbnail)


class ActionView(LinkView):
    """Calls `service` with the form's values. A refusal shows the current order and the cause."""

    form_class: type[Form]
    service: Callable[..., object]
    # The section that shows the result, when it is not at the top of the page.
    fragment = ""

    def get(self, request: HttpRequest) -> HttpResponse:
        return self.redirect_to_page()

    def post(self, request: HttpRequest) -> HttpResponse:
        form = self.form_class(request.POST)
        if not form.is_valid():
            return self.render_refusal(f"invalid_{next(iter(form.errors))}", HTTPStatus.BAD_REQUEST)
        actor = Actor.for_customer(self.order.workspace_id)
        try:
            self.service(actor=actor, order_id=self.order.id, **form.cleaned_data)
        except ApplicationError as error:
            return self.render_refusal(error.code, error.status_code)
        return self.redirect_to_page()

    def redirect_to_page(self) -> HttpResponse:
        url = get_link_path(self.order) + self.fragment
        return HttpResponseRedirect(url, status=HTTPStatus.SEE_OTHER)

    def render_refusal(self, code: str, status: int) -> HttpResponse:
        # A concurrent write may be the cause of the refusal, so `self.order` is stale.
        order = find_order_by_token(self.order.link_token)
        if order is None or order.status == OrderStatus.CANCELLED:
            return _render_unavailable_page(self.request, order)
        errors = TEXTS[order.workspace.locale]["errors"]
        context = build_order_context(order) | {
            "error": errors.get(code, errors["unknown"]),
            "typed_comment": self.request.POST.get("comment", ""),
        }
        return render_private_page("links/order.html", context, status=status)


class ApprovalView(ActionView):
    form_class = QuoteDecisionForm
    service = staticmethod(approve_quote)


class RejectionView(ActionView):
    form_class = QuoteDecisionForm
    service = staticmethod(reject_quote)


class RatingView(ActionView):
    form_class = RatingForm
    service = staticmethod(rate_order)
    fragment = "#rating"


class PaymentReportView(ActionView):
    form_class = PaymentReportForm
    service = staticmethod(report_order_payment)


def _render_unavailable_page(request: HttpRequest, cancelled_order: Order | None) -> HttpResponse:
    if cancelled_order:
        context = build_business_context(cancelled_order.workspace)
        state, status = "cancelled", HTTPStatus.GONE
    else:
        locale = Locale.PT_BR if get_language_from_request(request) == "pt-br" else Locale.EN
        context = {"locale": locale, "texts": TEXTS[locale]}
        state, status = "not_found", HTTPStatus.NOT_FOUND
    context["headline"] = context["texts"]["states"][state]
    return render_private_page("links/unavailable.html", context, status=status)
