from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
import requests

from tests.stack.service import TIMEOUT_SECONDS

PLACE_COUNT = 60
WRITER_COUNT = 4


def send_add(device, plan, place_id):
    """Add the place under its id as the idempotency key; return whether that was acknowledged."""
    try:
        return device.send_request(
            "POST",
            f"/plans/{plan['id']}/items",
            {"placeId": place_id},
            headers={"Idempotency-Key": place_id},
        ).ok
    except requests.RequestException:
        return False


def fetch_place_ids(device, plan):
    return [item["placeId"] for item in device.call_api("GET", f"/plans/{plan['id']}")["items"]]


@pytest.fixture
def place_ids(owner_device):
    return [owner_device.create_place() for _ in range(PLACE_COUNT)]


@pytest.fixture(params=["web", "postgresql"])
def acknowledged_ids(request, deployment, owner_device, shared_plan, place_ids):
    """Crash and restart a process amid concurrent adds, and return the acknowledged place ids."""
    service = {"web": deployment.web[0], "postgresql": deployment.postgresql}[request.param]
    acknowledged_ids = []
    has_progress = Event()

    def add_until_failure(assigned_ids):
        for place_id in assigned_ids:
            if not send_add(owner_device, shared_plan, place_id):
                return
            acknowledged_ids.append(place_id)
            if len(acknowledged_ids) >= WRITER_COUNT:
                has_progress.set()

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        for index in range(WRITER_COUNT):
            executor.submit(add_until_failure, place_ids[index::WRITER_COUNT])
        assert has_progress.wait(TIMEOUT_SECONDS)
        with service.simulate_crash():
            executor.shutdown()
    assert len(acknowledged_ids) < PLACE_COUNT, "The crash must interrupt the writes."
    deployment.wait_until_healthy()
    return acknowledged_ids


def test_no_acknowledged_write_is_lost(owner_device, shared_plan, acknowledged_ids):
    assert set(acknowledged_ids) <= set(fetch_place_ids(owner_device, shared_plan))


@pytest.mark.usefixtures("acknowledged_ids")
def test_retried_writes_apply_exactly_once(owner_device, shared_plan, place_ids):
    assert all(send_add(owner_device, shared_plan, place_id) for place_id in place_ids)

    assert sorted(fetch_place_ids(owner_device, shared_plan)) == sorted(place_ids)
