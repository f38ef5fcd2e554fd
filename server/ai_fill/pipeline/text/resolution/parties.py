"""Resolves the customer and the asset together, since each can settle the other."""

from dataclasses import dataclass

from ai_fill.pipeline.context import Customer
from ai_fill.pipeline.operations import SetAsset, SetCustomer
from ai_fill.pipeline.text.language.tags import Tag
from ai_fill.pipeline.text.matching.entries import AssetEntry
from ai_fill.pipeline.text.matching.item_match import prefer_matching
from ai_fill.pipeline.text.resolution.assets import select_assets
from ai_fill.pipeline.text.resolution.customers import find_customer_span, list_customer_candidates
from ai_fill.pipeline.text.resolution.names import format_asset_label, format_person_name
from ai_fill.pipeline.text.spans.span import Kind, Span
from ai_fill.pipeline.text.utterance import Utterance


@dataclass(frozen=True)
class Parties:
    customer: SetCustomer | None
    asset: SetAsset | None
    # The label whose model selects model-specific parts.
    asset_label: str | None


def resolve_parties(utterance: Utterance, spans: list[Span]) -> Parties:
    index = utterance.index
    name_span = find_customer_span(utterance, spans)
    phone, plate, serial = (
        _find_identifier(spans, kind) for kind in (Kind.PHONE, Kind.PLATE, Kind.SERIAL)
    )
    customers = list_customer_candidates(utterance, spans, name_span, phone)
    identified = index.find_asset_by_plate(plate or "") or index.find_asset_by_serial(serial or "")
    if identified:
        assets = [identified]
    else:
        draft_customer = index.get_customer(utterance.draft.customer_id)
        owners = customers or ([draft_customer] if draft_customer and name_span is None else [])
        assets = select_assets(utterance, spans, _list_assets(utterance, owners, plate, serial))
    if identified and identified.owner and name_span is None:
        customers = [identified.owner]
    customers = prefer_matching(
        customers, lambda customer: any(entry.owner is customer for entry in assets)
    )
    asset = _build_asset(utterance, spans, assets, plate, serial)
    return Parties(
        _build_customer(utterance, spans, name_span, customers, phone),
        asset,
        _find_asset_label(utterance, spans, asset),
    )


def _find_identifier(spans: list[Span], kind: Kind) -> str | None:
    return next((span.identifier for span in reversed(spans) if span.kind is kind), None)


def _join_source_text(utterance: Utterance, spans: list[Span], *kinds: Kind) -> str:
    return " ".join(
        utterance.get_text(span.start, span.end) for span in spans if span.kind in kinds
    )


def _list_assets(
    utterance: Utterance, owners: list[Customer], plate: str | None, serial: str | None
) -> list[AssetEntry]:
    """Return the assets of `owners`, except those that an unknown plate or serial rules out."""
    assets = (asset for owner in owners for asset in owner.assets)
    possible = (
        asset for asset in assets if not (plate and asset.plate) and not (serial and asset.serial)
    )
    return [entry for asset in possible if (entry := utterance.index.get_asset(asset.id))]


def _build_customer(
    utterance: Utterance,
    spans: list[Span],
    name_span: Span | None,
    customers: list[Customer],
    phone: str | None,
) -> SetCustomer | None:
    if name_span is None:
        if len(customers) != 1:
            return None
        source_text = _join_source_text(utterance, spans, Kind.PHONE, Kind.PLATE, Kind.SERIAL)
        return SetCustomer(
            customer_id=customers[0].id,
            name=customers[0].name,
            phone=customers[0].phone or phone,
            is_partial_match=not source_text,
            source_text=source_text or _join_source_text(utterance, spans, Kind.ASSET),
        )
    source_text = utterance.get_text(name_span.start, name_span.end)
    if len(customers) == 1:
        customer = customers[0]
        is_partial = name_span.end - name_span.start < max(len(customer.name.split()), 2) and not (
            phone and phone == customer.phone
        )
        return SetCustomer(
            customer_id=customer.id,
            name=customer.name,
            phone=customer.phone or phone,
            is_partial_match=is_partial,
            source_text=source_text,
        )
    return SetCustomer(
        customer_id=None,
        name=format_person_name(utterance, name_span),
        phone=phone,
        candidate_ids=tuple(customer.id for customer in customers),
        source_text=source_text,
    )


def _build_asset(
    utterance: Utterance,
    spans: list[Span],
    assets: list[AssetEntry],
    plate: str | None,
    serial: str | None,
) -> SetAsset | None:
    source_text = _join_source_text(utterance, spans, Kind.ASSET, Kind.PLATE, Kind.SERIAL)
    if len(assets) == 1:
        asset = assets[0].asset
        return SetAsset(
            asset_id=asset.id,
            label=asset.label,
            plate=asset.plate or plate,
            serial=asset.serial or serial,
            source_text=source_text,
        )
    label_spans = [
        span for index, span in enumerate(spans) if _names_new_asset(utterance, spans, index)
    ]
    if not (assets or label_spans or plate or serial):
        return None
    return SetAsset(
        asset_id=None,
        label=format_asset_label(utterance, label_spans),
        plate=plate,
        serial=serial,
        candidate_ids=tuple(entry.id for entry in assets),
        source_text=source_text,
    )


def _names_new_asset(utterance: Utterance, spans: list[Span], index: int) -> bool:
    span = spans[index]
    if span.kind is not Kind.ASSET:
        return False
    if (
        span.tags == {Tag.AMBIGUOUS_MODEL}
        and Tag.AMBIGUOUS_MODEL not in utterance.tokens[span.start].tags
    ):
        # An unlisted word of some other customer's label is a model only if it opens that label.
        term = utterance.tokens[span.start].text
        return any(term in entry.terms[:2] for entry in utterance.index.assets.find_records([term]))
    if utterance.draft.asset_id and not span.has_any((Tag.MODEL, Tag.MAKE)):
        return False
    previous = spans[index - 1]
    is_in_item_name = (
        not span.boundary
        and previous.match is not None
        and any(entry.model for entry in previous.match.entries)
    )
    return not is_in_item_name or any(
        other.kind is Kind.CUSTOMER and not other.customers for other in spans
    )


def _find_asset_label(
    utterance: Utterance, spans: list[Span], asset: SetAsset | None
) -> str | None:
    if asset and asset.label:
        return asset.label
    if label := format_asset_label(
        utterance, [span for span in spans if span.kind is Kind.ASSET and Tag.MODEL in span.tags]
    ):
        return label
    entry = utterance.index.get_asset(utterance.draft.asset_id)
    return entry.asset.label if entry else utterance.draft.asset_label
