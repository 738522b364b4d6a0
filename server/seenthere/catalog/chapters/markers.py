"""Finds the timestamps of a description that are positions in the video, not times of day."""

import re
from dataclasses import dataclass
from itertools import pairwise

from seenthere.catalog.chapters.names import clean_name
from seenthere.catalog.chapters.terms import (
    CLOCK_PREFIX,
    CLOCK_SUFFIX,
    CREDITS_HEADING,
    HOURS_HEADING,
    OPENING_HOURS_TERM,
    SCHEDULE_TERM,
)
from seenthere.catalog.timestamps import TIMESTAMP_PATTERN, parse_timestamp

TIME_OR_RANGE = re.compile(
    rf"(?<![0-9])(?<![0-9]:)(?P<start>{TIMESTAMP_PATTERN})(?!:?[0-9])"
    rf"(?:[\])]? ?(?:[-–—−~〜→]|to|부터|から) ?(?:익일|새벽|翌)? ?[\[(]?"
    rf"(?P<end>{TIMESTAMP_PATTERN})(?!:?[0-9]))?"
)
MAX_LINE_DISTANCE = 7
MIDNIGHT_AS_SECONDS = parse_timestamp("24:00")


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
    """Return the markers of `lines` that denote chapters, in the order of the text."""
    return _drop_mentions(_drop_schedules(_read_markers(lines)))


def contains_time(line: str) -> bool:
    return TIME_OR_RANGE.search(line) is not None


def _drop_schedules(markers: list[Marker]) -> list[Marker]:
    """`10:00 Dinner` may be a chapter or a schedule, so it counts only as part of a list."""
    accepted = {marker for marker in markers if not marker.resembles_schedule}
    for leads_line in (True, False):
        same_layout = [marker for marker in markers if marker.leads_line == leads_line]
        links = [pair for pair in pairwise(same_layout) if _continues_in_same_form(*pair)]
        accepted = _add_linked_markers(accepted, links)
    return [marker for marker in markers if marker in accepted]


def _drop_mentions(markers: list[Marker]) -> list[Marker]:
    """Where lines that start with a time form a list, a time in other prose is no chapter."""
    leading = {marker for marker in markers if marker.leads_line}
    if len(leading) < 3:
        return markers
    links = [pair for pair in pairwise(markers) if _continues_list(*pair)]
    accepted = _add_linked_markers(leading, links)
    return [marker for marker in markers if marker in accepted]


def _add_linked_markers(markers: set[Marker], links: list[tuple[Marker, Marker]]) -> set[Marker]:
    """Return `markers` and all that a chain of `links`, which are in text order, reaches."""
    reached = set(markers)
    for link in [*links, *reversed(links)]:
        if not reached.isdisjoint(link):
            reached.update(link)
    return reached


def _read_markers(lines: list[str]) -> list[Marker]:
    markers: list[Marker] = []
    is_in_credits = is_in_hours = False
    for line_index, line in enumerate(lines):
        if not contains_time(line):
            is_in_credits = CREDITS_HEADING.fullmatch(line) is not None
            is_in_hours = HOURS_HEADING.search(line) is not None
        if is_in_credits:
            continue
        for match, before, after in _split_line(line):
            text = f"{before} {after}"
            name = clean_name(text)
            if OPENING_HOURS_TERM.fullmatch(name) or (is_in_hours and not name):
                continue
            start_sec, end_sec = _parse_range(match)
            leads_line = not clean_name(before)
            is_doubtful = _resembles_schedule(match, name, leads_line=leads_line)
            markers.append(Marker(line_index, start_sec, end_sec, text, leads_line, is_doubtful))
    return markers


def _parse_range(match: re.Match[str]) -> tuple[int, int | None]:
    return parse_timestamp(match["start"]), parse_timestamp(match["end"]) if match["end"] else None


def _resembles_schedule(match: re.Match[str], name: str, *, leads_line: bool) -> bool:
    """Times of day end at 24:00 and are mostly round, as in `11:30-21:00`."""
    start_sec, end_sec = _parse_range(match)
    opens_list = start_sec == 0 and leads_line and end_sec != MIDNIGHT_AS_SECONDS
    if opens_list or start_sec > MIDNIGHT_AS_SECONDS:
        return False
    if end_sec is not None and start_sec % 10 == end_sec % 10 == 0:
        return True
    if end_sec is None and (f"({match[0]})" in match.string or f"[{match[0]}]" in match.string):
        return False
    return SCHEDULE_TERM.search(name) is not None and (start_sec % 5 == 0 or not leads_line)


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
    if parse_timestamp(matches[0]["start"]) == 0:
        return False
    are_round = all(parse_timestamp(match["start"]) % 5 == 0 for match in matches[1:])
    before_first = line[: matches[0].start()]
    return SCHEDULE_TERM.search(line if are_round else before_first) is not None


def _is_clock_time(match: re.Match[str]) -> bool:
    line = match.string
    return bool(
        CLOCK_PREFIX.search(line, max(0, match.start() - 12), match.start())
        or CLOCK_SUFFIX.match(line, match.end())
    )


def _continues_list(earlier: Marker, later: Marker) -> bool:
    is_ascending = (earlier.end_sec or earlier.start_sec) <= later.start_sec
    return is_ascending and later.line_index - earlier.line_index <= MAX_LINE_DISTANCE


def _continues_in_same_form(earlier: Marker, later: Marker) -> bool:
    if earlier.end_sec is not None and abs(later.start_sec - earlier.end_sec) <= 1:
        return True
    if (earlier.end_sec is None) != (later.end_sec is None):
        return False
    # Opening hours have the layout `Name 3:15` too, so there only adjacent lines form a list.
    are_adjacent = later.line_index - earlier.line_index <= 1
    return _continues_list(earlier, later) and (later.leads_line or are_adjacent)
