from datetime import date, time, timedelta

import pytest
from django.core import serializers
from django.core.management import CommandError

from seenthere.catalog.models import Place, Region, Video, VideoPlace
from seenthere.catalog.tests.factories import RegionFactory, VideoFactory
from seenthere.catalog.tests.spreadsheets import build_csv, build_xlsx, run_import_command

ROW = {
    "start_time": "3:15",
    "video_url": "https://youtu.be/abcDEF12345",
    "title": "제주 동쪽 🌊🍊",
    "creator_name": "Slow Miles",
    "published_at": "2026-04-24",
    "region": "Jeju",
    "trip_length": "n1_2",
    "moods": "food;nature",
    "place_name": "Udo Lighthouse",
    "category": "sight",
    "lat": 33.4925,
    "lng": 126.9658,
    "address": "Udo-myeon, Jeju",
}
BEACH = {"start_time": "1:02:03", "place_name": "Hamdeok Beach", "lat": 33.543, "lng": 126.669}


def build_rows(*changes):
    return [list(ROW), *(list((ROW | change).values()) for change in changes)]


def dump_catalog():
    models = (Region, Place, Video, VideoPlace)
    return [serializers.serialize("json", model.objects.order_by("pk")) for model in models]


@pytest.fixture
def import_catalog(db, tmp_path):
    return lambda *changes: run_import_command(
        "import_catalog", tmp_path, build_csv(build_rows(*changes))
    )


def test_publishes_the_video(import_catalog):
    import_catalog({}, BEACH)

    fields = ("provider_video_id", "title", "region__name", "moods", "thumbnail_url", "place_count")
    assert Video.objects.playable().values_list(*fields).get() == (
        "abcDEF12345",
        "제주 동쪽 🌊🍊",
        "Jeju",
        ["food", "nature"],
        "https://i.ytimg.com/vi/abcDEF12345/hqdefault.jpg",
        2,
    )


def test_keeps_shared_times_and_repeated_places_in_the_timeline(import_catalog):
    import_catalog({}, BEACH, {"start_time": "1:02:03"})

    assert set(VideoPlace.objects.values_list("start_sec", "place__name")) == {
        (195, "Udo Lighthouse"),
        (3723, "Hamdeok Beach"),
        (3723, "Udo Lighthouse"),
    }


def test_changes_nothing_on_a_second_run(import_catalog):
    import_catalog({}, BEACH)
    expected = dump_catalog()

    import_catalog({}, BEACH)

    assert dump_catalog() == expected


def test_keeps_the_edits_of_an_existing_video(import_catalog):
    VideoFactory(provider_video_id="abcDEF12345", title="Edited", is_published=False)

    import_catalog({})

    assert Video.objects.values_list("title", "is_published", "place_count").get() == (
        "Edited",
        False,
        1,
    )


def test_finds_a_region_by_alias(import_catalog):
    jeju = RegionFactory(name="Jeju", aliases=["제주도"])

    import_catalog({"region": "제주도"})

    assert Video.objects.get().region == jeju


def test_ranks_a_new_region_last(import_catalog):
    RegionFactory(popularity_rank=8)

    import_catalog({})

    assert Region.objects.get(name="Jeju").popularity_rank == 9


def test_fits_a_new_region_to_its_places_without_the_departure_airport(import_catalog):
    import_catalog({}, BEACH, {"place_name": "Gimpo Airport", "lat": 37.56, "lng": 126.8})

    assert Region.objects.get().bbox == pytest.approx((126.619, 33.4425, 127.0158, 33.593))


def test_fits_a_new_region_across_the_date_line(import_catalog):
    import_catalog({"lat": -16.8, "lng": 179.9}, {**BEACH, "lat": -16.7, "lng": -179.9})

    assert Region.objects.get().bbox == pytest.approx((179.85, -16.85, -179.85, -16.65))


@pytest.mark.parametrize(
    ("column", "cell"),
    [
        ("video_url", "https://example.com/watch?v=abcDEF12345"),
        ("title", "Another title"),
        ("published_at", "04/05/2026"),
        ("published_at", "2026-02-30"),
        ("trip_length", "fortnight"),
        ("moods", "food;sleepy"),
        ("start_time", "3:75"),
        ("category", "museum"),
        ("lat", "126.9"),
    ],
)
def test_names_an_invalid_cell_and_writes_nothing(import_catalog, column, cell):
    with pytest.raises(CommandError, match=f"Row 3, column {column}:"):
        import_catalog({}, {column: cell})

    assert set(dump_catalog()) == {"[]"}


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("당일치기", "day"), ("2박 3일", "n1_2"), ("3 nights", "n3_4"), ("5박6일", "n5plus")],
)
def test_reads_a_trip_length_in_travellers_words(import_catalog, cell, expected):
    import_catalog({"trip_length": cell})

    assert Video.objects.get().trip_length == expected


def test_reads_korean_moods(import_catalog):
    import_catalog({"moods": "맛집, 힐링"})

    assert Video.objects.get().moods == ["healing", "food"]


@pytest.mark.parametrize("cell", ["2026/4/24", "2026. 4. 24.", "2026년 4월 24일", "20260424"])
def test_reads_dates_with_the_year_first(import_catalog, cell):
    import_catalog({"published_at": cell})

    assert Video.objects.get().published_at.date() == date(2026, 4, 24)


@pytest.mark.parametrize(
    ("ambiguous", "unambiguous"), [("4/5/2026", "4/24/2026"), ("05.04.2026", "24.04.2026")]
)
def test_reads_a_year_last_date_in_the_order_of_its_column(import_catalog, ambiguous, unambiguous):
    other_video = {"video_url": "otherDEF123", "published_at": unambiguous}

    import_catalog({"published_at": ambiguous}, other_video)

    assert Video.objects.earliest("published_at").published_at.date() == date(2026, 4, 5)


def test_refuses_a_date_with_two_readings(import_catalog):
    with pytest.raises(CommandError, match="either way round"):
        import_catalog({"published_at": "4/5/2026"})


@pytest.mark.parametrize(
    ("cell", "number_format", "expected"),
    [
        (time(3, 15), "h:mm", 195),
        (time(0, 3, 15), "mm:ss", 195),
        (time(1, 2, 3), "h:mm:ss", 3723),
        (timedelta(hours=25, minutes=30), "[h]:mm:ss", 1530),
    ],
)
def test_reads_a_time_cell_as_it_was_typed(db, tmp_path, cell, number_format, expected):
    rows = build_rows({"start_time": cell, "published_at": date(2026, 4, 24)})

    run_import_command("import_catalog", tmp_path, build_xlsx(rows, {"A2": number_format}))

    assert VideoPlace.objects.get().start_sec == expected


def test_refuses_minutes_that_were_rewritten_as_hours(import_catalog):
    with pytest.raises(CommandError, match="changed 3:15 to 3:15:00"):
        import_catalog({"start_time": "03:15:00"}, {**BEACH, "start_time": "07:40:00"})
