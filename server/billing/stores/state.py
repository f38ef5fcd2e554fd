"""What both stores' clients report, in one form."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.conf import settings

from billing.errors import InvalidPurchaseError
from billing.models import Store, SubscriptionStatus
from workspaces.plans import BillingPeriod, Plan


class Product(NamedTuple):
    plan: Plan
    period: BillingPeriod


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """Fields are as in `Subscription`."""

    store: Store
    reference: str
    status: SubscriptionStatus
    product: Product
    renewal_plan: Plan | None
    expires_at: datetime | None
    # When the request to the store started, which orders concurrent answers.
    fetched_at: datetime
    # The workspace id that the app sent with the purchase. None for one made outside the app.
    account_token: UUID | None
    replaced_reference: str = ""
    is_sandbox: bool = False
    needs_acknowledgement: bool = False


def parse_product_id(product_id: str | None) -> Product:
    """Parses an id such as `app.ditofeito.pro.month`."""
    for plan in Plan:
        for period in BillingPeriod:
            if product_id == f"{settings.STORE_APPLICATION_ID}.{plan}.{period}":
                return Product(plan, period)
    raise InvalidPurchaseError(f"Product `{product_id}` is not a plan.")


def parse_account_token(text: str | None) -> UUID | None:
    try:
        return UUID(text or "")
    except ValueError:
        return None
