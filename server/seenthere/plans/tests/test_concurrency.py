from collections import Counter
from functools import partial
from itertools import permutations

import pytest

from seenthere.accounts.tests.clients import create_client
from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.tests.factories import PlaceFactory
from seenthere.core.tests.concurrency import run_concurrently
from seenthere.plans.tests.factories import MembershipFactory, PlanFactory, fill_plan

pytestmark = pytest.mark.django_db(transaction=True)


def count_statuses(requests):
    return Counter(response.status_code for response in run_concurrently(requests))


def prepare_add(plan, place, **options):
    client = create_client(plan.owner)
    return partial(client.post, f"/plans/{plan.id}/items", {"placeId": place.id}, **options)


def test_twenty_adds_of_one_place_give_one_item(plan):
    place = PlaceFactory()

    assert count_statuses([prepare_add(plan, place) for _ in range(20)]) == {201: 1, 409: 19}
    assert plan.items.count() == 1


def test_concurrent_replays_apply_once(plan):
    place = PlaceFactory()
    requests = [prepare_add(plan, place, headers={"Idempotency-Key": "add"}) for _ in range(10)]

    assert count_statuses(requests) == {201: 10}
    plan.refresh_from_db()
    assert plan.revision == 2


def test_item_limit_holds(plan):
    fill_plan(plan, item_count=195)
    requests = [prepare_add(plan, place) for place in PlaceFactory.create_batch(20)]

    assert count_statuses(requests) == {201: 5, 422: 15}
    assert [item.order for item in plan.items.all()] == list(range(1, 201))


def test_member_limit_holds(plan):
    MembershipFactory.create_batch(14, plan=plan)
    clients = [create_client(user) for user in UserFactory.create_batch(20)]
    requests = [partial(client.post, f"/invites/{plan.invite_id}/join") for client in clients]

    assert count_statuses(requests) == {200: 5, 422: 15}
    assert plan.memberships.count() == 20


def test_plan_limit_holds(user):
    PlanFactory.create_batch(45, owner=user)
    requests = [partial(create_client(user).post, "/plans", {"title": "Jeju"}) for _ in range(20)]

    assert count_statuses(requests) == {201: 5, 422: 15}
    assert user.owned_plans.count() == 50


def test_plan_limit_holds_across_transfers(user):
    PlanFactory.create_batch(48, owner=user)
    plans = [membership.plan for membership in MembershipFactory.create_batch(10, user=user)]
    requests = [
        partial(create_client(plan.owner).put, f"/plans/{plan.id}/owner", {"userId": user.id})
        for plan in plans
    ]

    assert count_statuses(requests) == {200: 2, 422: 8}


def test_edits_to_different_fields_of_an_item_both_apply(
    api_client, member_client, plan, place_ids
):
    item_url = f"/plans/{plan.id}/items/{place_ids[0]}"

    run_concurrently(
        [
            partial(api_client.patch, item_url, {"note": "Go early"}),
            partial(member_client.patch, item_url, {"visited": True}),
        ]
    )

    assert plan.items.values_list("note", "visited").first() == ("Go early", True)


def test_account_deletion_during_its_own_writes_causes_no_server_error(plan, member):
    adds = [
        partial(
            create_client(member).post,
            f"/plans/{plan.id}/items",
            {"placeId": place.id},
            headers={"Idempotency-Key": str(place.id)},
        )
        for place in PlaceFactory.create_batch(10)
    ]

    statuses = count_statuses([*adds, partial(create_client(member).delete, "/me")])

    assert statuses[204] == 1
    assert set(statuses) <= {201, 204, 401, 404}


class TestStaleReorderWithAnAddAndADelete:
    @pytest.fixture
    def added_place(self):
        return PlaceFactory()

    @pytest.fixture
    def requests(self, user, plan, plan_url, place_ids, added_place):
        order = {"placeIds": place_ids[::-1]}
        return [
            partial(create_client(user).put, f"{plan_url}/items/order", order),
            prepare_add(plan, added_place),
            partial(create_client(user).delete, f"{plan_url}/items/{place_ids[1]}"),
        ]

    @pytest.fixture
    def expected(self, place_ids, added_place):
        return [(1, place_ids[2]), (2, place_ids[0]), (3, str(added_place.id))]

    def test_concurrent_requests_leave_orders_1_to_n(self, plan, requests, expected):
        run_concurrently(requests)

        assert [(item.order, str(item.place_id)) for item in plan.items.all()] == expected

    @pytest.mark.parametrize("indexes", list(permutations(range(3))))
    def test_every_sequence_leaves_orders_1_to_n(self, plan, requests, expected, indexes):
        for index in indexes:
            requests[index]()

        assert [(item.order, str(item.place_id)) for item in plan.items.all()] == expected
