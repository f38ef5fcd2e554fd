"""Keeps recent groundings in this process's memory, so a repeated fill builds no index."""

import threading
from collections.abc import Hashable
from typing import NamedTuple

from cachetools import TTLCache, cached

from ai_fill import selectors
from ai_fill.context_schema import Context
from ai_fill.executor import text_executor
from ai_fill.pipeline.context import Locale
from ai_fill.pipeline.grounding import Grounding, build_grounding
from workspaces.models import Workspace

TIME_TO_LIVE_SECONDS = 10 * 60
MAX_CACHED_RECORD_COUNT = 100_000
# The fixed cost of an entry, in records. It bounds the number of small entries.
ENTRY_OVERHEAD_RECORD_COUNT = 100
# With more changes than this since its snapshot, such as after an import, a workspace is reread.
MAX_CHANGED_RECORD_COUNT = 200


class Snapshot(NamedTuple):
    grounding: Grounding
    sync_version: int = 0

    def count_records(self) -> int:
        grounding = self.grounding
        return grounding.catalog_count + grounding.customer_count + ENTRY_OVERHEAD_RECORD_COUNT


_cache: TTLCache[Hashable, Snapshot] = TTLCache(
    MAX_CACHED_RECORD_COUNT,
    TIME_TO_LIVE_SECONDS,
    getsizeof=Snapshot.count_records,
)
_condition = threading.Condition()


def get_guest_grounding(context: Context) -> Grounding:
    return _get_guest_snapshot(context).grounding


def get_workspace_grounding(workspace: Workspace, locale: Locale) -> Grounding:
    """Returns the cached snapshot of `workspace`, overridden by the rows written since."""
    grounding, version = _get_workspace_snapshot(workspace, locale)
    if version >= workspace.sync_version:
        return grounding
    if not selectors.has_removed_records(workspace, after_version=version):
        catalog = selectors.list_catalog_records(workspace, after_version=version)
        customers = selectors.list_customer_records(workspace, after_version=version)
        if len(catalog) + len(customers) <= MAX_CHANGED_RECORD_COUNT:
            return grounding.with_overrides(catalog, customers)
    with _condition:
        _cache.pop(_build_workspace_key(workspace, locale), None)
    return _get_workspace_snapshot(workspace, locale).grounding


def _build_guest_key(context: Context) -> Hashable:
    return context.compute_records_digest(), context.locale


def _build_workspace_key(workspace: Workspace, locale: Locale) -> Hashable:
    return workspace.id, workspace.restore_epoch, locale


@cached(_cache, key=_build_guest_key, condition=_condition)
def _get_guest_snapshot(context: Context) -> Snapshot:
    return Snapshot(
        text_executor.run_task(lambda: build_grounding(*context.to_records(), context.locale))
    )


@cached(_cache, key=_build_workspace_key, condition=_condition)
def _get_workspace_snapshot(workspace: Workspace, locale: Locale) -> Snapshot:
    # `sync_version` was read before the rows, so a concurrent write is applied again, not missed.
    catalog = selectors.list_catalog_records(workspace)
    customers = selectors.list_customer_records(workspace)
    assets = selectors.list_unowned_asset_records(workspace)
    grounding = text_executor.run_task(lambda: build_grounding(catalog, customers, locale, assets))
    return Snapshot(grounding, workspace.sync_version)
