"""Tells a workspace's connected phones that its version changed."""

import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

logger = logging.getLogger(__name__)

BROADCAST_TIMEOUT_SECONDS = 0.25


def get_group_name(workspace_id: UUID) -> str:
    return f"workspace.{workspace_id}"


async def _send_version(workspace_id: UUID, version: int) -> None:
    async with asyncio.timeout(BROADCAST_TIMEOUT_SECONDS):
        await get_channel_layer().group_send(
            get_group_name(workspace_id), {"type": "send.version", "version": version}
        )


def broadcast_version(workspace_id: UUID, version: int) -> None:
    """Never raises: the write is committed, and phones that miss the message still poll."""
    try:
        async_to_sync(_send_version)(workspace_id, version)
    except Exception:
        logger.warning("Broadcast to workspace %s failed.", workspace_id, exc_info=True)
