"""A stand-in for Photon's search endpoint, over the few places in `geocoder_places.csv`."""

import csv
from pathlib import Path
from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse

from seenthere.catalog.search import normalize_name

PLACES_PATH = Path(__file__).with_name("geocoder_places.csv")
SEARCHED_COLUMNS = ("name", "alias", "housenumber", "street", "city", "country")
PROPERTY_COLUMNS = ("name", "housenumber", "street", "city", "country", "osm_key", "osm_value")
# Searching for this text shows the app's error state.
OUTAGE_QUERY = "outage"


def search_photon(request: HttpRequest) -> HttpResponse:
    query = request.GET["q"]
    if query == OUTAGE_QUERY:
        return HttpResponse("<h1>Too Many Requests</h1>", status=429)
    with PLACES_PATH.open(encoding="utf-8", newline="") as file:
        rows = [row for row in csv.DictReader(file) if _matches_query(row, query)]
    features = [_build_feature(row) for row in rows[: int(request.GET["limit"])]]
    return JsonResponse({"type": "FeatureCollection", "features": features})


def _matches_query(row: dict[str, str], query: str) -> bool:
    searched_text = " ".join(normalize_name(row[column]) for column in SEARCHED_COLUMNS)
    return all(normalize_name(word) in searched_text for word in query.split())


def _build_feature(row: dict[str, str]) -> dict[str, Any]:
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [float(row["lng"]), float(row["lat"])]},
        "properties": {column: row[column] for column in PROPERTY_COLUMNS if row[column]},
    }
