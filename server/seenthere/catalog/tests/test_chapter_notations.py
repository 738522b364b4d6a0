import pytest

from seenthere.catalog.chapters import Chapter, parse_chapters


def parse_times(description):
    return [chapter.start_sec for chapter in parse_chapters(description)]


@pytest.mark.parametrize(
    "line",
    [
        "3분 15초 Udo",
        "Udo (3분15초)",
        "3分15秒 Udo",
        "3m15s Udo",
        "03 : 15 Udo",
        "03;15 Udo",
        "2 : 03:15 Udo",
        "3:15.500 Udo",
        "00:03:15:12 Udo",
        "3:15부터 Udo",
    ],
)
def test_reads_each_notation(line):
    assert parse_chapters(line) == [Chapter(195, "Udo")]


def test_reads_hours_in_words():
    assert parse_times("1시간 2분 3초 Udo") == [3723]


def test_reads_one_unit_in_a_list_of_times_in_words():
    assert parse_times("45초 공항\n1분 20초 우도\n3분 15초 함덕\n5분 애월") == [45, 80, 195, 300]


@pytest.mark.parametrize(
    "description", ["0.00 Intro\n1.20 Udo\n3.15 Aewol", "0'00 Intro\n1'20\" Udo\n3'15\" Aewol"]
)
def test_reads_another_separator_in_a_list_that_opens_the_video(description):
    assert parse_times(description) == [0, 80, 195]


@pytest.mark.parametrize(
    "description",
    ["3.15 우도\n3.16 함덕\n3.17 애월", "0.50 for a coffee", "5분 거리", "도보 5분 30초 걸려요"],
)
def test_ignores_dates_prices_and_durations(description):
    assert parse_chapters(description) == []
