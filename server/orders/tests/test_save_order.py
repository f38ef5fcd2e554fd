import pytest

from orders.services.save import save_order
from tests.factories import CatalogItemFactory, MemberFactory, OrderFactory, StageFactory
from tests.phone import build_item, build_mutation, build_order_creation, generate_id
from workspaces.actors import Actor


def build_edit(order_id, order=None, **payload):
    return build_mutation("saveOrder", order={"id": order_id, **(order or {})}, **payload)


@pytest.fixture
def approved_order_id(phone):
    order_id = phone.create_order()
    phone.push(
        build_mutation("markOrderSent", orderId=order_id),
        build_mutation("signOrder", orderId=order_id, signaturePath="M0 0L9 9", signerName="Ana"),
        build_mutation("transitionOrder", orderId=order_id, status="approved"),
    )
    return order_id


def test_server_computes_the_total(phone):
    items = [build_item(), build_item(qty="3.5", unitPriceCents=3995)]

    order_id = phone.create_order(order={"discountCents": 983}, items=items)

    assert phone.records["orders"][order_id]["totalCents"] == 25000


def test_total_above_the_limit_is_rejected(phone):
    creation = build_order_creation(items=[build_item(qty="999", unitPriceCents=10**10)])

    assert phone.push(creation) == ["total_too_large"]


def test_numbers_are_consecutive_in_each_workspace(phone, create_phone):
    other_phone = create_phone(MemberFactory())

    for current_phone in (phone, other_phone, phone):
        current_phone.create_order()

    assert [order["number"] for order in phone.list_records("orders")] == [1, 2]
    assert [order["number"] for order in other_phone.list_records("orders")] == [1]


def test_number_of_a_deleted_order_is_not_reused(phone):
    phone.push(build_mutation("deleteOrder", orderId=phone.create_order()))

    assert phone.records["orders"][phone.create_order()]["number"] == 2


def test_order_at_2330_on_the_last_day_in_sao_paulo_counts_in_that_month(phone):
    order_id = phone.create_order(order={"createdAt": "2026-04-01T02:30:00Z"})

    assert phone.records["orders"][order_id]["countedMonth"] == "2026-03"


def test_monthly_limit_refuses_no_order(phone, workspace, set_plan):
    set_plan("free")
    OrderFactory.create_batch(10, workspace=workspace)

    phone.create_order()

    assert workspace.orders.count() == 11


def test_customer_and_asset_without_ids_are_created_and_linked(workspace):
    order = save_order(
        actor=Actor.for_api_key(workspace.id),
        patch={},
        customer={"name": "Ana"},
        asset={"label": "Civic"},
    )

    assert (order.customer.name, order.asset.label) == ("Ana", "Civic")
    assert order.asset.customer == order.customer


def test_additions_from_two_phones_both_survive(phone, create_phone, owner):
    order_id = phone.create_order()

    create_phone(owner).push(build_edit(order_id, items=[build_item(unitPriceCents=100)]))
    phone.push(build_edit(order_id, items=[build_item(unitPriceCents=20)]))

    assert phone.records["orders"][order_id]["totalCents"] == 12120


def test_edits_of_different_fields_both_survive(phone):
    item = build_item()
    order_id = phone.create_order(items=[item])

    phone.push(
        build_edit(order_id, items=[{"id": item["id"], "qty": "2"}]),
        build_edit(order_id, items=[{"id": item["id"], "unitPriceCents": 500}]),
    )

    assert phone.records["orders"][order_id]["totalCents"] == 1000


def test_edit_of_a_removed_item_is_dropped_and_the_rest_applies(phone):
    item = build_item()
    order_id = phone.create_order(items=[item])

    phone.push(
        build_edit(order_id, removedItemIds=[item["id"]]),
        build_edit(order_id, {"customerNotes": "Barulho"}, items=[{"id": item["id"], "qty": "2"}]),
    )

    order = phone.records["orders"][order_id]
    assert (order["totalCents"], order["customerNotes"]) == (0, "Barulho")


def test_item_of_another_order_cannot_be_patched(phone):
    item = build_item()
    phone.create_order(items=[item])

    assert phone.push(build_edit(phone.create_order(), items=[item])) == ["not_found"]


