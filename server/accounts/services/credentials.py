"""Checks of codes and passwords.

Each check is a context manager. If the credential is correct, the block runs in the transaction
that verified it, so a failed block does not consume a code. If it is wrong, the failure is
committed before `ApiError` is raised. Callers must therefore not be inside a transaction.
"""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager

from django.contrib.auth import authenticate
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import OneTimeCode
from accounts.services.rate_limits import CODE_FAILURE_LIMIT, PASSWORD_FAILURE_LIMIT, lock_counter
from core.errors import ApiError, ErrorCode

MAX_CODE_ATTEMPTS = 5

CODE_ERRORS = [
    ErrorCode.INVALID_CODE,
    ErrorCode.CODE_EXPIRED,
    ErrorCode.CODE_ATTEMPTS_EXCEEDED,
    ErrorCode.TOO_MANY_CODE_FAILURES,
]
PASSWORD_ERRORS = [ErrorCode.INVALID_CREDENTIALS, ErrorCode.TOO_MANY_PASSWORD_FAILURES]
CONFIRMATION_ERRORS = [*CODE_ERRORS, *PASSWORD_ERRORS, ErrorCode.CONFIRMATION_REQUIRED]


def calculate_code_digest(*, email: str, code: str) -> str:
    return salted_hmac("one-time-code", f"{email}:{code}", algorithm="sha256").hexdigest()


@contextmanager
def verify_code(*, email: str, code: str) -> Iterator[None]:
    with transaction.atomic(durable=True):
        counter = lock_counter(email=email)
        CODE_FAILURE_LIMIT.enforce(counter)
        stored_code = _get_usable_code(email)
        if constant_time_compare(stored_code.digest, calculate_code_digest(email=email, code=code)):
            OneTimeCode.objects.filter(email=email).delete()
            yield
            return
        OneTimeCode.objects.filter(pk=stored_code.pk).update(failure_count=F("failure_count") + 1)
        CODE_FAILURE_LIMIT.record_event(counter)
    raise ApiError(ErrorCode.INVALID_CODE, "The code is incorrect.")


@contextmanager
def verify_password(*, email: str, password: str) -> Iterator[None]:
    with transaction.atomic(durable=True):
        counter = lock_counter(email=email)
        PASSWORD_FAILURE_LIMIT.enforce(counter)
        # authenticate() also computes a hash for an unknown address, so timing reveals nothing.
        if authenticate(email=email, password=password) is not None:
            yield
            return
        PASSWORD_FAILURE_LIMIT.record_event(counter)
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The address or password is incorrect.")


def verify_password_or_code(
    *, email: str, password: str | None, code: str | None
) -> AbstractContextManager[None]:
    if code is not None:
        return verify_code(email=email, code=code)
    if password is not None:
        return verify_password(email=email, password=password)
    raise ApiError(ErrorCode.CONFIRMATION_REQUIRED, "Send `currentPassword` or `code`.")


def _get_usable_code(email: str) -> OneTimeCode:
    stored_code = OneTimeCode.objects.filter(email=email).order_by("pk").last()
    if stored_code is None or stored_code.expires_at <= timezone.now():
        raise ApiError(ErrorCode.CODE_EXPIRED, "The code has expired, was used or was never sent.")
    if stored_code.failure_count >= MAX_CODE_ATTEMPTS:
        raise ApiError(
            ErrorCode.CODE_ATTEMPTS_EXCEEDED,
            f"The limit of {MAX_CODE_ATTEMPTS} attempts per code is reached.",
        )
    return stored_code
