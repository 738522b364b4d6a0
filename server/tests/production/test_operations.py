import json
import re
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "EMAIL_URL",
    "GEOCODER_URL",
]


def test_deployment_check_is_clean(deployment):
    output = deployment.run_command("check", "--deploy", "--fail-level", "WARNING")

    assert "no issues (0 silenced)" in output


@pytest.mark.parametrize("variable", REQUIRED_VARIABLES)
def test_server_refuses_to_start_without_a_required_variable(deployment, variable):
    result = subprocess.run(
        [sys.executable, "-c", "import config.settings"],
        env={name: value for name, value in deployment.environment.items() if name != variable},
        cwd=settings.BASE_DIR,
        capture_output=True,
        text=True,
    )

    assert f"Set the {variable} environment variable" in result.stderr


def test_health_check_passes_over_plain_http(create_device):
    checks = create_device().call_api("GET", "/health", headers={"X-Forwarded-Proto": "http"})

    assert checks == {"postgresql": True, "redis": True}


def test_plain_http_redirects_to_https(create_device):
    response = create_device().send_request("GET", "/me", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"].startswith("https://")


def test_invite_page_assets_are_served(owner_device, shared_plan):
    page = owner_device.send_request("GET", f"/join/{shared_plan['inviteCode']}").text

    paths = re.findall(r'(/static/[^"]+)"', page)

    assert {owner_device.send_request("GET", path).status_code for path in paths} == {200}


def test_log_line_carries_the_request_id_of_the_response(deployment, owner_device):
    request_id = owner_device.send_request("GET", "/me").headers["X-Request-ID"]

    [line] = [line for line in deployment.read_logs().splitlines() if request_id in line]

    assert json.loads(line)["request"] == "GET /me"


def test_logs_hold_no_position_of_a_traveller(deployment, owner_device):
    owner_device.call_api("GET", "/geocode?q=market&lat=33.5121234&lng=126.5281234")

    assert not re.search(r"33\.5121234|126\.5281234", deployment.read_logs())


def test_logs_hold_no_token_or_code(deployment, member_device, shared_plan):
    member_device.send_request("GET", f"/join/{shared_plan['inviteCode']}")
    member_device.watch_plan(shared_plan)

    words = set(re.findall(r"[\w-]+", deployment.read_logs()))

    assert not words & {member_device.token, member_device.code, shared_plan["inviteCode"]}
