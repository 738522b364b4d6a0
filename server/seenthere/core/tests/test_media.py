import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage


@pytest.fixture(autouse=True)
def _save_image():
    default_storage.save("videos/jeju.webp", ContentFile(b"image"))


def test_uploaded_image_is_served_without_a_token(client):
    response = client.get("/media/videos/jeju.webp")

    assert (response.content, response["Content-Type"]) == (b"image", "image/webp")


@pytest.mark.parametrize("name", ["videos/busan.webp", "videos", "videos/%00.webp"])
def test_name_of_no_file_is_not_found(client, name):
    assert client.get(f"/media/{name}").status_code == 404


def test_file_outside_the_media_root_is_refused(client, settings):
    (settings.MEDIA_ROOT.parent / "private.txt").write_text("private")

    assert client.get("/media/../private.txt").status_code == 400
