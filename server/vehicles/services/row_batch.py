from collections.abc import Iterable
from uuid import UUID

from django.utils import timezone

from vehicles.models import (
    SYNCED_MODELS,
    AppliedRevision,
    ErasedRow,
    RowType,
    SyncedRow,
    SyncState,
)
from vehicles.services.changes import RowKey, get_row_key

ROWS_PER_INSERT = 2000


class RowBatch:
    """Buffers the reads and writes of one request, so that it needs a few queries per table.

    The caller holds the account's lock.
    """

    def __init__(self, *, state: SyncState, keys: set[RowKey], revisions: set[UUID]) -> None:
        """Loads the rows of `keys`, and those of `revisions` that were applied before."""
        self.state = state
        self.stored_at = timezone.now()
        self._rows = {
            get_row_key(row): row
            for model in SYNCED_MODELS
            if (row_ids := filter_ids(keys, model.row_type))
            for row in model.objects.filter(user_id=state.user_id, id__in=row_ids)
        }
        erased_rows = ErasedRow.objects.filter(
            user_id=state.user_id, id__in=[row_id for _, row_id in keys - self._rows.keys()]
        )
        self._erased_rows = {(RowType(row.type), row.id): row for row in erased_rows}
        self._applied_revisions = set(
            AppliedRevision.objects.filter(
                user_id=state.user_id, revision__in=revisions
            ).values_list("revision", flat=True)
        )
        self._unsaved_keys: set[RowKey] = set()
        self._unsaved_revisions: set[UUID] = set()

    def find_row(self, key: RowKey) -> SyncedRow | None:
        return self._rows.get(key)

    def find_erased_row(self, key: RowKey) -> ErasedRow | None:
        return self._erased_rows.get(key)

    def is_applied(self, revision: UUID) -> bool:
        return revision in self._applied_revisions

    def mark_applied(self, revision: UUID) -> None:
        self._applied_revisions.add(revision)
        self._unsaved_revisions.add(revision)

    def write_row(self, row: SyncedRow) -> None:
        """Makes `row` the current version, under the account's next sequence number."""
        self.state.last_sequence_number += 1
        row.user_id = self.state.user_id
        row.sequence_number = self.state.last_sequence_number
        row.stored_at = self.stored_at
        key = get_row_key(row)
        self._rows[key] = row
        self._unsaved_keys.add(key)
        self.mark_applied(row.revision)

    def flush_writes(self) -> None:
        if not self._unsaved_revisions:
            return
        user_id = self.state.user_id
        for model in SYNCED_MODELS:
            row_ids = filter_ids(self._unsaved_keys, model.row_type)
            if not row_ids:
                continue
            model.objects.bulk_create(
                [self._rows[model.row_type, row_id] for row_id in row_ids],
                batch_size=ROWS_PER_INSERT,
                update_conflicts=True,
                unique_fields=["user", "id"],
                update_fields=list_value_fields(model),
            )
            ErasedRow.objects.filter(user_id=user_id, type=model.row_type, id__in=row_ids).delete()
        AppliedRevision.objects.bulk_create(
            [
                AppliedRevision(user_id=user_id, revision=revision)
                for revision in self._unsaved_revisions
            ],
            batch_size=ROWS_PER_INSERT,
        )
        self.state.save(update_fields=["last_sequence_number"])
        self._unsaved_keys.clear()
        self._unsaved_revisions.clear()


def filter_ids(keys: Iterable[RowKey], row_type: RowType) -> list[UUID]:
    return [row_id for key_type, row_id in keys if key_type == row_type]


def list_value_fields(model: type[SyncedRow]) -> list[str]:
    return [
        field.name for field in model._meta.concrete_fields if field not in model._meta.pk_fields
    ]
