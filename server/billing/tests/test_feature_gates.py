"""Each gated feature on each plan, through the route that its user calls."""

from types import SimpleNamespace

import pytest
from rest_framework.test import APIClient

from invoices.tests.support import InvoiceApi
from orders.models import Order
from public_api.keys import create_api_key
from tests.assistant import Assistant, serve_mcp
from tests.phone import build_mutation, generate_id
from tests.records import create_one_of_each_record
from workspaces.plans import Feature

ALLOWED = "applied"
REFUSED = "plan_required"


def get_outcome(response):
    return ALLOWED if response.status_code < 300 else response.json()["code"]


def push_mutation(shop, mutation_type, **payload):
    return shop.phone.push(build_mutation(mutation_type, **payload))[0]


def upload_invoice_certificate(shop):
    return get_outcome(InvoiceApi(shop.client, capture_on_commit=None).upload_certificate())


def open_link_without_our_brand(shop):
    page = APIClient().get(f"/l/{Order.objects.get(id=shop.ids.order).link_token}")
    assert page.status_code == 200
    return REFUSED if "Feito com Ditofeito" in page.text else ALLOWED


def edit_checklist_template(shop):
    return push_mutation(
        shop, "saveChecklistTemplate", patch={"id": shop.ids.checklist_template, "name": "Entrega"}
    )


def request_payment(shop):
    payload = {"orderId": shop.ids.order, "paymentRequestId": generate_id(), "amountCents": 100}
    return push_mutation(shop, "createPaymentRequest", **payload)


def restrict_technician(shop):
    return get_outcome(shop.client.patch(f"/team/members/{shop.ids.member}", {"permissions": []}))


def assign_appointment(shop):
    patch = {"id": shop.ids.appointment, "memberId": shop.ids.member}
    return push_mutation(shop, "saveAppointment", patch=patch)


def edit_stage(shop):
    return push_mutation(shop, "saveStage", patch={"id": shop.ids.stage, "name": "Pintura"})


def create_board_code(shop):
    return get_outcome(shop.client.post("/board/code"))


def edit_contract(shop):
    return push_mutation(shop, "saveContract", patch={"id": shop.ids.contract, "title": "PMOC"})


def ask_finance_question(shop):
    body = {"text": "quem deve mais?", "locale": "pt-BR"}
    return get_outcome(shop.client.post("/finance/query", body))


def export_financial_report(shop):
    body = {"locale": "pt-BR", "period": {"start": None, "end": None}}
    return get_outcome(shop.client.post("/reports/financial", body))


def export_selected_orders(shop):
    body = {"locale": "pt-BR", "orderIds": [shop.ids.order]}
    return get_outcome(shop.client.post("/reports/orders", body))


def call_assistant_tool(shop):
    with serve_mcp() as url:
        return Assistant(url, shop.api_secret).call_tool("get_workspace").get("code", ALLOWED)


def list_orders_by_api(shop):
    client = APIClient(HTTP_AUTHORIZATION=f"Bearer {shop.api_secret}")
    return get_outcome(client.get("/api/v1/orders"))


PLANS = ["free", "starter", "pro", "business"]
# Each feature's lowest plan, stated apart from the product's table, and one use of the feature.
FEATURE_GATES = {
    "invoices": ("starter", upload_invoice_certificate),
    "own_brand": ("starter", open_link_without_our_brand),
    "custom_checklists": ("starter", edit_checklist_template),
    "payment_requests": ("starter", request_payment),
    "permissions": ("pro", restrict_technician),
    "member_schedules": ("pro", assign_appointment),
    "stages": ("pro", edit_stage),
    "board": ("pro", create_board_code),
    "contracts": ("pro", edit_contract),
    "finance_query": ("pro", ask_finance_question),
    "reports": ("pro", export_financial_report),
    "bulk_actions": ("business", export_selected_orders),
    "ai_assistants": ("business", call_assistant_tool),
    "api": ("business", list_orders_by_api),
}
# The MCP server has its own database connection, so it sees only committed rows.
FEATURE_PARAMETERS = [
    pytest.param(feature, marks=pytest.mark.django_db(transaction=feature == "ai_assistants"))
    for feature in FEATURE_GATES
]


@pytest.fixture
def shop(workspace, actor, owner_client, phone, set_plan):
    set_plan("business")
    return SimpleNamespace(
        ids=create_one_of_each_record(workspace),
        api_secret=create_api_key(actor=actor, label="ERP", access="read_write")[1],
        client=owner_client,
        phone=phone,
    )


def test_every_feature_has_a_row():
    assert set(FEATURE_GATES) == set(Feature.values)


@pytest.mark.parametrize("plan", PLANS)
@pytest.mark.parametrize("feature", FEATURE_PARAMETERS)
def test_feature_works_from_its_lowest_plan(shop, set_plan, feature, plan):
    lowest_plan, use_feature = FEATURE_GATES[feature]
    expected = ALLOWED if PLANS.index(plan) >= PLANS.index(lowest_plan) else REFUSED
    set_plan(plan)

    assert use_feature(shop) == expected
