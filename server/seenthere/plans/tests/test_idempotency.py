from uuid import uuid4

import pytest

from seenthere.catalog.tests.factories import PlaceFactory
from seenthere.core.tests.responses import get_error
from seenthere.plans.models import Plan

HEADERS = {"Idempotency-Key": "write-1"}


@pytest.fixture
def new_item(db):
    return {"placeId": PlaceFactory().id}


def test_replayed_add_gets_the_original_response(api_client, plan_url, new_item):
    original = api_client.post(f"{plan_url}/items", new_item, headers=HEADERS)

    replay = api_client.post(f"{plan_url}/items", new_item, headers=HEADERS)

    assert (replay.status_code, replay.json()) == (201, original.json())


def test_replayed_add_does_not_restore_a_removed_item(
    api_client, member_client, plan_url, new_item
):
    api_client.post(f"{plan_url}/items", new_item, headers=HEADERS)
    member_client.delete(f"{plan_url}/items/{new_item['placeId']}")

    replay = api_client.post(f"{plan_url}/items", new_item, headers=HEADERS)

    assert replay.json()["items"] == []


def test_replayed_create_returns_the_same_plan(api_client):
    original = api_client.post("/plans", {"title": "Jeju"}, headers=HEADERS)

    replay = api_client.post("/plans", {"title": "Jeju"}, headers=HEADERS)

    assert replay.json()["id"] == original.json()["id"]


def test_replayed_create_does_not_restore_a_deleted_plan(api_client):
    fields = {"id": uuid4(), "title": "Jeju"}
    api_client.post("/plans", fields, headers=HEADERS)
    api_client.delete(f"/plans/{fields['id']}")

    replay = api_client.post("/plans", fields, headers=HEADERS)

    assert get_error(replay) == (404, "not_found")
    assert not Plan.objects.exists()


def test_replayed_delete_succeeds(api_client, plan_url):
    api_client.delete(plan_url, headers=HEADERS)

    assert api_client.delete(plan_url, headers=HEADERS).status_code == 204


def test_replay_by_a_removed_member_is_refused(
    api_client, member_client, member, plan_url, new_item
):
    member_client.post(f"{plan_url}/items", new_item, headers=HEADERS)
    api_client.delete(f"{plan_url}/members/{member.id}")

    assert member_client.post(f"{plan_url}/items", new_item, headers=HEADERS).status_code == 404


def test_keys_are_scoped_to_the_user(api_client, member_client, plan_url, new_item):
    member_client.patch(plan_url, {"dayCount": 1}, headers=HEADERS)

    response = api_client.post(f"{plan_url}/items", new_item, headers=HEADERS)

    assert len(response.json()["items"]) == 1


def test_rejected_write_does_not_consume_its_key(api_client, plan_url, new_item):
    api_client.post(f"{plan_url}/items", {"placeId": uuid4()}, headers=HEADERS)

    response = api_client.post(f"{plan_url}/items", new_item, headers=HEADERS)

    assert len(response.json()["items"]) == 1


@pytest.mark.parametrize("key", ["x" * 256, "write\0"])
def test_invalid_key_is_refused(api_client, plan_url, key):
    response = api_client.delete(plan_url, headers={"Idempotency-Key": key})

    assert get_error(response) == (400, "invalid")
