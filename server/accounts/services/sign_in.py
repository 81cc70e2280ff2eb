from dataclasses import dataclass

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import CODE_LIFETIME, Session, User
from accounts.services.code_mail import MAIL_OUTAGE_TIMEOUT, is_mail_unavailable
from accounts.services.credentials import verify_code, verify_password
from accounts.services.rate_limits import CODE_REQUEST_LIMIT, lock_counter
from accounts.tasks import send_code
from accounts.tokens import TokenPair, create_tokens
from core.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class SignIn:
    tokens: TokenPair
    user: User


@transaction.atomic
def request_code(*, email: str, language: str = "en") -> None:
    """Queues a code for `email`, without looking at whether it has an account."""
    if is_mail_unavailable():
        raise ApiError(
            ErrorCode.MAIL_UNAVAILABLE,
            "The SMTP server is unavailable.",
            retry_after_seconds=MAIL_OUTAGE_TIMEOUT.seconds,
        )
    counter = lock_counter(email=email)
    CODE_REQUEST_LIMIT.enforce(counter)
    CODE_REQUEST_LIMIT.record_event(counter)
    # Queued before the commit, so that a broker outage fails the request and counts no send.
    send_code.delay(email=email, language=language)


def sign_in_with_code(*, email: str, code: str, device_name: str = "") -> SignIn:
    """Starts a session. The first verified code of an address creates its account."""
    with verify_code(email=email, code=code):
        user, _ = User.objects.get_or_create(
            email=email, defaults={"password": make_password(None)}
        )
        session = Session.objects.create(
            user=user,
            device_name=device_name,
            password_reset_expires_at=timezone.now() + CODE_LIFETIME,
        )
    return SignIn(tokens=create_tokens(session), user=user)


def sign_in_with_password(*, email: str, password: str, device_name: str = "") -> SignIn:
    with verify_password(email=email, password=password):
        user = User.objects.get(email=email)
        session = Session.objects.create(user=user, device_name=device_name)
    return SignIn(tokens=create_tokens(session), user=user)
