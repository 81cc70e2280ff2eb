from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone

from accounts.models import OneTimeCode, RateLimitCounter, Session, User
from accounts.services.credentials import verify_code, verify_password_or_code
from accounts.services.rate_limits import lock_counter
from accounts.services.sessions import SessionEndedError, lock_user, revoke_sessions
from core.errors import ApiError, ErrorCode
from photos.services import delete_account_photos


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, str]) -> User:
    user = lock_user(user_id=user.id)
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=list(changes))
    return user


def change_password(
    *,
    session: Session,
    new_password: str,
    current_password: str | None = None,
    code: str | None = None,
) -> None:
    """Sets the password and revokes every other session.

    The code that has just started `session` counts as confirmation once, so that "Forgot password"
    takes one e-mail.
    """
    _validate_new_password(new_password)
    email = session.user.email
    reset_expires_at = session.password_reset_expires_at
    can_reset = reset_expires_at is not None and reset_expires_at > timezone.now()
    if can_reset and current_password is None and code is None:
        with transaction.atomic():
            # Waits for sign-ins that are checking the old password, so that they are revoked too.
            lock_counter(email=email)
            _store_password(session, new_password)
    else:
        with verify_password_or_code(email=email, password=current_password, code=code):
            _store_password(session, new_password)


def delete_account(
    *, user: User, current_password: str | None = None, code: str | None = None
) -> None:
    with verify_password_or_code(email=user.email, password=current_password, code=code):
        _erase_address(user.email)


def delete_account_by_code(*, email: str, code: str) -> bool:
    """Deletes the account of `email` without a session. Returns whether there was one."""
    with verify_code(email=email, code=code):
        return _erase_address(email)


def _validate_new_password(password: str) -> None:
    try:
        validate_password(password)
    except ValidationError as error:
        # The codes of the validators in AUTH_PASSWORD_VALIDATORS are members of ErrorCode.
        code = ErrorCode(str(error.error_list[0].code))
        raise ApiError(code, error.messages[0], fields={"newPassword": error.messages}) from error


def _store_password(session: Session, password: str) -> None:
    user = lock_user(user_id=session.user_id)
    if user.sessions.filter(id=session.id).update(password_reset_expires_at=None) == 0:
        raise SessionEndedError
    user.set_password(password)
    user.save(update_fields=["password"])
    revoke_sessions(sessions=user.sessions.exclude(id=session.id))


def _erase_address(email: str) -> bool:
    """Deletes everything that is stored for `email`. Returns whether that included an account."""
    OneTimeCode.objects.filter(email=email).delete()
    RateLimitCounter.objects.filter(email=email).delete()
    user = User.objects.select_for_update().filter(email=email).first()
    if user is None:
        return False
    revoke_sessions(sessions=user.sessions.all())
    delete_account_photos(user_id=user.id)
    user.delete()
    return True
