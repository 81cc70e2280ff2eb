from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.services.sessions import lock_user
from photos.services import delete_photos
from vehicles.models import SYNCED_MODELS, Conflict, ErasedRow, RowType, SyncedRow
from vehicles.services.changes import RowKey, get_parent_key, get_row_key
from vehicles.services.row_batch import ROWS_PER_INSERT, filter_ids

TOMBSTONE_RETENTION = timedelta(days=30)
KEPT_FIELDS = ["id", "revision", "sequence_number", "deleted_at"]


def match_expired_tombstones() -> Q:
    return Q(deleted_at__isnull=False, stored_at__lt=timezone.now() - TOMBSTONE_RETENTION)


def list_users_with_expired_tombstones() -> set[UUID]:
    expired = match_expired_tombstones()
    return {
        user_id
        for model in SYNCED_MODELS
        for user_id in model.objects.filter(expired).values_list("user_id", flat=True).distinct()
    }


@transaction.atomic
def erase_expired_tombstones(*, user_id: UUID) -> None:
    """Erases the content and photo files of expired tombstones that Review does not need."""
    lock_user(user_id=user_id)
    expired = match_expired_tombstones()
    tombstones = {
        get_row_key(row): row
        for model in SYNCED_MODELS
        for row in model.objects.filter(expired, user_id=user_id).only(*list_link_fields(model))
    }
    erased_keys = tombstones.keys() - find_retained_keys(user_id, tombstones, expired)

    ErasedRow.objects.bulk_create(
        [convert_to_erased_row(user_id, tombstones[key]) for key in erased_keys],
        batch_size=ROWS_PER_INSERT,
    )
    for model in SYNCED_MODELS:
        row_ids = filter_ids(erased_keys, model.row_type)
        model.objects.filter(user_id=user_id, id__in=row_ids).delete()
    delete_photos(user_id=user_id, photo_ids=filter_ids(erased_keys, RowType.PHOTO))


def find_retained_keys(
    user_id: UUID, tombstones: dict[RowKey, SyncedRow], expired: Q
) -> set[RowKey]:
    """Returns the keys of rows that a user can still restore, with what a restore depends on.

    `tombstones` lists parents before children.
    """
    conflicts = Conflict.objects.filter(user_id=user_id, deleted_at=None)
    retained_keys = {
        (RowType(row_type), row_id)
        for row_type, row_id in conflicts.values_list("replaced_type", "replaced_id")
    }
    for model in SYNCED_MODELS:
        if model.parent_model:
            children = model.objects.filter(~expired, user_id=user_id)
            parent_ids = children.values_list(model.parent_field, flat=True).distinct()
            retained_keys |= {(model.parent_model.row_type, row_id) for row_id in parent_ids}

    children_with_parents = [
        (key, row, parent_key)
        for key, row in tombstones.items()
        if (parent_key := get_parent_key(row)) in tombstones
    ]
    # A retained row needs its ancestors.
    for key, _, parent_key in reversed(children_with_parents):
        if key in retained_keys:
            retained_keys.add(parent_key)
    # Reviving a parent revives the children that were deleted with it.
    for key, row, parent_key in children_with_parents:
        if parent_key in retained_keys and row.deleted_at == tombstones[parent_key].deleted_at:
            retained_keys.add(key)
    return retained_keys


def list_link_fields(model: type[SyncedRow]) -> list[str]:
    parent_fields = [model.parent_field] if model.parent_model else []
    return [*KEPT_FIELDS, *parent_fields]


def convert_to_erased_row(user_id: UUID, tombstone: SyncedRow) -> ErasedRow:
    values = {name: getattr(tombstone, name) for name in KEPT_FIELDS}
    return ErasedRow(user_id=user_id, type=tombstone.row_type, **values)
