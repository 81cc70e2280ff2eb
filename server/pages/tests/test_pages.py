import pytest
from django.db import OperationalError, connection
from django.test import Client

from accounts.models import User
from testing.mail import get_last_code, get_wrong_code

pytestmark = pytest.mark.django_db


def submit_form(client, **fields):
    return client.post("/delete-account", {"email": "Owner@example.com", **fields})


@pytest.mark.parametrize(
    ("path", "heading"),
    [
        ("/", "Support"),
        ("/privacy", "Privacy"),
        ("/terms", "Terms"),
        ("/support", "Support"),
        ("/delete-account", "Delete your account"),
    ],
)
def test_page_is_public_and_names_the_operator(client, path, heading):
    html = client.get(path, follow=True).text

    assert f"<h1>{heading}</h1>" in html
    assert "run by Example Operator" in html
    assert 'href="mailto:support@example.com"' in html


def test_mailed_code_deletes_the_account(client, user):
    assert "<h1>Enter your code</h1>" in submit_form(client).text
    assert User.objects.exists()

    response = submit_form(client, code=get_last_code())

    assert "<h1>Account deleted</h1>" in response.text
    assert not User.objects.exists()


def test_unknown_address_is_revealed_only_after_a_correct_code(client):
    assert "<h1>Enter your code</h1>" in submit_form(client).text

    assert "<h1>No account found</h1>" in submit_form(client, code=get_last_code()).text
    assert not User.objects.exists()


def test_wrong_code_keeps_the_account(client, user):
    submit_form(client)

    response = submit_form(client, code=get_wrong_code(get_last_code()))

    assert "That code is not right." in response.text
    assert User.objects.exists()


def test_malformed_code_is_explained(client):
    assert "Enter the six digits" in submit_form(client, code="12").text


def test_invalid_address_is_kept_as_text(client):
    response = submit_form(client, email='"><script>')

    assert response.status_code == 400
    assert "Enter an e-mail address" in response.text
    assert 'value="&quot;&gt;&lt;script&gt;"' in response.text


def test_form_shares_the_send_limit(client):
    responses = [submit_form(client) for _ in range(6)]

    assert responses[-1].status_code == 429
    assert "Too many codes were requested." in responses[-1].text


def test_database_outage_is_explained(client):
    def fail_query(*arguments):
        raise OperationalError("connection refused")

    with connection.execute_wrapper(fail_query):
        response = submit_form(client, code="123456")

    assert response.status_code == 503
    assert "nothing was deleted" in response.text


def test_form_requires_a_csrf_token():
    client = Client(enforce_csrf_checks=True)
    token = client.get("/delete-account").context["csrf_token"]

    assert submit_form(client).status_code == 403
    assert submit_form(client, csrfmiddlewaretoken=token).status_code == 200
