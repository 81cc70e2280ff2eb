from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def publish_on_commit(*, group_name: str, message_type: str) -> None:
    """Sends `{"type": message_type}` to the WebSocket consumers in `group_name`.

    A Redis outage is logged and does not fail the request, whose write is already committed.
    """

    def publish_message() -> None:
        channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        async_to_sync(channel_layer.group_send)(group_name, {"type": message_type})

    transaction.on_commit(publish_message, robust=True)
