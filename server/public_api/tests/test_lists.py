from datetime import UTC, datetime

import pytest
from django.utils import timezone

from tests import factories


def list_values(client, resource, field_name, **query):
    response = client.get(f"/api/v1/{resource}", query)
    assert response.status_code == 200, response.content
    return [record[field_name] for record in response.json()["results"]]


def test_paging_visits_each_record_once_despite_ties_and_inserts(api_client, workspace):
    customers = factories.CustomerFactory.create_batch(
        7, workspace=workspace, created_at=timezone.now()
    )

    pages = [api_client.get("/api/v1/customers", {"limit": 3}).json()]
    while cursor := pages[-1]["nextCursor"]:
        factories.CustomerFactory(workspace=workspace)
        pages.append(api_client.get("/api/v1/customers", {"limit": 3, "cursor": cursor}).json())

    visited_ids = [customer["id"] for page in pages for customer in page["results"]]
    assert sorted(visited_ids) == sorted(str(customer.id) for customer in customers)


def test_filters_combine(api_client, workspace):
    customer = factories.CustomerFactory(workspace=workspace)
    order = factories.OrderFactory(workspace=workspace, customer=customer, status="approved")
    factories.OrderFactory(workspace=workspace, customer=customer)
    factories.OrderFactory(workspace=workspace, status="approved")

    numbers = list_values(api_client, "orders", "number", status="approved", customerId=customer.id)

    assert numbers == [order.number]


def test_time_without_an_offset_is_in_the_workspace_zone(api_client, workspace):
    for hour in (2, 3):
        start = datetime(2030, 3, 4, hour, tzinfo=UTC)
        factories.AppointmentFactory(workspace=workspace, start=start)

    starts = list_values(api_client, "appointments", "start", startFrom="2030-03-04")

    assert starts == ["2030-03-04T03:00:00Z"]


@pytest.mark.parametrize(("query", "expected"), [({}, [2, 1]), ({"active": "true"}, [1])])
def test_voided_payments_are_listed_unless_filtered(api_client, workspace, query, expected):
    factories.PaymentFactory(order__workspace=workspace, amount_cents=1)
    factories.PaymentFactory(order__workspace=workspace, amount_cents=2, voided_at=timezone.now())

    assert list_values(api_client, "payments", "amountCents", **query) == expected


@pytest.mark.parametrize(
    "search", ["JOAO davila", "joão", "(11) 96123-4567", "abc-1d23", "oleo civic", "#700"]
)
def test_search_ignores_case_accents_and_punctuation(api_client, workspace, search):
    order = factories.OrderFactory(
        workspace=workspace,
        number=700,
        customer=factories.CustomerFactory(
            workspace=workspace, name="João D'Ávila", phone="+5511961234567"
        ),
        asset=factories.AssetFactory(workspace=workspace, plate="ABC1D23"),
    )
    factories.OrderItemFactory(order=order)
    factories.OrderItemFactory(order__workspace=workspace)

    assert list_values(api_client, "orders", "number", search=search) == [700]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("cursor", "abc"),
        ("limit", "201"),
        ("createdFrom", "0001-01-01T00:00:00+23:00"),
        ("search", "a\0"),
        ("stauts", "quote"),
    ],
)
def test_invalid_parameter_is_named(api_client, name, value):
    response = api_client.get("/api/v1/orders", {name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])


@pytest.mark.parametrize("resource", ["orders", "customers", "appointments"])
def test_list_makes_no_query_per_record(
    api_client, workspace, resource, django_assert_max_num_queries
):
    for customer in factories.CustomerFactory.create_batch(8, workspace=workspace):
        asset = factories.AssetFactory(workspace=workspace, customer=customer)
        order = factories.OrderFactory(workspace=workspace, customer=customer, asset=asset)
        factories.AppointmentFactory(workspace=workspace, customer=customer, order=order)

    with django_assert_max_num_queries(6):
        assert len(list_values(api_client, resource, "id")) == 8
