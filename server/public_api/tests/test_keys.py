import pytest

from public_api.keys import MAX_KEY_COUNT
from public_api.models import ApiKey
from public_api.v1.authentication import ApiKeyAuthentication
from tests.factories import MemberFactory, OrderFactory, WorkspaceFactory
from tests.phone import generate_id
from tests.records import create_one_of_each_record
from tests.routes import list_routes

NEW_KEY = {"label": "ERP", "access": "read_only"}
API_ROUTES = [route for route in list_routes() if route.accepts(ApiKeyAuthentication)]


def call_route(client, route, record_id=None):
    body = {"status": "cancelled"} if route.pattern.endswith("/status") else None
    return getattr(client, route.method)(route.build_path(record_id or generate_id()), body)


def test_secret_is_returned_once_and_not_stored(owner_client):
    secret = owner_client.post("/api-keys", NEW_KEY).json()["secret"]

    assert secret not in owner_client.get("/api-keys").content.decode()
    assert secret not in str(ApiKey.objects.values().get())


def test_list_shows_when_a_key_was_used(owner_client, api_client):
    api_client.get("/api/v1/orders")

    [key] = owner_client.get("/api-keys").json()["keys"]

    assert key["lastUsedAt"] is not None


def test_revoked_key_is_refused(owner_client, api_client):
    owner_client.delete(f"/api-keys/{ApiKey.objects.get().id}")

    response = api_client.get("/api/v1/orders")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_api_key")


def test_another_owner_cannot_revoke_a_key(api_client, create_client):
    response = create_client(MemberFactory()).delete(f"/api-keys/{ApiKey.objects.get().id}")

    assert (response.status_code, ApiKey.objects.count()) == (404, 1)


def test_creating_a_key_needs_the_business_plan(owner_client, set_plan):
    set_plan("pro")

    assert owner_client.post("/api-keys", NEW_KEY).json()["code"] == "plan_required"


def test_key_can_be_revoked_after_a_downgrade(owner_client, api_client, set_plan):
    set_plan("free")
    [key] = owner_client.get("/api-keys").json()["keys"]

    assert owner_client.delete(f"/api-keys/{key['id']}").status_code == 204


def test_key_count_is_limited(owner_client, create_secret):
    for _ in range(MAX_KEY_COUNT):
        create_secret()

    assert owner_client.post("/api-keys", NEW_KEY).json()["code"] == "api_key_limit_reached"


def test_key_is_not_a_member_token(api_client):
    assert api_client.post("/api-keys", NEW_KEY).status_code == 401


def test_rate_limit_applies_to_each_key(api_client, create_api_client, create_secret, settings):
    settings.API_REQUESTS_PER_MINUTE = 2

    responses = [api_client.get("/api/v1/orders") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 0 < int(responses[-1]["Retry-After"]) <= 60
    assert create_api_client(create_secret()).get("/api/v1/orders").status_code == 200


def test_read_only_key_gets_no_link_that_approves(workspace, create_api_client, create_secret):
    order = OrderFactory(workspace=workspace)

    response = create_api_client(create_secret("read_only")).get(f"/api/v1/orders/{order.id}")

    assert response.json()["linkUrl"] is None


@pytest.mark.parametrize("route", API_ROUTES, ids=str)
def test_route_needs_the_business_plan(route, api_client, set_plan):
    set_plan("pro")

    assert call_route(api_client, route).json()["code"] == "plan_required"


@pytest.mark.parametrize("route", [each for each in API_ROUTES if each.method != "get"], ids=str)
def test_read_only_key_cannot_write(route, create_api_client, create_secret):
    client = create_api_client(create_secret("read_only"))

    assert call_route(client, route).json()["code"] == "read_only_key"


@pytest.mark.parametrize("route", [each for each in API_ROUTES if "<" in each.pattern], ids=str)
def test_records_of_another_workspace_are_not_found(route, api_client):
    foreign_ids = vars(create_one_of_each_record(WorkspaceFactory())).values()

    assert {call_route(api_client, route, each).status_code for each in foreign_ids} == {404}


@pytest.mark.parametrize(
    "resource", ["orders", "customers", "assets", "catalog", "appointments", "payments"]
)
def test_records_of_another_workspace_are_not_listed(resource, api_client):
    create_one_of_each_record(WorkspaceFactory())

    assert api_client.get(f"/api/v1/{resource}").json() == {"results": [], "nextCursor": None}
