"""Drafts and travellers' own places appear in no catalog response."""

import pytest

from seenthere.accounts.tests.factories import UserFactory
from seenthere.bookmarks.tests.factories import ArticleBookmarkFactory, VideoBookmarkFactory
from seenthere.catalog.models import PlaceSource
from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tests.factories import PlaceFactory, VideoFactory, VideoPlaceFactory
from seenthere.magazine.tests.factories import ArticleFactory
from seenthere.slot.tests.factories import SlotResultFactory

MARKER = "hidden"
LIST_URLS = [
    "/videos",
    f"/videos?providerVideoId={MARKER}",
    f"/suggestions?q={MARKER}",
    "/regions",
    "/regions/{region}",
    "/places/{place}",
    "/popular-spots",
    "/articles",
    "/bookmarks",
    "/slot-results",
]


@pytest.fixture
def ids(user):
    """Create rows marked with `MARKER`, referenced from every table that a response reads."""
    video = VideoFactory(
        is_published=False,
        title=MARKER,
        creator_name=MARKER,
        provider_video_id=MARKER,
        thumbnail_url=f"https://images.example.com/{MARKER}.jpg",
    )
    place = VideoPlaceFactory(video=video).place
    article = ArticleFactory(is_published=False, title=MARKER)
    VideoBookmarkFactory(user=user, video=video)
    ArticleBookmarkFactory(user=user, article=article)
    SlotResultFactory(user=user, video=video)
    PlaceFactory(name=MARKER, region=video.region, source=PlaceSource.GEOCODER)
    pin = PlaceFactory(
        name=MARKER, region=video.region, source=PlaceSource.PIN, created_by=UserFactory()
    )
    refresh_statistics()
    return {
        "video": video.pk,
        "article": article.pk,
        "region": video.region_id,
        "place": place.pk,
        "pin": pin.pk,
    }


@pytest.mark.parametrize("url", LIST_URLS)
def test_response_omits_hidden_rows(api_client, ids, url):
    response = api_client.get(url.format(**ids))

    assert response.status_code == 200
    assert MARKER not in response.text


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("GET", "/videos/{video}"),
        ("GET", "/articles/{article}"),
        ("GET", "/articles/{article}/page"),
        ("GET", "/places/{pin}"),
        ("PUT", "/bookmarks/video/{video}"),
        ("PUT", "/bookmarks/article/{article}"),
    ],
)
def test_hidden_row_is_not_found_by_its_id(api_client, ids, method, url):
    assert api_client.generic(method, url.format(**ids)).status_code == 404


@pytest.mark.parametrize("url", LIST_URLS)
def test_catalog_needs_a_session(anonymous_client, ids, url):
    assert anonymous_client.get(url.format(**ids)).status_code == 401
