import asyncio

from core.messaging import publish_on_commit


def test_unresponsive_channel_layer_is_logged_and_not_raised(transactional_db, monkeypatch, caplog):
    async def block_forever(*arguments):
        await asyncio.Event().wait()

    monkeypatch.setattr("channels.layers.InMemoryChannelLayer.group_send", block_forever)
    monkeypatch.setattr("core.messaging.PUBLISH_TIMEOUT_SECONDS", 0.01)

    publish_on_commit(group_name="group", message_type="message")

    assert [record.exc_info[0] for record in caplog.records] == [TimeoutError]
