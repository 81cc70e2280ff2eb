from datetime import timedelta

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import OneTimeCode, RateLimitCounter, Session
from accounts.tasks import delete_expired_credentials
from accounts.tokens import create_tokens
from testing.clients import create_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import SessionFactory
from testing.mail import receive_code


@pytest.fixture
def refresh_token(session):
    return create_tokens(session).refresh_token


def refresh(token):
    return create_client().post("/auth/refresh", {"refreshToken": token})


def rotate_token(token):
    return refresh(token).json()["refreshToken"]


def sign_out(token):
    return create_client().post("/auth/sign-out", {"refreshToken": token})


def get_account(access_token):
    return create_client().get("/account", headers={"Authorization": f"Bearer {access_token}"})


def get_past_time(**duration):
    return timezone.now() - timedelta(**duration)


def test_refresh_returns_new_working_tokens(refresh_token):
    tokens = refresh(refresh_token).json()

    assert tokens["refreshToken"] != refresh_token
    assert get_account(tokens["accessToken"]).status_code == 200
    assert refresh(tokens["refreshToken"]).status_code == 200


def test_retry_after_a_lost_response_returns_the_same_successor(refresh_token):
    assert rotate_token(refresh_token) == rotate_token(refresh_token)


def test_token_whose_successor_was_used_revokes_the_session(refresh_token):
    newest_token = rotate_token(rotate_token(refresh_token))

    assert get_error(refresh(refresh_token)) == (401, "session_ended")
    assert get_error(refresh(newest_token)) == (401, "session_ended")


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_rotate_once(refresh_token):
    successors = run_concurrently([lambda: rotate_token(refresh_token)] * 8)

    assert len(set(successors)) == 1
    assert Session.objects.get().refresh_generation == 1


def test_session_survives_a_database_restore(refresh_token):
    newest_token = rotate_token(rotate_token(refresh_token))
    Session.objects.update(refresh_generation=0)

    assert refresh(rotate_token(newest_token)).status_code == 200


def test_refresh_of_a_deleted_user_is_refused(refresh_token, user):
    user.delete()

    assert get_error(refresh(refresh_token)) == (401, "session_ended")


@pytest.mark.parametrize(("idle_days", "status"), [(179, 200), (180, 401)])
def test_session_lasts_180_days_from_its_last_use(db, idle_days, status):
    session = SessionFactory(
        created_at=get_past_time(days=400),
        rotated_at=get_past_time(days=idle_days),
        last_used_at=get_past_time(days=idle_days),
    )

    assert refresh(create_tokens(session).refresh_token).status_code == status


def test_request_counts_as_use(api_client):
    Session.objects.update(last_used_at=get_past_time(days=1))

    api_client.get("/account")

    assert Session.objects.get().last_used_at > get_past_time(minutes=1)


def test_token_types_are_not_interchangeable(session):
    tokens = create_tokens(session)

    assert get_error(get_account(tokens.refresh_token)) == (401, "invalid_token")
    assert get_error(refresh(tokens.access_token)) == (401, "invalid_token")


def test_expired_access_token_is_refused(session):
    token = AccessToken(create_tokens(session).access_token)
    token.set_exp(from_time=get_past_time(minutes=16))

    assert get_error(get_account(token)) == (401, "invalid_token")


@pytest.mark.parametrize("access_token", ["", "a b", "not.a.token", "é"])
def test_malformed_access_token_is_refused(db, access_token):
    assert get_error(get_account(access_token)) == (401, "invalid_token")


def test_access_token_with_another_signature_is_refused(session):
    header_and_payload = create_tokens(session).access_token.rpartition(".")[0]
    signature = create_tokens(SessionFactory()).access_token.rpartition(".")[2]

    assert get_error(get_account(f"{header_and_payload}.{signature}")) == (401, "invalid_token")


def test_sign_out_revokes_both_tokens(api_client, refresh_token):
    sign_out(refresh_token)

    assert get_error(api_client.get("/account")) == (401, "session_ended")
    assert get_error(refresh(refresh_token)) == (401, "session_ended")


def test_sign_out_is_idempotent(refresh_token):
    assert [sign_out(refresh_token).status_code for _ in range(2)] == [204, 204]


def test_sign_out_notifies_the_session_group(
    session, refresh_token, django_capture_on_commit_callbacks
):
    layer = get_channel_layer()
    async_to_sync(layer.group_add)(f"session.{session.id}", "listener")

    with django_capture_on_commit_callbacks(execute=True):
        sign_out(refresh_token)

    assert async_to_sync(layer.receive)("listener") == {"type": "session.ended"}


def test_list_holds_the_active_sessions_of_the_account(api_client, user):
    SessionFactory(user=user, device_name="Old", last_used_at=get_past_time(days=30))
    SessionFactory(user=user, device_name="Recent")
    SessionFactory(user=user, device_name="Expired", last_used_at=get_past_time(days=181))
    SessionFactory(device_name="Other account")

    sessions = api_client.get("/account/sessions").json()

    assert [(session["deviceName"], session["isCurrent"]) for session in sessions] == [
        ("", True),
        ("Recent", False),
        ("Old", False),
    ]


def test_lost_phone_can_be_signed_out(api_client, user):
    lost_session = SessionFactory(user=user)

    assert api_client.delete(f"/account/sessions/{lost_session.id}").status_code == 204
    assert get_error(create_client(lost_session).get("/account")) == (401, "session_ended")


def test_session_of_another_account_is_not_found(other_client, api_client, session):
    assert get_error(other_client.delete(f"/account/sessions/{session.id}")) == (404, "not_found")
    assert api_client.get("/account").status_code == 200


def test_cleanup_deletes_only_expired_rows(session):
    SessionFactory(last_used_at=get_past_time(days=180))
    receive_code("expired@example.com")
    OneTimeCode.objects.update(expires_at=timezone.now())
    RateLimitCounter.objects.update(updated_at=get_past_time(hours=1))
    receive_code("valid@example.com")

    delete_expired_credentials()

    assert Session.objects.get() == session
    assert OneTimeCode.objects.get().email == "valid@example.com"
    assert RateLimitCounter.objects.get().email == "valid@example.com"
