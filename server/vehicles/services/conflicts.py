from copy import copy
from typing import Any
from uuid import uuid4

from vehicles.models import Conflict, Photo, SyncedRow
from vehicles.serializers.rows import serialize_row
from vehicles.services.changes import get_row_key
from vehicles.services.row_batch import RowBatch

METADATA_FIELDS = {"revision", "createdAt", "updatedAt", "deletedAt"}


def find_current_version(batch: RowBatch, row: SyncedRow) -> SyncedRow | None:
    """Returns the version that `row` would replace. An erased one borrows the content of `row`."""
    key = get_row_key(row)
    if current_row := batch.find_row(key):
        return current_row
    erased_row = batch.find_erased_row(key)
    if erased_row is None:
        return None
    tombstone = copy(row)
    tombstone.revision = erased_row.revision
    tombstone.updated_at = tombstone.deleted_at = erased_row.deleted_at
    return tombstone


def is_loss_visible(current_row: SyncedRow, new_row: SyncedRow) -> bool:
    """Tells whether replacing `current_row` with `new_row` discards anything that a user saved."""
    if isinstance(current_row, Conflict):
        return False
    if current_row.is_deleted or new_row.is_deleted:
        return current_row.is_deleted != new_row.is_deleted
    # A live photo's fields record only its upload and its position in the gallery.
    return not isinstance(current_row, Photo) and get_content(current_row) != get_content(new_row)


def get_content(row: SyncedRow) -> dict[str, Any]:
    return {
        name: value for name, value in serialize_row(row).items() if name not in METADATA_FIELDS
    }


def write_conflict(batch: RowBatch, replaced_row: SyncedRow) -> None:
    batch.write_row(
        Conflict(
            id=replaced_row.revision,
            revision=uuid4(),
            created_at=batch.stored_at,
            updated_at=batch.stored_at,
            replaced_type=replaced_row.row_type,
            replaced_id=replaced_row.id,
            replaced_row=serialize_row(replaced_row),
        )
    )
