import base64
import json
import re
from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers

from billing.models import MAX_REFERENCE_LENGTH, Store, SubscriptionStatus
from workspaces.plans import BillingPeriod, Plan

MAX_SIGNED_PAYLOAD_LENGTH = 100_000
# The token becomes a URL path segment, so it cannot start with a dot.
PURCHASE_TOKEN_PATTERN = re.compile(rf"^(?!\.)[!-~]{{1,{MAX_REFERENCE_LENGTH}}}$")


class SubscriptionSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(Store.choices)
    status = serializers.ChoiceField(SubscriptionStatus.choices)
    plan = serializers.ChoiceField(Plan.choices)
    renewal_plan = serializers.ChoiceField(
        Plan.choices, allow_null=True, help_text="Null when renewal is turned off."
    )
    expires_at = serializers.DateTimeField(allow_null=True)


class PlanStatusSerializer(serializers.Serializer[Any]):
    plan = serializers.ChoiceField(Plan.choices)
    period = serializers.ChoiceField(BillingPeriod.choices)
    account_token = serializers.UUIDField(help_text="Sent to the store with a purchase.")
    subscription = SubscriptionSerializer(allow_null=True)


class PurchaseSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(Store.choices)
    token = serializers.CharField(
        max_length=MAX_SIGNED_PAYLOAD_LENGTH,
        help_text="Apple's signed transaction, or Google's purchase token.",
    )

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        if attrs["store"] == Store.GOOGLE_PLAY and not PURCHASE_TOKEN_PATTERN.match(attrs["token"]):
            raise serializers.ValidationError({"token": "Not a Google Play purchase token."})
        return attrs


class AppStoreNotificationSerializer(serializers.Serializer[Any]):
    signed_payload = serializers.CharField(max_length=MAX_SIGNED_PAYLOAD_LENGTH)


class PlayEventSerializer(serializers.Serializer[Any]):
    purchase_token = serializers.RegexField(PURCHASE_TOKEN_PATTERN)


class PlayNotificationSerializer(serializers.Serializer[Any]):
    subscription_notification = PlayEventSerializer(required=False)
    voided_purchase_notification = PlayEventSerializer(required=False)


class PubSubMessageSerializer(serializers.Serializer[Any]):
    data = serializers.CharField(  # type: ignore[assignment]
        source="purchase_tokens",
        max_length=MAX_SIGNED_PAYLOAD_LENGTH,
        help_text="A developer notification, as base64 of JSON.",
    )

    def validate_data(self, value: str) -> list[str]:
        try:
            notification = underscoreize(json.loads(base64.b64decode(value)))
        except ValueError as error:
            raise serializers.ValidationError("Not base64 of JSON.") from error
        events = PlayNotificationSerializer().run_validation(notification)
        return [event["purchase_token"] for event in events.values()]


class PubSubPushSerializer(serializers.Serializer[Any]):
    message = PubSubMessageSerializer()
