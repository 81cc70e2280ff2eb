from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage
from django.utils import timezone
from PIL import Image

from photos.models import PendingFileDeletion, StoredPhoto
from photos.services import delete_photos
from photos.tasks import delete_photo_files
from testing.clients import create_client, get_error
from testing.concurrency import run_concurrently
from testing.images import encode_image, list_files, upload_photo

pytestmark = pytest.mark.django_db(transaction=True)

PHOTO_ID = "6f1c1b0e-4a55-4d0b-9a57-0c1d2e3f4a5b"
PHOTO_PATH = f"/photos/{PHOTO_ID}"


@pytest.fixture
def photo_file(api_client, media_root):
    upload_photo(api_client, photoId=PHOTO_ID)
    [path] = list_files(media_root)
    return path


def fail_storage_method(monkeypatch, method_name, failure_count):
    """Makes the next `failure_count` calls of a storage method raise OSError."""
    method = getattr(FileSystemStorage, method_name)
    failures = [OSError("No space left on device")] * failure_count

    def call_or_fail(*arguments):
        if failures:
            raise failures.pop()
        return method(*arguments)

    monkeypatch.setattr(FileSystemStorage, method_name, call_or_fail)


def test_uploaded_photo_can_be_downloaded(api_client):
    remote_key = upload_photo(api_client, encode_image(image_format="PNG")).json()["remoteKey"]

    response = api_client.get(f"/photos/{remote_key}", headers={"Accept": "image/*"})

    assert (response["Content-Type"], response["Cache-Control"]) == ("image/jpeg", "no-store")
    assert Image.open(BytesIO(response.content)).format == "JPEG"


def test_retry_after_a_lost_response_stores_one_file(api_client, photo_file, media_root):
    response = upload_photo(api_client, photoId=PHOTO_ID)

    assert (response.status_code, response.json()) == (201, {"remoteKey": PHOTO_ID})
    assert list_files(media_root) == [photo_file]
    assert not PendingFileDeletion.objects.exists()


def test_concurrent_retries_store_one_file(session, media_root):
    responses = run_concurrently(
        [lambda: upload_photo(create_client(session), photoId=PHOTO_ID)] * 6
    )

    assert {response.json()["remoteKey"] for response in responses} == {PHOTO_ID}
    assert len(list_files(media_root)) == 1


def test_uploads_without_a_photo_id_are_separate(api_client):
    assert upload_photo(api_client).json() != upload_photo(api_client).json()


@pytest.mark.parametrize("method", ["get", "delete"])
def test_photo_of_another_account_is_not_found(method, other_client, photo_file):
    assert get_error(getattr(other_client, method)(PHOTO_PATH)) == (404, "not_found")
    assert photo_file.exists()


def test_accounts_can_use_the_same_photo_id(api_client, other_client, photo_file):
    upload_photo(other_client, encode_image(Image.new("RGB", (8, 8))), photoId=PHOTO_ID)

    assert api_client.get(PHOTO_PATH).content == photo_file.read_bytes()
    assert Image.open(BytesIO(other_client.get(PHOTO_PATH).content)).size == (8, 8)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (400, "photo_unsupported_format"), id="empty"),
        pytest.param(b"%PDF-1.7", (400, "photo_unsupported_format"), id="pdf"),
        pytest.param(encode_image()[:1500], (400, "photo_corrupt"), id="truncated"),
        pytest.param(bytes(10 * 2**20 + 1), (413, "photo_too_large"), id="oversized"),
    ],
)
def test_refused_file_stores_nothing(api_client, media_root, content, expected_error):
    assert get_error(upload_photo(api_client, content)) == expected_error
    assert (StoredPhoto.objects.count(), list_files(media_root)) == (0, [])


def test_file_at_the_size_limit_is_accepted(api_client):
    assert upload_photo(api_client, encode_image().ljust(10 * 2**20, b"\0")).status_code == 201


def test_missing_fields_are_named(api_client):
    response = api_client.post("/photos", {"photoId": "1-2"}, format="multipart")

    assert list(response.json()["fields"]) == ["recordId", "photoId", "file"]


def test_concurrent_uploads_stay_within_the_quota(session, settings, photo_file, media_root):
    settings.MAX_ACCOUNT_PHOTO_BYTES = 3 * photo_file.stat().st_size

    responses = run_concurrently([lambda: upload_photo(create_client(session))] * 5)

    refusals = [get_error(response) for response in responses if response.status_code != 201]
    assert refusals == [(403, "photo_quota_exceeded")] * 3
    assert len(list_files(media_root)) == 3


def test_quota_is_per_account(other_client, settings, photo_file):
    settings.MAX_ACCOUNT_PHOTO_BYTES = photo_file.stat().st_size

    assert upload_photo(other_client).status_code == 201


def test_retry_succeeds_at_the_quota(api_client, settings, photo_file):
    settings.MAX_ACCOUNT_PHOTO_BYTES = photo_file.stat().st_size

    assert upload_photo(api_client, photoId=PHOTO_ID).status_code == 201


def test_missing_file_is_not_found_until_it_is_uploaded_again(api_client, photo_file):
    photo_file.unlink()
    assert get_error(api_client.get(PHOTO_PATH)) == (404, "not_found")

    upload_photo(api_client, photoId=PHOTO_ID)

    assert api_client.get(PHOTO_PATH).status_code == 200


def test_full_disk_is_a_retryable_error(api_client, monkeypatch):
    fail_storage_method(monkeypatch, "_save", failure_count=1)

    assert get_error(upload_photo(api_client, photoId=PHOTO_ID)) == (503, "service_unavailable")
    assert upload_photo(api_client, photoId=PHOTO_ID).status_code == 201


def test_file_of_an_uncommitted_upload_is_deleted_later(api_client, monkeypatch, media_root):
    def fail_to_save(*arguments, **options):
        raise RuntimeError("Interrupted before the commit")

    monkeypatch.setattr(StoredPhoto, "save", fail_to_save)
    with pytest.raises(RuntimeError, match="Interrupted"):
        upload_photo(api_client)
    delete_photo_files()
    assert len(list_files(media_root)) == 1

    PendingFileDeletion.objects.update(due_at=timezone.now() - timedelta(seconds=1))
    delete_photo_files()

    assert list_files(media_root) == []


def test_delete_removes_the_photo_and_its_file(api_client, photo_file):
    assert api_client.delete(PHOTO_PATH).status_code == 204
    assert get_error(api_client.get(PHOTO_PATH)) == (404, "not_found")
    assert not photo_file.exists()


def test_file_deletion_is_retried(api_client, photo_file, monkeypatch):
    fail_storage_method(monkeypatch, "delete", failure_count=3)

    api_client.delete(PHOTO_PATH)

    assert not photo_file.exists()


def test_scheduled_run_deletes_a_file_that_all_retries_left(api_client, photo_file, monkeypatch):
    fail_storage_method(monkeypatch, "delete", failure_count=6)
    assert api_client.delete(PHOTO_PATH).status_code == 204
    assert photo_file.exists()

    delete_photo_files()

    assert not photo_file.exists()


def test_delete_photos_ignores_unknown_ids(api_client, user, photo_file):
    kept_key = upload_photo(api_client).json()["remoteKey"]

    assert delete_photos(user_id=user.id, photo_ids=[PHOTO_ID, uuid4()]) == 1
    assert str(StoredPhoto.objects.get().remote_key) == kept_key
