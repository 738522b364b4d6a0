import pytest
from django.contrib.auth.models import Group

from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.tests.factories import RegionFactory
from seenthere.catalog.tests.fake_oembed import start_fake_oembed
from seenthere.geocoding.tests.fake_photon import FakePhoton


@pytest.fixture
def editor_client(db, client):
    editor = UserFactory(is_staff=True)
    editor.groups.add(Group.objects.get(name="Editors"))
    client.force_login(editor)
    return client


@pytest.fixture
def jeju(db):
    return RegionFactory(name="Jeju", aliases=["제주"])


@pytest.fixture
def oembed(settings):
    server = start_fake_oembed(settings)
    yield server
    server.stop()


@pytest.fixture
def photon(settings):
    server = FakePhoton()
    settings.GEOCODER_URL = server.url
    yield server
    server.stop()
