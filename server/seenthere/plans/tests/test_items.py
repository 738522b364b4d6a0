from uuid import uuid4

from seenthere.catalog.models import PlaceSource
from seenthere.catalog.tests.factories import PlaceFactory, VideoFactory
from seenthere.core.tests.responses import get_error
from seenthere.plans.tests.factories import PlanFactory, PlanItemFactory, fill_plan
from seenthere.plans.tests.responses import get_item_values


def test_added_item_records_its_source_and_author(member_client, member, plan_url):
    video = VideoFactory()
    fields = {
        "placeId": str(PlaceFactory().id),
        "sourceVideoId": str(video.id),
        "sourceStartSec": 195,
    }

    [item] = member_client.post(f"{plan_url}/items", fields).json()["items"]

    assert {**fields, "addedBy": str(member.id)}.items() <= item.items()


def test_added_item_goes_last(api_client, plan_url, place_ids):
    place_id = str(PlaceFactory().id)

    response = api_client.post(f"{plan_url}/items", {"placeId": place_id})

    assert get_item_values(response, "placeId") == [*place_ids, place_id]
    assert get_item_values(response, "order") == [1, 2, 3, 4]


def test_duplicate_place_is_refused(api_client, plan_url, place_ids):
    response = api_client.post(f"{plan_url}/items", {"placeId": place_ids[0]})

    assert get_error(response) == (409, "duplicate_item")


def test_unknown_place_is_refused(api_client, plan_url):
    response = api_client.post(f"{plan_url}/items", {"placeId": uuid4()})

    assert get_error(response) == (404, "place_not_found")


def test_private_pin_of_another_traveller_is_refused(api_client, plan_url, member):
    pin = PlaceFactory(source=PlaceSource.PIN, created_by=member)

    response = api_client.post(f"{plan_url}/items", {"placeId": pin.id})

    assert get_error(response) == (404, "place_not_found")


def test_pin_in_a_shared_plan_can_be_added_to_another_plan(api_client, user, plan, member):
    pin = PlaceFactory(source=PlaceSource.PIN, created_by=member)
    PlanItemFactory(plan=plan, place=pin)

    response = api_client.post(f"/plans/{PlanFactory(owner=user).id}/items", {"placeId": pin.id})

    assert response.status_code == 201


def test_place_from_a_deleted_video_is_added_without_a_source(api_client, plan_url):
    fields = {"placeId": PlaceFactory().id, "sourceVideoId": uuid4(), "sourceStartSec": 195}

    [item] = api_client.post(f"{plan_url}/items", fields).json()["items"]

    assert (item["sourceVideoId"], item["sourceStartSec"]) == (None, None)


def test_plan_lists_each_source_video_once(api_client, plan_url):
    video = VideoFactory()
    items = [{"placeId": PlaceFactory().id, "sourceVideoId": video.id} for _ in range(2)]

    plan = api_client.post(f"{plan_url}/items/batch", {"items": items}).json()

    assert plan["videos"] == [
        {"id": str(video.id), "title": video.title, "thumbnailUrl": video.thumbnail_url}
    ]


def test_batch_skips_existing_and_repeated_places(api_client, plan_url, place_ids):
    new_id = str(PlaceFactory().id)
    items = [{"placeId": place_id} for place_id in (place_ids[0], new_id, new_id)]

    response = api_client.post(f"{plan_url}/items/batch", {"items": items})

    assert get_item_values(response, "placeId") == [*place_ids, new_id]


def test_batch_past_the_item_limit_adds_nothing(api_client, plan, plan_url):
    fill_plan(plan, item_count=199)
    items = [{"placeId": PlaceFactory().id} for _ in range(2)]

    response = api_client.post(f"{plan_url}/items/batch", {"items": items})

    assert get_error(response) == (422, "item_limit")
    assert plan.items.count() == 199


def test_invalid_batch_entry_is_reported_as_a_list_of_messages(api_client, plan_url):
    response = api_client.post(f"{plan_url}/items/batch", {"items": [{"placeId": "jeju"}]})

    assert response.json()["fields"] == {"items": ["Must be a valid UUID."]}


def test_removal_renumbers_the_remaining_items(api_client, plan_url, place_ids):
    response = api_client.delete(f"{plan_url}/items/{place_ids[0]}")

    assert get_item_values(response, "placeId") == place_ids[1:]
    assert get_item_values(response, "order") == [1, 2]


def test_removing_a_missing_item_succeeds(api_client, plan_url, place_ids):
    response = api_client.delete(f"{plan_url}/items/{uuid4()}")

    assert get_item_values(response, "placeId") == place_ids


def test_reorder_applies_the_listed_sequence(api_client, plan_url, place_ids):
    response = api_client.put(f"{plan_url}/items/order", {"placeIds": place_ids[::-1]})

    assert get_item_values(response, "placeId") == place_ids[::-1]


def test_stale_reorder_ignores_unknown_ids_and_appends_unlisted_items(
    api_client, plan_url, place_ids
):
    first, second, third = place_ids

    response = api_client.put(f"{plan_url}/items/order", {"placeIds": [uuid4(), third, third]})

    assert get_item_values(response, "placeId") == [third, first, second]
    assert get_item_values(response, "order") == [1, 2, 3]


def test_reordering_an_empty_plan_succeeds(api_client, plan_url):
    response = api_client.put(f"{plan_url}/items/order", {"placeIds": [uuid4()]})

    assert response.json()["items"] == []


def test_update_changes_only_the_given_fields(api_client, plan_url, place_ids):
    item_url = f"{plan_url}/items/{place_ids[0]}"
    api_client.patch(item_url, {"note": "Go early"})

    item = api_client.patch(item_url, {"visited": True}).json()["items"][0]

    assert (item["note"], item["visited"]) == ("Go early", True)


def test_updating_a_removed_item_is_refused(api_client, plan_url):
    response = api_client.patch(f"{plan_url}/items/{uuid4()}", {"visited": True})

    assert get_error(response) == (404, "item_not_found")


def test_note_over_500_characters_is_refused(api_client, plan_url, place_ids):
    response = api_client.patch(f"{plan_url}/items/{place_ids[0]}", {"note": "x" * 501})

    assert list(response.json()["fields"]) == ["note"]
