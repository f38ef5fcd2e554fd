import pytest
from django.utils import timezone

from ai_fill import services
from ai_fill.grounding_cache import get_workspace_grounding
from catalog.models import CatalogItem
from customers.models import Asset, Customer
from tests.factories import AssetFactory, CatalogItemFactory, CustomerFactory
from workspaces.writes import begin_write


@pytest.fixture
def item(workspace):
    return CatalogItemFactory(workspace=workspace, name="Oil change", price_cents=12000)


@pytest.fixture
def asset(workspace):
    customer = CustomerFactory(workspace=workspace, name="Ana Souza")
    return AssetFactory(workspace=workspace, customer=customer, plate="ABC1D23")


def list_prices(response):
    return [each["unitPriceCents"] for each in response.json()["operations"] if "qty" in each]


def load_index(workspace):
    workspace.refresh_from_db()
    return get_workspace_grounding(workspace, "en").index


def test_fill_reads_the_workspace_catalog(post_fill, owner_client, item):
    response = post_fill(owner_client, text="oil change")

    assert response.json()["operations"][0]["catalogItemId"] == str(item.id)


def test_fill_does_not_read_another_workspace(post_fill, owner_client):
    CatalogItemFactory(name="Oil change", price_cents=12000)

    assert 12000 not in list_prices(post_fill(owner_client, text="oil change"))


def test_member_without_permissions_gets_a_fill(
    post_fill, create_client, restricted_technician, item
):
    response = post_fill(create_client(restricted_technician), text="oil change")

    assert list_prices(response) == [12000]


def test_request_record_overrides_by_id_for_that_request_only(post_fill, owner_client, item):
    override = {"id": str(item.id), "name": "Oil change", "priceCents": 9900}

    assert list_prices(post_fill(owner_client, text="oil change", catalog=[override])) == [9900]
    assert list_prices(post_fill(owner_client, text="oil change")) == [12000]


def test_repeated_fill_queries_only_the_member(
    post_fill, owner_client, item, django_assert_num_queries
):
    post_fill(owner_client, text="oil change")

    with django_assert_num_queries(1):
        post_fill(owner_client, text="oil change")


def test_price_change_reaches_the_next_fill(post_fill, owner_client, actor, item):
    post_fill(owner_client, text="oil change")
    with begin_write(actor) as write:
        write.update(write.query(CatalogItem), price_cents=15000)

    assert list_prices(post_fill(owner_client, text="oil change")) == [15000]


def test_unrelated_write_keeps_the_cached_index(workspace, actor, item):
    index = load_index(workspace)
    with begin_write(actor):
        pass

    assert load_index(workspace) is index


def test_changed_asset_is_found_with_its_owner(workspace, actor, asset):
    load_index(workspace)
    with begin_write(actor) as write:
        write.update(write.query(Asset), plate="XYZ9K87")

    assert load_index(workspace).find_asset_by_plate("XYZ9K87").owner.name == "Ana Souza"


def test_plate_selects_an_asset_that_has_no_owner(post_fill, owner_client, workspace):
    asset = AssetFactory(workspace=workspace, customer=None, plate="ABC1D23")

    (operation,) = post_fill(owner_client, text="ABC1D23").json()["operations"]

    assert (operation["op"], operation["assetId"]) == ("setAsset", str(asset.id))


def test_asset_that_gains_an_owner_replaces_its_unowned_entry(workspace, actor):
    customer = CustomerFactory(workspace=workspace)
    AssetFactory(workspace=workspace, customer=None, plate="ABC1D23")
    load_index(workspace)
    with begin_write(actor) as write:
        write.update(write.query(Asset), customer=customer, plate="XYZ9K87")

    index = load_index(workspace)

    assert index.find_asset_by_plate("ABC1D23") is None
    assert index.find_asset_by_plate("XYZ9K87").owner.id == str(customer.id)


def test_deleted_catalog_item_leaves_the_index(workspace, actor, item):
    load_index(workspace)
    with begin_write(actor) as write:
        write.delete(write.query(CatalogItem))

    assert load_index(workspace).get_catalog_item(str(item.id)) is None


def test_soft_deleted_customer_leaves_the_index(workspace, actor, asset):
    load_index(workspace)
    with begin_write(actor) as write:
        write.update(write.query(Customer), deleted_at=timezone.now())

    assert load_index(workspace).get_customer(str(asset.customer_id)) is None


def test_workspace_text_service_fills_without_a_request(workspace, item):
    result = services.fill_from_workspace_text(workspace=workspace, text="oil change")

    assert result.operations[0].catalog_item_id == str(item.id)
