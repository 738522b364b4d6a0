import pytest

from seenthere.geocoding.tests.fake_photon import FakePhoton


@pytest.fixture(autouse=True)
def photon(settings):
    server = FakePhoton()
    settings.GEOCODER_URL = server.url
    yield server
    server.stop()
