"""The link page's values. Templates get no model, so they cannot show an internal field."""

from datetime import timedelta
from functools import lru_cache
from typing import Any

import segno
from django.conf import settings
from django.urls import reverse
from django.utils import timezone

from catalog.models import ItemType
from core.identifiers import parse_phone
from finance.models import PaymentRequestStatus
from finance.pix import build_br_code
from links.formatting import Formatter, format_plate, format_tax_id, get_initials
from links.forms import MAX_COMMENT_LENGTH, RATING_VALUES
from links.selectors import find_payment_request, list_customer_attachments
from links.texts import TEXTS
from orders.models import Order, OrderItem, OrderStatus
from workspaces.models import Workspace
from workspaces.plans import Feature

Context = dict[str, Any]

QR_PIXELS_PER_MODULE = 8
QR_CACHE_SIZE = 1024


def get_link_path(order: Order) -> str:
    return reverse("customer-link", args=[order.link_token])


def build_business_context(workspace: Workspace) -> Context:
    phone = workspace.phone or ""
    return {
        "locale": workspace.locale,
        "texts": TEXTS[workspace.locale],
        "business": {
            "name": workspace.name,
            "initials": get_initials(workspace.name),
            "tax_id": format_tax_id(workspace.tax_id or ""),
            "address": " · ".join(filter(None, [workspace.address, workspace.city])),
            "email": workspace.email,
            "phone": Formatter(workspace).format_phone(phone),
            "e164_phone": parse_phone(phone, workspace.phone_region),
            "has_own_brand": workspace.has_feature(Feature.OWN_BRAND),
        },
    }


def build_order_context(order: Order) -> Context:
    workspace = order.workspace
    texts, formatter = TEXTS[workspace.locale], Formatter(workspace)
    items = list(order.items.all())
    attachments = list_customer_attachments(order).values("id", "name", "is_image")
    state = _get_page_state(order, items)
    is_quote = state in {"quote", "rejected"}
    link_path = get_link_path(order)
    return build_business_context(workspace) | {
        "public_url": settings.PUBLIC_URL,
        "link_path": link_path,
        "logo_path": workspace.logo_id and f"{link_path}/logo/{workspace.logo_id}",
        "title": texts["quote_title" if is_quote else "order_title"].format(number=order.number),
        "state": state,
        "headline": texts["states"][state],
        "is_quote": is_quote,
        "revision": order.revision,
        "validity": is_quote and _describe_validity(order, formatter),
        "customer_name": order.customer and order.customer.name,
        "asset": _build_asset(order),
        "steps": _list_steps(order, formatter),
        "item_groups": _list_item_groups(order, items, formatter),
        "totals": items and _build_totals(order, items, formatter),
        "notes": order.customer_notes,
        "photos": [attachment for attachment in attachments if attachment["is_image"]],
        "files": [attachment for attachment in attachments if not attachment["is_image"]],
        "checklist": _list_inspected_entries(order),
        "terms": _build_terms(workspace),
        "payment": _build_payment(order, formatter),
        "rejection_comment": order.rejection_comment,
        "rating": order.rating,
        "rating_comment": order.rating_comment,
        "rating_values": RATING_VALUES,
        "max_comment_length": MAX_COMMENT_LENGTH,
    }


def _get_page_state(order: Order, items: list[OrderItem]) -> str:
    if order.status != OrderStatus.QUOTE:
        return order.status
    if not items:
        return "drop_off"
    return "rejected" if order.rejected_at else "quote"


def _describe_validity(order: Order, formatter: Formatter) -> str:
    workspace = order.workspace
    if not workspace.quote_validity_days:
        return ""
    now = timezone.localtime(timezone=workspace.tzinfo)
    issued_at = (order.sent_at or order.rejected_at or now).astimezone(workspace.tzinfo)
    valid_until = issued_at + timedelta(days=workspace.quote_validity_days)
    key = "expired_on" if valid_until.date() < now.date() else "valid_until"
    template: str = TEXTS[workspace.locale][key]
    return template.format(date=formatter.format_date(valid_until))


