import pytest

from seenthere.catalog.models import Place, PopularSpot
from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tests.factories import (
    PlaceFactory,
    PopularSpotFactory,
    RegionFactory,
    VideoPlaceFactory,
)
from seenthere.core.tests.pages import fetch_all_results


def get_spot_names(api_client, **query):
    refresh_statistics()
    spots = api_client.get("/popular-spots", query).json()["results"]
    return [spot["place"]["name"] for spot in spots]


def get_place(api_client, place):
    refresh_statistics()
    return api_client.get(f"/places/{place.pk}").json()


def test_spots_are_sorted_by_score(api_client):
    for score in (0, 100, 40):
        PopularSpotFactory(place__name=str(score), score=score)
    PlaceFactory(name="Not a spot")

    assert get_spot_names(api_client) == ["100", "40", "0"]


def test_spots_filter_by_category(api_client):
    PopularSpotFactory(place__name="Roastery", place__category="cafe")
    PopularSpotFactory(place__category="sight")

    assert get_spot_names(api_client, category="cafe") == ["Roastery"]


def test_spots_filter_by_viewport(api_client):
    PopularSpotFactory(place__name="Inside", place__lat=33.5, place__lng=126.5)
    PopularSpotFactory(place__lat=35, place__lng=126.5)
    PopularSpotFactory(place__lat=33.5, place__lng=129)

    assert get_spot_names(api_client, bbox="126,33,127,34") == ["Inside"]


def test_viewport_can_cross_the_date_line(api_client):
    for name, lng in [("West", 179), ("East", -179), ("Outside", 0)]:
        PopularSpotFactory(place__name=name, place__lat=-17, place__lng=lng)

    assert sorted(get_spot_names(api_client, bbox="178,-18,-178,-16")) == ["East", "West"]


@pytest.mark.parametrize(
    "bbox", ["1,2,3", "a,b,c,d", "nan,0,1,1", "0,nan,1,1", "0,0,inf,1", "0,5,1,4", "0,0,181,1"]
)
def test_invalid_viewport_is_refused(api_client, bbox):
    response = api_client.get("/popular-spots", {"bbox": bbox})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["bbox"]


def test_paging_returns_each_spot_once_when_over_a_thousand_scores_tie(api_client):
    places = Place.objects.bulk_create(PlaceFactory.build_batch(1300, spot_score=50))
    PopularSpot.objects.bulk_create(PopularSpot(place=place, score=50) for place in places)

    spots = fetch_all_results(api_client, "/popular-spots")

    assert sorted(spot["placeId"] for spot in spots) == sorted(str(place.pk) for place in places)


def test_related_video_opens_at_the_first_appearance(api_client):
    later = VideoPlaceFactory(start_sec=400)
    VideoPlaceFactory(video=later.video, place=later.place, start_sec=195)

    appearances = get_place(api_client, later.place)["videos"]

    assert [appearance["startSec"] for appearance in appearances] == [195]


def test_place_lists_its_ten_most_popular_videos(api_client):
    place = PlaceFactory()
    for popularity in range(12):
        VideoPlaceFactory(place=place, video__popularity=popularity)

    appearances = get_place(api_client, place)["videos"]

    assert [entry["video"]["popularity"] for entry in appearances] == list(range(11, 1, -1))


def test_region_rank_counts_only_higher_scores_in_the_same_region(api_client):
    region = RegionFactory()
    spot = PopularSpotFactory(place__region=region, score=70)
    for score in (90, 70, 10):
        PopularSpotFactory(place__region=region, score=score)
    PopularSpotFactory(place__region=RegionFactory(), score=99)

    assert get_place(api_client, spot.place)["regionRank"] == 2


def test_place_without_region_or_score_has_null_fields(api_client):
    body = get_place(api_client, PlaceFactory())

    assert [body[key] for key in ("regionId", "regionName", "score", "regionRank")] == [None] * 4
