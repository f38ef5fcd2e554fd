"""Each mutation type, with its payload and the service that takes the payload as keywords."""

from collections.abc import Callable

from attachments.services import remove_logo
from catalog import services as catalog
from contracts import services as contracts
from customers import services as customers
from finance import services as finance
from orders.services import actions, stages
from orders.services.save import save_order
from orders.services.status import transition_order
from schedule import services as schedule
from sync.resend import resend_records
from sync.serializers import mutations, patches
from sync.serializers.mutations import SerializerClass, add_type_field, wrap_patch
from workspaces.services import update_workspace

_MUTATION_TYPES: dict[str, tuple[SerializerClass, Callable[..., object]]] = {
    "saveOrder": (mutations.SaveOrderSerializer, save_order),
    "transitionOrder": (mutations.TransitionOrderSerializer, transition_order),
    "markOrderSent": (mutations.OrderIdSerializer, actions.mark_order_sent),
    "signOrder": (mutations.SignOrderSerializer, actions.sign_order),
    "replaceLinkToken": (mutations.OrderIdSerializer, actions.replace_link_token),
    "deleteOrder": (mutations.OrderIdSerializer, actions.delete_order),
    "recordPayment": (mutations.RecordPaymentSerializer, finance.record_payment),
    "voidPayment": (mutations.VoidPaymentSerializer, finance.void_payment),
    "createPaymentRequest": (
        mutations.CreatePaymentRequestSerializer,
        finance.create_payment_request,
    ),
    "confirmPaymentRequest": (
        mutations.ConfirmPaymentRequestSerializer,
        finance.confirm_payment_request,
    ),
    "cancelPaymentRequest": (mutations.PaymentRequestIdSerializer, finance.cancel_payment_request),
    "updateWorkspace": (mutations.UpdateWorkspaceSerializer, update_workspace),
    "removeLogo": (mutations.MutationSerializer, remove_logo),
    "resendRecords": (mutations.ResendRecordsSerializer, resend_records),
    "saveCustomer": (wrap_patch(patches.CustomerPatchSerializer), customers.save_customer),
    "deleteCustomer": (mutations.RecordIdSerializer, customers.delete_customer),
    "saveAsset": (wrap_patch(patches.AssetPatchSerializer), customers.save_asset),
    "deleteAsset": (mutations.RecordIdSerializer, customers.delete_asset),
    "saveCatalogItem": (wrap_patch(patches.CatalogItemPatchSerializer), catalog.save_catalog_item),
    "deleteCatalogItem": (mutations.RecordIdSerializer, catalog.delete_catalog_item),
    "saveChecklistTemplate": (
        wrap_patch(patches.ChecklistTemplatePatchSerializer),
        catalog.save_checklist_template,
    ),
    "deleteChecklistTemplate": (mutations.RecordIdSerializer, catalog.delete_checklist_template),
    "saveAppointment": (wrap_patch(patches.AppointmentPatchSerializer), schedule.save_appointment),
    "deleteAppointment": (mutations.RecordIdSerializer, schedule.delete_appointment),
    "saveStage": (wrap_patch(patches.StagePatchSerializer), stages.save_stage),
    "deleteStage": (mutations.RecordIdSerializer, stages.delete_stage),
    "saveContract": (wrap_patch(patches.ContractPatchSerializer), contracts.save_contract),
    "deleteContract": (mutations.RecordIdSerializer, contracts.delete_contract),
}

MUTATION_SERIALIZERS = {
    name: add_type_field(name, serializer) for name, (serializer, _) in _MUTATION_TYPES.items()
}
MUTATION_SERVICES = {name: service for name, (_, service) in _MUTATION_TYPES.items()}
