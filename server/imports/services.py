"""A preview and an import share one path. Rows are parsed before the workspace is locked."""

from contextlib import AbstractContextManager, nullcontext
from functools import partial

from catalog.models import CatalogItem
from customers.models import Asset, Customer
from imports.bulk_save import save_records
from imports.catalog_merge import CatalogMerge
from imports.catalog_rows import CatalogRowParser
from imports.columns import ImportKind
from imports.customer_merge import CustomerMerge
from imports.customer_rows import parse_customer_row
from imports.report import Report
from imports.tables import read_table
from workspaces.actors import Actor
from workspaces.models import Permission, Workspace
from workspaces.writes import Write, begin_write


def import_customers(*, actor: Actor, content: bytes, dry_run: bool = False) -> Report:
    workspace = Workspace.objects.get(id=actor.workspace_id)
    report = Report(read_table(content, ImportKind.CUSTOMERS))
    entries = report.parse_rows(partial(parse_customer_row, phone_region=workspace.phone_region))
    with _begin_import(actor, dry_run) as write:
        merge = CustomerMerge(workspace)
        report.merge_entries(entries, merge.merge_entry)
        if write:
            save_records(write, Customer, merge.changed_customers.values())
            save_records(write, Asset, merge.changed_assets.values())
    return report


def import_catalog(*, actor: Actor, content: bytes, dry_run: bool = False) -> Report:
    actor.require_permission(Permission.PRICE_EDITS)
    workspace = Workspace.objects.get(id=actor.workspace_id)
    report = Report(read_table(content, ImportKind.CATALOG))
    parser = CatalogRowParser(report.table, workspace.locale)
    entries = report.parse_rows(parser.parse_row)
    with _begin_import(actor, dry_run) as write:
        merge = CatalogMerge(workspace, parser.default_type)
        report.merge_entries(entries, merge.merge_entry)
        if write:
            save_records(write, CatalogItem, merge.changed_items)
    return report


def _begin_import(actor: Actor, dry_run: bool) -> AbstractContextManager[Write | None]:
    return nullcontext() if dry_run else begin_write(actor)
