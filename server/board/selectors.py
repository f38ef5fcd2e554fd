"""What the board reads. No query here selects an amount, a phone number or a note."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Case, CharField, Count, F, Q, Value, When, Window
from django.db.models.functions import Cast, Coalesce, RowNumber

from board.models import BoardAccess
from orders.models import OrderItem, OrderStatus
from orders.transitions import OPEN_STATUSES
from workspaces.models import Workspace

MAX_CARDS_PER_COLUMN = 48
NO_STAGE_KEY = "no_stage"
CARD_FIELDS = [
    "id",
    "number",
    "status",
    "created_at",
    "customer__name",
    "asset__label",
    "asset__plate",
    "assignee__name",
]


def find_board_access(token: str) -> BoardAccess | None:
    if not token.isprintable():
        return None
    return BoardAccess.objects.select_related("workspace").filter(token=token).first()


def list_board_orders(
    workspace: Workspace, *, by_stage: bool, completed_from: datetime
) -> list[dict[str, Any]]:
    """Returns the first orders of each column, with its `column_key` and full `column_size`.

    A column lists approved work, the oldest first, and then quotes, the newest first.
    """
    stage_key = Coalesce(Cast("stage_id", CharField()), Value(NO_STAGE_KEY))
    is_open, is_quote = Q(status__in=OPEN_STATUSES), Q(status=OrderStatus.QUOTE)
    column_key = Case(When(is_open, stage_key), default="status") if by_stage else F("status")
    ordering: list[Case | F] = [
        Case(When(is_quote, 1), default=0),
        Case(When(is_quote, -F("number")), default=0),
        F("number"),
    ]
    orders = (
        workspace.orders.filter(
            is_open | Q(status=OrderStatus.COMPLETED, completed_at__gte=completed_from)
        )
        .values(*CARD_FIELDS)
        .annotate(
            column_key=column_key,
            column_size=Window(Count("id"), partition_by=column_key),
            card_index=Window(RowNumber(), partition_by=column_key, order_by=ordering),
        )
    )
    return list(orders.filter(card_index__lte=MAX_CARDS_PER_COLUMN).order_by("card_index"))


def list_item_names(order_ids: list[UUID]) -> dict[UUID, list[str]]:
    """Returns each order's item names, with services before parts."""
    items = OrderItem.objects.filter(order__in=order_ids).order_by("-type", "position", "id")
    names = defaultdict(list)
    for order_id, name in items.values_list("order_id", "name"):
        names[order_id].append(name)
    return names
