import pytest
from django.core.cache import caches
from rest_framework.test import APIClient

from seenthere.accounts.tests.clients import create_client
from seenthere.accounts.tests.factories import UserFactory


@pytest.fixture(autouse=True)
def _clear_caches():
    for cache in caches.all():
        cache.clear()


@pytest.fixture(autouse=True)
def _isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(user):
    """An API client signed in as `user`."""
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()
