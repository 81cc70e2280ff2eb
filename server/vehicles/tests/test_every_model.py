"""The guarantees that hold for each synced model."""

import pytest

from vehicles.models import SYNCED_MODELS, AppliedRevision, RowType, SyncState
from vehicles.tests.phone import (
    ROW_TYPES,
    build_creation,
    build_deletion,
    build_parents,
    fetch_rows,
    list_rejections,
    list_row_ids,
    send_changes,
)


@pytest.fixture(params=ROW_TYPES)
def change(request, api_client):
    """A row of each type that the account has stored."""
    creation = build_creation(request.param)
    send_changes(api_client, [*build_parents(), creation])
    return creation


def test_suite_covers_every_synced_model():
    assert sorted(ROW_TYPES) == sorted(model.row_type for model in SYNCED_MODELS) == sorted(RowType)


def test_row_returns_unchanged(api_client, change):
    assert change["row"] in fetch_rows(api_client, change["type"])


def test_other_account_cannot_read_row(other_client, change):
    assert list_row_ids(send_changes(other_client)) == []


def test_other_account_cannot_read_row_by_naming_it_in_an_invalid_change(other_client, change):
    assert list_row_ids(send_changes(other_client, [{**change, "row": {}}])) == []


def test_other_account_cannot_delete_row(api_client, other_client, change):
    before = send_changes(api_client)

    send_changes(other_client, [*build_parents(), build_deletion(change)])

    assert send_changes(api_client) == before


def test_other_account_stores_the_same_id_and_revision_separately(api_client, other_client, change):
    other_row = {**change["row"], "updatedAt": "2030-01-01T00:00:00.000Z"}

    send_changes(other_client, [*build_parents(), {**change, "row": other_row}])

    assert other_row in fetch_rows(other_client, change["type"])
    assert change["row"] in fetch_rows(api_client, change["type"])


def test_replay_changes_nothing(api_client, change):
    before = send_changes(api_client)

    assert list_rejections(send_changes(api_client, [change, change])) == [None, None]
    assert send_changes(api_client) == before


def test_replay_does_not_undo_a_later_change(api_client, change):
    send_changes(api_client, [build_deletion(change)])
    before = send_changes(api_client)

    send_changes(api_client, [change])

    assert send_changes(api_client) == before


def test_omitted_field_rejects_the_change(api_client, change):
    deletion = build_deletion(change)
    del deletion["row"]["deletedAt"]

    assert list_rejections(send_changes(api_client, [deletion])) == [
        {"code": "invalid_row", "invalidFields": ["deletedAt"]}
    ]


def test_account_deletion_removes_everything(user, change):
    user.delete()

    assert not any(model.objects.exists() for model in [*SYNCED_MODELS, AppliedRevision, SyncState])


@pytest.mark.parametrize("row_type", ["healthItem", "odometerReading", "serviceRecord", "photo"])
def test_parent_of_another_account_is_unknown(api_client, other_client, row_type):
    send_changes(api_client, build_parents())

    assert list_rejections(send_changes(other_client, [build_creation(row_type)])) == [
        {"code": "unknown_parent", "invalidFields": []}
    ]
