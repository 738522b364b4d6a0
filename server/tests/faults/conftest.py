import pytest


@pytest.fixture(autouse=True)
def _wait_for_recovery(deployment):
    yield
    deployment.wait_until_healthy()
