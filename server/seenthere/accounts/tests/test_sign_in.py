import re
from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from seenthere.accounts.models import SessionToken, SignInCode, User
from seenthere.accounts.tasks import delete_expired_sign_in_codes
from seenthere.accounts.tests.factories import UserFactory
from seenthere.core.tests.concurrency import run_concurrently
from seenthere.core.tests.responses import get_error

pytestmark = pytest.mark.django_db

EMAIL = "mina@example.com"


def post_code_request(email=EMAIL, **extra):
    return APIClient().post("/auth/request-code", {"email": email}, **extra)


def request_code(email=EMAIL):
    assert post_code_request(email).status_code == 204
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def expire_code(email=EMAIL):
    SignInCode.objects.filter(email=email).update(expires_at=timezone.now() - timedelta(seconds=1))


def test_new_email_gets_an_account_without_a_name():
    user = verify_code(request_code()).json()["user"]

    assert (user["email"], user["displayName"]) == (EMAIL, "")


def test_token_authenticates_later_requests():
    token = verify_code(request_code()).json()["token"]

    response = APIClient().get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_email_is_trimmed_and_case_folded():
    user = UserFactory(email=EMAIL)

    response = verify_code(request_code(" Mina@Example.COM "), "MINA@example.com")

    assert response.json()["user"]["id"] == str(user.id)


def test_traveller_has_no_console_password():
    verify_code(request_code())

    assert not User.objects.get().has_usable_password()


def test_code_is_not_stored_in_plain_text():
    code = request_code()

    assert code not in SignInCode.objects.values().get().values()


def test_token_is_not_stored_in_plain_text():
    token = verify_code(request_code()).json()["token"]

    assert token not in SessionToken.objects.values().get().values()


def test_wrong_code_is_incorrect():
    response = verify_code(get_wrong_code(request_code()))

    assert get_error(response) == (400, "code_incorrect")


def test_code_works_once():
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_expired_code_is_refused():
    code = request_code()
    expire_code()

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_is_valid_only_for_its_email():
    assert verify_code(request_code(), "jun@example.com").status_code == 400


def test_correct_code_works_after_four_failures():
    code = request_code()
    for _ in range(4):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == 200


def test_five_failures_lock_the_correct_code():
    code = request_code()
    for _ in range(5):
        verify_code(get_wrong_code(code))

    assert get_error(verify_code(code)) == (400, "code_locked")


def test_new_code_lifts_the_lock():
    code = request_code()
    for _ in range(5):
        verify_code(get_wrong_code(code))

    assert verify_code(request_code()).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_get_five_attempts_in_total():
    wrong_code = get_wrong_code(request_code())

    responses = run_concurrently([partial(verify_code, wrong_code)] * 20)

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_incorrect": 4, "code_locked": 16}
    assert SignInCode.objects.get().failure_count == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_correct_codes_start_one_session():
    run_concurrently([partial(verify_code, request_code())] * 10)

    assert SessionToken.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_all_send_their_code():
    requests = [partial(post_code_request, f"user{index}@example.com") for index in range(20)]

    assert {response.status_code for response in run_concurrently(requests)} == {204}


def test_requests_are_limited_per_email_across_addresses(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "request_code_per_email": "1/hour"}
    post_code_request(REMOTE_ADDR="192.0.2.1")

    assert get_error(post_code_request(REMOTE_ADDR="192.0.2.2")) == (429, "throttled")
    assert len(mail.outbox) == 1


def test_requests_are_limited_per_address_across_emails(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "request_code": "1/hour"}
    post_code_request("jun@example.com")

    assert get_error(post_code_request("sora@example.com")) == (429, "throttled")


@pytest.mark.parametrize(
    "email",
    [
        "",
        "mina",
        "mina@example.com\nBcc: jun@example.com",
        "mi\0na@example.com",
        "a" * 250 + "@b.com",
    ],
)
def test_invalid_email_is_refused(email):
    assert "email" in post_code_request(email).json()["fields"]


def test_cleanup_deletes_only_expired_codes():
    request_code("jun@example.com")
    request_code()
    expire_code("jun@example.com")

    delete_expired_sign_in_codes()

    assert SignInCode.objects.get().email == EMAIL
