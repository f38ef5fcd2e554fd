import httpx2
import pytest

from public_api.assistants.server import TOOLS
from public_api.models import ApiKey
from tests import factories
from tests.assistant import Assistant

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def order(workspace):
    customer = factories.CustomerFactory(workspace=workspace)
    order = factories.OrderFactory(workspace=workspace, customer=customer, total_cents=12000)
    factories.OrderItemFactory(order=order)
    return order


@pytest.mark.parametrize("mode", ["auto", "legacy"])
def test_client_lists_every_tool_with_a_description(assistant, mode):
    tools = assistant.list_tools(mode=mode)

    assert [tool.name for tool in tools if tool.description] == [tool.__name__ for tool in TOOLS]


def test_missing_and_revoked_keys_get_401(assistant):
    ApiKey.objects.all().delete()

    for headers in ({}, assistant.headers):
        response = httpx2.post(assistant.url, json={}, headers=headers, trust_env=False)
        assert response.status_code == 401


def test_tools_need_the_business_plan(assistant, set_plan):
    set_plan("pro")

    assert assistant.call_tool("search_orders")["code"] == "plan_required"


def test_read_only_key_reads_and_cannot_write(mcp_url, create_secret, order):
    assistant = Assistant(mcp_url, create_secret("read_only"))

    refusal = assistant.call_tool("move_order_status", order_number=1, status="approved")

    assert refusal["code"] == "read_only_key"
    assert assistant.call_tool("get_order", order_number=1)["status"] == "quote"


def test_rate_limit_is_shared_with_the_api(assistant, client, settings):
    settings.API_REQUESTS_PER_MINUTE = 1
    client.get("/api/v1/orders", headers=assistant.headers)

    assert assistant.call_tool("get_workspace")["code"] == "throttled"


def test_order_of_another_workspace_is_not_found(assistant):
    order = factories.OrderFactory()

    assert assistant.call_tool("get_order", order_number=order.number)["code"] == "not_found"


def test_workspace_has_the_local_time(assistant):
    assert assistant.call_tool("get_workspace")["now"].endswith("-03:00")


@pytest.mark.parametrize(
    ("tool", "arguments", "expected"),
    [
        ("search_orders", {"search": "ana oleo", "status": "quote"}, {"number": 1}),
        ("search_customers", {"search": "souza"}, {"name": "Ana Souza"}),
        ("search_catalog", {"search": "OLEO"}, {"priceCents": 12000}),
    ],
)
def test_search_finds_the_record(assistant, workspace, order, tool, arguments, expected):
    factories.CatalogItemFactory(workspace=workspace)
    factories.CatalogItemFactory(workspace=workspace, name="Alinhamento")
    factories.CustomerFactory(workspace=workspace, name="Bruno Reis")

    [record] = assistant.call_tool(tool, **arguments)["results"]

    assert record.items() >= expected.items()


def test_status_transition_reaches_the_phone(assistant, order, phone):
    phone.pull_all()

    assistant.call_tool("move_order_status", order_number=order.number, status="approved")
    phone.pull_all()

    assert phone.records["orders"][str(order.id)]["status"] == "approved"


def test_appointment_in_local_time_reaches_the_phone(assistant, order, phone):
    assistant.call_tool("schedule_appointment", start="2030-03-04T09:00", order_number=order.number)

    phone.pull_all()

    [appointment] = phone.list_records("appointments")
    assert appointment["start"].startswith("2030-03-04T12:00")
    assert appointment["customerId"] == str(order.customer_id)


def test_overlap_is_reported(assistant):
    assistant.call_tool("schedule_appointment", start="2030-03-04T09:00", title="Revisão")

    result = assistant.call_tool("schedule_appointment", start="2030-03-04T09:30")

    assert [each["title"] for each in result["overlappingAppointments"]] == ["Revisão"]


def test_rescheduled_appointment_is_listed_on_its_local_day(assistant, workspace):
    appointment_id = str(factories.AppointmentFactory(workspace=workspace).id)

    assistant.call_tool(
        "reschedule_appointment", appointment_id=appointment_id, start="2030-03-04T22:00"
    )

    [appointment] = assistant.call_tool("list_appointments", first_day="2030-03-04")["results"]
    assert appointment["end"] == "2030-03-04T23:00:00-03:00"


def test_receivables_leave_out_quotes(assistant, workspace, order):
    factories.OrderFactory(
        workspace=workspace,
        customer=order.customer,
        status="completed",
        total_cents=30000,
        paid_cents=10000,
    )

    result = assistant.call_tool("list_receivables")

    [debtor] = result["customers"]
    assert (debtor["name"], debtor["orderNumbers"]) == ("Ana Souza", [2])
    assert result["totalDebtCents"] == debtor["debtCents"] == 20000


@pytest.mark.parametrize(
    ("tool", "arguments", "expected"),
    [
        ("get_order", {"order_number": 10**30}, "not_found"),
        ("search_orders", {"search": "a\0"}, "validation_error"),
        ("create_order", {"text": "a\0"}, "validation_error"),
        ("create_order", {"text": "a" * 5001}, "text_too_long"),
        ("schedule_appointment", {"start": "tomorrow"}, "validation_error"),
        ("schedule_appointment", {"start": "9999-12-31T23:59"}, "validation_error"),
    ],
)
def test_bad_input_gets_a_coded_error(assistant, tool, arguments, expected):
    assert assistant.call_tool(tool, **arguments)["code"] == expected
