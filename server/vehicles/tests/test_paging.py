from io import StringIO

from django.core.management import call_command
from django.db import connection
from django.test.utils import CaptureQueriesContext

from vehicles.tests.phone import (
    ROW_TYPES,
    build_creation,
    build_edit,
    build_parents,
    fetch_rows,
    list_row_ids,
    send_changes,
)


def count_queries(client, changes, **overrides):
    with CaptureQueriesContext(connection) as queries:
        send_changes(client, changes, **overrides)
    return len(queries)


def test_pages_return_each_row_once_across_tables(api_client):
    vehicle, record = build_parents()
    reading, photo, item = map(build_creation, ["odometerReading", "photo", "healthItem"])
    send_changes(api_client, [vehicle, record, reading, photo, item, build_edit(vehicle)])

    pages = [send_changes(api_client, pageSize=2)]
    while pages[-1]["hasMore"]:
        pages.append(send_changes(api_client, pageSize=2, cursor=pages[-1]["cursor"]))

    assert [set(list_row_ids(page)) for page in pages] == [
        {record["id"], reading["id"]},
        {photo["id"], item["id"]},
        {vehicle["id"]},
    ]
    assert [page["cursor"] for page in pages] == [3, 5, 6]
    assert pages[0]["lastSequenceNumber"] == 6


def test_superseded_sequence_numbers_cause_no_empty_page(api_client):
    vehicle = build_creation("vehicle")
    send_changes(api_client, [vehicle, *(build_edit(vehicle) for _ in range(9))])

    body = send_changes(api_client, pageSize=2)

    assert (list_row_ids(body), body["hasMore"]) == ([vehicle["id"]], False)


def test_replayed_change_returns_its_row_although_the_cursor_is_past_it(api_client):
    vehicle = build_creation("vehicle")
    cursor = send_changes(api_client, [vehicle, build_creation("preferences")])["cursor"]

    assert list_row_ids(send_changes(api_client, [vehicle], cursor=cursor)) == [vehicle["id"]]


def test_query_count_does_not_grow_with_the_changes(api_client):
    send_changes(api_client, build_parents())
    few_changes = [build_creation(row_type) for row_type in ROW_TYPES]
    many_changes = [build_creation(row_type) for row_type in ROW_TYPES * 70]

    assert count_queries(api_client, few_changes) == count_queries(api_client, many_changes) <= 40


def test_sync_without_changes_reads_no_row_table(api_client):
    cursor = send_changes(api_client, build_parents())["cursor"]

    # The session, the account lock and the sync state, inside the test's savepoint pair.
    assert count_queries(api_client, [], cursor=cursor) == 5


def test_stale_epoch_applies_nothing(api_client):
    old_epoch = send_changes(api_client, build_parents())["epoch"]
    output = StringIO()
    call_command("rotate_sync_epoch", stdout=output)

    body = send_changes(api_client, [build_creation("preferences")], epoch=old_epoch, cursor=2)

    assert output.getvalue() == "Rotated the sync epoch of 1 accounts.\n"
    assert body["epoch"] != old_epoch
    assert (body["results"], list_row_ids(body), body["cursor"]) == ([], [], 0)
    assert fetch_rows(api_client, "preferences") == []


def test_cursor_beyond_the_last_write_starts_a_new_epoch(api_client):
    old_epoch = send_changes(api_client, build_parents())["epoch"]

    new_epoch = send_changes(api_client, epoch=old_epoch, cursor=3)["epoch"]

    assert new_epoch != old_epoch
    assert send_changes(api_client)["epoch"] == new_epoch
