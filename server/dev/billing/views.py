"""The store behind dev/billing.fake.ts: sample prices, and any plan at once with no payment."""

from typing import Any

from babel.numbers import format_currency
from dateutil.relativedelta import relativedelta
from django.utils import timezone
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from billing.models import Store, SubscriptionStatus
from billing.stores.state import Product, SubscriptionState
from billing.subscriptions import save_subscription
from core.parsing import parse_body
from workspaces.authentication import MemberAuthentication, get_actor
from workspaces.permissions import IsOwner
from workspaces.plans import YEARLY_PRICE_IN_MONTHS, BillingPeriod, Plan

MONTHLY_PRICES_CENTS = {Plan.STARTER: 4990, Plan.PRO: 9990, Plan.BUSINESS: 19990}
BILLED_MONTHS = {BillingPeriod.MONTH: 1, BillingPeriod.YEAR: YEARLY_PRICE_IN_MONTHS}
DURATIONS = {
    BillingPeriod.MONTH: relativedelta(months=1),
    BillingPeriod.YEAR: relativedelta(years=1),
}


class FakePurchaseSerializer(serializers.Serializer[Any]):
    plan = serializers.ChoiceField(Plan.choices)
    period = serializers.ChoiceField(BillingPeriod.choices)


def build_price(plan: Plan, period: BillingPeriod) -> dict[str, object]:
    amount = MONTHLY_PRICES_CENTS[plan] * BILLED_MONTHS[period] / 100
    display_price = format_currency(amount, "BRL", locale="pt_BR")
    return {"plan": plan, "period": period, "amount": amount, "display_price": display_price}


class FakePricesView(APIView):
    permission_classes = [AllowAny]

    def get(self, request: Request) -> Response:
        return Response(
            [build_price(plan, period) for plan in MONTHLY_PRICES_CENTS for period in BillingPeriod]
        )


class FakePurchasesView(APIView):
    authentication_classes = [MemberAuthentication]
    permission_classes = [IsOwner]

    def post(self, request: Request) -> Response:
        product = Product(**parse_body(request, FakePurchaseSerializer))
        workspace_id = get_actor(request).workspace_id
        now = timezone.now()
        state = SubscriptionState(
            store=Store.GOOGLE_PLAY,
            reference=f"fake-{workspace_id}",
            status=SubscriptionStatus.ACTIVE,
            product=product,
            renewal_plan=product.plan,
            expires_at=now + DURATIONS[product.period],
            fetched_at=now,
            account_token=workspace_id,
        )
        save_subscription(workspace_id=workspace_id, state=state)
        return Response({"outcome": "active"})
