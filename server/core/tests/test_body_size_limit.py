import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

# Django's request signals touch the database connection.
pytestmark = pytest.mark.django_db(transaction=True)

LIMITS = [("/account", 65_536), ("/sync", 5_242_880), ("/photos", 10_551_296)]


def open_request(path, *headers):
    scope = {
        "type": "http",
        "method": "POST",
        "path": path,
        "headers": [(b"host", b"testserver"), *headers],
    }
    return ApplicationCommunicator(application, scope)


async def send_chunk(request, size, *, is_last=False):
    await request.send_input(
        {"type": "http.request", "body": bytes(size), "more_body": not is_last}
    )


async def receive_response(request):
    start = await request.receive_output(timeout=10)
    body = await request.receive_output(timeout=10)
    await request.wait(timeout=10)
    return start["status"], json.loads(body["body"])


def create_refusal(max_bytes):
    message = f"The request body exceeds {max_bytes} bytes."
    return 413, {"code": "request_too_large", "message": message}


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
async def test_declared_length_past_the_limit_is_refused_before_the_body(path, max_bytes):
    request = open_request(path, (b"content-length", b"%d" % (max_bytes + 1)))

    assert await receive_response(request) == create_refusal(max_bytes)


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
async def test_chunked_body_is_refused_when_it_passes_the_limit(path, max_bytes):
    request = open_request(path)
    await send_chunk(request, max_bytes)
    await send_chunk(request, 1)

    assert await receive_response(request) == create_refusal(max_bytes)
    assert await request.receive_nothing()


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
async def test_body_at_the_limit_reaches_the_view(path, max_bytes):
    request = open_request(path, (b"content-length", b"%d" % max_bytes))
    await send_chunk(request, max_bytes, is_last=True)

    _, body = await receive_response(request)

    assert body["code"] == "not_authenticated"
