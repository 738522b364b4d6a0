import pytest

from seenthere.accounts.tests.clients import create_client
from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.models import Place, PlaceSource
from seenthere.catalog.tests.factories import PlaceFactory, RegionFactory
from seenthere.geocoding.tests.fake_photon import build_feature
from seenthere.plans.tests.factories import PlanItemFactory

PIN = {"name": "Aunt's house", "lat": 33.4, "lng": 126.5}


@pytest.fixture
def token(api_client, photon):
    photon.set_features(build_feature(name="Busan Station", lat=35.115, lng=129.041))
    return api_client.get("/geocode", {"q": "station"}).json()["results"][0]["token"]


def test_selected_result_becomes_a_geocoder_place(api_client, token):
    place = api_client.post("/places", {"token": token}).json()

    assert (place["name"], place["lat"], place["source"]) == ("Busan Station", 35.115, "geocoder")


def test_two_travellers_who_select_one_result_share_its_place(api_client, token):
    first = api_client.post("/places", {"token": token}).json()
    second = create_client(UserFactory()).post("/places", {"token": token}).json()

    assert first["id"] == second["id"]


def test_altered_token_is_refused(api_client, token):
    response = api_client.post("/places", {"token": f"x{token}"})

    assert list(response.json()["fields"]) == ["token"]


def test_token_cannot_be_combined_with_another_name(api_client, token):
    assert api_client.post("/places", {"token": token, "name": "Mine"}).status_code == 400


def test_overlong_geocoder_name_is_truncated(api_client, photon):
    photon.set_features(build_feature(name="x" * 500))
    [result] = api_client.get("/geocode", {"q": "x"}).json()["results"]

    assert api_client.post("/places", {"token": result["token"]}).json()["name"] == "x" * 200


def test_pin_belongs_to_its_traveller(api_client, user):
    api_client.post("/places", PIN)

    assert Place.objects.values_list("source", "created_by").get() == ("pin", user.pk)


def test_traveller_can_open_their_pin(api_client):
    pin = api_client.post("/places", PIN).json()

    assert api_client.get(f"/places/{pin['id']}").json()["name"] == PIN["name"]


def test_member_can_open_a_friends_pin_in_their_plan(api_client, user):
    pin = PlaceFactory(source=PlaceSource.PIN, created_by=UserFactory())
    PlanItemFactory(plan__owner=user, place=pin)

    assert api_client.get(f"/places/{pin.pk}").json()["name"] == pin.name


def test_pin_takes_the_region_that_contains_it(api_client):
    region = RegionFactory(west=126, south=33, east=127, north=34)

    assert api_client.post("/places", PIN).json()["regionId"] == str(region.pk)


def test_pin_outside_every_region_has_none(api_client):
    RegionFactory()

    assert api_client.post("/places", {**PIN, "lat": 0, "lng": 0}).json()["regionId"] is None


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"name": "No position"},
        {**PIN, "name": " "},
        {**PIN, "name": "a\x00"},
        {**PIN, "name": "x" * 201},
        {**PIN, "lat": "NaN"},
        {**PIN, "lng": "Infinity"},
        {**PIN, "lat": 90.1},
    ],
)
def test_invalid_pin_is_refused(api_client, body):
    assert api_client.post("/places", body).status_code == 400
