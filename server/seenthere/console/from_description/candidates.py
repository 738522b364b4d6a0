"""The places that an editor can choose for a chapter, and the form value that denotes each."""

from contextlib import suppress
from dataclasses import asdict, dataclass, field, replace

from django.core.exceptions import ValidationError
from django.core.signing import BadSignature

from seenthere.catalog.duplicates import PlaceIndex
from seenthere.catalog.models import Place, Region
from seenthere.console.from_description.matching import PlaceMatcher, get_confident_match
from seenthere.geocoding.photon import GeocodedPlace, GeocoderUnavailableError, geocode_text
from seenthere.geocoding.services import create_token, parse_token

MANUAL_CHOICE = "manual"
ADDRESS_RESULT_LIMIT = 2
OUTSIDE_RESULT_LIMIT = 2


@dataclass(frozen=True)
class Candidate:
    choice: str
    place: Place
    """Unsaved, unless it is in the catalog."""
    is_in_catalog: bool


@dataclass
class CandidateList:
    candidates: list[Candidate] = field(default_factory=list)
    selected_choice: str = ""
    has_searched_map: bool = False
    has_geocoder_failed: bool = False


def parse_choice(choice: str) -> Candidate | None:
    """Return the candidate that `choice` denotes, or None if it is invalid or was deleted."""
    source, _, key = choice.partition(":")
    with suppress(BadSignature, ValidationError, Place.DoesNotExist):
        if source == "catalog":
            return _from_catalog(Place.objects.in_catalog().get(pk=key))
        return _from_geocoder(parse_token(key))
    return None


def list_catalog_candidates(matcher: PlaceMatcher, name: str, address: str) -> CandidateList:
    matches = matcher.find_matches(name, address)
    confident_match = get_confident_match(matches)
    return CandidateList(
        candidates=[_from_catalog(match.place) for match in matches],
        selected_choice=_from_catalog(confident_match).choice if confident_match else "",
    )


def search_candidates(region: Region, name: str, address: str) -> CandidateList:
    """List catalog matches, then geocoder results that are not among them."""
    result = list_catalog_candidates(PlaceMatcher(region), name, address)
    result.has_searched_map = True
    try:
        found = [_from_geocoder(place) for place in _geocode_chapter(region, name, address)]
    except GeocoderUnavailableError:
        result.has_geocoder_failed = True
        return result

    listed_places = PlaceIndex()
    for candidate in result.candidates:
        listed_places.add_place(candidate.place)
    for candidate in found:
        if not listed_places.find_duplicate_id(candidate.place):
            listed_places.add_place(candidate.place)
            result.candidates.append(candidate)
    return result


def _geocode_chapter(region: Region, name: str, address: str) -> list[GeocodedPlace]:
    """Small businesses are often missing from the map, so their address is searched too."""
    bias = (region.lat, region.lng)
    by_address = geocode_text(address, bias)[:ADDRESS_RESULT_LIMIT] if address else []
    places = [*geocode_text(name, bias), *(replace(place, name=name) for place in by_address)]
    # A chapter title such as "Lunch" matches somewhere on every continent.
    places_in_region = [
        place for place in places if region.bbox.contains_point(place.lat, place.lng)
    ]
    return places_in_region or places[:OUTSIDE_RESULT_LIMIT]


def _from_catalog(place: Place) -> Candidate:
    return Candidate(f"catalog:{place.pk}", place, is_in_catalog=True)


def _from_geocoder(geocoded: GeocodedPlace) -> Candidate:
    return Candidate(
        f"map:{create_token(geocoded)}", Place(**asdict(geocoded)), is_in_catalog=False
    )
