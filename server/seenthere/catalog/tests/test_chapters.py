import os
import subprocess
import sys

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from seenthere.catalog.chapters import Chapter, is_intro_or_outro, parse_chapters


def parse_times_and_names(description):
    return [(chapter.start_sec, chapter.name) for chapter in parse_chapters(description)]


@pytest.mark.parametrize(
    "line",
    [
        "3:15 Hamdeok Beach",
        "03:15 - Hamdeok Beach",
        "0:03:15 | Hamdeok Beach",
        "[3:15] Hamdeok Beach",
        "(3:15) Hamdeok Beach",
        "【3:15】Hamdeok Beach",
        "3:15 [Hamdeok Beach]",
        "3:15-4:02 Hamdeok Beach",
        "[3:15 ~ 4:02] Hamdeok Beach",
        "Hamdeok Beach 3:15",
        "Hamdeok Beach: 3:15",
        "Hamdeok Beach (3:15)",
        "2. Hamdeok Beach - 3:15",
        "2) 3:15 Hamdeok Beach",
        "3:15 ② Hamdeok Beach",
        "2️⃣ 3:15 Hamdeok Beach",
        "📍3:15 🏖️ Hamdeok Beach 👩🏻‍🍳🇰🇷",
        "３：１５　Ｈａｍｄｅｏｋ　Ｂｅａｃｈ",
        "3:15ㅣHamdeok Beach",
        "3:15 » Hamdeok Beach",
        "Hamdeok Beach ...... 3:15",
        "3:15 Hamdeok Beach #jeju #sea",
        "3:15 Hamdeok Beach (daily 09:00-18:00)",
        "3:15\u200b Hamdeok Beach https://example.com/map?at=10:20",
        "3:15\nHamdeok Beach",
        "3:15 🌊\n- Hamdeok Beach",
        "Hamdeok Beach\n3:15",
    ],
)
def test_reads_a_chapter_in_each_layout(line):
    assert parse_chapters(line) == [Chapter(195, "Hamdeok Beach", "")]


@pytest.mark.parametrize(("timestamp", "expected"), [("1:02:03", 3723), ("75:30", 4530)])
def test_reads_times_past_one_hour(timestamp, expected):
    assert parse_times_and_names(f"{timestamp} Udo") == [(expected, "Udo")]


@pytest.mark.parametrize(
    "name",
    ["7-Eleven", "1100고지", "Kissa Aoi (喫茶葵)", "[Day 2] Udo", "4.3 평화공원", "맛집 ㅋㅋ"],
)
def test_keeps_digits_and_brackets_that_belong_to_the_name(name):
    assert parse_times_and_names(f"3:15 {name}") == [(195, name)]


@pytest.mark.parametrize(
    "description",
    [
        "0:42 Udo / 3:15 Hamdeok",
        "Udo 0:42, Hamdeok 3:15",
        "3:15 Hamdeok\r\n0:42 Udo",
        "Chapters\n0:42\nUdo\n3:15\nHamdeok",
        "Udo\n0:42\nHamdeok\n3:15",
        "0:42 Udo\n3:15 Hamdeok\n\n0:42 Udo",
        "0:42 #Udo\n3:15 #Hamdeok",
        "0:42 Udo\n3:15 Hamdeok\n\n0:42 우도\n3:15 함덕",
        "Udo\n제주시 우도봉길 105\n0:42\n\nHamdeok\n제주시 조함해안로 525\n3:15",
    ],
)
def test_reads_a_list_in_each_layout(description):
    assert parse_times_and_names(description) == [(42, "Udo"), (195, "Hamdeok")]


def test_repeats_a_name_that_has_two_times():
    assert parse_times_and_names("0:42, 7:11 Udo") == [(42, "Udo"), (431, "Udo")]


