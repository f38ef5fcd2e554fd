"""Reads the next page of a workspace's changes, ordered by (version, id) across all tables."""

from dataclasses import dataclass, field, replace
from typing import Any, NamedTuple
from uuid import UUID

from django.db import connection
from django.db.models import Q

from sync.collections import COLLECTIONS, Collection
from sync.cursors import Cursor
from sync.rows import list_records
from workspaces.models import Member, Tombstone, Workspace

PAGE_SIZE = 5000
MAX_UUID = UUID(int=2**128 - 1)
TOMBSTONE_TABLE = Tombstone._meta.db_table

# Each branch is a range scan of the table's (workspace, version, id) index.
TABLE_KEYS_SQL = """
    (SELECT '{table}' AS table_name, version, {id_column} AS id FROM {table}
     WHERE {workspace_column} = %(workspace_id)s
       AND (version, {id_column}) > (%(version)s, %(id)s) AND version <= %(head_version)s
     ORDER BY version, {id_column} LIMIT %(page_size)s)
"""
PAGE_EXTENT_SQL = """
    WITH page AS (
        SELECT * FROM ({table_keys}) AS keys
        ORDER BY version, id FETCH FIRST %(page_size)s ROWS WITH TIES
    )
    SELECT (SELECT array_agg(DISTINCT table_name) FROM page),
           (SELECT count(*) FROM page), version, id
    FROM page ORDER BY version DESC, id DESC LIMIT 1
"""


class PageExtent(NamedTuple):
    tables: list[str]
    row_count: int
    last_version: int
    last_id: UUID


@dataclass
class Page:
    cursor: Cursor
    has_more: bool = False
    changes: dict[str, list[dict[str, Any]]] = field(
        default_factory=lambda: {collection.name: [] for collection in COLLECTIONS}
    )
    tombstones: list[dict[str, str]] = field(default_factory=list)


def get_head_version(workspace_id: UUID) -> int:
    return Workspace.objects.values_list("sync_version", flat=True).get(id=workspace_id)


def pull_page(*, member: Member, cursor: Cursor, head_version: int) -> Page:
    """Returns the changes after `cursor`, up to the committed version `head_version`."""
    page = Page(cursor=replace(cursor, version=head_version, id=None))
    if cursor == page.cursor:
        return page

    collections = [collection for collection in COLLECTIONS if collection.is_visible_to(member)]
    extent = _measure_page(member, collections, cursor, head_version)
    is_full = extent.row_count >= PAGE_SIZE
    if is_full:
        page.cursor = replace(cursor, version=extent.last_version, id=extent.last_id)
    in_page = _build_range(cursor, page.cursor, "id")
    for collection in collections:
        if collection.table in extent.tables:
            page.changes[collection.name] = list_records(collection, member, in_page)
    if TOMBSTONE_TABLE in extent.tables:
        page.tombstones = _list_tombstones(member, collections, cursor, page.cursor)

    # A write during these reads may have moved one of the page's records to a later version.
    page.has_more = is_full or get_head_version(member.workspace_id) > head_version
    return page


def _measure_page(
    member: Member, collections: list[Collection], cursor: Cursor, head_version: int
) -> PageExtent:
    sources = [(collection.table, collection.workspace_column, "id") for collection in collections]
    sources.append((TOMBSTONE_TABLE, "workspace_id", "record_id"))
    table_keys = " UNION ALL ".join(
        TABLE_KEYS_SQL.format(table=table, workspace_column=workspace_column, id_column=id_column)
        for table, workspace_column, id_column in sources
    )
    parameters: dict[str, Any] = {
        "workspace_id": member.workspace_id,
        "version": cursor.version,
        "id": cursor.id or MAX_UUID,
        "head_version": head_version,
        "page_size": PAGE_SIZE,
    }
    with connection.cursor() as database_cursor:
        database_cursor.execute(PAGE_EXTENT_SQL.format(table_keys=table_keys), parameters)
        row = database_cursor.fetchone()
    return PageExtent(*row) if row else PageExtent([], 0, head_version, MAX_UUID)


def _build_range(start: Cursor, end: Cursor, id_column: str) -> Q:
    """Matches the rows after `start`, up to and including `end`."""
    after_start = Q(version__gt=start.version)
    if start.id:
        after_start = Q(version__gte=start.version) & (
            after_start | Q((f"{id_column}__gt", start.id))
        )
    until_end = Q(version__lte=end.version)
    if end.id:
        until_end &= Q(version__lt=end.version) | Q((f"{id_column}__lte", end.id))
    return after_start & until_end


def _list_tombstones(
    member: Member, collections: list[Collection], start: Cursor, end: Cursor
) -> list[dict[str, str]]:
    collection_names = {collection.model.__name__: collection.name for collection in collections}
    tombstones = member.workspace.tombstones.filter(
        _build_range(start, end, "record_id"), model_name__in=collection_names
    )
    return [
        {"collection": collection_names[model_name], "id": str(record_id)}
        for model_name, record_id in tombstones.values_list("model_name", "record_id")
    ]
