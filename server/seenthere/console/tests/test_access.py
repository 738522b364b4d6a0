from uuid import uuid4

import pytest

from seenthere.accounts.models import User
from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.models import PlaceSource
from seenthere.catalog.tests.factories import PlaceFactory
from seenthere.console.tests.helpers import get_admin_url

CUSTOM_PATHS = [
    "/admin/from-description/",
    "/admin/from-description/save/",
    "/admin/from-description/candidates/",
    "/admin/import/videos/",
    "/admin/import/places/",
    "/admin/import/places/{id}/",
    "/admin/magazine/article/{id}/preview/",
]


@pytest.fixture
def superuser_client(db, client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


@pytest.mark.parametrize("path", CUSTOM_PATHS)
def test_sends_a_traveller_to_sign_in(client, user, path):
    client.force_login(user)

    assert client.get(path.format(id=uuid4())).url.startswith("/admin/login/")


@pytest.mark.parametrize("path", CUSTOM_PATHS)
def test_refuses_staff_outside_the_editors_group(db, client, path):
    client.force_login(UserFactory(is_staff=True))

    assert client.get(path.format(id=uuid4())).status_code == 403


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/admin/accounts/user/", 403), ("/admin/plans/plan/", 404)]
)
def test_hides_users_and_plans_from_an_editor(editor_client, path, expected_status):
    assert editor_client.get(path).status_code == expected_status


@pytest.mark.parametrize("source", [PlaceSource.PIN, PlaceSource.GEOCODER])
@pytest.mark.parametrize(
    "path",
    [
        "/admin/catalog/place/?q=aunt",
        "/admin/catalog/place/{place.pk}/change/",
        "/admin/catalog/popularspot/add/?place={place.pk}",
        "/admin/catalog/region/{place.region_id}/change/",
        "/admin/autocomplete/?app_label=catalog&model_name=videoplace&field_name=place&term=aunt",
        "/admin/from-description/candidates/"
        "?region={place.region_id}&name=aunt&field=chapters-0-choice",
    ],
)
def test_hides_a_travellers_place_from_an_editor(editor_client, jeju, photon, source, path):
    place = PlaceFactory(name="Aunt Sook", source=source, region=jeju)

    response = editor_client.get(path.format(place=place), follow=True)

    assert response.status_code == 200
    assert "Aunt Sook" not in response.text


def test_an_account_added_by_a_superuser_is_an_editor(superuser_client):
    password = "tangerine-harbour"

    superuser_client.post(
        get_admin_url(User, "add"),
        {"email": "Hana@Example.com", "password1": password, "password2": password},
    )

    editor = User.objects.get(email="hana@example.com", is_staff=True, groups__name="Editors")
    assert editor.check_password(password)


def test_an_editor_needs_a_password(superuser_client):
    superuser_client.post(get_admin_url(User, "add"), {"email": "hana@example.com"})

    assert not User.objects.filter(email="hana@example.com").exists()


def test_a_superuser_revokes_console_access(superuser_client):
    editor = UserFactory(is_staff=True)

    data = {"email": editor.email, "is_active": "on", "_continue": ""}
    superuser_client.post(get_admin_url(editor, "change"), data, follow=True)

    editor.refresh_from_db()
    assert not editor.is_staff