def _build_asset(order: Order) -> Context | None:
    if order.asset is None:
        return None
    return {
        "kind": TEXTS[order.workspace.locale]["asset_kinds"][order.asset.kind],
        "label": order.asset.label,
        "plate": format_plate(order.asset.plate or ""),
        "serial": order.asset.serial,
    }


def _list_steps(order: Order, formatter: Formatter) -> list[Context]:
    instants = {
        OrderStatus.QUOTE: order.created_at,
        OrderStatus.APPROVED: order.approved_at,
        OrderStatus.IN_PROGRESS: order.started_at,
        OrderStatus.COMPLETED: order.completed_at,
    }
    current_index = list(instants).index(OrderStatus(order.status))
    return [
        {
            "label": TEXTS[order.workspace.locale]["steps"][status],
            "date": instant and formatter.format_day_and_month(instant),
            "is_reached": index <= current_index,
            "is_current": index == current_index,
        }
        for index, (status, instant) in enumerate(instants.items())
    ]


def _list_item_groups(order: Order, items: list[OrderItem], formatter: Formatter) -> list[Context]:
    titles = TEXTS[order.workspace.locale]["item_types"]
    return [
        {"title": titles[item_type], "lines": lines}
        for item_type in ItemType
        if (lines := [_build_line(item, formatter) for item in items if item.type == item_type])
    ]


def _build_line(item: OrderItem, formatter: Formatter) -> Context:
    quantity = f"{formatter.format_quantity(item.qty)} {item.unit}".strip()
    if item.price_missing:
        return {"name": item.name, "detail": quantity, "total": None}
    return {
        "name": item.name,
        "detail": f"{quantity} × {formatter.format_money(item.unit_price_cents)}",
        "total": formatter.format_money(item.total_cents),
    }


def _build_totals(order: Order, items: list[OrderItem], formatter: Formatter) -> Context:
    subtotal_cents = sum(item.total_cents for item in items)
    discount_cents = min(order.discount_cents, subtotal_cents)
    return {
        "subtotal": formatter.format_money(subtotal_cents),
        "discount": discount_cents and formatter.format_money(-discount_cents),
        "total": formatter.format_money(order.total_cents),
        "is_partial": any(item.price_missing for item in items),
    }


def _list_inspected_entries(order: Order) -> list[Context]:
    labels = TEXTS[order.workspace.locale]["checklist_states"]
    entries = order.checklist_entries.exclude(state=None).values("item", "note", "state")
    return [{**entry, "label": labels[entry["state"]]} for entry in entries]


def _build_terms(workspace: Workspace) -> dict[str, str]:
    texts, day_count = TEXTS[workspace.locale], workspace.warranty_days
    period = texts["one_day" if day_count == 1 else "days"].format(count=day_count)
    terms = {
        texts["payment_terms"]: workspace.payment_terms,
        texts["warranty"]: f"{period if day_count else ''}\n{workspace.warranty_text}".strip(),
    }
    return {title: text for title, text in terms.items() if text}


def _build_payment(order: Order, formatter: Formatter) -> Context | None:
    request = find_payment_request(order)
    if request is None:
        return None
    amount = formatter.format_money(request.amount_cents)
    if request.status == PaymentRequestStatus.PAID:
        return {"amount": amount, "is_pending": False}
    br_code = build_br_code(
        key=order.workspace.pix_key or "",
        merchant_name=order.workspace.name,
        merchant_city=order.workspace.city,
        amount_cents=request.amount_cents,
        txid=request.provider_ref,
    )
    return {
        "amount": amount,
        "is_pending": True,
        "is_reported": request.reported_paid_at is not None,
        "request_id": request.id,
        "br_code": br_code,
        "qr_code_uri": _render_qr_code(br_code),
    }


# Encoding takes longer than the rest of the page, which a customer opens several times.
@lru_cache(maxsize=QR_CACHE_SIZE)
def _render_qr_code(content: str) -> str:
    return segno.make_qr(content, error="M").png_data_uri(scale=QR_PIXELS_PER_MODULE)
