import logging
import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from django.core.cache import cache

from accounts.models import OneTimeCode
from testing.clients import create_client, get_error
from testing.factories import PASSWORD
from testing.mail import get_last_code, receive_code
from testing.servers import reserve_closed_port

pytestmark = pytest.mark.django_db

EMAIL = "owner@example.com"


class RecordingHandler:
    """Answers messages with `refusals` in order, and accepts the following ones."""

    def __init__(self):
        self.refusals = []
        self.messages = []

    async def handle_DATA(self, server, session, envelope):
        if self.refusals:
            return self.refusals.pop(0)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def use_smtp(settings, port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = port


@pytest.fixture
def smtp_handler(settings):
    with reserve_closed_port() as port:
        use_smtp(settings, port)
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller.handler
    controller.stop()


def request_code(**fields):
    return create_client().post("/auth/code/request", {"email": EMAIL, **fields})


def verify_code(code):
    return create_client().post("/auth/code/verify", {"email": EMAIL, "code": code})


def read_code(message):
    return re.search(r"\d{6}", message["Subject"]).group()


def test_code_arrives_over_smtp(smtp_handler):
    request_code()

    [message] = smtp_handler.messages
    assert (message["To"], message["Reply-To"]) == (EMAIL, "support@example.com")
    assert verify_code(read_code(message)).status_code == 200


def test_refused_message_is_retried(smtp_handler):
    smtp_handler.refusals = ["451 Try again later"] * 3

    request_code()

    [message] = smtp_handler.messages
    assert verify_code(read_code(message)).status_code == 200


def test_undeliverable_code_leaves_the_previous_one_valid(smtp_handler):
    request_code()
    smtp_handler.refusals = ["451 Try again later"] * 13

    request_code()

    assert smtp_handler.refusals == []
    assert verify_code(read_code(smtp_handler.messages[0])).status_code == 200


def test_refusals_for_one_recipient_are_not_an_outage(smtp_handler):
    smtp_handler.refusals = ["550 No such user"] * 13
    request_code()

    assert request_code(email="other@example.com").status_code == 204


def test_unreachable_smtp_server_is_reported_to_the_next_request(settings):
    with reserve_closed_port() as port:
        use_smtp(settings, port)
        request_code()

        response = request_code()

    assert get_error(response) == (503, "mail_unavailable")
    assert response["Retry-After"] == "60"


def test_requests_refused_during_an_smtp_outage_are_not_counted():
    cache.set("mail_outage", True)
    for _ in range(5):
        request_code()
    cache.clear()

    assert request_code().status_code == 204


@pytest.mark.parametrize(
    ("language", "subject"),
    [("en", "{} is your Odoledger code"), ("de", "{} ist dein Odoledger-Code")],
)
def test_message_shows_the_code_in_the_requested_language(language, subject, mailoutbox):
    request_code(language=language)

    [message] = mailoutbox
    code = get_last_code()
    assert message.subject == subject.format(code)
    assert f"\n\n{code}\n\n" in message.body
    assert f">{code}<" in message.alternatives[0].content


def test_operator_name_is_escaped_in_the_html_part_only(settings, mailoutbox):
    settings.OPERATOR_NAME = "Nuts & Bolts"

    request_code()

    assert "Nuts & Bolts" in mailoutbox[0].body
    assert "Nuts &amp; Bolts" in mailoutbox[0].alternatives[0].content


def test_only_a_digest_of_the_code_is_stored(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 123456)

    request_code()

    assert "123456" not in OneTimeCode.objects.get().digest


def test_logs_hold_no_code_password_or_token(caplog):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, logger="django")
    client = create_client()

    code = receive_code(EMAIL)
    tokens = verify_code(code).json()
    verify_code(code)
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens['accessToken']}")
    client.put("/account/password", {"newPassword": PASSWORD})
    client.post("/auth/password", {"email": "unknown@example.com", "password": PASSWORD})
    client.post("/auth/sign-out", {"refreshToken": tokens["refreshToken"]})
    client.get("/account")

    assert "Unauthorized: /account" in caplog.text
    for secret in (PASSWORD, tokens["accessToken"], tokens["refreshToken"]):
        assert secret not in caplog.text
    assert not re.search(rf"\b{code}\b", caplog.text)
