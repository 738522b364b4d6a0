"""Ranks a region's catalog places by how well they match a chapter."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from heapq import nlargest
from itertools import combinations
from uuid import UUID

from seenthere.catalog.models import Place, Region
from seenthere.catalog.search import normalize_name

MATCH_LIMIT = 3
MAX_WORD_COUNT = 20
# A shorter normalized name, such as "udo", occurs inside unrelated words.
MIN_SUBSTRING_LENGTH = 7
MIN_LISTED_SCORE = 0.4
MIN_CONFIDENT_SCORE = 0.8
SAME_ADDRESS_SCORE = 0.4


@dataclass(frozen=True)
class Match:
    place: Place
    score: float


class PlaceMatcher:
    """Loads the names of a region once, for all the chapters of a video."""

    def __init__(self, region: Region) -> None:
        rows = region.places.in_catalog().values_list("pk", "search_text", "address")
        self._entries = [
            (place_id, key, _get_trigrams(key), _get_street_key(address))
            for place_id, search_text, address in rows
            for key in search_text.split()
        ]

    def find_matches(self, name: str, address: str) -> list[Match]:
        """Return the best matches, best first. Weak ones are listed only if none is strong."""
        query = _Query(name)
        street_key = _get_street_key(address)
        scores: dict[UUID, float] = {}
        for place_id, key, trigrams, place_street_key in self._entries:
            score = query.score_name(key, trigrams)
            if street_key and street_key == place_street_key:
                score += SAME_ADDRESS_SCORE
            if score >= max(MIN_LISTED_SCORE, scores.get(place_id, 0)):
                scores[place_id] = score
        strong_ids = [key for key, score in scores.items() if score >= MIN_CONFIDENT_SCORE]
        place_ids = nlargest(MATCH_LIMIT, strong_ids or scores, key=scores.__getitem__)
        places = Place.objects.in_bulk(place_ids)
        return [Match(places[place_id], scores[place_id]) for place_id in place_ids]


def get_confident_match(matches: list[Match]) -> Place | None:
    """Return the place to preselect: a strong match that no other match equals."""
    if not matches or matches[0].score < MIN_CONFIDENT_SCORE:
        return None
    is_tied = len(matches) > 1 and matches[0].score == matches[1].score
    return None if is_tied else matches[0].place


def detect_region(regions: Iterable[Region], text: str) -> Region | None:
    """Return the one region that `text` mentions most often, by name or alias."""
    counts = {region: _count_mentions(region, text) for region in regions}
    highest_count = max(counts.values(), default=0)
    leaders = [region for region, count in counts.items() if count == highest_count > 0]
    return leaders[0] if len(leaders) == 1 else None


def _count_mentions(region: Region, text: str) -> int:
    # `\b` would miss "제주에서", since Korean attaches particles to a name.
    names = "|".join(map(re.escape, region.get_search_names()))
    return len(re.findall(f"(?<![a-z])(?:{names})(?![a-z])", text, re.IGNORECASE))


class _Query:
    def __init__(self, name: str) -> None:
        words = [normalize_name(word) for word in re.findall(r"\w+", name)[:MAX_WORD_COUNT]]
        self._key = "".join(words)
        self._trigrams = _get_trigrams(self._key)
        self._phrases = {
            "".join(words[start:end]) for start, end in combinations(range(len(words) + 1), 2)
        }

    def score_name(self, key: str, trigrams: set[str]) -> float:
        """Score from 0 to 1. Only a chapter that contains the whole name reaches 0.8."""
        if key in self._phrases or (len(key) >= MIN_SUBSTRING_LENGTH and key in self._key):
            return MIN_CONFIDENT_SCORE + (1 - MIN_CONFIDENT_SCORE) * len(key) / len(self._key)
        dice_coefficient = (
            2 * len(trigrams & self._trigrams) / (len(trigrams) + len(self._trigrams))
        )
        minimum_score = MIN_LISTED_SCORE if self._key and self._key in key else 0
        return max(minimum_score, 0.75 * dice_coefficient)


def _get_trigrams(key: str) -> set[str]:
    return {key[index : index + 3] for index in range(max(len(key) - 2, 1))}


def _get_street_key(address: str) -> str:
    """Return the street and number, the part of an address that sources write alike."""
    match = re.search(r"\S+[로길] ?\d+(?:-\d+)?\b|^\d[\d-]* [^,]+", address)
    return normalize_name(match[0]) if match else ""
