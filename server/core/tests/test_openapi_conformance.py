"""Sends generated valid and invalid requests for each operation of openapi.yaml to uvicorn."""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.tokens import create_tokens
from testing.servers import SERVER_DIRECTORY, run_uvicorn

EXAMPLE_COUNT = int(os.environ.get("API_EXAMPLE_COUNT", "20"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")


@pytest.fixture(scope="module")
def base_url(django_db_setup, tmp_path_factory):
    with run_uvicorn(MEDIA_ROOT=str(tmp_path_factory.mktemp("media"))) as url:
        yield url


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_conforms_to_the_schema(case, base_url, session):
    headers = {"Authorization": f"Bearer {create_tokens(session).access_token}"}

    response = case.call(base_url=base_url, headers=headers, timeout=60)

    case.validate_response(response, checks=CHECKS)
