import pytest

from seenthere.catalog.models import PlaceSource
from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tests.factories import (
    PlaceFactory,
    PopularSpotFactory,
    RegionFactory,
    VideoFactory,
    VideoPlaceFactory,
)

pytestmark = pytest.mark.django_db


def refresh_row(row):
    refresh_statistics()
    row.refresh_from_db()
    return row


@pytest.fixture
def repeated_appearance():
    first = VideoPlaceFactory()
    return VideoPlaceFactory(video=first.video, place=first.place)


def test_video_counts_a_repeated_place_once(repeated_appearance):
    assert refresh_row(repeated_appearance.video).place_count == 1


def test_place_counts_a_repeating_video_once(repeated_appearance):
    assert refresh_row(repeated_appearance.place).video_count == 1


@pytest.mark.parametrize("flag", ["is_published", "is_available"])
def test_place_counts_only_playable_videos(flag):
    appearance = VideoPlaceFactory(video=VideoFactory(**{flag: False}))

    assert refresh_row(appearance.place).video_count == 0


@pytest.mark.parametrize("flag", ["is_published", "is_available"])
def test_region_counts_only_playable_videos(flag):
    region = VideoFactory().region
    VideoFactory(region=region, **{flag: False})

    assert refresh_row(region).video_count == 1


def test_region_counts_only_catalog_places():
    region = RegionFactory()
    for source in PlaceSource:
        PlaceFactory(region=region, source=source)

    assert refresh_row(region).place_count == 1


def test_video_count_returns_to_zero_when_the_last_video_is_deleted():
    appearance = VideoPlaceFactory()
    refresh_statistics()
    appearance.video.delete()

    assert refresh_row(appearance.place).video_count == 0


def test_place_count_returns_to_zero_when_the_last_place_is_deleted():
    appearance = VideoPlaceFactory()
    refresh_statistics()
    appearance.place.delete()

    assert refresh_row(appearance.video).place_count == 0


def test_place_follows_a_changed_score():
    spot = PopularSpotFactory(score=10)
    refresh_statistics()
    spot.score = 80
    spot.save()

    assert refresh_row(spot.place).spot_score == 80


def test_place_loses_its_score_with_its_spot():
    spot = PopularSpotFactory()
    place = refresh_row(spot.place)
    spot.delete()

    assert refresh_row(place).spot_score is None
