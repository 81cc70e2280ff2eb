"""Runs the production settings in uvicorn, with PostgreSQL or Redis at a closed port."""

import os
import secrets
import subprocess
import sys
from uuid import uuid4

import pytest
import requests
from django.conf import settings

from accounts.models import RateLimitCounter, Session
from accounts.tokens import create_tokens
from config import celery_app
from photos.tasks import delete_photo_files
from testing.clients import get_error
from testing.images import encode_image, list_files
from testing.servers import SERVER_DIRECTORY, reserve_closed_port, run_uvicorn

pytestmark = pytest.mark.django_db(transaction=True)

PRODUCTION = {"DJANGO_SETTINGS_MODULE": "config.settings"}


@pytest.fixture
def http(session):
    """A signed-in client behind a proxy that terminates TLS."""
    with requests.Session() as client:
        client.trust_env = False
        client.headers["X-Forwarded-Proto"] = "https"
        client.headers["Authorization"] = f"Bearer {create_tokens(session).access_token}"
        yield client


@pytest.fixture
def url_without_redis(media_root):
    with (
        reserve_closed_port() as port,
        run_uvicorn(**PRODUCTION, REDIS_URL=f"redis://127.0.0.1:{port}") as url,
    ):
        yield url


def test_deployment_check_has_no_warning():
    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **PRODUCTION, "SECRET_KEY": secrets.token_urlsafe(50)},
        capture_output=True,
        text=True,
    )

    assert (result.returncode, result.stderr) == (0, "")


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)


def test_postgresql_outage_is_a_503_and_not_a_401(http, session):
    with (
        reserve_closed_port() as port,
        run_uvicorn(**PRODUCTION, DATABASE_URL=f"postgres://127.0.0.1:{port}/unavailable") as url,
    ):
        refresh_token = create_tokens(session).refresh_token
        response = http.post(f"{url}/auth/refresh", json={"refreshToken": refresh_token})

    assert get_error(response) == (503, "service_unavailable")
    assert response.json()["message"] == "PostgreSQL is unavailable."


def test_redis_outage_fails_health_and_code_requests(http, url_without_redis):
    responses = [
        http.get(f"{url_without_redis}/health"),
        http.post(f"{url_without_redis}/auth/code/request", json={"email": "owner@example.com"}),
    ]

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}
    assert {response.json()["message"] for response in responses} == {"Redis is unavailable."}
    assert not RateLimitCounter.objects.exists()


def test_redis_outage_does_not_fail_committed_writes(http, url_without_redis, session, media_root):
    url = url_without_redis
    upload = http.post(f"{url}/photos", {"recordId": uuid4()}, files={"file": encode_image()})

    deletion = http.delete(f"{url}/photos/{upload.json()['remoteKey']}")
    revocation = http.delete(f"{url}/account/sessions/{session.id}")
    delete_photo_files()

    assert (deletion.status_code, revocation.status_code) == (204, 204)
    assert (list_files(media_root), Session.objects.count()) == ([], 0)
