import pytest
from websockets import ConnectionClosed

from seenthere.core.tests.responses import get_error


def test_write_during_an_outage_gets_a_retryable_error(deployment, owner_device):
    with deployment.postgresql.simulate_crash():
        response = owner_device.send_request("POST", "/plans", {"title": "Jeju"})

    assert get_error(response) == (503, "unavailable")


def test_health_check_reports_the_outage(deployment, create_device):
    with deployment.postgresql.simulate_crash():
        response = create_device().send_request("GET", "/health")

    assert (response.status_code, response.json()) == (503, {"postgresql": False, "redis": True})


def test_join_during_an_outage_closes_the_transport(deployment, owner_device, shared_plan):
    socket = owner_device.connect_socket()

    with deployment.postgresql.simulate_crash(), pytest.raises(ConnectionClosed):
        socket.join_plan(shared_plan)


def test_open_socket_receives_events_after_a_restart(
    deployment, owner_device, member_device, shared_plan
):
    socket = member_device.watch_plan(shared_plan)
    with deployment.postgresql.simulate_crash():
        pass
    deployment.wait_until_healthy()

    owner_device.add_item(shared_plan)

    assert socket.receive_event()[0] == "item:added"
