from enum import StrEnum
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from ai_fill.serializers import CaptureFileField
from catalog.models import ItemType
from finance.models import PaymentMethod
from reports.periods import MAX_DATE, MIN_DATE
from reports.questions.query import Grouping, Metric, Ordering, PersonRole
from reports.questions.services import MAX_QUESTION_LENGTH, Outcome
from workspaces.models import Locale

MAX_REPORT_ORDER_COUNT = 20_000
DATE_VALIDATORS = [MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)]


def build_enum_field(enum: type[StrEnum], **options: Any) -> serializers.ChoiceField:
    return serializers.ChoiceField([member.value for member in enum], **options)


class PeriodSerializer(serializers.Serializer[Any]):
    """Days in the workspace's time zone. Both ends are included; null leaves one open."""

    start = serializers.DateField(allow_null=True, validators=DATE_VALIDATORS)
    end = serializers.DateField(allow_null=True, validators=DATE_VALIDATORS)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["start"] or MIN_DATE) > (attrs["end"] or MAX_DATE):
            raise serializers.ValidationError({"end": "Must not be before `start`."})
        return attrs


class FinancialReportSerializer(serializers.Serializer[Any]):
    locale = serializers.ChoiceField(Locale.values)
    period = PeriodSerializer()


class OrderReportSerializer(serializers.Serializer[Any]):
    locale = serializers.ChoiceField(Locale.values)
    order_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_REPORT_ORDER_COUNT
    )


class ExportOptionsSerializer(serializers.Serializer[Any]):
    locale = serializers.ChoiceField(Locale.values)
    content = serializers.ChoiceField(
        ["all", "records"], default="all", help_text="`records` leaves out photos and files."
    )


class FinanceQuestionSerializer(serializers.Serializer[Any]):
    """Exactly one of `text` and `audio`."""

    text = serializers.CharField(required=False, max_length=MAX_QUESTION_LENGTH)
    audio = CaptureFileField(required=False)
    locale = serializers.ChoiceField(Locale.values)
    person_id = serializers.CharField(
        required=False, max_length=36, help_text="One of the `candidates` of an earlier result."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("text" in attrs) == ("audio" in attrs):
            raise serializers.ValidationError("Send exactly one of `text` and `audio`.")
        return attrs


class FinancePersonSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    role = build_enum_field(PersonRole)
    phone = serializers.CharField(allow_null=True)


class FinanceQuerySerializer(serializers.Serializer[Any]):
    """The question as it was understood."""

    metric = build_enum_field(Metric)
    period = PeriodSerializer()
    person = FinancePersonSerializer(allow_null=True)
    methods = serializers.ListField(child=serializers.ChoiceField(PaymentMethod.values))
    item_type = serializers.ChoiceField(ItemType.values, allow_null=True)
    grouping = build_enum_field(Grouping, allow_null=True)
    ordering = build_enum_field(Ordering)


class FinanceAnswerRowSerializer(serializers.Serializer[Any]):
    key = serializers.CharField(
        allow_null=True, help_text="A person's id, a method, an item, or a period's first day."
    )
    name = serializers.CharField(source="label", allow_null=True)
    amount_cents = serializers.IntegerField()
    order_count = serializers.IntegerField()
    quantity = serializers.DecimalField(None, 3, allow_null=True)
    since = serializers.DateTimeField(allow_null=True)


class FinanceAnswerOrderSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="order_key")
    number = serializers.IntegerField(source="order_number")
    customer_name = serializers.CharField(allow_null=True)
    amount_cents = serializers.IntegerField(source="sum_cents")
    time = serializers.DateTimeField()


class FinanceAnswerSerializer(serializers.Serializer[Any]):
    query = FinanceQuerySerializer()
    amount_cents = serializers.IntegerField()
    order_count = serializers.IntegerField()
    rows = FinanceAnswerRowSerializer(many=True)
    has_more_rows = serializers.BooleanField()
    orders = FinanceAnswerOrderSerializer(many=True, help_text="At most 100 of `orderCount`.")


class FinanceQueryResultSerializer(serializers.Serializer[Any]):
    outcome = build_enum_field(Outcome)
    question = serializers.CharField(help_text="The text, or the transcript of the audio.")
    answer = FinanceAnswerSerializer(allow_null=True)
    candidates = FinancePersonSerializer(many=True)
    unknown_words = serializers.ListField(child=serializers.CharField())
