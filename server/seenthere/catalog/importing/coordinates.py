"""Parses coordinates, and explains those that cannot be right."""

import re
import unicodedata
from collections.abc import Collection

from seenthere.catalog.models import Region
from seenthere.catalog.selectors import find_region_at

DECIMAL_DEGREES = re.compile(r"'?([-+]?[0-9]*[.,]?[0-9]+(?:[eE][-+]?[0-9]+)?) ?°? ?([NSEW]?)")
# A pair as maps copy it, latitude first, and as Well-Known Text, longitude first.
COORDINATE_PAIRS = (
    re.compile(r"\(?(?P<lat>[^,.]+\.[^,]+), ?(?P<lng>[^,.]+\.[^,)]+)\)?"),
    re.compile(r"POINT ?\((?P<lng>\S+) (?P<lat>\S+)\)"),
)


def parse_latitude(text: str) -> float:
    return parse_degrees(_select_from_pair(text, "lat"))


def parse_longitude(text: str) -> float:
    return parse_degrees(_select_from_pair(text, "lng"))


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
    return -abs(degrees) if match[2] in {"S", "W"} else degrees


def describe_coordinate_error(lat: float, lng: float, regions: Collection[Region]) -> str | None:
    """Return what is wrong with a pair of degrees that is expected in one of `regions`."""
    if lat == lng == 0:
        return "The coordinates are 0, 0, which stands for an unknown position."
    if abs(lat) > 90 and abs(lng) > 90:
        return f"{lat} is not a latitude in degrees, which lies between -90 and 90."
    if abs(lat) > 90 or (
        find_region_at(regions, lng, lat) and not find_region_at(regions, lat, lng)
    ):
        return f"Latitude {lat} and longitude {lng} look swapped."
    return None


def _select_from_pair(text: str, axis: str) -> str:
    """Return the `axis` part of a cell that holds both coordinates, or else all of `text`."""
    matches = (pattern.fullmatch(text) for pattern in COORDINATE_PAIRS)
    return next((match[axis] for match in matches if match), text)
