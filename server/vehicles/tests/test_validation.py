import json
from uuid import uuid4

import pytest

from testing.clients import get_error
from vehicles.tests.phone import (
    build_creation,
    build_deletion,
    build_edit,
    build_parents,
    build_row,
    fetch_rows,
    list_rejections,
    post_sync,
    send_changes,
)

MAX_AMOUNT_MINOR = 999_999_999_999
MAX_MILES_IN_METERS = 16_093_438_391


def test_sync_requires_a_token(anonymous_client):
    assert get_error(post_sync(anonymous_client)) == (401, "not_authenticated")


def test_unsupported_version_is_refused_before_the_body_is_validated(api_client):
    response = post_sync(api_client, [{"future": "shape"}], protocolVersion=2)

    assert get_error(response) == (426, "unsupported_protocol_version")


def test_more_than_500_changes_are_refused(api_client):
    response = post_sync(api_client, [build_creation("vehicle") for _ in range(501)])

    assert get_error(response) == (400, "validation_failed")
    assert "500" in response.json()["fields"]["changes"][0]
    assert fetch_rows(api_client, "vehicle") == []


@pytest.mark.parametrize(
    ("row_type", "overrides"),
    [
        (
            "vehicle",
            {
                "name": "🚗" * 40,
                "make": "m" * 60,
                "model": "m" * 60,
                "plate": "p" * 20,
                "year": 1950,
                "purchaseOdometerMeters": MAX_MILES_IN_METERS,
                "replacementMonthlyCostMinor": MAX_AMOUNT_MINOR,
            },
        ),
        (
            "healthItem",
            {
                "key": str(uuid4()),
                "name": "n" * 40,
                "intervalDistanceMeters": MAX_MILES_IN_METERS,
                "intervalDays": 36_500,
            },
        ),
        ("odometerReading", {"valueMeters": MAX_MILES_IN_METERS}),
        (
            "serviceRecord",
            {
                "odometerMeters": MAX_MILES_IN_METERS,
                "itemKeys": ["oil", str(uuid4())],
                "parts": [{"name": "p" * 120, "costMinor": MAX_AMOUNT_MINOR, "quantity": 9999}]
                * 100,
                "laborMinor": MAX_AMOUNT_MINOR,
                "totalMinor": MAX_AMOUNT_MINOR,
                "vendor": "v" * 120,
                "notes": "n" * 2000,
            },
        ),
        ("serviceRecord", {"itemKeys": [], "parts": [], "totalMinor": 0, "notes": " "}),
    ],
)
def test_row_at_the_limits_of_the_phone_returns_unchanged(api_client, row_type, overrides):
    change = build_creation(row_type, **overrides)

    body = send_changes(api_client, [*build_parents(), change])

    assert change["row"] in body["rows"][row_type]


@pytest.mark.parametrize(
    ("row_type", "overrides", "field"),
    [
        ("vehicle", {"name": "n" * 41}, "name"),
        ("vehicle", {"name": ["list"]}, "name"),
        ("vehicle", {"powertrain": "steam"}, "powertrain"),
        ("vehicle", {"createdAt": "0001-01-01T00:00:00+14:00"}, "createdAt"),
        ("odometerReading", {"valueMeters": 2**63}, "valueMeters"),
        ("serviceRecord", {"date": "2027-02-30"}, "date"),
        ("serviceRecord", {"totalMinor": -1}, "totalMinor"),
        ("serviceRecord", {"itemKeys": ["k" * 37]}, "itemKeys.0"),
        (
            "serviceRecord",
            {"parts": [{"name": "", "costMinor": 0, "quantity": 0}]},
            "parts.0.quantity",
        ),
        ("preferences", {"currency": "eur"}, "currency"),
        ("conflict", {"replacedType": "conflict"}, "replacedType"),
        ("conflict", {"replacedRow": build_row("vehicle", year=1)}, "year"),
    ],
)
def test_invalid_row_is_rejected_and_the_rest_continues(api_client, row_type, overrides, field):
    body = send_changes(api_client, [build_creation(row_type, **overrides), *build_parents()])

    assert list_rejections(body) == [{"code": "invalid_row", "invalidFields": [field]}, None, None]


def test_row_with_another_id_than_its_change_is_rejected(api_client):
    change = {**build_creation("vehicle"), "id": str(uuid4())}

    assert list_rejections(send_changes(api_client, [change])) == [
        {"code": "invalid_row", "invalidFields": ["id"]}
    ]


def test_rejected_change_returns_the_current_row(api_client):
    vehicle = build_creation("vehicle")
    cursor = send_changes(api_client, [vehicle])["cursor"]

    body = send_changes(api_client, [build_edit(vehicle, name="")], cursor=cursor)

    assert body["rows"]["vehicle"] == [vehicle["row"]]


def test_child_is_accepted_once_its_parent_has_arrived(api_client):
    reading = build_creation("odometerReading")

    body = send_changes(api_client, [reading, *build_parents(), reading])

    assert [rejection and rejection["code"] for rejection in list_rejections(body)] == [
        "unknown_parent",
        None,
        None,
        None,
    ]


def test_tombstone_needs_no_parent(api_client):
    deletion = build_deletion(build_creation("odometerReading"))

    assert list_rejections(send_changes(api_client, [deletion])) == [None]


def test_characters_that_postgresql_cannot_store_are_replaced(api_client):
    part = {"name": "a\0b", "costMinor": 0, "quantity": 1}
    record = build_creation("serviceRecord", notes="half \ud83d", parts=[part])
    body = {"protocolVersion": 1, "epoch": None, "cursor": 0, "pageSize": 10}
    encoded_body = json.dumps({**body, "changes": [*build_parents(), record]})

    response = api_client.post("/sync", encoded_body, content_type="application/json")

    row = response.json()["rows"]["serviceRecord"][-1]
    assert (row["notes"], row["parts"][0]["name"]) == ("half \ufffd", "a\ufffdb")
