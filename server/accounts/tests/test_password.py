from collections import Counter

import pytest
from django.utils import timezone

from accounts.models import Session
from testing.clients import create_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import PASSWORD, SessionFactory, UserFactory
from testing.mail import receive_code

NEW_PASSWORD = "fresh coolant 7"


@pytest.fixture
def user(db):
    return UserFactory(email="owner@example.com", password=PASSWORD)


def sign_in(password, email="owner@example.com"):
    return create_client().post("/auth/password", {"email": email, "password": password})


def change_password(client, new_password=NEW_PASSWORD, **confirmation):
    return client.put("/account/password", {"newPassword": new_password, **confirmation})


@pytest.fixture
def code_client(user, anonymous_client):
    """A client that has just signed in by code."""
    anonymous_client.post(
        "/auth/code/verify", {"email": user.email, "code": receive_code(user.email)}
    )
    return create_client(Session.objects.get())


def test_correct_password_starts_a_session(user, anonymous_client):
    access_token = sign_in(PASSWORD, email="Owner@example.com").json()["accessToken"]

    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {access_token}"})

    assert (response.json()["id"], response.json()["hasPassword"]) == (str(user.id), True)


def test_failure_does_not_reveal_whether_the_account_exists(user):
    UserFactory(email="no-password@example.com")
    emails = [user.email, "no-password@example.com", "unknown@example.com"]

    responses = [sign_in("wrong", email) for email in emails]

    assert {get_error(response) for response in responses} == {(400, "invalid_credentials")}
    assert len({response.content for response in responses}) == 1


def test_ten_failures_block_the_correct_password(user):
    for _ in range(10):
        sign_in("wrong")

    assert get_error(sign_in(PASSWORD)) == (429, "too_many_password_failures")


def test_blocked_password_leaves_sign_in_by_code_available(user, anonymous_client):
    for _ in range(10):
        sign_in("wrong")

    credentials = {"email": user.email, "code": receive_code(user.email)}

    assert anonymous_client.post("/auth/code/verify", credentials).status_code == 200


def test_successful_sign_ins_are_not_limited(user):
    assert {sign_in(PASSWORD).status_code for _ in range(12)} == {200}


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_get_no_more_than_ten_guesses(user):
    responses = run_concurrently([lambda: sign_in("wrong")] * 20)

    assert Counter(response.status_code for response in responses) == {400: 10, 429: 10}


def test_current_password_confirms_a_change(api_client):
    assert change_password(api_client, currentPassword=PASSWORD).status_code == 204
    assert (sign_in(PASSWORD).status_code, sign_in(NEW_PASSWORD).status_code) == (400, 200)


def test_code_confirms_a_change(api_client, user):
    assert change_password(api_client, code=receive_code(user.email)).status_code == 204
    assert sign_in(NEW_PASSWORD).status_code == 200


def test_change_without_confirmation_is_refused(api_client):
    assert get_error(change_password(api_client)) == (403, "confirmation_required")


def test_wrong_confirmations_count_as_failed_passwords(api_client):
    responses = [change_password(api_client, currentPassword="wrong") for _ in range(10)]

    assert get_error(responses[0]) == (400, "invalid_credentials")
    assert get_error(sign_in(PASSWORD)) == (429, "too_many_password_failures")


def test_sign_in_by_code_confirms_one_change(code_client):
    assert change_password(code_client).status_code == 204
    assert get_error(change_password(code_client)) == (403, "confirmation_required")


def test_sign_in_by_code_confirms_no_later_change(code_client):
    Session.objects.update(password_reset_expires_at=timezone.now())

    assert get_error(change_password(code_client)) == (403, "confirmation_required")


def test_sign_in_by_code_does_not_confirm_deletion(code_client):
    assert get_error(code_client.delete("/account")) == (403, "confirmation_required")


def test_change_revokes_only_the_other_sessions_of_the_account(api_client, other_client, user):
    second_client = create_client(SessionFactory(user=user))

    change_password(api_client, currentPassword=PASSWORD)

    clients = [api_client, second_client, other_client]
    assert [client.get("/account").status_code for client in clients] == [200, 401, 200]


@pytest.mark.parametrize(
    ("password", "error_code"),
    [("x7!kq2z", "password_too_short"), ("password123", "password_too_common")],
)
def test_weak_password_is_refused_without_using_the_code(api_client, user, password, error_code):
    code = receive_code(user.email)

    assert get_error(change_password(api_client, password, code=code)) == (400, error_code)
    assert change_password(api_client, code=code).status_code == 204


def test_spaces_around_a_password_are_significant(api_client):
    change_password(api_client, " padded secret ", currentPassword=PASSWORD)

    assert sign_in("padded secret").status_code == 400
    assert sign_in(" padded secret ").status_code == 200
