import pytest

from tests.factories import CatalogItemFactory, CustomerFactory, OrderFactory, WorkspaceFactory
from tests.phone import generate_id
from tests.records import create_one_of_each_record

INTERVAL = {"start": "2030-03-04T12:00:00Z", "end": "2030-03-04T13:00:00Z"}
# The resource, its collection on the phone, the body of a create and the body of a change.
RESOURCES = [
    ("customers", "customers", {"name": "Ana"}, {"name": "Ana Souza"}),
    ("assets", "assets", {"label": "Civic"}, {"plate": "ABC1D23"}),
    ("catalog", "catalogItems", {"name": "Alinhamento"}, {"priceCents": 9000}),
    ("appointments", "appointments", INTERVAL, {"title": "Revisão"}),
    ("orders", "orders", {"customerNotes": "Ruído"}, {"internalNotes": "Urgente"}),
]


@pytest.fixture
def order(api_client):
    items = [{"name": "Troca de óleo", "unitPriceCents": 30000}]
    return api_client.post("/api/v1/orders", {"items": items}).json()


@pytest.fixture
def approved_order(api_client, order):
    return api_client.post(f"/api/v1/orders/{order['id']}/status", {"status": "approved"}).json()


def record_payment(client, order, amount_cents):
    body = {"orderId": order["id"], "amountCents": amount_cents, "method": "pix"}
    return client.post("/api/v1/payments", body).json()


@pytest.mark.parametrize(("resource", "collection", "fields", "change"), RESOURCES)
def test_create_and_change_reach_the_phone(api_client, phone, resource, collection, fields, change):
    record_id = api_client.post(f"/api/v1/{resource}", fields).json()["id"]
    phone.pull_all()

    api_client.patch(f"/api/v1/{resource}/{record_id}", change)
    phone.pull_all()

    assert phone.records[collection][record_id].items() >= change.items()


@pytest.mark.parametrize(("resource", "collection", "fields"), [row[:3] for row in RESOURCES[:4]])
def test_deletion_reaches_the_phone(api_client, phone, resource, collection, fields):
    record_id = api_client.post(f"/api/v1/{resource}", fields).json()["id"]
    phone.pull_all()

    api_client.delete(f"/api/v1/{resource}/{record_id}")
    phone.pull_all()

    assert [each for each in phone.list_records(collection) if not each.get("deletedAt")] == []
    assert api_client.get(f"/api/v1/{resource}/{record_id}").status_code == 404


def test_status_and_payment_reach_the_phone(api_client, phone, approved_order):
    record_payment(api_client, approved_order, 10000)

    phone.pull_all()

    [order] = phone.list_records("orders")
    assert (order["status"], order["paidCents"]) == ("approved", 10000)
    assert {event["actorType"] for event in phone.list_records("orderEvents")} == {"api_key"}


def test_line_takes_its_name_and_price_from_the_catalog(api_client, workspace):
    catalog_item = CatalogItemFactory(workspace=workspace, name="Óleo 5W30", price_cents=3995)
    items = [{"catalogItemId": catalog_item.id, "qty": "3.5"}]

    order = api_client.post("/api/v1/orders", {"items": items}).json()

    assert (order["items"][0]["name"], order["totalCents"]) == ("Óleo 5W30", 13983)


def test_only_a_line_without_a_price_is_flagged(api_client):
    items = [{"name": "Retífica"}, {"name": "Lavagem", "unitPriceCents": 0}]

    order = api_client.post("/api/v1/orders", {"items": items}).json()

    assert [item["priceMissing"] for item in order["items"]] == [True, False]


def test_patch_changes_one_line_and_appends_another(api_client, order):
    items = [{"name": "Filtro", "unitPriceCents": 5}, {"id": order["items"][0]["id"], "qty": "2"}]

    changed = api_client.patch(f"/api/v1/orders/{order['id']}", {"items": items}).json()

    assert [item["totalCents"] for item in changed["items"]] == [60000, 5]


def test_edit_after_approval_needs_confirmation(api_client, approved_order):
    path, edit = f"/api/v1/orders/{approved_order['id']}", {"discountCents": 100}

    assert api_client.patch(path, edit).json()["code"] == "status_conflict"
    assert api_client.patch(path, edit | {"baseStatus": "approved"}).json()["status"] == "quote"


def test_status_cannot_skip_a_step(api_client, order):
    response = api_client.post(f"/api/v1/orders/{order['id']}/status", {"status": "completed"})

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


def test_unknown_field_is_refused(api_client, order):
    response = api_client.patch(f"/api/v1/orders/{order['id']}", {"totalCents": 1})

    assert response.json()["fields"] == {"totalCents": ["Unknown field."]}


def test_payment_above_the_balance_is_refused(api_client, approved_order):
    record_payment(api_client, approved_order, 10000)

    assert record_payment(api_client, approved_order, 25000)["code"] == "payment_exceeds_balance"


def test_voided_payment_is_owed_again(api_client, approved_order):
    payment = record_payment(api_client, approved_order, 10000)

    api_client.post(f"/api/v1/payments/{payment['id']}/void")

    assert api_client.get(f"/api/v1/orders/{payment['orderId']}").json()["owedCents"] == 30000


def test_appointment_takes_the_customer_of_its_order(api_client, workspace):
    order = OrderFactory(workspace=workspace, customer=CustomerFactory(workspace=workspace))

    appointment = api_client.post("/api/v1/appointments", INTERVAL | {"orderId": order.id}).json()

    assert appointment["customer"]["name"] == "Ana Souza"


def test_patch_of_an_unknown_id_creates_nothing(api_client, workspace):
    response = api_client.patch(f"/api/v1/customers/{generate_id()}", {"name": "Ana"})

    assert (response.status_code, workspace.customers.count()) == (404, 0)


@pytest.mark.parametrize(
    "build_body",
    [
        lambda ids: {"customerId": ids.customer},
        lambda ids: {"assetId": ids.asset},
        lambda ids: {"assigneeId": ids.member},
        lambda ids: {"stageId": ids.stage},
        lambda ids: {"items": [{"catalogItemId": ids.catalog_item}]},
        lambda ids: {"items": [{"id": ids.item, "qty": "2"}]},
        lambda ids: {"removedItemIds": [ids.item]},
    ],
)
def test_reference_to_another_workspace_is_named(api_client, order, build_body):
    body = build_body(create_one_of_each_record(WorkspaceFactory()))

    response = api_client.patch(f"/api/v1/orders/{order['id']}", body)

    assert (response.status_code, response.json()["fields"].keys()) == (400, body.keys())


@pytest.mark.parametrize(
    "body",
    [r'{"type": "\ud800"}', r'{"\ud800": 1}', "[" * 100_000, '{"priceCents": 1e999}'],
    ids=["surrogate value", "surrogate key", "deep nesting", "infinity"],
)
def test_malformed_json_is_a_client_error(api_client, body):
    response = api_client.post("/api/v1/catalog", body, content_type="application/json")

    assert response.status_code == 400
