"""Rewrites the other ways in which creators write a position as `m:ss` or `h:mm:ss`."""

import re

from seenthere.catalog.timestamps import TIMESTAMP_PATTERN, format_timestamp

HOURS = r"(?P<hours>[0-9]{1,2}) ?(?:시간|時間|小[时時]|h) ?"
MINUTES = r"(?P<minutes>[0-9]{1,3}) ?(?:분|分|min|m)"
SECONDS = r"(?P<seconds>[0-5]?[0-9]) ?(?:초|秒|sec|s)"
TIME_IN_WORDS = re.compile(rf"(?<![0-9.])(?:{HOURS})?{MINUTES} ?{SECONDS}(?![a-z])")
# "5분 거리" is a duration, so one unit alone counts only in a list of times in words.
TIME_IN_ONE_UNIT = re.compile(
    rf"^\W*(?:[0-9]{{1,2}}[.)] )?(?:{HOURS})?(?:{MINUTES}|{SECONDS})\b(?! (?:거리|정도|소요|walk))"
)
# "3.15" can also be a date or a price, so it counts only in a list that opens the video.
TIME_WITH_OTHER_SEPARATOR = re.compile(
    r"^[-*•(\[ ]*(?:(?P<hours>[0-9]{1,2})\.)?(?P<minutes>[0-9]{1,2})[.'’′]"
    r"(?P<seconds>[0-5][0-9])(?![0-9])[\"”'′]{0,2}"
)
MISTYPED_TIME = re.compile(r"^\W*[0-9]{1,2}(?: ?[:;] ?[0-5][0-9]){1,2}(?![0-9])")
NUMBERED_TIME = re.compile(rf"\W*[0-9]{{1,2}} ?: {TIMESTAMP_PATTERN}")
# A fraction or frame number from an editing program, or a particle that means "at" or "from".
TIME_SUFFIX = re.compile(
    r"(?<=[0-9]:[0-9]{2})(?:\.[0-9]{1,3}(?= |$)|(?: ?부터|에서?|から)(?= [^0-9]))"
    r"|(?<=[0-9]:[0-9]{2}:[0-9]{2})[:;][0-9]{2}\b"
)


def standardize_times(lines: list[str]) -> list[str]:
    lines = _convert_other_separators(_convert_words(lines))
    return [TIME_SUFFIX.sub("", _repair_colons(line)) for line in lines]


def _convert_words(lines: list[str]) -> list[str]:
    converted = [
        TIME_IN_WORDS.sub(_format_match, line) if _is_labelled_in_words(line) else line
        for line in lines
    ]
    if sum(map(_is_labelled_in_words, lines)) < 2:
        return converted
    return [TIME_IN_ONE_UNIT.sub(_format_match, line) for line in converted]


def _is_labelled_in_words(line: str) -> bool:
    """Return whether a time in words starts or ends `line`. Elsewhere it is a duration."""
    return not re.search(TIMESTAMP_PATTERN, line) and any(
        not re.search(r"[^\W\d]", line[: match.start()]) or not line[match.end() :].strip(")]~ ")
        for match in TIME_IN_WORDS.finditer(line)
    )


def _convert_other_separators(lines: list[str]) -> list[str]:
    matches = filter(None, map(TIME_WITH_OTHER_SEPARATOR.match, lines))
    times = [_count_seconds(match) for match in matches]
    if len(times) < 3 or times[0] >= 60 or times != sorted(times):
        return lines
    return [TIME_WITH_OTHER_SEPARATOR.sub(_format_match, line) for line in lines]


def _repair_colons(line: str) -> str:
    if NUMBERED_TIME.match(line):
        return line.partition(":")[2].lstrip()
    return MISTYPED_TIME.sub(lambda match: re.sub(" ?[:;] ?", ":", match[0]), line)


def _format_match(match: re.Match[str]) -> str:
    return format_timestamp(_count_seconds(match))


def _count_seconds(match: re.Match[str]) -> int:
    hours, minutes, seconds = (int(match[unit] or 0) for unit in ("hours", "minutes", "seconds"))
    return hours * 3600 + minutes * 60 + seconds
