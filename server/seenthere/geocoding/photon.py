"""The client of the Photon geocoder at `GEOCODER_URL`."""

from dataclasses import dataclass
from functools import partial
from hashlib import sha256
from typing import Any
from urllib.parse import urlsplit

import structlog
from django.conf import settings
from django.core.cache import cache
from geopy import Location, Photon
from geopy.adapters import RequestsAdapter
from geopy.exc import GeocoderServiceError

from seenthere.catalog.models.place import MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH
from seenthere.core.database import release_connection
from seenthere.core.errors import DomainError
from seenthere.geocoding.categories import get_category

logger = structlog.get_logger(__name__)

ATTRIBUTION = "© OpenStreetMap contributors"
RESULT_LIMIT = 5
CACHE_TIMEOUT_SECONDS = 24 * 60 * 60


class GeocoderUnavailableError(DomainError):
    code = "geocoder_unavailable"
    detail = "The geocoder did not return a usable response."


@dataclass(frozen=True)
class GeocodedPlace:
    name: str
    address: str
    lat: float
    lng: float
    category: str


def geocode_text(text: str, bias: tuple[float, float] | None = None) -> list[GeocodedPlace]:
    """Return the places that match `text`, preferring those near `bias`, a (lat, lng) pair.

    Raises `GeocoderUnavailableError` on any failure, so an empty list always means no match.
    """
    # Rounding to about 10 km shares cache entries, and withholds the exact position.
    bias = bias and (round(bias[0], 1), round(bias[1], 1))
    text = " ".join(text.lower().split())
    cache_key = f"geocode:{sha256(repr((text, bias)).encode()).hexdigest()}"
    places: list[GeocodedPlace] | None = cache.get(cache_key)
    if places is None:
        places = _fetch_places(text, bias)
        cache.set(cache_key, places, CACHE_TIMEOUT_SECONDS)
    return places


def _fetch_places(text: str, bias: tuple[float, float] | None) -> list[GeocodedPlace]:
    url = urlsplit(settings.GEOCODER_URL)
    release_connection()
    try:
        with Photon(
            scheme=url.scheme,
            domain=url.netloc + url.path,
            timeout=settings.GEOCODER_TIMEOUT_SECONDS,
            user_agent=f"SeenThere ({settings.PUBLIC_URL})",
            adapter_factory=partial(RequestsAdapter, max_retries=0),
        ) as photon:
            locations = photon.geocode(
                text, exactly_one=False, limit=RESULT_LIMIT, language="en", location_bias=bias
            )
        places = dict.fromkeys(_parse_location(location) for location in locations or [])
    # geopy raises the built-in errors for JSON that is not a feature collection.
    except (GeocoderServiceError, AttributeError, LookupError, TypeError, ValueError) as error:
        # The error's message can hold the request URL, and so the user's search text.
        logger.warning("geocoder_failed", error_type=type(error).__name__)
        raise GeocoderUnavailableError from error
    return [place for place in places if place.name][:RESULT_LIMIT]


def _parse_location(location: Location) -> GeocodedPlace:
    properties = location.raw["properties"]
    street = _join_values(" ", [properties.get("housenumber"), properties.get("street")])
    areas = [properties.get(key) for key in ("district", "city", "state", "country")]
    address = _join_values(", ", [street, *areas])
    return GeocodedPlace(
        name=(properties.get("name") or street or address)[:MAX_NAME_LENGTH],
        address=address[:MAX_ADDRESS_LENGTH],
        lat=location.latitude,
        lng=location.longitude,
        category=get_category(properties.get("osm_key", ""), properties.get("osm_value", "")),
    )


def _join_values(separator: str, values: list[Any]) -> str:
    """Join the distinct, non-empty `values`."""
    return separator.join(dict.fromkeys(filter(None, values)))
