import pytest
from lxml import html

from tests.factories import CustomerFactory, OrderFactory, OrderItemFactory


@pytest.fixture
def order(workspace):
    workspace.locale = "en"
    workspace.save()
    customer = CustomerFactory(workspace=workspace)
    order = OrderFactory(workspace=workspace, customer=customer, total_cents=12000)
    OrderItemFactory(order=order)
    return order


@pytest.fixture
def link(order):
    return f"/l/{order.link_token}"


@pytest.fixture
def get_page(client, link):
    return lambda: html.fromstring(client.get(link).text)


@pytest.fixture
def get_page_text(get_page):
    return lambda: get_page().body.text_content()


@pytest.fixture
def update_record():
    return lambda record, **fields: type(record).objects.filter(id=record.id).update(**fields)
