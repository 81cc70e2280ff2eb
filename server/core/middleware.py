import json
from collections.abc import Callable

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)
from django.conf import settings
from django.utils.decorators import sync_and_async_middleware
from django.views.decorators.cache import cache_control

from core.errors import ApiError, ErrorCode


@sync_and_async_middleware
def prevent_response_caching(get_response: Callable[..., object]) -> Callable[..., object]:
    """Without `no-store`, iOS writes requests and responses, tokens included, to its URL cache."""
    return cache_control(no_store=True)(get_response)


class BodySizeLimitMiddleware:
    """Refuses an HTTP request whose body exceeds the limit for its path.

    This is ASGI middleware because Django spools the entire body to disk before any of its own
    middleware runs.
    """

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        max_bytes = settings.MAX_BODY_BYTES_BY_PATH.get(scope["path"], settings.MAX_BODY_BYTES)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await send_refusal(send, max_bytes)
            return

        received_bytes = 0

        # A chunked request declares no length, so its bytes are counted as they arrive.
        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            message = await receive()
            if message["type"] == "http.request":
                received_bytes += len(message.get("body", b""))
            if received_bytes <= max_bytes:
                return message
            await send_refusal(send, max_bytes)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def send_refusal(send: ASGISendCallable, max_bytes: int) -> None:
    error = ApiError(ErrorCode.REQUEST_TOO_LARGE, f"The request body exceeds {max_bytes} bytes.")
    body = json.dumps(error.body).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send(
        {
            "type": "http.response.start",
            "status": error.code.status,
            "headers": headers,
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": body, "more_body": False})
