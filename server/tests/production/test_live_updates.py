import pytest

WRITES_BY_EVENT = [
    ("item:added", "POST /items"),
    ("item:added", "POST /items/batch"),
    ("item:updated", "PATCH /items/{place_id}"),
    ("item:updated", "PATCH /items/batch"),
    ("item:removed", "DELETE /items/{place_id}"),
    ("items:reordered", "PUT /items/order"),
    ("member:changed", "PUT /owner"),
    ("plan:updated", "PATCH"),
    ("plan:updated", "POST /invite/reset"),
    ("plan:deleted", "DELETE"),
]


@pytest.mark.parametrize("auth", [None, {}, "token", {"token": 1}, {"token": "unknown\0\ud800"}])
def test_handshake_without_a_valid_token_is_refused(create_device, auth):
    assert create_device().open_transport().connect(auth) == {"message": "not_authenticated"}


def test_outsider_cannot_join(create_device, shared_plan):
    socket = create_device().sign_in().connect_socket()

    assert socket.join_plan(shared_plan) == {"ok": False, "code": "not_found"}


def test_join_acknowledges_the_current_revision(owner_device, member_device, shared_plan):
    revision = owner_device.add_item(shared_plan)["revision"]

    reply = member_device.connect_socket().join_plan(shared_plan)

    assert reply == {"ok": True, "revision": revision}


@pytest.mark.parametrize(("event", "route"), WRITES_BY_EVENT)
def test_event_reaches_only_members_across_processes(
    event, route, create_device, owner_device, member_device, shared_plan
):
    plan = owner_device.add_item(shared_plan)
    owner_socket, member_socket = owner_device.watch_plan(plan), member_device.watch_plan(plan)
    outsider_socket = create_device("web-1").sign_in().connect_socket()
    outsider_socket.join_plan(plan)
    new_item = {"placeId": owner_device.create_place()}
    # Each route ignores the fields of the others.
    body = {**new_item, "items": [new_item], "placeIds": [], "userId": member_device.user_id}
    method, _, path = route.format(place_id=plan["items"][0]["placeId"]).partition(" ")

    owner_device.call_api(method, f"/plans/{plan['id']}{path}", body)

    expected = (event, {"planId": plan["id"], "revision": plan["revision"] + 1})
    assert owner_socket.receive_event() == expected
    assert member_socket.receive_event() == expected
    assert outsider_socket.drain_event_names() == []


def test_rejected_write_sends_no_event(owner_device, shared_plan):
    [item] = owner_device.add_item(shared_plan)["items"]
    socket = owner_device.watch_plan(shared_plan)

    response = owner_device.send_request("POST", f"/plans/{shared_plan['id']}/items", item)

    assert (response.status_code, socket.drain_event_names()) == (409, [])


def test_socket_that_left_receives_no_event(owner_device, shared_plan):
    socket = owner_device.watch_plan(shared_plan)
    socket.call("plan:leave", {"planId": shared_plan["id"]})

    owner_device.add_item(shared_plan)

    assert socket.drain_event_names() == []


@pytest.mark.parametrize("web_name", ["web-0", "web-1"])
@pytest.mark.parametrize(
    ("actor", "route", "refusal_code"),
    [
        ("owner", "DELETE /plans/{id}/members/{user_id}", "not_found"),
        ("member", "DELETE /plans/{id}/members/{user_id}", "not_found"),
        ("member", "POST /auth/sign-out", "not_authenticated"),
        ("member", "DELETE /me", "not_authenticated"),
    ],
)
def test_evicted_member_receives_nothing_more(
    actor, route, refusal_code, web_name, owner_device, member_device, shared_plan
):
    evicted_socket = member_device.watch_plan(shared_plan, web_name)
    remaining_socket = owner_device.watch_plan(shared_plan, web_name)
    device = {"owner": owner_device, "member": member_device}[actor]

    device.call_api(*route.format(id=shared_plan["id"], user_id=member_device.user_id).split())
    remaining_socket.receive_event()
    remaining_socket.join_plan(shared_plan)
    owner_device.add_item(shared_plan)

    assert remaining_socket.receive_event()[0] == "item:added"
    assert evicted_socket.drain_event_names() == ["member:changed"]
    assert evicted_socket.join_plan(shared_plan) == {"ok": False, "code": refusal_code}
