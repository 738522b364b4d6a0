import pytest

from tests.stack.service import wait_until


@pytest.fixture(params=["crash", "hang"])
def redis_outage(request, deployment):
    redis = deployment.redis
    return redis.simulate_crash() if request.param == "crash" else redis.simulate_hang()


def test_plan_edit_succeeds(redis_outage, owner_device, member_device, shared_plan):
    with redis_outage:
        plan = owner_device.add_item(shared_plan)

        assert member_device.call_api("GET", f"/plans/{plan['id']}") == plan


def test_invite_can_be_accepted(redis_outage, create_device, shared_plan):
    device = create_device().sign_in()

    with redis_outage:
        plan = device.call_api("POST", f"/invites/{shared_plan['inviteCode']}/join")

    assert device.user_id in plan["memberIds"]


def test_health_check_reports_the_outage(redis_outage, create_device):
    with redis_outage:
        response = create_device().send_request("GET", "/health")

    assert (response.status_code, response.json()) == (503, {"postgresql": True, "redis": False})


def test_open_socket_receives_events_again(redis_outage, owner_device, member_device, shared_plan):
    socket = member_device.watch_plan(shared_plan)
    with redis_outage:
        owner_device.add_item(shared_plan)

    def is_rename_delivered():
        owner_device.call_api("PATCH", f"/plans/{shared_plan['id']}", {"title": "Busan"})
        return "plan:updated" in socket.drain_event_names()

    wait_until(is_rename_delivered)
