"""Cell parsers. Each raises `ValueError` with a message for the editor."""

import re
from collections.abc import Callable
from functools import cache
from typing import Any, cast

from django.db import models

from seenthere.catalog.choices import Category, Mood, TripLength
from seenthere.catalog.search import normalize_name
from seenthere.catalog.timestamps import parse_timestamp

NIGHT_COUNT = re.compile(r"([0-9]{1,2}) ?(?:박(?: ?[0-9]{1,2} ?일)?|nights?)", re.IGNORECASE)
SECONDS_PER_DAY = 24 * 60 * 60
SYNONYMS_BY_CHOICE = {
    "food": "restaurant 음식 음식점 식당 맛집 먹방",
    "cafe": "coffee 카페",
    "sight": "attraction sightseeing 관광 관광지 명소 관광명소",
    "stay": "hotel accommodation 숙소 숙박 호텔",
    "shop": "shopping 쇼핑",
    "nature": "자연",
    "other": "기타",
    "healing": "힐링",
    "activity": "액티비티",
    "city": "도시 도심",
    "romantic": "로맨틱",
    "day": "당일 당일치기",
}


def build_text_parser(model: type[models.Model], field_name: str) -> Callable[[str], str]:
    """Return a parser for text that must fit the model's field."""
    max_length = cast("models.CharField[Any, Any]", model._meta.get_field(field_name)).max_length

    def parse_text(text: str) -> str:
        if max_length and len(text) > max_length:
            raise ValueError(f"The text has {len(text)} characters; the limit is {max_length}.")
        return text

    return parse_text


def parse_start_time(text: str) -> int:
    seconds = parse_timestamp(text)
    # Excel rewrites a typed 25:30 as 25:30:00, and no video is a day long.
    return seconds // 60 if seconds >= SECONDS_PER_DAY and seconds % 60 == 0 else seconds


def parse_category(text: str) -> str:
    return _parse_choice(text, Category) if text else Category.OTHER


def guess_category(text: str) -> str:
    """Return `other` for a term of another classification, which outside data sets all have."""
    return _index_choices(Category).get(normalize_name(text), Category.OTHER)


def parse_trip_length(text: str) -> str:
    match = NIGHT_COUNT.fullmatch(text)
    if match is None:
        return _parse_choice(text, TripLength)
    night_count = int(match[1])
    if night_count == 0:
        return TripLength.DAY
    if night_count <= 2:
        return TripLength.NIGHTS_1_2
    return TripLength.NIGHTS_3_4 if night_count <= 4 else TripLength.NIGHTS_5_PLUS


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
        for term in (value, label, *SYNONYMS_BY_CHOICE.get(value, "").split())
    }
