import pytest

from seenthere.catalog.models import Place, Video, VideoPlace
from seenthere.catalog.tests.factories import PlaceFactory, PopularSpotFactory, VideoPlaceFactory
from seenthere.console.tests.helpers import get_admin_url, run_action
from seenthere.plans.tests.factories import PlanItemFactory


@pytest.fixture
def item(user):
    row = VideoPlaceFactory(place=PopularSpotFactory(place__name="Udo").place)
    return PlanItemFactory(plan__owner=user, place=row.place, source_video=row.video)


def fetch_place_names(api_client, plan_id):
    return [item["place"]["name"] for item in api_client.get(f"/plans/{plan_id}").json()["items"]]


def test_a_deleted_video_leaves_its_places_in_plans(editor_client, api_client, item):
    editor_client.post(get_admin_url(item.source_video, "delete"), {"post": "yes"})

    assert not Video.objects.exists()
    assert fetch_place_names(api_client, item.plan_id) == ["Udo"]


def test_a_deleted_place_stays_in_plans(editor_client, api_client, item):
    editor_client.post(get_admin_url(item.place, "delete"), {"post": "yes"})

    assert not Place.objects.in_catalog().exists()
    assert fetch_place_names(api_client, item.plan_id) == ["Udo"]


def test_a_deleted_place_leaves_timelines_and_popular_spots(editor_client, api_client, item):
    editor_client.post(get_admin_url(item.place, "delete"), {"post": "yes"})

    assert not VideoPlace.objects.exists()
    assert api_client.get("/popular-spots").json()["results"] == []


def test_deleting_a_selection_keeps_only_the_rows_that_plans_need(editor_client, item):
    run_action(editor_client, "delete_selected", [item.place, PlaceFactory()], post="yes")

    assert Place.objects.get() == item.place


@pytest.mark.parametrize("field_name", ["place", "source_video"])
def test_the_confirmation_names_no_plan(editor_client, item, field_name):
    target = getattr(item, field_name)

    text = editor_client.get(get_admin_url(target, "delete")).text

    assert f"<strong>{target}</strong>" in text
    assert str(item.plan_id) not in text
