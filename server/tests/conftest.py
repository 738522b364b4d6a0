from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.stack.deployment import Deployment
from tests.stack.device import Device


@pytest.fixture(scope="session")
def deployment():
    # Not `tmp_path_factory`: its parent directories are closed to the user that PostgreSQL runs as.
    with TemporaryDirectory(prefix="seenthere-") as directory:
        deployment = Deployment(Path(directory))
        try:
            deployment.start()
            yield deployment
        finally:
            deployment.stop()


@pytest.fixture
def create_device(deployment):
    with ExitStack() as exit_stack:
        yield lambda web_name="web-0": Device(deployment, web_name, exit_stack)


@pytest.fixture
def owner_device(create_device):
    return create_device("web-0").sign_in()


@pytest.fixture
def shared_plan(owner_device):
    return owner_device.call_api("POST", "/plans", {"title": "Jeju"})


@pytest.fixture
def member_device(create_device, shared_plan):
    """A member of `shared_plan` who uses another web process than its owner."""
    device = create_device("web-1").sign_in()
    device.call_api("POST", f"/invites/{shared_plan['inviteCode']}/join")
    return device
