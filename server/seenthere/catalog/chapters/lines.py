"""Splits one line of a description into its timestamps and the text that each labels."""

import re
from itertools import pairwise

from seenthere.catalog.chapters.names import clean_name
from seenthere.catalog.chapters.terms import (
    CLOCK_PREFIX,
    CLOCK_SUFFIX,
    HOURS_HEADING,
    SCHEDULE_TERM,
)
from seenthere.catalog.timestamps import TIMESTAMP_PATTERN, parse_timestamp

TIME_OR_RANGE = re.compile(
    rf"(?<![0-9])(?<![0-9]:)(?P<start>{TIMESTAMP_PATTERN})(?!:?[0-9])"
    rf"(?:[\])]? ?(?:[-–—−~〜→]|to|부터|から) ?(?:익일|새벽|翌)? ?[\[(]?"
    rf"(?P<end>{TIMESTAMP_PATTERN})(?!:?[0-9]))?"
)


def contains_time(line: str) -> bool:
    return TIME_OR_RANGE.search(line) is not None


def split_line(line: str, next_line: str) -> list[tuple[re.Match[str], str, str]]:
    """Return each timestamp of `line` with the text before and after it that it labels.

    `next_line` is the next line that has a time, or "".
    """
    matches = [match for match in TIME_OR_RANGE.finditer(line) if not _is_clock_time(match)]
    if not matches:
        return []
    first = matches[0]
    head, tail = line[: first.start()], line[matches[-1].end() :]
    if HOURS_HEADING.search(head):
        return []
    gaps = [line[left.end() : right.start()] for left, right in pairwise(matches)]
    first_only = [(first, head, line[first.end() :])]
    has_trailing_hours = any(match["end"] for match in matches[1:]) and not first["end"]
    if not gaps or has_trailing_hours or _lists_schedule(line, matches):
        return first_only
    if not any(clean_name(gap) for gap in gaps):
        # In `3:15 09:00 Breakfast`, which has no comma, the second time is a time of day.
        is_enumeration = not clean_name(tail) or all(gap.strip(" -|()[]") for gap in gaps)
        return [(match, head, tail) for match in matches] if is_enumeration else first_only
    if not clean_name(head) and _breaks_sequence(matches, next_line):
        return first_only
    if clean_name(tail):
        return [(match, "", text) for match, text in zip(matches, [*gaps, tail], strict=True)]
    if not clean_name(head):
        return first_only
    return [(match, text, "") for match, text in zip(matches, [head, *gaps], strict=True)]


def _breaks_sequence(matches: list[re.Match[str]], next_line: str) -> bool:
    """Return whether a later time of a line falls outside the chapter that its first starts."""
    first_sec, *later_secs = (parse_timestamp(match["start"]) for match in matches)
    following = TIME_OR_RANGE.search(next_line)
    if following and first_sec < parse_timestamp(following["start"]) < min(later_secs):
        return True
    return max(later_secs) < first_sec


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
