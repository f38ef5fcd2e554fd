"""Client of the Google Play Developer API, and verification of Pub/Sub pushes."""

from datetime import datetime
from functools import cache
from typing import Any
from urllib.parse import quote

import requests
from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import AuthorizedSession, Request
from google.oauth2 import id_token
from google.oauth2.service_account import Credentials

from billing.errors import InvalidPurchaseError, StoreUnavailableError
from billing.models import Store, SubscriptionStatus
from billing.stores.state import Product, SubscriptionState, parse_account_token, parse_product_id

Json = dict[str, Any]

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TOKEN_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 30
# 410 answers a token that expired more than 60 days ago.
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)
STATUSES = {
    "SUBSCRIPTION_STATE_PENDING": SubscriptionStatus.PENDING,
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    # Renewal is turned off, and the paid period still runs.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.SUSPENDED,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.SUSPENDED,
}
NEVER_PAID_STATES = ("SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")


def fetch_subscription(purchase_token: str) -> SubscriptionState:
    fetched_at = timezone.now()
    path = f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
    purchase = _send_request("GET", path).json()
    items = purchase["lineItems"]
    # A deferred downgrade has two items. The one that starts at renewal has no expiry yet.
    current_item = max(items, key=lambda item: item.get("expiryTime", ""))
    renewal_item = next((item for item in items if "expiryTime" not in item), current_item)
    will_renew = renewal_item.get("autoRenewingPlan", {}).get("autoRenewEnabled")
    expiry_time = current_item.get("expiryTime")
    was_paid = purchase["subscriptionState"] not in NEVER_PAID_STATES
    is_acknowledged = purchase.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    status = STATUSES.get(purchase["subscriptionState"], SubscriptionStatus.ENDED)

    return SubscriptionState(
        store=Store.GOOGLE_PLAY,
        reference=purchase_token,
        status=status,
        product=_parse_line_item(current_item),
        renewal_plan=_parse_line_item(renewal_item).plan if will_renew else None,
        expires_at=datetime.fromisoformat(expiry_time) if expiry_time else None,
        fetched_at=fetched_at,
        account_token=parse_account_token(_get_account_id(purchase)),
        replaced_reference=purchase.get("linkedPurchaseToken", "") if was_paid else "",
        is_sandbox="testPurchase" in purchase,
        needs_acknowledgement=status == SubscriptionStatus.ACTIVE and not is_acknowledged,
    )


def acknowledge_purchase(state: SubscriptionState) -> None:
    """Google refunds a purchase that is not acknowledged within three days."""
    product_id = f"{settings.STORE_APPLICATION_ID}.{state.product.plan}"
    path = f"subscriptions/{product_id}/tokens/{quote(state.reference, safe='')}:acknowledge"
    _send_request("POST", path, body={})


def is_valid_push_token(token: str, *, audience: str) -> bool:
    try:
        claims = id_token.verify_token(
            token,
            Request(),
            audience=audience,
            certs_url=settings.GOOGLE_PLAY_PUSH_CERTIFICATES_URL,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        raise StoreUnavailableError("Google's signing certificates are unavailable.") from error
    except ValueError:
        return False
    return (
        claims.get("iss") in TOKEN_ISSUERS
        and claims.get("email") == settings.GOOGLE_PLAY_PUSH_EMAIL
        and claims.get("email_verified") is True
    )


def _parse_line_item(item: Json) -> Product:
    return parse_product_id(f"{item['productId']}.{item['offerDetails']['basePlanId']}")


def _get_account_id(purchase: Json) -> str | None:
    # A resubscription made in the Play Store carries the identifiers of the expired purchase.
    context = purchase.get("outOfAppPurchaseContext", {})
    identifiers: dict[str, str] = purchase.get("externalAccountIdentifiers") or context.get(
        "expiredExternalAccountIdentifiers", {}
    )
    return identifiers.get("obfuscatedExternalAccountId")


@cache
def _load_credentials(path: str) -> Any:
    """Cached, so that requests share an access token until it expires."""
    return Credentials.from_service_account_file(path, scopes=[API_SCOPE])  # type: ignore[no-untyped-call]


def _send_request(method: str, path: str, body: Json | None = None) -> requests.Response:
    application_path = f"androidpublisher/v3/applications/{settings.STORE_APPLICATION_ID}"
    url = f"{settings.GOOGLE_PLAY_API_URL}/{application_path}/purchases/{path}"
    credentials = _load_credentials(settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH)
    session: requests.Session = AuthorizedSession(credentials)  # type: ignore[no-untyped-call]
    try:
        with session:
            response = session.request(method, url, json=body, timeout=TIMEOUT_SECONDS)
    except (requests.RequestException, GoogleAuthError) as error:
        raise StoreUnavailableError(f"Google Play failed with {type(error).__name__}.") from error

    if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
        raise InvalidPurchaseError(f"Google Play refused the token with {response.status_code}.")
    if not response.ok:
        raise StoreUnavailableError(f"Google Play answered {response.status_code}.")
    return response
