import asyncio

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

# The layer's own socket timeout is longer than the app waits for a response.
PUBLISH_TIMEOUT_SECONDS = 2


def publish_on_commit(*, group_name: str, message_type: str) -> None:
    """Sends `{"type": message_type}` to the WebSocket consumers in `group_name`.

    A Redis outage is logged and does not fail the request, whose write is already committed.
    """

    async def send_message() -> None:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
            await channel_layer.group_send(group_name, {"type": message_type})

    transaction.on_commit(lambda: async_to_sync(send_message)(), robust=True)
