import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from django.conf import settings
from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet, Sum
from django.utils import timezone

from accounts.services.sessions import lock_user
from core.errors import ApiError, ErrorCode
from photos.images import reencode_image
from photos.models import PendingFileDeletion, StoredPhoto
from photos.tasks import delete_photo_files

logger = logging.getLogger(__name__)

# The file of an upload that has not been committed after this time is deleted.
UPLOAD_TIMEOUT = timedelta(hours=1)


class PhotoNotFoundError(ApiError):
    def __init__(self, remote_key: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Photo {remote_key} does not exist.")


def store_photo(
    *, user_id: UUID, record_id: UUID, file: "File[bytes]", photo_id: UUID | None = None
) -> StoredPhoto:
    """Stores `file` under the remote key `photo_id`, or under a new key if there is none.

    A repeated `photo_id` returns the existing photo, unless its file is missing from the storage.
    """
    if file.size > settings.MAX_PHOTO_BYTES:
        message = f"The file exceeds {settings.MAX_PHOTO_BYTES} bytes."
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, message)
    content = reencode_image(file)
    remote_key = photo_id or uuid4()
    file_name = _create_file_name()
    # Committed first, so that the file is deleted even if this process dies after writing it.
    cleanup = PendingFileDeletion.objects.create(
        file_name=file_name, due_at=timezone.now() + UPLOAD_TIMEOUT
    )

    with transaction.atomic(), _report_storage_errors():
        lock_user(user_id=user_id)
        cleanup.delete()
        photos = StoredPhoto.objects.filter(user_id=user_id, remote_key=remote_key)
        existing_photo = photos.first()
        if existing_photo is not None and default_storage.exists(existing_photo.file_name):
            return existing_photo
        photos.delete()
        _enforce_quota(user_id, additional_bytes=len(content))
        return StoredPhoto.objects.create(
            user_id=user_id,
            remote_key=remote_key,
            record_id=record_id,
            file_name=default_storage.save(file_name, ContentFile(content)),
            size_bytes=len(content),
        )


def read_photo(*, user_id: UUID, remote_key: UUID) -> bytes:
    photo = StoredPhoto.objects.filter(user_id=user_id, remote_key=remote_key).first()
    if photo is None:
        raise PhotoNotFoundError(remote_key)
    with _report_storage_errors():
        try:
            with default_storage.open(photo.file_name) as file:
                return bytes(file.read())
        except FileNotFoundError as error:
            logger.error("The file %s of photo %s is missing", photo.file_name, remote_key)
            raise PhotoNotFoundError(remote_key) from error


def delete_photo(*, user_id: UUID, remote_key: UUID) -> None:
    if delete_photos(user_id=user_id, photo_ids=[remote_key]) == 0:
        raise PhotoNotFoundError(remote_key)


def delete_photos(*, user_id: UUID, photo_ids: Iterable[UUID]) -> int:
    """Deletes the account's photos with these ids, ignoring unknown ones. Returns their count."""
    return _delete_with_files(StoredPhoto.objects.filter(user_id=user_id, remote_key__in=photo_ids))


def delete_account_photos(*, user_id: UUID) -> None:
    _delete_with_files(StoredPhoto.objects.filter(user_id=user_id))


@transaction.atomic
def _delete_with_files(photos: QuerySet[StoredPhoto]) -> int:
    file_names = dict(photos.select_for_update().values_list("pk", "file_name"))
    if file_names:
        StoredPhoto.objects.filter(pk__in=file_names).delete()
        PendingFileDeletion.objects.bulk_create(
            PendingFileDeletion(file_name=file_name) for file_name in file_names.values()
        )
        # If the broker is down, the scheduled run of the same task deletes the files.
        transaction.on_commit(delete_photo_files.delay, robust=True)
    return len(file_names)


def _create_file_name() -> str:
    """Returns a random name that identifies no account, in one of 256 directories."""
    stem = uuid4().hex
    return f"photos/{stem[:2]}/{stem}.jpg"


def _enforce_quota(user_id: UUID, *, additional_bytes: int) -> None:
    photos = StoredPhoto.objects.filter(user_id=user_id)
    used_bytes = photos.aggregate(total=Sum("size_bytes", default=0))["total"]
    if used_bytes + additional_bytes > settings.MAX_ACCOUNT_PHOTO_BYTES:
        message = f"The account's photos would exceed {settings.MAX_ACCOUNT_PHOTO_BYTES} bytes."
        raise ApiError(ErrorCode.PHOTO_QUOTA_EXCEEDED, message)


@contextmanager
def _report_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("The file storage is unavailable: %s", error)
        message = "The file storage is unavailable."
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
