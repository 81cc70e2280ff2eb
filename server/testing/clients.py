from rest_framework.test import APIClient

from accounts.models import Session
from accounts.tokens import create_tokens


def create_client(session: Session | None = None) -> APIClient:
    """Returns a JSON API client that sends the access token of `session`, if one is given."""
    client = APIClient()
    client.default_format = "json"
    if session is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_tokens(session).access_token}")
    return client


def get_error(response) -> tuple[int, str]:
    """Returns the status and error code of `response`."""
    return response.status_code, response.json()["code"]
