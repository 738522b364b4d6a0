import unicodedata

import pytest

from seenthere.catalog.models import Video
from seenthere.catalog.tests.factories import (
    PlaceFactory,
    RegionFactory,
    VideoFactory,
    VideoPlaceFactory,
)
from seenthere.core.tests.pages import fetch_all_results


def search_titles(api_client, **query):
    return [video["title"] for video in api_client.get("/videos", query).json()["results"]]


def test_videos_are_sorted_by_popularity(api_client):
    for popularity in (5, 90, 40):
        VideoFactory(title=str(popularity), popularity=popularity)

    assert search_titles(api_client) == ["90", "40", "5"]


@pytest.mark.parametrize(
    "text",
    [
        "Jeju",
        " JEJU ",
        "je",
        "je ju",
        "jeju-do",
        "Jeju Island",
        "Ｊｅｊｕ",
        "Jéju",
        "제주",
        "제주도",
        "제ㅈ",
        "탐라",
        unicodedata.normalize("NFD", "제주"),
    ],
)
def test_region_text_matches_names_and_aliases_in_any_form(api_client, text):
    VideoFactory(title="Jeju", region=RegionFactory(name="Jeju", aliases=["제주", "탐라"]))
    VideoFactory(title="Busan", region=RegionFactory(name="Busan", aliases=["부산"]))

    assert search_titles(api_client, region=text) == ["Jeju"]


@pytest.mark.parametrize("text", ["Atlantis", "%", "_", ".*", "(", "\\", "🍊"])
def test_region_text_without_a_matching_region_finds_nothing(api_client, text):
    VideoFactory(region__name="Jeju")

    assert search_titles(api_client, region=text) == []


def test_longest_region_text_is_accepted_when_normalization_expands_it(api_client):
    ligature_of_18_characters = "\ufdfa"

    assert search_titles(api_client, region=ligature_of_18_characters * 200) == []


def test_filters_combine_with_and(api_client):
    jeju = RegionFactory(name="Jeju")
    VideoFactory(title="Match", region=jeju, trip_length="n1_2", moods=["food"])
    VideoFactory(region=jeju, trip_length="day", moods=["food"])
    VideoFactory(region=jeju, trip_length="n1_2", moods=["city"])
    VideoFactory(region__name="Busan", trip_length="n1_2", moods=["food"])

    assert search_titles(api_client, region="Jeju", length="n1_2", moods="food") == ["Match"]


def test_any_one_of_the_moods_is_enough(api_client):
    VideoFactory(title="Food", moods=["food", "city"])
    VideoFactory(title="Nature", moods=["nature"])
    VideoFactory(title="Romantic", moods=["romantic"])

    assert sorted(search_titles(api_client, moods="food,nature")) == ["Food", "Nature"]


def test_blank_filters_are_ignored(api_client):
    VideoFactory(title="Any")

    assert search_titles(api_client, region="", length="", moods="") == ["Any"]


@pytest.mark.parametrize(
    ("parameter", "attribute"),
    [
        ("regionId", "region_id"),
        ("creator", "creator_name"),
        ("providerVideoId", "provider_video_id"),
    ],
)
def test_exact_filter_selects_its_video(api_client, parameter, attribute):
    video = VideoFactory(title="Match", creator_name="Coast Notes")
    VideoFactory()

    assert search_titles(api_client, **{parameter: getattr(video, attribute)}) == ["Match"]


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("length", "forever"),
        ("moods", "food,grumpy"),
        ("regionId", "7"),
        ("region", "x" * 201),
        ("region", "a\x00"),
        ("creator", "a\x00"),
        ("cursor", "forged"),
    ],
)
def test_invalid_parameter_is_named_in_the_error(api_client, parameter, value):
    response = api_client.get("/videos", {parameter: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [parameter]


def test_paging_returns_each_video_once_when_popularity_ties(api_client):
    region = RegionFactory()
    videos = [VideoFactory.build(region=region, popularity=index // 30) for index in range(70)]
    Video.objects.bulk_create(videos)

    results = fetch_all_results(api_client, "/videos")

    assert sorted(video["id"] for video in results) == sorted(str(video.pk) for video in videos)


def test_deleting_a_listed_video_does_not_shift_the_next_page(api_client):
    VideoFactory.create_batch(21, region=RegionFactory())
    first_page = api_client.get("/videos").json()
    Video.objects.filter(pk=first_page["results"][-1]["id"]).delete()

    assert len(api_client.get(first_page["next"]).json()["results"]) == 1


def test_next_page_keeps_the_filters(api_client):
    VideoFactory.create_batch(21, trip_length="day", popularity=9)
    VideoFactory(trip_length="n5plus")

    assert len(fetch_all_results(api_client, "/videos?length=day")) == 21


def test_unavailable_video_is_left_out_of_search(api_client):
    VideoFactory(is_available=False)

    assert search_titles(api_client) == []


def test_unavailable_video_keeps_its_timeline(api_client):
    video = VideoPlaceFactory(video__is_available=False).video

    body = api_client.get(f"/videos/{video.pk}").json()

    assert (body["isAvailable"], len(body["places"])) == (False, 1)


def test_timeline_lists_every_appearance_in_time_order(api_client):
    video = VideoFactory()
    market, beach = PlaceFactory(name="Market"), PlaceFactory(name="Beach")
    for place, start_sec in [(market, 400), (market, 20), (beach, 195)]:
        VideoPlaceFactory(video=video, place=place, start_sec=start_sec)

    rows = api_client.get(f"/videos/{video.pk}").json()["places"]

    assert [(row["startSec"], row["place"]["name"]) for row in rows] == [
        (20, "Market"),
        (195, "Beach"),
        (400, "Market"),
    ]


@pytest.mark.parametrize(
    ("thumbnail", "thumbnail_url", "expected"),
    [
        (
            "videos/a.webp",
            "https://images.example.com/a.jpg",
            "http://localhost/media/videos/a.webp",
        ),
        ("", "https://images.example.com/a.jpg", "https://images.example.com/a.jpg"),
        ("", "", ""),
    ],
)
def test_thumbnail_url_prefers_the_upload_on_the_requested_host(
    api_client, thumbnail, thumbnail_url, expected
):
    video = VideoFactory(thumbnail=thumbnail, thumbnail_url=thumbnail_url)

    response = api_client.get(f"/videos/{video.pk}", headers={"Host": "localhost"})

    assert response.json()["thumbnailUrl"] == expected
