from uuid import uuid4

import pytest

from seenthere.bookmarks.models import Bookmark
from seenthere.bookmarks.tests.factories import ArticleBookmarkFactory, VideoBookmarkFactory
from seenthere.catalog.tests.factories import VideoFactory, VideoPlaceFactory
from seenthere.core.tests.pages import fetch_all_results
from seenthere.magazine.tests.factories import ArticleFactory

FACTORY_BY_TARGET_TYPE = {"video": VideoFactory, "article": ArticleFactory}


@pytest.mark.parametrize("target_type", FACTORY_BY_TARGET_TYPE)
def test_put_returns_the_bookmark_with_its_target(api_client, target_type):
    target = FACTORY_BY_TARGET_TYPE[target_type]()

    body = api_client.put(f"/bookmarks/{target_type}/{target.pk}").json()

    assert (body["targetType"], body["targetId"]) == (target_type, str(target.pk))
    assert body[target_type]["title"] == target.title


def test_repeated_put_returns_the_same_bookmark(api_client):
    url = f"/bookmarks/video/{VideoFactory().pk}"

    assert api_client.put(url).json()["id"] == api_client.put(url).json()["id"]


def test_missing_target_cannot_be_bookmarked(api_client):
    assert api_client.put(f"/bookmarks/video/{uuid4()}").status_code == 404


def test_unknown_target_type_is_refused(api_client):
    response = api_client.put(f"/bookmarks/user/{uuid4()}")

    assert list(response.json()["fields"]) == ["targetType"]


def test_delete_removes_only_the_users_own_bookmark(api_client, user):
    other_bookmark = VideoBookmarkFactory()
    VideoBookmarkFactory(user=user, video=other_bookmark.video)

    api_client.delete(f"/bookmarks/video/{other_bookmark.video_id}")

    assert list(Bookmark.objects.all()) == [other_bookmark]


def test_deleting_a_missing_bookmark_succeeds(api_client):
    assert api_client.delete(f"/bookmarks/article/{uuid4()}").status_code == 204


def test_bookmarks_are_paged_newest_first(api_client, user):
    bookmarks = [
        *VideoBookmarkFactory.create_batch(20, user=user),
        ArticleBookmarkFactory(user=user),
    ]

    results = fetch_all_results(api_client, "/bookmarks")

    assert [result["id"] for result in results] == [str(row.pk) for row in reversed(bookmarks)]


def test_other_users_bookmarks_are_not_listed(api_client):
    VideoBookmarkFactory()

    assert fetch_all_results(api_client, "/bookmarks") == []


def test_listed_video_carries_its_timeline(api_client, user):
    VideoBookmarkFactory(user=user, video=VideoPlaceFactory(start_sec=195).video)

    [bookmark] = fetch_all_results(api_client, "/bookmarks")

    assert [row["startSec"] for row in bookmark["video"]["places"]] == [195]


def test_unavailable_video_stays_bookmarked(api_client, user):
    VideoBookmarkFactory(user=user, video__is_available=False)

    assert len(fetch_all_results(api_client, "/bookmarks")) == 1