@pytest.mark.parametrize(
    ("details", "expected"),
    [
        ("\n제주 제주시 조천읍 조함해안로 525", "제주 제주시 조천읍 조함해안로 525"),
        ("\n📍 주소 : 함덕 해변 앞", "함덕 해변 앞"),
        ("\n(부산광역시 중구 남포동 12-3)", "부산광역시 중구 남포동 12-3"),
        ("\n東京都台東区浅草2-3-1", "東京都台東区浅草2-3-1"),
        ("\n12 Harbour Rd, Singapore 018900", "12 Harbour Rd, Singapore 018900"),
        ("\nVia del Porto 12, 00184 Roma", "Via del Porto 12, 00184 Roma"),
        ("\nMap: https://example.com/a\nAddress　5 Minato, Otaru", "5 Minato, Otaru"),
        ("\n영업시간 11:00~21:00\n서울 종로구 사직로 161", "서울 종로구 사직로 161"),
        (" (서울 종로구 사직로 161)", "서울 종로구 사직로 161"),
        (" (Via del Porto 12, 00184 Roma)", "Via del Porto 12, 00184 Roma"),
        (" / 서울 종로구 사직로 161 / 02-123-4567", "서울 종로구 사직로 161"),
        ("\n서울 종로구 사직로 161 (매일 09:00~18:00)", "서울 종로구 사직로 161"),
        ("\n위치 - 함덕 해변 앞", "함덕 해변 앞"),
        ("\n조천읍 조함해안로 525", "조천읍 조함해안로 525"),
        ("\n경주 포석로 1080", "경주 포석로 1080"),
        ("\n台東区浅草2-3-1", "台東区浅草2-3-1"),
        ("\n香港灣仔港灣道12號", "香港灣仔港灣道12號"),
        ("\n12 Hàng Bạc, Hoàn Kiếm, Hà Nội", "12 Hàng Bạc, Hoàn Kiếm, Hà Nội"),
        ("\n\nPlaces\nHaenyeo Kitchen\n서울 종로구 사직로 161", "서울 종로구 사직로 161"),
        ("\n\nHaenyeo Kitchen: 서울 종로구 사직로 161", "서울 종로구 사직로 161"),
        ("\nWe queued for 40 minutes, and paid 12000 won", ""),
        ("\nOur top 10 street food picks", ""),
        ("\n\nAddress: PO Box 5, for fan mail", ""),
    ],
)
def test_reads_the_address_of_a_chapter(details, expected):
    assert parse_chapters(f"3:15 Haenyeo Kitchen{details}") == [
        Chapter(195, "Haenyeo Kitchen", expected)
    ]


@pytest.mark.parametrize(
    "hours",
    [
        "영업시간: 11:00~21:00 (라스트오더 20:30)",
        "매일 09:00 - 18:00",
        "⏰ 11:30 - 22:00",
        "11:30~14:00, 17:00~21:00",
        "월-금 10:00~19:00",
        "브레이크타임 15:00",
        "20:30 라스트오더",
        "Open daily 9:00 to 17:00",
        "Mon-Sat 6:30am - 2:30pm",
        "Check-in 15:00 / Check-out 11:00",
        "営業時間　１１：００〜２０：００",
        "Opening hours\n9:15 - 17:45",
        "New videos at 7:00 PM",
        "00:00 - 24:00",
        "Peanut Café\n09:15 ~ 17:45",
    ],
)
def test_ignores_opening_hours_between_chapters(hours):
    description = f"0:42 Udo\n{hours}\n3:15 Hamdeok"

    assert parse_times_and_names(description) == [(42, "Udo"), (195, "Hamdeok")]


def test_keeps_a_chapter_named_like_a_schedule_inside_a_list():
    description = "0:42 Udo\n3:00 Hotel check-in\n5:30 Sunday market"

    assert [chapter.start_sec for chapter in parse_chapters(description)] == [42, 180, 330]


@pytest.mark.parametrize(
    "description", ["0:00 Udo 5:00 Lunch", "Udo (0:00)\n\n\nLunch (5:00)", "Udo 0:00\n\nLunch 5:00"]
)
def test_keeps_a_chapter_named_like_a_schedule_in_other_layouts(description):
    assert parse_times_and_names(description) == [(0, "Udo"), (300, "Lunch")]


