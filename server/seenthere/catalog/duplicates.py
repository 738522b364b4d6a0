"""Decides when two places are the same: they share a name and are close to each other."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from math import floor
from typing import NamedTuple, Self
from uuid import UUID

from django.db.models import QuerySet
from geopy.distance import great_circle

from seenthere.catalog.models import Place
from seenthere.catalog.search import normalize_name

# Sources put one building up to about 100 m apart; branches of a chain are rarely that close.
SAME_PLACE_DISTANCE_M = 100
# A cell spans more than SAME_PLACE_DISTANCE_M in both directions up to latitude 79.
CELL_SIZE_DEGREES = 0.005


class IndexedPlace(NamedTuple):
    id: UUID
    lat: float
    lng: float


class PlaceIndex:
    """An in-memory lookup by name and grid cell, so that an import needs no query per row."""

    def __init__(self) -> None:
        self._entries: dict[tuple[str, int, int], list[IndexedPlace]] = defaultdict(list)

    @classmethod
    def load(cls, places: QuerySet[Place], names: Iterable[str]) -> Self:
        """Index those of `places` that have one of `names`, which bounds the memory used."""
        index = cls()
        name_keys = {normalize_name(name) for name in names if name}
        rows = places.values_list("pk", "lat", "lng", "search_text")
        for place_id, lat, lng, search_text in rows.iterator():
            stored_keys = search_text.split() or [""]
            index._add_entry(IndexedPlace(place_id, lat, lng), name_keys.intersection(stored_keys))
        return index

    def add_place(self, place: Place) -> None:
        self._add_entry(IndexedPlace(place.pk, place.lat, place.lng), _get_name_keys(place))

    def find_duplicate_id(self, place: Place) -> UUID | None:
        """Return the id of the nearest indexed place that is the same as `place`."""
        distances = (
            (great_circle((place.lat, place.lng), (entry.lat, entry.lng)).m, entry.id)
            for entry in self._iterate_neighbours(place)
        )
        nearest = min(distances, default=None)
        return nearest[1] if nearest and nearest[0] <= SAME_PLACE_DISTANCE_M else None

    def _add_entry(self, entry: IndexedPlace, name_keys: Iterable[str]) -> None:
        row, column = _get_cell(entry.lat, entry.lng)
        for name_key in name_keys:
            self._entries[name_key, row, column].append(entry)

    def _iterate_neighbours(self, place: Place) -> Iterator[IndexedPlace]:
        row, column = _get_cell(place.lat, place.lng)
        for name_key in _get_name_keys(place):
            for near_row in (row - 1, row, row + 1):
                for near_column in (column - 1, column, column + 1):
                    yield from self._entries.get((name_key, near_row, near_column), ())


def _get_name_keys(place: Place) -> set[str]:
    return {normalize_name(name) for name in place.get_search_names() if name}


def _get_cell(lat: float, lng: float) -> tuple[int, int]:
    return floor(lat / CELL_SIZE_DEGREES), floor(lng / CELL_SIZE_DEGREES)
