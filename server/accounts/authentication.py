from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from accounts.models import Session, User
from accounts.services.sessions import authenticate_access_token


class SessionTokenAuthentication(TokenAuthentication):
    """Accepts a bearer access token whose session is still active."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = authenticate_access_token(access_token=key).session
        return session.user, session


def get_session(request: Request) -> Session:
    """Returns the session of an authenticated request."""
    return cast(Session, request.auth)


def get_user(request: Request) -> User:
    """Returns the user of an authenticated request."""
    return get_session(request).user
