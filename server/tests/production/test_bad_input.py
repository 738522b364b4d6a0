import pytest
from django.conf import settings
from websockets import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from seenthere.core.body_limit import MAX_API_BODY_BYTES
from seenthere.core.tests.responses import get_error
from seenthere.plans.events import MAX_MESSAGE_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "message",
    [
        ["plan:join"],
        ["plan:join", None],
        ["plan:join", "plan"],
        ["plan:join", {"planId": 1}],
        ["plan:join", {"planId": "\0"}],
        ["plan:join", {}, {}],
        ["plan:leave", {"planId": []}],
        ["plan:unknown", {}],
    ],
    ids=repr,
)
def test_malformed_socket_message_is_refused(owner_device, message):
    assert owner_device.connect_socket().call(*message) == {"ok": False, "code": "invalid"}


@pytest.mark.parametrize("packet", ["42[", "42{}", "42[]", "49", b"\xff"])
def test_undecodable_packet_leaves_the_socket_usable(owner_device, shared_plan, packet):
    socket = owner_device.connect_socket()

    socket.websocket.send(packet)

    assert socket.join_plan(shared_plan)["ok"]


def test_oversized_socket_message_closes_the_connection(owner_device):
    with pytest.raises(ConnectionClosed):
        owner_device.connect_socket().call("plan:join", "x" * MAX_MESSAGE_BYTES)


def test_websocket_on_an_http_route_is_refused(deployment):
    with (
        pytest.raises(InvalidStatus, match="403"),
        connect(f"ws://{deployment.get_address('web-0')}/me", proxy=None),
    ):
        pass


def test_oversized_body_is_refused(owner_device):
    body = b" " * (MAX_API_BODY_BYTES + 1)

    response = owner_device.send_request("POST", "/plans", data=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")


def test_oversized_body_without_a_content_length_is_refused(owner_device):
    chunks = iter([b" " * MAX_API_BODY_BYTES, b" "])

    response = owner_device.send_request("POST", "/plans", data=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")


def test_rate_limit_holds_across_processes_despite_a_forged_forwarded_for(create_device):
    limit = int(settings.RATE_LIMITS["request_code"].split("/")[0])
    devices = [create_device("web-0"), create_device("web-1")]

    # The proxy appends the real address to whatever the client sent.
    responses = [
        devices[index % 2].send_request(
            "POST",
            "/auth/request-code",
            {},
            headers={"X-Forwarded-For": f"198.51.100.{index}, 192.0.2.1"},
        )
        for index in range(limit + 1)
    ]

    assert [response.status_code for response in responses] == [400] * limit + [429]
