import pytest

from seenthere.core.tests.responses import get_error


@pytest.mark.parametrize("service_name", ["smtp", "worker", "redis"])
def test_user_is_told_when_a_stopped_service_blocks_the_code(
    deployment, create_device, service_name
):
    with getattr(deployment, service_name).simulate_crash():
        response = create_device().request_code()

    assert get_error(response) == (503, "mail_unavailable")


@pytest.mark.parametrize("service_name", ["smtp", "redis"])
def test_user_is_told_when_a_hung_service_blocks_the_code(deployment, create_device, service_name):
    with getattr(deployment, service_name).simulate_hang():
        response = create_device().request_code()

    assert get_error(response) == (503, "mail_unavailable")


def test_restarted_worker_discards_a_code_that_was_reported_as_unsent(deployment, create_device):
    device = create_device()
    with deployment.worker.simulate_crash():
        device.request_code()

    device.sign_in()

    assert deployment.read_sign_in_codes(device.email) == [device.code]


def test_failed_delivery_does_not_log_the_task_arguments(deployment, create_device):
    device = create_device()

    with deployment.smtp.simulate_crash():
        device.request_code()

    assert device.email not in deployment.read_logs()
