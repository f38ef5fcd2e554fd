"""Tells a workspace's connected phones that its version changed."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

logger = logging.getLogger(__name__)

BROADCAST_TIMEOUT_SECONDS = 1


_deferred_versions: ContextVar[dict[UUID, int] | None] = ContextVar("versions", default=None)


def get_group_name(workspace_id: UUID) -> str:
    return f"workspace.{workspace_id}"


async def _send_version(workspace_id: UUID, version: int) -> None:
    async with asyncio.timeout(BROADCAST_TIMEOUT_SECONDS):
        await get_channel_layer().group_send(
            get_group_name(workspace_id), {"type": "send.version", "version": version}
        )


def broadcast_version(workspace_id: UUID, version: int) -> None:
    """Never raises: the write is committed, and phones that miss the message still poll."""
    if (deferred_versions := _deferred_versions.get()) is not None:
        deferred_versions[workspace_id] = version
        return
    try:
        async_to_sync(_send_version)(workspace_id, version)
    except Exception as error:
        logger.warning("Broadcast to workspace %s failed: %r", workspace_id, error)


@contextmanager
def coalesce_broadcasts() -> Iterator[None]:
    """Sends one message for all the writes of the block, so a batch costs one timeout at most."""
    deferred_versions: dict[UUID, int] = {}
    token = _deferred_versions.set(deferred_versions)
    try:
        yield
    finally:
        _deferred_versions.reset(token)
        for workspace_id, version in deferred_versions.items():
            broadcast_version(workspace_id, version)
