from uuid import uuid4

import pytest

from seenthere.core.tests.responses import get_error
from seenthere.plans.tests.responses import get_item_values


@pytest.fixture
def scheduled_plan_url(api_client, plan_url, place_ids):
    """The URL of a plan from April 9 to 11 with one item on each day."""
    api_client.patch(plan_url, {"startDate": "2027-04-09", "endDate": "2027-04-11"})
    items = [{"placeId": place_id, "day": day} for day, place_id in enumerate(place_ids, start=1)]
    api_client.patch(f"{plan_url}/items/batch", {"items": items})
    return plan_url


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        ({}, 0),
        ({"startDate": "2027-04-09"}, 0),
        ({"startDate": "2027-04-09", "endDate": "2027-04-09"}, 1),
        ({"startDate": "2027-01-01", "endDate": "2028-01-01"}, 366),
    ],
)
def test_new_plan_takes_its_day_count_from_its_dates(api_client, dates, expected):
    assert api_client.post("/plans", {"title": "Jeju", **dates}).json()["dayCount"] == expected


def test_member_sets_the_day_count_of_an_undated_plan(member_client, plan_url):
    assert member_client.patch(plan_url, {"dayCount": 4}).json()["dayCount"] == 4


def test_dates_override_a_requested_day_count(api_client, scheduled_plan_url):
    assert api_client.patch(scheduled_plan_url, {"dayCount": 1}).json()["dayCount"] == 3


def test_moving_the_dates_keeps_the_days(api_client, scheduled_plan_url):
    dates = {"startDate": "2027-05-01", "endDate": "2027-05-03"}

    assert get_item_values(api_client.patch(scheduled_plan_url, dates), "day") == [1, 2, 3]


def test_clearing_the_dates_keeps_the_days(api_client, scheduled_plan_url):
    dates = {"startDate": None, "endDate": None}

    assert get_item_values(api_client.patch(scheduled_plan_url, dates), "day") == [1, 2, 3]


def test_shortening_the_trip_unschedules_later_items(api_client, scheduled_plan_url):
    response = api_client.patch(scheduled_plan_url, {"endDate": "2027-04-10"})

    assert get_item_values(response, "day") == [1, 2, None]


def test_day_past_the_day_count_is_refused(api_client, scheduled_plan_url, place_ids):
    response = api_client.patch(f"{scheduled_plan_url}/items/{place_ids[0]}", {"day": 4})

    assert get_error(response) == (422, "day_out_of_range")


def test_batch_moves_assigned_items_to_the_end_in_sequence(member_client, plan_url, place_ids):
    first, second, third = place_ids
    items = [{"placeId": second, "day": 1}, {"placeId": first, "day": 2}]

    response = member_client.patch(f"{plan_url}/items/batch", {"items": items, "dayCount": 2})

    assert get_item_values(response, "placeId") == [third, second, first]
    assert get_item_values(response, "day") == [None, 1, 2]


def test_batch_ignores_removed_items(api_client, scheduled_plan_url):
    items = [{"placeId": uuid4(), "day": 1}]

    response = api_client.patch(f"{scheduled_plan_url}/items/batch", {"items": items})

    assert get_item_values(response, "day") == [1, 2, 3]


def test_batch_with_a_day_out_of_range_changes_nothing(api_client, plan, plan_url, place_ids):
    items = [{"placeId": place_ids[0], "day": 1}, {"placeId": place_ids[1], "day": 3}]

    response = api_client.patch(f"{plan_url}/items/batch", {"items": items, "dayCount": 2})

    assert get_error(response) == (422, "day_out_of_range")
    assert not plan.items.filter(day__isnull=False).exists()
