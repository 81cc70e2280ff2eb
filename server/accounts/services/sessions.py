from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import Session, User
from accounts.tokens import (
    GENERATION_CLAIM,
    SESSION_ID_CLAIM,
    TokenPair,
    create_tokens,
    decode_token,
)
from core.errors import ApiError, ErrorCode
from core.messaging import publish_on_commit

# `last_used_at` is written at most this often, so that most requests cause no write.
LAST_USED_RESOLUTION = timedelta(minutes=5)


class SessionEndedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SESSION_ENDED, "The session has expired or was revoked.")


@dataclass(frozen=True)
class AccessGrant:
    """What a valid access token proves, and until when."""

    session: Session
    expires_at: datetime


def authenticate_access_token(*, access_token: str) -> AccessGrant:
    """Raises `ApiError` unless `access_token` is valid and its session is active."""
    token = decode_token(AccessToken, access_token)
    sessions = Session.objects.filter_active().filter(id=token[SESSION_ID_CLAIM])
    session = sessions.select_related("user").first()
    if session is None:
        raise SessionEndedError
    now = timezone.now()
    if now - session.last_used_at > LAST_USED_RESOLUTION:
        sessions.update(last_used_at=now)
    return AccessGrant(session=session, expires_at=datetime.fromtimestamp(token["exp"], UTC))


def lock_user(*, user_id: UUID) -> User:
    """Locks the account row until the transaction ends, which serializes the account's writes."""
    user = User.objects.select_for_update(no_key=True).filter(id=user_id).first()
    if user is None:
        raise SessionEndedError
    return user


def refresh_session(*, refresh_token: str) -> TokenPair:
    """Rotates the session's refresh token.

    The previous token returns the current one again, so that a client can repeat a request whose
    response was lost. An older token has been copied, and revokes the session. A token that is
    newer than the row occurs after a database restore, and is accepted.
    """
    token = decode_token(RefreshToken, refresh_token)
    generation = token[GENERATION_CLAIM]
    with transaction.atomic():
        sessions = Session.objects.filter_active().filter(id=token[SESSION_ID_CLAIM])
        session = sessions.select_for_update().first()
        if session is not None and generation >= session.refresh_generation - 1:
            session.last_used_at = timezone.now()
            if generation >= session.refresh_generation:
                session.refresh_generation = generation + 1
                session.rotated_at = session.last_used_at
            session.save()
            return create_tokens(session)
        revoke_sessions(sessions=sessions)
    raise SessionEndedError


def sign_out(*, refresh_token: str) -> None:
    token = decode_token(RefreshToken, refresh_token)
    revoke_sessions(sessions=Session.objects.filter(id=token[SESSION_ID_CLAIM]))


def list_sessions(*, current_session: Session) -> QuerySet[Session]:
    """Returns the account's active sessions, each annotated with `is_current`."""
    return (
        Session.objects.filter_active()
        .filter(user_id=current_session.user_id)
        .annotate(is_current=Q(id=current_session.id))
        .order_by("-is_current", "-last_used_at")
    )


def revoke_session(*, user: User, session_id: UUID) -> None:
    if revoke_sessions(sessions=user.sessions.filter(id=session_id)) == 0:
        raise ApiError(ErrorCode.NOT_FOUND, f"Session {session_id} does not exist.")


@transaction.atomic
def revoke_sessions(*, sessions: QuerySet[Session]) -> int:
    """Deletes `sessions`, tells their WebSocket consumers and returns their count."""
    for session_id in sessions.values_list("id", flat=True):
        publish_on_commit(
            group_name=get_session_group_name(session_id), message_type="session.ended"
        )
    deleted_count, _ = sessions.delete()
    return deleted_count


def get_session_group_name(session_id: UUID) -> str:
    """Returns the channel group that receives `session.ended` when the session is revoked."""
    return f"session.{session_id}"
