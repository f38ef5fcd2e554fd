from tests.phone import build_order_creation, generate_id

TIME = "2026-05-04T12:00:00.000Z"


def build_guest_payment(amount_cents, **fields):
    return {
        "id": generate_id(),
        "amountCents": amount_cents,
        "method": "pix",
        "paidAt": TIME,
        **fields,
    }


def list_numbers(phone):
    return [order["number"] for order in phone.list_records("orders")]


def test_guest_orders_keep_their_numbers_in_an_empty_workspace(phone):
    for number in (7, 1, 4):
        phone.create_order(history={"number": number})
    phone.create_order()

    assert list_numbers(phone) == [7, 1, 4, 8]


def test_guest_orders_are_renumbered_in_a_workspace_with_orders(phone):
    phone.create_order()

    for number in (1, 9):
        phone.create_order(history={"number": number})

    assert list_numbers(phone) == [1, 2, 3]


def test_finished_order_uploads_whole(phone, workspace):
    event_types = ["created", "approved", "started", "completed"]
    history = {
        "status": "completed",
        "completedAt": TIME,
        "events": [{"id": generate_id(), "type": name, "createdAt": TIME} for name in event_types],
        "payments": [build_guest_payment(5000), build_guest_payment(7000, voidedAt=TIME)],
    }

    order = phone.records["orders"][phone.create_order(history=history)]

    assert (order["status"], order["completedAt"], order["paidCents"]) == ("completed", TIME, 5000)
    assert [event.type for event in workspace.order_events.all()] == event_types


def test_cancelled_order_keeps_the_payment_to_refund(phone):
    history = {"status": "cancelled", "payments": [build_guest_payment(20000)]}

    assert phone.records["orders"][phone.create_order(history=history)]["paidCents"] == 20000


def test_history_of_an_existing_order_is_ignored(phone):
    order_id = phone.create_order()

    phone.push(build_order_creation({"id": order_id}, history={"status": "completed"}))

    assert phone.records["orders"][order_id]["status"] == "quote"


def test_uploaded_payments_need_the_finance_permission(create_phone, restricted_technician):
    creation = build_order_creation(history={"payments": [build_guest_payment(100)]})

    assert create_phone(restricted_technician).push(creation) == ["permission_denied"]
