import json
from http.client import HTTPConnection

import psycopg
import pytest

from tests.stack.service import wait_until

POOL_SIZE = 10


@pytest.fixture
def abandon_renames(deployment, owner_device, shared_plan):
    """Return a function that sends renames, and disconnects while they wait for the plan's lock."""

    def abandon(request_count):
        headers = {**owner_device.headers, "Content-Type": "application/json"}
        connections = [HTTPConnection(owner_device.address) for _ in range(request_count)]
        with psycopg.connect(deployment.environment["DATABASE_URL"]) as database:
            database.execute("SELECT FROM plans_plan WHERE id = %s FOR UPDATE", [shared_plan["id"]])
            for connection in connections:
                body = json.dumps({"title": "Busan"})
                connection.request("PATCH", f"/plans/{shared_plan['id']}", body, headers)
            waiting_query = "SELECT FROM pg_locks WHERE NOT granted"
            wait_until(lambda: database.execute(waiting_query).rowcount == request_count)
            for connection in connections:
                connection.close()
            # This reply needs no database connection, and follows the handling of the disconnects.
            owner_device.send_request("GET", "/.well-known/assetlinks.json")

    return abandon


def test_abandoned_write_still_reaches_other_members(abandon_renames, member_device, shared_plan):
    socket = member_device.watch_plan(shared_plan)

    abandon_renames(1)

    assert socket.receive_event()[0] == "plan:updated"


def test_abandoned_requests_return_their_database_connections(abandon_renames, owner_device):
    abandon_renames(POOL_SIZE)

    assert owner_device.send_request("GET", "/me").status_code == 200
