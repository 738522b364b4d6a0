"""Finds the timestamps of a description that are positions in the video, not times of day."""

import re
from dataclasses import dataclass
from itertools import pairwise

from seenthere.catalog.chapters.names import clean_name
from seenthere.catalog.timestamps import TIMESTAMP_PATTERN, parse_timestamp

TIME_OR_RANGE = re.compile(
    rf"(?<![0-9])(?<![0-9]:)(?P<start>{TIMESTAMP_PATTERN})(?!:?[0-9])"
    rf"(?:[\])]? ?(?:[-–—−~〜→]|to|부터|から) ?(?:익일|새벽|翌)? ?[\[(]?(?P<end>{TIMESTAMP_PATTERN})"
    r"(?!:?[0-9]))?"
)
CLOCK_PREFIX = re.compile(
    r"(?:\b[ap]\.?m\.?|오전|오후|午前|午後|上午|下午|早上|晚上|[0-9]{4}(?:[-./][0-9]{1,2}){2}) ?$",
    re.IGNORECASE,
)
CLOCK_SUFFIX = re.compile(r" ?(?:[ap]\.?m|[AP]\.?M|Uhr|[KJEP]ST|GMT|UTC)(?![A-Za-z])")
SCHEDULE_TERM = re.compile(
    r"\b(?:hours?|open(?:s|ing times?)?|clos(?:e[sd]?|ing)|daily|every ?day|week(?:day|end)s?"
    r"|break ?time|last order|l\.?o|check[ -]?(?:in|out)|lunch|dinner|depart(?:s|ure)"
    r"|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:days?)?)\b"
    r"|영업|운영|(?:이용|관람|입장|휴게|준비) ?시간|기간|매일|매주|평일|주말|휴무|요일|오픈|마감"
    r"|브레이크|라스트 ?오더|체크 ?(?:인|아웃)|입실|퇴실|첫차|막차|[0-9]월 ?[0-9]{1,2}일"
    r"|\b[월화수목금토일月火水木金土日]\b"
    r"|営業|開店|閉店|開場|開演|定休|毎日|毎週|平日|土日|曜|ランチ|ディナー|チェック(?:イン|アウト)"
    r"|营业|營業|[开開]放|每[天日周週]|[周週][一二三四五六日]|星期"
    r"|[0-9]{4}[-./][0-9]{1,2}[-./][0-9]|\b[0-9]{1,2}/[0-9]{1,2}\b",
    re.IGNORECASE,
)
HOURS_HEADING = re.compile(
    r"(?:\bhours|\bopening times?|(?:영업|운영|이용|관람) ?시간|시간표|営業時間|营业时间|營業時間)\W*$",
    re.IGNORECASE,
)
OPENING_HOURS_TERM = re.compile(
    r"(?:opening |business )?hours|last order|l\.?o\.?|(?:영업|운영) ?시간|라스트 ?오더|브레이크 ?타임|営業時間",
    re.IGNORECASE,
)
CREDITS_HEADING = re.compile(
    r"\W*(?:\w+ )?(?:출처|credits?|bgm|music(?: used)?|tracklist|배경 ?음악|使用楽?曲)"
    r"(?: ?(?:정보|list|info))?\W*",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Marker:
    """A timestamp with the text of its line that belongs to it."""

    line_index: int
    start_sec: int
    end_sec: int | None
    text: str
    leads_line: bool
    resembles_schedule: bool


def find_markers(lines: list[str]) -> list[Marker]:
    """Return the markers of `lines` that denote chapters, in the order of the text.

    `10:00 Dinner` reads equally as a chapter or a schedule, so such a marker counts only when
    it continues the list of a neighbour that counts.
    """
    markers = _read_markers(lines)
    accepted = {marker for marker in markers if not marker.resembles_schedule}
    for leads_line in (True, False):
        same_layout = [marker for marker in markers if marker.leads_line == leads_line]
        links = [pair for pair in pairwise(same_layout) if _continues_list(*pair)]
        for earlier, later in [*links, *reversed(links)]:
            if earlier in accepted or later in accepted:
                accepted |= {earlier, later}
    return [marker for marker in markers if marker in accepted]


def contains_time(line: str) -> bool:
    return TIME_OR_RANGE.search(line) is not None


def _read_markers(lines: list[str]) -> list[Marker]:
    markers: list[Marker] = []
    heading = ""
    for line_index, line in enumerate(lines):
        if not contains_time(line):
            heading = line
        if CREDITS_HEADING.fullmatch(heading):
            continue
        for match, before, after in _split_line(line):
            start_sec = parse_timestamp(match["start"])
            end_sec = parse_timestamp(match["end"]) if match["end"] else None
            leads_line = not clean_name(before)
            text = f"{before} {after}"
            if OPENING_HOURS_TERM.fullmatch(clean_name(text)):
                continue
            has_schedule_context = bool(
                SCHEDULE_TERM.search(text) if clean_name(text) else HOURS_HEADING.search(heading)
            )
            opens_list = start_sec == 0 and leads_line and end_sec != 24 * 60
            resembles_schedule = (
                not opens_list
                and start_sec <= 24 * 60
                and (
                    _is_round_range(start_sec, end_sec)
                    or (has_schedule_context and (start_sec % 5 == 0 or not leads_line))
                )
            )
            markers.append(
                Marker(line_index, start_sec, end_sec, text, leads_line, resembles_schedule)
            )
    return markers


def _split_line(line: str) -> list[tuple[re.Match[str], str, str]]:
    """Return each timestamp of `line` with the text before and after it that it labels."""
    matches = [match for match in TIME_OR_RANGE.finditer(line) if not _is_clock_time(match)]
    if not matches:
        return []
    first = matches[0]
    head, tail = line[: first.start()], line[matches[-1].end() :]
    if HOURS_HEADING.search(head):
        return []
    gaps = [line[left.end() : right.start()] for left, right in pairwise(matches)]
    has_trailing_hours = any(match["end"] for match in matches[1:]) and not first["end"]
    if not gaps or has_trailing_hours or _lists_schedule(line, matches):
        return [(first, head, line[first.end() :])]
    if not any(clean_name(gap) for gap in gaps):
        return [(match, head, tail) for match in matches]
    if clean_name(tail):
        return [(match, "", text) for match, text in zip(matches, [*gaps, tail], strict=True)]
    return [(match, text, "") for match, text in zip(matches, [head, *gaps], strict=True)]


def _lists_schedule(line: str, matches: list[re.Match[str]]) -> bool:
    are_round = all(parse_timestamp(match["start"]) % 5 == 0 for match in matches[1:])
    before_first = line[: matches[0].start()]
    return SCHEDULE_TERM.search(line if are_round else before_first) is not None


def _is_clock_time(match: re.Match[str]) -> bool:
    line = match.string
    return bool(
        CLOCK_PREFIX.search(line, max(0, match.start() - 12), match.start())
        or CLOCK_SUFFIX.match(line, match.end())
    )


def _is_round_range(start_sec: int, end_sec: int | None) -> bool:
    """Opening hours fall on round minutes, as in `11:30-21:00`; chapters rarely do."""
    return end_sec is not None and start_sec % 10 == 0 and end_sec % 10 == 0


def _continues_list(earlier: Marker, later: Marker) -> bool:
    if earlier.end_sec is not None and abs(later.start_sec - earlier.end_sec) <= 1:
        return True
    have_same_form = (earlier.end_sec is None) == (later.end_sec is None)
    line_distance = later.line_index - earlier.line_index
    is_ascending = (earlier.end_sec or earlier.start_sec) < later.start_sec
    return is_ascending and have_same_form and line_distance <= (6 if later.leads_line else 2)
