from seenthere.core.tests.responses import get_error


def test_search_during_an_outage_gets_a_retryable_error(deployment, owner_device):
    with deployment.geocoder.simulate_crash():
        response = owner_device.send_request("GET", "/geocode?q=beach")

    assert get_error(response) == (503, "geocoder_unavailable")


def test_failed_search_is_not_cached(deployment, owner_device, member_device):
    with deployment.geocoder.simulate_crash():
        owner_device.send_request("GET", "/geocode?q=hamdeok")

    [result] = member_device.call_api("GET", "/geocode?q=hamdeok")["results"]

    assert result["name"] == "Hamdeok Beach"
