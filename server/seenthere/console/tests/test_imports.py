import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from seenthere.catalog.models import Place, Video
from seenthere.catalog.tests.spreadsheets import build_csv, build_xlsx

HEADER = ["name", "lat", "lng"]
UDO = ["Udo Lighthouse", 33.4925, 126.9658]
SWAPPED = ["Namsan", 126.99, 37.55]


@pytest.fixture
def upload(editor_client):
    return lambda content, slug="places": editor_client.post(
        f"/admin/import/{slug}/", {"file": SimpleUploadedFile("list.csv", content)}, follow=True
    )


def submit_preview(preview, fields):
    data = {field.name: field.value() or "" for field in preview.context["form"]}
    return preview.client.post(preview.wsgi_request.path, data | fields, follow=True)


def test_previews_without_saving(upload):
    assert "Udo Lighthouse" in upload(build_xlsx([HEADER, UDO])).text
    assert not Place.objects.exists()


def test_imports_with_the_chosen_options(upload, jeju):
    preview = upload(build_csv([HEADER, UDO]))

    submit_preview(preview, {"import": "all", "region": jeju.pk, "category": "sight"})

    assert Place.objects.values_list("region", "category").get() == (jeju.pk, "sight")


def test_imports_videos(upload):
    content = (
        b"url,title,creator,date,region,length,moods,time,place,lat,lng\n"
        b"youtu.be/abcDEF12345,By bus,Window Seat,2026-04-24,Jeju,day,food,3:15,Udo,33.49,126.96"
    )

    submit_preview(upload(content, "videos"), {"import": "all"})

    assert Video.objects.playable().get().title == "By bus"


def test_offers_the_headers_for_an_unrecognised_column(upload):
    form = upload(build_csv([["Stop", "lat", "lng"], UDO])).context["form"]

    assert list(form.errors) == ["column_name"]
    assert ("Stop", "Stop") in form.fields["column_name"].choices


def test_imports_the_column_that_the_editor_chose(upload):
    preview = upload(build_csv([["Stop", "lat", "lng"], UDO]))

    submit_preview(preview, {"import": "all", "column_name": "Stop"})

    assert Place.objects.get().name == "Udo Lighthouse"


@pytest.mark.parametrize(("button", "expected_count"), [("all", 0), ("valid", 1)])
def test_skips_invalid_rows_only_on_request(upload, button, expected_count):
    submit_preview(upload(build_csv([HEADER, UDO, SWAPPED])), {"import": button})

    assert Place.objects.count() == expected_count


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (build_csv([HEADER, SWAPPED]), "look swapped"),
        (build_csv([HEADER]), "no rows below its header"),
        (b"PK\x03\x04 truncated", "not a readable XLSX workbook"),
    ],
)
def test_explains_what_is_wrong_with_a_file(upload, content, expected):
    assert expected in upload(content).text


def test_asks_for_the_file_again_after_its_import(upload):
    preview = upload(build_csv([HEADER, UDO]))
    submit_preview(preview, {"import": "all"})

    assert "Upload it again" in submit_preview(preview, {"import": "all"}).text
