import pytest

from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.models import PlaceSource
from seenthere.catalog.tests.factories import PlaceFactory
from seenthere.geocoding.tests.fake_photon import build_feature


def search_addresses(api_client, text="station", **query):
    return api_client.get("/geocode", {"q": text, **query})


def get_names(response):
    return [result["name"] for result in response.json()["results"]]


def assert_geocoder_unavailable(response):
    assert (response.status_code, response.json()["code"]) == (503, "geocoder_unavailable")


def test_address_names_each_part_once(api_client, photon):
    address = {"housenumber": "206", "street": "Jungang-daero", "city": "Busan", "state": "Busan"}
    photon.set_features(build_feature(name="Busan Station", **address))

    [result] = search_addresses(api_client).json()["results"]

    assert result["address"] == "206 Jungang-daero, Busan"


def test_house_without_a_name_is_named_by_its_street(api_client, photon):
    photon.set_features(build_feature(housenumber="12", street="Noyeon-ro", city="Jeju"))

    assert get_names(search_addresses(api_client)) == ["12 Noyeon-ro"]


@pytest.mark.parametrize(
    ("osm_key", "osm_value", "expected"),
    [("tourism", "hotel", "stay"), ("tourism", "museum", "sight"), ("railway", "station", "other")],
)
def test_category_follows_the_openstreetmap_tag(api_client, photon, osm_key, osm_value, expected):
    photon.set_features(build_feature(name="Any", osm_key=osm_key, osm_value=osm_value))

    assert search_addresses(api_client).json()["results"][0]["category"] == expected


def test_no_match_is_an_empty_list_with_attribution(api_client):
    body = search_addresses(api_client).json()

    assert body == {"results": [], "attribution": "© OpenStreetMap contributors"}


def test_catalog_places_come_first_among_five_results(api_client, photon):
    PlaceFactory(name="Station Café")
    photon.set_features(*(build_feature(name=name) for name in "ABCDE"))

    assert get_names(search_addresses(api_client)) == ["Station Café", "A", "B", "C", "D"]


def test_geocoder_is_not_called_when_the_catalog_fills_the_results(api_client, photon):
    PlaceFactory.create_batch(5, name="Station Café")

    assert len(get_names(search_addresses(api_client))) == 5
    assert photon.queries == []


@pytest.mark.parametrize(("lat", "expected_count"), [(35.116, 1), (37.5, 2)])
def test_same_name_is_a_duplicate_only_nearby(api_client, photon, lat, expected_count):
    PlaceFactory(name="Station Café", lat=35.115, lng=129.041)
    photon.set_features(build_feature(name="Station cafe", lat=lat, lng=129.041))

    assert len(get_names(search_addresses(api_client))) == expected_count


def test_only_the_users_own_pins_are_found(api_client, user):
    PlaceFactory(name="My station", source=PlaceSource.PIN, created_by=user)
    PlaceFactory(name="Their station", source=PlaceSource.PIN, created_by=UserFactory())
    PlaceFactory(name="Selected station", source=PlaceSource.GEOCODER)

    assert get_names(search_addresses(api_client)) == ["My station"]


def test_repeated_search_is_served_from_the_cache(api_client, photon):
    search_addresses(api_client, "Busan Station")
    search_addresses(api_client, "busan  station")

    assert len(photon.queries) == 1


def test_geocoder_receives_only_a_rounded_position(api_client, photon):
    search_addresses(api_client, lat=35.11512, lng=129.04153)

    assert (photon.queries[0]["lat"], photon.queries[0]["lon"]) == ("35.1", "129.0")


def test_search_text_cannot_add_a_geocoder_parameter(api_client, photon):
    search_addresses(api_client, "a&limit=50")

    assert photon.queries == [{"q": "a&limit=50", "limit": "5", "lang": "en"}]


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (400, '{"message": "Unsupported language"}'),
        (403, "Forbidden"),
        (429, "<h1>Too Many Requests</h1>"),
        (500, ""),
        (200, "<html>Sign in to this network</html>"),
        (200, "[]"),
        (200, "{}"),
        (200, '{"features": [{"properties": null}]}'),
        (200, '{"features": [{"properties": {}, "geometry": {"coordinates": [1, "north"]}}]}'),
    ],
)
def test_unusable_response_is_reported_as_unavailable(api_client, photon, status, body):
    photon.set_response(status, body)

    assert_geocoder_unavailable(search_addresses(api_client))


def test_timeout_is_reported_as_unavailable(api_client, photon, settings):
    settings.GEOCODER_TIMEOUT_SECONDS = 0.05
    photon.is_unresponsive = True

    assert_geocoder_unavailable(search_addresses(api_client))


def test_refused_connection_is_reported_as_unavailable(api_client, photon):
    photon.stop()

    assert_geocoder_unavailable(search_addresses(api_client))


def test_failure_is_not_cached(api_client, photon):
    photon.set_response(500, "")
    search_addresses(api_client)
    photon.set_features(build_feature(name="Busan Station"))

    assert get_names(search_addresses(api_client)) == ["Busan Station"]


def test_catalog_places_are_still_found_during_an_outage(api_client, photon):
    PlaceFactory(name="Station Café")
    photon.set_response(500, "")

    assert get_names(search_addresses(api_client)) == ["Station Café"]


def test_searches_are_rate_limited(api_client, settings):
    settings.RATE_LIMITS = {"geocode": "2/hour"}

    assert [search_addresses(api_client).status_code for _ in range(3)] == [200, 200, 429]


@pytest.mark.parametrize("position", [{"lat": 35}, {"lat": "nan", "lng": 1}, {"lat": 91, "lng": 1}])
def test_invalid_position_is_refused(api_client, position):
    assert search_addresses(api_client, **position).status_code == 400
