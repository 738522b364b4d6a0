from dataclasses import asdict, dataclass
from math import dist
from uuid import NAMESPACE_URL, uuid5

from django.core import signing

from seenthere.accounts.models import User
from seenthere.catalog.models import Place, PlaceSource, Region
from seenthere.catalog.search import build_name_filter, normalize_name
from seenthere.catalog.selectors import find_region_at, search_places
from seenthere.geocoding.photon import (
    RESULT_LIMIT,
    GeocodedPlace,
    GeocoderUnavailableError,
    geocode_text,
)

TOKEN_SALT = "seenthere.geocoding"
# About 300 m.
SAME_PLACE_DEGREES = 0.003


@dataclass(frozen=True)
class GeocodeResult(GeocodedPlace):
    """A match with either an existing `place`, or the `token` from which to create one."""

    place: Place | None = None
    token: str | None = None


def search_addresses(
    *, user: User, text: str, bias: tuple[float, float] | None
) -> list[GeocodeResult]:
    """Return the matching pins of `user`, then catalog places, then geocoder results.

    A geocoder failure is raised unless there are stored places to return.
    """
    pins = user.pins.filter(build_name_filter(text)).order_by("name")
    places = [*pins[:RESULT_LIMIT], *search_places(text)[:RESULT_LIMIT]]
    results = [
        GeocodeResult(place.name, place.address, place.lat, place.lng, place.category, place=place)
        for place in places
    ]
    if len(results) < RESULT_LIMIT:
        try:
            results += [
                GeocodeResult(**asdict(geocoded), token=create_token(geocoded))
                for geocoded in geocode_text(text, bias)
                if not any(_is_same_place(geocoded, place) for place in places)
            ]
        except GeocoderUnavailableError:
            if not results:
                raise
    return results[:RESULT_LIMIT]


def create_token(geocoded: GeocodedPlace) -> str:
    """Sign `geocoded`, so that a client can select it but cannot alter the shared place."""
    return signing.Signer(salt=TOKEN_SALT).sign_object(asdict(geocoded))


def parse_token(token: str) -> GeocodedPlace:
    """Raise `signing.BadSignature` unless `create_token` produced `token`."""
    return GeocodedPlace(**signing.Signer(salt=TOKEN_SALT).unsign_object(token))


def get_or_create_geocoded_place(geocoded: GeocodedPlace) -> Place:
    # A derived id gives every traveller who selects this result the same place.
    place_id = uuid5(NAMESPACE_URL, f"geo:{geocoded.lat},{geocoded.lng}?q={geocoded.name}")
    region = find_region_at(Region.objects.all(), geocoded.lat, geocoded.lng)
    place, _ = Place.objects.get_or_create(
        pk=place_id, defaults={**asdict(geocoded), "region": region, "source": PlaceSource.GEOCODER}
    )
    return place


def create_pin(*, user: User, name: str, lat: float, lng: float) -> Place:
    return Place.objects.create(
        name=name,
        lat=lat,
        lng=lng,
        region=find_region_at(Region.objects.all(), lat, lng),
        source=PlaceSource.PIN,
        created_by=user,
    )


def _is_same_place(geocoded: GeocodedPlace, place: Place) -> bool:
    has_same_name = normalize_name(geocoded.name) in place.search_text.split()
    distance = dist((geocoded.lat, geocoded.lng), (place.lat, place.lng))
    return has_same_name and distance < SAME_PLACE_DEGREES
