from contextlib import suppress
from uuid import UUID

from celery import shared_task

from accounts.services.sessions import SessionEndedError
from vehicles.services.tombstones import (
    erase_expired_tombstones,
    list_users_with_expired_tombstones,
)


@shared_task
def schedule_tombstone_erasure() -> None:
    for user_id in list_users_with_expired_tombstones():
        erase_account_tombstones.delay(str(user_id))


@shared_task
def erase_account_tombstones(user_id: str) -> None:
    # The account can be deleted after this task was queued.
    with suppress(SessionEndedError):
        erase_expired_tombstones(user_id=UUID(user_id))
