import pytest
from django.apps import apps

from accounts.models import Entitlement, User
from testing.clients import create_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import PASSWORD, SessionFactory, UserFactory
from testing.images import list_files, upload_photo
from testing.mail import get_wrong_code, receive_code
from vehicles.tests.phone import ROW_TYPES, build_creation, build_parents, send_changes


def list_populated_models():
    return [
        model.__name__
        for model in apps.get_models()
        if model._meta.app_label not in ("auth", "contenttypes") and model._base_manager.exists()
    ]


def test_patch_changes_only_the_given_fields(api_client):
    api_client.patch("/account", {"displayName": "Fleet desk", "homeRegion": "Köln"})

    api_client.patch("/account", {"phoneNumber": " +1 555 0100 ", "homeRegion": ""})

    account = api_client.get("/account").json()
    assert [account[name] for name in ("displayName", "phoneNumber", "homeRegion")] == [
        "Fleet desk",
        "+1 555 0100",
        "",
    ]


def test_patch_cannot_change_the_address(api_client):
    response = api_client.patch("/account", {"email": "other@example.com"})

    assert response.json()["email"] == User.objects.get().email == "owner@example.com"


def test_invalid_field_is_named_and_nothing_is_saved(api_client):
    response = api_client.patch("/account", {"displayName": "x" * 81, "homeRegion": "Ohio"})

    assert response.json() == {
        "code": "validation_failed",
        "message": "The request is invalid.",
        "fields": {"displayName": ["Ensure this field has no more than 80 characters."]},
    }
    assert User.objects.get().home_region == ""


@pytest.mark.django_db(transaction=True)
def test_deletion_leaves_no_row_or_file(api_client, user, media_root):
    SessionFactory(user=user)
    Entitlement.objects.create(user=user)
    assert upload_photo(api_client).status_code == 201
    send_changes(api_client, [*build_parents(), *map(build_creation, ROW_TYPES)])
    assert {"ServiceRecord", "StoredPhoto"} <= set(list_populated_models())

    response = api_client.delete("/account", {"code": receive_code(user.email)})

    assert response.status_code == 204
    assert (list_populated_models(), list_files(media_root)) == ([], [])
    assert get_error(api_client.get("/account")) == (401, "session_ended")


@pytest.mark.django_db(transaction=True)
def test_deletion_keeps_other_accounts(api_client, other_client, user):
    remote_key = upload_photo(other_client).json()["remoteKey"]

    api_client.delete("/account", {"code": receive_code(user.email)})

    assert other_client.get(f"/photos/{remote_key}").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_uploads_that_race_with_deletion_leave_no_file(session, media_root):
    confirmation = {"code": receive_code(session.user.email)}

    deletion, *uploads = run_concurrently(
        [lambda: create_client(session).delete("/account", confirmation)]
        + [lambda: upload_photo(create_client(session))] * 6
    )

    assert deletion.status_code == 204
    assert {upload.status_code for upload in uploads} <= {201, 401}
    assert list_files(media_root) == []


def test_password_confirms_deletion(db):
    client = create_client(SessionFactory(user=UserFactory(password=PASSWORD)))

    assert client.delete("/account", {"currentPassword": PASSWORD}).status_code == 204
    assert not User.objects.exists()


def test_wrong_code_deletes_nothing(api_client, user):
    response = api_client.delete("/account", {"code": get_wrong_code(receive_code(user.email))})

    assert get_error(response) == (400, "invalid_code")
    assert api_client.get("/account").status_code == 200


def test_code_of_another_address_deletes_nothing(api_client):
    response = api_client.delete("/account", {"code": receive_code("other@example.com")})

    assert get_error(response) == (400, "code_expired")
    assert api_client.get("/account").status_code == 200
