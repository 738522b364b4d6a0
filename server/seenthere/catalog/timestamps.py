"""Positions in a video, written as `m:ss` or `h:mm:ss`."""

import re
import unicodedata

TIMESTAMP_PATTERN = r"(?:[0-9]{1,2}:[0-5]?[0-9]|[0-9]{1,3}):[0-5][0-9]"


def parse_timestamp(text: str) -> int:
    """Return the seconds that `text` denotes, or raise `ValueError`."""
    normalized = unicodedata.normalize("NFKC", text).strip()
    if not re.fullmatch(TIMESTAMP_PATTERN, normalized):
        raise ValueError(f"“{text}” is not a time such as 3:15 or 1:03:15.")
    parts = reversed(normalized.split(":"))
    return sum(int(part) * unit for part, unit in zip(parts, (1, 60, 3600), strict=False))


def format_timestamp(total_seconds: int) -> str:
    total_minutes, seconds = divmod(total_seconds, 60)
    hours, minutes = divmod(total_minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"
