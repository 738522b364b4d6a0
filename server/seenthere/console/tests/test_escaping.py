import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.tests.factories import (
    PlaceFactory,
    PopularSpotFactory,
    RegionFactory,
    VideoFactory,
    VideoPlaceFactory,
)
from seenthere.catalog.tests.spreadsheets import build_csv
from seenthere.console.tests.helpers import get_admin_url, run_action
from seenthere.geocoding.tests.fake_photon import build_feature
from seenthere.magazine.tests.factories import ArticleCardFactory, CardNewsFactory

MARKUP = 'Udo "><marquee>ferry</marquee> port'


def assert_markup_is_text(response):
    assert "&lt;marquee&gt;" in response.text
    assert "<marquee" not in response.text


@pytest.fixture
def content(db):
    region = RegionFactory(name=MARKUP, aliases=[MARKUP])
    place = PlaceFactory(name=MARKUP, local_name=MARKUP, address=MARKUP, region=region)
    video = VideoFactory(title=MARKUP, creator_name=MARKUP, region=region)
    article = CardNewsFactory(title=MARKUP, summary=MARKUP, region=region)
    VideoPlaceFactory(video=video, place=place, note=MARKUP)
    ArticleCardFactory(article=article, alt_text=MARKUP, overline=MARKUP, caption=MARKUP)
    spot = PopularSpotFactory(place=place)
    return {"region": region, "place": place, "video": video, "article": article, "spot": spot}


@pytest.mark.parametrize("kind", ["region", "place", "video", "article", "spot"])
@pytest.mark.parametrize("view_name", ["changelist", "change", "delete", "history"])
def test_model_pages(editor_client, content, kind, view_name):
    assert_markup_is_text(editor_client.get(get_admin_url(content[kind], view_name)))


def test_dashboard(editor_client, content):
    assert_markup_is_text(editor_client.get("/admin/"))


def test_account_list(db, client):
    superuser = UserFactory(is_staff=True, is_superuser=True, display_name="<marquee>")
    client.force_login(superuser)

    assert_markup_is_text(client.get(get_admin_url(superuser, "changelist")))


@pytest.mark.parametrize("is_confirmed", [False, True])
def test_merge_page_and_message(editor_client, is_confirmed):
    places = [PlaceFactory(), PlaceFactory(name=MARKUP)]
    fields = {"survivor": places[0].pk} if is_confirmed else {}

    assert_markup_is_text(run_action(editor_client, "merge_selected", places, **fields))


def test_review_page(editor_client, content, oembed):
    data = {"link": "abcDEF12345", "description": f"3:15 {MARKUP}"}

    response = editor_client.post("/admin/from-description/", data)

    assert len(response.context["chapters"]) == 1
    assert_markup_is_text(response)


def test_existing_video_error(editor_client):
    data = {"link": VideoFactory(title=MARKUP).provider_video_id}

    assert_markup_is_text(editor_client.post("/admin/from-description/", data))


def test_geocoder_results(editor_client, jeju, photon):
    photon.set_features(build_feature(name=MARKUP, street=MARKUP))
    query = {"region": jeju.pk, "name": "Udo", "field": "chapters-0-choice"}

    assert_markup_is_text(editor_client.get("/admin/from-description/candidates/", query))


def test_import_preview(editor_client):
    rows = [["name", "lat", "lng", MARKUP], [MARKUP, 33.5, 126.9], ["Udo", MARKUP, 126.9]]
    data = {"file": SimpleUploadedFile("<marquee>.csv", build_csv(rows))}

    assert_markup_is_text(editor_client.post("/admin/import/places/", data, follow=True))
