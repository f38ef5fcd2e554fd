from datetime import timedelta

import pytest
from django.utils import timezone
from lxml import html

from board import selectors
from tests import factories


def read_columns(tv_client):
    """Returns the order numbers of each column, by its title."""
    page = html.fromstring(tv_client.get("/board").text)
    return {
        column.get("aria-label"): [
            int(number.text.lstrip("#")) for number in column.find_class("number")
        ]
        for column in page.find_class("column")
    }


def test_columns_are_statuses_when_there_are_no_stages(tv_client, workspace):
    for status in ["quote", "approved", "in_progress", "completed", "cancelled"]:
        factories.OrderFactory(workspace=workspace, status=status, completed_at=timezone.now())

    assert read_columns(tv_client) == {
        "Orçamentos": [1],
        "Aprovadas": [2],
        "Em andamento": [3],
        "Concluídas hoje": [4],
    }


def test_columns_follow_the_stage_positions(tv_client, workspace):
    paint = factories.StageFactory(workspace=workspace, name="Pintura", position=1)
    factories.StageFactory(workspace=workspace, name="Funilaria", position=0)
    factories.OrderFactory(workspace=workspace, stage=paint)
    factories.OrderFactory(workspace=workspace)
    factories.OrderFactory(
        workspace=workspace, stage=paint, status="completed", completed_at=timezone.now()
    )

    assert list(read_columns(tv_client).items()) == [
        ("Sem etapa", [2]),
        ("Funilaria", []),
        ("Pintura", [1]),
        ("Concluídas hoje", [3]),
    ]


def test_old_and_foreign_orders_leave_the_board_empty(tv_client, workspace):
    yesterday = timezone.now() - timedelta(days=1)
    factories.OrderFactory(workspace=workspace, status="completed", completed_at=yesterday)
    factories.OrderFactory()

    assert "Tudo em dia" in tv_client.get("/board").text


def test_oldest_work_comes_before_the_newest_quotes(tv_client, workspace):
    stage = factories.StageFactory(workspace=workspace)
    for status in ["quote", "approved", "quote", "in_progress"]:
        factories.OrderFactory(workspace=workspace, stage=stage, status=status)

    assert read_columns(tv_client)[stage.name] == [2, 4, 3, 1]


def test_long_column_counts_the_orders_that_it_omits(tv_client, workspace, monkeypatch):
    monkeypatch.setattr(selectors, "MAX_CARDS_PER_COLUMN", 2)
    factories.OrderFactory.create_batch(5, workspace=workspace)

    assert read_columns(tv_client)["Orçamentos"] == [5, 4]
    assert "+3 no app" in tv_client.get("/board").text


@pytest.mark.parametrize("private_text", ["R$", "987,65", "98765", "96123", "Souza", "senha"])
def test_page_has_no_private_data(tv_client, workspace, private_text):
    customer = factories.CustomerFactory(
        workspace=workspace, name="Ana Souza 96123-4567", phone="+5511961234567"
    )
    order = factories.OrderFactory(
        workspace=workspace, customer=customer, total_cents=98765, internal_notes="senha 1234"
    )
    factories.OrderItemFactory(order=order, unit_price_cents=98765)

    page = tv_client.get("/board").text

    assert "Ana S." in page
    assert private_text not in page


def test_user_text_stays_text(tv_client, workspace):
    factories.OrderItemFactory(order__workspace=workspace, name="<img src=x>")

    assert "&lt;img src=x&gt;" in tv_client.get("/board").text


@pytest.mark.parametrize("order_count", [1, 20])
def test_query_count_is_constant(tv_client, workspace, order_count, django_assert_num_queries):
    factories.OrderItemFactory.create_batch(order_count, order__workspace=workspace)

    with django_assert_num_queries(5):
        tv_client.get("/board")
