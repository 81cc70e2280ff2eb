from datetime import timedelta

import pytest
import redis
from asgiref.sync import sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from accounts.services.sessions import revoke_session
from accounts.tokens import create_tokens
from config.asgi import application
from vehicles.consumers import SyncConsumer
from vehicles.tests.phone import build_parents, send_changes

pytestmark = pytest.mark.django_db(transaction=True)

CHANGES_AVAILABLE = {"type": "changesAvailable"}
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


class UnreachableChannelLayer(InMemoryChannelLayer):
    async def receive(self, channel):
        raise redis.ConnectionError("refused")


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws/sync")
    yield communicator
    await communicator.disconnect()


async def authenticate_socket(socket, session):
    await socket.connect()
    await socket.send_to(create_tokens(session).access_token)
    assert await socket.receive_json_from(timeout=5) == CHANGES_AVAILABLE


async def test_write_notifies_the_account(socket, session, api_client):
    await authenticate_socket(socket, session)

    await sync_to_async(send_changes)(api_client, build_parents())

    assert await socket.receive_json_from(timeout=5) == CHANGES_AVAILABLE


async def test_read_and_write_of_another_account_notify_nobody(
    socket, session, api_client, other_client
):
    await authenticate_socket(socket, session)

    await sync_to_async(send_changes)(api_client)
    await sync_to_async(send_changes)(other_client, build_parents())

    assert await socket.receive_nothing()


async def test_messages_after_the_token_are_ignored(socket, session):
    await authenticate_socket(socket, session)

    await socket.send_to("anything")

    assert await socket.receive_nothing()


@pytest.mark.parametrize("message", [{"text_data": "not a token"}, {"bytes_data": b"\xff"}])
async def test_invalid_token_closes_the_socket(socket, message):
    await socket.connect()

    await socket.send_to(**message)

    assert await socket.receive_output(timeout=5) == UNAUTHORIZED_CLOSE


async def test_missing_token_closes_the_socket(socket, monkeypatch):
    monkeypatch.setattr(SyncConsumer, "authentication_timeout_seconds", 0.05)

    await socket.connect()

    assert await socket.receive_output(timeout=5) == UNAUTHORIZED_CLOSE


async def test_token_expiry_closes_the_socket(socket, session, monkeypatch):
    monkeypatch.setattr(AccessToken, "lifetime", timedelta(seconds=2))

    await authenticate_socket(socket, session)

    assert await socket.receive_output(timeout=5) == UNAUTHORIZED_CLOSE


async def test_revoked_session_closes_the_socket(socket, session):
    await authenticate_socket(socket, session)

    await sync_to_async(revoke_session)(user=session.user, session_id=session.id)

    assert await socket.receive_output(timeout=5) == UNAUTHORIZED_CLOSE


async def test_redis_outage_ends_the_consumer_with_one_log_line(socket, settings, caplog):
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": f"{__name__}.UnreachableChannelLayer"}}

    await socket.send_input({"type": "websocket.connect"})
    await socket.wait(timeout=5)

    assert caplog.messages == ["Closing a sync socket, because a service is unavailable: refused"]
