import asyncio
import json
import logging
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone

from accounts.services.sessions import (
    AccessGrant,
    authenticate_access_token,
    get_session_group_name,
)
from core.error_handlers import DATABASE_ERRORS, REDIS_ERRORS
from core.errors import ApiError
from vehicles.services.sync import get_account_group_name

logger = logging.getLogger(__name__)

UNAUTHORIZED_CLOSE_CODE = 4401


class SyncConsumer(AsyncWebsocketConsumer):
    """Tells a phone that changes are available. The phone's first message is its access token."""

    authentication_timeout_seconds = 5.0

    close_task: asyncio.Task[None] | None = None
    has_received_message = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (*DATABASE_ERRORS, *REDIS_ERRORS) as error:
            # Returning closes the socket, and the phone reconnects with growing delays.
            logger.error("Closing a sync socket, because a service is unavailable: %s", error)
        finally:
            self.cancel_close()

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(self.authentication_timeout_seconds)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.has_received_message:
            return
        self.has_received_message = True
        try:
            grant = await database_sync_to_async(authenticate_access_token)(
                access_token=text_data or ""
            )
        except ApiError:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.schedule_close((grant.expires_at - timezone.now()).total_seconds())
        await self.join_groups(grant)
        # Covers the changes that were written while this phone had no socket.
        await self.changes_available({})

    async def changes_available(self, event: dict[str, Any]) -> None:
        await self.send(json.dumps({"type": "changesAvailable"}))

    async def session_ended(self, event: dict[str, Any]) -> None:
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def join_groups(self, grant: AccessGrant) -> None:
        # The base class leaves `groups` on disconnect.
        self.groups = [
            get_account_group_name(grant.session.user_id),
            get_session_group_name(grant.session.id),
        ]
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)

    def schedule_close(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(UNAUTHORIZED_CLOSE_CODE)

        self.cancel_close()
        self.close_task = asyncio.create_task(close_after_delay())

    def cancel_close(self) -> None:
        if self.close_task:
            self.close_task.cancel()
