from dataclasses import dataclass
from uuid import UUID, uuid4

from django.contrib.postgres.functions import RandomUUID
from django.db import transaction

from accounts.services.sessions import lock_user
from core.messaging import publish_on_commit
from vehicles.models import SyncState
from vehicles.services.changes import Change, ChangeResult
from vehicles.services.pull import Page, read_page
from vehicles.services.push import apply_changes


@dataclass(frozen=True)
class SyncOutcome:
    epoch: UUID
    last_sequence_number: int
    results: list[ChangeResult]
    page: Page

    @property
    def has_more(self) -> bool:
        return self.page.cursor < self.last_sequence_number


@transaction.atomic
def sync_account(
    *, user_id: UUID, epoch: UUID | None, cursor: int, page_size: int, changes: list[Change]
) -> SyncOutcome:
    """Applies a phone's `changes` and returns the next page of rows past its `cursor`."""
    lock_user(user_id=user_id)
    state, _ = SyncState.objects.get_or_create(user_id=user_id)
    phone_epoch = epoch or state.epoch
    if phone_epoch == state.epoch and cursor > state.last_sequence_number:
        # The phone has seen writes that are gone: the database was restored without a new epoch.
        state.epoch = uuid4()
        state.save()
    if phone_epoch != state.epoch:
        return SyncOutcome(state.epoch, state.last_sequence_number, [], Page(cursor=0))

    previous_sequence_number = state.last_sequence_number
    results = apply_changes(state=state, changes=changes)
    if state.last_sequence_number > previous_sequence_number:
        publish_on_commit(
            group_name=get_account_group_name(user_id), message_type="changes.available"
        )
    sent_keys = {change.key for change in changes}
    page = read_page(state=state, cursor=cursor, page_size=page_size, sent_keys=sent_keys)
    return SyncOutcome(state.epoch, state.last_sequence_number, results, page)


def rotate_epochs() -> int:
    """Makes every phone send all its rows again, and returns the number of accounts."""
    return SyncState.objects.update(epoch=RandomUUID())


def get_account_group_name(user_id: UUID) -> str:
    """Returns the channel group that receives `changes.available` after the account's writes."""
    return f"account.{user_id}"
