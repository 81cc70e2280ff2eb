from copy import copy
from uuid import uuid4

from vehicles.models import SYNCED_MODELS, Photo, SyncedRow, SyncState
from vehicles.services.changes import (
    Change,
    ChangeResult,
    Rejection,
    RejectionCode,
    get_parent_key,
)
from vehicles.services.conflicts import find_current_version, is_loss_visible, write_conflict
from vehicles.services.row_batch import RowBatch


def apply_changes(*, state: SyncState, changes: list[Change]) -> list[ChangeResult]:
    """Applies `changes` in order. The caller holds the account's lock."""
    if not changes:
        return []
    rows = [change.row for change in changes if isinstance(change.row, SyncedRow)]
    batch = RowBatch(
        state=state,
        keys={change.key for change in changes} | set(filter(None, map(get_parent_key, rows))),
        revisions={change.revision for change in changes},
    )
    results = []
    revived_tombstones: list[SyncedRow] = []
    for change in changes:
        previous_row = batch.find_row(change.key)
        results.append(ChangeResult(change.revision, apply_change(batch, change)))
        current_row = batch.find_row(change.key)
        if previous_row and current_row and previous_row.is_deleted and not current_row.is_deleted:
            revived_tombstones.append(previous_row)
    batch.flush_writes()
    revive_children(batch, revived_tombstones)
    return results


def apply_change(batch: RowBatch, change: Change) -> Rejection | None:
    if batch.is_applied(change.revision):
        return None
    row = change.row
    if isinstance(row, Rejection):
        return row
    parent_key = get_parent_key(row)
    if parent_key and not row.is_deleted and batch.find_row(parent_key) is None:
        return Rejection(RejectionCode.UNKNOWN_PARENT)

    current_row = find_current_version(batch, row)
    if current_row and current_row.revision != change.base_revision:
        if is_loss_visible(current_row, row):
            write_conflict(batch, current_row)
        keep_remote_key(batch, current_row, row)
    batch.write_row(row)
    return None


def keep_remote_key(batch: RowBatch, current_row: SyncedRow, new_row: SyncedRow) -> None:
    """Stops a phone that has not heard of a photo's upload from undoing it."""
    if not isinstance(current_row, Photo) or not isinstance(new_row, Photo):
        return
    if current_row.remote_key and not new_row.remote_key:
        batch.mark_applied(new_row.revision)
        new_row.remote_key = current_row.remote_key
        new_row.revision = uuid4()


def revive_children(batch: RowBatch, revived_tombstones: list[SyncedRow]) -> None:
    """Revives the rows that were deleted together with a revived parent, at every level.

    A phone gives a parent and the children that it deletes with it the same `deleted_at`. If the
    request deleted the parent again, its children stay deleted and take its new `deleted_at`.
    """
    for model in SYNCED_MODELS:
        deletions = {
            (parent.id, parent.deleted_at)
            for parent in revived_tombstones
            if type(parent) is model.parent_model
        }
        if not deletions:
            continue
        candidates = model.objects.filter(
            user_id=batch.state.user_id,
            deleted_at__in={deleted_at for _, deleted_at in deletions},
        )
        tombstones = [
            row
            for row in candidates
            if (getattr(row, model.parent_field), row.deleted_at) in deletions
        ]
        revived_tombstones = [*revived_tombstones, *tombstones]
        for tombstone in tombstones:
            row = copy(tombstone)
            row.revision = uuid4()
            parent_key = get_parent_key(row)
            parent = batch.find_row(parent_key) if parent_key else None
            row.deleted_at = parent.deleted_at if parent else None
            batch.write_row(row)
    batch.flush_writes()
