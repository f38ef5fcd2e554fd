"""Valid mutations of every type, each with the access rule that it must obey."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.phone import build_item, build_mutation, build_order_creation, build_payment, generate_id

TIME = "2026-05-04T12:00:00Z"


@dataclass(frozen=True)
class MutationRule:
    type: str
    # Takes the ids from `create_one_of_each_record`.
    build_payload: Callable
    # A permission, "owner", or None when any member may send it.
    requires: str | None = None
    plan: str = "free"

    def __str__(self):
        return self.type

    def build_mutation(self, ids):
        return build_mutation(self.type, **self.build_payload(ids))


def target_order(**fields):
    return lambda ids: {"orderId": ids.order, **fields}


def target_request(**fields):
    return lambda ids: {"paymentRequestId": ids.payment_request, **fields}


def target_record(name):
    return lambda ids: {"id": getattr(ids, name)}


def patch_record(name, /, **fields):
    return lambda ids: {"patch": {"id": getattr(ids, name), **fields}}


def patch_order(order=None, **payload):
    return lambda ids: {"order": {"id": ids.order, **(order or {})}, **payload}


MUTATION_RULES = [
    MutationRule("saveOrder", patch_order({"customerNotes": "Barulho"})),
    MutationRule("saveOrder", patch_order({"discountCents": 1}), "price_edits"),
    MutationRule("saveOrder", patch_order(items=[build_item()]), "price_edits"),
    MutationRule(
        "saveOrder",
        lambda ids: {"order": {"id": ids.order}, "items": [{"id": ids.item, "unitPriceCents": 0}]},
        "price_edits",
    ),
    MutationRule(
        "saveOrder", lambda ids: {"order": {"id": ids.order, "stageId": ids.stage}}, plan="pro"
    ),
    MutationRule("transitionOrder", target_order(status="approved")),
    MutationRule("markOrderSent", target_order()),
    MutationRule("signOrder", target_order(signaturePath="M0 0", signerName="Ana")),
    MutationRule("replaceLinkToken", target_order(), "owner"),
    MutationRule("deleteOrder", target_order(), "deleting"),
    MutationRule(
        "recordPayment",
        target_order(paymentId=generate_id(), amountCents=1, method="cash", paidAt=TIME),
        "finance",
    ),
    MutationRule("voidPayment", lambda ids: {"paymentId": ids.payment}, "finance"),
    MutationRule(
        "createPaymentRequest",
        target_order(paymentRequestId=generate_id(), amountCents=1),
        "finance",
        "starter",
    ),
    MutationRule("confirmPaymentRequest", target_request(paymentId=generate_id()), "finance"),
    MutationRule("cancelPaymentRequest", target_request(), "finance"),
    MutationRule("updateWorkspace", lambda ids: {"patch": {"name": "Nova"}}, "owner"),
    MutationRule("removeLogo", lambda ids: {}, "owner"),
    MutationRule("resendRecords", lambda ids: {"records": {}}),
    MutationRule("saveCustomer", patch_record("customer", name="Bia")),
    MutationRule("deleteCustomer", target_record("customer"), "deleting"),
    MutationRule("saveAsset", patch_record("asset", label="Gol")),
    MutationRule("deleteAsset", target_record("asset"), "deleting"),
    MutationRule("saveCatalogItem", patch_record("catalog_item", aliases=["óleo"])),
    MutationRule("saveCatalogItem", patch_record("catalog_item", priceCents=1), "price_edits"),
    MutationRule("deleteCatalogItem", target_record("catalog_item"), "deleting"),
    MutationRule("saveChecklistTemplate", patch_record("checklist_template"), plan="starter"),
    MutationRule("deleteChecklistTemplate", target_record("checklist_template"), "deleting"),
    MutationRule("saveAppointment", patch_record("appointment", title="Visita")),
    MutationRule(
        "saveAppointment",
        lambda ids: {"patch": {"id": ids.appointment, "memberId": ids.member}},
        plan="pro",
    ),
    MutationRule("deleteAppointment", target_record("appointment"), "deleting"),
    MutationRule("saveStage", patch_record("stage", name="Pintura"), plan="pro"),
    MutationRule("deleteStage", target_record("stage"), "deleting"),
    MutationRule("saveContract", patch_record("contract", title="PMOC"), plan="pro"),
    MutationRule("saveContract", patch_record("contract", valueCents=1), "price_edits", "pro"),
    MutationRule("deleteContract", target_record("contract"), "deleting"),
]


def build_cross_references(own, foreign):
    """Returns mutations of the caller's own records that each name one foreign record."""

    def edit_order(order=None, **payload):
        return build_mutation("saveOrder", order={"id": own.order, **(order or {})}, **payload)

    def edit_record(mutation_type, record_id, **fields):
        return build_mutation(mutation_type, patch={"id": record_id, **fields})

    return [
        edit_order({"customerId": foreign.customer}),
        edit_order({"assetId": foreign.asset}),
        edit_order({"assigneeId": foreign.member}),
        edit_order({"stageId": foreign.stage}),
        edit_order(customer={"id": foreign.customer, "name": "Bia"}),
        edit_order(asset={"id": foreign.asset, "label": "Gol"}),
        edit_order(items=[build_item(id=foreign.item)]),
        edit_order(items=[build_item(catalogItemId=foreign.catalog_item)]),
        edit_order(checklistEntries=[{"id": foreign.checklist_entry, "item": "Pneus"}]),
        edit_order(attachments=[{"id": foreign.attachment, "mime": "image/png"}]),
        edit_order(removedItemIds=[foreign.item]),
        edit_order(removedChecklistEntryIds=[foreign.checklist_entry]),
        edit_order(removedAttachmentIds=[foreign.attachment]),
        build_order_creation(history={"events": [{"id": foreign.event, "type": "sent"}]}),
        build_order_creation(history={"payments": [{"id": foreign.payment, "amountCents": 1}]}),
        edit_record("saveAsset", own.asset, customerId=foreign.customer),
        edit_record("saveContract", own.contract, customerId=foreign.customer),
        edit_record("saveAppointment", own.appointment, customerId=foreign.customer),
        edit_record("saveAppointment", own.appointment, orderId=foreign.order),
        edit_record("saveAppointment", own.appointment, memberId=foreign.member),
        build_payment(own.order, 1) | {"paymentId": foreign.payment},
        build_mutation(
            "createPaymentRequest",
            orderId=own.order,
            paymentRequestId=foreign.payment_request,
            amountCents=1,
        ),
        build_mutation(
            "confirmPaymentRequest", paymentRequestId=own.payment_request, paymentId=foreign.payment
        ),
    ]
