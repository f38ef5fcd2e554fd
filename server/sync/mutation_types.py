from sync.serializers import mutations as m
from sync.serializers import patches

_PAYLOADS = {
    "saveOrder": m.SaveOrderSerializer,
    "transitionOrder": m.TransitionOrderSerializer,
    "markOrderSent": m.OrderIdSerializer,
    "signOrder": m.SignOrderSerializer,
    "replaceLinkToken": m.OrderIdSerializer,
    "deleteOrder": m.OrderIdSerializer,
    "recordPayment": m.RecordPaymentSerializer,
    "voidPayment": m.VoidPaymentSerializer,
    "createPaymentRequest": m.CreatePaymentRequestSerializer,
    "confirmPaymentRequest": m.ConfirmPaymentRequestSerializer,
    "cancelPaymentRequest": m.PaymentRequestIdSerializer,
    "updateWorkspace": m.UpdateWorkspaceSerializer,
    "removeLogo": m.MutationSerializer,
    "resendRecords": m.ResendRecordsSerializer,
}
MUTATION_SERIALIZERS = {
    name: m.add_type_field(name, payload) for name, payload in _PAYLOADS.items()
}
for entity in [
    "Customer",
    "Asset",
    "CatalogItem",
    "ChecklistTemplate",
    "Appointment",
    "Stage",
    "Contract",
]:
    MUTATION_SERIALIZERS[f"save{entity}"] = m.add_type_field(
        f"save{entity}", m.build_save_serializer(getattr(patches, f"{entity}PatchSerializer"))
    )
    MUTATION_SERIALIZERS[f"delete{entity}"] = m.add_type_field(
        f"delete{entity}", m.RecordIdSerializer
    )
