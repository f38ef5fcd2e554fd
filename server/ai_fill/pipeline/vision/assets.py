"""Builds the operations for a photographed plate or label."""

from ai_fill.pipeline.operations import AppendNote, Operation, SetAsset, SetCustomer
from ai_fill.pipeline.text.index import MatchIndex
from ai_fill.pipeline.text.matching.entries import AssetEntry
from ai_fill.pipeline.vision.labels import DeviceLabel


def build_plate_operations(number: str, index: MatchIndex) -> tuple[Operation, ...]:
    if entry := index.find_asset_by_plate(number):
        return _select_asset(entry, plate=number, source_text=number)
    return (SetAsset(asset_id=None, label=None, plate=number, source_text=number),)


def build_label_operations(label: DeviceLabel, index: MatchIndex) -> tuple[Operation, ...]:
    if label.known_serial and (entry := index.find_asset_by_serial(label.known_serial)):
        return _select_asset(entry, plate=entry.asset.plate, source_text=label.known_serial)
    serial = label.imei or label.serial
    source_text = " ".join(filter(None, (label.name, serial)))
    set_asset = SetAsset(asset_id=None, label=label.name, serial=serial, source_text=source_text)
    if label.imei and label.serial:
        # An asset has one field for both identifiers.
        text = f"S/N {label.serial}"
        return set_asset, AppendNote(text=text, visibility="internal", source_text=label.serial)
    return (set_asset,)


def _select_asset(
    entry: AssetEntry, *, plate: str | None, source_text: str
) -> tuple[Operation, ...]:
    owner, asset = entry.owner, entry.asset
    set_asset = SetAsset(
        asset_id=asset.id,
        label=asset.label,
        plate=plate,
        serial=asset.serial,
        source_text=source_text,
    )
    if owner is None:
        return (set_asset,)
    set_customer = SetCustomer(
        customer_id=owner.id, name=owner.name, phone=owner.phone, source_text=source_text
    )
    return set_customer, set_asset
