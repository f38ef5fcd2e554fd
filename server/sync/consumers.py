"""The `/live` WebSocket. It carries only the workspace's version, never a record."""

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from sync.pull import get_head_version
from workspaces.authentication import authenticate_access_token
from workspaces.live import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401


class LiveConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """Expects `{"token": ...}` as the first message: a token in the URL would reach logs."""

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.groups:
            return
        self.timeout_task.cancel()
        try:
            token = str(json.loads(text_data or "")["token"])
            member = await database_sync_to_async(authenticate_access_token)(token)
        except (AuthenticationFailed, KeyError, TypeError, ValueError):
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        group_name = get_group_name(member.workspace_id)
        # Channels discards the entries of `groups` on disconnect.
        self.groups.append(group_name)
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Read after subscribing, so that no write falls between the two.
        version = await database_sync_to_async(get_head_version)(member.workspace_id)
        await self.send_version({"version": version})

    async def send_version(self, event: dict[str, Any]) -> None:
        await self.send(json.dumps({"version": event["version"]}))

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)
