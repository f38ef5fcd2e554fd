"""Client of the App Store Server API, and verification of what Apple signs."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from pathlib import Path
from typing import TypeVar

import requests
from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from django.conf import settings
from django.utils import timezone

from billing.errors import InvalidPurchaseError, StoreUnavailableError
from billing.models import Store, SubscriptionStatus
from billing.stores.state import SubscriptionState, parse_account_token, parse_product_id

Payload = TypeVar("Payload")

# App Review and TestFlight buy in the sandbox from the production server. The library's other
# environments skip the signature check, so a payload never chooses its own.
SIGNED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
STATUSES: dict[Status | None, SubscriptionStatus] = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.GRACE,
    Status.BILLING_RETRY: SubscriptionStatus.SUSPENDED,
}


def create_api_client(environment: Environment) -> AppStoreServerAPIClient:
    return AppStoreServerAPIClient(
        signing_key=settings.APP_STORE_PRIVATE_KEY.encode(),
        key_id=settings.APP_STORE_KEY_ID,
        issuer_id=settings.APP_STORE_ISSUER_ID,
        bundle_id=settings.STORE_APPLICATION_ID,
        environment=environment,
    )


def verify_purchase(signed_transaction: str) -> SubscriptionState:
    """Returns the current state of the subscription that `signed_transaction` belongs to."""
    transaction = _verify_payload(
        SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction
    )
    return fetch_subscription(
        transaction.originalTransactionId or "",
        is_sandbox=transaction.environment == Environment.SANDBOX,
    )


def verify_notification(signed_payload: str) -> str | None:
    """Returns the signed transaction in a notification, or None when its type has none."""
    data = _verify_payload(SignedDataVerifier.verify_and_decode_notification, signed_payload).data
    return data.signedTransactionInfo if data else None


def fetch_subscription(reference: str, *, is_sandbox: bool) -> SubscriptionState:
    fetched_at = timezone.now()
    environment = Environment.SANDBOX if is_sandbox else Environment.PRODUCTION
    item = _fetch_last_transaction(reference, environment)
    transaction = _verify_payload(
        SignedDataVerifier.verify_and_decode_signed_transaction,
        item.signedTransactionInfo,
        [environment],
    )
    renewal = _verify_payload(
        SignedDataVerifier.verify_and_decode_renewal_info, item.signedRenewalInfo, [environment]
    )

    status = STATUSES.get(item.status, SubscriptionStatus.ENDED)
    is_in_grace = status == SubscriptionStatus.GRACE
    expiry_ms = renewal.gracePeriodExpiresDate if is_in_grace else transaction.expiresDate
    will_renew = renewal.autoRenewStatus == AutoRenewStatus.ON
    return SubscriptionState(
        store=Store.APP_STORE,
        reference=reference,
        status=status,
        product=parse_product_id(transaction.productId),
        renewal_plan=parse_product_id(renewal.autoRenewProductId).plan if will_renew else None,
        expires_at=datetime.fromtimestamp(expiry_ms / 1000, UTC) if expiry_ms else None,
        fetched_at=fetched_at,
        account_token=parse_account_token(transaction.appAccountToken),
        is_sandbox=is_sandbox,
    )


def _fetch_last_transaction(reference: str, environment: Environment) -> LastTransactionsItem:
    # Apple signed `reference`, so even a 404 is a delay on its side and not a verdict.
    try:
        response = create_api_client(environment).get_all_subscription_statuses(reference)
    except APIException as error:
        raise StoreUnavailableError(f"The App Store answered {error.http_status_code}.") from error
    except requests.RequestException as error:
        raise StoreUnavailableError("The App Store did not answer.") from error

    for group in response.data or []:
        for item in group.lastTransactions or []:
            if item.originalTransactionId == reference:
                return item
    raise InvalidPurchaseError(f"Transaction {reference} is not a subscription.")


def _create_verifier(environment: Environment) -> SignedDataVerifier:
    return SignedDataVerifier(
        root_certificates=[
            Path(path).read_bytes() for path in settings.APP_STORE_ROOT_CERTIFICATE_PATHS
        ],
        enable_online_checks=settings.APP_STORE_CHECKS_REVOCATION,
        environment=environment,
        bundle_id=settings.STORE_APPLICATION_ID,
        app_apple_id=settings.APP_STORE_APP_ID,
    )


def _verify_payload(
    decode: Callable[[SignedDataVerifier, str], Payload],
    signed_payload: str | None,
    environments: Sequence[Environment] = SIGNED_ENVIRONMENTS,
) -> Payload:
    failures = []
    for environment in environments:
        try:
            return decode(_create_verifier(environment), signed_payload or "")
        except VerificationException as error:
            if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                raise StoreUnavailableError("Apple's OCSP responder did not answer.") from error
            failures.append(f"{environment.value}: {error.status.name}")
    raise InvalidPurchaseError(f"The signed payload failed verification ({', '.join(failures)}).")
