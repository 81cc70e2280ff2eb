import re

from django.core import mail

from testing.clients import create_client


def get_last_code() -> str:
    return re.search(r"\d{6}", mail.outbox[-1].subject).group()


def receive_code(email: str) -> str:
    """Requests a code through the API and returns it from the e-mail."""
    assert create_client().post("/auth/code/request", {"email": email}).status_code == 204
    return get_last_code()


def get_wrong_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06}"
