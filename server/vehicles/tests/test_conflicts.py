from functools import partial

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from vehicles.tests.phone import (
    DELETED_AT,
    RECORD_ID,
    VEHICLE_ID,
    build_creation,
    build_deletion,
    build_edit,
    build_parents,
    fetch_rows,
    send_changes,
)


@pytest.fixture
def vehicle(api_client):
    creation = build_creation("vehicle", id=VEHICLE_ID)
    send_changes(api_client, [creation])
    return creation


def fetch_replaced_rows(client):
    return [conflict["replacedRow"] for conflict in fetch_rows(client, "conflict")]


def fetch_deletion_times(client, row_type):
    return {row["id"]: row["deletedAt"] for row in fetch_rows(client, row_type)}


def test_chain_of_edits_in_one_request_is_no_conflict(api_client, vehicle):
    first_edit = build_edit(vehicle, name="First")
    second_edit = build_edit(first_edit, name="Second")

    body = send_changes(api_client, [first_edit, second_edit])

    assert body["rows"]["vehicle"] == [second_edit["row"]]
    assert body["rows"]["conflict"] == []


def test_edit_of_a_stale_revision_keeps_the_replaced_version(api_client, vehicle):
    first_edit = build_edit(vehicle, name="First")
    second_edit = build_edit(vehicle, name="Second")

    send_changes(api_client, [first_edit])
    send_changes(api_client, [second_edit])

    assert fetch_rows(api_client, "vehicle") == [second_edit["row"]]
    assert fetch_replaced_rows(api_client) == [first_edit["row"]]


def test_same_edit_on_two_phones_is_no_conflict(api_client, vehicle):
    later_edit = build_edit(vehicle, name="Same", updatedAt="2028-01-01T00:00:00.000Z")

    send_changes(api_client, [build_edit(vehicle, name="Same"), later_edit])

    assert fetch_replaced_rows(api_client) == []


def test_deletion_of_a_stale_revision_keeps_the_edit(api_client, vehicle):
    edit = build_edit(vehicle, name="Edited")

    send_changes(api_client, [edit, build_deletion(vehicle)])

    assert fetch_replaced_rows(api_client) == [edit["row"]]


def test_edit_of_a_deleted_row_revives_it_and_keeps_the_deletion(api_client, vehicle):
    deletion = build_deletion(vehicle)

    send_changes(api_client, [deletion, build_edit(vehicle, name="Edited")])

    assert fetch_deletion_times(api_client, "vehicle") == {VEHICLE_ID: None}
    assert fetch_replaced_rows(api_client) == [deletion["row"]]


def test_deletion_on_two_phones_is_no_conflict(api_client, vehicle):
    send_changes(api_client, [build_deletion(vehicle), build_deletion(vehicle)])

    assert fetch_replaced_rows(api_client) == []


def test_conflict_about_a_conflict_is_never_recorded(api_client):
    conflict = build_creation("conflict")

    send_changes(api_client, [conflict, build_deletion(conflict), build_edit(conflict)])

    assert len(fetch_rows(api_client, "conflict")) == 1


def test_stale_photo_edit_keeps_the_remote_key(api_client):
    photo = build_creation("photo")
    upload = build_edit(photo, remoteKey=photo["id"])
    move = build_edit(photo, position=3)

    body = send_changes(api_client, [*build_parents(), photo, upload, move, move])

    [row] = body["rows"]["photo"]
    assert (row["remoteKey"], row["position"]) == (photo["id"], 3)
    assert row["revision"] != move["revision"]
    assert body["rows"]["conflict"] == []


def test_revived_vehicle_revives_only_the_rows_deleted_with_it(api_client):
    vehicle, record = build_parents()
    photo, item = build_creation("photo"), build_creation("healthItem")
    earlier_record = build_creation("serviceRecord")
    earlier_time = "2027-01-11T09:00:00.000Z"
    send_changes(api_client, [vehicle, record, photo, item, earlier_record])
    send_changes(api_client, [build_deletion(earlier_record, earlier_time)])
    send_changes(api_client, map(build_deletion, [photo, record, item, vehicle]))

    send_changes(api_client, [build_edit(vehicle, name="Edited offline")])

    assert fetch_deletion_times(api_client, "photo") == {photo["id"]: None}
    assert fetch_deletion_times(api_client, "healthItem") == {item["id"]: None}
    assert fetch_deletion_times(api_client, "serviceRecord") == {
        RECORD_ID: None,
        earlier_record["id"]: earlier_time,
    }


def test_revived_record_leaves_its_siblings_and_their_photos_deleted(api_client):
    vehicle, record = build_parents()
    sibling = build_creation("serviceRecord")
    photo, sibling_photo = build_creation("photo"), build_creation("photo", recordId=sibling["id"])
    send_changes(api_client, [vehicle, record, sibling, photo, sibling_photo])
    send_changes(api_client, map(build_deletion, [photo, sibling_photo, record, sibling]))

    send_changes(api_client, [build_edit(record, notes="Edited offline")])

    assert fetch_deletion_times(api_client, "photo") == {
        photo["id"]: None,
        sibling_photo["id"]: DELETED_AT,
    }


def test_children_follow_a_parent_that_is_revived_and_deleted_in_one_request(api_client):
    vehicle, record = build_parents()
    photo = build_creation("photo")
    deletion = build_deletion(vehicle)
    revival = build_edit(deletion, deletedAt=None)
    later_time = "2027-01-13T09:00:00.000Z"
    send_changes(api_client, [vehicle, record, photo])
    send_changes(api_client, [build_deletion(photo), build_deletion(record), deletion])

    send_changes(api_client, [revival, build_deletion(revival, later_time)])

    assert fetch_deletion_times(api_client, "serviceRecord") == {RECORD_ID: later_time}
    assert fetch_deletion_times(api_client, "photo") == {photo["id"]: later_time}


def test_simultaneous_requests_lose_no_edit(transactional_db, session, api_client, vehicle):
    names = [f"Name {index}" for index in range(6)]

    run_concurrently(
        [
            partial(send_changes, create_client(session), [build_edit(vehicle, name=name)])
            for name in names
        ]
    )

    versions = fetch_rows(api_client, "vehicle") + fetch_replaced_rows(api_client)
    assert sorted(version["name"] for version in versions) == names
