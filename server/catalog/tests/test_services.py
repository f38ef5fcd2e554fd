import pytest

from catalog.services import delete_catalog_item, save_catalog_item
from tests.factories import CatalogItemFactory, OrderItemFactory


@pytest.fixture
def line(workspace):
    catalog_item = CatalogItemFactory(workspace=workspace)
    return OrderItemFactory(order__workspace=workspace, catalog_item=catalog_item)


def test_catalog_edit_changes_no_order_line(actor, line):
    save_catalog_item(
        actor=actor, patch={"id": line.catalog_item_id, "name": "Óleo", "price_cents": 1}
    )

    line.refresh_from_db()
    assert (line.name, line.unit_price_cents) == ("Troca de óleo", 12000)


def test_catalog_deletion_only_unlinks_the_order_line(actor, line):
    delete_catalog_item(actor=actor, record_id=line.catalog_item_id)

    line.refresh_from_db()
    assert (line.catalog_item, line.name, line.unit_price_cents) == (None, "Troca de óleo", 12000)
