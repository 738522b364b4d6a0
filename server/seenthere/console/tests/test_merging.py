import pytest

from seenthere.catalog.models import Place, PopularSpot
from seenthere.catalog.tests.factories import PlaceFactory, PopularSpotFactory, VideoPlaceFactory
from seenthere.console.tests.helpers import run_action
from seenthere.plans.tests.factories import PlanFactory, PlanItemFactory


@pytest.fixture
def survivor(db):
    return PlaceFactory(name="Udo Lighthouse")


@pytest.fixture
def duplicate(db):
    return PlaceFactory(name="udo lighthouse", local_name="우도등대")


@pytest.fixture
def merge(editor_client, survivor, duplicate):
    return lambda: run_action(
        editor_client, "merge_selected", [survivor, duplicate], survivor=survivor.pk
    )


def test_lists_nearby_places_of_one_name_as_possible_duplicates(editor_client, survivor, duplicate):
    PlaceFactory(name="Udo Lighthouse", lat=35)
    PlaceFactory(name="Udo Café")

    response = editor_client.get("/admin/catalog/place/?attention=duplicate")

    assert set(response.context["cl"].result_list) == {survivor, duplicate}


def test_warns_before_merging_distant_places(editor_client, survivor):
    response = run_action(editor_client, "merge_selected", [survivor, PlaceFactory(lat=33.558)])

    assert "11.1 km apart" in response.text
    assert Place.objects.count() == 2


def test_needs_two_places(editor_client, survivor):
    assert "Select 2 to 20 places" in run_action(editor_client, "merge_selected", [survivor]).text


def test_leaves_one_place_with_its_blank_fields_filled(merge):
    merge()

    assert Place.objects.values_list("name", "local_name").get() == ("Udo Lighthouse", "우도등대")


def test_moves_timeline_rows_without_repeating_one(merge, survivor, duplicate):
    video = VideoPlaceFactory(place=survivor, start_sec=10).video
    VideoPlaceFactory(video=video, place=duplicate, start_sec=10)
    VideoPlaceFactory(video=video, place=duplicate, start_sec=90)

    merge()

    assert [row.start_sec for row in survivor.video_places.all()] == [10, 90]


def test_keeps_the_highest_spot_score(merge, survivor, duplicate):
    PopularSpotFactory(place=survivor, score=40)
    PopularSpotFactory(place=duplicate, score=80)

    merge()

    assert PopularSpot.objects.values_list("place", "score").get() == (survivor.pk, 80)


def test_plan_items_follow_in_a_plan_that_was_read_before(
    merge, survivor, duplicate, user, api_client
):
    path = f"/plans/{PlanItemFactory(place=duplicate, plan__owner=user).plan_id}"
    api_client.get(path)

    merge()

    assert api_client.get(path).json()["items"][0]["placeId"] == str(survivor.pk)


def test_combines_both_items_of_one_plan(merge, survivor, duplicate):
    plan = PlanFactory(day_count=2)
    PlanItemFactory(plan=plan, place=duplicate, day=2, note="Bring cash", visited=True)
    PlanItemFactory(plan=plan, place=survivor, note="Go early")

    merge()

    item = plan.items.get()
    assert (item.order, item.day, item.note, item.visited) == (1, 2, "Go early\nBring cash", True)


@pytest.mark.parametrize(
    ("first", "second"), [({"day": 1}, {"day": 2}), ({"note": "a" * 300}, {"note": "b" * 300})]
)
def test_keeps_both_items_when_combining_would_lose_data(merge, survivor, duplicate, first, second):
    plan = PlanFactory(day_count=2)
    PlanItemFactory(plan=plan, place=survivor, **first)
    PlanItemFactory(plan=plan, place=duplicate, **second)
    expected = list(plan.items.values())

    merge()

    assert list(plan.items.values()) == expected
