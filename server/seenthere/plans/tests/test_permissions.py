import pytest

from seenthere.accounts.tests.clients import create_client
from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.tests.factories import PlaceFactory
from seenthere.plans.tests.factories import MembershipFactory, PlanItemFactory

ROLES = ("anonymous", "outsider", "member", "owner")
SIGNED_IN = (401, 200, 200, 200)
MEMBERS_ONLY = (401, 404, 200, 200)
OWNER_ONLY = (401, 404, 403, 200)

STATUSES_BY_ROUTE = {
    "GET /plans": SIGNED_IN,
    "POST /plans": (401, 201, 201, 201),
    "GET /plans/{id}": MEMBERS_ONLY,
    "PATCH /plans/{id}": OWNER_ONLY,
    "DELETE /plans/{id}": (401, 404, 403, 204),
    "POST /plans/{id}/items": (401, 404, 201, 201),
    "POST /plans/{id}/items/batch": MEMBERS_ONLY,
    "PATCH /plans/{id}/items/batch": MEMBERS_ONLY,
    "PUT /plans/{id}/items/order": MEMBERS_ONLY,
    "PATCH /plans/{id}/items/{place_id}": MEMBERS_ONLY,
    "DELETE /plans/{id}/items/{place_id}": MEMBERS_ONLY,
    "DELETE /plans/{id}/members/{user_id}": OWNER_ONLY,
    "PUT /plans/{id}/owner": OWNER_ONLY,
    "POST /plans/{id}/invite/reset": OWNER_ONLY,
    "GET /invites/{code}": SIGNED_IN,
    "POST /invites/{code}/join": SIGNED_IN,
}


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route", STATUSES_BY_ROUTE)
def test_route_status_for_role(route, role, plan, anonymous_client, member_client, api_client):
    client = {
        "anonymous": anonymous_client,
        "outsider": create_client(UserFactory()),
        "member": member_client,
        "owner": api_client,
    }[role]
    place_id = PlanItemFactory(plan=plan).place_id
    user_id = MembershipFactory(plan=plan).user_id
    # Each route ignores the fields of the others.
    body = {
        "title": "Busan",
        "placeId": PlaceFactory().id,
        "placeIds": [place_id],
        "items": [{"placeId": place_id}],
        "visited": True,
        "userId": user_id,
    }
    method, path = route.split()
    url = path.format(id=plan.id, place_id=place_id, user_id=user_id, code=plan.invite_id)

    response = getattr(client, method.lower())(url, body)

    assert response.status_code == STATUSES_BY_ROUTE[route][ROLES.index(role)]
