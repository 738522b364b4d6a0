import pytest

from seenthere.catalog.models import Place, PlaceSource
from seenthere.catalog.tests.factories import PlaceFactory
from seenthere.geocoding.tasks import delete_orphaned_pins
from seenthere.plans.tests.factories import PlanItemFactory


@pytest.fixture
def pin(user):
    return PlaceFactory(source=PlaceSource.PIN, created_by=user)


def test_deleted_accounts_pin_is_the_only_place_deleted(user, pin):
    catalog_place = PlaceFactory()
    user.delete()

    delete_orphaned_pins()

    assert list(Place.objects.all()) == [catalog_place]


def test_deleted_accounts_pin_stays_in_a_friends_plan(user, pin):
    PlanItemFactory(place=pin)
    user.delete()

    delete_orphaned_pins()

    assert list(Place.objects.all()) == [pin]


def test_existing_accounts_pin_stays(pin):
    delete_orphaned_pins()

    assert list(Place.objects.all()) == [pin]
