"""Finds the timestamps of a description that are positions in the video, not times of day."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from seenthere.catalog.chapters.addresses import split_name_and_address
from seenthere.catalog.chapters.lines import contains_time, split_line
from seenthere.catalog.chapters.names import clean_name
from seenthere.catalog.chapters.terms import (
    CREDITS_HEADING,
    HOURS_HEADING,
    OPENING_HOURS_TERM,
    SCHEDULE_TERM,
    TIMETABLE_HEADING,
)
from seenthere.catalog.timestamps import parse_timestamp

MAX_LINE_DISTANCE = 7
MIDNIGHT_AS_SECONDS = parse_timestamp("24:00")
DAWN_AS_SECONDS = parse_timestamp("5:00")
WORKING_DAY_AS_SECONDS = parse_timestamp("6:00")


@dataclass(frozen=True)
class Marker:
    """A timestamp with the text of its line that belongs to it."""

    line_index: int
    start_sec: int
    end_sec: int | None
    text: str
    leads_line: bool
    starts_paragraph: bool
    resembles_schedule: bool


def find_markers(lines: list[str]) -> list[Marker]:
    """Return the markers of `lines` that denote chapters, in the order of the text."""
    return _drop_mentions(_drop_schedules(_read_markers(lines)))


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
    # Several times on a line apart from the list are a timetable, such as `Ferry 8:00, 10:30`.
    time_counts = Counter(marker.line_index for marker in markers)
    links = [
        (earlier, later)
        for earlier, later in pairwise(markers)
        if _continues_list(earlier, later)
        and (time_counts[later.line_index] == 1 or later.line_index - earlier.line_index <= 1)
    ]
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
    heading, is_below_chapters = "", False
    for line_index, line in enumerate(lines):
        if not contains_time(line):
            is_below_chapters = bool(markers)
            # Above the chapters, a heading and a blank line are more likely an empty section.
            heading = lines[line_index - 1] if is_below_chapters and not line else line
            continue
        for marker in _read_line(lines, line_index):
            is_hours = HOURS_HEADING.search(heading) and not clean_name(marker.text)
            is_round = marker.start_sec % 5 == 0
            is_timetable = is_below_chapters and is_round and TIMETABLE_HEADING.search(heading)
            if not (is_hours or is_timetable or CREDITS_HEADING.fullmatch(heading)):
                markers.append(marker)
    return markers


def _read_line(lines: list[str], line_index: int) -> Iterator[Marker]:
    next_line = next(filter(contains_time, lines[line_index + 1 :]), "")
    segments = split_line(lines[line_index], next_line)
    if not segments:
        return
    first_match, first_label, _ = segments[0]
    leads_line = _starts_list_line(first_match, first_label)
    for match, before, after in segments:
        text = f"{before} {after}"
        name, _ = split_name_and_address(text)
        if not OPENING_HOURS_TERM.fullmatch(name):
            yield Marker(
                line_index,
                *_parse_range(match),
                text=text,
                leads_line=leads_line,
                starts_paragraph=line_index == 0 or not lines[line_index - 1],
                resembles_schedule=_resembles_schedule(match, name, leads_line=leads_line),
            )


def _starts_list_line(first: re.Match[str], name_before: str) -> bool:
    """Return whether no name precedes a line's `first` time. A heading may precede `0:00`."""
    is_zero = parse_timestamp(first["start"]) == 0
    return not clean_name(name_before if is_zero else first.string[: first.start()])


def _parse_range(match: re.Match[str]) -> tuple[int, int | None]:
    return parse_timestamp(match["start"]), parse_timestamp(match["end"]) if match["end"] else None


def _resembles_schedule(match: re.Match[str], name: str, *, leads_line: bool) -> bool:
    """Times of day end at 24:00 and are mostly round, as in `11:30-21:00`."""
    start_sec, end_sec = _parse_range(match)
    opens_list = start_sec == 0 and leads_line and end_sec != MIDNIGHT_AS_SECONDS
    if opens_list or start_sec > MIDNIGHT_AS_SECONDS:
        return False
    if end_sec is not None and not start_sec < end_sec < DAWN_AS_SECONDS:
        step = 5 if abs(end_sec - start_sec) >= WORKING_DAY_AS_SECONDS else 10
        if start_sec % step == end_sec % step == 0:
            return True
    if end_sec is None and (f"({match[0]})" in match.string or f"[{match[0]}]" in match.string):
        return False
    return SCHEDULE_TERM.search(name) is not None and (start_sec % 5 == 0 or not leads_line)


def _continues_list(earlier: Marker, later: Marker) -> bool:
    is_ascending = (earlier.end_sec or earlier.start_sec) <= later.start_sec
    return is_ascending and later.line_index - earlier.line_index <= MAX_LINE_DISTANCE


def _continues_in_same_form(earlier: Marker, later: Marker) -> bool:
    if earlier.end_sec is not None and abs(later.start_sec - earlier.end_sec) <= 1:
        return True
    if (earlier.end_sec is None) != (later.end_sec is None):
        return False
    # Opening hours have the layout `Name 3:15` too, but they follow a place's other details.
    are_adjacent = later.line_index - earlier.line_index <= 1
    is_list_item = later.leads_line or later.starts_paragraph or are_adjacent
    return is_list_item and _continues_list(earlier, later)
