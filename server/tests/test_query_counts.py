"""A response's query count must not depend on its row count."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from seenthere.bookmarks.tests.factories import ArticleBookmarkFactory, VideoBookmarkFactory
from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tests.factories import (
    PlaceFactory,
    PopularSpotFactory,
    RegionFactory,
    VideoFactory,
    VideoPlaceFactory,
)
from seenthere.magazine.tests.factories import ArticleCardFactory
from seenthere.slot.tests.factories import SlotResultFactory


def count_queries(client, url):
    refresh_statistics()
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url).status_code == 200
    return len(queries)


def assert_same_query_count_for_1_and_100_rows(client, url, create_row):
    create_row()
    expected_count = count_queries(client, url)
    for _ in range(99):
        create_row()
    assert count_queries(client, url) == expected_count


def create_card_news():
    return ArticleCardFactory(article__region=RegionFactory()).article


@pytest.mark.parametrize(
    ("url", "create_row"),
    [
        ("/videos", VideoPlaceFactory),
        ("/regions", VideoFactory),
        ("/suggestions?q=region", VideoFactory),
        ("/popular-spots", PopularSpotFactory),
        ("/articles", create_card_news),
    ],
)
def test_catalog_list(api_client, url, create_row):
    assert_same_query_count_for_1_and_100_rows(api_client, url, create_row)


def test_video_timeline(api_client):
    video = VideoFactory()

    assert_same_query_count_for_1_and_100_rows(
        api_client, f"/videos/{video.pk}", lambda: VideoPlaceFactory(video=video)
    )


def test_region_briefing(api_client):
    region = RegionFactory()

    assert_same_query_count_for_1_and_100_rows(
        api_client, f"/regions/{region.pk}", lambda: VideoPlaceFactory(video__region=region)
    )


def test_related_videos(api_client):
    place = PlaceFactory()

    assert_same_query_count_for_1_and_100_rows(
        api_client, f"/places/{place.pk}", lambda: VideoPlaceFactory(place=place)
    )


def test_video_bookmarks(api_client, user):
    assert_same_query_count_for_1_and_100_rows(
        api_client,
        "/bookmarks",
        lambda: VideoBookmarkFactory(user=user, video=VideoPlaceFactory().video),
    )


def test_article_bookmarks(api_client, user):
    assert_same_query_count_for_1_and_100_rows(
        api_client,
        "/bookmarks",
        lambda: ArticleBookmarkFactory(user=user, article=create_card_news()),
    )


def test_past_tickets(api_client, user):
    assert_same_query_count_for_1_and_100_rows(
        api_client, "/slot-results", lambda: SlotResultFactory(user=user)
    )
