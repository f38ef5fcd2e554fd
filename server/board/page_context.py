from collections import defaultdict
from datetime import datetime, time
from typing import Any

from babel import dates
from django.utils import timezone

from board.selectors import NO_STAGE_KEY, list_board_orders, list_item_names
from board.texts import TEXTS
from links.formatting import Formatter, format_plate, get_initials
from orders.models import OrderStatus
from orders.transitions import OPEN_STATUSES
from workspaces.models import Workspace

Context = dict[str, Any]


def build_board_context(workspace: Workspace) -> Context:
    texts, formatter = TEXTS[workspace.locale], Formatter(workspace)
    now = timezone.localtime(timezone=workspace.tzinfo)
    clock_time = dates.format_time(now, "short", workspace.tzinfo, formatter.locale)
    title = workspace.name or texts["title"]
    columns = _build_columns(workspace, now)
    return {
        "locale": workspace.locale,
        "texts": texts,
        "title": title,
        "initials": get_initials(title),
        "logo_id": workspace.logo_id,
        "date": dates.format_date(now, "full", formatter.locale),
        "time": clock_time,
        "stale_notice": texts["stale"].format(
            time=f"{formatter.format_day_and_month(now)}, {clock_time}"
        ),
        "columns": columns if any(column["cards"] for column in columns) else [],
    }


def abbreviate_name(name: str | None) -> str:
    """Returns "Ana S." for "Ana Souza". Drops words with digits: contacts hold phone numbers."""
    words = [
        word
        for word in (name or "").split()
        if word[0].isalpha() and not any(map(str.isdigit, word))
    ]
    return f"{words[0]} {words[-1][0]}." if len(words) > 1 else "".join(words)


def _build_columns(workspace: Workspace, now: datetime) -> list[Context]:
    texts = TEXTS[workspace.locale]
    stages = {str(stage.id): stage.name for stage in workspace.stages.order_by("position", "id")}
    start_of_day = datetime.combine(now.date(), time.min, now.tzinfo)
    orders = list_board_orders(workspace, by_stage=bool(stages), completed_from=start_of_day)
    item_names = list_item_names([order["id"] for order in orders])
    sizes = {order["column_key"]: order["column_size"] for order in orders}
    cards = defaultdict(list)
    for order in orders:
        cards[order["column_key"]].append(_build_card(order, item_names[order["id"]], now, texts))

    keys = [*(stages or OPEN_STATUSES), OrderStatus.COMPLETED]
    if NO_STAGE_KEY in sizes:
        keys.insert(0, NO_STAGE_KEY)
    columns = []
    for key in keys:
        omitted_count = sizes.get(key, 0) - len(cards[key])
        columns.append(
            {
                "title": stages.get(key) or texts["columns"][key],
                "size": sizes.get(key, 0),
                "cards": cards[key],
                "shows_status": key not in OrderStatus.values,
                "omitted": texts["more"].format(count=omitted_count) if omitted_count else "",
            }
        )
    return columns


def _build_card(order: Context, item_names: list[str], now: datetime, texts: Context) -> Context:
    customer_name = abbreviate_name(order["customer__name"])
    age_days = max(0, (now.date() - order["created_at"].astimezone(now.tzinfo).date()).days)
    age_text = texts["ages"][min(age_days, len(texts["ages"]) - 1)]
    untitled = texts["order"].format(number=order["number"])
    return {
        "number": str(order["number"]),
        "status": order["status"],
        "status_name": texts["statuses"][order["status"]],
        "title": order["asset__label"] or customer_name or untitled,
        "plate": format_plate(order["asset__plate"] or ""),
        "customer": customer_name if order["asset__label"] else "",
        "work": ", ".join(item_names),
        "assignee": abbreviate_name(order["assignee__name"]).partition(" ")[0],
        "age": age_text.format(days=age_days),
    }
