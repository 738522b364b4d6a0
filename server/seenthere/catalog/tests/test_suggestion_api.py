import pytest

from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tests.factories import (
    PlaceFactory,
    PopularSpotFactory,
    RegionFactory,
    VideoFactory,
)


def get_suggestions(api_client, text):
    return api_client.get("/suggestions", {"q": text}).json()


def get_names(rows):
    return [row["name"] for row in rows]


def test_region_is_suggested_by_its_alias(api_client):
    RegionFactory(name="Busan", aliases=["Pusan"])
    RegionFactory(name="Jeju")

    assert get_names(get_suggestions(api_client, "pus")["regions"]) == ["Busan"]


@pytest.mark.parametrize("text", ["d", "dongmun", "MARKET", "dongmunmarket", "동문 시장", "시장"])
def test_place_is_suggested_by_part_of_either_name(api_client, text):
    PlaceFactory(name="Dongmun Market", local_name="동문시장")
    PlaceFactory(name="Udo")

    assert get_names(get_suggestions(api_client, text)["places"]) == ["Dongmun Market"]


def test_the_five_most_popular_places_are_suggested(api_client):
    for score in range(7):
        PopularSpotFactory(place__name=f"Beach {score}", score=score)
    refresh_statistics()

    names = get_names(get_suggestions(api_client, "beach")["places"])

    assert names == ["Beach 6", "Beach 5", "Beach 4", "Beach 3", "Beach 2"]


def test_creator_of_several_videos_is_suggested_once(api_client):
    VideoFactory.create_batch(2, creator_name="Slow Miles")
    VideoFactory(creator_name="Coast Notes")

    assert get_suggestions(api_client, "slow")["creators"] == ["Slow Miles"]


def test_renamed_place_is_found_by_its_new_name(api_client):
    place = PlaceFactory(name="Old Harbour")
    place.name = "New Quay"
    place.save()

    assert get_names(get_suggestions(api_client, "quay")["places"]) == ["New Quay"]


@pytest.mark.parametrize("text", ["", "  ", "a\x00", "x" * 201])
def test_invalid_text_is_refused(api_client, text):
    assert list(get_suggestions(api_client, text)["fields"]) == ["q"]
