"""A local Google Play: the OAuth token, subscription and acknowledgement routes, and Pub/Sub."""

import base64
import json
import re
import time
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone
from werkzeug import Response

PACKAGE_NAME = "app.ditofeito"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
NOTIFICATIONS_PATH = "/billing/google-play/notifications"
PUBLIC_URL = "https://api.ditofeito.example"
PUSH_EMAIL = "push@ditofeito.example"
ACCESS_TOKEN = "access-token"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
STATE_NAMES = {"cancelled": "CANCELED", "grace": "IN_GRACE_PERIOD", "refunded": "EXPIRED"}


def build_json_response(body):
    return Response(json.dumps(body), content_type="application/json")


def issue_access_token(request):
    claims = jwt.decode(
        request.form["assertion"],
        jwt.Key.load(SIGNING_KEY.public_key(), "RS256"),
        ["RS256"],
        audience="https://oauth2.googleapis.com/token",
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
    return build_json_response({"access_token": ACCESS_TOKEN, "expires_in": 3600})


def build_push_token(key=SIGNING_KEY, **overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": PUBLIC_URL + NOTIFICATIONS_PATH,
        "email": PUSH_EMAIL,
        "email_verified": True,
        "iat": int(time.time()),
        "exp": int(time.time()) + 3600,
    }
    return jwt.encode(claims | overrides, jwt.Key.load(key, "RS256"), "RS256", {"kid": "push"})


def build_line_item(plan, period, will_renew):
    return {
        "productId": f"{PACKAGE_NAME}.{plan}",
        "offerDetails": {"basePlanId": period},
        # Google's JSON leaves out a false value.
        "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
    }


class FakeGooglePlay:
    name = "google_play"

    def __init__(self, account_token):
        self.account_token = account_token
        self.token = "first.AO-J1Ox_token"
        self.purchases = {}
        self.is_available = True
        self.accepts_acknowledgements = True

    @property
    def purchase(self):
        return self.purchases[self.token]

    @property
    def is_acknowledged(self):
        return self.purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def set_subscription(self, state="active", plan="pro", period="month", days_left=30):
        """Returns the token that the phone would post."""
        item = build_line_item(plan, period, will_renew=state in ("active", "grace", "on_hold"))
        if not state.startswith("pending"):
            expiry = timezone.now() + timedelta(days=days_left)
            item["expiryTime"] = expiry.strftime("%Y-%m-%dT%H:%M:%S.%fZ")
        self.purchases[self.token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{STATE_NAMES.get(state, state.upper())}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [item],
        }
        if self.account_token:
            identifiers = {"obfuscatedExternalAccountId": str(self.account_token)}
            self.purchase["externalAccountIdentifiers"] = identifiers
        return self.token

    def replace_subscription(self, **options):
        """Makes a plan change: a new token, linked to the current one."""
        linked_token, self.token = self.token, f"next-{self.token}"
        self.set_subscription(**options)
        self.purchase["linkedPurchaseToken"] = linked_token
        return self.token

    def schedule_downgrade(self, plan):
        [current_item] = self.purchase["lineItems"]
        next_item = build_line_item(plan, "month", will_renew=True)
        replacement = {"productId": next_item["productId"]}
        self.replace_subscription()
        self.purchase["lineItems"] = [
            next_item,
            current_item | {"autoRenewingPlan": {}, "deferredItemReplacement": replacement},
        ]

    def resubscribe_outside_app(self):
        self.set_subscription()
        identifiers = self.purchase.pop("externalAccountIdentifiers")
        self.purchase["outOfAppPurchaseContext"] = {
            "expiredExternalAccountIdentifiers": identifiers
        }

    def build_notification(self):
        return {"subscriptionNotification": {"notificationType": 2, "purchaseToken": self.token}}

    def send_notification(self, client, notification=None, push_token=None):
        payload = {"packageName": PACKAGE_NAME} | (notification or self.build_notification())
        data = base64.b64encode(json.dumps(payload).encode()).decode()
        return client.post(
            NOTIFICATIONS_PATH,
            {"message": {"data": data, "messageId": "1"}},
            "application/json",
            headers={"Authorization": f"Bearer {push_token or build_push_token()}"},
        )

    def handle_request(self, request):
        assert request.authorization.token == ACCESS_TOKEN
        if not self.is_available:
            return Response(status=503)
        route = f"{request.method} {request.path.removeprefix(PURCHASES_PATH)}"
        if match := re.fullmatch(r"GET /subscriptionsv2/tokens/(.+)", route):
            purchase = self.purchases.get(match[1])
            return build_json_response(purchase) if purchase else Response(status=400)

        match = re.fullmatch(r"POST /subscriptions/[\w.]+/tokens/(.+):acknowledge", route)
        if not self.accepts_acknowledgements:
            return Response(status=503)
        self.purchases[match[1]]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status=204)
