"""Cell parsers. Each raises `ValueError` with a message for the editor."""

import re
import unicodedata
from collections.abc import Callable
from contextlib import suppress
from datetime import UTC, datetime
from functools import cache
from typing import Any, cast

from django.db import models

from seenthere.catalog.choices import Category, Mood, TripLength
from seenthere.catalog.search import normalize_name
from seenthere.catalog.timestamps import parse_timestamp

DECIMAL_DEGREES = re.compile(r"'?([-+]?[0-9]*[.,]?[0-9]+(?:[eE][-+]?[0-9]+)?) ?°?")
YEAR_FIRST_DATE = re.compile(
    r"(\d{4})(?:[-./년] ?(\d{1,2})[-./월] ?(\d{1,2})[.일]?|(\d{2})(\d{2}))(?:[T ].*)?"
)
SECONDS_PER_DAY = 24 * 60 * 60


def build_text_parser(model: type[models.Model], field_name: str) -> Callable[[str], str]:
    """Return a parser for text that must fit the model's field."""
    max_length = cast("models.CharField[Any, Any]", model._meta.get_field(field_name)).max_length

    def parse_text(text: str) -> str:
        if max_length and len(text) > max_length:
            raise ValueError(f"The text has {len(text)} characters; the limit is {max_length}.")
        return text

    return parse_text


def parse_degrees(text: str) -> float:
    """Accept a decimal point or comma. The limit of a latitude is checked with its longitude."""
    match = DECIMAL_DEGREES.fullmatch(unicodedata.normalize("NFKC", text).replace("−", "-"))
    if match is None:
        raise ValueError(f"“{text}” is not a number in decimal degrees, such as 33.4581.")
    degrees = float(match[1].replace(",", "."))
    if abs(degrees) > 180:
        raise ValueError(
            f"“{text}” is not in degrees. Convert projected coordinates, "
            "such as TM or KATEC, to WGS 84 latitude and longitude."
        )
    return degrees


def parse_start_time(text: str) -> int:
    seconds = parse_timestamp(text)
    # Excel rewrites a typed 25:30 as 25:30:00, and no video is a day long.
    return seconds // 60 if seconds >= SECONDS_PER_DAY and seconds % 60 == 0 else seconds


def parse_date(text: str) -> datetime:
    """Accept only dates that start with the year, since 04/05/2025 has two readings."""
    if match := YEAR_FIRST_DATE.fullmatch(text):
        year, month, day = map(int, filter(None, match.groups()))
        with suppress(ValueError):
            # Noon keeps the calendar date the same in nearly every time zone.
            return datetime(year, month, day, 12, tzinfo=UTC)
    raise ValueError(f"“{text}” is not a date with the year first, such as 2025-04-24.")


def parse_category(text: str) -> str:
    return _parse_choice(text, Category) if text else Category.OTHER


def guess_category(text: str) -> str:
    """Return `other` for a term of another classification, which outside data sets all have."""
    return _index_choices(Category).get(normalize_name(text), Category.OTHER)


def parse_trip_length(text: str) -> str:
    return _parse_choice(text, TripLength)


def parse_moods(text: str) -> list[str]:
    terms = re.findall(r"\w+", text) or [text]
    moods = {_parse_choice(term, Mood) for term in terms}
    return [mood for mood in Mood.values if mood in moods]


def _parse_choice(text: str, choices: type[models.TextChoices]) -> str:
    value = _index_choices(choices).get(normalize_name(text))
    if value is None:
        raise ValueError(f"“{text}” is not one of: {', '.join(choices.values)}.")
    return value


@cache
def _index_choices(choices: type[models.TextChoices]) -> dict[str, str]:
    return {
        normalize_name(str(term)): value
        for value, label in choices.choices
        for term in (value, label)
    }
