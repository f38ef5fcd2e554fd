"""The `/live` WebSocket. It carries only the workspace's version, never a record."""

import asyncio
import json
import logging
from contextlib import suppress
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from sync.pull import get_head_version
from workspaces.authentication import authenticate_access_token
from workspaces.live import get_group_name
from workspaces.models import Member

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401
TRY_AGAIN_LATER_CLOSE_CODE = 1013


class LiveConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """Expects `{"token": ...}` as the first message: a token in the URL would reach logs."""

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        try:
            await super().__call__(scope, receive, send)
        except (OperationalError, RedisError) as error:
            # The phone reconnects, which renews a subscription that Redis may have lost.
            logger.warning("Closing a live socket: %r", error)
            await self.close(TRY_AGAIN_LATER_CLOSE_CODE)
        finally:
            self.timeout_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.groups:
            return
        self.timeout_task.cancel()
        try:
            token = str(json.loads(text_data or "")["token"])
            self.member = await database_sync_to_async(authenticate_access_token)(token)
        except (AuthenticationFailed, KeyError, TypeError, ValueError):
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        group_name = get_group_name(self.member.workspace_id)
        # Channels discards the entries of `groups` on disconnect.
        self.groups.append(group_name)
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Read after subscribing, so that no write falls between the two.
        version = await database_sync_to_async(get_head_version)(self.member.workspace_id)
        await self.send_version({"version": version})

    async def send_version(self, event: dict[str, Any]) -> None:
        # A member's removal is a write too, so its own broadcast closes that member's sockets.
        if await database_sync_to_async(_is_active)(self.member):
            # uvicorn raises this if its ping timeout closed the socket during the query.
            with suppress(RuntimeError):
                await self.send(json.dumps({"version": event["version"]}))
        else:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)


def _is_active(member: Member) -> bool:
    return Member.objects.filter(id=member.id, user=member.user_id, active=True).exists()
