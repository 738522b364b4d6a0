from collections import Counter

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from seenthere.accounts.models import User
from seenthere.core.models import RequestCounter
from seenthere.core.tasks import delete_expired_request_counters
from seenthere.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _lower_rate_limits(settings):
    settings.RATE_LIMITS = {"verify_code": "1/hour", "console_login": "1/hour"}


def send_limited_request(**options):
    """Send a request whose status is 400 within the limit."""
    return APIClient().post("/auth/verify", {}, **options)


def test_refusal_says_when_to_retry():
    send_limited_request()

    assert 0 < int(send_limited_request()["Retry-After"]) <= 3600


@pytest.mark.parametrize("template", ["192.0.2.{}", "::ffff:192.0.2.{}", "2001:db8:{}::1"])
def test_addresses_are_counted_separately(template):
    send_limited_request(REMOTE_ADDR=template.format(1))

    assert send_limited_request(REMOTE_ADDR=template.format(2)).status_code == 400


def test_addresses_of_one_ipv6_network_are_counted_together():
    send_limited_request(REMOTE_ADDR="2001:db8::1")

    assert send_limited_request(REMOTE_ADDR="2001:db8::2").status_code == 429


def test_forwarded_for_header_does_not_change_the_client():
    send_limited_request(headers={"X-Forwarded-For": "192.0.2.1"})

    assert send_limited_request(headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 429


def test_count_restarts_after_the_window():
    send_limited_request()
    RequestCounter.objects.update(expires_at=timezone.now())

    assert send_limited_request().status_code == 400


@pytest.mark.django_db(transaction=True)
def test_limit_holds_under_concurrency():
    responses = run_concurrently([send_limited_request] * 20)

    assert Counter(response.status_code for response in responses) == {400: 1, 429: 19}


def test_console_refuses_the_correct_password_past_the_limit(client):
    User.objects.create_superuser("editor@example.com", "correct")
    client.post("/admin/login/", {"username": "editor@example.com", "password": "wrong"})

    response = client.post(
        "/admin/login/", {"username": "editor@example.com", "password": "correct"}, follow=True
    )

    assert "Too many attempts" in response.text
    assert response.wsgi_request.user.is_anonymous


def test_cleanup_deletes_only_expired_counters():
    send_limited_request(REMOTE_ADDR="192.0.2.1")
    RequestCounter.objects.update(expires_at=timezone.now())
    send_limited_request(REMOTE_ADDR="192.0.2.2")

    delete_expired_request_counters()

    assert RequestCounter.objects.get().key == "verify_code:192.0.2.2"
