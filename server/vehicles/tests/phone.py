"""Builds rows and sends them as a phone does."""

from uuid import uuid4

SAVED_AT = "2027-01-11T08:30:00.120Z"
DELETED_AT = "2027-01-12T09:00:00.000Z"

VEHICLE_ID = "10000000-0000-4000-8000-000000000001"
RECORD_ID = "20000000-0000-4000-8000-000000000001"

CONTENT_BY_TYPE = {
    "vehicle": {
        "name": "Daily Civic",
        "make": "Honda",
        "model": "",
        "year": 2018,
        "plate": None,
        "powertrain": "hybrid",
        "hybridFuel": "petrol",
        "purchaseDate": "2020-03-01",
        "purchaseOdometerMeters": 50_000_000,
        "unit": "km",
        "soldDate": None,
        "replacementMonthlyCostMinor": None,
    },
    "healthItem": {
        "vehicleId": VEHICLE_ID,
        "key": "oil",
        "name": None,
        "intervalDistanceMeters": 10_000_000,
        "intervalDays": 365,
        "source": "general",
        "initialDueDate": None,
    },
    "odometerReading": {"vehicleId": VEHICLE_ID, "date": "2027-01-11", "valueMeters": 51_000_000},
    "serviceRecord": {
        "vehicleId": VEHICLE_ID,
        "date": "2027-01-11",
        "odometerMeters": None,
        "category": "maintenance",
        "itemKeys": ["oil"],
        "parts": [{"name": "Oil filter", "costMinor": 999, "quantity": 1}],
        "laborMinor": 2500,
        "totalMinor": 3499,
        "isTotalOverridden": False,
        "isPaidByPreviousOwner": False,
        "vendor": None,
        "notes": " Indented\n",
    },
    "photo": {"recordId": RECORD_ID, "position": 0, "remoteKey": None},
    "preferences": {"currency": "EUR"},
}


def build_row(row_type, **overrides):
    return {
        "id": str(uuid4()),
        "revision": str(uuid4()),
        "createdAt": SAVED_AT,
        "updatedAt": SAVED_AT,
        "deletedAt": None,
        **CONTENT_BY_TYPE[row_type],
        **overrides,
    }


CONTENT_BY_TYPE["conflict"] = {
    "replacedType": "vehicle",
    "replacedId": VEHICLE_ID,
    "replacedRow": build_row("vehicle", id=VEHICLE_ID),
}
ROW_TYPES = list(CONTENT_BY_TYPE)


def wrap_row(row_type, row, base_revision):
    return {
        "type": row_type,
        "id": row["id"],
        "revision": row["revision"],
        "baseRevision": base_revision,
        "row": row,
    }


def build_creation(row_type, **overrides):
    return wrap_row(row_type, build_row(row_type, **overrides), None)


def build_edit(change, **overrides):
    """Returns a change that is based on the revision of `change`."""
    row = {**change["row"], "revision": str(uuid4()), **overrides}
    return wrap_row(change["type"], row, change["revision"])


def build_deletion(change, deleted_at=DELETED_AT):
    return build_edit(change, deletedAt=deleted_at)


def build_parents():
    """Returns the vehicle and the record that the other default rows belong to."""
    return [build_creation("vehicle", id=VEHICLE_ID), build_creation("serviceRecord", id=RECORD_ID)]


def post_sync(client, changes=(), **overrides):
    body = {"protocolVersion": 1, "epoch": None, "cursor": 0, "pageSize": 1000, **overrides}
    return client.post("/sync", {**body, "changes": list(changes)})


def send_changes(client, changes=(), **overrides):
    response = post_sync(client, changes, **overrides)
    assert response.status_code == 200, response.content
    return response.json()


def fetch_rows(client, row_type):
    return send_changes(client)["rows"][row_type]


def list_rejections(response_body):
    return [result["rejection"] for result in response_body["results"]]


def list_row_ids(response_body):
    return [row["id"] for rows in response_body["rows"].values() for row in rows]
