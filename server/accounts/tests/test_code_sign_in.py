from collections import Counter
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import OneTimeCode, RateLimitCounter, Session, User
from testing.clients import create_client, get_error
from testing.concurrency import run_concurrently
from testing.mail import get_wrong_code, receive_code

pytestmark = pytest.mark.django_db

EMAIL = "owner@example.com"


def request_code(email=EMAIL, **headers):
    return create_client().post("/auth/code/request", {"email": email}, headers=headers)


def verify_code(code, email=EMAIL, **fields):
    return create_client().post("/auth/code/verify", {"email": email, "code": code, **fields})


def test_first_verified_code_creates_the_account():
    response = verify_code(receive_code(EMAIL), deviceName="Pixel 8")

    user = User.objects.get()
    assert response.json()["user"] == {
        "id": str(user.id),
        "email": EMAIL,
        "displayName": "",
        "phoneNumber": "",
        "homeRegion": "",
        "hasPassword": False,
        "createdAt": user.created_at.isoformat().replace("+00:00", "Z"),
    }
    assert Session.objects.get().device_name == "Pixel 8"


def test_requesting_a_code_creates_no_account():
    request_code()

    assert not User.objects.exists()


def test_known_and_unknown_addresses_get_the_same_response(user):
    responses = [request_code(user.email), request_code("unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_address_is_case_insensitive(user):
    response = verify_code(receive_code(" Owner@Example.com "), email="OWNER@example.COM")

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("email", ["", "owner", "a@example.com\nBcc: b@example.com", None, []])
def test_invalid_address_is_rejected(email, mailoutbox):
    response = request_code(email)

    assert get_error(response) == (400, "validation_failed")
    assert list(response.json()["fields"]) == ["email"]
    assert mailoutbox == []


def test_code_is_single_use():
    code = receive_code(EMAIL)
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_is_valid_for_ten_minutes():
    receive_code(EMAIL)

    remaining_time = OneTimeCode.objects.get().expires_at - timezone.now()
    assert remaining_time.total_seconds() == pytest.approx(600, abs=10)


def test_expired_code_is_refused():
    code = receive_code(EMAIL)
    OneTimeCode.objects.update(expires_at=timezone.now())

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_new_code_replaces_the_previous_one(monkeypatch):
    values = iter([7, 8])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(values))
    request_code()
    request_code()

    assert get_error(verify_code("000007")) == (400, "invalid_code")
    assert verify_code("000008").status_code == 200
    assert get_error(verify_code("000007")) == (400, "code_expired")


def test_code_is_bound_to_its_address():
    code = receive_code(EMAIL)
    OneTimeCode.objects.update(email="other@example.com")

    assert get_error(verify_code(code, email="other@example.com")) == (400, "invalid_code")


def test_fifth_attempt_can_succeed():
    code = receive_code(EMAIL)
    for _ in range(4):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == 200


def test_sixth_attempt_is_refused_even_if_correct():
    code = receive_code(EMAIL)
    for _ in range(5):
        verify_code(get_wrong_code(code))

    assert get_error(verify_code(code)) == (400, "code_attempts_exceeded")


def test_ten_failures_block_new_codes_too():
    for _ in range(2):
        wrong_code = get_wrong_code(receive_code(EMAIL))
        for _ in range(5):
            verify_code(wrong_code)

    assert get_error(verify_code(receive_code(EMAIL))) == (429, "too_many_code_failures")


def test_sixth_request_is_refused_whatever_its_forwarded_address(mailoutbox):
    responses = [request_code(x_forwarded_for=f"192.0.2.{index}") for index in range(6)]

    assert get_error(responses[-1]) == (429, "too_many_code_requests")
    assert len(mailoutbox) == 5


def test_request_limit_is_per_address():
    for _ in range(5):
        request_code()

    assert request_code("other@example.com").status_code == 204


def test_request_limit_is_a_sliding_window():
    now = timezone.now()
    times = [now - timedelta(minutes=minutes) for minutes in (61, 40, 30, 20, 10)]
    RateLimitCounter.objects.create(email=EMAIL, code_request_times=times)

    assert request_code().status_code == 204
    assert int(request_code()["Retry-After"]) == pytest.approx(20 * 60, abs=10)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_get_no_more_than_five_guesses():
    wrong_code = get_wrong_code(receive_code(EMAIL))

    responses = run_concurrently([lambda: verify_code(wrong_code)] * 20)

    assert Counter(map(get_error, responses)) == {
        (400, "invalid_code"): 5,
        (400, "code_attempts_exceeded"): 15,
    }


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_use_a_code_once():
    code = receive_code(EMAIL)

    responses = run_concurrently([lambda: verify_code(code)] * 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 7}
    assert Session.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_no_more_than_five_codes(mailoutbox):
    responses = run_concurrently([request_code] * 12)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}
    assert len(mailoutbox) == 5
