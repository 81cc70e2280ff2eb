import secrets
from datetime import timedelta

from django.conf import settings
from django.core import mail
from django.core.cache import cache
from django.core.mail.backends.base import BaseEmailBackend
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import CODE_LIFETIME, OneTimeCode
from accounts.services.credentials import calculate_code_digest
from core.context_processors import get_operator_context

CODE_LENGTH = 6
MAIL_LANGUAGES = ["en", "de"]

# Workers share their last connection failure with the API, which cannot observe SMTP itself.
MAIL_OUTAGE_KEY = "mail_outage"
MAIL_OUTAGE_TIMEOUT = timedelta(seconds=60)


def is_mail_unavailable() -> bool:
    return cache.has_key(MAIL_OUTAGE_KEY)


def deliver_code(*, email: str, language: str) -> None:
    """Generates a code, stores its HMAC and mails it. If that fails, the previous code holds."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    message = _create_message(email=email, code=code, language=language)
    with _open_mail_connection() as connection:
        stored_code = OneTimeCode.objects.create(
            email=email,
            digest=calculate_code_digest(email=email, code=code),
            expires_at=timezone.now() + CODE_LIFETIME,
        )
        try:
            connection.send_messages([message])
        except Exception:
            stored_code.delete()
            raise


def _open_mail_connection() -> BaseEmailBackend:
    connection: BaseEmailBackend = mail.get_connection()
    try:
        connection.open()
    except OSError:
        cache.set(MAIL_OUTAGE_KEY, True, MAIL_OUTAGE_TIMEOUT.total_seconds())
        raise
    cache.delete(MAIL_OUTAGE_KEY)
    return connection


def _create_message(*, email: str, code: str, language: str) -> mail.EmailMessage:
    context = {
        "code": code,
        "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1),
        **get_operator_context(),
    }
    text = render_to_string(f"accounts/code_mail.{language}.txt", context)
    subject, body = text.split("\n\n", maxsplit=1)
    message = mail.EmailMultiAlternatives(
        subject=subject,
        body=body,
        to=[email],
        reply_to=[settings.SUPPORT_EMAIL],
        headers={"Auto-Submitted": "auto-generated"},
    )
    html_context = {"language": language, "code": code, "paragraphs": body.strip().split("\n\n")}
    message.attach_alternative(
        render_to_string("accounts/code_mail.html", html_context), "text/html"
    )
    return message
