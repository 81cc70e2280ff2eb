from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from django.db.models import F
from PIL import Image

from vehicles.models import SYNCED_MODELS, ErasedRow
from vehicles.tasks import erase_account_tombstones, schedule_tombstone_erasure
from vehicles.tests.phone import (
    DELETED_AT,
    RECORD_ID,
    VEHICLE_ID,
    build_creation,
    build_deletion,
    build_edit,
    build_parents,
    fetch_rows,
    list_rejections,
    list_row_ids,
    send_changes,
    wrap_row,
)


def erase_after_days(day_count):
    for model in SYNCED_MODELS:
        model.objects.update(stored_at=F("stored_at") - timedelta(days=day_count))
    schedule_tombstone_erasure()


def list_erased_types(client):
    return sorted(row["type"] for row in send_changes(client)["erasedRows"])


@pytest.fixture
def rows(api_client):
    """A stored vehicle, its record and the record's photo."""
    changes = [*build_parents(), build_creation("photo")]
    send_changes(api_client, changes)
    return changes


@pytest.fixture
def deletions(api_client, rows):
    changes = [build_deletion(change) for change in rows]
    send_changes(api_client, reversed(changes))
    return changes


def test_tombstone_is_kept_for_30_days_of_server_time(api_client, rows):
    send_changes(api_client, [build_deletion(rows[2], "2001-01-01T00:00:00.000Z")])

    erase_after_days(29)

    assert list_erased_types(api_client) == []


def test_live_rows_are_never_erased(api_client, rows):
    erase_after_days(31)

    assert len(list_row_ids(send_changes(api_client))) == 3


def test_expired_tombstone_keeps_only_its_id(api_client, deletions):
    erase_after_days(31)

    body = send_changes(api_client)
    assert list_row_ids(body) == []
    assert {
        "type": "vehicle",
        "id": VEHICLE_ID,
        "revision": deletions[0]["revision"],
        "deletedAt": DELETED_AT,
    } in body["erasedRows"]


def test_photo_file_is_erased_with_its_tombstone(
    api_client, deletions, media_root, django_capture_on_commit_callbacks
):
    file = BytesIO()
    Image.new("RGB", (8, 8)).save(file, "JPEG")
    file.seek(0)
    upload = {"recordId": RECORD_ID, "photoId": deletions[2]["id"], "file": file}
    api_client.post("/photos", upload, format="multipart")
    assert len(list(media_root.rglob("*.jpg"))) == 1

    with django_capture_on_commit_callbacks(execute=True):
        erase_after_days(31)

    assert list(media_root.rglob("*.jpg")) == []


def test_live_child_retains_its_ancestors_and_what_was_deleted_with_them(api_client, deletions):
    send_changes(api_client, [build_creation("photo")])

    erase_after_days(31)

    assert list_erased_types(api_client) == []


def test_retained_vehicle_does_not_retain_a_record_deleted_separately(api_client, rows):
    vehicle, record, photo = rows
    earlier_time = "2027-01-11T09:00:00.000Z"
    send_changes(api_client, [build_deletion(change, earlier_time) for change in (photo, record)])
    send_changes(api_client, [build_deletion(vehicle), build_creation("odometerReading")])

    erase_after_days(31)

    assert list_erased_types(api_client) == ["photo", "serviceRecord"]


def test_conflict_retains_its_row_until_it_is_dismissed(api_client, rows):
    _, record, photo = rows
    edit = build_edit(record, notes="Edited")
    send_changes(api_client, [edit, build_deletion(photo), build_deletion(record)])
    erase_after_days(31)
    assert list_erased_types(api_client) == []

    [conflict] = fetch_rows(api_client, "conflict")
    send_changes(api_client, [build_deletion(wrap_row("conflict", conflict, None))])
    erase_after_days(31)

    assert list_erased_types(api_client) == ["conflict", "photo", "serviceRecord"]


def test_same_id_in_another_account_is_not_erased(other_client, deletions):
    send_changes(other_client, build_parents())

    erase_after_days(31)

    assert list_row_ids(send_changes(other_client)) == [VEHICLE_ID, RECORD_ID]


def test_replay_after_erasure_restores_no_content(api_client, rows, deletions):
    erase_after_days(31)

    assert list_row_ids(send_changes(api_client, rows + deletions)) == []


def test_edit_of_an_erased_row_revives_it_and_keeps_the_deletion(api_client, rows, deletions):
    erase_after_days(31)
    edit = build_edit(rows[0], name="Edited offline")

    body = send_changes(api_client, [edit])

    assert body["rows"]["vehicle"] == [edit["row"]]
    assert [row["replacedRow"]["deletedAt"] for row in body["rows"]["conflict"]] == [DELETED_AT]
    assert list_erased_types(api_client) == ["photo", "serviceRecord"]


def test_child_of_an_erased_parent_is_rejected(api_client, deletions):
    erase_after_days(31)

    body = send_changes(api_client, [build_creation("odometerReading")])

    assert list_rejections(body) == [{"code": "unknown_parent", "invalidFields": []}]


def test_account_deletion_removes_erased_rows(user, deletions):
    erase_after_days(31)

    user.delete()

    assert not ErasedRow.objects.exists()


def test_task_ignores_an_account_that_no_longer_exists(db):
    assert erase_account_tombstones.apply([str(uuid4())]).successful()
