import pytest

from seenthere.catalog.models import Place, PopularSpot, Region, Video
from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tests.factories import (
    PlaceFactory,
    PopularSpotFactory,
    VideoFactory,
    VideoPlaceFactory,
)
from seenthere.console.from_description.services import create_video
from seenthere.console.tests.helpers import build_formset_data, get_admin_url, run_action

PLACE_FIELDS = {"name": "Udo", "category": "sight", "lat": 33.5, "lng": 126.95}
VIDEO_FIELDS = {
    "provider_video_id": "abcDEF12345",
    "title": "Jeju by bus",
    "creator_name": "Window Seat",
    "is_published": "on",
    "is_available": "on",
    "trip_length": "day",
    "moods": ["food"],
    "popularity": 0,
    "published_at_0": "2026-04-24",
    "published_at_1": "09:00",
}


@pytest.fixture
def row(db):
    """A timeline row whose place is a popular spot, with current statistics."""
    row = VideoPlaceFactory()
    PopularSpotFactory(place=row.place)
    refresh_statistics()
    return row


def dump_catalog():
    return [list(model.objects.order_by("pk").values()) for model in (Region, Place, Video)]


def assert_statistics_are_current():
    stored = dump_catalog()
    refresh_statistics()
    assert stored == dump_catalog()


def test_statistics_follow_a_video_to_another_region_and_place(editor_client, row, jeju):
    changed_row = {"id": row.pk, "start_sec": "3:15", "place": PlaceFactory().pk}
    timeline = build_formset_data("video_places", [changed_row]) | {"video_places-INITIAL_FORMS": 1}

    editor_client.post(
        get_admin_url(row.video, "change"), VIDEO_FIELDS | timeline | {"region": jeju.pk}
    )

    assert Place.objects.get(pk=row.place_id).video_count == 0
    assert_statistics_are_current()


def test_statistics_follow_a_place_to_another_region(editor_client, row, jeju):
    editor_client.post(get_admin_url(row.place, "change"), PLACE_FIELDS | {"region": jeju.pk})

    assert Region.objects.get(place_count=1) == jeju


@pytest.mark.parametrize("model", [Video, Place, PopularSpot])
def test_statistics_follow_a_deletion(editor_client, row, model):
    editor_client.post(get_admin_url(model.objects.get(), "delete"), {"post": "yes"})

    assert not model.objects.exists()
    assert_statistics_are_current()


def test_statistics_follow_a_new_popular_spot(editor_client):
    editor_client.post(get_admin_url(PopularSpot, "add"), {"place": PlaceFactory().pk, "score": 70})

    assert Place.objects.get().spot_score == 70


def test_statistics_follow_a_merge(editor_client, row):
    survivor = PlaceFactory()

    run_action(editor_client, "merge_selected", [row.place, survivor], survivor=survivor.pk)

    assert Place.objects.values_list("pk", "video_count", "spot_score").get() == (
        survivor.pk,
        1,
        50,
    )


def test_statistics_follow_a_video_added_with_a_new_place(jeju):
    create_video(VideoFactory.build(region=jeju), [(195, PlaceFactory.build())])

    assert Region.objects.values_list("video_count", "place_count").get() == (1, 1)


def test_an_edit_does_not_recompute_unrelated_rows(editor_client, row):
    unrelated = VideoFactory(place_count=9)

    editor_client.post(get_admin_url(row.place, "change"), PLACE_FIELDS)

    assert Video.objects.get(pk=unrelated.pk).place_count == 9
