import pytest

from seenthere.catalog.tests.factories import PlaceFactory, RegionFactory
from seenthere.console.from_description.candidates import search_candidates
from seenthere.console.from_description.matching import (
    PlaceMatcher,
    detect_region,
    get_confident_match,
)
from seenthere.geocoding.tests.fake_photon import build_feature

IN_JEJU = {"lat": 33.47, "lng": 126.49}


def find_matches(region, name, address=""):
    return PlaceMatcher(region).find_matches(name, address)


def search_names(region, name, address=""):
    return [item.place.name for item in search_candidates(region, name, address).candidates]


@pytest.mark.parametrize("name", ["hamdeok beach", "Sunset at Hamdeok Beach", "함덕 해수욕장에서"])
def test_preselects_the_place_that_a_chapter_names(jeju, name):
    PlaceFactory(name="Hyeopjae Beach", local_name="협재해수욕장", region=jeju)
    expected = PlaceFactory(name="Hamdeok Beach", local_name="함덕해수욕장", region=jeju)

    assert get_confident_match(find_matches(jeju, name)) == expected


@pytest.mark.parametrize("name", ["Hamdeok", "Hamdeock Beach"])
def test_lists_a_partial_match_without_preselecting_it(jeju, name):
    place = PlaceFactory(name="Hamdeok Beach", region=jeju)

    matches = find_matches(jeju, name)

    assert [match.place for match in matches] == [place]
    assert get_confident_match(matches) is None


def test_does_not_preselect_a_short_name_inside_another_word(jeju):
    PlaceFactory(name="Udo", region=jeju)

    assert get_confident_match(find_matches(jeju, "Udon for lunch")) is None


def test_does_not_preselect_one_of_two_branches(jeju):
    PlaceFactory.create_batch(2, name="Mega Coffee", region=jeju)

    assert get_confident_match(find_matches(jeju, "Mega Coffee")) is None


def test_tells_branches_apart_by_address(jeju):
    PlaceFactory(name="Mega Coffee", address="제주시 중앙로 1", region=jeju)
    expected = PlaceFactory(name="Mega Coffee", address="제주시 중앙로 12", region=jeju)

    matches = find_matches(jeju, "Mega Coffee", "제주 제주시 중앙로 12 1층")

    assert get_confident_match(matches) == expected


def test_ignores_places_of_other_regions(jeju):
    PlaceFactory(name="Central Market", region=RegionFactory())

    assert find_matches(jeju, "Central Market") == []


def test_omits_a_geocoder_result_that_is_in_the_catalog(jeju, photon):
    PlaceFactory(name="Halla Garden", region=jeju, **IN_JEJU)
    photon.set_features(
        build_feature(name="Halla Garden", **IN_JEJU), build_feature(name="Halla Cafe", **IN_JEJU)
    )

    assert search_names(jeju, "Halla") == ["Halla Garden", "Halla Cafe"]


def test_prefers_geocoder_results_in_the_region(jeju, photon):
    photon.set_features(build_feature(name="Busan Inn"), build_feature(name="Jeju Inn", **IN_JEJU))

    assert search_names(jeju, "Inn") == ["Jeju Inn"]


def test_offers_the_chapters_name_at_its_geocoded_address(jeju, photon):
    photon.set_features(build_feature(housenumber="12", street="Harbour Rd", **IN_JEJU))

    assert "Noodle counter" in search_names(jeju, "Noodle counter", "12 Harbour Rd")


def test_keeps_catalog_matches_when_the_geocoder_fails(jeju, photon):
    PlaceFactory(name="Halla Garden", region=jeju)
    photon.set_response(429, "Too Many Requests")

    result = search_candidates(jeju, "Halla", "")

    assert (len(result.candidates), result.has_geocoder_failed) == (1, True)


def test_does_not_detect_a_region_inside_a_longer_word(jeju):
    regions = [jeju, RegionFactory(name="Ise")]

    assert detect_region(regions, "Sunrise cruise, 제주에서") == jeju