def test_ignores_a_time_in_the_prose_around_a_list():
    description = (
        "Our flight left at 08:35.\n\n0:00 Intro\n0:42 Udo\n3:15 Hamdeok\nDay 2 4:10 Aewol"
    )

    assert [chapter.start_sec for chapter in parse_chapters(description)] == [0, 42, 195, 250]


@pytest.mark.parametrize("name", ["Hike at 5:30 in the dark", "06:30 기상", "9:40発の新幹線"])
def test_keeps_a_time_of_day_in_its_chapters_name(name):
    assert parse_times_and_names(f"0:42 {name}\n3:15 Udo") == [(42, name), (195, "Udo")]


@pytest.mark.parametrize(
    "section",
    [
        "Ferry: 08:00, 10:30, 13:00",
        "김포 07:25 출발 - 제주 08:35 도착",
        "Itinerary\n09:00 Airport\n10:30 Udo",
        "Songs in this video\n\n0:05 Slow Tide\n2:10 Low Sun",
    ],
)
def test_ignores_a_timetable_or_track_list_below_the_chapters(section):
    description = f"0:00 Intro\n0:42 Udo\n3:15 Hamdeok\n\n{section}"

    assert [chapter.start_sec for chapter in parse_chapters(description)] == [0, 42, 195]


def test_prefers_the_repeated_list_that_has_addresses():
    description = "0:42 Lunch\n3:15 Udo\n\n0:42 Haenyeo Kitchen\n12 Harbour Rd, Jeju"

    assert parse_chapters(description) == [
        Chapter(42, "Haenyeo Kitchen", "12 Harbour Rd, Jeju"),
        Chapter(195, "Udo"),
    ]


def test_keeps_round_ranges_that_start_too_early_for_opening_hours():
    description = "00:30~02:00 Udo\n02:30~07:00 Hamdeok"

    assert parse_times_and_names(description) == [(30, "Udo"), (150, "Hamdeok")]


def test_reads_an_address_in_a_double_spaced_list():
    chapters = parse_chapters("0:42 Udo\n\n12 Harbour Rd, Jeju\n\n3:15 Hamdeok")

    assert chapters[0].address == "12 Harbour Rd, Jeju"


def test_keeps_round_ranges_that_follow_each_other():
    description = "0:00-1:30 Udo\n1:30-4:00 Hamdeok"

    assert parse_times_and_names(description) == [(0, "Udo"), (90, "Hamdeok")]


@pytest.mark.parametrize(
    "description",
    [
        "",
        "Shot in 16:9",
        "[Music]\n0:12 Slow Tide",
        "1:07\n출처: https://example.com",
        "Uploaded 2026-03-01 10:12:44",
    ],
)
def test_finds_no_chapter_in_other_text(description):
    assert parse_chapters(description) == []


@pytest.mark.parametrize(
    "name",
    ["Intro", "오프닝", "エンディング", "Final thoughts", "片头", "마치며", "Coming up", "ご挨拶"],
)
def test_recognises_an_intro_or_outro(name):
    assert is_intro_or_outro(name)


@pytest.mark.parametrize("name", ["Land's End", "Bistro Pintro", "성산일출봉"])
def test_does_not_classify_a_place_as_an_intro_or_outro(name):
    assert not is_intro_or_outro(name)


@settings(derandomize=True, deadline=None)
@given(st.lists(st.text(max_size=6) | st.sampled_from(["3:15", "1:02:03", "\n", "~", "("])))
def test_returns_only_named_chapters_for_any_text(fragments):
    assert all(chapter.name for chapter in parse_chapters("".join(fragments)))


def test_imports_without_django_settings(settings):
    environment = {key: value for key, value in os.environ.items() if "DJANGO" not in key}
    command = [sys.executable, "-c", "from seenthere.catalog.chapters import parse_chapters"]

    assert subprocess.run(command, cwd=settings.BASE_DIR, env=environment).returncode == 0
