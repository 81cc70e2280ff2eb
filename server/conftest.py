import pytest
from django.core.cache import cache

from testing.clients import create_client
from testing.factories import SessionFactory, UserFactory


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def user(db):
    return UserFactory(email="owner@example.com")


@pytest.fixture
def session(user):
    return SessionFactory(user=user)


@pytest.fixture
def api_client(session):
    """A client that is signed in as `user`."""
    return create_client(session)


@pytest.fixture
def other_client(db):
    """A client that is signed in to a second account."""
    return create_client(SessionFactory())


@pytest.fixture
def anonymous_client(db):
    return create_client()
