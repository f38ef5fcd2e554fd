from datetime import datetime
from decimal import Decimal
from unittest.mock import patch

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from customers.services import save_customer
from tests.factories import (
    CatalogItemFactory,
    CustomerFactory,
    MemberFactory,
    OrderFactory,
    OrderItemFactory,
    PaymentFactory,
)
from tests.reports import ask_question

END_OF_JANUARY = datetime.fromisoformat("2026-01-31T23:30:00-03:00")
START_OF_FEBRUARY = datetime.fromisoformat("2026-02-01T00:00:00-03:00")


@pytest.fixture
def create_order(workspace):
    def create_workspace_order(total_cents=30000, customer_name=None, **fields):
        if customer_name:
            fields["customer"] = CustomerFactory(workspace=workspace, name=customer_name)
        fields = {"status": "completed", **fields}
        return OrderFactory(workspace=workspace, total_cents=total_cents, **fields)

    return create_workspace_order


def list_amounts(answer, field="name"):
    return [(row[field], row["amountCents"]) for row in answer["rows"]]


def post_audio(client):
    body = {"audio": SimpleUploadedFile("question.m4a", b"audio"), "locale": "en"}
    return client.post("/finance/query", body, format="multipart")


def test_debtors_are_ranked_by_balance(create_order, get_answer):
    create_order(90000, "Ana Souza", paid_cents=80000)
    create_order(20000, "Bruno Reis")

    answer = get_answer("who owes the most")

    assert list_amounts(answer) == [("Bruno Reis", 20000), ("Ana Souza", 10000)]


def test_one_customers_debt_lists_the_orders_behind_it(create_order, get_answer):
    order = create_order(30000, "Ana Souza", paid_cents=10000)
    create_order(50000, customer=order.customer, status="quote")
    create_order(70000, "Bruno Reis")

    answer = get_answer("how much does Ana owe")

    assert answer["amountCents"] == 20000
    assert [(row["id"], row["amountCents"]) for row in answer["orders"]] == [(str(order.id), 20000)]


def test_payment_at_2330_on_the_last_day_counts_in_that_month(create_order, get_answer):
    PaymentFactory(order=create_order(), amount_cents=100, paid_at=END_OF_JANUARY)
    PaymentFactory(order=create_order(), amount_cents=20, paid_at=START_OF_FEBRUARY)

    assert get_answer("what came in in January 2026")["amountCents"] == 100
    by_month = get_answer("revenue by month")
    assert list_amounts(by_month, "key") == [("2026-02-01", 20), ("2026-01-01", 100)]


def test_order_at_2330_on_the_last_day_counts_in_that_month(create_order, get_answer):
    create_order(100, created_at=END_OF_JANUARY)
    create_order(20, created_at=START_OF_FEBRUARY)

    assert get_answer("sales in January 2026")["amountCents"] == 100


def test_this_month_follows_the_workspaces_clock(get_answer):
    with patch("django.utils.timezone.now", return_value=END_OF_JANUARY):
        answer = get_answer("what came in this month")

    assert answer["query"]["period"] == {"start": "2026-01-01", "end": "2026-01-31"}


def test_pix_includes_payments_by_link(create_order, get_answer):
    for method, amount_cents in {"pix": 100, "link": 20, "cash": 3}.items():
        PaymentFactory(order=create_order(), method=method, amount_cents=amount_cents)

    assert get_answer("what came in by Pix")["amountCents"] == 120


def test_income_by_technician_follows_the_orders_assignee(workspace, create_order, get_answer):
    technician = MemberFactory(workspace=workspace, name="Diego Alves", role="tech")
    PaymentFactory(order=create_order(assignee=technician), amount_cents=100)
    PaymentFactory(order=create_order(), amount_cents=20, received_by=technician)

    answer = get_answer("revenue by technician")

    assert list_amounts(answer) == [("Diego Alves", 100), (None, 20)]


def test_best_sellers_join_the_lines_of_a_renamed_item(workspace, create_order, get_answer):
    oil = CatalogItemFactory(workspace=workspace, name="Oil 5W30")
    line = {"catalog_item": oil, "qty": Decimal("3.5"), "unit_price_cents": 3995}
    OrderItemFactory(order=create_order(), name="Oil", **line)
    OrderItemFactory(order=create_order(), name="Oil 5W30", **line)

    assert list_amounts(get_answer("best sellers")) == [("Oil 5W30", 2 * 13983)]


def test_best_sellers_list_only_the_orders_of_the_listed_items(create_order, get_answer):
    best_seller = OrderItemFactory(order=create_order(), name="Filter", qty=5)
    OrderItemFactory(order=create_order(), name="Battery")

    answer = get_answer("top 1 item")

    assert [order["id"] for order in answer["orders"]] == [str(best_seller.order_id)]
    assert answer["hasMoreRows"]


def test_average_ticket_rounds_half_up_over_approved_orders(create_order, get_answer):
    for status, total_cents in {
        "approved": 100,
        "completed": 101,
        "quote": 9,
        "cancelled": 9,
    }.items():
        create_order(total_cents, status=status)

    assert get_answer("average ticket")["amountCents"] == 101


def test_total_covers_the_orders_past_the_listed_ones(create_order, get_answer):
    for _ in range(3):
        create_order(100, status="quote")

    with patch("reports.questions.answers.MAX_LISTED_ORDER_COUNT", 2):
        answer = get_answer("open quotes")

    assert (answer["amountCents"], answer["orderCount"], len(answer["orders"])) == (300, 3, 2)


def test_another_workspaces_money_is_not_counted(get_answer):
    PaymentFactory()

    assert get_answer("what came in")["amountCents"] == 0


def test_another_workspaces_customer_is_an_unknown_word(owner_client):
    customer = CustomerFactory(name="Zebediah")

    result = ask_question(owner_client, "what does Zebediah owe", personId=str(customer.id))

    assert (result["answer"], result["unknownWords"]) == (None, ["zebediah"])


def test_shared_first_name_gives_candidates_and_no_figure(create_order, owner_client):
    create_order(customer_name="Marcos Reis")
    create_order(customer_name="Marcos Andrade")

    result = ask_question(owner_client, "what does Marcos owe")

    assert result["answer"] is None
    assert [person["name"] for person in result["candidates"]] == ["Marcos Andrade", "Marcos Reis"]


def test_renamed_customer_is_found_by_the_new_name(actor, get_answer):
    customer = save_customer(actor=actor, patch={"name": "Ana"})
    get_answer("what does Ana owe")
    save_customer(actor=actor, patch={"id": customer.id, "name": "Beatriz"})

    assert get_answer("what does Beatriz owe")["query"]["person"]["id"] == str(customer.id)


def test_spoken_question_is_transcribed_with_the_debtors_names(create_order, owner_client):
    create_order(30000, "Ana Souza")

    with patch("reports.questions.services.transcribe_audio") as transcribe_audio:
        transcribe_audio.return_value = "What does Ana owe?"
        result = post_audio(owner_client).json()

    assert "Ana Souza" in transcribe_audio.call_args.kwargs["phrases"]
    assert (result["question"], result["answer"]["amountCents"]) == ("What does Ana owe?", 30000)


def test_silence_is_unrecognized(owner_client):
    with patch("reports.questions.services.transcribe_audio", return_value=""):
        assert post_audio(owner_client).json()["outcome"] == "unrecognized"


@pytest.mark.parametrize("fields", [{}, {"text": ""}, {"text": "a\0"}, {"text": "a" * 301}])
def test_invalid_question_is_refused(owner_client, fields):
    assert owner_client.post("/finance/query", {"locale": "en", **fields}).status_code == 400
