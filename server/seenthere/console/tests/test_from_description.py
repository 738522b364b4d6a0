import pytest

from seenthere.catalog.models import Place, Video
from seenthere.catalog.tests.factories import PlaceFactory, RegionFactory, VideoFactory
from seenthere.console.tests.helpers import build_formset_data, get_admin_url
from seenthere.geocoding.photon import GeocodedPlace
from seenthere.geocoding.services import create_token

GARDEN = GeocodedPlace("Halla Garden", "72 Garden Rd", 33.47, 126.49, "nature")
MANUAL_ROW = {"name": "Noodle counter", "choice": "manual", "coordinates": "33.51, 126.53"}


@pytest.fixture
def paste(editor_client, jeju, oembed):
    return lambda description, **fields: editor_client.post(
        "/admin/from-description/",
        {"link": "https://youtu.be/abcDEF12345", "description": description, **fields},
    )


@pytest.fixture
def submit_review(editor_client, jeju):
    def submit(*rows, button="publish", **fields):
        details = {
            "provider_video_id": "abcDEF12345",
            "region": jeju.pk,
            "title": "Jeju by bus",
            "creator_name": "Window Seat",
            "trip_length": "day",
            "moods": ["food"],
            "popularity": 0,
            button: "",
        }
        rows = [{"is_included": "on", "start_sec": "3:15", **row} for row in rows]
        data = details | fields | build_formset_data("chapters", rows)
        return editor_client.post("/admin/from-description/save/", data)

    return submit


def test_fills_the_details_from_oembed(paste):
    details = paste("").context["details"]

    assert [details[name].value() for name in ("title", "creator_name", "thumbnail_url")] == [
        "Jeju by bus",
        "Window Seat",
        "https://images.example.com/bus.jpg",
    ]


def test_asks_for_the_details_when_oembed_fails(paste, oembed):
    oembed.set_response(503, "Service Unavailable")

    assert "Type its title and creator" in paste("제주 여행").text


def test_unticks_intros_and_outros(paste):
    chapters = paste("0:00 Intro\n3:15 Udo\n9:00 엔딩").context["chapters"]

    assert [form["is_included"].value() for form in chapters] == [False, True, False]


def test_preselects_a_catalog_match(paste, jeju):
    place = PlaceFactory(name="Udo", region=jeju)

    assert f'value="catalog:{place.pk}" checked' in paste("3:15 Ferry to Udo").text


def test_asks_for_the_region_when_the_text_names_two_equally(paste):
    RegionFactory(name="Busan")

    assert list(paste("From Busan").context["form"].errors) == ["region"]


def test_prefers_the_chosen_region_to_the_detected_one(paste):
    busan = RegionFactory(name="Busan")

    assert paste("", region=busan.pk).context["region"] == busan


def test_links_to_a_video_that_is_already_in_the_catalog(paste):
    video = VideoFactory(provider_video_id="abcDEF12345")

    assert get_admin_url(video, "change") in paste("").text


def test_refuses_more_than_100_chapters(paste):
    description = "\n".join(f"{minute}:01 Stop" for minute in range(101))

    assert "the limit is 100" in paste(description).text


def test_one_submit_publishes_places_of_every_source(submit_review, api_client):
    submit_review(
        {"start_sec": "0:42", "choice": f"catalog:{PlaceFactory(name='Udo').pk}"},
        {"start_sec": "3:15", "choice": f"map:{create_token(GARDEN)}"},
        {"start_sec": "1:00:00", **MANUAL_ROW},
    )

    timeline = api_client.get(f"/videos/{Video.objects.get().pk}").json()["places"]
    assert [(row["startSec"], row["place"]["name"]) for row in timeline] == [
        (42, "Udo"),
        (195, "Halla Garden"),
        (3600, "Noodle counter"),
    ]


def test_keeps_a_draft_out_of_the_api(submit_review, api_client):
    submit_review(MANUAL_ROW, button="draft")

    assert api_client.get(f"/videos/{Video.objects.get().pk}").status_code == 404


def test_adds_a_map_result_to_the_catalog_with_the_chosen_category(submit_review, jeju):
    submit_review({"choice": f"map:{create_token(GARDEN)}", "category": "sight"})

    assert Place.objects.in_catalog().values_list("region", "category").get() == (jeju.pk, "sight")


def test_adds_a_place_that_appears_twice_once(submit_review):
    submit_review(MANUAL_ROW, {**MANUAL_ROW, "start_sec": "9:00"})

    assert Place.objects.get().video_places.count() == 2


def test_ignores_an_unticked_chapter_even_if_it_is_invalid(submit_review):
    submit_review({**MANUAL_ROW, "is_included": "", "start_sec": "soon"})

    assert not Video.objects.get().video_places.exists()


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ({"choice": ""}, "Choose a place, or untick"),
        ({"choice": "catalog:deleted"}, "Choose a place, or untick"),
        ({"choice": "map:altered"}, "Choose a place, or untick"),
        ({**MANUAL_ROW, "start_sec": "3.15"}, "is not a time"),
        ({**MANUAL_ROW, "name": ""}, "Enter the name"),
        ({**MANUAL_ROW, "coordinates": "33.51"}, "Enter a latitude and a longitude"),
        ({**MANUAL_ROW, "coordinates": "126.53, 33.51"}, "look swapped"),
    ],
)
def test_saves_nothing_when_a_chapter_is_invalid(submit_review, row, expected):
    response = submit_review(MANUAL_ROW, row)

    assert expected in response.text
    assert (Video.objects.count(), Place.objects.count()) == (0, 0)


def test_keeps_a_chosen_map_result_after_an_error(submit_review):
    choice = f"map:{create_token(GARDEN)}"

    assert f'value="{choice}" checked' in submit_review({"choice": choice}, moods=[]).text


def test_refuses_a_second_submit(submit_review):
    submit_review(MANUAL_ROW)

    assert "already in the catalog" in submit_review(MANUAL_ROW).text