def test_setting_a_price_clears_the_missing_price_flag(phone):
    item = build_item(unitPriceCents=0, priceMissing=True)
    order_id = phone.create_order(items=[item])

    phone.push(build_edit(order_id, items=[{"id": item["id"], "unitPriceCents": 100}]))

    assert phone.records["orderItems"][item["id"]]["priceMissing"] is False


@pytest.mark.parametrize("edit", [{"items": [build_item()]}, {"order": {"discountCents": 100}}])
def test_confirmed_price_edit_resets_to_an_unsigned_quote(phone, approved_order_id, edit):
    phone.push(build_edit(approved_order_id, baseStatus="approved", **edit))

    expected = {
        "status": "quote",
        "revision": 2,
        "approvedAt": None,
        "sentAt": None,
        "signaturePath": "",
    }
    assert expected.items() <= phone.records["orders"][approved_order_id].items()


@pytest.mark.parametrize("base", [{"baseStatus": "quote"}, {}])
def test_price_edit_of_an_order_that_moved_on_needs_confirmation(phone, approved_order_id, base):
    results = phone.push(build_edit(approved_order_id, items=[build_item()], **base))

    assert results == ["status_conflict"]
    assert len(phone.records["orderItems"]) == 1


def test_edit_that_leaves_the_quote_unchanged_keeps_the_approval(phone, approved_order_id):
    [item] = phone.list_records("orderItems")
    edit = build_edit(
        approved_order_id,
        {"internalNotes": "Senha 1234"},
        items=[{"id": item["id"], "qty": "1.0", "position": 5}],
        checklistEntries=[{"id": generate_id(), "item": "Freios", "state": "ok"}],
    )

    assert phone.push(edit) == ["applied"]
    assert phone.records["orders"][approved_order_id]["status"] == "approved"


def test_items_of_a_cancelled_order_cannot_change(phone, workspace):
    order = OrderFactory(workspace=workspace, status="cancelled")

    edit = build_edit(order.id, baseStatus="cancelled", items=[build_item()])

    assert phone.push(edit) == ["order_cancelled"]


def test_create_survives_a_deleted_catalog_item_stage_and_assignee(phone, workspace):
    catalog_item, stage = CatalogItemFactory(workspace=workspace), StageFactory(workspace=workspace)
    assignee = MemberFactory(workspace=workspace, role="tech", active=False)
    phone.push(
        build_mutation("deleteCatalogItem", id=catalog_item.id),
        build_mutation("deleteStage", id=stage.id),
    )

    phone.create_order(
        order={"stageId": stage.id, "assigneeId": assignee.id},
        items=[build_item(catalogItemId=catalog_item.id)],
    )

    order = workspace.orders.get()
    assert (order.stage, order.assignee, order.items.get().catalog_item) == (None, None, None)
    assert order.total_cents == 12000


def test_create_after_a_downgrade_loses_only_its_stage(phone, workspace, set_plan):
    set_plan("free")

    order_id = phone.create_order(order={"stageId": StageFactory(workspace=workspace).id})

    assert phone.records["orders"][order_id]["stageId"] is None


class TestWithoutPriceEdits:
    @pytest.fixture
    def phone(self, create_phone, restricted_technician):
        return create_phone(restricted_technician)

    @pytest.mark.parametrize(
        ("price", "expected"), [(12000, "applied"), (0, "applied"), (11000, "permission_denied")]
    )
    def test_line_takes_the_catalog_price_or_none(self, phone, workspace, price, expected):
        catalog_item = CatalogItemFactory(workspace=workspace, price_cents=12000)
        item = build_item(catalogItemId=catalog_item.id, unitPriceCents=price)

        assert phone.push(build_order_creation(items=[item])) == [expected]

    @pytest.mark.parametrize("fields", [{"catalogItemId": generate_id()}, {"unitPriceCents": 0}])
    def test_line_without_a_verified_price_is_flagged(self, phone, fields):
        phone.create_order(items=[build_item(**fields)])

        [item] = phone.list_records("orderItems")
        assert (item["unitPriceCents"], item["priceMissing"]) == (0, True)
