"""The payload of each mutation type."""

from typing import Any

from djangorestframework_camel_case.util import camel_to_underscore
from rest_framework import serializers

from core.money import MAX_CENTS
from finance.models import PaymentMethod
from orders.models import OrderStatus
from sync.collections import RESENDABLE_COLLECTIONS
from sync.serializers import patches

MAX_ROWS_PER_MUTATION = 1000

SerializerClass = type[serializers.Serializer[Any]]


class MutationSerializer(serializers.Serializer[Any]):
    mutation_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()


def _build_list_field(child: Any) -> serializers.ListField:
    return serializers.ListField(child=child, required=False, max_length=MAX_ROWS_PER_MUTATION)


def _build_amount_field() -> serializers.IntegerField:
    return serializers.IntegerField(min_value=1, max_value=MAX_CENTS)


class RecordIdSerializer(MutationSerializer):
    id = serializers.UUIDField(source="record_id")


class OrderIdSerializer(MutationSerializer):
    order_id = serializers.UUIDField()


class SaveOrderSerializer(MutationSerializer):
    order = patches.OrderPatchSerializer(source="patch")
    base_status = serializers.ChoiceField(OrderStatus.choices, required=False)
    customer = patches.CustomerPatchSerializer(required=False)
    asset = patches.AssetPatchSerializer(required=False)
    items = _build_list_field(patches.OrderItemPatchSerializer())
    removed_item_ids = _build_list_field(serializers.UUIDField())
    checklist_entries = _build_list_field(patches.ChecklistEntryPatchSerializer())
    removed_checklist_entry_ids = _build_list_field(serializers.UUIDField())
    attachments = _build_list_field(patches.AttachmentPatchSerializer())
    removed_attachment_ids = _build_list_field(serializers.UUIDField())
    ai_fills = _build_list_field(patches.AiFillPatchSerializer())
    history = patches.OrderHistorySerializer(required=False)


class TransitionOrderSerializer(OrderIdSerializer):
    status = serializers.ChoiceField(OrderStatus.choices)


class SignOrderSerializer(OrderIdSerializer):
    signature_path = serializers.CharField()
    signer_name = serializers.CharField(allow_blank=True)


class RecordPaymentSerializer(OrderIdSerializer):
    payment_id = serializers.UUIDField()
    amount_cents = _build_amount_field()
    method = serializers.ChoiceField(PaymentMethod.choices)
    paid_at = serializers.DateTimeField()


class VoidPaymentSerializer(MutationSerializer):
    payment_id = serializers.UUIDField()


class PaymentRequestIdSerializer(MutationSerializer):
    payment_request_id = serializers.UUIDField()


class CreatePaymentRequestSerializer(PaymentRequestIdSerializer, OrderIdSerializer):
    amount_cents = _build_amount_field()


class ConfirmPaymentRequestSerializer(PaymentRequestIdSerializer):
    payment_id = serializers.UUIDField()


class UpdateWorkspaceSerializer(MutationSerializer):
    patch = patches.WorkspacePatchSerializer()


# Subclassed for the component name: the request form of `Payment` would be `PaymentRequest`.
ResentRecordsSerializer: SerializerClass = type(
    "ResentRecordsSerializer",
    (serializers.Serializer,),
    {
        camel_to_underscore(collection.name): _build_list_field(
            type(f"Resent{collection.serializer.__name__}", (collection.serializer,), {})()
        )
        for collection in RESENDABLE_COLLECTIONS
    },
)


class ResendRecordsSerializer(MutationSerializer):
    records = ResentRecordsSerializer()


def wrap_patch(patch_serializer: SerializerClass) -> SerializerClass:
    class SaveSerializer(MutationSerializer):
        patch = patch_serializer()

    return SaveSerializer


def add_type_field(mutation_type: str, payload_serializer: SerializerClass) -> SerializerClass:
    """Returns the member of the mutation union: `SaveOrderMutation` for `saveOrder`."""
    name = f"{mutation_type[0].upper()}{mutation_type[1:]}MutationSerializer"
    return type(name, (payload_serializer,), {"type": serializers.ChoiceField([mutation_type])})
