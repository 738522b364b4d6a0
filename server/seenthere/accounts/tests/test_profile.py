import pytest

from seenthere.accounts.tests.clients import create_client
from seenthere.core.tests.responses import get_error


def test_display_name_is_trimmed_and_saved(api_client):
    api_client.patch("/me", {"displayName": "  민아 "})

    assert api_client.get("/me").json()["displayName"] == "민아"


@pytest.mark.parametrize("display_name", ["", "M", " M ", "x" * 21, "Mi\0na", None])
def test_invalid_display_name_is_refused(api_client, display_name):
    response = api_client.patch("/me", {"displayName": display_name})

    assert list(response.json()["fields"]) == ["displayName"]


def test_unknown_token_is_not_authenticated(anonymous_client):
    response = anonymous_client.get("/me", headers={"Authorization": "Bearer unknown"})

    assert get_error(response) == (401, "not_authenticated")


def test_deactivated_user_is_not_authenticated(api_client, user):
    user.is_active = False
    user.save()

    assert api_client.get("/me").status_code == 401


def test_sign_out_revokes_the_token(api_client):
    api_client.post("/auth/sign-out")

    assert api_client.get("/me").status_code == 401


def test_sign_out_keeps_other_sessions(api_client, user):
    other_device = create_client(user)

    api_client.post("/auth/sign-out")

    assert other_device.get("/me").status_code == 200
