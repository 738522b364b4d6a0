from uuid import uuid4

import pytest
from django.utils import timezone

from seenthere.core.tests.responses import get_error
from seenthere.plans.models import PlanItem
from seenthere.plans.tests.factories import MembershipFactory, PlanFactory, PlanItemFactory


def test_creator_is_the_owner_and_only_member(api_client, user):
    plan = api_client.post("/plans", {"title": "Busan weekend"}).json()

    assert plan["ownerId"] == str(user.id)
    assert plan["members"] == [{"id": str(user.id), "displayName": user.display_name}]


def test_plan_keeps_the_id_and_invite_code_that_the_client_generated(api_client):
    fields = {"id": str(uuid4()), "title": "Jeju", "inviteCode": "ABCDEFGH23"}

    plan = api_client.post("/plans", fields).json()

    assert fields.items() <= plan.items()


def test_id_of_another_plan_is_a_conflict(api_client):
    response = api_client.post("/plans", {"id": PlanFactory().id, "title": "Jeju"})

    assert get_error(response) == (409, "conflict")


def test_invite_code_of_a_deleted_plan_is_never_reused(api_client, plan, plan_url):
    api_client.delete(plan_url)

    response = api_client.post("/plans", {"title": "Jeju", "inviteCode": plan.invite_id})

    assert get_error(response) == (409, "conflict")


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"title": " "}, "title"),
        ({"title": "x" * 41}, "title"),
        ({"title": "Je\0ju"}, "title"),
        ({"inviteCode": "ABCDEFGH0O"}, "inviteCode"),
        ({"startDate": "2027-04-09T00:00:00Z"}, "startDate"),
        ({"startDate": "2027-04-09", "endDate": "2027-04-08"}, "endDate"),
        ({"startDate": "2027-01-01", "endDate": "2028-01-02"}, "endDate"),
    ],
)
def test_invalid_plan_names_the_field(api_client, fields, invalid_field):
    response = api_client.post("/plans", {"title": "Jeju", **fields})

    assert list(response.json()["fields"]) == [invalid_field]


def test_end_date_is_validated_against_the_stored_start_date(api_client, plan_url):
    api_client.patch(plan_url, {"startDate": "2027-04-09"})

    response = api_client.patch(plan_url, {"endDate": "2027-04-08"})

    assert list(response.json()["fields"]) == ["endDate"]


@pytest.mark.parametrize("time_zone", ["Asia/Seoul", "America/Los_Angeles", "Pacific/Kiritimati"])
def test_dates_read_the_same_in_every_time_zone(api_client, time_zone):
    fields = {"title": "Jeju", "startDate": "2027-03-14", "endDate": "2027-03-15"}

    with timezone.override(time_zone):
        api_client.post("/plans", fields)
        [plan] = api_client.get("/plans").json()["results"]

    assert fields.items() <= plan.items()


def test_rename_keeps_the_dates(api_client, plan_url):
    api_client.patch(plan_url, {"startDate": "2027-04-09"})

    plan = api_client.patch(plan_url, {"title": "Busan"}).json()

    assert (plan["title"], plan["startDate"]) == ("Busan", "2027-04-09")


@pytest.mark.usefixtures("place_ids")
def test_deleting_a_plan_deletes_its_items(api_client, plan_url):
    api_client.delete(plan_url)

    assert not PlanItem.objects.exists()


def test_list_has_owned_and_joined_plans_newest_first(api_client, user, plan):
    joined_plan = MembershipFactory(user=user).plan
    PlanFactory()

    summaries = api_client.get("/plans").json()["results"]

    assert [summary["id"] for summary in summaries] == [str(joined_plan.id), str(plan.id)]


@pytest.mark.usefixtures("place_ids", "member")
def test_list_counts_each_item_once(api_client):
    [summary] = api_client.get("/plans").json()["results"]

    assert summary["itemCount"] == 3


def test_list_query_count_is_constant(api_client, user, django_assert_num_queries):
    PlanItemFactory.create_batch(5, plan__owner=user)

    with django_assert_num_queries(3):
        api_client.get("/plans")
