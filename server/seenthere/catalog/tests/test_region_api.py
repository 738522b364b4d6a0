from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tests.factories import (
    PlaceFactory,
    PopularSpotFactory,
    RegionFactory,
    VideoFactory,
    VideoPlaceFactory,
)
from seenthere.core.tests.pages import fetch_all_results


def get_briefing(api_client, region):
    refresh_statistics()
    return api_client.get(f"/regions/{region.pk}").json()


def test_regions_are_paged_in_rank_order(api_client):
    for rank in range(25, 0, -1):
        RegionFactory(popularity_rank=rank)

    regions = fetch_all_results(api_client, "/regions")

    assert [region["popularityRank"] for region in regions] == list(range(1, 26))


def test_bbox_is_west_south_east_north(api_client):
    region = RegionFactory(west=1, south=2, east=3, north=4)

    assert get_briefing(api_client, region)["bbox"] == [1, 2, 3, 4]


def test_uploaded_cover_wins_over_a_thumbnail(api_client):
    region = VideoFactory(region__cover="regions/jeju.webp").region

    assert (
        get_briefing(api_client, region)["coverUrl"] == "http://testserver/media/regions/jeju.webp"
    )


def test_cover_falls_back_to_the_most_popular_thumbnail(api_client):
    top_video = VideoFactory(popularity=9)
    VideoFactory(region=top_video.region, popularity=1)

    assert get_briefing(api_client, top_video.region)["coverUrl"] == top_video.thumbnail_url


def test_region_without_any_image_has_no_cover(api_client):
    assert get_briefing(api_client, RegionFactory())["coverUrl"] is None


def test_briefing_lists_the_regions_ten_most_popular_videos(api_client):
    region = RegionFactory()
    for popularity in range(12):
        VideoFactory(region=region, popularity=popularity)
    VideoFactory(popularity=99)

    videos = get_briefing(api_client, region)["videos"]

    assert [video["popularity"] for video in videos] == list(range(11, 1, -1))


def test_attractions_rank_by_score_and_then_by_video_count(api_client):
    region = RegionFactory()
    PlaceFactory(region=region, name="Unseen")
    VideoPlaceFactory(video__region=region, place__name="Seen")
    PopularSpotFactory(place__region=region, place__name="Low score", score=0)
    PopularSpotFactory(place__region=region, place__name="High score", score=90)

    attractions = get_briefing(api_client, region)["attractions"]

    names = [attraction["place"]["name"] for attraction in attractions]
    assert names == ["High score", "Low score", "Seen", "Unseen"]
